package geo

import (
	"fmt"
	"slices"
	"time"

	"akuhire/server/api"
)

const (
	// maxTrackAccuracyM is stricter than maxAccuracyM, because a track adds up the error of every fix.
	maxTrackAccuracyM = 50
	// maxSpeedMps is 90 km/h, above what a tuk or motorbike sustains on hill roads.
	maxSpeedMps = 25
	// maxJitterM is how far apart two fixes of a parked vehicle can be.
	maxJitterM = 50
	// minDrivingStepM spaces the fixes of a moving vehicle: wider cuts bends, narrower adds noise.
	minDrivingStepM    = 20
	minDrivingSpeedMps = 2.5
	// maxPingInterval separates normal tracking, one ping every 5 s, from a gap.
	maxPingInterval = 15 * time.Second
	// maxOutlierRunLength is the most consecutive fixes that keepReachableFixes can skip.
	maxOutlierRunLength = 120
)

// Track is the path that a vehicle drove.
type Track struct {
	DistanceKm float64
	Polyline   string
	// IsPlanned is set when under two pings were usable, so that the track is the planned route.
	IsPlanned bool
}

type fix struct {
	location  api.Location
	at        time.Time
	isDriving bool
	// candidates has one entry for each pass of the planned route near the fix.
	candidates []match
}

// FilterTrack reconstructs the path driven between startedAt and endedAt from pings, oldest first.
// The track follows the planned route wherever the pings agree with it or are missing, because
// summing raw pings adds their noise and cuts every bend. plannedPolyline may be empty.
func FilterTrack(pings []api.Ping, plannedPolyline string, startedAt, endedAt time.Time) (Track, error) {
	plannedPath, err := DecodePolyline(plannedPolyline)
	if err != nil {
		return Track{}, fmt.Errorf("read planned route: %w", err)
	}
	route := newPlannedRoute(plannedPath)

	fixes := dropSpikes(keepReachableFixes(selectAccurateFixes(pings)))
	if len(fixes) < 2 {
		return Track{DistanceKm: MeasurePathM(plannedPath) / 1000, Polyline: plannedPolyline, IsPlanned: true}, nil
	}
	fixes = addMissingEnds(fixes, plannedPath, startedAt, endedAt)
	for index := range fixes {
		fixes[index].candidates = route.findCandidates(fixes[index].location)
	}
	path := route.tracePath(dropJitter(dropLoneOffRouteFixes(fixes)))
	return Track{DistanceKm: MeasurePathM(path) / 1000, Polyline: EncodePolyline(path)}, nil
}

func selectAccurateFixes(pings []api.Ping) []fix {
	var fixes []fix
	for _, ping := range pings {
		location := api.Location{Lat: ping.Lat, Lng: ping.Lng}
		if IsValidLocation(location) && IsAccurate(ping) && (ping.AccuracyM == nil || *ping.AccuracyM <= maxTrackAccuracyM) {
			isDriving := ping.Speed != nil && *ping.Speed >= minDrivingSpeedMps
			fixes = append(fixes, fix{location: location, at: ping.At, isDriving: isDriving})
		}
	}
	return fixes
}

// measureReachM returns the farthest that a vehicle can appear to move between two fixes.
func measureReachM(from, to fix) float64 {
	return maxSpeedMps*to.at.Sub(from.at).Seconds() + maxJitterM
}

func isReachable(from, to fix) bool {
	return MeasureDistanceM(from.location, to.location) <= measureReachM(from, to)
}

func hasGap(from, to fix) bool {
	return to.at.Sub(from.at) > maxPingInterval
}

// keepReachableFixes returns the longest subsequence that a vehicle can have driven. Comparing
// each fix only with the last accepted one would trust a stale first fix and reject the rest.
func keepReachableFixes(fixes []fix) []fix {
	chainLengths := make([]int, len(fixes))
	previousIndexes := make([]int, len(fixes))
	lastIndex := -1
	for index := range fixes {
		chainLengths[index], previousIndexes[index] = 1, -1
		for previous := index - 1; previous >= max(0, index-1-maxOutlierRunLength); previous-- {
			if chainLengths[previous] >= chainLengths[index] && isReachable(fixes[previous], fixes[index]) {
				chainLengths[index], previousIndexes[index] = chainLengths[previous]+1, previous
			}
		}
		if lastIndex < 0 || chainLengths[index] > chainLengths[lastIndex] {
			lastIndex = index
		}
	}

	var chain []fix
	for index := lastIndex; index >= 0; index = previousIndexes[index] {
		chain = append(chain, fixes[index])
	}
	slices.Reverse(chain)
	return chain
}

// dropSpikes removes each fix that jumps away and straight back at a speed that is still possible.
func dropSpikes(fixes []fix) []fix {
	var kept []fix
	for index, current := range fixes {
		if index == 0 || index == len(fixes)-1 || !isSpike(fixes[index-1], current, fixes[index+1]) {
			kept = append(kept, current)
		}
	}
	return kept
}

func isSpike(previous, current, next fix) bool {
	jumpM := min(MeasureDistanceM(previous.location, current.location), MeasureDistanceM(current.location, next.location))
	return !hasGap(previous, current) && !hasGap(current, next) &&
		jumpM > MeasureDistanceM(previous.location, next.location)
}

// addMissingEnds assumes that a vehicle without fixes at the start or end of its trip was at that
// end of the planned route. A trip that ends early with working GPS has no such gap.
func addMissingEnds(fixes []fix, plannedPath []api.Location, startedAt, endedAt time.Time) []fix {
	if len(plannedPath) == 0 {
		return fixes
	}
	start := fix{location: plannedPath[0], at: startedAt}
	if first := fixes[0]; hasGap(start, first) && isReachable(start, first) {
		fixes = slices.Insert(fixes, 0, start)
	}
	end := fix{location: plannedPath[len(plannedPath)-1], at: endedAt}
	if last := fixes[len(fixes)-1]; hasGap(last, end) && isReachable(last, end) {
		fixes = append(fixes, end)
	}
	return fixes
}

// dropLoneOffRouteFixes removes each off-route fix that only on-route fixes closely precede and
// follow. It catches the spikes beside a gap or at an end, which dropSpikes cannot judge.
func dropLoneOffRouteFixes(fixes []fix) []fix {
	var kept []fix
	for index, current := range fixes {
		var neighbours []fix
		if index > 0 && !hasGap(fixes[index-1], current) {
			neighbours = append(neighbours, fixes[index-1])
		}
		if index < len(fixes)-1 && !hasGap(current, fixes[index+1]) {
			neighbours = append(neighbours, fixes[index+1])
		}
		if !isOffRoute(current) || len(neighbours) == 0 || slices.ContainsFunc(neighbours, isOffRoute) {
			kept = append(kept, current)
		}
	}
	return kept
}

func isOffRoute(current fix) bool {
	return len(current.candidates) == 0
}

// dropJitter keeps the first and last fix, and each fix that has clearly left the last kept one.
func dropJitter(fixes []fix) []fix {
	var kept []fix
	for index, current := range fixes {
		minStepM := float64(maxJitterM)
		if current.isDriving {
			minStepM = minDrivingStepM
		}
		if index == 0 || index == len(fixes)-1 ||
			MeasureDistanceM(kept[len(kept)-1].location, current.location) > minStepM {
			kept = append(kept, current)
		}
	}
	return kept
}
