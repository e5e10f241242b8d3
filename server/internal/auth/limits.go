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

// Limits bound the number of codes sent in rolling windows. Every limit must be at least 1.
type Limits struct {
	ResendInterval    time.Duration
	PerNumberPerHour  int
	PerNumberPerDay   int
	PerAddressPerHour int
	TotalPerDay       int
	// ReservedPerDay is the last part of TotalPerDay, which only registered numbers can use.
	ReservedPerDay int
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
		ReservedPerDay:    1000,
	}
}

// sendLimit allows maxCount requests per window to the number or address with this hash.
type sendLimit struct {
	maxCount int
	window   time.Duration
	hash     []byte
}

// sendReservation is a row of code_sends.
type sendReservation struct {
	id                int64
	isOnlyReserveLeft bool
	// isWithheld means that only the reserve is left and the number is not registered.
	isWithheld bool
}

// reserveSend records a request for a code, or returns rate_limited.
func (s *Service) reserveSend(ctx context.Context, number, clientAddress string) (sendReservation, error) {
	phoneHash, addressHash := s.HashPhone(number), s.computeHash("address", clientAddress)
	s.reservationMutex.Lock()
	defer s.reservationMutex.Unlock()

	now := s.Clock.Now()
	delay, err := s.getRetryDelay(ctx, now, []sendLimit{
		{maxCount: 1, window: s.Limits.ResendInterval, hash: phoneHash},
		{maxCount: s.Limits.PerNumberPerHour, window: time.Hour, hash: phoneHash},
		{maxCount: s.Limits.PerNumberPerDay, window: day, hash: phoneHash},
		{maxCount: s.Limits.PerAddressPerHour, window: time.Hour, hash: addressHash},
	})
	if err != nil {
		return sendReservation{}, err
	}
	usage, err := s.queries.GetCodeQuotaUsage(ctx, db.GetCodeQuotaUsageParams{WindowStart: now.Add(-day), Phone: number})
	if err != nil {
		return sendReservation{}, fmt.Errorf("read code quota usage: %w", err)
	}
	if usage.SentCount >= s.Limits.TotalPerDay {
		delay = max(delay, usage.OldestSentAt.Add(day).Sub(now))
	}
	if delay > 0 {
		return sendReservation{}, newRateLimitError(delay)
	}

	isOnlyReserveLeft := usage.SentCount >= s.Limits.TotalPerDay-s.Limits.ReservedPerDay
	isWithheld := isOnlyReserveLeft && !usage.IsRegistered
	id, err := s.queries.InsertCodeSend(ctx, db.InsertCodeSendParams{
		PhoneHash: phoneHash, AddressHash: addressHash, SentAt: now, IsWithheld: isWithheld,
	})
	return sendReservation{id: id, isOnlyReserveLeft: isOnlyReserveLeft, isWithheld: isWithheld}, err
}

// getRetryDelay returns the time until every limit allows a send, which is 0 if all do now.
func (s *Service) getRetryDelay(ctx context.Context, now time.Time, limits []sendLimit) (time.Duration, error) {
	var delay time.Duration
	for _, limit := range limits {
		windowStart := now.Add(-limit.window)
		sentAt, err := s.queries.GetLimitingCodeSendTime(ctx, db.GetLimitingCodeSendTimeParams{
			WindowStart: windowStart,
			Hash:        limit.hash,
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

func newRateLimitError(delay time.Duration) error {
	seconds := int(math.Ceil(delay.Seconds()))
	err := apperror.New(api.ErrorCodeRateLimited, "too many codes were requested; retry in %d s", seconds)
	err.RetryAfterSeconds = &seconds
	return err
}
