package routing_test

import (
	"context"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

func TestTimeoutGivesRoutingUnavailable(t *testing.T) {
	router := startServer(t, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
	defer cancel()

	_, err := router.ComputeRoute(ctx, tukQuery, nil)

	assert.Equal(t, api.ErrorCodeRoutingUnavailable, apperror.GetCode(err))
}

func TestMalformedResponseGivesRoutingUnavailable(t *testing.T) {
	for _, body := range []string{
		"<html>Bad Gateway</html>",
		`{}`,
		`{"trip": {"legs": [{"shape": "??", "maneuvers": []}]}}`,
		`{"trip": {"legs": [{"shape": "!", "maneuvers": [{"type": 1}, {"type": 4}]}]}}`,
		`{"trip": {"legs": [{"shape": "??", "maneuvers": [{"type": 1}, {"type": 4, "begin_shape_index": 9}]}]}}`,
	} {
		router := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
			_, _ = io.WriteString(writer, body)
		})
		_, err := router.ComputeRoute(t.Context(), tukQuery, nil)
		assert.Equal(t, api.ErrorCodeRoutingUnavailable, apperror.GetCode(err), body)
	}
}

func TestErrorsContainNoCoordinates(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"echoed request":    func(writer http.ResponseWriter, request *http.Request) { _, _ = io.Copy(writer, request.Body) },
		"closed connection": func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
	} {
		_, err := startServer(t, handler).ComputeRoute(t.Context(), tukQuery, nil)
		require.Error(t, err, name)
		assert.NotRegexp(t, `7\.36|80\.61`, err.Error(), name)
	}
}
