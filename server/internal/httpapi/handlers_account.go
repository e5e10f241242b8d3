package httpapi

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

func (s *server) RegisterDriver(ctx context.Context, request api.RegisterDriverRequestObject) (api.RegisterDriverResponseObject, error) {
	var form api.RegistrationForm
	removeFiles, err := s.readUpload(ctx, request.Body, &form)
	if err != nil {
		return nil, err
	}
	defer removeFiles()
	driver, err := s.Account.RegisterDriver(ctx, getDriverID(ctx), form)
	return api.RegisterDriver201JSONResponse(driver), err
}

func (s *server) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	snapshot, err := s.Dispatch.GetSnapshot(ctx, getDriverID(ctx))
	return api.GetMe200JSONResponse(snapshot), err
}

func (s *server) UpdateMe(ctx context.Context, request api.UpdateMeRequestObject) (api.UpdateMeResponseObject, error) {
	var form api.ProfileForm
	removeFiles, err := s.readUpload(ctx, request.Body, &form)
	if err != nil {
		return nil, err
	}
	defer removeFiles()
	driver, err := s.Account.UpdateProfile(ctx, getDriverID(ctx), form)
	return api.UpdateMe200JSONResponse(driver), err
}

func (s *server) DeleteMe(ctx context.Context, _ api.DeleteMeRequestObject) (api.DeleteMeResponseObject, error) {
	return api.DeleteMe204Response{}, s.Account.DeleteAccount(ctx, getDriverID(ctx))
}

func (s *server) GetDriverPhoto(ctx context.Context, request api.GetDriverPhotoRequestObject) (api.GetDriverPhotoResponseObject, error) {
	// The operator has no driver ID and may read any photo.
	if driverID := getDriverID(ctx); driverID != uuid.Nil && driverID != request.ID {
		return nil, apperror.New(api.ErrorCodeNotFound, "driver not found")
	}
	image, err := s.Account.ReadPhoto(ctx, request.ID)
	return api.GetDriverPhoto200ImageJpegResponse{Body: bytes.NewReader(image), ContentLength: int64(len(image))}, err
}
