package apitest

import (
	"errors"
	"fmt"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/app"
	"oblo/internal/mail"
	"oblo/internal/testkit"
)

// The addresses are reserved for documentation and only label in-process requests.
const (
	clientIP = "192.0.2.1"
	proxyIP  = "198.51.100.1"
)

func requestSignInCodeFrom(server *testkit.Server, email, remoteIP, forwardedFor string) testkit.Response {
	request := server.Anonymous.NewRequest(http.MethodPost, "/auth/request-code", api.SignInCodeInput{Email: email, Language: api.LanguageEn})
	request.RemoteAddr = net.JoinHostPort(remoteIP, "1234")
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return server.Anonymous.Do(request)
}

// requireSignInLimit sends expectedLimit requests, which succeed, and one more, which is refused.
func requireSignInLimit(t *testing.T, expectedLimit int, send func(index int) testkit.Response) {
	t.Helper()
	for index := range expectedLimit {
		send(index).RequireStatus(http.StatusNoContent)
	}
	apiError := send(expectedLimit).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, &expectedLimit, apiError.Details.Limit)
}

func TestSignInCodesAreLimitedToFiveAnHourPerAddressAndIP(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	send := func(int) testkit.Response { return requestSignInCodeFrom(server, annaEmail, clientIP, "") }

	requireSignInLimit(t, 5, send)
	server.Clock.Advance(time.Hour)
	requireSignInLimit(t, 5, send)
}

func TestSignInCodesAreLimitedToTwentyPerAddress(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	requireSignInLimit(t, 20, func(index int) testkit.Response {
		return requestSignInCodeFrom(server, annaEmail, fmt.Sprintf("192.0.2.%d", index+1), "")
	})
}

func TestSignInCodesAreLimitedToThreeHundredPerIP(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	requireSignInLimit(t, 300, func(index int) testkit.Response {
		return requestSignInCodeFrom(server, fmt.Sprintf("tenant%d@example.com", index), clientIP, "")
	})
}

func TestSignInLimitTreatsAnIPv6SubnetAsOneClient(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	requireSignInLimit(t, 5, func(index int) testkit.Response {
		return requestSignInCodeFrom(server, annaEmail, fmt.Sprintf("2001:db8::%d", index+1), "")
	})
}

func TestSignInLimitIgnoresForwardedForByDefault(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	requireSignInLimit(t, 5, func(index int) testkit.Response {
		return requestSignInCodeFrom(server, annaEmail, proxyIP, fmt.Sprintf("192.0.2.%d", index+1))
	})
}

func TestSignInLimitUsesForwardedForFromATrustedProxy(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Settings.TrustedProxies = []string{proxyIP} })

	requireSignInLimit(t, 20, func(index int) testkit.Response {
		return requestSignInCodeFrom(server, annaEmail, proxyIP, fmt.Sprintf("192.0.2.%d", index+1))
	})
}

func TestSignInLimitHoldsAcrossInstancesAndConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	instances := []*testkit.Server{server, server.NewInstance()}

	testkit.SendConcurrently(12, func(index int) testkit.Response {
		return requestSignInCode(instances[index%2], annaEmail, api.LanguageEn)
	})

	assert.Len(t, server.Mailer.ListMessages(annaEmail), 5)
}

func TestUnsentSignInMailDoesNotCountAgainstTheLimit(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	send := func(int) testkit.Response { return requestSignInCode(server, annaEmail, api.LanguageEn) }
	server.Mailer.SetError(errors.New("connection refused"))
	for index := range 6 {
		send(index).RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
	}
	server.Mailer.SetError(nil)

	requireSignInLimit(t, 5, send)
}

func TestAddressThatTheMailServerRejectsIsReportedAsInvalid(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.Mailer.SetError(mail.ErrRecipientRejected)

	requestSignInCode(server, annaEmail, api.LanguageEn).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidEmail)
}
