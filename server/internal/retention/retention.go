// Package retention erases personal data once it is older than Period.
package retention

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/internal/clock"
	"akuhire/server/internal/db"
)

const (
	// Period is also stated in docs/rules.md and on the app's privacy page.
	Period = 90 * 24 * time.Hour
	// A batch is one statement, so these bound the time for which a row stays locked.
	batchSize     = 1000
	pingBatchSize = 10_000
)

// Dependencies are the arguments of NewService.
type Dependencies struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
}

// Service is safe for concurrent use.
type Service struct {
	Dependencies
	queries *db.Queries
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, queries: db.New(dependencies.Pool)}
}

// EraseExpiredData takes one batch from each table in turn, so that a backlog in one delays no
// other. It leaves a locked row to the next run.
func (s *Service) EraseExpiredData(ctx context.Context) error {
	cutoff := s.Clock.Now().Add(-Period)
	for {
		pingCount, pingErr := s.queries.DeleteExpiredPings(ctx, db.DeleteExpiredPingsParams{Cutoff: cutoff, RowLimit: pingBatchSize})
		requestCount, requestErr := s.queries.EraseExpiredRequests(ctx, db.EraseExpiredRequestsParams{Cutoff: cutoff, RowLimit: batchSize})
		tripCount, tripErr := s.queries.AnonymiseExpiredTrips(ctx, db.AnonymiseExpiredTripsParams{Cutoff: cutoff, RowLimit: batchSize})
		alertCount, alertErr := s.queries.AnonymiseExpiredSosAlerts(ctx, db.AnonymiseExpiredSosAlertsParams{Cutoff: cutoff, RowLimit: batchSize})
		if err := errors.Join(pingErr, requestErr, tripErr, alertErr); err != nil {
			return fmt.Errorf("erase expired data: %w", err)
		}
		if pingCount < pingBatchSize && max(requestCount, tripCount, alertCount) < batchSize {
			return nil
		}
	}
}
