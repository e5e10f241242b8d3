// Package harness runs the production binary on loopback for the benchmark and the fault run.
package harness

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"
	"slices"

	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/dev/database"
)

// ApplicationName distinguishes the connections of Environment.Pool from the server's.
const ApplicationName = "harness"

// maxConnectionCount replaces pgx's default of one per core, with which parallel tests on a large
// machine would exceed PostgreSQL's default of 100 connections.
const maxConnectionCount = 4

// GetServerDirectory returns the root of the Go module.
func GetServerDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..")
}

// GetPostgresURL returns the address of the PostgreSQL server that holds the temporary databases.
func GetPostgresURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/postgres")
}

// Environment is a temporary database, a build of cmd/server and the settings to run it with.
type Environment struct {
	// Pool bypasses the server, to insert fixtures and to inspect what the server stored.
	Pool            *pgxpool.Pool
	Database        database.Database
	SMSGateway      *FakeSMSGateway
	OperatorAPIKey  string
	PassengerAPIKey string
	// BinaryPath is the build of cmd/server.
	BinaryPath string

	jwtSecret string
	directory string
}

// RunInEnvironment calls run with a new Environment, and then deletes it.
func RunInEnvironment(ctx context.Context, run func(*Environment) error) (err error) {
	e := &Environment{OperatorAPIKey: rand.Text(), PassengerAPIKey: rand.Text(), jwtSecret: rand.Text() + rand.Text()}
	if e.directory, err = os.MkdirTemp("", "akuhire-harness-"); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(e.directory)) }()
	e.BinaryPath = filepath.Join(e.directory, "server")
	if err := buildServer(ctx, "-o", e.BinaryPath); err != nil {
		return err
	}

	if e.Database, err = database.Prepare(ctx, GetPostgresURL(), true); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, e.Database.Drop(context.WithoutCancel(ctx))) }()
	if e.Pool, err = openPool(ctx, e.Database.GetURL()); err != nil {
		return err
	}
	defer e.Pool.Close()

	e.SMSGateway = startFakeSMSGateway()
	defer e.SMSGateway.Close()
	return run(e)
}

// BuildNextRelease builds cmd/server with one more migration, and returns the binary's path.
func (e *Environment) BuildNextRelease(ctx context.Context, migrationSQL string) (string, error) {
	binaryPath := filepath.Join(e.directory, "next-server")
	migrationPath, overlayPath := binaryPath+".sql", binaryPath+".json"
	overlay := fmt.Sprintf(`{"Replace": {%q: %q}}`, filepath.Join(GetServerDirectory(), "migrations", "9999_next_release.up.sql"), migrationPath)
	if err := errors.Join(os.WriteFile(migrationPath, []byte(migrationSQL), 0o600), os.WriteFile(overlayPath, []byte(overlay), 0o600)); err != nil {
		return "", err
	}
	return binaryPath, buildServer(ctx, "-o", binaryPath, "-overlay", overlayPath)
}

// buildServer omits the symbol table, as the Dockerfile does, which shortens the linking.
func buildServer(ctx context.Context, flags ...string) error {
	arguments := slices.Concat([]string{"-C", GetServerDirectory(), "build", "-ldflags=-s"}, flags, []string{"./cmd/server"})
	command := exec.CommandContext(ctx, "go", arguments...)
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("build cmd/server: %w\n%s", err, output)
	}
	return nil
}

// openPool omits the server's statement timeout, which a bulk insert exceeds.
func openPool(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	config.MaxConns = maxConnectionCount
	config.ConnConfig.RuntimeParams["application_name"] = ApplicationName
	return pgxpool.NewWithConfig(ctx, config)
}
