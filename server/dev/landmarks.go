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

// mainRoad approximates the A9 through Akurana, from Ambatenna to Konakalagala, for the fake router.
var mainRoad = []api.Location{
	{Lat: 7.349762, Lng: 80.613910},
	{Lat: 7.358269, Lng: 80.617558},
	{Lat: 7.362158, Lng: 80.618030},
	{Lat: 7.365095, Lng: 80.617188},
	{Lat: 7.369314, Lng: 80.617231},
	{Lat: 7.381098, Lng: 80.616131},
	{Lat: 7.390424, Lng: 80.616640},
}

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
