package team

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"amptap/server/api"
	"amptap/server/internal/auth"
	"amptap/server/internal/company"
)

// ErrMemberNotFound also covers removed members and other companies' members.
var ErrMemberNotFound = api.NewError(api.ErrorCodeNotFound, "the member does not exist")

// ChangeRole sets the role of a member of lead's company.
func (s *Service) ChangeRole(ctx context.Context, lead api.User, memberID string, role api.Role) (api.User, error) {
	var member api.User
	err := s.writeAsLead(ctx, lead, func(tx *company.Tx) (err error) {
		member, err = company.QueryRow[api.User](ctx, tx, `
			UPDATE users SET updated_at = $3, role = $4
			WHERE company_id = $1 AND id = $2 AND active
			RETURNING `+auth.UserColumns,
			tx.CompanyID, memberID, tx.ChangedAt, role)
		return wrapUpdateError(err, memberID)
	})
	return member, err
}

// RemoveMember signs a member out everywhere and keeps the name for history.
func (s *Service) RemoveMember(ctx context.Context, lead api.User, memberID string) error {
	return s.writeAsLead(ctx, lead, func(tx *company.Tx) error {
		_, err := company.QueryRow[struct{ ID string }](ctx, tx, `
			UPDATE users SET updated_at = $3, active = false, password_hash = NULL
			WHERE company_id = $1 AND id = $2 AND active
			RETURNING id`,
			tx.CompanyID, memberID, tx.ChangedAt)
		if err != nil {
			return wrapUpdateError(err, memberID)
		}
		auth.RevokeTokens(tx, memberID)
		return nil
	})
}

func wrapUpdateError(err error, memberID string) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return ErrMemberNotFound
	}
	if err != nil {
		return fmt.Errorf("update member %q: %w", memberID, err)
	}
	return nil
}
