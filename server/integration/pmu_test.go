package integration

import (
	"crypto/rand"
	"testing"

	"amptap/server/api"
)

func TestUnconfirmedWriteAttemptMakesTheSitePendingDevice(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.applyItem(site.buildItem("recordPmuWriteAttempt"))

	assertFields(t, records.Pmus[0], object{"maxAttemptedDeviceVersion": 4})
	assertFields(t, records.Sites[0], object{"syncState": "pendingDevice"})
}

func TestWriteAttemptNeverLowersTheAttemptedVersion(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.applyItem(site.buildItem("recordPmuWriteAttempt", object{"attemptedDeviceVersion": 2}))

	assertFields(t, records.Pmus[0], object{"maxAttemptedDeviceVersion": 3})
}

func TestWriteAttemptBeforeTheSetupCountsAgainstTheNewSite(t *testing.T) {
	lead, serial := shared.createLead(t), rand.Text()
	lead.applyItem(siteFixture{serial: serial}.buildItem("recordPmuWriteAttempt", object{"attemptedDeviceVersion": 4}))

	lead.createSite(object{"pmuSerial": serial, "confirmedDeviceVersion": 3})

	assertFields(t, lead.fetchRecords().Sites[0], object{"syncState": "pendingDevice"})
}

func TestReplacementLeavesTheSettingsUnconfirmed(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.applyItem(site.buildItem("replacePmu"))

	assertFields(t, records.Configurations[0], object{"id": site.configurationID, "version": 3})
	assertFields(t, records.Sites[0], object{"syncState": "pendingDevice", "confirmedConfiguration": nil, "lastReadAt": nil})
}

func TestReplacementNamesBothSerialsInHistory(t *testing.T) {
	lead, site := createLeadWithSite(t)
	newSerial := rand.Text()

	records := lead.applyItem(site.buildItem("replacePmu", object{"pmuSerial": newSerial}))

	assertFields(t, records.Events[0], object{"type": "pmuReplaced", "previousPmuSerial": site.serial, "pmuSerial": newSerial})
}

func TestReplacementStoresTheReadingOnTheNewPmu(t *testing.T) {
	lead, site := createLeadWithSite(t)
	newSerial := rand.Text()

	records := lead.applyItem(site.buildItem("replacePmu",
		object{"pmuSerial": newSerial, "reading": buildReading(object{"firmware": "3.0.0"})}))

	pmusBySerial := map[string]api.Pmu{}
	for _, pmu := range records.Pmus {
		pmusBySerial[pmu.Serial] = pmu
	}
	assertFields(t, pmusBySerial[newSerial], object{"siteId": site.id, "firmware": "3.0.0"})
	assertFields(t, pmusBySerial[site.serial], object{"siteId": nil, "firmware": "2.4.1"})
}

func TestReplacementFreesThePreviousSerial(t *testing.T) {
	lead, site := createLeadWithSite(t)
	lead.applyItem(site.buildItem("replacePmu"))

	lead.sendItem(site.buildItem("createSite", object{"pmuSerial": site.serial})).requireStatus(200)
}

func TestReplacementRefusesASerialInUse(t *testing.T) {
	lead, site := createLeadWithSite(t)
	otherSite := lead.createSite()

	lead.sendItem(site.buildItem("replacePmu", object{"pmuSerial": otherSite.serial})).requireError(409, "serial_in_use")
}

func TestReplacementRefusesTheSameSerial(t *testing.T) {
	lead, site := createLeadWithSite(t)

	lead.sendItem(site.buildItem("replacePmu", object{"pmuSerial": site.serial})).requireFieldErrors("pmuSerial")
}

func TestWriteAttemptOnAReplacedPmuLeavesTheSiteSynced(t *testing.T) {
	lead, site := createLeadWithSite(t)
	newPmu := object{"pmuSerial": rand.Text()}
	lead.applyItem(site.buildItem("replacePmu", newPmu))
	lead.applyItem(site.buildItem("confirmConfiguration", newPmu))

	lead.applyItem(site.buildItem("recordPmuWriteAttempt", object{"attemptedDeviceVersion": 9}))

	assertFields(t, lead.fetchRecords().Sites[0], object{"syncState": "synced"})
}
