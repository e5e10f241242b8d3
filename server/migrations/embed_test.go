package migrations_test

import (
	"io/fs"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"akuhire/server/migrations"
)

func TestEachMigrationStatesWhetherThePreviousReleaseStillWorks(t *testing.T) {
	names, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	// This migration introduced schema_compatibility.
	firstIndex := slices.Index(names, "0011_compatibility_and_retention.up.sql")

	for _, name := range names[firstIndex:] {
		content, err := migrations.Files.ReadFile(name)

		require.NoError(t, err)
		assert.Regexp(t, `schema_compatibility.*required_version|-- Backward compatible: \S`, string(content), name)
	}
}
