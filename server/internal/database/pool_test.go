package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/internal/database"
	"amptap/server/internal/database/databasetest"
)

func TestDatabaseURLOverridesThePoolSize(t *testing.T) {
	testDatabase := databasetest.New(t)
	require.NoError(t, testDatabase.Migrate())

	pool, err := database.OpenPool(t.Context(), databasetest.SetPoolSize(t, testDatabase.URL, 3))

	require.NoError(t, err)
	defer pool.Close()
	assert.EqualValues(t, 3, pool.Config().MaxConns)
}
