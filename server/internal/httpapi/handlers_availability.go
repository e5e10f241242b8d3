package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) GoOnline(ctx context.Context, request api.GoOnlineRequestObject) (api.GoOnlineResponseObject, error) {
	if err := s.Settings.CheckAppVersion(getRequestState(ctx).appVersion); err != nil {
		return nil, err
	}
	driver, err := s.Dispatch.GoOnline(ctx, getDriverID(ctx), *request.Body)
	return api.GoOnline200JSONResponse(driver), err
}

func (s *server) GoOffline(ctx context.Context, _ api.GoOfflineRequestObject) (api.GoOfflineResponseObject, error) {
	driver, err := s.Dispatch.GoOffline(ctx, getDriverID(ctx))
	return api.GoOffline200JSONResponse(driver), err
}

func (s *server) RecordPings(ctx context.Context, request api.RecordPingsRequestObject) (api.RecordPingsResponseObject, error) {
	return api.RecordPings204Response{}, s.Dispatch.RecordPings(ctx, getDriverID(ctx), request.Body.Pings)
}
