// Package db holds the code that sqlc generates from queries/ and the migrations.
package db

//go:generate go tool -modfile=../../tools/go.mod sqlc generate
