package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/plate"
)

// RegisterDriver submits a registration for review, or replaces a pending or rejected one.
func (s *Service) RegisterDriver(ctx context.Context, accountID uuid.UUID, form api.RegistrationForm) (api.Driver, error) {
	params, err := parseRegistration(form)
	if err != nil {
		return api.Driver{}, err
	}
	photo, err := s.convertUpload(ctx, form.Photo)
	if err != nil {
		return api.Driver{}, err
	}
	return s.changeDriver(ctx, accountID, photo, func(queries *db.Queries) error {
		account, err := lockForRegistration(ctx, queries, accountID)
		if err != nil {
			return err
		}
		if err := prepareRegistrationPhoto(ctx, queries, accountID, photo); err != nil {
			return err
		}
		if err := queries.InsertDriverLocation(ctx, accountID); err != nil {
			return err
		}
		params.ID, params.Phone, params.PhoneHash = accountID, account.Phone, s.Auth.HashPhone(account.Phone)
		params.PhotoID, params.Now = photo.id, s.Clock.Now()
		return queries.UpsertRegistration(ctx, params)
	})
}

// prepareRegistrationPhoto orphans the stored photo if there is a new one. A first registration needs one.
func prepareRegistrationPhoto(ctx context.Context, queries *db.Queries, accountID uuid.UUID, photo convertedPhoto) error {
	if photo.id != nil {
		return queries.InsertOrphanedPhoto(ctx, accountID)
	}
	isRegistered, err := queries.HasRegistration(ctx, accountID)
	if err != nil || isRegistered {
		return err
	}
	return apperror.NewForField(api.ErrorCodeInvalidPhoto, "photo", "a first registration needs a photo")
}

func parseRegistration(form api.RegistrationForm) (db.UpsertRegistrationParams, error) {
	name, err := parseName(form.Name)
	if err != nil {
		return db.UpsertRegistrationParams{}, err
	}
	if !form.VehicleType.Valid() {
		return db.UpsertRegistrationParams{}, apperror.NewForField(api.ErrorCodeInvalidValue, "vehicleType",
			"vehicleType must be tuk or bike")
	}
	parsedPlate, err := plate.Parse(form.Plate)
	if err != nil {
		return db.UpsertRegistrationParams{}, err
	}
	return db.UpsertRegistrationParams{
		Name:        name,
		VehicleType: form.VehicleType,
		Plate:       parsedPlate.Display,
		PlateKey:    parsedPlate.Key,
	}, nil
}

// lockForRegistration locks the account, because a first registration has no driver row to lock.
func lockForRegistration(ctx context.Context, queries *db.Queries, accountID uuid.UUID) (db.Account, error) {
	account, err := queries.LockAccount(ctx, accountID)
	if errors.Is(err, pgx.ErrNoRows) {
		return db.Account{}, apperror.New(api.ErrorCodeUnauthorized, "account was deleted")
	}
	if err != nil {
		return db.Account{}, fmt.Errorf("lock account: %w", err)
	}
	driver, err := queries.LockDriver(ctx, accountID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return db.Account{}, fmt.Errorf("lock driver: %w", err)
	}
	if driver.Status == api.DriverStatusApproved || driver.Status == api.DriverStatusBlocked {
		return db.Account{}, apperror.New(api.ErrorCodeAlreadyRegistered,
			"driver is %s; only a pending or rejected registration can be replaced", driver.Status)
	}
	return account, nil
}
