package site

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"amptap/server/api"
	"amptap/server/internal/company"
)

// state is what the rules need to know of a stored site.
type state struct {
	api.Configuration // the current one

	PmuSerial                string
	Status                   api.SiteStatus
	LastReadAt               *time.Time
	ConfirmedConfigurationID *string
	ConfirmedDeviceVersion   *int
}

func loadSite(ctx context.Context, tx *company.Tx, siteID string) (state, error) {
	site, err := company.QueryRow[state](ctx, tx, `
		SELECT s.pmu_serial, s.status, s.last_read_at, s.confirmed_configuration_id, s.confirmed_device_version,
			c.id, c.site_id, c.version, c.max_load_amps, c.grid_limit_kw, c.tariff_mode, c.peak_start, c.peak_end,
			c.backup_reserve_pct, c.updated_by, c.created_at, c.updated_at
		FROM sites s
		JOIN configurations c ON c.company_id = s.company_id AND c.site_id = s.id
		WHERE s.company_id = $1 AND s.id = $2`,
		tx.CompanyID, siteID)
	if errors.Is(err, pgx.ErrNoRows) {
		return state{}, api.NewError(api.ErrorCodeNotFound, "site %q does not exist", siteID)
	}
	if err != nil {
		return state{}, fmt.Errorf("load site %q: %w", siteID, err)
	}
	return site, nil
}

func loadActiveSite(ctx context.Context, tx *company.Tx, siteID string) (state, error) {
	site, err := loadSite(ctx, tx, siteID)
	if err != nil {
		return state{}, err
	}
	if site.Status != api.SiteStatusActive {
		return state{}, api.NewError(api.ErrorCodeSiteDecommissioned, "site %q is decommissioned", siteID)
	}
	return site, nil
}

func newVersionConflict(site state) error {
	current := site.Configuration
	conflict := api.NewError(api.ErrorCodeVersionConflict,
		"site %q is at version %d, configuration %q, on PMU %q",
		current.SiteID, current.Version, current.ID, site.PmuSerial)
	conflict.CurrentConfiguration = &current
	return conflict
}
