package apitest

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/realtime"
	"oblo/internal/testkit"
	"oblo/internal/transaction"
)

func TestSocketOfANeighbourLearnsTheRoomAndWeekOfATakenSlot(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	socket := testkit.OpenSocket(t, laundry.StartRealtime(), laundry.Ben.Token)

	laundry.Book(laundry.Anna, tuesdayMorning)

	require.Equal(t, api.RealtimeEvent{
		Type: api.RealtimeEventTypeSlotTaken, BuildingID: &laundry.Building.ID, RoomID: &laundry.Room.ID, Week: new("2027-W05"),
	}, socket.ReadEvent())
}

func TestSocketEventsReachOnlyThoseEntitled(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	baseURL := laundry.StartRealtime()
	stranger, formerMember := laundry.CreateBuilding().Manager, laundry.Building.AddTenant("4C")
	formerMember.Post(laundry.GetBuildingPath("/leave"), nil).RequireStatus(http.StatusNoContent)
	expectedByUser := map[*testkit.User][]api.RealtimeEventType{
		laundry.Anna: {api.RealtimeEventTypeSlotTaken, api.RealtimeEventTypeBookingChanged},
		laundry.Ben:  {api.RealtimeEventTypeSlotTaken},
		stranger:     nil,
		formerMember: nil,
	}
	sockets := map[*testkit.User]*testkit.Socket{}
	for user := range expectedByUser {
		sockets[user] = testkit.OpenSocket(t, baseURL, user.Token)
	}

	laundry.Book(laundry.Anna, tuesdayMorning)

	for user, expected := range expectedByUser {
		assert.ElementsMatch(t, expected, laundry.ReadPendingEvents(sockets[user], user))
	}
}

func TestSocketAnnouncesAFaultAndItsResolution(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	socket := testkit.OpenSocket(t, laundry.StartRealtime(), laundry.Ben.Token)

	laundry.SendFaultStatus(laundry.ReportWasher(laundry.Anna, nil), api.FaultStatusResolved).RequireStatus(http.StatusOK)

	require.Equal(t,
		[]api.RealtimeEventType{api.RealtimeEventTypeScheduleChanged, api.RealtimeEventTypeScheduleChanged},
		laundry.ReadPendingEvents(socket, laundry.Ben))
}

func TestSocketGetsNoEventFromARolledBackTransaction(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	socket := testkit.OpenSocket(t, laundry.StartRealtime(), laundry.Anna.Token)

	require.Error(t, laundry.RunTransaction(func(tx *transaction.Tx) error {
		tx.Publish(realtime.NewScheduleChanged(laundry.Building.ID, laundry.Room.ID))
		return errors.New("operation failed")
	}))

	require.Empty(t, laundry.ReadPendingEvents(socket, laundry.Anna))
}

func TestSocketOnAnotherInstanceClosesAtSignOut(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	socket := testkit.OpenSocket(t, laundry.NewInstance().StartRealtime(), laundry.Anna.Token)

	laundry.Anna.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	socket.RequireClosed()
}

func TestSocketOfAnotherSessionStaysOpenAtSignOut(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	session, err := laundry.App.Auth.OpenSession(t.Context(), laundry.Queries, laundry.Anna.ID)
	require.NoError(t, err)
	socket := testkit.OpenSocket(t, laundry.StartRealtime(), session.Token)

	laundry.Anna.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, laundry.ReadPendingEvents(socket, laundry.Anna))
}

func TestSocketClosesAtAccountDeletion(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	socket := testkit.OpenSocket(t, laundry.StartRealtime(), laundry.Anna.Token)

	laundry.Anna.Delete("/me").RequireStatus(http.StatusNoContent)

	socket.RequireClosed()
}

func TestSocketClosesWhenTheMemberIsRemoved(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	socket := testkit.OpenSocket(t, laundry.StartRealtime(), laundry.Anna.Token)

	laundry.Manager.Delete("/memberships/" + laundry.Anna.MembershipID.String()).RequireStatus(http.StatusNoContent)

	socket.RequireClosed()
}

func TestSocketClosesWhenItsUserJoinsABuilding(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	newcomer := laundry.CreateUser()
	socket := testkit.OpenSocket(t, laundry.StartRealtime(), newcomer.Token)
	input := api.InvitationInput{Role: api.RoleTenant, MaxUses: 1, ExpiresAt: laundry.Clock.Now().Add(time.Hour)}
	invitation := testkit.Decode[api.Invitation](laundry.Manager.Post(laundry.GetBuildingPath("/invitations"), input), http.StatusCreated)

	newcomer.Post("/invitations/redeem", api.RedemptionInput{Code: invitation.Code, ApartmentLabel: new("5D")}).RequireStatus(http.StatusOK)

	socket.RequireClosed()
}

func TestSocketIgnoresATokenInTheURL(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Anonymous.Get("/ws?token="+laundry.Anna.Token).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSocketOpensBehindAProxyThatRewritesTheHost(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	baseURL := laundry.StartRealtime()
	testkit.OpenSocket(t, baseURL, laundry.Anna.Token)
	// React Native sends the API's public address as the origin.
	header := http.Header{"Authorization": {"Bearer " + laundry.Anna.Token}, "Origin": {"https://api.example.com"}}

	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(baseURL, "http", "ws", 1)+"/ws", header)

	require.NoError(t, err)
	require.NoError(t, errors.Join(response.Body.Close(), connection.Close()))
}

func TestSocketIsRefusedWhileListenIsDown(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Anna.Get("/ws").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestSocketRouteRefusesAPlainRequest(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	testkit.OpenSocket(t, laundry.StartRealtime(), laundry.Anna.Token)

	laundry.Anna.Get("/ws").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
