// Package auth implements sign-in, sessions and the user's account settings.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"log/slog"

	"gorm.io/gorm"

	"wishbow/server/internal/clock"
	"wishbow/server/internal/config"
	"wishbow/server/internal/mail"
)

// Options holds the dependencies and settings of a Service.
type Options struct {
	DB         *gorm.DB
	Now        clock.Func
	Logger     *slog.Logger
	MailSender mail.Sender
	// SecretKey is the root of the keys for session tokens and stored HMACs.
	SecretKey string
	Limits    Limits
	// PublicURL is the origin of the callback URLs that are registered with the providers.
	PublicURL string
	Providers []config.OIDCProvider
	// RedirectURIs is the allowlist of addresses to which an OAuth sign-in may return.
	RedirectURIs []string
}

// Service signs users in and manages their sessions and accounts.
type Service struct {
	db           *gorm.DB
	now          clock.Func
	logger       *slog.Logger
	mailSender   mail.Sender
	limits       Limits
	tokenKey     []byte
	storageKey   []byte
	providers    []*oidcProvider
	redirectURIs []string
}

// NewService returns a Service.
func NewService(options Options) (*Service, error) {
	service := &Service{
		db:           options.DB,
		now:          options.Now,
		logger:       options.Logger,
		mailSender:   options.MailSender,
		limits:       options.Limits,
		tokenKey:     computeHMAC([]byte(options.SecretKey), "session tokens"),
		storageKey:   computeHMAC([]byte(options.SecretKey), "stored values"),
		redirectURIs: options.RedirectURIs,
	}
	for _, settings := range options.Providers {
		provider, err := newOIDCProvider(settings, options.PublicURL)
		if err != nil {
			return nil, err
		}
		service.providers = append(service.providers, provider)
	}
	return service, nil
}

func computeHMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
