// Package testkit runs the real router against a PostgreSQL database of its own for each
// test, with a clock that the test sets and with mail and push recorded in memory.
package testkit

import (
	"log/slog"
	"testing"
	_ "time/tzdata" // tests must not depend on the machine's zone files

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"oblo/dev/fake"
	"oblo/internal/app"
	"oblo/internal/config"
	"oblo/internal/db"
)

// SupportEmail is the test server's SUPPORT_EMAIL.
const SupportEmail = "support@example.com"

// poolSizeParameter keeps parallel tests within PostgreSQL's default of 100 connections on a machine with many cores.
const poolSizeParameter = "&pool_max_conns=4"

// Gin's mode is global, so it is set before parallel tests start.
func init() {
	gin.SetMode(gin.TestMode)
}

// Server is one instance of the app. No background work runs unless the test calls App.Run.
type Server struct {
	App         *app.App
	Settings    config.Settings
	DatabaseURL string
	Pool        *pgxpool.Pool
	Queries     *db.Queries
	Clock       *Clock
	Mailer      *fake.Mailer
	Push        *fake.PushGateway
	// Anonymous sends requests without a token.
	Anonymous *Client
	t         testing.TB
}

// NewServer creates a database and a server on it. Each option may replace dependencies.
func NewServer(t testing.TB, options ...func(*app.Dependencies)) *Server {
	t.Helper()
	server := &Server{
		Settings: config.Settings{
			JWTSecret:       "test-secret-of-at-least-32-bytes",
			SupportEmail:    SupportEmail,
			UploadDirectory: t.TempDir(),
		},
		DatabaseURL: NewDatabaseURL(t),
		Clock:       NewClock(),
		Mailer:      fake.NewMailer(),
		Push:        fake.NewPushGateway(nil),
		t:           t,
	}
	return server.NewInstance(options...)
}

// NewInstance returns another instance with a pool of its own, which shares the
// database, the upload directory, the clock and the recorders.
func (s *Server) NewInstance(options ...func(*app.Dependencies)) *Server {
	s.t.Helper()
	pool, err := db.NewPool(s.t.Context(), s.DatabaseURL+poolSizeParameter)
	require.NoError(s.t, err)
	s.t.Cleanup(pool.Close)

	dependencies := app.Dependencies{
		Settings: s.Settings, Pool: pool, Clock: s.Clock, Mailer: s.Mailer, PushGateway: s.Push,
		Logger: slog.New(slog.NewTextHandler(s.t.Output(), nil)),
	}
	for _, option := range options {
		option(&dependencies)
	}
	instance := *s
	instance.Pool, instance.Queries = pool, db.New(pool)
	instance.Anonymous = instance.NewClient("")
	instance.App, err = app.New(dependencies)
	require.NoError(s.t, err)
	return &instance
}

// ExecuteSQL runs statement on the test's database.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// CountRows returns the number of rows that "SELECT count(*) FROM <source>" counts.
func (s *Server) CountRows(source string, arguments ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+source, arguments...).Scan(&rowCount))
	return rowCount
}
