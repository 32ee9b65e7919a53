package changefeed

import "amptap/server/internal/auth"

// Each query selects one kind of record of the company $1, as the API sends
// it. Callers append further conditions.
const (
	selectCompanies = `SELECT id, name, created_at, updated_at FROM companies WHERE id = $1`

	selectUsers = `SELECT ` + auth.UserColumns + ` FROM users WHERE company_id = $1`

	selectCustomers = `
		SELECT id, company_id, name, address, phone, email, lat, lng, notes, created_by, deleted_at, updated_at
		FROM customers WHERE company_id = $1`

	// An active site is synced when its current configuration is the confirmed
	// one and no phone has attempted a later write.
	selectSites = `
		SELECT id, company_id, customer_id, name, address, lat, lng, pmu_serial, status,
			installed_at, decommissioned_at, last_read_at, updated_at,
			CASE
				WHEN status = 'decommissioned' THEN 'synced'
				WHEN confirmed_configuration_id =
						(SELECT id FROM configurations WHERE company_id = $1 AND site_id = sites.id)
					AND confirmed_device_version >=
						(SELECT max_attempted_device_version FROM pmus WHERE company_id = $1 AND serial = sites.pmu_serial)
					THEN 'synced'
				ELSE 'pendingDevice'
			END AS sync_state,
			(
				SELECT json_build_object('id', id, 'deviceVersion', sites.confirmed_device_version, 'settings', settings)
				FROM config_changes WHERE company_id = $1 AND id = sites.confirmed_configuration_id
			) AS confirmed_configuration
		FROM sites WHERE company_id = $1`

	selectPmus = `
		SELECT serial, model, firmware, last_status, max_attempted_device_version, updated_at,
			(SELECT id FROM sites WHERE company_id = $1 AND status = 'active' AND pmu_serial = pmus.serial) AS site_id
		FROM pmus WHERE company_id = $1`

	selectConfigurations = `
		SELECT id, site_id, version, max_load_amps, grid_limit_kw, tariff_mode, peak_start, peak_end,
			backup_reserve_pct, updated_by, created_at, updated_at
		FROM configurations WHERE company_id = $1`

	// pgx parses a json column even for a json.RawMessage, but only copies text.
	selectConfigChanges = `
		SELECT id, site_id, from_version, to_version, diff::text, settings::text, applied_to_device,
			user_id, created_at, updated_at
		FROM config_changes WHERE company_id = $1`

	selectEvents = `
		SELECT id, site_id, type, user_id, at, note, pmu_serial, previous_pmu_serial, pmu_status,
			version, device_version, mismatched, updated_at
		FROM events WHERE company_id = $1`
)
