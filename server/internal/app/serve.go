package app

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"akuhire/server/internal/transport"
)

const (
	readHeaderTimeout = 15 * time.Second
	idleTimeout       = 3 * time.Minute
	// shutdownTimeout is short because nobody serves new requests until the running ones have ended.
	shutdownTimeout = 3 * time.Second
	maxHeaderBytes  = 16 << 10
)

// Serve runs the scheduled jobs and handler, which is Handler or a wrapper of it, without the
// election of RunProcess. When ctx is done, it lets running requests and jobs finish, closes the
// sockets and returns.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	defer a.hub.Close()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, listener, handler, a.logger) })
	a.runJobs(ctx)
	return group.Wait()
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transport.UploadTimeout,
		WriteTimeout:      transport.UploadTimeout + transport.CallTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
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
		logger.Warn("closing requests that outlasted the shutdown timeout", "error", err)
		return server.Close()
	}
	return nil
}
