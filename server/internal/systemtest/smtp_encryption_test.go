// Go ignores SSL_CERT_FILE on macOS and Windows, where no process could trust the test's certificate.
//go:build linux

package systemtest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit/smtptest"
)

func (d *deployment) startProcessWithEncryptedSMTP(security, password string) *process {
	d.t.Helper()
	smtp, certificatePath := smtptest.StartEncrypted(d.t, security)
	d.smtp, d.smtpPort = smtp, smtp.Port
	d.environment = []string{
		"SSL_CERT_FILE=" + certificatePath, "SMTP_SECURITY=" + security, "SMTP_USERNAME=" + smtptest.Username, "SMTP_PASSWORD=" + password,
	}
	return d.startProcess()
}

func TestMailIsSentEncryptedAndAuthenticated(t *testing.T) {
	for _, security := range []string{"starttls", "tls"} {
		t.Run(security, func(t *testing.T) {
			d := newDeployment(t)
			server := d.startProcessWithEncryptedSMTP(security, smtptest.Password)

			requestCode(server, "anna@example.com").RequireStatus(http.StatusNoContent)

			require.Len(t, d.smtp.ListMessages("anna@example.com"), 1)
		})
	}
}

func TestLogOfAFailedSMTPAuthenticationHoldsNoCredentials(t *testing.T) {
	server := newDeployment(t).startProcessWithEncryptedSMTP("starttls", "wrong-password")

	requestCode(server, "anna@example.com").RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)

	server.requireLog("SMTP status 535", smtptest.Username, "wrong-password")
}
