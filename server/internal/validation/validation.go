// Package validation turns untrusted input into the API's request types. Ranges
// and lengths come from the OpenAPI contract; this package adds the rules that
// a schema cannot express.
package validation

import (
	"encoding/json"
	"fmt"
	"reflect"

	"amptap/server/api"
)

// ParseJSON normalises and validates a request body. See ParseFields.
func ParseJSON[Request any](body []byte) (request Request, err error) {
	var fields map[string]any
	if err := json.Unmarshal(body, &fields); err != nil || fields == nil {
		return request, api.NewError(api.ErrorCodeInvalidRequest, "the body must be a JSON object")
	}
	return ParseFields[Request](fields)
}

// ParseFields normalises fields in place, validates them and converts them to
// Request, a generated type that has the name of its schema.
func ParseFields[Request any](fields map[string]any) (request Request, err error) {
	schemaName := reflect.TypeFor[Request]().Name()
	violations := fieldErrors{}
	normalizeObject(fields)
	checkSchema(violations, nil, schemaName, fields)
	checkRules(violations, nil, fields)
	if len(violations) > 0 {
		return request, api.NewValidationError(violations)
	}

	normalizedJSON, err := json.Marshal(fields)
	if err != nil {
		return request, fmt.Errorf("encode %s: %w", schemaName, err)
	}
	if err := json.Unmarshal(normalizedJSON, &request); err != nil {
		return request, fmt.Errorf("decode %s: %w", schemaName, err)
	}
	return request, nil
}

// ParseName trims and validates a name that is not part of a request.
func ParseName(name string) (string, error) {
	name = trimSpace(name)
	violations := fieldErrors{}
	checkSchema(violations, []string{"name"}, "Name", name)
	if len(violations) > 0 {
		return "", api.NewValidationError(violations)
	}
	return name, nil
}
