package database

import (
	"context"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsUniqueViolation reports whether err is a duplicate key in constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == pgerrcode.UniqueViolation && pgError.ConstraintName == constraintName
}

// IsUnavailable reports whether err is a lost connection, a timeout or a
// deadlock, after which the same request can succeed.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgerrcode.IsConnectionException(pgError.Code) ||
			pgerrcode.IsInsufficientResources(pgError.Code) ||
			pgerrcode.IsOperatorIntervention(pgError.Code) ||
			pgerrcode.IsTransactionRollback(pgError.Code)
	}
	// context.DeadlineExceeded is a net.Error too.
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	return errors.Is(err, context.Canceled) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, pgconn.ErrConnClosed)
}
