package routing

import (
	"math"

	"akuhire/server/api"
)

const (
	// searchCutoffM stops Valhalla from snapping a location to a road up to 35 km away.
	searchCutoffM = 500
	// costingModel never takes an expressway, where tuks and motorbikes are banned.
	costingModel = "motor_scooter"
	// headingToleranceDeg lets a heading and its opposite cover every edge at the origin.
	headingToleranceDeg = 90
)

// topSpeedsKmh holds the speed limits in built-up areas.
var topSpeedsKmh = map[api.VehicleType]int{api.VehicleTypeTuk: 40, api.VehicleTypeBike: 50}

type valhallaRequest struct {
	Locations        []valhallaLocation         `json:"locations"`
	Costing          string                     `json:"costing"`
	CostingOptions   map[string]valhallaCosting `json:"costing_options"`
	DirectionsType   string                     `json:"directions_type"`
	ExcludeLocations []valhallaExclusion        `json:"exclude_locations,omitempty"`
	// Verbose makes /locate return the shape and bearing of each edge.
	Verbose bool `json:"verbose,omitempty"`
}

type valhallaLocation struct {
	Lat              float64 `json:"lat"`
	Lon              float64 `json:"lon"`
	SearchCutoff     int     `json:"search_cutoff"`
	Radius           int     `json:"radius,omitempty"`
	Heading          *int    `json:"heading,omitempty"`
	HeadingTolerance int     `json:"heading_tolerance,omitempty"`
}

// valhallaExclusion closes each edge within Radius, at its nearest point. The last two fields stay
// 0, because their defaults would extend it to the edges of a nearby junction or a larger road.
type valhallaExclusion struct {
	Lat                 float64 `json:"lat"`
	Lon                 float64 `json:"lon"`
	Radius              int     `json:"radius"`
	NodeSnapTolerance   int     `json:"node_snap_tolerance"`
	MinimumReachability int     `json:"minimum_reachability"`
}

type valhallaCosting struct {
	TopSpeed           int     `json:"top_speed"`
	SpeedPenaltyFactor float64 `json:"speed_penalty_factor"`
	UsePrimary         float64 `json:"use_primary"`
}

func buildRequest(query Query) valhallaRequest {
	origin := valhallaLocation{Lat: query.From.Lat, Lon: query.From.Lng, SearchCutoff: searchCutoffM}
	if query.Heading != nil {
		origin.Heading = new(int(math.Round(*query.Heading)) % 360)
		origin.HeadingTolerance = headingToleranceDeg
	}
	return valhallaRequest{
		Locations: []valhallaLocation{origin, {Lat: query.To.Lat, Lon: query.To.Lng, SearchCutoff: searchCutoffM}},
		Costing:   costingModel,
		// With the default speed penalty and use_primary, routes leave the A9 for back lanes.
		CostingOptions: map[string]valhallaCosting{
			costingModel: {TopSpeed: topSpeedsKmh[query.VehicleType], SpeedPenaltyFactor: 0, UsePrimary: 1},
		},
		DirectionsType: "maneuvers",
	}
}

// buildLocateRequest asks for the nearest edge to location, and for every other within radiusM.
func buildLocateRequest(location api.Location, radiusM int, vehicleType api.VehicleType) valhallaRequest {
	request := buildRequest(Query{From: location, VehicleType: vehicleType})
	request.Locations, request.Verbose = request.Locations[:1], true
	request.Locations[0].Radius = radiusM
	return request
}
