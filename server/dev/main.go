// Command dev runs the server with local defaults and stand-ins for mail, push and OpenID Connect.
package main

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/netip"
	"os"
	"os/signal"
	"syscall"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"wishbow/server/internal/app"
	"wishbow/server/internal/auth/oidctest"
	"wishbow/server/internal/config"
	"wishbow/server/internal/live"
	"wishbow/server/internal/logging"
	"wishbow/server/internal/mail/mailtest"
	"wishbow/server/internal/reminder"
	"wishbow/server/internal/reminder/remindertest"
	"wishbow/server/internal/unfurl"
)

// standIns holds the replacements that the /dev routes read and control.
type standIns struct {
	mailbox mailtest.Mailbox
	clock   offsetClock
	push    *remindertest.Recorder
}

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, previewURL, err := loadSettings()
	if err != nil {
		return err
	}
	if err := createDatabaseIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	standardProvider, err := oidctest.Start("google", "Google")
	if err != nil {
		return err
	}
	defer standardProvider.Close()
	appleProvider, err := oidctest.StartApple("apple", "Apple")
	if err != nil {
		return err
	}
	defer appleProvider.Close()
	settings.OIDCProviders = []config.OIDCProvider{appleProvider.Settings, standardProvider.Settings}

	var standIns standIns
	instance, err := app.New(ctx, settings, newDependencies(settings, previewURL, &standIns))
	if err != nil {
		return err
	}
	instance.Router.Use(middleware.CORSWithConfig(middleware.CORSConfig{
		AllowOrigins:  []string{previewURL},
		ExposeHeaders: []string{echo.HeaderRetryAfter},
	}))
	registerDevRoutes(instance, &standIns)
	return errors.Join(instance.ListenAndServe(ctx, settings.HTTPAddress), instance.Close())
}

func newDependencies(settings config.Config, previewURL string, standIns *standIns) app.Dependencies {
	dependencies := app.NewDependencies(logging.New(os.Stdout, settings.LogLevel), &standIns.mailbox)
	dependencies.Now = standIns.clock.Now
	dependencies.NewReminderSender = func(hub *live.Hub) reminder.Sender {
		standIns.push = remindertest.NewRecorder(reminder.NewSocketSender(hub))
		return standIns.push
	}
	dependencies.OAuthRedirectURIs = append(dependencies.OAuthRedirectURIs, previewURL+"/auth-callback")
	// The demo shop runs on the loopback interface.
	dependencies.Unfurl.IsAddressAllowed = func(address netip.Addr) bool { return unfurl.IsPublic(address) || address.IsLoopback() }
	dependencies.AppLinkPrefix = previewURL + "/"

	// Test logins sign in repeatedly, all from one address.
	dependencies.SignInLimits.ResendInterval = 0
	dependencies.SignInLimits.HourlyCodesPerEmailAndNetwork = math.MaxInt32
	dependencies.SignInLimits.HourlyCodesPerEmail = math.MaxInt32
	dependencies.SignInLimits.SignInsPerNetwork = math.MaxInt32
	return dependencies
}
