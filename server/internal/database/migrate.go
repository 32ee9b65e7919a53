package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"amptap/server/migrations"
)

// OpenMigrator returns a migrator for the embedded migrations. Its connection
// has no statement timeout. The caller closes it.
func OpenMigrator(databaseURL string) (*migrate.Migrate, error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return nil, fmt.Errorf("read embedded migrations: %w", err)
	}
	// pgxpool's parser removes the pool_* parameters, which PostgreSQL refuses.
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.ConnConfig.ConnectTimeout = connectTimeout

	db := stdlib.OpenDB(*poolConfig.ConnConfig)
	driver, err := migratepgx.WithInstance(db, &migratepgx.Config{})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to DATABASE_URL: %w", err), db.Close())
	}
	return migrate.NewWithInstance("iofs", source, "pgx", driver)
}

// checkSchema fails unless every embedded migration has been applied. A newer
// schema passes, so that old instances can restart during a rolling upgrade.
func checkSchema(ctx context.Context, pool *pgxpool.Pool) error {
	const advice = `run "amptap-server migrate"`
	var version int
	var isDirty bool
	err := pool.QueryRow(ctx, `SELECT version, dirty FROM schema_migrations`).Scan(&version, &isDirty)
	switch {
	case err != nil:
		return fmt.Errorf("read schema version: %w; %s", err, advice)
	case isDirty:
		return fmt.Errorf("migration %d did not finish; %s", version, advice)
	case version < migrations.LatestVersion:
		return fmt.Errorf("schema version is %d, expected %d; %s", version, migrations.LatestVersion, advice)
	}
	return nil
}
