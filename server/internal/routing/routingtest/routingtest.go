// Package routingtest provides a Router that needs no road data.
package routingtest

import (
	"context"
	"sync"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/routing"
)

// speedKmh is Valhalla's average speed around Akurana.
const speedKmh = 38

// FakeRouter implements routing.Router with a straight line. Its zero value is ready to use, and
// it is safe for concurrent use.
type FakeRouter struct {
	mutex sync.Mutex
	err   error
}

// SetError makes ComputeRoute fail with err. A nil err restores it.
func (r *FakeRouter) SetError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.err = err
}

// ComputeRoute returns the straight line between the endpoints and ignores closures.
func (r *FakeRouter) ComputeRoute(_ context.Context, query routing.Query, _ []api.RoadClosure) (api.Route, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.err != nil {
		return api.Route{}, r.err
	}
	distanceM := geo.MeasureDistanceM(query.From, query.To)
	return api.Route{
		Polyline:    geo.EncodePolyline([]api.Location{query.From, query.To}),
		DistanceKm:  distanceM / 1000,
		DurationMin: distanceM / 1000 / speedKmh * 60,
		Steps: []api.RouteStep{
			{Maneuver: api.ManeuverDepart, Text: "Start", Lat: query.From.Lat, Lng: query.From.Lng, DistanceM: distanceM},
			{Maneuver: api.ManeuverArrive, Text: "Arrive", Lat: query.To.Lat, Lng: query.To.Lng, PolylineIndex: 1},
		},
	}, nil
}
