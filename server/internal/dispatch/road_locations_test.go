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

var roadEnd = locateFromPickup(190)

// fakeRoadEndRouter starts every route at roadEnd.
type fakeRoadEndRouter struct {
	isDropoffUnreachable bool
}

func (r fakeRoadEndRouter) ComputeRoute(ctx context.Context, query routing.Query, _ []api.RoadClosure) (api.Route, error) {
	if r.isDropoffUnreachable && query.To == dropoff {
		return api.Route{}, assert.AnError
	}
	query.From = roadEnd
	return new(routingtest.FakeRouter).ComputeRoute(ctx, query, nil)
}

func (f *fixture) arriveAtRoadEnd() api.Trip {
	f.startService(fakeRoadEndRouter{}, f.publisher)
	trip := f.addTrip()
	return f.applyCommand(trip, f.newCommandAt(roadEnd, trip, api.TripActionArrive))
}

func TestRequestAndTripHaveThePickupRoadLocation(t *testing.T) {
	f := newFixture(t)
	for _, router := range []fakeRoadEndRouter{{}, {isDropoffUnreachable: true}} {
		f.startService(router, f.publisher)

		actual := f.getRequestDetail(f.addTrip().RequestID)

		assert.Less(t, geo.MeasureDistanceM(roadEnd, *actual.Request.PickupRoadLocation), 1.0)
		assert.Equal(t, actual.Request.PickupRoadLocation, actual.Trip.PickupRoadLocation)
	}
}

func TestStartIsAcceptedNearThePinAndNearTheRoadLocation(t *testing.T) {
	f := newFixture(t)
	for _, distanceM := range []float64{-140, 190 + 140} {
		trip := f.arriveAtRoadEnd()

		assert.NoError(t, f.tryCommand(trip, f.newCommandAt(locateFromPickup(distanceM), trip, api.TripActionStart)))
	}
}

func TestNoShowIsAcceptedAtTheRoadLocation(t *testing.T) {
	f := newFixture(t)
	trip := f.arriveAtRoadEnd()
	command := f.newNoShowAfter(5*time.Minute, trip)
	command.Location = &roadEnd

	assert.NoError(t, f.tryCommand(trip, command))
}

// addTripWithoutRouting returns an arrived trip whose request was created during a routing outage.
func (f *fixture) addTripWithoutRouting() api.Trip {
	f.router.SetError(apperror.New(api.ErrorCodeRoutingUnavailable, "the routing engine is unavailable"))
	return f.addArrivedTrip()
}

func (f *fixture) resolveRoadLocations(router routing.Router) {
	f.startService(router, f.publisher)
	require.NoError(f.t, f.service.ResolveRoadLocations(f.t.Context()))
}

func TestStartIsAcceptedAtARoadLocationFoundAfterAnOutage(t *testing.T) {
	f := newFixture(t)
	trip := f.addTripWithoutRouting()

	f.resolveRoadLocations(fakeRoadEndRouter{})

	assert.NoError(t, f.tryCommand(trip, f.newCommandAt(roadEnd, trip, api.TripActionStart)))
}

func TestRoadLocationFoundAfterAnOutageReachesDriverAndPassenger(t *testing.T) {
	f := newFixture(t)
	trip := f.addTripWithoutRouting()

	f.resolveRoadLocations(fakeRoadEndRouter{})

	actual := f.getLastEvent(trip.DriverID, events.TripUpdate).(api.Trip).PickupRoadLocation
	assert.Less(t, geo.MeasureDistanceM(roadEnd, *actual), 1.0)
	assert.Equal(t, actual, f.getRequestDetail(trip.RequestID).Request.PickupRoadLocation)
}

func TestRoadLocationIsSavedOnce(t *testing.T) {
	f := newFixture(t)
	trip := f.addTripWithoutRouting()

	f.resolveRoadLocations(f.router)
	f.resolveRoadLocations(fakeRoadEndRouter{})
	f.resolveRoadLocations(fakeRoadEndRouter{})

	assert.Equal(t, trip.Version+1, f.reloadTrip(trip).Version)
}

func TestPickupWithoutARoadNearbyLeavesTheTripUnchanged(t *testing.T) {
	f := newFixture(t)
	expected := f.addTripWithoutRouting()
	f.router.SetError(apperror.New(api.ErrorCodeNoRoadNearby, "no road within 500 m of an endpoint"))

	f.resolveRoadLocations(f.router)

	assert.Equal(t, expected, f.reloadTrip(expected))
}
