package auth

import (
	"context"
	"crypto/ecdsa"
	"errors"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"wishbow/server/internal/config"
)

const (
	providerTimeout           = 10 * time.Second
	appleClientSecretLifetime = 5 * time.Minute
)

// oidcProvider is the client of one OpenID Connect provider. It uses the system time, not the
// injected clock, because the provider issues and checks tokens by its own.
type oidcProvider struct {
	settings    config.OIDCProvider
	callbackURL string
	appleKey    *ecdsa.PrivateKey
	httpClient  *http.Client
	// discovered is loaded on first use, so that an outage of the provider cannot stop the server from starting.
	discovered atomic.Pointer[oidc.Provider]
}

// providerProfile is what a verified ID token says about a person.
type providerProfile struct {
	subject string
	name    string
	// verifiedEmail is nil unless the provider has verified the address.
	verifiedEmail *string
}

func newOIDCProvider(settings config.OIDCProvider, publicURL string) (*oidcProvider, error) {
	provider := &oidcProvider{
		settings:    settings,
		callbackURL: publicURL + "/auth/oauth/" + settings.ID + "/callback",
		httpClient:  &http.Client{Timeout: providerTimeout},
	}
	if settings.IsApple() {
		var err error
		if provider.appleKey, err = jwt.ParseECPrivateKeyFromPEM([]byte(settings.ApplePrivateKeyPEM)); err != nil {
			return nil, fmt.Errorf("parse APPLE_PRIVATE_KEY_FILE of provider %q: %w", settings.ID, err)
		}
	}
	return provider, nil
}

// buildAuthorizationURL returns the provider's sign-in page for request.
func (p *oidcProvider) buildAuthorizationURL(ctx context.Context, state string, request oauthRequest) (string, error) {
	discovered, err := p.discover(ctx)
	if err != nil {
		return "", err
	}
	options := []oauth2.AuthCodeOption{oidc.Nonce(request.Nonce), oauth2.S256ChallengeOption(request.ProviderVerifier)}
	if p.settings.IsApple() {
		options = append(options, oauth2.SetAuthURLParam("response_mode", "form_post"))
	}
	return p.newOAuthConfig(discovered).AuthCodeURL(state, options...), nil
}

// fetchProfile redeems the provider's authorization code and verifies the ID token.
func (p *oidcProvider) fetchProfile(ctx context.Context, code string, request oauthRequest) (providerProfile, error) {
	discovered, err := p.discover(ctx)
	if err != nil {
		return providerProfile{}, err
	}
	oauthConfig := p.newOAuthConfig(discovered)
	if p.settings.IsApple() {
		if oauthConfig.ClientSecret, err = p.signAppleClientSecret(); err != nil {
			return providerProfile{}, fmt.Errorf("sign client secret: %w", err)
		}
	}
	token, err := oauthConfig.Exchange(oidc.ClientContext(ctx, p.httpClient), code, oauth2.VerifierOption(request.ProviderVerifier))
	if refusal, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		// The provider's description can quote the code or the client secret.
		return providerProfile{}, fmt.Errorf("token endpoint answered %d %q", refusal.Response.StatusCode, refusal.ErrorCode)
	}
	if err != nil {
		return providerProfile{}, fmt.Errorf("redeem authorization code: %w", err)
	}

	rawIDToken, _ := token.Extra("id_token").(string)
	idToken, err := discovered.Verifier(&oidc.Config{ClientID: p.settings.ClientID}).Verify(ctx, rawIDToken)
	if err != nil {
		return providerProfile{}, fmt.Errorf("verify ID token: %w", err)
	}
	if idToken.Nonce != request.Nonce {
		return providerProfile{}, errors.New("ID token has the nonce of another request")
	}
	return readProfile(idToken)
}

func (p *oidcProvider) discover(ctx context.Context) (*oidc.Provider, error) {
	if discovered := p.discovered.Load(); discovered != nil {
		return discovered, nil
	}
	discovered, err := oidc.NewProvider(oidc.ClientContext(ctx, p.httpClient), p.settings.IssuerURL)
	if err != nil {
		return nil, fmt.Errorf("discover provider: %w", err)
	}
	p.discovered.Store(discovered)
	return discovered, nil
}

func (p *oidcProvider) newOAuthConfig(discovered *oidc.Provider) *oauth2.Config {
	oauthConfig := &oauth2.Config{
		ClientID:     p.settings.ClientID,
		ClientSecret: p.settings.ClientSecret,
		Endpoint:     discovered.Endpoint(),
		RedirectURL:  p.callbackURL,
		Scopes:       []string{oidc.ScopeOpenID, "email", "profile"},
	}
	oauthConfig.Endpoint.AuthStyle = oauth2.AuthStyleInParams
	if p.settings.IsApple() {
		oauthConfig.Scopes = []string{oidc.ScopeOpenID, "email", "name"}
	}
	return oauthConfig
}

func (p *oidcProvider) signAppleClientSecret() (string, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": p.settings.AppleTeamID,
		"sub": p.settings.ClientID,
		"aud": p.settings.IssuerURL,
		"iat": now.Unix(),
		"exp": now.Add(appleClientSecretLifetime).Unix(),
	})
	token.Header["kid"] = p.settings.AppleKeyID
	return token.SignedString(p.appleKey)
}

func readProfile(idToken *oidc.IDToken) (providerProfile, error) {
	var claims struct {
		Name  string `json:"name"`
		Email string `json:"email"`
		// Apple sends a boolean or the string "true".
		EmailVerified any `json:"email_verified"`
	}
	if err := idToken.Claims(&claims); err != nil {
		return providerProfile{}, fmt.Errorf("read ID token claims: %w", err)
	}
	if idToken.Subject == "" {
		return providerProfile{}, errors.New("ID token has no subject")
	}
	profile := providerProfile{subject: idToken.Subject, name: claims.Name}
	isVerified := claims.EmailVerified == true || claims.EmailVerified == "true"
	if email, err := NormalizeEmail(claims.Email); isVerified && err == nil {
		profile.verifiedEmail = &email
	}
	return profile, nil
}
