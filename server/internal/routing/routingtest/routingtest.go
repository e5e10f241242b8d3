// Package routingtest provides a Router that needs no road data.
package routingtest

import (
	"context"
	"slices"
	"sync"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/routing"
)

// speedKmh is Valhalla's average speed around Akurana.
const speedKmh = 38

// FakeRouter implements routing.Router without road data. Its zero value routes in a straight line.
// It is safe for concurrent use.
type FakeRouter struct {
	// Road runs from south to north. A route joins it in a straight line, and leaves it in one.
	Road []api.Location

	mutex sync.Mutex
	err   error
}

// SetError makes ComputeRoute fail with err. A nil err restores it.
func (r *FakeRouter) SetError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.err = err
}

// ComputeRoute implements routing.Router and ignores closures.
func (r *FakeRouter) ComputeRoute(_ context.Context, query routing.Query, _ []api.RoadClosure) (api.Route, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.err != nil {
		return api.Route{}, r.err
	}
	path := slices.Concat([]api.Location{query.From}, r.listRoadVertices(query.From, query.To), []api.Location{query.To})
	lastIndex := len(path) - 1

	steps := []api.RouteStep{{Maneuver: api.ManeuverDepart, Text: "Start"}}
	if lastIndex > 2 {
		entry, exit := getTurn(path, 1), getTurn(path, lastIndex-1)
		steps = append(steps,
			api.RouteStep{Maneuver: entry, Text: "Turn " + string(entry) + " onto A9", RoadName: "A9", PolylineIndex: 1},
			api.RouteStep{Maneuver: exit, Text: "Turn " + string(exit), PolylineIndex: lastIndex - 1})
	}
	steps = append(steps, api.RouteStep{Maneuver: api.ManeuverArrive, Text: "Arrive", PolylineIndex: lastIndex})
	for index := range steps {
		step, nextStep := &steps[index], steps[min(index+1, len(steps)-1)]
		step.Lat, step.Lng = path[step.PolylineIndex].Lat, path[step.PolylineIndex].Lng
		step.DistanceM = geo.MeasurePathM(path[step.PolylineIndex : nextStep.PolylineIndex+1])
	}

	distanceKm := geo.MeasurePathM(path) / 1000
	return api.Route{
		Polyline:    geo.EncodePolyline(path),
		DistanceKm:  distanceKm,
		DurationMin: distanceKm / speedKmh * 60,
		Steps:       steps,
	}, nil
}

// listRoadVertices returns the vertices of Road between two latitudes, in driving order.
func (r *FakeRouter) listRoadVertices(from, to api.Location) []api.Location {
	vertices := slices.DeleteFunc(slices.Clone(r.Road), func(vertex api.Location) bool {
		return vertex.Lat <= min(from.Lat, to.Lat) || vertex.Lat >= max(from.Lat, to.Lat)
	})
	if from.Lat > to.Lat {
		slices.Reverse(vertices)
	}
	return vertices
}

func getTurn(path []api.Location, index int) api.Maneuver {
	previous, vertex, next := path[index-1], path[index], path[index+1]
	crossProduct := (vertex.Lng-previous.Lng)*(next.Lat-vertex.Lat) - (vertex.Lat-previous.Lat)*(next.Lng-vertex.Lng)
	if crossProduct > 0 {
		return api.ManeuverLeft
	}
	return api.ManeuverRight
}
