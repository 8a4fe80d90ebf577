// Package building manages buildings with their members, invitations, rooms and appliances.
//
// Every change to a building's memberships or invitations locks the building row, so
// that two managers cannot both leave and a code's last use is granted once. The lock
// order is user, building, membership, rooms by id.
package building

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"oblo/internal/access"
	"oblo/internal/booking"
	"oblo/internal/clock"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/realtime"
	"oblo/internal/slot"
	"oblo/internal/transaction"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Pool          *pgxpool.Pool
	Runner        *transaction.Runner
	Clock         clock.Clock
	Bookings      *booking.Service
	Notifications *notification.Service
	// AppDownloadURL goes into shared invitations. It may be empty.
	AppDownloadURL string
}

// Service implements what members and managers do with a building.
type Service struct {
	queries        *db.Queries
	runner         *transaction.Runner
	clock          clock.Clock
	bookings       *booking.Service
	notifications  *notification.Service
	appDownloadURL string
	locations      slot.LocationCache
}

// NewService creates a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		queries:        db.New(dependencies.Pool),
		runner:         dependencies.Runner,
		clock:          dependencies.Clock,
		bookings:       dependencies.Bookings,
		notifications:  dependencies.Notifications,
		appDownloadURL: dependencies.AppDownloadURL,
	}
}

// lockAsManager locks the building and then checks the role, so that a manager who is
// being removed at the same moment is refused.
func lockAsManager(ctx context.Context, tx *transaction.Tx, userID, buildingID uuid.UUID) (db.Membership, error) {
	if _, err := tx.Queries.LockBuilding(ctx, buildingID); err != nil {
		return db.Membership{}, access.MapNoRows(err, "resource")
	}
	return access.RequireManager(ctx, tx.Queries, userID, buildingID)
}

// publishBuildingChange makes the members' apps refetch every room of the building.
func publishBuildingChange(ctx context.Context, tx *transaction.Tx, buildingID uuid.UUID) error {
	rooms, err := tx.Queries.ListRoomSummaries(ctx, []uuid.UUID{buildingID})
	if err != nil {
		return fmt.Errorf("list rooms: %w", err)
	}
	for _, room := range rooms {
		tx.Publish(realtime.NewScheduleChanged(buildingID, room.ID))
	}
	return nil
}

// getOrDefault returns the value of an optional request field, or fallback if it is absent.
func getOrDefault[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}
