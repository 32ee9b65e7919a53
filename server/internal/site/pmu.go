package site

import (
	"context"

	"amptap/server/api"
	"amptap/server/internal/company"
)

// ReplacePmu moves an active site to another PMU, on which nothing is
// confirmed yet, and frees the previous serial.
func ReplacePmu(ctx context.Context, tx *company.Tx, action Action, payload api.ReplacePmuPayload) error {
	if payload.PmuSerial == payload.PreviousPmuSerial {
		return api.NewFieldError("pmuSerial", "must differ from previousPmuSerial")
	}
	site, err := loadActiveSite(ctx, tx, payload.SiteID)
	if err != nil {
		return err
	}
	if site.PmuSerial != payload.PreviousPmuSerial {
		return newVersionConflict(site)
	}

	upsertPmu(tx, payload.PreviousPmuSerial)
	upsertPmu(tx, payload.PmuSerial)
	tx.Queue(`
		UPDATE sites
		SET updated_at = $3, pmu_serial = $4,
			last_read_at = NULL, confirmed_configuration_id = NULL, confirmed_device_version = NULL
		WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, payload.SiteID, tx.ChangedAt, payload.PmuSerial)
	if payload.Reading != nil {
		storeReading(tx, payload.SiteID, payload.PmuSerial, *payload.Reading, action.At)
	}
	insertEvent(tx, action, api.Event{
		SiteID:            payload.SiteID,
		Type:              api.EventTypePmuReplaced,
		PreviousPmuSerial: &payload.PreviousPmuSerial,
		PmuSerial:         &payload.PmuSerial,
	})
	return nil
}

// RecordWriteAttempt raises a PMU's highest attempted device version. The sync
// state of the PMU's site derives from it, so the site counts as changed too.
func RecordWriteAttempt(tx *company.Tx, payload api.RecordPmuWriteAttemptPayload) {
	tx.Queue(`
		WITH raised AS (
			INSERT INTO pmus (company_id, serial, updated_at, max_attempted_device_version)
			VALUES ($1, $2, $3, $4)
			ON CONFLICT (company_id, serial) DO UPDATE
			SET updated_at = $3, max_attempted_device_version = $4
			WHERE pmus.max_attempted_device_version < $4
			RETURNING serial
		)
		UPDATE sites SET updated_at = $3
		WHERE company_id = $1 AND status = 'active' AND pmu_serial = (SELECT serial FROM raised)`,
		tx.CompanyID, payload.PmuSerial, tx.ChangedAt, payload.AttemptedDeviceVersion)
}

// upsertPmu creates a PMU's record or marks it as changed. The record's siteId
// derives from the sites table, so it changes when the PMU joins or leaves one.
func upsertPmu(tx *company.Tx, serial string) {
	tx.Queue(`
		INSERT INTO pmus (company_id, serial, updated_at) VALUES ($1, $2, $3)
		ON CONFLICT (company_id, serial) DO UPDATE SET updated_at = $3`,
		tx.CompanyID, serial, tx.ChangedAt)
}
