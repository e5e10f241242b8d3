package pagination_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/pagination"
)

func trimToTwo(t *testing.T, rowCount int) ([]pagination.Cursor, *string) {
	t.Helper()
	rows := make([]pagination.Cursor, rowCount)
	for index := range rows {
		rows[index] = pagination.Cursor{Time: time.UnixMicro(1_800_000_000_123_456 - int64(index)).UTC(), ID: uuid.New()}
	}
	page, err := pagination.ParsePage(nil, new(2))
	require.NoError(t, err)
	return pagination.TrimRows(page, rows, func(row pagination.Cursor) pagination.Cursor { return row })
}

func TestNextPageStartsAfterTheLastRowReturned(t *testing.T) {
	rows, nextCursor := trimToTwo(t, 3)

	nextPage, err := pagination.ParsePage(nextCursor, nil)

	require.NoError(t, err)
	require.Len(t, rows, 2)
	require.Equal(t, rows[1], nextPage.Before)
}

func TestExactlyFullLastPageHasNoCursor(t *testing.T) {
	rows, nextCursor := trimToTwo(t, 2)

	require.Len(t, rows, 2)
	require.Nil(t, nextCursor)
}

func TestEmptyCursorSelectsTheFirstThirtyRows(t *testing.T) {
	page, err := pagination.ParsePage(new(""), nil)

	require.NoError(t, err)
	require.EqualValues(t, 31, page.RowLimit)
	require.Equal(t, 9999, page.Before.Time.Year())
}

func TestInvalidCursorIsRejected(t *testing.T) {
	for _, cursor := range []string{"abc", "!!!", "\x00", "MjAyNy0wMS0wOFQwNDowMDowMFos"} {
		_, err := pagination.ParsePage(&cursor, nil)

		require.Equal(t, api.ErrorCodeInvalidValue, apperror.GetCode(err), "cursor %q", cursor)
	}
}
