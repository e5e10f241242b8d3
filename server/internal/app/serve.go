package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"akuhire/server/internal/transport"
)

const (
	readHeaderTimeout = 15 * time.Second
	idleTimeout       = 3 * time.Minute
	shutdownTimeout   = 10 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Serve runs the scheduled jobs, the metrics endpoint and handler, which is Handler or a wrapper of
// it. When ctx is done, it lets running requests and jobs finish, closes the sockets and returns.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	defer a.hub.Close()
	group, ctx := errgroup.WithContext(ctx)
	if a.metricsAddress != "" {
		metricsListener, err := net.Listen("tcp", a.metricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		a.logger.Info("serving metrics", "address", metricsListener.Addr().String())
		group.Go(func() error {
			return a.serveHTTP(ctx, metricsListener, promhttp.HandlerFor(a.metrics.registry, promhttp.HandlerOpts{}))
		})
	}
	a.logger.Info("serving API", "address", listener.Addr().String())
	group.Go(func() error { return a.serveHTTP(ctx, listener, handler) })
	a.runJobs(ctx)
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transport.UploadTimeout,
		WriteTimeout:      transport.UploadTimeout + transport.CallTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	failed := make(chan error, 1)
	go func() { failed <- server.Serve(listener) }()
	select {
	case err := <-failed:
		return err
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		a.logger.Warn("closing requests that outlasted the shutdown timeout", "error", err)
		return server.Close()
	}
	return nil
}
