package validation

import (
	"strings"
	"unicode"

	"amptap/server/api"
)

// normalizeObject gives input as people type it the form of clean input.
func normalizeObject(object map[string]any) {
	for name, value := range object {
		switch value := value.(type) {
		case string:
			object[name] = normalizeString(name, value)
		case map[string]any:
			normalizeObject(value)
		}
	}
	if object["tariffMode"] == string(api.TariffModeFlat) {
		delete(object, "peakStart")
		delete(object, "peakEnd")
	}
}

func normalizeString(fieldName, value string) string {
	switch fieldName {
	case "password":
		return value
	case "email":
		return strings.ToLower(trimSpace(value))
	case "pmuSerial", "previousPmuSerial":
		return strings.ToUpper(trimSpace(value))
	default:
		return trimSpace(value)
	}
}

// trimSpace matches JavaScript's trim, so that the app and the server count
// the same length: unlike Go's, it removes U+FEFF and keeps U+0085.
func trimSpace(value string) string {
	return strings.TrimFunc(value, func(character rune) bool {
		return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
	})
}
