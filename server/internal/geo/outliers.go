package geo

import (
	"slices"
	"time"
)

const (
	// speedWindow is how far estimateSpeedMps looks each way. A burst of bad fixes is much shorter.
	speedWindow = 20 * time.Second
	// maxStepErrorM is how much longer than its speed explains ordinary GPS noise can make a step.
	maxStepErrorM = 10
	// dropCostMps weighs each second of dropped fixes against each metre of an unexplained jump.
	dropCostMps = 3
	// maxOutlierRunLength is the most consecutive fixes that dropOutliers can drop.
	maxOutlierRunLength = 120
)

// dropOutliers removes the spikes and bursts, in which the fixes jump farther than the vehicle's
// speed explains. It returns the subsequence of the least total cost, because comparing each fix
// only with the last accepted one would trust a stale first fix and reject the rest.
func dropOutliers(fixes []fix) []fix {
	setOdometers(fixes)
	dropCostsM := accumulateDropCostsM(fixes)
	// costsM[index] is the least cost of the fixes up to index, given that this one is kept.
	costsM := make([]float64, len(fixes))
	previousIndexes := make([]int, len(fixes))
	lastIndex := -1
	for index, current := range fixes {
		costsM[index], previousIndexes[index] = dropCostsM[index], -1
		for previous := index - 1; previous >= max(0, index-1-maxOutlierRunLength); previous-- {
			costM := costsM[previous] + dropCostsM[index] - dropCostsM[previous+1]
			if costM >= costsM[index] || !isReachable(fixes[previous], current) {
				continue
			}
			if costM += measureJumpM(fixes[previous], current); costM < costsM[index] {
				costsM[index], previousIndexes[index] = costM, previous
			}
		}
		if lastIndex < 0 || costsM[index] <= costsM[lastIndex]+dropCostsM[index+1]-dropCostsM[lastIndex+1] {
			lastIndex = index
		}
	}

	var kept []fix
	for index := lastIndex; index >= 0; index = previousIndexes[index] {
		kept = append(kept, fixes[index])
	}
	slices.Reverse(kept)
	return kept
}

// accumulateDropCostsM returns the cost of dropping the first n fixes, for each n up to len(fixes).
func accumulateDropCostsM(fixes []fix) []float64 {
	costsM := make([]float64, len(fixes)+1)
	for index, current := range fixes {
		duration := pingInterval
		if index > 0 {
			duration = min(duration, current.at.Sub(fixes[index-1].at))
		}
		costsM[index+1] = costsM[index] + dropCostMps*duration.Seconds()
	}
	return costsM
}

// measureJumpM returns the part of the distance between two fixes that driving does not explain.
func measureJumpM(from, to fix) float64 {
	return max(0, MeasureDistanceM(from.location, to.location)-(to.odometerM-from.odometerM)-maxStepErrorM)
}

func setOdometers(fixes []fix) {
	for index := 1; index < len(fixes); index++ {
		previous := fixes[index-1]
		stepM := estimateSpeedMps(fixes, index) * fixes[index].at.Sub(previous.at).Seconds()
		fixes[index].odometerM = previous.odometerM + stepM
	}
}

// estimateSpeedMps returns the highest likely speed in the step that ends at fixes[index]. Some phones
// report no speed, so the median speed of the surrounding steps counts too.
func estimateSpeedMps(fixes []fix, index int) float64 {
	from, to := fixes[index-1], fixes[index]
	if hasGap(from, to) {
		return maxSpeedMps
	}
	firstIndex := index
	for firstIndex > 1 && to.at.Sub(fixes[firstIndex-1].at) <= speedWindow {
		firstIndex--
	}
	var speedsMps []float64
	for stepIndex := firstIndex; stepIndex < len(fixes) && fixes[stepIndex].at.Sub(to.at) <= speedWindow; stepIndex++ {
		speedsMps = append(speedsMps, measureSpeedMps(fixes[stepIndex-1], fixes[stepIndex]))
	}
	slices.Sort(speedsMps)
	return min(max(from.speedMps, to.speedMps, speedsMps[len(speedsMps)/2]), maxSpeedMps)
}

func measureSpeedMps(from, to fix) float64 {
	return MeasureDistanceM(from.location, to.location) / max(to.at.Sub(from.at), time.Second).Seconds()
}
