package changefeed

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"amptap/server/api"
	"amptap/server/internal/database"
	"amptap/server/internal/timestamp"
)

// pageSize is the number of records after which a page ends. A page runs over
// to include every record that has its last timestamp.
const pageSize = 2000

// readPage reads the records changed after since from one snapshot.
func readPage(ctx context.Context, pool *pgxpool.Pool, companyID string, since time.Time) (page api.SyncPage, err error) {
	err = database.ReadSnapshot(ctx, pool, func(tx pgx.Tx) error {
		pageEnd, hasMore, err := findPageEnd(ctx, tx, companyID, since)
		if err != nil {
			return err
		}
		page.Cursor = timestamp.Format(pageEnd)
		page.HasMore = hasMore
		page.ChangedRecords, err = readInterval(ctx, tx, companyID, since, pageEnd)
		return err
	})
	return page, err
}

// findPageEnd returns the timestamp of the page's last record. Each table has
// its own LIMIT so that the cost depends on pageSize, not on the rows left.
func findPageEnd(ctx context.Context, tx pgx.Tx, companyID string, since time.Time) (pageEnd time.Time, hasMore bool, err error) {
	const firstRows = ` WHERE company_id = $1 AND updated_at > $2 ORDER BY updated_at LIMIT $3`
	var lastChangeAt time.Time
	err = tx.QueryRow(ctx, `
		SELECT last_change_at, COALESCE((
			(SELECT updated_at FROM users`+firstRows+`)
			UNION ALL (SELECT updated_at FROM customers`+firstRows+`)
			UNION ALL (SELECT updated_at FROM sites`+firstRows+`)
			UNION ALL (SELECT updated_at FROM pmus`+firstRows+`)
			UNION ALL (SELECT updated_at FROM configurations`+firstRows+`)
			UNION ALL (SELECT updated_at FROM config_changes`+firstRows+`)
			UNION ALL (SELECT updated_at FROM events`+firstRows+`)
			ORDER BY updated_at OFFSET $3 - 1 LIMIT 1
		), last_change_at)
		FROM companies WHERE id = $1`,
		companyID, since, pageSize).Scan(&lastChangeAt, &pageEnd)
	return pageEnd, pageEnd.Before(lastChangeAt), err
}

func readInterval(ctx context.Context, tx pgx.Tx, companyID string, since, until time.Time) (api.ChangedRecords, error) {
	const inInterval = ` AND updated_at > $2 AND updated_at <= $3 ORDER BY updated_at`
	args := []any{companyID, since, until}

	var records api.ChangedRecords
	batch := &pgx.Batch{}
	database.QueueRows(batch, &records.Companies, selectCompanies+inInterval, args...)
	database.QueueRows(batch, &records.Users, selectUsers+inInterval, args...)
	database.QueueRows(batch, &records.Customers, selectCustomers+inInterval, args...)
	database.QueueRows(batch, &records.Sites, selectSites+inInterval, args...)
	database.QueueRows(batch, &records.Pmus, selectPmus+inInterval, args...)
	database.QueueRows(batch, &records.Configurations, selectConfigurations+inInterval, args...)
	database.QueueRows(batch, &records.ConfigChanges, selectConfigChanges+inInterval, args...)
	database.QueueRows(batch, &records.Events, selectEvents+inInterval, args...)
	err := tx.SendBatch(ctx, batch).Close()
	return records, err
}
