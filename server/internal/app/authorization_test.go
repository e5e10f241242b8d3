package app_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
)

// createTokens returns a valid token for each security scheme.
func (s *testServer) createTokens(t *testing.T) map[string]string {
	return map[string]string{
		"driverToken":  s.createOnlineDriver(t, driverPhone).token,
		"passengerKey": passengerKey,
		"operatorKey":  operatorKey,
	}
}

func listSchemes(operation *openapi3.Operation) []string {
	var schemes []string
	for _, requirement := range *operation.Security {
		schemes = slices.AppendSeq(schemes, maps.Keys(requirement))
	}
	return schemes
}

func expandPattern(pattern string) (method, target string) {
	method, target, _ = strings.Cut(strings.ReplaceAll(pattern, "{id}", uuid.NewString()), " ")
	return method, target
}

func TestOnlySignInAndProbesArePublic(t *testing.T) {
	t.Parallel()
	var actual []string
	for pattern, operation := range getOperations() {
		if len(listSchemes(operation)) == 0 {
			actual = append(actual, pattern)
		}
	}

	require.ElementsMatch(t, []string{"GET /healthz", "GET /reachability", "POST /auth/code", "POST /auth/verify"}, actual)
}

func TestOperatorAndPassengerPathsAcceptOnlyTheirOwnKey(t *testing.T) {
	t.Parallel()
	for pattern, operation := range getOperations() {
		for pathPrefix, expected := range map[string]string{" /operator/": "operatorKey", " /passenger/": "passengerKey"} {
			if strings.Contains(pattern, pathPrefix) {
				require.Equal(t, []string{expected}, listSchemes(operation), pattern)
			}
		}
	}
}

func TestSecuredOperationsRejectEveryOtherTokenBeforeReadingTheBody(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	tokens := server.createTokens(t)
	tokens["no token"], tokens["unknown token"] = "", "unknown"

	for pattern, operation := range getOperations() {
		method, target := expandPattern(pattern)
		schemes := listSchemes(operation)
		for scheme, token := range tokens {
			if len(schemes) > 0 && !slices.Contains(schemes, scheme) {
				actual := server.sendRequest(t, token, method, target, newRawJSON("malformed"))

				require.Equal(t, http.StatusUnauthorized, actual.status, "%s with %s", pattern, scheme)
			}
		}
	}
}

func TestPhotoIsServedToItsDriverAndTheOperator(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver := server.registerDriver(t, driverPhone)

	for _, token := range []string{driver.token, operatorKey} {
		actual := server.callAPI(t, token, "GET", server.getSnapshot(t, driver).Driver.PhotoURL, nil)

		require.Equal(t, "image/jpeg", http.DetectContentType(actual.body))
	}
}

func TestPhotoIsHiddenFromAnotherDriver(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	photoURL := server.getSnapshot(t, server.registerDriver(t, driverPhone)).Driver.PhotoURL

	actual := server.sendRequest(t, server.signIn(t, rivalPhone), "GET", photoURL, nil)

	requireErrorCode(t, actual, http.StatusNotFound, api.ErrorCodeNotFound)
}
