package dispatch_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/events"
)

func TestApproveDriverPublishesTheDecision(t *testing.T) {
	f := newFixture(t)

	actual, err := f.service.ApproveDriver(t.Context(), f.insertDriver(api.DriverStatusPending))

	require.NoError(t, err)
	assert.Equal(t, api.DriverStatusApproved, actual.Status)
	assert.Equal(t, actual, f.getLastEvent(actual.ID, events.DriverUpdate))
}

func TestApproveDriverRemovesTheRejectionReason(t *testing.T) {
	f := newFixture(t)
	rejected, err := f.service.RejectDriver(t.Context(), f.insertDriver(api.DriverStatusPending), "Plate unreadable")
	require.NoError(t, err)

	actual, err := f.service.ApproveDriver(t.Context(), rejected.ID)

	require.NoError(t, err)
	assert.Nil(t, actual.RejectionReason)
}

func TestApproveDriverDoesNotRemoveABlock(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.ApproveDriver(t.Context(), f.insertDriver(api.DriverStatusBlocked))

	assertCode(t, api.ErrorCodeInvalidTransition, err)
}

func TestApproveDriverRejectsAnUnknownID(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.ApproveDriver(t.Context(), uuid.New())

	assertCode(t, api.ErrorCodeNotFound, err)
}

func TestRejectDriverStoresTheReason(t *testing.T) {
	f := newFixture(t)

	actual, err := f.service.RejectDriver(t.Context(), f.insertDriver(api.DriverStatusPending), " Plate unreadable ")

	require.NoError(t, err)
	assert.Equal(t, api.DriverStatusRejected, actual.Status)
	assert.Equal(t, new("Plate unreadable"), actual.RejectionReason)
}

func TestApprovedDriverCannotBeRejected(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.RejectDriver(t.Context(), f.addOnlineDriver(), "Plate unreadable")

	assertCode(t, api.ErrorCodeInvalidTransition, err)
}

func TestRejectDriverNeedsAReason(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.RejectDriver(t.Context(), f.insertDriver(api.DriverStatusPending), " ")

	assertCode(t, api.ErrorCodeInvalidValue, err)
}

func TestBlockDriverNeedsAReason(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.BlockDriver(t.Context(), f.addOnlineDriver(), " ")

	assertCode(t, api.ErrorCodeInvalidValue, err)
}

func TestBlockSetsTheDriverOffline(t *testing.T) {
	f := newFixture(t)

	actual := f.blockDriver(f.addOnlineDriver())

	assert.False(t, actual.Online)
	assert.Equal(t, new(api.OfflineReasonBlocked), actual.OfflineReason)
}

func TestBlockWithdrawsOpenBids(t *testing.T) {
	f := newFixture(t)
	bid := f.bidOnNewRequest(f.addOnlineDriver())

	f.blockDriver(bid.DriverID)

	assert.Equal(t, api.BidStatusWithdrawn, f.getBidStatus(bid))
}

func TestBlockedDriverCanCompleteTheActiveTrip(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()
	f.blockDriver(trip.DriverID)

	assert.Equal(t, api.TripStateCompleted, f.applyAction(trip, api.TripActionComplete).State)
}

func TestPingsOfABlockedDriversTripAreStored(t *testing.T) {
	f := newFixture(t)
	trip := f.addStartedTrip()
	f.blockDriver(trip.DriverID)

	f.recordPings(trip.DriverID, f.newPing(&trip.ID, pickup))

	assert.Len(t, f.listPings(trip), 1)
}

func TestUnblockLeavesTheDriverApprovedAndOffline(t *testing.T) {
	f := newFixture(t)

	actual := f.unblockDriver(f.blockDriver(f.addOnlineDriver()).ID)

	assert.Equal(t, api.DriverStatusApproved, actual.Status)
	assert.False(t, actual.Online)
	assert.Nil(t, actual.BlockReason)
	assert.Nil(t, actual.OfflineReason)
}

func TestBlockAndUnblockRejectAPendingDriver(t *testing.T) {
	f := newFixture(t)
	driverID := f.insertDriver(api.DriverStatusPending)

	_, blockErr := f.service.BlockDriver(t.Context(), driverID, "Complaint under review")
	_, unblockErr := f.service.UnblockDriver(t.Context(), driverID)

	assertCode(t, api.ErrorCodeInvalidTransition, blockErr)
	assertCode(t, api.ErrorCodeInvalidTransition, unblockErr)
}
