package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/realtime"
	"oblo/internal/text"
)

// CheckIn starts the session of a booking inside its check-in window.
func (s *Service) CheckIn(ctx context.Context, userID, bookingID uuid.UUID) (api.Booking, error) {
	return s.editOwnBooking(ctx, userID, bookingID, func(e *editor, booking *reservation) error {
		switch {
		case booking.checkedInAt != nil:
			return nil
		case booking.status == api.BookingStatusNoShow:
			return apperror.New(api.ErrorCodeCheckInClosed, "checkInClosesAt has passed")
		case booking.status != api.BookingStatusBooked:
			return newInvalidStateError("booking", string(booking.status))
		case e.now.Before(booking.Start.Add(-checkInLeadTime)):
			return apperror.New(api.ErrorCodeCheckInNotOpen, "checkInOpensAt has not been reached")
		default:
			return e.checkInBooking(ctx, booking)
		}
	})
}

// Reclaim checks a no-show in, if its owner could book its interval now.
func (s *Service) Reclaim(ctx context.Context, userID, bookingID uuid.UUID) (api.Booking, error) {
	return s.editOwnBooking(ctx, userID, bookingID, func(e *editor, booking *reservation) error {
		if booking.checkedInAt != nil {
			return nil
		}
		if booking.status != api.BookingStatusNoShow {
			return newInvalidStateError("booking", string(booking.status))
		}
		if err := e.checkBookableBy(booking.owner, booking.Interval); err != nil {
			return err
		}
		e.tx.Publish(realtime.NewSlotTaken(e.toRealtimeSlot(booking.Interval)))
		return e.checkInBooking(ctx, booking)
	})
}

// CheckOut completes a checked-in booking with feedback and releases the rest of its interval.
func (s *Service) CheckOut(ctx context.Context, userID, bookingID uuid.UUID, input api.CheckOutInput) (api.Booking, error) {
	return s.editOwnBooking(ctx, userID, bookingID, func(e *editor, booking *reservation) error {
		switch {
		case booking.checkedOutAt != nil:
			return nil
		case booking.status == api.BookingStatusCompleted:
			return apperror.New(api.ErrorCodeCheckOutClosed, "booking was completed automatically")
		case booking.status != api.BookingStatusCheckedIn:
			return apperror.New(api.ErrorCodeNotCheckedIn, "booking has status "+string(booking.status))
		}

		err := e.tx.Queries.InsertFeedback(ctx, db.InsertFeedbackParams{
			ID:              uuid.New(),
			BookingID:       booking.id,
			BuildingID:      e.room.BuildingID,
			Rating:          input.Rating,
			RoomClean:       input.RoomClean,
			MachinesEmptied: input.MachinesEmptied,
			Comment:         cleanOptionalText(input.Comment),
			CreatedAt:       e.now,
		})
		if err != nil {
			return fmt.Errorf("insert feedback for booking %s: %w", booking.id, err)
		}
		booking.checkedOutAt = &e.now
		return e.completeBooking(ctx, booking)
	})
}

func cleanOptionalText(value *string) string {
	if value == nil {
		return ""
	}
	return text.CleanParagraphs(*value)
}

func newInvalidStateError(resourceName, status string) error {
	return apperror.New(api.ErrorCodeInvalidState, resourceName+" has status "+status)
}
