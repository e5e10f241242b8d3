package app_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/app"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/routing"
)

func TestScheduleExpiresRequests(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driverSocket := server.connectSocket(t, server.createOnlineDriver(t, driverPhone).token)
	request := server.createRequest(t)

	server.clock.Set(request.ExpiresAt)

	expected := api.ClosedRequest{ID: request.ID, Status: api.RequestStatusExpired}
	require.Equal(t, expected, waitForEvent[api.ClosedRequest](t, driverSocket, "request:closed"))
}

// Every job runs once at the start, and stop waits for those runs.
func TestScheduleLeavesNoOverdueRow(t *testing.T) {
	t.Parallel()
	overdueRowSets := []string{
		"requests WHERE status = 'open'", "drivers WHERE status = 'blocked'",
		"trips WHERE contact_phone <> ''", "pings", "sign_in_codes", "code_sends", "flagged_phone_hashes", "orphaned_photos",
		"queued_anonymisations",
	}
	countRows := func(pool *pgxpool.Pool, rowSet string) (rowCount int) {
		require.NoError(t, pool.QueryRow(t.Context(), "SELECT count(*) FROM "+rowSet).Scan(&rowCount))
		return rowCount
	}
	server := startServer(t, func(dependencies *app.Dependencies) {
		restoreRelease(t, dependencies)
		_, err := dependencies.Pool.Exec(t.Context(), `
			UPDATE drivers SET blocked_until = last_blocked_at;
			INSERT INTO queued_anonymisations SELECT driver_id, id FROM trips WHERE ended_at IS NOT NULL LIMIT 1`)
		require.NoError(t, err)
		dependencies.Clock.(*clocktest.FakeClock).Advance(365 * 24 * time.Hour)
		for _, rowSet := range overdueRowSets {
			require.Positive(t, countRows(dependencies.Pool, rowSet), rowSet)
		}
	})

	require.NoError(t, server.stop())

	for _, rowSet := range overdueRowSets {
		assert.Zero(t, countRows(server.Pool, rowSet), rowSet)
	}
}

func TestScheduleComputesMedianFares(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(dependencies *app.Dependencies) {
		for range 10 {
			driver := dbtest.InsertDriver(t, dependencies.Pool, dbtest.Driver{})
			dbtest.InsertTrip(t, dependencies.Pool, dbtest.Trip{DriverID: driver.ID, DistanceKm: 1.5, FareLkr: 260})
		}
	})
	server.callAPI(t, operatorKey, "PUT", "/operator/passenger-verification", object{"phone": passengerPhone, "isVerified": true})
	require.NoError(t, server.stop())

	actual, err := server.Dispatch.CreateRequest(t.Context(), newRequestBody())

	require.NoError(t, err)
	require.Equal(t, new(260), actual.MedianFareLkr)
}

// fakeRecoveringRouter fails until isAvailable is set, and then starts every route at roadLocation.
type fakeRecoveringRouter struct{ isAvailable atomic.Bool }

var roadLocation = api.Location{Lat: 7.35255, Lng: 80.6201}

func (r *fakeRecoveringRouter) ComputeRoute(context.Context, routing.Query, []api.RoadClosure) (api.Route, error) {
	if !r.isAvailable.Load() {
		return api.Route{}, apperror.New(api.ErrorCodeRoutingUnavailable, "the routing engine is unavailable")
	}
	return api.Route{Polyline: geo.EncodePolyline([]api.Location{roadLocation})}, nil
}

func TestScheduleFindsTheRoadLocationAfterARoutingOutage(t *testing.T) {
	t.Parallel()
	router := &fakeRecoveringRouter{}
	server := startServer(t, func(dependencies *app.Dependencies) { dependencies.Router = router })
	driver := server.createOnlineDriver(t, driverPhone)
	driverSocket := server.connectSocket(t, driver.token)
	server.createTrip(t, driver)

	router.isAvailable.Store(true)

	require.Equal(t, &roadLocation, waitForEvent[api.Trip](t, driverSocket, "trip:update").PickupRoadLocation)
}

func TestFailedJobIsLogged(t *testing.T) {
	t.Parallel()
	server := startServer(t, func(dependencies *app.Dependencies) {
		_, err := dependencies.Pool.Exec(t.Context(), "DROP TABLE orphaned_photos")
		require.NoError(t, err)
	})

	require.NoError(t, server.stop())

	require.Contains(t, server.log.String(), `"msg":"job failed","name":"delete_orphaned_photos"`)
}
