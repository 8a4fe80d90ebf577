package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/building"
	"oblo/internal/testkit"
)

// newFixtureWithHistory returns a fixture whose tenant has used every feature that stores something.
func newFixtureWithHistory(t *testing.T) *laundryFixture {
	t.Helper()
	f := newLaundryFixture(t)
	f.tenant = f.SignIn(annaEmail)
	f.tenant.Patch("/me", api.UserPatch{DisplayName: new("Anna Keller")}).RequireStatus(http.StatusOK)
	redeemCode(f.tenant, unknownInvitationCode, "Attic").RequireStatus(http.StatusNotFound)
	f.tenant.MembershipID = joinBuilding(f.tenant, f.createInvitation(api.RoleTenant, 1).Code, "Attic").ID
	f.tenant.Put("/me/push-token", api.PushTokenInput{Token: "device", Platform: api.PushPlatformIos}).RequireStatus(http.StatusNoContent)

	f.Clock.Set(testkit.ParseZurichTime("2027-02-01 08:10"))
	checkOut := api.CheckOutInput{Rating: 4, RoomClean: true, MachinesEmptied: true, Comment: new("Lint filter was full")}
	f.tenant.Post("/bookings/"+f.createBooking(f.tenant, mondayMorning).ID.String()+"/checkout", checkOut).RequireStatus(http.StatusOK)
	f.createFixedTime(f.tenant)
	f.createBooking(f.neighbour, tuesdayMorning)
	f.createTuesdayWaitAlert(f.tenant)
	f.reportWasher(f.tenant, newSmallJPEG(t))
	f.tenant.Post("/support", api.SupportMessageInput{Text: "Where is the key?"}).RequireStatus(http.StatusCreated)
	return f
}

func TestUpdatingSettingsChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).CreateUser()
	expectedUser := getMe(user)
	expectedUser.Language, expectedUser.ReminderOn, expectedUser.ReminderLeadMin = api.LanguageFr, false, 15

	user.Patch("/me", api.UserPatch{Language: new(api.LanguageFr), ReminderOn: new(false)}).RequireStatus(http.StatusOK)
	response := user.Patch("/me", api.UserPatch{ReminderLeadMin: new(15)})

	assert.Equal(t, expectedUser, testkit.Decode[api.User](response, http.StatusOK))
}

func TestLongerReminderLeadTimeAppliesToExistingBookings(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.createBooking(f.tenant, tuesdayNoon)

	f.tenant.Patch("/me", api.UserPatch{ReminderLeadMin: new(180)}).RequireStatus(http.StatusOK)

	f.Clock.Set(testkit.ParseZurichTime("2027-02-02 09:00"))
	require.NoError(t, f.App.Jobs.RunOnce(t.Context()))
	assert.Len(t, f.Push.ListPushes(f.tenant.ID), 1)
}

func TestNobodyElseSeesAUsersEmailAndTenantsSeeNoName(t *testing.T) {
	t.Parallel()
	f := newFixtureWithHistory(t)

	for _, suffix := range []string{"/members", "/bookings", "/feedback", "/faults?resolved=false", "/fixed-requests?status=approved"} {
		response := f.manager.Get(f.getBuildingPath(suffix))
		assert.Contains(t, string(response.Body), "Attic", suffix)
		assert.NotContains(t, string(response.Body), annaEmail, suffix)
	}
	schedule := string(f.neighbour.Get(f.getRoomPath("/schedule")).Body)
	assert.Contains(t, schedule, "Attic")
	assert.NotContains(t, schedule, "Anna")
}

func TestAccountDeletionLeavesNoTraceOfTheUserInAnyTable(t *testing.T) {
	t.Parallel()
	f := newFixtureWithHistory(t)
	traces := []string{annaEmail, "Anna Keller", "Attic", f.tenant.ID.String(), f.tenant.MembershipID.String(), "Where is the key?"}
	for _, trace := range traces {
		require.NotEmpty(t, f.ListTablesContaining(trace), trace)
	}

	f.tenant.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, trace := range traces {
		assert.Empty(t, f.ListTablesContaining(trace), trace)
	}
}

func TestAccountDeletionDeletesTheUsersPhotosOnly(t *testing.T) {
	t.Parallel()
	f := newFixtureWithHistory(t)
	neighbourReport := f.reportWasher(f.neighbour, newSmallJPEG(t))

	f.tenant.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.countPhotoFiles())
	f.manager.Get(*neighbourReport.PhotoURL).RequireStatus(http.StatusOK)
}

func TestAccountDeletionKeepsFeedbackAndReportsAnonymously(t *testing.T) {
	t.Parallel()
	f := newFixtureWithHistory(t)

	f.tenant.Delete("/me").RequireStatus(http.StatusNoContent)

	feedback := testkit.Decode[api.FeedbackList](f.manager.Get(f.getBuildingPath("/feedback")), http.StatusOK).Items
	require.Len(t, feedback, 1)
	assert.Equal(t, "Lint filter was full", feedback[0].Comment)
	assert.Nil(t, feedback[0].ApartmentLabel)
	reports := testkit.Decode[api.FaultReportList](f.manager.Get(f.getBuildingPath("/faults?resolved=false")), http.StatusOK).Items
	require.Len(t, reports, 1)
	assert.Nil(t, reports[0].ApartmentLabel)
	assert.Nil(t, reports[0].PhotoURL)
}

func TestAccountDeletionRevokesEveryToken(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	phone, tablet := server.SignIn(annaEmail), server.SignIn(annaEmail)

	phone.Delete("/me").RequireStatus(http.StatusNoContent)

	phone.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	tablet.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSigningInAfterAccountDeletionStartsANewAccount(t *testing.T) {
	t.Parallel()
	f := newFixtureWithHistory(t)
	f.tenant.Delete("/me").RequireStatus(http.StatusNoContent)

	user := getMe(f.SignIn(annaEmail))

	assert.NotEqual(t, f.tenant.ID, user.ID)
	assert.Empty(t, user.Memberships)
}

func TestDeletingTheOnlyManagerTellsSupport(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.manager.Delete("/me").RequireStatus(http.StatusNoContent)

	messages := f.dispatchSupportMail()
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Text, f.building.ID.String())
}

func TestDeletingOneOfTwoManagersTellsNobody(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.building.AddManager("").Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.dispatchSupportMail())
}

func TestOperatorRestoresAccessToABuildingWithoutManager(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.manager.Delete("/me").RequireStatus(http.StatusNoContent)

	input := api.InvitationInput{Role: api.RoleManager, MaxUses: 1, ExpiresAt: f.Clock.Now().AddDate(0, 0, 7)}
	invitation, err := building.NewOperator(f.Pool, f.Clock).CreateInvitation(t.Context(), f.building.ID, input)

	require.NoError(t, err)
	assert.True(t, joinBuilding(f.CreateUser(), invitation.Code, "").OnlyManager)
}
