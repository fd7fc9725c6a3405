package landing_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
)

func withStores(settings *config.Config, _ *app.Dependencies) {
	settings.Site.AppStoreURL = "https://apps.test/wishbow"
	settings.Site.PlayStoreURL = "https://play.test/details?id=app.wishbow"
	settings.Site.AppleTeamID = "TEAM123456"
	settings.Site.AndroidCertificateFingerprints = []string{"AB:CD"}
}

func fetchPage(t *testing.T, client *apptest.Client, path string) *goquery.Document {
	t.Helper()
	response := client.Get(path)
	response.RequireStatus(http.StatusOK)
	page, err := goquery.NewDocumentFromReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return page
}

func collectAttributes(page *goquery.Document, selector, attribute string) []string {
	return page.Find(selector).Map(func(_ int, element *goquery.Selection) string { return element.AttrOr(attribute, "") })
}

func TestPage_LinksToApp(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()

	for path, expectedURL := range map[string]string{
		"/l/Ab_c-1":              "wishbow://l/Ab_c-1",
		"/l/Ab_c-1/?fbclid=x":    "wishbow://l/Ab_c-1",
		"/i/Ab_c-1":              "wishbow://i/Ab_c-1",
		"/l/%22%3E%3Cscript%3Ex": "wishbow://l/%22%3E%3Cscript%3Ex",
	} {
		assert.Equal(t, []string{expectedURL}, collectAttributes(fetchPage(t, client, path), ".button-primary", "href"), path)
	}
}

func TestPage_IsSameForValidAndInvalidToken(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	list := server.SignIn("Anna").CreateList(nil)

	validPage := server.NewClient().Get("/l/" + *list.ShareToken)
	invalidPage := server.NewClient().Get("/l/invalid")

	assert.Equal(t, validPage.Status, invalidPage.Status)
	assert.Equal(t, strings.ReplaceAll(string(validPage.Body), *list.ShareToken, "invalid"), string(invalidPage.Body))
}

func TestPage_FollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()

	for header, expectedLabel := range map[string]string{
		"":                        "Open in Wishbow",
		"de-AT,de;q=0.9,en;q=0.8": "In Wishbow öffnen",
		"fr,de;q=0.5":             "In Wishbow öffnen",
		"en-GB,de;q=0.5":          "Open in Wishbow",
		"ja":                      "Open in Wishbow",
		";;q=":                    "Open in Wishbow",
	} {
		client.Header.Set("Accept-Language", header)
		assert.Equal(t, expectedLabel, fetchPage(t, client, "/l/token").Find(".button-primary").Text(), header)
	}
}

func TestPage_ShowsConfiguredStores(t *testing.T) {
	t.Parallel()
	page := fetchPage(t, apptest.NewServer(t, withStores).NewClient(), "/l/token")

	assert.Equal(t, []string{"https://apps.test/wishbow", "https://play.test/details?id=app.wishbow"},
		collectAttributes(page, ".stores a", "href"))
}

func TestPage_OmitsStoresWithoutConfiguration(t *testing.T) {
	t.Parallel()
	page := fetchPage(t, apptest.NewServer(t).NewClient(), "/l/token")

	assert.Zero(t, page.Find(".stores").Length())
}

func TestPage_LoadsOnlyOwnAssets(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()
	page := fetchPage(t, client, "/l/token")

	assetPaths := append(collectAttributes(page, "[src]", "src"), collectAttributes(page, "link", "href")...)

	require.NotEmpty(t, assetPaths)
	for _, assetPath := range assetPaths {
		require.True(t, strings.HasPrefix(assetPath, "/static/"), assetPath)
		client.Get(assetPath).RequireStatus(http.StatusOK)
	}
}

func TestPage_IsNotIndexedAndSendsNoReferrer(t *testing.T) {
	t.Parallel()
	header := apptest.NewServer(t).NewClient().Get("/l/token").Header

	assert.Equal(t, "noindex, nofollow", header.Get("X-Robots-Tag"))
	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
}

func TestLegalRoutes_RedirectToOperator(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	assert.Equal(t, server.Config.Site.PrivacyURL, server.NewClient().Get("/privacy").Header.Get("Location"))
	assert.Equal(t, server.Config.Site.ImprintURL, server.NewClient().Get("/imprint").Header.Get("Location"))
}

func TestAppleAssociation_CoversShareAndInviteLinks(t *testing.T) {
	t.Parallel()
	response := apptest.NewServer(t, withStores).NewClient().Get("/.well-known/apple-app-site-association")

	assert.Equal(t, "application/json", response.Header.Get("Content-Type"))
	assert.JSONEq(t, `{"applinks": {"details": [
		{"appIDs": ["TEAM123456.app.wishbow"], "components": [{"/": "/l/*"}, {"/": "/i/*"}]}
	]}}`, string(response.Body))
}

func TestAssetLinks_NamesPackageAndCertificates(t *testing.T) {
	t.Parallel()
	response := apptest.NewServer(t, withStores).NewClient().Get("/.well-known/assetlinks.json")

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.wishbow", "sha256_cert_fingerprints": ["AB:CD"]}
	}]`, string(response.Body))
}

func TestAssociationFiles_AreAbsentWithoutConfiguration(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()

	client.Get("/.well-known/apple-app-site-association").RequireStatus(http.StatusNotFound)
	client.Get("/.well-known/assetlinks.json").RequireStatus(http.StatusNotFound)
}
