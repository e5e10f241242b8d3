// Command faultrun injects faults into the production server during simulated trips, and then checks
// that nothing was lost. docs/performance.md lists the faults and the invariants.
package main

import (
	"context"
	"flag"
	"fmt"
	"io"
	"log"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"akuhire/server/dev/harness"
)

const runTimeout = 15 * time.Minute

type options struct {
	seed           uint64
	tripCount      int
	driverCount    int
	passengerCount int
	// faultRoundCount is the number of times that each fault is injected.
	faultRoundCount int
}

func main() {
	options := options{driverCount: 60, passengerCount: 12}
	flag.Uint64Var(&options.seed, "seed", 1, "seed of the input and of the order and duration of faults")
	flag.IntVar(&options.tripCount, "trips", 2000, "minimum number of accepted bids")
	flag.IntVar(&options.faultRoundCount, "fault-rounds", 20, "number of rounds of faults")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runFaults(ctx, options, os.Stdout)
	stop()
	if err != nil {
		log.Fatal(err)
	}
}

// runFaults returns an error if an invariant does not hold.
func runFaults(ctx context.Context, options options, output io.Writer) error {
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()

	return harness.RunInEnvironment(ctx, func(environment *harness.Environment) error {
		system, err := startSystem(ctx, environment)
		if err != nil {
			return err
		}
		defer system.close()
		journal, err := simulateTrips(ctx, system, options)
		if err != nil {
			return err
		}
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
	})
}
