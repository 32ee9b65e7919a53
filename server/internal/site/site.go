// Package site applies the outbox items that change a site, its PMU, its
// configuration and its history.
package site

import (
	"context"

	"amptap/server/api"
	"amptap/server/internal/company"
	"amptap/server/internal/customer"
	"amptap/server/internal/database"
)

// Create adds an active site with its PMU and its first configuration.
func Create(ctx context.Context, tx *company.Tx, action Action, payload api.CreateSitePayload) error {
	if err := customer.CheckExists(ctx, tx, payload.CustomerID); err != nil {
		return err
	}

	upsertPmu(tx, payload.PmuSerial)
	tx.Queue(`
		INSERT INTO sites (company_id, id, updated_at, installed_at, customer_id, name, address, lat, lng, pmu_serial)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
		tx.CompanyID, payload.SiteID, tx.ChangedAt, action.At,
		payload.CustomerID, payload.Name, payload.Address, payload.Lat, payload.Lng, payload.PmuSerial)
	insertVersion(tx, action, newVersion{
		siteID:          payload.SiteID,
		toVersion:       payload.Version,
		settings:        payload.Settings,
		diff:            diffSettings(nil, &payload.Settings),
		appliedToDevice: payload.ConfirmedDeviceVersion != nil,
	})
	if payload.Reading != nil {
		storeReading(tx, payload.SiteID, payload.PmuSerial, *payload.Reading, action.At)
	}
	if payload.ConfirmedDeviceVersion != nil {
		storeConfirmation(tx, payload.SiteID, payload.PmuSerial, action.ID, *payload.ConfirmedDeviceVersion)
	}
	insertEvent(tx, action, api.Event{
		SiteID:        payload.SiteID,
		Type:          api.EventTypeCreated,
		PmuSerial:     &payload.PmuSerial,
		DeviceVersion: payload.ConfirmedDeviceVersion,
	})
	return nil
}

// Update sets the fields of an active site that payload names.
func Update(ctx context.Context, tx *company.Tx, payload api.UpdateSitePayload) error {
	if _, err := loadActiveSite(ctx, tx, payload.SiteID); err != nil {
		return err
	}
	if payload.CustomerID != nil {
		if err := customer.CheckExists(ctx, tx, *payload.CustomerID); err != nil {
			return err
		}
	}
	tx.Queue(`
		UPDATE sites SET
			updated_at = $3,
			customer_id = COALESCE($4, customer_id),
			name = COALESCE($5, name),
			address = COALESCE($6, address),
			lat = CASE WHEN $7 THEN $8 ELSE lat END,
			lng = CASE WHEN $7 THEN $9 ELSE lng END
		WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, payload.SiteID, tx.ChangedAt, payload.CustomerID, payload.Name, payload.Address,
		payload.Lat.IsSpecified(), database.ToPointer(payload.Lat), database.ToPointer(payload.Lng))
	return nil
}

// Decommission makes a site a past one, which frees its serial.
func Decommission(ctx context.Context, tx *company.Tx, action Action, payload api.DecommissionSitePayload) error {
	site, err := loadActiveSite(ctx, tx, payload.SiteID)
	if err != nil {
		return err
	}
	tx.Queue(`
		UPDATE sites SET updated_at = $3, status = 'decommissioned', decommissioned_at = $4
		WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, payload.SiteID, tx.ChangedAt, action.At)
	upsertPmu(tx, site.PmuSerial)
	insertEvent(tx, action, api.Event{SiteID: payload.SiteID, Type: api.EventTypeDecommissioned, Note: payload.Note})
	return nil
}
