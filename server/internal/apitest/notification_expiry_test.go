package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/notification"
	"oblo/internal/testkit"
)

func TestOutOfDateNotificationIsDroppedWhenItHasExpired(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 1)

	laundry.Clock.Set(newTuesdaySlot(laundry).End)

	require.Empty(t, laundry.DispatchPushes(laundry.Anna))
	require.Zero(t, laundry.CountRows("notifications"))
}

func TestOutOfDateAlertIsDroppedWhenTheSlotIsTakenAgain(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 1)

	laundry.Book(laundry.Ben, tuesdayMorning)

	require.Empty(t, laundry.DispatchPushes(laundry.Anna))
}

func TestOutOfDateAlertIsDroppedWhenTheSlotIsBlocked(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 1)

	laundry.CreateBlock(tuesdayMorning, tuesdayNoon)

	require.Empty(t, laundry.DispatchPushes(laundry.Anna))
}

func TestOutOfDateReminderIsDroppedWhenTheBookingIsCancelled(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, tuesdayMorning)
	laundry.Enqueue(laundry.Anna, notification.NewReminder(booking.ID, newTuesdaySlot(laundry)), 1)

	laundry.Cancel(laundry.Anna, booking.ID)

	require.Empty(t, laundry.DispatchPushes(laundry.Anna))
}

func TestOutOfDateReminderIsDroppedWhenRemindersAreTurnedOff(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Enqueue(laundry.Anna, notification.NewReminder(laundry.Book(laundry.Anna, tuesdayMorning).ID, newTuesdaySlot(laundry)), 1)

	laundry.Anna.Patch("/me", api.UserPatch{ReminderOn: new(false)}).RequireStatus(http.StatusOK)

	require.Empty(t, laundry.DispatchPushes(laundry.Anna))
}

func TestOutOfDateNoShowIsDroppedWhenTheBookingIsReclaimed(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	booking := laundry.Book(laundry.Anna, tuesdayMorning)
	laundry.Clock.Set(newTuesdaySlot(laundry).Start.Add(31 * time.Minute))
	require.NoError(t, laundry.App.Booking.ApplyDeadlines(t.Context()))
	require.Equal(t, 1, laundry.CountRows("notifications"))

	laundry.SendReclaim(laundry.Anna, booking.ID).RequireStatus(http.StatusOK)

	require.Empty(t, laundry.DispatchPushes(laundry.Anna))
}

func TestOutOfDateNotificationIsDroppedWhenTheRecipientHasLeft(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 1)

	laundry.Anna.Post(laundry.GetBuildingPath("/leave"), nil).RequireStatus(http.StatusNoContent)

	require.Empty(t, laundry.DispatchPushes(laundry.Anna))
}

func TestOutOfDateRequestIsDroppedWhenItIsWithdrawn(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.RequestFixedTime(laundry.Anna, 2, "08:00", 120)

	laundry.SendFixedAction(laundry.Anna, request.ID, "end").RequireStatus(http.StatusOK)

	require.Zero(t, laundry.CountPushes(laundry.Manager, api.NotificationTypeFixedTimeRequested))
}

func TestOutOfDateRequestIsDroppedWhenItsAuthorDeletesTheAccount(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.RequestFixedTime(laundry.Anna, 2, "08:00", 120)

	laundry.Anna.Delete("/me").RequireStatus(http.StatusNoContent)

	require.Zero(t, laundry.CountPushes(laundry.Manager, api.NotificationTypeFixedTimeRequested))
}

func TestOutOfDateApprovalIsDroppedWhenTheFixedTimeHasEnded(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	request := laundry.CreateFixedTime(laundry.Anna, 2, "08:00", 120)

	laundry.SendFixedAction(laundry.Manager, request.ID, "end").RequireStatus(http.StatusOK)

	require.Zero(t, laundry.CountPushes(laundry.Anna, api.NotificationTypeFixedTimeApproved))
}

func TestOutOfDateCancellationIsDroppedWhenTheOccurrenceIsRestored(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.CreateFixedTime(laundry.Anna, 2, "08:00", 120)
	block := laundry.CreateBlock(tuesdayMorning, tuesdayNoon)

	laundry.DeleteBlock(block.ID)

	require.Zero(t, laundry.CountPushes(laundry.Anna, api.NotificationTypeBookingCancelled))
}

func TestOutOfDateSkipIsDroppedWhenTheOccurrenceIsRestored(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	block := laundry.CreateBlock(tuesdayMorning, tuesdayNoon)
	laundry.CreateFixedTime(laundry.Anna, 2, "08:00", 120)

	laundry.DeleteBlock(block.ID)

	require.Zero(t, laundry.CountPushes(laundry.Anna, api.NotificationTypeFixedTimeSkipped))
}

func TestOutOfDateFaultReportIsDroppedWhenItIsResolved(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	report := laundry.ReportWasher(laundry.Anna, nil)

	laundry.SendFaultStatus(report, api.FaultStatusResolved).RequireStatus(http.StatusOK)

	require.Zero(t, laundry.CountPushes(laundry.Manager, api.NotificationTypeFaultReported))
}
