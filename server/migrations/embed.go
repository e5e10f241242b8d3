// Package migrations embeds the schema migrations in the binary.
package migrations

import "embed"

// Files holds the migrations under golang-migrate's file names.
//
//go:embed *.sql
var Files embed.FS
