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

	// A write attempt names only a serial ($3); its site is the one that has it.
	const (
		siteID     = `COALESCE($2, (SELECT id FROM sites WHERE company_id = $1 AND status = 'active' AND pmu_serial = $3))`
		customerID = `(SELECT customer_id FROM sites WHERE company_id = $1 AND id = ` + siteID + `)`
		siteSerial = `(SELECT pmu_serial FROM sites WHERE company_id = $1 AND id = $2)`
	)
	siteArgs := []any{companyID, subject.SiteID, subject.PmuSerial}
	database.QueueRows(batch, &records.Sites, selectSites+` AND id = `+siteID, siteArgs...)
	database.QueueRows(batch, &records.Configurations, selectConfigurations+` AND site_id = `+siteID, siteArgs...)
	database.QueueRows(batch, &records.Customers, selectCustomers+` AND id = `+customerID, siteArgs...)
	database.QueueRows(batch, &records.Pmus, selectPmus+` AND serial = ANY (ARRAY[$3, $4, `+siteSerial+`])`,
		companyID, subject.SiteID, subject.PmuSerial, subject.PreviousPmuSerial)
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
