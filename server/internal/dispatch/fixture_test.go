package dispatch_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/db"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/dispatch"
	"akuhire/server/internal/events"
	"akuhire/server/internal/events/eventstest"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/internal/routing"
	"akuhire/server/internal/routing/routingtest"
	"akuhire/server/internal/settings"
)

const (
	passengerPhone = "+94712345678"
	tripDistanceM  = 3000
	fareLkr        = 500
)

var (
	pickup  = api.Location{Lat: 7.365, Lng: 80.617}
	dropoff = locateFromPickup(tripDistanceM)
)

// locateFromPickup returns a location on the straight road from the pickup through the drop-off.
func locateFromPickup(distanceM float64) api.Location {
	return geo.OffsetLocation(pickup, 0, distanceM)
}

// fixture is a Service on its own database, with one verified passenger. Its methods fail the test
// on an error, except those that return one.
type fixture struct {
	t         testing.TB
	pool      *pgxpool.Pool
	clock     *clocktest.FakeClock
	publisher *eventstest.FakePublisher
	router    *routingtest.FakeRouter
	settings  *settings.Service
	service   *dispatch.Service
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	return newSerialFixture(t)
}

func newSerialFixture(t testing.TB) *fixture {
	f := &fixture{
		t:         t,
		pool:      postgrestest.NewPool(t),
		clock:     clocktest.NewFakeClock(),
		publisher: eventstest.NewFakePublisher(),
		router:    &routingtest.FakeRouter{},
	}
	var err error
	f.settings, err = settings.NewService(t.Context(), settings.Dependencies{Pool: f.pool, Publisher: f.publisher})
	require.NoError(t, err)
	f.startService(f.router, f.publisher)
	f.setVerification(passengerPhone, true)
	return f
}

// startService replaces the service, as a restart does.
func (f *fixture) startService(router routing.Router, publisher events.Publisher) {
	f.service = dispatch.NewService(dispatch.Dependencies{
		Pool:      f.pool,
		Clock:     f.clock,
		Publisher: publisher,
		Settings:  f.settings,
		Routing: routing.NewService(routing.Dependencies{
			Pool: f.pool, Clock: f.clock, Publisher: publisher, Settings: f.settings, Router: router,
		}),
		Logger: slog.New(slog.DiscardHandler),
	})
}

func (f *fixture) setVerification(phone string, isVerified bool) {
	_, err := f.service.SetPassengerVerification(f.t.Context(), api.PassengerVerification{Phone: phone, IsVerified: isVerified})
	require.NoError(f.t, err)
}

func (f *fixture) insertDriver(status api.DriverStatus) uuid.UUID {
	return dbtest.InsertDriver(f.t, f.pool, dbtest.Driver{Status: status}).ID
}

// insertAccount adds the account's row, which insertDriver omits.
func (f *fixture) insertAccount(driverID uuid.UUID) {
	_, err := f.pool.Exec(f.t.Context(),
		"INSERT INTO accounts (id, phone, created_at) SELECT id, phone, created_at FROM drivers WHERE id = $1", driverID)
	require.NoError(f.t, err)
}

func (f *fixture) goOnline(driverID uuid.UUID, location api.Location) api.Driver {
	driver, err := f.service.GoOnline(f.t.Context(), driverID, api.GoOnlineBody{Location: location})
	require.NoError(f.t, err)
	return driver
}

// addOnlineDriver returns a tuk driver who is online 1 km from the pickup.
func (f *fixture) addOnlineDriver() uuid.UUID {
	return f.goOnline(f.insertDriver(api.DriverStatusApproved), locateFromPickup(1000)).ID
}

func (f *fixture) goOffline(driverID uuid.UUID) api.Driver {
	driver, err := f.service.GoOffline(f.t.Context(), driverID)
	require.NoError(f.t, err)
	return driver
}

func (f *fixture) blockDriver(driverID uuid.UUID) api.Driver {
	driver, err := f.service.BlockDriver(f.t.Context(), driverID, "Complaint under review")
	require.NoError(f.t, err)
	return driver
}

func (f *fixture) unblockDriver(driverID uuid.UUID) api.Driver {
	driver, err := f.service.UnblockDriver(f.t.Context(), driverID)
	require.NoError(f.t, err)
	return driver
}

