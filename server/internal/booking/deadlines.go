package booking

import (
	"time"

	"oblo/api"
	"oblo/internal/slot"
)

const (
	checkInLeadTime     = 15 * time.Minute
	checkInGracePeriod  = 30 * time.Minute
	checkOutGracePeriod = 60 * time.Minute
	// minRemainingTime is what must be left of a started slot for it to be booked or reclaimed.
	minRemainingTime = 15 * time.Minute
	// maxBookingDuration is a whole day on which DST ends, with a margin.
	maxBookingDuration = 26 * time.Hour
	// maxHorizonDays is the upper bound of a room's horizonDays.
	maxHorizonDays = 60
)

// getEffectiveStatus applies the check-in and check-out deadlines to a stored status, so that
// no rule depends on when a job last ran.
func getEffectiveStatus(stored api.BookingStatus, interval slot.Interval, now time.Time) api.BookingStatus {
	switch {
	case stored == api.BookingStatusBooked && now.After(interval.Start.Add(checkInGracePeriod)):
		return api.BookingStatusNoShow
	case stored == api.BookingStatusCheckedIn && now.After(interval.End.Add(checkOutGracePeriod)):
		return api.BookingStatusCompleted
	default:
		return stored
	}
}

// getBookableUntil returns the last instant at which interval can be booked or reclaimed.
func getBookableUntil(interval slot.Interval) time.Time {
	return interval.End.Add(-minRemainingTime)
}

// cutoffs restates the deadlines as bounds on a booking's columns, for queries.
type cutoffs struct {
	// minStart bounds index scans: every booking that started earlier is past all its deadlines.
	minStart          time.Time
	minBookedStart    time.Time
	minCheckedInEnd   time.Time
	minReclaimableEnd time.Time
}

func getCutoffs(now time.Time) cutoffs {
	return cutoffs{
		minStart:          now.Add(-maxBookingDuration - checkOutGracePeriod),
		minBookedStart:    now.Add(-checkInGracePeriod),
		minCheckedInEnd:   now.Add(-checkOutGracePeriod),
		minReclaimableEnd: now.Add(minRemainingTime),
	}
}
