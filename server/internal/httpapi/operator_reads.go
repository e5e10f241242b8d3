package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"golang.org/x/sync/semaphore"

	"akuhire/server/api"
)

// newOperatorReadLimiter runs the operator's reads one at a time. A back office that loads many lists
// at once would otherwise occupy the pool and the cores that drivers need. The response is written
// after the middleware returns, so a slow client delays no other read.
func newOperatorReadLimiter() api.StrictMiddlewareFunc {
	slot := semaphore.NewWeighted(1)
	return func(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
		return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
			if strings.HasPrefix(r.Pattern, "GET /operator/") {
				if err := slot.Acquire(ctx, 1); err != nil {
					return nil, fmt.Errorf("wait for an earlier operator read: %w", err)
				}
				defer slot.Release(1)
			}
			return next(ctx, w, r, request)
		}
	}
}
