package apitest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

// unknownInvitationCode consists of characters outside the code alphabet.
const unknownInvitationCode = "00000000"

func TestAcceptanceCheck01NewUserJoinsAndSeesTheScheduleWithNoBookings(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	user := laundry.SignIn(annaEmail)

	membership := joinBuilding(user, laundry.CreateInvitation(api.RoleTenant, 1).Code, "4D")

	assert.Equal(t, []api.Membership{{
		ID: membership.ID, UserID: user.ID, BuildingID: laundry.Building.ID, BuildingName: laundry.Building.Name, ManagerOrg: laundry.Building.ManagerOrg,
		Timezone: "Europe/Zurich", Role: api.RoleTenant, ApartmentLabel: "4D", Active: true,
		Rooms: []api.RoomSummary{{ID: laundry.Room.ID, Name: laundry.Room.Name}},
	}}, getMe(user).Memberships)
	assert.NotEmpty(t, testkit.Decode[api.Schedule](user.Get(laundry.GetRoomPath("/schedule")), http.StatusOK).Slots)
	assert.Empty(t, testkit.Decode[api.BookingList](user.Get("/bookings?scope=upcoming"), http.StatusOK).Items)
}

func TestAcceptanceCheck02ExpiredCodeCreatesNoMembership(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	invitation, user := laundry.CreateInvitation(api.RoleTenant, 1), laundry.CreateUser()
	laundry.Clock.Set(invitation.ExpiresAt)

	redeemCode(user, invitation.Code, "1A").RequireError(http.StatusGone, api.ErrorCodeInvitationExpired)

	assert.Zero(t, laundry.CountRows("memberships WHERE user_id = $1", user.ID))
}

func TestRevokedCodeAnswersAsExpired(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	invitation := laundry.CreateInvitation(api.RoleTenant, 1)
	laundry.Manager.Delete("/invitations/" + invitation.ID.String()).RequireStatus(http.StatusOK)

	redeemCode(laundry.CreateUser(), invitation.Code, "1A").RequireError(http.StatusGone, api.ErrorCodeInvitationExpired)
}

func TestUsedUpCodeAnswersAsExhausted(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	invitation := laundry.CreateInvitation(api.RoleTenant, 1)
	joinBuilding(laundry.CreateUser(), invitation.Code, "1A")

	redeemCode(laundry.CreateUser(), invitation.Code, "1B").RequireError(http.StatusGone, api.ErrorCodeInvitationExhausted)
}

func TestInvitationCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	code := laundry.CreateInvitation(api.RoleTenant, 5).Code

	for _, typed := range []string{strings.ToLower(code), code[:4] + "-" + code[4:], " " + code[:4] + " – " + code[4:] + "\u00a0"} {
		redeemCode(laundry.CreateUser(), typed, "1A").RequireStatus(http.StatusOK)
	}
}

func TestLastUseGoesToExactlyOneOfConcurrentRequests(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	code := laundry.CreateInvitation(api.RoleTenant, 1).Code
	users := []*testkit.User{laundry.CreateUser(), laundry.CreateUser(), laundry.CreateUser(), laundry.CreateUser()}

	responses := testkit.SendConcurrently(len(users), func(index int) testkit.Response { return redeemCode(users[index], code, "1A") })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusGone: 3}, testkit.CountStatuses(responses))
}

func TestTenantNeedsAnApartmentLabelToJoin(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	invitation := laundry.CreateInvitation(api.RoleTenant, 1)

	redeemCode(laundry.CreateUser(), invitation.Code, " \t").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeApartmentLabelRequired)

	assert.Zero(t, laundry.GetInvitation(invitation.ID).UsedCount)
}

func TestManagerJoinsWithoutAnApartmentLabel(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	response := laundry.CreateUser().Post("/invitations/redeem", api.RedemptionInput{Code: laundry.CreateInvitation(api.RoleManager, 1).Code})

	membership := testkit.Decode[api.Membership](response, http.StatusOK)
	assert.Equal(t, api.RoleManager, membership.Role)
	assert.False(t, membership.SharesApartment)
}

