// Package team manages a company's members.
package team

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"amptap/server/api"
	"amptap/server/internal/auth"
	"amptap/server/internal/company"
)

// ErrNotLead is the refusal of a team operation to an installer.
var ErrNotLead = api.NewError(api.ErrorCodeForbidden, "only a lead can manage the team")

// Service lists, invites, changes and removes members.
type Service struct {
	pool   *pgxpool.Pool
	writer *company.Writer
}

// NewService returns a Service that writes through writer.
func NewService(pool *pgxpool.Pool, writer *company.Writer) *Service {
	return &Service{pool: pool, writer: writer}
}

// ListMembers returns the active members by name, then the pending invites.
func (s *Service) ListMembers(ctx context.Context, companyID string) ([]api.User, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT `+auth.UserColumns+` FROM users
		WHERE company_id = $1 AND active
		ORDER BY invite_pending, lower(name), email`,
		companyID) // CollectRows returns the query's error.
	members, err := pgx.CollectRows(rows, pgx.RowToStructByName[api.User])
	if err != nil {
		return nil, fmt.Errorf("list members of company %q: %w", companyID, err)
	}
	return members, nil
}

// writeAsLead runs change if actor is still a lead once the company is locked,
// and commits it only if a lead remains.
func (s *Service) writeAsLead(ctx context.Context, actor api.User, change func(*company.Tx) error) error {
	return s.writer.Write(ctx, actor.CompanyID, func(tx *company.Tx) error {
		leadIDs, err := listLeadIDs(ctx, tx)
		if err != nil {
			return err
		}
		if !slices.Contains(leadIDs, actor.ID) {
			return ErrNotLead
		}
		if err := change(tx); err != nil {
			return err
		}
		remainingLeadIDs, err := listLeadIDs(ctx, tx)
		if err != nil {
			return err
		}
		if len(remainingLeadIDs) == 0 {
			return api.NewError(api.ErrorCodeLastLead, "the last lead cannot be demoted or removed")
		}
		return nil
	})
}

// listLeadIDs omits invited leads, who may never accept.
func listLeadIDs(ctx context.Context, tx *company.Tx) ([]string, error) {
	leads, err := company.QueryRow[struct{ IDs []string }](ctx, tx, `
		SELECT array_agg(id) AS ids FROM users
		WHERE company_id = $1 AND role = 'lead' AND active AND password_hash IS NOT NULL`,
		tx.CompanyID)
	if err != nil {
		return nil, fmt.Errorf("list leads of company %q: %w", tx.CompanyID, err)
	}
	return leads.IDs, nil
}
