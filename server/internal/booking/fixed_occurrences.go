package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/slot"
)

// listUpcomingOccurrences returns a fixed time's occurrences from now to the end of the calendar.
func (c *calendar) listUpcomingOccurrences(fixed *fixedTime) reservations {
	var occurrences reservations
	endDate := slot.GetDate(c.span.End, c.grid.Location)
	for date := fixed.getFirstDateAfter(c.now, c.grid.Location); date.Before(endDate); date = date.AddDays(slot.DaysPerWeek) {
		occurrences = append(occurrences, fixed.planOccurrence(date, c.grid.Location))
	}
	return occurrences.filter(c.isUpcoming)
}

func (c *calendar) getNextOccurrenceColumns(fixed *fixedTime) (nextDate pgtype.Date, nextDueAt time.Time) {
	start := fixed.nextDate.GetInstant(fixed.clockRange.StartMin, c.grid.Location)
	return pgtype.Date{Time: fixed.nextDate.MidnightUTC(), Valid: true}, c.getHorizonEntry(start)
}

// createAllDueOccurrences runs createDueOccurrences for each fixed time of the room.
func (e *editor) createAllDueOccurrences(ctx context.Context) error {
	for _, fixed := range e.fixedTimes {
		if err := e.createDueOccurrences(ctx, fixed); err != nil {
			return err
		}
	}
	return nil
}

// createDueOccurrences books or skips each occurrence that has entered the horizon. Moving nextDate past
// it is what makes both happen once.
func (e *editor) createDueOccurrences(ctx context.Context, fixed *fixedTime) error {
	for {
		occurrence := fixed.planOccurrence(fixed.nextDate, e.grid.Location)
		if occurrence.Start.After(e.horizonEnd) {
			break
		}
		fixed.nextDate = fixed.nextDate.AddDays(slot.DaysPerWeek)
		if err := e.createOrSkipOccurrence(ctx, fixed, occurrence); err != nil {
			return err
		}
	}

	nextDate, nextDueAt := e.getNextOccurrenceColumns(fixed)
	if err := e.tx.Queries.SetNextOccurrence(ctx, db.SetNextOccurrenceParams{ID: fixed.id, NextDate: nextDate, NextDueAt: nextDueAt}); err != nil {
		return fmt.Errorf("set next occurrence of fixed request %s: %w", fixed.id, err)
	}
	return nil
}

func (e *editor) createOrSkipOccurrence(ctx context.Context, fixed *fixedTime, occurrence *reservation) error {
	switch {
	case !e.isUpcoming(occurrence) || e.hasBooking(fixed, occurrence):
		return nil
	case e.canBookOccurrence(fixed, occurrence):
		return e.insertBooking(ctx, occurrence)
	default:
		return e.notify(ctx, fixed.owner.userID, notification.NewFixedTimeSkipped(e.toNotificationSlot(occurrence.Interval)))
	}
}

func (c *calendar) hasBooking(fixed *fixedTime, occurrence *reservation) bool {
	return c.bookings.findFirst(func(booking *reservation) bool {
		return booking.belongsToFixedRequest(fixed.id) && booking.Start.Equal(occurrence.Start)
	}) != nil
}

// canBookOccurrence counts no planned occurrences, so that under a lowered limit the apartment
// keeps as many of its fixed times as fit.
func (c *calendar) canBookOccurrence(fixed *fixedTime, occurrence *reservation) bool {
	weekBookings := c.listBookings(c.getWeek(occurrence.Start))
	return c.isRoomAvailable(fixed, occurrence) &&
		len(weekBookings.listHolders(occurrence.Interval)) == 0 &&
		len(weekBookings.listUsage(fixed.owner)) < c.room.MaxPerWeek
}

// restoreOccurrences books the occurrences that a removed block had cancelled or caused to be skipped.
func (e *editor) restoreOccurrences(ctx context.Context, unblocked slot.Interval) error {
	for _, fixed := range e.fixedTimes {
		for _, occurrence := range e.listUpcomingOccurrences(fixed) {
			isProcessed := slot.GetDate(occurrence.Start, e.grid.Location).Before(fixed.nextDate)
			if !isProcessed || !occurrence.Overlaps(unblocked) || !e.canBookOccurrence(fixed, occurrence) {
				continue
			}
			if err := e.insertBooking(ctx, occurrence); err != nil {
				return err
			}
		}
	}
	return nil
}

// cancelOccurrences cancels a fixed time's bookings that have not started.
func (e *editor) cancelOccurrences(ctx context.Context, fixed *fixedTime, cause cancelCause) error {
	for _, booking := range e.bookings {
		if !booking.belongsToFixedRequest(fixed.id) || booking.status != api.BookingStatusBooked || !e.isUpcoming(booking) {
			continue
		}
		if err := e.cancelBooking(ctx, booking, cause); err != nil {
			return err
		}
	}
	return nil
}
