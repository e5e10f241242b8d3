package app_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/app"
)

func (s *testServer) requireUnhealthy(t *testing.T, expectedMessage string) {
	t.Helper()
	actual := s.sendRequest(t, "", "GET", "/healthz", nil)
	require.Equal(t, expectedMessage, requireErrorCode(t, actual, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable).Message)
}

// Removing the directory makes writes fail also for root, which ignores permissions.
func startServerWithoutPhotoDirectory(t *testing.T) (server *testServer, photoDirectory string) {
	t.Parallel()
	server = startServer(t, func(dependencies *app.Dependencies) { photoDirectory = dependencies.Config.PhotoDirectory })
	require.NoError(t, os.Remove(photoDirectory))
	return server, photoDirectory
}

func TestUnwritablePhotoDirectoryIsUnhealthy(t *testing.T) {
	server, _ := startServerWithoutPhotoDirectory(t)

	server.requireUnhealthy(t, "PHOTO_DIRECTORY is not writable")
}

func TestHealthRecoversWithThePhotoDirectory(t *testing.T) {
	server, photoDirectory := startServerWithoutPhotoDirectory(t)
	server.sendRequest(t, "", "GET", "/healthz", nil)

	require.NoError(t, os.Mkdir(photoDirectory, 0o700))
	server.clock.Advance(time.Second)

	require.Equal(t, http.StatusOK, server.sendRequest(t, "", "GET", "/healthz", nil).status)
}

func TestUnwritableTemporaryDirectoryIsUnhealthy(t *testing.T) {
	server := startServer(t)
	t.Setenv("TMPDIR", filepath.Join(t.TempDir(), "missing"))

	server.requireUnhealthy(t, "the temporary directory is not writable")
}

func TestReadOnlyDatabaseIsUnhealthy(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	name := pgx.Identifier{server.Pool.Config().ConnConfig.Database}.Sanitize()
	_, err := server.Pool.Exec(t.Context(), "ALTER DATABASE "+name+" SET default_transaction_read_only = on")
	require.NoError(t, err)
	server.Pool.Reset()

	server.requireUnhealthy(t, "the database is not writable")
}
