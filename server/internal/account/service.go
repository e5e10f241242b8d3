// Package account manages a driver's registration and profile, sign-out and deletion.
package account

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/api"
	"akuhire/server/internal/auth"
	"akuhire/server/internal/cache"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/db"
	"akuhire/server/internal/dispatch"
	"akuhire/server/internal/events"
	"akuhire/server/internal/photo"
)

// Dependencies are the arguments of NewService.
type Dependencies struct {
	Pool      *pgxpool.Pool
	Clock     clock.Clock
	Publisher events.Publisher
	Auth      *auth.Service
	Dispatch  *dispatch.Service
	Photos    *photo.Store
}

// Service is safe for concurrent use.
type Service struct {
	Dependencies
	queries *db.Queries
	// vehicleTypes saves a query on every route.
	vehicleTypes *cache.Map[uuid.UUID, api.VehicleType]
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies: dependencies,
		queries:      db.New(dependencies.Pool),
		vehicleTypes: cache.NewMap[uuid.UUID, api.VehicleType](),
	}
}
