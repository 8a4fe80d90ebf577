package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

// requireSlotFreedCounts checks how many slot_freed notifications each waiter of createWaitQueue has received.
func requireSlotFreedCounts(t *testing.T, laundry *testkit.Laundry, expectedForBen, expectedForCarla int) {
	t.Helper()
	require.Equal(t, expectedForBen, laundry.CountPushes(laundry.Ben, api.NotificationTypeSlotFreed), "notifications to Ben")
	require.Equal(t, expectedForCarla, laundry.CountPushes(laundry.Carla, api.NotificationTypeSlotFreed), "notifications to Carla")
}

func TestAcceptanceCheck06CancellationNotifiesTheOldestWaiterAtOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := createWaitQueue(laundry)

	laundry.Cancel(laundry.Anna, booking.ID)

	requireSlotFreedCounts(t, laundry, 1, 0)
	assert.Equal(t, api.WaitAlertStatusNotified, laundry.ListWaitAlerts(laundry.Ben)[0].Status)
	assert.Equal(t, api.SlotStateFree, laundry.GetSlot(laundry.Ben, awaitedStart).State)
}

func TestNextWaiterIsNotifiedAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Cancel(laundry.Anna, createWaitQueue(laundry).ID)

	laundry.RunJobsAt("2027-02-01 06:04")
	requireSlotFreedCounts(t, laundry, 1, 0)
	laundry.RunJobsAt("2027-02-01 06:05")
	requireSlotFreedCounts(t, laundry, 1, 1)
}

func TestRepeatedCancellationNotifiesNoFurtherWaiter(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := createWaitQueue(laundry)

	laundry.Cancel(laundry.Anna, booking.ID)
	laundry.Cancel(laundry.Anna, booking.ID)

	requireSlotFreedCounts(t, laundry, 1, 0)
}

func TestWaiterAtTheWeeklyLimitDelaysNobody(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(allowOneBookingAWeek)
	booking := createWaitQueue(laundry)
	laundry.Book(laundry.Ben, "2027-02-03 08:00")

	laundry.Cancel(laundry.Anna, booking.ID)

	requireSlotFreedCounts(t, laundry, 1, 1)
}

func TestWaitQueuePausesWhileTheSlotIsTakenAgain(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Cancel(laundry.Anna, createWaitQueue(laundry).ID)
	laundry.Book(laundry.Ben, awaitedStart)

	laundry.RunJobsAt("2027-02-01 07:00")

	assert.Equal(t, new(1), laundry.ListWaitAlerts(laundry.Carla)[0].Position)
}

func TestSlotFreedAgainNotifiesTheNextWaiterAtOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Cancel(laundry.Anna, createWaitQueue(laundry).ID)
	requireSlotFreedCounts(t, laundry, 1, 0)

	laundry.Cancel(laundry.Ben, laundry.Book(laundry.Ben, awaitedStart).ID)

	requireSlotFreedCounts(t, laundry, 1, 1)
}

func TestWaiterWhoBookedTheSlotIsNotNotifiedOfTheirOwnCancellation(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Cancel(laundry.Anna, createWaitQueue(laundry).ID)

	laundry.Cancel(laundry.Carla, laundry.Book(laundry.Carla, awaitedStart).ID)

	assert.Zero(t, laundry.CountPushes(laundry.Carla, api.NotificationTypeSlotFreed))
}

func TestWaitAlertReservesNothing(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Cancel(laundry.Anna, createWaitQueue(laundry).ID)

	laundry.SendBooking(laundry.Building.AddTenant("4D"), awaitedStart).RequireStatus(http.StatusCreated)
}

func TestNoShowNotifiesExpiredAlertsInOrder(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	createWaitQueue(laundry)

	laundry.RunJobsAt("2027-02-02 08:31")
	requireSlotFreedCounts(t, laundry, 1, 0)
	laundry.RunJobsAt("2027-02-02 08:36")
	requireSlotFreedCounts(t, laundry, 1, 1)
}

func TestEarlyCheckOutNotifiesTheOldestExpiredAlert(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := createWaitQueue(laundry)
	laundry.SetTime(awaitedStart)
	laundry.SendCheckIn(laundry.Anna, booking.ID).RequireStatus(http.StatusOK)
	laundry.SetTime("2027-02-02 09:00")

	laundry.SendCheckOut(laundry.Anna, booking.ID).RequireStatus(http.StatusOK)

	requireSlotFreedCounts(t, laundry, 1, 0)
}

func TestSlotThatIsNoLongerBookableNotifiesNobody(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	createWaitQueue(laundry)

	laundry.RunJobsAt("2027-02-02 09:46")

	requireSlotFreedCounts(t, laundry, 0, 0)
}

func TestRemovedBlockNotifiesTheOldestWaiter(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	createWaitQueue(laundry)
	block := laundry.CreateBlock(awaitedStart, "2027-02-02 12:00")

	laundry.DeleteBlock(block.ID)

	requireSlotFreedCounts(t, laundry, 1, 0)
}

func TestSlotFreedBeyondTheHorizonIsAnnouncedWhenItEntersTheHorizon(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.CreateFixedTime(laundry.Anna, tuesday, "08:00", 120)
	laundry.CreateWaitAlert(laundry.Ben, "2027-03-02 08:00")

	laundry.SendFixedAction(laundry.Anna, request.ID, "end").RequireStatus(http.StatusOK)

	requireSlotFreedCounts(t, laundry, 0, 0)
	laundry.RunJobsAt("2027-02-02 08:00")
	requireSlotFreedCounts(t, laundry, 1, 0)
}
