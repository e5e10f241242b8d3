package routing

import (
	"fmt"
	"regexp"

	"akuhire/server/api"
)

// roadNumberPattern matches an A or B road's number, such as AA009, A9 or B205.
var roadNumberPattern = regexp.MustCompile(`^(?:A?(A)|(AB|AC|B)) ?0*([1-9]\d*)$`)

var instructions = map[api.Maneuver]string{
	api.ManeuverDepart:      "Start",
	api.ManeuverStraight:    "Go straight",
	api.ManeuverSlightLeft:  "Bear left",
	api.ManeuverLeft:        "Turn left",
	api.ManeuverSharpLeft:   "Turn sharp left",
	api.ManeuverSlightRight: "Bear right",
	api.ManeuverRight:       "Turn right",
	api.ManeuverSharpRight:  "Turn sharp right",
	api.ManeuverUTurn:       "Make a U-turn",
	api.ManeuverKeepLeft:    "Keep left",
	api.ManeuverKeepRight:   "Keep right",
	api.ManeuverMerge:       "Merge",
	api.ManeuverRoundabout:  "Take the roundabout",
	api.ManeuverArrive:      "Arrive at your destination",
}

// chooseRoadName prefers the road number as drivers say it, "A9" for AA009, because a main road's
// name changes from town to town.
func chooseRoadName(names []string) (roadName string, isNumberedRoad bool) {
	for _, name := range names {
		if roadNumberPattern.MatchString(name) {
			return roadNumberPattern.ReplaceAllString(name, "$1$2$3"), true
		}
	}
	if len(names) == 0 {
		return "", false
	}
	return names[0], false
}

func formatInstruction(current step) string {
	instruction := instructions[current.maneuver]
	if current.roundaboutExit != nil {
		instruction = fmt.Sprintf("At the roundabout, take exit %d", *current.roundaboutExit)
	}
	switch {
	case current.roadName == "":
		return instruction
	case current.maneuver == api.ManeuverDepart:
		return instruction + " on " + current.roadName
	default:
		return instruction + " onto " + current.roadName
	}
}
