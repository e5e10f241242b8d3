package main

import (
	"context"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/dev/devapi"
	"akuhire/server/internal/app"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/record"
)

var errRowNotFound = apperror.New(api.ErrorCodeNotFound, "id matches no record")

// fixtures creates states that take minutes or days to reach through the API.
type fixtures struct {
	*app.App
	clock     clock.Clock
	landmarks landmarkList
}

func (f *fixtures) backdateTrip(ctx context.Context, tripID uuid.UUID, options devapi.DurationOptions) error {
	err := f.updateRow(ctx, `
		UPDATE trips SET
			accepted_at = accepted_at - $2::interval,
			arrived_at = arrived_at - $2::interval,
			wait_started_at = wait_started_at - $2::interval,
			started_at = started_at - $2::interval,
			ended_at = ended_at - $2::interval,
			version = version + 1
		WHERE id = $1`,
		tripID, time.Duration(options.Seconds)*time.Second)
	if err != nil {
		return err
	}
	row, err := db.New(f.Pool).GetTrip(ctx, tripID)
	if err != nil {
		return err
	}
	f.Publisher.Publish(row.DriverID, events.TripUpdate, record.ConvertTrip(row))
	return nil
}

func (f *fixtures) setRequestExpiry(ctx context.Context, requestID uuid.UUID, options devapi.DurationOptions) error {
	expiresAt := f.clock.Now().Add(time.Duration(options.Seconds) * time.Second)
	return f.updateRow(ctx, `UPDATE requests SET expires_at = $2 WHERE id = $1`, requestID, expiresAt)
}

func (f *fixtures) expireOpenRequests(ctx context.Context) error {
	if _, err := f.Pool.Exec(ctx, `UPDATE requests SET expires_at = $1 WHERE status = 'open'`, f.clock.Now()); err != nil {
		return err
	}
	return f.Dispatch.ExpireRequests(ctx)
}

func (f *fixtures) updateRow(ctx context.Context, statement string, args ...any) error {
	result, err := f.Pool.Exec(ctx, statement, args...)
	if err == nil && result.RowsAffected() == 0 {
		return errRowNotFound
	}
	return err
}

func validateRange(field string, value, minimum, maximum int) error {
	if value < minimum || value > maximum {
		return apperror.NewForField(api.ErrorCodeInvalidValue, field, "%s must be from %d to %d", field, minimum, maximum)
	}
	return nil
}
