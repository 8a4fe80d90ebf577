package apitest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/page"
	"oblo/internal/testkit"
)

func listBookingDates(bookings []api.Booking) []string {
	return page.Map(bookings, func(booking api.Booking) string { return booking.Date })
}

func TestAcceptanceCheck03BookedSlotIsMineAndListed(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	booking := laundry.Book(laundry.Anna, "2027-02-02 08:00")

	mine := laundry.GetSlot(laundry.Anna, "2027-02-02 08:00")
	assert.Equal(t, api.SlotStateMine, mine.State)
	assert.Equal(t, &booking.ID, mine.BookingID)
	assert.Equal(t, []api.Booking{booking}, laundry.ListBookings(laundry.Anna, api.BookingScopeUpcoming))
}

func TestAcceptanceCheck05ExactlyOneOfConcurrentBookingsSucceeds(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	tenants := make([]*testkit.User, 20)
	for index := range tenants {
		tenants[index] = laundry.Building.AddTenant(fmt.Sprint("Apartment ", index))
	}

	responses := testkit.SendConcurrently(len(tenants), func(index int) testkit.Response {
		return laundry.SendBooking(tenants[index], "2027-02-02 08:00")
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 19}, testkit.CountStatuses(responses))
}

func TestTakenSlotAnswersSlotJustTaken(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-02 08:00")

	apiError := laundry.SendBooking(laundry.Ben, "2027-02-02 08:00").RequireError(http.StatusConflict, api.ErrorCodeSlotTaken)

	assert.Equal(t, "slot just taken", apiError.Message)
}

func TestAdjacentBookingsDoNotOverlap(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-02 08:00")

	laundry.SendBooking(laundry.Ben, "2027-02-02 10:00").RequireStatus(http.StatusCreated)
}

func TestDatabaseRefusesOverlappingBookings(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-02 08:00")
	second := laundry.Book(laundry.Ben, "2027-02-02 10:00")

	_, err := laundry.Pool.Exec(t.Context(), "UPDATE bookings SET starts_at = starts_at - interval '1 minute' WHERE id = $1", second.ID)

	assert.ErrorContains(t, err, "bookings_no_overlap")
}

func TestBookingStatesItsDeadlines(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	booking := laundry.Book(laundry.Anna, "2027-02-02 08:00")

	assert.Equal(t, testkit.ParseZurichTime("2027-02-02 07:45"), booking.CheckInOpensAt)
	assert.Equal(t, testkit.ParseZurichTime("2027-02-02 08:30"), booking.CheckInClosesAt)
	assert.Equal(t, testkit.ParseZurichTime("2027-02-02 09:45"), booking.ReclaimClosesAt)
	assert.Equal(t, testkit.ParseZurichTime("2027-02-02 11:00"), booking.CheckOutClosesAt)
}

func TestBookingIsRefusedOffTheGrid(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.SendBooking(laundry.Anna, "2027-02-02 09:00").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeSlotNotFound)
}

func TestBookingIsRefusedBeyondTheHorizon(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.SetTime("2027-02-01 07:59")

	laundry.SendBooking(laundry.Anna, "2027-03-01 08:00").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeBeyondHorizon)
}

func TestBookingNeedsAnApartment(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.SendBooking(laundry.Manager, "2027-02-02 08:00").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeApartmentLabelRequired)
}

func TestManagerWithAnApartmentCanBook(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.SendBooking(laundry.Building.AddManager("4D"), "2027-02-02 08:00").RequireStatus(http.StatusCreated)
}

func TestStartedSlotIsBookedAsCheckedInUntil15MinutesBeforeItsEnd(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.SetTime("2027-02-01 09:45")

	assert.Equal(t, api.BookingStatusCheckedIn, laundry.Book(laundry.Anna, "2027-02-01 08:00").Status)
}

func TestStartedSlotIsRefusedWithLessThan15MinutesLeft(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.SetTime("2027-02-01 09:46")

	laundry.SendBooking(laundry.Anna, "2027-02-01 08:00").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeSlotInPast)
}

func TestRepeatedBookingReturnsTheSameBookingEvenAtTheLimit(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-02 08:00")
	booking := laundry.Book(laundry.Anna, "2027-02-03 08:00")

	assert.Equal(t, booking, laundry.Book(laundry.Anna, "2027-02-03 08:00"))
}

func TestCancellationFreesTheSlot(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-02 08:00")

	assert.Equal(t, api.BookingStatusCancelled, laundry.Cancel(laundry.Anna, booking.ID).Status)
	assert.True(t, laundry.GetSlot(laundry.Ben, "2027-02-02 08:00").Bookable)
}

func TestRepeatedCancellationReturnsTheCurrentState(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-02 08:00")
	cancelled := laundry.Cancel(laundry.Anna, booking.ID)

	assert.Equal(t, cancelled, laundry.Cancel(laundry.Anna, booking.ID))
}

func TestCancellationClosesAtTheStart(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-02 08:00")
	laundry.SetTime("2027-02-02 08:00")

	laundry.SendCancellation(laundry.Anna, booking.ID).RequireError(http.StatusConflict, api.ErrorCodeCancellationClosed)
}

func TestCancellationClosesWithAnEarlyCheckIn(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-02 08:00")
	laundry.SetTime("2027-02-02 07:50")
	laundry.SendCheckIn(laundry.Anna, booking.ID).RequireStatus(http.StatusOK)

	laundry.SendCancellation(laundry.Anna, booking.ID).RequireError(http.StatusConflict, api.ErrorCodeCancellationClosed)
}

func TestNeighbourCannotCancelABooking(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-02 08:00")

	laundry.SendCancellation(laundry.Ben, booking.ID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestManagerCancellationGivesTheTenantTheReason(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-02 08:00")

	laundry.SendManagerCancellation(booking.ID, "Painters at work").RequireStatus(http.StatusNoContent)

	assert.Equal(t, new("Painters at work"), laundry.GetBooking(laundry.Anna, booking.ID).CancellationReason)
	require.Equal(t, 1, laundry.CountPushes(laundry.Anna, api.NotificationTypeBookingCancelled))
	assert.Contains(t, laundry.Push.ListPushes(laundry.Anna.ID)[0].Body, "Painters at work")
}

func TestRepeatedManagerCancellationNotifiesOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-02 08:00")

	for range 2 {
		laundry.SendManagerCancellation(booking.ID, "Painters at work").RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, 1, laundry.CountPushes(laundry.Anna, api.NotificationTypeBookingCancelled))
}

func TestManagerCannotCancelACheckedInBooking(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.StartSession(laundry.Anna, "2027-02-01 08:00")

	laundry.SendManagerCancellation(booking.ID, "Painters at work").RequireError(http.StatusConflict, api.ErrorCodeCancellationClosed)
}

func TestManagerCancellationNeedsAReason(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, "2027-02-02 08:00")

	laundry.SendManagerCancellation(booking.ID, "  ").RequireInvalidField("reason")
}
