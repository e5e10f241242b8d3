package dispatch

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/retention"
)

const (
	// maxClockSkew is how far ahead of the server's clock a valid ping can be.
	maxClockSkew = 15 * time.Minute
	// weekRollover is how early a receiver dates its fixes if it missed the GPS week number's overflow.
	weekRollover = 1024 * 7 * 24 * time.Hour
)

// RecordPings moves the driver to the latest accurate ping, and adds each ping of one of the driver's
// trips to that trip's track. Other pings are not stored. Invalid and repeated pings are skipped.
func (s *Service) RecordPings(ctx context.Context, driverID uuid.UUID, pings []api.Ping) error {
	now := s.Clock.Now()
	pings = selectValidPings(pings, now)
	if len(pings) == 0 {
		return nil
	}
	slices.SortStableFunc(pings, func(a, b api.Ping) int { return a.At.Compare(b.At) })

	state, err := s.storePings(ctx, driverID, pings, now)
	if err != nil {
		return err
	}
	// If either step fails, the app sends the batch again and storePings returns the same state.
	if state.HasArrivedTrip {
		if err := s.updateWait(ctx, driverID, pings); err != nil {
			return err
		}
	}
	if state.MockedFixCount >= mockedFixLimit {
		return s.blockForMockedFixes(ctx, driverID)
	}
	return nil
}

// selectValidPings also corrects the time of each ping that is one weekRollover early.
func selectValidPings(pings []api.Ping, now time.Time) []api.Ping {
	validPings := make([]api.Ping, 0, len(pings))
	for _, ping := range pings {
		if now.Sub(ping.At) > weekRollover/2 {
			ping.At = ping.At.Add(weekRollover)
		}
		if isValidPing(ping, now) {
			validPings = append(validPings, ping)
		}
	}
	return validPings
}

func isValidPing(ping api.Ping, now time.Time) bool {
	return geo.IsValidLocation(api.Location{Lat: ping.Lat, Lng: ping.Lng}) &&
		ping.At.After(now.Add(-retention.Period)) &&
		ping.At.Before(now.Add(maxClockSkew))
}

// storePings writes pings as one batch, without the dispatch lock, and returns the driver's state
// after the last of them.
func (s *Service) storePings(
	ctx context.Context, driverID uuid.UUID, pings []api.Ping, now time.Time,
) (db.RecordPingRow, error) {
	params := make([]db.RecordPingParams, len(pings))
	for index, ping := range pings {
		params[index] = db.RecordPingParams{
			DriverID:       driverID,
			TripID:         ping.TripID,
			Lat:            ping.Lat,
			Lng:            ping.Lng,
			Speed:          dropNegative(ping.Speed),
			AccuracyM:      dropNegative(ping.AccuracyM),
			IsAccurate:     geo.IsAccurate(ping),
			IsMocked:       ping.IsMocked != nil && *ping.IsMocked,
			RecordedAt:     ping.At,
			LocatedAt:      clampToNow(ping.At, now),
			MockedFixLimit: mockedFixLimit,
		}
	}

	var state db.RecordPingRow
	err := s.connectionLimiter.RunInSlot(ctx, driverID, func() error {
		var rowErr error
		results := s.queries.RecordPing(ctx, params)
		results.QueryRow(func(_ int, row db.RecordPingRow, err error) { state, rowErr = row, err })
		// Only Close reports a failed commit.
		return cmp.Or(results.Close(), rowErr)
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return state, newUnregisteredError()
	}
	if err != nil {
		return state, fmt.Errorf("record pings: %w", err)
	}
	return state, nil
}

// dropNegative treats a negative measurement as absent, which is how iOS reports an unknown one.
func dropNegative(value *float64) *float64 {
	if value != nil && *value < 0 {
		return nil
	}
	return value
}

func (s *Service) blockForMockedFixes(ctx context.Context, driverID uuid.UUID) error {
	return s.runDriverTransaction(ctx, driverID, sharedLock, func(tx *transaction, driver *db.Driver) error {
		// An unblock may have reset the count since the pings were stored.
		location, err := tx.queries.GetDriverLocation(ctx, driverID)
		if err != nil {
			return fmt.Errorf("get driver location: %w", err)
		}
		if location.MockedFixCount < mockedFixLimit {
			return nil
		}
		return tx.blockForIntegrity(ctx, driver, mockedFixBlockReason)
	})
}
