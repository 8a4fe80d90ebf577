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

// newLaundryWithProductionGateway sends through the production gateway and mailer to a local SMTP server.
func newLaundryWithProductionGateway(t *testing.T) (*testkit.Laundry, *smtptest.Server) {
	t.Helper()
	smtpServer := smtptest.Start(t)
	return testkit.NewServer(t, func(dependencies *app.Dependencies) {
		dependencies.PushGateway = notification.NewGateway(dependencies.Pool, smtpServer.NewMailer())
	}).CreateLaundry(), smtpServer
}

func TestProductionGatewayMailsTextAndHTMLInTheRecipientsLanguage(t *testing.T) {
	t.Parallel()
	laundry, smtpServer := newLaundryWithProductionGateway(t)
	laundry.Anna.Patch("/me", api.UserPatch{Language: new(api.LanguageIt)}).RequireStatus(http.StatusOK)
	laundry.StartDispatcher()

	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 1)

	message := smtpServer.WaitForMessage(laundry.Anna.Email, 0)
	require.Equal(t, "Turno libero: martedì 2 febbraio, 08:00", message.Subject)
	for _, part := range []string{message.Text, message.HTML} {
		require.Contains(t, part, "il turno che aspettava, 08:00–10:00, si è liberato")
		require.Contains(t, part, "nello stabile Lindenweg 4")
	}
}

func TestProductionGatewayPublishesToTheRecipientsSocket(t *testing.T) {
	t.Parallel()
	laundry, _ := newLaundryWithProductionGateway(t)
	socket := testkit.OpenSocket(t, laundry.StartRealtime(), laundry.Anna.Token)
	laundry.StartDispatcher()

	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 1)

	event := socket.ReadEvent()
	require.Equal(t, api.RealtimeEventTypeNotificationCreated, event.Type)
	require.Equal(t, "A slot is free: Tuesday, 2 February, 08:00", event.Notification.Title)
}

func TestProductionGatewayRetriesTheMailWithoutRepeatingTheEvent(t *testing.T) {
	t.Parallel()
	laundry, smtpServer := newLaundryWithProductionGateway(t)
	socket := testkit.OpenSocket(t, laundry.StartRealtime(), laundry.Anna.Token)
	smtpServer.SetBehavior(smtptest.RefuseTemporarily)
	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 1)
	laundry.DispatchPushes(laundry.Anna)
	require.Equal(t, api.RealtimeEventTypeNotificationCreated, socket.ReadEvent().Type)

	smtpServer.SetBehavior(smtptest.Accept)
	laundry.Clock.Advance(time.Minute)
	laundry.DispatchPushes(laundry.Anna)

	require.Len(t, smtpServer.ListMessages(laundry.Anna.Email), 1)
	require.Empty(t, laundry.ReadPendingEvents(socket, laundry.Anna))
}

func TestProductionGatewayDoesNotRetryARejectedAddress(t *testing.T) {
	t.Parallel()
	laundry, smtpServer := newLaundryWithProductionGateway(t)
	smtpServer.SetBehavior(smtptest.RefusePermanently)
	laundry.Enqueue(laundry.Anna, newSlotFreed(laundry), 1)

	laundry.DispatchPushes(laundry.Anna)

	require.Equal(t, 1, smtpServer.CountRecipients())
	require.Zero(t, laundry.CountRows("notifications"))
}

func TestPushTokenIsOfferedToTheGatewayWithItsSession(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()

	laundry.Anna.Put("/me/push-token", api.PushTokenInput{Token: "device-token", Platform: api.PushPlatformIos}).RequireStatus(http.StatusNoContent)

	require.Equal(t,
		[]notification.Device{{UserID: laundry.Anna.ID, SessionID: laundry.Anna.SessionID, Token: "device-token", Platform: api.PushPlatformIos}},
		laundry.Push.ListDevices(laundry.Anna.ID))
}
