package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"akuhire/server/internal/apperror"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/ratelimit"
)

func TestCallSucceedsExactlyAfterTheStatedWait(t *testing.T) {
	clock := clocktest.New()
	limiter := ratelimit.New[string](ratelimit.Limit{PerSecond: 0.25, Burst: 1}, clock)
	require.NoError(t, limiter.TakeToken("key"))
	var refusal *apperror.Error
	require.ErrorAs(t, limiter.TakeToken("key"), &refusal)

	clock.Advance(time.Duration(*refusal.RetryAfterSeconds-1) * time.Second)
	require.Error(t, limiter.TakeToken("key"))
	clock.Advance(time.Second)
	require.NoError(t, limiter.TakeToken("key"))
}
