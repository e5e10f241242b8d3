package routing

import (
	"errors"
	"fmt"
	"slices"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
)

// leg is a validated valhallaLeg: it has at least two maneuvers, each at a vertex of path.
type leg struct {
	path        []api.Location
	maneuvers   []valhallaManeuver
	lengthKm    float64
	timeSeconds float64
}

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
	typeNone           = 0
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

func decodeShape(shape string) ([]api.Location, error) {
	if shape == "" {
		return nil, errors.New("shape is empty")
	}
	return geo.DecodePolyline6(shape)
}

func decodeLeg(source valhallaLeg) (*leg, error) {
	path, err := decodeShape(source.Shape)
	if err != nil {
		return nil, err
	}
	if len(source.Maneuvers) < 2 {
		return nil, fmt.Errorf("route has %d maneuvers, expected at least 2", len(source.Maneuvers))
	}
	for _, maneuver := range source.Maneuvers {
		if maneuver.BeginShapeIndex < 0 || maneuver.BeginShapeIndex >= len(path) {
			return nil, fmt.Errorf("begin_shape_index %d is outside %d vertices", maneuver.BeginShapeIndex, len(path))
		}
	}
	return &leg{path: path, maneuvers: source.Maneuvers, lengthKm: source.Summary.LengthKm, timeSeconds: source.Summary.TimeSeconds}, nil
}

func isJoinable(first, second *leg) bool {
	return geo.MeasureDistanceM(first.path[len(first.path)-1], second.path[0]) < junctionWidthM
}

// joinLegs replaces the arrival of first and the departure of second with the turn between them.
func joinLegs(first, second *leg) *leg {
	arrivalIndex, junctionIndex := len(first.maneuvers)-1, len(first.path)-1
	laterManeuvers := slices.Clone(second.maneuvers)
	for index := range laterManeuvers {
		laterManeuvers[index].BeginShapeIndex += junctionIndex
	}
	laterManeuvers[0].Type = typeNone
	laterManeuvers[0].BearingBefore = first.maneuvers[arrivalIndex].BearingBefore
	return &leg{
		path:        slices.Concat(first.path[:junctionIndex], second.path),
		maneuvers:   slices.Concat(first.maneuvers[:arrivalIndex], laterManeuvers),
		lengthKm:    first.lengthKm + second.lengthKm,
		timeSeconds: first.timeSeconds + second.timeSeconds,
	}
}

func buildRoute(source *leg, steps []step) api.Route {
	route := api.Route{
		Polyline:    geo.EncodePolyline(source.path),
		DistanceKm:  source.lengthKm,
		DurationMin: source.timeSeconds / 60,
	}
	for _, current := range steps {
		routeStep := api.RouteStep{
			Maneuver:          current.maneuver,
			RoadName:          current.roadName,
			RoundaboutExit:    current.roundaboutExit,
			Text:              formatInstruction(current),
			DistanceM:         current.distanceM,
			PolylineIndex:     current.polylineIndex,
			ExitPolylineIndex: current.exitPolylineIndex,
			Lat:               source.path[current.polylineIndex].Lat,
			Lng:               source.path[current.polylineIndex].Lng,
		}
		if current.isSameRoad && current.roadName != "" {
			routeStep.IsSameRoad = new(true)
		}
		route.Steps = append(route.Steps, routeStep)
	}
	return route
}
