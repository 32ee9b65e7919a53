// Package company serialises the writes to one company's records, so that
// their timestamps can serve as the change feed's cursor.
package company

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"amptap/server/api"
)

// Writer runs every transaction that changes a record in the change feed.
type Writer struct {
	pool     *pgxpool.Pool
	onCommit func(companyID string)
}

// NewWriter returns a Writer that calls onCommit after each committed write.
func NewWriter(pool *pgxpool.Pool, onCommit func(companyID string)) *Writer {
	return &Writer{pool: pool, onCommit: onCommit}
}

// Write locks the company, runs change and commits, or rolls back on an error.
//
// A timestamp from now() is not a safe cursor: a transaction can commit after
// a later one was read, and a reader would miss it permanently. The row lock
// makes the order of timestamps the order of commits.
func (w *Writer) Write(ctx context.Context, companyID string, change func(*Tx) error) error {
	options := pgx.TxOptions{IsoLevel: pgx.ReadCommitted}
	err := pgx.BeginTxFunc(ctx, w.pool, options, func(transaction pgx.Tx) error {
		tx := &Tx{CompanyID: companyID, transaction: transaction}
		err := transaction.QueryRow(ctx, `
			UPDATE companies
			SET last_change_at = GREATEST(clock_timestamp(), last_change_at + interval '1 microsecond')
			WHERE id = $1
			RETURNING last_change_at`,
			companyID).Scan(&tx.ChangedAt)
		if errors.Is(err, pgx.ErrNoRows) {
			return api.NewError(api.ErrorCodeNotFound, "company %q does not exist", companyID)
		}
		if err != nil {
			return fmt.Errorf("lock company %q: %w", companyID, err)
		}
		if err := change(tx); err != nil {
			return err
		}
		return tx.flush(ctx)
	})
	if err != nil {
		return err
	}
	w.onCommit(companyID)
	return nil
}
