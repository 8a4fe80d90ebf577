package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/db"
)

// Service holds this instance's WebSockets.
type Service struct {
	pool            *pgxpool.Pool
	logger          *slog.Logger
	hub             *hub
	writeBufferPool sync.Pool
}

// NewService returns a Service that refuses sockets until Listen runs.
func NewService(pool *pgxpool.Pool, logger *slog.Logger) *Service {
	return &Service{pool: pool, logger: logger, hub: newHub()}
}

// OpenSocket upgrades request and serves the socket in the background. On an error it has written no response.
func (s *Service) OpenSocket(writer http.ResponseWriter, request *http.Request, userID, sessionID uuid.UUID) error {
	subscription, err := s.subscribeSession(request.Context(), userID, sessionID)
	if err != nil {
		return err
	}
	upgrader := websocket.Upgrader{
		// Clients send only control frames, and idle sockets share their write buffers.
		ReadBufferSize:  256,
		WriteBufferPool: &s.writeBufferPool,
		// No web page can send the Authorization header here, and a proxy may rewrite the Host that a phone's Origin names.
		CheckOrigin: func(*http.Request) bool { return true },
		// The caller writes the error response.
		Error: func(http.ResponseWriter, *http.Request, int, error) {},
	}
	connection, err := upgrader.Upgrade(writer, request, writer.Header())
	if err != nil {
		s.hub.unsubscribe(subscription)
		return apperror.New(api.ErrorCodeInvalidRequest, "request is not a WebSocket handshake")
	}
	go writeEvents(connection, subscription.events)
	go func() {
		readUntilClosed(connection)
		s.hub.unsubscribe(subscription)
	}()
	return nil
}

// subscribeSession subscribes before it reads the session and its memberships, so that a
// concurrent revocation is seen either by the query or by the subscriber.
func (s *Service) subscribeSession(ctx context.Context, userID, sessionID uuid.UUID) (*subscriber, error) {
	subscription, isOpen := s.hub.subscribe(userID, sessionID)
	if !isOpen {
		return nil, apperror.New(api.ErrorCodeServiceUnavailable, "event stream is unavailable")
	}
	buildingIDs, err := db.New(s.pool).GetSessionBuildingIDs(ctx, sessionID)
	if err != nil {
		s.hub.unsubscribe(subscription)
		if db.IsNoRows(err) {
			return nil, apperror.Unauthorized()
		}
		return nil, fmt.Errorf("get buildings of session: %w", err)
	}
	s.hub.addTopics(subscription, buildingIDs)
	return subscription, nil
}
