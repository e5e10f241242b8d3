package sos

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
)

// alertLimits bound the messages that one driver, even a blocked one, can send to the on-call number.
var alertLimits = []struct {
	maxCount int64
	window   time.Duration
}{
	{maxCount: 30, window: 24 * time.Hour},
	{maxCount: 10, window: 10 * time.Minute},
}

// checkAlertLimits does not count alertID, so a repeat is never rejected for its own first attempt.
func (s *Service) checkAlertLimits(ctx context.Context, driverID, alertID uuid.UUID, now time.Time) error {
	for _, limit := range alertLimits {
		alertCount, err := s.queries.CountOtherSosAlerts(ctx, db.CountOtherSosAlertsParams{
			ID: alertID, DriverID: driverID, Since: now.Add(-limit.window),
		})
		if err != nil {
			return fmt.Errorf("count SOS alerts: %w", err)
		}
		if alertCount >= limit.maxCount {
			limitErr := apperror.New(api.ErrorCodeRateLimited, "driver raised %d alerts within %s", alertCount, limit.window)
			limitErr.RetryAfterSeconds = new(int(limit.window.Seconds()))
			return limitErr
		}
	}
	return nil
}
