package booking

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/transaction"
)

const reminderBatchSize = 1000

// ApplyDeadlines stores overdue no-shows and automatic completions, notifies owners and waiters, and
// deletes the alerts of slots that have ended.
func (s *Service) ApplyDeadlines(ctx context.Context) error {
	now := s.clock.Now()
	if err := s.queries.DeleteEndedWaitAlerts(ctx, now); err != nil {
		return fmt.Errorf("delete wait alerts of ended slots: %w", err)
	}
	bounds := getCutoffs(now)
	roomIDs, err := s.queries.ListRoomsWithOverdueBookings(ctx, db.ListRoomsWithOverdueBookingsParams{
		MinBookedStart: bounds.minBookedStart, MinCheckedInEnd: bounds.minCheckedInEnd,
	})
	if err != nil {
		return fmt.Errorf("list rooms with overdue bookings: %w", err)
	}
	return s.editClaimedRooms(ctx, roomIDs, changeNothing)
}

// AdvanceWaitQueues notifies the next waiter of each slot that has stayed free.
func (s *Service) AdvanceWaitQueues(ctx context.Context) error {
	roomIDs, err := s.queries.ListRoomsWithDueWaitQueues(ctx, s.clock.Now())
	if err != nil {
		return fmt.Errorf("list rooms with due wait queues: %w", err)
	}
	return s.editClaimedRooms(ctx, roomIDs, changeNothing)
}

// CreateFixedOccurrences books the occurrences of fixed times that have entered the horizon.
func (s *Service) CreateFixedOccurrences(ctx context.Context) error {
	roomIDs, err := s.queries.ListRoomsWithDueOccurrences(ctx, s.clock.Now())
	if err != nil {
		return fmt.Errorf("list rooms with due fixed occurrences: %w", err)
	}
	return s.editClaimedRooms(ctx, roomIDs, func(e *editor) error { return e.createAllDueOccurrences(ctx) })
}

// changeNothing leaves the work to the steps that editor.apply runs around every change.
func changeNothing(*editor) error {
	return nil
}

// editClaimedRooms edits each room in a transaction of its own, so that one failure holds up no other room.
// A room that another transaction has locked is left for the next run.
func (s *Service) editClaimedRooms(ctx context.Context, roomIDs []uuid.UUID, change func(*editor) error) error {
	var errs []error
	for _, roomID := range roomIDs {
		err := s.runner.Run(ctx, func(tx *transaction.Tx) error {
			_, err := tx.Queries.ClaimCalendar(ctx, roomID)
			if db.IsNoRows(err) {
				return nil
			}
			if err != nil {
				return fmt.Errorf("claim room %s: %w", roomID, err)
			}
			return s.editRoom(ctx, tx, roomID, change)
		})
		errs = append(errs, err)
		if ctx.Err() != nil || db.IsUnavailable(err) {
			break
		}
	}
	return errors.Join(errs...)
}

// EnqueueReminders writes one notification for each booking whose reminder is due and whose start is ahead.
func (s *Service) EnqueueReminders(ctx context.Context) error {
	for {
		claimedCount, err := transaction.RunWithResult(ctx, s.runner, func(tx *transaction.Tx) (int, error) {
			return s.enqueueReminderBatch(ctx, tx)
		})
		if err != nil || claimedCount < reminderBatchSize {
			return err
		}
	}
}

func (s *Service) enqueueReminderBatch(ctx context.Context, tx *transaction.Tx) (claimedCount int, err error) {
	now := s.clock.Now()
	rows, err := tx.Queries.ClaimDueReminders(ctx, db.ClaimDueRemindersParams{Now: now, BatchSize: reminderBatchSize})
	if err != nil {
		return 0, fmt.Errorf("claim due reminders: %w", err)
	}
	var entries []notification.Entry
	for _, row := range rows {
		if row.StartsAt.After(now) {
			content := notification.NewReminder(row.ID, notification.Slot{RoomID: row.RoomID, Start: row.StartsAt, End: row.EndsAt})
			entries = append(entries, notification.Entry{UserID: row.UserID, Content: content})
		}
	}
	if len(entries) == 0 {
		return len(rows), nil
	}
	return len(rows), s.notifications.EnqueueBatch(ctx, tx, entries)
}
