// Package settings holds the values that the operator can change at run time.
package settings

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/jackc/pgx/v5/pgxpool"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/db"
	"akuhire/server/internal/events"
	"akuhire/server/internal/phone"
	"akuhire/server/internal/pricing"
)

// Dependencies are the arguments of NewService.
type Dependencies struct {
	Pool      *pgxpool.Pool
	Publisher events.Publisher
	// OnCallPhone is in E.164 form.
	OnCallPhone string
}

// Service serves the settings from memory, since this process is their only writer.
type Service struct {
	Dependencies
	queries     *db.Queries
	current     atomic.Pointer[api.Settings]
	updateMutex sync.Mutex
}

// NewService loads the stored settings.
func NewService(ctx context.Context, dependencies Dependencies) (*Service, error) {
	service := &Service{Dependencies: dependencies, queries: db.New(dependencies.Pool)}
	row, err := service.queries.GetSettings(ctx)
	if err != nil {
		return nil, fmt.Errorf("load settings: %w", err)
	}
	service.current.Store(convertSettings(row))
	return service, nil
}

// GetSettings returns the current settings.
func (s *Service) GetSettings() api.Settings {
	return *s.current.Load()
}

// GetDriverSettings adds the on-call number, which also replaces an absent officePhone.
func (s *Service) GetDriverSettings() api.Settings {
	settings := s.GetSettings()
	settings.OnCallPhone = &s.OnCallPhone
	settings.OfficePhone = cmp.Or(settings.OfficePhone, settings.OnCallPhone)
	return settings
}

// UpdateSettings changes the settings that patch sets and broadcasts the result. An empty text
// removes its setting.
func (s *Service) UpdateSettings(ctx context.Context, patch api.SettingsPatch) (api.Settings, error) {
	params, err := parsePatch(patch)
	if err != nil {
		return api.Settings{}, err
	}

	s.updateMutex.Lock()
	defer s.updateMutex.Unlock()
	// Cancellation after the commit would leave s.current behind the database.
	row, err := s.queries.UpdateSettings(context.WithoutCancel(ctx), params)
	if err != nil {
		return api.Settings{}, fmt.Errorf("update settings: %w", err)
	}
	settings := convertSettings(row)
	s.current.Store(settings)
	s.Publisher.Broadcast(events.SettingsUpdate, s.GetDriverSettings())
	return *settings, nil
}

func parsePatch(patch api.SettingsPatch) (db.UpdateSettingsParams, error) {
	params := db.UpdateSettingsParams{
		BaseFareLkr:       patch.BaseFareLkr,
		TukRatePerKmLkr:   patch.TukRatePerKmLkr,
		BikeRatePerKmLkr:  patch.BikeRatePerKmLkr,
		DurationFactor:    patch.DurationFactor,
		MinimumAppVersion: patch.MinimumAppVersion,
		AppUpdateUrl:      patch.AppUpdateURL,
	}
	if patch.AppUpdateURL != nil {
		if err := validateUpdateURL(*patch.AppUpdateURL); err != nil {
			return params, err
		}
	}
	if rate := patch.CommissionRate; rate != nil {
		if !pricing.IsValidRate(*rate) {
			return params, apperror.NewForField(api.ErrorCodeInvalidValue, "commissionRate",
				"commissionRate must be a multiple of 0.0001 from 0 to 1, not %v", *rate)
		}
		params.CommissionBasisPoints = new(pricing.ConvertToBasisPoints(*rate))
	}
	if patch.OfficePhone != nil {
		number, err := parseOfficePhone(*patch.OfficePhone)
		if err != nil {
			return params, err
		}
		params.OfficePhone = &number
	}
	return params, nil
}

func parseOfficePhone(input string) (string, error) {
	if strings.TrimSpace(input) == "" {
		return "", nil
	}
	return phone.ParseMobileOrLandline("officePhone", input)
}

func convertSettings(row db.Setting) *api.Settings {
	return &api.Settings{
		CommissionRate:    pricing.ConvertToRate(row.CommissionBasisPoints),
		BaseFareLkr:       row.BaseFareLkr,
		TukRatePerKmLkr:   row.TukRatePerKmLkr,
		BikeRatePerKmLkr:  row.BikeRatePerKmLkr,
		DurationFactor:    row.DurationFactor,
		MinimumAppVersion: row.MinimumAppVersion,
		AppUpdateURL:      row.AppUpdateUrl,
		OfficePhone:       row.OfficePhone,
	}
}
