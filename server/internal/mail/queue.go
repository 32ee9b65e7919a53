// Package mail sends invites and password resets. Emails wait in PostgreSQL, so
// they outlive an SMTP outage and any instance can send them.
package mail

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"amptap/server/internal/company"
)

const (
	kindInvite = "invite"
	kindReset  = "reset"

	maxQueueAge = 7 * 24 * time.Hour
)

// enqueueSQL replaces an identical waiting email, so that requests repeated
// during an outage arrive as one.
const enqueueSQL = `
	WITH replaced AS (DELETE FROM mail_queue WHERE kind = $1 AND recipient = $2)
	INSERT INTO mail_queue (kind, recipient, inviter_name) VALUES ($1, $2, $3)`

// Queue delivers the queued emails.
type Queue struct {
	pool      *pgxpool.Pool
	smtp      *SMTPClient
	publicURL string
	logger    *slog.Logger
	requests  chan struct{}
}

// NewQueue returns a Queue whose emails link to publicURL.
func NewQueue(pool *pgxpool.Pool, smtp *SMTPClient, publicURL string, logger *slog.Logger) *Queue {
	return &Queue{pool: pool, smtp: smtp, publicURL: publicURL, logger: logger, requests: make(chan struct{}, 1)}
}

// EnqueueInvite queues an invite as part of tx.
func EnqueueInvite(tx *company.Tx, recipient, inviterName string) {
	tx.Queue(enqueueSQL, kindInvite, recipient, inviterName)
}

// EnqueueReset queues a password reset. The account is looked up at delivery,
// so the request does the same work for known and unknown addresses.
func (q *Queue) EnqueueReset(ctx context.Context, recipient string) error {
	if _, err := q.pool.Exec(ctx, enqueueSQL, kindReset, recipient, ""); err != nil {
		return fmt.Errorf("queue reset email: %w", err)
	}
	return nil
}

// RequestDelivery makes Run deliver the due emails now. It never blocks.
func (q *Queue) RequestDelivery() {
	select {
	case q.requests <- struct{}{}:
	default:
	}
}

// Run serves delivery requests until ctx is cancelled.
func (q *Queue) Run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-q.requests:
			if err := q.DeliverDue(ctx); err != nil {
				q.logger.Error("mail delivery failed", "error", err)
			}
		}
	}
}

// PurgeExpired gives up on the emails that have failed for maxQueueAge.
func (q *Queue) PurgeExpired(ctx context.Context) error {
	result, err := q.pool.Exec(ctx, `DELETE FROM mail_queue WHERE created_at + $1 <= now()`, maxQueueAge)
	if err != nil {
		return fmt.Errorf("purge mail queue: %w", err)
	}
	if result.RowsAffected() > 0 {
		q.logger.Error("undeliverable emails discarded", "count", result.RowsAffected())
	}
	return nil
}
