package booking

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/realtime"
)

// cancelCause records who cancelled. Only a fixed occurrence cancelled by a block is ever restored.
type cancelCause string

const (
	cancelledByTenant  cancelCause = "tenant"
	cancelledByManager cancelCause = "manager"
	cancelledByBlock   cancelCause = "block"
)

// insertBooking stores a reservation as a booking. It does nothing for a fixed occurrence that a person cancelled.
func (e *editor) insertBooking(ctx context.Context, booking *reservation) error {
	// Time-ordered ids keep inserts at one end of the primary key index.
	newID, err := uuid.NewV7()
	if err != nil {
		return fmt.Errorf("generate booking id: %w", err)
	}
	booking.id, err = e.tx.Queries.InsertBooking(ctx, db.InsertBookingParams{
		ID:             newID,
		RoomID:         e.room.ID,
		MembershipID:   booking.owner.membershipID,
		UserID:         booking.owner.userID,
		StartsAt:       booking.Start,
		EndsAt:         booking.End,
		Status:         string(booking.status),
		Source:         string(booking.source),
		FixedRequestID: booking.fixedRequestID,
		CheckedInAt:    booking.checkedInAt,
		Now:            e.now,
	})
	if db.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("insert booking in room %s: %w", e.room.ID, err)
	}

	e.bookings = append(e.bookings, booking)
	slices.SortStableFunc(e.bookings, compareStarts)
	e.publishBookingChanged(booking)
	e.tx.Publish(realtime.NewSlotTaken(e.toRealtimeSlot(booking.Interval)))
	return e.deleteOwnersAlerts(ctx, booking)
}

func (e *editor) checkInBooking(ctx context.Context, booking *reservation) error {
	booking.status, booking.checkedInAt = api.BookingStatusCheckedIn, &e.now
	return e.storeStatus(ctx, booking, nil, nil)
}

// completeBooking ends a checked-in booking and releases the rest of its interval.
func (e *editor) completeBooking(ctx context.Context, booking *reservation) error {
	booking.status = api.BookingStatusCompleted
	return e.storeStatus(ctx, booking, nil, nil)
}

func (e *editor) cancelBooking(ctx context.Context, booking *reservation, cause cancelCause) error {
	booking.status = api.BookingStatusCancelled
	return e.storeStatus(ctx, booking, new(string(cause)), nil)
}

// revokeBooking cancels a booking on a manager's behalf and notifies its owner. reason may be empty.
func (e *editor) revokeBooking(ctx context.Context, booking *reservation, cause cancelCause, reason string) error {
	booking.status = api.BookingStatusCancelled
	var storedReason *string
	if reason != "" {
		storedReason = &reason
	}
	if err := e.storeStatus(ctx, booking, new(string(cause)), storedReason); err != nil {
		return err
	}
	return e.notify(ctx, booking.owner.userID, notification.NewBookingCancelled(booking.id, e.toNotificationSlot(booking.Interval), reason))
}

// storeOverdueBookings stores the no-shows and automatic completions whose deadline has passed.
func (e *editor) storeOverdueBookings(ctx context.Context) error {
	for _, booking := range e.bookings.filter(func(r *reservation) bool { return r.isOverdue }) {
		if err := e.storeStatus(ctx, booking, nil, nil); err != nil {
			return err
		}
		if booking.status != api.BookingStatusNoShow {
			continue
		}
		if err := e.notify(ctx, booking.owner.userID, notification.NewNoShow(booking.id, e.toNotificationSlot(booking.Interval))); err != nil {
			return err
		}
	}
	return nil
}

// storeStatus writes the booking's state in memory to its row and publishes the change.
func (e *editor) storeStatus(ctx context.Context, booking *reservation, cause, reason *string) error {
	err := e.tx.Queries.UpdateBookingStatus(ctx, db.UpdateBookingStatusParams{
		ID:           booking.id,
		Status:       string(booking.status),
		CheckedInAt:  booking.checkedInAt,
		CheckedOutAt: booking.checkedOutAt,
		CancelCause:  cause,
		CancelReason: reason,
	})
	if err != nil {
		return fmt.Errorf("set status of booking %s to %s: %w", booking.id, booking.status, err)
	}
	booking.isOverdue = false

	e.publishBookingChanged(booking)
	if !booking.isHolding() && e.now.Before(booking.End) && e.findBlock(booking.Interval) == nil {
		e.tx.Publish(realtime.NewSlotFreed(e.toRealtimeSlot(booking.Interval)))
	}
	return nil
}

func (e *editor) publishBookingChanged(booking *reservation) {
	e.tx.Publish(realtime.NewBookingChanged(booking.owner.userID, booking.id, e.toRealtimeSlot(booking.Interval)))
}
