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

// newLaundryWithHistory returns a laundry in which Anna has used every feature that stores something.
func newLaundryWithHistory(t *testing.T) *testkit.Laundry {
	t.Helper()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Anna = laundry.SignIn(annaEmail)
	laundry.Anna.Patch("/me", api.UserPatch{DisplayName: new("Anna Keller")}).RequireStatus(http.StatusOK)
	redeemCode(laundry.Anna, unknownInvitationCode, "Attic").RequireStatus(http.StatusNotFound)
	laundry.Anna.MembershipID = joinBuilding(laundry.Anna, laundry.CreateInvitation(api.RoleTenant, 1).Code, "Attic").ID
	laundry.Anna.Put("/me/push-token", api.PushTokenInput{Token: "device", Platform: api.PushPlatformIos}).RequireStatus(http.StatusNoContent)

	laundry.SetTime("2027-02-01 08:10")
	checkOut := api.CheckOutInput{Rating: 4, RoomClean: true, MachinesEmptied: true, Comment: new("Lint filter was full")}
	laundry.Anna.Post("/bookings/"+laundry.Book(laundry.Anna, mondayMorning).ID.String()+"/checkout", checkOut).RequireStatus(http.StatusOK)
	laundry.CreateFixedTime(laundry.Anna, 5, "08:00", 120)
	laundry.Book(laundry.Ben, tuesdayMorning)
	laundry.CreateWaitAlert(laundry.Anna, tuesdayMorning)
	laundry.ReportWasher(laundry.Anna, newSmallJPEG())
	laundry.Anna.Post("/support", api.SupportMessageInput{Text: "Where is the key?"}).RequireStatus(http.StatusCreated)
	return laundry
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
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, tuesdayNoon)

	laundry.Anna.Patch("/me", api.UserPatch{ReminderLeadMin: new(180)}).RequireStatus(http.StatusOK)

	laundry.SetTime("2027-02-02 09:00")
	require.NoError(t, laundry.App.Jobs.RunOnce(t.Context()))
	assert.Len(t, laundry.Push.ListPushes(laundry.Anna.ID), 1)
}

func TestNobodyElseSeesAUsersEmailAndTenantsSeeNoName(t *testing.T) {
	t.Parallel()
	laundry := newLaundryWithHistory(t)

	for _, suffix := range []string{"/members", "/bookings", "/feedback", "/faults?resolved=false", "/fixed-requests?status=approved"} {
		response := laundry.Manager.Get(laundry.GetBuildingPath(suffix))
		assert.Contains(t, string(response.Body), "Attic", suffix)
		assert.NotContains(t, string(response.Body), annaEmail, suffix)
	}
	schedule := string(laundry.Ben.Get(laundry.GetRoomPath("/schedule")).Body)
	assert.Contains(t, schedule, "Attic")
	assert.NotContains(t, schedule, "Anna")
}

func TestAccountDeletionLeavesNoTraceOfTheUserInAnyTable(t *testing.T) {
	t.Parallel()
	laundry := newLaundryWithHistory(t)
	traces := []string{annaEmail, "Anna Keller", "Attic", laundry.Anna.ID.String(), laundry.Anna.MembershipID.String(), "Where is the key?"}
	for _, trace := range traces {
		require.NotEmpty(t, laundry.ListTablesContaining(trace), trace)
	}

	laundry.Anna.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, trace := range traces {
		assert.Empty(t, laundry.ListTablesContaining(trace), trace)
	}
}

func TestAccountDeletionDeletesTheUsersPhotosOnly(t *testing.T) {
	t.Parallel()
	laundry := newLaundryWithHistory(t)
	neighbourReport := laundry.ReportWasher(laundry.Ben, newSmallJPEG())

	laundry.Anna.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, laundry.CountPhotoFiles())
	laundry.Manager.Get(*neighbourReport.PhotoURL).RequireStatus(http.StatusOK)
}

func TestAccountDeletionKeepsFeedbackAndReportsAnonymously(t *testing.T) {
	t.Parallel()
	laundry := newLaundryWithHistory(t)

	laundry.Anna.Delete("/me").RequireStatus(http.StatusNoContent)

	feedback := testkit.Decode[api.FeedbackList](laundry.Manager.Get(laundry.GetBuildingPath("/feedback")), http.StatusOK).Items
	require.Len(t, feedback, 1)
	assert.Equal(t, "Lint filter was full", feedback[0].Comment)
	assert.Nil(t, feedback[0].ApartmentLabel)
	reports := testkit.Decode[api.FaultReportList](laundry.Manager.Get(laundry.GetBuildingPath("/faults?resolved=false")), http.StatusOK).Items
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
	laundry := newLaundryWithHistory(t)
	laundry.Anna.Delete("/me").RequireStatus(http.StatusNoContent)

	user := getMe(laundry.SignIn(annaEmail))

	assert.NotEqual(t, laundry.Anna.ID, user.ID)
	assert.Empty(t, user.Memberships)
}

func TestDeletingTheOnlyManagerTellsSupport(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Manager.Delete("/me").RequireStatus(http.StatusNoContent)

	messages := laundry.DispatchSupportMail()
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Text, laundry.Building.ID.String())
}

func TestDeletingOneOfTwoManagersTellsNobody(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Building.AddManager("").Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, laundry.DispatchSupportMail())
}

func TestOperatorRestoresAccessToABuildingWithoutManager(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Manager.Delete("/me").RequireStatus(http.StatusNoContent)

	input := api.InvitationInput{Role: api.RoleManager, MaxUses: 1, ExpiresAt: laundry.Clock.Now().AddDate(0, 0, 7)}
	invitation, err := building.NewOperator(laundry.Pool, laundry.Clock).CreateInvitation(t.Context(), laundry.Building.ID, input)

	require.NoError(t, err)
	assert.True(t, joinBuilding(laundry.CreateUser(), invitation.Code, "").OnlyManager)
}
