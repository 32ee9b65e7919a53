package site

import (
	"context"
	"time"

	"amptap/server/api"
	"amptap/server/internal/company"
)

// RecordReading stores what a PMU reported. A reading of a PMU that has since
// left the site is a history entry only.
func RecordReading(ctx context.Context, tx *company.Tx, action Action, payload api.RecordReadingPayload) error {
	site, err := loadSite(ctx, tx, payload.SiteID)
	if err != nil {
		return err
	}
	isCurrentPmu := site.Status == api.SiteStatusActive && site.PmuSerial == payload.PmuSerial
	isLatest := site.LastReadAt == nil || !action.At.Before(*site.LastReadAt)
	isMismatched := isCurrentPmu && contradictsConfirmation(payload, site.ConfirmedDeviceVersion)

	if isCurrentPmu && isLatest {
		storeReading(tx, payload.SiteID, payload.PmuSerial, payload.Reading, action.At)
	}
	if isMismatched {
		tx.Queue(`
			UPDATE sites SET updated_at = $3, confirmed_configuration_id = NULL, confirmed_device_version = NULL
			WHERE company_id = $1 AND id = $2`,
			tx.CompanyID, payload.SiteID, tx.ChangedAt)
	}
	if !payload.FollowsWrite {
		insertEvent(tx, action, api.Event{
			SiteID:        payload.SiteID,
			Type:          api.EventTypeScanned,
			PmuSerial:     &payload.PmuSerial,
			PmuStatus:     &payload.Reading.Status,
			DeviceVersion: &payload.Reading.ReportedDeviceVersion,
			Mismatched:    isMismatched,
		})
	}
	return nil
}

// contradictsConfirmation reports whether the phone expected the device version
// that is still the confirmed one, and the PMU reported another. The reading's
// time plays no part, because a phone's clock can be wrong.
func contradictsConfirmation(payload api.RecordReadingPayload, confirmedDeviceVersion *int) bool {
	expected := payload.ExpectedDeviceVersion
	if expected == nil || confirmedDeviceVersion == nil {
		return false
	}
	return *expected == *confirmedDeviceVersion && payload.Reading.ReportedDeviceVersion != *expected
}

func storeReading(tx *company.Tx, siteID, pmuSerial string, reading api.Reading, readAt time.Time) {
	tx.Queue(`
		UPDATE pmus SET updated_at = $3, model = NULLIF($4, ''), firmware = NULLIF($5, ''), last_status = $6
		WHERE company_id = $1 AND serial = $2`,
		tx.CompanyID, pmuSerial, tx.ChangedAt, reading.Model, reading.Firmware, reading.Status)
	tx.Queue(`UPDATE sites SET updated_at = $3, last_read_at = $4 WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, siteID, tx.ChangedAt, readAt)
}
