package integration

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestResetReplacesThePassword(t *testing.T) {
	lead := shared.createLead(t)

	lead.setPassword(lead.requestResetToken(), newPassword).requireStatus(204)

	lead.sendLogin(lead.user.Email, newPassword).requireStatus(200)
	lead.sendLogin(lead.user.Email, password).requireStatus(401)
}

func TestResetRevokesTheUsersSessions(t *testing.T) {
	lead := shared.createLead(t)

	lead.setPassword(lead.requestResetToken(), newPassword).requireStatus(204)

	lead.get("/me").requireError(401, "unauthorized")
}

func TestResetRevokesTheUsersOtherLinks(t *testing.T) {
	lead := shared.createLead(t)
	firstToken, secondToken := lead.requestResetToken(), lead.requestResetToken()

	lead.setPassword(firstToken, newPassword).requireStatus(204)

	lead.setPassword(secondToken, newPassword).requireError(400, "invalid_token")
}

func TestResetKeepsTheName(t *testing.T) {
	lead := shared.createLead(t)

	signedIn := lead.acceptInvite(invite{user: lead.user, token: lead.requestResetToken()}, "Another Name")

	assert.Equal(t, "Sam Okafor", signedIn.user.Name)
}

func TestResetOfAnUnknownAddressSucceedsWithoutAnEmail(t *testing.T) {
	unknownEmail := generateEmail()

	shared.newClient(t).sendReset(unknownEmail).requireStatus(204)

	assert.Empty(t, shared.waitForEmails(t, unknownEmail))
}

func TestLinkWorksOnce(t *testing.T) {
	lead := shared.createLead(t)
	token := lead.requestResetToken()
	lead.setPassword(token, newPassword).requireStatus(204)

	lead.setPassword(token, password).requireError(400, "invalid_token")
}

func TestConcurrentUsesOfOneLinkLeaveOneWinner(t *testing.T) {
	lead := shared.createLead(t)
	token := lead.requestResetToken()
	useLink := func() response { return lead.setPassword(token, newPassword) }

	statuses := lead.raceRequests(useLink, useLink)

	assert.Equal(t, []int{204, 400}, statuses)
}

func TestLinkExpires(t *testing.T) {
	requestInviteToken := func(lead client) string { return lead.inviteMember(generateEmail(), "installer").token }
	testCases := map[string]struct {
		requestToken   func(client) string
		age            string
		expectedStatus int
	}{
		"reset within 1 hour":  {client.requestResetToken, "59 minutes", 204},
		"reset after 1 hour":   {client.requestResetToken, "1 hour", 400},
		"invite within 7 days": {requestInviteToken, "167 hours", 204},
		"invite after 7 days":  {requestInviteToken, "168 hours", 400},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			lead := shared.createLead(t)
			token := testCase.requestToken(lead)
			shared.executeSQL(t, `
				UPDATE password_tokens SET expires_at = expires_at - $2::interval WHERE token_hash = sha256($1)`,
				[]byte(token), testCase.age)

			lead.post("/auth/password", object{"token": token, "password": password, "name": "Mei Lin"}).
				requireStatus(testCase.expectedStatus)
		})
	}
}

func TestLinkIsStoredAsAHash(t *testing.T) {
	token := shared.createLead(t).requestResetToken()

	assert.Equal(t, 1, shared.countRows(t, "password_tokens WHERE token_hash = sha256($1)", []byte(token)))
}

func TestPasswordLength(t *testing.T) {
	testCases := map[string]struct {
		password       string
		expectedStatus int
	}{
		"9 characters":              {"123456789", 422},
		"9 characters in 18 bytes":  {strings.Repeat("é", 9), 422},
		"10 characters":             {"1234567890", 204},
		"72 bytes":                  {strings.Repeat("a", 72), 204},
		"73 bytes":                  {strings.Repeat("a", 73), 422},
		"19 characters in 76 bytes": {strings.Repeat("🔌", 19), 422},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			lead := shared.createLead(t)

			lead.setPassword(lead.requestResetToken(), testCase.password).requireStatus(testCase.expectedStatus)
		})
	}
}

func TestRefusedPasswordLeavesTheLinkValid(t *testing.T) {
	lead := shared.createLead(t)
	token := lead.requestResetToken()

	lead.setPassword(token, "short").requireFieldErrors("password")

	lead.setPassword(token, newPassword).requireStatus(204)
}

func TestAcceptingAnInviteRequiresAName(t *testing.T) {
	lead := shared.createLead(t)
	token := lead.inviteMember(generateEmail(), "installer").token

	lead.setPassword(token, password).requireFieldErrors("name")
}
