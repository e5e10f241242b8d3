package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/db"
)

const phoneHashRetention = 90 * 24 * time.Hour

// DeleteAccount removes the account and its personal data. Trips and payments keep their amounts and
// timestamps. It leaves a long history to AnonymiseQueuedTrips, and is rejected during a trip.
func (s *Service) DeleteAccount(ctx context.Context, accountID uuid.UUID) error {
	err := s.endSession(ctx, accountID, func(ctx context.Context, queries *db.Queries) error {
		if err := queries.DeleteAccount(ctx, accountID); err != nil {
			return fmt.Errorf("delete account: %w", err)
		}
		driver, err := queries.LockDriver(ctx, accountID)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("lock driver: %w", err)
		}
		return s.anonymiseDriver(ctx, queries, driver)
	})
	if err != nil {
		return err
	}
	s.tryDeleteOrphanedPhotos(ctx)
	s.tryAnonymiseTrips(ctx, accountID)
	return nil
}

// DeleteExpiredPhoneHashes deletes the hashes that DeleteAccount stored over 90 days ago.
func (s *Service) DeleteExpiredPhoneHashes(ctx context.Context) error {
	return s.queries.DeleteExpiredPhoneHashes(ctx, s.Clock.Now())
}

func (s *Service) anonymiseDriver(ctx context.Context, queries *db.Queries, driver db.Driver) error {
	if err := s.flagBlockOrDebt(ctx, queries, driver); err != nil {
		return fmt.Errorf("flag block or debt: %w", err)
	}
	if err := queries.InsertOrphanedPhoto(ctx, driver.ID); err != nil {
		return fmt.Errorf("record orphaned photo: %w", err)
	}
	if err := queries.QueueTripAnonymisations(ctx, driver.ID); err != nil {
		return fmt.Errorf("queue trip anonymisations: %w", err)
	}
	if err := queries.AnonymiseSosAlerts(ctx, driver.ID); err != nil {
		return fmt.Errorf("anonymise SOS alerts: %w", err)
	}
	if err := queries.AnonymisePayments(ctx, driver.ID); err != nil {
		return fmt.Errorf("anonymise payments: %w", err)
	}
	if err := queries.DeleteDriverLocation(ctx, driver.ID); err != nil {
		return fmt.Errorf("delete driver location: %w", err)
	}
	return queries.AnonymiseDriver(ctx, db.AnonymiseDriverParams{ID: driver.ID, Now: s.Clock.Now()})
}

// flagBlockOrDebt lets the operator recognise a driver who registers again to evade either.
func (s *Service) flagBlockOrDebt(ctx context.Context, queries *db.Queries, driver db.Driver) error {
	totals, err := queries.GetCommissionTotals(ctx, driver.ID)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	hasDebt := totals.CommissionLkr > totals.PaidLkr
	isBlocked := driver.Status == api.DriverStatusBlocked && (driver.BlockedUntil == nil || driver.BlockedUntil.After(now))
	if !hasDebt && !isBlocked {
		return nil
	}
	return queries.UpsertFlaggedPhoneHash(ctx, db.UpsertFlaggedPhoneHashParams{
		PhoneHash: s.Auth.HashPhone(driver.Phone),
		DriverID:  driver.ID,
		ExpiresAt: now.Add(phoneHashRetention),
	})
}
