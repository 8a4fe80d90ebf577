package slot_test

import (
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/internal/slot"
)

func loadLocation(t require.TestingT, name string) *time.Location {
	location, err := time.LoadLocation(name)
	require.NoError(t, err)
	return location
}

func parseDate(t *testing.T, text string) slot.Date {
	t.Helper()
	parsed, err := time.Parse(time.DateOnly, text)
	require.NoError(t, err)
	return slot.GetDate(parsed, time.UTC)
}

func newZurichGrid(t *testing.T, openFromMin, openToMin, slotMinutes int) slot.Grid {
	t.Helper()
	return slot.Grid{
		Location:     loadLocation(t, "Europe/Zurich"),
		OpenFromMin:  openFromMin,
		OpenToMin:    openToMin,
		SlotMinutes:  slotMinutes,
		OpenWeekdays: []int{1, 2, 3, 4, 5, 6, 7},
	}
}

func formatSlotsInUTC(slots []slot.Slot) []string {
	var formatted []string
	for _, cell := range slots {
		formatted = append(formatted, cell.Start.Format("15:04")+"-"+cell.End.Format("15:04"))
	}
	return formatted
}

func TestListSlots(t *testing.T) {
	cases := []struct {
		name        string
		grid        slot.Grid
		date        string
		expectedUTC []string
	}{
		{"a remainder is no slot", newZurichGrid(t, 480, 780, 120), "2027-02-01", []string{"07:00-09:00", "09:00-11:00"}},
		{"closing time can be 24:00", newZurichGrid(t, 1320, 1440, 120), "2027-02-01", []string{"21:00-23:00"}},
		{"a slot inside a DST gap is dropped", newZurichGrid(t, 60, 240, 60), "2027-03-28", []string{"00:00-01:00", "01:00-02:00"}},
		{"a boundary in a DST gap moves to its end", newZurichGrid(t, 90, 210, 60), "2027-03-28", []string{"00:30-01:00", "01:00-01:30"}},
		{"a repeated time is its first occurrence", newZurichGrid(t, 90, 210, 60), "2027-10-31", []string{"23:30-00:30", "00:30-02:30"}},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedUTC, formatSlotsInUTC(testCase.grid.ListSlots(parseDate(t, testCase.date))))
		})
	}
}

func TestClosedWeekdayHasNoSlots(t *testing.T) {
	grid := newZurichGrid(t, 480, 1200, 120)
	grid.OpenWeekdays = []int{1, 2, 3, 4, 5, 6}

	assert.Empty(t, grid.ListSlots(parseDate(t, "2027-02-07")))
}

func TestFindSlotRejectsStartOffTheGrid(t *testing.T) {
	_, isFound := newZurichGrid(t, 480, 1200, 120).FindSlot(time.Date(2027, 2, 1, 7, 0, 1, 0, time.UTC))

	assert.False(t, isFound)
}

func TestWeekAtTheTurnOfTheYearBelongsToTheEarlierYear(t *testing.T) {
	assert.Equal(t, "2026-W53", parseDate(t, "2027-01-02").Week().String())
}

func TestParseWeekRejectsInvalidText(t *testing.T) {
	for _, text := range []string{"", "2027", "2027-W3", "2027-W00", "2027-W53", "2027-W03x", "2027-w03"} {
		_, err := slot.ParseWeek(text)
		assert.Error(t, err, text)
	}
}

func TestParseClockTimeRejectsInvalidText(t *testing.T) {
	for _, text := range []string{"", "24:01", "25:00", "08:60", "08.00"} {
		_, err := slot.ParseClockTime(text)
		assert.Error(t, err, text)
	}
}
