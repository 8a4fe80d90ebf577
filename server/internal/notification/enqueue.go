package notification

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/transaction"
)

// defaultLifetime is how long a notification that concerns no slot is retried.
const defaultLifetime = 7 * 24 * time.Hour

// Entry is a notification with its recipient.
type Entry struct {
	UserID  uuid.UUID
	Content Content
}

// newRow is an element of the JSON array that the CreateNotifications query inserts.
type newRow struct {
	Queue     string     `json:"queue"`
	Type      string     `json:"type"`
	UserID    *uuid.UUID `json:"user_id"`
	RoomID    *uuid.UUID `json:"room_id"`
	BookingID *uuid.UUID `json:"booking_id"`
	StartAt   *time.Time `json:"start_at"`
	EndAt     *time.Time `json:"end_at"`
	Details   details    `json:"details"`
	ExpiresAt time.Time  `json:"expires_at"`
}

// Enqueue writes a notification for userID in tx. It is sent right after the commit.
func (s *Service) Enqueue(ctx context.Context, tx *transaction.Tx, userID uuid.UUID, content Content) error {
	return s.EnqueueBatch(ctx, tx, []Entry{{UserID: userID, Content: content}})
}

// EnqueueForManagers is Enqueue for each active manager of the building.
func (s *Service) EnqueueForManagers(ctx context.Context, tx *transaction.Tx, buildingID uuid.UUID, content Content) error {
	userIDs, err := tx.Queries.ListManagerUserIDs(ctx, buildingID)
	if err != nil {
		return fmt.Errorf("list managers of building %s: %w", buildingID, err)
	}
	entries := make([]Entry, len(userIDs))
	for index, userID := range userIDs {
		entries[index] = Entry{UserID: userID, Content: content}
	}
	return s.EnqueueBatch(ctx, tx, entries)
}

// EnqueueBatch is Enqueue for several entries, in one statement.
func (s *Service) EnqueueBatch(ctx context.Context, tx *transaction.Tx, entries []Entry) error {
	defaultExpiry := s.clock.Now().Add(defaultLifetime)
	rows := make([]newRow, len(entries))
	for index, entry := range entries {
		content := entry.Content
		target := s.immediateQueue
		if content.notificationType == api.NotificationTypeReminder {
			target = s.reminderQueue
		}
		rows[index] = newRow{
			Queue:     target.name,
			Type:      string(content.notificationType),
			UserID:    &entry.UserID,
			RoomID:    &content.roomID,
			BookingID: content.bookingID,
			StartAt:   content.start,
			EndAt:     content.end,
			Details:   content.details,
			ExpiresAt: cmp.Or(content.expiresAt, defaultExpiry),
		}
		tx.AfterCommit(target.wake)
	}
	return insertRows(ctx, tx, rows...)
}

func insertRows(ctx context.Context, tx *transaction.Tx, rows ...newRow) error {
	if len(rows) == 0 {
		return nil
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode notifications: %w", err)
	}
	if err := tx.Queries.CreateNotifications(ctx, encodedRows); err != nil {
		return fmt.Errorf("insert %d notifications: %w", len(rows), err)
	}
	return nil
}
