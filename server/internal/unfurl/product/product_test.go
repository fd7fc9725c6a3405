package product_test

import (
	"net/url"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/unfurl/product"
)

const (
	defaultLink = "https://shop.example/p/kettle"
	utf8HTML    = "text/html; charset=utf-8"
	heading     = "<h1>Kettle</h1>"
)

// pageCase is a page, the link that led to it, and one expected field.
type pageCase struct{ name, link, html, expected string }

func extractProduct(t testing.TB, link, html string) product.Product {
	t.Helper()
	pageURL, err := url.Parse(defaultLink)
	require.NoError(t, err)
	pageURL, err = pageURL.Parse(link)
	require.NoError(t, err)
	extracted, err := product.Extract([]byte(html), utf8HTML, pageURL)
	require.NoError(t, err)
	return extracted
}

func runPageCases(t *testing.T, cases []pageCase, getField func(product.Product) string) {
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, getField(extractProduct(t, testCase.link, testCase.html)))
		})
	}
}

func buildMeta(property, content string) string {
	return `<meta property="` + property + `" content="` + content + `">`
}

func buildJSONLD(json string) string {
	return `<script type="application/ld+json">` + json + `</script>`
}

func buildProductJSONLD(properties string) string {
	return buildJSONLD(`{"@type":"Product","name":"Kettle",` + properties + `}`)
}

func buildOfferJSONLD(amount, currency string) string {
	return buildProductJSONLD(`"offers":{"@type":"Offer","price":"` + amount + `","priceCurrency":"` + currency + `"}`)
}

func TestExtract_ReturnsNothingForBlockPage(t *testing.T) {
	for name, html := range map[string]string{
		"CAPTCHA":        `<title>Robot Check</title><p>Type the characters you see.</p>`,
		"Amazon CAPTCHA": `<title>Amazon.de</title><form action="/errors/validateCaptcha"></form>`,
		"challenge":      `<title>Just a moment...</title>` + buildMeta("og:image", "/shield.png"),
		"challenge form": `<title>Bitte warten</title><form id="challenge-form"></form>`,
		"access denied":  `<title>Access Denied</title><h1>Access Denied</h1>`,
		"denied heading": `<title>Kitchen things</title><h1>Zugriff verweigert</h1>`,
		"consent":        `<title>Before you continue</title><h1>We use cookies</h1><p>Ad-free for 2,99 €</p>`,
		"soft 404":       `<title>Page not found | Shop</title>`,
		"sign-in":        `<title>Sign in - Shop</title>`,
		"shop name only": `<title>shop.example</title>` + buildMeta("og:image", "/storefront.jpg"),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Zero(t, extractProduct(t, "", html))
		})
	}
}

func TestExtract_ReadsProductNamedLikeBlockPage(t *testing.T) {
	html := `<title>Access Denied</title>` + buildJSONLD(`{"@type":"Book","name":"Access Denied"}`)

	assert.Equal(t, "Access Denied", extractProduct(t, "", html).Title)
}

func TestExtract_DecodesCharacterSet(t *testing.T) {
	const latin1Title = "<title>K\xfchlbox Gr\xf6\xdfe L</title>"
	asciiPrefix := strings.Repeat("<!-- comment -->", 100)
	for name, page := range map[string]struct{ contentType, html string }{
		"ISO-8859-1 in the header":   {"text/html; charset=ISO-8859-1", latin1Title},
		"ISO-8859-1 in a meta tag":   {"text/html", `<meta charset="iso-8859-1">` + latin1Title},
		"undeclared ISO-8859-1":      {"text/html", asciiPrefix + latin1Title},
		"undeclared UTF-8":           {"text/html", asciiPrefix + "<title>Kühlbox Größe L</title>"},
		"header contradicts the tag": {utf8HTML, `<meta charset="iso-8859-1"><title>Kühlbox Größe L</title>`},
	} {
		t.Run(name, func(t *testing.T) {
			extracted, err := product.Extract([]byte(page.html), page.contentType, &url.URL{Host: "shop.example"})

			require.NoError(t, err)
			assert.Equal(t, "Kühlbox Größe L", extracted.Title)
		})
	}
}

func FuzzExtract_ReturnsFieldsThatAnItemAccepts(f *testing.F) {
	for _, cases := range [][]pageCase{
		titleCases, imageCases, metadataPriceCases, variantCases, visiblePriceCases, conflictCases,
		currencyCases, amazonCases, shopSystemCases,
	} {
		for _, testCase := range cases {
			f.Add(testCase.html, strings.Contains(testCase.link, "amazon"))
		}
	}
	f.Fuzz(func(t *testing.T, html string, isAmazon bool) {
		link := "?variant=2"
		if isAmazon {
			link = "https://www.amazon.fr/dp/B000"
		}

		extracted := extractProduct(t, link, "<html>"+html)

		assert.True(t, utf8.ValidString(extracted.Title))
		assert.NotContains(t, extracted.Title, "\x00")
		assert.LessOrEqual(t, utf8.RuneCountInString(extracted.Title), product.MaxTitleLength)
		assert.Regexp(t, `^(\d{1,10}\.\d{2}([A-Z]{3})?)?$`, extracted.PriceAmount+extracted.Currency)
		for _, imageURL := range extracted.ImageURLs {
			assert.Regexp(t, `^https?://`, imageURL)
		}
	})
}
