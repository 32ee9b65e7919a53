package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAppliedSaveConfirmsTheNextVersion(t *testing.T) {
	lead, site := createLeadWithSite(t)
	item := site.buildItem("saveConfiguration", object{"confirmedDeviceVersion": 6})

	records := lead.applyItem(item)

	assertFields(t, records.Configurations[0], object{"id": item["id"], "version": 4, "maxLoadAmps": 40, "gridLimitKw": 7.2})
	assertFields(t, records.Sites[0], object{
		"syncState":              "synced",
		"confirmedConfiguration": object{"id": item["id"], "deviceVersion": 6, "settings": buildSettings(object{"maxLoadAmps": 40})},
	})
}

func TestAppliedSaveWritesADiffAndAnEvent(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.applyItem(site.buildItem("saveConfiguration", object{"confirmedDeviceVersion": 6}))

	assertFields(t, records.ConfigChanges[0], object{
		"fromVersion": 3, "toVersion": 4, "diff": object{"maxLoadAmps": object{"from": 32, "to": 40}}, "appliedToDevice": true,
	})
	assertFields(t, records.Events[0], object{"type": "configApplied", "version": 4, "deviceVersion": 6})
}

func TestSaveWithoutTheDeviceLeavesTheConfirmedConfiguration(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.applyItem(site.buildItem("saveConfiguration"))

	assertFields(t, records.Sites[0], object{
		"syncState":              "pendingDevice",
		"confirmedConfiguration": object{"id": site.configurationID, "deviceVersion": 3, "settings": buildSettings()},
	})
}

func TestSaveWithoutTheDeviceWritesNoEvent(t *testing.T) {
	lead, site := createLeadWithSite(t)

	records := lead.applyItem(site.buildItem("saveConfiguration"))

	assertFields(t, records.ConfigChanges[0], object{"toVersion": 4, "appliedToDevice": false})
	assert.Empty(t, records.Events)
}

func TestConfirmationSyncsASiteWithoutANewVersion(t *testing.T) {
	lead, site := createLeadWithSite(t)
	site.configurationID = lead.applyItem(site.buildItem("saveConfiguration")).Configurations[0].ID

	records := lead.applyItem(site.buildItem("confirmConfiguration", object{"confirmedDeviceVersion": 5}))

	assertFields(t, records.Sites[0], object{"syncState": "synced"})
	assertFields(t, records.Configurations[0], object{"version": 4})
	assertFields(t, records.Events[0], object{"type": "configApplied", "version": 4, "deviceVersion": 5})
}

func TestLateConfirmationKeepsTheHigherDeviceVersion(t *testing.T) {
	lead, site := createLeadWithSite(t)
	lead.applyItem(site.buildItem("confirmConfiguration", object{"confirmedDeviceVersion": 5}))

	records := lead.applyItem(site.buildItem("confirmConfiguration", object{"confirmedDeviceVersion": 4}))

	assert.Equal(t, 5, records.Sites[0].ConfirmedConfiguration.DeviceVersion)
}

func TestWriteOverwrittenByAnEarlierConfigurationIsPendingDevice(t *testing.T) {
	lead, site := createLeadWithSite(t)
	lead.applyItem(site.buildItem("confirmConfiguration", object{"confirmedDeviceVersion": 5}))

	records := lead.applyItem(site.buildItem("saveConfiguration", object{"confirmedDeviceVersion": 4}))

	assertFields(t, records.Sites[0], object{"syncState": "pendingDevice"})
}

func TestConfirmedWriteRaisesTheAttemptedDeviceVersion(t *testing.T) {
	for _, kind := range []string{"createSite", "saveConfiguration", "confirmConfiguration"} {
		t.Run(kind, func(t *testing.T) {
			lead, site := createLeadWithSite(t)

			records := lead.applyItem(site.buildItem(kind, object{"confirmedDeviceVersion": 9}))

			assert.Equal(t, 9, records.Pmus[0].MaxAttemptedDeviceVersion)
		})
	}
}

func TestChangeOnAnotherBaseIsAVersionConflict(t *testing.T) {
	testCases := []struct {
		kind string
		base object
	}{
		{"saveConfiguration", object{"fromVersion": 2}},
		{"saveConfiguration", object{"fromVersion": 4}},
		{"saveConfiguration", object{"baseConfigurationId": "another"}},
		{"saveConfiguration", object{"pmuSerial": "ANOTHER"}},
		{"confirmConfiguration", object{"baseConfigurationId": "another"}},
		{"confirmConfiguration", object{"pmuSerial": "ANOTHER"}},
		{"replacePmu", object{"previousPmuSerial": "ANOTHER"}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.kind+encodeJSON(t, testCase.base), func(t *testing.T) {
			lead, site := createLeadWithSite(t)

			conflict := lead.sendItem(site.buildItem(testCase.kind, testCase.base)).requireError(409, "version_conflict")

			assertFields(t, conflict.CurrentConfiguration,
				object{"id": site.configurationID, "version": 3, "maxLoadAmps": 32, "updatedBy": lead.user.ID})
		})
	}
}

func TestTwoSavesOfOneVersionAtOnceLeaveOneWinner(t *testing.T) {
	lead, site := createLeadWithSite(t)
	save := func() response { return lead.sendItem(site.buildItem("saveConfiguration")) }

	assert.Equal(t, []int{200, 409}, lead.raceRequests(save, save))
}
