package validation

import (
	"strings"
	"unicode/utf8"

	"amptap/server/api"
)

// checkRules applies the rules that the contract states only in prose to
// object, which is at path, and to the objects that the contract nests in it.
func checkRules(violations fieldErrors, path []string, object map[string]any) {
	checkText(violations, path, object)
	checkCoordinates(violations, path, object)
	checkPeakTimes(violations, path, object)
	for _, name := range []string{"payload", "settings", "reading"} {
		if child, ok := object[name].(map[string]any); ok {
			checkRules(violations, append(path, name), child)
		}
	}
}

// checkText refuses the strings that PostgreSQL cannot store.
func checkText(violations fieldErrors, path []string, object map[string]any) {
	for name, value := range object {
		if text, ok := value.(string); ok && (strings.ContainsRune(text, 0) || !utf8.ValidString(text)) {
			violations.add(append(path, name), "must be UTF-8 text without NUL")
		}
	}
}

func checkCoordinates(violations fieldErrors, path []string, object map[string]any) {
	lat, hasLat := object["lat"]
	lng, hasLng := object["lng"]
	if hasLat != hasLng || (lat == nil) != (lng == nil) {
		violations.add(append(path, "lat"), "must be set together with lng")
		violations.add(append(path, "lng"), "must be set together with lat")
	}
}

func checkPeakTimes(violations fieldErrors, path []string, object map[string]any) {
	if object["tariffMode"] != string(api.TariffModeTimeOfUse) {
		return
	}
	peakStart, hasStart := object["peakStart"].(string)
	peakEnd, hasEnd := object["peakEnd"].(string)
	if !hasStart {
		violations.add(append(path, "peakStart"), "is required when tariffMode is timeOfUse")
	}
	if !hasEnd {
		violations.add(append(path, "peakEnd"), "is required when tariffMode is timeOfUse")
	}
	if hasStart && hasEnd && peakStart == peakEnd {
		violations.add(append(path, "peakEnd"), "must differ from peakStart")
	}
}
