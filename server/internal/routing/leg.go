package routing

import (
	"fmt"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
)

type valhallaLeg struct {
	Shape     string             `json:"shape"`
	Maneuvers []valhallaManeuver `json:"maneuvers"`
	Summary   struct {
		LengthKm    float64 `json:"length"`
		TimeSeconds float64 `json:"time"`
	} `json:"summary"`
}

type valhallaManeuver struct {
	Type int `json:"type"`
	// StreetNames holds the names and road numbers that apply along the whole step.
	StreetNames []string `json:"street_names"`
	// BeginStreetNames is set when more names apply at the start of the step.
	BeginStreetNames    []string `json:"begin_street_names"`
	BearingBefore       int      `json:"bearing_before"`
	BearingAfter        int      `json:"bearing_after"`
	LengthKm            float64  `json:"length"`
	BeginShapeIndex     int      `json:"begin_shape_index"`
	RoundaboutExitCount int      `json:"roundabout_exit_count"`
}

// Valhalla's maneuver types that simplifySteps treats specially.
const (
	typeBecomes        = 7
	typeContinue       = 8
	typeRoundaboutExit = 27
)

// maneuversByType maps every road maneuver type of Valhalla. Types 30 to 36 and those above 38 are
// for public transport and pedestrians.
var maneuversByType = map[int]api.Maneuver{
	1:  api.ManeuverDepart,      // kStart
	2:  api.ManeuverDepart,      // kStartRight
	3:  api.ManeuverDepart,      // kStartLeft
	4:  api.ManeuverArrive,      // kDestination
	5:  api.ManeuverArrive,      // kDestinationRight
	6:  api.ManeuverArrive,      // kDestinationLeft
	7:  api.ManeuverStraight,    // kBecomes
	8:  api.ManeuverStraight,    // kContinue
	9:  api.ManeuverSlightRight, // kSlightRight
	10: api.ManeuverRight,       // kRight
	11: api.ManeuverSharpRight,  // kSharpRight
	12: api.ManeuverUTurn,       // kUturnRight
	13: api.ManeuverUTurn,       // kUturnLeft
	14: api.ManeuverSharpLeft,   // kSharpLeft
	15: api.ManeuverLeft,        // kLeft
	16: api.ManeuverSlightLeft,  // kSlightLeft
	17: api.ManeuverStraight,    // kRampStraight
	18: api.ManeuverKeepRight,   // kRampRight
	19: api.ManeuverKeepLeft,    // kRampLeft
	20: api.ManeuverKeepRight,   // kExitRight
	21: api.ManeuverKeepLeft,    // kExitLeft
	22: api.ManeuverStraight,    // kStayStraight
	23: api.ManeuverKeepRight,   // kStayRight
	24: api.ManeuverKeepLeft,    // kStayLeft
	25: api.ManeuverMerge,       // kMerge
	26: api.ManeuverRoundabout,  // kRoundaboutEnter
	27: api.ManeuverSlightLeft,  // kRoundaboutExit: roundabouts run clockwise
	28: api.ManeuverStraight,    // kFerryEnter
	29: api.ManeuverStraight,    // kFerryExit
	37: api.ManeuverMerge,       // kMergeRight
	38: api.ManeuverMerge,       // kMergeLeft
}

func convertLeg(leg valhallaLeg) (api.Route, error) {
	path, err := geo.DecodePolyline6(leg.Shape)
	if err != nil {
		return api.Route{}, err
	}
	if len(leg.Maneuvers) < 2 {
		return api.Route{}, fmt.Errorf("route has %d maneuvers, expected at least 2", len(leg.Maneuvers))
	}
	route := api.Route{
		Polyline:    geo.EncodePolyline(path),
		DistanceKm:  leg.Summary.LengthKm,
		DurationMin: leg.Summary.TimeSeconds / 60,
	}
	for _, step := range simplifySteps(leg.Maneuvers) {
		if step.polylineIndex < 0 || step.polylineIndex >= len(path) {
			return api.Route{}, fmt.Errorf("begin_shape_index %d is outside %d vertices", step.polylineIndex, len(path))
		}
		route.Steps = append(route.Steps, api.RouteStep{
			Maneuver:       step.maneuver,
			RoadName:       step.roadName,
			RoundaboutExit: step.roundaboutExit,
			Text:           formatInstruction(step),
			DistanceM:      step.distanceM,
			PolylineIndex:  step.polylineIndex,
			Lat:            path[step.polylineIndex].Lat,
			Lng:            path[step.polylineIndex].Lng,
		})
	}
	return route, nil
}
