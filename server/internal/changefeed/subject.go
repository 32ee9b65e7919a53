package changefeed

import (
	"amptap/server/api"
	"amptap/server/internal/database"
)

// Subject holds the identifiers that an outbox item's payload names.
type Subject struct {
	CustomerID        *string `json:"customerId"`
	SiteID            *string `json:"siteId"`
	PmuSerial         *string `json:"pmuSerial"`
	PreviousPmuSerial *string `json:"previousPmuSerial"`
}

// QueueItemRecords queues the queries for the records of one outbox item. The
// result is filled when batch is sent.
//
// A site always comes with its customer, PMU and configuration. Other phones
// may have changed those too, and the app must not hold one without the rest.
func QueueItemRecords(batch database.Queuer, companyID, itemID string, subject Subject) *api.ChangedRecords {
	records := newEmptyRecords()
	if subject.SiteID == nil && subject.PmuSerial == nil {
		database.QueueRows(batch, &records.Customers, selectCustomers+` AND id = $2`, companyID, subject.CustomerID)
		return records
	}

	siteID, siteKey := `$2`, subject.SiteID
	if subject.SiteID == nil {
		// A write attempt names only a serial; its site is the one that has it.
		siteID = `(SELECT id FROM sites WHERE company_id = $1 AND status = 'active' AND pmu_serial = $2)`
		siteKey = subject.PmuSerial
	}
	fromSite := ` FROM sites WHERE company_id = $1 AND id = ` + siteID

	database.QueueRows(batch, &records.Sites, selectSites+` AND id = `+siteID, companyID, siteKey)
	database.QueueRows(batch, &records.Configurations, selectConfigurations+` AND site_id = `+siteID, companyID, siteKey)
	database.QueueRows(batch, &records.Customers, selectCustomers+` AND id = (SELECT customer_id`+fromSite+`)`,
		companyID, siteKey)
	database.QueueRows(batch, &records.Pmus, selectPmus+` AND serial = ANY (ARRAY[(SELECT pmu_serial`+fromSite+`), $3, $4])`,
		companyID, siteKey, subject.PmuSerial, subject.PreviousPmuSerial)
	database.QueueRows(batch, &records.ConfigChanges, selectConfigChanges+` AND id = $2`, companyID, itemID)
	database.QueueRows(batch, &records.Events, selectEvents+` AND id = $2`, companyID, itemID)
	return records
}

// newEmptyRecords avoids nil slices, which would marshal as null.
func newEmptyRecords() *api.ChangedRecords {
	return &api.ChangedRecords{
		Companies:      []api.Company{},
		Users:          []api.User{},
		Customers:      []api.Customer{},
		Sites:          []api.Site{},
		Pmus:           []api.Pmu{},
		Configurations: []api.Configuration{},
		ConfigChanges:  []api.ConfigChange{},
		Events:         []api.Event{},
	}
}
