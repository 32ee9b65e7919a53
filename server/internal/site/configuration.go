package site

import (
	"context"

	"amptap/server/api"
	"amptap/server/internal/company"
)

// SaveConfiguration adds the next version of an active site's configuration.
func SaveConfiguration(ctx context.Context, tx *company.Tx, action Action, payload api.SaveConfigurationPayload) error {
	site, err := loadSiteAtBase(ctx, tx, payload.SiteID, payload.PmuSerial, payload.BaseConfigurationID)
	if err != nil {
		return err
	}
	if site.Configuration.Version != payload.FromVersion {
		return newVersionConflict(site)
	}

	toVersion := payload.FromVersion + 1
	insertVersion(tx, action, newVersion{
		siteID:          payload.SiteID,
		fromVersion:     payload.FromVersion,
		toVersion:       toVersion,
		settings:        payload.Settings,
		diff:            diffSettings(extractSettings(site.Configuration), &payload.Settings),
		appliedToDevice: payload.ConfirmedDeviceVersion != nil,
	})
	if payload.ConfirmedDeviceVersion == nil {
		// The site's row is the same, but its derived sync state is not.
		tx.Queue(`UPDATE sites SET updated_at = $3 WHERE company_id = $1 AND id = $2`,
			tx.CompanyID, payload.SiteID, tx.ChangedAt)
		return nil
	}
	storeConfirmation(tx, payload.SiteID, payload.PmuSerial, action.ID, *payload.ConfirmedDeviceVersion)
	insertEvent(tx, action, newAppliedEvent(payload.SiteID, toVersion, *payload.ConfirmedDeviceVersion))
	return nil
}

// ConfirmConfiguration records that the current configuration reached the PMU.
func ConfirmConfiguration(ctx context.Context, tx *company.Tx, action Action, payload api.ConfirmConfigurationPayload) error {
	site, err := loadSiteAtBase(ctx, tx, payload.SiteID, payload.PmuSerial, payload.BaseConfigurationID)
	if err != nil {
		return err
	}

	// Two phones' confirmations of one configuration can arrive in either
	// order. The higher device version was written last.
	deviceVersion := payload.ConfirmedDeviceVersion
	if site.ConfirmedConfigurationID != nil && *site.ConfirmedConfigurationID == payload.BaseConfigurationID {
		deviceVersion = max(deviceVersion, *site.ConfirmedDeviceVersion)
	}
	storeConfirmation(tx, payload.SiteID, payload.PmuSerial, payload.BaseConfigurationID, deviceVersion)
	insertEvent(tx, action, newAppliedEvent(payload.SiteID, site.Configuration.Version, payload.ConfirmedDeviceVersion))
	return nil
}

// loadSiteAtBase loads an active site that still has the PMU and configuration
// that a change was made on. The version alone cannot identify that base: two
// offline phones can each make a version 5.
func loadSiteAtBase(ctx context.Context, tx *company.Tx, siteID, pmuSerial, baseConfigurationID string) (state, error) {
	site, err := loadActiveSite(ctx, tx, siteID)
	if err != nil {
		return state{}, err
	}
	if site.PmuSerial != pmuSerial || site.Configuration.ID != baseConfigurationID {
		return state{}, newVersionConflict(site)
	}
	return site, nil
}

func storeConfirmation(tx *company.Tx, siteID, pmuSerial, configurationID string, deviceVersion int) {
	tx.Queue(`
		UPDATE sites SET updated_at = $3, confirmed_configuration_id = $4, confirmed_device_version = $5
		WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, siteID, tx.ChangedAt, configurationID, deviceVersion)
	// A confirmed write was attempted too, whether or not its attempt arrived.
	tx.Queue(`
		UPDATE pmus SET updated_at = $3, max_attempted_device_version = $4
		WHERE company_id = $1 AND serial = $2 AND max_attempted_device_version < $4`,
		tx.CompanyID, pmuSerial, tx.ChangedAt, deviceVersion)
}

func newAppliedEvent(siteID string, version, deviceVersion int) api.Event {
	return api.Event{SiteID: siteID, Type: api.EventTypeConfigApplied, Version: &version, DeviceVersion: &deviceVersion}
}
