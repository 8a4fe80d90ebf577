package systemtest

import (
	"fmt"
	"net/http"
	"os/exec"
	"regexp"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/testkit"
)

// signInAndJoin reads the sign-in code from the SMTP server.
func (d *deployment) signInAndJoin(target *process, email, invitationCode string) (*testkit.Client, api.Membership) {
	d.t.Helper()
	requestCode(target, email).RequireStatus(http.StatusNoContent)
	code := testkit.FindSignInCode(d.smtp.WaitForMessage(email, 0))
	session := testkit.Decode[api.AuthSession](target.newClient("").Post("/auth/verify", api.VerificationInput{Email: email, Code: code}), http.StatusOK)
	client := target.newClient(session.Token)
	response := client.Post("/invitations/redeem", api.RedemptionInput{Code: invitationCode, ApartmentLabel: new("2B")})
	return client, testkit.Decode[api.Membership](response, http.StatusOK)
}

func TestBinaryServesSignInJoinAndBookingFromAnEmptyDatabase(t *testing.T) {
	d := newDeployment(t)
	d.databaseURL = testkit.NewEmptyDatabaseURL(t)
	server := d.startProcess()
	output, err := d.newCommand("create-building", "-name", "Seestrasse 1", "-manager-org", "See AG").CombinedOutput()
	require.NoError(t, err, "%s", output)

	manager, membership := d.signInAndJoin(server, "manager@example.com", regexp.MustCompile(`Manager code: (.+)`).FindStringSubmatch(string(output))[1])
	buildingPath := fmt.Sprintf("/buildings/%s", membership.BuildingID)
	room := testkit.Decode[api.Room](manager.Post(buildingPath+"/rooms", api.RoomInput{
		Name: "Waschküche", OpenFrom: "08:00", OpenTo: "20:00", SlotMinutes: 120, MaxPerWeek: 2, HorizonDays: 28,
	}), http.StatusCreated)
	invitation := testkit.Decode[api.Invitation](manager.Post(buildingPath+"/invitations", api.InvitationInput{
		Role: api.RoleTenant, MaxUses: 1, ExpiresAt: time.Now().Add(time.Hour),
	}), http.StatusCreated)
	tenant, _ := d.signInAndJoin(server, "tenant@example.com", invitation.Code)
	response := tenant.Post("/bookings", api.SlotInput{RoomID: room.ID, Start: d.getSlot(0).Start})

	require.Equal(t, api.BookingStatusBooked, testkit.Decode[api.Booking](response, http.StatusCreated).Status)
}

func TestBinaryLinksNothingFromDevOrTheTestHarness(t *testing.T) {
	packageList, err := exec.CommandContext(t.Context(), "go", "list", "-deps", "oblo/cmd/oblo").Output()

	require.NoError(t, err)
	require.Contains(t, string(packageList), "oblo/internal/app\n")
	require.NotRegexp(t, `(?m)^oblo/(dev|internal/testkit)`, string(packageList))
}

func TestBinaryExitsCleanlyOnSIGTERMWithAnOpenSocket(t *testing.T) {
	d := newDeployment(t)
	server := d.startProcess()
	server.openSocket(d.tenant)

	require.NoError(t, server.stop(syscall.SIGTERM))
}
