package main

import (
	"errors"
	"flag"
	"fmt"
	"strconv"

	"github.com/golang-migrate/migrate/v4"
	migratedatabase "github.com/golang-migrate/migrate/v4/database"

	"amptap/server/internal/config"
	"amptap/server/internal/database"
	"amptap/server/migrations"
)

func runMigrate(call invocation) error {
	var flags flag.FlagSet
	forcedVersion := flags.String("force", "", "")
	if err := parseFlags(&flags, call.args); err != nil {
		return err
	}
	settings, err := config.Load[config.Database](call.environment)
	if err != nil {
		return err
	}
	migrator, err := database.OpenMigrator(settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer migrator.Close()

	if *forcedVersion == "" {
		err = applyMigrations(migrator)
	} else {
		err = forceVersion(migrator, *forcedVersion)
	}
	if err != nil {
		return err
	}
	version, _, err := migrator.Version()
	if err != nil && !errors.Is(err, migrate.ErrNilVersion) {
		return fmt.Errorf("read schema version: %w", err)
	}
	fmt.Fprintf(call.stdout, "Schema version: %d\n", version)
	return nil
}

func applyMigrations(migrator *migrate.Migrate) error {
	err := migrator.Up()
	if dirty, ok := errors.AsType[migrate.ErrDirty](err); ok {
		// Each file runs as one transaction, so a failed one has changed nothing.
		return fmt.Errorf(`migration %d failed earlier; remove the cause, run "amptap-server migrate --force %d", then migrate again`,
			dirty.Version, dirty.Version-1)
	}
	if err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// forceVersion records a version as cleanly applied, without running any SQL.
func forceVersion(migrator *migrate.Migrate, argument string) error {
	version, err := strconv.Atoi(argument)
	if err != nil || version < 0 || version > migrations.LatestVersion {
		return fmt.Errorf("%w: --force takes a version from 0 to %d", errUsage, migrations.LatestVersion)
	}
	if version == 0 {
		version = migratedatabase.NilVersion
	}
	return migrator.Force(version)
}
