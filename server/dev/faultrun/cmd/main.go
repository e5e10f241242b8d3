// Command cmd makes one fault run. docs/performance.md lists the faults and the invariants.
package main

import (
	"context"
	"flag"
	"log"
	"os"
	"os/signal"
	"syscall"

	"akuhire/server/dev/faultrun"
)

func main() {
	options := faultrun.Options{DriverCount: 60, PassengerCount: 12}
	flag.Uint64Var(&options.Seed, "seed", 1, "seed of the input and of the order and duration of faults")
	flag.IntVar(&options.TripCount, "trips", 2000, "minimum number of accepted bids")
	flag.IntVar(&options.FaultRoundCount, "fault-rounds", 20, "number of rounds of faults without a standby")
	flag.IntVar(&options.FailoverRoundCount, "failover-rounds", 3, "number of rounds of failovers")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	_, err := faultrun.RunFaults(ctx, options, os.Stdout)
	stop()
	if err != nil {
		log.Fatal(err)
	}
}
