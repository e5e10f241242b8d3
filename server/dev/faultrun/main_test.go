package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestInvariantsHoldAfterShortFaultRun(t *testing.T) {
	t.Parallel()

	err := runFaults(t.Context(), options{seed: 1, tripCount: 40, driverCount: 16, passengerCount: 3, faultRoundCount: 2}, t.Output())

	assert.NoError(t, err)
}
