// Package app wires the services and transports together and runs them.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/internal/account"
	"akuhire/server/internal/auth"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/dispatch"
	"akuhire/server/internal/earnings"
	"akuhire/server/internal/events"
	"akuhire/server/internal/httpapi"
	"akuhire/server/internal/photo"
	"akuhire/server/internal/ratelimit"
	"akuhire/server/internal/realtime"
	"akuhire/server/internal/retention"
	"akuhire/server/internal/routing"
	"akuhire/server/internal/settings"
	"akuhire/server/internal/sms"
	"akuhire/server/internal/sos"
	"akuhire/server/internal/transport"
)

// Dependencies holds everything that differs between entry points.
type Dependencies struct {
	Config     Config
	Pool       *pgxpool.Pool
	Clock      clock.Clock
	Logger     *slog.Logger
	Sender     sms.Sender
	Router     routing.Router
	CodeLimits auth.Limits
	RateLimits ratelimit.Limits
	// AllowedOrigin lets browsers on one other origin, or on any with "*", open a socket.
	AllowedOrigin string
}

// App is the assembled server.
type App struct {
	httpapi.Services
	// Handler serves the HTTP API and Socket.IO.
	Handler   http.Handler
	Pool      *pgxpool.Pool
	Publisher events.Publisher

	hub       *realtime.Hub
	retention *retention.Service
	logger    *slog.Logger
	metrics   *metrics
}

// New assembles the server on a migrated database.
func New(ctx context.Context, dependencies Dependencies) (*App, error) {
	config := dependencies.Config
	hub := realtime.NewHub(dependencies.AllowedOrigin)
	services, err := newServices(ctx, dependencies, hub)
	if err != nil {
		return nil, err
	}
	metrics := newMetrics(dependencies.Pool, hub)
	observer := transport.NewObserver(dependencies.Logger, metrics.registry)

	hub.AcceptDrivers(realtime.Dependencies{
		Auth:          services.Auth,
		Dispatch:      services.Dispatch,
		Observer:      observer,
		PacketLimiter: ratelimit.NewLimiter[uuid.UUID](dependencies.RateLimits.Socket, dependencies.Clock),
	})
	handler := httpapi.NewHandler(httpapi.Dependencies{
		Services:        services,
		SocketHandler:   hub.Handler,
		Pool:            dependencies.Pool,
		Clock:           dependencies.Clock,
		Logger:          dependencies.Logger,
		Observer:        observer,
		RateLimits:      dependencies.RateLimits,
		PhotoDirectory:  config.PhotoDirectory,
		TrustedProxies:  config.TrustedProxies,
		OperatorAPIKey:  config.OperatorAPIKey,
		PassengerAPIKey: config.PassengerAPIKey,
	})
	return &App{
		Services:  services,
		Handler:   handler,
		Pool:      dependencies.Pool,
		Publisher: hub,
		hub:       hub,
		retention: retention.NewService(retention.Dependencies{Pool: dependencies.Pool, Clock: dependencies.Clock}),
		logger:    dependencies.Logger,
		metrics:   metrics,
	}, nil
}

func newServices(ctx context.Context, dependencies Dependencies, hub *realtime.Hub) (httpapi.Services, error) {
	pool, clock, onCallPhone := dependencies.Pool, dependencies.Clock, dependencies.Config.OnCallPhone
	photos, err := photo.NewStore(dependencies.Config.PhotoDirectory)
	if err != nil {
		return httpapi.Services{}, fmt.Errorf("open PHOTO_DIRECTORY: %w", err)
	}
	settingsService, err := settings.NewService(ctx, settings.Dependencies{Pool: pool, Publisher: hub, OnCallPhone: onCallPhone})
	if err != nil {
		return httpapi.Services{}, err
	}
	services := httpapi.Services{
		Settings: settingsService,
		Earnings: earnings.NewService(earnings.Dependencies{Pool: pool, Clock: clock, Publisher: hub}),
		SOS: sos.NewService(sos.Dependencies{
			Pool:        pool,
			Clock:       clock,
			Publisher:   hub,
			Sender:      dependencies.Sender,
			OnCallPhone: onCallPhone,
		}),
		Routing: routing.NewService(routing.Dependencies{
			Pool:      pool,
			Clock:     clock,
			Publisher: hub,
			Settings:  settingsService,
			Router:    dependencies.Router,
		}),
	}
	services.Auth = auth.NewService(auth.Dependencies{
		Pool:         pool,
		Clock:        clock,
		Sender:       dependencies.Sender,
		Disconnector: hub,
		Secret:       dependencies.Config.JWTSecret,
		Limits:       dependencies.CodeLimits,
	})
	services.Dispatch = dispatch.NewService(dispatch.Dependencies{
		Pool:      pool,
		Clock:     clock,
		Publisher: hub,
		Settings:  services.Settings,
		Routing:   services.Routing,
		Logger:    dependencies.Logger,
	})
	services.Account = account.NewService(account.Dependencies{
		Pool:      pool,
		Clock:     clock,
		Publisher: hub,
		Auth:      services.Auth,
		Dispatch:  services.Dispatch,
		Photos:    photos,
	})
	return services, nil
}
