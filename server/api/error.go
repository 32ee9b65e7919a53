package api

import (
	"fmt"
	"maps"
	"slices"
)

// NewError returns a refusal that the HTTP layer sends to the client as it is.
func NewError(code ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewValidationError returns a refusal with a message for each invalid field.
func NewValidationError(fieldErrors map[string]string) *Error {
	return &Error{
		Code:        ErrorCodeValidationFailed,
		Message:     "the request has invalid fields",
		FieldErrors: fieldErrors,
	}
}

// NewFieldError returns a validation error for one field.
func NewFieldError(field, message string) *Error {
	return NewValidationError(map[string]string{field: message})
}

func (e *Error) Error() string {
	text := e.Message
	for _, field := range slices.Sorted(maps.Keys(e.FieldErrors)) {
		text += fmt.Sprintf("; %s: %s", field, e.FieldErrors[field])
	}
	return text
}
