// Package sos records drivers' emergency alerts and sends each to the on-call number by SMS.
package sos

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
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
	"akuhire/server/internal/record"
	"akuhire/server/internal/sms"
)

// Each alert costs an SMS, so a driver may raise alertLimit of them in alertLimitWindow.
const (
	alertLimit       = 10
	alertLimitWindow = 10 * time.Minute
)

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
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, queries: db.New(dependencies.Pool)}
}

// CreateAlert stores an alert of an approved or blocked driver, for SendDueMessages to send.
// Repeating an ID returns the stored alert.
func (s *Service) CreateAlert(ctx context.Context, driverID uuid.UUID, body api.CreateSosAlertBody) (api.SosAlert, error) {
	now := s.Clock.Now()
	if err := s.checkAlertLimit(ctx, driverID, body.ID, now); err != nil {
		return api.SosAlert{}, err
	}
	params := db.UpsertSosAlertParams{ID: body.ID, DriverID: driverID, RaisedAt: getEarliest(body.At, now), ReceivedAt: now}
	if body.Location != nil {
		params.Lat, params.Lng = &body.Location.Lat, &body.Location.Lng
		params.LocatedAt = new(getEarliest(*cmp.Or(body.LocatedAt, &body.At), now))
	} else {
		lastKnown, err := s.queries.GetDriverLocation(ctx, driverID)
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return api.SosAlert{}, fmt.Errorf("get driver location: %w", err)
		}
		params.Lat, params.Lng, params.LocatedAt = lastKnown.Lat, lastKnown.Lng, lastKnown.LocatedAt
	}

	row, err := s.queries.UpsertSosAlert(ctx, params)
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

func getEarliest(times ...time.Time) time.Time {
	return slices.MinFunc(times, time.Time.Compare)
}

func (s *Service) checkAlertLimit(ctx context.Context, driverID, alertID uuid.UUID, now time.Time) error {
	alertCount, err := s.queries.CountOtherSosAlerts(ctx, db.CountOtherSosAlertsParams{
		ID: alertID, DriverID: driverID, Since: now.Add(-alertLimitWindow),
	})
	if err != nil {
		return fmt.Errorf("count SOS alerts: %w", err)
	}
	if alertCount < alertLimit {
		return nil
	}
	limitErr := apperror.New(api.ErrorCodeRateLimited, "driver raised %d alerts within %s", alertCount, alertLimitWindow)
	limitErr.RetryAfterSeconds = new(int(alertLimitWindow.Seconds()))
	return limitErr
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
