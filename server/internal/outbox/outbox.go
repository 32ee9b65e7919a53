// Package outbox applies the changes that phones queue, each exactly once.
package outbox

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"amptap/server/api"
	"amptap/server/internal/changefeed"
	"amptap/server/internal/company"
	"amptap/server/internal/database"
)

// Service applies outbox items.
type Service struct {
	pool   *pgxpool.Pool
	writer *company.Writer
}

// NewService returns a Service that writes through writer.
func NewService(pool *pgxpool.Pool, writer *company.Writer) *Service {
	return &Service{pool: pool, writer: writer}
}

// ApplyItem stores a validated item's receipt, change and history in one
// transaction. A repeated item violates the receipt's key and changes nothing.
func (s *Service) ApplyItem(ctx context.Context, user api.User, item api.OutboxItem) (api.Acknowledgement, error) {
	header, err := parseHeader(item)
	if err != nil {
		return api.Acknowledgement{}, fmt.Errorf("parse outbox item: %w", err)
	}

	var records *api.ChangedRecords
	err = s.writer.Write(ctx, user.CompanyID, func(tx *company.Tx) error {
		tx.Queue(`INSERT INTO outbox_receipts (company_id, item_id, kind) VALUES ($1, $2, $3)`,
			tx.CompanyID, header.ID, header.Kind)
		if err := dispatchItem(ctx, tx, newAction(header, user.ID, tx.ChangedAt), item); err != nil {
			return err
		}
		records = changefeed.QueueItemRecords(tx, tx.CompanyID, header.ID, header.Subject)
		return nil
	})
	switch {
	case database.IsUniqueViolation(err, "outbox_receipts_pkey"):
		records, err = s.readAppliedItem(ctx, user.CompanyID, header)
	case database.IsUniqueViolation(err, "customers_pkey"), database.IsUniqueViolation(err, "sites_pkey"):
		err = api.NewError(api.ErrorCodeIDInUse, "another record has the new record's id")
	case database.IsUniqueViolation(err, "sites_active_serial_key"):
		err = api.NewError(api.ErrorCodeSerialInUse, "pmuSerial is on an active site")
	}
	if err != nil {
		return api.Acknowledgement{}, fmt.Errorf("apply %s item %q: %w", header.Kind, header.ID, err)
	}
	return api.Acknowledgement{ID: header.ID, ChangedRecords: *records}, nil
}

// readAppliedItem returns a repeated item's records as they now stand.
func (s *Service) readAppliedItem(ctx context.Context, companyID string, header itemHeader) (*api.ChangedRecords, error) {
	var appliedKind string
	batch := &pgx.Batch{}
	batch.Queue(`SELECT kind FROM outbox_receipts WHERE company_id = $1 AND item_id = $2`, companyID, header.ID).
		QueryRow(func(row pgx.Row) error { return row.Scan(&appliedKind) })
	records := changefeed.QueueItemRecords(batch, companyID, header.ID, header.Subject)

	err := database.ReadSnapshot(ctx, s.pool, func(tx pgx.Tx) error { return tx.SendBatch(ctx, batch).Close() })
	if err != nil {
		return nil, err
	}
	if appliedKind != header.Kind {
		return nil, api.NewError(api.ErrorCodeIDInUse, "id %q belongs to a %s item", header.ID, appliedKind)
	}
	return records, nil
}
