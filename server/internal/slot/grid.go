package slot

import (
	"slices"
	"time"
)

// Grid holds the room settings that determine its slots.
type Grid struct {
	Location    *time.Location
	OpenFromMin int
	OpenToMin   int
	SlotMinutes int
	// OpenWeekdays holds ISO weekdays, 1 (Monday) to 7.
	OpenWeekdays []int
}

// Slot is one cell of a grid.
type Slot struct {
	Interval
	// Range is the nominal wall-clock range. A DST gap can make Interval shorter.
	Range ClockRange
}

// ListRanges returns the slots of an open day. A remainder shorter than SlotMinutes is no slot.
func (g Grid) ListRanges() []ClockRange {
	ranges := make([]ClockRange, 0, MinutesPerDay/g.SlotMinutes)
	for startMin := g.OpenFromMin; startMin+g.SlotMinutes <= g.OpenToMin; startMin += g.SlotMinutes {
		ranges = append(ranges, ClockRange{StartMin: startMin, EndMin: startMin + g.SlotMinutes})
	}
	return ranges
}

// ListSlots returns the slots of date in order, without those that a DST gap leaves empty.
func (g Grid) ListSlots(date Date) []Slot {
	if !slices.Contains(g.OpenWeekdays, date.Weekday()) {
		return nil
	}
	ranges := g.ListRanges()
	slots := make([]Slot, 0, len(ranges))
	for _, clockRange := range ranges {
		if interval := clockRange.GetInterval(date, g.Location); !interval.IsEmpty() {
			slots = append(slots, Slot{Interval: interval, Range: clockRange})
		}
	}
	return slots
}

// FindSlot returns the interval of the slot that starts exactly at start.
func (g Grid) FindSlot(start time.Time) (Interval, bool) {
	for _, candidate := range g.ListSlots(GetDate(start, g.Location)) {
		if candidate.Start.Equal(start) {
			return candidate.Interval, true
		}
	}
	return Interval{}, false
}

// IsOpen reports whether clockRange lies inside the opening hours of an open weekday.
func (g Grid) IsOpen(weekday int, clockRange ClockRange) bool {
	return slices.Contains(g.OpenWeekdays, weekday) &&
		clockRange.StartMin >= g.OpenFromMin && clockRange.EndMin <= g.OpenToMin
}
