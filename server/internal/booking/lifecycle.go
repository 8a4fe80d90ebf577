package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/slot"
	"oblo/internal/transaction"
)

// ReleaseMember gives up everything that a leaving member holds in a building, and notifies waiters.
// tx must have locked and deactivated the membership.
func (s *Service) ReleaseMember(ctx context.Context, tx *transaction.Tx, buildingID, membershipID uuid.UUID) error {
	roomIDs, err := tx.Queries.ListRoomIDsInLockOrder(ctx, buildingID)
	if err != nil {
		return fmt.Errorf("list rooms of building %s: %w", buildingID, err)
	}
	for _, roomID := range roomIDs {
		if err := s.editRoom(ctx, tx, roomID, func(e *editor) error { return e.releaseMember(ctx, membershipID) }); err != nil {
			return err
		}
	}
	return nil
}

func (e *editor) releaseMember(ctx context.Context, membershipID uuid.UUID) error {
	if err := e.deleteRoomAlerts(ctx, &membershipID); err != nil {
		return err
	}
	if err := e.endFixedRequests(ctx, db.EndFixedRequestsParams{MembershipID: &membershipID}, cancelledByTenant); err != nil {
		return err
	}
	for _, booking := range e.bookings.filter(func(r *reservation) bool { return r.isHolding() && r.owner.membershipID == membershipID }) {
		var err error
		if booking.status == api.BookingStatusCheckedIn {
			err = e.completeBooking(ctx, booking)
		} else {
			err = e.cancelBooking(ctx, booking, cancelledByTenant)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// ClearRoom prepares a room for archiving. It treats bookings as a block does, ends the fixed times and drops the alerts.
func (s *Service) ClearRoom(ctx context.Context, tx *transaction.Tx, roomID uuid.UUID, cancelBookings bool) error {
	return s.editRoom(ctx, tx, roomID, func(e *editor) error {
		if err := e.displaceBookings(ctx, e.span, "", cancelBookings); err != nil {
			return err
		}
		if err := e.deleteRoomAlerts(ctx, nil); err != nil {
			return err
		}
		return e.endFixedRequests(ctx, db.EndFixedRequestsParams{}, cancelledByManager)
	})
}

// ApplyRoomSettings adapts fixed occurrences and wait queues to the room settings that tx has stored.
func (s *Service) ApplyRoomSettings(ctx context.Context, tx *transaction.Tx, roomID uuid.UUID) error {
	return s.editRoom(ctx, tx, roomID, func(e *editor) error { return e.createAllDueOccurrences(ctx) })
}

// RescheduleReminders adapts a user's pending reminders to the reminder settings that tx has stored.
func (s *Service) RescheduleReminders(ctx context.Context, tx *transaction.Tx, userID uuid.UUID) error {
	// An editor may be changing the same bookings in another order, which would deadlock.
	if err := tx.Queries.ShareLockUserRooms(ctx, userID); err != nil {
		return fmt.Errorf("lock rooms of user: %w", err)
	}
	if err := tx.Queries.RescheduleReminders(ctx, db.RescheduleRemindersParams{UserID: userID, Now: s.clock.Now()}); err != nil {
		return fmt.Errorf("reschedule reminders: %w", err)
	}
	return nil
}

// Misfits counts what a change of a room's grid would leave out of line.
type Misfits struct {
	// BookingCount is the number of upcoming bookings that are no slot of the grid or, if fixed, are outside its hours.
	BookingCount int
	// FixedTimeCount is the number of approved fixed times outside the grid's hours.
	FixedTimeCount int
}

// CountMisfits compares a room's bookings and fixed times with a proposed grid. The caller authorises.
func (s *Service) CountMisfits(ctx context.Context, roomID uuid.UUID, grid slot.Grid) (Misfits, error) {
	roomScope, err := s.getRoomScope(ctx, s.queries, roomID)
	if err != nil {
		return Misfits{}, err
	}
	c, err := s.loadCalendar(ctx, s.pool, &pgx.Batch{}, roomScope)
	if err != nil {
		return Misfits{}, err
	}
	grid.Location = c.grid.Location

	misfits := Misfits{BookingCount: len(c.bookings.filter(func(r *reservation) bool {
		return r.status == api.BookingStatusBooked && c.isUpcoming(r) && !fitsGrid(r, grid)
	}))}
	for _, fixed := range c.fixedTimes {
		if !grid.IsOpen(fixed.weekday, fixed.clockRange) {
			misfits.FixedTimeCount++
		}
	}
	return misfits, nil
}

func fitsGrid(booking *reservation, grid slot.Grid) bool {
	if booking.source == api.BookingSourceFixed {
		return grid.IsOpen(slot.GetDate(booking.Start, grid.Location).Weekday(), slot.GetClockRange(booking.Interval, grid.Location))
	}
	interval, isFound := grid.FindSlot(booking.Start)
	return isFound && interval.Equal(booking.Interval)
}
