package app

import (
	"context"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"golang.org/x/sync/errgroup"

	"akuhire/server/internal/httpapi"
	"akuhire/server/internal/photo"
	"akuhire/server/internal/postgres"
)

const electionRetryInterval = 500 * time.Millisecond

// process is active while it has a lease, and a standby otherwise. Each lease gets a new App, so a
// standby holds no cache, presence or socket that another process could make stale.
type process struct {
	dependencies Dependencies
	candidate    *postgres.Candidate
	listener     *trackingListener
	// active is nil in a standby.
	active atomic.Pointer[leasedApp]
	// requestsDrained is closed when the last request before the exit has ended.
	requestsDrained chan struct{}
}

type leasedApp struct {
	*App
	lease *postgres.Lease
}

// RunProcess serves whenever no other process on the same database does, until ctx is done. It opens
// its own pools, and ignores dependencies.Pool.
func RunProcess(ctx context.Context, dependencies Dependencies) error {
	config := dependencies.Config
	// A standby with wrong settings must fail now, and not when it is needed.
	if err := postgres.CheckSchema(ctx, config.DatabaseURL); err != nil {
		return err
	}
	if _, err := photo.NewStore(config.PhotoDirectory); err != nil {
		return fmt.Errorf("open PHOTO_DIRECTORY: %w", err)
	}
	listener, err := openTrackingListener(config.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}

	p := &process{
		dependencies:    dependencies,
		candidate:       postgres.NewCandidate(config.DatabaseURL),
		listener:        listener,
		requestsDrained: make(chan struct{}),
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		defer close(p.requestsDrained)
		return serveHTTP(ctx, listener, p, dependencies.Logger)
	})
	group.Go(func() error { return p.serveMetrics(ctx) })
	group.Go(func() error { return p.runElections(ctx) })
	return group.Wait()
}

func (p *process) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if active := p.getActiveApp(); active != nil {
		active.Handler.ServeHTTP(w, r)
	} else {
		httpapi.RejectAsStandby(w)
	}
}

// getActiveApp returns nil in a standby.
func (p *process) getActiveApp() *App {
	if active := p.active.Load(); active != nil && active.lease.IsValid() {
		return active.App
	}
	return nil
}

// runElections outlasts a lost lease and a database outage. Any other error ends the process.
func (p *process) runElections(ctx context.Context) error {
	logger := p.dependencies.Logger
	logger.Info("waiting for the server lock", "address", p.listener.Addr().String())
	for {
		err := p.serveOneLease(ctx)
		if ctx.Err() != nil {
			return nil
		}
		if !postgres.IsUnavailable(err) {
			return err
		}
		logger.Error("not serving", "error", err)
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(electionRetryInterval):
		}
	}
}

// serveOneLease returns when the lease has ended or, after ctx is done, when the running work has.
func (p *process) serveOneLease(ctx context.Context) error {
	lease, err := p.candidate.AcquireLease(ctx)
	if err != nil {
		return err
	}
	defer lease.Release()
	app, err := p.openApp(ctx, lease)
	if err != nil {
		return err
	}
	p.active.Store(&leasedApp{app, lease})
	defer p.closeApp(app)
	p.dependencies.Logger.Info("serving API", "address", p.listener.Addr().String())

	jobsCtx, stopJobs := context.WithCancel(ctx)
	defer stopJobs()
	jobsFinished := make(chan struct{})
	go func() {
		defer close(jobsFinished)
		app.runJobs(jobsCtx)
	}()

	select {
	case <-lease.Context().Done():
	case <-ctx.Done():
		waitForAll(lease.Context(), shutdownTimeout, p.requestsDrained, jobsFinished)
	}
	return context.Cause(lease.Context())
}

// openApp migrates under the lease, so the schema never changes beneath a serving process.
func (p *process) openApp(ctx context.Context, lease *postgres.Lease) (_ *App, err error) {
	dependencies := p.dependencies
	databaseURL := dependencies.Config.DatabaseURL
	if err := postgres.MigrateDatabase(ctx, databaseURL, lease.FenceConnections); err != nil {
		return nil, err
	}
	if dependencies.Pool, err = postgres.OpenPool(ctx, databaseURL, lease.FenceConnections); err != nil {
		return nil, err
	}
	// Close waits for running statements, which must not delay the next election.
	context.AfterFunc(lease.Context(), dependencies.Pool.Close)
	return New(ctx, dependencies)
}

// closeApp disconnects every client, so that each reconnects to the next active process.
func (p *process) closeApp(app *App) {
	p.active.Store(nil)
	p.listener.closeConnections()
	app.hub.Close()
}

// waitForAll returns when all channels are closed, ctx is done or timeout has passed.
func waitForAll(ctx context.Context, timeout time.Duration, channels ...<-chan struct{}) {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	for _, channel := range channels {
		select {
		case <-channel:
		case <-ctx.Done():
		}
	}
}
