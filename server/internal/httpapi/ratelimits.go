package httpapi

import (
	"net/netip"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"

	"amptap/server/internal/ratelimit"
)

// maxConcurrentLogins is below the smallest login quota. A login holds an
// attempt until it succeeds, so more at once could refuse a correct password.
const maxConcurrentLogins = 8

// rateLimits does not count successful logins, so a whole team behind one
// NAT address can sign in freely. The strictest login limit is per email and
// address together, so one stranger cannot lock an account's owner out.
type rateLimits struct {
	concurrentLogins *semaphore.Weighted

	failedLoginsByAddress         *ratelimit.Limiter
	failedLoginsByEmailAndAddress *ratelimit.Limiter
	failedLoginsByEmail           *ratelimit.Limiter
	resetsByAddress               *ratelimit.Limiter
	resetsByEmail                 *ratelimit.Limiter
	invitesByCompany              *ratelimit.Limiter
	invitesByCompanyAndEmail      *ratelimit.Limiter
}

func newRateLimits() *rateLimits {
	return &rateLimits{
		concurrentLogins: semaphore.NewWeighted(maxConcurrentLogins),

		failedLoginsByAddress:         ratelimit.NewLimiter(100, 15*time.Minute),
		failedLoginsByEmailAndAddress: ratelimit.NewLimiter(10, 15*time.Minute),
		failedLoginsByEmail:           ratelimit.NewLimiter(50, 15*time.Minute),
		resetsByAddress:               ratelimit.NewLimiter(30, time.Hour),
		resetsByEmail:                 ratelimit.NewLimiter(5, time.Hour),
		invitesByCompany:              ratelimit.NewLimiter(50, time.Hour),
		invitesByCompanyAndEmail:      ratelimit.NewLimiter(5, time.Hour),
	}
}

// getClientAddress returns the client's IPv4 address or IPv6 /64 network, since
// one IPv6 subscriber holds every address in a /64.
func getClientAddress(c *gin.Context) string {
	address, _ := netip.ParseAddr(c.ClientIP()) // Unparsable addresses share one key.
	if address = address.Unmap(); address.Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return address.String()
}
