// Package databasetest gives tests their own databases on the PostgreSQL server
// at DATABASE_URL. It never changes the database that the URL names.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"amptap/server/internal/database"
)

const (
	defaultServerURL = "postgres://localhost:5432/postgres?sslmode=disable"
	connectTimeout   = 10 * time.Second
)

// Database is a temporary database.
type Database struct {
	URL  string
	name string
}

// New creates an empty database that is dropped when the test ends.
func New(t testing.TB) Database {
	t.Helper()
	created, err := Create()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, created.Drop()) })
	return created
}

// Create creates an empty database. The caller drops it.
func Create() (Database, error) {
	databaseURL, err := url.Parse(getServerURL())
	if err != nil || databaseURL.Scheme == "" {
		return Database{}, errors.New("DATABASE_URL must be a postgres:// URL")
	}
	name := "amptap_go_test_" + strings.ToLower(rand.Text())
	databaseURL.Path = "/" + name
	// A dbname parameter would override the path.
	query := databaseURL.Query()
	query.Del("dbname")
	databaseURL.RawQuery = query.Encode()
	err = executeOnServer("CREATE DATABASE " + name + " TEMPLATE template0 ENCODING 'UTF8'")
	return Database{URL: databaseURL.String(), name: name}, err
}

// SetPoolSize returns databaseURL with poolSize as its pool_max_conns parameter.
func SetPoolSize(t testing.TB, databaseURL string, poolSize int) string {
	t.Helper()
	parsed, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := parsed.Query()
	query.Set("pool_max_conns", strconv.Itoa(poolSize))
	parsed.RawQuery = query.Encode()
	return parsed.String()
}

// Migrate applies every migration.
func (d Database) Migrate() error {
	migrator, err := database.OpenMigrator(d.URL)
	if err != nil {
		return err
	}
	defer migrator.Close()
	return migrator.Up()
}

// Drop removes the database, even while it has connections.
func (d Database) Drop() error {
	return executeOnServer("DROP DATABASE " + d.name + " WITH (FORCE)")
}

// StartOutage ends this database's connections and refuses new ones.
func (d Database) StartOutage() error {
	return errors.Join(
		executeOnServer("ALTER DATABASE "+d.name+" ALLOW_CONNECTIONS false"),
		executeOnServer(`
			SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
			WHERE datname = $1 AND backend_type = 'client backend'`, d.name))
}

// EndOutage accepts connections again.
func (d Database) EndOutage() error {
	return executeOnServer("ALTER DATABASE " + d.name + " ALLOW_CONNECTIONS true")
}

func getServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL)
}

func executeOnServer(sql string, args ...any) error {
	ctx := context.Background()
	pool, err := pgxpool.New(ctx, getServerURL())
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	defer pool.Close()

	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.Ping(connectCtx); err != nil {
		return fmt.Errorf("the tests need PostgreSQL: start it, or set DATABASE_URL to a server and "+
			"a role that can create databases (default %s): %w", defaultServerURL, err)
	}
	_, err = pool.Exec(ctx, sql, args...)
	return err
}
