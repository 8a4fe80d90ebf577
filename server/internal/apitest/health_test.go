package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"oblo/api"
	"oblo/internal/testkit"
)

func TestHealthAndReadinessNeedNoToken(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	server.Anonymous.Get("/healthz").RequireStatus(http.StatusOK)
	server.Anonymous.Get("/readyz").RequireStatus(http.StatusOK)
}

func TestReadinessFailsWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)
	server.Pool.Close()

	server.Anonymous.Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestEveryResponseCarriesTheServerTime(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	for _, path := range []string{"/healthz", "/me", "/unknown"} {
		assert.Equal(t, "2027-02-01T05:00:00.000Z", server.Anonymous.Get(path).Header.Get("Server-Time"), path)
	}
}

func TestUnknownRouteAnswersInTheErrorFormat(t *testing.T) {
	t.Parallel()
	server := testkit.NewServer(t)

	server.CreateBuilding().Manager.Get("/unknown").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
