package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/notification"
	"oblo/internal/testkit"
)

func TestNotificationUsesTheLanguageAtDispatchAndTheBuildingsTimezone(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.enqueue(f.newSlotFreed(), 1)

	f.tenant.Patch("/me", api.UserPatch{Language: new(api.LanguageDe)}).RequireStatus(http.StatusOK)

	require.Equal(t, "Waschzeit frei: Dienstag, 2. Februar, 10:00", f.dispatchPushes(f.tenant.ID)[0].Title)
}

func TestSlotFreedNotificationLocatesTheSlot(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.enqueue(f.newSlotFreed(), 1)

	push := f.dispatchPushes(f.tenant.ID)[0]
	require.Equal(t, &f.building.ID, push.BuildingID)
	require.Equal(t, &f.room.ID, push.RoomID)
	require.Equal(t, new(f.getSlot().Start), push.Start)
}

func TestCancellationNotificationQuotesTheReasonAndEndsMidnightAt2400(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	slot := notification.Slot{
		RoomID: f.room.ID, Start: testkit.ParseZurichTime("2027-02-02 22:00"), End: testkit.ParseZurichTime("2027-02-03 00:00"),
	}

	f.enqueue(notification.NewBookingCancelled(uuid.New(), slot, "<Pump> & {{.Room}}"), 1)

	require.Equal(t,
		"Laundry room: management cancelled your booking for Tuesday, 2 February, 22:00–24:00. Reason: <Pump> & {{.Room}}",
		f.dispatchPushes(f.tenant.ID)[0].Body)
}

func TestFixedTimeNotificationNamesItsWeekdayAndTimes(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.enqueue(notification.NewFixedTimeApproved(notification.FixedTime{RoomID: f.room.ID, Weekday: 7, StartMinute: 510, DurationMin: 120}), 1)

	require.Contains(t, f.dispatchPushes(f.tenant.ID)[0].Body, "every Sunday, 08:30–10:30")
}

func TestEveryNotificationTypeFillsAllItsPlaceholders(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	slot, freeSlot := f.getSlot(), f.getSlot()
	freeSlot.Start, freeSlot.End = slot.End, slot.End.Add(2*time.Hour)
	fixedTime := notification.FixedTime{RoomID: f.room.ID, Weekday: 2, StartMinute: 480, DurationMin: 120}
	fault := notification.Fault{RoomID: f.room.ID, Category: api.FaultCategoryLeak}
	bookingID := f.bookSlot(f.tenant).ID
	for _, content := range []notification.Content{
		notification.NewReminder(bookingID, slot), notification.NewSlotFreed(freeSlot, freeSlot.End),
		notification.NewBookingCancelled(bookingID, slot, ""), notification.NewFixedTimeSkipped(slot),
		notification.NewFixedTimeRequested(fixedTime), notification.NewFixedTimeApproved(fixedTime),
		notification.NewFixedTimeRejected(fixedTime), notification.NewFixedTimeEnded(fixedTime),
		notification.NewFaultReported(fault), notification.NewFaultResolved(fault),
	} {
		f.enqueue(content, 1)
	}
	f.dispatchPushes(f.tenant.ID)
	f.Clock.Set(slot.Start.Add(31 * time.Minute))
	require.NoError(t, f.App.Booking.ApplyDeadlines(t.Context()))

	pushes := f.dispatchPushes(f.tenant.ID)

	require.Len(t, pushes, 11)
	for _, push := range pushes {
		assert.Contains(t, push.Body, "Laundry room", push.Type)
		assert.NotContains(t, push.Title+push.Body, "<no value>", push.Type)
	}
}
