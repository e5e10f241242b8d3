package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/vectortest"
)

type accuracyVector struct {
	Name       string
	Fix        api.Ping
	IsAccurate bool
}

func TestIsAccurateMatchesTheSharedVectors(t *testing.T) {
	for _, vector := range vectortest.LoadVectors[accuracyVector](t, "fix-accuracy.json") {
		assert.Equal(t, vector.IsAccurate, geo.IsAccurate(vector.Fix), vector.Name)
	}
}
