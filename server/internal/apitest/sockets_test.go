package apitest

import (
	"context"
	"errors"
	"fmt"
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
	f := newLaundryFixture(t)
	socket := testkit.OpenSocket(t, f.StartRealtime(), f.neighbour.Token)

	f.bookSlot(f.tenant)

	require.Equal(t, api.RealtimeEvent{
		Type: api.RealtimeEventTypeSlotTaken, BuildingID: &f.building.ID, RoomID: &f.room.ID, Week: new("2027-W05"),
	}, socket.ReadEvent())
}

func TestSocketEventsReachOnlyThoseEntitled(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	baseURL := f.StartRealtime()
	stranger, formerMember := f.CreateBuilding().Manager, f.building.AddTenant("4C")
	formerMember.Post(fmt.Sprintf("/buildings/%s/leave", f.building.ID), nil).RequireStatus(http.StatusNoContent)
	expectedByUser := map[*testkit.User][]api.RealtimeEventType{
		f.tenant:     {api.RealtimeEventTypeSlotTaken, api.RealtimeEventTypeBookingChanged},
		f.neighbour:  {api.RealtimeEventTypeSlotTaken},
		stranger:     nil,
		formerMember: nil,
	}
	sockets := map[*testkit.User]*testkit.Socket{}
	for user := range expectedByUser {
		sockets[user] = testkit.OpenSocket(t, baseURL, user.Token)
	}

	f.bookSlot(f.tenant)

	for user, expected := range expectedByUser {
		assert.ElementsMatch(t, expected, f.ReadPendingEvents(sockets[user], user))
	}
}

func TestSocketAnnouncesAFaultAndItsResolution(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	socket := testkit.OpenSocket(t, f.StartRealtime(), f.neighbour.Token)

	f.setFaultStatus(f.reportWasher(f.tenant, nil), api.FaultStatusResolved).RequireStatus(http.StatusOK)

	require.Equal(t,
		[]api.RealtimeEventType{api.RealtimeEventTypeScheduleChanged, api.RealtimeEventTypeScheduleChanged},
		f.ReadPendingEvents(socket, f.neighbour))
}

func TestSocketGetsNoEventFromARolledBackTransaction(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	socket := testkit.OpenSocket(t, f.StartRealtime(), f.tenant.Token)

	require.Error(t, f.runTransaction(func(_ context.Context, tx *transaction.Tx) error {
		tx.Publish(realtime.NewScheduleChanged(f.building.ID, f.room.ID))
		return errors.New("operation failed")
	}))

	require.Empty(t, f.ReadPendingEvents(socket, f.tenant))
}

func TestSocketOnAnotherInstanceClosesAtSignOut(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	socket := testkit.OpenSocket(t, f.NewInstance().StartRealtime(), f.tenant.Token)

	f.tenant.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	socket.RequireClosed()
}

func TestSocketOfAnotherSessionStaysOpenAtSignOut(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	session, err := f.App.Auth.OpenSession(t.Context(), f.Queries, f.tenant.ID)
	require.NoError(t, err)
	socket := testkit.OpenSocket(t, f.StartRealtime(), session.Token)

	f.tenant.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, f.ReadPendingEvents(socket, f.tenant))
}

func TestSocketClosesAtAccountDeletion(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	socket := testkit.OpenSocket(t, f.StartRealtime(), f.tenant.Token)

	f.tenant.Delete("/me").RequireStatus(http.StatusNoContent)

	socket.RequireClosed()
}

func TestSocketClosesWhenTheMemberIsRemoved(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	socket := testkit.OpenSocket(t, f.StartRealtime(), f.tenant.Token)

	f.manager.Delete("/memberships/" + f.tenant.MembershipID.String()).RequireStatus(http.StatusNoContent)

	socket.RequireClosed()
}

func TestSocketClosesWhenItsUserJoinsABuilding(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	newcomer := f.CreateUser()
	socket := testkit.OpenSocket(t, f.StartRealtime(), newcomer.Token)
	input := api.InvitationInput{Role: api.RoleTenant, MaxUses: 1, ExpiresAt: f.Clock.Now().Add(time.Hour)}
	invitation := testkit.Decode[api.Invitation](f.manager.Post(fmt.Sprintf("/buildings/%s/invitations", f.building.ID), input), http.StatusCreated)

	newcomer.Post("/invitations/redeem", api.RedemptionInput{Code: invitation.Code, ApartmentLabel: new("5D")}).RequireStatus(http.StatusOK)

	socket.RequireClosed()
}

func TestSocketIgnoresATokenInTheURL(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.Anonymous.Get("/ws?token="+f.tenant.Token).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestSocketOpensBehindAProxyThatRewritesTheHost(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	baseURL := f.StartRealtime()
	testkit.OpenSocket(t, baseURL, f.tenant.Token)
	// React Native sends the API's public address as the origin.
	header := http.Header{"Authorization": {"Bearer " + f.tenant.Token}, "Origin": {"https://api.example.com"}}

	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(baseURL, "http", "ws", 1)+"/ws", header)

	require.NoError(t, err)
	require.NoError(t, errors.Join(response.Body.Close(), connection.Close()))
}

func TestSocketIsRefusedWhileListenIsDown(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.tenant.Get("/ws").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestSocketRouteRefusesAPlainRequest(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	testkit.OpenSocket(t, f.StartRealtime(), f.tenant.Token)

	f.tenant.Get("/ws").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
