package site

import "amptap/server/api"

// diffSettings returns the settings that differ, by their JSON names. previous
// is nil for a site's first version.
func diffSettings(previous, next *api.Settings) map[string]api.SettingChange {
	from, to := indexSettings(previous), indexSettings(next)
	diff := map[string]api.SettingChange{}
	for _, values := range []map[string]any{from, to} {
		for name := range values {
			if from[name] != to[name] {
				diff[name] = api.SettingChange{From: from[name], To: to[name]}
			}
		}
	}
	return diff
}

func indexSettings(settings *api.Settings) map[string]any {
	if settings == nil {
		return nil
	}
	values := map[string]any{
		"maxLoadAmps":      settings.MaxLoadAmps,
		"gridLimitKw":      settings.GridLimitKw,
		"tariffMode":       settings.TariffMode,
		"backupReservePct": settings.BackupReservePct,
	}
	if settings.TariffMode == api.TariffModeTimeOfUse {
		values["peakStart"] = *settings.PeakStart
		values["peakEnd"] = *settings.PeakEnd
	}
	return values
}

func extractSettings(configuration api.Configuration) *api.Settings {
	return &api.Settings{
		MaxLoadAmps:      configuration.MaxLoadAmps,
		GridLimitKw:      configuration.GridLimitKw,
		TariffMode:       configuration.TariffMode,
		PeakStart:        configuration.PeakStart,
		PeakEnd:          configuration.PeakEnd,
		BackupReservePct: configuration.BackupReservePct,
	}
}
