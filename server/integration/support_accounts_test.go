package integration

import (
	"crypto/rand"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"amptap/server/api"
	"amptap/server/internal/auth"
	"amptap/server/internal/team"
)

const (
	password    = "correct horse battery"
	newPassword = "a different password"
)

var linkPattern = regexp.MustCompile(regexp.QuoteMeta(publicURL+"/set-password?token=") + `(\w+)`)

func generateEmail() string {
	return strings.ToLower(rand.Text()) + "@firm.example"
}

func extractToken(t testing.TB, text string) string {
	t.Helper()
	match := linkPattern.FindStringSubmatch(text)
	require.NotNil(t, match, "no link in %q", text)
	return match[1]
}

// createLead creates a company and returns its signed-in lead.
func (i *instance) createLead(t testing.TB) client {
	t.Helper()
	return i.createNamedLead(t, "Northside Electrical", "Sam Okafor")
}

func (i *instance) createNamedLead(t testing.TB, companyName, leadName string) client {
	t.Helper()
	lead, err := team.NewService(i.pool, nil).CreateCompany(t.Context(), companyName, generateEmail())
	require.NoError(t, err)
	link, err := auth.CreateLink(t.Context(), i.pool, publicURL, lead)
	require.NoError(t, err)
	return i.newClient(t).acceptInvite(invite{user: lead, token: extractToken(t, link)}, leadName)
}

type invite struct {
	user  api.User
	token string
}

func (c client) sendInvite(email, role string) response {
	c.t.Helper()
	return c.post("/team/invite", object{"email": email, "role": role})
}

func (c client) inviteMember(email, role string) invite {
	c.t.Helper()
	user := decodeBody[api.User](c.sendInvite(email, role))
	return invite{user: user, token: extractToken(c.t, c.instance.waitForLatestEmail(c.t, user.Email).Text)}
}

func (c client) acceptInvite(accepted invite, name string) client {
	c.t.Helper()
	c.post("/auth/password", object{"token": accepted.token, "password": password, "name": name}).requireStatus(204)
	return c.logIn(accepted.user.Email)
}

// addMember returns a new signed-in member of the lead's company.
func (c client) addMember(role string) client {
	c.t.Helper()
	return c.instance.newClient(c.t).acceptInvite(c.inviteMember(generateEmail(), role), "Priya Raman")
}

func (c client) sendLogin(email, password string) response {
	c.t.Helper()
	return c.post("/auth/login", object{"email": email, "password": password})
}

// logIn returns a copy of the client with a new session.
func (c client) logIn(email string) client {
	c.t.Helper()
	login := decodeBody[api.LoginResponse](c.sendLogin(email, password))
	c.user = login.User
	return c.withToken(login.Token)
}

func (c client) sendReset(email string) response {
	c.t.Helper()
	return c.post("/auth/reset", object{"email": email})
}

// requestResetToken returns the token that a reset emails to the client's user.
func (c client) requestResetToken() string {
	c.t.Helper()
	c.sendReset(c.user.Email).requireStatus(204)
	return extractToken(c.t, c.instance.waitForLatestEmail(c.t, c.user.Email).Text)
}

func (c client) setPassword(token, password string) response {
	c.t.Helper()
	return c.post("/auth/password", object{"token": token, "password": password})
}

func (c client) changeRole(memberID, role string) response {
	c.t.Helper()
	return c.send(http.MethodPatch, "/team/"+memberID, object{"role": role})
}

func (c client) removeMember(memberID string) response {
	c.t.Helper()
	return c.send(http.MethodDelete, "/team/"+memberID, nil)
}
