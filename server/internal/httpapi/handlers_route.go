package httpapi

import (
	"context"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/geo"
	"akuhire/server/internal/routing"
)

func (s *server) GetRoute(ctx context.Context, request api.GetRouteRequestObject) (api.GetRouteResponseObject, error) {
	from, err := parseLocation("from", request.Params.From)
	if err != nil {
		return nil, err
	}
	to, err := parseLocation("to", request.Params.To)
	if err != nil {
		return nil, err
	}
	vehicleType, err := s.Account.GetVehicleType(ctx, getDriverID(ctx))
	if err != nil {
		return nil, err
	}
	route, err := s.Routing.ComputeRoute(ctx, routing.Query{
		From:            from,
		To:              to,
		VehicleType:     vehicleType,
		Heading:         request.Params.Heading,
		AllowClosedRoad: request.Params.AllowClosedRoad != nil && *request.Params.AllowClosedRoad,
	})
	return api.GetRoute200JSONResponse(route), err
}

func parseLocation(field, text string) (api.Location, error) {
	location, err := geo.ParseLocation(text)
	if err != nil {
		return api.Location{}, apperror.NewForField(api.ErrorCodeInvalidValue, field, "%s: %v", field, err)
	}
	return location, nil
}
