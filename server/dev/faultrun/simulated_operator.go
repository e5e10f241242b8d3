package faultrun

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/dev/apiclient"
	"akuhire/server/dev/harness"
)

const (
	paymentProbability            = 0.3
	voidProbability               = 0.3
	operatorCompletionProbability = 0.15
)

// simulatedOperator retries each call until it is answered.
type simulatedOperator struct {
	client    *apiclient.ClientWithResponses
	generator harness.Generator
	journal   *journal
}

func (o simulatedOperator) handleAcceptedTrip(ctx context.Context, trip api.Trip) (err error) {
	if o.generator.Float64() < operatorCompletionProbability {
		err = o.completeTrip(ctx, trip.ID)
	}
	if o.generator.Float64() < paymentProbability {
		err = errors.Join(err, o.recordPayment(ctx, trip.DriverID))
	}
	return err
}

// completeTrip waits for a random time, so that it races the driver's start and last command.
func (o simulatedOperator) completeTrip(ctx context.Context, tripID uuid.UUID) error {
	if err := harness.Sleep(ctx, time.Duration(startStep+o.generator.IntN(endStep))*stepInterval); err != nil {
		return err
	}
	err := retryCall(ctx, func() error { return apiclient.DiscardResponse(o.client.CompleteTripForOperator(ctx, tripID)) })
	if err == nil {
		o.journal.operatorCompletedTripIDs.addItems(tripID)
	}
	return ignoreConflict(err)
}

func (o simulatedOperator) recordPayment(ctx context.Context, driverID uuid.UUID) error {
	body := api.RecordPaymentBody{ID: uuid.New(), AmountLkr: 1 + o.generator.IntN(200)}
	isVoided := o.generator.Float64() < voidProbability
	// A retry repeats both calls, and the repeated payment must stay voided.
	err := retryCall(ctx, func() error {
		if err := apiclient.DiscardResponse(o.client.RecordPayment(ctx, driverID, body)); err != nil || !isVoided {
			return err
		}
		return apiclient.DiscardResponse(o.client.VoidPayment(ctx, body.ID, api.ReasonBody{Reason: "Wrong driver"}))
	})
	if err == nil {
		o.journal.payments.addItems(payment{body, driverID, isVoided})
	}
	return err
}
