package mail

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"amptap/server/internal/mail/smtptest"
)

// NewSMTPClient opens no connection.
func TestSMTPURLSelectsThePortAndTheTLSPolicy(t *testing.T) {
	testCases := map[string]struct{ expectedAddress, expectedPolicy string }{
		"smtp://mail.example":      {"mail.example:587", "TLSMandatory"},
		"smtp://mail.example:2525": {"mail.example:2525", "TLSMandatory"},
		"smtps://mail.example":     {"mail.example:465", "TLSMandatory"},
		"smtp://localhost:1025":    {"localhost:1025", "NoTLS"},
		"smtp://127.0.0.1:1025":    {"127.0.0.1:1025", "NoTLS"},
	}
	for smtpURL, testCase := range testCases {
		t.Run(smtpURL, func(t *testing.T) {
			smtp, err := NewSMTPClient(smtpURL, "no-reply@amptap.example")

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedAddress, smtp.client.ServerAddr())
			assert.Equal(t, testCase.expectedPolicy, smtp.client.TLSPolicy())
		})
	}
}

func TestSMTPSRefusesAServerWithoutTLS(t *testing.T) {
	server, err := smtptest.Start()
	require.NoError(t, err)
	defer server.Close()
	smtp, err := NewSMTPClient(strings.Replace(server.URL, "smtp:", "smtps:", 1), "no-reply@amptap.example")
	require.NoError(t, err)

	err = smtp.sendMessage(t.Context(), "sam@firm.example", content{})

	assert.ErrorContains(t, err, "TLS handshake")
}
