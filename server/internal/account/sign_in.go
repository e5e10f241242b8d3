package account

import (
	"context"
	"fmt"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

// SignIn exchanges a code for a session. Without a trip the session starts offline, because the new
// phone has yet to grant the permissions that requests need.
func (s *Service) SignIn(ctx context.Context, body api.VerifyCodeBody) (api.Session, error) {
	session, err := s.Auth.VerifyCode(ctx, body)
	if err != nil || session.IsNewDriver {
		return session, err
	}
	driverID, err := s.Auth.AuthenticateToken(ctx, session.Token)
	if err != nil {
		return api.Session{}, err
	}
	driver, err := s.queries.GetDriver(ctx, driverID)
	if err != nil {
		return api.Session{}, convertDriverError(err)
	}
	switch _, err := s.Dispatch.GoOffline(ctx, driverID); {
	case apperror.GetCode(err) == api.ErrorCodeTripActive:
		session.HasActiveTrip = new(true)
	case err != nil:
		return api.Session{}, fmt.Errorf("set driver offline: %w", err)
	case driver.IsOnline:
		session.WasSetOffline = new(true)
	}
	return session, nil
}
