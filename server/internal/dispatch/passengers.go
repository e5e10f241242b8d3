package dispatch

import (
	"context"
	"fmt"
	"strings"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/pagination"
	"akuhire/server/internal/phone"
)

// SetPassengerVerification decides whether a passenger can create requests, and updates the badge
// on that passenger's open requests and active trips.
func (s *Service) SetPassengerVerification(
	ctx context.Context, verification api.PassengerVerification,
) (api.PassengerVerification, error) {
	number, err := phone.ParseMobile("phone", verification.Phone)
	if err != nil {
		return api.PassengerVerification{}, err
	}
	isVerified := verification.IsVerified
	err = s.runDispatchTransaction(ctx, exclusiveLock, func(tx *transaction) error {
		err := tx.queries.UpsertPassenger(ctx, db.UpsertPassengerParams{Phone: number, IsVerified: isVerified})
		if err != nil {
			return fmt.Errorf("store passenger: %w", err)
		}
		return tx.updatePassengerBadges(ctx, number, isVerified)
	})
	return api.PassengerVerification{Phone: number, IsVerified: isVerified}, err
}

func (tx *transaction) updatePassengerBadges(ctx context.Context, number string, isVerified bool) error {
	err := tx.queries.SetOpenRequestsVerification(ctx,
		db.SetOpenRequestsVerificationParams{Phone: number, IsVerified: isVerified})
	if err != nil {
		return fmt.Errorf("update verification of open requests: %w", err)
	}
	trips, err := tx.queries.SetActiveTripsVerification(ctx,
		db.SetActiveTripsVerificationParams{Phone: number, IsVerified: isVerified})
	if err != nil {
		return fmt.Errorf("update verification of active trips: %w", err)
	}
	for _, trip := range trips {
		tx.queueTripUpdate(trip)
	}
	return nil
}

// ListPassengers returns one page of passengers in phone number order. A cursor is the previous
// page's last number without its plus sign, which a query string would decode as a space.
func (s *Service) ListPassengers(ctx context.Context, params api.ListPassengersParams) (api.PassengerPage, error) {
	page, err := pagination.ParsePage(nil, params.Limit)
	if err != nil {
		return api.PassengerPage{}, err
	}
	afterPhone, err := parsePassengerCursor(params.Cursor)
	if err != nil {
		return api.PassengerPage{}, err
	}
	rows, err := s.queries.ListPassengers(ctx, db.ListPassengersParams{AfterPhone: afterPhone, RowLimit: page.RowLimit})
	if err != nil {
		return api.PassengerPage{}, fmt.Errorf("list passengers: %w", err)
	}

	result := api.PassengerPage{Passengers: []api.PassengerVerification{}}
	if len(rows) == int(page.RowLimit) {
		rows = rows[:len(rows)-1]
		result.NextCursor = new(strings.TrimPrefix(rows[len(rows)-1].Phone, "+"))
	}
	for _, row := range rows {
		result.Passengers = append(result.Passengers, api.PassengerVerification{Phone: row.Phone, IsVerified: row.IsVerified})
	}
	return result, nil
}

func parsePassengerCursor(cursor *string) (string, error) {
	if cursor == nil || *cursor == "" {
		return "", nil
	}
	number, err := phone.ParseMobile("cursor", "+"+*cursor)
	if err != nil {
		return "", apperror.NewForField(api.ErrorCodeInvalidValue, "cursor", "cursor must be the nextCursor of a page")
	}
	return number, nil
}

// passenger is the validated passenger of a new request.
type passenger struct {
	firstName    string
	phone        string
	contactPhone string
}

func (s *Service) parseVerifiedPassenger(ctx context.Context, input api.Passenger) (passenger, error) {
	firstName := strings.TrimSpace(input.FirstName)
	if firstName == "" {
		return passenger{}, newBlankFieldError("passenger.firstName")
	}
	number, err := phone.ParseMobile("passenger.phone", input.Phone)
	if err != nil {
		return passenger{}, err
	}
	contactNumber := number
	if input.ContactPhone != nil && strings.TrimSpace(*input.ContactPhone) != "" {
		if contactNumber, err = phone.ParseMobileOrLandline("passenger.contactPhone", *input.ContactPhone); err != nil {
			return passenger{}, err
		}
	}

	isVerified, err := s.queries.IsPassengerVerified(ctx, number)
	if err != nil {
		return passenger{}, fmt.Errorf("get passenger verification: %w", err)
	}
	if !isVerified {
		return passenger{}, apperror.New(api.ErrorCodePassengerNotVerified, "the operator has not verified passenger.phone")
	}
	return passenger{firstName: firstName, phone: number, contactPhone: contactNumber}, nil
}
