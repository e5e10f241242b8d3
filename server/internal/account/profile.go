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
	"akuhire/server/internal/events"
	"akuhire/server/internal/plate"
	"akuhire/server/internal/record"
)

// Register submits a registration for review, or replaces a pending or rejected one.
func (s *Service) Register(ctx context.Context, accountID uuid.UUID, form api.RegistrationForm) (api.Driver, error) {
	params, err := parseRegistration(form)
	if err != nil {
		return api.Driver{}, err
	}
	photo, err := s.convertUpload(ctx, form.Photo)
	if err != nil {
		return api.Driver{}, err
	}
	return s.changeDriver(ctx, photo, func(queries *db.Queries) (db.Driver, error) {
		account, err := lockForRegistration(ctx, queries, accountID)
		if err != nil {
			return db.Driver{}, err
		}
		if err := queries.InsertOrphanedPhoto(ctx, accountID); err != nil {
			return db.Driver{}, err
		}
		params.ID, params.Phone, params.PhoneHash = accountID, account.Phone, s.auth.HashPhone(account.Phone)
		params.PhotoID, params.Now = &photo.id, s.clock.Now()
		return queries.UpsertRegistration(ctx, params)
	})
}

// UpdateProfile changes the fields that form contains.
func (s *Service) UpdateProfile(ctx context.Context, driverID uuid.UUID, form api.ProfileForm) (api.Driver, error) {
	params := db.UpdateProfileParams{ID: driverID}
	if form.Name != nil {
		name, err := parseName(*form.Name)
		if err != nil {
			return api.Driver{}, err
		}
		params.Name = &name
	}
	var photo *convertedPhoto
	if form.Photo != nil {
		var err error
		if photo, err = s.convertUpload(ctx, *form.Photo); err != nil {
			return api.Driver{}, err
		}
		params.PhotoID = &photo.id
	}
	return s.changeDriver(ctx, photo, func(queries *db.Queries) (db.Driver, error) {
		if _, err := queries.LockDriver(ctx, driverID); err != nil {
			return db.Driver{}, convertDriverError(err)
		}
		if photo != nil {
			if err := queries.InsertOrphanedPhoto(ctx, driverID); err != nil {
				return db.Driver{}, err
			}
		}
		return queries.UpdateProfile(ctx, params)
	})
}

// GetVehicleType returns the vehicle type for which the driver's routes are computed.
func (s *Service) GetVehicleType(ctx context.Context, driverID uuid.UUID) (api.VehicleType, error) {
	driver, err := s.queries.GetDriver(ctx, driverID)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", apperror.New(api.ErrorCodeDriverNotApproved, "account has no driver registration")
	}
	return driver.VehicleType, err
}

// changeDriver runs change in a transaction and publishes its result. A photo, if there is one, is
// written as the last step before the commit, so that a failed change leaves no file.
func (s *Service) changeDriver(
	ctx context.Context, photo *convertedPhoto, change func(*db.Queries) (db.Driver, error),
) (api.Driver, error) {
	var row db.Driver
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		row, err = change(s.queries.WithTx(tx))
		if err != nil || photo == nil {
			return err
		}
		return s.photos.Write(photo.id, photo.content)
	})
	if err != nil {
		return api.Driver{}, err
	}
	driver := record.Driver(row)
	s.publisher.Publish(driver.ID, events.DriverUpdate, driver)
	s.tryDeleteOrphanedPhotos(ctx)
	return driver, nil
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

func convertDriverError(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.New(api.ErrorCodeNotFound, "driver does not exist")
	}
	return fmt.Errorf("read driver: %w", err)
}
