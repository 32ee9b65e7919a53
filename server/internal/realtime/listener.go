package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// idleTimeout is how long the LISTEN connection may be silent before a ping
// checks it. A failover can drop a connection without closing it.
const idleTimeout = 30 * time.Second

// Listener passes PostgreSQL's notifications to a Hub.
type Listener struct {
	pool       *pgxpool.Pool
	hub        *Hub
	connection *pgx.Conn
}

// OpenListener subscribes on a connection outside pool. The caller must call
// Run, which closes it.
func OpenListener(ctx context.Context, pool *pgxpool.Pool, hub *Hub) (*Listener, error) {
	listener := &Listener{pool: pool, hub: hub}
	if err := listener.connect(ctx); err != nil {
		return nil, fmt.Errorf("listen for notifications: %w", err)
	}
	return listener, nil
}

// Run forwards notifications until ctx is cancelled, and reconnects as needed.
func (l *Listener) Run(ctx context.Context, logger *slog.Logger) {
	for {
		err := l.forwardNotification(ctx)
		if err == nil {
			continue
		}
		l.connection.Close(ctx)
		if ctx.Err() != nil {
			return
		}

		logger.Warn("database connection lost", "error", err)
		// The pooled connections are probably dead too; each would fail a request.
		l.pool.Reset()
		for l.connect(ctx) != nil {
			if sleep(ctx, retryDelay); ctx.Err() != nil {
				return
			}
		}
		// Changes and revocations were missed meanwhile. A reconnecting phone
		// authenticates again and pulls.
		l.hub.disconnectAll()
		logger.Info("database connection restored")
	}
}

func (l *Listener) connect(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(ctx, l.pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	if _, err := connection.Exec(ctx, "LISTEN "+companyChangedChannel+"; LISTEN "+sessionRevokedChannel); err != nil {
		return errors.Join(err, connection.Close(ctx))
	}
	l.connection = connection
	return nil
}

func (l *Listener) forwardNotification(ctx context.Context) error {
	idleCtx, cancelWait := context.WithTimeout(ctx, idleTimeout)
	defer cancelWait()
	notification, err := l.connection.WaitForNotification(idleCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		pingCtx, cancelPing := context.WithTimeout(ctx, queryTimeout)
		defer cancelPing()
		return l.connection.Ping(pingCtx)
	}
	if err != nil {
		return err
	}

	switch notification.Channel {
	case companyChangedChannel:
		l.hub.announceChange(notification.Payload)
	case sessionRevokedChannel:
		l.hub.disconnectSession(notification.Payload)
	}
	return nil
}
