package sos_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/clock/clocktest"
	"akuhire/server/internal/db"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/events"
	"akuhire/server/internal/events/eventstest"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/internal/sms/smstest"
	"akuhire/server/internal/sos"
)

const onCallPhone = "+94700000119"

type fixture struct {
	*sos.Service
	t         *testing.T
	clock     *clocktest.FakeClock
	publisher *eventstest.FakePublisher
	sender    *smstest.FakeSender
	driverID  uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, clock: clocktest.NewFakeClock(), publisher: eventstest.NewFakePublisher(), sender: &smstest.FakeSender{}}
	f.Service = sos.NewService(sos.Dependencies{
		Pool: postgrestest.NewPool(t), Clock: f.clock, Publisher: f.publisher, Sender: f.sender, OnCallPhone: onCallPhone,
	})
	f.driverID = f.insertDriver(api.DriverStatusApproved)
	return f
}

func (f *fixture) insertDriver(status api.DriverStatus) uuid.UUID {
	return dbtest.InsertDriver(f.t, f.Pool, dbtest.Driver{Status: status}).ID
}

func (f *fixture) newBody() api.CreateSosAlertBody {
	return api.CreateSosAlertBody{ID: uuid.New(), At: f.clock.Now()}
}

func (f *fixture) createAlert(body api.CreateSosAlertBody) api.SosAlert {
	f.t.Helper()
	alert, err := f.CreateAlert(f.t.Context(), f.driverID, body)
	require.NoError(f.t, err)
	return alert
}

func (f *fixture) listAlerts(params api.ListSosAlertsParams) api.SosAlertPage {
	f.t.Helper()
	page, err := f.ListAlerts(f.t.Context(), params)
	require.NoError(f.t, err)
	return page
}

func (f *fixture) acknowledgeAlert(alertID uuid.UUID) api.SosAlert {
	f.t.Helper()
	alert, err := f.AcknowledgeAlert(f.t.Context(), alertID)
	require.NoError(f.t, err)
	return alert
}

func TestRepeatedAlertIsRecordedOnce(t *testing.T) {
	f := newFixture(t)
	body := f.newBody()
	expected := f.createAlert(body)
	f.clock.Advance(time.Minute)

	assert.Equal(t, expected, f.createAlert(body))
	assert.Len(t, f.listAlerts(api.ListSosAlertsParams{}).SosAlerts, 1)
}

func TestOnlyDriversWhoPassedTheReviewCanRaiseAnAlert(t *testing.T) {
	f := newFixture(t)

	for status, expected := range map[api.DriverStatus]api.ErrorCode{
		api.DriverStatusBlocked:  "",
		api.DriverStatusPending:  api.ErrorCodeDriverNotApproved,
		api.DriverStatusRejected: api.ErrorCodeDriverNotApproved,
	} {
		_, err := f.CreateAlert(t.Context(), f.insertDriver(status), f.newBody())

		assert.Equal(t, expected, apperror.GetCode(err), status)
	}
	assert.Len(t, f.listAlerts(api.ListSosAlertsParams{}).SosAlerts, 1)
}

func TestIDOfAnotherDriversAlertIsRejected(t *testing.T) {
	f := newFixture(t)
	body := f.newBody()
	f.createAlert(body)

	_, err := f.CreateAlert(t.Context(), f.insertDriver(api.DriverStatusApproved), body)

	assert.Equal(t, api.ErrorCodeIDConflict, apperror.GetCode(err))
}

func TestTimeFromAWrongClockIsReplacedWithNow(t *testing.T) {
	f := newFixture(t)
	now := f.clock.Now()

	for _, at := range []time.Time{now.Add(time.Hour), now.AddDate(0, 0, -1024*7), {}} {
		actual := f.createAlert(api.CreateSosAlertBody{ID: uuid.New(), At: at})

		assert.Equal(t, now, actual.At, at)
	}
}

func TestAlertWithoutLocationGetsTheLastKnownOne(t *testing.T) {
	f := newFixture(t)
	expected := api.TimedLocation{Lat: 7.36, Lng: 80.61, At: f.clock.Now().Add(-time.Hour)}
	require.NoError(t, db.New(f.Pool).SetDriverLocation(t.Context(), db.SetDriverLocationParams{
		DriverID: f.driverID, Lat: expected.Lat, Lng: expected.Lng, LocatedAt: expected.At,
	}))

	for _, location := range []*api.Location{nil, {Lat: 0, Lng: 0}} {
		actual := f.createAlert(api.CreateSosAlertBody{ID: uuid.New(), At: f.clock.Now(), Location: location})

		assert.Equal(t, &expected, actual.Location)
	}
}

func TestListPagesNewestFirstWithTheDriversContact(t *testing.T) {
	f := newFixture(t)
	older := f.createAlert(f.newBody())
	older.Driver = &api.DriverContact{Name: "Mohamed Rizwan", Plate: "CP QA-4821", Phone: "+94770000000"}
	f.clock.Advance(time.Minute)
	newer := f.createAlert(f.newBody())

	first := f.listAlerts(api.ListSosAlertsParams{Limit: new(1)})
	second := f.listAlerts(api.ListSosAlertsParams{Limit: new(1), Cursor: first.NextCursor})

	assert.Equal(t, newer.ID, first.SosAlerts[0].ID)
	assert.Equal(t, api.SosAlertPage{SosAlerts: []api.SosAlert{older}}, second)
}

func TestAcknowledgementReachesTheDriver(t *testing.T) {
	f := newFixture(t)

	actual := f.acknowledgeAlert(f.createAlert(f.newBody()).ID)

	assert.Equal(t, new(f.clock.Now()), actual.AcknowledgedAt)
	assert.Contains(t, f.publisher.ListPayloads(f.driverID, events.SosUpdate), actual)
}

func TestRepeatedAcknowledgementKeepsTheFirstTime(t *testing.T) {
	f := newFixture(t)
	expected := f.acknowledgeAlert(f.createAlert(f.newBody()).ID)
	f.clock.Advance(time.Minute)

	assert.Equal(t, expected, f.acknowledgeAlert(expected.ID))
}
