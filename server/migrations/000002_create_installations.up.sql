-- Phones choose these records' ids, so each key starts with the company: an id
-- can neither collide with another company's record nor reveal that it exists.
--
-- The change feed's indexes have a condition that is always true. It reserves
-- them for queries on updated_at: while a table is small, the planner would
-- also choose them for lookups by id, and then scan the whole company.

CREATE TABLE customers (
    company_id text NOT NULL REFERENCES companies,
    id         text NOT NULL,
    name       text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 100),
    address    text NOT NULL CHECK (char_length(address) <= 200),
    phone      text CHECK (char_length(phone) <= 40),
    email      text CHECK (char_length(email) <= 254),
    lat        double precision CHECK (lat BETWEEN -90 AND 90),
    lng        double precision CHECK (lng BETWEEN -180 AND 180),
    notes      text CHECK (char_length(notes) <= 2000),
    created_by text NOT NULL REFERENCES users,
    deleted_at timestamptz,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    CHECK ((lat IS NULL) = (lng IS NULL)),
    CHECK ((deleted_at IS NULL) = (address <> '')),
    CHECK (deleted_at IS NULL OR num_nonnulls(phone, email, lat, lng, notes) = 0)
);
CREATE INDEX ON customers (company_id, updated_at) WHERE updated_at IS NOT NULL;

CREATE TABLE pmus (
    company_id                   text NOT NULL REFERENCES companies,
    serial                       text NOT NULL CHECK (char_length(serial) BETWEEN 1 AND 64),
    model                        text CHECK (char_length(model) <= 64),
    firmware                     text CHECK (char_length(firmware) <= 64),
    last_status                  text NOT NULL DEFAULT 'unknown' CHECK (last_status IN ('ok', 'fault', 'unknown')),
    max_attempted_device_version integer NOT NULL DEFAULT 0 CHECK (max_attempted_device_version >= 0),
    updated_at                   timestamptz NOT NULL,
    PRIMARY KEY (company_id, serial)
);
CREATE INDEX ON pmus (company_id, updated_at) WHERE updated_at IS NOT NULL;

CREATE TABLE sites (
    company_id                 text NOT NULL,
    id                         text NOT NULL,
    customer_id                text NOT NULL,
    name                       text NOT NULL CHECK (char_length(name) BETWEEN 2 AND 60),
    address                    text NOT NULL CHECK (char_length(address) BETWEEN 1 AND 200),
    lat                        double precision CHECK (lat BETWEEN -90 AND 90),
    lng                        double precision CHECK (lng BETWEEN -180 AND 180),
    pmu_serial                 text NOT NULL,
    status                     text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'decommissioned')),
    installed_at               timestamptz NOT NULL,
    decommissioned_at          timestamptz,
    last_read_at               timestamptz,
    confirmed_configuration_id text,
    confirmed_device_version   integer CHECK (confirmed_device_version >= 0),
    updated_at                 timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, customer_id) REFERENCES customers,
    FOREIGN KEY (company_id, pmu_serial) REFERENCES pmus,
    CHECK ((lat IS NULL) = (lng IS NULL)),
    CHECK ((status = 'active') = (decommissioned_at IS NULL)),
    CHECK ((confirmed_configuration_id IS NULL) = (confirmed_device_version IS NULL))
);
-- A physical PMU is on one active site, whichever company installed it.
CREATE UNIQUE INDEX sites_active_serial_key ON sites (pmu_serial) WHERE status = 'active';
CREATE INDEX ON sites (customer_id);
CREATE INDEX ON sites (company_id, updated_at) WHERE updated_at IS NOT NULL;

-- diff and settings are only ever sent as stored, which json does without
-- the conversion to text that jsonb needs.
CREATE TABLE config_changes (
    company_id        text NOT NULL,
    id                text NOT NULL,
    site_id           text NOT NULL,
    from_version      integer NOT NULL CHECK (from_version >= 0),
    to_version        integer NOT NULL CHECK (to_version > from_version),
    diff              json NOT NULL,
    settings          json NOT NULL,
    applied_to_device boolean NOT NULL,
    user_id           text NOT NULL REFERENCES users,
    created_at        timestamptz NOT NULL,
    updated_at        timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, site_id) REFERENCES sites,
    UNIQUE (site_id, to_version, company_id)
);
CREATE INDEX ON config_changes (company_id, updated_at) WHERE updated_at IS NOT NULL;

ALTER TABLE sites ADD FOREIGN KEY (company_id, confirmed_configuration_id) REFERENCES config_changes;

-- Each site's current configuration. Earlier ones are in config_changes.
CREATE TABLE configurations (
    company_id         text NOT NULL,
    site_id            text NOT NULL,
    id                 text NOT NULL,
    version            integer NOT NULL CHECK (version >= 1),
    max_load_amps      double precision NOT NULL CHECK (max_load_amps BETWEEN 1 AND 100),
    grid_limit_kw      double precision NOT NULL CHECK (grid_limit_kw BETWEEN 0 AND 50),
    tariff_mode        text NOT NULL CHECK (tariff_mode IN ('flat', 'timeOfUse')),
    peak_start         text CHECK (peak_start ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
    peak_end           text CHECK (peak_end ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
    backup_reserve_pct integer NOT NULL CHECK (backup_reserve_pct BETWEEN 0 AND 100),
    updated_by         text NOT NULL REFERENCES users,
    created_at         timestamptz NOT NULL,
    updated_at         timestamptz NOT NULL,
    PRIMARY KEY (company_id, site_id),
    FOREIGN KEY (company_id, site_id) REFERENCES sites,
    FOREIGN KEY (company_id, id) REFERENCES config_changes,
    CHECK (num_nonnulls(peak_start, peak_end) = CASE tariff_mode WHEN 'flat' THEN 0 ELSE 2 END),
    CHECK (peak_start <> peak_end)
);
CREATE INDEX ON configurations (company_id, updated_at) WHERE updated_at IS NOT NULL;

CREATE TABLE events (
    company_id          text NOT NULL,
    id                  text NOT NULL,
    site_id             text NOT NULL,
    type                text NOT NULL CHECK (type IN
        ('created', 'scanned', 'configApplied', 'pmuReplaced', 'decommissioned', 'syncFailed')),
    user_id             text NOT NULL REFERENCES users,
    at                  timestamptz NOT NULL,
    note                text CHECK (char_length(note) <= 500),
    pmu_serial          text,
    previous_pmu_serial text,
    pmu_status          text CHECK (pmu_status IN ('ok', 'fault', 'unknown')),
    version             integer,
    device_version      integer,
    mismatched          boolean NOT NULL DEFAULT false,
    updated_at          timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, site_id) REFERENCES sites
);
CREATE INDEX ON events (company_id, updated_at) WHERE updated_at IS NOT NULL;

-- The ids of applied outbox items. Never purged: a phone can repeat an item
-- after any time offline.
CREATE TABLE outbox_receipts (
    company_id text NOT NULL REFERENCES companies,
    item_id    text NOT NULL,
    kind       text NOT NULL,
    PRIMARY KEY (company_id, item_id)
);
