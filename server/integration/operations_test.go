package integration

import (
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/api"
	"amptap/server/internal/config"
	"amptap/server/internal/database/databasetest"
)

func TestHealthCheckSucceedsWithADatabase(t *testing.T) {
	assert.JSONEq(t, `{"status": "ok"}`, shared.newClient(t).get("/healthz").requireStatus(200).body)
}

func TestRequestsAreUnavailableDuringADatabaseOutage(t *testing.T) {
	// A larger pool could be opening a connection, which would survive the outage.
	server := startIsolatedInstance(t, func(settings *config.Server) {
		settings.DatabaseURL = databasetest.SetPoolSize(t, settings.DatabaseURL, 1)
	})
	lead := server.createLead(t)

	require.NoError(t, server.database.StartOutage())

	lead.get("/healthz").requireError(503, "unavailable")
	lead.get("/sync").requireError(503, "unavailable")
	lead.sendLogin(lead.user.Email, password).requireError(503, "unavailable")
	lead.dialSocket(encodeJSON(t, object{"token": lead.token})).requireClose(websocket.CloseTryAgainLater)
	assert.Contains(t, lead.get("/set-password?token=any").requireStatus(503).body, "Something went wrong")
}

func TestInstanceRecoversFromADatabaseOutage(t *testing.T) {
	server := startIsolatedInstance(t)
	lead := server.createLead(t)
	earlierSocket := lead.openQuietSocket()

	require.NoError(t, server.database.StartOutage())
	require.NoError(t, server.database.EndOutage())

	// The socket may have missed notifications, so the app must reconnect.
	earlierSocket.requireClose(websocket.CloseServiceRestart)
	socket := lead.openSocket()
	lead.createCustomer()
	socket.requireMessage("changed")
}

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	server := shared.startInstance(t)
	lead := server.createLead(t)
	unlock := lead.lockCompany()
	result := make(chan response, 1)
	go func() { result <- lead.sendItem(siteFixture{}.buildItem("createCustomer")) }()
	server.waitForBlockedWrites(t, 1)

	go server.stop()
	waitUntil(t, func() bool { return strings.Contains(server.logs.String(), "shutting down") })
	unlock()

	(<-result).requireStatus(200)
}

func TestShutdownClosesSockets(t *testing.T) {
	server := shared.startInstance(t)
	socket := server.createLead(t).openQuietSocket()

	require.NoError(t, server.stop())

	socket.requireClose(websocket.CloseGoingAway)
}

func TestScheduledJobsPurgeOnlyExpiredRows(t *testing.T) {
	current, expired := shared.createLead(t), shared.createLead(t)
	for _, lead := range []client{current, expired} {
		lead.requestResetToken()
		shared.executeSQL(t, `
			INSERT INTO mail_queue (kind, recipient, inviter_name, next_attempt_at) VALUES ('reset', $1, '', 'infinity')`,
			lead.user.Email)
	}
	shared.executeSQL(t, `UPDATE sessions SET expires_at = now() WHERE user_id = $1`, expired.user.ID)
	shared.executeSQL(t, `UPDATE password_tokens SET expires_at = now() WHERE user_id = $1`, expired.user.ID)
	shared.executeSQL(t, `UPDATE mail_queue SET created_at = now() - interval '8 days' WHERE recipient = $1`, expired.user.Email)
	countUserRows := func(user api.User) int {
		return shared.countRows(t, "sessions WHERE user_id = $1", user.ID) +
			shared.countRows(t, "password_tokens WHERE user_id = $1", user.ID) +
			shared.countRows(t, "mail_queue WHERE recipient = $1", user.Email)
	}

	shared.startInstance(t)

	waitUntil(t, func() bool { return countUserRows(expired.user) == 0 })
	assert.Equal(t, 3, countUserRows(current.user))
}

func TestLogsHoldNoTokenPasswordOrPersonalDetail(t *testing.T) {
	server := shared.startInstance(t)
	lead := server.createLead(t)
	resetToken := lead.requestResetToken()
	lead.get("/set-password?token=" + resetToken)
	lead.sendLogin(lead.user.Email, newPassword)
	lead.createCustomer(contactDetails)
	require.NoError(t, server.stop())

	logs := server.logs.String()

	assert.Contains(t, logs, `"method":"GET","route":"/set-password","status":200`)
	for _, secret := range []string{lead.token, resetToken, password, newPassword, lead.user.Email, "Okafor", "Harbour", "2001:db8"} {
		assert.NotContains(t, logs, secret)
	}
}

func TestResponsesAreNotCached(t *testing.T) {
	assert.Equal(t, "no-store", shared.createLead(t).get("/sync").header.Get("Cache-Control"))
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	shared.newClient(t).get("/unknown").requireError(404, "not_found")
}

func TestConfiguredOriginMaySendAToken(t *testing.T) {
	preflight := shared.newClient(t).withHeader("Origin", allowedOrigin).send("OPTIONS", "/outbox", nil).requireStatus(204)

	assert.Equal(t, allowedOrigin, preflight.header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, preflight.header.Get("Access-Control-Allow-Headers"), "Authorization")
}

func TestOtherOriginIsNotAllowed(t *testing.T) {
	for name, origins := range map[string]config.List{"by default": nil, "beside a configured one": {allowedOrigin}} {
		t.Run(name, func(t *testing.T) {
			server := shared.startInstance(t, func(settings *config.Server) { settings.CORSOrigins = origins })

			preflight := server.newClient(t).withHeader("Origin", "https://other.example").send("OPTIONS", "/outbox", nil)

			assert.Empty(t, preflight.header.Get("Access-Control-Allow-Origin"))
		})
	}
}
