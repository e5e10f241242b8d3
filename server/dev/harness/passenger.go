package harness

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/dev/apiclient"
	"akuhire/server/internal/db"
)

// Passenger makes the calls of the passenger API.
type Passenger struct {
	client apiclient.Client
}

// CreatePassenger verifies the passenger of the generated requests.
func (e *Environment) CreatePassenger(ctx context.Context, baseURL string) (Passenger, error) {
	err := db.New(e.Pool).UpsertPassenger(ctx, db.UpsertPassengerParams{Phone: passengerPhone, IsVerified: true})
	return Passenger{client: apiclient.Client{BaseURL: baseURL, Token: e.PassengerAPIKey}}, err
}

// CreateRequest creates a ride request.
func (p Passenger) CreateRequest(ctx context.Context, body api.CreateRequestBody) error {
	return p.client.SendRequest(ctx, http.MethodPost, "/passenger/requests", body, nil)
}

// GetRequest returns a request with its bids and trip.
func (p Passenger) GetRequest(ctx context.Context, requestID uuid.UUID) (detail api.RequestDetail, err error) {
	err = p.client.SendRequest(ctx, http.MethodGet, "/passenger/requests/"+requestID.String(), nil, &detail)
	return detail, err
}

// CancelRequest cancels a request or its trip.
func (p Passenger) CancelRequest(ctx context.Context, requestID uuid.UUID) error {
	return p.client.SendRequest(ctx, http.MethodPost, "/passenger/requests/"+requestID.String()+"/cancel", nil, nil)
}

// AcceptBid returns the bid's trip.
func (p Passenger) AcceptBid(ctx context.Context, bidID uuid.UUID) (trip api.Trip, err error) {
	err = p.client.SendRequest(ctx, http.MethodPost, "/passenger/bids/"+bidID.String()+"/accept", nil, &trip)
	return trip, err
}
