package slot

import "time"

const (
	// DaysPerWeek is the number of dates in a week.
	DaysPerWeek = 7
	// MinutesPerDay is the clock time 24:00.
	MinutesPerDay = 24 * 60
	// maxZoneOffset bounds the distance of any timezone from UTC.
	maxZoneOffset = 15 * time.Hour
)

// Date is a calendar date without a timezone.
type Date struct {
	midnightUTC time.Time
}

// GetDate returns the date that instant has in location.
func GetDate(instant time.Time, location *time.Location) Date {
	year, month, day := instant.In(location).Date()
	return Date{time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return Date{d.midnightUTC.Add(time.Duration(dayCount) * 24 * time.Hour)}
}

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool {
	return d.midnightUTC.Before(other.midnightUTC)
}

// Weekday returns the ISO weekday, 1 (Monday) to 7.
func (d Date) Weekday() int {
	return (int(d.midnightUTC.Weekday())+DaysPerWeek-1)%DaysPerWeek + 1
}

// Week returns the ISO week that contains the date.
func (d Date) Week() Week {
	return Week{monday: d.AddDays(1 - d.Weekday())}
}

// MidnightUTC returns the date in the form that database drivers and JSON date types use.
func (d Date) MidnightUTC() time.Time {
	return d.midnightUTC
}

// String formats the date as YYYY-MM-DD.
func (d Date) String() string {
	return d.midnightUTC.Format(time.DateOnly)
}

// GetInstant returns, in UTC, the instant at which clocks in location show minute (0 to 1440) on this date.
// A time in a DST gap gives the end of the gap, and a repeated time gives its first occurrence.
// time.Date guarantees neither.
func (d Date) GetInstant(minute int, location *time.Location) time.Time {
	wallClock := d.midnightUTC.Add(time.Duration(minute) * time.Minute)
	earliest := wallClock.Add(-maxZoneOffset).In(location)
	_, offsetBefore := earliest.Zone()
	_, offsetAfter := wallClock.Add(maxZoneOffset).In(location).Zone()
	instantBefore := wallClock.Add(-time.Duration(offsetBefore) * time.Second)
	if offsetBefore == offsetAfter {
		return instantBefore
	}

	_, transition := earliest.ZoneBounds()
	if instantBefore.Before(transition) {
		return instantBefore
	}
	instantAfter := wallClock.Add(-time.Duration(offsetAfter) * time.Second)
	if instantAfter.Before(transition) {
		return transition.UTC()
	}
	return instantAfter
}
