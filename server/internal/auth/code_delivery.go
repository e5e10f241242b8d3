package auth

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/phone"
	"akuhire/server/internal/sms"
	"akuhire/server/internal/transport"
)

// confirmationTimeout is shorter than the app's request timeout, so a slow gateway fails no call.
const confirmationTimeout = 5 * time.Second

// SendCode sends a new code, which voids the previous one. Its result does not depend on whether the
// number is registered.
func (s *Service) SendCode(ctx context.Context, body api.SendCodeBody, clientAddress string) (api.SentCode, error) {
	number, err := phone.ParseMobile("phone", body.Phone)
	if err != nil {
		return api.SentCode{}, err
	}
	reservation, err := s.reserveSend(ctx, number, clientAddress)
	if err != nil {
		return api.SentCode{}, err
	}
	language := api.LanguageEn
	if body.Language != nil {
		language = *body.Language
	}
	if err := s.deliverCode(ctx, reservation, number, language); err != nil {
		return api.SentCode{}, err
	}
	return api.SentCode{ResendAfterSeconds: int(s.Limits.ResendInterval.Seconds())}, nil
}

// deliverCode stores the code first, because a gateway can deliver it long before it answers. It
// also stores a withheld code, so that guesses get the same errors for every number.
func (s *Service) deliverCode(ctx context.Context, reservation sendReservation, number string, language api.Language) error {
	code, err := generateCode()
	if err != nil {
		return err
	}
	previous, err := s.replaceCode(ctx, number, code)
	if err != nil {
		return err
	}
	if reservation.isWithheld {
		slog.WarnContext(ctx, "code withheld: the daily share for unregistered numbers is used up")
		return nil
	}
	result := s.startSend(ctx, number, sms.FormatCodeMessage(language, code))
	if reservation.isOnlyReserveLeft {
		// The gateway's latency or error would reveal that the number is registered.
		return nil
	}
	if err := waitForRejection(ctx, result); err != nil {
		apiErr := apperror.New(api.ErrorCodeSmsUnavailable, "the SMS gateway did not accept the message")
		return errors.Join(apiErr, err, s.undoSend(ctx, reservation, previous))
	}
	return nil
}

// replaceCode returns the previous row, or an expired one if the number had none.
func (s *Service) replaceCode(ctx context.Context, number, code string) (db.SignInCode, error) {
	phoneHash := s.HashPhone(number)
	var previous db.SignInCode
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		queries, now := s.queries.WithTx(tx), s.Clock.Now()
		previous, err = queries.LockUnexpiredCode(ctx, db.LockUnexpiredCodeParams{PhoneHash: phoneHash, Now: now})
		if errors.Is(err, pgx.ErrNoRows) {
			previous = db.SignInCode{PhoneHash: phoneHash, CodeHash: []byte{}}
		} else if err != nil {
			return fmt.Errorf("read code: %w", err)
		}
		return queries.ReplaceCode(ctx, db.ReplaceCodeParams{
			PhoneHash: phoneHash, CodeHash: s.hashCode(number, code), ExpiresAt: now.Add(codeLifetime),
		})
	})
	return previous, err
}

// startSend calls the gateway in a goroutine that outlives ctx.
func (s *Service) startSend(ctx context.Context, number, message string) <-chan error {
	result := make(chan error, 1)
	go func() {
		err := s.sendWithRecovery(context.WithoutCancel(ctx), number, message)
		if err != nil {
			slog.ErrorContext(ctx, "send code", "error", err)
		}
		result <- err
	}()
	return result
}

// sendWithRecovery is needed because no middleware covers the goroutine of startSend.
func (s *Service) sendWithRecovery(ctx context.Context, number, message string) (err error) {
	defer transport.RecoverPanic(&err)
	return s.Sender.Send(ctx, number, message)
}

// waitForRejection returns an error only if the message was certainly not sent.
func waitForRejection(ctx context.Context, result <-chan error) error {
	ctx, cancel := context.WithTimeout(ctx, confirmationTimeout)
	defer cancel()
	select {
	case <-ctx.Done():
		return nil
	case err := <-result:
		if errors.Is(err, sms.ErrUnconfirmed) {
			return nil
		}
		return err
	}
}

// undoSend restores the previous code and removes the send from the limits. A code that was already
// guessed at stays and counts; otherwise a failing gateway would allow unlimited guesses.
func (s *Service) undoSend(ctx context.Context, reservation sendReservation, previous db.SignInCode) error {
	rowCount, err := s.queries.RestoreCode(ctx, db.RestoreCodeParams(previous))
	if err != nil || rowCount == 0 {
		return err
	}
	return s.queries.DeleteCodeSend(ctx, reservation.id)
}
