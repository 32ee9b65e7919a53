package database_test

import (
	"io/fs"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/internal/database"
	"amptap/server/internal/database/databasetest"
	"amptap/server/migrations"
)

func TestEachDownMigrationRestoresThePreviousSchema(t *testing.T) {
	testDatabase := databasetest.New(t)
	migrator, err := database.OpenMigrator(testDatabase.URL)
	require.NoError(t, err)
	defer migrator.Close()

	for version := 1; version <= migrations.LatestVersion; version++ {
		objectsBefore := listSchemaObjects(t, testDatabase.URL)

		require.NoError(t, migrator.Steps(1))
		require.NoError(t, migrator.Steps(-1))

		assert.Equal(t, objectsBefore, listSchemaObjects(t, testDatabase.URL), "version %d", version)
		require.NoError(t, migrator.Steps(1))
	}
}

func TestLatestVersionCountsEveryMigration(t *testing.T) {
	upFiles, err := fs.Glob(migrations.Files, "*.up.sql")

	require.NoError(t, err)
	assert.Len(t, upFiles, migrations.LatestVersion)
}

// listSchemaObjects returns the functions and the columns of tables and indexes.
func listSchemaObjects(t *testing.T, databaseURL string) (names []string) {
	t.Helper()
	pool, err := pgxpool.New(t.Context(), databaseURL)
	require.NoError(t, err)
	defer pool.Close()
	require.NoError(t, pool.QueryRow(t.Context(), `
		SELECT ARRAY(
			SELECT relname || '.' || attname FROM pg_class JOIN pg_attribute ON attrelid = oid
			WHERE relnamespace = 'public'::regnamespace AND attnum > 0 AND NOT attisdropped
			UNION SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace
			ORDER BY 1
		)`).Scan(&names))
	return names
}
