// Package geo holds pure functions on locations, polylines and GPS tracks.
package geo

import (
	"errors"
	"math"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/project"

	"akuhire/server/api"
)

// TownSpeedKmPerHour is the estimated average speed on Akurana's hill roads.
const TownSpeedKmPerHour = 22

// MeasureDistanceM returns the great-circle distance between two locations.
func MeasureDistanceM(from, to api.Location) float64 {
	distanceM := orbgeo.DistanceHaversine(convertToPoint(from), convertToPoint(to))
	// For some antipodal locations, rounding makes orb take the square root of a negative number.
	if math.IsNaN(distanceM) {
		return math.Pi * orb.EarthRadius
	}
	return distanceM
}

// MeasurePathM returns the length of the line through the locations.
func MeasurePathM(path []api.Location) float64 {
	lengthM := 0.0
	for index := 1; index < len(path); index++ {
		lengthM += MeasureDistanceM(path[index-1], path[index])
	}
	return lengthM
}

// MeasureDistanceToPathM returns the distance from location to the nearest point of the path.
func MeasureDistanceToPathM(location api.Location, path []api.Location) float64 {
	distance := planar.DistanceFrom(projectPath(path), projectLocation(location))
	return distance / project.MercatorScaleFactor(convertToPoint(location))
}

// OffsetLocation returns the location distanceM from origin at bearingDeg, clockwise from north.
func OffsetLocation(origin api.Location, bearingDeg, distanceM float64) api.Location {
	return convertToLocation(orbgeo.PointAtBearingAndDistance(convertToPoint(origin), bearingDeg, distanceM))
}

// IsValidLocation reports whether both coordinates are in range. NaN is not.
func IsValidLocation(location api.Location) bool {
	return math.Abs(location.Lat) <= 90 && math.Abs(location.Lng) <= 180
}

// ParseLocation parses "LAT,LNG". Its errors omit the input, because a position is personal data.
func ParseLocation(text string) (api.Location, error) {
	latText, lngText, _ := strings.Cut(text, ",")
	lat, latErr := strconv.ParseFloat(strings.TrimSpace(latText), 64)
	lng, lngErr := strconv.ParseFloat(strings.TrimSpace(lngText), 64)
	if latErr != nil || lngErr != nil {
		return api.Location{}, errors.New("expected two numbers in the form LAT,LNG")
	}
	location := api.Location{Lat: lat, Lng: lng}
	if !IsValidLocation(location) {
		return api.Location{}, errors.New("expected a latitude in -90..90 and a longitude in -180..180")
	}
	return location, nil
}

func convertToPoint(location api.Location) orb.Point {
	return orb.Point{location.Lng, location.Lat}
}

func convertToLocation(point orb.Point) api.Location {
	return api.Location{Lat: point.Lat(), Lng: point.Lon()}
}

// projectLocation uses the Mercator projection, where plane geometry holds over short distances.
func projectLocation(location api.Location) orb.Point {
	return project.WGS84.ToMercator(convertToPoint(location))
}

func projectPath(path []api.Location) orb.LineString {
	points := make(orb.LineString, len(path))
	for index, location := range path {
		points[index] = projectLocation(location)
	}
	return points
}
