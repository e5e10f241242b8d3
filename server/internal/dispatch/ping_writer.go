package dispatch

import (
	"cmp"
	"context"
	"errors"

	"akuhire/server/internal/db"
)

// maxPingGroupSize bounds the time for which one group holds the dispatch lock.
const maxPingGroupSize = 64

var errPingGroupAborted = errors.New("the commit of the ping group panicked")

// pingWriter stores pings with group commit. Single pings that arrive during a commit wait for it,
// and one of their callers then commits them all. A ping that arrives alone is committed at once.
type pingWriter struct {
	queries *db.Queries
	// leaderSemaphore is held by the caller that commits a group.
	leaderSemaphore chan struct{}
	// waitingUploads is unbuffered, so an upload whose caller has timed out is not left in it.
	waitingUploads chan *pingUpload
}

// pingUpload holds one caller's pings and, once done is closed, their result.
type pingUpload struct {
	pings []db.RecordPingParams
	done  chan struct{}
	state db.RecordPingRow
	err   error
}

func newPingWriter(queries *db.Queries) *pingWriter {
	return &pingWriter{queries: queries, leaderSemaphore: make(chan struct{}, 1), waitingUploads: make(chan *pingUpload)}
}

// writePings returns after the commit, with the driver's state after the last of pings.
func (w *pingWriter) writePings(ctx context.Context, pings []db.RecordPingParams) (db.RecordPingRow, error) {
	upload := &pingUpload{pings: pings, done: make(chan struct{}), err: errPingGroupAborted}
	// A backlog commits on its own, because it would delay the live pings of every other driver.
	if len(pings) > 1 {
		w.commitGroup(ctx, []*pingUpload{upload})
		return upload.state, upload.err
	}
	select {
	case w.leaderSemaphore <- struct{}{}:
		defer func() { <-w.leaderSemaphore }()
		w.commitGroup(ctx, w.collectGroup(upload))
	case w.waitingUploads <- upload:
		<-upload.done
	case <-ctx.Done():
		upload.err = ctx.Err()
	}
	return upload.state, upload.err
}

func (w *pingWriter) collectGroup(leaderUpload *pingUpload) []*pingUpload {
	group := []*pingUpload{leaderUpload}
	for len(group) < maxPingGroupSize {
		select {
		case upload := <-w.waitingUploads:
			group = append(group, upload)
		default:
			return group
		}
	}
	return group
}

// commitGroup writes the uploads in one round trip and one transaction.
func (w *pingWriter) commitGroup(ctx context.Context, group []*pingUpload) {
	// The leader's deadline must not fail the other uploads.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), transactionTimeout)
	defer cancel()
	var pings []db.RecordPingParams
	for _, upload := range group {
		defer close(upload.done)
		pings = append(pings, upload.pings...)
	}

	states, rowErrs := make([]db.RecordPingRow, len(pings)), make([]error, len(pings))
	results := w.queries.RecordPing(ctx, pings)
	results.QueryRow(func(index int, state db.RecordPingRow, err error) { states[index], rowErrs[index] = state, err })
	// Close reports a failed statement or commit, either of which rolls back the whole group.
	groupErr := results.Close()

	lastIndex := -1
	for _, upload := range group {
		lastIndex += len(upload.pings)
		upload.state, upload.err = states[lastIndex], cmp.Or(groupErr, rowErrs[lastIndex])
	}
}
