// Package booking holds everything that shares a room's lock: the schedule, bookings, check-in,
// wait alerts, fixed times and blocks.
//
// Rules are evaluated on a calendar, which is whole weeks of one room in memory. A write locks the
// room, loads its calendar and changes it through an editor.
package booking

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/internal/clock"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/slot"
	"oblo/internal/transaction"
)

// Service implements the booking operations and jobs.
type Service struct {
	pool          *pgxpool.Pool
	queries       *db.Queries
	runner        *transaction.Runner
	clock         clock.Clock
	notifications *notification.Service
	locations     slot.LocationCache
}

// NewService creates a Service.
func NewService(pool *pgxpool.Pool, runner *transaction.Runner, clock clock.Clock, notifications *notification.Service) *Service {
	return &Service{pool: pool, queries: db.New(pool), runner: runner, clock: clock, notifications: notifications}
}
