package main

import (
	"context"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/internal/app"
	"akuhire/server/internal/auth"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/ratelimit"
	"akuhire/server/internal/routing"
	"akuhire/server/internal/routing/routingtest"
)

const (
	operatorAPIKey  = "dev-operator-key"
	passengerAPIKey = "dev-passenger-key"
	jwtSecret       = "dev-jwt-secret"
	generousLimit   = 100_000
)

// server is the production application with the development tools around it.
type server struct {
	app       *app.App
	clock     *offsetClock
	fixtures  *fixtures
	sender    *FakeSender
	simulator *passengerSimulator
}

// newServer takes the address at which the passenger simulator will reach the server.
func newServer(ctx context.Context, config config, pool *pgxpool.Pool, baseClock clock.Clock, address net.Addr) (*server, error) {
	landmarks, err := loadLandmarks()
	if err != nil {
		return nil, err
	}
	clock, sender := &offsetClock{base: baseClock}, &FakeSender{}
	application, err := newApplication(ctx, config, pool, clock, sender)
	if err != nil {
		return nil, err
	}
	fixtures := &fixtures{App: application, clock: clock, landmarks: landmarks}
	simulator := newPassengerSimulator(fixtures, "http://"+address.String())
	simulator.isEnabled.Store(config.IsSimulatorEnabled)
	return &server{app: application, clock: clock, fixtures: fixtures, sender: sender, simulator: simulator}, nil
}

// onCallPhone gets the SOS texts, which FakeSender prints.
const onCallPhone = "+94700000119"

func newApplication(ctx context.Context, config config, pool *pgxpool.Pool, clock clock.Clock, sender *FakeSender) (*app.App, error) {
	var router routing.Router = &routingtest.FakeRouter{Road: mainRoad}
	if config.ValhallaURL != "" {
		router = routing.NewValhallaRouter(config.ValhallaURL)
	}
	rateLimit := ratelimit.Limit{PerSecond: generousLimit, Burst: generousLimit}
	return app.New(ctx, app.Dependencies{
		Config: app.Config{
			JWTSecret:       jwtSecret,
			OperatorAPIKey:  operatorAPIKey,
			PassengerAPIKey: passengerAPIKey,
			OnCallPhone:     onCallPhone,
			PhotoDirectory:  config.PhotoDirectory,
		},
		Pool:   pool,
		Clock:  clock,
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
