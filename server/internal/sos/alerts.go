// Package sos records drivers' emergency alerts and sends each to the on-call number by SMS.
package sos

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/clock"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/pagination"
	"akuhire/server/internal/ratelimit"
	"akuhire/server/internal/record"
	"akuhire/server/internal/sms"
)

// maxAlertAge separates an alert that waited on the phone from one dated by a wrong clock.
const maxAlertAge = 365 * 24 * time.Hour

// Dependencies are the arguments of NewService.
type Dependencies struct {
	Pool      *pgxpool.Pool
	Clock     clock.Clock
	Publisher events.Publisher
	Sender    sms.Sender
	// OnCallPhone is in E.164 form.
	OnCallPhone string
}

// Service is safe for concurrent use.
type Service struct {
	Dependencies
	queries *db.Queries
	// driverSlots makes checking the limits and storing an alert atomic for each driver.
	driverSlots *ratelimit.ConcurrencyLimiter
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, queries: db.New(dependencies.Pool), driverSlots: ratelimit.NewConcurrencyLimiter(1)}
}

// CreateAlert stores an alert of an approved or blocked driver, for SendDueMessages to send.
// Repeating an ID returns the stored alert.
func (s *Service) CreateAlert(ctx context.Context, driverID uuid.UUID, body api.CreateSosAlertBody) (api.SosAlert, error) {
	params, err := s.buildAlertParams(ctx, driverID, body)
	if err != nil {
		return api.SosAlert{}, err
	}
	var row db.SosAlert
	err = s.driverSlots.RunInSlot(ctx, driverID, func() (err error) {
		if err := s.checkAlertLimits(ctx, driverID, body.ID, params.ReceivedAt); err != nil {
			return err
		}
		row, err = s.queries.UpsertSosAlert(ctx, params)
		return err
	})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return api.SosAlert{}, apperror.New(api.ErrorCodeDriverNotApproved, "driver has not passed the review")
	case err != nil:
		return api.SosAlert{}, fmt.Errorf("store SOS alert: %w", err)
	case row.DriverID != driverID:
		return api.SosAlert{}, apperror.NewForField(api.ErrorCodeIDConflict, "id", "id belongs to another driver's alert")
	}
	return s.publishAlert(row), nil
}

// buildAlertParams uses the last known location if body has none, or the 0,0 of a failed fix.
func (s *Service) buildAlertParams(ctx context.Context, driverID uuid.UUID, body api.CreateSosAlertBody) (db.UpsertSosAlertParams, error) {
	now := s.Clock.Now()
	params := db.UpsertSosAlertParams{ID: body.ID, DriverID: driverID, RaisedAt: correctTime(body.At, now), ReceivedAt: now}
	if body.Location != nil && *body.Location != (api.Location{}) {
		params.Lat, params.Lng = &body.Location.Lat, &body.Location.Lng
		params.LocatedAt = new(correctTime(*cmp.Or(body.LocatedAt, &body.At), now))
		return params, nil
	}
	lastKnown, err := s.queries.GetDriverLocation(ctx, driverID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return params, fmt.Errorf("get driver location: %w", err)
	}
	params.Lat, params.Lng, params.LocatedAt = lastKnown.Lat, lastKnown.Lng, lastKnown.LocatedAt
	return params, nil
}

// correctTime replaces an impossible time with now, because a wrong clock must not reject an alert.
func correctTime(value, now time.Time) time.Time {
	if value.After(now) || value.Before(now.Add(-maxAlertAge)) {
		return now
	}
	return value
}

// ListAlerts returns one page of all drivers' alerts, most recently received first.
func (s *Service) ListAlerts(ctx context.Context, params api.ListSosAlertsParams) (api.SosAlertPage, error) {
	page, err := pagination.ParsePage(params.Cursor, params.Limit)
	if err != nil {
		return api.SosAlertPage{}, err
	}
	rows, err := s.queries.ListSosAlerts(ctx, db.ListSosAlertsParams{
		BeforeTime: page.Before.Time, BeforeID: page.Before.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return api.SosAlertPage{}, fmt.Errorf("list SOS alerts: %w", err)
	}
	rows, nextCursor := pagination.TrimRows(page, rows, func(row db.ListSosAlertsRow) pagination.Cursor {
		return pagination.Cursor{Time: row.SosAlert.ReceivedAt, ID: row.SosAlert.ID}
	})
	alerts := make([]api.SosAlert, len(rows))
	for index, row := range rows {
		alerts[index] = record.ConvertSosAlert(row.SosAlert)
		alerts[index].Driver = &api.DriverContact{Name: row.Name, Plate: row.Plate, Phone: row.Phone}
	}
	return api.SosAlertPage{SosAlerts: alerts, NextCursor: nextCursor}, nil
}

// AcknowledgeAlert tells the driver that the operator has seen an alert. A repeat keeps the first time.
func (s *Service) AcknowledgeAlert(ctx context.Context, alertID uuid.UUID) (api.SosAlert, error) {
	row, err := s.queries.AcknowledgeSosAlert(ctx, db.AcknowledgeSosAlertParams{ID: alertID, Now: s.Clock.Now()})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.SosAlert{}, apperror.New(api.ErrorCodeNotFound, "SOS alert %s not found", alertID)
	}
	if err != nil {
		return api.SosAlert{}, fmt.Errorf("acknowledge SOS alert: %w", err)
	}
	return s.publishAlert(row), nil
}

func (s *Service) publishAlert(row db.SosAlert) api.SosAlert {
	alert := record.ConvertSosAlert(row)
	s.Publisher.Publish(row.DriverID, events.SosUpdate, alert)
	return alert
}
