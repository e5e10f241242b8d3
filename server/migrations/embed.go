// Package migrations embeds the schema migrations in the binary.
//
// Each migration runs in one transaction. It either raises schema_compatibility.required_version to
// its own version, or has a line "-- Backward compatible: <why the previous release still works>".
package migrations

import (
	"embed"
	"io/fs"

	"github.com/golang-migrate/migrate/v4/source"
)

// Files holds the migrations under golang-migrate's file names.
//
//go:embed *.sql
var Files embed.FS

// ListVersions returns the versions of the migrations in ascending order.
func ListVersions() []int {
	// Glob fails only for a malformed pattern.
	names, _ := fs.Glob(Files, "*.up.sql")
	var versions []int
	for _, name := range names {
		// golang-migrate also skips a file whose name it cannot parse.
		if migration, err := source.Parse(name); err == nil {
			versions = append(versions, int(migration.Version))
		}
	}
	return versions
}
