// Command server is the production entry point. docs/deployment.md lists its settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"wishbow/server/internal/app"
	"wishbow/server/internal/config"
	"wishbow/server/internal/logging"
	"wishbow/server/internal/mail"
)

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	mailSender, err := mail.NewSMTPSender(settings.SMTP, nil)
	if err != nil {
		return err
	}
	instance, err := app.New(ctx, settings, app.NewDependencies(logging.New(os.Stdout, settings.LogLevel), mailSender))
	if err != nil {
		return err
	}
	return errors.Join(instance.ListenAndServe(ctx, settings.HTTPAddress), instance.Close())
}
