package dispatch_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/geo"
)

func TestSnapshotBeforeRegistrationHasNoDriver(t *testing.T) {
	f := newFixture(t)

	actual := f.getSnapshot(uuid.New())

	expected := api.Snapshot{
		OpenBids:     []api.Bid{},
		BidRequests:  []api.RideRequest{},
		OpenRequests: []api.RideRequest{},
		RecentBids:   []api.Bid{},
		RoadClosures: []api.RoadClosure{},
		Settings:     f.settings.GetDriverSettings(),
		ServerTime:   f.clock.Now(),
	}
	assert.Equal(t, expected, actual)
}

func TestSnapshotListsOpenBidsWithTheirRequests(t *testing.T) {
	f := newFixture(t)
	driverID := f.addOnlineDriver()
	f.withdrawBid(f.bidOnNewRequest(driverID))
	request := f.createRequest()
	bid := f.createBid(driverID, request.ID)

	actual := f.getSnapshot(driverID)

	assert.Equal(t, []api.Bid{bid}, actual.OpenBids)
	assert.Equal(t, []api.RideRequest{request}, actual.BidRequests)
}

func TestSnapshotOmitsABidPastItsDeadline(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())

	f.clock.Advance(90 * time.Second)

	assert.Empty(t, f.getSnapshot(bid.DriverID).OpenBids)
}

func TestSnapshotShowsAWinThatHappenedWhileDisconnected(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())
	f.publisher.DisconnectDriver(bid.DriverID)

	expected := f.acceptBid(bid)

	assert.Equal(t, &expected, f.getSnapshot(bid.DriverID).ActiveTrip)
}

func TestSnapshotOmitsATripCancelledWhileDisconnected(t *testing.T) {
	f := newFixture(t)
	trip := f.addTrip()
	f.publisher.DisconnectDriver(trip.DriverID)

	f.cancelRequest(trip.RequestID)

	assert.Nil(t, f.getSnapshot(trip.DriverID).ActiveTrip)
}

func TestSnapshotWithABidOnA100KmRouteIsSmall(t *testing.T) {
	f := newFixture(t)
	for index := range 5000 {
		f.router.Road = append(f.router.Road, geo.OffsetLocation(locateFromPickup(float64(20*index)), 90, float64(20*(index%2))))
	}
	body := newRequestBody()
	body.Dropoff.Lat = locateFromPickup(100_000).Lat
	bid := f.createBid(f.addOnlineDriver(), f.createRequestFrom(body).ID)

	response, err := json.Marshal(f.getSnapshot(bid.DriverID))

	require.NoError(t, err)
	assert.Less(t, len(response), 8000)
}
