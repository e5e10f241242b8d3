package main

import (
	"cmp"
	_ "embed"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"slices"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
)

// nearbyLandmarkCount is the number of landmarks that count as near a location.
const nearbyLandmarkCount = 5

//go:embed landmarks.json
var landmarksJSON []byte

type landmarkList []api.Stop

func loadLandmarks() (landmarkList, error) {
	var landmarks landmarkList
	if err := json.Unmarshal(landmarksJSON, &landmarks); err != nil {
		return nil, fmt.Errorf("parse landmarks.json: %w", err)
	}
	return landmarks, nil
}

// choosePickup returns a landmark near driverLocation. It skips the nearest, at which a driver
// stands after a trip, so that there is a drive to the pickup.
func (l landmarkList) choosePickup(random *rand.Rand, driverLocation api.Location) api.Stop {
	return chooseElement(random, l.sortByDistance(driverLocation)[1:nearbyLandmarkCount])
}

func (l landmarkList) chooseDropoff(random *rand.Rand, pickup api.Stop) api.Stop {
	return chooseElement(random, l.sortByDistance(getLocation(pickup))[nearbyLandmarkCount:])
}

func (l landmarkList) sortByDistance(origin api.Location) []api.Stop {
	return slices.SortedFunc(slices.Values(l), func(a, b api.Stop) int {
		return cmp.Compare(geo.MeasureDistanceM(origin, getLocation(a)), geo.MeasureDistanceM(origin, getLocation(b)))
	})
}

func getLocation(stop api.Stop) api.Location {
	return api.Location{Lat: stop.Lat, Lng: stop.Lng}
}

func chooseElement[Element any](random *rand.Rand, elements []Element) Element {
	return elements[random.IntN(len(elements))]
}
