package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/testkit"
)

const (
	tuesday = 2
	friday  = 5
	sunday  = 7
)

func listOwnFixedRequests(user *testkit.User) []api.FixedRequest {
	return testkit.Decode[api.FixedRequestList](user.Get("/fixed-requests"), http.StatusOK).Items
}

func TestFixedRequestNotifiesTheManager(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)

	assert.Equal(t, 1, laundry.CountPushes(laundry.Manager, api.NotificationTypeFixedTimeRequested))
}

func TestManagerListsFixedRequestsByStatus(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	pending := laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)
	laundry.CreateFixedTime(laundry.Ben, friday, "08:00", 120)

	response := laundry.Manager.Get("/buildings/" + laundry.Building.ID.String() + "/fixed-requests?status=pending")

	assert.Equal(t, []api.FixedRequest{pending}, testkit.Decode[api.FixedRequestList](response, http.StatusOK).Items)
}

func TestFixedRequestMustLieInsideOpeningHours(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(func(room *db.CreateRoomParams) { room.OpenWeekdays = []int{tuesday} })

	for _, response := range []testkit.Response{
		laundry.SendFixedRequest(laundry.Anna, tuesday, "07:59", 120),
		laundry.SendFixedRequest(laundry.Anna, tuesday, "18:01", 120),
		laundry.SendFixedRequest(laundry.Anna, tuesday, "24:00", 60),
		laundry.SendFixedRequest(laundry.Anna, sunday, "08:00", 120),
	} {
		response.RequireError(http.StatusUnprocessableEntity, api.ErrorCodeOutsideOpeningHours)
	}
}

func TestFixedRequestRepeatedWithItsIDHasNoSecondEffect(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	input := api.FixedRequestInput{ID: new(uuid.New()), RoomID: laundry.Room.ID, Weekday: tuesday, StartTime: "08:00", DurationMin: 120}

	for range 2 {
		laundry.Anna.Post("/fixed-requests", input).RequireStatus(http.StatusCreated)
	}

	assert.Len(t, listOwnFixedRequests(laundry.Anna), 1)
	assert.Equal(t, 1, laundry.CountPushes(laundry.Manager, api.NotificationTypeFixedTimeRequested))
}

func TestFixedRequestWithANeighboursIDRevealsNothing(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)
	input := api.FixedRequestInput{ID: &request.ID, RoomID: laundry.Room.ID, Weekday: friday, StartTime: "08:00", DurationMin: 120}

	laundry.Ben.Post("/fixed-requests", input).RequireInvalidField("id")
}

func TestFixedRequestsAreLimitedTo20ADay(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	for range 20 {
		laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)
	}

	laundry.SendFixedRequest(laundry.Anna, tuesday, "08:00", 120).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestRejectedFixedRequestNotifiesTheTenant(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)

	rejected := testkit.Decode[api.FixedRequest](laundry.SendFixedAction(laundry.Manager, request.ID, "reject"), http.StatusOK)

	assert.Equal(t, api.FixedRequestStatusRejected, rejected.Status)
	assert.Equal(t, 1, laundry.CountPushes(laundry.Anna, api.NotificationTypeFixedTimeRejected))
}

func TestWithdrawnFixedRequestCannotBeApproved(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)
	laundry.SendFixedAction(laundry.Anna, request.ID, "end").RequireStatus(http.StatusOK)

	laundry.SendFixedAction(laundry.Manager, request.ID, "approve").RequireError(http.StatusConflict, api.ErrorCodeInvalidState)
}

func TestEndedFixedRequestLeavesTheListAfter30Days(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)
	laundry.SendFixedAction(laundry.Anna, request.ID, "end").RequireStatus(http.StatusOK)

	laundry.SetTime("2027-03-03 05:59")
	require.Len(t, listOwnFixedRequests(laundry.Anna), 1)
	laundry.SetTime("2027-03-03 06:00")
	assert.Empty(t, listOwnFixedRequests(laundry.Anna))
}

func TestEndingAFixedTimeCancelsItsUpcomingBookings(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.CreateFixedTime(laundry.Anna, tuesday, "08:00", 120)

	ended := testkit.Decode[api.FixedRequest](laundry.SendFixedAction(laundry.Anna, request.ID, "end"), http.StatusOK)

	assert.Equal(t, api.FixedRequestStatusEnded, ended.Status)
	assert.Empty(t, laundry.ListBookings(laundry.Anna, api.BookingScopeUpcoming))
}

func TestEndingAFixedTimeNotifiesWaiters(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.CreateFixedTime(laundry.Anna, tuesday, "08:00", 120)
	laundry.CreateWaitAlert(laundry.Ben, "2027-02-16 08:00")

	laundry.SendFixedAction(laundry.Anna, request.ID, "end").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, laundry.CountPushes(laundry.Ben, api.NotificationTypeSlotFreed))
}

func TestManagerEndingAFixedTimeNotifiesTheTenant(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.CreateFixedTime(laundry.Anna, tuesday, "08:00", 120)

	laundry.SendFixedAction(laundry.Manager, request.ID, "end").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, laundry.CountPushes(laundry.Anna, api.NotificationTypeFixedTimeEnded))
}

func TestNeighbourCannotEndAFixedTime(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.CreateFixedTime(laundry.Anna, tuesday, "08:00", 120)

	laundry.SendFixedAction(laundry.Ben, request.ID, "end").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestNextDateOfAFixedTimePassesOverACancelledWeek(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.CreateFixedTime(laundry.Anna, tuesday, "08:00", 120)

	laundry.Cancel(laundry.Anna, laundry.ListBookings(laundry.Anna, api.BookingScopeUpcoming)[0].ID)

	assert.Equal(t, new("2027-02-09"), listOwnFixedRequests(laundry.Anna)[0].NextDate)
}
