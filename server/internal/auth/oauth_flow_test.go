package auth_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/auth"
)

const failureURL = "wishbow://auth?error=oauth_failed"

func TestGetProviders_ListsConfiguredProviders(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithProviders(apptest.StartAppleProvider(t).Settings, apptest.StartStandardProvider(t).Settings))

	assert.JSONEq(t, `[{"id": "apple", "name": "Apple"}, {"id": "standard", "name": "Standard"}]`,
		string(server.NewClient().Get("/auth/providers").Body))
}

func TestGetProviders_IsEmptyWithoutConfiguration(t *testing.T) {
	t.Parallel()
	assert.JSONEq(t, `[]`, string(apptest.NewServer(t).NewClient().Get("/auth/providers").Body))
}

func TestStartOAuth_RejectsRedirectOutsideAllowlist(t *testing.T) {
	t.Parallel()
	client := newServerWithProvider(t, apptest.StartStandardProvider(t)).NewClient()

	for _, redirectURI := range []string{"https://other.test/", "wishbow://auth.other", "wishbow://auth?next=x"} {
		client.StartOAuth(redirectURI).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestStartOAuth_ReturnsToAppWhenProviderIsUnreachable(t *testing.T) {
	t.Parallel()
	provider := apptest.StartStandardProvider(t)
	require.NoError(t, provider.Close())
	client := newServerWithProvider(t, provider).NewClient()

	assert.Equal(t, failureURL, readLocation(t, client.StartOAuth(auth.AppRedirectURI)).String())
}

func TestStartOAuth_IsLimitedPerNetwork(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t, apptest.WithProviders(apptest.StartStandardProvider(t).Settings), withSignInsPerNetwork(1)).NewClient()
	client.StartOAuth(auth.AppRedirectURI).RequireStatus(http.StatusFound)

	client.StartOAuth(auth.AppRedirectURI).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestCompleteOAuth_ReturnsOnlyGrantCodeToApp(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server *apptest.Server) {
		client := server.NewClient()

		appURL := sendCallback(t, client, visitProvider(t, client, newAccountForm(annaEmail)))

		assert.Regexp(t, `^wishbow://auth\?code=[A-Z2-7]{26}$`, appURL.String())
		assert.Zero(t, server.CountRows("sessions"))
	})
}

func TestCompleteOAuth_ReportsCancellation(t *testing.T) {
	t.Parallel()
	runForEachProvider(t, func(t *testing.T, server *apptest.Server) {
		client := server.NewClient()

		appURL := sendCallback(t, client, visitProvider(t, client, url.Values{"cancel": {"true"}}))

		assert.Equal(t, "wishbow://auth?error=oauth_cancelled", appURL.String())
	})
}

func TestCompleteOAuth_WorksOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := newServerWithProvider(t, apptest.StartStandardProvider(t))
	request := visitProvider(t, server.NewClient(), newAccountForm(annaEmail))

	appURL := sendCallback(t, server.StartInstance().NewClient(), request)

	exchangeCode(server.NewClient(), appURL.Query().Get("code"), apptest.CodeVerifier).RequireStatus(http.StatusOK)
}

func TestCompleteOAuth_RejectsReusedState(t *testing.T) {
	t.Parallel()
	client := newServerWithProvider(t, apptest.StartStandardProvider(t)).NewClient()
	authorizationURL := readLocation(t, client.StartOAuth(auth.AppRedirectURI))
	sendCallback(t, client, submitProviderForm(t, authorizationURL, newAccountForm(annaEmail)))

	appURL := sendCallback(t, client, submitProviderForm(t, authorizationURL, newAccountForm(annaEmail)))

	assert.Equal(t, failureURL, appURL.String())
}

func TestCompleteOAuth_RejectsExpiredState(t *testing.T) {
	t.Parallel()
	client := newServerWithProvider(t, apptest.StartStandardProvider(t)).NewClient()
	request := visitProvider(t, client, newAccountForm(annaEmail))

	client.Server.Clock.Advance(30 * time.Minute)

	assert.Equal(t, failureURL, sendCallback(t, client, request).String())
}

func TestCompleteOAuth_RejectsIDTokenWithOtherNonce(t *testing.T) {
	t.Parallel()
	client := newServerWithProvider(t, apptest.StartStandardProvider(t)).NewClient()
	form := newAccountForm(annaEmail)
	// The provider prefers a form field to the query parameter of the same name.
	form.Set("nonce", "other")

	assert.Equal(t, failureURL, sendCallback(t, client, visitProvider(t, client, form)).String())
}

func TestCompleteOAuth_KeepsRefusedCodeOutOfLog(t *testing.T) {
	t.Parallel()
	client := newServerWithProvider(t, apptest.StartStandardProvider(t)).NewClient()
	request := visitProvider(t, client, newAccountForm(annaEmail))
	request.parameters.Set("code", "refused-code")

	assert.Equal(t, failureURL, sendCallback(t, client, request).String())
	assert.Contains(t, client.Server.Logs.String(), "invalid_grant")
	assert.NotContains(t, client.Server.Logs.String(), "refused-code")
}

func TestCompleteOAuth_FailsWithWrongAppleKey(t *testing.T) {
	t.Parallel()
	settings := apptest.StartAppleProvider(t).Settings
	settings.ApplePrivateKeyPEM = apptest.StartAppleProvider(t).Settings.ApplePrivateKeyPEM
	client := apptest.NewServer(t, apptest.WithProviders(settings)).NewClient()

	assert.Equal(t, failureURL, sendCallback(t, client, visitProvider(t, client, newAccountForm(annaEmail))).String())
}

func TestExchangeOAuthCode_RejectsOtherVerifier(t *testing.T) {
	t.Parallel()
	client := newServerWithProvider(t, apptest.StartStandardProvider(t)).NewClient()
	code := obtainGrantCode(t, client, newAccountForm(annaEmail))

	exchangeCode(client, code, apptest.CodeVerifier+"-other").RequireError(http.StatusBadRequest, api.ErrorCodeOauthFailed)
}

func TestExchangeOAuthCode_AcceptsCodeOnce(t *testing.T) {
	t.Parallel()
	client := newServerWithProvider(t, apptest.StartStandardProvider(t)).NewClient()
	code := obtainGrantCode(t, client, newAccountForm(annaEmail))

	statuses := apptest.CountConcurrentStatuses(5, func(int) *apptest.Response { return exchangeCode(client, code, apptest.CodeVerifier) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 4}, statuses)
}

func TestExchangeOAuthCode_RejectsCodeAfterSixtySeconds(t *testing.T) {
	t.Parallel()
	client := newServerWithProvider(t, apptest.StartStandardProvider(t)).NewClient()
	code := obtainGrantCode(t, client, newAccountForm(annaEmail))

	client.Server.Clock.Advance(time.Minute)

	exchangeCode(client, code, apptest.CodeVerifier).RequireError(http.StatusBadRequest, api.ErrorCodeOauthFailed)
}
