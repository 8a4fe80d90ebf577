package slot

import (
	"fmt"
	"time"
)

// These bounds keep every instant of a parsed week inside the range of RFC 3339.
const (
	minYear = 1970
	maxYear = 2999
)

// Week is an ISO 8601 week. Weeks are comparable with ==.
type Week struct {
	monday Date
}

// GetWeek returns the week that instant has in location.
func GetWeek(instant time.Time, location *time.Location) Week {
	return GetDate(instant, location).Week()
}

// ParseWeek parses the form 2027-W03.
func ParseWeek(text string) (Week, error) {
	var year, number int
	if _, err := fmt.Sscanf(text, "%4d-W%2d", &year, &number); err != nil {
		return Week{}, fmt.Errorf("week %q does not have the form YYYY-Www", text)
	}
	// 4 January is always in week 1.
	week := Date{time.Date(year, time.January, 4, 0, 0, 0, 0, time.UTC)}.Week().AddWeeks(number - 1)
	if week.String() != text || year < minYear || year > maxYear {
		return Week{}, fmt.Errorf("week %q is not a week of the years %d to %d", text, minYear, maxYear)
	}
	return week, nil
}

// String formats the week as 2027-W03.
func (w Week) String() string {
	year, number := w.monday.midnightUTC.ISOWeek()
	return fmt.Sprintf("%04d-W%02d", year, number)
}

// AddWeeks returns the week weekCount weeks later.
func (w Week) AddWeeks(weekCount int) Week {
	return Week{monday: w.monday.AddDays(weekCount * DaysPerWeek)}
}

// GetDate returns the date of an ISO weekday, 1 (Monday) to 7.
func (w Week) GetDate(weekday int) Date {
	return w.monday.AddDays(weekday - 1)
}

// GetInterval returns the instants from Monday 00:00 to Sunday 24:00 in location.
func (w Week) GetInterval(location *time.Location) Interval {
	return Interval{
		Start: w.monday.GetInstant(0, location),
		End:   w.monday.AddDays(DaysPerWeek).GetInstant(0, location),
	}
}

// GetMidpoint returns Thursday noon UTC, which belongs to the week in every timezone.
func (w Week) GetMidpoint() time.Time {
	return w.GetDate(int(time.Thursday)).GetInstant(MinutesPerDay/2, time.UTC)
}

// ExpandToWeeks returns the whole weeks in location from the week of first to the week of last.
func ExpandToWeeks(first, last time.Time, location *time.Location) Interval {
	return Interval{
		Start: GetWeek(first, location).GetInterval(location).Start,
		End:   GetWeek(last, location).GetInterval(location).End,
	}
}

// EncloseWeeks returns an interval that contains the result of ExpandToWeeks for every timezone.
func EncloseWeeks(first, last time.Time) Interval {
	inUTC := ExpandToWeeks(first.Add(-maxZoneOffset), last.Add(maxZoneOffset), time.UTC)
	return Interval{Start: inUTC.Start.Add(-maxZoneOffset), End: inUTC.End.Add(maxZoneOffset)}
}
