package systemtest

import (
	"maps"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

// startProcessBehindProxy returns a process whose database connections go through the proxy.
func (d *deployment) startProcessBehindProxy() (*process, *tcpProxy) {
	d.t.Helper()
	databaseURL, err := url.Parse(d.databaseURL)
	require.NoError(d.t, err)
	proxy := startProxy(d.t, databaseURL.Host)
	databaseURL.Host = proxy.address.String()
	d.databaseURL = databaseURL.String()
	return d.startProcess(), proxy
}

// bookSlotWithRetries repeats the request, as a user would, while the pool discards its dead connections.
func (d *deployment) bookSlotWithRetries(target *process) {
	d.t.Helper()
	waitUntil(d.t, func() bool { return d.bookSlot(target, 0).Status == http.StatusCreated })
}

func TestRequestsGet503WhileTheDatabaseIsCutAndThenRecover(t *testing.T) {
	d := newDeployment(t)
	server, proxy := d.startProcessBehindProxy()

	proxy.cut()
	d.bookSlot(server, 0).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	proxy.restore()

	d.bookSlotWithRetries(server)
}

func TestOnlyReadinessFailsWhileTheDatabaseIsCut(t *testing.T) {
	server, proxy := newDeployment(t).startProcessBehindProxy()

	proxy.cut()

	server.newClient("").Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	server.newClient("").Get("/healthz").RequireStatus(http.StatusOK)
}

func TestBookingsInterruptedByACutGet503(t *testing.T) {
	d := newDeployment(t)
	server, proxy := d.startProcessBehindProxy()

	responses := d.bookAllSlotsWithFault(server, proxy.cut)

	statuses := slices.Sorted(maps.Keys(testkit.CountStatuses(responses)))
	require.Equal(t, []int{http.StatusCreated, http.StatusServiceUnavailable}, statuses)
}

func TestBookingsInterruptedByTerminatedBackendsNeverGet500(t *testing.T) {
	d := newDeployment(t)
	server := d.startProcess()

	responses := d.bookAllSlotsWithFault(server, func() {
		d.ExecuteSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
			WHERE datname = current_database() AND application_name = $1`, applicationName)
	})

	statuses := slices.Collect(maps.Keys(testkit.CountStatuses(responses)))
	require.Subset(t, []int{http.StatusCreated, http.StatusServiceUnavailable}, statuses)
}

func TestSocketsCloseWhenTheDatabaseIsCutAndGetEventsAfterReconnecting(t *testing.T) {
	d := newDeployment(t)
	server, proxy := d.startProcessBehindProxy()
	socket := server.openSocket(d.building.Manager)

	proxy.cut()
	socket.RequireClosed()
	proxy.restore()
	socket = server.openSocket(d.building.Manager)
	d.bookSlotWithRetries(server)

	require.Equal(t, api.RealtimeEventTypeSlotTaken, socket.ReadEvent().Type)
}

func TestNotificationWrittenDuringACutIsSentAfterIt(t *testing.T) {
	d := newDeployment(t)
	_, proxy := d.startProcessBehindProxy()

	proxy.cut()
	d.tenant.PostFaultForm(d.newFaultFields(), nil).RequireStatus(http.StatusCreated)
	proxy.restore()

	require.Contains(t, d.smtp.WaitForMessage(d.building.Manager.Email, 0).Subject, "New fault report")
}
