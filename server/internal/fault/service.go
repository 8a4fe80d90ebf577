// Package fault handles problem reports, their photos and the appliance status that follows from them.
package fault

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/internal/clock"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/photo"
	"oblo/internal/realtime"
	"oblo/internal/slot"
	"oblo/internal/transaction"
)

// Service holds the rules of fault reports.
type Service struct {
	queries       *db.Queries
	runner        *transaction.Runner
	clock         clock.Clock
	notifications *notification.Service
	photos        *photo.Store
	locations     slot.LocationCache
}

// NewService returns a Service that keeps its photos in photos.
func NewService(
	pool *pgxpool.Pool, runner *transaction.Runner, clock clock.Clock, notifications *notification.Service, photos *photo.Store,
) *Service {
	return &Service{queries: db.New(pool), runner: runner, clock: clock, notifications: notifications, photos: photos}
}

func lockRoom(ctx context.Context, tx *transaction.Tx, roomID uuid.UUID) error {
	if err := tx.Queries.LockFaultRoom(ctx, roomID); err != nil {
		return fmt.Errorf("lock room %s: %w", roomID, err)
	}
	return nil
}

// refreshWarning updates the status of report's appliance and has the building's apps refetch.
// The caller holds the room lock.
func refreshWarning(ctx context.Context, tx *transaction.Tx, report db.FaultReportDetail) error {
	tx.Publish(realtime.NewScheduleChanged(report.BuildingID, report.RoomID))
	if report.ApplianceID == nil {
		return nil
	}
	if err := tx.Queries.RefreshApplianceStatus(ctx, *report.ApplianceID); err != nil {
		return fmt.Errorf("refresh status of appliance %s: %w", report.ApplianceID, err)
	}
	return nil
}
