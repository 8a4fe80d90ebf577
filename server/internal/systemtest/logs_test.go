package systemtest

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
	"oblo/internal/testkit/smtptest"
)

// requireLog waits for expectedText, and requires that the log holds none of secrets.
func (p *process) requireLog(expectedText string, secrets ...string) {
	p.t.Helper()
	waitUntil(p.t, func() bool { return strings.Contains(p.readLog(), expectedText) })
	for _, secret := range secrets {
		require.NotContains(p.t, p.readLog(), secret)
	}
}

// refuseWrites makes writes to table fail with an error whose detail quotes the whole row.
func (d *deployment) refuseWrites(table string) {
	d.t.Helper()
	d.ExecuteSQL("ALTER TABLE " + table + " ADD CONSTRAINT refuse_writes CHECK (false) NOT VALID")
}

func TestLogOfAnUnsentSignInMailHoldsNoAddress(t *testing.T) {
	d := newDeployment(t)
	d.smtp.SetBehavior(smtptest.RefuseTemporarily)
	server := d.startProcess()

	requestCode(server, "anna@example.com").RequireStatus(http.StatusServiceUnavailable)

	server.requireLog("SMTP status 451", "anna")
}

func TestLogOfAnUnsentNotificationHoldsNoAddress(t *testing.T) {
	d := newDeployment(t)
	d.smtp.SetBehavior(smtptest.RefusePermanently)
	server := d.startProcess()

	d.reportFaults(server, 1)

	server.requireLog("SMTP status 550", d.building.Manager.Email)
}

func TestLogOfADatabaseErrorAtSignInHoldsNoAddressOrCode(t *testing.T) {
	d := newDeployment(t)
	d.refuseWrites("users")
	server := d.startProcess()
	requestCode(server, "anna@example.com").RequireStatus(http.StatusNoContent)
	input := api.VerificationInput{Email: "anna@example.com", Code: testkit.FindSignInCode(d.smtp.WaitForMessage("anna@example.com", 0))}

	server.newClient("").Post("/auth/verify", input).RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)

	server.requireLog("refuse_writes", input.Email, input.Code)
}

func TestLogOfADatabaseErrorAtJoiningHoldsNoCodeOrToken(t *testing.T) {
	d := newDeployment(t)
	input := api.InvitationInput{Role: api.RoleManager, MaxUses: 1, ExpiresAt: time.Now().Add(time.Hour)}
	code := testkit.Decode[api.Invitation](d.building.Manager.Post("/buildings/"+d.building.ID.String()+"/invitations", input), http.StatusCreated).Code
	d.refuseWrites("invitations")
	server := d.startProcess()

	server.newClient(d.tenant.Token).Post("/invitations/redeem", api.RedemptionInput{Code: code}).RequireStatus(http.StatusInternalServerError)

	server.requireLog("refuse_writes", code, d.tenant.Token)
}
