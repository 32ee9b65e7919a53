// Package app assembles one server instance and runs it.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"amptap/server/internal/auth"
	"amptap/server/internal/changefeed"
	"amptap/server/internal/company"
	"amptap/server/internal/config"
	"amptap/server/internal/database"
	"amptap/server/internal/httpapi"
	"amptap/server/internal/mail"
	"amptap/server/internal/outbox"
	"amptap/server/internal/realtime"
	"amptap/server/internal/team"
)

const (
	readTimeout     = 15 * time.Second
	writeTimeout    = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
	maxHeaderBytes  = 16 << 10
)

// Options configures an instance.
type Options struct {
	Settings   config.Server
	BcryptCost int
	Logger     *slog.Logger
}

// Run serves on listener until ctx is cancelled. It then closes the WebSockets,
// finishes the requests in progress and stops the background work.
func Run(ctx context.Context, listener net.Listener, options Options) error {
	settings, logger := options.Settings, options.Logger
	pool, err := database.OpenPool(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	// The workers outlive ctx, since the last requests still need them.
	var workers sync.WaitGroup
	defer workers.Wait()
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	defer stopWorkers()

	notifier := realtime.NewNotifier(pool)
	services, err := newServices(pool, company.NewWriter(pool, notifier.MarkChanged), options)
	if err != nil {
		return err
	}
	router, err := httpapi.NewRouter(ctx, services, settings.CORSOrigins, settings.TrustedProxies)
	if err != nil {
		return err
	}
	notificationListener, err := realtime.OpenListener(ctx, pool, services.Hub)
	if err != nil {
		return err
	}
	workers.Go(func() { notificationListener.Run(workerCtx, logger) })
	workers.Go(func() { notifier.Run(workerCtx, logger) })
	workers.Go(func() { services.Mail.Run(workerCtx) })
	workers.Go(func() { runScheduledJobs(workerCtx, services) })

	return serveHTTP(ctx, listener, router, logger)
}

func newServices(pool *pgxpool.Pool, writer *company.Writer, options Options) (httpapi.Services, error) {
	settings := options.Settings
	authService, err := auth.NewService(pool, writer, settings.JWTSecret, options.BcryptCost)
	if err != nil {
		return httpapi.Services{}, err
	}
	smtpClient, err := mail.NewSMTPClient(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return httpapi.Services{}, err
	}
	return httpapi.Services{
		Pool:       pool,
		Auth:       authService,
		Team:       team.NewService(pool, writer),
		Outbox:     outbox.NewService(pool, writer),
		ChangeFeed: changefeed.NewService(pool),
		Mail:       mail.NewQueue(pool, smtpClient, settings.PublicURL, options.Logger),
		Hub:        realtime.NewHub(),
		Logger:     options.Logger,
	}, nil
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	server := &http.Server{
		Handler:        handler,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
		ErrorLog:       slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	logger.Info("shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("finish requests within %s: %w", shutdownTimeout, err)
	}
	return nil
}
