package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"oblo/api"
	"oblo/internal/app"
	"oblo/internal/notification"
	"oblo/internal/testkit"
	"oblo/internal/testkit/smtptest"
)

// newProductionGatewayFixture sends through the production gateway and mailer to a local SMTP server.
func newProductionGatewayFixture(t *testing.T) (*laundryFixture, *smtptest.Server) {
	t.Helper()
	smtpServer := smtptest.Start(t)
	return newLaundryFixture(t, func(dependencies *app.Dependencies) {
		dependencies.PushGateway = notification.NewGateway(dependencies.Pool, smtpServer.NewMailer())
	}), smtpServer
}

func TestProductionGatewayMailsTextAndHTMLInTheRecipientsLanguage(t *testing.T) {
	t.Parallel()
	f, smtpServer := newProductionGatewayFixture(t)
	f.tenant.Patch("/me", api.UserPatch{Language: new(api.LanguageIt)}).RequireStatus(http.StatusOK)
	f.StartDispatcher()

	f.enqueue(f.newSlotFreed(), 1)

	message := smtpServer.WaitForMessage(f.tenant.Email, 0)
	require.Equal(t, "Turno libero: martedì 2 febbraio, 10:00", message.Subject)
	for _, part := range []string{message.Text, message.HTML} {
		require.Contains(t, part, "il turno che aspettava, 10:00–12:00, si è liberato")
		require.Contains(t, part, "nello stabile Lindenweg 4")
	}
}

func TestProductionGatewayPublishesToTheRecipientsSocket(t *testing.T) {
	t.Parallel()
	f, _ := newProductionGatewayFixture(t)
	socket := testkit.OpenSocket(t, f.StartRealtime(), f.tenant.Token)
	f.StartDispatcher()

	f.enqueue(f.newSlotFreed(), 1)

	event := socket.ReadEvent()
	require.Equal(t, api.RealtimeEventTypeNotificationCreated, event.Type)
	require.Equal(t, "A slot is free: Tuesday, 2 February, 10:00", event.Notification.Title)
}

func TestProductionGatewayRetriesTheMailWithoutRepeatingTheEvent(t *testing.T) {
	t.Parallel()
	f, smtpServer := newProductionGatewayFixture(t)
	socket := testkit.OpenSocket(t, f.StartRealtime(), f.tenant.Token)
	smtpServer.SetBehavior(smtptest.RefuseTemporarily)
	f.enqueue(f.newSlotFreed(), 1)
	f.dispatchPushes(f.tenant.ID)
	require.Equal(t, api.RealtimeEventTypeNotificationCreated, socket.ReadEvent().Type)

	smtpServer.SetBehavior(smtptest.Accept)
	f.Clock.Advance(time.Minute)
	f.dispatchPushes(f.tenant.ID)

	require.Len(t, smtpServer.ListMessages(f.tenant.Email), 1)
	require.Empty(t, f.ReadPendingEvents(socket, f.tenant))
}

func TestProductionGatewayDoesNotRetryARejectedAddress(t *testing.T) {
	t.Parallel()
	f, smtpServer := newProductionGatewayFixture(t)
	smtpServer.SetBehavior(smtptest.RefusePermanently)
	f.enqueue(f.newSlotFreed(), 1)

	f.dispatchPushes(f.tenant.ID)

	require.Equal(t, 1, smtpServer.CountRecipients())
	require.Zero(t, f.CountRows("notifications"))
}

func TestPushTokenIsOfferedToTheGatewayWithItsSession(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)

	f.tenant.Put("/me/push-token", api.PushTokenInput{Token: "device-token", Platform: api.PushPlatformIos}).RequireStatus(http.StatusNoContent)

	require.Equal(t,
		[]notification.Device{{UserID: f.tenant.ID, SessionID: f.tenant.SessionID, Token: "device-token", Platform: api.PushPlatformIos}},
		f.Push.ListDevices(f.tenant.ID))
}
