package apitest

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/app"
	"oblo/internal/db"
	"oblo/internal/notification"
	"oblo/internal/testkit"
	"oblo/internal/transaction"
)

// laundryFixture is a building with a room, a washer and two tenants.
type laundryFixture struct {
	*testkit.Server
	t         *testing.T
	building  *testkit.Building
	room      db.Room
	washer    db.Appliance
	manager   *testkit.User
	tenant    *testkit.User
	neighbour *testkit.User
}

func newLaundryFixture(t *testing.T, options ...func(*app.Dependencies)) *laundryFixture {
	t.Helper()
	return addLaundryFixture(t, testkit.NewServer(t, options...))
}

// newFaultFields returns the form of a report that the washer is not working, with overrides applied.
func (f *laundryFixture) newFaultFields(overrides map[string]string) map[string]string {
	fields := map[string]string{
		"roomId": f.room.ID.String(), "applianceId": f.washer.ID.String(), "category": "not_working", "description": "Error E21",
	}
	maps.Copy(fields, overrides)
	return fields
}

func (f *laundryFixture) reportWasher(reporter *testkit.User, photo []byte) api.FaultReport {
	f.t.Helper()
	return testkit.Decode[api.FaultReport](reporter.PostFaultForm(f.newFaultFields(nil), photo), http.StatusCreated)
}

func (f *laundryFixture) setFaultStatus(report api.FaultReport, status api.FaultStatus) testkit.Response {
	return f.manager.Patch("/faults/"+report.ID.String(), api.FaultReportPatch{Status: status})
}

func (f *laundryFixture) listBuildingFaults(isResolved bool) []api.FaultReport {
	f.t.Helper()
	path := fmt.Sprintf("/buildings/%s/faults?resolved=%t", f.building.ID, isResolved)
	return testkit.Decode[api.FaultReportList](f.manager.Get(path), http.StatusOK).Items
}

func (f *laundryFixture) getSchedule() api.Schedule {
	f.t.Helper()
	return testkit.Decode[api.Schedule](f.neighbour.Get(fmt.Sprintf("/rooms/%s/schedule?week=2027-W05", f.room.ID)), http.StatusOK)
}

// getSlot returns the slot of Tuesday 2027-02-02 from 10:00 to 12:00.
func (f *laundryFixture) getSlot() notification.Slot {
	return notification.Slot{
		RoomID: f.room.ID, Start: testkit.ParseZurichTime("2027-02-02 10:00"), End: testkit.ParseZurichTime("2027-02-02 12:00"),
	}
}

func (f *laundryFixture) bookSlot(user *testkit.User) api.Booking {
	f.t.Helper()
	response := user.Post("/bookings", api.SlotInput{RoomID: f.room.ID, Start: f.getSlot().Start})
	return testkit.Decode[api.Booking](response, http.StatusCreated)
}

func (f *laundryFixture) runTransaction(operation func(ctx context.Context, tx *transaction.Tx) error) error {
	ctx := f.t.Context()
	return transaction.NewRunner(f.Pool, slog.New(slog.NewTextHandler(f.t.Output(), nil))).Run(ctx, func(tx *transaction.Tx) error { return operation(ctx, tx) })
}

// enqueue commits copyCount notifications for the tenant.
func (f *laundryFixture) enqueue(content notification.Content, copyCount int) {
	f.t.Helper()
	entries := make([]notification.Entry, copyCount)
	for index := range entries {
		entries[index] = notification.Entry{UserID: f.tenant.ID, Content: content}
	}
	require.NoError(f.t, f.runTransaction(func(ctx context.Context, tx *transaction.Tx) error {
		return f.App.Notification.EnqueueBatch(ctx, tx, entries)
	}))
}

// dispatchPushes sends what is due and returns all pushes to the user so far.
func (f *laundryFixture) dispatchPushes(userID uuid.UUID) []notification.Push {
	f.t.Helper()
	require.NoError(f.t, f.App.Notification.DispatchDue(f.t.Context()))
	return f.Push.ListPushes(userID)
}
