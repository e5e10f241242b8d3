package harness

import (
	"context"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/dev/apiclient"
	"akuhire/server/internal/db"
)

// Passenger makes the calls of the passenger API.
type Passenger struct {
	client *apiclient.ClientWithResponses
}

// CreatePassenger verifies the passenger of the generated requests.
func (e *Environment) CreatePassenger(ctx context.Context, baseURL string) (Passenger, error) {
	err := db.New(e.Pool).UpsertPassenger(ctx, db.UpsertPassengerParams{Phone: passengerPhone, IsVerified: true})
	return Passenger{client: apiclient.NewAPIClient(baseURL, apiclient.Sender{Token: e.PassengerAPIKey})}, err
}

// CreateRequest creates a ride request.
func (p Passenger) CreateRequest(ctx context.Context, body api.CreateRequestBody) error {
	return apiclient.DiscardResponse(p.client.CreateRequest(ctx, body))
}

// GetRequest returns a request with its bids and trip.
func (p Passenger) GetRequest(ctx context.Context, requestID uuid.UUID) (api.RequestDetail, error) {
	response, err := p.client.GetRequestWithResponse(ctx, requestID)
	if err != nil {
		return api.RequestDetail{}, err
	}
	return *response.JSON200, nil
}

// CancelRequest cancels a request or its trip.
func (p Passenger) CancelRequest(ctx context.Context, requestID uuid.UUID) error {
	return apiclient.DiscardResponse(p.client.CancelRequest(ctx, requestID))
}

// AcceptBid returns the bid's trip.
func (p Passenger) AcceptBid(ctx context.Context, bidID uuid.UUID) (api.Trip, error) {
	response, err := p.client.AcceptBidWithResponse(ctx, bidID)
	if err != nil {
		return api.Trip{}, err
	}
	return *response.JSON200, nil
}
