package booking

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"oblo/api"
	"oblo/internal/apperror"
	"oblo/internal/db"
	"oblo/internal/page"
	"oblo/internal/slot"
)

// GetSchedule returns one week of a room, by default the current one, in one round trip to PostgreSQL.
func (s *Service) GetSchedule(ctx context.Context, userID, roomID uuid.UUID, isoWeek *string) (api.Schedule, error) {
	instantInWeek := s.clock.Now()
	if isoWeek != nil {
		week, err := slot.ParseWeek(*isoWeek)
		if err != nil {
			return api.Schedule{}, apperror.Invalid("week", err.Error())
		}
		instantInWeek = week.GetMidpoint()
	}

	batch := &pgx.Batch{}
	memberships := queueQuery[db.Membership](batch, db.GetRoomMembership, roomID, userID)
	appliances := queueQuery[db.Appliance](batch, db.ListRoomAppliances, roomID)
	faults := queueQuery[db.ListRoomFaultSummariesRow](batch, db.ListRoomFaultSummaries, roomID)
	c, err := s.loadCalendar(ctx, s.pool, batch, newWeekScope(roomID, instantInWeek))
	if err != nil {
		return api.Schedule{}, err
	}
	if len(*memberships) == 0 || c.room.ArchivedAt != nil {
		return api.Schedule{}, apperror.NotFound("resource")
	}

	schedule := c.buildSchedule(c.getWeek(instantInWeek), toMember((*memberships)[0]))
	schedule.Appliances = page.Map(*appliances, ToAppliance)
	schedule.UnresolvedFaults = page.Map(*faults, ToFaultSummary)
	return schedule, nil
}

func (c *calendar) buildSchedule(week slot.Week, viewer member) api.Schedule {
	weekReservations := c.listReservations(week)
	schedule := api.Schedule{
		RoomID:      c.room.ID,
		Week:        week.String(),
		Days:        make([]api.ScheduleDay, 0, slot.DaysPerWeek),
		Slots:       make([]api.Slot, 0, slot.DaysPerWeek*len(c.grid.ListRanges())),
		Usage:       c.buildUsage(weekReservations, viewer),
		HorizonDays: c.room.HorizonDays,
		HorizonDate: slot.GetDate(c.horizonEnd, c.grid.Location).String(),
	}
	for weekday := 1; weekday <= slot.DaysPerWeek; weekday++ {
		date := week.GetDate(weekday)
		day := api.ScheduleDay{Date: date.String(), Open: slices.Contains(c.grid.OpenWeekdays, weekday)}
		schedule.Days = append(schedule.Days, day)
		for _, cell := range c.grid.ListSlots(date) {
			schedule.Slots = append(schedule.Slots, c.buildSlot(day.Date, cell, weekReservations.listHolders(cell.Interval), viewer))
		}
	}
	return schedule
}

// buildSlot labels a slot with its nominal times, so that it stays in its row of the grid on a DST day.
func (c *calendar) buildSlot(date string, cell slot.Slot, holders reservations, viewer member) api.Slot {
	result := api.Slot{
		Start:           cell.Start,
		End:             cell.End,
		Date:            date,
		StartTime:       slot.FormatClockTime(cell.Range.StartMin),
		EndTime:         slot.FormatClockTime(cell.Range.EndMin),
		Timing:          c.getTiming(cell.Interval),
		CheckInClosesAt: cell.Start.Add(checkInGracePeriod),
	}
	if queue, index := c.findQueuePosition(cell.Start, viewer); index >= 0 && c.now.Before(cell.Start) {
		result.WaitAlertID = &queue[index].id
	}

	ownHolder := holders.findFirst(func(r *reservation) bool { return r.owner.isSameMember(viewer) })
	block := c.findBlock(cell.Interval)
	switch {
	case ownHolder != nil:
		result.State, result.BookingID = api.SlotStateMine, getVisibleID(ownHolder, viewer)
	case block != nil:
		result.State, result.BlockReason = api.SlotStateBlocked, &block.Reason
	case len(holders) > 0:
		result.State, result.ApartmentLabel = api.SlotStateTaken, &holders[0].owner.apartmentLabel
	default:
		result.State = api.SlotStateFree
		result.Bookable = result.Timing == api.SlotTimingFuture || result.Timing == api.SlotTimingStarted
	}
	return result
}

func (c *calendar) buildUsage(weekReservations reservations, viewer member) api.WeeklyUsage {
	bookings := page.Map(weekReservations.listUsage(viewer), func(counted *reservation) api.UsageBooking {
		local := toLocalInterval(counted.Interval, c.grid.Location)
		return api.UsageBooking{
			Start: local.Start, End: local.End, Date: local.Date, StartTime: local.StartTime, EndTime: local.EndTime,
			BookingID: getVisibleID(counted, viewer),
			Status:    counted.status,
			Source:    counted.source,
		}
	})
	return api.WeeklyUsage{BookingCount: len(bookings), MaxPerWeek: c.room.MaxPerWeek, Bookings: bookings}
}

// getVisibleID returns the id of a booking that the viewer can open, or nil.
func getVisibleID(r *reservation, viewer member) *uuid.UUID {
	if r.isPlanned() || !r.owner.isSameMember(viewer) {
		return nil
	}
	return &r.id
}
