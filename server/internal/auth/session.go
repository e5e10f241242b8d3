package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
)

// CreateSession signs in the owner of a verified number and revokes the previous session. The
// token has no expiry, which would sign a driver out in the middle of a trip.
func (s *Service) CreateSession(ctx context.Context, number string) (api.Session, error) {
	var accountID uuid.UUID
	var session api.Session
	// The account's row stays locked, so the operator cannot change its number in between.
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		queries := s.queries.WithTx(tx)
		accountID, err = queries.UpsertAccount(ctx, db.UpsertAccountParams{Phone: number, CreatedAt: s.Clock.Now()})
		if err != nil {
			return fmt.Errorf("store account: %w", err)
		}
		session, err = s.replaceSession(ctx, queries, accountID)
		return err
	})
	s.EvictSession(accountID)
	return session, err
}

func (s *Service) replaceSession(ctx context.Context, queries *db.Queries, accountID uuid.UUID) (api.Session, error) {
	now := s.Clock.Now()
	isRegistered, err := queries.HasRegistration(ctx, accountID)
	if err != nil {
		return api.Session{}, fmt.Errorf("read registration: %w", err)
	}
	claims := jwt.RegisteredClaims{Subject: accountID.String(), IssuedAt: jwt.NewNumericDate(now), ID: rand.Text()}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.Secret))
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token: %w", err)
	}
	hash := sha256.Sum256([]byte(token))
	if err := queries.ReplaceSession(ctx, db.ReplaceSessionParams{AccountID: accountID, TokenHash: hash[:], CreatedAt: now}); err != nil {
		return api.Session{}, fmt.Errorf("store session: %w", err)
	}
	return api.Session{Token: token, IsNewDriver: !isRegistered}, nil
}

// AuthenticateToken returns the account ID of a current token. Only an invalid or revoked token gives
// unauthorized, which makes the app sign out; a database failure gives a plain error.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (uuid.UUID, error) {
	hash := sha256.Sum256([]byte(token))
	return s.sessions.GetOrLoad(hash, func() (uuid.UUID, error) {
		accountID, err := s.parseToken(token)
		if err != nil {
			return uuid.Nil, apperror.New(api.ErrorCodeUnauthorized, "session token is invalid")
		}
		isCurrent, err := s.queries.HasSession(ctx, db.HasSessionParams{AccountID: accountID, TokenHash: hash[:]})
		if err != nil {
			return uuid.Nil, fmt.Errorf("read session: %w", err)
		}
		if !isCurrent {
			return uuid.Nil, s.describeRevocation(ctx, accountID, hash[:])
		}
		return accountID, nil
	})
}

// describeRevocation returns unauthorized with its reason. A sign-out has none.
func (s *Service) describeRevocation(ctx context.Context, accountID uuid.UUID, hash []byte) error {
	state, err := s.queries.GetRevokedSessionState(ctx, db.GetRevokedSessionStateParams{AccountID: accountID, TokenHash: hash})
	if err != nil {
		return fmt.Errorf("read revoked session: %w", err)
	}
	apiErr := apperror.New(api.ErrorCodeUnauthorized, "session token was revoked")
	switch {
	case state.WasPhoneChanged:
		apiErr.SessionEndReason = new(api.SessionEndReasonPhoneChanged)
	case !state.HasAccount:
		apiErr.SessionEndReason = new(api.SessionEndReasonAccountDeleted)
	case state.HasOtherSession:
		apiErr.SessionEndReason = new(api.SessionEndReasonSignedInElsewhere)
	}
	return apiErr
}

// EvictSession drops an account's cached session and closes its sockets. It must follow every
// change to the account's sessions row, also a failed one, whose commit may have succeeded.
func (s *Service) EvictSession(accountID uuid.UUID) {
	s.sessions.EvictEntries(func(_ tokenHash, cachedID uuid.UUID) bool { return cachedID == accountID })
	s.Disconnector.DisconnectDriver(accountID)
}

func (s *Service) parseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.Secret), nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.Subject)
}
