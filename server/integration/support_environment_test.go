package integration

import (
	"context"
	"errors"
	"log"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/internal/database/databasetest"
	"amptap/server/internal/mail/smtptest"
)

const (
	// publicURL only appears in links; no test connects to it.
	publicURL     = "https://amptap.example"
	allowedOrigin = "https://preview.example"
	jwtSecret     = "a-signing-secret-for-tests-only!"

	waitTimeout  = time.Minute
	pollInterval = 10 * time.Millisecond
)

// shared serves most tests; each creates its own company on it. A test that
// disturbs the database or SMTP calls startIsolatedInstance.
var shared *instance

func TestMain(m *testing.M) {
	sharedEnvironment, err := createEnvironment()
	if err != nil {
		log.Fatal(err)
	}
	if shared, err = sharedEnvironment.launchInstance(); err == nil {
		m.Run()
		err = shared.stop()
	}
	if err := errors.Join(err, sharedEnvironment.close()); err != nil {
		log.Fatal(err)
	}
}

// environment is the database and SMTP server that instances have in common.
type environment struct {
	database databasetest.Database
	pool     *pgxpool.Pool
	smtp     *smtptest.Server
}

func createEnvironment() (*environment, error) {
	testDatabase, err := databasetest.Create()
	if err != nil {
		return nil, err
	}
	if err := testDatabase.Migrate(); err != nil {
		return nil, errors.Join(err, testDatabase.Drop())
	}
	pool, poolErr := pgxpool.New(context.Background(), testDatabase.URL)
	smtp, smtpErr := smtptest.Start()
	return &environment{database: testDatabase, pool: pool, smtp: smtp}, errors.Join(poolErr, smtpErr)
}

func (e *environment) close() error {
	e.pool.Close()
	return errors.Join(e.smtp.Close(), e.database.Drop())
}

func (e *environment) executeSQL(t testing.TB, sql string, args ...any) {
	t.Helper()
	_, err := e.pool.Exec(t.Context(), sql, args...)
	require.NoError(t, err)
}

// countRows counts the rows of a FROM clause, such as "users WHERE id = $1".
func (e *environment) countRows(t testing.TB, fromClause string, args ...any) (rowCount int) {
	t.Helper()
	assert.NoError(t, e.pool.QueryRow(t.Context(), "SELECT count(*) FROM "+fromClause, args...).Scan(&rowCount))
	return rowCount
}

// waitForEmails returns recipient's emails once none is left in the queue.
func (e *environment) waitForEmails(t testing.TB, recipient string) []smtptest.Email {
	t.Helper()
	waitUntil(t, func() bool { return e.countRows(t, "mail_queue WHERE recipient = $1", recipient) == 0 })
	return e.smtp.ListEmails(recipient)
}

func (e *environment) waitForLatestEmail(t testing.TB, recipient string) smtptest.Email {
	t.Helper()
	emails := e.waitForEmails(t, recipient)
	require.NotEmpty(t, emails)
	return emails[len(emails)-1]
}

func waitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval)
}
