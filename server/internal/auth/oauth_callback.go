package auth

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm/clause"

	"wishbow/server/api"
)

const (
	grantLifetime = time.Minute
	// The local part of an address in this domain is random, so it makes no name.
	appleRelaySuffix = "@privaterelay.appleid.com"
)

// The values of the error parameter when the user declines: the standard one and Apple's.
var cancellationErrors = []string{"access_denied", "user_cancelled_authorize"}

// OAuthCallback holds the parameters that a provider returns through the browser.
type OAuthCallback struct {
	ProviderID string
	State      string
	Code       string
	Error      string
	// AppleUser is the JSON with the user's name, which Apple sends only on the first sign-in.
	AppleUser string
}

// CompleteOAuth returns the URL that sends the browser back to the app, with a grant code or an error.
func (s *Service) CompleteOAuth(ctx context.Context, callback OAuthCallback) (string, error) {
	provider, err := s.findProvider(callback.ProviderID)
	if err != nil {
		return "", err
	}
	var request oauthRequest
	claim := s.db.WithContext(ctx).Model(&request).Clauses(clause.Returning{}).
		Where("state_hmac = ? AND provider_id = ? AND NOT is_used AND created_at > ?",
			s.hashState(callback.State), callback.ProviderID, s.now().Add(-oauthRequestLifetime)).
		Update("is_used", true)
	switch {
	case claim.Error != nil:
		return "", fmt.Errorf("claim OAuth request: %w", claim.Error)
	case claim.RowsAffected == 0:
		return buildErrorRedirect(AppRedirectURI, api.ErrorCodeOauthFailed), nil
	case slices.Contains(cancellationErrors, callback.Error):
		return buildErrorRedirect(request.AppRedirectURI, api.ErrorCodeOauthCancelled), nil
	case callback.Error != "":
		return s.reportOAuthFailure(ctx, request, fmt.Errorf("provider returned error %.40q", callback.Error)), nil
	}

	profile, err := provider.fetchProfile(ctx, callback.Code, request)
	if err != nil {
		return s.reportOAuthFailure(ctx, request, err), nil
	}
	code := rand.Text()
	grant := oauthGrant{
		CodeHMAC:         s.hashGrantCode(code),
		AppCodeChallenge: request.AppCodeChallenge,
		ProviderID:       request.ProviderID,
		Subject:          profile.subject,
		Email:            profile.verifiedEmail,
		DisplayName:      selectProfileName(profile, callback.AppleUser, request.Language),
		Language:         request.Language,
		ExpiresAt:        s.now().Add(grantLifetime),
	}
	if err := s.db.WithContext(ctx).Create(&grant).Error; err != nil {
		return "", fmt.Errorf("create OAuth grant: %w", err)
	}
	return request.AppRedirectURI + "?" + url.Values{"code": {code}}.Encode(), nil
}

func selectProfileName(profile providerProfile, appleUser string, language api.Language) string {
	candidates := []string{profile.name, parseAppleUserName(appleUser)}
	if profile.verifiedEmail != nil && !strings.HasSuffix(*profile.verifiedEmail, appleRelaySuffix) {
		candidates = append(candidates, deriveNameFromEmail(*profile.verifiedEmail))
	}
	return selectDisplayName(language, candidates...)
}

// parseAppleUserName returns the name in appleUser, or "". The JSON is unsigned, so its e-mail address is ignored.
func parseAppleUserName(appleUser string) string {
	var parsed struct {
		Name struct{ FirstName, LastName string }
	}
	if json.Unmarshal([]byte(appleUser), &parsed) != nil {
		return ""
	}
	return parsed.Name.FirstName + " " + parsed.Name.LastName
}
