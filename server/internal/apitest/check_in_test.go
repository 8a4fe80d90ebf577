package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

func TestAcceptanceCheck07CheckInTenMinutesBeforeTheStart(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-01 08:00")
	laundry.SetTime("2027-02-01 07:50")

	checkedIn := testkit.Decode[api.Booking](laundry.SendCheckIn(laundry.Anna, booking.ID), http.StatusOK)

	assert.Equal(t, api.BookingStatusCheckedIn, checkedIn.Status)
	assert.Equal(t, new(laundry.Clock.Now()), checkedIn.CheckedInAt)
}

func TestCheckInOpens15MinutesBeforeTheStart(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-01 08:00")

	laundry.Clock.Set(booking.CheckInOpensAt.Add(-time.Microsecond))
	laundry.SendCheckIn(laundry.Anna, booking.ID).RequireError(http.StatusConflict, api.ErrorCodeCheckInNotOpen)
	laundry.Clock.Set(booking.CheckInOpensAt)
	laundry.SendCheckIn(laundry.Anna, booking.ID).RequireStatus(http.StatusOK)
}

func TestCheckInIsOpenExactly30MinutesAfterTheStart(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-01 08:00")
	laundry.RunJobsAt("2027-02-01 08:30")

	laundry.SendCheckIn(laundry.Anna, booking.ID).RequireStatus(http.StatusOK)
}

func TestCheckInIsClosedAfterItsDeadlineWithJobsStopped(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-01 08:00")
	laundry.Clock.Set(booking.CheckInClosesAt.Add(time.Microsecond))

	laundry.SendCheckIn(laundry.Anna, booking.ID).RequireError(http.StatusConflict, api.ErrorCodeCheckInClosed)
}

func TestCheckInIsRefusedForACancelledBooking(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Cancel(laundry.Anna, laundry.Book(laundry.Anna, "2027-02-01 08:00").ID)
	laundry.SetTime("2027-02-01 08:00")

	laundry.SendCheckIn(laundry.Anna, booking.ID).RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestRepeatedCheckInKeepsTheFirstTime(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.StartSession(laundry.Anna, "2027-02-01 08:00")
	laundry.SetTime("2027-02-01 09:00")

	assert.Equal(t, booking, testkit.Decode[api.Booking](laundry.SendCheckIn(laundry.Anna, booking.ID), http.StatusOK))
}

func TestAcceptanceCheck10CheckOutCompletesTheBookingAndTheManagerReadsTheFeedback(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.StartSession(laundry.Anna, "2027-02-01 08:00")

	completed := testkit.Decode[api.Booking](laundry.SendCheckOut(laundry.Anna, booking.ID), http.StatusOK)

	assert.Equal(t, api.BookingStatusCompleted, completed.Status)
	list := testkit.Decode[api.FeedbackList](laundry.Manager.Get("/buildings/"+laundry.Building.ID.String()+"/feedback"), http.StatusOK)
	require.Len(t, list.Items, 1)
	assert.Equal(t, 4, list.Items[0].Rating)
	assert.Equal(t, "Lint filter was full", list.Items[0].Comment)
	assert.Equal(t, new("1A"), list.Items[0].ApartmentLabel)
}

func TestCheckOutReleasesTheRestOfTheSlot(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.StartSession(laundry.Anna, "2027-02-01 08:00")
	laundry.SetTime("2027-02-01 09:00")
	laundry.SendCheckOut(laundry.Anna, booking.ID).RequireStatus(http.StatusOK)

	laundry.SendBooking(laundry.Ben, "2027-02-01 08:00").RequireStatus(http.StatusCreated)
}

func TestRepeatedCheckOutStoresOneFeedbackRow(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.StartSession(laundry.Anna, "2027-02-01 08:00")

	responses := testkit.SendConcurrently(3, func(int) testkit.Response { return laundry.SendCheckOut(laundry.Anna, booking.ID) })

	assert.Equal(t, map[int]int{http.StatusOK: 3}, testkit.CountStatuses(responses))
	assert.Equal(t, 1, laundry.CountRows("feedback"))
}

func TestCheckOutNeedsACheckIn(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-01 08:00")

	laundry.SendCheckOut(laundry.Anna, booking.ID).RequireError(http.StatusConflict, api.ErrorCodeNotCheckedIn)
}

func TestCheckOutIsOpenExactly60MinutesAfterTheEnd(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.StartSession(laundry.Anna, "2027-02-01 08:00")
	laundry.RunJobsAt("2027-02-01 11:00")

	laundry.SendCheckOut(laundry.Anna, booking.ID).RequireStatus(http.StatusOK)
}

func TestCheckOutIsClosedAfterAutoCompletion(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.StartSession(laundry.Anna, "2027-02-01 08:00")
	laundry.SetTime("2027-02-01 11:01")

	laundry.SendCheckOut(laundry.Anna, booking.ID).RequireError(http.StatusConflict, api.ErrorCodeCheckOutClosed)
}

func TestBookingAutoCompletesWithJobsStopped(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.StartSession(laundry.Anna, "2027-02-01 08:00")
	laundry.SetTime("2027-02-01 11:01")

	completed := laundry.GetBooking(laundry.Anna, booking.ID)

	assert.Equal(t, api.BookingStatusCompleted, completed.Status)
	assert.Nil(t, completed.CheckedOutAt)
}

func TestDeadlineJobStoresAnAutoCompletionOfAnEarlierWeek(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.StartSession(laundry.Anna, "2027-02-01 08:00")

	laundry.RunJobsAt("2027-02-20 08:00")

	assert.Equal(t, 1, laundry.CountRows("bookings WHERE status = 'completed'"))
}
