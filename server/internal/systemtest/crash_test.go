package systemtest

import (
	"net/http"
	"os"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
	"oblo/internal/testkit/smtptest"
)

// bookAllSlotsWithFault books from 8 goroutines and calls injectFault after the 20th response,
// while the other goroutines' requests are in progress.
func (d *deployment) bookAllSlotsWithFault(target *process, injectFault func()) []testkit.Response {
	const workerCount, responsesBeforeFault = 8, 20
	responses := make([]testkit.Response, slotCount)
	var responseCount atomic.Int32
	var group sync.WaitGroup
	for workerIndex := range workerCount {
		group.Go(func() {
			for index := workerIndex; index < slotCount; index += workerCount {
				responses[index] = d.bookSlot(target, index)
				if responseCount.Add(1) == responsesBeforeFault {
					injectFault()
				}
			}
		})
	}
	group.Wait()
	return responses
}

func TestEveryAcknowledgedBookingSurvivesAKill(t *testing.T) {
	d := newDeployment(t)
	killed := d.startProcess()

	responses := d.bookAllSlotsWithFault(killed, func() { _ = killed.stop(os.Kill) })

	statusCounts := testkit.CountStatuses(responses)
	require.Positive(t, statusCounts[http.StatusCreated])
	require.Positive(t, statusCounts[http.StatusBadGateway], "the kill interrupted no request")
	client := d.startProcess().newClient(d.tenant.Token)
	for _, response := range responses {
		if response.Status == http.StatusCreated {
			acknowledged := testkit.Decode[api.Booking](response, http.StatusCreated)
			stored := testkit.Decode[api.Booking](client.Get("/bookings/"+acknowledged.ID.String()), http.StatusOK)
			require.Equal(t, api.BookingStatusBooked, stored.Status)
		}
	}
}

func TestEveryPendingNotificationIsSentAfterAKill(t *testing.T) {
	const notificationCount = 20
	d := newDeployment(t)
	d.smtp.SetBehavior(smtptest.Hang)
	killed := d.startProcess()
	d.reportFaults(killed, notificationCount)
	waitUntil(t, func() bool { return d.smtp.CountRecipients() > 0 })

	_ = killed.stop(os.Kill)
	d.smtp.SetBehavior(smtptest.Accept)
	// Instead of waiting for the killed process's leases to end.
	d.ExecuteSQL("UPDATE notifications SET claimed_until = claimed_until - interval '1 minute'")
	d.startProcess()

	d.waitUntilOutboxIsEmpty()
	require.Len(t, d.smtp.ListMessages(d.building.Manager.Email), notificationCount)
}
