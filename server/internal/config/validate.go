package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgxpool"
)

const minJWTSecretBytes = 32

func validateDatabaseURL(value string) error {
	if _, err := pgxpool.ParseConfig(value); err != nil {
		return errors.New("DATABASE_URL must have the form postgres://user:password@host:5432/database, " +
			"with valid parameters and readable certificate files")
	}
	return nil
}

func validatePublicURL(value string) error {
	if _, ok := parseHTTPURL(value); !ok {
		return errors.New("PUBLIC_URL must be an http:// or https:// URL without credentials, a query or a fragment")
	}
	return nil
}

func validateJWTSecret(value string) error {
	if len(value) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET must have at least %d bytes", minJWTSecretBytes)
	}
	return nil
}

func validateSMTPURL(value string) error {
	// An unencoded "/" in the password would make the user name the host.
	parsed, ok := parseURL(value, "smtp", "smtps")
	if !ok || (parsed.Path != "" && parsed.Path != "/") {
		return errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port], with a percent-encoded password")
	}
	// go-mail joins host and port without the brackets that IPv6 needs.
	if strings.Contains(parsed.Hostname(), ":") {
		return errors.New("SMTP_URL must have a host name or an IPv4 address")
	}
	return nil
}

func validateMailFrom(value string) error {
	if _, err := mail.ParseAddress(value); err != nil {
		return errors.New("MAIL_FROM must be an email address, optionally as Name <address>")
	}
	return nil
}

func validateListenAddress(value string) error {
	if _, _, err := net.SplitHostPort(value); err != nil {
		return errors.New("LISTEN_ADDRESS must have the form [host]:port")
	}
	return nil
}

func validateCORSOrigins(origins []string) error {
	for index, origin := range origins {
		if parsed, ok := parseHTTPURL(origin); !ok || parsed.Path != "" || strings.Contains(origin, "*") {
			return fmt.Errorf("CORS_ORIGINS item %d must have the form http[s]://host[:port]", index+1)
		}
	}
	return nil
}

func validateTrustedProxies(proxies []string) error {
	for index, proxy := range proxies {
		if _, _, err := net.ParseCIDR(proxy); err != nil && net.ParseIP(proxy) == nil {
			return fmt.Errorf("TRUSTED_PROXIES item %d must be an IP address or a CIDR range", index+1)
		}
	}
	return nil
}

func parseHTTPURL(value string) (*url.URL, bool) {
	parsed, ok := parseURL(value, "http", "https")
	return parsed, ok && parsed.User == nil
}

// parseURL accepts a URL with one of schemes and a host, and without a query or
// a fragment, even an empty one.
func parseURL(value string, schemes ...string) (*url.URL, bool) {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Hostname() == "" || strings.ContainsAny(value, "?#") {
		return nil, false
	}
	return parsed, slices.Contains(schemes, parsed.Scheme)
}
