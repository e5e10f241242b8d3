package main

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/pricing"
)

const (
	pickupDriveDuration = 4 * time.Minute
	boardingDuration    = time.Minute
	noShowWaitDuration  = 6 * time.Minute
)

// pastTrip is a finished trip that has not been inserted yet.
type pastTrip struct {
	endedAt          time.Time
	cancelledBy      *api.CancelledBy
	passenger        api.Passenger
	pickup, dropoff  api.Stop
	route            api.Route
	pickupDistanceKm float64
	suggestedFare    api.SuggestedFare
	fareLkr          int
}

// insertPastTripSQL inserts a trip in its final state. The production query inserts an active trip,
// which fails while the driver has another one.
const insertPastTripSQL = `
	WITH request AS (UPDATE requests SET status = 'assigned' WHERE id = @request_id RETURNING *)
	INSERT INTO trips (
		request_id, vehicle_type, passenger_first_name, contact_phone, is_passenger_verified,
		pickup_lat, pickup_lng, pickup_label, dropoff_lat, dropoff_lng, dropoff_label,
		distance_km, duration_min, route_polyline, pickup_distance_km,
		driver_id, state, cancelled_by, cancel_reason, fare_lkr, commission_basis_points, commission_lkr, net_lkr,
		accepted_at, arrived_at, wait_started_at, started_at, ended_at
	)
	SELECT
		id, vehicle_type, passenger_first_name, contact_phone, is_passenger_verified,
		pickup_lat, pickup_lng, pickup_label, dropoff_lat, dropoff_lng, dropoff_label,
		distance_km, duration_min, polyline, @pickup_distance_km,
		@driver_id, @state, @cancelled_by, @cancel_reason, @fare_lkr, @basis_points, @commission_lkr, @net_lkr,
		@accepted_at, @arrived_at, @arrived_at, @started_at, @ended_at
	FROM request`

// tripOutcome holds the values in which completed and cancelled trips differ.
type tripOutcome struct {
	state                 api.TripState
	cancelReason          *api.CancelReason
	commissionLkr, netLkr int
	arrivedAt             time.Time
	startedAt             *time.Time
}

func insertPastTrip(ctx context.Context, tx pgx.Tx, driver api.Driver, basisPoints int, trip pastTrip) error {
	outcome := trip.getOutcome(basisPoints)
	acceptedAt := outcome.arrivedAt.Add(-pickupDriveDuration)
	request, err := db.New(tx).InsertRequest(ctx, trip.getRequest(driver.VehicleType, acceptedAt))
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, insertPastTripSQL, pgx.StrictNamedArgs{
		"request_id":         request.ID,
		"pickup_distance_km": trip.pickupDistanceKm,
		"driver_id":          driver.ID,
		"state":              outcome.state,
		"cancelled_by":       trip.cancelledBy,
		"cancel_reason":      outcome.cancelReason,
		"fare_lkr":           trip.fareLkr,
		"basis_points":       basisPoints,
		"commission_lkr":     outcome.commissionLkr,
		"net_lkr":            outcome.netLkr,
		"accepted_at":        acceptedAt,
		"arrived_at":         outcome.arrivedAt,
		"started_at":         outcome.startedAt,
		"ended_at":           trip.endedAt,
	})
	return err
}

func (t pastTrip) getOutcome(basisPoints int) tripOutcome {
	if t.cancelledBy != nil {
		outcome := tripOutcome{state: api.TripStateCancelled, arrivedAt: t.endedAt.Add(-noShowWaitDuration)}
		if *t.cancelledBy == api.CancelledByDriver {
			outcome.cancelReason = new(api.CancelReasonPassengerNoShow)
		}
		return outcome
	}
	startedAt := t.endedAt.Add(-time.Duration(t.route.DurationMin*60) * time.Second)
	outcome := tripOutcome{state: api.TripStateCompleted, arrivedAt: startedAt.Add(-boardingDuration), startedAt: &startedAt}
	outcome.commissionLkr, outcome.netLkr = pricing.SplitFare(t.fareLkr, basisPoints)
	return outcome
}

func (t pastTrip) getRequest(vehicleType api.VehicleType, acceptedAt time.Time) db.InsertRequestParams {
	return db.InsertRequestParams{
		ID:                 uuid.New(),
		VehicleType:        vehicleType,
		PassengerFirstName: t.passenger.FirstName,
		PassengerPhone:     t.passenger.Phone,
		ContactPhone:       t.passenger.Phone,
		PickupLat:          t.pickup.Lat,
		PickupLng:          t.pickup.Lng,
		PickupLabel:        t.pickup.Label,
		DropoffLat:         t.dropoff.Lat,
		DropoffLng:         t.dropoff.Lng,
		DropoffLabel:       t.dropoff.Label,
		DistanceKm:         t.route.DistanceKm,
		DurationMin:        t.route.DurationMin,
		Polyline:           t.route.Polyline,
		MinFareLkr:         t.suggestedFare.MinLkr,
		MaxFareLkr:         t.suggestedFare.MaxLkr,
		DefaultFareLkr:     t.suggestedFare.DefaultLkr,
		CreatedAt:          acceptedAt.Add(-30 * time.Second),
		ExpiresAt:          acceptedAt.Add(time.Minute),
	}
}
