package wishlist_test

import (
	"image/color"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"wishbow/server/internal/apptest"
	"wishbow/server/internal/auth"
)

const benchmarkProviderPath = "/auth/oauth/standard"

type request = func() *apptest.Response

func startBenchmarkServer(b *testing.B) *apptest.Server {
	return apptest.NewServer(b, apptest.WithProviders(apptest.StartStandardProvider(b).Settings))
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
		return func() *apptest.Response { return client.StartOAuth(auth.AppRedirectURI) }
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
		exchange := object{"code": appURL.Query().Get("code"), "codeVerifier": apptest.CodeVerifier}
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

// signInAtProvider returns the encoded parameters of the provider's callback.
func signInAtProvider(t testing.TB, client *apptest.Client, email string) string {
	browser := http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}
	form := url.Values{"subject": {email}, "email": {email}, "name": {"Anna"}, "is_verified": {"true"}}
	response, err := browser.PostForm(client.StartOAuth(auth.AppRedirectURI).Header.Get("Location"), form)
	require.NoError(t, err)
	defer response.Body.Close()
	callbackURL, err := response.Location()
	require.NoError(t, err)
	return callbackURL.RawQuery
}
