// Package changefeed reads a company's records as the API sends them: by the
// time of their last change, or by the outbox item that they belong to.
package changefeed

import (
	"context"
	"fmt"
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

// ListChanges returns the page of records changed after cursor. An empty
// cursor starts at the company's first record.
func ListChanges(ctx context.Context, pool *pgxpool.Pool, companyID, cursor string) (api.SyncPage, error) {
	since, err := parseCursor(cursor)
	if err != nil {
		return api.SyncPage{}, err
	}

	var page api.SyncPage
	err = database.ReadSnapshot(ctx, pool, func(tx pgx.Tx) error {
		pageEnd, hasMore, err := findPageEnd(ctx, tx, companyID, since)
		if err != nil {
			return err
		}
		page.Cursor = timestamp.Time{Time: pageEnd}.String()
		page.HasMore = hasMore
		page.ChangedRecords, err = readInterval(ctx, tx, companyID, since, pageEnd)
		return err
	})
	if err != nil {
		return api.SyncPage{}, fmt.Errorf("list changes of company %q: %w", companyID, err)
	}
	return page, nil
}

func parseCursor(cursor string) (time.Time, error) {
	if cursor == "" {
		return time.Time{}, nil
	}
	since, err := time.Parse(time.RFC3339Nano, cursor)
	if err != nil {
		return time.Time{}, api.NewError(api.ErrorCodeInvalidRequest, "since must be the cursor of an earlier page")
	}
	return since, nil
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
