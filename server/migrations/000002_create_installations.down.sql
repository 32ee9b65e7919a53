DROP TABLE outbox_receipts, events, configurations, config_changes, sites, pmus, customers;
