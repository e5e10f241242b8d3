package dispatch

import (
	"context"
	"fmt"
	"time"

	"akuhire/server/api"
	"akuhire/server/internal/db"
)

const (
	medianFarePeriod         = 30 * 24 * time.Hour
	medianFareMinTripCount   = 10
	medianFareMinDriverCount = 3
)

// RefreshMedianFares recomputes the in-memory table from which new requests take medianFareLkr.
func (s *Service) RefreshMedianFares(ctx context.Context) error {
	rows, err := s.queries.ListMedianFares(ctx, db.ListMedianFaresParams{
		Since:          s.Clock.Now().Add(-medianFarePeriod),
		MinTripCount:   medianFareMinTripCount,
		MinDriverCount: medianFareMinDriverCount,
	})
	if err != nil {
		return fmt.Errorf("list median fares: %w", err)
	}
	s.medianFares.Store(&rows)
	return nil
}

// findMedianFare returns nil if there are too few similar trips.
func (s *Service) findMedianFare(vehicleType api.VehicleType, distanceKm float64) *int {
	for _, row := range *s.medianFares.Load() {
		if row.VehicleType == vehicleType && row.MinDistanceKm <= distanceKm && distanceKm < row.MaxDistanceKm {
			return &row.FareLkr
		}
	}
	return nil
}
