package faultrun

import (
	"context"
	"fmt"
	"math"
	"time"

	"akuhire/server/dev/apiclient"
	"akuhire/server/dev/harness"
)

const (
	// idleTimeout exceeds the server's longest timer for a closed connection.
	idleTimeout = time.Minute
	// Serving the metrics allocates, so this many samples include garbage collections.
	usageSampleCount    = 100
	usageSampleInterval = 5 * time.Millisecond
	// heapToleranceMiB covers the bounded caches: pooled connections, statements, sessions and buffers.
	heapToleranceMiB = 6
	// goroutineTolerance covers the sample itself: Prometheus starts up to one goroutine per collector.
	goroutineTolerance = 6
)

type resourceUsage struct {
	goroutineCount int
	heapMiB        float64
}

func (u resourceUsage) String() string {
	return fmt.Sprintf("%d goroutines and %.1f MiB of heap", u.goroutineCount, u.heapMiB)
}

// readResourceUsage returns the minimum of many samples, which excludes garbage and running jobs.
func (s *system) readResourceUsage(ctx context.Context) (resourceUsage, error) {
	usage := resourceUsage{goroutineCount: math.MaxInt, heapMiB: math.Inf(1)}
	for range usageSampleCount {
		metrics, err := s.server.ReadMetrics(ctx)
		if err != nil {
			return usage, err
		}
		usage.goroutineCount = min(usage.goroutineCount, int(metrics["go_goroutines"]))
		usage.heapMiB = min(usage.heapMiB, metrics["go_memstats_heap_alloc_bytes"]/(1<<20))
		if err := harness.Sleep(ctx, usageSampleInterval); err != nil {
			return usage, err
		}
	}
	return usage, nil
}

// waitForIdleUsage closes the keep-alive connections, and fails unless the server returns to the
// usage of a new process.
func (s *system) waitForIdleUsage(ctx context.Context) (actual resourceUsage, err error) {
	for _, proxy := range []*proxy{s.clientProxy, s.valhallaProxy, s.smsProxy} {
		proxy.cutConnections()
	}
	apiclient.LocalHTTPClient.CloseIdleConnections()
	err = harness.WaitUntil(ctx, idleTimeout, func() (_ bool, err error) {
		actual, err = s.readResourceUsage(ctx)
		return actual.goroutineCount <= s.idleUsage.goroutineCount+goroutineTolerance &&
			actual.heapMiB <= s.idleUsage.heapMiB+heapToleranceMiB, err
	})
	if err != nil {
		return actual, fmt.Errorf("server has %s, but had %s when idle: %w", actual, s.idleUsage, err)
	}
	return actual, nil
}
