package transport

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"akuhire/server/api"
	"akuhire/server/internal/apperror"
)

// GetSpec returns the OpenAPI document that is compiled into the binary.
var GetSpec = sync.OnceValue(func() *openapi3.T {
	spec, err := api.GetSpec()
	if err != nil {
		panic(fmt.Errorf("load embedded OpenAPI document: %w", err))
	}
	return spec
})

// WithFormats adds the string formats to a schema validation. The UUID pattern is the one that the
// app applies, so the server stores no ID that the app would reject to parse.
var WithFormats = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewRegexpFormatValidator(openapi3.FormatOfStringForUUIDOfRFC9562),
	"date":      openapi3.NewCallbackValidator(validateDate),
	"date-time": openapi3.NewCallbackValidator(validateTime),
})

func validateDate(text string) error {
	if _, err := time.Parse(time.DateOnly, text); err != nil {
		return errors.New("expected YYYY-MM-DD")
	}
	return nil
}

// validateTime accepts only a time that can be encoded again in UTC.
func validateTime(text string) error {
	var value time.Time
	if err := value.UnmarshalText([]byte(text)); err != nil {
		return errors.New("expected RFC 3339")
	}
	_, err := value.UTC().MarshalText()
	return err
}

func getSchema(name string) *openapi3.Schema {
	return GetSpec().Components.Schemas[name].Value
}

// DecodePayload validates a decoded JSON value against a component schema and converts it.
func DecodePayload[Payload any](schemaName string, value any) (Payload, error) {
	var payload Payload
	encoded, err := ValidateJSON(getSchema(schemaName), value)
	if err != nil {
		return payload, err
	}
	err = json.Unmarshal(encoded, &payload)
	return payload, err
}

// ValidateJSON returns the normalised encoding of a decoded JSON value, or an error that names the
// first invalid field.
func ValidateJSON(schema *openapi3.Schema, value any) ([]byte, error) {
	if _, isObject := value.(map[string]any); !isObject {
		return nil, apperror.New(api.ErrorCodeMalformedRequest, "the payload must be a JSON object")
	}
	value = normalizeJSON(schema, value)
	if err := schema.VisitJSON(value, WithFormats); err != nil {
		return nil, DescribeInvalidValue("", err)
	}
	// PostgreSQL cannot store a NUL character in text.
	if path := findNUL(value); path != nil {
		field := strings.Join(path, ".")
		return nil, apperror.NewForField(api.ErrorCodeInvalidValue, field, "%s: NUL characters are not allowed", field)
	}
	return json.Marshal(value)
}

// DescribeInvalidValue converts a validation error to a 422 error. An empty field is taken from
// the error's position in the JSON value.
func DescribeInvalidValue(field string, err error) error {
	code, reason := api.ErrorCodeInvalidValue, "value is missing or has the wrong type"
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field, reason = cmp.Or(field, strings.Join(schemaErr.JSONPointer(), ".")), schemaErr.Reason
		if schemaErr.Schema == getSchema("FareLkr") {
			code = api.ErrorCodeInvalidFare
			reason = fmt.Sprintf("value must be an integer from %g to %g", *schemaErr.Schema.Min, *schemaErr.Schema.Max)
		}
	}
	if field == "" {
		return apperror.New(code, "%s", reason)
	}
	return apperror.NewForField(code, field, "%s: %s", field, reason)
}

func normalizeJSON(schema *openapi3.Schema, value any) any {
	switch value := value.(type) {
	case map[string]any:
		normalizeObject(schema, value)
	case []any:
		// An array above its limit stays as it is, so that the schema rejects it before any item is checked.
		if schema.Items != nil && (schema.MaxItems == nil || uint64(len(value)) <= *schema.MaxItems) {
			return normalizeArray(schema.Items.Value, value)
		}
	}
	return value
}

// normalizeObject treats null as absent and removes the undeclared properties that schema allows.
// encoding/json ignores case, so an unvalidated "farelkr" would otherwise overwrite "fareLkr".
func normalizeObject(schema *openapi3.Schema, object map[string]any) {
	allowsUndeclared := schema.AdditionalProperties.Has == nil || *schema.AdditionalProperties.Has
	for name, value := range object {
		property, isDeclared := schema.Properties[name]
		switch {
		case isDeclared && value != nil:
			object[name] = normalizeJSON(property.Value, value)
		case isDeclared || allowsUndeclared:
			delete(object, name)
		}
	}
}

// normalizeArray also removes invalid pings, because the app discards a rejected batch as a whole.
func normalizeArray(itemSchema *openapi3.Schema, items []any) []any {
	for index, item := range items {
		items[index] = normalizeJSON(itemSchema, item)
	}
	if itemSchema != getSchema("Ping") {
		return items
	}
	return slices.DeleteFunc(items, func(item any) bool {
		return itemSchema.VisitJSON(item, WithFormats, openapi3.FailFast()) != nil
	})
}

// findNUL returns the path of a string that contains a NUL character, or nil if there is none.
func findNUL(value any) []string {
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) {
			return []string{}
		}
	case map[string]any:
		for name, item := range value {
			if path := findNUL(item); path != nil {
				return append([]string{name}, path...)
			}
		}
	case []any:
		for index, item := range value {
			if path := findNUL(item); path != nil {
				return append([]string{strconv.Itoa(index)}, path...)
			}
		}
	}
	return nil
}
