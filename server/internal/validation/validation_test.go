package validation

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/api"
)

type object = map[string]any

// buildItem returns a valid item of kind, with changes applied to its payload.
func buildItem(kind string, changes object) object {
	payload := map[string]object{
		"createCustomer": {"customerId": "customer-1", "name": "Harbour Foods", "address": "1 Quay Street"},
		"updateCustomer": {"customerId": "customer-1"},
		"createSite": {
			"siteId": "site-1", "customerId": "customer-1", "name": "Harbour Bakery", "address": "2 Quay Street",
			"pmuSerial": "PMU-7F21A9", "version": 1, "settings": buildSettings(nil),
		},
		"decommissionSite": {"siteId": "site-1"},
	}[kind]
	maps.Copy(payload, changes)
	return object{"id": "item-1", "kind": kind, "createdAt": "2025-03-01T09:00:00Z", "payload": payload}
}

func buildSettings(changes object) object {
	settings := object{
		"maxLoadAmps": 40, "gridLimitKw": 7.2, "backupReservePct": 20,
		"tariffMode": "timeOfUse", "peakStart": "17:00", "peakEnd": "21:00",
	}
	maps.Copy(settings, changes)
	return settings
}

func parseSite(t *testing.T, changes object) api.CreateSitePayload {
	t.Helper()
	item, err := ParseFields[api.OutboxItem](buildItem("createSite", changes))
	require.NoError(t, err)
	siteItem, err := item.AsCreateSiteItem()
	require.NoError(t, err)
	return siteItem.Payload
}

func listInvalidFields(t *testing.T, item object) []string {
	t.Helper()
	_, err := ParseFields[api.OutboxItem](item)
	var refusal *api.Error
	require.ErrorAs(t, err, &refusal)
	return slices.Sorted(maps.Keys(refusal.FieldErrors))
}

func TestInvalidPayloadFieldIsNamed(t *testing.T) {
	customerValues := map[string][]any{
		"customerId": {"", "a b", strings.Repeat("a", 65)},
		"name":       {nil, " ", "a\x00", strings.Repeat("a", 101)},
		"address":    {nil, "", strings.Repeat("a", 201)},
		"phone":      {"", "12", "call 555 0100", strings.Repeat("1", 41)},
		"email":      {"", "sam@firm", "sam okafor@firm.example", strings.Repeat("a", 250) + "@b.cd"},
		"notes":      {1, strings.Repeat("a", 2001)},
	}
	valuesByKind := map[string]map[string][]any{
		"createCustomer": customerValues,
		"updateCustomer": customerValues,
		"createSite": {
			"name":                   {"A", "  A  ", "   ", "\uFEFFA", strings.Repeat("a", 61), strings.Repeat("🔌", 61)},
			"pmuSerial":              {"", "PMU-É", "PMU\n1", strings.Repeat("A", 65)},
			"version":                {0, 1.5, "1", 2147483648},
			"confirmedDeviceVersion": {-1, 2147483648},
			"settings":               {nil, "flat"},
		},
		"decommissionSite": {"note": {strings.Repeat("a", 501)}},
	}
	for kind, valuesByField := range valuesByKind {
		for field, values := range valuesByField {
			for _, value := range values {
				t.Run(fmt.Sprintf("%s %s=%.20s", kind, field, fmt.Sprint(value)), func(t *testing.T) {
					assert.Equal(t, []string{field}, listInvalidFields(t, buildItem(kind, object{field: value})))
				})
			}
		}
	}
}

func TestInvalidItemFieldIsNamed(t *testing.T) {
	valuesByField := map[string][]any{
		"id":        {"", nil},
		"kind":      {"deleteSite", nil},
		"createdAt": {"yesterday", "2025-02-31T09:00:00Z", "0000-01-01T00:00:00Z", 0},
		"payload":   {nil, []any{}},
	}
	for field, values := range valuesByField {
		for _, value := range values {
			t.Run(fmt.Sprint(field, "=", value), func(t *testing.T) {
				item := buildItem("createCustomer", nil)
				item[field] = value

				assert.Equal(t, []string{field}, listInvalidFields(t, item))
			})
		}
	}
}

func TestCoordinatesMustBeAValidPair(t *testing.T) {
	for _, coordinates := range []object{{"lat": 1}, {"lng": nil}, {"lat": 1, "lng": nil}, {"lat": 90.1, "lng": -180.1}} {
		t.Run(fmt.Sprint(coordinates), func(t *testing.T) {
			assert.Equal(t, []string{"lat", "lng"}, listInvalidFields(t, buildItem("updateCustomer", coordinates)))
		})
	}
}

func TestLengthIsCountedAfterTrimming(t *testing.T) {
	name := strings.Repeat("🔌", 60)

	assert.Equal(t, name, parseSite(t, object{"name": " " + name + "\u00A0\n"}).Name)
}

func TestSerialIsTrimmedAndUpperCased(t *testing.T) {
	assert.Equal(t, "PMU-7F21A9", parseSite(t, object{"pmuSerial": " pmu-7f21a9 "}).PmuSerial)
}

func TestBodyMustBeOneJSONObject(t *testing.T) {
	for _, body := range []string{"", "null", "[]", `"text"`, `{"email":`, "{} {}"} {
		t.Run(body, func(t *testing.T) {
			_, err := ParseJSON[api.LoginRequest]([]byte(body))

			assert.EqualError(t, err, "the body must be a JSON object")
		})
	}
}

func TestErrorDoesNotQuoteThePassword(t *testing.T) {
	_, err := ParseJSON[api.LoginRequest]([]byte(`{"password": "correct horse", "extra": 1}`))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "correct horse")
}
