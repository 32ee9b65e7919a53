// Package auth manages passwords, login sessions and set-password links.
package auth

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"amptap/server/internal/company"
)

// UserColumns selects an api.User from the users table.
const UserColumns = `users.id, users.auth_id, users.company_id, users.name, users.email, users.role, users.active,
	users.active AND users.password_hash IS NULL AS invite_pending, users.updated_at`

// Service authenticates users.
type Service struct {
	pool       *pgxpool.Pool
	writer     *company.Writer
	jwtSecret  []byte
	bcryptCost int
	// dummyHash is compared when an email has no password, so that the response
	// time does not reveal which emails have accounts.
	dummyHash string
}

// NewService returns a Service that signs session tokens with jwtSecret and
// hashes new passwords at bcryptCost.
func NewService(pool *pgxpool.Pool, writer *company.Writer, jwtSecret string, bcryptCost int) (*Service, error) {
	dummyHash, err := bcrypt.GenerateFromPassword([]byte(rand.Text()), bcryptCost)
	if err != nil {
		return nil, fmt.Errorf("hash at bcrypt cost %d: %w", bcryptCost, err)
	}
	return &Service{
		pool:       pool,
		writer:     writer,
		jwtSecret:  []byte(jwtSecret),
		bcryptCost: bcryptCost,
		dummyHash:  string(dummyHash),
	}, nil
}

// RevokeTokens deletes a user's sessions and set-password links.
func RevokeTokens(tx *company.Tx, userID string) {
	tx.Queue(`DELETE FROM sessions WHERE user_id = $1`, userID)
	tx.Queue(`DELETE FROM password_tokens WHERE user_id = $1`, userID)
}

// PurgeExpired deletes expired sessions and set-password links.
func (s *Service) PurgeExpired(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `
		DELETE FROM sessions WHERE expires_at <= now();
		DELETE FROM password_tokens WHERE expires_at <= now()`)
	if err != nil {
		return fmt.Errorf("purge expired tokens: %w", err)
	}
	return nil
}
