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
	f := newLaundryFixture(t)
	user := f.SignIn(annaEmail)

	membership := joinBuilding(user, f.createInvitation(api.RoleTenant, 1).Code, "1A")

	assert.Equal(t, []api.Membership{{
		ID: membership.ID, UserID: user.ID, BuildingID: f.building.ID, BuildingName: f.building.Name, ManagerOrg: f.building.ManagerOrg,
		Timezone: "Europe/Zurich", Role: api.RoleTenant, ApartmentLabel: "1A", Active: true,
		Rooms: []api.RoomSummary{{ID: f.room.ID, Name: f.room.Name}},
	}}, getMe(user).Memberships)
	assert.NotEmpty(t, testkit.Decode[api.Schedule](user.Get(f.getRoomPath("/schedule")), http.StatusOK).Slots)
	assert.Empty(t, testkit.Decode[api.BookingList](user.Get("/bookings?scope=upcoming"), http.StatusOK).Items)
}

func TestAcceptanceCheck02ExpiredCodeCreatesNoMembership(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	invitation, user := f.createInvitation(api.RoleTenant, 1), f.CreateUser()
	f.Clock.Set(invitation.ExpiresAt)

	redeemCode(user, invitation.Code, "1A").RequireError(http.StatusGone, api.ErrorCodeInvitationExpired)

	assert.Zero(t, f.CountRows("memberships WHERE user_id = $1", user.ID))
}

func TestRevokedCodeAnswersAsExpired(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	invitation := f.createInvitation(api.RoleTenant, 1)
	f.manager.Delete("/invitations/" + invitation.ID.String()).RequireStatus(http.StatusOK)

	redeemCode(f.CreateUser(), invitation.Code, "1A").RequireError(http.StatusGone, api.ErrorCodeInvitationExpired)
}

func TestUsedUpCodeAnswersAsExhausted(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	invitation := f.createInvitation(api.RoleTenant, 1)
	joinBuilding(f.CreateUser(), invitation.Code, "1A")

	redeemCode(f.CreateUser(), invitation.Code, "1B").RequireError(http.StatusGone, api.ErrorCodeInvitationExhausted)
}

func TestInvitationCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	code := f.createInvitation(api.RoleTenant, 5).Code

	for _, typed := range []string{strings.ToLower(code), code[:4] + "-" + code[4:], " " + code[:4] + " – " + code[4:] + "\u00a0"} {
		redeemCode(f.CreateUser(), typed, "1A").RequireStatus(http.StatusOK)
	}
}

func TestLastUseGoesToExactlyOneOfConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	code := f.createInvitation(api.RoleTenant, 1).Code
	users := []*testkit.User{f.CreateUser(), f.CreateUser(), f.CreateUser(), f.CreateUser()}

	responses := testkit.SendConcurrently(len(users), func(index int) testkit.Response { return redeemCode(users[index], code, "1A") })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusGone: 3}, testkit.CountStatuses(responses))
}

func TestTenantNeedsAnApartmentLabelToJoin(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	invitation := f.createInvitation(api.RoleTenant, 1)

	redeemCode(f.CreateUser(), invitation.Code, " \t").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeApartmentLabelRequired)

	assert.Zero(t, f.getInvitation(invitation.ID).UsedCount)
}

func TestManagerJoinsWithoutAnApartmentLabel(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	response := f.CreateUser().Post("/invitations/redeem", api.RedemptionInput{Code: f.createInvitation(api.RoleManager, 1).Code})

	membership := testkit.Decode[api.Membership](response, http.StatusOK)
	assert.Equal(t, api.RoleManager, membership.Role)
	assert.False(t, membership.SharesApartment)
}

func TestJoiningSavesTheDisplayName(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	user := f.CreateUser()
	input := api.RedemptionInput{Code: f.createInvitation(api.RoleTenant, 1).Code, ApartmentLabel: new("1A"), DisplayName: new(" Anna  Keller ")}

	user.Post("/invitations/redeem", input).RequireStatus(http.StatusOK)

	assert.Equal(t, "Anna Keller", getMe(user).DisplayName)
}

