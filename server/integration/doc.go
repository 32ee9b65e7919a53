// Package integration tests whole server instances through HTTP, WebSocket and
// SMTP, on PostgreSQL. Every API response is validated against openapi.yaml.
// The support_*_test.go files hold the fixtures.
package integration
