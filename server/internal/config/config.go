// Package config reads the server's settings from the environment. docs/deployment.md describes them.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"strings"

	"github.com/caarlos0/env/v11"
)

// The identity of the phone app. The native projects use the same values.
const (
	AppScheme = "wishbow"
	AppID     = "app.wishbow"
)

// Config holds the operator's settings.
type Config struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
	HTTPAddress            string `env:"HTTP_ADDRESS,notEmpty"`
	// PublicURL is the origin that the app and shared links use, without a trailing slash.
	PublicURL      string         `env:"PUBLIC_URL,notEmpty"`
	ImageDirectory string         `env:"IMAGE_DIRECTORY,notEmpty"`
	SecretKey      string         `env:"SECRET_KEY,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES,notEmpty"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`

	SMTP          SMTP           `envPrefix:"SMTP_"`
	OIDCProviders []OIDCProvider `envPrefix:"OIDC_"`
	Site          Site
}

// The values of SMTP.Encryption.
const (
	SMTPEncryptionSTARTTLS = "starttls"
	SMTPEncryptionTLS      = "tls"
)

// SMTP holds the settings of the mail relay.
type SMTP struct {
	Host       string `env:"HOST,notEmpty"`
	Port       int    `env:"PORT" envDefault:"587"`
	Encryption string `env:"ENCRYPTION" envDefault:"starttls"`
	Username   string `env:"USERNAME"`
	Password   string `env:"PASSWORD"`
	From       string `env:"FROM,notEmpty"`
}

// OIDCProvider holds the settings of one OpenID Connect provider.
type OIDCProvider struct {
	ID           string `env:"ID,notEmpty"`
	Name         string `env:"NAME,notEmpty"`
	IssuerURL    string `env:"ISSUER_URL,notEmpty"`
	ClientID     string `env:"CLIENT_ID,notEmpty"`
	ClientSecret string `env:"CLIENT_SECRET"`

	// Sign in with Apple has a signing key in place of ClientSecret.
	AppleTeamID        string `env:"APPLE_TEAM_ID"`
	AppleKeyID         string `env:"APPLE_KEY_ID"`
	ApplePrivateKeyPEM string `env:"APPLE_PRIVATE_KEY_FILE,file"`
}

// IsApple reports whether the provider uses Apple's variant of OpenID Connect.
func (p OIDCProvider) IsApple() bool {
	return p.ApplePrivateKeyPEM != ""
}

// Site holds the settings of the public pages and of the app link association files.
type Site struct {
	PrivacyURL                     string   `env:"PRIVACY_URL,notEmpty"`
	ImprintURL                     string   `env:"IMPRINT_URL,notEmpty"`
	AppStoreURL                    string   `env:"APP_STORE_URL"`
	PlayStoreURL                   string   `env:"PLAY_STORE_URL"`
	AppleTeamID                    string   `env:"APPLE_TEAM_ID"`
	AndroidCertificateFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
}

// Load parses and validates environment, a list of KEY=value entries.
func Load(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, fmt.Errorf("invalid configuration:\n%w", describeParseErrors(err))
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	if err := errors.Join(config.validate()...); err != nil {
		return Config{}, fmt.Errorf("invalid configuration:\n%w", err)
	}
	return config, nil
}

// variablesByField names the variables whose values are parsed; the parser reports only the Go field.
var variablesByField = map[string]string{
	"DatabaseMaxConnections": "DATABASE_MAX_CONNECTIONS",
	"TrustedProxies":         "TRUSTED_PROXIES",
	"LogLevel":               "LOG_LEVEL",
	"Port":                   "SMTP_PORT",
}

// describeParseErrors returns one line for each problem in err.
func describeParseErrors(err error) error {
	aggregate, isAggregate := errors.AsType[env.AggregateError](err)
	if !isAggregate {
		return err
	}
	for index, problem := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](problem); ok {
			aggregate.Errors[index] = fmt.Errorf("%s is invalid: %w", variablesByField[parseError.Name], parseError.Err)
		}
	}
	return errors.Join(aggregate.Errors...)
}
