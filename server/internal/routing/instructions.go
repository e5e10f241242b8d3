package routing

import (
	"cmp"
	"fmt"
	"regexp"

	"akuhire/server/api"
)

// The patterns match official road numbers, such as AA009 and B070, and their short forms.
var (
	aRoadPattern     = regexp.MustCompile(`^AA? ?0*(\d+)$`)
	minorRoadPattern = regexp.MustCompile(`^(AB|AC|B) ?0*(\d+)$`)
)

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

// chooseRoadName returns what drivers call a road. An A road goes by its number, "A9" for AA009,
// since its name changes from town to town. Any other road goes by its name, if it has one.
func chooseRoadName(names []string) (roadName string, isARoad bool) {
	var properName, roadNumber string
	for _, name := range names {
		switch {
		case aRoadPattern.MatchString(name):
			return aRoadPattern.ReplaceAllString(name, "A$1"), true
		case minorRoadPattern.MatchString(name):
			roadNumber = minorRoadPattern.ReplaceAllString(name, "$1$2")
		case properName == "":
			properName = name
		}
	}
	return cmp.Or(properName, roadNumber), false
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
	case current.isSameRoad:
		return instruction + " to stay on " + current.roadName
	default:
		return instruction + " onto " + current.roadName
	}
}
