package site

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/api"
)

func TestDiffSettings(t *testing.T) {
	flat := &api.Settings{MaxLoadAmps: 32, GridLimitKw: 0, TariffMode: "flat", BackupReservePct: 20}
	timeOfUse := &api.Settings{
		MaxLoadAmps: 32, GridLimitKw: 0, TariffMode: "timeOfUse", BackupReservePct: 20,
		PeakStart: new("17:00"), PeakEnd: new("21:00"),
	}
	testCases := map[string]struct {
		previous, next *api.Settings
		expectedDiff   string
	}{
		"is empty for equal settings": {timeOfUse, timeOfUse, `{}`},
		"has every setting of a first version": {nil, flat, `{
			"maxLoadAmps": {"from": null, "to": 32}, "gridLimitKw": {"from": null, "to": 0},
			"tariffMode": {"from": null, "to": "flat"}, "backupReservePct": {"from": null, "to": 20}}`},
		"has added peak times": {flat, timeOfUse, `{
			"tariffMode": {"from": "flat", "to": "timeOfUse"},
			"peakStart": {"from": null, "to": "17:00"}, "peakEnd": {"from": null, "to": "21:00"}}`},
		"has removed peak times": {timeOfUse, flat, `{
			"tariffMode": {"from": "timeOfUse", "to": "flat"},
			"peakStart": {"from": "17:00", "to": null}, "peakEnd": {"from": "21:00", "to": null}}`},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			diff, err := json.Marshal(diffSettings(testCase.previous, testCase.next))

			require.NoError(t, err)
			assert.JSONEq(t, testCase.expectedDiff, string(diff))
		})
	}
}
