package integration

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRepeatedItemChangesNothing(t *testing.T) {
	for _, kind := range listOutboxKinds() {
		t.Run(kind, func(t *testing.T) {
			lead, site := createLeadWithSite(t)
			site.customerID = lead.createCustomer().ID // one that can be deleted
			item := site.buildItem(kind)
			firstRecords := lead.applyItem(item)
			pageBefore := lead.fetchPage("")

			repeatedRecords := lead.applyItem(item)

			assert.Equal(t, firstRecords, repeatedRecords)
			assert.Equal(t, pageBefore, lead.fetchPage(""))
		})
	}
}

func TestRepeatedItemReturnsItsRecordsAsTheyNowStand(t *testing.T) {
	lead, site := createLeadWithSite(t)
	firstRename := site.buildItem("updateSite", object{"name": "First name"})
	lead.applyItem(firstRename)
	lead.applyItem(site.buildItem("updateSite", object{"name": "Second name"}))

	assert.Equal(t, "Second name", lead.applyItem(firstRename).Sites[0].Name)
}

func TestItemSentTwiceAtOnceIsAppliedOnce(t *testing.T) {
	lead, site := createLeadWithSite(t)
	item := site.buildItem("saveConfiguration")
	sendItem := func() response { return lead.sendItem(item) }

	statuses := lead.raceRequests(sendItem, sendItem)

	assert.Equal(t, []int{200, 200}, statuses)
	assert.Equal(t, 4, lead.fetchRecords().Configurations[0].Version)
}

func TestItemIDOfAnotherKindIsRefused(t *testing.T) {
	lead, site := createLeadWithSite(t)
	item := mergeFields(site.buildItem("decommissionSite"), object{"id": site.configurationID})

	lead.sendItem(item).requireError(409, "id_in_use")
}

func TestRefusedItemChangesNothing(t *testing.T) {
	_, otherSite := createLeadWithSite(t)
	lead, site := createLeadWithSite(t)
	pageBefore := lead.fetchPage("")

	lead.sendItem(site.buildItem("createSite", object{"pmuSerial": otherSite.serial})).requireStatus(409)

	assert.Equal(t, pageBefore, lead.fetchPage(""))
}

func TestRefusedItemCanBeSentAgain(t *testing.T) {
	lead, site := createLeadWithSite(t)
	item := site.buildItem("deleteCustomer")
	lead.sendItem(item).requireStatus(409)
	lead.applyItem(site.buildItem("decommissionSite"))

	assert.NotNil(t, lead.applyItem(item).Customers[0].DeletedAt)
}

func TestHistoryShowsTheItemsTimeInUTC(t *testing.T) {
	lead, site := createLeadWithSite(t)
	item := mergeFields(site.buildItem("recordReading"), object{"createdAt": "2025-06-01T12:30:00.5+02:00"})

	assert.Contains(t, lead.sendItem(item).body, `"at":"2025-06-01T10:30:00.500000Z"`)
}

func TestFutureItemTimeIsCappedAtTheServersTime(t *testing.T) {
	lead, site := createLeadWithSite(t)
	item := mergeFields(site.buildItem("recordReading"), object{"createdAt": "2999-01-01T00:00:00Z"})

	event := lead.applyItem(item).Events[0]

	assert.Equal(t, event.UpdatedAt, event.At)
}

func TestInvalidItemNamesEveryInvalidField(t *testing.T) {
	lead, site := createLeadWithSite(t)
	item := site.buildItem("createSite", object{"name": "A", "settings": buildSettings(object{"gridLimitKw": 7.25})})

	lead.sendItem(item).requireFieldErrors("name", "settings.gridLimitKw")
}

func TestIDThatNamesAPropertyOfObjectPrototypeIsRefused(t *testing.T) {
	propertyNames := []string{
		"__defineGetter__", "__defineSetter__", "__lookupGetter__", "__lookupSetter__", "__proto__", "constructor",
		"hasOwnProperty", "isPrototypeOf", "propertyIsEnumerable", "toLocaleString", "toString", "valueOf",
	}
	for _, id := range propertyNames {
		t.Run(id, func(t *testing.T) {
			item := mergeFields(siteFixture{}.buildItem("createCustomer", object{"customerId": id}), object{"id": id})

			shared.createLead(t).sendItem(item).requireFieldErrors("customerId", "id")
		})
	}
}

func TestMalformedItemIsABadRequest(t *testing.T) {
	shared.createLead(t).sendText("POST", "/outbox", `{"id":`).requireError(400, "invalid_request")
}

func TestOversizedItemIsRefused(t *testing.T) {
	item := siteFixture{}.buildItem("createCustomer", object{"notes": strings.Repeat("a", 64<<10)})

	shared.createLead(t).sendItem(item).requireError(413, "payload_too_large")
}

func TestTextIsStoredAsTyped(t *testing.T) {
	for _, name := range []string{"<b>O'Neil & Sons</b>", "Flat 7\nRear", `'); DROP TABLE sites; --`, strings.Repeat("🔌", 60)} {
		t.Run(name, func(t *testing.T) {
			lead := shared.createLead(t)

			lead.createSite(object{"name": name})

			assert.Equal(t, name, lead.fetchRecords().Sites[0].Name)
		})
	}
}
