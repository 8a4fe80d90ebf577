package notification

import (
	"context"
	"time"

	"golang.org/x/sync/semaphore"

	"oblo/internal/db"
)

// pollInterval is how soon a queue finds retries and rows that a stopped instance left behind.
const pollInterval = time.Second

type sendFunc func(ctx context.Context, row db.ClaimNotificationsRow) error

// queue sends the outbox rows of one name with bounded concurrency. It claims no more rows than it has
// idle senders, so a lease never runs out while its row waits, and other instances share the load.
type queue struct {
	outbox      outbox
	name        string
	send        sendFunc
	senderCount int64
	senders     *semaphore.Weighted
	wakeSignal  chan struct{}
}

func newQueue(outbox outbox, name string, senderCount int64, send sendFunc) *queue {
	return &queue{
		outbox:      outbox,
		name:        name,
		send:        send,
		senderCount: senderCount,
		senders:     semaphore.NewWeighted(senderCount),
		wakeSignal:  make(chan struct{}, 1),
	}
}

func (q *queue) wake() {
	select {
	case q.wakeSignal <- struct{}{}:
	default:
	}
}

func (q *queue) run(ctx context.Context) {
	pollTicks := time.Tick(pollInterval)
	for {
		if err := q.startDueSends(ctx); err != nil && ctx.Err() == nil {
			q.outbox.logger.ErrorContext(ctx, "dispatch notifications", "queue", q.name, "error", err)
		}
		select {
		case <-q.wakeSignal:
		case <-pollTicks:
		case <-ctx.Done():
			_ = q.waitUntilIdle(context.WithoutCancel(ctx))
			return
		}
	}
}

// startDueSends returns when no due row is left unclaimed; the last sends may still be in progress.
func (q *queue) startDueSends(ctx context.Context) error {
	for {
		idleCount, err := q.acquireIdleSenders(ctx)
		if err != nil {
			return err
		}
		rows, err := q.outbox.claimRows(ctx, q.name, idleCount)
		q.senders.Release(int64(idleCount - len(rows)))
		for _, row := range rows {
			go func() {
				defer q.senders.Release(1)
				// A shutdown lets the send finish and be recorded, so that it is not repeated.
				q.outbox.dispatchRow(context.WithoutCancel(ctx), row, q.send)
			}()
		}
		if len(rows) < idleCount {
			return err
		}
	}
}

// acquireIdleSenders waits for one sender and then takes all that are idle.
func (q *queue) acquireIdleSenders(ctx context.Context) (int, error) {
	if err := q.senders.Acquire(ctx, 1); err != nil {
		return 0, err
	}
	idleCount := 1
	for q.senders.TryAcquire(1) {
		idleCount++
	}
	return idleCount, nil
}

func (q *queue) waitUntilIdle(ctx context.Context) error {
	if err := q.senders.Acquire(ctx, q.senderCount); err != nil {
		return err
	}
	q.senders.Release(q.senderCount)
	return nil
}
