// Package pricing computes suggested fares and commission.
package pricing

import (
	"math"

	"akuhire/server/api"
)

// The limits of a fare.
const (
	MinFareLkr = 100
	MaxFareLkr = 10_000
)

const (
	minSuggestedFactor = 0.8
	maxSuggestedFactor = 1.3
	fareStepLkr        = 10
	basisPointsPerUnit = 10_000
)

// SuggestFare returns the suggested range and the fare field's initial value for a route.
func SuggestFare(settings api.Settings, vehicleType api.VehicleType, distanceKm float64) api.SuggestedFare {
	ratePerKmLkr := settings.TukRatePerKmLkr
	if vehicleType == api.VehicleTypeBike {
		ratePerKmLkr = settings.BikeRatePerKmLkr
	}
	fareLkr := float64(settings.BaseFareLkr) + float64(ratePerKmLkr)*distanceKm
	return api.SuggestedFare{
		MinLkr:     roundFare(fareLkr*minSuggestedFactor, 1),
		MaxLkr:     roundFare(fareLkr*maxSuggestedFactor, 1),
		DefaultLkr: roundFare(fareLkr, fareStepLkr),
	}
}

func roundFare(fareLkr, stepLkr float64) int {
	return int(min(max(math.Round(fareLkr/stepLkr)*stepLkr, MinFareLkr), MaxFareLkr))
}

// SplitFare returns the commission, rounded half up, and the remainder. It uses integers because
// 180 * 0.175 is below 31.5 in floating point.
func SplitFare(fareLkr, commissionBasisPoints int) (commissionLkr, netLkr int) {
	commissionLkr = (fareLkr*commissionBasisPoints + basisPointsPerUnit/2) / basisPointsPerUnit
	return commissionLkr, fareLkr - commissionLkr
}

// ConvertToBasisPoints returns the number of basis points nearest to rate.
func ConvertToBasisPoints(rate float64) int {
	return int(math.Round(rate * basisPointsPerUnit))
}

// ConvertToRate returns basisPoints as a fraction.
func ConvertToRate(basisPoints int) float64 {
	return float64(basisPoints) / basisPointsPerUnit
}

// IsValidRate reports whether rate is a whole number of basis points from 0 to 1, apart from
// floating-point error.
func IsValidRate(rate float64) bool {
	return rate >= 0 && rate <= 1 && math.Abs(ConvertToRate(ConvertToBasisPoints(rate))-rate) < 1e-12
}
