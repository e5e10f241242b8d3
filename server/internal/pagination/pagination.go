// Package pagination implements keyset pagination of lists that are ordered newest first:
//
//	WHERE (created_at, id) < (@before_time::timestamptz, @before_id::uuid)
//	ORDER BY created_at DESC, id DESC
//	LIMIT @row_limit
package pagination

import (
	"encoding/base64"
	"strings"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

const defaultLimit = 30

// Cursor is the sort key of a row.
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
}

// firstPageCursor sorts after every row, so the first page needs no separate query.
var firstPageCursor = Cursor{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}

// Page holds the parameters of a list query.
type Page struct {
	// Before is the exclusive upper bound of the sort key.
	Before Cursor
	// RowLimit is the page size plus one. The extra row tells TrimRows that another page exists.
	RowLimit int32
}

// ParsePage reads the cursor and limit query parameters, either of which may be nil. The API's schema
// bounds limit.
func ParsePage(cursor *string, limit *int) (Page, error) {
	page := Page{Before: firstPageCursor, RowLimit: defaultLimit + 1}
	if limit != nil {
		page.RowLimit = int32(*limit) + 1
	}
	if cursor != nil && *cursor != "" {
		before, ok := decodeCursor(*cursor)
		if !ok {
			return Page{}, apperror.NewForField(api.ErrorCodeInvalidValue, "cursor", "cursor must be the nextCursor of a page")
		}
		page.Before = before
	}
	return page, nil
}

// TrimRows returns the page's rows and the next page's cursor, which is nil on the last page.
func TrimRows[Row any](page Page, rows []Row, getCursor func(Row) Cursor) ([]Row, *string) {
	pageSize := int(page.RowLimit) - 1
	if len(rows) <= pageSize {
		return rows, nil
	}
	return rows[:pageSize], new(encodeCursor(getCursor(rows[pageSize-1])))
}

func encodeCursor(cursor Cursor) string {
	text := cursor.Time.UTC().Format(time.RFC3339Nano) + "," + cursor.ID.String()
	return base64.RawURLEncoding.EncodeToString([]byte(text))
}

func decodeCursor(encoded string) (Cursor, bool) {
	text, encodingErr := base64.RawURLEncoding.DecodeString(encoded)
	timeText, idText, _ := strings.Cut(string(text), ",")
	rowTime, timeErr := time.Parse(time.RFC3339Nano, timeText)
	id, idErr := uuid.Parse(idText)
	return Cursor{Time: rowTime, ID: id}, encodingErr == nil && timeErr == nil && idErr == nil
}
