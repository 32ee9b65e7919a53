package integration

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"amptap/server/internal/app"
	"amptap/server/internal/config"
)

// instance is one running server.
type instance struct {
	*environment
	address    string
	httpClient *http.Client
	logs       *logBuffer
	// stop shuts the instance down and returns the result of app.Run.
	stop func() error
}

// startIsolatedInstance starts an instance with its own database and SMTP server.
func startIsolatedInstance(t *testing.T, overrides ...func(*config.Server)) *instance {
	t.Helper()
	isolated, err := createEnvironment()
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, isolated.close()) })
	return isolated.startInstance(t, overrides...)
}

// startInstance starts a further instance, which stops when the test ends.
func (e *environment) startInstance(t *testing.T, overrides ...func(*config.Server)) *instance {
	t.Helper()
	started, err := e.launchInstance(overrides...)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, started.stop()) })
	return started
}

func (e *environment) launchInstance(overrides ...func(*config.Server)) (*instance, error) {
	settings, err := config.Load[config.Server](map[string]string{
		"DATABASE_URL": e.database.URL,
		"PUBLIC_URL":   publicURL,
		"JWT_SECRET":   jwtSecret,
		"SMTP_URL":     e.smtp.URL,
		"MAIL_FROM":    "Amptap <no-reply@amptap.example>",
		"CORS_ORIGINS": allowedOrigin,
		// Each test client forwards its own address, and so has its own rate limits.
		"TRUSTED_PROXIES": "127.0.0.1",
	})
	if err != nil {
		return nil, err
	}
	for _, override := range overrides {
		override(&settings)
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}

	logs := &logBuffer{}
	options := app.Options{Settings: settings, BcryptCost: bcrypt.MinCost, Logger: slog.New(slog.NewJSONHandler(logs, nil))}
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() {
		defer listener.Close()
		result <- app.Run(ctx, listener, options)
	}()
	httpClient := &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 32}, Timeout: waitTimeout}
	stop := sync.OnceValue(func() error {
		// Shutdown waits 5 s for a connection that has not sent a request yet.
		httpClient.CloseIdleConnections()
		cancel()
		return <-result
	})

	address := listener.Addr().String()
	health, err := httpClient.Get("http://" + address + "/healthz")
	if err != nil {
		return nil, errors.Join(err, stop())
	}
	return &instance{environment: e, address: address, httpClient: httpClient, logs: logs, stop: stop}, health.Body.Close()
}

type logBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}
