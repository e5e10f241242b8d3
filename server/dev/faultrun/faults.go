package faultrun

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
// The last third has no failover or restart. Its process therefore outlives many faults, and shows leaks.
func (f *faultInjector) injectFaults(ctx context.Context, generator harness.Generator, options Options) error {
	if err := f.injectInSequence(ctx, generator, f.listFailovers(options.FailoverRoundCount), options.TripCount/3); err != nil {
		return err
	}
	if options.FaultRoundCount == 0 {
		return f.waitForTrips(ctx, options.TripCount)
	}
	outages := []fault{{"database cut", f.cutDatabase}, {"socket cut", f.cutSockets}}
	withRestarts := repeatInRandomOrder(generator, append(outages, fault{"restart", f.restartServer}), options.FaultRoundCount)
	if err := f.injectInSequence(ctx, generator, withRestarts, options.TripCount*2/3); err != nil {
		return err
	}

	// A stall lasts until the server's timeout, and overlaps the other faults.
	var stalls errgroup.Group
	stalls.Go(func() error { return f.stallValhalla(ctx) })
	stalls.Go(func() error { return f.stallSMSGateway(ctx) })
	withoutRestarts := repeatInRandomOrder(generator, outages, options.FaultRoundCount)
	return errors.Join(f.injectInSequence(ctx, generator, withoutRestarts, options.TripCount), stalls.Wait())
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
	restore := f.server.databaseProxy.cutConnections()
	defer restore()
	if err := harness.Sleep(ctx, outageDuration); err != nil {
		return err
	}
	// The server closes every connection when its lease ends, which can be during this call.
	err := retryWhile(ctx, isNetworkFailure, func() error {
		return apiclient.DiscardResponse(f.server.newDirectClient(f.unusedToken).GetMe(ctx))
	})
	f.expectUnavailable("database cut", err)
	return nil
}

// stallValhalla expects a route to time out during the stall and to succeed after it.
func (f *faultInjector) stallValhalla(ctx context.Context) error {
	fetchRoute := func() error {
		params := &api.GetRouteParams{From: "7.365,80.617", To: "7.381,80.616"}
		return apiclient.DiscardResponse(f.server.newDirectClient(f.driverToken).GetRoute(ctx, params))
	}
	f.expectUnavailable("Valhalla stall", f.callDuringStall(ctx, "Valhalla stall", f.valhallaProxy, fetchRoute))
	return retryCall(ctx, fetchRoute)
}

// stallSMSGateway expects a code that the gateway confirms too late to be valid.
func (f *faultInjector) stallSMSGateway(ctx context.Context) error {
	client, attemptCount, phone := f.server.newDirectClient(""), 0, ""
	err := f.callDuringStall(ctx, "SMS gateway stall", f.smsProxy, func() error {
		// A new number for each attempt avoids the minimum interval between two codes.
		attemptCount++
		phone = fmt.Sprintf("+9476%07d", attemptCount)
		return apiclient.DiscardResponse(client.SendCode(ctx, api.SendCodeBody{Phone: phone}))
	})
	if err != nil {
		return fmt.Errorf("send code during the stall: %w", err)
	}
	if err := harness.WaitUntil(ctx, settleTimeout, func() (bool, error) { return f.SMSGateway.GetCode(phone) != "", nil }); err != nil {
		return fmt.Errorf("wait for the stalled code: %w", err)
	}
	body := api.VerifyCodeBody{Phone: phone, Code: f.SMSGateway.GetCode(phone)}
	err = retryCall(ctx, func() error { return apiclient.DiscardResponse(client.VerifyCode(ctx, body)) })
	// An attempt whose response was lost has used up the code, and has created the account.
	if err != nil && f.Pool.QueryRow(ctx, "SELECT FROM accounts WHERE phone = $1", phone).Scan() == nil {
		return nil
	}
	return err
}

func (f *faultInjector) callDuringStall(ctx context.Context, faultName string, upstream *proxy, call func() error) error {
	f.journal.faults.addItems(faultName)
	resume := upstream.stallConnections()
	defer resume()
	// A concurrent database cut fails the call, or closes its connection, before its timeout.
	isInterrupted := func(err error) bool {
		return apperror.GetCode(err) == api.ErrorCodeServiceUnavailable || isNetworkFailure(err)
	}
	return retryWhile(ctx, isInterrupted, call)
}

func (f *faultInjector) expectUnavailable(faultName string, err error) {
	if apiclient.GetStatus(err) != http.StatusServiceUnavailable {
		f.journal.unexpectedResults.addItems(fmt.Sprintf("expected status 503 during %s, but the result was: %v", faultName, err))
	}
}
