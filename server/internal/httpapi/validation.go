package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/photo"
	"akuhire/server/internal/transport"
)

const (
	jsonMediaType      = "application/json"
	multipartMediaType = "multipart/form-data"
	maxFormBytes       = photo.MaxBytes + transport.MaxMessageBytes
	// maxFormMemoryBytes sends a larger photo to a temporary file while it uploads.
	maxFormMemoryBytes = 1 << 20
)

func validateParameters(operation *openapi3.Operation, r *http.Request) error {
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			// Every path parameter is the ID of a record.
			if uuid.Validate(r.PathValue(parameter.Name)) != nil {
				return apperror.New(api.ErrorCodeNotFound, "the %s in the path is not a UUID", parameter.Name)
			}
			continue
		}
		input := &openapi3filter.RequestValidationInput{Request: r}
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter); err != nil {
			return transport.DescribeInvalidValue(parameter.Name, err)
		}
	}
	return nil
}

// getBodySchema returns nil if operation takes no body of mediaType.
func getBodySchema(operation *openapi3.Operation, mediaType string) *openapi3.Schema {
	if operation.RequestBody == nil || operation.RequestBody.Value.Content[mediaType] == nil {
		return nil
	}
	return operation.RequestBody.Value.Content[mediaType].Schema.Value
}

// validateBody replaces a JSON body with its validated form. A multipart body is only limited in
// size here; the account service validates its fields.
func validateBody(operation *openapi3.Operation, w http.ResponseWriter, r *http.Request) error {
	schema := getBodySchema(operation, jsonMediaType)
	if schema == nil {
		r.Body = http.MaxBytesReader(w, r.Body, maxFormBytes)
		return nil
	}
	value, err := readJSON(http.MaxBytesReader(w, r.Body, transport.MaxMessageBytes))
	if err != nil {
		return err
	}
	body, err := transport.ValidateJSON(schema, value)
	r.Body = io.NopCloser(bytes.NewReader(body))
	return err
}

func readJSON(reader io.Reader) (any, error) {
	body, err := io.ReadAll(reader)
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, apperror.New(api.ErrorCodePayloadTooLarge, "the body exceeds %d bytes", sizeErr.Limit)
	}
	if err != nil {
		// The app discards a queued command after a 400, but an interrupted upload must be retried.
		return nil, apperror.New(api.ErrorCodeServiceUnavailable, "the body did not arrive completely")
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return nil, apperror.New(api.ErrorCodeMalformedRequest, "the body is not valid JSON")
	}
	return value, nil
}

// readForm decodes a multipart body into form. The caller runs removeFiles after using form.
func readForm(reader *multipart.Reader, form any) (removeFiles func(), err error) {
	parts, err := reader.ReadForm(maxFormMemoryBytes)
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, apperror.NewForField(api.ErrorCodePhotoTooLarge, "photo", "photo exceeds %d bytes", photo.MaxBytes)
	}
	if err != nil {
		return nil, apperror.New(api.ErrorCodeMalformedRequest, "the body is not valid multipart/form-data")
	}
	removeFiles = func() { _ = parts.RemoveAll() }
	if err := runtime.BindForm(form, parts.Value, parts.File, nil); err != nil {
		removeFiles()
		return nil, apperror.New(api.ErrorCodeMalformedRequest, "the form's fields do not fit the operation")
	}
	return removeFiles, nil
}
