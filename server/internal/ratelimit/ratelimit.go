// Package ratelimit limits the rate and the concurrency of each caller's calls.
package ratelimit

import (
	"math"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/clock"
)

// maxKeyCount bounds a Limiter's memory. An evicted key starts again with a full bucket.
const maxKeyCount = 20_000

// Limit allows Burst calls at once and PerSecond calls on average.
type Limit struct {
	PerSecond float64
	Burst     int
}

// Limits holds the rate limits of both transports.
type Limits struct {
	// Address limits the calls that need no token, socket handshakes included, per client address.
	Address Limit
	// Driver limits the HTTP calls of one driver.
	Driver Limit
	// Socket limits the socket packets of one driver.
	Socket Limit
	// Upload limits one driver's registrations and profile changes, which decode photos.
	Upload Limit
	// Diagnostics limits one driver's error reports.
	Diagnostics Limit
}

// NewDefaultLimits returns the production limits.
func NewDefaultLimits() Limits {
	return Limits{
		// A carrier puts many drivers behind one address, and they all reconnect after a restart.
		Address:     Limit{PerSecond: 200, Burst: 5000},
		Driver:      Limit{PerSecond: 50, Burst: 200},
		Socket:      Limit{PerSecond: 50, Burst: 200},
		Upload:      Limit{PerSecond: 1.0 / 30, Burst: 30},
		Diagnostics: Limit{PerSecond: 1.0 / 60, Burst: 10},
	}
}

// Limiter applies one Limit to each key. It is safe for concurrent use.
type Limiter[Key comparable] struct {
	limit   Limit
	clock   clock.Clock
	buckets *lru.Cache[Key, *rate.Limiter]
}

// NewLimiter returns a Limiter in which every key starts with a full bucket.
func NewLimiter[Key comparable](limit Limit, clock clock.Clock) *Limiter[Key] {
	// lru.New fails only for a size below 1.
	buckets, _ := lru.New[Key, *rate.Limiter](maxKeyCount)
	return &Limiter[Key]{limit: limit, clock: clock, buckets: buckets}
}

// TakeToken counts one call for key, or returns a rate_limited error with the time to wait.
func (l *Limiter[Key]) TakeToken(key Key) error {
	now := l.clock.Now()
	bucket := l.getBucket(key)
	if bucket.AllowN(now, 1) {
		return nil
	}
	waitSeconds := max(1, int(math.Ceil((1-bucket.TokensAt(now))/l.limit.PerSecond)))
	err := apperror.New(api.ErrorCodeRateLimited, "rate limit exceeded; retry after %d s", waitSeconds)
	err.RetryAfterSeconds = &waitSeconds
	return err
}

func (l *Limiter[Key]) getBucket(key Key) *rate.Limiter {
	if bucket, ok := l.buckets.Get(key); ok {
		return bucket
	}
	bucket := rate.NewLimiter(rate.Limit(l.limit.PerSecond), l.limit.Burst)
	if concurrentBucket, ok, _ := l.buckets.PeekOrAdd(key, bucket); ok {
		return concurrentBucket
	}
	return bucket
}
