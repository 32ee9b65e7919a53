package company

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"amptap/server/internal/database"
)

// Tx is a transaction that holds its company's lock, so what it reads of that
// company stays true until it commits.
type Tx struct {
	CompanyID string
	// ChangedAt is the updated_at of every record that the transaction changes.
	ChangedAt time.Time

	connection *pgxpool.Conn
	pending    pgx.Batch
}

// Queue defers a statement to save a round trip. Queued statements run in
// order with the next QueryRow or before the commit, which returns their error.
func (tx *Tx) Queue(sql string, args ...any) *pgx.QueuedQuery {
	return tx.pending.Queue(sql, args...)
}

// QueryRow runs the queued statements and a query, and returns the query's
// first row or pgx.ErrNoRows. Columns match Row's fields by name.
func QueryRow[Row any](ctx context.Context, tx *Tx, sql string, args ...any) (row Row, err error) {
	var rows []Row
	database.QueueRows(tx, &rows, sql, args...)
	if err := tx.flush(ctx); err != nil {
		return row, err
	}
	if len(rows) == 0 {
		return row, pgx.ErrNoRows
	}
	return rows[0], nil
}

func (tx *Tx) flush(ctx context.Context) error {
	batch := tx.pending
	tx.pending = pgx.Batch{}
	return tx.connection.SendBatch(ctx, &batch).Close()
}
