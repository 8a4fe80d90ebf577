package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/realtime"
	"oblo/internal/slot"
	"oblo/internal/transaction"
)

// editor changes a calendar under the room's lock. Each method writes to the transaction and to the
// calendar in memory, so that later rules see the change.
type editor struct {
	*calendar
	tx            *transaction.Tx
	notifications *notification.Service
	// caller is the zero value when a job or another package edits.
	caller db.Membership
}

// editAsMember runs change in a transaction of its own, for an active member of the room's building.
// The membership stays locked, so that a removal cannot race the change.
func (s *Service) editAsMember(ctx context.Context, userID uuid.UUID, scope scope, change func(*editor) error) error {
	return s.runner.Run(ctx, func(tx *transaction.Tx) error {
		batch := &pgx.Batch{}
		memberships := queueQuery[db.Membership](batch, db.ShareLockRoomMembership, scope.roomID, userID)
		e, err := s.openEditor(ctx, tx, batch, scope)
		if err != nil {
			return err
		}
		if len(*memberships) == 0 {
			return apperror.NotFound("resource")
		}
		e.caller = (*memberships)[0]
		return e.apply(ctx, change)
	})
}

// editRoomAsMember is editAsMember over the whole room.
func (s *Service) editRoomAsMember(ctx context.Context, userID, roomID uuid.UUID, change func(*editor) error) error {
	scope, err := s.getRoomScope(ctx, s.queries, roomID)
	if err != nil {
		return err
	}
	return s.editAsMember(ctx, userID, scope, change)
}

// editRoom runs change over the whole room in an existing transaction, with no caller.
func (s *Service) editRoom(ctx context.Context, tx *transaction.Tx, roomID uuid.UUID, change func(*editor) error) error {
	scope, err := s.getRoomScope(ctx, tx.Queries, roomID)
	if err != nil {
		return err
	}
	e, err := s.openEditor(ctx, tx, &pgx.Batch{}, scope)
	if err != nil {
		return err
	}
	return e.apply(ctx, change)
}

func (s *Service) openEditor(ctx context.Context, tx *transaction.Tx, batch *pgx.Batch, scope scope) (*editor, error) {
	batch.Queue(db.LockCalendar, scope.roomID)
	c, err := s.loadCalendar(ctx, tx, batch, scope)
	if err != nil {
		return nil, err
	}
	return &editor{calendar: c, tx: tx, notifications: s.notifications}, nil
}

// apply brackets every change. Overdue bookings are stored first, because the exclusion constraint sees
// only stored statuses. Wait queues advance last, so that waiters hear only of slots that end up free.
func (e *editor) apply(ctx context.Context, change func(*editor) error) error {
	if err := e.storeOverdueBookings(ctx); err != nil {
		return err
	}
	if err := change(e); err != nil {
		return err
	}
	return e.advanceWaitQueues(ctx)
}

func (e *editor) requireManager() error {
	if !access.IsManager(e.caller) {
		return apperror.Forbidden()
	}
	return nil
}

func (e *editor) requireUnarchivedRoom() error {
	if e.room.ArchivedAt != nil {
		return apperror.NotFound("resource")
	}
	return nil
}

// requireResident returns the caller, if they have an apartment and the room is in use.
func (e *editor) requireResident() (member, error) {
	if err := e.requireUnarchivedRoom(); err != nil {
		return member{}, err
	}
	if e.caller.ApartmentKey == "" {
		return member{}, apperror.New(api.ErrorCodeApartmentLabelRequired, "the membership has no apartmentLabel")
	}
	return toMember(e.caller), nil
}

func (e *editor) notify(ctx context.Context, userID uuid.UUID, content notification.Content) error {
	if err := e.notifications.Enqueue(ctx, e.tx, userID, content); err != nil {
		return fmt.Errorf("notify a member about room %s: %w", e.room.ID, err)
	}
	return nil
}

func (e *editor) toNotificationSlot(interval slot.Interval) notification.Slot {
	return notification.Slot{RoomID: e.room.ID, Start: interval.Start, End: interval.End}
}

func (e *editor) toRealtimeSlot(interval slot.Interval) realtime.Slot {
	return realtime.Slot{BuildingID: e.room.BuildingID, RoomID: e.room.ID, Week: e.getWeek(interval.Start).String()}
}

func (e *editor) publishScheduleChanged() {
	e.tx.Publish(realtime.NewScheduleChanged(e.room.BuildingID, e.room.ID))
}
