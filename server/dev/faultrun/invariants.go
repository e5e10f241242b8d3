package faultrun

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/api"
)

// invariant is a query whose rows are violations.
type invariant struct {
	violation string
	query     string
	arguments []any
}

// findViolations compares the journal with what the server stored and logged.
func findViolations(ctx context.Context, system *system, journal *journal) ([]string, error) {
	stored, storedErr := findStoredViolations(ctx, system.Pool, journal)
	balances, balancesErr := findWrongBalances(ctx, system, journal)
	// The server logs the status of every HTTP request, socket handshake and socket event.
	unauthorized, unauthorizedErr := system.FindLogLines(`"status":401`)
	internalErrors, internalErr := system.FindLogLines(`"status":500`)
	return slices.Concat(journal.unexpectedResults.getItems(), stored, balances, findUnsentAlerts(system, journal), unauthorized, internalErrors),
		errors.Join(storedErr, balancesErr, unauthorizedErr, internalErr)
}

func findStoredViolations(ctx context.Context, pool *pgxpool.Pool, journal *journal) ([]string, error) {
	commands, cancelledRequestIDs := journal.commands.getItems(), journal.cancelledRequestIDs.getItems()
	var violations []string
	for _, invariant := range []invariant{
		{"driver had two active trips", overlappingTripsSQL, []any{cancelledRequestIDs}},
		{"request has two winners, or its trip is not its winner's", winnerMismatchesSQL, nil},
		{"acceptance is missing or doubled", unmatchedAcceptancesSQL, []any{journal.trips.getItems()}},
		{"bid is missing", missingBidsSQL, []any{journal.bids.getItems()}},
		{"ping is missing or doubled", unmatchedPingsSQL, []any{journal.pings.getItems()}},
		{"command is missing", missingCommandsSQL, []any{commands}},
		{"command was applied twice", doubledCommandsSQL, []any{commands, cancelledRequestIDs}},
		{"price change was applied in part", partialPriceChangesSQL, []any{journal.priceChanges.getItems()}},
		{"operator's completion is missing", missingOperatorCompletionsSQL, []any{journal.operatorCompletedTripIDs.getItems()}},
		{"payment is missing, doubled or wrongly voided", unmatchedPaymentsSQL, []any{journal.payments.getItems()}},
		{"SOS alert is missing or doubled", unmatchedSosAlertsSQL, []any{journal.sosAlerts.getItems()}},
		{"driver was set offline", "SELECT id, offline_reason FROM drivers WHERE offline_reason IS NOT NULL", nil},
		{"trip has wrong amounts", wrongAmountsSQL, nil},
		{"record is still open", openRecordsSQL, nil},
	} {
		found, err := queryViolations(ctx, pool, invariant)
		if err != nil {
			return nil, fmt.Errorf("check %q: %w", invariant.violation, err)
		}
		violations = append(violations, found...)
	}
	return violations, nil
}

func queryViolations(ctx context.Context, pool *pgxpool.Pool, invariant invariant) ([]string, error) {
	// CollectRows returns the error of Query.
	rows, _ := pool.Query(ctx, "SELECT to_json(violation)::text FROM ("+invariant.query+") AS violation", invariant.arguments...)
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (string, error) {
		details, err := pgx.RowTo[string](row)
		return invariant.violation + ": " + details, err
	})
}

func findUnsentAlerts(system *system, journal *journal) (violations []string) {
	for _, alert := range journal.sosAlerts.getItems() {
		if !system.SMSGateway.HasMessageWith(fmt.Sprintf("%.6f,%.6f", alert.Location.Lat, alert.Location.Lng)) {
			violations = append(violations, "SOS alert did not reach the SMS gateway: "+alert.ID.String())
		}
	}
	return violations
}

func findWrongBalances(ctx context.Context, system *system, journal *journal) ([]string, error) {
	operator := system.server.newDirectClient(system.OperatorAPIKey)
	var violations []string
	for driverID, expectedLkr := range computeBalances(journal) {
		response, err := operator.GetDriverCommissionBalanceWithResponse(ctx, driverID)
		if err != nil {
			return nil, err
		}
		if actualLkr := response.JSON200.BalanceLkr; actualLkr != expectedLkr {
			violations = append(violations,
				fmt.Sprintf("commission balance is wrong: driver %s has %d, expected %d", driverID, actualLkr, expectedLkr))
		}
	}
	return violations, nil
}

// computeBalances returns each driver's commission on acknowledged completions, minus the payments
// that were not voided.
func computeBalances(journal *journal) map[uuid.UUID]int {
	completedTripIDs := journal.operatorCompletedTripIDs.getItems()
	for _, command := range journal.commands.getItems() {
		if command.Action == api.TripActionComplete {
			completedTripIDs = append(completedTripIDs, command.TripID)
		}
	}
	balancesLkr := map[uuid.UUID]int{}
	for _, trip := range journal.trips.getItems() {
		if slices.Contains(completedTripIDs, trip.ID) {
			balancesLkr[trip.DriverID] += trip.CommissionLkr
		}
	}
	for _, payment := range journal.payments.getItems() {
		if !payment.IsVoided {
			balancesLkr[payment.DriverID] -= payment.AmountLkr
		}
	}
	return balancesLkr
}
