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

func TestNoShowIsUpcomingUntilReclaimCloses(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-01 08:00")
	laundry.SetTime("2027-02-01 09:45")

	assert.Len(t, laundry.ListBookings(laundry.Anna, api.BookingScopeUpcoming), 1)
	assert.Empty(t, laundry.ListBookings(laundry.Anna, api.BookingScopePast))
}

func TestNoShowIsPastOnceReclaimHasClosed(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-01 08:00")
	laundry.SetTime("2027-02-01 09:46")

	assert.Empty(t, laundry.ListBookings(laundry.Anna, api.BookingScopeUpcoming))
	assert.Len(t, laundry.ListBookings(laundry.Anna, api.BookingScopePast), 1)
}

func TestSessionInOvertimeIsUpcoming(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.StartSession(laundry.Anna, "2027-02-01 08:00")
	laundry.SetTime("2027-02-01 11:00")

	assert.Len(t, laundry.ListBookings(laundry.Anna, api.BookingScopeUpcoming), 1)
}

func TestPastBookingsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	for _, start := range []string{"2027-02-02 08:00", "2027-02-03 08:00", "2027-02-09 08:00"} {
		laundry.Book(laundry.Anna, start)
	}
	laundry.SetTime("2027-02-10 08:00")

	first := testkit.Decode[api.BookingList](laundry.Anna.Get("/bookings?scope=past&limit=2"), http.StatusOK)
	require.NotNil(t, first.NextCursor)
	second := testkit.Decode[api.BookingList](laundry.Anna.Get("/bookings?scope=past&limit=2&cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, []string{"2027-02-09", "2027-02-03"}, listBookingDates(first.Items))
	assert.Equal(t, []string{"2027-02-02"}, listBookingDates(second.Items))
	assert.Nil(t, second.NextCursor)
}

func TestManagerListHasOnlyBookingsThatHoldTheirSlot(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-01 08:00")
	laundry.Cancel(laundry.Carla, laundry.Book(laundry.Carla, "2027-02-03 08:00").ID)
	laundry.Book(laundry.Ben, "2027-02-02 08:00")
	laundry.SetTime("2027-02-01 08:31")

	list := testkit.Decode[api.ManagedBookingList](laundry.Manager.Get("/buildings/"+laundry.Building.ID.String()+"/bookings"), http.StatusOK)

	require.Len(t, list.Items, 1)
	assert.Equal(t, laundry.Ben.DisplayName, list.Items[0].DisplayName)
}

func TestLatestFeedbackIsTheFiveNewestOfTheManagersBuildings(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	otherLaundry := laundry.CreateLaundry()
	otherLaundry.Building.AddMember(laundry.Manager, api.RoleManager, "")
	for day := 1; day <= 6; day++ {
		host := []*testkit.Laundry{laundry, otherLaundry}[day%2]
		tenant := host.Building.AddTenant(fmt.Sprint("Day ", day))
		host.SendCheckOut(tenant, host.StartSession(tenant, fmt.Sprintf("2027-02-%02d 08:00", day)).ID).RequireStatus(http.StatusOK)
	}

	list := testkit.Decode[api.FeedbackList](laundry.Manager.Get("/feedback"), http.StatusOK)

	dates := page.Map(list.Items, func(feedback api.Feedback) string { return feedback.Date })
	assert.Equal(t, []string{"2027-02-06", "2027-02-05", "2027-02-04", "2027-02-03", "2027-02-02"}, dates)
}

func TestLatestFeedbackIsEmptyForATenant(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.SendCheckOut(laundry.Anna, laundry.StartSession(laundry.Anna, "2027-02-01 08:00").ID).RequireStatus(http.StatusOK)

	assert.Empty(t, testkit.Decode[api.FeedbackList](laundry.Ben.Get("/feedback"), http.StatusOK).Items)
}
