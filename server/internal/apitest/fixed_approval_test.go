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

func requireApprovalConflicts(t *testing.T, laundry *testkit.Laundry, requestID uuid.UUID) []api.Conflict {
	t.Helper()
	apiError := laundry.SendFixedAction(laundry.Manager, requestID, "approve").RequireError(http.StatusConflict, api.ErrorCodeFixedTimeConflict)
	return *apiError.Details.Conflicts
}

func TestAcceptanceCheck12ApprovalBooksEveryTuesdayInTheHorizon(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.CreateFixedTime(laundry.Anna, tuesday, "08:00", 120)

	bookings := laundry.ListBookings(laundry.Anna, api.BookingScopeUpcoming)
	assert.Equal(t, []string{"2027-02-02", "2027-02-09", "2027-02-16", "2027-02-23"}, listBookingDates(bookings))
	for _, booking := range bookings {
		assert.Equal(t, api.BookingSourceFixed, booking.Source)
		assert.Equal(t, api.SlotStateMine, laundry.GetSlot(laundry.Anna, booking.Date+" 08:00").State)
	}
}

func TestRepeatedApprovalNotifiesTheTenantOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.CreateFixedTime(laundry.Anna, tuesday, "08:00", 120)

	laundry.SendFixedAction(laundry.Manager, request.ID, "approve").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, laundry.CountPushes(laundry.Anna, api.NotificationTypeFixedTimeApproved))
}

func TestApprovalConflictNamesTheBookingInTheWay(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)
	booking := laundry.Book(laundry.Ben, "2027-02-09 08:00")

	conflicts := requireApprovalConflicts(t, laundry, request.ID)

	require.Len(t, conflicts, 1)
	assert.Equal(t, "2027-02-09", conflicts[0].Date)
	assert.Equal(t, &booking.ID, conflicts[0].BookingID)
}

func TestApprovalWithAConflictChangesNothing(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)
	laundry.Book(laundry.Ben, "2027-02-09 08:00")

	requireApprovalConflicts(t, laundry, request.ID)

	assert.Equal(t, []api.FixedRequest{request}, listOwnFixedRequests(laundry.Anna))
	assert.Empty(t, laundry.ListBookings(laundry.Anna, api.BookingScopeUpcoming))
	assert.Zero(t, laundry.CountPushes(laundry.Anna, api.NotificationTypeFixedTimeApproved))
}

func TestApprovalSucceedsOnceTheConflictingBookingIsCancelled(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)
	laundry.SendManagerCancellation(laundry.Book(laundry.Ben, "2027-02-09 08:00").ID, "Fixed time").RequireStatus(http.StatusNoContent)

	laundry.SendFixedAction(laundry.Manager, request.ID, "approve").RequireStatus(http.StatusOK)
}

func TestApprovalConflictsWithABookingBeyondAShortenedHorizon(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Ben, "2027-02-23 08:00")
	laundry.UpdateRoom(api.RoomPatch{HorizonDays: new(1)})
	request := laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)

	assert.Len(t, requireApprovalConflicts(t, laundry, request.ID), 1)
}

func TestApprovalListsAnotherFixedTimeAsOneConflict(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	other := laundry.CreateFixedTime(laundry.Ben, tuesday, "09:00", 120)
	request := laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)

	conflicts := requireApprovalConflicts(t, laundry, request.ID)

	require.Len(t, conflicts, 1)
	assert.Equal(t, &other.ID, conflicts[0].FixedRequestID)
}

func TestApprovalListsAWeekOverTheLimit(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(allowOneBookingAWeek)
	laundry.Book(laundry.Anna, "2027-02-12 08:00")
	request := laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)

	conflicts := requireApprovalConflicts(t, laundry, request.ID)

	require.Len(t, conflicts, 1)
	assert.Equal(t, api.ConflictTypeWeeklyLimit, conflicts[0].Type)
	assert.Equal(t, "2027-02-09", conflicts[0].Date)
}

func TestApprovalCountsAFixedTimeThatHasNoBookingYet(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(allowOneBookingAWeek, func(room *db.CreateRoomParams) { room.HorizonDays = 1 })
	laundry.CreateFixedTime(laundry.Anna, friday, "08:00", 120)
	request := laundry.RequestFixedTime(laundry.Anna, sunday, "08:00", 120)

	assert.Equal(t, api.ConflictTypeWeeklyLimit, requireApprovalConflicts(t, laundry, request.ID)[0].Type)
}

func TestApprovalTurnsTheRequestersExactBookingIntoTheFixedOne(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(allowOneBookingAWeek)
	booking := laundry.Book(laundry.Anna, "2027-02-09 08:00")

	laundry.CreateFixedTime(laundry.Anna, tuesday, "08:00", 120)

	assert.Equal(t, api.BookingSourceFixed, laundry.GetBooking(laundry.Anna, booking.ID).Source)
	assert.Zero(t, laundry.CountPushes(laundry.Anna, api.NotificationTypeFixedTimeSkipped))
}

func TestApprovalIsRefusedOnceOpeningHoursExcludeTheTime(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120)
	laundry.UpdateRoom(api.RoomPatch{OpenFrom: new("10:00")})

	laundry.SendFixedAction(laundry.Manager, request.ID, "approve").RequireError(http.StatusUnprocessableEntity, api.ErrorCodeOutsideOpeningHours)
}

func TestConcurrentApprovalsOfOverlappingTimesApproveOne(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	requests := []api.FixedRequest{laundry.RequestFixedTime(laundry.Anna, tuesday, "08:00", 120), laundry.RequestFixedTime(laundry.Ben, tuesday, "09:00", 120)}

	responses := testkit.SendConcurrently(2, func(index int) testkit.Response {
		return laundry.SendFixedAction(laundry.Manager, requests[index].ID, "approve")
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, testkit.CountStatuses(responses))
}
