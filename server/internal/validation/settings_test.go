package validation

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"amptap/server/api"
)

func listInvalidSettings(t *testing.T, settings object) []string {
	t.Helper()
	return listInvalidFields(t, buildItem("createSite", object{"settings": settings}))
}

func TestInvalidSettingIsNamed(t *testing.T) {
	valuesBySetting := map[string][]any{
		"maxLoadAmps":      {0, 100.5, "40", nil},
		"gridLimitKw":      {-1, 50.1, 7.25, 7.2000001, "7,2", nil},
		"backupReservePct": {-1, 101, 20.5},
		"tariffMode":       {"night", nil},
		"peakStart":        {"24:00", "7:00", "17:60", ""},
	}
	for setting, values := range valuesBySetting {
		for _, value := range values {
			t.Run(fmt.Sprint(setting, "=", value), func(t *testing.T) {
				assert.Equal(t, []string{"settings." + setting}, listInvalidSettings(t, buildSettings(object{setting: value})))
			})
		}
	}
}

func TestTimeOfUseRequiresEverySetting(t *testing.T) {
	for setting := range buildSettings(nil) {
		t.Run(setting, func(t *testing.T) {
			settings := buildSettings(nil)
			delete(settings, setting)

			assert.Equal(t, []string{"settings." + setting}, listInvalidSettings(t, settings))
		})
	}
}

func TestPeakTimesMustDiffer(t *testing.T) {
	assert.Equal(t, []string{"settings.peakEnd"}, listInvalidSettings(t, buildSettings(object{"peakEnd": "17:00"})))
}

// Go matches JSON keys in any case, so this one would replace a validated value.
func TestSettingInAnotherLetterCaseIsRefused(t *testing.T) {
	assert.Equal(t, []string{"settings"}, listInvalidSettings(t, buildSettings(object{"gridlimitkw": 999})))
}

func TestEveryGridLimitWithOneDecimalIsAccepted(t *testing.T) {
	for tenths := range 501 {
		gridLimitKw := float64(tenths) / 10

		site := parseSite(t, object{"settings": buildSettings(object{"gridLimitKw": gridLimitKw})})

		assert.Equal(t, gridLimitKw, site.Settings.GridLimitKw)
	}
}

func TestPeakHoursMayCrossMidnight(t *testing.T) {
	site := parseSite(t, object{"settings": buildSettings(object{"peakStart": "22:00", "peakEnd": "06:00"})})

	assert.Equal(t, "06:00", *site.Settings.PeakEnd)
}

func TestFlatTariffDropsThePeakTimes(t *testing.T) {
	site := parseSite(t, object{"settings": buildSettings(object{"tariffMode": "flat"})})

	assert.Equal(t, api.Settings{MaxLoadAmps: 40, GridLimitKw: 7.2, BackupReservePct: 20, TariffMode: "flat"}, site.Settings)
}
