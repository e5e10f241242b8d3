// Package transport holds what HTTP and Socket.IO share: input validation, the mapping of errors
// to statuses, and the log line and metric of a call.
package transport

import (
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/postgres"
)

// DescribeError returns the status and body for the client. Only the text of an apperror.Error
// reaches the body.
func DescribeError(err error) (int, api.Error) {
	appErr, isAppErr := errors.AsType[*apperror.Error](err)
	switch {
	case isAppErr:
	case postgres.IsUnavailable(err):
		appErr = apperror.New(api.ErrorCodeServiceUnavailable, "the service is temporarily unavailable")
	default:
		appErr = apperror.New(api.ErrorCodeInternalError, "internal server error")
	}
	return getStatus(appErr.Code), api.Error(*appErr)
}

func getStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeMalformedRequest:
		return http.StatusBadRequest
	case api.ErrorCodeUnauthorized:
		return http.StatusUnauthorized
	case api.ErrorCodeDriverBlocked, api.ErrorCodeDriverNotApproved, api.ErrorCodePassengerNotVerified,
		api.ErrorCodeAppUpdateRequired:
		return http.StatusForbidden
	case api.ErrorCodeNotFound:
		return http.StatusNotFound
	case api.ErrorCodeAlreadyRegistered, api.ErrorCodeDriverOffline, api.ErrorCodeTripActive,
		api.ErrorCodeRequestClosed, api.ErrorCodeBidExists, api.ErrorCodeBidLimitReached,
		api.ErrorCodeBidClosed, api.ErrorCodeBidAlreadyWon, api.ErrorCodeInvalidTransition,
		api.ErrorCodeIDConflict:
		return http.StatusConflict
	case api.ErrorCodePayloadTooLarge, api.ErrorCodePhotoTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeInvalidValue, api.ErrorCodeInvalidPhone, api.ErrorCodeLandlinePhone,
		api.ErrorCodeCodeIncorrect, api.ErrorCodeCodeExpired, api.ErrorCodeCodeAlreadyUsed, api.ErrorCodeCodeAttemptsExhausted,
		api.ErrorCodeInvalidName, api.ErrorCodeInvalidPlate, api.ErrorCodeInvalidPhoto,
		api.ErrorCodeInvalidFare, api.ErrorCodeLocationRequired, api.ErrorCodeTooFarFromPickup,
		api.ErrorCodeNoShowTooEarly, api.ErrorCodeNoRoadNearby, api.ErrorCodeNoRoute:
		return http.StatusUnprocessableEntity
	case api.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case api.ErrorCodeSmsUnavailable, api.ErrorCodeRoutingUnavailable, api.ErrorCodeServiceUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusInternalServerError
	}
}

// RecoverPanic, when deferred, stores a panic and its stack in *err.
func RecoverPanic(err *error) {
	if value := recover(); value != nil {
		*err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
	}
}
