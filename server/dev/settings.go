package main

import (
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"

	"wishbow/server/internal/config"
)

// environment holds the variables of the dev entry point. Paths are relative to server/.
type environment struct {
	DatabaseURL            string     `env:"DATABASE_URL" envDefault:"postgres://127.0.0.1:5432/wishbow_dev"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
	HTTPAddress            string     `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicURL              string     `env:"PUBLIC_URL" envDefault:"http://localhost:8080"`
	PreviewURL             string     `env:"PREVIEW_URL" envDefault:"http://localhost:8082"`
	ImageDirectory         string     `env:"IMAGE_DIRECTORY" envDefault:"../.dev/images"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

func loadSettings() (settings config.Config, previewURL string, err error) {
	variables, err := env.ParseAs[environment]()
	if err != nil {
		return config.Config{}, "", fmt.Errorf("invalid configuration: %w", err)
	}
	return config.Config{
		DatabaseURL:            variables.DatabaseURL,
		DatabaseMaxConnections: variables.DatabaseMaxConnections,
		HTTPAddress:            variables.HTTPAddress,
		PublicURL:              variables.PublicURL,
		ImageDirectory:         variables.ImageDirectory,
		LogLevel:               variables.LogLevel,
		SecretKey:              "secret key of the dev entry point",
		Site: config.Site{
			PrivacyURL:   variables.PublicURL + "/dev/operator/privacy",
			ImprintURL:   variables.PublicURL + "/dev/operator/imprint",
			AppStoreURL:  variables.PublicURL + "/dev/operator/app-store",
			PlayStoreURL: variables.PublicURL + "/dev/operator/play-store",
		},
	}, variables.PreviewURL, nil
}
