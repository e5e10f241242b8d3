package main

import (
	"cmp"
	"context"
	"fmt"
	"math/rand/v2"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/dev/devapi"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/record"
)

func (f *fixtures) createDriverWithNewPhone(ctx context.Context, options devapi.DriverOptions) (devapi.SignedInDriver, error) {
	for {
		number := fmt.Sprintf("+9476%07d", rand.IntN(10_000_000))
		existingID, err := f.findDriverID(ctx, number)
		if err != nil {
			return devapi.SignedInDriver{}, err
		}
		if existingID == nil {
			return f.createDriver(ctx, number, options)
		}
	}
}

// createDriver signs in, registers and reviews a driver through the production services.
func (f *fixtures) createDriver(ctx context.Context, number string, options devapi.DriverOptions) (devapi.SignedInDriver, error) {
	status := cmp.Or(options.Status, api.DriverStatusApproved)
	if !status.Valid() {
		return devapi.SignedInDriver{}, apperror.NewForField(api.ErrorCodeInvalidValue, "status", "status %q is unknown", status)
	}
	form := api.RegistrationForm{
		Name:        cmp.Or(options.Name, "Mohamed Rifkan"),
		Plate:       cmp.Or(options.Plate, "CP AAB-4821"),
		VehicleType: cmp.Or(options.VehicleType, api.VehicleTypeTuk),
		Photo:       &api.PhotoFile{},
	}
	photo, err := drawVehiclePhoto(form.VehicleType)
	if err != nil {
		return devapi.SignedInDriver{}, err
	}
	form.Photo.InitFromBytes(photo, "vehicle.jpg")

	session, err := f.Auth.CreateSession(ctx, number)
	if err != nil {
		return devapi.SignedInDriver{}, err
	}
	accountID, err := f.Auth.AuthenticateToken(ctx, session.Token)
	if err != nil {
		return devapi.SignedInDriver{}, err
	}
	driver, err := f.Account.RegisterDriver(ctx, accountID, form)
	if err != nil {
		return devapi.SignedInDriver{}, err
	}
	driver, err = f.reviewDriver(ctx, driver, status)
	return devapi.SignedInDriver{Driver: driver, Token: session.Token}, err
}

func (f *fixtures) reviewDriver(ctx context.Context, pending api.Driver, status api.DriverStatus) (api.Driver, error) {
	switch status {
	case api.DriverStatusApproved:
		return f.Dispatch.ApproveDriver(ctx, pending.ID)
	case api.DriverStatusRejected:
		return f.Dispatch.RejectDriver(ctx, pending.ID, "The number plate is not readable in the photo.")
	case api.DriverStatusBlocked:
		if _, err := f.Dispatch.ApproveDriver(ctx, pending.ID); err != nil {
			return api.Driver{}, err
		}
		return f.Dispatch.BlockDriver(ctx, pending.ID, "Your insurance has expired. Bring the new card to the office.")
	default:
		return pending, nil
	}
}

// addCancellations records cancellations 30 minutes apart. It never blocks the driver.
func (f *fixtures) addCancellations(ctx context.Context, driverID uuid.UUID, options devapi.CancellationOptions) error {
	if err := validateRange("count", options.Count, 0, 24); err != nil {
		return err
	}
	err := f.updateRow(ctx, `
		UPDATE drivers SET version = version + 1, cancellation_times = ARRAY(
			SELECT unnest(cancellation_times)
			UNION ALL
			SELECT $2::timestamptz - generate_series(1, $3::integer) * interval '30 minutes'
			ORDER BY 1
		)
		WHERE id = $1 AND deleted_at IS NULL`,
		driverID, f.clock.Now(), options.Count)
	if err != nil {
		return err
	}
	return f.publishDriver(ctx, driverID)
}

// expirePresence has the effect of 60 s without a packet: none on a driver who is offline or on a trip.
func (f *fixtures) expirePresence(ctx context.Context, driverID uuid.UUID) error {
	snapshot, err := f.Dispatch.GetSnapshot(ctx, driverID)
	if err != nil {
		return err
	}
	if snapshot.Driver == nil {
		return errRowNotFound
	}
	if !snapshot.Driver.Online || snapshot.ActiveTrip != nil {
		return nil
	}
	for _, bid := range snapshot.OpenBids {
		if _, err := f.Dispatch.WithdrawBid(ctx, driverID, bid.ID); err != nil {
			return err
		}
	}
	err = f.updateRow(ctx,
		`UPDATE drivers SET is_online = false, offline_reason = 'connection_lost', version = version + 1 WHERE id = $1`,
		driverID)
	if err != nil {
		return err
	}
	return f.publishDriver(ctx, driverID)
}

func (f *fixtures) restoreDriverBackup(ctx context.Context, driverID uuid.UUID) error {
	return f.updateRow(ctx, `UPDATE drivers SET is_online = false, offline_reason = NULL, version = 1 WHERE id = $1`, driverID)
}

func (f *fixtures) publishDriver(ctx context.Context, driverID uuid.UUID) error {
	driver, err := record.LoadDriver(ctx, db.New(f.Pool), driverID)
	if err != nil {
		return err
	}
	f.Publisher.Publish(driverID, events.DriverUpdate, driver)
	return nil
}

// findDriverID returns nil if no driver has the number.
func (f *fixtures) findDriverID(ctx context.Context, number string) (driverID *uuid.UUID, err error) {
	err = f.Pool.QueryRow(ctx, `SELECT (SELECT id FROM drivers WHERE phone = $1)`, number).Scan(&driverID)
	return driverID, err
}
