package apptest

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"wishbow/server/internal/app"
	"wishbow/server/internal/auth/oidctest"
	"wishbow/server/internal/config"
)

// CodeVerifier is the PKCE verifier of the sign-ins that StartOAuth starts.
const CodeVerifier = "verifier-of-the-app-with-at-least-43-characters"

// StartStandardProvider runs a provider with the id "standard" until the test ends.
func StartStandardProvider(t testing.TB) *oidctest.Provider {
	t.Helper()
	provider, err := oidctest.Start("standard", "Standard")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, provider.Close()) })
	return provider
}

// StartAppleProvider runs an Apple-style provider with the id "apple" until the test ends.
func StartAppleProvider(t testing.TB) *oidctest.Provider {
	t.Helper()
	provider, err := oidctest.StartApple("apple", "Apple")
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, provider.Close()) })
	return provider
}

// WithProviders returns an Option that configures providers.
func WithProviders(providers ...config.OIDCProvider) Option {
	return func(settings *config.Config, _ *app.Dependencies) { settings.OIDCProviders = providers }
}

// StartOAuth starts a sign-in with the server's first provider.
func (c *Client) StartOAuth(redirectURI string) *Response {
	query := url.Values{"codeChallenge": {oauth2.S256ChallengeFromVerifier(CodeVerifier)}, "redirectUri": {redirectURI}}
	return c.Get("/auth/oauth/" + c.Server.Config.OIDCProviders[0].ID + "/start?" + query.Encode())
}
