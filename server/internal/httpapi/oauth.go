package httpapi

import (
	"context"

	"wishbow/server/api"
	"wishbow/server/internal/auth"
	"wishbow/server/internal/locale"
)

// GetAuthProviders handles GET /auth/providers.
func (h *Handlers) GetAuthProviders(context.Context, api.GetAuthProvidersRequestObject) (api.GetAuthProvidersResponseObject, error) {
	return api.GetAuthProviders200JSONResponse(h.Auth.ListProviders()), nil
}

// StartOAuth handles GET /auth/oauth/{provider}/start.
func (h *Handlers) StartOAuth(ctx context.Context, request api.StartOAuthRequestObject) (api.StartOAuthResponseObject, error) {
	clientAddress, err := getClientAddress(ctx)
	if err != nil {
		return nil, err
	}
	location, err := h.Auth.StartOAuth(ctx, auth.OAuthStart{
		ProviderID:    request.Provider,
		CodeChallenge: request.Params.CodeChallenge,
		RedirectURI:   request.Params.RedirectURI,
		Language:      locale.DetectLanguage(getRequest(ctx)),
		ClientAddress: clientAddress,
	})
	return api.StartOAuth302Response{Headers: api.RedirectResponseHeaders{Location: location}}, err
}

// CompleteOAuth handles GET /auth/oauth/{provider}/callback.
func (h *Handlers) CompleteOAuth(ctx context.Context, request api.CompleteOAuthRequestObject) (api.CompleteOAuthResponseObject, error) {
	location, err := h.Auth.CompleteOAuth(ctx, auth.OAuthCallback{
		ProviderID: request.Provider,
		State:      request.Params.State,
		Code:       getStringOrEmpty(request.Params.Code),
		Error:      getStringOrEmpty(request.Params.Error),
	})
	return api.CompleteOAuth302Response{Headers: api.RedirectResponseHeaders{Location: location}}, err
}

// CompleteOAuthFormPost handles POST /auth/oauth/{provider}/callback.
func (h *Handlers) CompleteOAuthFormPost(ctx context.Context, request api.CompleteOAuthFormPostRequestObject) (api.CompleteOAuthFormPostResponseObject, error) {
	location, err := h.Auth.CompleteOAuth(ctx, auth.OAuthCallback{
		ProviderID: request.Provider,
		State:      request.Body.State,
		Code:       getStringOrEmpty(request.Body.Code),
		Error:      getStringOrEmpty(request.Body.Error),
		AppleUser:  getStringOrEmpty(request.Body.User),
	})
	return api.CompleteOAuthFormPost302Response{Headers: api.RedirectResponseHeaders{Location: location}}, err
}

// ExchangeOAuthCode handles POST /auth/oauth/exchange.
func (h *Handlers) ExchangeOAuthCode(ctx context.Context, request api.ExchangeOAuthCodeRequestObject) (api.ExchangeOAuthCodeResponseObject, error) {
	session, err := h.Auth.ExchangeOAuthCode(ctx, request.Body.Code, request.Body.CodeVerifier)
	return api.ExchangeOAuthCode200JSONResponse(session), err
}

func getStringOrEmpty(value *string) string {
	if value == nil {
		return ""
	}
	return *value
}
