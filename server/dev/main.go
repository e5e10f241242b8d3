// Command dev runs the server with fakes, test logins, a passenger simulator and /dev/ endpoints.
package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"akuhire/server/dev/database"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/postgres"
)

type config struct {
	DatabaseURL         string `env:"DATABASE_URL" envDefault:"postgres://postgres@127.0.0.1:5432/akuhire_dev"`
	ListenAddress       string `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	ValhallaURL         string `env:"VALHALLA_URL"`
	PhotoDirectory      string `env:"PHOTO_DIRECTORY" envDefault:"../build/dev/photos"`
	IsSimulatorEnabled  bool   `env:"PASSENGER_SIMULATOR" envDefault:"true"`
	IsDatabaseTemporary bool   `env:"TEMPORARY_DATABASE"`
}

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := env.ParseAs[config]()
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", config.ListenAddress)
	if err != nil {
		return fmt.Errorf("%w; stop the other server or set LISTEN_ADDRESS", err)
	}
	defer listener.Close()

	target, err := database.Prepare(ctx, config.DatabaseURL, config.IsDatabaseTemporary)
	if err != nil {
		return err
	}
	if config.IsDatabaseTemporary {
		config.PhotoDirectory = filepath.Join(config.PhotoDirectory, target.Name)
		defer func() {
			err = errors.Join(err, target.Drop(context.WithoutCancel(ctx)), os.RemoveAll(config.PhotoDirectory))
		}()
	}
	if err := postgres.MigrateDatabase(ctx, target.GetURL()); err != nil {
		return err
	}
	pool, err := postgres.OpenPool(ctx, target.GetURL())
	if err != nil {
		return err
	}
	defer pool.Close()
	return seedAndServe(ctx, config, pool, listener)
}

// seedAndServe seeds the database and serves on listener until ctx is done.
func seedAndServe(ctx context.Context, config config, pool *pgxpool.Pool, listener net.Listener) error {
	server, err := newServer(ctx, config, pool, clock.System{}, listener.Addr())
	if err != nil {
		return err
	}
	if err := server.fixtures.seedDatabase(ctx); err != nil {
		return fmt.Errorf("seed database: %w", err)
	}
	printBanner(listener.Addr().(*net.TCPAddr).Port)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.app.Serve(ctx, listener, server.newHandler()) })
	group.Go(func() error { server.simulator.runSteps(ctx); return nil })
	group.Go(func() error { server.fixtures.seedHistoryWithRetry(ctx); return nil })
	return group.Wait()
}

func printBanner(port int) {
	fmt.Printf("AkuHire dev server: http://localhost:%d\n", port)
	fmt.Printf("Operator key: %s, passenger key: %s\n", operatorAPIKey, passengerAPIKey)
	fmt.Println("Test logins (each code is printed here and shown in the simulator panel):")
	for _, login := range testLogins {
		fmt.Printf("  %s  %s\n", login.phone, login.description)
	}
}
