package apitest

import (
	"context"
	"errors"
	"fmt"
	"net/http"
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
func startBlockedReminders(t *testing.T) *laundryFixture {
	t.Helper()
	gateway := &blockingGateway{release: make(chan struct{})}
	f := newLaundryFixture(t, func(dependencies *app.Dependencies) {
		gateway.PushGateway, dependencies.PushGateway = dependencies.PushGateway, gateway
	})
	f.StartDispatcher()
	t.Cleanup(func() { close(gateway.release) })
	f.enqueue(notification.NewReminder(f.bookSlot(f.tenant).ID, f.getSlot()), 100)
	require.Eventually(t, func() bool { return gateway.blockedCount.Load() > f.Pool.Config().MaxConns }, testkit.WaitTimeout, testkit.PollInterval)
	return f
}

func (f *laundryFixture) newSlotFreed() notification.Content {
	return notification.NewSlotFreed(f.getSlot(), f.getSlot().End)
}

func TestRolledBackNotificationIsNotSent(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	operationError := errors.New("operation failed")

	err := f.runTransaction(func(ctx context.Context, tx *transaction.Tx) error {
		require.NoError(t, f.App.Notification.Enqueue(ctx, tx, f.tenant.ID, f.newSlotFreed()))
		return operationError
	})

	require.ErrorIs(t, err, operationError)
	require.Empty(t, f.dispatchPushes(f.tenant.ID))
}

func TestNotificationForADeletedUserIsSkipped(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	require.NoError(t, f.Queries.DeleteUser(t.Context(), f.tenant.ID))

	f.enqueue(f.newSlotFreed(), 1)

	require.Zero(t, f.CountRows("notifications"))
}

func TestFailedNotificationIsRetriedAfterADoublingDelay(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.enqueue(f.newSlotFreed(), 1)
	f.Push.SetError(errors.New("gateway is down"))
	f.dispatchPushes(f.tenant.ID)
	f.Clock.Advance(5 * time.Second)
	f.dispatchPushes(f.tenant.ID)
	f.Push.SetError(nil)

	f.Clock.Advance(9 * time.Second)
	require.Empty(t, f.dispatchPushes(f.tenant.ID))
	f.Clock.Advance(time.Second)
	require.Len(t, f.dispatchPushes(f.tenant.ID), 1)
}

func TestTwoInstancesSendEachNotificationOnce(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.NewInstance().StartDispatcher()
	f.StartDispatcher()

	f.enqueue(f.newSlotFreed(), 500)

	require.Eventually(t, func() bool { return f.CountRows("notifications") == 0 }, testkit.WaitTimeout, testkit.PollInterval)
	require.Len(t, f.Push.ListPushes(f.tenant.ID), 500)
}

func TestWaitlistAlertOvertakesRemindersThatAreStillBeingSent(t *testing.T) {
	t.Parallel()
	f := startBlockedReminders(t)
	freeSlot := notification.Slot{RoomID: f.room.ID, Start: f.getSlot().End, End: f.getSlot().End.Add(2 * time.Hour)}

	f.enqueue(notification.NewSlotFreed(freeSlot, freeSlot.End), 1)

	require.Eventually(t, func() bool { return len(f.Push.ListPushes(f.tenant.ID)) == 1 }, testkit.WaitTimeout, testkit.PollInterval)
}

func TestSendsInProgressHoldNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	f := startBlockedReminders(t)

	require.Eventually(t, func() bool { return f.Pool.Stat().AcquiredConns() == 0 }, testkit.WaitTimeout, testkit.PollInterval)
}

func TestOutOfDateNotificationIsDroppedWhenItHasExpired(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.enqueue(f.newSlotFreed(), 1)

	f.Clock.Set(f.getSlot().End)

	require.Empty(t, f.dispatchPushes(f.tenant.ID))
	require.Zero(t, f.CountRows("notifications"))
}

func TestOutOfDateAlertIsDroppedWhenTheSlotIsTakenAgain(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.enqueue(f.newSlotFreed(), 1)

	f.bookSlot(f.neighbour)

	require.Empty(t, f.dispatchPushes(f.tenant.ID))
}

func TestOutOfDateAlertIsDroppedWhenTheSlotIsBlocked(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.enqueue(f.newSlotFreed(), 1)

	block := api.BlockInput{Start: f.getSlot().Start, End: f.getSlot().End, Reason: "Service"}
	f.manager.Post(fmt.Sprintf("/rooms/%s/blocks", f.room.ID), block).RequireStatus(http.StatusCreated)

	require.Empty(t, f.dispatchPushes(f.tenant.ID))
}

func TestOutOfDateReminderIsDroppedWhenTheBookingIsCancelled(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	booking := f.bookSlot(f.tenant)
	f.enqueue(notification.NewReminder(booking.ID, f.getSlot()), 1)

	f.tenant.Delete("/bookings/" + booking.ID.String()).RequireStatus(http.StatusOK)

	require.Empty(t, f.dispatchPushes(f.tenant.ID))
}

func TestOutOfDateReminderIsDroppedWhenRemindersAreTurnedOff(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.enqueue(notification.NewReminder(f.bookSlot(f.tenant).ID, f.getSlot()), 1)

	f.tenant.Patch("/me", api.UserPatch{ReminderOn: new(false)}).RequireStatus(http.StatusOK)

	require.Empty(t, f.dispatchPushes(f.tenant.ID))
}

func TestOutOfDateNoShowIsDroppedWhenTheBookingIsReclaimed(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	booking := f.bookSlot(f.tenant)
	f.Clock.Set(f.getSlot().Start.Add(31 * time.Minute))
	require.NoError(t, f.App.Booking.ApplyDeadlines(t.Context()))
	require.Equal(t, 1, f.CountRows("notifications"))

	f.tenant.Post(fmt.Sprintf("/bookings/%s/reclaim", booking.ID), nil).RequireStatus(http.StatusOK)

	require.Empty(t, f.dispatchPushes(f.tenant.ID))
}

func TestOutOfDateNotificationIsDroppedWhenTheRecipientHasLeft(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.enqueue(f.newSlotFreed(), 1)

	f.tenant.Post(fmt.Sprintf("/buildings/%s/leave", f.building.ID), nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, f.dispatchPushes(f.tenant.ID))
}
