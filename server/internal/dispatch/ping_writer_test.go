package dispatch_test

import (
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

const concurrentPingCount = 12

func (f *fixture) preparePing(driverID uuid.UUID, ping api.Ping) func() error {
	return func() error { return f.service.RecordPings(f.t.Context(), driverID, []api.Ping{ping}) }
}

func TestConcurrentPingsAreStoredInTheirOwnTracks(t *testing.T) {
	f := newFixture(t)
	var trips []api.Trip
	var expected []api.Ping
	var operations []func() error
	for range concurrentPingCount {
		trip := f.addTrip()
		ping := f.newPing(&trip.ID, pickup)
		trips, expected = append(trips, trip), append(expected, ping)
		operations = append(operations, f.preparePing(trip.DriverID, ping))
	}

	runConcurrently(t, operations...)

	var actual []api.Ping
	for _, trip := range trips {
		actual = append(actual, f.listPings(trip)...)
	}
	assert.Equal(t, expected, actual)
}

func TestRefusedPingDoesNotAffectConcurrentPings(t *testing.T) {
	f := newFixture(t)
	pair := []func() error{
		f.preparePing(uuid.New(), f.newPing(nil, pickup)),
		f.preparePing(f.addOnlineDriver(), f.newPing(nil, pickup)),
	}

	actual := runConcurrently(t, slices.Repeat(pair, concurrentPingCount)...)

	expected := slices.Repeat([]api.ErrorCode{api.ErrorCodeDriverNotApproved, success}, concurrentPingCount)
	assert.Equal(t, expected, actual)
}

func TestFailedCommitAcknowledgesNoConcurrentPing(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	// A trip's ID is never a driver's, and a deferred constraint is checked only by the commit.
	_, err := f.pool.Exec(t.Context(), "ALTER TABLE pings ADD FOREIGN KEY (trip_id) REFERENCES drivers INITIALLY DEFERRED")
	require.NoError(t, err)

	var group sync.WaitGroup
	for range concurrentPingCount {
		recordPing := f.preparePing(trip.DriverID, f.newPing(&trip.ID, pickup))
		group.Go(func() { assert.ErrorContains(t, recordPing(), "foreign key") })
	}
	group.Wait()
}

func TestConcurrentPingsDoNotDeadlockWithClosingRequests(t *testing.T) {
	f := newFixture(t)
	var pingOperations []func() error
	for range 100 {
		pingOperations = append(pingOperations, f.preparePing(f.addOnlineDriver(), f.newPing(nil, pickup)))
	}
	slices.Reverse(pingOperations)

	for range raceRoundCount {
		request := f.createRequest()
		cancelRequest := func() error { return f.service.CancelRequest(t.Context(), request.ID) }

		actual := runConcurrently(t, append(pingOperations, cancelRequest)...)

		assert.Equal(t, []api.ErrorCode{success}, slices.Compact(actual))
	}
}
