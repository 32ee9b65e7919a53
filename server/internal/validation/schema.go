package validation

import (
	"errors"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"amptap/server/api"
)

// fieldErrors holds the first message for each invalid field, by dotted path.
type fieldErrors map[string]string

func (f fieldErrors) add(path []string, message string) {
	// The app's forms know a payload's fields, not the item around them.
	field := strings.TrimPrefix(strings.Join(path, "."), "payload.")
	if _, exists := f[field]; !exists {
		f[field] = message
	}
}

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(checkDateTime)),
}

// IsID reports whether value has the form of a record id.
func IsID(value string) bool {
	violations := fieldErrors{}
	checkSchema(violations, nil, "Id", value)
	return len(violations) == 0
}

func checkSchema(violations fieldErrors, path []string, schemaName string, value any) {
	schema := api.Contract.Components.Schemas[schemaName].Value
	if err := schema.VisitJSON(value, schemaOptions...); err != nil {
		collectSchemaErrors(violations, path, err)
	}
}

// collectSchemaErrors flattens kin-openapi's tree of errors. It reads Reason,
// because Error prints the refused value, which may be a password.
func collectSchemaErrors(violations fieldErrors, path []string, err error) {
	switch err := err.(type) {
	case openapi3.MultiError:
		for _, child := range err {
			collectSchemaErrors(violations, path, child)
		}
	case *openapi3.SchemaError:
		switch err.SchemaField {
		case "oneOf", "allOf":
			collectSchemaErrors(violations, path, err.Origin)
		case "discriminator":
			violations.add(append(path, err.Schema.Discriminator.PropertyName), err.Reason)
		case "not": // Its Reason is empty.
			violations.add(slices.Concat(path, err.JSONPointer()), "is a reserved value")
		default:
			violations.add(slices.Concat(path, err.JSONPointer()), err.Reason)
		}
	case interface{ Unwrap() error }:
		collectSchemaErrors(violations, path, err.Unwrap())
	default:
		violations.add(path, "is invalid")
	}
}

// checkDateTime replaces kin-openapi's pattern, which accepts 31 February. The
// year must also stay positive in UTC, in which the server sends it back.
func checkDateTime(value string) error {
	var parsed time.Time
	if err := parsed.UnmarshalText([]byte(value)); err != nil || parsed.UTC().Year() < 1 {
		return errors.New("not an RFC 3339 time")
	}
	return nil
}
