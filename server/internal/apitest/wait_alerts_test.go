package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

const awaitedStart = "2027-02-02 08:00"

// createWaitQueue returns Anna's booking of awaitedStart, for which Ben and then Carla wait.
func createWaitQueue(laundry *testkit.Laundry) api.Booking {
	booking := laundry.Book(laundry.Anna, awaitedStart)
	laundry.CreateWaitAlert(laundry.Ben, awaitedStart)
	laundry.CreateWaitAlert(laundry.Carla, awaitedStart)
	return booking
}

func TestWaitAlertListShowsTheQueuePosition(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	createWaitQueue(laundry)

	alerts := laundry.ListWaitAlerts(laundry.Carla)

	require.Len(t, alerts, 1)
	assert.Equal(t, new(2), alerts[0].Position)
}

func TestScheduleMarksTheCallersWaitAlert(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, awaitedStart)

	alert := laundry.CreateWaitAlert(laundry.Ben, awaitedStart)

	assert.Equal(t, &alert.ID, laundry.GetSlot(laundry.Ben, awaitedStart).WaitAlertID)
	assert.Nil(t, laundry.GetSlot(laundry.Carla, awaitedStart).WaitAlertID)
}

func TestRepeatedWaitAlertKeepsItsPosition(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	createWaitQueue(laundry)
	stored := laundry.ListWaitAlerts(laundry.Ben)[0]

	assert.Equal(t, stored, laundry.CreateWaitAlert(laundry.Ben, awaitedStart))
}

func TestDeletedWaitAlertGivesUpItsPosition(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	createWaitQueue(laundry)

	laundry.Ben.Delete("/wait-alerts/" + laundry.ListWaitAlerts(laundry.Ben)[0].ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(1), laundry.ListWaitAlerts(laundry.Carla)[0].Position)
}

func TestWaitAlertIsRefusedOnAFreeSlot(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.SendWaitAlert(laundry.Ben, awaitedStart).RequireError(http.StatusConflict, api.ErrorCodeSlotNotTaken)
}

func TestWaitAlertIsRefusedOnTheCallersOwnSlot(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, awaitedStart)

	laundry.SendWaitAlert(laundry.Anna, awaitedStart).RequireError(http.StatusConflict, api.ErrorCodeSlotNotTaken)
}

func TestWaitAlertIsRefusedOnABlockedSlot(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.CreateBlock(awaitedStart, "2027-02-02 12:00")

	laundry.SendWaitAlert(laundry.Ben, awaitedStart).RequireError(http.StatusConflict, api.ErrorCodeSlotBlocked)
}

func TestWaitAlertIsRefusedOnAStartedSlot(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.StartSession(laundry.Anna, awaitedStart)

	laundry.SendWaitAlert(laundry.Ben, awaitedStart).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeSlotInPast)
}

func TestWaitAlertExpiresAtTheStartWithJobsStopped(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	createWaitQueue(laundry)

	laundry.SetTime(awaitedStart)

	assert.Empty(t, laundry.ListWaitAlerts(laundry.Ben))
	assert.Nil(t, laundry.GetSlot(laundry.Ben, awaitedStart).WaitAlertID)
}

func TestWaitAlertIsDeletedAfterItsSlot(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	createWaitQueue(laundry)

	laundry.RunJobsAt("2027-02-02 10:00")

	assert.Zero(t, laundry.CountRows("wait_alerts"))
}

func TestWaitAlertLeavesTheListWhenItsOwnerBooksTheSlot(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Cancel(laundry.Anna, createWaitQueue(laundry).ID)

	laundry.Book(laundry.Ben, awaitedStart)

	assert.Empty(t, laundry.ListWaitAlerts(laundry.Ben))
}

func TestNotifiedWaiterRejoinsAtTheEndOfTheQueue(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Cancel(laundry.Anna, createWaitQueue(laundry).ID)
	laundry.Book(laundry.Anna, awaitedStart)

	alert := laundry.CreateWaitAlert(laundry.Ben, awaitedStart)

	assert.Equal(t, new(2), alert.Position)
	assert.Equal(t, []api.WaitAlert{alert}, laundry.ListWaitAlerts(laundry.Ben))
}