func TestJoiningReportsASharedApartment(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	assert.True(t, joinBuilding(f.CreateUser(), f.createInvitation(api.RoleTenant, 1).Code, " 3 b").SharesApartment)
}

func TestRepeatingARedemptionConsumesNoUseAndKeepsTheLabel(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	invitation, user := f.createInvitation(api.RoleTenant, 1), f.CreateUser()
	membership := joinBuilding(user, invitation.Code, "1A")

	assert.Equal(t, membership, joinBuilding(user, invitation.Code, "9Z"))
	assert.Equal(t, 1, f.getInvitation(invitation.ID).UsedCount)
}

func TestTenantCodeDoesNotDemoteAManagerButGivesThemAnApartment(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	invitation := f.createInvitation(api.RoleTenant, 1)

	membership := joinBuilding(f.manager, invitation.Code, "EG")

	assert.Equal(t, api.RoleManager, membership.Role)
	assert.Equal(t, "EG", membership.ApartmentLabel)
	assert.Zero(t, f.getInvitation(invitation.ID).UsedCount)
}

func TestManagerCodePromotesATenant(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	membership := joinBuilding(f.tenant, f.createInvitation(api.RoleManager, 1).Code, "")

	assert.Equal(t, api.RoleManager, membership.Role)
	assert.Equal(t, "2A", membership.ApartmentLabel)
}

func TestSingleUseManagerCodePromotesOnlyOneTenant(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	code := f.createInvitation(api.RoleManager, 1).Code
	joinBuilding(f.tenant, code, "")

	redeemCode(f.neighbour, code, "").RequireError(http.StatusGone, api.ErrorCodeInvitationExhausted)
}

func TestRejoiningReactivatesTheMembershipWithTheNewRole(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	formerManager := f.building.AddManager("")
	formerManager.Post(f.getBuildingPath("/leave"), nil).RequireStatus(http.StatusNoContent)

	membership := joinBuilding(formerManager, f.createInvitation(api.RoleTenant, 1).Code, "5C")

	assert.Equal(t, formerManager.MembershipID, membership.ID)
	assert.Equal(t, api.RoleTenant, membership.Role)
}

func TestUserBelongsToSeveralBuildingsWithARoleInEach(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	joinBuilding(f.tenant, addLaundryFixture(t, f.Server).createInvitation(api.RoleManager, 1).Code, "")

	memberships := getMe(f.tenant).Memberships
	require.Len(t, memberships, 2)
	assert.ElementsMatch(t, []api.Role{api.RoleTenant, api.RoleManager}, []api.Role{memberships[0].Role, memberships[1].Role})
}

func TestTenFailedRedemptionsBlockTheUserForAnHour(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	code, user := f.createInvitation(api.RoleTenant, 5).Code, f.CreateUser()
	for range 10 {
		redeemCode(user, unknownInvitationCode, "1A").RequireError(http.StatusNotFound, api.ErrorCodeInvitationNotFound)
	}

	redeemCode(user, code, "1A").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	redeemCode(f.CreateUser(), code, "1B").RequireStatus(http.StatusOK)
	f.Clock.Advance(time.Hour)
	redeemCode(user, code, "1A").RequireStatus(http.StatusOK)
}

func TestConcurrentFailedRedemptionsGetNoExtraTries(t *testing.T) {
	t.Parallel()
	user := testkit.NewServer(t).CreateUser()

	responses := testkit.SendConcurrently(15, func(int) testkit.Response { return redeemCode(user, unknownInvitationCode, "1A") })

	assert.Equal(t, map[int]int{http.StatusNotFound: 10, http.StatusTooManyRequests: 5}, testkit.CountStatuses(responses))
}
