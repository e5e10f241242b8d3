package harness

import (
	"context"
	"errors"
	"time"

	"golang.org/x/sync/errgroup"
)

const pollInterval = 20 * time.Millisecond

// ErrWaitTimeout is the error of WaitUntil if the condition stayed false.
var ErrWaitTimeout = errors.New("condition was not met within the timeout")

// WaitUntil polls isMet until it returns true or an error.
func WaitUntil(ctx context.Context, timeout time.Duration, isMet func() (bool, error)) error {
	for deadline := time.Now().Add(timeout); time.Now().Before(deadline); {
		if ok, err := isMet(); ok || err != nil {
			return err
		}
		if err := Sleep(ctx, pollInterval); err != nil {
			return err
		}
	}
	return ErrWaitTimeout
}

// Sleep returns early, with the cause, if ctx is done.
func Sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
		return context.Cause(ctx)
	case <-time.After(duration):
		return nil
	}
}

// RunConcurrently calls operation for each index below count, at most limit calls at a time, and
// stops at the first error.
func RunConcurrently(limit, count int, operation func(index int) error) error {
	group, ctx := errgroup.WithContext(context.Background())
	group.SetLimit(limit)
	for index := 0; index < count && ctx.Err() == nil; index++ {
		group.Go(func() error { return operation(index) })
	}
	return group.Wait()
}
