package faultrun

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"akuhire/server/dev/apiclient"
	"akuhire/server/dev/harness"
)

const (
	// stepInterval replaces the app's 5 s between pings and retries, and is within the rate limit.
	stepInterval = 40 * time.Millisecond
	// settleTimeout limits the wait for the drivers' queues and for the server's deadlines.
	settleTimeout = 30 * time.Second
)

// simulateTrips returns once every fault has been injected and the clients have finished their work.
func simulateTrips(ctx context.Context, system *system, options Options) (*journal, error) {
	clients, err := system.CreateDrivers(ctx, system.getBaseURL(), options.DriverCount+1)
	if err != nil {
		return nil, err
	}
	passengerClient, err := system.CreatePassenger(ctx, system.getBaseURL())
	if err != nil {
		return nil, err
	}
	journal, generator := &journal{}, harness.NewGenerator(options.Seed)
	injector := &faultInjector{system: system, journal: journal, unusedToken: clients[0].Token, driverToken: clients[1].Token}

	var driverGroup, passengerGroup sync.WaitGroup
	defer driverGroup.Wait()
	defer passengerGroup.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	var drivers []*simulatedDriver
	for _, client := range clients[1:] {
		if err := client.GoOnline(ctx); err != nil {
			return nil, err
		}
		driver := newSimulatedDriver(client, generator.DeriveGenerator(), journal)
		drivers = append(drivers, driver)
		driverGroup.Go(func() { driver.runSteps(ctx) })
	}
	var isFinishing atomic.Bool
	operatorClient := apiclient.NewAPIClient(system.getBaseURL(), apiclient.Sender{Token: system.OperatorAPIKey})
	for range options.PassengerCount {
		operator := simulatedOperator{operatorClient, generator.DeriveGenerator(), journal}
		passenger := simulatedPassenger{passengerClient, operator, system.Pool, generator.DeriveGenerator(), journal}
		passengerGroup.Go(func() { passenger.requestTrips(ctx, &isFinishing) })
	}

	if err := injector.injectFaults(ctx, generator, options); err != nil {
		return nil, err
	}
	isFinishing.Store(true)
	passengerGroup.Wait()
	return journal, waitUntilSettled(ctx, system, drivers)
}

// waitUntilSettled ignores its timeout, because findViolations then reports what is still open.
func waitUntilSettled(ctx context.Context, system *system, drivers []*simulatedDriver) error {
	// After timeouts during the gateway's stall, an SOS message's next attempt can be later than settleTimeout.
	if _, err := system.Pool.Exec(ctx, "UPDATE sos_alerts SET sms_due_at = sms_due_at - interval '1 minute'"); err != nil {
		return err
	}
	err := harness.WaitUntil(ctx, settleTimeout, func() (bool, error) {
		openRecords, err := queryViolations(ctx, system.Pool, invariant{query: openRecordsSQL})
		isAnyBusy := slices.ContainsFunc(drivers, func(driver *simulatedDriver) bool { return driver.isBusy.Load() })
		return len(openRecords) == 0 && !isAnyBusy, err
	})
	if errors.Is(err, harness.ErrWaitTimeout) {
		return nil
	}
	return err
}

func isNetworkFailure(err error) bool {
	return err != nil && apiclient.GetStatus(err) == 0
}

// isTransient reports whether err is a network failure or an outage, after which a client retries.
func isTransient(err error) bool {
	status := apiclient.GetStatus(err)
	return isNetworkFailure(err) || status == http.StatusTooManyRequests || status >= http.StatusInternalServerError
}

// retryCall repeats call until it succeeds, is rejected or ctx is done.
func retryCall(ctx context.Context, call func() error) error {
	return retryWhile(ctx, isTransient, call)
}

func retryWhile(ctx context.Context, isRetryable func(error) bool, call func() error) error {
	for {
		if err := call(); !isRetryable(err) {
			return err
		}
		if err := harness.Sleep(ctx, stepInterval); err != nil {
			return err
		}
	}
}
