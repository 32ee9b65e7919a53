DROP TABLE outbox_receipts, events, configurations, config_changes, sites, pmus, customers;
DROP DOMAIN site_name, site_address, pmu_serial, time_of_day, latitude, longitude,
    max_load_amps, grid_limit_kw, percentage, nonnegative_integer, positive_integer;
DROP TYPE event_type, pmu_status, site_status, tariff_mode;
