package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"amptap/server/api"
	"amptap/server/internal/database"
)

// The emails and the set-password page state these lifetimes in words.
const (
	inviteLinkLifetime = 7 * 24 * time.Hour
	resetLinkLifetime  = time.Hour
)

// ErrInvalidLink is the refusal of a set-password token.
var ErrInvalidLink = api.NewError(api.ErrorCodeInvalidToken, "the token is unknown, expired or already used")

// LinkOwner is the user whose password a link sets.
type LinkOwner struct {
	api.User
	CompanyName string
}

// CreateLink returns a single-use URL of the set-password page: an invite for a
// user without a password, and a reset otherwise. Only its hash is stored.
func CreateLink(ctx context.Context, pool *pgxpool.Pool, publicURL string, user api.User) (string, error) {
	lifetime := resetLinkLifetime
	if user.InvitePending {
		lifetime = inviteLinkLifetime
	}
	token := rand.Text()
	_, err := pool.Exec(ctx, `
		INSERT INTO password_tokens (token_hash, user_id, expires_at) VALUES ($1, $2, now() + $3)`,
		hashToken(token), user.ID, lifetime)
	if err != nil {
		return "", fmt.Errorf("create link for user %q: %w", user.ID, err)
	}
	return strings.TrimRight(publicURL, "/") + "/set-password?token=" + token, nil
}

// FindLinkOwner returns the owner of a valid token, without using the token up.
func (s *Service) FindLinkOwner(ctx context.Context, token string) (LinkOwner, error) {
	owner, err := database.QueryRow[LinkOwner](ctx, s.pool, `
		SELECT `+UserColumns+`, companies.name AS company_name
		FROM password_tokens
		JOIN users ON users.id = password_tokens.user_id
		JOIN companies ON companies.id = users.company_id
		WHERE token_hash = $1 AND expires_at > now() AND users.active`,
		hashToken(token))
	if errors.Is(err, pgx.ErrNoRows) {
		return LinkOwner{}, ErrInvalidLink
	}
	if err != nil {
		return LinkOwner{}, fmt.Errorf("load link: %w", err)
	}
	return owner, nil
}

// hashToken needs no salt or work factor: a token has 128 random bits.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
