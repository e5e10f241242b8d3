package routing

import (
	"math"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
)

const (
	// closureMarginM covers the rounding of the polyline against which the phone checks closures.
	closureMarginM = 2
	// maxInwardFraction is how much nearer to a closure's centre than its endpoint a route may run,
	// as a fraction of the endpoint's distance from it. Roads bend, so the way out is seldom radial.
	maxInwardFraction = 0.25
	// centerToleranceM lets an endpoint at a closure's centre use the road in either direction.
	centerToleranceM = 5
)

// crossing is a stretch of a path inside a closure.
type crossing struct {
	closure api.RoadClosure
	// deepestLocation is the stretch's nearest point to the closure's centre.
	deepestLocation     api.Location
	centerDistanceM     float64
	includesOrigin      bool
	includesDestination bool
}

// findViolations returns the crossings that lead through a closure, rather than out of it from the
// path's origin or into it to the destination.
func findViolations(path []api.Location, closures []api.RoadClosure) []crossing {
	var violations []crossing
	for _, closure := range closures {
		for _, current := range findCrossings(path, closure) {
			leadsOut := current.includesOrigin && current.centerDistanceM >= measureCoreRadiusM(closure, path[0])
			leadsIn := current.includesDestination && current.centerDistanceM >= measureCoreRadiusM(closure, path[len(path)-1])
			if !leadsOut && !leadsIn {
				violations = append(violations, current)
			}
		}
	}
	return violations
}

// measureCoreRadiusM returns how near to the closure's centre a route from or to endpoint may run.
func measureCoreRadiusM(closure api.RoadClosure, endpoint api.Location) float64 {
	distanceM := min(geo.MeasureDistanceM(closure.Location, endpoint), float64(closure.RadiusM))
	return distanceM - max(maxInwardFraction*distanceM, centerToleranceM)
}

func findCrossings(path []api.Location, closure api.RoadClosure) []crossing {
	radiusM := float64(closure.RadiusM) + closureMarginM
	isInside := func(location api.Location) bool { return geo.MeasureDistanceM(closure.Location, location) < radiusM }

	var crossings []crossing
	for index := 1; index < len(path); index++ {
		start, end := path[index-1], path[index]
		nearest := projectOntoSegment(closure.Location, start, end)
		distanceM := geo.MeasureDistanceM(closure.Location, nearest)
		if distanceM >= radiusM {
			continue
		}
		if len(crossings) == 0 || !isInside(start) {
			crossings = append(crossings, crossing{closure: closure, centerDistanceM: radiusM, includesOrigin: isInside(start)})
		}
		current := &crossings[len(crossings)-1]
		current.includesDestination = isInside(end)
		if distanceM < current.centerDistanceM {
			current.deepestLocation, current.centerDistanceM = nearest, distanceM
		}
	}
	return crossings
}

func projectOntoSegment(location, start, end api.Location) api.Location {
	latSpan, lngSpan := end.Lat-start.Lat, end.Lng-start.Lng
	if latSpan == 0 && lngSpan == 0 {
		return start
	}
	lngScale := math.Cos(start.Lat * math.Pi / 180)
	lngWeight := lngScale * lngScale
	fraction := ((location.Lat-start.Lat)*latSpan + (location.Lng-start.Lng)*lngSpan*lngWeight) /
		(latSpan*latSpan + lngSpan*lngSpan*lngWeight)
	fraction = min(max(fraction, 0), 1)
	return api.Location{Lat: start.Lat + fraction*latSpan, Lng: start.Lng + fraction*lngSpan}
}
