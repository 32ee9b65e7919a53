// Package ratelimit limits attempts per key with token buckets in memory.
package ratelimit

import (
	"fmt"
	"maps"
	"sync"
	"time"

	"golang.org/x/time/rate"
)

// Limiter holds one token bucket per key.
type Limiter struct {
	burst  int
	period time.Duration

	mutex    sync.Mutex
	buckets  map[string]*rate.Limiter
	prunedAt time.Time
}

// NewLimiter allows each key burst attempts at once, and restores them evenly
// over period.
func NewLimiter(burst int, period time.Duration) *Limiter {
	return &Limiter{burst: burst, period: period, buckets: map[string]*rate.Limiter{}}
}

// Quota names one key's bucket in a Limiter.
type Quota struct {
	limiter *Limiter
	key     string
}

// For returns the quota of key.
func (l *Limiter) For(key string) Quota {
	return Quota{limiter: l, key: key}
}

// ExceededError reports an exhausted quota.
type ExceededError struct {
	RetryAfter time.Duration
}

func (e *ExceededError) Error() string {
	return fmt.Sprintf("too many attempts; retry after %s", e.RetryAfter.Round(time.Second))
}

// Reserve takes one attempt from every quota, or from none if one is exhausted.
// The caller calls refund for an attempt that turns out not to count.
func Reserve(quotas ...Quota) (refund func(), err error) {
	now := time.Now()
	var reservations []*rate.Reservation
	refund = func() {
		for _, reservation := range reservations {
			// A reservation can be cancelled only as of the time it was due.
			reservation.CancelAt(now)
		}
	}
	for _, quota := range quotas {
		reservation, err := quota.limiter.reserveToken(quota.key, now)
		if err != nil {
			refund()
			return nil, err
		}
		reservations = append(reservations, reservation)
	}
	return refund, nil
}

func (l *Limiter) reserveToken(key string, now time.Time) (*rate.Reservation, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.pruneBuckets(now)

	refillInterval := l.period / time.Duration(l.burst)
	bucket := l.buckets[key]
	if bucket == nil {
		bucket = rate.NewLimiter(rate.Every(refillInterval), l.burst)
		l.buckets[key] = bucket
	}
	if deficit := 1 - bucket.TokensAt(now); deficit > 0 {
		return nil, &ExceededError{RetryAfter: time.Duration(deficit * float64(refillInterval))}
	}
	return bucket.ReserveN(now, 1), nil
}

// pruneBuckets bounds memory: a full bucket is the same as a new one.
func (l *Limiter) pruneBuckets(now time.Time) {
	if now.Sub(l.prunedAt) < l.period {
		return
	}
	l.prunedAt = now
	maps.DeleteFunc(l.buckets, func(_ string, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(l.burst)
	})
}
