package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"oblo/internal/app"
	"oblo/internal/testkit"
)

const loopbackAddress = "127.0.0.1:1234"

func newDevHandler(t *testing.T) http.Handler {
	t.Helper()
	clock := &offsetClock{}
	server := testkit.NewServer(t, func(dependencies *app.Dependencies) { dependencies.Clock = clock })
	routes := devRoutes{app: server.App, pool: server.Pool, clock: clock, mailer: server.Mailer, push: server.Push}
	return allowBrowserPreview(routes.newHandler())
}

func sendRequest(t *testing.T, handler http.Handler, remoteAddress, method, path, body string) *httptest.ResponseRecorder {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), method, path, strings.NewReader(body))
	request.RemoteAddr = remoteAddress
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Forwarded-For", "127.0.0.1")
	recorder := httptest.NewRecorder()
	handler.ServeHTTP(recorder, request)
	return recorder
}

func TestDevRoutesRefuseAClientThatIsNotOnLoopback(t *testing.T) {
	t.Parallel()

	response := sendRequest(t, newDevHandler(t), "192.0.2.1:1234", http.MethodGet, "/dev/mail?recipient=tenant@example.com", "")

	assert.Equal(t, http.StatusForbidden, response.Code)
}

func TestOnlyTestLoginsAreExemptFromTheSignInLimit(t *testing.T) {
	t.Parallel()
	handler := newDevHandler(t)

	for email, expectedStatus := range map[string]int{"tenant@example.com": http.StatusNoContent, "anna@example.com": http.StatusTooManyRequests} {
		var status int
		for range 6 {
			status = sendRequest(t, handler, loopbackAddress, http.MethodPost, "/auth/request-code", `{"language":"en","email":"`+email+`"}`).Code
		}
		assert.Equal(t, expectedStatus, status, email)
	}
}

func TestSetClockChangesTheServerTime(t *testing.T) {
	t.Parallel()
	handler := newDevHandler(t)

	sendRequest(t, handler, loopbackAddress, http.MethodPost, "/dev/clock", `{"currentTime":"2031-05-06T07:00:00Z"}`)

	serverTime := sendRequest(t, handler, loopbackAddress, http.MethodGet, "/healthz", "").Header().Get("Server-Time")
	assert.Equal(t, "2031-05-06", serverTime[:len(time.DateOnly)])
}
