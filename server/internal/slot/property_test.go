package slot_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"oblo/internal/slot"
)

// drawGrid includes zones whose DST changes at midnight or by 30 minutes, and the extreme UTC offsets.
func drawGrid(t *rapid.T) slot.Grid {
	timezone := rapid.SampledFrom([]string{
		"Europe/Zurich", "America/Los_Angeles", "America/Santiago", "America/Havana", "Australia/Lord_Howe",
		"Asia/Kathmandu", "Africa/Casablanca", "Pacific/Chatham", "Pacific/Kiritimati", "Pacific/Pago_Pago", "UTC",
	}).Draw(t, "timezone")
	slotMinutes := rapid.IntRange(60, 480).Draw(t, "slotMinutes")
	openFromMin := rapid.IntRange(0, slot.MinutesPerDay-slotMinutes).Draw(t, "openFromMin")
	return slot.Grid{
		Location:     loadLocation(t, timezone),
		OpenFromMin:  openFromMin,
		OpenToMin:    slot.MinutesPerDay - rapid.IntRange(0, slot.MinutesPerDay-openFromMin-slotMinutes).Draw(t, "closedMinutes"),
		SlotMinutes:  slotMinutes,
		OpenWeekdays: []int{1, 2, 3, 4, 5, 6, 7},
	}
}

// checkEverySlot covers a whole year for each grid, so that every case crosses the zone's DST changes.
func checkEverySlot(t *testing.T, check func(t *rapid.T, grid slot.Grid, date slot.Date, previous, current slot.Slot)) {
	t.Helper()
	rapid.Check(t, func(t *rapid.T) {
		grid := drawGrid(t)
		firstDate := slot.GetDate(time.Date(rapid.IntRange(2020, 2045).Draw(t, "year"), 1, 1, 0, 0, 0, 0, time.UTC), time.UTC)
		var previous slot.Slot
		for dayIndex := range 366 {
			date := firstDate.AddDays(dayIndex)
			for _, current := range grid.ListSlots(date) {
				check(t, grid, date, previous, current)
				previous = current
			}
		}
	})
}

func TestSlotsNeverOverlap(t *testing.T) {
	checkEverySlot(t, func(t *rapid.T, _ slot.Grid, _ slot.Date, previous, current slot.Slot) {
		if current.IsEmpty() || current.Start.Before(previous.End) {
			t.Fatalf("slot %v is empty or overlaps %v", current, previous)
		}
	})
}

func TestSlotsKeepTheirWallClockTime(t *testing.T) {
	checkEverySlot(t, func(t *rapid.T, grid slot.Grid, date slot.Date, _, current slot.Slot) {
		readWallClock := func(instant time.Time) time.Time {
			_, offset := instant.In(grid.Location).Zone()
			return instant.Add(time.Duration(offset) * time.Second)
		}
		// The start is the first instant at which the wall clock has reached the nominal time.
		nominal := date.GetInstant(current.Range.StartMin, time.UTC)
		isReached := !readWallClock(current.Start).Before(nominal)
		isFirst := readWallClock(current.Start.Add(-time.Second)).Before(nominal) &&
			readWallClock(current.Start.Add(-time.Hour)).Before(nominal)
		if !isReached || !isFirst {
			t.Fatalf("slot %v does not start at wall-clock time %v", current, nominal)
		}
	})
}

func TestSlotsLieInsideTheirWeek(t *testing.T) {
	checkEverySlot(t, func(t *rapid.T, grid slot.Grid, date slot.Date, _, current slot.Slot) {
		for _, week := range []slot.Interval{date.Week().GetInterval(grid.Location), slot.EncloseWeeks(current.Start, current.Start)} {
			if !week.Contains(current.Start) || current.End.After(week.End) {
				t.Fatalf("slot %v is outside week %v", current, week)
			}
		}
	})
}

func TestWeekSurvivesFormatAndParse(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		week := slot.GetWeek(time.Unix(rapid.Int64Range(0, 1<<32).Draw(t, "seconds"), 0), time.UTC)

		parsed, err := slot.ParseWeek(week.String())

		require.NoError(t, err)
		require.Equal(t, week, parsed)
	})
}
