package unfurl_test

import (
	"image/color"
	"net/http"
	"net/netip"
	"slices"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wishbow/server/api"
	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
	"wishbow/server/internal/images"
	"wishbow/server/internal/unfurl"
)

func withAddressRule(isAllowed func(netip.Addr) bool) apptest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.Unfurl.IsAddressAllowed = isAllowed
	}
}

// allowFirstConnectionOnly makes the second test shop stand for a private address.
func allowFirstConnectionOnly() apptest.Option {
	var connectionCount atomic.Int32
	return withAddressRule(func(address netip.Addr) bool { return address.IsLoopback() && connectionCount.Add(1) == 1 })
}

// startCountingShop returns a shop's address and the number of requests that reached it.
func startCountingShop(t *testing.T) (string, *atomic.Int32) {
	var requestCount atomic.Int32
	count := func(http.ResponseWriter, *http.Request) { requestCount.Add(1) }
	return startShop(t, routes{"/kettle": count, "/kettle.png": count}), &requestCount
}

func TestDetectLink_RefusesLoopbackByDefault(t *testing.T) {
	shopURL, requestCount := startCountingShop(t)

	details := detectLink(apptest.NewServer(t, withAddressRule(nil)).SignIn("Anna"), shopURL+"/kettle")

	assert.Equal(t, api.LinkDetails{SourceURL: shopURL + "/kettle"}, details)
	assert.Zero(t, requestCount.Load())
}

func TestDetectLink_ChecksAddressOfRedirect(t *testing.T) {
	refusedURL, requestCount := startCountingShop(t)
	shopURL := startShop(t, routes{"/kettle": serveRedirect(refusedURL + "/kettle")})

	detectLink(apptest.NewServer(t, allowFirstConnectionOnly()).SignIn("Anna"), shopURL+"/kettle")

	assert.Zero(t, requestCount.Load())
}

func TestDetectLink_ChecksAddressOfImage(t *testing.T) {
	refusedURL, requestCount := startCountingShop(t)
	shopURL := startShop(t, routes{"/kettle": serveHTML(strings.Replace(productHead, "/kettle.png", refusedURL+"/kettle.png", 1))})

	details := detectLink(apptest.NewServer(t, allowFirstConnectionOnly()).SignIn("Anna"), shopURL+"/kettle")

	assert.Equal(t, "Kettle", details.Title)
	assert.Zero(t, requestCount.Load())
}

func TestDetectLink_FollowsAtMostTenRedirects(t *testing.T) {
	anna := apptest.NewServer(t).SignIn("Anna")
	chain := routes{"/1": serveRedirect("/kettle")}
	for index := 2; index <= 11; index++ {
		chain["/"+strconv.Itoa(index)] = serveRedirect("/" + strconv.Itoa(index-1))
	}
	shopURL := startShop(t, chain)

	assert.Equal(t, "Kettle", detectLink(anna, shopURL+"/10").Title)
	assert.Empty(t, detectLink(anna, shopURL+"/11").Title)
}

func TestDetectLink_ReturnsOnlyLinkWhenShopNeverAnswers(t *testing.T) {
	link := startShop(t, routes{"/kettle": serveThenStall("")}) + "/kettle"

	details := detectLink(apptest.NewServer(t, withTimeout(time.Second)).SignIn("Anna"), link)

	assert.Equal(t, api.LinkDetails{SourceURL: link}, details)
}

func TestDetectLink_ReturnsHeadOfPageThatStalls(t *testing.T) {
	t.Parallel()
	shopURL := startShop(t, routes{"/kettle": serveThenStall(productHead + "</head>")})

	details := detectLink(apptest.NewServer(t).SignIn("Anna"), shopURL+"/kettle")

	assert.Equal(t, "Kettle", details.Title)
	assert.Equal(t, "24.99", details.PriceAmount)
	assert.NotEmpty(t, details.ImageURL)
}

