// Package dbtest inserts rows for tests that do not exercise the operations which create them.
package dbtest

import (
	"cmp"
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

// The stops of every inserted trip.
var (
	Pickup  = api.Stop{Lat: 7.36512, Lng: 80.61734, Label: "Akurana Grand Mosque"}
	Dropoff = api.Stop{Lat: 7.38123, Lng: 80.61456, Label: "Ziya Hospital"}
)

// Driver describes a row to insert. The zero value is an approved, offline tuk driver with a new ID.
type Driver struct {
	ID          uuid.UUID
	Status      api.DriverStatus // A blocked driver has an indefinite block by the operator.
	VehicleType api.VehicleType
}

// InsertDriver inserts a driver without an account.
func InsertDriver(t testing.TB, pool *pgxpool.Pool, driver Driver) db.Driver {
	t.Helper()
	id := cmp.Or(driver.ID, uuid.New())
	var blockKind *api.BlockKind
	if driver.Status == api.DriverStatusBlocked {
		blockKind = new(api.BlockKindOperator)
	}
	_, err := pool.Exec(t.Context(), `
		INSERT INTO drivers (
			id, phone, name, vehicle_type, plate, plate_key, photo_id, status, block_kind, created_at, submitted_at
		) VALUES (
			@id, '+94770000000', 'Mohamed Rizwan', @vehicle_type, 'CP QA-4821', 'QA-4821', gen_random_uuid(),
			@status, @block_kind, @now, @now
		)`,
		pgx.NamedArgs{
			"id":           id,
			"vehicle_type": cmp.Or(driver.VehicleType, api.VehicleTypeTuk),
			"status":       cmp.Or(driver.Status, api.DriverStatusApproved),
			"block_kind":   blockKind,
			"now":          clocktest.New().Now(),
		})
	require.NoError(t, err)
	row, err := db.New(pool).GetDriver(t.Context(), id)
	require.NoError(t, err)
	return row
}

// Trip describes a finished trip to insert. Only DriverID is required: the default is a tuk trip of
// 3 km for Rs. 500 at 10%, completed at the initial time of clocktest.New.
type Trip struct {
	DriverID              uuid.UUID
	EndedAt               time.Time
	IsCancelled           bool // By the passenger.
	FareLkr               int
	CommissionBasisPoints int
	VehicleType           api.VehicleType
	DistanceKm            float64
	PickupDistanceKm      float64
}

// InsertTrip inserts a finished trip and its request.
func InsertTrip(t testing.TB, pool *pgxpool.Pool, trip Trip) db.Trip {
	t.Helper()
	queries := db.New(pool)
	endedAt := cmp.Or(trip.EndedAt, clocktest.New().Now())
	acceptedAt := endedAt.Add(-15 * time.Minute)
	params := db.InsertTripParams{
		RequestID:             insertAssignedRequest(t, queries, trip, acceptedAt),
		DriverID:              trip.DriverID,
		FareLkr:               cmp.Or(trip.FareLkr, 500),
		CommissionBasisPoints: cmp.Or(trip.CommissionBasisPoints, 1000),
		AcceptedAt:            acceptedAt,
	}
	params.CommissionLkr, params.NetLkr = pricing.SplitFare(params.FareLkr, params.CommissionBasisPoints)
	row, err := queries.InsertTrip(t.Context(), params)
	require.NoError(t, err)

	update := db.UpdateTripParams{
		ID:               row.ID,
		DistanceKm:       row.DistanceKm,
		PickupDistanceKm: trip.PickupDistanceKm,
		DurationMin:      row.DurationMin,
		RoutePolyline:    row.RoutePolyline,
		ArrivedAt:        new(acceptedAt.Add(4 * time.Minute)),
		EndedAt:          &endedAt,
	}
	if trip.IsCancelled {
		update.State, update.CancelledBy = api.TripStateCancelled, new(api.CancelledByPassenger)
	} else {
		update.State, update.StartedAt = api.TripStateCompleted, new(acceptedAt.Add(5*time.Minute))
		update.CommissionLkr, update.NetLkr = row.CommissionLkr, row.NetLkr
	}
	row, err = queries.UpdateTrip(t.Context(), update)
	require.NoError(t, err)
	return row
}

func insertAssignedRequest(t testing.TB, queries *db.Queries, trip Trip, createdAt time.Time) uuid.UUID {
	t.Helper()
	path := []api.Location{{Lat: Pickup.Lat, Lng: Pickup.Lng}, {Lat: Dropoff.Lat, Lng: Dropoff.Lng}}
	request, err := queries.InsertRequest(t.Context(), db.InsertRequestParams{
		ID:                 uuid.New(),
		VehicleType:        cmp.Or(trip.VehicleType, api.VehicleTypeTuk),
		PassengerFirstName: "Fathima",
		PassengerPhone:     "+94710000000",
		ContactPhone:       "+94710000000",
		PickupLat:          Pickup.Lat,
		PickupLng:          Pickup.Lng,
		PickupLabel:        Pickup.Label,
		DropoffLat:         Dropoff.Lat,
		DropoffLng:         Dropoff.Lng,
		DropoffLabel:       Dropoff.Label,
		DistanceKm:         cmp.Or(trip.DistanceKm, 3),
		DurationMin:        10,
		Polyline:           geo.EncodePolyline(path),
		MinFareLkr:         272,
		MaxFareLkr:         442,
		DefaultFareLkr:     340,
		CreatedAt:          createdAt,
		ExpiresAt:          createdAt.Add(90 * time.Second),
	})
	require.NoError(t, err)
	err = queries.SetRequestStatus(t.Context(), db.SetRequestStatusParams{ID: request.ID, Status: api.RequestStatusAssigned})
	require.NoError(t, err)
	return request.ID
}
