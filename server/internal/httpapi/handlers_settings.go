package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) GetSettings(_ context.Context, _ api.GetSettingsRequestObject) (api.GetSettingsResponseObject, error) {
	return api.GetSettings200JSONResponse(s.Settings.GetSettings()), nil
}

func (s *server) UpdateSettings(ctx context.Context, request api.UpdateSettingsRequestObject) (api.UpdateSettingsResponseObject, error) {
	settings, err := s.Settings.UpdateSettings(ctx, *request.Body)
	return api.UpdateSettings200JSONResponse(settings), err
}
