package testkit

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/realtime"
)

// WaitTimeout and PollInterval are for awaiting a condition. The timeout allows for a busy machine.
const (
	WaitTimeout  = time.Minute
	PollInterval = 10 * time.Millisecond
)

// Socket is the client's end of /ws.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// StartRealtime serves the instance on a loopback port with LISTEN running, and returns its base URL.
func (s *Server) StartRealtime() string {
	var group sync.WaitGroup
	group.Go(func() { s.App.Realtime.Listen(s.t.Context()) })
	httpServer := httptest.NewServer(s.App.Handler)
	s.t.Cleanup(httpServer.Close)
	s.t.Cleanup(group.Wait)
	return httpServer.URL
}

// StartDispatcher sends notifications in the background until the test ends.
func (s *Server) StartDispatcher() {
	var group sync.WaitGroup
	group.Go(func() { s.App.Notification.Dispatch(s.t.Context()) })
	s.t.Cleanup(group.Wait)
}

// OpenSocket connects to the server at baseURL, retrying as the app does until LISTEN is up.
func OpenSocket(t testing.TB, baseURL, token string) *Socket {
	t.Helper()
	socketURL := strings.Replace(baseURL, "http", "ws", 1) + "/ws"
	socket := &Socket{t: t}
	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		connection, response, err := websocket.DefaultDialer.Dial(socketURL, http.Header{"Authorization": {"Bearer " + token}})
		require.NoError(collect, err)
		_ = response.Body.Close()
		socket.connection = connection
	}, WaitTimeout, PollInterval)
	t.Cleanup(func() { _ = socket.connection.Close() })
	return socket
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() api.RealtimeEvent {
	s.t.Helper()
	payload, err := s.readMessage()
	require.NoError(s.t, err)
	var event api.RealtimeEvent
	require.NoError(s.t, json.Unmarshal(payload, &event))
	return event
}

// RequireClosed skips events until the server closes the socket.
func (s *Socket) RequireClosed() {
	s.t.Helper()
	for {
		if _, err := s.readMessage(); err != nil {
			require.True(s.t, websocket.IsCloseError(err, websocket.CloseGoingAway), "read error: %v", err)
			return
		}
	}
}

func (s *Socket) readMessage() ([]byte, error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(WaitTimeout)); err != nil {
		return nil, err
	}
	_, payload, err := s.connection.ReadMessage()
	return payload, err
}

// ReadPendingEvents returns the types of all events that were published to the user's socket so far.
// Events arrive in order, so a marker published now ends them.
func (s *Server) ReadPendingEvents(socket *Socket, user *User) []api.RealtimeEventType {
	s.t.Helper()
	marker := realtime.Message{Topic: user.ID, Event: &api.RealtimeEvent{Type: "marker"}}
	require.NoError(s.t, realtime.Publish(s.t.Context(), s.Queries, marker))
	var eventTypes []api.RealtimeEventType
	for event := socket.ReadEvent(); event.Type != marker.Event.Type; event = socket.ReadEvent() {
		eventTypes = append(eventTypes, event.Type)
	}
	return eventTypes
}
