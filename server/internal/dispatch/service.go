// Package dispatch implements requests, bids, trips, availability and blocks. They share invariants,
// so they share one package and one locking scheme, which transaction.go describes.
package dispatch

import (
	"log/slog"
	"sync/atomic"

	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/internal/clock"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/ratelimit"
	"akuhire/server/internal/routing"
	"akuhire/server/internal/settings"
)

// Dependencies are the arguments of NewService.
type Dependencies struct {
	Pool      *pgxpool.Pool
	Clock     clock.Clock
	Publisher events.Publisher
	Settings  *settings.Service
	Routing   *routing.Service
	Logger    *slog.Logger
}

// Service is safe for concurrent use. Presence is held in memory, so one process runs one Service.
type Service struct {
	Dependencies
	queries     *db.Queries
	presence    *presence
	medianFares atomic.Pointer[[]db.ListMedianFaresRow]
	// connectionLimiter gives the writes for one driver one pooled connection. Otherwise retries that
	// wait for that driver's row would occupy the whole pool.
	connectionLimiter *ratelimit.ConcurrencyLimiter
}

// NewService returns a Service that gives every online driver a full presence timeout from now.
func NewService(dependencies Dependencies) *Service {
	service := &Service{
		Dependencies:      dependencies,
		queries:           db.New(dependencies.Pool),
		presence:          newPresence(dependencies.Clock.Now()),
		connectionLimiter: ratelimit.NewConcurrencyLimiter(1),
	}
	service.medianFares.Store(&[]db.ListMedianFaresRow{})
	return service
}
