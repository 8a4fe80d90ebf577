package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

// forEachDeparture runs test once for each way in which the tenant's membership can end.
func forEachDeparture(t *testing.T, test func(t *testing.T, laundry *testkit.Laundry, depart func())) {
	t.Helper()
	departures := map[string]func(*testkit.Laundry) testkit.Response{
		"leaving": func(laundry *testkit.Laundry) testkit.Response {
			return laundry.Anna.Post(laundry.GetBuildingPath("/leave"), nil)
		},
		"removal": func(laundry *testkit.Laundry) testkit.Response {
			return laundry.Manager.Delete(getMembershipPath(laundry.Anna.MembershipID))
		},
		"account deletion": func(laundry *testkit.Laundry) testkit.Response { return laundry.Anna.Delete("/me") },
	}
	for name, send := range departures {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			laundry := testkit.NewServer(t).CreateLaundry()
			test(t, laundry, func() { send(laundry).RequireStatus(http.StatusNoContent) })
		})
	}
}

func TestMembersAreListedByApartmentInNaturalOrder(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Building.AddTenant("10A")
	laundry.Building.AddTenant("2B")

	assert.Equal(t, []string{"", "1A", "2B", "2B", "3C", "10A"}, collectPagedField(laundry.Manager, laundry.GetBuildingPath("/members"), "apartmentLabel"))
}

func TestCorrectedLabelDecidesWhoSharesAnApartment(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	response := laundry.Manager.Patch(getMembershipPath(laundry.Anna.MembershipID), api.MemberPatch{ApartmentLabel: " 2b "})

	expectedMember := api.Member{ID: laundry.Anna.MembershipID, DisplayName: laundry.Anna.DisplayName, ApartmentLabel: "2b", Role: api.RoleTenant}
	assert.Equal(t, expectedMember, testkit.Decode[api.Member](response, http.StatusOK))
	assert.True(t, getMe(laundry.Ben).Memberships[0].SharesApartment)
}

func TestTenantLabelCannotBeEmptied(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	response := laundry.Manager.Patch(getMembershipPath(laundry.Anna.MembershipID), api.MemberPatch{ApartmentLabel: " "})

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeApartmentLabelRequired)
}

func TestManagerCanBookOnceTheyHaveAnApartment(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.SendBooking(laundry.Manager, tuesdayMorning).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeApartmentLabelRequired)

	laundry.Manager.Patch(getMembershipPath(laundry.Manager.MembershipID), api.MemberPatch{ApartmentLabel: "EG"}).RequireStatus(http.StatusOK)

	laundry.SendBooking(laundry.Manager, tuesdayMorning).RequireStatus(http.StatusCreated)
}

func TestDepartureRemovesTheMemberFromTheList(t *testing.T) {
	t.Parallel()
	forEachDeparture(t, func(t *testing.T, laundry *testkit.Laundry, depart func()) {
		t.Helper()
		depart()

		assert.Equal(t, []string{"", "2B", "3C"}, collectPagedField(laundry.Manager, laundry.GetBuildingPath("/members"), "apartmentLabel"))
	})
}

func TestDepartureFreesUpcomingBookingsAndNotifiesWaiters(t *testing.T) {
	t.Parallel()
	forEachDeparture(t, func(t *testing.T, laundry *testkit.Laundry, depart func()) {
		t.Helper()
		laundry.Book(laundry.Anna, tuesdayMorning)
		laundry.CreateWaitAlert(laundry.Ben, tuesdayMorning)

		depart()

		assert.Equal(t, api.SlotStateFree, laundry.GetSlot(laundry.Manager, tuesdayMorning).State)
		pushes := laundry.DispatchPushes(laundry.Ben)
		require.Len(t, pushes, 1)
		assert.Equal(t, api.NotificationTypeSlotFreed, pushes[0].Type)
	})
}

func TestDepartureCompletesACheckedInBooking(t *testing.T) {
	t.Parallel()
	forEachDeparture(t, func(t *testing.T, laundry *testkit.Laundry, depart func()) {
		t.Helper()
		laundry.SetTime("2027-02-01 08:10")
		booking := laundry.Book(laundry.Anna, mondayMorning)

		depart()

		assert.Equal(t, 1, laundry.CountRows("bookings WHERE id = $1 AND status = 'completed'", booking.ID))
	})
}

func TestDepartureEndsFixedTimes(t *testing.T) {
	t.Parallel()
	forEachDeparture(t, func(t *testing.T, laundry *testkit.Laundry, depart func()) {
		t.Helper()
		laundry.CreateFixedTime(laundry.Anna, 5, "08:00", 120)

		depart()

		assert.Equal(t, api.SlotStateFree, laundry.GetSlot(laundry.Manager, fridayMorning).State)
		assert.Zero(t, laundry.CountRows("fixed_requests WHERE status <> 'ended'"))
	})
}

func TestDepartureDropsWaitAlerts(t *testing.T) {
	t.Parallel()
	forEachDeparture(t, func(t *testing.T, laundry *testkit.Laundry, depart func()) {
		t.Helper()
		laundry.Book(laundry.Ben, tuesdayMorning)
		laundry.CreateWaitAlert(laundry.Anna, tuesdayMorning)

		depart()

		assert.Equal(t, new(1), laundry.CreateWaitAlert(laundry.Building.AddTenant("1A"), tuesdayMorning).Position)
	})
}

func TestOnlyManagerOfABuildingWithTenantsCannotLeave(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Manager.Post(laundry.GetBuildingPath("/leave"), nil).RequireError(http.StatusConflict, api.ErrorCodeOnlyManager)
	laundry.Manager.Delete(getMembershipPath(laundry.Manager.MembershipID)).RequireError(http.StatusConflict, api.ErrorCodeOnlyManager)

	assert.True(t, getMe(laundry.Manager).Memberships[0].OnlyManager)
}

func TestOnlyManagerOfABuildingWithoutTenantsCanLeave(t *testing.T) {
	t.Parallel()
	building := testkit.NewServer(t).CreateBuilding()

	building.Manager.Post("/buildings/"+building.ID.String()+"/leave", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, getMe(building.Manager).Memberships)
}

func TestRemovalRevokesTheCodesThatTheMemberUsedOrCreated(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	used, unrelated, user := laundry.CreateInvitation(api.RoleManager, 5), laundry.CreateInvitation(api.RoleTenant, 5), laundry.CreateUser()
	membership := joinBuilding(user, used.Code, "")
	input := api.InvitationInput{Role: api.RoleTenant, MaxUses: 5, ExpiresAt: used.ExpiresAt}
	created := testkit.Decode[api.Invitation](user.Post(laundry.GetBuildingPath("/invitations"), input), http.StatusCreated)

	laundry.Manager.Delete(getMembershipPath(membership.ID)).RequireStatus(http.StatusNoContent)

	assert.True(t, laundry.GetInvitation(used.ID).Revoked)
	assert.True(t, laundry.GetInvitation(created.ID).Revoked)
	assert.False(t, laundry.GetInvitation(unrelated.ID).Revoked)
}

func TestLeavingRevokesNoCode(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	invitation, user := laundry.CreateInvitation(api.RoleTenant, 5), laundry.CreateUser()
	joinBuilding(user, invitation.Code, "1A")

	user.Post(laundry.GetBuildingPath("/leave"), nil).RequireStatus(http.StatusNoContent)

	assert.False(t, laundry.GetInvitation(invitation.ID).Revoked)
}
