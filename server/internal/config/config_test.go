package config

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildEnvironment(overrides map[string]string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL": "postgres://amptap@db.example/amptap",
		"JWT_SECRET":   strings.Repeat("a", 32),
		"PUBLIC_URL":   "https://amptap.example",
		"SMTP_URL":     "smtps://mail.example",
		"MAIL_FROM":    "Amptap <no-reply@amptap.example>",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestOptionalSettingsHaveDefaults(t *testing.T) {
	settings, err := Load[Server](buildEnvironment(nil))

	require.NoError(t, err)
	assert.Equal(t, ":8080", settings.ListenAddress)
	assert.Empty(t, settings.CORSOrigins)
	assert.Empty(t, settings.TrustedProxies)
}

func TestListAllowsSpacesAndATrailingComma(t *testing.T) {
	settings, err := Load[Server](buildEnvironment(map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8, ::1,"}))

	require.NoError(t, err)
	assert.Equal(t, List{"10.0.0.0/8", "::1"}, settings.TrustedProxies)
}

func TestEmptyRequiredSettingIsNamed(t *testing.T) {
	for name := range buildEnvironment(nil) {
		t.Run(name, func(t *testing.T) {
			_, err := Load[Server](buildEnvironment(map[string]string{name: ""}))

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestInvalidSettingIsNamedWithoutItsValue(t *testing.T) {
	testCases := []struct{ name, value string }{
		{"DATABASE_URL", "postgres://amptap:hunter2@db.example:port/amptap"},
		{"JWT_SECRET", "hunter2"},
		{"PUBLIC_URL", "hunter2.example"},
		{"PUBLIC_URL", "https://amptap.example?hunter2"},
		{"PUBLIC_URL", "https://hunter2.example/#"},
		{"PUBLIC_URL", "https://amptap:hunter2@amptap.example"},
		{"SMTP_URL", "smtp://amptap:hunter2@mail.example:port"},
		{"SMTP_URL", "smtp://amptap:12/hunter2@mail.example"},
		{"SMTP_URL", "smtp://amptap:12#hunter2@mail.example"},
		{"SMTP_URL", "https://amptap:hunter2@mail.example"},
		{"SMTP_URL", "smtp://amptap:hunter2@[::1]:1025"},
		{"MAIL_FROM", "hunter2"},
		{"LISTEN_ADDRESS", "hunter2"},
		{"CORS_ORIGINS", "https://preview.example/hunter2"},
		{"CORS_ORIGINS", "https://*.hunter2.example"},
		{"TRUSTED_PROXIES", "10.0.0.1,hunter2"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := Load[Server](buildEnvironment(map[string]string{testCase.name: testCase.value}))

			require.ErrorContains(t, err, testCase.name)
			assert.NotContains(t, err.Error(), "hunter2")
		})
	}
}
