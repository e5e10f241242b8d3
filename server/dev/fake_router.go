package main

import (
	"context"
	"slices"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/routing"
)

const fakeRouteSpeedKmh = 38

// mainRoad approximates the A9 through Akurana, from Ambatenna to Konakalagala.
var mainRoad = []api.Location{
	{Lat: 7.349762, Lng: 80.613910},
	{Lat: 7.358269, Lng: 80.617558},
	{Lat: 7.362158, Lng: 80.618030},
	{Lat: 7.365095, Lng: 80.617188},
	{Lat: 7.369314, Lng: 80.617231},
	{Lat: 7.381098, Lng: 80.616131},
	{Lat: 7.390424, Lng: 80.616640},
}

// FakeRouter replaces Valhalla. Each route joins mainRoad in a straight line, follows it, and leaves
// it in a straight line.
type FakeRouter struct{}

// ComputeRoute implements routing.Router and ignores closures.
func (FakeRouter) ComputeRoute(_ context.Context, query routing.Query, _ []api.RoadClosure) (api.Route, error) {
	path := slices.Concat([]api.Location{query.From}, listRoadVertices(query.From, query.To), []api.Location{query.To})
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
		DurationMin: distanceKm / fakeRouteSpeedKmh * 60,
		Steps:       steps,
	}, nil
}

// listRoadVertices returns the vertices of mainRoad between two latitudes, in driving order.
func listRoadVertices(from, to api.Location) []api.Location {
	vertices := slices.DeleteFunc(slices.Clone(mainRoad), func(vertex api.Location) bool {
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
