package team

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"amptap/server/api"
	"amptap/server/internal/auth"
	"amptap/server/internal/company"
	"amptap/server/internal/database"
	"amptap/server/internal/mail"
)

// InviteMember adds a pending member to lead's company and queues the email in
// the same transaction. Repeating a pending invite queues the email again.
func (s *Service) InviteMember(ctx context.Context, lead api.User, invite api.InviteRequest) (api.User, error) {
	var member api.User
	err := s.writeAsLead(ctx, lead, func(tx *company.Tx) (err error) {
		if member, err = upsertPendingMember(ctx, tx, invite); err != nil {
			return err
		}
		mail.EnqueueInvite(tx, member.Email, lead.Name)
		return nil
	})
	return member, err
}

// AddPendingMember is InviteMember for an operator, who passes the link on.
func (s *Service) AddPendingMember(ctx context.Context, companyID string, invite api.InviteRequest) (api.User, error) {
	var member api.User
	err := s.writer.Write(ctx, companyID, func(tx *company.Tx) (err error) {
		member, err = upsertPendingMember(ctx, tx, invite)
		return err
	})
	return member, err
}

// CreateCompany adds a company and returns its first lead, a pending member.
func (s *Service) CreateCompany(ctx context.Context, name, leadEmail string) (api.User, error) {
	if err := mail.ValidateRecipient(leadEmail); err != nil {
		return api.User{}, err
	}
	lead, err := database.QueryRow[api.User](ctx, s.pool, `
		WITH company AS (INSERT INTO companies (name) VALUES ($1) RETURNING id, last_change_at)
		INSERT INTO users (company_id, updated_at, email, role)
		SELECT id, last_change_at, $2, 'lead' FROM company
		RETURNING `+auth.UserColumns,
		name, leadEmail)
	return lead, wrapInsertError(err)
}

// upsertPendingMember reuses the row of a pending or removed member, so that a
// returning member keeps their history. It returns no row for a current member.
func upsertPendingMember(ctx context.Context, tx *company.Tx, invite api.InviteRequest) (api.User, error) {
	if err := mail.ValidateRecipient(invite.Email); err != nil {
		return api.User{}, err
	}
	member, err := company.QueryRow[api.User](ctx, tx, `
		INSERT INTO users (company_id, updated_at, email, role) VALUES ($1, $2, $3, $4)
		ON CONFLICT (company_id, email) DO UPDATE SET updated_at = $2, role = $4, active = true
		WHERE users.password_hash IS NULL
		RETURNING `+auth.UserColumns,
		tx.CompanyID, tx.ChangedAt, invite.Email, invite.Role)
	return member, wrapInsertError(err)
}

func wrapInsertError(err error) error {
	if errors.Is(err, pgx.ErrNoRows) || database.IsUniqueViolation(err, "users_active_email_key") {
		return api.NewError(api.ErrorCodeEmailInUse, "the email already has an account")
	}
	if err != nil {
		return fmt.Errorf("add member: %w", err)
	}
	return nil
}
