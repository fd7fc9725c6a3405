package product

import (
	"regexp"
	"strings"

	"golang.org/x/text/currency"
	"golang.org/x/text/language"

	"wishbow/server/internal/unfurl/dom"
	"wishbow/server/internal/unfurl/money"
)

// scriptCurrencyPattern matches the rest of `"currencyCode": "AUD"` and `currency = {"active":"AUD"`.
var scriptCurrencyPattern = regexp.MustCompile(`^urrency(?:_?[cC]ode)?\\?["']?\s*[:=]\s*(?:\{"active":)?\\?["']([A-Z]{3})\\?["']`)

// genericCountryDomains are sold worldwide and say nothing about the shop's country.
var genericCountryDomains = map[string]bool{"ai": true, "cc": true, "co": true, "io": true, "me": true, "tv": true}

// resolveCurrency returns the ISO code for symbol. Without a symbol it takes the page's currency.
func resolveCurrency(page *page, symbol string) string {
	if symbol == "" {
		return getFirst(listDeclaredCurrencies(page))
	}
	return money.ResolveCurrency(symbol, func() []string {
		return append(listDeclaredCurrencies(page), listRegionalCurrencies(page)...)
	})
}

// listDeclaredCurrencies returns the codes in the page's metadata, then the one that its scripts agree on.
func listDeclaredCurrencies(page *page) []string {
	candidates := []string{page.getMeta("product:price:currency", "og:price:currency")}
	if element := page.root.Find(isCurrencyProperty); element != nil {
		candidates = append(candidates, element.Attribute("content"))
	}
	candidates = append(candidates, findScriptCurrency(page.listScripts("application/ld+json")), findScriptCurrency(page.listScripts("")))

	var codes []string
	for _, candidate := range candidates {
		if unit, err := currency.ParseISO(candidate); err == nil && unit != currency.XXX {
			codes = append(codes, unit.String())
		}
	}
	return codes
}

func isCurrencyProperty(node *dom.Node) bool {
	return node.Attribute("itemprop") == "priceCurrency"
}

// findScriptCurrency returns the code that more than half of the currency settings in sources name.
func findScriptCurrency(sources []string) string {
	const keyword, maxSettingLength = "urrency", 40
	countsByCode, totalCount := map[string]int{}, 0
	for _, source := range sources {
		for index := strings.Index(source, keyword); index >= 0; index = strings.Index(source, keyword) {
			if match := scriptCurrencyPattern.FindStringSubmatch(source[index:min(len(source), index+maxSettingLength)]); match != nil {
				countsByCode[match[1]]++
				totalCount++
			}
			source = source[index+len(keyword):]
		}
	}
	for code, count := range countsByCode {
		if 2*count > totalCount {
			return code
		}
	}
	return ""
}

// listRegionalCurrencies returns the currencies of the country in the domain, the path and the page's language.
func listRegionalCurrencies(page *page) []string {
	var locales []string
	hostname := page.url.Hostname()
	if domain := hostname[strings.LastIndex(hostname, ".")+1:]; len(domain) == 2 && !genericCountryDomains[domain] {
		locales = append(locales, "und-"+domain)
	}
	switch firstSegment, _, _ := strings.Cut(strings.TrimPrefix(page.url.Path, "/"), "/"); len(firstSegment) {
	case len("ca"):
		locales = append(locales, "und-"+firstSegment)
	case len("en-ca"):
		locales = append(locales, firstSegment)
	}
	locales = append(locales, page.getAttribute("html", "lang"), page.getMeta("og:locale"))

	var codes []string
	for _, locale := range locales {
		if tag, err := language.Parse(truncateField(locale)); err == nil {
			if unit, confidence := currency.FromTag(tag); confidence != language.No {
				codes = append(codes, unit.String())
			}
		}
	}
	return codes
}
