package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"time"

	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/digits"
	"akuhire/server/internal/phone"
)

const (
	codeLifetime    = 5 * time.Minute
	maxAttemptCount = 5
)

var nonDigitPattern = regexp.MustCompile(`\D`)

// VerifyCode exchanges a code for a session.
func (s *Service) VerifyCode(ctx context.Context, body api.VerifyCodeBody) (api.Session, error) {
	number, err := phone.ParseMobile("phone", body.Phone)
	if err != nil {
		return api.Session{}, err
	}
	if err := s.consumeCode(ctx, number, nonDigitPattern.ReplaceAllString(digits.Normalize(body.Code), "")); err != nil {
		return api.Session{}, err
	}
	return s.CreateSession(ctx, number)
}

// DeleteExpiredCodes deletes expired codes, and the sends that no limit counts any more.
func (s *Service) DeleteExpiredCodes(ctx context.Context) error {
	now := s.Clock.Now()
	return errors.Join(s.queries.DeleteExpiredCodes(ctx, now), s.queries.DeleteOldCodeSends(ctx, now.Add(-day)))
}

// consumeCode replaces the stored hash with that of the used code if code matches it, so that a retry
// after a lost response is told what happened. The row lock serialises concurrent guesses.
func (s *Service) consumeCode(ctx context.Context, number, code string) error {
	phoneHash, usedCodeHash := s.HashPhone(number), s.computeHash("used code", number+":"+code)
	// A mismatch is returned after the transaction, because its failed attempt has to commit.
	var mismatchErr error
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		queries := s.queries.WithTx(tx)
		stored, err := queries.LockUnexpiredCode(ctx, db.LockUnexpiredCodeParams{PhoneHash: phoneHash, Now: s.Clock.Now()})
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			return apperror.NewForField(api.ErrorCodeCodeExpired, "code", "phone has no unexpired code; request a new one")
		case err != nil:
			return fmt.Errorf("read code: %w", err)
		case stored.FailedAttemptCount >= maxAttemptCount:
			return newAttemptError(0)
		case hmac.Equal(stored.CodeHash, usedCodeHash):
			return apperror.NewForField(api.ErrorCodeCodeAlreadyUsed, "code", "code has already signed in; request a new one")
		case !hmac.Equal(stored.CodeHash, s.hashCode(number, code)):
			mismatchErr = newAttemptError(maxAttemptCount - stored.FailedAttemptCount - 1)
			return queries.RecordFailedCodeAttempt(ctx, phoneHash)
		default:
			return queries.SetCodeHash(ctx, db.SetCodeHashParams{PhoneHash: phoneHash, CodeHash: usedCodeHash})
		}
	})
	if err != nil {
		return err
	}
	return mismatchErr
}

func newAttemptError(remainingAttemptCount int) error {
	if remainingAttemptCount == 0 {
		return apperror.NewForField(api.ErrorCodeCodeAttemptsExhausted, "code",
			"code was incorrect %d times; request a new one", maxAttemptCount)
	}
	err := apperror.NewForField(api.ErrorCodeCodeIncorrect, "code", "code is incorrect")
	err.RemainingAttemptCount = &remainingAttemptCount
	return err
}

func generateCode() (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", value), nil
}

func (s *Service) hashCode(number, code string) []byte {
	return s.computeHash("code", number+":"+code)
}
