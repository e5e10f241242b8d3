// Package faultrun injects faults into the production server during simulated trips, and then checks
// that nothing was lost.
package faultrun

import (
	"context"
	"fmt"
	"io"
	"strings"
	"time"

	"akuhire/server/dev/harness"
)

const runTimeout = 15 * time.Minute

// Options sets the size of a run.
type Options struct {
	Seed           uint64
	TripCount      int
	DriverCount    int
	PassengerCount int
	// FaultRoundCount is the number of times that each fault without a standby is injected.
	FaultRoundCount int
	// FailoverRoundCount is the number of times that each kind of failover happens.
	FailoverRoundCount int
}

// RunFaults returns the takeovers, or an error if an invariant does not hold.
func RunFaults(ctx context.Context, options Options, output io.Writer) (takeovers []Takeover, err error) {
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()

	err = harness.RunInEnvironment(ctx, func(environment *harness.Environment) error {
		system, err := startSystem(ctx, environment)
		if err != nil {
			return err
		}
		defer system.close()
		journal, err := simulateTrips(ctx, system, options)
		if err != nil {
			return err
		}
		takeovers = journal.takeovers.getItems()
		return checkRun(ctx, system, journal, output)
	})
	return takeovers, err
}

func checkRun(ctx context.Context, system *system, journal *journal, output io.Writer) error {
	fmt.Fprintln(output, journal.formatSummary())
	violations, err := findViolations(ctx, system, journal)
	if err != nil {
		return err
	}
	if len(violations) > 0 {
		return fmt.Errorf("%d violations:\n%s", len(violations), strings.Join(violations, "\n"))
	}
	usage, err := system.waitForIdleUsage(ctx)
	if err != nil {
		return err
	}
	fmt.Fprintf(output, "Before: %s\nAfter: %s\nEvery invariant holds.\n", system.idleUsage, usage)
	return nil
}
