package wishlist_test

import (
	"image/color"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/auth"
	"wishbow/server/internal/auth/oidctest"
	"wishbow/server/internal/config"
)

const (
	benchmarkCodeVerifier = "verifier-of-the-benchmark-with-43-characters"
	benchmarkProviderPath = "/auth/oauth/standard"
)

type request = func() *apptest.Response

func startBenchmarkServer(b *testing.B) *apptest.Server {
	provider, err := oidctest.Start("standard", "Standard")
	require.NoError(b, err)
	b.Cleanup(func() { assert.NoError(b, provider.Close()) })
	return apptest.NewServer(b, func(settings *config.Config, _ *app.Dependencies) {
		settings.OIDCProviders = []config.OIDCProvider{provider.Settings}
	})
}

// prepareRequest returns a valid request for an operation: that of accessTable, unless its row is invalid on purpose.
func prepareRequest(s accessScenario, operationID string) request {
	client, email := s.NewClient(), "new"+generateNameSuffix()+"@example.com"
	switch operationID {
	case "RequestSignInCode":
		return func() *apptest.Response { return client.Post("/auth/code", object{"email": email}) }
	case "VerifySignInCode":
		challengeID := client.RequestCode(email)
		code := s.Mailbox.GetLastCode(email)
		return func() *apptest.Response { return client.VerifyCode(challengeID, code) }
	case "StartOAuth":
		return func() *apptest.Response { return startOAuth(client) }
	case "CompleteOAuth":
		query := signInAtProvider(s.t, client, email)
		return func() *apptest.Response { return client.Get(benchmarkProviderPath + "/callback?" + query) }
	case "CompleteOAuthFormPost":
		form := []byte(signInAtProvider(s.t, client, email))
		return func() *apptest.Response {
			return client.SendRaw(http.MethodPost, benchmarkProviderPath+"/callback", "application/x-www-form-urlencoded", form)
		}
	case "ExchangeOAuthCode":
		callback := client.Get(benchmarkProviderPath + "/callback?" + signInAtProvider(s.t, client, email))
		appURL, err := url.Parse(callback.Header.Get("Location"))
		require.NoError(s.t, err)
		exchange := object{"code": appURL.Query().Get("code"), "codeVerifier": benchmarkCodeVerifier}
		return func() *apptest.Response { return client.Post("/auth/oauth/exchange", exchange) }
	case "UnfurlLink":
		shop := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
			_, _ = w.Write([]byte(`<html><meta property="og:title" content="Teapot"></html>`))
		}))
		s.t.Cleanup(shop.Close)
		return func() *apptest.Response { return s.caller.Post("/unfurl", object{"url": shop.URL}) }
	case "UploadImage":
		file := apptest.EncodePNG(s.t, 800, 600, color.White)
		return func() *apptest.Response { return s.caller.PostImage(file) }
	case "OpenLiveSocket":
		return func() *apptest.Response {
			conn, err := apptest.DialSocket(s.URL, s.caller.Token)
			require.NoError(s.t, err)
			require.NoError(s.t, conn.Close())
			return &apptest.Response{Status: http.StatusSwitchingProtocols}
		}
	default:
		return func() *apptest.Response { return accessTable[operationID].send(s) }
	}
}

func startOAuth(client *apptest.Client) *apptest.Response {
	query := url.Values{"codeChallenge": {oauth2.S256ChallengeFromVerifier(benchmarkCodeVerifier)}, "redirectUri": {auth.AppRedirectURI}}
	return client.Get(benchmarkProviderPath + "/start?" + query.Encode())
}

// signInAtProvider returns the encoded parameters of the provider's callback.
func signInAtProvider(t testing.TB, client *apptest.Client, email string) string {
	browser := http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}
	form := url.Values{"subject": {email}, "email": {email}, "name": {"Anna"}, "is_verified": {"true"}}
	response, err := browser.PostForm(startOAuth(client).Header.Get("Location"), form)
	require.NoError(t, err)
	defer response.Body.Close()
	callbackURL, err := response.Location()
	require.NoError(t, err)
	return callbackURL.RawQuery
}
