package integration

import (
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/api"
)

func TestLoginReturnsTheUser(t *testing.T) {
	lead := shared.createLead(t)

	login := decodeBody[api.LoginResponse](lead.sendLogin(lead.user.Email, password))

	assertFields(t, login.User, object{"name": "Sam Okafor", "role": "lead", "active": true, "invitePending": false})
}

func TestMeReturnsTheUserOfTheToken(t *testing.T) {
	lead := shared.createLead(t)

	assert.Equal(t, lead.user, decodeBody[api.User](lead.get("/me")))
}

func TestLoginIgnoresCaseAndSpacesInTheEmail(t *testing.T) {
	lead := shared.createLead(t)

	signedIn := lead.logIn(" " + strings.ToUpper(lead.user.Email) + " ")

	assert.Equal(t, lead.user.ID, signedIn.user.ID)
}

func TestLoginGivesOneAnswerForEveryWrongCredential(t *testing.T) {
	lead := shared.createLead(t)
	removed := lead.addMember("installer")
	lead.removeMember(removed.user.ID).requireStatus(204)
	testCases := map[string]struct{ email, password string }{
		"wrong password":       {lead.user.Email, "not the password"},
		"password with spaces": {lead.user.Email, " " + password + " "},
		"unknown email":        {generateEmail(), password},
		"pending invite":       {lead.inviteMember(generateEmail(), "installer").user.Email, password},
		"removed member":       {removed.user.Email, password},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			refused := shared.newClient(t).sendLogin(testCase.email, testCase.password).requireStatus(401)

			assert.JSONEq(t, `{"code": "invalid_credentials", "message": "the email or the password is wrong"}`, refused.body)
		})
	}
}

func TestLoginRefusesBytesPastTheBcryptLimit(t *testing.T) {
	lead := shared.createLead(t)
	longestPassword := strings.Repeat("a", 72)
	lead.setPassword(lead.requestResetToken(), longestPassword).requireStatus(204)

	lead.sendLogin(lead.user.Email, longestPassword+"b").requireError(401, "invalid_credentials")
}

func TestSessionLastsNinetyDays(t *testing.T) {
	claims := parseClaims(t, shared.createLead(t).token)

	assert.WithinDuration(t, time.Now().Add(90*24*time.Hour), claims.ExpiresAt.Time, time.Minute)
}

func TestExpiredSessionIsRefused(t *testing.T) {
	lead := shared.createLead(t)
	shared.executeSQL(t, `UPDATE sessions SET expires_at = now() WHERE user_id = $1`, lead.user.ID)

	lead.get("/me").requireError(401, "unauthorized")
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	testCases := map[string]struct {
		method jwt.SigningMethod
		key    any
	}{
		"another secret": {jwt.SigningMethodHS256, []byte("another secret")},
		"no signature":   {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			lead := shared.createLead(t)
			token, err := jwt.NewWithClaims(testCase.method, parseClaims(t, lead.token)).SignedString(testCase.key)
			require.NoError(t, err)

			lead.withToken(token).get("/me").requireError(401, "unauthorized")
		})
	}
}

func TestLogoutLeavesTheUsersOtherSessions(t *testing.T) {
	firstPhone := shared.createLead(t)
	secondPhone := firstPhone.logIn(firstPhone.user.Email)

	firstPhone.post("/auth/logout", nil).requireStatus(204)

	secondPhone.get("/me").requireStatus(200)
}

func parseClaims(t *testing.T, token string) (claims jwt.RegisteredClaims) {
	t.Helper()
	_, _, err := jwt.NewParser().ParseUnverified(token, &claims)
	require.NoError(t, err)
	return claims
}
