// Package routing computes road routes with turn-by-turn steps and manages road closures.
package routing

import (
	"context"

	"akuhire/server/api"
)

// Query describes the route to compute.
type Query struct {
	From, To    api.Location
	VehicleType api.VehicleType
	// Heading is the direction of travel at From, in degrees clockwise from north, if known.
	Heading *float64
	// AllowClosedRoad makes Service return the route through the closures if there is no way round.
	AllowClosedRoad bool
}

// Router is a routing engine.
type Router interface {
	// ComputeRoute returns a route with the engine's own duration. The route enters a closure only
	// to reach query.To, and leaves one around query.From without passing through it. The call
	// fails with the code no_road_nearby, no_route or routing_unavailable.
	ComputeRoute(ctx context.Context, query Query, closures []api.RoadClosure) (api.Route, error)
}
