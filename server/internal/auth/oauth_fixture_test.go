package auth_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/auth"
	"wishbow/server/internal/auth/oidctest"
)

var browser = &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}

// callback is the request with which a provider returns the browser to the server.
type callback struct {
	method     string
	path       string
	parameters url.Values
}

func newServerWithProvider(t *testing.T, provider *oidctest.Provider) *apptest.Server {
	t.Helper()
	return apptest.NewServer(t, apptest.WithProviders(provider.Settings))
}

// newAccountForm fills in the provider's sign-in page.
func newAccountForm(email string) url.Values {
	return url.Values{"subject": {"subject-1"}, "email": {email}, "name": {"Anna Berg"}, "is_verified": {"true"}}
}

func readLocation(t *testing.T, response *apptest.Response) *url.URL {
	t.Helper()
	response.RequireStatus(http.StatusFound)
	location, err := url.Parse(response.Header.Get("Location"))
	require.NoError(t, err)
	return location
}

// submitProviderForm posts form to the provider's page and returns the callback that it answers with.
func submitProviderForm(t *testing.T, authorizationURL *url.URL, form url.Values) callback {
	t.Helper()
	response, err := browser.PostForm(authorizationURL.String(), form)
	require.NoError(t, err)
	defer response.Body.Close()
	if location, err := response.Location(); err == nil {
		return callback{http.MethodGet, location.Path, location.Query()}
	}

	page, err := goquery.NewDocumentFromReader(response.Body)
	require.NoError(t, err)
	require.Equal(t, http.StatusOK, response.StatusCode, page.Text())
	action, err := url.Parse(page.Find("form").AttrOr("action", ""))
	require.NoError(t, err)
	parameters := url.Values{}
	for _, input := range page.Find("input").EachIter() {
		parameters.Set(input.AttrOr("name", ""), input.AttrOr("value", ""))
	}
	return callback{http.MethodPost, action.Path, parameters}
}

func visitProvider(t *testing.T, client *apptest.Client, form url.Values) callback {
	t.Helper()
	return submitProviderForm(t, readLocation(t, client.StartOAuth(auth.AppRedirectURI)), form)
}

// sendCallback returns the URL with which the server sends the browser back to the app.
func sendCallback(t *testing.T, client *apptest.Client, request callback) *url.URL {
	t.Helper()
	if request.method == http.MethodGet {
		return readLocation(t, client.Get(request.path+"?"+request.parameters.Encode()))
	}
	return readLocation(t, client.SendRaw(http.MethodPost, request.path,
		"application/x-www-form-urlencoded", []byte(request.parameters.Encode())))
}

// obtainGrantCode runs the browser's part of a sign-in and returns the grant code.
func obtainGrantCode(t *testing.T, client *apptest.Client, form url.Values) string {
	t.Helper()
	appURL := sendCallback(t, client, visitProvider(t, client, form))
	require.True(t, appURL.Query().Has("code"), "returned to %s; log: %s", appURL, client.Server.Logs)
	return appURL.Query().Get("code")
}

func exchangeCode(client *apptest.Client, code, verifier string) *apptest.Response {
	return client.Post("/auth/oauth/exchange", apptest.Object{"code": code, "codeVerifier": verifier})
}

func signInWithProvider(t *testing.T, server *apptest.Server, form url.Values) api.Session {
	t.Helper()
	client := server.NewClient()
	return apptest.Decode[api.Session](exchangeCode(client, obtainGrantCode(t, client, form), apptest.CodeVerifier), http.StatusOK)
}
