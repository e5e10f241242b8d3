package app_test

import (
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/photo"
)

const stalledUploadCount = 10

// stallUploads sends all but the last bytes of form, on connections that stay open.
func (s *testServer) stallUploads(t *testing.T, driver testDriver, form rawBody) {
	t.Helper()
	for range stalledUploadCount {
		connection, err := net.Dial("tcp", strings.TrimPrefix(s.url, "http://"))
		require.NoError(t, err)
		t.Cleanup(func() { connection.Close() })
		header := fmt.Sprintf("PATCH /me HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n",
			driver.token, form.contentType, len(form.content))
		_, err = io.Copy(connection, strings.NewReader(header+form.content[:len(form.content)-100]))
		require.NoError(t, err)
	}
}

func readLiveHeapBytes() int64 {
	var stats runtime.MemStats
	runtime.GC()
	runtime.ReadMemStats(&stats)
	return int64(stats.HeapAlloc)
}

// This test is not parallel, because it measures the heap of the whole process.
func TestStalledUploadsHoldNoFormTextInMemory(t *testing.T) {
	const textBytes = 8 << 20
	server := startServer(t)
	driver := server.registerDriver(t, driverPhone)
	form := newForm(t, map[string]string{"name": strings.Repeat("a", textBytes)}, nil)
	initialBytes := readLiveHeapBytes()

	server.stallUploads(t, driver, form)

	require.Less(t, readLiveHeapBytes()-initialBytes, int64(textBytes))
	runtime.KeepAlive(form)
}

// A named file would keep the photo after a crash. Loopback buffers cannot hold a form of this size,
// so the server has opened its files when stallUploads returns.
func TestStalledUploadsHaveNoNamedFile(t *testing.T) {
	server, temporaryDirectory := startServer(t), t.TempDir()
	driver := server.registerDriver(t, driverPhone)
	t.Setenv("TMPDIR", temporaryDirectory)

	server.stallUploads(t, driver, newForm(t, nil, make([]byte, photo.MaxBytes)))

	files, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	require.Empty(t, files)
}

func TestStalledUploadsDelayNoOtherUpload(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	driver, form := server.registerDriver(t, driverPhone), newForm(t, nil, createPhoto(t))
	server.stallUploads(t, driver, form)

	require.Equal(t, http.StatusOK, server.sendRequest(t, driver.token, "PATCH", "/me", form).status)
}

func TestTextLimitCoversAllFieldsTogether(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	text := strings.Repeat("a", 40_000)

	actual := server.sendRequest(t, server.signIn(t, driverPhone), "PATCH", "/me", newForm(t, map[string]string{"a": text, "b": text}, nil))

	requireErrorCode(t, actual, http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}
