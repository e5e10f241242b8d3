package dispatch_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/events"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/routing"
	"akuhire/server/internal/routing/routingtest"
)

func TestRoutingFailureGivesTheStraightLineTimes1Point7(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.router.SetError(assert.AnError)

	f.createRequest()

	actual := f.getLastEvent(driverID, events.RequestNew).(api.RideRequest)
	assert.True(t, actual.IsApproximate)
	assert.InDelta(t, 5.1, actual.DistanceKm, 0.001)
	assert.InDelta(t, 13.9, actual.DurationMin, 0.1)
	assert.Equal(t, geo.EncodePolyline([]api.Location{pickup, dropoff}), actual.Polyline)
}

// fakeSingleRoadRouter has no way round any closure.
type fakeSingleRoadRouter struct {
	routingtest.FakeRouter
}

func (r *fakeSingleRoadRouter) ComputeRoute(ctx context.Context, query routing.Query, closures []api.RoadClosure) (api.Route, error) {
	if len(closures) > 0 {
		return api.Route{}, apperror.New(api.ErrorCodeNoRoute, "the only road is closed")
	}
	return r.FakeRouter.ComputeRoute(ctx, query, closures)
}

func TestRequestWithNoWayRoundAClosureKeepsItsRoadRoute(t *testing.T) {
	f := newFixture(t)
	f.startService(&fakeSingleRoadRouter{}, f.publisher)
	_, err := f.service.Routing.CreateRoadClosure(t.Context(), api.CreateRoadClosureBody{
		Location: locateFromPickup(1000), RadiusM: 50, Label: "Flood", ExpiresAt: f.clock.Now().Add(time.Hour),
	})
	require.NoError(t, err)

	actual := f.createRequest()

	assert.False(t, actual.IsApproximate)
	assert.InDelta(t, 3, actual.DistanceKm, 0.01)
}

// fakeStalledRouter times out at once and records how long the caller would have waited.
type fakeStalledRouter struct {
	timeout time.Duration
}

func (r *fakeStalledRouter) ComputeRoute(ctx context.Context, _ routing.Query, _ []api.RoadClosure) (api.Route, error) {
	deadline, _ := ctx.Deadline()
	r.timeout = time.Until(deadline)
	return api.Route{}, context.DeadlineExceeded
}

func TestRoutingStallDelaysARequestByAtMostOneSecond(t *testing.T) {
	f := newFixture(t)
	router := &fakeStalledRouter{}
	f.startService(router, f.publisher)

	actual := f.createRequest()

	assert.True(t, actual.IsApproximate)
	assert.LessOrEqual(t, router.timeout.Abs(), time.Second)
}
