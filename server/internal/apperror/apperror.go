// Package apperror defines the one error type whose content may be sent to a client.
package apperror

import (
	"errors"
	"fmt"

	"akuhire/server/api"
)

// Error is an error with a code from the API contract.
type Error api.Error

// New returns an Error with a formatted message. The message is sent to the client.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewForField returns an Error that names the invalid input field.
func NewForField(code api.ErrorCode, field, format string, args ...any) *Error {
	err := New(code, format, args...)
	err.Field = &field
	return err
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// GetCode returns the code of the Error in err's chain, or "" if the chain has none.
func GetCode(err error) api.ErrorCode {
	if appErr, ok := errors.AsType[*Error](err); ok {
		return appErr.Code
	}
	return ""
}