func TestJoiningSavesTheDisplayName(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	user := laundry.CreateUser()
	input := api.RedemptionInput{Code: laundry.CreateInvitation(api.RoleTenant, 1).Code, ApartmentLabel: new("1A"), DisplayName: new(" Anna  Keller ")}

	user.Post("/invitations/redeem", input).RequireStatus(http.StatusOK)

	assert.Equal(t, "Anna Keller", getMe(user).DisplayName)
}

func TestJoiningReportsASharedApartment(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	assert.True(t, joinBuilding(laundry.CreateUser(), laundry.CreateInvitation(api.RoleTenant, 1).Code, " 2 b").SharesApartment)
}

func TestRepeatingARedemptionConsumesNoUseAndKeepsTheLabel(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	invitation, user := laundry.CreateInvitation(api.RoleTenant, 1), laundry.CreateUser()
	membership := joinBuilding(user, invitation.Code, "1A")

	assert.Equal(t, membership, joinBuilding(user, invitation.Code, "9Z"))
	assert.Equal(t, 1, laundry.GetInvitation(invitation.ID).UsedCount)
}

func TestTenantCodeDoesNotDemoteAManagerButGivesThemAnApartment(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	invitation := laundry.CreateInvitation(api.RoleTenant, 1)

	membership := joinBuilding(laundry.Manager, invitation.Code, "EG")

	assert.Equal(t, api.RoleManager, membership.Role)
	assert.Equal(t, "EG", membership.ApartmentLabel)
	assert.Zero(t, laundry.GetInvitation(invitation.ID).UsedCount)
}

func TestManagerCodePromotesATenant(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	membership := joinBuilding(laundry.Anna, laundry.CreateInvitation(api.RoleManager, 1).Code, "")

	assert.Equal(t, api.RoleManager, membership.Role)
	assert.Equal(t, "1A", membership.ApartmentLabel)
}

func TestSingleUseManagerCodePromotesOnlyOneTenant(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	code := laundry.CreateInvitation(api.RoleManager, 1).Code
	joinBuilding(laundry.Anna, code, "")

	redeemCode(laundry.Ben, code, "").RequireError(http.StatusGone, api.ErrorCodeInvitationExhausted)
}

func TestRejoiningReactivatesTheMembershipWithTheNewRole(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	formerManager := laundry.Building.AddManager("")
	formerManager.Post(laundry.GetBuildingPath("/leave"), nil).RequireStatus(http.StatusNoContent)

	membership := joinBuilding(formerManager, laundry.CreateInvitation(api.RoleTenant, 1).Code, "5C")

	assert.Equal(t, formerManager.MembershipID, membership.ID)
	assert.Equal(t, api.RoleTenant, membership.Role)
}

func TestUserBelongsToSeveralBuildingsWithARoleInEach(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	joinBuilding(laundry.Anna, laundry.CreateLaundry().CreateInvitation(api.RoleManager, 1).Code, "")

	memberships := getMe(laundry.Anna).Memberships
	require.Len(t, memberships, 2)
	assert.ElementsMatch(t, []api.Role{api.RoleTenant, api.RoleManager}, []api.Role{memberships[0].Role, memberships[1].Role})
}

func TestTenFailedRedemptionsBlockTheUserForAnHour(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	code, user := laundry.CreateInvitation(api.RoleTenant, 5).Code, laundry.CreateUser()
	for range 10 {
		redeemCode(user, unknownInvitationCode, "1A").RequireError(http.StatusNotFound, api.ErrorCodeInvitationNotFound)
	}

	redeemCode(user, code, "1A").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	redeemCode(laundry.CreateUser(), code, "1B").RequireStatus(http.StatusOK)
	laundry.Clock.Advance(time.Hour)
	redeemCode(user, code, "1A").RequireStatus(http.StatusOK)
}

func TestConcurrentFailedRedemptionsGetNoExtraTries(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).CreateUser()

	responses := testkit.SendConcurrently(15, func(int) testkit.Response { return redeemCode(user, unknownInvitationCode, "1A") })

	assert.Equal(t, map[int]int{http.StatusNotFound: 10, http.StatusTooManyRequests: 5}, testkit.CountStatuses(responses))
}
