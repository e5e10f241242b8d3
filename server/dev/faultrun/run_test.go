package faultrun

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestInvariantsHoldAfterShortFaultRun(t *testing.T) {
	t.Parallel()

	_, err := RunFaults(t.Context(), Options{Seed: 1, TripCount: 40, DriverCount: 16, PassengerCount: 3, FaultRoundCount: 2}, t.Output())

	assert.NoError(t, err)
}

func TestInvariantsHoldAfterEachKindOfFailover(t *testing.T) {
	t.Parallel()

	takeovers, err := RunFaults(t.Context(), Options{Seed: 1, TripCount: 20, DriverCount: 16, PassengerCount: 3, FailoverRoundCount: 1}, t.Output())

	assert.NoError(t, err)
	assert.Len(t, takeovers, len(failovers))
}
