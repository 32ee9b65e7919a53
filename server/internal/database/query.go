package database

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/nullable"
)

// Queuer collects statements to send in one round trip, as pgx.Batch does.
type Queuer interface {
	Queue(sql string, args ...any) *pgx.QueuedQuery
}

// QueueRows queues a query that fills destination when the batch is sent.
// Columns match Row's fields by name.
func QueueRows[Row any](batch Queuer, destination *[]Row, sql string, args ...any) {
	batch.Queue(sql, args...).Query(func(rows pgx.Rows) (err error) {
		*destination, err = pgx.CollectRows(rows, pgx.RowToStructByName[Row])
		return err
	})
}

// QueryRow returns a query's first row, or pgx.ErrNoRows. Columns match Row's
// fields by name.
func QueryRow[Row any](ctx context.Context, pool *pgxpool.Pool, sql string, args ...any) (Row, error) {
	rows, _ := pool.Query(ctx, sql, args...) // CollectOneRow returns the query's error.
	return pgx.CollectOneRow(rows, pgx.RowToStructByName[Row])
}

// ReadSnapshot runs read in a transaction whose queries all see the same data.
func ReadSnapshot(ctx context.Context, pool *pgxpool.Pool, read func(pgx.Tx) error) error {
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return pgx.BeginTxFunc(ctx, pool, options, read)
}

// ToPointer converts a nullable field, which pgx cannot encode, to a query
// argument. Null and absent both become nil.
func ToPointer[Value any](field nullable.Nullable[Value]) *Value {
	value, err := field.Get()
	if err != nil {
		return nil
	}
	return &value
}
