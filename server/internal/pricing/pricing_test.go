package pricing_test

import (
	"flag"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"akuhire/server/api"
	"akuhire/server/internal/pricing"
	"akuhire/server/internal/vectortest"
)

func TestSuggestFare(t *testing.T) {
	settings := api.Settings{BaseFareLkr: 100, TukRatePerKmLkr: 80, BikeRatePerKmLkr: 50}
	testCases := map[string]struct {
		vehicleType api.VehicleType
		distanceKm  float64
		expected    api.SuggestedFare
	}{
		"uses the tuk rate":          {api.VehicleTypeTuk, 3, api.SuggestedFare{MinLkr: 272, DefaultLkr: 340, MaxLkr: 442}},
		"uses the bike rate":         {api.VehicleTypeBike, 3, api.SuggestedFare{MinLkr: 200, DefaultLkr: 250, MaxLkr: 325}},
		"rounds the default to 10":   {api.VehicleTypeTuk, 2.33, api.SuggestedFare{MinLkr: 229, DefaultLkr: 290, MaxLkr: 372}},
		"clamps to the lowest fare":  {api.VehicleTypeTuk, 0, api.SuggestedFare{MinLkr: 100, DefaultLkr: 100, MaxLkr: 130}},
		"clamps to the highest fare": {api.VehicleTypeTuk, 130, api.SuggestedFare{MinLkr: 8400, DefaultLkr: 10000, MaxLkr: 10000}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, pricing.SuggestFare(settings, testCase.vehicleType, testCase.distanceKm))
		})
	}
}

func TestSplitFareMatchesTheSharedVectors(t *testing.T) {
	type fareSplit struct{ CommissionLkr, NetLkr int }
	type commissionVector struct {
		FareLkr        int
		CommissionRate float64
		Expected       fareSplit
	}
	for _, vector := range vectortest.LoadVectors[commissionVector](t, "commissions.json") {
		commissionLkr, netLkr := pricing.SplitFare(vector.FareLkr, pricing.ConvertToBasisPoints(vector.CommissionRate))

		assert.Equal(t, vector.Expected, fareSplit{commissionLkr, netLkr}, "%+v", vector)
	}
}

func TestCommissionIsWithinHalfARupeeOfTheExactShare(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rapid.Check(t, func(t *rapid.T) {
		fareLkr := rapid.IntRange(pricing.MinFareLkr, pricing.MaxFareLkr).Draw(t, "fareLkr")
		basisPoints := rapid.IntRange(0, 10_000).Draw(t, "basisPoints")

		actual, _ := pricing.SplitFare(fareLkr, basisPoints)

		assert.InDelta(t, float64(fareLkr*basisPoints)/10_000, actual, 0.5)
	})
}

func TestEveryRateConvertsBackToItsBasisPoints(t *testing.T) {
	for expected := range 10_001 {
		require.Equal(t, expected, pricing.ConvertToBasisPoints(pricing.ConvertToRate(expected)))
	}
}

func TestIsValidRateAcceptsWholeBasisPoints(t *testing.T) {
	for _, rate := range []float64{0, 0.0001, 0.07, 0.175, 0.30000000000000004, 1} {
		assert.True(t, pricing.IsValidRate(rate), rate)
	}
}

func TestIsValidRateRejectsOtherValues(t *testing.T) {
	for _, rate := range []float64{-0.1, 0.00005, 0.12345, 1.0001, math.NaN(), math.Inf(1)} {
		assert.False(t, pricing.IsValidRate(rate), rate)
	}
}
