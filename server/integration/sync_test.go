package integration

import (
	"crypto/rand"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/api"
)

func TestFirstPageOfANewCompanyHasTheCompanyAndItsLead(t *testing.T) {
	lead := shared.createLead(t)

	records := lead.fetchRecords()

	assertFields(t, records.Companies[0], object{"id": lead.user.CompanyID, "name": "Northside Electrical"})
	assert.Equal(t, []api.User{lead.user}, records.Users)
}

func TestPageWithNothingNewIsEmptyAndKeepsTheCursor(t *testing.T) {
	lead, _ := createLeadWithSite(t)
	cursor := lead.fetchPage("").Cursor

	page := lead.get("/sync?since=" + cursor)

	assert.JSONEq(t, `{"cursor": "`+cursor+`", "hasMore": false, "changedRecords": {
		"companies": [], "users": [], "customers": [], "sites": [], "pmus": [],
		"configurations": [], "configChanges": [], "events": []
	}}`, page.body)
}

// indexRecords merges pages as the app does: a later record replaces an earlier.
func indexRecords(pages ...api.ChangedRecords) map[string]any {
	recordsByKey := map[string]any{}
	for _, page := range pages {
		for _, customer := range page.Customers {
			recordsByKey["customer "+customer.ID] = customer
		}
		for _, site := range page.Sites {
			recordsByKey["site "+site.ID] = site
		}
		for _, pmu := range page.Pmus {
			recordsByKey["pmu "+pmu.Serial] = pmu
		}
		for _, configuration := range page.Configurations {
			recordsByKey["configuration "+configuration.SiteID] = configuration
		}
		for _, change := range page.ConfigChanges {
			recordsByKey["configChange "+change.ID] = change
		}
		for _, event := range page.Events {
			recordsByKey["event "+event.ID] = event
		}
	}
	return recordsByKey
}

// A site's syncState and a PMU's siteId derive from other tables, so an item can
// change a record without writing the derived value.
func TestFeedHasEveryRecordThatAnItemChanges(t *testing.T) {
	for _, kind := range listOutboxKinds() {
		t.Run(kind, func(t *testing.T) {
			lead, site := createLeadWithSite(t)
			site.customerID = lead.createCustomer().ID // one that can be deleted
			firstPage := lead.fetchPage("")

			lead.applyItem(site.buildItem(kind))

			nextPage := lead.fetchPage(firstPage.Cursor)
			assert.Equal(t, indexRecords(lead.fetchRecords()), indexRecords(firstPage.ChangedRecords, nextPage.ChangedRecords))
		})
	}
}

func TestPollingReaderMissesNoRecordOfSixteenWriters(t *testing.T) {
	const writerCount, itemsPerWriter = 16, 25
	reader := shared.createLead(t)
	instances := []*instance{shared, shared.startInstance(t)}
	var finishedWriters atomic.Int32
	for index := range writerCount {
		writer := reader.withInstance(instances[index%len(instances)])
		go func() {
			defer finishedWriters.Add(1)
			for range itemsPerWriter {
				assert.Equal(t, 200, writer.sendItem(siteFixture{}.buildItem("createCustomer")).status)
			}
		}()
	}

	var pages []api.ChangedRecords
	cursor := ""
	for isLastPoll := false; !isLastPoll; {
		isLastPoll = finishedWriters.Load() == writerCount
		page := reader.fetchPage(cursor)
		pages, cursor = append(pages, page.ChangedRecords), page.Cursor
	}

	assert.Equal(t, 400, len(indexRecords(pages...)))
}

// Concurrent requests for one page share a read, which may predate a change.
func TestPageHasEveryChangeAcknowledgedBeforeItsRequest(t *testing.T) {
	const writerCount, itemsPerWriter = 8, 10
	lead := shared.createLead(t)
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			for range itemsPerWriter {
				customerID := rand.Text()

				lead.sendItem(siteFixture{}.buildItem("createCustomer", object{"customerId": customerID}))

				assert.Contains(t, lead.get("/sync").body, customerID)
			}
		})
	}
	writers.Wait()
}

func TestChangeIsNotMissedWhenTheDatabaseClockGoesBack(t *testing.T) {
	lead := shared.createLead(t)
	shared.executeSQL(t, `UPDATE companies SET last_change_at = now() + '1 hour' WHERE id = $1`, lead.user.CompanyID)
	cursor := lead.fetchPage("").Cursor

	customer := lead.createCustomer()

	assert.Equal(t, []api.Customer{customer}, lead.fetchPage(cursor).ChangedRecords.Customers)
}

// insertCustomers adds customers in groups that share a timestamp.
func (c client) insertCustomers(groupCount, groupSize int) {
	c.t.Helper()
	for range groupCount {
		c.instance.executeSQL(c.t, `
			WITH company AS (UPDATE companies SET last_change_at = clock_timestamp() WHERE id = $1 RETURNING last_change_at)
			INSERT INTO customers (company_id, id, name, address, created_by, updated_at)
			SELECT $1, gen_random_uuid(), 'Customer', 'Address', $2, last_change_at FROM company, generate_series(1, $3)`,
			c.user.CompanyID, c.user.ID, groupSize)
	}
}

func TestPageEndsWithTheTimestampOfItsTwoThousandthRecord(t *testing.T) {
	lead := shared.createLead(t)
	lead.insertCustomers(8, 300)

	firstPage := lead.fetchPage("")
	secondPage := lead.fetchPage(firstPage.Cursor)

	assert.Equal(t, 2100, len(firstPage.ChangedRecords.Customers))
	assert.True(t, firstPage.HasMore)
	assert.Equal(t, 300, len(secondPage.ChangedRecords.Customers))
	assert.False(t, secondPage.HasMore)
}

func TestLargePageIsCompressed(t *testing.T) {
	lead := shared.createLead(t)
	lead.insertCustomers(1, 50)

	// The client's own methods would validate the compressed bytes as JSON.
	request, err := http.NewRequest(http.MethodGet, "http://"+shared.address+"/sync", nil)
	require.NoError(t, err)
	request.Header = lead.withHeader("Accept-Encoding", "gzip").header
	page, err := shared.httpClient.Do(request)
	require.NoError(t, err)
	defer page.Body.Close()

	assert.Equal(t, "gzip", page.Header.Get("Content-Encoding"))
}

func TestMalformedCursorIsABadRequest(t *testing.T) {
	for _, cursor := range []string{"yesterday", "2025-02-31T00:00:00Z", "%00"} {
		t.Run(cursor, func(t *testing.T) {
			shared.createLead(t).get("/sync?since="+cursor).requireError(400, "invalid_request")
		})
	}
}
