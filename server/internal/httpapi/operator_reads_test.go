package httpapi

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

// countRunningCalls starts twelve calls that block, and returns how many reached the handler.
func countRunningCalls(t *testing.T, pattern string) (runningCount int32) {
	synctest.Test(t, func(t *testing.T) {
		var startedCount atomic.Int32
		handle := newOperatorReadLimiter()(func(ctx context.Context, _ http.ResponseWriter, _ *http.Request, _ any) (any, error) {
			startedCount.Add(1)
			<-ctx.Done()
			return nil, ctx.Err()
		}, "")
		for range 12 {
			go func() { _, _ = handle(t.Context(), nil, &http.Request{Pattern: pattern}, nil) }()
		}
		synctest.Wait()
		runningCount = startedCount.Load()
	})
	return runningCount
}

func TestOperatorReadsRunOneAtATime(t *testing.T) {
	assert.EqualValues(t, 1, countRunningCalls(t, "GET /operator/trips"))
}

func TestDriverReadsRunConcurrently(t *testing.T) {
	assert.EqualValues(t, 12, countRunningCalls(t, "GET /me"))
}
