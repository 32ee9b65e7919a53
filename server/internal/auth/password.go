package auth

import (
	"context"
	"errors"
	"fmt"
	"unicode/utf8"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"amptap/server/api"
	"amptap/server/internal/company"
)

const (
	// MinPasswordLength is in characters.
	MinPasswordLength = 10
	// maxPasswordBytes is bcrypt's limit.
	maxPasswordBytes = 72
)

// SetPassword completes an invite or a reset. It revokes the user's sessions
// and other links, which makes a reset the remedy for a lost phone.
func (s *Service) SetPassword(ctx context.Context, request api.SetPasswordRequest) error {
	owner, err := s.FindLinkOwner(ctx, request.Token)
	if err != nil {
		return err
	}
	if err := validatePasswordRequest(request, owner.InvitePending); err != nil {
		return err
	}
	name := owner.Name
	if owner.InvitePending {
		name = *request.Name
	}
	// Hashing is slow, so it precedes the company's lock.
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(request.Password), s.bcryptCost)
	if err != nil {
		return fmt.Errorf("hash password: %w", err)
	}

	return s.writer.Write(ctx, owner.CompanyID, func(tx *company.Tx) error {
		if err := consumeToken(ctx, tx, request.Token); err != nil {
			return err
		}
		tx.Queue(`UPDATE users SET updated_at = $3, name = $4, password_hash = $5 WHERE company_id = $1 AND id = $2`,
			tx.CompanyID, owner.ID, tx.ChangedAt, name, string(passwordHash))
		RevokeTokens(tx, owner.ID)
		return nil
	})
}

func validatePasswordRequest(request api.SetPasswordRequest, isInvite bool) error {
	fieldErrors := map[string]string{}
	if utf8.RuneCountInString(request.Password) < MinPasswordLength {
		fieldErrors["password"] = fmt.Sprintf("must have at least %d characters", MinPasswordLength)
	}
	if len(request.Password) > maxPasswordBytes {
		fieldErrors["password"] = fmt.Sprintf("must have at most %d bytes", maxPasswordBytes)
	}
	if isInvite && request.Name == nil {
		fieldErrors["name"] = "is required to accept an invite"
	}
	if len(fieldErrors) > 0 {
		return api.NewValidationError(fieldErrors)
	}
	return nil
}

// consumeToken succeeds for one of several concurrent uses of token.
func consumeToken(ctx context.Context, tx *company.Tx, token string) error {
	_, err := company.QueryRow[struct{ UserID string }](ctx, tx, `
		DELETE FROM password_tokens WHERE token_hash = $1 RETURNING user_id`,
		hashToken(token))
	if errors.Is(err, pgx.ErrNoRows) {
		return ErrInvalidLink
	}
	if err != nil {
		return fmt.Errorf("consume link: %w", err)
	}
	return nil
}
