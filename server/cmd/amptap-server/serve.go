package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"

	"golang.org/x/crypto/bcrypt"

	"amptap/server/internal/app"
	"amptap/server/internal/config"
)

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

	return app.Run(ctx, listener, app.Options{
		Settings:   settings,
		BcryptCost: bcrypt.DefaultCost,
		Logger:     slog.New(slog.NewJSONHandler(call.stderr, nil)),
	})
}
