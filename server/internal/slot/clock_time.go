package slot

import (
	"fmt"
	"time"
)

const (
	clockTimeLayout = "15:04"
	endOfDay        = "24:00"
)

// ClockRange is a half-open range of wall-clock times, in minutes after midnight.
type ClockRange struct {
	StartMin int
	EndMin   int
}

// Overlaps reports whether the ranges share a minute.
func (r ClockRange) Overlaps(other ClockRange) bool {
	return r.StartMin < other.EndMin && other.StartMin < r.EndMin
}

// GetInterval returns the instants of the range on date in location. It is empty inside a DST gap.
func (r ClockRange) GetInterval(date Date, location *time.Location) Interval {
	return Interval{Start: date.GetInstant(r.StartMin, location), End: date.GetInstant(r.EndMin, location)}
}

// GetClockRange returns the wall-clock times of an interval in location. An end at midnight is 24:00.
func GetClockRange(interval Interval, location *time.Location) ClockRange {
	start, end := interval.Start.In(location), interval.End.In(location)
	clockRange := ClockRange{StartMin: start.Hour()*60 + start.Minute(), EndMin: end.Hour()*60 + end.Minute()}
	if clockRange.EndMin == 0 {
		clockRange.EndMin = MinutesPerDay
	}
	return clockRange
}

// ParseClockTime converts HH:MM, from 00:00 to 24:00, to minutes after midnight.
func ParseClockTime(text string) (int, error) {
	if text == endOfDay {
		return MinutesPerDay, nil
	}
	parsed, err := time.Parse(clockTimeLayout, text)
	if err != nil {
		return 0, fmt.Errorf("time %q is not HH:MM between 00:00 and 24:00", text)
	}
	return parsed.Hour()*60 + parsed.Minute(), nil
}

// FormatClockTime converts minutes after midnight, from 0 to 1440, to HH:MM.
// It avoids fmt, because a schedule calls it twice for each slot.
func FormatClockTime(minute int) string {
	const digits = "0123456789"
	hours, minutes := minute/60, minute%60
	return string([]byte{digits[hours/10], digits[hours%10], ':', digits[minutes/10], digits[minutes%10]})
}
