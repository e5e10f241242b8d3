package sos

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"akuhire/server/internal/clock"
	"akuhire/server/internal/db"
	"akuhire/server/internal/sms"
)

const (
	concurrentMessageCount = 10
	// The delay after a failure grows by retryDelayStep up to maxRetryDelay.
	retryDelayStep = 2 * time.Second
	maxRetryDelay  = time.Minute
	// An unconfirmed message may reach the on-call phone each time, so its delay is longer.
	unconfirmedDelayFactor = 10
	// A message states the time of a location that is older than this.
	maxLocationAge = 2 * time.Minute
	timeLayout     = "2 Jan 15:04"
)

// SendDueMessages sends the SMS of each alert that the gateway has not accepted yet. A duplicate is
// safer than a lost alert, so an unconfirmed SMS is repeated too, until the operator acknowledges.
func (s *Service) SendDueMessages(ctx context.Context) error {
	rows, err := s.queries.ListSosAlertsWithDueSms(ctx, db.ListSosAlertsWithDueSmsParams{
		Now: s.Clock.Now(), RowLimit: concurrentMessageCount,
	})
	if err != nil {
		return fmt.Errorf("list SOS alerts with a due SMS: %w", err)
	}
	errs := make([]error, len(rows))
	var sends sync.WaitGroup
	for index, row := range rows {
		sends.Go(func() { errs[index] = s.sendMessage(ctx, row) })
	}
	sends.Wait()
	return errors.Join(errs...)
}

func (s *Service) sendMessage(ctx context.Context, row db.ListSosAlertsWithDueSmsRow) error {
	alert := row.SosAlert
	sendErr := s.Sender.Send(ctx, s.OnCallPhone, formatMessage(row))
	isUnconfirmed := errors.Is(sendErr, sms.ErrUnconfirmed)
	if sendErr == nil || (isUnconfirmed && alert.AcknowledgedAt != nil) {
		return s.queries.SetSosSmsSent(ctx, db.SetSosSmsSentParams{ID: alert.ID, Now: s.Clock.Now()})
	}
	retryDelay := min(time.Duration(alert.SmsAttemptCount+1)*retryDelayStep, maxRetryDelay)
	if isUnconfirmed {
		retryDelay *= unconfirmedDelayFactor
	}
	return errors.Join(
		fmt.Errorf("send SMS of SOS alert %s: %w", alert.ID, sendErr),
		s.queries.PostponeSosSms(ctx, db.PostponeSosSmsParams{ID: alert.ID, DueAt: s.Clock.Now().Add(retryDelay)}),
	)
}

// formatMessage returns the text that the app also drafts without signal; api/testdata/sos-messages.json
// holds both to the same examples.
func formatMessage(row db.ListSosAlertsWithDueSmsRow) string {
	alert := row.SosAlert
	heading := fmt.Sprintf("AkuHire SOS %s: %s, %s, %s.", formatTime(alert.RaisedAt), row.Name, row.Plate, row.Phone)
	if alert.LocatedAt == nil {
		return heading + " Position unknown."
	}
	mapURL := fmt.Sprintf("https://maps.google.com/?q=%.6f,%.6f", *alert.Lat, *alert.Lng)
	if alert.RaisedAt.Sub(*alert.LocatedAt).Abs() > maxLocationAge {
		return fmt.Sprintf("%s Position at %s: %s", heading, formatTime(*alert.LocatedAt), mapURL)
	}
	return heading + " " + mapURL
}

func formatTime(value time.Time) string {
	return value.In(clock.Colombo).Format(timeLayout)
}
