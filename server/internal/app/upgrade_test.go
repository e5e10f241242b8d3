package app_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/app"
	"akuhire/server/internal/postgres"
)

// releaseDirectory holds what release 1.0.0 had stored at the initial time of the fake clock: a
// pg_dump with rows in every table, and the photos. Never regenerate it from later code.
const releaseDirectory = "testdata/release-1.0.0"

// releaseManifest holds what the release's clients knew, and the release's responses to GET requests.
type releaseManifest struct {
	Tokens    map[string]string
	Responses []struct {
		Caller, Target string
		Expected       any
	}
	OpenBid             api.Bid
	OrphanedPhotoID     string
	DeletedDriverSignIn api.VerifyCodeBody
}

// restoreRelease replaces the database and the photos with the release's, and migrates.
func restoreRelease(t *testing.T, dependencies *app.Dependencies) {
	t.Helper()
	dump, err := os.ReadFile(filepath.Join(releaseDirectory, "database.sql"))
	require.NoError(t, err)
	_, err = dependencies.Pool.Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public;"+string(dump))
	require.NoError(t, err)
	require.NoError(t, os.CopyFS(dependencies.Config.PhotoDirectory, os.DirFS(filepath.Join(releaseDirectory, "photos"))))
	require.NoError(t, postgres.MigrateDatabase(t.Context(), dependencies.Pool.Config().ConnString()))
}

type upgradedServer struct {
	*testServer
	releaseManifest
	photoDirectory string
}

func startUpgradedServer(t *testing.T) (server upgradedServer) {
	t.Parallel()
	manifest, err := os.ReadFile(filepath.Join(releaseDirectory, "manifest.json"))
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(manifest, &server.releaseManifest))
	server.testServer = startServer(t, func(dependencies *app.Dependencies) {
		restoreRelease(t, dependencies)
		server.photoDirectory = dependencies.Config.PhotoDirectory
	})
	return server
}

// assertJSONContains ignores the properties that later releases add to an object.
func assertJSONContains(t *testing.T, expected, actual any, path string) {
	t.Helper()
	require.IsType(t, expected, actual, path)
	switch expected := expected.(type) {
	case object:
		for name, value := range expected {
			assertJSONContains(t, value, actual.(object)[name], path+"."+name)
		}
	case []any:
		require.Len(t, actual, len(expected), path)
		for index, value := range expected {
			assertJSONContains(t, value, actual.([]any)[index], fmt.Sprintf("%s[%d]", path, index))
		}
	default:
		assert.Equal(t, expected, actual, path)
	}
}

func TestUpgradeKeepsEveryValueThatTheReleaseServed(t *testing.T) {
	server := startUpgradedServer(t)
	require.NotEmpty(t, server.Responses)

	for _, recorded := range server.Responses {
		actual := server.callAPI(t, server.Tokens[recorded.Caller], "GET", recorded.Target, nil)

		assertJSONContains(t, recorded.Expected, decodeBody[any](t, actual), recorded.Target)
	}
}

func TestUpgradeKeepsPhotos(t *testing.T) {
	server := startUpgradedServer(t)
	driver := testDriver{token: server.Tokens["bidder"]}

	actual := server.callAPI(t, driver.token, "GET", server.getSnapshot(t, driver).Driver.PhotoURL, nil)

	require.Equal(t, "image/jpeg", http.DetectContentType(actual.body))
}

func TestActiveTripCanBeCompletedAfterTheUpgrade(t *testing.T) {
	server := startUpgradedServer(t)
	driver := testDriver{token: server.Tokens["driverOnTrip"]}
	command := server.newCommand(*server.getSnapshot(t, driver).ActiveTrip, api.TripActionComplete, dropoffLocation)

	actual := server.callAPI(t, driver.token, "POST", "/trips/"+command.TripID.String()+"/complete", command)

	require.Equal(t, api.TripStateCompleted, decodeBody[api.Trip](t, actual).State)
}

func TestOpenBidCanWinAfterTheUpgrade(t *testing.T) {
	server := startUpgradedServer(t)

	require.Equal(t, server.OpenBid.RequestID, server.acceptBid(t, server.OpenBid).RequestID)
}

func TestRecipientCanBidAfterTheUpgrade(t *testing.T) {
	server := startUpgradedServer(t)

	actual := server.createBid(t, testDriver{token: server.Tokens["idleDriver"]}, api.RideRequest{ID: server.OpenBid.RequestID})

	require.Equal(t, api.BidStatusOpen, actual.Status)
}

func TestUpgradeKeepsACountOfTwoMockedFixes(t *testing.T) {
	server := startUpgradedServer(t)
	driver := testDriver{token: server.Tokens["idleDriver"]}
	ping := api.Ping{Lat: driverLocation.Lat, Lng: driverLocation.Lng, IsMocked: new(true), At: server.clock.Now()}

	server.callAPI(t, driver.token, "POST", "/pings", api.PingBatch{Pings: []api.Ping{ping}})

	require.Equal(t, api.DriverStatusBlocked, server.getSnapshot(t, driver).Driver.Status)
}

func TestUpgradeKeepsTheCodeResendLimit(t *testing.T) {
	server := startUpgradedServer(t)

	actual := server.sendRequest(t, "", "POST", "/auth/code", object{"phone": server.DeletedDriverSignIn.Phone})

	requireErrorCode(t, actual, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestNumberDeletedWithADebtIsFlaggedAfterTheUpgrade(t *testing.T) {
	server := startUpgradedServer(t)
	session := decodeBody[api.Session](t, server.callAPI(t, "", "POST", "/auth/verify", server.DeletedDriverSignIn))
	form := newForm(t, newRegistrationFields(), createPhoto(t))
	driver := decodeBody[api.Driver](t, server.callAPI(t, session.Token, "POST", "/drivers", form))

	actual := server.callAPI(t, operatorKey, "GET", "/operator/drivers/"+driver.ID.String(), nil)

	require.Contains(t, *decodeBody[api.Driver](t, actual).ReviewFlags, api.ReviewFlagDeletedWithBlockOrDebt)
}

func TestOrphanedPhotoIsDeletedAfterTheUpgrade(t *testing.T) {
	server := startUpgradedServer(t)
	fileName := server.OrphanedPhotoID + ".jpg"
	require.FileExists(t, filepath.Join(releaseDirectory, "photos", fileName))

	require.NoError(t, server.stop())

	require.NoFileExists(t, filepath.Join(server.photoDirectory, fileName))
}
