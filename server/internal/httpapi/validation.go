package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
	"akuhire/server/internal/transport"
)

const (
	jsonMediaType      = "application/json"
	multipartMediaType = "multipart/form-data"
)

// errIncompleteBody is no 400, after which the app would discard a queued command instead of retrying.
var errIncompleteBody = apperror.New(api.ErrorCodeServiceUnavailable, "the body did not arrive completely")

var parameterOptions = &openapi3filter.Options{SchemaValidationOptions: []openapi3.SchemaValidationOption{transport.WithFormats}}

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
		input := &openapi3filter.RequestValidationInput{Request: r, Options: parameterOptions}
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

// validateBody replaces a JSON body with its validated form.
func validateBody(operation *openapi3.Operation, w http.ResponseWriter, r *http.Request) error {
	schema := getBodySchema(operation, jsonMediaType)
	if schema == nil {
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
		return nil, errIncompleteBody
	}
	var value any
	err = json.Unmarshal(body, &value)
	if _, isOverflow := errors.AsType[*json.UnmarshalTypeError](err); isOverflow {
		// As a json.Number, a number beyond float64 invalidates only its own field or ping.
		decoder := json.NewDecoder(bytes.NewReader(body))
		decoder.UseNumber()
		err = decoder.Decode(&value)
	}
	if err != nil {
		return nil, apperror.New(api.ErrorCodeMalformedRequest, "the body is not valid JSON")
	}
	return value, nil
}
