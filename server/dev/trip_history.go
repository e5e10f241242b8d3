package main

import (
	"cmp"
	"context"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/dev/devapi"
	"akuhire/server/internal/db/dbtest"
	"akuhire/server/internal/earnings"
	"akuhire/server/internal/pricing"
	"akuhire/server/internal/routing"
)

const (
	shiftStart = 6*time.Hour + 30*time.Minute
	shiftEnd   = 21 * time.Hour
)

// addTripHistory inserts finished trips on each of the last DayCount days, today included.
func (f *fixtures) addTripHistory(ctx context.Context, driverID uuid.UUID, options devapi.HistoryOptions) error {
	if err := cmp.Or(
		validateRange("dayCount", options.DayCount, 0, 366),
		validateRange("tripsPerDay", options.TripsPerDay, 1, 200),
		validateRange("fareLkr", cmp.Or(options.FareLkr, pricing.MinFareLkr), pricing.MinFareLkr, pricing.MaxFareLkr),
	); err != nil {
		return err
	}
	driver, err := f.Account.GetDriver(ctx, driverID)
	if err != nil {
		return err
	}
	// The fixed seed gives the same stops and fares in every screenshot run.
	random := rand.New(rand.NewPCG(1, 1))
	trips := scheduleTrips(random, f.clock.Now(), options)
	for index := range trips {
		trip := &trips[index]
		trip.DriverID, trip.VehicleType = driver.ID, driver.VehicleType
		if err := f.routeTrip(ctx, random, trip); err != nil {
			return err
		}
		trip.FareLkr = cmp.Or(options.FareLkr, trip.FareLkr)
	}

	err = pgx.BeginFunc(ctx, f.Pool, func(tx pgx.Tx) error {
		for _, trip := range trips {
			if _, err := dbtest.SeedTrip(ctx, tx, trip); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return err
	}
	return f.Dispatch.RefreshMedianFares(ctx)
}

// scheduleTrips returns trips of which only the end time and the outcome are set.
func scheduleTrips(random *rand.Rand, now time.Time, options devapi.HistoryOptions) []dbtest.Trip {
	var trips []dbtest.Trip
	for daysAgo := range options.DayCount {
		start, duration := getShift(now, daysAgo)
		interval := duration / time.Duration(options.TripsPerDay)
		getTime := func(intervalCount float64) time.Time {
			return start.Add(time.Duration(intervalCount * float64(interval))).Truncate(time.Second)
		}
		for index := range options.TripsPerDay {
			trips = append(trips, dbtest.Trip{EndedAt: getTime(float64(index) + 0.4 + 0.5*random.Float64())})
		}
		if options.TripsPerDay >= 3 && daysAgo%3 == 0 {
			endedAt := getTime(float64(options.TripsPerDay-2) + 0.1)
			trips = append(trips, dbtest.Trip{EndedAt: endedAt, IsCancelled: true, IsNoShow: daysAgo%2 == 1})
		}
	}
	return trips
}

// getShift returns the working hours of a day up to now. Early in the day, they start at midnight.
func getShift(now time.Time, daysAgo int) (start time.Time, duration time.Duration) {
	midnight := earnings.GetDayStart(now).AddDate(0, 0, -daysAgo)
	elapsed := min(now.Sub(midnight), shiftEnd)
	if elapsed < shiftStart+2*time.Hour {
		return midnight, elapsed
	}
	return midnight.Add(shiftStart), elapsed - shiftStart
}

// routeTrip sets the trip's passenger, stops, route and amounts.
func (f *fixtures) routeTrip(ctx context.Context, random *rand.Rand, trip *dbtest.Trip) error {
	trip.Passenger = chooseElement(random, passengers)
	trip.Pickup = chooseElement(random, f.landmarks)
	trip.Dropoff = f.landmarks.chooseDropoff(random, trip.Pickup)
	query := routing.Query{From: getLocation(trip.Pickup), To: getLocation(trip.Dropoff), VehicleType: trip.VehicleType}
	route, err := f.Routing.ComputeRoute(ctx, query)
	if err != nil {
		return err
	}
	trip.DistanceKm, trip.DurationMin, trip.Polyline = route.DistanceKm, route.DurationMin, route.Polyline
	trip.PickupDistanceKm = float64(3+random.IntN(12)) / 10
	suggestedFare := pricing.SuggestFare(f.Settings.GetSettings(), trip.VehicleType, route.DistanceKm)
	trip.FareLkr = min(suggestedFare.DefaultLkr+10*random.IntN(6), pricing.MaxFareLkr)
	trip.CommissionBasisPoints = pricing.ConvertToBasisPoints(f.Settings.GetSettings().CommissionRate)
	return nil
}
