package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jackc/pgx/v5"

	"amptap/server/api"
	"amptap/server/internal/database"
)

var signingMethod = jwt.SigningMethodHS256

// ErrUnauthorized is the refusal of a session token.
var ErrUnauthorized = api.NewError(api.ErrorCodeUnauthorized, "the session token is missing, expired or revoked")

// Session is one login, with its user as currently stored.
type Session struct {
	api.User
	SessionID string
}

// Authenticate returns the session that token names. It reads the database on
// every call, so a removal or a role change applies to the next request.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{signingMethod.Alg()}), jwt.WithExpirationRequired())
	if err != nil {
		return Session{}, ErrUnauthorized
	}

	session, err := database.QueryRow[Session](ctx, s.pool, `
		SELECT `+UserColumns+`, sessions.id AS session_id
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = $1 AND sessions.expires_at > now() AND users.active`,
		claims.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, ErrUnauthorized
	}
	if err != nil {
		return Session{}, fmt.Errorf("load session: %w", err)
	}
	return session, nil
}

// LogOut revokes one session and leaves the user's others.
func (s *Service) LogOut(ctx context.Context, sessionID string) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, sessionID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}
