package apitest

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/page"
	"oblo/internal/testkit"
)

func TestNotificationUsesTheLanguageAtDispatchAndTheBuildingsTimezone(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 1)

	laundry.Anna.Patch("/me", api.UserPatch{Language: new(api.LanguageDe)}).RequireStatus(http.StatusOK)

	require.Equal(t, "Waschzeit frei: Dienstag, 2. Februar, 08:00", laundry.DispatchPushes(laundry.Anna)[0].Title)
}

func TestSlotFreedNotificationLocatesTheSlot(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 1)

	push := laundry.DispatchPushes(laundry.Anna)[0]
	require.Equal(t, &laundry.Building.ID, push.BuildingID)
	require.Equal(t, &laundry.Room.ID, push.RoomID)
	require.Equal(t, new(newTuesdaySlot(laundry).Start), push.Start)
}

func TestCancellationNotificationQuotesTheReasonAndEndsMidnightAt2400(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry(func(room *db.CreateRoomParams) { room.OpenToMin = 24 * 60 })
	booking := laundry.Book(laundry.Anna, "2027-02-02 22:00")

	laundry.SendManagerCancellation(booking.ID, "<Pump> & {{.Room}}").RequireStatus(http.StatusNoContent)

	require.Equal(t,
		"Laundry room: management cancelled your booking for Tuesday, 2 February, 22:00–24:00. Reason: <Pump> & {{.Room}}",
		laundry.DispatchPushes(laundry.Anna)[0].Body)
}

func TestFixedTimeNotificationNamesItsWeekdayAndTimes(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.CreateFixedTime(laundry.Anna, 7, "08:30", 120)

	require.Contains(t, laundry.DispatchPushes(laundry.Anna)[0].Body, "every Sunday, 08:30–10:30")
}

// causeEveryNotification dispatches after each step, because the next would put its notifications out of date.
func causeEveryNotification(laundry *testkit.Laundry) []notification.Push {
	anna, manager := laundry.Anna, laundry.Manager
	var request api.FixedRequest
	var report api.FaultReport
	for _, step := range []func(){
		func() {
			request, report = laundry.RequestFixedTime(anna, 4, "08:00", 120), laundry.ReportWasher(anna, nil)
		},
		func() { laundry.SendFixedAction(manager, request.ID, "reject") },
		func() { laundry.SendFaultStatus(report, api.FaultStatusResolved) },
		func() { laundry.Book(anna, fridayMorning); laundry.CreateBlock(fridayMorning, "2027-02-05 10:00") },
		func() { request = laundry.CreateFixedTime(anna, 5, "08:00", 120) },
		func() { laundry.SendFixedAction(manager, request.ID, "end") },
		func() { laundry.Enqueue(anna, newSlotFreed(laundry), 1) },
		func() { laundry.Book(anna, mondayMorning); laundry.RunJobsAt("2027-02-01 07:00") },
		func() { laundry.RunJobsAt("2027-02-01 08:31") },
	} {
		step()
		laundry.DispatchPushes(anna)
	}
	return slices.Concat(laundry.DispatchPushes(anna), laundry.DispatchPushes(manager))
}

func TestEveryNotificationTypeFillsAllItsPlaceholders(t *testing.T) {
	t.Parallel()
	contract, err := api.LoadContract()
	require.NoError(t, err)

	pushes := causeEveryNotification(testkit.NewServer(t).CreateLaundry())

	sentTypes := page.Map(pushes, func(push notification.Push) string { return string(push.Type) })
	require.Subset(t, sentTypes, contract.Components.Schemas["NotificationType"].Value.Enum)
	for _, push := range pushes {
		assert.Contains(t, push.Body, "Laundry room", push.Type)
		assert.NotContains(t, push.Title+push.Body, "<no value>", push.Type)
	}
}