func TestDetectLink_IgnoresPriceThatIsCutOff(t *testing.T) {
	t.Parallel()
	shopURL := startShop(t, routes{"/kettle": serveThenStall(`<h1>Kettle</h1><p class="price">£1`)})

	details := detectLink(apptest.NewServer(t).SignIn("Anna"), shopURL+"/kettle")

	assert.Equal(t, "Kettle", details.Title)
	assert.Empty(t, details.PriceAmount)
}

func TestDetectLink_ReadsPageAtSizeLimit(t *testing.T) {
	shopURL := startShop(t, routes{"/kettle": serveHTML(productHead + strings.Repeat(" ", unfurl.MaxPageBytes-len(productHead)))})

	assert.Equal(t, "Kettle", detectLink(apptest.NewServer(t).SignIn("Anna"), shopURL+"/kettle").Title)
}

func TestDetectLink_RefusesPageAboveSizeLimit(t *testing.T) {
	anna := apptest.NewServer(t).SignIn("Anna")
	for name, handler := range map[string]http.HandlerFunc{
		"oversized": serveHTML(productHead + strings.Repeat(" ", unfurl.MaxPageBytes)),
		"endless":   serveEndless([]byte(productHead)),
		"gzip bomb": serveGzipBomb(t, []byte(productHead)),
	} {
		t.Run(name, func(t *testing.T) {
			link := startShop(t, routes{"/kettle": handler}) + "/kettle"

			assert.Equal(t, api.LinkDetails{SourceURL: link}, detectLink(anna, link))
		})
	}
}

func TestDetectLink_KeepsTitleAndPriceWhenImageFails(t *testing.T) {
	t.Parallel()
	anna := apptest.NewServer(t).SignIn("Anna")
	photo := apptest.EncodePNG(t, 40, 30, color.Black)
	for name, handler := range map[string]http.HandlerFunc{
		"missing":    http.NotFound,
		"truncated":  serveBytes(photo[:len(photo)/2]),
		"stalled":    serveThenStall(""),
		"oversized":  serveBytes(slices.Concat(photo, make([]byte, images.MaxBytes))),
		"endless":    serveEndless(photo),
		"gzip bomb":  serveGzipBomb(t, photo),
		"pixel bomb": serveBytes([]byte("GIF89a\x20\x4e\x20\x4e\x00\x00\x00")), // 20,000 × 20,000
	} {
		t.Run(name, func(t *testing.T) {
			link := startShop(t, routes{"/kettle.png": handler}) + "/kettle"

			expected := api.LinkDetails{SourceURL: link, Title: "Kettle", PriceAmount: "24.99", Currency: "EUR"}
			assert.Equal(t, expected, detectLink(anna, link))
		})
	}
}

// exhaustRateLimit makes client's allowed requests and returns a link for one more.
func exhaustRateLimit(t *testing.T, client *apptest.Client) string {
	link := startShop(t, nil) + "/missing"
	for range unfurl.MaxRequestsPerMinute {
		detectLink(client, link)
	}
	return link
}

func TestDetectLink_RefusesRequestAboveRateLimit(t *testing.T) {
	anna := apptest.NewServer(t).SignIn("Anna")
	link := exhaustRateLimit(t, anna)

	response := anna.Post("/unfurl", apptest.Object{"url": link})

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestDetectLink_AdmitsUserAgainAfterOneMinute(t *testing.T) {
	server := apptest.NewServer(t)
	anna := server.SignIn("Anna")
	link := exhaustRateLimit(t, anna)

	server.Clock.Advance(time.Minute)

	anna.Post("/unfurl", apptest.Object{"url": link}).RequireStatus(http.StatusOK)
}

func TestDetectLink_LimitsEachUserSeparately(t *testing.T) {
	server := apptest.NewServer(t)
	link := exhaustRateLimit(t, server.SignIn("Anna"))

	server.SignIn("Ben").Post("/unfurl", apptest.Object{"url": link}).RequireStatus(http.StatusOK)
}

func TestUploadImage_SharesRateLimitWithDetection(t *testing.T) {
	anna := apptest.NewServer(t).SignIn("Anna")
	exhaustRateLimit(t, anna)

	response := anna.PostImage(apptest.EncodePNG(t, 1, 1, color.Black))

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
