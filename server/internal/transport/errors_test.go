package transport_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"regexp"
	"strconv"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/transport"
)

func TestEveryErrorCodeHasTheStatusThatTheOpenAPIFileNotes(t *testing.T) {
	document, err := os.ReadFile("../../api/openapi.yaml")
	require.NoError(t, err)
	notes := regexp.MustCompile(`- (\w+) # (\d{3})`).FindAllStringSubmatch(string(document), -1)
	require.Len(t, notes, len(transport.GetSpec().Components.Schemas["ErrorCode"].Value.Enum))

	for _, note := range notes {
		code, expected := api.ErrorCode(note[1]), note[2]

		actual, _ := transport.DescribeError(fmt.Errorf("wrapped: %w", apperror.New(code, "message")))

		require.Equal(t, expected, strconv.Itoa(actual), code)
	}
}

func TestOnlyTransientFaultsGive503(t *testing.T) {
	for err, expected := range map[error]int{
		context.DeadlineExceeded:                          http.StatusServiceUnavailable,
		&pgconn.PgError{Code: pgerrcode.LockNotAvailable}: http.StatusServiceUnavailable,
		&pgconn.PgError{Code: pgerrcode.QueryCanceled}:    http.StatusServiceUnavailable,
		&pgconn.PgError{Code: pgerrcode.UniqueViolation}:  http.StatusInternalServerError,
		errors.New("unexpected"):                          http.StatusInternalServerError,
	} {
		actual, _ := transport.DescribeError(err)

		require.Equal(t, expected, actual, "%v", err)
	}
}
