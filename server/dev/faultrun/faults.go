package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"akuhire/server/api"
	"akuhire/server/dev/apiclient"
	"akuhire/server/dev/harness"
	"akuhire/server/internal/apperror"
)

const (
	maxOutageDuration = 500 * time.Millisecond
	// progressTimeout limits the wait for the trips between two faults.
	progressTimeout = 2 * time.Minute
)

type fault struct {
	name   string
	inject func(ctx context.Context, outageDuration time.Duration) error
}

type faultInjector struct {
	*system
	journal     *journal
	driverToken string
	// unusedToken is valid but never in the server's session cache, so checking it needs the database.
	unusedToken string
}

// injectFaults spreads the faults over the trips, so that each happens under load on any machine.
// Only the first half has restarts. The last process therefore outlives many faults, and shows leaks.
func (f *faultInjector) injectFaults(ctx context.Context, generator harness.Generator, options options) error {
	outages := []fault{{"database cut", f.cutDatabase}, {"socket cut", f.cutSockets}}
	firstHalf := repeatInRandomOrder(generator, append(outages, fault{"SIGKILL", f.restartServer}), options.faultRoundCount)
	if err := f.injectInSequence(ctx, generator, firstHalf, options.tripCount/2); err != nil {
		return err
	}

	// A stall lasts until the server's timeout, and overlaps the other faults.
	var stalls errgroup.Group
	stalls.Go(func() error { return f.stallValhalla(ctx) })
	stalls.Go(func() error { return f.stallSMSGateway(ctx) })
	secondHalf := repeatInRandomOrder(generator, outages, options.faultRoundCount)
	return errors.Join(f.injectInSequence(ctx, generator, secondHalf, options.tripCount), stalls.Wait())
}

func repeatInRandomOrder(generator harness.Generator, faults []fault, roundCount int) []fault {
	var sequence []fault
	for _, index := range generator.Perm(len(faults) * roundCount) {
		sequence = append(sequence, faults[index%len(faults)])
	}
	return sequence
}

// injectInSequence returns once the number of trips has reached finalTripCount.
func (f *faultInjector) injectInSequence(ctx context.Context, generator harness.Generator, faults []fault, finalTripCount int) error {
	tripsPerFault := max(1, (finalTripCount-f.journal.trips.countItems())/(len(faults)+1))
	for _, fault := range faults {
		if err := f.waitForTrips(ctx, f.journal.trips.countItems()+tripsPerFault); err != nil {
			return err
		}
		f.journal.faults.addItems(fault.name)
		if err := fault.inject(ctx, time.Duration(generator.Int64N(int64(maxOutageDuration)))); err != nil {
			return fmt.Errorf("inject %s: %w", fault.name, err)
		}
	}
	return f.waitForTrips(ctx, finalTripCount)
}

func (f *faultInjector) waitForTrips(ctx context.Context, tripCount int) error {
	err := harness.WaitUntil(ctx, progressTimeout, func() (bool, error) { return f.journal.trips.countItems() >= tripCount, nil })
	if err != nil {
		return fmt.Errorf("wait for trip %d: %w\n%s", tripCount, err, f.journal.formatSummary())
	}
	return nil
}

func (f *faultInjector) restartServer(ctx context.Context, outageDuration time.Duration) error {
	f.server.Kill()
	// Another process could take the freed port.
	f.clientProxy.cutConnections()
	if err := harness.Sleep(ctx, outageDuration); err != nil {
		return err
	}
	if err := f.startServer(ctx); err != nil {
		return err
	}
	f.clientProxy.forwardTo(f.server.Address)
	return nil
}

func (f *faultInjector) cutSockets(ctx context.Context, outageDuration time.Duration) error {
	restore := f.clientProxy.cutConnections()
	defer restore()
	return harness.Sleep(ctx, outageDuration)
}

func (f *faultInjector) cutDatabase(ctx context.Context, outageDuration time.Duration) error {
	restore := f.databaseProxy.cutConnections()
	defer restore()
	if err := harness.Sleep(ctx, outageDuration); err != nil {
		return err
	}
	f.expectUnavailable("database cut", apiclient.DiscardResponse(f.newDirectClient(f.unusedToken).GetMe(ctx)))
	return nil
}

func (f *faultInjector) stallValhalla(ctx context.Context) error {
	return f.stallUpstream(ctx, "Valhalla stall", f.valhallaProxy, func() error {
		params := &api.GetRouteParams{From: "7.365,80.617", To: "7.381,80.616"}
		return apiclient.DiscardResponse(f.newDirectClient(f.driverToken).GetRoute(ctx, params))
	})
}

func (f *faultInjector) stallSMSGateway(ctx context.Context) error {
	client, attemptCount := f.newDirectClient(""), 0
	return f.stallUpstream(ctx, "SMS gateway stall", f.smsProxy, func() error {
		// A new number for each attempt avoids the minimum interval between two codes.
		attemptCount++
		phone := fmt.Sprintf("+9476%07d", attemptCount)
		if err := apiclient.DiscardResponse(client.SendCode(ctx, api.SendCodeBody{Phone: phone})); err != nil {
			return err
		}
		body := api.VerifyCodeBody{Phone: phone, Code: f.SMSGateway.GetCode(phone)}
		return apiclient.DiscardResponse(client.VerifyCode(ctx, body))
	})
}

// stallUpstream expects call to time out during the stall and to succeed after it.
func (f *faultInjector) stallUpstream(ctx context.Context, faultName string, upstream *proxy, call func() error) error {
	f.journal.faults.addItems(faultName)
	resume := upstream.stallConnections()
	err := call()
	// A concurrent database cut fails the call before it reaches the upstream.
	for apperror.GetCode(err) == api.ErrorCodeServiceUnavailable && harness.Sleep(ctx, stepInterval) == nil {
		err = call()
	}
	resume()
	f.expectUnavailable(faultName, err)
	return retryCall(ctx, call)
}

func (f *faultInjector) expectUnavailable(faultName string, err error) {
	if apiclient.GetStatus(err) != http.StatusServiceUnavailable {
		f.journal.unexpectedResults.addItems(fmt.Sprintf("expected status 503 during %s, but the result was: %v", faultName, err))
	}
}
