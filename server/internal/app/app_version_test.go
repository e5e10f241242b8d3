package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

func TestOnlyAnAppAtTheMinimumVersionGoesOnline(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	server.callAPI(t, operatorKey, "PATCH", "/operator/settings", object{"minimumAppVersion": "1.2.0"})
	body := encodeJSON(t, api.GoOnlineBody{Location: driverLocation})

	for version, expected := range map[string]int{"": http.StatusForbidden, "1.1.0": http.StatusForbidden, "1.2.0": http.StatusOK} {
		request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.url+"/online", strings.NewReader(body))
		require.NoError(t, err)
		request.Header.Set("Authorization", "Bearer "+driver.token)
		request.Header.Set("X-App-Version", version)

		actual, err := server.client.Do(request)

		require.NoError(t, err)
		require.NoError(t, actual.Body.Close())
		require.Equal(t, expected, actual.StatusCode, version)
	}
}

func TestOutdatedAppFinishesItsTrip(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.createOnlineDriver(t, driverPhone)
	trip := server.createTrip(t, driver)
	server.callAPI(t, operatorKey, "PATCH", "/operator/settings", object{"minimumAppVersion": "1.2.0"})

	server.driveTrip(t, driver, trip)

	require.Nil(t, server.getSnapshot(t, driver).ActiveTrip)
}

func TestMalformedMinimumAppVersionIsRejected(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	actual := server.sendRequest(t, operatorKey, "PATCH", "/operator/settings", object{"minimumAppVersion": "v1.2"})

	require.Equal(t, new("minimumAppVersion"), requireErrorCode(t, actual, http.StatusUnprocessableEntity, api.ErrorCodeInvalidValue).Field)
}
