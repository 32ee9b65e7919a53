package site

import (
	"context"
	"time"

	"amptap/server/api"
	"amptap/server/internal/company"
)

// Action says which outbox item made a change, who queued it and when. The
// item's ConfigChange and Event both take ID, so History shows one entry.
type Action struct {
	ID     string
	UserID string
	At     time.Time
}

// RecordSyncFailure notes in a site's history that a phone gave up on a change.
func RecordSyncFailure(ctx context.Context, tx *company.Tx, action Action, payload api.RecordSyncFailurePayload) error {
	if _, err := loadSite(ctx, tx, payload.SiteID); err != nil {
		return err
	}
	insertEvent(tx, action, api.Event{SiteID: payload.SiteID, Type: api.EventTypeSyncFailed, Note: &payload.Note})
	return nil
}

// insertEvent takes the event's id, user and time from action.
func insertEvent(tx *company.Tx, action Action, event api.Event) {
	tx.Queue(`
		INSERT INTO events (company_id, id, updated_at, user_id, at, site_id, type, note,
			pmu_serial, previous_pmu_serial, pmu_status, version, device_version, mismatched)
		VALUES ($1, $2, $3, $4, $5, $6, $7, NULLIF($8, ''), $9, $10, $11, $12, $13, $14)`,
		tx.CompanyID, action.ID, tx.ChangedAt, action.UserID, action.At, event.SiteID, event.Type, event.Note,
		event.PmuSerial, event.PreviousPmuSerial, event.PmuStatus, event.Version, event.DeviceVersion, event.Mismatched)
}
