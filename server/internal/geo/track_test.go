package geo_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
)

const pingInterval = 5 * time.Second

var (
	startedAt = time.Date(2027, time.January, 8, 4, 0, 0, 0, time.UTC)
	// plannedPath is 3 km long, with a corner after 2 km.
	plannedPath = []api.Location{townCenter, getLocation(0, 2000), getLocation(1000, 2000)}
)

// samplePath returns a location about every 40 m along the path.
func samplePath(path ...api.Location) []api.Location {
	locations := []api.Location{path[0]}
	for index, to := range path[1:] {
		from := path[index]
		stepCount := max(1, int(geo.MeasureDistanceM(from, to)/40+0.5))
		for step := 1; step <= stepCount; step++ {
			fraction := float64(step) / float64(stepCount)
			locations = append(locations, api.Location{
				Lat: from.Lat + fraction*(to.Lat-from.Lat),
				Lng: from.Lng + fraction*(to.Lng-from.Lng),
			})
		}
	}
	return locations
}

func addNoise(locations []api.Location, standardDeviationM float64) []api.Location {
	random := rand.New(rand.NewPCG(1, 1))
	var noisy []api.Location
	for _, location := range locations {
		location = geo.OffsetLocation(location, 0, random.NormFloat64()*standardDeviationM)
		noisy = append(noisy, geo.OffsetLocation(location, 90, random.NormFloat64()*standardDeviationM))
	}
	return noisy
}

func createPings(locations []api.Location) []api.Ping {
	var pings []api.Ping
	for index, location := range locations {
		at := startedAt.Add(time.Duration(index) * pingInterval)
		pings = append(pings, api.Ping{Lat: location.Lat, Lng: location.Lng, At: at})
	}
	return pings
}

func filterTrack(t *testing.T, pings []api.Ping, planned []api.Location, endedAt time.Time) geo.Track {
	t.Helper()
	track, err := geo.FilterTrack(pings, geo.EncodePolyline(planned), startedAt, endedAt)
	require.NoError(t, err)
	return track
}

// measureTripKm filters a trip that ends at its last ping.
func measureTripKm(t *testing.T, pings []api.Ping, planned []api.Location) float64 {
	t.Helper()
	return filterTrack(t, pings, planned, pings[len(pings)-1].At).DistanceKm
}

func TestFilterTrackIsWithin5PercentDespiteAStaleFixASpikeAndParking(t *testing.T) {
	locations := samplePath(plannedPath...)
	parkedLocations := slices.Repeat(locations[40:41], int(10*time.Minute/pingInterval))
	locations = addNoise(slices.Insert(locations, 40, parkedLocations...), 8)
	locations[20] = getLocation(2000, 800)
	pings := createPings(slices.Insert(locations, 0, getLocation(-900, -400)))

	assert.InEpsilon(t, 3, measureTripKm(t, pings, plannedPath), 0.05)
	assert.InEpsilon(t, 3, measureTripKm(t, pings, nil), 0.05, "without a planned route")
}

func TestFilterTrackWithoutPingsReturnsThePlannedRoute(t *testing.T) {
	actual := filterTrack(t, nil, plannedPath, startedAt.Add(time.Hour))

	assert.True(t, actual.IsPlanned)
	assert.Equal(t, geo.EncodePolyline(plannedPath), actual.Polyline)
	assert.InDelta(t, 3, actual.DistanceKm, 0.01)
}

func TestFilterTrackWithOnePingReturnsThePlannedRoute(t *testing.T) {
	assert.InDelta(t, 3, measureTripKm(t, createPings(plannedPath[:1]), plannedPath), 0.01)
}

func TestFilterTrackIgnoresInaccuratePings(t *testing.T) {
	pings := createPings(samplePath(townCenter, getLocation(-800, 0)))
	for index := range pings {
		pings[index].AccuracyM = new(200.0)
	}
	assert.True(t, filterTrack(t, pings, plannedPath, startedAt.Add(time.Hour)).IsPlanned)
}

func TestFilterTrackCountsPingsWithinHalfASecondAsOne(t *testing.T) {
	pings := createPings(slices.Repeat(plannedPath[:1], 500))
	for index := range pings {
		pings[index].At = startedAt.Add(time.Duration(index) * time.Millisecond)
	}
	assert.True(t, filterTrack(t, pings, plannedPath, startedAt.Add(time.Second)).IsPlanned)
}

