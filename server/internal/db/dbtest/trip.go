package dbtest

import (
	"cmp"
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/db"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/pricing"
)

const (
	pickupDriveDuration = 4 * time.Minute
	boardingDuration    = time.Minute
	noShowWaitDuration  = 6 * time.Minute
)

// The default stops of a Trip.
var (
	Pickup  = api.Stop{Lat: 7.36512, Lng: 80.61734, Label: "Akurana Grand Mosque"}
	Dropoff = api.Stop{Lat: 7.38123, Lng: 80.61456, Label: "Ziya Hospital"}
)

// Trip describes a finished trip to insert. Only DriverID is required: the default is a tuk trip of
// 3 km and 10 minutes for Rs. 500 at 10%, completed at the initial time of the fake clock.
type Trip struct {
	DriverID              uuid.UUID
	EndedAt               time.Time
	IsCancelled           bool // By the passenger, or with IsNoShow by the driver.
	IsNoShow              bool
	FareLkr               int
	CommissionBasisPoints int
	VehicleType           api.VehicleType
	Passenger             api.Passenger
	Pickup, Dropoff       api.Stop
	Polyline              string
	DistanceKm            float64
	DurationMin           float64
	PickupDistanceKm      float64
}

// insertFinishedTripSQL inserts a trip as it is after one update. The production query inserts an
// active trip, which fails while the driver has another one.
const insertFinishedTripSQL = `
	WITH request AS (UPDATE requests SET status = 'assigned' WHERE id = @request_id RETURNING *)
	INSERT INTO trips (
		request_id, vehicle_type, passenger_first_name, contact_phone, is_passenger_verified,
		pickup_lat, pickup_lng, pickup_label, dropoff_lat, dropoff_lng, dropoff_label,
		distance_km, duration_min, route_polyline, pickup_distance_km, version,
		driver_id, state, cancelled_by, cancel_reason, fare_lkr, commission_basis_points, commission_lkr, net_lkr,
		accepted_at, arrived_at, wait_started_at, started_at, ended_at
	)
	SELECT
		id, vehicle_type, passenger_first_name, contact_phone, is_passenger_verified,
		pickup_lat, pickup_lng, pickup_label, dropoff_lat, dropoff_lng, dropoff_label,
		distance_km, duration_min, polyline, @pickup_distance_km, 2,
		@driver_id, @state, @cancelled_by, @cancel_reason, @fare_lkr, @basis_points, @commission_lkr, @net_lkr,
		@accepted_at, @arrived_at, @arrived_at, @started_at, @ended_at
	FROM request
	RETURNING id`

// InsertTrip calls SeedTrip, and fails the test on an error.
func InsertTrip(t testing.TB, pool *pgxpool.Pool, trip Trip) db.Trip {
	t.Helper()
	row, err := SeedTrip(t.Context(), pool, trip)
	require.NoError(t, err)
	return row
}

// SeedTrip inserts a finished trip and its request.
func SeedTrip(ctx context.Context, connection db.DBTX, trip Trip) (db.Trip, error) {
	trip.applyDefaults()
	queries, outcome := db.New(connection), trip.getOutcome()
	acceptedAt := outcome.arrivedAt.Add(-pickupDriveDuration)
	request, err := queries.InsertRequest(ctx, trip.getRequest(acceptedAt))
	if err != nil {
		return db.Trip{}, err
	}
	var tripID uuid.UUID
	err = connection.QueryRow(ctx, insertFinishedTripSQL, pgx.StrictNamedArgs{
		"request_id":         request.ID,
		"pickup_distance_km": trip.PickupDistanceKm,
		"driver_id":          trip.DriverID,
		"state":              outcome.state,
		"cancelled_by":       outcome.cancelledBy,
		"cancel_reason":      outcome.cancelReason,
		"fare_lkr":           trip.FareLkr,
		"basis_points":       trip.CommissionBasisPoints,
		"commission_lkr":     outcome.commissionLkr,
		"net_lkr":            outcome.netLkr,
		"accepted_at":        acceptedAt,
		"arrived_at":         outcome.arrivedAt,
		"started_at":         outcome.startedAt,
		"ended_at":           trip.EndedAt,
	}).Scan(&tripID)
	if err != nil {
		return db.Trip{}, err
	}
	return queries.GetTrip(ctx, tripID)
}

func (t *Trip) applyDefaults() {
	t.EndedAt = cmp.Or(t.EndedAt, clocktest.NewFakeClock().Now())
	t.FareLkr = cmp.Or(t.FareLkr, 500)
	t.CommissionBasisPoints = cmp.Or(t.CommissionBasisPoints, 1000)
	t.VehicleType = cmp.Or(t.VehicleType, api.VehicleTypeTuk)
	t.Passenger = cmp.Or(t.Passenger, api.Passenger{FirstName: "Fathima", Phone: "+94710000000"})
	t.Pickup, t.Dropoff = cmp.Or(t.Pickup, Pickup), cmp.Or(t.Dropoff, Dropoff)
	straightLine := []api.Location{{Lat: t.Pickup.Lat, Lng: t.Pickup.Lng}, {Lat: t.Dropoff.Lat, Lng: t.Dropoff.Lng}}
	t.Polyline = cmp.Or(t.Polyline, geo.EncodePolyline(straightLine))
	t.DistanceKm, t.DurationMin = cmp.Or(t.DistanceKm, 3), cmp.Or(t.DurationMin, 10)
}

// tripOutcome holds the values in which completed and cancelled trips differ.
type tripOutcome struct {
	state                 api.TripState
	cancelledBy           *api.CancelledBy
	cancelReason          *api.CancelReason
	commissionLkr, netLkr int
	arrivedAt             time.Time
	startedAt             *time.Time
}

func (t *Trip) getOutcome() tripOutcome {
	if t.IsCancelled {
		outcome := tripOutcome{
			state: api.TripStateCancelled, cancelledBy: new(api.CancelledByPassenger), arrivedAt: t.EndedAt.Add(-noShowWaitDuration),
		}
		if t.IsNoShow {
			outcome.cancelledBy, outcome.cancelReason = new(api.CancelledByDriver), new(api.CancelReasonPassengerNoShow)
		}
		return outcome
	}
	startedAt := t.EndedAt.Add(-time.Duration(t.DurationMin*60) * time.Second)
	outcome := tripOutcome{state: api.TripStateCompleted, arrivedAt: startedAt.Add(-boardingDuration), startedAt: &startedAt}
	outcome.commissionLkr, outcome.netLkr = pricing.SplitFare(t.FareLkr, t.CommissionBasisPoints)
	return outcome
}

func (t *Trip) getRequest(createdAt time.Time) db.InsertRequestParams {
	return db.InsertRequestParams{
		ID:                 uuid.New(),
		VehicleType:        t.VehicleType,
		PassengerFirstName: t.Passenger.FirstName,
		PassengerPhone:     t.Passenger.Phone,
		ContactPhone:       t.Passenger.Phone,
		PickupLat:          t.Pickup.Lat,
		PickupLng:          t.Pickup.Lng,
		PickupLabel:        t.Pickup.Label,
		DropoffLat:         t.Dropoff.Lat,
		DropoffLng:         t.Dropoff.Lng,
		DropoffLabel:       t.Dropoff.Label,
		DistanceKm:         t.DistanceKm,
		DurationMin:        t.DurationMin,
		Polyline:           t.Polyline,
		MinFareLkr:         t.FareLkr,
		MaxFareLkr:         t.FareLkr,
		DefaultFareLkr:     t.FareLkr,
		CreatedAt:          createdAt,
		ExpiresAt:          createdAt.Add(90 * time.Second),
	}
}
