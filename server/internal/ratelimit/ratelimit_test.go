package ratelimit_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"akuhire/server/internal/apperror"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/ratelimit"
)

func TestCallSucceedsExactlyAfterTheStatedWait(t *testing.T) {
	clock := clocktest.NewFakeClock()
	limiter := ratelimit.NewLimiter[string](ratelimit.Limit{PerSecond: 0.25, Burst: 1}, clock)
	require.NoError(t, limiter.TakeToken("key"))
	var apiErr *apperror.Error
	require.ErrorAs(t, limiter.TakeToken("key"), &apiErr)

	clock.Advance(time.Duration(*apiErr.RetryAfterSeconds-1) * time.Second)
	require.Error(t, limiter.TakeToken("key"))
	clock.Advance(time.Second)
	require.NoError(t, limiter.TakeToken("key"))
}

func TestCallWaitsWhileItsDriverHasNoFreeSlot(t *testing.T) {
	limiter, driverID := ratelimit.NewConcurrencyLimiter(1), uuid.New()

	err := limiter.RunInSlot(t.Context(), driverID, func() error {
		ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
		defer cancel()
		return limiter.RunInSlot(ctx, driverID, func() error { return nil })
	})

	require.ErrorIs(t, err, context.DeadlineExceeded)
}
