// Package changefeed reads a company's records as the API sends them: by the
// time of their last change, or by the outbox item that they belong to.
package changefeed

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/singleflight"

	"amptap/server/api"
	"amptap/server/internal/timestamp"
)

const pageReadTimeout = 8 * time.Second

// Service serves the pages of the change feed.
type Service struct {
	pool      *pgxpool.Pool
	pageReads singleflight.Group
}

// NewService returns a Service that reads from pool.
func NewService(pool *pgxpool.Pool) *Service {
	return &Service{pool: pool}
}

// ListChanges returns the page of records changed after cursor. An empty
// cursor starts at the company's first record. Callers must not modify the page.
func (s *Service) ListChanges(ctx context.Context, companyID, cursor string) (api.SyncPage, error) {
	since, err := parseCursor(cursor)
	if err != nil {
		return api.SyncPage{}, err
	}

	var lastChangeAt time.Time
	err = s.pool.QueryRow(ctx, `SELECT last_change_at FROM companies WHERE id = $1`, companyID).Scan(&lastChangeAt)
	if err != nil {
		return api.SyncPage{}, fmt.Errorf("load company %q: %w", companyID, err)
	}
	if !lastChangeAt.After(since) {
		return api.SyncPage{ChangedRecords: *newEmptyRecords(), Cursor: timestamp.Format(lastChangeAt)}, nil
	}
	return s.readSharedPage(ctx, companyID, since, lastChangeAt)
}

// readSharedPage lets concurrent requests share one read: after a change, all
// of a company's phones ask for the same page at once. lastChangeAt is part of
// the key, so no request joins a read that began before a change it must see.
func (s *Service) readSharedPage(ctx context.Context, companyID string, since, lastChangeAt time.Time) (api.SyncPage, error) {
	key := fmt.Sprintf("%s %d %d", companyID, since.UnixMicro(), lastChangeAt.UnixMicro())
	page, err, _ := s.pageReads.Do(key, func() (any, error) {
		// The first client's disconnection must not fail the others' requests.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), pageReadTimeout)
		defer cancel()
		return readPage(ctx, s.pool, companyID, since)
	})
	if err != nil {
		return api.SyncPage{}, fmt.Errorf("list changes of company %q: %w", companyID, err)
	}
	return page.(api.SyncPage), nil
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
