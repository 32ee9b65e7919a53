package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/api"
)

func TestInviteEmailNamesTheCompanyAndTheInviter(t *testing.T) {
	invited := shared.createLead(t).inviteMember(generateEmail(), "installer")

	email := shared.waitForLatestEmail(t, invited.user.Email)

	assert.Equal(t, "Join Northside Electrical on Amptap", email.Subject)
	assert.Contains(t, email.Text, "Sam Okafor invited you")
}

func TestResetEmailHasTheLinkInTextAndHTML(t *testing.T) {
	lead := shared.createLead(t)
	lead.sendReset(lead.user.Email).requireStatus(204)

	email := shared.waitForLatestEmail(t, lead.user.Email)

	assert.Equal(t, "Reset your Amptap password", email.Subject)
	assert.Equal(t, extractToken(t, email.Text), extractToken(t, email.HTML))
}

func TestResetOfAPendingMemberSendsTheInviteAgain(t *testing.T) {
	invited := shared.createLead(t).inviteMember(generateEmail(), "installer")

	shared.newClient(t).sendReset(invited.user.Email).requireStatus(204)

	emails := shared.waitForEmails(t, invited.user.Email)
	require.Len(t, emails, 2)
	assert.Equal(t, "Join Northside Electrical on Amptap", emails[1].Subject)
}

func TestEmailShowsMarkupInANameAsText(t *testing.T) {
	lead := shared.createNamedLead(t, "<b>O'Neil & Sons</b>", "Sam Okafor")

	email := shared.waitForLatestEmail(t, lead.inviteMember(generateEmail(), "installer").user.Email)

	assert.Contains(t, email.Text, "<b>O'Neil & Sons</b>")
	assert.Contains(t, email.HTML, "&lt;b&gt;O&#39;Neil &amp; Sons&lt;/b&gt;")
	assert.NotContains(t, email.HTML, "<b>")
}

func TestLineBreakInANameAddsNoEmailHeader(t *testing.T) {
	lead := shared.createNamedLead(t, "Müller\r\nX-Injected: yes", "Sam Okafor")

	email := shared.waitForLatestEmail(t, lead.inviteMember(generateEmail(), "installer").user.Email)

	assert.Equal(t, "Join Müller X-Injected: yes on Amptap", email.Subject)
	assert.False(t, email.Header.Has("X-Injected"))
}

// inviteDuringSMTPOutage returns an invited user whose first email has failed.
func inviteDuringSMTPOutage(lead client) api.User {
	lead.t.Helper()
	server := lead.instance
	server.smtp.IsRefusing.Store(true)
	defer server.smtp.IsRefusing.Store(false)

	invited := decodeBody[api.User](lead.sendInvite(generateEmail(), "installer"))
	waitUntil(lead.t, func() bool {
		return server.countRows(lead.t, "mail_queue WHERE attempt_count = 1 AND next_attempt_at <= now() + '10s'") == 1
	})
	// However slowly the test runs, only retryEmailsNow causes another attempt.
	server.executeSQL(lead.t, `UPDATE mail_queue SET next_attempt_at = 'infinity'`)
	return invited
}

// retryEmailsNow makes every email due and starts an instance, which runs the
// scheduled jobs at once.
func (e *environment) retryEmailsNow(t *testing.T) {
	t.Helper()
	e.executeSQL(t, `UPDATE mail_queue SET next_attempt_at = now()`)
	e.startInstance(t)
}

func TestInviteSurvivesAnSMTPOutage(t *testing.T) {
	server := startIsolatedInstance(t)
	invited := inviteDuringSMTPOutage(server.createLead(t))

	server.retryEmailsNow(t)

	assert.Len(t, server.waitForEmails(t, invited.Email), 1)
}

func TestInviteWithdrawnDuringAnSMTPOutageIsNotSent(t *testing.T) {
	server := startIsolatedInstance(t)
	lead := server.createLead(t)
	invited := inviteDuringSMTPOutage(lead)
	lead.removeMember(invited.ID).requireStatus(204)

	server.retryEmailsNow(t)

	assert.Empty(t, server.waitForEmails(t, invited.Email))
}

func TestSMTPFailureIsLoggedWithoutTheRecipient(t *testing.T) {
	server := startIsolatedInstance(t)

	invited := inviteDuringSMTPOutage(server.createLead(t))

	assert.Contains(t, server.logs.String(), "cannot deliver to [recipient]")
	assert.NotContains(t, server.logs.String(), invited.Email)
}
