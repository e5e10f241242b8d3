package dispatch

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/record"
)

const sosAlertSnapshotAge = time.Hour

// addOperatorState adds what makes up for a missed payment:update or sos:update.
func addOperatorState(ctx context.Context, queries *db.Queries, driverID uuid.UUID, snapshot *api.Snapshot) error {
	totals, err := queries.GetCommissionTotals(ctx, driverID)
	if err != nil {
		return fmt.Errorf("get commission totals: %w", err)
	}
	snapshot.BalanceVersion = &totals.Version

	alert, err := queries.GetLatestSosAlert(ctx, db.GetLatestSosAlertParams{
		DriverID: driverID, Since: snapshot.ServerTime.Add(-sosAlertSnapshotAge),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("get latest SOS alert: %w", err)
	}
	snapshot.SosAlert = new(record.ConvertSosAlert(alert))
	return nil
}
