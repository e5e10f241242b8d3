package postgres_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"akuhire/server/internal/postgres/postgrestest"
)

func TestTimestampsAreScannedInUTC(t *testing.T) {
	var actual time.Time

	err := postgrestest.NewPool(t).QueryRow(t.Context(), "SELECT '2027-01-08 09:30+05:30'::timestamptz").Scan(&actual)

	require.NoError(t, err)
	require.Equal(t, time.Date(2027, time.January, 8, 4, 0, 0, 0, time.UTC), actual)
}
