// Package account manages a driver's registration and profile, sign-out and deletion.
package account

import (
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/internal/auth"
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
	// vehicleTypes caches api.VehicleType by driver ID. An approved registration never changes.
	vehicleTypes sync.Map
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies: dependencies,
		queries:      db.New(dependencies.Pool),
	}
}
