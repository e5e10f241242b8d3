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

	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/dev/database"
)

// ApplicationName distinguishes the connections of Environment.Pool from the server's.
const ApplicationName = "harness"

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
	if err := e.buildServer(ctx); err != nil {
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

func (e *Environment) getBinaryPath() string {
	return filepath.Join(e.directory, "server")
}

func (e *Environment) buildServer(ctx context.Context) error {
	command := exec.CommandContext(ctx, "go", "-C", GetServerDirectory(), "build", "-o", e.getBinaryPath(), "./cmd/server")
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
	config.ConnConfig.RuntimeParams["application_name"] = ApplicationName
	return pgxpool.NewWithConfig(ctx, config)
}
