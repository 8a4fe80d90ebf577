package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

const (
	mondayMorning  = "2027-02-01 08:00"
	tuesdayMorning = "2027-02-02 08:00"
	tuesdayNoon    = "2027-02-02 12:00"
	fridayMorning  = "2027-02-05 08:00"
)

// forEachDeparture runs test once for each way in which the tenant's membership can end.
func forEachDeparture(t *testing.T, test func(f *laundryFixture, depart func())) {
	t.Helper()
	departures := map[string]func(*laundryFixture) testkit.Response{
		"leaving": func(f *laundryFixture) testkit.Response { return f.tenant.Post(f.getBuildingPath("/leave"), nil) },
		"removal": func(f *laundryFixture) testkit.Response {
			return f.manager.Delete(getMembershipPath(f.tenant.MembershipID))
		},
		"account deletion": func(f *laundryFixture) testkit.Response { return f.tenant.Delete("/me") },
	}
	for name, send := range departures {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newLaundryFixture(t)
			test(f, func() { send(f).RequireStatus(http.StatusNoContent) })
		})
	}
}

func TestMembersAreListedByApartmentInNaturalOrder(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.building.AddTenant("10A")
	f.building.AddTenant("2A")

	assert.Equal(t, []string{"", "2A", "2A", "3B", "10A"}, collectPagedField(f.manager, f.getBuildingPath("/members"), "apartmentLabel"))
}

func TestCorrectedLabelDecidesWhoSharesAnApartment(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	response := f.manager.Patch(getMembershipPath(f.tenant.MembershipID), api.MemberPatch{ApartmentLabel: " 3b "})

	expectedMember := api.Member{ID: f.tenant.MembershipID, DisplayName: f.tenant.DisplayName, ApartmentLabel: "3b", Role: api.RoleTenant}
	assert.Equal(t, expectedMember, testkit.Decode[api.Member](response, http.StatusOK))
	assert.True(t, getMe(f.neighbour).Memberships[0].SharesApartment)
}

func TestTenantLabelCannotBeEmptied(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	response := f.manager.Patch(getMembershipPath(f.tenant.MembershipID), api.MemberPatch{ApartmentLabel: " "})

	response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeApartmentLabelRequired)
}

func TestManagerCanBookOnceTheyHaveAnApartment(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.manager.Post("/bookings", f.newSlotInput(tuesdayMorning)).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeApartmentLabelRequired)

	f.manager.Patch(getMembershipPath(f.manager.MembershipID), api.MemberPatch{ApartmentLabel: "EG"}).RequireStatus(http.StatusOK)

	f.manager.Post("/bookings", f.newSlotInput(tuesdayMorning)).RequireStatus(http.StatusCreated)
}

func TestDepartureRemovesTheMemberFromTheList(t *testing.T) {
	t.Parallel()
	forEachDeparture(t, func(f *laundryFixture, depart func()) {
		depart()

		assert.Equal(f.t, []string{"", "3B"}, collectPagedField(f.manager, f.getBuildingPath("/members"), "apartmentLabel"))
	})
}

func TestDepartureFreesUpcomingBookingsAndNotifiesWaiters(t *testing.T) {
	t.Parallel()
	forEachDeparture(t, func(f *laundryFixture, depart func()) {
		f.createBooking(f.tenant, tuesdayMorning)
		f.createTuesdayWaitAlert(f.neighbour)

		depart()

		assert.Equal(f.t, api.SlotStateFree, f.getSlotState(tuesdayMorning))
		pushes := f.dispatchPushes(f.neighbour.ID)
		require.Len(f.t, pushes, 1)
		assert.Equal(f.t, api.NotificationTypeSlotFreed, pushes[0].Type)
	})
}

func TestDepartureCompletesACheckedInBooking(t *testing.T) {
	t.Parallel()
	forEachDeparture(t, func(f *laundryFixture, depart func()) {
		f.Clock.Set(testkit.ParseZurichTime("2027-02-01 08:10"))
		booking := f.createBooking(f.tenant, mondayMorning)

		depart()

		assert.Equal(f.t, 1, f.CountRows("bookings WHERE id = $1 AND status = 'completed'", booking.ID))
	})
}

func TestDepartureEndsFixedTimes(t *testing.T) {
	t.Parallel()
	forEachDeparture(t, func(f *laundryFixture, depart func()) {
		f.createFixedTime(f.tenant)

		depart()

		assert.Equal(f.t, api.SlotStateFree, f.getSlotState(fridayMorning))
		assert.Zero(f.t, f.CountRows("fixed_requests WHERE status <> 'ended'"))
	})
}

func TestDepartureDropsWaitAlerts(t *testing.T) {
	t.Parallel()
	forEachDeparture(t, func(f *laundryFixture, depart func()) {
		f.createBooking(f.neighbour, tuesdayMorning)
		f.createTuesdayWaitAlert(f.tenant)

		depart()

		assert.Equal(f.t, new(1), f.createTuesdayWaitAlert(f.building.AddTenant("1A")).Position)
	})
}

func TestOnlyManagerOfABuildingWithTenantsCannotLeave(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.manager.Post(f.getBuildingPath("/leave"), nil).RequireError(http.StatusConflict, api.ErrorCodeOnlyManager)
	f.manager.Delete(getMembershipPath(f.manager.MembershipID)).RequireError(http.StatusConflict, api.ErrorCodeOnlyManager)

	assert.True(t, getMe(f.manager).Memberships[0].OnlyManager)
}

func TestOnlyManagerOfABuildingWithoutTenantsCanLeave(t *testing.T) {
	t.Parallel()
	building := testkit.NewServer(t).CreateBuilding()

	building.Manager.Post("/buildings/"+building.ID.String()+"/leave", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, getMe(building.Manager).Memberships)
}

func TestRemovalRevokesTheCodesThatTheMemberUsedOrCreated(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	used, unrelated, user := f.createInvitation(api.RoleManager, 5), f.createInvitation(api.RoleTenant, 5), f.CreateUser()
	membership := joinBuilding(user, used.Code, "")
	input := api.InvitationInput{Role: api.RoleTenant, MaxUses: 5, ExpiresAt: used.ExpiresAt}
	created := testkit.Decode[api.Invitation](user.Post(f.getBuildingPath("/invitations"), input), http.StatusCreated)

	f.manager.Delete(getMembershipPath(membership.ID)).RequireStatus(http.StatusNoContent)

	assert.True(t, f.getInvitation(used.ID).Revoked)
	assert.True(t, f.getInvitation(created.ID).Revoked)
	assert.False(t, f.getInvitation(unrelated.ID).Revoked)
}

func TestLeavingRevokesNoCode(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	invitation, user := f.createInvitation(api.RoleTenant, 5), f.CreateUser()
	joinBuilding(user, invitation.Code, "1A")

	user.Post(f.getBuildingPath("/leave"), nil).RequireStatus(http.StatusNoContent)

	assert.False(t, f.getInvitation(invitation.ID).Revoked)
}
