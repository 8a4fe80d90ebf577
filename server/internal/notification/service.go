// Package notification writes notifications to an outbox table in the transaction that causes them,
// and dispatches them at least once through a PushGateway.
package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/internal/clock"
	"oblo/internal/db"
	"oblo/internal/mail"
	"oblo/internal/slot"
)

// Dependencies are the collaborators of a Service. Mailer and SupportEmail serve the support queue only.
type Dependencies struct {
	Pool         *pgxpool.Pool
	Clock        clock.Clock
	Gateway      PushGateway
	Mailer       mail.Mailer
	SupportEmail string
	Logger       *slog.Logger
}

// Service enqueues and dispatches notifications.
type Service struct {
	clock        clock.Clock
	gateway      PushGateway
	mailer       mail.Mailer
	supportEmail string
	locations    slot.LocationCache

	// Each queue has senders of its own, so that a waitlist alert never waits behind reminders.
	immediateQueue *queue
	reminderQueue  *queue
	supportQueue   *queue
}

// NewService returns a Service that sends nothing until Dispatch or DispatchDue is called.
func NewService(dependencies Dependencies) *Service {
	service := &Service{
		clock:        dependencies.Clock,
		gateway:      dependencies.Gateway,
		mailer:       dependencies.Mailer,
		supportEmail: dependencies.SupportEmail,
	}
	outbox := outbox{queries: db.New(dependencies.Pool), clock: dependencies.Clock, logger: dependencies.Logger}
	service.immediateQueue = newQueue(outbox, "immediate", 16, service.sendPush)
	// 24 senders hand over 10,000 reminders in 21 s at 50 ms each.
	service.reminderQueue = newQueue(outbox, "reminder", 24, service.sendPush)
	service.supportQueue = newQueue(outbox, "support", 2, service.sendSupportMail)
	return service
}

// RegisterDevice offers a push token to the gateway.
func (s *Service) RegisterDevice(ctx context.Context, device Device) error {
	if err := s.gateway.Register(ctx, device); err != nil {
		return fmt.Errorf("register device: %w", err)
	}
	return nil
}

// Dispatch sends notifications as they become due. When ctx ends it finishes the sends in progress and returns.
func (s *Service) Dispatch(ctx context.Context) {
	var group sync.WaitGroup
	for _, queue := range s.listQueues() {
		group.Go(func() { queue.run(ctx) })
	}
	group.Wait()
}

// DispatchDue returns once every due notification has been attempted. A failed send is no error; it is retried later.
func (s *Service) DispatchDue(ctx context.Context) error {
	var errs []error
	for _, queue := range s.listQueues() {
		errs = append(errs, queue.startDueSends(ctx), queue.waitUntilIdle(ctx))
	}
	return errors.Join(errs...)
}

func (s *Service) listQueues() []*queue {
	return []*queue{s.immediateQueue, s.reminderQueue, s.supportQueue}
}
