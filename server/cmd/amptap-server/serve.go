package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"runtime/debug"

	"golang.org/x/crypto/bcrypt"

	"amptap/server/internal/app"
	"amptap/server/internal/config"
)

// The live heap is a few megabytes, so at Go's default of 100 the collector
// runs several times for one page of the change feed.
const defaultGCPercent = 300

func runServe(ctx context.Context, call invocation) error {
	if err := parseFlags(&flag.FlagSet{}, call.args); err != nil {
		return err
	}
	settings, err := config.Load[config.Server](call.environment)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	defer listener.Close()

	if call.environment["GOGC"] == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	return app.Run(ctx, listener, app.Options{
		Settings:   settings,
		BcryptCost: bcrypt.DefaultCost,
		Logger:     slog.New(slog.NewJSONHandler(call.stderr, nil)),
	})
}
