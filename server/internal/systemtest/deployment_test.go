package systemtest

import (
	"net/http"
	"testing"
	"time"

	"oblo/api"
	"oblo/internal/db"
	"oblo/internal/testkit"
	"oblo/internal/testkit/smtptest"
)

// applicationName tells the processes' database connections from the test's own.
const applicationName = "oblo-systemtest"

// deployment is a database with one room, an SMTP server and an upload directory. The embedded
// Server only writes fixtures and reads rows; requests go to processes.
type deployment struct {
	*testkit.Server
	t        *testing.T
	smtp     *smtptest.Server
	building *testkit.Building
	room     db.Room
	tenant   *testkit.User
	// Processes connect to databaseURL and smtpPort, which a test may point elsewhere first.
	databaseURL string
	smtpPort    int
	// environment adds to the processes' variables, or overrides them.
	environment []string
}

func newDeployment(t *testing.T) *deployment {
	t.Helper()
	server, smtp := testkit.NewServer(t), smtptest.Start(t)
	server.Clock.Set(time.Now())
	building := server.CreateBuilding()
	room := building.AddRoom(func(params *db.CreateRoomParams) { params.SlotMinutes, params.MaxPerWeek = 60, 50 })
	return &deployment{
		Server: server, t: t, smtp: smtp, building: building, room: room, tenant: building.AddTenant("1A"),
		databaseURL: server.DatabaseURL, smtpPort: smtp.Port,
	}
}

// slotCount slots exist for getSlot: six a day keep one tenant within the weekly limit.
const (
	slotsPerDay = 6
	slotCount   = 24 * slotsPerDay
)

// getSlot returns distinct slots from the day after tomorrow on.
func (d *deployment) getSlot(index int) api.SlotInput {
	date := d.Clock.Now().AddDate(0, 0, 2+index/slotsPerDay).Format(time.DateOnly)
	start := testkit.ParseZurichTime(date + " 08:00").Add(time.Duration(index%slotsPerDay) * time.Hour)
	return api.SlotInput{RoomID: d.room.ID, Start: start}
}

func (d *deployment) bookSlot(target *process, index int) testkit.Response {
	return target.newClient(d.tenant.Token).Post("/bookings", d.getSlot(index))
}

// reportFaults causes reportCount notifications to the manager.
func (d *deployment) reportFaults(target *process, reportCount int) {
	d.t.Helper()
	for range reportCount {
		target.newClient(d.tenant.Token).PostFaultForm(d.newFaultFields(), nil).RequireStatus(http.StatusCreated)
	}
}

func (d *deployment) newFaultFields() map[string]string {
	return map[string]string{"roomId": d.room.ID.String(), "category": "leak", "description": ""}
}

func (d *deployment) waitUntilOutboxIsEmpty() {
	d.t.Helper()
	waitUntil(d.t, func() bool { return d.CountRows("notifications") == 0 })
}

func requestCode(target *process, email string) testkit.Response {
	return target.newClient("").Post("/auth/request-code", api.SignInCodeInput{Email: email, Language: api.LanguageDe})
}
