package routing

import (
	"math"
	"slices"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/geo"
)

const (
	ringSideCount = 8
	// Valhalla rejects a request whose exclude_polygons together exceed either default limit.
	maxTotalPerimeterM  = 10_000
	maxTotalVertexCount = 100

	maxClosureCount = maxTotalVertexCount / (ringSideCount + 1)
)

// buildClosureRing returns a closed polygon that encloses the closure's circle.
func buildClosureRing(closure api.RoadClosure) []api.Location {
	ring := make([]api.Location, ringSideCount, ringSideCount+1)
	for index := range ring {
		ring[index] = geo.OffsetLocation(closure.Location, float64(index)*360/ringSideCount, measureRingRadiusM(closure))
	}
	return append(ring, ring[0])
}

// measureRingRadiusM returns the distance from the closure's centre to each vertex of its ring.
func measureRingRadiusM(closure api.RoadClosure) float64 {
	return float64(closure.RadiusM) / math.Cos(math.Pi/ringSideCount)
}

func containsLocation(closure api.RoadClosure, location api.Location) bool {
	return geo.MeasureDistanceM(closure.Location, location) <= measureRingRadiusM(closure)
}

// crossesClosure reports whether the path enters a closure that contains neither of its ends.
func crossesClosure(path []api.Location, closures []api.RoadClosure) bool {
	return slices.ContainsFunc(closures, func(closure api.RoadClosure) bool {
		return !containsLocation(closure, path[0]) && !containsLocation(closure, path[len(path)-1]) &&
			geo.MeasureDistanceToPathM(closure.Location, path) < float64(closure.RadiusM)
	})
}

// checkClosureLimits rejects a set of closures with which every route request would fail.
func checkClosureLimits(closures []api.RoadClosure) error {
	if len(closures) > maxClosureCount {
		return apperror.New(api.ErrorCodeInvalidValue,
			"at most %d road closures can be active; delete one first", maxClosureCount)
	}
	totalPerimeterM := 0.0
	for _, closure := range closures {
		totalPerimeterM += geo.MeasurePathM(buildClosureRing(closure))
	}
	if totalPerimeterM > maxTotalPerimeterM {
		return apperror.NewForField(api.ErrorCodeInvalidValue, "radiusM",
			"the perimeters of the active road closures would total %.0f m, above the limit of %d m",
			totalPerimeterM, maxTotalPerimeterM)
	}
	return nil
}
