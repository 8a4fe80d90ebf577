package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	reconnectDelay = time.Second
	// After listenerIdleTimeout without a message, a ping detects a connection that died silently.
	listenerIdleTimeout = 15 * time.Second
	listenerPingTimeout = 5 * time.Second
)

// Listen feeds this instance's sockets until ctx ends. Whenever LISTEN is lost it closes all sockets,
// so that apps reconnect, are authorized again and refetch what they missed.
func (s *Service) Listen(ctx context.Context) {
	for {
		err := s.listenUntilError(ctx)
		if ctx.Err() != nil {
			return
		}
		s.logger.WarnContext(ctx, "LISTEN connection lost", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (s *Service) listenUntilError(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, s.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer func() { _ = connection.Close(ctx) }()
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return fmt.Errorf("listen on %s: %w", channelName, err)
	}
	s.hub.open()
	defer s.hub.close()
	for {
		if err := s.receiveMessage(ctx, connection); err != nil {
			return err
		}
	}
}

func (s *Service) receiveMessage(ctx context.Context, connection *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, listenerIdleTimeout)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitCtx)
	if pgconn.Timeout(err) {
		pingCtx, cancelPing := context.WithTimeout(ctx, listenerPingTimeout)
		defer cancelPing()
		return connection.Ping(pingCtx)
	}
	if err != nil {
		return fmt.Errorf("wait for notification: %w", err)
	}
	return s.routeMessage(notification.Payload)
}

func (s *Service) routeMessage(payload string) error {
	var message Message
	if err := json.Unmarshal([]byte(payload), &message); err != nil {
		return fmt.Errorf("decode realtime message: %w", err)
	}
	if message.Event == nil {
		s.hub.disconnectTopic(message.Topic)
		return nil
	}
	event, err := json.Marshal(message.Event)
	if err != nil {
		return fmt.Errorf("encode realtime event: %w", err)
	}
	s.hub.broadcast(message.Topic, event)
	return nil
}
