package apitest

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

func countReminders(laundry *testkit.Laundry) int {
	return laundry.CountPushes(laundry.Anna, api.NotificationTypeReminder)
}

func TestReminderIsSentAtTheLeadTime(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-01 10:00")

	laundry.RunJobsAt("2027-02-01 08:59")
	require.Zero(t, countReminders(laundry))
	laundry.RunJobsAt("2027-02-01 09:00")
	assert.Equal(t, 1, countReminders(laundry))
}

func TestReminderIsNotRepeatedByLaterRunsOrARestart(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-01 10:00")

	laundry.RunJobsAt("2027-02-01 09:00")
	laundry.RunJobsAt("2027-02-01 09:01")
	require.NoError(t, laundry.NewInstance().App.Jobs.RunOnce(t.Context()))

	assert.Equal(t, 1, countReminders(laundry))
}

func TestReminderIsSentOnceByConcurrentRuns(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-01 10:00")
	laundry.SetTime("2027-02-01 09:00")

	var group sync.WaitGroup
	for _, instance := range []*testkit.Server{laundry.Server, laundry.NewInstance()} {
		group.Go(func() { assert.NoError(t, instance.App.Jobs.RunOnce(t.Context())) })
	}
	group.Wait()

	assert.Equal(t, 1, countReminders(laundry))
}

func TestMissedReminderIsSentWhileTheStartIsAhead(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-01 10:00")

	laundry.RunJobsAt("2027-02-01 09:59")

	assert.Equal(t, 1, countReminders(laundry))
}

func TestMissedReminderIsDroppedFromTheStartOn(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-01 10:00")

	laundry.RunJobsAt("2027-02-01 10:00")

	assert.Zero(t, countReminders(laundry))
}

func TestCancelledBookingGetsNoReminder(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Cancel(laundry.Anna, laundry.Book(laundry.Anna, "2027-02-01 10:00").ID)

	laundry.RunJobsAt("2027-02-01 09:00")

	assert.Zero(t, countReminders(laundry))
}

func TestBookingMadeInsideTheLeadTimeGetsNoReminder(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.SetTime("2027-02-01 09:01")
	laundry.Book(laundry.Anna, "2027-02-01 10:00")

	laundry.RunJobsAt("2027-02-01 09:02")

	assert.Zero(t, countReminders(laundry))
}

func TestTurningRemindersOffAppliesToExistingBookings(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-01 10:00")
	laundry.Anna.Patch("/me", api.UserPatch{ReminderOn: new(false)}).RequireStatus(http.StatusOK)

	laundry.RunJobsAt("2027-02-01 09:00")

	assert.Zero(t, countReminders(laundry))
}

func TestChangedLeadTimeAppliesToExistingBookings(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-01 10:00")
	laundry.Anna.Patch("/me", api.UserPatch{ReminderLeadMin: new(120)}).RequireStatus(http.StatusOK)

	laundry.RunJobsAt("2027-02-01 08:00")

	assert.Equal(t, 1, countReminders(laundry))
}

func TestChangedLeadTimeSendsNoSecondReminder(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.Book(laundry.Anna, "2027-02-01 10:00")
	laundry.RunJobsAt("2027-02-01 09:00")
	laundry.Anna.Patch("/me", api.UserPatch{ReminderLeadMin: new(15)}).RequireStatus(http.StatusOK)

	laundry.RunJobsAt("2027-02-01 09:45")

	assert.Equal(t, 1, countReminders(laundry))
}
