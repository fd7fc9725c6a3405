package unfurl_test

import (
	"image"
	"image/color"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func TestDetectLink_ReturnsTitleAndPrice(t *testing.T) {
	anna := apptest.NewServer(t).SignIn("Anna")

	details := detectLink(anna, startShop(t, nil)+"/kettle")

	assert.Equal(t, "Kettle", details.Title)
	assert.Equal(t, "24.99", details.PriceAmount)
	assert.Equal(t, "EUR", details.Currency)
}

func TestDetectLink_ReturnsOwnCopyOfImage(t *testing.T) {
	server := apptest.NewServer(t)

	details := detectLink(server.SignIn("Anna"), startShop(t, nil)+"/kettle")

	assert.True(t, strings.HasPrefix(details.ImageURL, apptest.PublicURL+"/images/"))
	assert.Equal(t, image.Pt(40, 30), server.DecodeImage(details.ImageURL).Bounds().Size())
}

func TestDetectLink_FindsLinkInSharedText(t *testing.T) {
	link := startShop(t, nil) + "/kettle"

	details := detectLink(apptest.NewServer(t).SignIn("Anna"), "Look at this "+link+" !")

	assert.Equal(t, link, details.SourceURL)
	assert.Equal(t, "Kettle", details.Title)
}

func TestDetectLink_RejectsTextWithoutWebLink(t *testing.T) {
	response := apptest.NewServer(t).SignIn("Anna").Post("/unfurl", apptest.Object{"url": "ftp://shop.example/kettle"})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeNotWebLink)
	assert.Contains(t, string(response.Body), "Not a web link.")
}

func TestDetectLink_RequiresSession(t *testing.T) {
	response := apptest.NewServer(t).NewClient().Post("/unfurl", apptest.Object{"url": startShop(t, nil) + "/kettle"})

	response.RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestDetectLink_KeepsLinkOfUserOverCanonicalLink(t *testing.T) {
	shopURL := startShop(t, routes{"/kettle": serveHTML(productHead +
		`<meta property="og:url" content="/other"><link rel="canonical" href="/other">`)})

	details := detectLink(apptest.NewServer(t).SignIn("Anna"), shopURL+"/kettle?size=m&utm_source=x")

	assert.Equal(t, shopURL+"/kettle?size=m", details.SourceURL)
}

func TestDetectLink_ResolvesShortLinkAndRelativeImage(t *testing.T) {
	shopURL := startShop(t, nil)
	shortenerURL := startShop(t, routes{
		"/s": serveRedirect("/t"), "/t": serveRedirect("/u"), "/u": serveRedirect(shopURL + "/kettle"),
		"/kettle.png": http.NotFound,
	})

	details := detectLink(apptest.NewServer(t).SignIn("Anna"), shortenerURL+"/s")

	assert.Equal(t, "Kettle", details.Title)
	assert.NotEmpty(t, details.ImageURL)
}

func TestDetectLink_ReturnsCookieWithinRedirects(t *testing.T) {
	shopURL := startShop(t, routes{"/kettle": func(w http.ResponseWriter, r *http.Request) {
		if len(r.Cookies()) == 0 {
			http.SetCookie(w, &http.Cookie{Name: "country", Value: "de"})
			serveRedirect("/kettle")(w, r)
			return
		}
		serveHTML(productHead)(w, r)
	}})

	assert.Equal(t, "Kettle", detectLink(apptest.NewServer(t).SignIn("Anna"), shopURL+"/kettle").Title)
}

func TestDetectLink_ReturnsOnlyLinkForUnreadablePage(t *testing.T) {
	anna := apptest.NewServer(t).SignIn("Anna")
	for name, handler := range map[string]http.HandlerFunc{
		"block page with status 200": serveHTML("<title>Access denied</title>"),
		"empty body":                 serveHTML(""),
		"not HTML":                   serveBytes([]byte("%PDF-1.7" + productHead)),
		"redirect loop":              serveRedirect("/kettle"),
		"error status": func(w http.ResponseWriter, r *http.Request) {
			w.WriteHeader(http.StatusForbidden)
			serveHTML(productHead)(w, r)
		},
	} {
		t.Run(name, func(t *testing.T) {
			link := startShop(t, routes{"/kettle": handler}) + "/kettle"

			assert.Equal(t, api.LinkDetails{SourceURL: link}, detectLink(anna, link))
		})
	}
}

func TestDetectLink_TitleSurvivesTwoEdits(t *testing.T) {
	const title = `Kühlbox Größe L & 2.5"`
	anna := apptest.NewServer(t).SignIn("Anna")
	shopURL := startShop(t, routes{"/kettle": func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "text/html; charset=ISO-8859-1")
		_, _ = w.Write([]byte(`<script type="application/ld+json">{"@type":"Product","name":"` +
			"K\xfchlbox Gr\xf6\xdfe L" + ` &amp; 2.5\""}</script>`))
	}})
	list := anna.CreateList(nil)

	details := detectLink(anna, shopURL+"/kettle")
	item := anna.CreateItem(list.ID, apptest.Object{"title": details.Title})
	for range 2 {
		item = apptest.Decode[api.Item](anna.Patch("/items/"+item.ID, apptest.Object{"title": item.Title}), http.StatusOK)
	}

	assert.Equal(t, title, item.Title)
}

func TestDetectLink_UsesNextImageWhenFirstIsBroken(t *testing.T) {
	shopURL := startShop(t, routes{
		"/kettle":     serveHTML(`<meta property="og:image" content="/broken.png"><meta name="twitter:image" content="/kettle.png"><title>Kettle</title>`),
		"/broken.png": serveBytes([]byte("not an image")),
	})

	assert.NotEmpty(t, detectLink(apptest.NewServer(t).SignIn("Anna"), shopURL+"/kettle").ImageURL)
}

func TestDetectLink_RequestsLargerSizeOfThumbnail(t *testing.T) {
	server := apptest.NewServer(t)
	filesByWidth := map[string][]byte{
		"100":  apptest.EncodePNG(t, 100, 10, color.Black),
		"1200": apptest.EncodePNG(t, 1200, 120, color.Black),
	}
	shopURL := startShop(t, routes{
		"/kettle":     serveHTML(`<title>Kettle</title><meta property="og:image" content="/kettle.png?width=100">`),
		"/kettle.png": func(w http.ResponseWriter, r *http.Request) { _, _ = w.Write(filesByWidth[r.FormValue("width")]) },
	})

	details := detectLink(server.SignIn("Anna"), shopURL+"/kettle")

	assert.Equal(t, 1200, server.DecodeImage(details.ImageURL).Bounds().Dx())
}

func TestDetectLink_LogsNoLink(t *testing.T) {
	server := apptest.NewServer(t)
	shopURL := startShop(t, routes{"/kettle": serveRedirect("/kettle")})

	detectLink(server.SignIn("Anna"), shopURL+"/kettle")

	assert.NotContains(t, server.Logs.String(), "kettle")
}
