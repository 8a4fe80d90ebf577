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

func limitHorizonTo14Days(room *db.CreateRoomParams) {
	room.HorizonDays = 14
}

// createFixedTuesday approves Tuesday 08:00 to 10:00 for Anna on 2027-02-01 at 12:00.
func createFixedTuesday(laundry *testkit.Laundry) {
	laundry.SetTime("2027-02-01 12:00")
	laundry.CreateFixedTime(laundry.Anna, tuesday, "08:00", 120)
}

func listUpcomingDates(laundry *testkit.Laundry) []string {
	return listBookingDates(laundry.ListBookings(laundry.Anna, api.BookingScopeUpcoming))
}

func TestFixedTimeKeepsItsWallClockTimeAcrossDST(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(limitHorizonTo14Days)
	laundry.SetTime("2027-03-22 12:00")

	laundry.CreateFixedTime(laundry.Anna, tuesday, "08:00", 120)

	bookings := laundry.ListBookings(laundry.Anna, api.BookingScopeUpcoming)
	starts := page.Map(bookings, func(booking api.Booking) string { return booking.Start.Format(time.RFC3339) })
	assert.Equal(t, []string{"2027-03-23T07:00:00Z", "2027-03-30T06:00:00Z"}, starts)
}

func TestWholeWashDayHoldsEverySlotAndCountsOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.CreateFixedTime(laundry.Anna, tuesday, "08:00", 12*60)

	assert.Equal(t, api.SlotStateTaken, laundry.GetSlot(laundry.Ben, "2027-02-02 18:00").State)
	assert.Equal(t, 1, laundry.GetSchedule(laundry.Anna, "2027-02-02 08:00").Usage.BookingCount)
}

func TestOccurrenceIsCreatedOnceAsTheHorizonAdvances(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(limitHorizonTo14Days)
	createFixedTuesday(laundry)
	require.Equal(t, []string{"2027-02-02", "2027-02-09"}, listUpcomingDates(laundry))

	laundry.RunJobsAt("2027-02-02 08:00")
	laundry.RunJobsAt("2027-02-02 08:01")

	assert.Equal(t, []string{"2027-02-02", "2027-02-09", "2027-02-16"}, listUpcomingDates(laundry))
}

func TestOccurrenceHoldsItsIntervalBeforeTheJobHasRun(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(limitHorizonTo14Days)
	createFixedTuesday(laundry)
	laundry.SetTime("2027-02-02 08:00")

	laundry.SendBooking(laundry.Ben, "2027-02-16 08:00").RequireError(http.StatusConflict, api.ErrorCodeSlotTaken)
}

func TestOccurrenceBeyondTheHorizonHoldsItsShareOfTheLimit(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(limitHorizonTo14Days, allowOneBookingAWeek)
	createFixedTuesday(laundry)

	requireWeeklyLimitReached(laundry.SendBooking(laundry.Anna, "2027-02-15 08:00"))
}

func TestLongerHorizonCreatesOccurrencesAtOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(limitHorizonTo14Days)
	createFixedTuesday(laundry)

	laundry.UpdateRoom(api.RoomPatch{HorizonDays: new(21)})

	assert.Equal(t, []string{"2027-02-02", "2027-02-09", "2027-02-16"}, listUpcomingDates(laundry))
}

func TestCancelledOccurrenceIsNotRecreated(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(limitHorizonTo14Days)
	createFixedTuesday(laundry)
	laundry.Cancel(laundry.Anna, *laundry.GetSlot(laundry.Anna, "2027-02-09 08:00").BookingID)

	laundry.RunJobsAt("2027-02-02 08:00")

	assert.True(t, laundry.GetSlot(laundry.Ben, "2027-02-09 08:00").Bookable)
}

func TestOccurrenceThatCannotBeCreatedIsSkippedAndNotifiedOnce(t *testing.T) {
	t.Parallel()
	obstacles := map[string]func(*testkit.Laundry){
		"block":      func(laundry *testkit.Laundry) { laundry.CreateBlock("2027-02-16 09:00", "2027-02-16 10:00") },
		"closed day": func(laundry *testkit.Laundry) { laundry.UpdateRoom(api.RoomPatch{OpenWeekdays: &[]int{friday}}) },
		"lowered limit": func(laundry *testkit.Laundry) {
			laundry.Book(laundry.Anna, "2027-02-15 08:00")
			laundry.UpdateRoom(api.RoomPatch{MaxPerWeek: new(1)})
		},
	}
	for name, createObstacle := range obstacles {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			laundry := testkit.NewServer(t).CreateLaundry(limitHorizonTo14Days)
			createFixedTuesday(laundry)
			createObstacle(laundry)

			laundry.RunJobsAt("2027-02-02 08:00")
			laundry.RunJobsAt("2027-02-02 08:01")

			assert.NotContains(t, listUpcomingDates(laundry), "2027-02-16")
			assert.Equal(t, 1, laundry.CountPushes(laundry.Anna, api.NotificationTypeFixedTimeSkipped))
		})
	}
}

func TestRemovedBlockRestoresACancelledOccurrence(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(limitHorizonTo14Days)
	createFixedTuesday(laundry)
	block := laundry.CreateBlock("2027-02-09 08:00", "2027-02-09 12:00")

	laundry.DeleteBlock(block.ID)

	assert.Equal(t, []string{"2027-02-02", "2027-02-09"}, listUpcomingDates(laundry))
}

func TestRemovedBlockRestoresASkippedOccurrence(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(limitHorizonTo14Days)
	block := laundry.CreateBlock("2027-02-09 08:00", "2027-02-09 12:00")
	createFixedTuesday(laundry)

	laundry.DeleteBlock(block.ID)

	assert.Equal(t, []string{"2027-02-02", "2027-02-09"}, listUpcomingDates(laundry))
}

func TestRemovedBlockDoesNotRestoreWhatTheTenantCancelled(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(limitHorizonTo14Days)
	createFixedTuesday(laundry)
	laundry.Cancel(laundry.Anna, *laundry.GetSlot(laundry.Anna, "2027-02-09 08:00").BookingID)
	block := laundry.CreateBlock("2027-02-09 08:00", "2027-02-09 12:00")

	laundry.DeleteBlock(block.ID)

	assert.Equal(t, []string{"2027-02-02"}, listUpcomingDates(laundry))
}

func TestRestoredOccurrenceComesBeforeWaiters(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(limitHorizonTo14Days)
	createFixedTuesday(laundry)
	laundry.CreateWaitAlert(laundry.Ben, "2027-02-09 08:00")

	laundry.DeleteBlock(laundry.CreateBlock("2027-02-09 08:00", "2027-02-09 12:00").ID)

	assert.Equal(t, api.WaitAlertStatusActive, laundry.ListWaitAlerts(laundry.Ben)[0].Status)
}
