package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/internal/db"
)

// An old trip's rows are on pages of their own, so anonymising it writes about 20 kB of write-ahead
// log, and every other commit waits for that log's flush. These limits keep each flush short.
const (
	tripsPerBatch = 10
	batchesPerRun = 25
)

// AnonymiseQueuedTrips anonymises some of the remaining trips of one deleted account.
func (s *Service) AnonymiseQueuedTrips(ctx context.Context) error {
	driverID, err := s.queries.GetDriverIDWithQueuedAnonymisation(ctx)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("find queued anonymisation: %w", err)
	}
	return s.anonymiseTrips(ctx, driverID)
}

// tryAnonymiseTrips follows a commit, so a failure is only logged; the scheduler retries.
func (s *Service) tryAnonymiseTrips(ctx context.Context, driverID uuid.UUID) {
	if err := s.anonymiseTrips(ctx, driverID); err != nil {
		slog.ErrorContext(ctx, "anonymise trips", "error", err)
	}
}

func (s *Service) anonymiseTrips(ctx context.Context, driverID uuid.UUID) error {
	for range batchesPerRun {
		tripCount, err := s.anonymiseBatch(ctx, driverID)
		if err != nil {
			return fmt.Errorf("anonymise trips of driver %s: %w", driverID, err)
		}
		if tripCount < tripsPerBatch {
			break
		}
	}
	return nil
}

func (s *Service) anonymiseBatch(ctx context.Context, driverID uuid.UUID) (tripCount int64, err error) {
	err = s.Dispatch.RunAccountTransaction(ctx, driverID, func(queries *db.Queries) error {
		// Without this lock, a completion by the operator could write back a route that it had read.
		if err := queries.LockDriverRecord(ctx, driverID); err != nil {
			return err
		}
		tripCount, err = queries.AnonymiseQueuedTrips(ctx, db.AnonymiseQueuedTripsParams{DriverID: driverID, RowLimit: tripsPerBatch})
		return err
	})
	return tripCount, err
}
