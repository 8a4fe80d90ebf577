package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

// createNoShow returns Anna's booking of 08:00 to 10:00, with the clock at 08:31 and no job run.
func createNoShow(laundry *testkit.Laundry) api.Booking {
	booking := laundry.Book(laundry.Anna, "2027-02-01 08:00")
	laundry.SetTime("2027-02-01 08:31")
	return booking
}

func TestAcceptanceCheck08MissedCheckInIsANoShowAndTheSlotIsBookable(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	booking := createNoShow(laundry)

	assert.Equal(t, api.BookingStatusNoShow, laundry.GetBooking(laundry.Anna, booking.ID).Status)
	assert.True(t, laundry.GetSlot(laundry.Ben, "2027-02-01 08:00").Bookable)
}

func TestNeighbourTakesANoShowsSlotWithJobsStopped(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	createNoShow(laundry)

	assert.Equal(t, api.BookingStatusCheckedIn, laundry.Book(laundry.Ben, "2027-02-01 08:00").Status)
}

func TestNoShowIsNotifiedOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	createNoShow(laundry)

	laundry.RunJobsAt("2027-02-01 08:31")
	laundry.RunJobsAt("2027-02-01 08:32")

	assert.Equal(t, 1, laundry.CountPushes(laundry.Anna, api.NotificationTypeNoShow))
}

func TestNoShowIsNotifiedWhenANeighbourIsFasterThanTheJob(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	createNoShow(laundry)

	laundry.Book(laundry.Ben, "2027-02-01 08:00")

	assert.Equal(t, 1, laundry.CountPushes(laundry.Anna, api.NotificationTypeNoShow))
}

func TestReclaimChecksANoShowIn(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := createNoShow(laundry)
	require.True(t, laundry.GetBooking(laundry.Anna, booking.ID).Reclaimable)

	reclaimed := testkit.Decode[api.Booking](laundry.SendReclaim(laundry.Anna, booking.ID), http.StatusOK)

	assert.Equal(t, api.BookingStatusCheckedIn, reclaimed.Status)
}

func TestReclaimBeforeTheJobSendsNoNoShowNotification(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.SendReclaim(laundry.Anna, createNoShow(laundry).ID).RequireStatus(http.StatusOK)

	assert.Zero(t, laundry.CountPushes(laundry.Anna, api.NotificationTypeNoShow))
}

func TestRepeatedReclaimSucceeds(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := createNoShow(laundry)
	laundry.SendReclaim(laundry.Anna, booking.ID).RequireStatus(http.StatusOK)

	laundry.SendReclaim(laundry.Anna, booking.ID).RequireStatus(http.StatusOK)
}

func TestReclaimIsRefusedOnceTheSlotIsTaken(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := createNoShow(laundry)
	laundry.Book(laundry.Ben, "2027-02-01 08:00")

	assert.False(t, laundry.GetBooking(laundry.Anna, booking.ID).Reclaimable)
	laundry.SendReclaim(laundry.Anna, booking.ID).RequireError(http.StatusConflict, api.ErrorCodeSlotTaken)
}

func TestReclaimIsRefusedOnceTheSlotIsBlocked(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := createNoShow(laundry)
	laundry.CreateBlock("2027-02-01 09:00", "2027-02-01 12:00")

	laundry.SendReclaim(laundry.Anna, booking.ID).RequireError(http.StatusConflict, api.ErrorCodeSlotBlocked)
}

func TestReclaimRespectsTheWeeklyLimit(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(allowOneBookingAWeek)
	booking := createNoShow(laundry)
	laundry.Book(laundry.Anna, "2027-02-03 08:00")

	requireWeeklyLimitReached(laundry.SendReclaim(laundry.Anna, booking.ID))
}

func TestReclaimCloses15MinutesBeforeTheEnd(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := createNoShow(laundry)
	laundry.SetTime("2027-02-01 09:46")

	laundry.SendReclaim(laundry.Anna, booking.ID).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeSlotInPast)
}

func TestReclaimIsRefusedForABookingThatIsNoNoShow(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-02 08:00")

	laundry.SendReclaim(laundry.Anna, booking.ID).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}
