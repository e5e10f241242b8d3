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
	"akuhire/server/internal/routing"
	"akuhire/server/internal/settings"
)

// Dependencies are the collaborators of a Service.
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
	pool        *pgxpool.Pool
	queries     *db.Queries
	clock       clock.Clock
	publisher   events.Publisher
	settings    *settings.Service
	routing     *routing.Service
	logger      *slog.Logger
	presence    *presence
	pingWriter  *pingWriter
	medianFares atomic.Pointer[[]db.ListMedianFaresRow]
}

// NewService returns a Service that gives every online driver a full presence timeout from now.
func NewService(dependencies Dependencies) *Service {
	service := &Service{
		pool:       dependencies.Pool,
		queries:    db.New(dependencies.Pool),
		clock:      dependencies.Clock,
		publisher:  dependencies.Publisher,
		settings:   dependencies.Settings,
		routing:    dependencies.Routing,
		logger:     dependencies.Logger,
		presence:   newPresence(dependencies.Clock.Now()),
		pingWriter: newPingWriter(db.New(dependencies.Pool)),
	}
	service.medianFares.Store(&[]db.ListMedianFaresRow{})
	return service
}
