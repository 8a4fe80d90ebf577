package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"oblo/internal/clock"
	"oblo/internal/db"
	"oblo/internal/mail"
)

const (
	// leaseDuration exceeds sendTimeout, so only the rows of a crashed instance are claimed twice.
	leaseDuration = 45 * time.Second
	sendTimeout   = 30 * time.Second
	claimTimeout  = 10 * time.Second

	initialRetryDelay = 5 * time.Second
	maxRetryDelay     = 10 * time.Minute

	// Recording is retried, because a brief database outage would otherwise repeat a notification.
	recordTimeout    = 10 * time.Second
	recordRetryDelay = 250 * time.Millisecond
)

// outbox claims rows and records their outcome. It holds no database connection during a send.
type outbox struct {
	queries *db.Queries
	clock   clock.Clock
	logger  *slog.Logger
}

func (o outbox) claimRows(ctx context.Context, queueName string, rowLimit int) ([]db.ClaimNotificationsRow, error) {
	// Cancelling a claim that PostgreSQL has already committed would delay its rows by a lease.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), claimTimeout)
	defer cancel()
	rows, err := o.queries.ClaimNotifications(ctx, db.ClaimNotificationsParams{
		Queue:        queueName,
		Now:          o.clock.Now(),
		LeaseSeconds: leaseDuration.Seconds(),
		RowLimit:     rowLimit,
	})
	if err != nil {
		return nil, fmt.Errorf("claim notifications: %w", err)
	}
	return rows, nil
}

func (o outbox) dispatchRow(ctx context.Context, row db.ClaimNotificationsRow, send sendFunc) {
	var sendErr error
	if row.IsCurrent {
		sendCtx, cancel := context.WithTimeout(ctx, sendTimeout)
		sendErr = send(sendCtx, row)
		cancel()
	}
	if sendErr != nil {
		o.logger.WarnContext(ctx, "send notification",
			"notification_id", row.ID, "type", row.Type, "failure_count", row.FailureCount+1, "error", sendErr)
	}

	ctx, cancel := context.WithTimeout(ctx, recordTimeout)
	defer cancel()
	err := o.recordOutcome(ctx, row, sendErr)
	for db.IsUnavailable(err) && ctx.Err() == nil {
		time.Sleep(recordRetryDelay)
		err = o.recordOutcome(ctx, row, sendErr)
	}
	if err != nil {
		o.logger.ErrorContext(ctx, "record notification outcome", "notification_id", row.ID, "error", err)
	}
}

func (o outbox) recordOutcome(ctx context.Context, row db.ClaimNotificationsRow, sendErr error) error {
	if sendErr == nil || errors.Is(sendErr, mail.ErrRecipientRejected) {
		return o.queries.DeleteNotification(ctx, row.ID)
	}
	return o.queries.PostponeNotification(ctx, db.PostponeNotificationParams{
		ID:      row.ID,
		RetryAt: o.clock.Now().Add(getRetryDelay(row.FailureCount)),
	})
}

// getRetryDelay doubles with each earlier failure, up to maxRetryDelay.
func getRetryDelay(failureCount int) time.Duration {
	const maxDoublings = 16
	return min(initialRetryDelay<<min(failureCount, maxDoublings), maxRetryDelay)
}
