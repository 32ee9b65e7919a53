package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

var contactDetails = object{
	"phone": "+44 (20) 7946-0000 x12", "email": "accounts@harbour.example", "lat": 51.5, "lng": -0.12, "notes": "Side gate",
}

func TestCreateCustomerStoresEveryField(t *testing.T) {
	lead := shared.createLead(t)

	customer := lead.createCustomer(contactDetails)

	assertFields(t, customer, mergeFields(contactDetails,
		object{"name": "Harbour Foods", "address": "1 Quay Street", "createdBy": lead.user.ID, "deletedAt": nil}))
}

func TestCreateCustomerRefusesAnIDInUse(t *testing.T) {
	lead, site := createLeadWithSite(t)

	lead.sendItem(site.buildItem("createCustomer", object{"customerId": site.customerID})).requireError(409, "id_in_use")
}

func TestUpdateCustomerChangesOnlyTheNamedFields(t *testing.T) {
	for _, change := range []object{
		{"name": "Harbour Foods Ltd"}, {"address": "9 Dock Road"},
		{"phone": "555 0100"}, {"email": "office@harbour.example"}, {"notes": "Ring twice"}, {"lat": 0, "lng": 0},
		{"phone": nil}, {"email": nil}, {"notes": nil}, {"lat": nil, "lng": nil},
	} {
		t.Run(encodeJSON(t, change), func(t *testing.T) {
			lead := shared.createLead(t)
			original := mergeFields(contactDetails, object{"name": "Harbour Foods", "address": "1 Quay Street"})
			subject := siteFixture{customerID: lead.createCustomer(original).ID}

			records := lead.applyItem(subject.buildItem("updateCustomer", change))

			assertFields(t, records.Customers[0], mergeFields(original, change))
		})
	}
}

func TestDeleteCustomerErasesEverythingButTheName(t *testing.T) {
	lead, site := createLeadWithSite(t)
	lead.applyItem(site.buildItem("updateCustomer", contactDetails))
	lead.applyItem(site.buildItem("decommissionSite"))

	customer := lead.applyItem(site.buildItem("deleteCustomer")).Customers[0]

	assert.NotNil(t, customer.DeletedAt)
	assertFields(t, customer, object{
		"name": "Harbour Foods", "address": "", "phone": nil, "email": nil, "lat": nil, "lng": nil, "notes": nil,
	})
}

func TestDeleteCustomerRefusesACustomerWithAnActiveSite(t *testing.T) {
	lead, site := createLeadWithSite(t)

	lead.sendItem(site.buildItem("deleteCustomer")).requireError(409, "customer_has_active_sites")
}

func TestDeleteCustomerSucceedsAfterItsSiteIsReassigned(t *testing.T) {
	lead, site := createLeadWithSite(t)
	lead.applyItem(site.buildItem("updateSite", object{"customerId": lead.createCustomer().ID}))

	lead.sendItem(site.buildItem("deleteCustomer")).requireStatus(200)
}

func TestDeletingADeletedCustomerChangesNothing(t *testing.T) {
	lead := shared.createLead(t)
	subject := siteFixture{customerID: lead.createCustomer().ID}
	firstRecords := lead.applyItem(subject.buildItem("deleteCustomer"))

	assert.Equal(t, firstRecords, lead.applyItem(subject.buildItem("deleteCustomer")))
}

func TestDeletedCustomerCannotBeUsed(t *testing.T) {
	for _, kind := range []string{"updateCustomer", "createSite", "updateSite"} {
		t.Run(kind, func(t *testing.T) {
			lead, site := createLeadWithSite(t)
			deletedCustomer := object{"customerId": lead.createCustomer().ID}
			lead.applyItem(site.buildItem("deleteCustomer", deletedCustomer))

			lead.sendItem(site.buildItem(kind, deletedCustomer)).requireError(409, "customer_deleted")
		})
	}
}

func TestDeleteCustomerAndCreateSiteAtOnceLeaveOneWinner(t *testing.T) {
	lead := shared.createLead(t)
	subject := siteFixture{customerID: lead.createCustomer().ID}

	statuses := lead.raceRequests(
		func() response { return lead.sendItem(subject.buildItem("deleteCustomer")) },
		func() response { return lead.sendItem(subject.buildItem("createSite")) })

	assert.Equal(t, []int{200, 409}, statuses)
}
