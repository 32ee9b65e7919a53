package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"amptap/server/internal/auth"
	"amptap/server/internal/database"
)

const (
	// attemptTimeout is shorter than leaseDuration, so that an attempt has ended
	// before another instance can claim its email.
	attemptTimeout = 30 * time.Second
	leaseDuration  = 2 * time.Minute
)

// retryDelays is indexed by the number of earlier failures; the last repeats.
var retryDelays = []time.Duration{10 * time.Second, time.Minute, 5 * time.Minute, 15 * time.Minute}

type queuedEmail struct {
	ID           int64
	Kind         string
	Recipient    string
	InviterName  string
	AttemptCount int
}

// DeliverDue attempts every email that is due. Concurrent calls, on any
// instance, claim different emails.
func (q *Queue) DeliverDue(ctx context.Context) error {
	for ctx.Err() == nil {
		// Interrupting an attempt at shutdown could send its email twice.
		wasDue, err := q.deliverNext(context.WithoutCancel(ctx))
		if err != nil || !wasDue {
			return err
		}
	}
	return nil
}

func (q *Queue) deliverNext(ctx context.Context) (wasDue bool, err error) {
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()

	// A lease, unlike a row lock, holds no connection while SMTP is slow.
	email, err := database.QueryRow[queuedEmail](ctx, q.pool, `
		UPDATE mail_queue SET attempt_count = attempt_count + 1, next_attempt_at = now() + $1
		WHERE id = (
			SELECT id FROM mail_queue WHERE next_attempt_at <= now()
			ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
		)
		RETURNING id, kind, recipient, inviter_name, attempt_count`,
		leaseDuration)
	if errors.Is(err, pgx.ErrNoRows) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("claim queued email: %w", err)
	}

	if err := q.sendEmail(ctx, email); err != nil {
		return true, q.scheduleRetry(ctx, email, err)
	}
	if _, err := q.pool.Exec(ctx, `DELETE FROM mail_queue WHERE id = $1`, email.ID); err != nil {
		return true, fmt.Errorf("remove sent email %d: %w", email.ID, err)
	}
	return true, nil
}

// sendEmail sends nothing to an address without an account, and no invite to a
// member who has accepted one meanwhile.
func (q *Queue) sendEmail(ctx context.Context, email queuedEmail) error {
	owner, err := database.QueryRow[auth.LinkOwner](ctx, q.pool, `
		SELECT `+auth.UserColumns+`, companies.name AS company_name
		FROM users JOIN companies ON companies.id = users.company_id
		WHERE users.email = $1 AND users.active`,
		email.Recipient)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load recipient: %w", err)
	}
	if email.Kind == kindInvite && !owner.InvitePending {
		return nil
	}

	link, err := auth.CreateLink(ctx, q.pool, q.publicURL, owner.User)
	if err != nil {
		return err
	}
	// A pending member who asks for a reset needs the invite again.
	if owner.InvitePending {
		return q.smtp.sendMessage(ctx, owner.Email, newInviteContent(owner.CompanyName, email.InviterName, link))
	}
	return q.smtp.sendMessage(ctx, owner.Email, newResetContent(owner.Email, link))
}

func (q *Queue) scheduleRetry(ctx context.Context, email queuedEmail, cause error) error {
	// SMTP errors quote the recipient, who must stay out of the log.
	reason := strings.ReplaceAll(cause.Error(), email.Recipient, "[recipient]")
	q.logger.Warn("email not sent", "emailId", email.ID, "attemptCount", email.AttemptCount, "error", reason)

	delay := retryDelays[min(email.AttemptCount, len(retryDelays))-1]
	_, err := q.pool.Exec(ctx, `UPDATE mail_queue SET next_attempt_at = now() + $2 WHERE id = $1`, email.ID, delay)
	if err != nil {
		return fmt.Errorf("schedule retry of email %d: %w", email.ID, err)
	}
	return nil
}
