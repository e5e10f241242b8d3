package settings_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/events"
	"akuhire/server/internal/events/eventstest"
	"akuhire/server/internal/postgres/postgrestest"
	"akuhire/server/internal/settings"
)

var defaults = api.Settings{CommissionRate: 0.1, BaseFareLkr: 100, TukRatePerKmLkr: 80, BikeRatePerKmLkr: 50, DurationFactor: 1.7}

func newService(t *testing.T, pool *pgxpool.Pool) (*settings.Service, *eventstest.FakePublisher) {
	publisher := eventstest.NewFakePublisher()
	service, err := settings.NewService(t.Context(), settings.Dependencies{Pool: pool, Publisher: publisher})
	require.NoError(t, err)
	return service, publisher
}

func applyPatch(t *testing.T, service *settings.Service, patch api.SettingsPatch) api.Settings {
	updated, err := service.UpdateSettings(t.Context(), patch)
	require.NoError(t, err)
	return updated
}

func TestNewDatabaseHasTheDefaults(t *testing.T) {
	service, _ := newService(t, postgrestest.NewPool(t))

	assert.Equal(t, defaults, service.GetSettings())
}

func TestUpdateChangesOnlyTheGivenSettings(t *testing.T) {
	service, _ := newService(t, postgrestest.NewPool(t))

	applyPatch(t, service, api.SettingsPatch{CommissionRate: new(0.175), BaseFareLkr: new(0)})

	expected := defaults
	expected.CommissionRate, expected.BaseFareLkr = 0.175, 0
	assert.Equal(t, expected, service.GetSettings())
}

func TestUpdateSurvivesARestart(t *testing.T) {
	pool := postgrestest.NewPool(t)
	service, _ := newService(t, pool)
	expected := applyPatch(t, service, api.SettingsPatch{TukRatePerKmLkr: new(95)})

	restarted, _ := newService(t, pool)

	assert.Equal(t, expected, restarted.GetSettings())
}

func TestUpdateBroadcastsTheSettings(t *testing.T) {
	service, publisher := newService(t, postgrestest.NewPool(t))

	expected := applyPatch(t, service, api.SettingsPatch{DurationFactor: new(2.0)})

	expected.OfficePhone, expected.OnCallPhone = &service.OnCallPhone, &service.OnCallPhone
	assert.Equal(t, []any{expected}, publisher.ListPayloads(uuid.Nil, events.SettingsUpdate))
}

func TestUpdateRejectsAFractionOfABasisPoint(t *testing.T) {
	service, _ := newService(t, postgrestest.NewPool(t))

	_, err := service.UpdateSettings(t.Context(), api.SettingsPatch{CommissionRate: new(0.12345), BaseFareLkr: new(120)})

	assert.Equal(t, api.ErrorCodeInvalidValue, apperror.GetCode(err))
	assert.Equal(t, defaults, service.GetSettings())
}

func TestUpdateNormalizesALandlineOfficePhone(t *testing.T) {
	service, _ := newService(t, postgrestest.NewPool(t))

	actual := applyPatch(t, service, api.SettingsPatch{OfficePhone: new("081 230 0000")})

	assert.Equal(t, new("+94812300000"), actual.OfficePhone)
}

func TestUpdateRemovesTheOfficePhoneWhenItIsEmpty(t *testing.T) {
	service, _ := newService(t, postgrestest.NewPool(t))
	applyPatch(t, service, api.SettingsPatch{OfficePhone: new("081 230 0000")})

	actual := applyPatch(t, service, api.SettingsPatch{OfficePhone: new("")})

	assert.Nil(t, actual.OfficePhone)
}
