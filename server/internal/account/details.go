package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/phone"
	"akuhire/server/internal/plate"
)

const uniquePhoneConstraint = "accounts_phone_key"

var errPhoneRegistered = apperror.NewForField(api.ErrorCodeAlreadyRegistered, "phone", "phone belongs to another driver")

// UpdateDriver changes the details that patch sets, for the operator. The driver keeps the ID, and
// with it every trip and payment. A new phone ends the session.
func (s *Service) UpdateDriver(ctx context.Context, driverID uuid.UUID, patch api.DriverPatch) (api.Driver, error) {
	var signedOutAccountIDs []uuid.UUID
	err := s.Dispatch.RunDetailsChange(ctx, driverID, func(queries *db.Queries, driver db.Driver) (bool, error) {
		params, err := applyDriverPatch(driver, patch)
		if err != nil || (params.Phone == driver.Phone && params.Plate == driver.Plate && params.VehicleType == driver.VehicleType) {
			return false, err
		}
		if params.Phone != driver.Phone {
			if signedOutAccountIDs, err = releasePhones(ctx, queries, driver, &params); err != nil {
				return false, err
			}
		}
		params.Now = s.Clock.Now()
		return true, queries.ChangeDriverDetails(ctx, params)
	})
	s.evictVehicleType(driverID)
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.ConstraintName == uniquePhoneConstraint {
		err = errPhoneRegistered
	}
	// An error without a code may have followed the commit.
	if apperror.GetCode(err) == "" {
		for _, accountID := range signedOutAccountIDs {
			s.Auth.EvictSession(accountID)
		}
	}
	if err != nil {
		return api.Driver{}, err
	}
	return s.GetDriver(ctx, driverID)
}

// ListDriverChanges returns the details that UpdateDriver replaced, newest first.
func (s *Service) ListDriverChanges(ctx context.Context, driverID uuid.UUID) (api.DriverChangeList, error) {
	if _, err := s.queries.GetDriver(ctx, driverID); err != nil {
		return api.DriverChangeList{}, convertDriverError(err)
	}
	rows, err := s.queries.ListDriverChanges(ctx, driverID)
	if err != nil {
		return api.DriverChangeList{}, fmt.Errorf("list driver changes: %w", err)
	}
	changes := make([]api.DriverChange, len(rows))
	for index, row := range rows {
		changes[index] = api.DriverChange(row)
	}
	return api.DriverChangeList{Changes: changes}, nil
}

func applyDriverPatch(driver db.Driver, patch api.DriverPatch) (db.ChangeDriverDetailsParams, error) {
	params := db.ChangeDriverDetailsParams{
		ID: driver.ID, Phone: driver.Phone, Plate: driver.Plate, PlateKey: driver.PlateKey, VehicleType: driver.VehicleType,
	}
	if patch.Phone != nil {
		number, err := phone.ParseMobile("phone", *patch.Phone)
		if err != nil {
			return params, err
		}
		params.Phone = number
	}
	if patch.Plate != nil {
		parsedPlate, err := plate.Parse(*patch.Plate)
		if err != nil {
			return params, err
		}
		params.Plate, params.PlateKey = parsedPlate.Display, parsedPlate.Key
	}
	if patch.VehicleType != nil {
		params.VehicleType = *patch.VehicleType
	}
	return params, nil
}

// releasePhones ends the sessions of the old and the new phone, records them in params, and returns
// their accounts' IDs. A driver who has already tried the new phone has an unregistered account
// under it, which is deleted.
func releasePhones(ctx context.Context, queries *db.Queries, driver db.Driver, params *db.ChangeDriverDetailsParams) ([]uuid.UUID, error) {
	tokenHashes, err := queries.DeleteSessionsOfPhones(ctx, []string{driver.Phone, params.Phone})
	if err != nil {
		return nil, fmt.Errorf("delete sessions: %w", err)
	}
	params.RevokedTokenHashes = tokenHashes
	otherAccountID, err := queries.DeleteAccountOfPhone(ctx, params.Phone)
	if errors.Is(err, pgx.ErrNoRows) {
		return []uuid.UUID{driver.ID}, nil
	}
	if err != nil {
		return nil, fmt.Errorf("delete account of new phone: %w", err)
	}
	// The deletion waited for any registration in progress, so this check sees it.
	isRegistered, err := queries.HasRegistration(ctx, otherAccountID)
	if isRegistered {
		return nil, errPhoneRegistered
	}
	return []uuid.UUID{driver.ID, otherAccountID}, err
}
