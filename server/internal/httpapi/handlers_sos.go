package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) CreateSosAlert(ctx context.Context, request api.CreateSosAlertRequestObject) (api.CreateSosAlertResponseObject, error) {
	alert, err := s.SOS.CreateAlert(ctx, getDriverID(ctx), *request.Body)
	return api.CreateSosAlert201JSONResponse(alert), err
}

func (s *server) ListSosAlerts(ctx context.Context, request api.ListSosAlertsRequestObject) (api.ListSosAlertsResponseObject, error) {
	page, err := s.SOS.ListAlerts(ctx, request.Params)
	return api.ListSosAlerts200JSONResponse(page), err
}

func (s *server) AcknowledgeSosAlert(ctx context.Context, request api.AcknowledgeSosAlertRequestObject) (api.AcknowledgeSosAlertResponseObject, error) {
	alert, err := s.SOS.AcknowledgeAlert(ctx, request.ID)
	return api.AcknowledgeSosAlert200JSONResponse(alert), err
}
