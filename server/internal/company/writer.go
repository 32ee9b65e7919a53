// Package company serialises the writes to one company's records, so that
// their timestamps can serve as the change feed's cursor.
package company

import (
	"context"
	"errors"
	"fmt"
	"time"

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
	connection, err := w.pool.Acquire(ctx)
	if err != nil {
		return fmt.Errorf("acquire connection: %w", err)
	}
	defer connection.Release()

	tx := &Tx{CompanyID: companyID, connection: connection}
	if err := runTransaction(ctx, tx, change); err != nil {
		// If this fails too, Release closes the connection, which rolls back.
		connection.Exec(ctx, "ROLLBACK")
		return err
	}
	w.onCommit(companyID)
	return nil
}

// runTransaction sends BEGIN and COMMIT with their neighbouring statements.
// pgx.Tx would spend a round trip on each, one of them holding the lock.
func runTransaction(ctx context.Context, tx *Tx, change func(*Tx) error) error {
	tx.Queue("BEGIN ISOLATION LEVEL READ COMMITTED")
	locked, err := QueryRow[struct{ LastChangeAt time.Time }](ctx, tx, `
		UPDATE companies
		SET last_change_at = GREATEST(clock_timestamp(), last_change_at + interval '1 microsecond')
		WHERE id = $1
		RETURNING last_change_at`,
		tx.CompanyID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.NewError(api.ErrorCodeNotFound, "company %q does not exist", tx.CompanyID)
	}
	if err != nil {
		return fmt.Errorf("lock company %q: %w", tx.CompanyID, err)
	}
	tx.ChangedAt = locked.LastChangeAt

	if err := change(tx); err != nil {
		return err
	}
	tx.Queue("COMMIT")
	return tx.flush(ctx)
}
