package main

import (
	"context"
	"errors"
	"sync/atomic"
	"time"

	"akuhire/server/dev/devapi"
	"akuhire/server/internal/clock"
)

const maxClockAdvanceSeconds = 24 * 60 * 60

// offsetClock runs at the speed of base, and ahead of it by the time that tests have skipped.
type offsetClock struct {
	base   clock.Clock
	offset atomic.Int64
}

func (c *offsetClock) Now() time.Time {
	return c.base.Now().Add(time.Duration(c.offset.Load()))
}

// advanceClock also runs the sweeps, which would otherwise notice the new time only seconds later.
func (s *server) advanceClock(ctx context.Context, options devapi.DurationOptions) error {
	if err := validateRange("seconds", options.Seconds, 0, maxClockAdvanceSeconds); err != nil {
		return err
	}
	s.clock.offset.Add(int64(options.Seconds) * int64(time.Second))
	return errors.Join(s.app.Dispatch.ExpireRequests(ctx), s.app.Dispatch.ExpirePresence(ctx))
}
