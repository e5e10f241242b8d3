package routing

import (
	"context"
	"slices"
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/api"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/settings"
)

// Dependencies are the arguments of NewService.
type Dependencies struct {
	Pool      *pgxpool.Pool
	Clock     clock.Clock
	Publisher events.Publisher
	Settings  *settings.Service
	Router    Router
}

// Service computes routes with the operator's road closures and duration factor applied.
type Service struct {
	queries   *db.Queries
	router    Router
	settings  *settings.Service
	clock     clock.Clock
	publisher events.Publisher

	closuresMutex sync.Mutex
	// closures mirrors the table, of which this process is the only writer. It is nil until loaded.
	closures []api.RoadClosure
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		queries:   db.New(dependencies.Pool),
		router:    dependencies.Router,
		settings:  dependencies.Settings,
		clock:     dependencies.Clock,
		publisher: dependencies.Publisher,
	}
}

// ComputeRoute returns a route around the active closures. A closure that contains an endpoint is
// ignored, because the driver has to enter or leave it.
func (s *Service) ComputeRoute(ctx context.Context, query Query) (api.Route, error) {
	closures, err := s.ListRoadClosures(ctx)
	if err != nil {
		return api.Route{}, err
	}
	closures = slices.DeleteFunc(closures, func(closure api.RoadClosure) bool {
		return containsLocation(closure, query.From) || containsLocation(closure, query.To)
	})
	route, err := s.router.ComputeRoute(ctx, query, closures)
	if err != nil {
		return api.Route{}, err
	}
	route.DurationMin *= s.settings.GetSettings().DurationFactor
	return route, nil
}
