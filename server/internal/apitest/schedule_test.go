package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/page"
	"oblo/internal/testkit"
)

func TestScheduleDefaultsToTheCurrentWeekInTheBuildingsTimezone(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.SetTime("2027-02-08 00:30")

	schedule := testkit.Decode[api.Schedule](laundry.Anna.Get("/rooms/"+laundry.Room.ID.String()+"/schedule"), http.StatusOK)

	assert.Equal(t, "2027-W06", schedule.Week)
}

func TestScheduleGivesASlotInUTCAndInLocalTime(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	first := laundry.GetSchedule(laundry.Anna, "2027-02-01 08:00").Slots[0]

	assert.Equal(t, api.Slot{
		Start:           time.Date(2027, 2, 1, 7, 0, 0, 0, time.UTC),
		End:             time.Date(2027, 2, 1, 9, 0, 0, 0, time.UTC),
		CheckInClosesAt: time.Date(2027, 2, 1, 7, 30, 0, 0, time.UTC),
		Date:            "2027-02-01",
		StartTime:       "08:00",
		EndTime:         "10:00",
		State:           api.SlotStateFree,
		Timing:          api.SlotTimingFuture,
		Bookable:        true,
	}, first)
}

func TestScheduleHasNoSlotsOnAClosedWeekday(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(func(room *db.CreateRoomParams) { room.OpenWeekdays = []int{1, 2, 3, 4, 5, 6} })

	schedule := laundry.GetSchedule(laundry.Anna, "2027-02-01 08:00")

	assert.Equal(t, api.ScheduleDay{Date: "2027-02-07", Open: false}, schedule.Days[6])
	assert.Len(t, schedule.Slots, 6*6)
}

func TestScheduleShowsANeighboursApartmentAndNoBookingID(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-02 08:00")

	taken := laundry.GetSlot(laundry.Ben, "2027-02-02 08:00")

	assert.Equal(t, api.SlotStateTaken, taken.State)
	assert.Equal(t, new("1A"), taken.ApartmentLabel)
	assert.Nil(t, taken.BookingID)
}

func TestScheduleTimingDecidesWhetherAFreeSlotIsBookable(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.SetTime("2027-02-01 10:00")

	for start, expected := range map[string]struct {
		timing     api.SlotTiming
		isBookable bool
	}{
		"2027-02-01 08:00": {api.SlotTimingPast, false},
		"2027-02-01 10:00": {api.SlotTimingStarted, true},
		"2027-03-01 10:00": {api.SlotTimingFuture, true},
		"2027-03-01 12:00": {api.SlotTimingBeyondHorizon, false},
	} {
		cell := laundry.GetSlot(laundry.Anna, start)
		assert.Equal(t, expected.timing, cell.Timing, start)
		assert.Equal(t, expected.isBookable, cell.Bookable, start)
	}
}

func TestScheduleUsageListsAFlatmatesBookingWithoutItsID(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	own := laundry.Book(laundry.Anna, "2027-02-02 08:00")
	laundry.Book(laundry.Building.AddTenant("1A"), "2027-02-03 08:00")

	usage := laundry.GetSchedule(laundry.Anna, "2027-02-01 08:00").Usage

	require.Equal(t, 2, usage.BookingCount)
	assert.Equal(t, &own.ID, usage.Bookings[0].BookingID)
	assert.Nil(t, usage.Bookings[1].BookingID)
}

func TestScheduleListsWashersBeforeDryers(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Building.AddAppliance(laundry.Room.ID, "Air dryer", api.ApplianceTypeDryer)

	appliances := laundry.GetSchedule(laundry.Anna, "2027-02-01 08:00").Appliances

	assert.Equal(t, []string{"Washer 1", "Air dryer"}, page.Map(appliances, func(a api.Appliance) string { return a.Name }))
}

func TestScheduleRejectsAWeekThatDoesNotExist(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	for _, week := range []string{"2027-W53", "2027-W00", "9999-W52"} {
		laundry.Anna.Get("/rooms/" + laundry.Room.ID.String() + "/schedule?week=" + week).RequireInvalidField("week")
	}
}

func TestSlotsOfANewGridThatOverlapABookingAreTaken(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-02 10:00")

	laundry.UpdateRoom(api.RoomPatch{SlotMinutes: new(180)})

	assert.Equal(t, api.SlotStateTaken, laundry.GetSlot(laundry.Ben, "2027-02-02 08:00").State)
	assert.Equal(t, api.SlotStateTaken, laundry.GetSlot(laundry.Ben, "2027-02-02 11:00").State)
	laundry.SendBooking(laundry.Ben, "2027-02-02 11:00").RequireError(http.StatusConflict, api.ErrorCodeSlotTaken)
}
