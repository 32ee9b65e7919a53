package integration

import (
	"crypto/rand"
	"encoding/json"
	"maps"
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/api"
)

// omitted, as an override's value, leaves the field out.
var omitted = &struct{}{}

func mergeFields(base object, overrides ...object) object {
	merged := maps.Clone(base)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	maps.DeleteFunc(merged, func(_ string, value any) bool { return value == omitted })
	return merged
}

func buildSettings(overrides ...object) object {
	return mergeFields(object{"maxLoadAmps": 32, "gridLimitKw": 7.2, "tariffMode": "flat", "backupReservePct": 20}, overrides...)
}

func buildReading(overrides ...object) object {
	return mergeFields(object{"model": "P200", "firmware": "2.4.1", "status": "ok", "reportedDeviceVersion": 3}, overrides...)
}

// siteFixture names a site that is at version 3, confirmed as device version 3.
type siteFixture struct {
	id              string
	customerID      string
	serial          string
	configurationID string
}

// buildPayloads returns a payload of every kind that refers to the site. The
// two create kinds make new records; createSite uses the site's customer.
func (s siteFixture) buildPayloads() map[string]object {
	return map[string]object{
		"createCustomer": {"customerId": rand.Text(), "name": "Harbour Foods", "address": "1 Quay Street"},
		"updateCustomer": {"customerId": s.customerID},
		"deleteCustomer": {"customerId": s.customerID},
		"createSite": {
			"siteId": rand.Text(), "customerId": s.customerID, "name": "Harbour Bakery", "address": "2 Quay Street",
			"pmuSerial": rand.Text(), "reading": buildReading(),
			"version": 3, "settings": buildSettings(), "confirmedDeviceVersion": 3,
		},
		"updateSite":       {"siteId": s.id},
		"decommissionSite": {"siteId": s.id},
		"replacePmu":       {"siteId": s.id, "previousPmuSerial": s.serial, "pmuSerial": rand.Text()},
		"saveConfiguration": {
			"siteId": s.id, "pmuSerial": s.serial, "fromVersion": 3, "baseConfigurationId": s.configurationID,
			"settings": buildSettings(object{"maxLoadAmps": 40}),
		},
		"confirmConfiguration": {
			"siteId": s.id, "pmuSerial": s.serial, "baseConfigurationId": s.configurationID, "confirmedDeviceVersion": 4,
		},
		"recordPmuWriteAttempt": {"pmuSerial": s.serial, "attemptedDeviceVersion": 4},
		"recordReading":         {"siteId": s.id, "pmuSerial": s.serial, "reading": buildReading(), "expectedDeviceVersion": 3},
		"recordSyncFailure":     {"siteId": s.id, "note": "Could not reach the server"},
	}
}

// buildItem returns a new outbox item, with overrides applied to its payload.
func (s siteFixture) buildItem(kind string, overrides ...object) object {
	payload := mergeFields(s.buildPayloads()[kind], overrides...)
	return object{"id": rand.Text(), "kind": kind, "createdAt": "2025-03-01T09:00:00.000Z", "payload": payload}
}

// listOutboxKinds reads the kinds from the contract, so tables cover new ones.
func listOutboxKinds() []string {
	return slices.Sorted(maps.Keys(api.Contract.Components.Schemas["OutboxItem"].Value.Discriminator.Mapping))
}

// createLeadWithSite creates a company that has one customer and one site.
func createLeadWithSite(t testing.TB) (client, siteFixture) {
	t.Helper()
	lead := shared.createLead(t)
	return lead, lead.createSite()
}

func (c client) createCustomer(overrides ...object) api.Customer {
	c.t.Helper()
	return c.applyItem(siteFixture{}.buildItem("createCustomer", overrides...)).Customers[0]
}

func (c client) createSite(overrides ...object) siteFixture {
	c.t.Helper()
	customerID := c.createCustomer().ID
	records := c.applyItem(siteFixture{customerID: customerID}.buildItem("createSite", overrides...))
	site := records.Sites[0]
	return siteFixture{id: site.ID, customerID: customerID, serial: site.PmuSerial, configurationID: records.Configurations[0].ID}
}

func (c client) sendItem(item object) response {
	c.t.Helper()
	return c.post("/outbox", item)
}

// applyItem requires that item is accepted, and returns its records.
func (c client) applyItem(item object) api.ChangedRecords {
	c.t.Helper()
	acknowledgement := decodeBody[api.Acknowledgement](c.sendItem(item))
	require.Equal(c.t, item["id"], acknowledgement.ID)
	return acknowledgement.ChangedRecords
}

func (c client) fetchPage(cursor string) api.SyncPage {
	c.t.Helper()
	return decodeBody[api.SyncPage](c.get("/sync?since=" + url.QueryEscape(cursor)))
}

// fetchRecords returns all records of a company that fits on one page.
func (c client) fetchRecords() api.ChangedRecords {
	c.t.Helper()
	page := decodeBody[api.SyncPage](c.get("/sync"))
	require.False(c.t, page.HasMore)
	return page.ChangedRecords
}

// assertFields compares the named fields of a record in their JSON form.
func assertFields(t testing.TB, record any, expectedFields object) {
	t.Helper()
	var actualFields object
	require.NoError(t, json.Unmarshal([]byte(encodeJSON(t, record)), &actualFields))
	maps.DeleteFunc(actualFields, func(name string, _ any) bool {
		_, isExpected := expectedFields[name]
		return !isExpected
	})
	assert.JSONEq(t, encodeJSON(t, mergeFields(expectedFields)), encodeJSON(t, actualFields))
}
