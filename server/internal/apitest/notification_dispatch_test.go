package apitest

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/app"
	"oblo/internal/notification"
	"oblo/internal/testkit"
	"oblo/internal/transaction"
)

// blockingGateway holds every reminder until release is closed.
type blockingGateway struct {
	notification.PushGateway
	blockedCount atomic.Int32
	release      chan struct{}
}

func (g *blockingGateway) Send(ctx context.Context, userID uuid.UUID, push notification.Push) error {
	if push.Type == api.NotificationTypeReminder {
		g.blockedCount.Add(1)
		<-g.release
	}
	return g.PushGateway.Send(ctx, userID, push)
}

// startBlockedReminders returns once more reminders are being sent than the pool has connections.
func startBlockedReminders(t *testing.T) *testkit.Laundry {
	t.Helper()
	gateway := &blockingGateway{release: make(chan struct{})}
	laundry := testkit.NewServer(t, func(dependencies *app.Dependencies) {
		gateway.PushGateway, dependencies.PushGateway = dependencies.PushGateway, gateway
	}).CreateLaundry()
	laundry.StartDispatcher()
	t.Cleanup(func() { close(gateway.release) })
	laundry.Enqueue(laundry.Anna, notification.NewReminder(laundry.Book(laundry.Anna, tuesdayMorning).ID, newTuesdaySlot(laundry)), 100)
	require.Eventually(t, func() bool { return gateway.blockedCount.Load() > laundry.Pool.Config().MaxConns }, testkit.WaitTimeout, testkit.PollInterval)
	return laundry
}

// newTuesdaySlot returns the slot that begins at tuesdayMorning.
func newTuesdaySlot(laundry *testkit.Laundry) notification.Slot {
	start := testkit.ParseZurichTime(tuesdayMorning)
	return notification.Slot{RoomID: laundry.Room.ID, Start: start, End: start.Add(2 * time.Hour)}
}

func newSlotFreed(laundry *testkit.Laundry) notification.Content {
	return notification.NewSlotFreed(newTuesdaySlot(laundry), newTuesdaySlot(laundry).End)
}

func TestRolledBackNotificationIsNotSent(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	operationError := errors.New("operation failed")

	err := laundry.RunTransaction(func(tx *transaction.Tx) error {
		require.NoError(t, laundry.App.Notification.Enqueue(t.Context(), tx, laundry.Anna.ID, newSlotFreed(laundry)))
		return operationError
	})

	require.ErrorIs(t, err, operationError)
	require.Empty(t, laundry.DispatchPushes(laundry.Anna))
}

func TestNotificationForADeletedUserIsSkipped(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	require.NoError(t, laundry.Queries.DeleteUser(t.Context(), laundry.Anna.ID))

	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 1)

	require.Zero(t, laundry.CountRows("notifications"))
}

func TestFailedNotificationIsRetriedAfterADoublingDelay(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 1)
	laundry.Push.SetError(errors.New("gateway is down"))
	laundry.DispatchPushes(laundry.Anna)
	laundry.Clock.Advance(5 * time.Second)
	laundry.DispatchPushes(laundry.Anna)
	laundry.Push.SetError(nil)

	laundry.Clock.Advance(9 * time.Second)
	require.Empty(t, laundry.DispatchPushes(laundry.Anna))
	laundry.Clock.Advance(time.Second)
	require.Len(t, laundry.DispatchPushes(laundry.Anna), 1)
}

func TestTwoInstancesSendEachNotificationOnce(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.NewInstance().StartDispatcher()
	laundry.StartDispatcher()

	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 500)

	require.Eventually(t, func() bool { return laundry.CountRows("notifications") == 0 }, testkit.WaitTimeout, testkit.PollInterval)
	require.Len(t, laundry.Push.ListPushes(laundry.Anna.ID), 500)
}

func TestWaitlistAlertOvertakesRemindersThatAreStillBeingSent(t *testing.T) {
	t.Parallel()
	laundry := startBlockedReminders(t)
	freeSlot := notification.Slot{RoomID: laundry.Room.ID, Start: newTuesdaySlot(laundry).End, End: newTuesdaySlot(laundry).End.Add(2 * time.Hour)}

	laundry.Enqueue(laundry.Anna, notification.NewSlotFreed(freeSlot, freeSlot.End), 1)

	require.Eventually(t, func() bool { return len(laundry.Push.ListPushes(laundry.Anna.ID)) == 1 }, testkit.WaitTimeout, testkit.PollInterval)
}

func TestSendsInProgressHoldNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	laundry := startBlockedReminders(t)

	require.Eventually(t, func() bool { return laundry.Pool.Stat().AcquiredConns() == 0 }, testkit.WaitTimeout, testkit.PollInterval)
}
