package account

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/db"
	"akuhire/server/internal/pagination"
	"akuhire/server/internal/record"
)

// ListDrivers returns one page of drivers with their review flags, for the operator.
func (s *Service) ListDrivers(ctx context.Context, params api.ListDriversParams) (api.DriverPage, error) {
	page, err := pagination.ParsePage(params.Cursor, params.Limit)
	if err != nil {
		return api.DriverPage{}, err
	}
	rows, err := s.queries.ListDriverDetails(ctx, db.ListDriverDetailsParams{
		Status:     params.Status,
		BeforeTime: page.Before.Time,
		BeforeID:   page.Before.ID,
		RowLimit:   page.RowLimit,
	})
	if err != nil {
		return api.DriverPage{}, fmt.Errorf("list drivers: %w", err)
	}
	rows, nextCursor := pagination.TrimRows(page, rows, func(row db.ListDriverDetailsRow) pagination.Cursor {
		return pagination.Cursor{Time: row.Driver.CreatedAt, ID: row.Driver.ID}
	})
	drivers, err := s.convertWithReviewFlags(ctx, rows)
	return api.DriverPage{Drivers: drivers, NextCursor: nextCursor}, err
}

// GetDriver returns a driver with review flags, for the operator.
func (s *Service) GetDriver(ctx context.Context, driverID uuid.UUID) (api.Driver, error) {
	row, err := s.queries.GetDriverDetail(ctx, driverID)
	if err != nil {
		return api.Driver{}, convertDriverError(err)
	}
	drivers, err := s.convertWithReviewFlags(ctx, []db.ListDriverDetailsRow{db.ListDriverDetailsRow(row)})
	if err != nil {
		return api.Driver{}, err
	}
	return drivers[0], nil
}

func (s *Service) convertWithReviewFlags(ctx context.Context, rows []db.ListDriverDetailsRow) ([]api.Driver, error) {
	duplicatePlateKeys, err := s.queries.ListDuplicatePlateKeys(ctx)
	if err != nil {
		return nil, fmt.Errorf("list duplicate plates: %w", err)
	}
	drivers := make([]api.Driver, len(rows))
	for index, row := range rows {
		drivers[index] = record.ConvertDriver(db.GetDriverDetailRow(row))
		flags := []api.ReviewFlag{}
		if slices.Contains(duplicatePlateKeys, row.Driver.PlateKey) {
			flags = append(flags, api.ReviewFlagDuplicatePlate)
		}
		if row.Driver.IsRooted {
			flags = append(flags, api.ReviewFlagRootedDevice)
		}
		if row.Driver.WasDeletedWithBlockOrDebt {
			flags = append(flags, api.ReviewFlagDeletedWithBlockOrDebt)
			previousAccounts, err := s.listPreviousAccounts(ctx, row.Driver)
			if err != nil {
				return nil, err
			}
			drivers[index].PreviousAccounts = &previousAccounts
		}
		drivers[index].ReviewFlags = &flags
	}
	return drivers, nil
}

// listPreviousAccounts looks up the hash of the number with which driver registered, so the link to
// an anonymised record expires with that hash.
func (s *Service) listPreviousAccounts(ctx context.Context, driver db.Driver) ([]api.PreviousAccount, error) {
	changes, err := s.queries.ListDriverChanges(ctx, driver.ID)
	if err != nil {
		return nil, fmt.Errorf("list driver changes: %w", err)
	}
	registeredPhone := driver.Phone
	if len(changes) > 0 {
		registeredPhone = changes[len(changes)-1].PreviousPhone
	}
	rows, err := s.queries.ListPreviousAccounts(ctx, s.Auth.HashPhone(registeredPhone))
	if err != nil {
		return nil, fmt.Errorf("list previous accounts: %w", err)
	}
	accounts := make([]api.PreviousAccount, len(rows))
	for index, row := range rows {
		accounts[index] = api.PreviousAccount{DriverID: row.ID, DeletedAt: row.DeletedAt, WasBlocked: row.WasBlocked, DebtLkr: row.DebtLkr}
	}
	return accounts, nil
}
