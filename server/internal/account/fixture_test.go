package account_test

import (
	"bytes"
	"image"
	"image/png"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/account"
	"akuhire/server/internal/auth"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/dispatch"
	"akuhire/server/internal/events/eventstest"
	"akuhire/server/internal/photo"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/internal/routing"
	"akuhire/server/internal/routing/routingtest"
	"akuhire/server/internal/settings"
)

const (
	number      = "+94771234567"
	otherNumber = "+94719876543"
)

var (
	pickupLocation  = api.Location{Lat: dbtest.Pickup.Lat, Lng: dbtest.Pickup.Lng}
	dropoffLocation = api.Location{Lat: dbtest.Dropoff.Lat, Lng: dbtest.Dropoff.Lng}
)

type fixture struct {
	*account.Service
	t              *testing.T
	pool           *pgxpool.Pool
	clock          *clocktest.FakeClock
	publisher      *eventstest.FakePublisher
	auth           *auth.Service
	dispatch       *dispatch.Service
	photoDirectory string
	// disconnectedIDs holds the drivers whose sockets were closed since the last sign-in.
	disconnectedIDs []uuid.UUID
	tokens          map[uuid.UUID]string
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	pool, clock, publisher := postgrestest.NewPool(t), clocktest.NewFakeClock(), eventstest.NewFakePublisher()
	f := &fixture{t: t, pool: pool, clock: clock, publisher: publisher, photoDirectory: t.TempDir(), tokens: map[uuid.UUID]string{}}
	photos, err := photo.NewStore(f.photoDirectory)
	require.NoError(t, err)
	settingsService, err := settings.NewService(t.Context(), settings.Dependencies{Pool: pool, Publisher: publisher})
	require.NoError(t, err)
	f.auth = auth.NewService(auth.Dependencies{Pool: pool, Clock: clock, Disconnector: f, Secret: "test-secret"})
	f.dispatch = dispatch.NewService(dispatch.Dependencies{
		Pool: pool, Clock: clock, Publisher: publisher, Settings: settingsService,
		Routing: routing.NewService(routing.Dependencies{
			Pool: pool, Clock: clock, Publisher: publisher, Settings: settingsService, Router: &routingtest.FakeRouter{},
		}),
	})
	f.Service = account.NewService(account.Dependencies{
		Pool: pool, Clock: clock, Publisher: publisher, Auth: f.auth, Dispatch: f.dispatch, Photos: photos,
	})
	return f
}

func (f *fixture) DisconnectDriver(driverID uuid.UUID) {
	f.disconnectedIDs = append(f.disconnectedIDs, driverID)
}

func newUpload(content []byte) (file api.PhotoFile) {
	file.InitFromBytes(content, "vehicle.png")
	return file
}

func (f *fixture) newPhoto(width int) api.PhotoFile {
	var encoded bytes.Buffer
	require.NoError(f.t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, 8))))
	return newUpload(encoded.Bytes())
}

func (f *fixture) newForm() api.RegistrationForm {
	return api.RegistrationForm{Name: "Mohamed Rifkan", VehicleType: api.VehicleTypeTuk, Plate: "CP QXZ-4821", Photo: new(f.newPhoto(8))}
}

func (f *fixture) signIn(number string) uuid.UUID {
	f.t.Helper()
	session, err := f.auth.CreateSession(f.t.Context(), number)
	require.NoError(f.t, err)
	accountID, err := f.auth.AuthenticateToken(f.t.Context(), session.Token)
	require.NoError(f.t, err)
	f.tokens[accountID], f.disconnectedIDs = session.Token, nil
	return accountID
}

func (f *fixture) authenticateDriver(driverID uuid.UUID) error {
	_, err := f.auth.AuthenticateToken(f.t.Context(), f.tokens[driverID])
	return err
}

func (f *fixture) registerDriver(number string) api.Driver {
	f.t.Helper()
	driver, err := f.RegisterDriver(f.t.Context(), f.signIn(number), f.newForm())
	require.NoError(f.t, err)
	return driver
}

func (f *fixture) createApprovedDriver() uuid.UUID {
	f.t.Helper()
	driver, err := f.dispatch.ApproveDriver(f.t.Context(), f.registerDriver(number).ID)
	require.NoError(f.t, err)
	return driver.ID
}

func (f *fixture) requireDriver(driverID uuid.UUID) api.Driver {
	f.t.Helper()
	driver, err := f.GetDriver(f.t.Context(), driverID)
	require.NoError(f.t, err)
	return driver
}

func (f *fixture) countPhotoFiles() int {
	f.t.Helper()
	entries, err := os.ReadDir(f.photoDirectory)
	require.NoError(f.t, err)
	return len(entries)
}

func (f *fixture) createOpenBid(driverID uuid.UUID) api.Bid {
	f.t.Helper()
	ctx, passenger := f.t.Context(), api.Passenger{FirstName: "Fathima", Phone: "+94710000001"}
	_, err := f.dispatch.GoOnline(ctx, driverID, api.GoOnlineBody{Location: pickupLocation})
	require.NoError(f.t, err)
	_, err = f.dispatch.SetPassengerVerification(ctx, api.PassengerVerification{Phone: passenger.Phone, IsVerified: true})
	require.NoError(f.t, err)
	request, err := f.dispatch.CreateRequest(ctx, api.CreateRequestBody{
		ID: uuid.New(), Passenger: passenger, Pickup: dbtest.Pickup, Dropoff: dbtest.Dropoff, VehicleType: api.VehicleTypeTuk,
		Note: new("Blue gate"),
	})
	require.NoError(f.t, err)
	bid, err := f.dispatch.CreateBid(ctx, driverID, api.CreateBidBody{ID: uuid.New(), RequestID: request.ID, FareLkr: 500})
	require.NoError(f.t, err)
	return bid
}

func (f *fixture) createActiveTrip(driverID uuid.UUID) api.Trip {
	f.t.Helper()
	trip, err := f.dispatch.AcceptBid(f.t.Context(), f.createOpenBid(driverID).ID)
	require.NoError(f.t, err)
	return trip
}

// createCompletedTrip leaves the driver with stored pings and a commission debt of Rs. 50.
func (f *fixture) createCompletedTrip(driverID uuid.UUID) api.Trip {
	f.t.Helper()
	trip := f.createActiveTrip(driverID)
	f.advanceTrip(trip, api.TripActionArrive, pickupLocation)
	f.advanceTrip(trip, api.TripActionStart, pickupLocation)
	return f.advanceTrip(trip, api.TripActionComplete, dropoffLocation)
}

func (f *fixture) advanceTrip(trip api.Trip, action api.TripAction, location api.Location) api.Trip {
	f.t.Helper()
	f.clock.Advance(5 * time.Minute)
	ping := api.Ping{TripID: &trip.ID, Lat: location.Lat, Lng: location.Lng, At: f.clock.Now()}
	require.NoError(f.t, f.dispatch.RecordPings(f.t.Context(), trip.DriverID, []api.Ping{ping}))
	command := api.TripCommand{TripID: trip.ID, Action: action, At: f.clock.Now(), Location: &location}
	trip, err := f.dispatch.ApplyTripCommand(f.t.Context(), trip.DriverID, command)
	require.NoError(f.t, err)
	return trip
}
