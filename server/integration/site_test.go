package integration

import (
	"crypto/rand"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCreateSiteWithAConfirmedWriteIsSynced(t *testing.T) {
	lead, site := createLeadWithSite(t)

	assertFields(t, lead.fetchRecords().Sites[0], object{
		"name": "Harbour Bakery", "address": "2 Quay Street", "status": "active", "syncState": "synced",
		"installedAt": "2025-03-01T09:00:00.000000Z", "lastReadAt": "2025-03-01T09:00:00.000000Z",
		"confirmedConfiguration": object{"id": site.configurationID, "deviceVersion": 3, "settings": buildSettings()},
	})
}

func TestCreateSiteWithoutTheDeviceIsPendingDevice(t *testing.T) {
	lead := shared.createLead(t)

	lead.createSite(object{"version": 1, "reading": omitted, "confirmedDeviceVersion": omitted})

	assertFields(t, lead.fetchRecords().Sites[0],
		object{"syncState": "pendingDevice", "confirmedConfiguration": nil, "lastReadAt": nil})
}

func TestCreateSiteRecordsThePmu(t *testing.T) {
	lead, site := createLeadWithSite(t)

	assertFields(t, lead.fetchRecords().Pmus[0], object{
		"serial": site.serial, "siteId": site.id,
		"model": "P200", "firmware": "2.4.1", "lastStatus": "ok", "maxAttemptedDeviceVersion": 3,
	})
}

func TestCreateSiteWritesItsHistoryUnderOneID(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.fetchRecords()

	assertFields(t, records.ConfigChanges[0], object{
		"id": site.configurationID, "userId": lead.user.ID,
		"fromVersion": 0, "toVersion": 3, "settings": buildSettings(), "appliedToDevice": true,
	})
	assertFields(t, records.Events[0], object{
		"id": site.configurationID, "userId": lead.user.ID, "type": "created", "pmuSerial": site.serial, "deviceVersion": 3,
	})
}

func TestCreateSiteRefusesAnIDInUse(t *testing.T) {
	lead, site := createLeadWithSite(t)

	lead.sendItem(site.buildItem("createSite", object{"siteId": site.id})).requireError(409, "id_in_use")
}

func TestCreateSiteRefusesAnActiveSerialHoweverItIsTyped(t *testing.T) {
	lead, site := createLeadWithSite(t)
	typedSerial := " " + strings.ToLower(site.serial) + " "

	lead.sendItem(site.buildItem("createSite", object{"pmuSerial": typedSerial})).requireError(409, "serial_in_use")
}

func TestSerialInUseRevealsNothingOfAnotherCompany(t *testing.T) {
	_, otherSite := createLeadWithSite(t)
	lead, site := createLeadWithSite(t)

	refused := lead.sendItem(site.buildItem("createSite", object{"pmuSerial": otherSite.serial})).requireStatus(409)

	assert.JSONEq(t, `{"code": "serial_in_use", "message": "pmuSerial is on an active site"}`, refused.body)
}

func TestCompaniesSettingUpOneSerialAtOnceLeaveOneWinner(t *testing.T) {
	sameSerial := object{"pmuSerial": rand.Text()}
	var requests []func() response
	for range 4 {
		lead, site := createLeadWithSite(t)
		requests = append(requests, func() response { return lead.sendItem(site.buildItem("createSite", sameSerial)) })
	}

	assert.Equal(t, []int{200, 409, 409, 409}, sendConcurrently(requests...))
}

func TestUpdateSiteChangesOnlyTheNamedFields(t *testing.T) {
	for _, change := range []object{{"name": "Flat 8"}, {"address": "9 Dock Road"}, {"lat": 0, "lng": 0}, {"lat": nil, "lng": nil}} {
		t.Run(encodeJSON(t, change), func(t *testing.T) {
			lead := shared.createLead(t)
			original := object{"name": "Flat 7", "address": "2 Quay Street", "lat": 51.5, "lng": -0.12}
			site := lead.createSite(original)

			records := lead.applyItem(site.buildItem("updateSite", change))

			assertFields(t, records.Sites[0], mergeFields(original, change))
		})
	}
}

func TestDecommissionMakesASiteAPastOne(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.applyItem(site.buildItem("decommissionSite", object{"note": "Building sold"}))

	assertFields(t, records.Sites[0], object{"status": "decommissioned", "decommissionedAt": "2025-03-01T09:00:00.000000Z"})
	assertFields(t, records.Pmus[0], object{"siteId": nil})
	assertFields(t, records.Events[0], object{"type": "decommissioned", "note": "Building sold"})
}

func TestDecommissionFreesTheSerial(t *testing.T) {
	lead, site := createLeadWithSite(t)
	lead.applyItem(site.buildItem("decommissionSite"))

	records := lead.applyItem(site.buildItem("createSite", object{"siteId": "second", "pmuSerial": site.serial}))

	assertFields(t, records.Pmus[0], object{"siteId": "second"})
}

func TestPastSiteIsNeverPendingDevice(t *testing.T) {
	lead, site := createLeadWithSite(t)
	lead.applyItem(site.buildItem("saveConfiguration"))

	records := lead.applyItem(site.buildItem("decommissionSite"))

	assertFields(t, records.Sites[0], object{"syncState": "synced"})
}

func TestPastSiteCannotBeChanged(t *testing.T) {
	for _, kind := range []string{"updateSite", "decommissionSite", "replacePmu", "saveConfiguration", "confirmConfiguration"} {
		t.Run(kind, func(t *testing.T) {
			lead, site := createLeadWithSite(t)
			lead.applyItem(site.buildItem("decommissionSite"))

			lead.sendItem(site.buildItem(kind)).requireError(409, "site_decommissioned")
		})
	}
}

func TestSyncFailureIsAHistoryEntry(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.applyItem(site.buildItem("recordSyncFailure"))

	assertFields(t, records.Events[0], object{"type": "syncFailed", "note": "Could not reach the server"})
}
