package ratelimit

import (
	"maps"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func requireAllowed(t *testing.T, quotas ...Quota) (refund func()) {
	t.Helper()
	refund, err := Reserve(quotas...)
	require.NoError(t, err)
	return refund
}

func TestExhaustedQuotaSaysWhenToRetry(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		quota := NewLimiter(2, time.Minute).For("key")
		requireAllowed(t, quota)
		requireAllowed(t, quota)

		_, err := Reserve(quota)

		assert.Equal(t, &ExceededError{RetryAfter: 30 * time.Second}, err)
	})
}

func TestQuotaIsRestoredOverItsPeriod(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		quota := NewLimiter(1, time.Minute).For("key")
		requireAllowed(t, quota)

		time.Sleep(time.Minute) // on synctest's fake clock

		requireAllowed(t, quota)
	})
}

func TestKeysHaveSeparateQuotas(t *testing.T) {
	limiter := NewLimiter(1, time.Hour)
	requireAllowed(t, limiter.For("first"))

	requireAllowed(t, limiter.For("second"))
}

func TestLaterRefundRestoresTheAttempt(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		quota := NewLimiter(1, time.Hour).For("key")
		refund := requireAllowed(t, quota)
		time.Sleep(time.Second) // on synctest's fake clock

		refund()

		requireAllowed(t, quota)
	})
}

func TestRefusedAttemptTakesNothingFromOtherQuotas(t *testing.T) {
	limiter := NewLimiter(1, time.Hour)
	requireAllowed(t, limiter.For("exhausted"))

	_, err := Reserve(limiter.For("available"), limiter.For("exhausted"))

	require.Error(t, err)
	requireAllowed(t, limiter.For("available"))
}

func TestIdleKeysAreDeleted(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		limiter := NewLimiter(1, time.Minute)
		requireAllowed(t, limiter.For("idle"))
		time.Sleep(time.Minute) // on synctest's fake clock

		requireAllowed(t, limiter.For("active"))

		assert.Equal(t, []string{"active"}, slices.Collect(maps.Keys(limiter.buckets)))
	})
}
