package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"oblo/internal/db"
	"oblo/migrations"
)

// prepareDatabase creates the database if it is missing, and migrates it.
func prepareDatabase(ctx context.Context, databaseURL string) error {
	pool, err := db.NewPool(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	connConfig := pool.Config().ConnConfig

	err = pool.Ping(ctx)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == pgerrcode.InvalidCatalogName {
		err = createDatabase(ctx, connConfig)
	}
	if err != nil {
		return fmt.Errorf("cannot use PostgreSQL at %s:%d as role %q: %w\n\n"+
			"Start PostgreSQL, or set DATABASE_URL to a server and a role that may create databases, such as\n"+
			"  DATABASE_URL=postgres://user:password@127.0.0.1:5432/oblo_dev",
			connConfig.Host, connConfig.Port, connConfig.User, err)
	}
	return migrations.Apply(databaseURL)
}

func createDatabase(ctx context.Context, connConfig *pgx.ConnConfig) error {
	maintenanceConfig := connConfig.Copy()
	maintenanceConfig.Database = "postgres"
	conn, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return err
	}
	_, err = conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{connConfig.Database}.Sanitize())
	return errors.Join(err, conn.Close(ctx))
}
