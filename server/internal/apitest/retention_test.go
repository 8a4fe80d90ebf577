package apitest

import (
	"testing"
	"time"

	"oblo/internal/testkit"

	"github.com/stretchr/testify/require"
)

// countExpiringRows returns the numbers of sign-in codes, rate-limit events and sessions.
func countExpiringRows(server *testkit.Server) []int {
	return []int{server.CountRows("sign_in_codes"), server.CountRows("rate_limit_events"), server.CountRows("sessions")}
}

func TestRetentionKeepsRecordsThatAreStillValid(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateUser()
	server.RequestSignInCode(annaEmail)
	server.Clock.Advance(9 * time.Minute)

	require.NoError(t, server.App.Jobs.RunOnce(t.Context()))

	require.Equal(t, []int{1, 3, 1}, countExpiringRows(server))
}

func TestRetentionDeletesExpiredCodesRateLimitEventsAndSessions(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.CreateUser()
	server.RequestSignInCode(annaEmail)
	server.Clock.Advance(367 * 24 * time.Hour)

	require.NoError(t, server.App.Jobs.RunOnce(t.Context()))

	require.Equal(t, []int{0, 0, 0}, countExpiringRows(server))
}

func TestDispatchedNotificationIsNotRetained(t *testing.T) {
	t.Parallel()
	laundry := testkit.NewServer(t).CreateLaundry()
	laundry.ReportWasher(laundry.Anna, nil)

	require.Len(t, laundry.DispatchPushes(laundry.Manager), 1)

	require.Zero(t, laundry.CountRows("notifications"))
}
