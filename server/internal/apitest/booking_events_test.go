package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/testkit"
)

// recordEvents returns the types of the events that reach Anna's socket because of action.
func recordEvents(t *testing.T, laundry *testkit.Laundry, action func()) []api.RealtimeEventType {
	t.Helper()
	socket := testkit.OpenSocket(t, laundry.StartRealtime(), laundry.Anna.Token)
	action()
	return laundry.ReadPendingEvents(socket, laundry.Anna)
}

func TestBookingTwicePublishesItsEventsOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	events := recordEvents(t, laundry, func() {
		laundry.Book(laundry.Anna, "2027-02-02 08:00")
		laundry.Book(laundry.Anna, "2027-02-02 08:00")
	})

	assert.ElementsMatch(t, []api.RealtimeEventType{api.RealtimeEventTypeBookingChanged, api.RealtimeEventTypeSlotTaken}, events)
}

func TestCancellingTwicePublishesItsEventsOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-02 08:00")

	events := recordEvents(t, laundry, func() {
		laundry.Cancel(laundry.Anna, booking.ID)
		laundry.Cancel(laundry.Anna, booking.ID)
	})

	assert.ElementsMatch(t, []api.RealtimeEventType{api.RealtimeEventTypeBookingChanged, api.RealtimeEventTypeSlotFreed}, events)
}

func TestCheckingInTwicePublishesOneEvent(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-01 08:00")
	laundry.SetTime("2027-02-01 08:00")

	events := recordEvents(t, laundry, func() {
		laundry.SendCheckIn(laundry.Anna, booking.ID).RequireStatus(http.StatusOK)
		laundry.SendCheckIn(laundry.Anna, booking.ID).RequireStatus(http.StatusOK)
	})

	assert.Equal(t, []api.RealtimeEventType{api.RealtimeEventTypeBookingChanged}, events)
}

func TestNeighboursNoShowPublishesSlotFreed(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Ben, "2027-02-01 08:00")

	events := recordEvents(t, laundry, func() { laundry.RunJobsAt("2027-02-01 08:31") })

	assert.Equal(t, []api.RealtimeEventType{api.RealtimeEventTypeSlotFreed}, events)
}

func TestBlockOverANeighboursBookingPublishesNoSlotFreed(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Ben, "2027-02-02 08:00")

	events := recordEvents(t, laundry, func() { laundry.CreateBlock("2027-02-02 08:00", "2027-02-02 10:00") })

	assert.Equal(t, []api.RealtimeEventType{api.RealtimeEventTypeScheduleChanged}, events)
}
