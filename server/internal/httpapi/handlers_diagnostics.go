package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) GetReachability(_ context.Context, _ api.GetReachabilityRequestObject) (api.GetReachabilityResponseObject, error) {
	return api.GetReachability204Response{}, nil
}

func (s *server) ReportAppError(ctx context.Context, request api.ReportAppErrorRequestObject) (api.ReportAppErrorResponseObject, error) {
	driverID, report := getDriverID(ctx), request.Body
	if err := s.diagnosticsLimiter.TakeToken(driverID); err != nil {
		return nil, err
	}
	s.Logger.WarnContext(ctx, "app error",
		"driver_id", driverID,
		"name", report.Name,
		"is_fatal", report.IsFatal,
		"app_version", report.AppVersion,
		"platform", report.Platform,
		"stack", report.Stack,
	)
	return api.ReportAppError204Response{}, nil
}
