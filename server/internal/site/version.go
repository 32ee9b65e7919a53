package site

import (
	"amptap/server/api"
	"amptap/server/internal/company"
)

type newVersion struct {
	siteID          string
	fromVersion     int // 0 for a site's first version
	toVersion       int
	settings        api.Settings
	diff            map[string]api.SettingChange
	appliedToDevice bool
}

// insertVersion adds version to the history and makes it the current one.
func insertVersion(tx *company.Tx, action Action, version newVersion) {
	settings := version.settings
	tx.Queue(`
		INSERT INTO config_changes (company_id, id, updated_at, user_id, created_at, site_id,
			from_version, to_version, diff, settings, applied_to_device)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
		tx.CompanyID, action.ID, tx.ChangedAt, action.UserID, action.At, version.siteID,
		version.fromVersion, version.toVersion, version.diff, settings, version.appliedToDevice)
	tx.Queue(`
		INSERT INTO configurations (company_id, id, updated_at, updated_by, created_at, site_id, version,
			max_load_amps, grid_limit_kw, tariff_mode, peak_start, peak_end, backup_reserve_pct)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
		ON CONFLICT (company_id, site_id) DO UPDATE
		SET id = $2, updated_at = $3, updated_by = $4, created_at = $5, version = $7,
			max_load_amps = $8, grid_limit_kw = $9, tariff_mode = $10,
			peak_start = $11, peak_end = $12, backup_reserve_pct = $13`,
		tx.CompanyID, action.ID, tx.ChangedAt, action.UserID, action.At, version.siteID, version.toVersion,
		settings.MaxLoadAmps, settings.GridLimitKw, settings.TariffMode,
		settings.PeakStart, settings.PeakEnd, settings.BackupReservePct)
}
