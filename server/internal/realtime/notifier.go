// Package realtime tells connected phones that their company's records have
// changed. Notifications pass through PostgreSQL, so they cross instances:
//
//	commit → Notifier → NOTIFY → Listener → Hub → WebSocket
package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	companyChangedChannel = "company_changed"
	// A trigger on the sessions table notifies this channel.
	sessionRevokedChannel = "session_revoked"

	flushInterval = 25 * time.Millisecond
	queryTimeout  = 5 * time.Second
	retryDelay    = 500 * time.Millisecond
)

// Notifier sends one NOTIFY per changed company and flushInterval. NOTIFY takes
// a database-wide lock at commit, so inside each write it would serialise the
// commits of all companies.
type Notifier struct {
	pool *pgxpool.Pool

	mutex            sync.Mutex
	changedCompanies map[string]struct{}
}

// NewNotifier returns a Notifier that sends nothing until Run or Flush.
func NewNotifier(pool *pgxpool.Pool) *Notifier {
	return &Notifier{pool: pool, changedCompanies: map[string]struct{}{}}
}

// MarkChanged includes a company in the next flush.
func (n *Notifier) MarkChanged(companyID string) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	n.changedCompanies[companyID] = struct{}{}
}

// Run flushes periodically, and a last time when ctx is cancelled.
func (n *Notifier) Run(ctx context.Context, logger *slog.Logger) {
	for isLastFlush := false; !isLastFlush; {
		sleep(ctx, flushInterval)
		isLastFlush = ctx.Err() != nil
		if err := n.Flush(context.WithoutCancel(ctx)); err != nil {
			logger.Warn("change notification delayed", "error", err)
			sleep(ctx, retryDelay)
		}
	}
}

// Flush announces the marked companies. After a failure they stay marked.
func (n *Notifier) Flush(ctx context.Context) error {
	n.mutex.Lock()
	companyIDs := slices.Collect(maps.Keys(n.changedCompanies))
	clear(n.changedCompanies)
	n.mutex.Unlock()
	if len(companyIDs) == 0 {
		return nil
	}

	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	_, err := n.pool.Exec(ctx, `SELECT pg_notify($1, id) FROM unnest($2::text[]) AS id`, companyChangedChannel, companyIDs)
	if err != nil {
		for _, companyID := range companyIDs {
			n.MarkChanged(companyID)
		}
		return fmt.Errorf("notify %d companies: %w", len(companyIDs), err)
	}
	return nil
}

// sleep returns after duration, or earlier if ctx is cancelled.
func sleep(ctx context.Context, duration time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
}
