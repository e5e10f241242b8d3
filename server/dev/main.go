// Command dev runs the server with fakes, test logins, a passenger simulator and /dev/ endpoints.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"akuhire/server/internal/app"
	"akuhire/server/internal/auth"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/ratelimit"
	"akuhire/server/internal/routing"
)

const (
	operatorAPIKey  = "dev-operator-key"
	passengerAPIKey = "dev-passenger-key"
	jwtSecret       = "dev-jwt-secret"
	generousLimit   = 100_000
)

type config struct {
	DatabaseURL         string `env:"DATABASE_URL" envDefault:"postgres://postgres@127.0.0.1:5432/akuhire_dev"`
	ListenAddress       string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	ValhallaURL         string `env:"VALHALLA_URL"`
	PhotoDirectory      string `env:"PHOTO_DIRECTORY" envDefault:"../build/dev/photos"`
	IsSimulatorEnabled  bool   `env:"PASSENGER_SIMULATOR" envDefault:"true"`
	IsDatabaseTemporary bool   `env:"TEMPORARY_DATABASE"`
}

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() (err error) {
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

	database, err := prepareDatabase(ctx, config.DatabaseURL, config.IsDatabaseTemporary)
	if err != nil {
		return err
	}
	if config.IsDatabaseTemporary {
		config.PhotoDirectory = filepath.Join(config.PhotoDirectory, database.name)
		defer func() {
			err = errors.Join(err, database.drop(context.WithoutCancel(ctx)), os.RemoveAll(config.PhotoDirectory))
		}()
	}
	pool, err := app.OpenDatabase(ctx, database.getURL())
	if err != nil {
		return err
	}
	defer pool.Close()
	return serve(ctx, config, pool, listener)
}

// serve seeds the database and serves on listener until ctx is done.
func serve(ctx context.Context, config config, pool *pgxpool.Pool, listener net.Listener) error {
	landmarks, err := loadLandmarks()
	if err != nil {
		return err
	}
	sender := &FakeSender{}
	application, err := newApplication(ctx, config, pool, sender)
	if err != nil {
		return err
	}
	fixtures := &fixtures{App: application, clock: clock.System{}, landmarks: landmarks}
	if err := fixtures.seedDatabase(ctx); err != nil {
		return fmt.Errorf("seed database: %w", err)
	}
	simulator := newPassengerSimulator(pool, "http://"+listener.Addr().String(), landmarks)
	simulator.isEnabled.Store(config.IsSimulatorEnabled)
	endpoints := &endpoints{fixtures: fixtures, sender: sender, simulator: simulator}
	printBanner(listener.Addr().(*net.TCPAddr).Port)

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.Serve(ctx, listener, allowAnyOrigin(endpoints.newHandler())) })
	group.Go(func() error { simulator.run(ctx); return nil })
	group.Go(func() error { fixtures.seedHistoryWithRetry(ctx); return nil })
	return group.Wait()
}

func newApplication(ctx context.Context, config config, pool *pgxpool.Pool, sender *FakeSender) (*app.App, error) {
	var router routing.Router = FakeRouter{}
	if config.ValhallaURL != "" {
		router = routing.NewValhallaRouter(config.ValhallaURL)
	}
	rateLimit := ratelimit.Limit{PerSecond: generousLimit, Burst: generousLimit}
	return app.New(ctx, app.Dependencies{
		Config: app.Config{
			JWTSecret:       jwtSecret,
			OperatorAPIKey:  operatorAPIKey,
			PassengerAPIKey: passengerAPIKey,
			PhotoDirectory:  config.PhotoDirectory,
		},
		Pool:   pool,
		Clock:  clock.System{},
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Sender: sender,
		Router: router,
		CodeLimits: auth.Limits{
			ResendInterval:    5 * time.Second, // Long enough to see the sign-in screen's resend timer.
			PerNumberPerHour:  generousLimit,
			PerNumberPerDay:   generousLimit,
			PerAddressPerHour: generousLimit,
			TotalPerDay:       generousLimit,
		},
		RateLimits: ratelimit.Limits{
			Address: rateLimit, Driver: rateLimit, Socket: rateLimit, Upload: rateLimit, Diagnostics: rateLimit,
		},
		AllowedOrigin: "*",
	})
}

func printBanner(port int) {
	fmt.Printf("AkuHire dev server: http://localhost:%d\n", port)
	fmt.Printf("Operator key: %s, passenger key: %s\n", operatorAPIKey, passengerAPIKey)
	fmt.Println("Test logins (each code is printed here and shown in the simulator panel):")
	for _, login := range testLogins {
		fmt.Printf("  %s  %s\n", login.Phone, login.Description)
	}
}
