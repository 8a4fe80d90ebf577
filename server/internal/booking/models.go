package booking

import (
	"time"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/slot"
)

// toLocalInterval returns the fields that the contract's dated models share.
func toLocalInterval(interval slot.Interval, location *time.Location) api.LocalInterval {
	clockRange := slot.GetClockRange(interval, location)
	return api.LocalInterval{
		Start:     interval.Start,
		End:       interval.End,
		Date:      slot.GetDate(interval.Start, location).String(),
		StartTime: slot.FormatClockTime(clockRange.StartMin),
		EndTime:   slot.FormatClockTime(clockRange.EndMin),
	}
}

// localizeRow is toLocalInterval for the columns of a row.
func (s *Service) localizeRow(start, end time.Time, timezone string) (api.LocalInterval, error) {
	location, err := s.locations.Load(timezone)
	if err != nil {
		return api.LocalInterval{}, err
	}
	return toLocalInterval(slot.Interval{Start: start, End: end}, location), nil
}

// toBooking returns the API model of a booking whose status is already the effective one.
func toBooking(row db.BookingDetail, location *time.Location, isReclaimable bool) api.Booking {
	interval := slot.Interval{Start: row.StartsAt, End: row.EndsAt}
	local := toLocalInterval(interval, location)
	return api.Booking{
		Start: local.Start, End: local.End, Date: local.Date, StartTime: local.StartTime, EndTime: local.EndTime,
		ID:                 row.ID,
		RoomID:             row.RoomID,
		RoomName:           row.RoomName,
		BuildingID:         row.BuildingID,
		BuildingName:       row.BuildingName,
		Timezone:           row.Timezone,
		MembershipID:       row.MembershipID,
		Status:             api.BookingStatus(row.Status),
		Source:             api.BookingSource(row.Source),
		CheckInOpensAt:     interval.Start.Add(-checkInLeadTime),
		CheckInClosesAt:    interval.Start.Add(checkInGracePeriod),
		CheckOutClosesAt:   interval.End.Add(checkOutGracePeriod),
		ReclaimClosesAt:    getBookableUntil(interval),
		Reclaimable:        isReclaimable,
		CheckedInAt:        row.CheckedInAt,
		CheckedOutAt:       row.CheckedOutAt,
		CancellationReason: row.CancelReason,
	}
}

// toWrittenBooking returns the API model of a booking after a successful write, which never leaves a no-show.
func (c *calendar) toWrittenBooking(booking *reservation, cancelReason *string) api.Booking {
	return toBooking(db.BookingDetail{
		ID:           booking.id,
		RoomID:       c.room.ID,
		RoomName:     c.room.Name,
		BuildingID:   c.room.BuildingID,
		BuildingName: c.room.BuildingName,
		Timezone:     c.room.Timezone,
		MembershipID: booking.owner.membershipID,
		StartsAt:     booking.Start,
		EndsAt:       booking.End,
		Status:       string(booking.status),
		Source:       string(booking.source),
		CheckedInAt:  booking.checkedInAt,
		CheckedOutAt: booking.checkedOutAt,
		CancelReason: cancelReason,
	}, c.grid.Location, false)
}

func (c *calendar) toConflict(conflictType api.ConflictType, obstacle *reservation) api.Conflict {
	local := toLocalInterval(obstacle.Interval, c.grid.Location)
	conflict := api.Conflict{
		Start: local.Start, End: local.End, Date: local.Date, StartTime: local.StartTime, EndTime: local.EndTime,
		Type:           conflictType,
		ApartmentLabel: obstacle.owner.apartmentLabel,
	}
	if conflictType == api.ConflictTypeBooking {
		conflict.BookingID, conflict.BookingStatus = &obstacle.id, &obstacle.status
	}
	if conflictType == api.ConflictTypeFixedTime {
		conflict.FixedRequestID = obstacle.fixedRequestID
	}
	return conflict
}

// ToAppliance returns the API model of an appliance.
func ToAppliance(appliance db.Appliance) api.Appliance {
	return api.Appliance{
		ID:              appliance.ID,
		RoomID:          appliance.RoomID,
		Name:            appliance.Name,
		Type:            api.ApplianceType(appliance.Type),
		DefaultTimerMin: appliance.DefaultTimerMin,
		Status:          api.ApplianceStatus(appliance.Status),
	}
}

// ToFaultSummary returns the API model of a room's unresolved reports in one category.
func ToFaultSummary(row db.ListRoomFaultSummariesRow) api.FaultSummary {
	return api.FaultSummary{ApplianceID: row.ApplianceID, Category: api.FaultCategory(row.Category), CreatedAt: row.CreatedAt}
}
