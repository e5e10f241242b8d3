package routing_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/events"
	"akuhire/server/internal/events/eventstest"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/internal/routing"
	"akuhire/server/internal/routing/routingtest"
	"akuhire/server/internal/settings"
)

// fakeRecordingRouter keeps the closures of the latest call.
type fakeRecordingRouter struct {
	routingtest.FakeRouter
	closures []api.RoadClosure
}

func (r *fakeRecordingRouter) ComputeRoute(ctx context.Context, query routing.Query, closures []api.RoadClosure) (api.Route, error) {
	r.closures = closures
	return r.FakeRouter.ComputeRoute(ctx, query, closures)
}

type fixture struct {
	t         *testing.T
	pool      *pgxpool.Pool
	router    *fakeRecordingRouter
	settings  *settings.Service
	clock     *clocktest.FakeClock
	publisher *eventstest.FakePublisher
	service   *routing.Service
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{t: t, pool: postgrestest.NewPool(t), router: &fakeRecordingRouter{}, clock: clocktest.NewFakeClock(), publisher: eventstest.NewFakePublisher()}
	var err error
	f.settings, err = settings.NewService(t.Context(), settings.Dependencies{Pool: f.pool, Publisher: f.publisher})
	require.NoError(t, err)
	f.startService()
	return f
}

func (f *fixture) startService() {
	f.service = routing.NewService(routing.Dependencies{
		Pool: f.pool, Clock: f.clock, Publisher: f.publisher, Settings: f.settings, Router: f.router,
	})
}

func (f *fixture) buildClosureBody(radiusM int) api.CreateRoadClosureBody {
	return api.CreateRoadClosureBody{Location: a9Closures[0].Location, RadiusM: radiusM, Label: "Flood", ExpiresAt: f.clock.Now().Add(time.Hour)}
}

func (f *fixture) createClosure(body api.CreateRoadClosureBody) api.RoadClosure {
	closure, err := f.service.CreateRoadClosure(f.t.Context(), body)
	require.NoError(f.t, err)
	return closure
}

func (f *fixture) listClosures() []api.RoadClosure {
	closures, err := f.service.ListRoadClosures(f.t.Context())
	require.NoError(f.t, err)
	return closures
}

func (f *fixture) listAppliedClosures() []api.RoadClosure {
	_, err := f.service.ComputeRoute(f.t.Context(), tukQuery)
	require.NoError(f.t, err)
	return f.router.closures
}

func TestComputeRouteScalesTheDuration(t *testing.T) {
	f := newFixture(t)
	_, err := f.settings.UpdateSettings(t.Context(), api.SettingsPatch{DurationFactor: new(2.5)})
	require.NoError(t, err)
	unscaled, err := f.router.ComputeRoute(t.Context(), tukQuery, nil)
	require.NoError(t, err)

	actual, err := f.service.ComputeRoute(t.Context(), tukQuery)

	require.NoError(t, err)
	assert.InEpsilon(t, 2.5*unscaled.DurationMin, actual.DurationMin, 1e-9)
}

func TestComputeRouteAppliesAClosureUntilItExpires(t *testing.T) {
	f := newFixture(t)
	closure := f.createClosure(f.buildClosureBody(30))
	assert.Equal(t, []api.RoadClosure{closure}, f.listAppliedClosures())

	f.clock.Set(closure.ExpiresAt)

	assert.Empty(t, f.listAppliedClosures())
}

func TestComputeRouteIgnoresClosuresAfterNoRouteOnlyIfAllowed(t *testing.T) {
	f := newFixture(t)
	f.createClosure(f.buildClosureBody(30))
	f.router.SetError(apperror.New(api.ErrorCodeNoRoute, "the only road is closed"))

	for allowClosedRoad, expectedClosureCount := range map[bool]int{false: 1, true: 0} {
		_, err := f.service.ComputeRoute(t.Context(), routing.Query{AllowClosedRoad: allowClosedRoad})

		require.Error(t, err)
		assert.Len(t, f.router.closures, expectedClosureCount)
	}
}

