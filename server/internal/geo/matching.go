package geo

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/project"

	"akuhire/server/api"
)

// maxMatchOffsetM is the farthest that a fix can be from the planned route and still be on it.
const maxMatchOffsetM = 40

// match is a possible true position of a fix.
type match struct {
	location  api.Location
	isOnRoute bool
	// The fields below are set only on the route.
	segmentIndex int
	progressM    float64
	offsetM      float64
}

type plannedRoute struct {
	path            []api.Location
	points          orb.LineString
	vertexProgressM []float64
}

func newPlannedRoute(path []api.Location) plannedRoute {
	vertexProgressM := make([]float64, len(path))
	for index := 1; index < len(path); index++ {
		vertexProgressM[index] = vertexProgressM[index-1] + MeasureDistanceM(path[index-1], path[index])
	}
	return plannedRoute{path: path, points: projectPath(path), vertexProgressM: vertexProgressM}
}

// findCandidates returns each local minimum of the distance from location to the route, so a fix
// between the legs of a hairpin has a candidate on both.
func (r plannedRoute) findCandidates(location api.Location) []match {
	point := projectLocation(location)
	scale := project.MercatorScaleFactor(convertToPoint(location))
	measureOffsetM := func(segmentIndex int) float64 {
		if segmentIndex < 0 || segmentIndex >= len(r.points)-1 {
			return math.Inf(1)
		}
		return planar.DistanceFromSegment(r.points[segmentIndex], r.points[segmentIndex+1], point) / scale
	}

	var candidates []match
	for index := range len(r.points) - 1 {
		offsetM := measureOffsetM(index)
		if offsetM > maxMatchOffsetM || offsetM >= measureOffsetM(index-1) || offsetM > measureOffsetM(index+1) {
			continue
		}
		snapped := convertToLocation(project.Mercator.ToWGS84(projectOntoSegment(r.points[index], r.points[index+1], point)))
		candidates = append(candidates, match{
			location:     snapped,
			isOnRoute:    true,
			segmentIndex: index,
			progressM:    r.vertexProgressM[index] + MeasureDistanceM(r.path[index], snapped),
			offsetM:      offsetM,
		})
	}
	return candidates
}

func projectOntoSegment(start, end, point orb.Point) orb.Point {
	if start == end {
		return start
	}
	deltaX, deltaY := end.X()-start.X(), end.Y()-start.Y()
	fraction := ((point.X()-start.X())*deltaX + (point.Y()-start.Y())*deltaY) / planar.DistanceSquared(start, end)
	fraction = min(max(fraction, 0), 1)
	return orb.Point{start.X() + fraction*deltaX, start.Y() + fraction*deltaY}
}

// tracePath joins consecutive fixes along the route where the vehicle had the time to follow it,
// and with a straight line elsewhere.
func (r plannedRoute) tracePath(fixes []fix) []api.Location {
	matches := chooseMatches(fixes)
	path := []api.Location{matches[0].location}
	for index := 1; index < len(matches); index++ {
		from, to := matches[index-1], matches[index]
		if from.isOnRoute && to.isOnRoute && measureTravelM(from, to) <= fixes[index].maxStepM {
			path = append(path, r.listVerticesBetween(from, to)...)
		}
		path = append(path, to.location)
	}
	return path
}

func (r plannedRoute) listVerticesBetween(from, to match) []api.Location {
	if from.segmentIndex <= to.segmentIndex {
		return r.path[from.segmentIndex+1 : to.segmentIndex+1]
	}
	vertices := slices.Clone(r.path[to.segmentIndex+1 : from.segmentIndex+1])
	slices.Reverse(vertices)
	return vertices
}

func measureTravelM(from, to match) float64 {
	if from.isOnRoute && to.isOnRoute {
		return math.Abs(to.progressM - from.progressM)
	}
	return MeasureDistanceM(from.location, to.location)
}

// matchSequence is a linked list of matches, newest first.
type matchSequence struct {
	last     match
	costM    float64
	previous *matchSequence
}

// chooseMatches picks one match per fix with the Viterbi algorithm, minimising the distance
// travelled plus the offsets. The nearest candidate alone would alternate between a hairpin's legs.
func chooseMatches(fixes []fix) []match {
	var sequences []*matchSequence
	for _, current := range fixes {
		candidates := current.candidates
		if isOffRoute(current) {
			candidates = []match{{location: current.location}}
		}
		extended := make([]*matchSequence, len(candidates))
		for index, candidate := range candidates {
			extended[index] = extendCheapestSequence(sequences, candidate)
		}
		sequences = extended
	}

	cheapest := slices.MinFunc(sequences, func(a, b *matchSequence) int { return cmp.Compare(a.costM, b.costM) })
	var matches []match
	for sequence := cheapest; sequence != nil; sequence = sequence.previous {
		matches = append(matches, sequence.last)
	}
	slices.Reverse(matches)
	return matches
}

func extendCheapestSequence(sequences []*matchSequence, next match) *matchSequence {
	extended := &matchSequence{last: next, costM: next.offsetM}
	for _, sequence := range sequences {
		costM := sequence.costM + measureTravelM(sequence.last, next) + next.offsetM
		if extended.previous == nil || costM < extended.costM {
			extended.previous, extended.costM = sequence, costM
		}
	}
	return extended
}
