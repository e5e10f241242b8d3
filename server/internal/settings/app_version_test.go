package settings_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/postgres/postgrestest"
)

func TestAppVersionsAreComparedByNumber(t *testing.T) {
	service, _ := newService(t, postgrestest.NewPool(t))
	applyPatch(t, service, api.SettingsPatch{MinimumAppVersion: new("1.9.2")})

	for _, version := range []string{"1.9.2", "1.9.10", "1.10.0", "2.0.0", "1.9.2-test"} {
		assert.NoError(t, service.CheckAppVersion(version), version)
	}
	for _, version := range []string{"1.9.1", "1.8.30", "0.99.99", "1.9", "malformed"} {
		assert.Equal(t, api.ErrorCodeAppUpdateRequired, apperror.GetCode(service.CheckAppVersion(version)), version)
	}
}

func TestMissingAppVersionMeansTheFirstRelease(t *testing.T) {
	service, _ := newService(t, postgrestest.NewPool(t))

	for minimum, expected := range map[string]api.ErrorCode{"": "", "1.0.0": "", "1.0.1": api.ErrorCodeAppUpdateRequired} {
		applyPatch(t, service, api.SettingsPatch{MinimumAppVersion: &minimum})

		assert.Equal(t, expected, apperror.GetCode(service.CheckAppVersion("")), minimum)
	}
}

func TestInvalidUpdateURLChangesNothing(t *testing.T) {
	service, _ := newService(t, postgrestest.NewPool(t))
	expected := service.GetSettings()

	for _, link := range []string{"example.com/app.apk", "http://example.com/app.apk", "tel:119", "https://"} {
		_, err := service.UpdateSettings(t.Context(), api.SettingsPatch{MinimumAppVersion: new("2.0.0"), AppUpdateURL: &link})

		assert.Equal(t, api.ErrorCodeInvalidValue, apperror.GetCode(err), link)
		assert.Equal(t, expected, service.GetSettings())
	}
}
