package booking

import (
	"context"
	"fmt"
	"slices"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/slot"
)

// limitCheckMarginDays extends the check of the weekly limit past the horizon by one whole week or more.
// In such a week only fixed times count, as they do in every week after it.
const limitCheckMarginDays = 2 * slot.DaysPerWeek

func (e *editor) approveFixedTime(ctx context.Context, fixed *fixedTime) error {
	if err := e.checkOpeningHours(fixed); err != nil {
		return err
	}
	fixed.nextDate = fixed.getFirstDateAfter(e.now, e.grid.Location)
	if conflicts := e.listFixedTimeConflicts(fixed); len(conflicts) > 0 {
		return apperror.New(api.ErrorCodeFixedTimeConflict, "the fixed time conflicts with the schedule").
			WithDetails(api.ErrorDetails{Conflicts: &conflicts})
	}

	nextDate, nextDueAt := e.getNextOccurrenceColumns(fixed)
	err := e.tx.Queries.ApproveFixedRequest(ctx, db.ApproveFixedRequestParams{
		ID: fixed.id, DecidedBy: e.caller.ID, NextDate: nextDate, NextDueAt: nextDueAt,
	})
	if err != nil {
		return fmt.Errorf("approve fixed request %s: %w", fixed.id, err)
	}
	e.fixedTimes = append(e.fixedTimes, fixed)
	if err := e.notify(ctx, fixed.owner.userID, notification.NewFixedTimeApproved(e.toNotificationFixedTime(fixed))); err != nil {
		return err
	}
	if err := e.adoptOwnBookings(ctx, fixed); err != nil {
		return err
	}
	return e.createDueOccurrences(ctx, fixed)
}

// listFixedTimeConflicts returns what stands in the way of a fixed time that is not yet in the calendar.
// A block is no conflict: the occurrence is skipped.
func (c *calendar) listFixedTimeConflicts(fixed *fixedTime) []api.Conflict {
	var conflicts []api.Conflict
	for _, other := range c.fixedTimes {
		if other.weekday == fixed.weekday && other.clockRange.Overlaps(fixed.clockRange) {
			conflicts = append(conflicts, c.toConflict(api.ConflictTypeFixedTime, other.planOccurrence(fixed.nextDate, c.grid.Location)))
		}
	}

	limitCheckEnd := c.horizonEnd.AddDate(0, 0, limitCheckMarginDays)
	for _, occurrence := range c.listUpcomingOccurrences(fixed) {
		holders := c.bookings.listHolders(occurrence.Interval)
		if holders.findFirst(occurrence.canAdopt) != nil {
			continue
		}
		for _, holder := range holders {
			// The bookings of another fixed time are listed above, as one conflict.
			if !slices.ContainsFunc(c.fixedTimes, func(other *fixedTime) bool { return holder.belongsToFixedRequest(other.id) }) {
				conflicts = append(conflicts, c.toConflict(api.ConflictTypeBooking, holder))
			}
		}
		if occurrence.Start.Before(limitCheckEnd) && c.isRoomAvailable(fixed, occurrence) && c.isAtLimit(fixed.owner, occurrence.Start) {
			conflicts = append(conflicts, c.toConflict(api.ConflictTypeWeeklyLimit, occurrence))
		}
	}
	return conflicts
}

// canAdopt reports whether booking is the owner's manual booking of exactly this occurrence.
func (r *reservation) canAdopt(booking *reservation) bool {
	return booking.source == api.BookingSourceManual && booking.owner.isSameMember(r.owner) && booking.Equal(r.Interval)
}

func (e *editor) adoptOwnBookings(ctx context.Context, fixed *fixedTime) error {
	for _, occurrence := range e.listUpcomingOccurrences(fixed) {
		booking := e.bookings.listHolders(occurrence.Interval).findFirst(occurrence.canAdopt)
		if booking == nil {
			continue
		}
		err := e.tx.Queries.AttachBookingToFixedRequest(ctx, db.AttachBookingToFixedRequestParams{ID: booking.id, FixedRequestID: fixed.id})
		if err != nil {
			return fmt.Errorf("attach booking %s to fixed request %s: %w", booking.id, fixed.id, err)
		}
		booking.source, booking.fixedRequestID = api.BookingSourceFixed, &fixed.id
		e.publishBookingChanged(booking)
	}
	return nil
}
