// Package transaction runs database transactions and the effects that must follow their commit.
package transaction

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/internal/db"
	"oblo/internal/realtime"
)

const publishTimeout = 5 * time.Second

// Tx is an open transaction that collects effects for after its commit. A rollback discards them.
type Tx struct {
	pgx.Tx
	// Queries is bound to the transaction.
	Queries *db.Queries

	messages  []realtime.Message
	callbacks []func()
}

// Publish sends messages to the WebSockets of every instance after the commit.
func (tx *Tx) Publish(messages ...realtime.Message) {
	tx.messages = append(tx.messages, messages...)
}

// AfterCommit calls callback after the commit.
func (tx *Tx) AfterCommit(callback func()) {
	tx.callbacks = append(tx.callbacks, callback)
}

// Runner opens transactions on a pool.
type Runner struct {
	pool   *pgxpool.Pool
	logger *slog.Logger
}

// NewRunner returns a Runner for pool.
func NewRunner(pool *pgxpool.Pool, logger *slog.Logger) *Runner {
	return &Runner{pool: pool, logger: logger}
}

// Run commits if operation returns nil, and otherwise rolls back and returns its error.
func (r *Runner) Run(ctx context.Context, operation func(tx *Tx) error) error {
	tx := &Tx{}
	err := pgx.BeginFunc(ctx, r.pool, func(pgxTx pgx.Tx) error {
		tx.Tx, tx.Queries = pgxTx, db.New(pgxTx)
		return operation(tx)
	})
	if err != nil {
		return err
	}
	r.publishMessages(ctx, tx.messages)
	for _, callback := range tx.callbacks {
		callback()
	}
	return nil
}

// RunWithResult is Runner.Run for an operation that returns a value.
func RunWithResult[T any](ctx context.Context, runner *Runner, operation func(tx *Tx) (T, error)) (T, error) {
	var result T
	err := runner.Run(ctx, func(tx *Tx) (err error) {
		result, err = operation(tx)
		return err
	})
	return result, err
}

// publishMessages runs outside the transaction, because NOTIFY holds a database-wide lock until
// its commit is flushed and would serialize all writers.
func (r *Runner) publishMessages(ctx context.Context, messages []realtime.Message) {
	if len(messages) == 0 {
		return
	}
	// The change is committed, so it is published even if the caller has disconnected.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	if err := realtime.Publish(ctx, db.New(r.pool), messages...); err != nil {
		r.logger.ErrorContext(ctx, "publish realtime messages", "message_count", len(messages), "error", err)
	}
}
