package auth

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
)

const day = 24 * time.Hour

// Limits bound the number of codes sent in rolling windows. Every count must be at least 1.
type Limits struct {
	ResendInterval    time.Duration
	PerNumberPerHour  int
	PerNumberPerDay   int
	PerAddressPerHour int
	TotalPerDay       int
}

// NewDefaultLimits returns the production limits. Many drivers share one carrier address, so its
// limit is high, yet too low for one address to use up TotalPerDay, which caps the SMS bill.
func NewDefaultLimits() Limits {
	return Limits{
		ResendInterval:    time.Minute,
		PerNumberPerHour:  5,
		PerNumberPerDay:   15,
		PerAddressPerHour: 100,
		TotalPerDay:       3000,
	}
}

// sendLimit allows maxCount sends per window. A nil hash matches every send.
type sendLimit struct {
	maxCount    int
	window      time.Duration
	phoneHash   []byte
	addressHash []byte
}

// reserveSend records a send and returns its ID, or returns rate_limited.
func (s *Service) reserveSend(ctx context.Context, phoneHash, addressHash []byte) (int64, error) {
	s.reservationMutex.Lock()
	defer s.reservationMutex.Unlock()

	now := s.Clock.Now()
	delay, err := s.getRetryDelay(ctx, now, []sendLimit{
		{maxCount: 1, window: s.Limits.ResendInterval, phoneHash: phoneHash},
		{maxCount: s.Limits.PerNumberPerHour, window: time.Hour, phoneHash: phoneHash},
		{maxCount: s.Limits.PerNumberPerDay, window: day, phoneHash: phoneHash},
		{maxCount: s.Limits.PerAddressPerHour, window: time.Hour, addressHash: addressHash},
		{maxCount: s.Limits.TotalPerDay, window: day},
	})
	if err != nil {
		return 0, err
	}
	if delay > 0 {
		seconds := int(math.Ceil(delay.Seconds()))
		apiErr := apperror.New(api.ErrorCodeRateLimited, "too many codes were requested; retry in %d s", seconds)
		apiErr.RetryAfterSeconds = &seconds
		return 0, apiErr
	}
	return s.queries.InsertCodeSend(ctx, db.InsertCodeSendParams{PhoneHash: phoneHash, AddressHash: addressHash, SentAt: now})
}

// getRetryDelay returns the time until every limit allows a send, which is 0 if all do now.
func (s *Service) getRetryDelay(ctx context.Context, now time.Time, limits []sendLimit) (time.Duration, error) {
	var delay time.Duration
	for _, limit := range limits {
		windowStart := now.Add(-limit.window)
		sentAt, err := s.queries.GetLimitingCodeSendTime(ctx, db.GetLimitingCodeSendTimeParams{
			WindowStart: windowStart,
			PhoneHash:   limit.phoneHash,
			AddressHash: limit.addressHash,
			MaxCount:    limit.maxCount,
		})
		if errors.Is(err, pgx.ErrNoRows) {
			continue
		}
		if err != nil {
			return 0, fmt.Errorf("read code sends: %w", err)
		}
		delay = max(delay, sentAt.Sub(windowStart))
	}
	return delay, nil
}
