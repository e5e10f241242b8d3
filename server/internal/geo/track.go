package geo

import (
	"cmp"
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
	minDrivingStepM = 15
	// drivingStepCount is how many fixes isDriving compares on each side.
	drivingStepCount = 2
	pingInterval     = 5 * time.Second
	// minPingInterval bounds the fixes in a speedWindow, whose cost grows with their square.
	minPingInterval = 500 * time.Millisecond
	// maxPingInterval separates normal tracking from a gap.
	maxPingInterval = 15 * time.Second
)

// Track is the path that a vehicle drove.
type Track struct {
	DistanceKm float64
	Polyline   string
	// IsPlanned is set when under two pings were usable, so that the track is the planned route.
	IsPlanned bool
}

type fix struct {
	location api.Location
	at       time.Time
	// speedMps is the phone's own measurement, or 0 without one.
	speedMps float64
	// odometerM is the most that the vehicle is likely to have driven since the first fix.
	odometerM float64
	// maxStepM is the most that it can have driven since it left the previous fix.
	maxStepM float64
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

	fixes := dropOutliers(selectUsableFixes(pings))
	if len(fixes) < 2 {
		return Track{DistanceKm: MeasurePathM(plannedPath) / 1000, Polyline: plannedPolyline, IsPlanned: true}, nil
	}
	fixes = addMissingEnds(fixes, plannedPath, startedAt, endedAt)
	for index := range fixes {
		fixes[index].candidates = route.findCandidates(fixes[index].location)
		fixes[index].maxStepM = measureMaxStepM(fixes[max(index-1, 0)], fixes[index])
	}
	path := route.tracePath(dropJitter(fixes))
	return Track{DistanceKm: MeasurePathM(path) / 1000, Polyline: EncodePolyline(path)}, nil
}

func selectUsableFixes(pings []api.Ping) []fix {
	var fixes []fix
	for _, ping := range pings {
		isTooSoon := len(fixes) > 0 && ping.At.Sub(fixes[len(fixes)-1].at) < minPingInterval
		if isTooSoon || !IsAccurate(ping) || (ping.AccuracyM != nil && *ping.AccuracyM > maxTrackAccuracyM) {
			continue
		}
		location := api.Location{Lat: ping.Lat, Lng: ping.Lng}
		fixes = append(fixes, fix{location: location, at: ping.At, speedMps: *cmp.Or(ping.Speed, new(0.0))})
	}
	return fixes
}

// measureReachM returns the farthest that a vehicle can appear to move between two fixes.
func measureReachM(from, to fix) float64 {
	return maxSpeedMps*to.at.Sub(from.at).Seconds() + maxJitterM
}

// measureMaxStepM takes consecutive fixes before dropJitter, so that time spent parked adds nothing.
func measureMaxStepM(from, to fix) float64 {
	if hasGap(from, to) {
		return measureReachM(from, to)
	}
	return to.odometerM - from.odometerM + 2*maxJitterM
}

func isReachable(from, to fix) bool {
	return MeasureDistanceM(from.location, to.location) <= measureReachM(from, to)
}

func hasGap(from, to fix) bool {
	return to.at.Sub(from.at) > maxPingInterval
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

func isOffRoute(current fix) bool {
	return len(current.candidates) == 0
}

// dropJitter keeps the first and last fix, and each fix that has clearly left the last kept one.
func dropJitter(fixes []fix) []fix {
	var kept []fix
	for index, current := range fixes {
		minStepM := float64(maxJitterM)
		if isDriving(fixes, index) {
			minStepM = minDrivingStepM
		}
		if index == 0 || index == len(fixes)-1 ||
			MeasureDistanceM(kept[len(kept)-1].location, current.location) > minStepM {
			kept = append(kept, current)
		}
	}
	return kept
}

// isDriving reports whether the fixes around index spread beyond jitter. It ignores the reported
// speed, which some phones omit and others repeat while parked.
func isDriving(fixes []fix, index int) bool {
	neighbors := fixes[max(index-drivingStepCount, 0):min(index+drivingStepCount+1, len(fixes))]
	return slices.ContainsFunc(neighbors, func(neighbor fix) bool {
		return MeasureDistanceM(neighbor.location, fixes[index].location) > maxJitterM
	})
}
