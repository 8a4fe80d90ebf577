package systemtest

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

func TestTwoInstancesGiveOneSlotToOneOf200Requests(t *testing.T) {
	d := newDeployment(t)
	instances := []*process{d.startProcess(), d.startProcess()}
	clients := make([]*testkit.Client, 200)
	for index := range clients {
		clients[index] = instances[index%2].newClient(d.building.AddTenant(strconv.Itoa(index)).Token)
	}

	responses := testkit.SendConcurrently(len(clients), func(index int) testkit.Response {
		return clients[index].Post("/bookings", d.getSlot(0))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 199}, testkit.CountStatuses(responses))
	require.Equal(t, 1, d.CountRows("bookings"))
}

func TestEventOnOneInstanceReachesASocketOnTheOther(t *testing.T) {
	d := newDeployment(t)
	first, second := d.startProcess(), d.startProcess()
	socket := second.openSocket(d.building.Manager)

	d.bookSlot(first, 0).RequireStatus(http.StatusCreated)

	require.Equal(t, api.RealtimeEventTypeSlotTaken, socket.ReadEvent().Type)
}

func TestTwoInstancesSendEachReminderOnce(t *testing.T) {
	t.Parallel()
	const bookingCount = 100
	d := newDeployment(t)
	first := d.startProcess()
	d.startProcess()
	for index := range bookingCount {
		d.bookSlot(first, index).RequireStatus(http.StatusCreated)
	}

	d.ExecuteSQL("UPDATE bookings SET remind_at = created_at")
	waitUntil(t, func() bool { return d.CountRows("bookings WHERE remind_at IS NOT NULL") == 0 })
	d.waitUntilOutboxIsEmpty()

	require.Len(t, d.smtp.ListMessages(d.tenant.Email), bookingCount)
}
