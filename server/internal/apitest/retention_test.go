package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"oblo/api"
)

// countExpiringRows returns the number of sign-in codes, rate-limit events and sessions after a run of the jobs.
func (f *laundryFixture) countExpiringRows() (codeCount, eventCount, sessionCount int) {
	f.t.Helper()
	require.NoError(f.t, f.App.Jobs.RunOnce(f.t.Context()))
	return f.CountRows("sign_in_codes"), f.CountRows("rate_limit_events"), f.CountRows("sessions")
}

func TestRetentionKeepsRecordsThatAreStillValid(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.Anonymous.Post("/auth/request-code", api.SignInCodeInput{Email: "anna@example.com", Language: api.LanguageEn}).RequireStatus(http.StatusNoContent)
	f.Clock.Advance(9 * time.Minute)

	codeCount, eventCount, sessionCount := f.countExpiringRows()

	require.Equal(t, []int{1, 3, 3}, []int{codeCount, eventCount, sessionCount})
}

func TestRetentionDeletesExpiredCodesRateLimitEventsAndSessions(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.Anonymous.Post("/auth/request-code", api.SignInCodeInput{Email: "anna@example.com", Language: api.LanguageEn}).RequireStatus(http.StatusNoContent)
	f.Clock.Advance(367 * 24 * time.Hour)

	codeCount, eventCount, sessionCount := f.countExpiringRows()

	require.Equal(t, []int{0, 0, 0}, []int{codeCount, eventCount, sessionCount})
}

func TestDispatchedNotificationIsNotRetained(t *testing.T) {
	t.Parallel()
	f := newLaundryFixture(t)
	f.reportWasher(f.tenant, nil)

	require.Len(t, f.dispatchPushes(f.manager.ID), 1)

	require.Zero(t, f.CountRows("notifications"))
}
