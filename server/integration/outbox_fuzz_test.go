package integration

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"amptap/server/api"
)

// FuzzOutbox sends each input against an unchanged site. Placeholders stand for
// that site's identifiers, so that mutated items get past the lookups.
func FuzzOutbox(f *testing.F) {
	placeholders := siteFixture{id: "$site", customerID: "$customer", serial: "$serial", configurationID: "$configuration"}
	for _, kind := range listOutboxKinds() {
		f.Add(encodeJSON(f, placeholders.buildItem(kind)))
	}
	for _, item := range []object{
		placeholders.buildItem("updateCustomer", contactDetails),
		placeholders.buildItem("updateCustomer", object{"name": "a\x00b", "lat": nil}),
		placeholders.buildItem("updateSite", object{"lat": 5e-324, "lng": -180}),
		placeholders.buildItem("createSite", object{"version": 2147483647, "confirmedDeviceVersion": 2147483647}),
		placeholders.buildItem("saveConfiguration", object{"fromVersion": 2147483647}),
		placeholders.buildItem("saveConfiguration", object{"settings": buildSettings(object{"tariffMode": "timeOfUse"})}),
		placeholders.buildItem("saveConfiguration", object{"settings": buildSettings(object{"tariffMode": object{}})}),
		placeholders.buildItem("saveConfiguration", object{
			"settings": buildSettings(object{"tariffMode": "timeOfUse", "peakStart": "22:00", "peakEnd": "06:00"}),
		}),
		mergeFields(placeholders.buildItem("recordReading"), object{"createdAt": "0000-01-01T00:00:00+23:59"}),
		mergeFields(placeholders.buildItem("recordReading"), object{"createdAt": "9999-12-31T23:59:59-23:59"}),
		mergeFields(placeholders.buildItem("recordReading"), object{"payload": nil}),
	} {
		f.Add(encodeJSON(f, item))
	}
	for _, body := range []string{
		"", "null", "[]", "{}", `{"kind": 1}`, `{"id": 1e999}`, "{\"id\": \"\xff\\ud800\"}", strings.Repeat(`{"payload":`, 2000),
	} {
		f.Add(body)
	}

	lead, site := createLeadWithSite(f)
	f.Fuzz(func(t *testing.T, body string) {
		lead.t = t
		body = strings.NewReplacer(
			placeholders.id, site.id, placeholders.customerID, site.customerID,
			placeholders.serial, site.serial, placeholders.configurationID, site.configurationID,
		).Replace(body)

		result := lead.sendText("POST", "/outbox", body)

		assert.Less(t, result.status, 500, result.body)
		if result.status == 200 {
			site = lead.createSite()
		}
	})
}

// Byte mutations rarely keep JSON valid, so this replaces whole values instead.
func TestNoValueOfAnyPayloadFieldCausesAServerError(t *testing.T) {
	values := []any{omitted, nil, true, "", " ", "\x00", 0, -1, 0.5, 2147483647, 2147483648, 1e300, []any{}, object{}}
	for _, kind := range listOutboxKinds() {
		t.Run(kind, func(t *testing.T) {
			lead, site := createLeadWithSite(t)
			schemaName := strings.ToUpper(kind[:1]) + kind[1:] + "Payload"
			for field := range api.Contract.Components.Schemas[schemaName].Value.Properties {
				for _, value := range values {
					result := lead.sendItem(site.buildItem(kind, object{field: value}))

					assert.Less(t, result.status, 500, "%s = %#v", field, value)
					if result.status == 200 {
						site = lead.createSite() // The item may have changed the base.
					}
				}
			}
		})
	}
}
