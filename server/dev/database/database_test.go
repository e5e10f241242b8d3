package database

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/internal/postgres/postgrestest"
)

func TestTemporaryDatabaseExistsUntilDropped(t *testing.T) {
	t.Parallel()
	database, err := Prepare(t.Context(), postgrestest.GetAdminURL(), true)
	require.NoError(t, err)
	assert.NoError(t, database.executeStatement(t.Context(), "SELECT"))

	require.NoError(t, database.Drop(t.Context()))

	assert.ErrorContains(t, database.executeStatement(t.Context(), "SELECT"), "does not exist")
}

func TestUnreachableDatabaseGivesOneLineWithFix(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())

	_, err = Prepare(t.Context(), "postgres://postgres@"+listener.Addr().String()+"/akuhire_dev", false)

	require.Error(t, err)
	assert.Regexp(t, `^PostgreSQL is unreachable at [\d.:]+; start it, or set DATABASE_URL .*$`, err.Error())
}
