package auth

import (
	"context"
	"crypto/rand"
	"net/netip"
	"net/url"
	"slices"
	"time"

	"golang.org/x/oauth2"
	"gorm.io/gorm"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
	"wishbow/server/internal/config"
)

// AppRedirectURI is where an OAuth sign-in returns to the phone app.
const AppRedirectURI = config.AppScheme + "://auth"

// oauthRequestLifetime is how long the user can stay on the provider's pages.
const oauthRequestLifetime = 30 * time.Minute

var (
	errUnknownProvider    = apierror.New(api.ErrorCodeNotFound, "This sign-in provider is not configured.")
	errRedirectNotAllowed = apierror.New(api.ErrorCodeInvalidRequest, `Parameter "redirectUri" is not on the allowlist.`)
)

type oauthRequest struct {
	StateHMAC        []byte `gorm:"column:state_hmac"`
	ProviderID       string
	Nonce            string
	ProviderVerifier string
	AppCodeChallenge string
	AppRedirectURI   string
	Language         api.Language
	NetworkHMAC      []byte `gorm:"column:network_hmac"`
	IsUsed           bool
	CreatedAt        time.Time
}

// OAuthStart holds the parameters of StartOAuth.
type OAuthStart struct {
	ProviderID    string
	CodeChallenge string
	RedirectURI   string
	Language      api.Language
	ClientAddress netip.Addr
}

// ListProviders returns the configured providers in the operator's order.
func (s *Service) ListProviders() []api.AuthProvider {
	providers := make([]api.AuthProvider, len(s.providers))
	for index, provider := range s.providers {
		providers[index] = api.AuthProvider{ID: provider.settings.ID, Name: provider.settings.Name}
	}
	return providers
}

// StartOAuth returns the browser's next URL: the provider's page, or the app when the provider is unreachable.
func (s *Service) StartOAuth(ctx context.Context, start OAuthStart) (string, error) {
	provider, err := s.findProvider(start.ProviderID)
	if err != nil {
		return "", err
	}
	if !slices.Contains(s.redirectURIs, start.RedirectURI) {
		return "", errRedirectNotAllowed
	}
	state := rand.Text()
	request := oauthRequest{
		StateHMAC:        s.hashState(state),
		ProviderID:       start.ProviderID,
		Nonce:            rand.Text(),
		ProviderVerifier: oauth2.GenerateVerifier(),
		AppCodeChallenge: start.CodeChallenge,
		AppRedirectURI:   start.RedirectURI,
		Language:         start.Language,
		NetworkHMAC:      s.hashNetwork(start.ClientAddress),
		CreatedAt:        s.now(),
	}
	if err := s.createOAuthRequest(ctx, request); err != nil {
		return "", err
	}
	authorizationURL, err := provider.buildAuthorizationURL(ctx, state, request)
	if err != nil {
		return s.reportOAuthFailure(ctx, request, err), nil
	}
	return authorizationURL, nil
}

func (s *Service) createOAuthRequest(ctx context.Context, request oauthRequest) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockNetwork(tx, request.NetworkHMAC); err != nil {
			return err
		}
		if err := s.limits.checkNetwork(tx.Model(&oauthRequest{}), request.NetworkHMAC, request.CreatedAt); err != nil {
			return err
		}
		return tx.Create(&request).Error
	})
}

func (s *Service) findProvider(providerID string) (*oidcProvider, error) {
	for _, provider := range s.providers {
		if provider.settings.ID == providerID {
			return provider, nil
		}
	}
	return nil, errUnknownProvider
}

// reportOAuthFailure logs err and returns the URL that tells the app about the failure.
func (s *Service) reportOAuthFailure(ctx context.Context, request oauthRequest, err error) string {
	s.logger.WarnContext(ctx, "OpenID Connect sign-in failed", "provider", request.ProviderID, "error", err)
	return buildErrorRedirect(request.AppRedirectURI, api.ErrorCodeOauthFailed)
}

func buildErrorRedirect(redirectURI string, code api.ErrorCode) string {
	return redirectURI + "?" + url.Values{"error": {string(code)}}.Encode()
}

func (s *Service) hashState(state string) []byte {
	return computeHMAC(s.storageKey, "state:"+state)
}
