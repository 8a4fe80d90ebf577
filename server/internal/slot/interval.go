// Package slot converts a room's wall-clock opening hours into instants. It reads no clock and no database.
package slot

import "time"

// Interval is the half-open range [Start, End).
type Interval struct {
	Start time.Time
	End   time.Time
}

// Overlaps reports whether the intervals share an instant. Adjacent intervals do not overlap.
func (i Interval) Overlaps(other Interval) bool {
	return i.Start.Before(other.End) && other.Start.Before(i.End)
}

// Contains reports whether instant is in the interval.
func (i Interval) Contains(instant time.Time) bool {
	return !instant.Before(i.Start) && instant.Before(i.End)
}

// Equal reports whether the intervals start and end at the same instants.
func (i Interval) Equal(other Interval) bool {
	return i.Start.Equal(other.Start) && i.End.Equal(other.End)
}

// IsEmpty reports whether the interval contains no instant.
func (i Interval) IsEmpty() bool {
	return !i.Start.Before(i.End)
}
