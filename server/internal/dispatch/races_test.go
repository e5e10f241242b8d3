package dispatch_test

import (
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/events"
)

const (
	raceRoundCount               = 20
	success        api.ErrorCode = ""
)

// runConcurrently starts the operations together and returns the error code of each. Any error that
// has no code, such as a deadlock, fails the test.
func runConcurrently(t *testing.T, operations ...func() error) []api.ErrorCode {
	t.Helper()
	codes := make([]api.ErrorCode, len(operations))
	start := make(chan struct{})
	var group sync.WaitGroup
	for index, operation := range operations {
		group.Go(func() {
			<-start
			err := operation()
			if codes[index] = apperror.GetCode(err); codes[index] == success {
				assert.NoError(t, err)
			}
		})
	}
	close(start)
	group.Wait()
	return codes
}

func (f *fixture) prepareAcceptance(bid api.Bid) func() error {
	return func() error { return f.tryAcceptance(bid) }
}

func (f *fixture) prepareBid(driverID uuid.UUID, body api.CreateBidBody) func() error {
	return func() error { return f.tryBid(driverID, body) }
}

func (f *fixture) prepareCommand(trip api.Trip, action api.TripAction) func() error {
	return func() error { return f.tryCommand(trip, f.newCommand(trip, action)) }
}

func (f *fixture) prepareOperatorCompletion(trip api.Trip) func() error {
	return func() error {
		_, err := f.service.CompleteTripForOperator(f.t.Context(), trip.ID)
		return err
	}
}

func (f *fixture) prepareRequest(body api.CreateRequestBody) func() error {
	return func() error {
		_, err := f.service.CreateRequest(f.t.Context(), body)
		return err
	}
}

func (f *fixture) prepareGoOnline(driverID uuid.UUID) func() error {
	return func() error {
		_, err := f.service.GoOnline(f.t.Context(), driverID, api.GoOnlineBody{Location: pickup})
		return err
	}
}

func (f *fixture) preparePing(driverID uuid.UUID, ping api.Ping) func() error {
	return func() error { return f.service.RecordPings(f.t.Context(), driverID, []api.Ping{ping}) }
}

func TestSixConcurrentBidsLeaveThreeOpen(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		driverID := f.addOnlineDriver()
		var operations []func() error
		for range 6 {
			operations = append(operations, f.prepareBid(driverID, newBidBody(f.createRequest().ID)))
		}

		codes := runConcurrently(t, operations...)

		assert.ElementsMatch(t, slices.Repeat([]api.ErrorCode{success, api.ErrorCodeBidLimitReached}, 3), codes)
		assert.Len(t, f.getSnapshot(driverID).OpenBids, 3)
	}
}

func TestConcurrentBidsOnOneRequestLeaveOneOpen(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		driverID, request := f.addOnlineDriver(), f.createRequest()

		codes := runConcurrently(t, f.prepareBid(driverID, newBidBody(request.ID)), f.prepareBid(driverID, newBidBody(request.ID)))

		assert.ElementsMatch(t, []api.ErrorCode{success, api.ErrorCodeBidExists}, codes)
	}
}

func TestConcurrentBidsWithOneIDBothSucceed(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		driverID, request := f.addOnlineDriver(), f.createRequest()
		createBid := f.prepareBid(driverID, newBidBody(request.ID))

		assert.Equal(t, []api.ErrorCode{success, success}, runConcurrently(t, createBid, createBid))
		assert.Len(t, f.getRequestDetail(request.ID).Bids, 1)
	}
}

func TestConcurrentRequestsWithOneIDAreSentOnce(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	for range raceRoundCount {
		createRequest := f.prepareRequest(newRequestBody())

		assert.Equal(t, []api.ErrorCode{success, success}, runConcurrently(t, createRequest, createRequest))
	}

	assert.Len(t, f.publisher.ListPayloads(driverID, events.RequestNew), raceRoundCount)
}

func TestConcurrentCompletionsMakeOneTransition(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		trip := f.addStartedTrip()
		completeTrip := f.prepareCommand(trip, api.TripActionComplete)

		assert.Equal(t, []api.ErrorCode{success, success}, runConcurrently(t, completeTrip, completeTrip))
		assert.Equal(t, trip.Version+1, f.reloadTrip(trip).Version)
	}
}

func TestConcurrentCancellationsCountOnlyIfTheDriversCommitsFirst(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		trip := f.addTrip()

		runConcurrently(t,
			f.prepareCommand(trip, api.TripActionCancel),
			func() error { return f.service.CancelRequest(t.Context(), trip.RequestID) },
		)

		isCounted := len(f.getDriver(trip.DriverID).CancellationTimes) == 1
		assert.Equal(t, *f.reloadTrip(trip).CancelledBy == api.CancelledByDriver, isCounted)
	}
}

func TestOperatorAndDriverCompletingACancelledTripChargeOnce(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		trip := f.startAfterCancellation()

		runConcurrently(t, f.prepareOperatorCompletion(trip), f.prepareCommand(trip, api.TripActionComplete))

		assert.Equal(t, 50, f.getCommissionLkr(trip.DriverID))
	}
}

func TestTransactionsOfEveryKindRunTogetherWithoutADeadlock(t *testing.T) {
	f := newFixture(t)
	for range raceRoundCount {
		completed, cancelled := f.addStartedTrip(), f.addTrip()
		bid := f.bidOnNewRequest(f.addOnlineDriver())

		runConcurrently(t,
			f.prepareRequest(newRequestBody()),
			f.prepareGoOnline(bid.DriverID),
			f.prepareBid(bid.DriverID, newReplacementBody(bid)),
			f.prepareAcceptance(bid),
			f.prepareCommand(completed, api.TripActionComplete),
			f.prepareOperatorCompletion(completed),
			f.preparePing(completed.DriverID, f.newPing(&completed.ID, pickup)),
			f.prepareCommand(cancelled, api.TripActionCancel),
			func() error { return f.service.CancelRequest(t.Context(), cancelled.RequestID) },
		)

		assert.Equal(t, api.TripStateCompleted, f.reloadTrip(completed).State)
	}
}
