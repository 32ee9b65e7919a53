package main

import (
	"fmt"
	"regexp"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/internal/database/databasetest"
	"amptap/server/internal/mail/smtptest"
	"amptap/server/migrations"
)

type commandResult struct {
	status         int
	stdout, stderr string
}

// runCommand runs the binary's entry point against databaseURL.
func runCommand(t *testing.T, databaseURL string, args ...string) commandResult {
	t.Helper()
	smtp, err := smtptest.Start()
	require.NoError(t, err)
	defer smtp.Close()
	environment := map[string]string{
		"DATABASE_URL":   databaseURL,
		"PUBLIC_URL":     "https://amptap.example/",
		"JWT_SECRET":     strings.Repeat("a", 32),
		"SMTP_URL":       smtp.URL,
		"MAIL_FROM":      "no-reply@amptap.example",
		"LISTEN_ADDRESS": "127.0.0.1:0",
	}
	var stdout, stderr strings.Builder
	status := run(t.Context(), invocation{args: args, environment: environment, stdout: &stdout, stderr: &stderr})
	return commandResult{status: status, stdout: stdout.String(), stderr: stderr.String()}
}

var invitePattern = regexp.MustCompile(`^Company ID: (\S+)\nInvite link: https://amptap\.example/set-password\?token=\w{26}\n$`)

// createCompany returns a migrated database's URL and the id of its one company.
func createCompany(t *testing.T) (databaseURL, companyID string) {
	t.Helper()
	testDatabase := databasetest.New(t)
	require.NoError(t, testDatabase.Migrate())
	result := runCommand(t, testDatabase.URL, "create-company", "--name", "Northside", "--lead-email", " Sam@Firm.Example ")
	require.Regexp(t, invitePattern, result.stdout, result.stderr)
	return testDatabase.URL, invitePattern.FindStringSubmatch(result.stdout)[1]
}

func executeSQL(t *testing.T, databaseURL, sql string) (rowCount int64) {
	t.Helper()
	pool, err := pgxpool.New(t.Context(), databaseURL)
	require.NoError(t, err)
	defer pool.Close()
	result, err := pool.Exec(t.Context(), sql)
	require.NoError(t, err)
	return result.RowsAffected()
}

func TestCreateInvitePrintsTheCompanyAndALink(t *testing.T) {
	databaseURL, companyID := createCompany(t)

	result := runCommand(t, databaseURL, "create-invite", "--company-id", companyID, "--email", "mei@firm.example", "--role", "installer")

	assert.Regexp(t, invitePattern, result.stdout, result.stderr)
	assert.Contains(t, result.stdout, companyID)
}

func TestCreateInviteNamesAnUnknownCompany(t *testing.T) {
	databaseURL, _ := createCompany(t)

	result := runCommand(t, databaseURL, "create-invite", "--company-id", "unknown", "--email", "mei@firm.example", "--role", "lead")

	assert.Equal(t, commandResult{status: 1, stderr: "amptap-server: company \"unknown\" does not exist\n"}, result)
}

func TestCreateCompanyWithAnEmailInUseCreatesNothing(t *testing.T) {
	databaseURL, _ := createCompany(t)

	result := runCommand(t, databaseURL, "create-company", "--name", "Southside", "--lead-email", "sam@firm.example")

	assert.Equal(t, commandResult{status: 1, stderr: "amptap-server: the email already has an account\n"}, result)
	assert.EqualValues(t, 1, executeSQL(t, databaseURL, "SELECT FROM companies"))
}

func TestMigrateCanBeRepeated(t *testing.T) {
	databaseURL := databasetest.New(t).URL
	expected := commandResult{stdout: fmt.Sprintf("Schema version: %d\n", migrations.LatestVersion)}

	assert.Equal(t, expected, runCommand(t, databaseURL, "migrate"))
	assert.Equal(t, expected, runCommand(t, databaseURL, "migrate"))
}

func TestFailedMigrationIsRecoveredAsItsErrorAdvises(t *testing.T) {
	for conflictingTable, previousVersion := range map[string]string{"users": "0", "events": "1"} {
		t.Run(conflictingTable, func(t *testing.T) {
			databaseURL := databasetest.New(t).URL
			executeSQL(t, databaseURL, "CREATE TABLE "+conflictingTable+" ()")
			require.Contains(t, runCommand(t, databaseURL, "migrate").stderr, "already exists")
			executeSQL(t, databaseURL, "DROP TABLE "+conflictingTable)
			require.Contains(t, runCommand(t, databaseURL, "migrate").stderr, "migrate --force "+previousVersion)

			runCommand(t, databaseURL, "migrate", "--force", previousVersion)

			assert.Zero(t, runCommand(t, databaseURL, "migrate").status)
		})
	}
}

func TestServeRefusesAnUnmigratedDatabase(t *testing.T) {
	result := runCommand(t, databasetest.New(t).URL, "serve")

	assert.Equal(t, 1, result.status)
	assert.Contains(t, result.stderr, `run "amptap-server migrate"`)
}

func TestInvalidInvocationIsExplained(t *testing.T) {
	testCases := []struct {
		args            []string
		expectedStatus  int
		expectedMessage string
	}{
		{nil, 2, "a command is required"},
		{[]string{"start"}, 2, `unknown command "start"`},
		{[]string{"serve", "--port", "80"}, 2, "flag provided but not defined: -port"},
		{[]string{"create-company", "--name", "Northside"}, 2, "--lead-email is required"},
		{[]string{"create-company", "--name", "Northside", "Electrical"}, 2, `unexpected argument "Electrical"`},
		{[]string{"create-company", "--name", " ", "--lead-email", "sam@firm.example"}, 1, "name: minimum string length is 1"},
		{[]string{"create-invite", "--company-id", "1", "--email", "sam@firm.example", "--role", "owner"}, 1, `["installer","lead"]`},
		{[]string{"serve"}, 1, "DATABASE_URL"},
	}
	for _, testCase := range testCases {
		t.Run(strings.Join(testCase.args, " "), func(t *testing.T) {
			result := runCommand(t, "", testCase.args...)

			assert.Equal(t, testCase.expectedStatus, result.status)
			assert.Contains(t, result.stderr, testCase.expectedMessage)
		})
	}
}

func TestHelpPrintsTheUsage(t *testing.T) {
	assert.Equal(t, commandResult{stdout: usage}, runCommand(t, "", "migrate", "--help"))
}
