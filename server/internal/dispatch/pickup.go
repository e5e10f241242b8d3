package dispatch

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/geo"
)

const (
	pickupRadiusM = 150
	// pickupToleranceM covers the 0.7% by which geo's spherical distance can exceed the app's, so that
	// the server never rejects a command that the app accepted without signal.
	pickupToleranceM = 1.5
	// A driver has left once the pings are outside the radius by minDepartureMarginM, and by their own
	// accuracy, for minDepartureDuration. GPS noise is smaller or shorter.
	minDepartureMarginM  = 50.0
	minDepartureDuration = 10 * time.Second
)

func measurePinDistanceM(location api.Location, trip *db.Trip) float64 {
	return geo.MeasureDistanceM(location, api.Location{Lat: trip.PickupLat, Lng: trip.PickupLng})
}

// measurePickupDistanceM returns the distance to the pickup's pin or to its nearest point by road,
// whichever is shorter. The planned route starts at that point.
func measurePickupDistanceM(location api.Location, trip *db.Trip) float64 {
	distanceM := measurePinDistanceM(location, trip)
	if roadLocation := geo.DecodeFirstLocation(trip.RoutePolyline); roadLocation != nil {
		return min(distanceM, geo.MeasureDistanceM(location, *roadLocation))
	}
	return distanceM
}

func checkAtPickup(location *api.Location, trip *db.Trip) error {
	if location == nil {
		return apperror.NewForField(api.ErrorCodeLocationRequired, "location", "location is required for this command")
	}
	if measurePickupDistanceM(*location, trip) <= pickupRadiusM+pickupToleranceM {
		return nil
	}
	distanceM := measurePinDistanceM(*location, trip)
	err := apperror.NewForField(api.ErrorCodeTooFarFromPickup, "location",
		"location is %.0f m from the pickup; the limit is %d m", distanceM, pickupRadiusM)
	err.DistanceM = new(int(math.Round(distanceM)))
	return err
}

// updateWait starts or ends the no-show wait of the driver's trip, as pings require.
func (s *Service) updateWait(ctx context.Context, driverID uuid.UUID, pings []api.Ping) error {
	activeTrip, err := s.queries.GetActiveTrip(ctx, driverID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get active trip: %w", err)
	}
	// Most pings of a waiting driver change nothing, and need no lock.
	if !applyPingsToWait(&activeTrip, pings, s.Clock.Now()) {
		return nil
	}
	_, err = s.updateTrip(ctx, driverID, activeTrip.ID, func(tx *transaction, _ *db.Driver, trip *db.Trip) error {
		if !applyPingsToWait(trip, pings, tx.now) {
			return nil
		}
		return tx.saveTrip(ctx, trip)
	})
	return err
}

// applyPingsToWait takes pings oldest first, and reports whether they changed trip.
func applyPingsToWait(trip *db.Trip, pings []api.Ping, now time.Time) bool {
	if trip.State != api.TripStateArrived {
		return false
	}
	waitStartedAt, leftPickupAt := trip.WaitStartedAt, trip.LeftPickupAt
	for _, ping := range pings {
		ping.At = clampToNow(ping.At, now)
		lastChangedAt := *cmp.Or(trip.LeftPickupAt, trip.WaitStartedAt, trip.ArrivedAt)
		if geo.IsAccurate(ping) && !ping.At.Before(lastChangedAt) {
			applyPingToWait(trip, ping)
		}
	}
	return trip.WaitStartedAt != waitStartedAt || trip.LeftPickupAt != leftPickupAt
}

func applyPingToWait(trip *db.Trip, ping api.Ping) {
	outsideM := measurePickupDistanceM(api.Location{Lat: ping.Lat, Lng: ping.Lng}, trip) - pickupRadiusM - pickupToleranceM
	marginM := minDepartureMarginM
	if ping.AccuracyM != nil {
		marginM = max(marginM, *ping.AccuracyM)
	}
	switch {
	case trip.WaitStartedAt == nil:
		if outsideM <= 0 {
			trip.WaitStartedAt, trip.LeftPickupAt = &ping.At, nil
		}
	case outsideM <= marginM:
		trip.LeftPickupAt = nil
	case trip.LeftPickupAt == nil:
		trip.LeftPickupAt = &ping.At
	case ping.At.Sub(*trip.LeftPickupAt) >= minDepartureDuration:
		trip.WaitStartedAt = nil
	}
}
