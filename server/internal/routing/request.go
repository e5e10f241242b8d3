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
)

// topSpeedsKmh holds the speed limits in built-up areas.
var topSpeedsKmh = map[api.VehicleType]int{api.VehicleTypeTuk: 40, api.VehicleTypeBike: 50}

type valhallaRequest struct {
	Locations        []valhallaLocation         `json:"locations"`
	Costing          string                     `json:"costing"`
	CostingOptions   map[string]valhallaCosting `json:"costing_options"`
	DirectionsType   string                     `json:"directions_type"`
	ExcludePolygons  [][][2]float64             `json:"exclude_polygons,omitempty"`
	ExcludeLocations []valhallaLocation         `json:"exclude_locations,omitempty"`
}

type valhallaLocation struct {
	Lat          float64 `json:"lat"`
	Lon          float64 `json:"lon"`
	SearchCutoff int     `json:"search_cutoff"`
	Radius       int     `json:"radius,omitempty"`
	Heading      *int    `json:"heading,omitempty"`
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

func excludePolygons(request valhallaRequest, closures []api.RoadClosure) valhallaRequest {
	for _, closure := range closures {
		var ring [][2]float64
		for _, vertex := range buildClosureRing(closure) {
			ring = append(ring, [2]float64{vertex.Lng, vertex.Lat})
		}
		request.ExcludePolygons = append(request.ExcludePolygons, ring)
	}
	return request
}

func excludeLocations(request valhallaRequest, closures []api.RoadClosure) valhallaRequest {
	for _, closure := range closures {
		request.ExcludeLocations = append(request.ExcludeLocations, valhallaLocation{
			Lat:          closure.Location.Lat,
			Lon:          closure.Location.Lng,
			Radius:       closure.RadiusM,
			SearchCutoff: closure.RadiusM,
		})
	}
	return request
}
