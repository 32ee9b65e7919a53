package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// The site fixture was last read on 2025-03-01.
var (
	laterTime   = object{"createdAt": "2025-04-01T09:00:00Z"}
	earlierTime = object{"createdAt": "2024-03-01T09:00:00Z"}

	faultReading        = object{"reading": buildReading(object{"status": "fault", "firmware": "2.5.0"})}
	factoryResetReading = object{"reading": buildReading(object{"reportedDeviceVersion": 0})}
)

func TestReadingUpdatesThePmuAndTheReadingTime(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.applyItem(mergeFields(site.buildItem("recordReading", faultReading), laterTime))

	assertFields(t, records.Pmus[0], object{"lastStatus": "fault", "firmware": "2.5.0"})
	assertFields(t, records.Sites[0], object{"lastReadAt": "2025-04-01T09:00:00.000000Z"})
}

func TestOlderReadingLeavesThePmuAndTheReadingTime(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.applyItem(mergeFields(site.buildItem("recordReading", faultReading), earlierTime))

	assertFields(t, records.Pmus[0], object{"lastStatus": "ok", "firmware": "2.4.1"})
	assertFields(t, records.Sites[0], object{"lastReadAt": "2025-03-01T09:00:00.000000Z"})
}

func TestReadingIsAHistoryEntry(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.applyItem(site.buildItem("recordReading", faultReading))

	assertFields(t, records.Events[0],
		object{"type": "scanned", "pmuSerial": site.serial, "pmuStatus": "fault", "deviceVersion": 3, "mismatched": omitted})
}

func TestReadingThatFollowsAWriteIsNoHistoryEntry(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.applyItem(site.buildItem("recordReading", object{"followsWrite": true}))

	assert.Empty(t, records.Events)
}

func TestMismatchedReadingClearsTheConfirmationWhateverItsTime(t *testing.T) {
	for name, readingTime := range map[string]object{"later": laterTime, "a year earlier": earlierTime} {
		t.Run(name, func(t *testing.T) {
			lead, site := createLeadWithSite(t)

			records := lead.applyItem(mergeFields(site.buildItem("recordReading", factoryResetReading), readingTime))

			assertFields(t, records.Sites[0], object{"syncState": "pendingDevice", "confirmedConfiguration": nil})
			assertFields(t, records.Events[0], object{"mismatched": true})
		})
	}
}

func TestReadingWithAnOutdatedExpectationIsNotMismatched(t *testing.T) {
	for name, expectedDeviceVersion := range map[string]any{"an earlier version": 2, "no version": omitted} {
		t.Run(name, func(t *testing.T) {
			lead, site := createLeadWithSite(t)

			records := lead.applyItem(site.buildItem("recordReading",
				factoryResetReading, object{"expectedDeviceVersion": expectedDeviceVersion}))

			assertFields(t, records.Sites[0], object{"syncState": "synced"})
		})
	}
}

func TestReadingNeverClearsPendingDevice(t *testing.T) {
	lead, site := createLeadWithSite(t)
	lead.applyItem(site.buildItem("recordPmuWriteAttempt"))

	records := lead.applyItem(site.buildItem("recordReading"))

	assertFields(t, records.Sites[0], object{"syncState": "pendingDevice"})
}

func TestReadingOfAPmuThatLeftTheSiteIsHistoryOnly(t *testing.T) {
	for _, kind := range []string{"replacePmu", "decommissionSite"} {
		t.Run(kind, func(t *testing.T) {
			lead, site := createLeadWithSite(t)
			lead.applyItem(site.buildItem(kind))
			cursor := lead.fetchPage("").Cursor

			lead.applyItem(mergeFields(site.buildItem("recordReading", factoryResetReading), laterTime))

			changes := lead.fetchPage(cursor).ChangedRecords
			assert.Len(t, changes.Events, 1)
			assert.Empty(t, changes.Sites)
			assert.Empty(t, changes.Pmus)
		})
	}
}
