package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) ListDrivers(ctx context.Context, request api.ListDriversRequestObject) (api.ListDriversResponseObject, error) {
	page, err := s.Account.ListDrivers(ctx, request.Params)
	return api.ListDrivers200JSONResponse(page), err
}

func (s *server) GetDriver(ctx context.Context, request api.GetDriverRequestObject) (api.GetDriverResponseObject, error) {
	driver, err := s.Account.GetDriver(ctx, request.ID)
	return api.GetDriver200JSONResponse(driver), err
}

func (s *server) UpdateDriver(ctx context.Context, request api.UpdateDriverRequestObject) (api.UpdateDriverResponseObject, error) {
	driver, err := s.Account.UpdateDriver(ctx, request.ID, *request.Body)
	return api.UpdateDriver200JSONResponse(driver), err
}

func (s *server) ListDriverChanges(ctx context.Context, request api.ListDriverChangesRequestObject) (api.ListDriverChangesResponseObject, error) {
	changes, err := s.Account.ListDriverChanges(ctx, request.ID)
	return api.ListDriverChanges200JSONResponse(changes), err
}

func (s *server) ApproveDriver(ctx context.Context, request api.ApproveDriverRequestObject) (api.ApproveDriverResponseObject, error) {
	driver, err := s.Dispatch.ApproveDriver(ctx, request.ID)
	return api.ApproveDriver200JSONResponse(driver), err
}

func (s *server) RejectDriver(ctx context.Context, request api.RejectDriverRequestObject) (api.RejectDriverResponseObject, error) {
	driver, err := s.Dispatch.RejectDriver(ctx, request.ID, request.Body.Reason)
	return api.RejectDriver200JSONResponse(driver), err
}

func (s *server) BlockDriver(ctx context.Context, request api.BlockDriverRequestObject) (api.BlockDriverResponseObject, error) {
	driver, err := s.Dispatch.BlockDriver(ctx, request.ID, request.Body.Reason)
	return api.BlockDriver200JSONResponse(driver), err
}

func (s *server) UnblockDriver(ctx context.Context, request api.UnblockDriverRequestObject) (api.UnblockDriverResponseObject, error) {
	driver, err := s.Dispatch.UnblockDriver(ctx, request.ID)
	return api.UnblockDriver200JSONResponse(driver), err
}
