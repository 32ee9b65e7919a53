package main

import (
	"context"
	"flag"
	"fmt"

	"amptap/server/api"
	"amptap/server/internal/auth"
	"amptap/server/internal/company"
	"amptap/server/internal/config"
	"amptap/server/internal/database"
	"amptap/server/internal/realtime"
	"amptap/server/internal/team"
	"amptap/server/internal/validation"
)

func runCreateCompany(ctx context.Context, call invocation) error {
	var flags flag.FlagSet
	name := flags.String("name", "", "")
	leadEmail := flags.String("lead-email", "", "")
	if err := parseFlags(&flags, call.args, "name", "lead-email"); err != nil {
		return err
	}
	companyName, err := validation.ParseName(*name)
	if err != nil {
		return err
	}
	invite, err := parseInvite(*leadEmail, string(api.RoleLead))
	if err != nil {
		return err
	}
	return printInvite(ctx, call, func(service *team.Service) (api.User, error) {
		return service.CreateCompany(ctx, companyName, invite.Email)
	})
}

func runCreateInvite(ctx context.Context, call invocation) error {
	var flags flag.FlagSet
	companyID := flags.String("company-id", "", "")
	email := flags.String("email", "", "")
	role := flags.String("role", "", "")
	if err := parseFlags(&flags, call.args, "company-id", "email", "role"); err != nil {
		return err
	}
	invite, err := parseInvite(*email, *role)
	if err != nil {
		return err
	}
	return printInvite(ctx, call, func(service *team.Service) (api.User, error) {
		return service.AddPendingMember(ctx, *companyID, invite)
	})
}

func parseInvite(email, role string) (api.InviteRequest, error) {
	return validation.ParseFields[api.InviteRequest](map[string]any{"email": email, "role": role})
}

// printInvite prints the company id and invite link of the member that
// addMember creates. It sends no email, so it works before SMTP does.
func printInvite(ctx context.Context, call invocation, addMember func(*team.Service) (api.User, error)) error {
	settings, err := config.Load[config.Invites](call.environment)
	if err != nil {
		return err
	}
	pool, err := database.OpenPool(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	notifier := realtime.NewNotifier(pool)
	member, err := addMember(team.NewService(pool, company.NewWriter(pool, notifier.MarkChanged)))
	if err != nil {
		return err
	}
	// If the link fails, create-invite needs this id to make another.
	fmt.Fprintf(call.stdout, "Company ID: %s\n", member.CompanyID)
	link, err := auth.CreateLink(ctx, pool, settings.PublicURL, member)
	if err != nil {
		return err
	}
	fmt.Fprintf(call.stdout, "Invite link: %s\n", link)
	return notifier.Flush(ctx)
}
