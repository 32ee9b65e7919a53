-- Phones choose these records' ids, so each key starts with the company: an id
-- can neither collide with another company's record nor reveal that it exists.
--
-- The change feed's indexes have a condition that is always true. It reserves
-- them for queries on updated_at: while a table is small, the planner would
-- also choose them for lookups by id, and then scan the whole company.

CREATE TYPE event_type AS ENUM ('created', 'scanned', 'configApplied', 'pmuReplaced', 'decommissioned', 'syncFailed');
CREATE TYPE pmu_status AS ENUM ('ok', 'fault', 'unknown');
CREATE TYPE site_status AS ENUM ('active', 'decommissioned');
CREATE TYPE tariff_mode AS ENUM ('flat', 'timeOfUse');

CREATE DOMAIN site_name AS text CHECK (char_length(VALUE) BETWEEN 2 AND 60);
CREATE DOMAIN site_address AS text CHECK (char_length(VALUE) BETWEEN 1 AND 200);
CREATE DOMAIN pmu_serial AS text CHECK (char_length(VALUE) BETWEEN 1 AND 64);
CREATE DOMAIN time_of_day AS text CHECK (VALUE ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$');
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);
CREATE DOMAIN max_load_amps AS double precision CHECK (VALUE BETWEEN 1 AND 100);
CREATE DOMAIN grid_limit_kw AS double precision CHECK (VALUE BETWEEN 0 AND 50);
CREATE DOMAIN percentage AS integer CHECK (VALUE BETWEEN 0 AND 100);
CREATE DOMAIN nonnegative_integer AS integer CHECK (VALUE >= 0);
CREATE DOMAIN positive_integer AS integer CHECK (VALUE >= 1);

CREATE TABLE customers (
    company_id text NOT NULL REFERENCES companies,
    id         text NOT NULL,
    name       display_name NOT NULL,
    address    varchar(200) NOT NULL,
    phone      varchar(40),
    email      varchar(254),
    lat        latitude,
    lng        longitude,
    notes      varchar(2000),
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
    serial                       pmu_serial NOT NULL,
    model                        varchar(64),
    firmware                     varchar(64),
    last_status                  pmu_status NOT NULL DEFAULT 'unknown',
    max_attempted_device_version nonnegative_integer NOT NULL DEFAULT 0,
    updated_at                   timestamptz NOT NULL,
    PRIMARY KEY (company_id, serial)
);
CREATE INDEX ON pmus (company_id, updated_at) WHERE updated_at IS NOT NULL;

CREATE TABLE sites (
    company_id                 text NOT NULL,
    id                         text NOT NULL,
    customer_id                text NOT NULL,
    name                       site_name NOT NULL,
    address                    site_address NOT NULL,
    lat                        latitude,
    lng                        longitude,
    pmu_serial                 text NOT NULL,
    status                     site_status NOT NULL DEFAULT 'active',
    installed_at               timestamptz NOT NULL,
    decommissioned_at          timestamptz,
    last_read_at               timestamptz,
    confirmed_configuration_id text,
    confirmed_device_version   nonnegative_integer,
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
    from_version      nonnegative_integer NOT NULL,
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
    version            positive_integer NOT NULL,
    max_load_amps      max_load_amps NOT NULL,
    grid_limit_kw      grid_limit_kw NOT NULL,
    tariff_mode        tariff_mode NOT NULL,
    peak_start         time_of_day,
    peak_end           time_of_day,
    backup_reserve_pct percentage NOT NULL,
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
    type                event_type NOT NULL,
    user_id             text NOT NULL REFERENCES users,
    at                  timestamptz NOT NULL,
    note                varchar(500),
    pmu_serial          text,
    previous_pmu_serial text,
    pmu_status          pmu_status,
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
