// Package app wires the services into one server instance.
package app

import (
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
	"gorm.io/gorm"

	"wishbow/server/internal/auth"
	"wishbow/server/internal/clock"
	"wishbow/server/internal/config"
	"wishbow/server/internal/httpapi"
	"wishbow/server/internal/images"
	"wishbow/server/internal/landing"
	"wishbow/server/internal/live"
	"wishbow/server/internal/mail"
	"wishbow/server/internal/postgres"
	"wishbow/server/internal/reminder"
	"wishbow/server/internal/unfurl"
	"wishbow/server/internal/wishlist"
	"wishbow/server/migrations"
)

// Dependencies holds what an entry point hands in besides the operator's settings.
type Dependencies struct {
	Now        clock.Func
	Logger     *slog.Logger
	MailSender mail.Sender
	// NewReminderSender returns the sender of due reminders, given the instance's sockets.
	NewReminderSender func(hub *live.Hub) reminder.Sender
	SignInLimits      auth.Limits
	LiveLimits        live.Limits
	Unfurl            unfurl.Config
	// OAuthRedirectURIs is the allowlist of addresses to which an OAuth sign-in may return.
	OAuthRedirectURIs []string
	// AppLinkPrefix precedes "l/<token>" in the target of the landing page's button.
	AppLinkPrefix string
}

// NewDependencies returns the production dependencies.
func NewDependencies(logger *slog.Logger, mailSender mail.Sender) Dependencies {
	return Dependencies{
		Now:               time.Now,
		Logger:            logger,
		MailSender:        mailSender,
		NewReminderSender: func(hub *live.Hub) reminder.Sender { return reminder.NewSocketSender(hub) },
		SignInLimits:      auth.DefaultLimits(),
		LiveLimits:        live.DefaultLimits(),
		OAuthRedirectURIs: []string{auth.AppRedirectURI},
		AppLinkPrefix:     config.AppScheme + "://",
	}
}

// App is one server instance.
type App struct {
	Router   *echo.Echo
	DB       *gorm.DB
	Services httpapi.Services

	pool   *sql.DB
	logger *slog.Logger
}

// New connects to the database, migrates it and builds the instance. The caller must call Close.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	pool, err := postgres.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	instance := &App{pool: pool, logger: dependencies.Logger}
	if err := instance.initialize(ctx, settings, dependencies); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return instance, nil
}

// Close closes the sockets and the database connections.
func (a *App) Close() error {
	a.Services.Live.Close()
	return a.pool.Close()
}

func (a *App) initialize(ctx context.Context, settings config.Config, dependencies Dependencies) (err error) {
	if err := migrations.Apply(ctx, a.pool); err != nil {
		return err
	}
	if a.DB, err = postgres.NewGORM(a.pool); err != nil {
		return err
	}
	if a.Services, err = newServices(a.DB, settings, dependencies); err != nil {
		return err
	}
	if a.Router, err = httpapi.NewRouter(a.Services, settings.TrustedProxies, a.logger); err != nil {
		return err
	}
	a.Router.Match([]string{http.MethodGet, http.MethodHead}, images.RoutePrefix+"*", echo.WrapHandler(a.Services.Images))
	httpapi.RegisterHealthRoutes(a.Router, a.pool)
	landing.RegisterRoutes(a.Router, landing.Options{
		Site: settings.Site, PublicURL: settings.PublicURL, AppLinkPrefix: dependencies.AppLinkPrefix,
	})
	return a.Services.Live.Start(ctx)
}

func newServices(db *gorm.DB, settings config.Config, dependencies Dependencies) (httpapi.Services, error) {
	now, logger := dependencies.Now, dependencies.Logger
	imageStore, err := images.NewStore(db, now, images.Config{Directory: settings.ImageDirectory, PublicURL: settings.PublicURL})
	if err != nil {
		return httpapi.Services{}, err
	}
	authService, err := auth.NewService(auth.Options{
		DB:           db,
		Now:          now,
		Logger:       logger,
		MailSender:   dependencies.MailSender,
		SecretKey:    settings.SecretKey,
		Limits:       dependencies.SignInLimits,
		PublicURL:    settings.PublicURL,
		Providers:    settings.OIDCProviders,
		RedirectURIs: dependencies.OAuthRedirectURIs,
	})
	if err != nil {
		return httpapi.Services{}, err
	}
	hub := live.NewHub(db, now, logger, live.Config{DatabaseURL: settings.DatabaseURL, Limits: dependencies.LiveLimits})
	return httpapi.Services{
		Auth:      authService,
		Wishlists: wishlist.NewService(db, imageStore, now, logger, settings.PublicURL),
		Reminders: reminder.NewService(db, now, logger, dependencies.NewReminderSender(hub)),
		Live:      hub,
		Images:    imageStore,
		Unfurler:  unfurl.NewService(imageStore, now, logger, dependencies.Unfurl),
	}, nil
}
