package main

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/dev/devapi"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/earnings"
	"akuhire/server/internal/phone"
)

const (
	officePhone        = "081 000 0000"
	historyDriverPhone = "+94770000005"
	historyDayCount    = 31
	historyTripsPerDay = 9
	weeklyPaymentLkr   = 2500
	day                = 24 * time.Hour
)

type testLogin struct {
	phone       string
	description string
	driver      devapi.DriverOptions
}

var testLogins = []testLogin{
	{"077 000 0001", "Tuk driver", devapi.DriverOptions{Name: "Mohamed Rifkan", Plate: "CP AAB-4821"}},
	{"077 000 0002", "Bike rider", devapi.DriverOptions{Name: "Kasun Bandara", Plate: "CP BGK-7310", VehicleType: api.VehicleTypeBike}},
	{"077 000 0003", "Pending approval", devapi.DriverOptions{Name: "Selvam Kumar", Plate: "CP QA-2964", Status: api.DriverStatusPending}},
	{"077 000 0004", "Blocked", devapi.DriverOptions{Name: "Nuwan Perera", Plate: "CP ABF-5508", Status: api.DriverStatusBlocked}},
	{"077 000 0005", "Tuk driver with a month of trips", devapi.DriverOptions{Name: "Ahamed Nazeer", Plate: "CP AAT-1937"}},
}

var passengers = []api.Passenger{
	{FirstName: "Fathima", Phone: "+94710000001"},
	{FirstName: "Nimal", Phone: "+94710000002"},
	{FirstName: "Rizna", Phone: "+94710000003"},
	{FirstName: "Tharushi", Phone: "+94710000004"},
	{FirstName: "Imran", Phone: "+94710000005"},
	{FirstName: "Kavitha", Phone: "+94710000006"},
}

// seedDatabase adds what is missing and leaves existing drivers and their sessions unchanged.
func (f *fixtures) seedDatabase(ctx context.Context) error {
	if f.Settings.GetSettings().OfficePhone == nil {
		if _, err := f.Settings.UpdateSettings(ctx, api.SettingsPatch{OfficePhone: new(officePhone)}); err != nil {
			return err
		}
	}
	for _, login := range testLogins {
		if err := f.seedDriver(ctx, login); err != nil {
			return err
		}
	}
	return f.seedPassengers(ctx)
}

func (f *fixtures) seedPassengers(ctx context.Context) error {
	for _, passenger := range passengers {
		verification := api.PassengerVerification{Phone: passenger.Phone, IsVerified: true}
		if _, err := f.Dispatch.SetPassengerVerification(ctx, verification); err != nil {
			return err
		}
	}
	return nil
}

func (f *fixtures) seedDriver(ctx context.Context, login testLogin) error {
	number, err := phone.ParseMobile("phone", login.phone)
	if err != nil {
		return err
	}
	existingID, err := f.findDriverID(ctx, number)
	if err != nil || existingID != nil {
		return err
	}
	_, err = f.createDriver(ctx, number, login.driver)
	return err
}

// seedHistoryWithRetry waits for Valhalla, which starts beside this server and may be building tiles.
func (f *fixtures) seedHistoryWithRetry(ctx context.Context) {
	err := f.seedHistory(ctx)
	for apperror.GetCode(err) == api.ErrorCodeRoutingUnavailable {
		select {
		case <-ctx.Done():
			return
		case <-time.After(3 * time.Second):
			err = f.seedHistory(ctx)
		}
	}
	if err != nil && ctx.Err() == nil {
		slog.Error("seed trip history", "error", err)
	}
}

// seedHistory adds trips for each day since the driver's last trip, so the history always ends today.
func (f *fixtures) seedHistory(ctx context.Context) error {
	var driverID uuid.UUID
	var lastTripAt time.Time
	now := f.clock.Now()
	err := f.Pool.QueryRow(ctx,
		`SELECT id, greatest($2, (SELECT max(ended_at) FROM trips WHERE driver_id = drivers.id)) FROM drivers WHERE phone = $1`,
		historyDriverPhone, now.Add(-historyDayCount*day),
	).Scan(&driverID, &lastTripAt)
	if err != nil {
		return err
	}
	missingDayCount := int(earnings.GetDayStart(now).Sub(earnings.GetDayStart(lastTripAt)) / day)
	if err := f.addTripHistory(ctx, driverID, devapi.HistoryOptions{DayCount: missingDayCount, TripsPerDay: historyTripsPerDay}); err != nil {
		return err
	}
	return f.seedPayments(ctx, driverID)
}

// seedPayments derives each ID from driverID, so that a restart adds no payment.
func (f *fixtures) seedPayments(ctx context.Context, driverID uuid.UUID) error {
	for _, daysAgo := range []int{20, 13, 6} {
		_, err := db.New(f.Pool).UpsertPayment(ctx, db.UpsertPaymentParams{
			ID:        uuid.NewSHA1(driverID, []byte{byte(daysAgo)}),
			DriverID:  driverID,
			AmountLkr: weeklyPaymentLkr,
			CreatedAt: f.clock.Now().AddDate(0, 0, -daysAgo),
		})
		if err != nil {
			return err
		}
	}
	return nil
}
