package testkit

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strings"
	"testing"

	_ "github.com/jackc/pgx/v5/stdlib" // registers the driver through which pgtestdb connects
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"oblo/migrations"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres"

// NewDatabaseURL returns a migrated database that is dropped when the test passes. It is
// created on the server that DATABASE_URL names, whose own database is left alone.
func NewDatabaseURL(t testing.TB) string {
	t.Helper()
	return createDatabase(t, schemaMigrator{})
}

// NewEmptyDatabaseURL is NewDatabaseURL without the migrations.
func NewEmptyDatabaseURL(t testing.TB) string {
	t.Helper()
	return createDatabase(t, pgtestdb.NoopMigrator{})
}

func createDatabase(t testing.TB, migrator pgtestdb.Migrator) string {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err, "DATABASE_URL must be a postgres:// URL")
	// pgtestdb inserts the password into a URL as it is, so it stays percent-encoded.
	username, password, _ := strings.Cut(serverURL.User.String(), ":")
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      username,
		Password:                  password,
		Database:                  "postgres",
		Options:                   cmp.Or(serverURL.RawQuery, "sslmode=prefer"),
		TestRole:                  &pgtestdb.Role{Username: username, Password: password},
		ForceTerminateConnections: true,
	}, migrator).URL()
}

// schemaMigrator builds the template database from which pgtestdb clones one per test.
type schemaMigrator struct{}

func (schemaMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (schemaMigrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return migrations.Apply(config.URL())
}
