package dispatch

import (
	"context"
	"fmt"
	"time"

	"akuhire/server/internal/db"
)

const (
	pingRetention       = 90 * 24 * time.Hour
	pingDeleteBatchSize = 10_000
)

// DeleteExpiredPings deletes the pings older than pingRetention, in batches that stay within the
// statement timeout.
func (s *Service) DeleteExpiredPings(ctx context.Context) error {
	params := db.DeletePingsBeforeParams{Cutoff: s.Clock.Now().Add(-pingRetention), RowLimit: pingDeleteBatchSize}
	for {
		rowCount, err := s.queries.DeletePingsBefore(ctx, params)
		if err != nil {
			return fmt.Errorf("delete expired pings: %w", err)
		}
		if rowCount < pingDeleteBatchSize {
			return nil
		}
	}
}