func TestFilterTrackIgnoresASpikeAtAPossibleSpeed(t *testing.T) {
	locations := samplePath(plannedPath...)
	locations[10] = getLocation(120, 400)
	assert.InDelta(t, 3, measureTripKm(t, createPings(locations), plannedPath), 0.01)
}

func TestFilterTrackIgnoresABurstOfPingsBesideTheRoute(t *testing.T) {
	locations := samplePath(townCenter, getLocation(0, 1200))
	locations[10], locations[11] = getLocation(120, 400), getLocation(120, 440)
	pings := createPings(locations)

	assert.InDelta(t, 1.2, measureTripKm(t, pings, plannedPath), 0.01)
	assert.InDelta(t, 1.2, measureTripKm(t, pings, nil), 0.01, "without a planned route")
}

func TestFilterTrackCountsAShortDriveIntoASideRoad(t *testing.T) {
	junction := getLocation(0, 400)
	pings := createPings(samplePath(townCenter, junction, getLocation(120, 400), junction, getLocation(0, 1200)))
	assert.InEpsilon(t, 1.44, measureTripKm(t, pings, plannedPath), 0.02)
}

func TestFilterTrackFollowsAShortcutAfterParking(t *testing.T) {
	planned := []api.Location{townCenter, getLocation(0, 400), getLocation(60, 400), getLocation(60, 0)}
	pings := createPings(slices.Concat(
		samplePath(townCenter, getLocation(0, 200)),
		slices.Repeat([]api.Location{getLocation(0, 200)}, 6),
		samplePath(getLocation(60, 200), getLocation(60, 0)),
	))
	assert.InDelta(t, 0.46, measureTripKm(t, pings, planned), 0.01)
}

func TestFilterTrackFillsGapsFromThePlannedRoute(t *testing.T) {
	pings := createPings(samplePath(plannedPath...))
	for name, remainingPings := range map[string][]api.Ping{
		"at the start":      pings[60:],
		"around the corner": slices.Concat(pings[:30], pings[70:]),
		"at the end":        pings[:30],
	} {
		actual := filterTrack(t, remainingPings, plannedPath, pings[len(pings)-1].At)
		assert.InDelta(t, 3, actual.DistanceKm, 0.01, name)
	}
}

func TestFilterTrackFillsAGapThatEndsWithASpike(t *testing.T) {
	locations := samplePath(plannedPath...)
	locations[70] = getLocation(800, 1900)
	pings := slices.Delete(createPings(locations), 30, 70)
	assert.InDelta(t, 3, measureTripKm(t, pings, plannedPath), 0.01)
}

func TestFilterTrackStopsAtAnEarlyDropoff(t *testing.T) {
	pings := createPings(samplePath(townCenter, getLocation(0, 1200)))
	assert.InDelta(t, 1.2, measureTripKm(t, pings, plannedPath), 0.01)
}

func TestFilterTrackFollowsADetour(t *testing.T) {
	pings := createPings(samplePath(townCenter, getLocation(1600, 0), getLocation(1600, 2000), plannedPath[2]))
	assert.InEpsilon(t, 4.2, measureTripKm(t, pings, plannedPath), 0.02)
}

func TestFilterTrackCountsDrivingBackAlongTheRoute(t *testing.T) {
	pings := createPings(samplePath(townCenter, plannedPath[1], plannedPath[2], plannedPath[1], townCenter))
	assert.InEpsilon(t, 6, measureTripKm(t, pings, plannedPath), 0.03)
}

func TestFilterTrackKeepsTheLegsOfAHairpinApart(t *testing.T) {
	hairpin := []api.Location{townCenter, getLocation(600, 0), getLocation(600, 20), getLocation(-400, 20)}
	pings := createPings(addNoise(samplePath(hairpin...), 10))
	assert.InEpsilon(t, 1.62, measureTripKm(t, pings, hairpin), 0.03)
}

func TestFilterTrackRejectsAnInvalidPlannedPolyline(t *testing.T) {
	_, err := geo.FilterTrack(nil, "!", startedAt, startedAt)
	assert.Error(t, err)
}
