package app

import (
	"context"
	"sync"
	"time"

	"github.com/robfig/cron/v3"

	"akuhire/server/internal/transport"
)

const jobTimeout = time.Minute

type job struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

func (a *App) listJobs() []job {
	return []job{
		{"expire_requests", time.Second, a.Dispatch.ExpireRequests},
		{"send_sos_messages", time.Second, a.SOS.SendDueMessages},
		{"anonymise_queued_trips", time.Second, a.Account.AnonymiseQueuedTrips},
		{"expire_blocks", 5 * time.Second, a.Dispatch.ExpireBlocks},
		{"expire_presence", 5 * time.Second, a.Dispatch.ExpirePresence},
		{"resolve_road_locations", 5 * time.Second, a.Dispatch.ResolveRoadLocations},
		{"refresh_median_fares", 5 * time.Minute, a.Dispatch.RefreshMedianFares},
		{"erase_expired_data", time.Hour, a.retention.EraseExpiredData},
		{"delete_expired_codes", time.Hour, a.Auth.DeleteExpiredCodes},
		{"delete_expired_phone_hashes", time.Hour, a.Account.DeleteExpiredPhoneHashes},
		{"delete_orphaned_photos", time.Hour, a.Account.DeleteOrphanedPhotos},
	}
}

// runJobs runs each job at once and then at its interval. After ctx is done, it waits for the
// running jobs, so that none is interrupted between its commit and its events.
func (a *App) runJobs(ctx context.Context) {
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	var firstRuns sync.WaitGroup
	for _, job := range a.listJobs() {
		entryID := scheduler.Schedule(cron.Every(job.interval), cron.FuncJob(func() {
			if err := job.runWithTimeout(); err != nil {
				a.metrics.jobFailures.WithLabelValues(job.name).Inc()
				a.logger.Error("job failed", "name", job.name, "error", err)
			}
		}))
		firstRuns.Go(scheduler.Entry(entryID).WrappedJob.Run)
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	firstRuns.Wait()
}

func (j job) runWithTimeout() (err error) {
	defer transport.RecoverPanic(&err)
	ctx, cancel := context.WithTimeout(context.Background(), jobTimeout)
	defer cancel()
	return j.run(ctx)
}
