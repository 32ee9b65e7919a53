// Package customer applies the outbox items that change customers.
package customer

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"amptap/server/api"
	"amptap/server/internal/company"
	"amptap/server/internal/database"
)

var errDeleted = api.NewError(api.ErrorCodeCustomerDeleted, "the customer is deleted")

// Create adds a customer on behalf of the user with userID.
func Create(tx *company.Tx, userID string, payload api.CreateCustomerPayload) {
	tx.Queue(`
		INSERT INTO customers (company_id, id, updated_at, created_by, name, address, phone, email, lat, lng, notes)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, NULLIF($11, ''))`,
		tx.CompanyID, payload.CustomerID, tx.ChangedAt, userID,
		payload.Name, payload.Address, payload.Phone, payload.Email, payload.Lat, payload.Lng, payload.Notes)
}

// Update sets the fields that payload names and leaves the others, so that two
// phones' changes to different fields both stand.
func Update(ctx context.Context, tx *company.Tx, payload api.UpdateCustomerPayload) error {
	if err := CheckExists(ctx, tx, payload.CustomerID); err != nil {
		return err
	}
	tx.Queue(`
		UPDATE customers SET
			updated_at = $3,
			name = COALESCE($4, name),
			address = COALESCE($5, address),
			phone = CASE WHEN $6 THEN $7 ELSE phone END,
			email = CASE WHEN $8 THEN $9 ELSE email END,
			notes = CASE WHEN $10 THEN NULLIF($11, '') ELSE notes END,
			lat = CASE WHEN $12 THEN $13 ELSE lat END,
			lng = CASE WHEN $12 THEN $14 ELSE lng END
		WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, payload.CustomerID, tx.ChangedAt, payload.Name, payload.Address,
		payload.Phone.IsSpecified(), database.ToPointer(payload.Phone),
		payload.Email.IsSpecified(), database.ToPointer(payload.Email),
		payload.Notes.IsSpecified(), database.ToPointer(payload.Notes),
		payload.Lat.IsSpecified(), database.ToPointer(payload.Lat), database.ToPointer(payload.Lng))
	return nil
}

// Delete erases a customer's details and keeps the name, which past sites
// show. Deleting a deleted customer succeeds: nothing is left to resolve.
func Delete(ctx context.Context, tx *company.Tx, customerID string) error {
	err := CheckExists(ctx, tx, customerID)
	if errors.Is(err, errDeleted) {
		return nil
	}
	if err != nil {
		return err
	}

	activeSites, err := company.QueryRow[struct{ Count int }](ctx, tx, `
		SELECT count(*) FROM sites WHERE company_id = $1 AND customer_id = $2 AND status = 'active'`,
		tx.CompanyID, customerID)
	if err != nil {
		return fmt.Errorf("count active sites of customer %q: %w", customerID, err)
	}
	if activeSites.Count > 0 {
		return api.NewError(api.ErrorCodeCustomerHasActiveSites, "customer %q has active sites", customerID)
	}

	tx.Queue(`
		UPDATE customers
		SET updated_at = $3, deleted_at = $3,
			address = '', phone = NULL, email = NULL, lat = NULL, lng = NULL, notes = NULL
		WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, customerID, tx.ChangedAt)
	return nil
}

// CheckExists fails unless the company has this customer and it is not deleted.
func CheckExists(ctx context.Context, tx *company.Tx, customerID string) error {
	customer, err := company.QueryRow[struct{ IsDeleted bool }](ctx, tx, `
		SELECT deleted_at IS NOT NULL AS is_deleted FROM customers WHERE company_id = $1 AND id = $2`,
		tx.CompanyID, customerID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return api.NewError(api.ErrorCodeNotFound, "customer %q does not exist", customerID)
	case err != nil:
		return fmt.Errorf("load customer %q: %w", customerID, err)
	case customer.IsDeleted:
		return errDeleted
	}
	return nil
}
