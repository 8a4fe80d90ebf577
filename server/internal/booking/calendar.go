package booking

import (
	"fmt"
	"slices"
	"time"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/slot"
)

// calendar is the state of one room at one instant, over whole weeks. Its methods do no I/O.
type calendar struct {
	room       db.GetCalendarRoomRow
	grid       slot.Grid
	now        time.Time
	horizonEnd time.Time
	span       slot.Interval
	// bookings are those not cancelled when the calendar was loaded.
	bookings   reservations
	blocks     []db.Block
	fixedTimes []*fixedTime
	// alerts are ordered by start, then by queue position.
	alerts []waitAlert
}

func (c *calendar) getWeek(instant time.Time) slot.Week {
	return slot.GetWeek(instant, c.grid.Location)
}

// getHorizonEntry returns the instant at which start enters the booking horizon.
func (c *calendar) getHorizonEntry(start time.Time) time.Time {
	return start.In(c.grid.Location).AddDate(0, 0, -c.room.HorizonDays)
}

func (c *calendar) getTiming(interval slot.Interval) api.SlotTiming {
	switch {
	case c.now.After(getBookableUntil(interval)):
		return api.SlotTimingPast
	case !c.now.Before(interval.Start):
		return api.SlotTimingStarted
	case interval.Start.After(c.horizonEnd):
		return api.SlotTimingBeyondHorizon
	default:
		return api.SlotTimingFuture
	}
}

func (c *calendar) findBlock(interval slot.Interval) *db.Block {
	for index, block := range c.blocks {
		if interval.Overlaps(getBlockInterval(block)) {
			return &c.blocks[index]
		}
	}
	return nil
}

// listBookings returns the bookings of week.
func (c *calendar) listBookings(week slot.Week) reservations {
	interval := week.GetInterval(c.grid.Location)
	return c.bookings.filter(func(booking *reservation) bool { return interval.Contains(booking.Start) })
}

// listReservations returns the bookings and the planned occurrences of week. A planned occurrence holds
// its interval and its share of the weekly limit, so that no manual booking can take either first.
func (c *calendar) listReservations(week slot.Week) reservations {
	list := c.listBookings(week)
	for _, fixed := range c.fixedTimes {
		date := week.GetDate(fixed.weekday)
		if date.Before(fixed.nextDate) {
			continue
		}
		occurrence := fixed.planOccurrence(date, c.grid.Location)
		if c.isUpcoming(occurrence) && c.isRoomAvailable(fixed, occurrence) && len(list.listHolders(occurrence.Interval)) == 0 {
			list = append(list, occurrence)
		}
	}
	slices.SortStableFunc(list, compareStarts)
	return list
}

// isUpcoming is false for an occurrence that a DST gap leaves empty.
func (c *calendar) isUpcoming(r *reservation) bool {
	return r.Start.After(c.now) && !r.IsEmpty()
}

// isRoomAvailable reports whether the room is open and not blocked during an occurrence.
func (c *calendar) isRoomAvailable(fixed *fixedTime, occurrence *reservation) bool {
	return c.grid.IsOpen(fixed.weekday, fixed.clockRange) && c.findBlock(occurrence.Interval) == nil
}

// findSlot returns the slot that starts at start.
func (c *calendar) findSlot(start time.Time) (slot.Interval, error) {
	interval, isFound := c.grid.FindSlot(start)
	if !isFound {
		return slot.Interval{}, apperror.New(api.ErrorCodeSlotNotFound, "no slot of the room begins at start")
	}
	return interval, nil
}

// checkVacant returns the error that answers a request for an interval that is blocked or held.
func (c *calendar) checkVacant(interval slot.Interval) error {
	if c.room.ArchivedAt != nil || c.findBlock(interval) != nil {
		return apperror.New(api.ErrorCodeSlotBlocked, "slot is blocked")
	}
	if len(c.listReservations(c.getWeek(interval.Start)).listHolders(interval)) > 0 {
		return apperror.New(api.ErrorCodeSlotTaken, "slot just taken")
	}
	return nil
}

// checkBookable is checkVacant for an interval that must also be neither past nor beyond the horizon.
func (c *calendar) checkBookable(interval slot.Interval) error {
	timing := c.getTiming(interval)
	if timing == api.SlotTimingPast {
		return apperror.New(api.ErrorCodeSlotInPast, fmt.Sprintf("less than %s of the slot is left", minRemainingTime))
	}
	if timing == api.SlotTimingBeyondHorizon {
		return newBeyondHorizonError(c.room.HorizonDays)
	}
	return c.checkVacant(interval)
}

// isAtLimit reports whether the member's apartment has no booking left in the week of start.
func (c *calendar) isAtLimit(owner member, start time.Time) bool {
	return len(c.listReservations(c.getWeek(start)).listUsage(owner)) >= c.room.MaxPerWeek
}

// checkBookableBy is checkBookable with the weekly limit of the member's apartment.
func (c *calendar) checkBookableBy(owner member, interval slot.Interval) error {
	if err := c.checkBookable(interval); err != nil {
		return err
	}
	if c.isAtLimit(owner, interval.Start) {
		message := fmt.Sprintf("the apartment has reached its limit of %d bookings in week %s", c.room.MaxPerWeek, c.getWeek(interval.Start))
		return apperror.New(api.ErrorCodeWeeklyLimitReached, message).WithDetails(api.ErrorDetails{Limit: &c.room.MaxPerWeek})
	}
	return nil
}

func newBeyondHorizonError(horizonDays int) error {
	return apperror.New(api.ErrorCodeBeyondHorizon, fmt.Sprintf("start is more than %d days ahead", horizonDays)).
		WithDetails(api.ErrorDetails{Limit: &horizonDays})
}
