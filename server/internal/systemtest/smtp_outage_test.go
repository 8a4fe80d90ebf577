package systemtest

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
	"oblo/internal/testkit/smtptest"
)

// startProcessWithSMTPDown returns a process that reaches the SMTP server once the proxy is restored.
func (d *deployment) startProcessWithSMTPDown() (*process, *tcpProxy) {
	proxy := startProxy(d.t, fmt.Sprintf("127.0.0.1:%d", d.smtp.Port))
	proxy.cut()
	d.smtpPort = proxy.address.Port
	return d.startProcess(), proxy
}

func TestSignInSaysTryAgainWhileSMTPIsDown(t *testing.T) {
	server, _ := newDeployment(t).startProcessWithSMTPDown()

	requestCode(server, "anna@example.com").RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
}

func TestSignInSaysTryAgainWhileSMTPHangs(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.smtp.SetBehavior(smtptest.Hang)

	requestCode(d.startProcess(), "anna@example.com").RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
}

func TestNotificationIsRetriedOnceSMTPIsBack(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server, proxy := d.startProcessWithSMTPDown()
	d.reportFaults(server, 1)
	waitUntil(t, func() bool { return d.CountRows("notifications WHERE failure_count > 0") == 1 })

	proxy.restore()

	d.waitUntilOutboxIsEmpty()
	require.Len(t, d.smtp.ListMessages(d.building.Manager.Email), 1)
}

func TestNotificationIsRetriedAfterSMTPHung(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.smtp.SetBehavior(smtptest.Hang)
	d.reportFaults(d.startProcess(), 1)
	waitUntil(t, func() bool { return d.smtp.CountRecipients() > 0 })

	d.smtp.SetBehavior(smtptest.Accept)

	d.waitUntilOutboxIsEmpty()
	require.Len(t, d.smtp.ListMessages(d.building.Manager.Email), 1)
}

func TestBookingCompletesWhileMoreMailsHangThanThePoolHasConnections(t *testing.T) {
	const mailCountPerKind = 5
	d := newDeployment(t)
	d.smtp.SetBehavior(smtptest.Hang)
	server := d.startProcess()
	d.reportFaults(server, mailCountPerKind)
	signInResponses := make(chan testkit.Response, mailCountPerKind)
	for index := range mailCountPerKind {
		go func() { signInResponses <- requestCode(server, fmt.Sprintf("user%d@example.com", index)) }()
	}
	waitUntil(t, func() bool { return d.smtp.CountRecipients() >= 2*mailCountPerKind })

	d.bookSlot(server, 0).RequireStatus(http.StatusCreated)

	require.Empty(t, signInResponses, "the booking waited for an SMTP timeout")
}
