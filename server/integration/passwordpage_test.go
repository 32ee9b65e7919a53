package integration

import (
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func (c client) submitPasswordPage(token, name, password string) response {
	c.t.Helper()
	form := url.Values{"name": {name}, "password": {password}}
	// Browsers send this Origin from a page whose referrer policy is no-referrer.
	return c.withHeader("Origin", "null").withHeader("Content-Type", "application/x-www-form-urlencoded").
		sendText(http.MethodPost, "/set-password?token="+token, form.Encode())
}

func TestInvitePageAsksForAName(t *testing.T) {
	lead := shared.createLead(t)

	page := lead.get("/set-password?token=" + lead.inviteMember(generateEmail(), "installer").token).requireStatus(200)

	assert.Contains(t, page.body, "<h1>Join Northside Electrical</h1>")
	assert.Contains(t, page.body, "Your name")
}

func TestResetPageAsksForNoName(t *testing.T) {
	lead := shared.createLead(t)

	page := lead.get("/set-password?token=" + lead.requestResetToken()).requireStatus(200)

	assert.Contains(t, page.body, "<h1>Reset your password</h1>")
	assert.NotContains(t, page.body, "Your name")
}

func TestOpeningThePageLeavesTheLinkValid(t *testing.T) {
	lead := shared.createLead(t)
	token := lead.requestResetToken()

	lead.get("/set-password?token=" + token).requireStatus(200)

	lead.setPassword(token, newPassword).requireStatus(204)
}

func TestPageCompletesAnInvite(t *testing.T) {
	invited := shared.createLead(t).inviteMember(generateEmail(), "installer")
	browser := shared.newClient(t)

	page := browser.submitPasswordPage(invited.token, " Tomás Ortega ", password).requireStatus(200)

	assert.Contains(t, page.body, "<h1>Password set</h1>")
	assert.Equal(t, "Tomás Ortega", browser.logIn(invited.user.Email).user.Name)
}

func TestPageCompletesAReset(t *testing.T) {
	lead := shared.createLead(t)

	lead.submitPasswordPage(lead.requestResetToken(), "", newPassword).requireStatus(200)

	lead.sendLogin(lead.user.Email, newPassword).requireStatus(200)
}

func TestPageExplainsARefusedField(t *testing.T) {
	testCases := map[string]struct{ name, password, expectedMessage string }{
		"short password":  {"Mei Lin", "short", "Too short. Use at least 10 characters"},
		"long password":   {"Mei Lin", strings.Repeat("a", 73), "Too long. Use up to 72 characters"},
		"blank name":      {"  ", password, "Enter your name"},
		"long name":       {strings.Repeat("a", 101), password, "Use a name of up to 100 characters"},
		"name in Latin-1": {"Tom\xe1s", password, "Use a name of up to 100 characters"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			lead := shared.createLead(t)
			token := lead.inviteMember(generateEmail(), "installer").token

			page := lead.submitPasswordPage(token, testCase.name, testCase.password).requireStatus(422)

			assert.Contains(t, page.body, testCase.expectedMessage)
		})
	}
}

func TestRefusedPageRepeatsTheNameButNotThePassword(t *testing.T) {
	lead := shared.createLead(t)

	page := lead.submitPasswordPage(lead.inviteMember(generateEmail(), "installer").token, "Mei Lin", "tiny-pw")

	assert.Contains(t, page.body, `value="Mei Lin"`)
	assert.NotContains(t, page.body, "tiny-pw")
}

func TestPageExplainsAnInvalidLink(t *testing.T) {
	for _, query := range []string{"", "?token=unknown", "?token=%00%ff"} {
		t.Run(query, func(t *testing.T) {
			page := shared.newClient(t).get("/set-password" + query).requireStatus(400)

			assert.Contains(t, page.body, "This link has expired or was already used")
		})
	}
}

func TestPageShowsMarkupInANameAsText(t *testing.T) {
	lead := shared.createNamedLead(t, "<b>O'Neil & Sons</b>", "Sam Okafor")

	page := lead.get("/set-password?token=" + lead.inviteMember(generateEmail(), "installer").token)

	assert.Contains(t, page.body, "Join &lt;b&gt;O&#39;Neil &amp; Sons&lt;/b&gt;")
}

func TestPageKeepsItsURLFromOtherSites(t *testing.T) {
	lead := shared.createLead(t)

	page := lead.get("/set-password?token=" + lead.requestResetToken())

	assert.Equal(t, "no-referrer", page.header.Get("Referrer-Policy"))
	assert.Contains(t, page.header.Get("Content-Security-Policy"), "default-src 'self'")
}

func TestEveryAssetOfThePageIsServed(t *testing.T) {
	lead := shared.createLead(t)
	sources := lead.get("/set-password?token="+lead.requestResetToken()).body + lead.get("/assets/page.css").body

	references := regexp.MustCompile(`(?:"assets/|url\()([\w.-]+)`).FindAllStringSubmatch(sources, -1)

	require.NotEmpty(t, references)
	for _, reference := range references {
		assert.Equal(t, 200, lead.get("/assets/"+reference[1]).status, reference[1])
	}
}