func newRequestBody() api.CreateRequestBody {
	return api.CreateRequestBody{
		ID:          uuid.New(),
		Passenger:   api.Passenger{FirstName: "Fathima", Phone: passengerPhone},
		Pickup:      api.Stop{Lat: pickup.Lat, Lng: pickup.Lng, Label: "Akurana town"},
		Dropoff:     api.Stop{Lat: dropoff.Lat, Lng: dropoff.Lng, Label: "Alawathugoda"},
		VehicleType: api.VehicleTypeTuk,
	}
}

func (f *fixture) createRequestFrom(body api.CreateRequestBody) api.RideRequest {
	request, err := f.service.CreateRequest(f.t.Context(), body)
	require.NoError(f.t, err)
	return request
}

func (f *fixture) createRequest() api.RideRequest {
	return f.createRequestFrom(newRequestBody())
}

func (f *fixture) cancelRequest(requestID uuid.UUID) {
	require.NoError(f.t, f.service.CancelRequest(f.t.Context(), requestID))
}

func (f *fixture) expireRequestsAfter(duration time.Duration) {
	f.clock.Advance(duration)
	require.NoError(f.t, f.service.ExpireRequests(f.t.Context()))
}

func (f *fixture) expirePresenceAfter(duration time.Duration) {
	f.clock.Advance(duration)
	require.NoError(f.t, f.service.ExpirePresence(f.t.Context()))
}

func newBidBody(requestID uuid.UUID) api.CreateBidBody {
	return api.CreateBidBody{ID: uuid.New(), RequestID: requestID, FareLkr: fareLkr}
}

func (f *fixture) tryBid(driverID uuid.UUID, body api.CreateBidBody) error {
	_, err := f.service.CreateBid(f.t.Context(), driverID, body)
	return err
}

func (f *fixture) createBid(driverID, requestID uuid.UUID) api.Bid {
	bid, err := f.service.CreateBid(f.t.Context(), driverID, newBidBody(requestID))
	require.NoError(f.t, err)
	return bid
}

func (f *fixture) bidOnNewRequest(driverID uuid.UUID) api.Bid {
	return f.createBid(driverID, f.createRequest().ID)
}

func (f *fixture) withdrawBid(bid api.Bid) api.Bid {
	withdrawn, err := f.service.WithdrawBid(f.t.Context(), bid.DriverID, bid.ID)
	require.NoError(f.t, err)
	return withdrawn
}

func (f *fixture) tryAcceptance(bid api.Bid) error {
	_, err := f.service.AcceptBid(f.t.Context(), bid.ID)
	return err
}

func (f *fixture) acceptBid(bid api.Bid) api.Trip {
	trip, err := f.service.AcceptBid(f.t.Context(), bid.ID)
	require.NoError(f.t, err)
	return trip
}

func (f *fixture) getSnapshot(driverID uuid.UUID) api.Snapshot {
	snapshot, err := f.service.GetSnapshot(f.t.Context(), driverID)
	require.NoError(f.t, err)
	return snapshot
}

func (f *fixture) getDriver(driverID uuid.UUID) api.Driver {
	return *f.getSnapshot(driverID).Driver
}

func (f *fixture) getRequestDetail(requestID uuid.UUID) api.RequestDetail {
	detail, err := f.service.GetRequest(f.t.Context(), requestID)
	require.NoError(f.t, err)
	return detail
}

func (f *fixture) getRequestStatus(requestID uuid.UUID) api.RequestStatus {
	return f.getRequestDetail(requestID).Request.Status
}

func (f *fixture) getBidStatus(bid api.Bid) api.BidStatus {
	row, err := db.New(f.pool).GetBid(f.t.Context(), bid.ID)
	require.NoError(f.t, err)
	return row.Status
}

func (f *fixture) getLastEvent(driverID uuid.UUID, name events.Name) any {
	payloads := f.publisher.ListPayloads(driverID, name)
	require.NotEmpty(f.t, payloads, "no %s event", name)
	return payloads[len(payloads)-1]
}

func assertCode(t *testing.T, expected api.ErrorCode, err error) {
	t.Helper()
	assert.Equal(t, expected, apperror.GetCode(err), "error: %v", err)
}
