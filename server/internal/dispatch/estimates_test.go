package dispatch_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/events"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/routing"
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
