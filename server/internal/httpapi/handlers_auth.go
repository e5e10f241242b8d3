package httpapi

import (
	"context"

	"akuhire/server/api"
)

func (s *server) SendCode(ctx context.Context, request api.SendCodeRequestObject) (api.SendCodeResponseObject, error) {
	sentCode, err := s.Auth.SendCode(ctx, *request.Body, getRequestState(ctx).clientAddress)
	return api.SendCode200JSONResponse(sentCode), err
}

func (s *server) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	session, err := s.Account.SignIn(ctx, *request.Body)
	return api.VerifyCode200JSONResponse(session), err
}

func (s *server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, s.Account.SignOut(ctx, getDriverID(ctx))
}
