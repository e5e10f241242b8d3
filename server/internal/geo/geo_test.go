package geo_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
)

var townCenter = api.Location{Lat: 7.365, Lng: 80.617}

// getLocation returns the location eastM and northM from the town centre.
func getLocation(eastM, northM float64) api.Location {
	return geo.OffsetLocation(geo.OffsetLocation(townCenter, 0, northM), 90, eastM)
}

func TestMeasureDistanceOfOneDegreeOfLatitude(t *testing.T) {
	actual := geo.MeasureDistanceM(api.Location{Lat: 7, Lng: 80}, api.Location{Lat: 8, Lng: 80})
	assert.InDelta(t, 111_319, actual, 1)
}

func TestMeasureDistanceOfAntipodesIsHalfTheCircumference(t *testing.T) {
	actual := geo.MeasureDistanceM(api.Location{Lat: 10, Lng: 20}, api.Location{Lat: -10, Lng: -160})
	assert.InDelta(t, 20_037_508, actual, 1)
}

func TestMeasurePathSumsItsSegments(t *testing.T) {
	actual := geo.MeasurePathM([]api.Location{townCenter, getLocation(0, 400), getLocation(300, 400)})
	assert.InDelta(t, 700, actual, 0.1)
}

func TestMeasureDistanceToPathFindsAPointBetweenVertices(t *testing.T) {
	actual := geo.MeasureDistanceToPathM(getLocation(30, 200), []api.Location{townCenter, getLocation(0, 400)})
	assert.InDelta(t, 30, actual, 0.1)
}

var (
	referencePath     = []api.Location{{Lat: 38.5, Lng: -120.2}, {Lat: 40.7, Lng: -120.95}}
	referencePolyline = "_p~iF~ps|U_ulLnnqC"
)

func TestEncodePolylineUsesPrecision5(t *testing.T) {
	assert.Equal(t, referencePolyline, geo.EncodePolyline(referencePath))
}

func TestDecodePolylineUsesPrecision5(t *testing.T) {
	actual, err := geo.DecodePolyline(referencePolyline)
	require.NoError(t, err)
	assert.Equal(t, referencePath, actual)
}

func TestDecodePolylineRejectsTruncatedInput(t *testing.T) {
	_, err := geo.DecodePolyline(referencePolyline[:7])
	assert.Error(t, err)
}

func TestParseLocationAllowsSpaces(t *testing.T) {
	for _, text := range []string{"7.365,80.617", " 7.365, 80.617 "} {
		actual, err := geo.ParseLocation(text)
		require.NoError(t, err)
		assert.Equal(t, townCenter, actual)
	}
}

var invalidLocationTexts = []string{"", "7.365", "7.365,", "a,b", "7,80,5", "NaN,80", "7,Inf", "90.1,80", "7,-180.1", "1e999,0"}

func TestParseLocationRejectsInvalidText(t *testing.T) {
	for _, text := range invalidLocationTexts {
		_, err := geo.ParseLocation(text)
		assert.Error(t, err, text)
	}
}

func FuzzParseLocationReturnsOnlyValidLocations(f *testing.F) {
	for _, text := range append([]string{"7.365,80.617", "-90,180"}, invalidLocationTexts...) {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		expected, err := geo.ParseLocation(text)
		if err != nil {
			return
		}
		require.InDelta(t, 0, expected.Lat, 90)
		require.InDelta(t, 0, expected.Lng, 180)
		actual, err := geo.ParseLocation(fmt.Sprintf("%v,%v", expected.Lat, expected.Lng))
		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
