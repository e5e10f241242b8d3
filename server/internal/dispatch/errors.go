package dispatch

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

func newNotFoundError(entity string, id uuid.UUID) error {
	return apperror.New(api.ErrorCodeNotFound, "%s %s not found", entity, id)
}

// wrapLookupError converts the error of a query by ID. A missing row becomes not_found.
func wrapLookupError(err error, entity string, id uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return newNotFoundError(entity, id)
	}
	return fmt.Errorf("get %s %s: %w", entity, id, err)
}

func newActiveTripError() error {
	return apperror.New(api.ErrorCodeTripActive, "driver has an active trip")
}

func newBlankFieldError(field string) error {
	return apperror.NewForField(api.ErrorCodeInvalidValue, field, "%s must not be blank", field)
}
