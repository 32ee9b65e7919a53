package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"amptap/server/api"
	"amptap/server/internal/database"
)

// sessionLifetime is long because signing in again needs a connection.
const sessionLifetime = 90 * 24 * time.Hour

// ErrInvalidCredentials does not say whether the email has an account.
var ErrInvalidCredentials = api.NewError(api.ErrorCodeInvalidCredentials, "the email or the password is wrong")

type account struct {
	api.User
	PasswordHash string
}

// LogIn verifies a password and starts a session.
func (s *Service) LogIn(ctx context.Context, request api.LoginRequest) (api.LoginResponse, error) {
	account, err := s.verifyPassword(ctx, request.Email, request.Password)
	if err != nil {
		return api.LoginResponse{}, err
	}
	token, err := s.createSession(ctx, account)
	if err != nil {
		return api.LoginResponse{}, err
	}
	return api.LoginResponse{Token: token, User: account.User}, nil
}

func (s *Service) verifyPassword(ctx context.Context, email, password string) (account, error) {
	found, err := database.QueryRow[account](ctx, s.pool, `
		SELECT `+UserColumns+`, password_hash FROM users
		WHERE email = $1 AND active AND password_hash IS NOT NULL`,
		email)
	if errors.Is(err, pgx.ErrNoRows) {
		found.PasswordHash = s.dummyHash
	} else if err != nil {
		return account{}, fmt.Errorf("load account: %w", err)
	}

	// bcrypt's comparison ignores the bytes past maxPasswordBytes.
	err = bcrypt.CompareHashAndPassword([]byte(found.PasswordHash), []byte(password))
	if err != nil || len(password) > maxPasswordBytes {
		return account{}, ErrInvalidCredentials
	}
	return found, nil
}

// createSession returns a JWT that names a new session row. It checks the hash
// again under a lock: a reset or removal during the slow comparison must not
// leave a session for the old password.
func (s *Service) createSession(ctx context.Context, account account) (string, error) {
	expiresAt := time.Now().Add(sessionLifetime)
	var sessionID string
	err := s.pool.QueryRow(ctx, `
		INSERT INTO sessions (user_id, expires_at)
		SELECT id, $3 FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE
		RETURNING id`,
		account.ID, account.PasswordHash, expiresAt).Scan(&sessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", ErrInvalidCredentials
	}
	if err != nil {
		return "", fmt.Errorf("create session for user %q: %w", account.ID, err)
	}

	claims := jwt.RegisteredClaims{ID: sessionID, Subject: account.AuthID, ExpiresAt: jwt.NewNumericDate(expiresAt)}
	return jwt.NewWithClaims(signingMethod, claims).SignedString(s.jwtSecret)
}
