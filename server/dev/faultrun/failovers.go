package faultrun

import (
	"context"
	"fmt"
	"syscall"
	"time"

	"akuhire/server/dev/apiclient"
	"akuhire/server/dev/harness"
	"akuhire/server/internal/postgres/postgrestest"
)

const (
	// nextMigrationSQL is what the next release adds. The current one can run on its result.
	nextMigrationSQL = "ALTER TABLE trips ADD COLUMN next_release_value integer"
	takeoverTimeout  = time.Minute
)

// Takeover is the time from the interruption of the active process until the standby served.
type Takeover struct {
	Name     string
	Duration time.Duration
}

type failover struct {
	name      string
	isUpgrade bool
	// interrupt takes the active process out of service. Its result undoes that, where possible.
	interrupt func(context.Context, *system) (undo func(), err error)
}

var failovers = []failover{
	{name: "upgrade", isUpgrade: true, interrupt: newSignalInterrupt(syscall.SIGTERM)},
	{name: "rollback", interrupt: newSignalInterrupt(syscall.SIGTERM)},
	{name: "SIGKILL", interrupt: newSignalInterrupt(syscall.SIGKILL)},
	{name: "SIGSTOP", interrupt: newSignalInterrupt(syscall.SIGSTOP)},
	{name: "connections reset", interrupt: func(_ context.Context, s *system) (func(), error) {
		return s.server.databaseProxy.cutConnections(), nil
	}},
	{name: "packets dropped", interrupt: func(_ context.Context, s *system) (func(), error) {
		return s.server.databaseProxy.stallConnections(), nil
	}},
	{name: "lock lost unnoticed", interrupt: func(ctx context.Context, s *system) (func(), error) {
		resume := s.server.databaseProxy.stallConnections()
		_, err := s.Pool.Exec(ctx, postgrestest.TerminateLockHolderSQL)
		return resume, err
	}},
}

func newSignalInterrupt(signal syscall.Signal) func(context.Context, *system) (func(), error) {
	return func(_ context.Context, s *system) (func(), error) {
		process := s.server.Process
		// SIGCONT fails only if the process has exited.
		return func() { _ = process.Signal(syscall.SIGCONT) }, process.Signal(signal)
	}
}

// listFailovers keeps the order of failovers, so that a rollback follows each upgrade.
func (f *faultInjector) listFailovers(roundCount int) []fault {
	var faults []fault
	for range roundCount {
		for _, failover := range failovers {
			faults = append(faults, fault{"failover", func(ctx context.Context, _ time.Duration) error { return f.failOver(ctx, failover) }})
		}
	}
	return faults
}

// failOver replaces the active process with a standby, and checks that they never both serve.
func (f *faultInjector) failOver(ctx context.Context, failover failover) error {
	previous := f.server
	standby, err := f.startStandby(ctx, failover.isUpgrade)
	if err != nil {
		return err
	}
	f.expectNotServing(ctx, standby, "standby before "+failover.name)

	interruptedAt := time.Now()
	undo, err := failover.interrupt(ctx, f.system)
	if err != nil {
		return err
	}
	if err := standby.waitUntilServing(ctx); err != nil {
		return fmt.Errorf("wait for takeover after %s: %w", failover.name, err)
	}
	f.journal.takeovers.addItems(Takeover{failover.name, time.Since(interruptedAt)})
	f.server = standby
	f.clientProxy.forwardTo(standby.Address)

	// The probe reaches the process before it can learn of the takeover. A paused one answers after undo.
	undoTimer := time.AfterFunc(maxOutageDuration, undo)
	f.expectNotServing(ctx, previous, "previous process after "+failover.name)
	if undoTimer.Stop() {
		undo()
	}
	// Whatever the process still had in flight now has time to break an invariant.
	defer previous.Kill()
	return harness.Sleep(ctx, 5*stepInterval)
}

// startStandby returns once the new process has found the lock taken.
func (f *faultInjector) startStandby(ctx context.Context, isUpgrade bool) (standby *server, err error) {
	binaryPath := f.BinaryPath
	if isUpgrade {
		if binaryPath, err = f.BuildNextRelease(ctx, nextMigrationSQL); err != nil {
			return nil, err
		}
	}
	if standby, err = f.startProcess(ctx, binaryPath); err != nil {
		return nil, err
	}
	return standby, harness.WaitUntil(ctx, takeoverTimeout, func() (bool, error) { return postgrestest.HasWaitingStandby(ctx, f.Pool) })
}

func (f *faultInjector) expectNotServing(ctx context.Context, server *server, description string) {
	// The port of an exited process may already belong to another program.
	if !server.HasExited() && server.isServing(ctx) {
		f.journal.unexpectedResults.addItems("two processes served at once: " + description)
	}
}

// isServing uses the one operation that would succeed without the database.
func (s *server) isServing(ctx context.Context) bool {
	return apiclient.DiscardResponse(s.newDirectClient("").GetReachability(ctx)) == nil
}

func (s *server) waitUntilServing(ctx context.Context) error {
	return harness.WaitUntil(ctx, takeoverTimeout, func() (bool, error) { return s.isServing(ctx), nil })
}
