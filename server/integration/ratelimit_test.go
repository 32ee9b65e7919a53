package integration

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"amptap/server/internal/config"
)

func (c client) failLogins(email string, count int) {
	c.t.Helper()
	for range count {
		c.sendLogin(email, "wrong password").requireStatus(401)
	}
}

func TestEleventhLoginAfterTenFailuresIsLimited(t *testing.T) {
	lead := shared.createLead(t)
	lead.failLogins(lead.user.Email, 10)

	lead.sendLogin(lead.user.Email, password).requireError(429, "rate_limited")
}

func TestConcurrentFailedLoginsDoNotExceedTheLimit(t *testing.T) {
	caller, email := shared.newClient(t), generateEmail()
	failLogin := func() response { return caller.sendLogin(email, "wrong password") }

	statuses := sendConcurrently(slices.Repeat([]func() response{failLogin}, 30)...)

	assert.Equal(t, slices.Concat(slices.Repeat([]int{401}, 10), slices.Repeat([]int{429}, 20)), statuses)
}

func TestSuccessfulLoginsAreNotCounted(t *testing.T) {
	lead := shared.createLead(t)
	logIn := func() response { return lead.sendLogin(lead.user.Email, password) }

	// In groups, so that no login waits for its turn until the request times out.
	var statuses []int
	for range 6 {
		statuses = append(statuses, sendConcurrently(slices.Repeat([]func() response{logIn}, 20)...)...)
	}

	assert.Equal(t, slices.Repeat([]int{200}, 120), statuses)
}

func TestFailedLoginsDoNotLimitATeammateAtTheSameAddress(t *testing.T) {
	lead := shared.createLead(t)
	lead.failLogins(generateEmail(), 10)

	lead.sendLogin(lead.user.Email, password).requireStatus(200)
}

func TestFailedLoginsFromOneAddressDoNotLimitTheAccountsOwner(t *testing.T) {
	lead := shared.createLead(t)
	shared.newClient(t).failLogins(lead.user.Email, 10)

	lead.sendLogin(lead.user.Email, password).requireStatus(200)
}

// countFailuresUntilLimited returns how many logins fail before the first 429.
// A large quota refills every few seconds, so a slow run counts a few more.
func countFailuresUntilLimited(failLogin func() response) (failureCount int) {
	for failureCount < 200 && failLogin().status != 429 {
		failureCount++
	}
	return failureCount
}

func TestFailedLoginsAreLimitedPerEmailAcrossAddresses(t *testing.T) {
	email := generateEmail()

	failureCount := countFailuresUntilLimited(func() response { return shared.newClient(t).sendLogin(email, password) })

	assert.InDelta(t, 50, failureCount, 5)
}

func TestFailedLoginsAreLimitedPerAddressAcrossEmails(t *testing.T) {
	caller := shared.newClient(t)

	failureCount := countFailuresUntilLimited(func() response { return caller.sendLogin(generateEmail(), password) })

	assert.InDelta(t, 100, failureCount, 5)
}

func TestForwardedHeaderDoesNotChangeTheLimitedAddress(t *testing.T) {
	testCases := map[string]struct {
		trustedProxies            config.List
		firstHeader, secondHeader string
	}{
		"without a trusted proxy":          {nil, "192.0.2.1", "192.0.2.2"},
		"before the trusted proxy's entry": {config.List{"127.0.0.1"}, "192.0.2.1, 198.51.100.7", "192.0.2.2, 198.51.100.7"},
		"within one IPv6 network":          {config.List{"127.0.0.1"}, "2001:db8::1", "2001:db8::2"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			server := shared.startInstance(t, func(settings *config.Server) { settings.TrustedProxies = testCase.trustedProxies })
			caller, email := server.newClient(t), generateEmail()
			caller.withHeader("X-Forwarded-For", testCase.firstHeader).failLogins(email, 10)

			caller.withHeader("X-Forwarded-For", testCase.secondHeader).sendLogin(email, password).requireError(429, "rate_limited")
		})
	}
}

func TestResetsAreLimitedPerEmail(t *testing.T) {
	email := generateEmail()
	for range 5 {
		shared.newClient(t).sendReset(email).requireStatus(204)
	}

	shared.newClient(t).sendReset(email).requireError(429, "rate_limited")
}

func TestResetsAreLimitedPerAddress(t *testing.T) {
	caller := shared.newClient(t)
	for range 30 {
		caller.sendReset(generateEmail()).requireStatus(204)
	}

	caller.sendReset(generateEmail()).requireError(429, "rate_limited")
}

func TestInvitesAreLimitedPerRecipient(t *testing.T) {
	lead, email := shared.createLead(t), generateEmail()
	for range 5 {
		lead.sendInvite(email, "installer").requireStatus(200)
	}

	lead.sendInvite(email, "installer").requireError(429, "rate_limited")
}

func TestInvitesAreLimitedPerCompany(t *testing.T) {
	lead := shared.createLead(t)
	for range 50 {
		lead.sendInvite(generateEmail(), "installer").requireStatus(200)
	}

	lead.sendInvite(generateEmail(), "installer").requireError(429, "rate_limited")
}
