package account

import (
	"context"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
)

// SignOut sets the driver offline and revokes the session. It is rejected during a trip.
func (s *Service) SignOut(ctx context.Context, accountID uuid.UUID) error {
	return s.endSession(ctx, accountID, func(ctx context.Context, queries *db.Queries) error {
		return queries.DeleteSession(ctx, accountID)
	})
}

// endSession runs deleteSession with the driver offline, so that no bid can win at the same time.
func (s *Service) endSession(
	ctx context.Context, accountID uuid.UUID, deleteSession func(context.Context, *db.Queries) error,
) error {
	err := s.Dispatch.RunWithDriverOffline(ctx, accountID, deleteSession)
	if apperror.GetCode(err) != api.ErrorCodeTripActive {
		s.Auth.EvictSession(accountID)
	}
	return err
}
