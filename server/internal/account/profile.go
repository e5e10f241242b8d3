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
	"akuhire/server/internal/record"
)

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
	photo, err := s.convertUpload(ctx, form.Photo)
	if err != nil {
		return api.Driver{}, err
	}
	params.PhotoID = photo.id
	return s.changeDriver(ctx, driverID, photo, func(queries *db.Queries) error {
		if _, err := queries.LockDriver(ctx, driverID); err != nil {
			return convertDriverError(err)
		}
		if photo.id != nil {
			if err := queries.InsertOrphanedPhoto(ctx, driverID); err != nil {
				return err
			}
		}
		return queries.UpdateProfile(ctx, params)
	})
}

// GetVehicleType returns the vehicle type for which the driver's routes are computed.
func (s *Service) GetVehicleType(ctx context.Context, driverID uuid.UUID) (api.VehicleType, error) {
	return s.vehicleTypes.GetOrLoad(driverID, func() (api.VehicleType, error) {
		driver, err := s.queries.GetDriver(ctx, driverID)
		if errors.Is(err, pgx.ErrNoRows) {
			return "", apperror.New(api.ErrorCodeDriverNotApproved, "account has no driver registration")
		}
		return driver.VehicleType, err
	})
}

// evictVehicleType must follow every write of it, also a failed one, whose commit may have succeeded.
func (s *Service) evictVehicleType(driverID uuid.UUID) {
	s.vehicleTypes.EvictEntries(func(cachedID uuid.UUID, _ api.VehicleType) bool { return cachedID == driverID })
}

// changeDriver runs change in a transaction and publishes its result. A photo, if there is one, is
// written as the last step before the commit, so that a failed change leaves no file.
func (s *Service) changeDriver(
	ctx context.Context, driverID uuid.UUID, photo convertedPhoto, change func(*db.Queries) error,
) (api.Driver, error) {
	var driver api.Driver
	err := s.Dispatch.RunAccountTransaction(ctx, driverID, func(queries *db.Queries) (err error) {
		if err := change(queries); err != nil {
			return err
		}
		driver, err = record.LoadDriver(ctx, queries, driverID)
		if err != nil || photo.id == nil {
			return err
		}
		return s.Photos.WritePhoto(*photo.id, photo.content)
	})
	s.evictVehicleType(driverID)
	if err != nil {
		return api.Driver{}, err
	}
	s.Publisher.Publish(driver.ID, events.DriverUpdate, driver)
	s.tryDeleteOrphanedPhotos(ctx)
	return driver, nil
}

func convertDriverError(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.New(api.ErrorCodeNotFound, "driver does not exist")
	}
	return fmt.Errorf("read driver: %w", err)
}
