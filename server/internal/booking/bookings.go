package booking

import (
	"context"
	"time"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/access"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/slot"
	"oblo/internal/text"
)

// CreateBooking books the slot that begins at input.Start. A slot that has started is checked in at once.
// If the caller holds the slot already, it returns that booking.
func (s *Service) CreateBooking(ctx context.Context, userID uuid.UUID, input api.SlotInput) (api.Booking, error) {
	var result api.Booking
	err := s.editAsMember(ctx, userID, newWeekScope(input.RoomID, input.Start), func(e *editor) error {
		booking, err := e.bookSlot(ctx, input.Start)
		if err == nil {
			result = e.toWrittenBooking(booking, nil)
		}
		return err
	})
	return result, err
}

func (e *editor) bookSlot(ctx context.Context, start time.Time) (*reservation, error) {
	owner, err := e.requireResident()
	if err != nil {
		return nil, err
	}
	interval, err := e.findSlot(start)
	if err != nil {
		return nil, err
	}
	held := e.bookings.listHolders(interval).findFirst(func(r *reservation) bool {
		return r.owner.isSameMember(owner) && r.Contains(interval.Start) && !r.End.Before(interval.End)
	})
	if held != nil {
		return held, nil
	}
	if err := e.checkBookableBy(owner, interval); err != nil {
		return nil, err
	}

	booking := &reservation{Interval: interval, owner: owner, status: api.BookingStatusBooked, source: api.BookingSourceManual}
	if e.getTiming(interval) == api.SlotTimingStarted {
		booking.status, booking.checkedInAt = api.BookingStatusCheckedIn, &e.now
	}
	return booking, e.insertBooking(ctx, booking)
}

// CancelBooking cancels one of the caller's bookings before its start.
func (s *Service) CancelBooking(ctx context.Context, userID, bookingID uuid.UUID) (api.Booking, error) {
	return s.editOwnBooking(ctx, userID, bookingID, func(e *editor, booking *reservation) error {
		if booking.status == api.BookingStatusCancelled {
			return nil
		}
		if booking.status != api.BookingStatusBooked || !e.isUpcoming(booking) {
			return apperror.New(api.ErrorCodeCancellationClosed, "a booking can be cancelled only before its start and check-in")
		}
		return e.cancelBooking(ctx, booking, cancelledByTenant)
	})
}

// CancelManagedBooking cancels any member's booking and sends them the manager's reason.
func (s *Service) CancelManagedBooking(ctx context.Context, userID, bookingID uuid.UUID, input api.CancellationInput) error {
	reason, err := text.RequireParagraphs("reason", input.Reason)
	if err != nil {
		return err
	}
	detail, err := s.queries.GetBookingDetail(ctx, bookingID)
	if err != nil {
		return access.MapNoRows(err, "resource")
	}
	_, err = s.editBooking(ctx, userID, detail, func(e *editor, booking *reservation) error {
		if err := e.requireManager(); err != nil || booking.status == api.BookingStatusCancelled {
			return err
		}
		if booking.status != api.BookingStatusBooked {
			return apperror.New(api.ErrorCodeCancellationClosed, "booking has status "+string(booking.status))
		}
		return e.revokeBooking(ctx, booking, cancelledByManager, reason)
	})
	return err
}

func (s *Service) getOwnBookingDetail(ctx context.Context, userID, bookingID uuid.UUID) (db.BookingDetail, error) {
	detail, err := s.queries.GetBookingDetail(ctx, bookingID)
	if err == nil && (detail.UserID != userID || !detail.IsMemberActive) {
		return db.BookingDetail{}, apperror.NotFound("resource")
	}
	return detail, access.MapNoRows(err, "resource")
}

func (s *Service) editOwnBooking(ctx context.Context, userID, bookingID uuid.UUID, change func(*editor, *reservation) error) (api.Booking, error) {
	detail, err := s.getOwnBookingDetail(ctx, userID, bookingID)
	if err != nil {
		return api.Booking{}, err
	}
	return s.editBooking(ctx, userID, detail, change)
}

// editBooking passes change the booking's state under the room's lock, which may be newer than detail.
func (s *Service) editBooking(ctx context.Context, userID uuid.UUID, detail db.BookingDetail, change func(*editor, *reservation) error) (api.Booking, error) {
	var result api.Booking
	err := s.editAsMember(ctx, userID, newWeekScope(detail.RoomID, detail.StartsAt), func(e *editor) error {
		booking := e.bookings.findFirst(func(r *reservation) bool { return r.id == detail.ID })
		if booking == nil {
			// A calendar leaves out cancelled bookings and no others.
			booking = &reservation{
				Interval: slot.Interval{Start: detail.StartsAt, End: detail.EndsAt},
				id:       detail.ID,
				owner:    member{membershipID: detail.MembershipID, userID: detail.UserID},
				status:   api.BookingStatusCancelled,
				source:   api.BookingSource(detail.Source),
			}
		}
		if err := change(e, booking); err != nil {
			return err
		}
		result = e.toWrittenBooking(booking, detail.CancelReason)
		return nil
	})
	return result, err
}
