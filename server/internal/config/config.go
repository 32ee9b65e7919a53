// Package config reads the server's settings from environment variables.
// Its errors name a variable and never its value, which may hold a secret.
package config

import (
	"errors"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Database holds the settings of the migrate command.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Invites holds the settings of the commands that print an invite link.
type Invites struct {
	Database
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
}

// Server holds the settings of the serve command.
type Server struct {
	Invites
	JWTSecret      string `env:"JWT_SECRET,notEmpty"`
	SMTPURL        string `env:"SMTP_URL,notEmpty"`
	MailFrom       string `env:"MAIL_FROM,notEmpty"`
	ListenAddress  string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	CORSOrigins    List   `env:"CORS_ORIGINS"`
	TrustedProxies List   `env:"TRUSTED_PROXIES"`
}

// Load reads and validates one group of settings from environment.
func Load[Settings interface{ validate() error }](environment map[string]string) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: environment})
	if err != nil {
		return settings, err
	}
	return settings, settings.validate()
}

func (d Database) validate() error {
	return validateDatabaseURL(d.DatabaseURL)
}

func (i Invites) validate() error {
	return errors.Join(i.Database.validate(), validatePublicURL(i.PublicURL))
}

func (s Server) validate() error {
	return errors.Join(
		s.Invites.validate(),
		validateJWTSecret(s.JWTSecret),
		validateSMTPURL(s.SMTPURL),
		validateMailFrom(s.MailFrom),
		validateListenAddress(s.ListenAddress),
		validateCORSOrigins(s.CORSOrigins),
		validateTrustedProxies(s.TrustedProxies),
	)
}

// List is a comma-separated setting that allows spaces around its items.
type List []string

// UnmarshalText implements encoding.TextUnmarshaler.
func (l *List) UnmarshalText(text []byte) error {
	*l = strings.Fields(strings.ReplaceAll(string(text), ",", " "))
	return nil
}