func TestClosuresSurviveARestart(t *testing.T) {
	f := newFixture(t)
	expected := []api.RoadClosure{f.createClosure(f.buildClosureBody(30))}
	require.NoError(t, f.service.DeleteRoadClosure(t.Context(), f.createClosure(f.buildClosureBody(50)).ID))

	f.startService()

	assert.Equal(t, expected, f.listClosures())
}

func TestEachChangeBroadcastsTheClosureList(t *testing.T) {
	f := newFixture(t)
	closure := f.createClosure(f.buildClosureBody(30))
	require.NoError(t, f.service.DeleteRoadClosure(t.Context(), closure.ID))

	expected := []any{
		api.RoadClosureList{RoadClosures: []api.RoadClosure{closure}},
		api.RoadClosureList{RoadClosures: []api.RoadClosure{}},
	}
	assert.Equal(t, expected, f.publisher.ListPayloads(uuid.Nil, events.RoadClosuresUpdate))
}

func TestRepeatedCreationReturnsTheSameClosure(t *testing.T) {
	f := newFixture(t)
	body := f.buildClosureBody(30)
	// PostgreSQL stores neither the nanosecond nor the zone.
	body.ExpiresAt = body.ExpiresAt.Add(time.Nanosecond).In(time.FixedZone("Asia/Colombo", 19800))
	f.createClosure(body)

	repeated := f.createClosure(body)

	assert.Equal(t, []api.RoadClosure{repeated}, f.listClosures())
}

func TestCreationWithALaterExpiryAddsAClosure(t *testing.T) {
	f := newFixture(t)
	body := f.buildClosureBody(30)
	f.createClosure(body)
	body.ExpiresAt = body.ExpiresAt.Add(time.Hour)

	f.createClosure(body)

	assert.Len(t, f.listClosures(), 2)
}

func TestDeleteUnknownClosureIsNotFound(t *testing.T) {
	err := newFixture(t).service.DeleteRoadClosure(t.Context(), uuid.New())
	assert.Equal(t, api.ErrorCodeNotFound, apperror.GetCode(err))
}

func TestRetryOfADeletionThatCommittedUnnoticedReopensTheRoad(t *testing.T) {
	f := newFixture(t)
	closure := f.createClosure(f.buildClosureBody(30))
	_, err := f.pool.Exec(t.Context(), "DELETE FROM road_closures")
	require.NoError(t, err)

	require.Error(t, f.service.DeleteRoadClosure(t.Context(), closure.ID))

	assert.Empty(t, f.listAppliedClosures())
}

func TestCreateClosureRejectsToExceedTheCountLimit(t *testing.T) {
	f := newFixture(t)
	for index := range 25 {
		f.createClosure(f.buildClosureBody(11 + index))
	}

	_, err := f.service.CreateRoadClosure(t.Context(), f.buildClosureBody(10))

	assert.ErrorContains(t, err, "invalid_value: at most 25 road closures")
}

func TestCreateClosureRejectsAPastExpiry(t *testing.T) {
	f := newFixture(t)
	body := f.buildClosureBody(30)
	body.ExpiresAt = f.clock.Now()

	_, err := f.service.CreateRoadClosure(t.Context(), body)

	assert.ErrorContains(t, err, "invalid_value: expiresAt")
}

func TestCreateClosureRejectsALocationOutsideSriLanka(t *testing.T) {
	f := newFixture(t)
	for _, location := range []api.Location{{Lat: 80.617, Lng: 7.365}, {Lat: 7.365, Lng: 180}} {
		body := f.buildClosureBody(30)
		body.Location = location

		_, err := f.service.CreateRoadClosure(t.Context(), body)

		assert.ErrorContains(t, err, "invalid_value: location")
	}
}

func TestCreateClosureRejectsAnInvalidLabel(t *testing.T) {
	f := newFixture(t)
	for _, label := range []string{"  ", "Flood\x00"} {
		body := f.buildClosureBody(30)
		body.Label = label
		_, err := f.service.CreateRoadClosure(t.Context(), body)
		assert.ErrorContains(t, err, "invalid_value: label")
	}
}
