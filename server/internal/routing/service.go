package routing

import (
	"context"
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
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
	Dependencies
	queries *db.Queries

	closuresMutex sync.Mutex
	// closures mirrors the table, of which this process is the only writer. It is nil until loaded.
	closures []api.RoadClosure
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies: dependencies,
		queries:      db.New(dependencies.Pool),
	}
}

// ComputeRoute returns a route around the active closures.
func (s *Service) ComputeRoute(ctx context.Context, query Query) (api.Route, error) {
	closures, err := s.ListRoadClosures(ctx)
	if err != nil {
		return api.Route{}, err
	}
	route, err := s.Router.ComputeRoute(ctx, query, closures)
	if query.AllowClosedRoad && apperror.GetCode(err) == api.ErrorCodeNoRoute {
		route, err = s.Router.ComputeRoute(ctx, query, nil)
	}
	if err != nil {
		return api.Route{}, err
	}
	route.DurationMin *= s.Settings.GetSettings().DurationFactor
	return route, nil
}
