package product_test

import (
	"strings"
	"testing"

	"wishbow/server/internal/unfurl/product"
)

func formatPrice(extracted product.Product) string {
	return strings.TrimSpace(extracted.PriceAmount + " " + extracted.Currency)
}

var metadataPriceCases = []pageCase{
	{"product:price", "", heading + buildMeta("product:price:amount", "19.9") + buildMeta("product:price:currency", "EUR"), "19.90 EUR"},
	{"og:price with a comma", "", heading + buildMeta("og:price:amount", "1.299,00") + buildMeta("og:price:currency", "eur"), "1299.00 EUR"},
	{"sale price tag", "", heading + buildMeta("product:price:amount", "30") + buildMeta("product:sale_price:amount", "20"), "20.00"},
	{"offer", "", buildOfferJSONLD("19.99", "GBP"), "19.99 GBP"},
	{"three decimals", "", buildOfferJSONLD("19.999", "EUR"), ""},
	{"negative", "", buildOfferJSONLD("-5", "EUR"), ""},
	{"zero", "", buildOfferJSONLD("0.00", "EUR"), ""},
	{"graph with a reference", "", buildJSONLD(`{"@graph":[{"@type":"Product","name":"Kettle","offers":{"@id":"#o"}},
		{"@id":"#o","@type":"Offer","price":19.5,"priceCurrency":"EUR"}]}`), "19.50 EUR"},
	{"main entity", "", buildJSONLD(`[{"@type":"ItemPage","mainEntity":{"@type":["Product"],"name":"Kettle","Offers":[{"price":5}]}}]`), "5.00"},
	{"aggregate offer", "", buildProductJSONLD(`"offers":{"@type":"AggregateOffer","lowPrice":10,"highPrice":30,"priceCurrency":"EUR"}`), "10.00 EUR"},
	{"price specifications", "", buildProductJSONLD(`"offers":{"priceSpecification":[
		{"price":30,"priceType":"https://schema.org/ListPrice"},{"price":4,"referenceQuantity":{"value":1}},
		{"price":20,"priceCurrency":"EUR"}]}`), "20.00 EUR"},
	{"malformed JSON", "", buildJSONLD("//<![CDATA[\n" + `{"@type":"Product","name":"Red` + "\n" + `kettle","offers":{"price":"7",},};//]]>`), "7.00"},
	{"recommended product first", "", heading + buildJSONLD(`{"@type":"Product","name":"Mug","offers":{"price":3}}`) + buildOfferJSONLD("20", "EUR"), "20.00 EUR"},
	{"list of other products", "", "<h1>Kitchen</h1>" + buildJSONLD(`[{"@type":"Product","name":"Mug","offers":{"price":3}},
		{"@type":"Product","name":"Pan","offers":{"price":9}}]`), ""},
	{"microdata", "", `<div itemscope itemtype="https://schema.org/Product"><b itemprop="name">Kettle</b>
		<div itemprop="isRelatedTo" itemscope itemtype="https://schema.org/Product"><meta itemprop="price" content="3"></div>
		<div itemprop="offers" itemscope itemtype="https://schema.org/Offer">
		<meta itemprop="price" content="20.5"><meta itemprop="priceCurrency" content="CHF"></div></div>`, "20.50 CHF"},
	{"microdata text without a scope", "", `<title>Kettle</title><span itemprop="price">1.299 €</span>`, "1299.00 EUR"},
	{"RDFa", "", `<div typeof="Product"><b property="name">Kettle</b><p property="offers" typeof="Offer"><meta property="price" content="8"></p></div>`, "8.00"},
	{"script state", "", heading + `<script type="application/json">{"props":{"related":[{"name":"Mug","price":3.5}],
		"product":{"name":"Kettle","price":{"value":19.99,"currency":"EUR"}}}}</script>`, "19.99 EUR"},
	{"script state in cents or units", "", heading + `<script type="application/json">{"title":"Kettle","price":1999}</script>`, ""},
}

func TestExtract_ReadsPriceFromMetadata(t *testing.T) {
	runPageCases(t, metadataPriceCases, formatPrice)
}

var (
	variantOffers = buildProductJSONLD(`"offers":[
		{"price":10,"sku":"K-1","url":"/p/kettle?variant=1","priceCurrency":"USD","availability":"https://schema.org/OutOfStock"},
		{"price":20,"sku":"K-2","url":"/p/kettle?variant=2","priceCurrency":"USD"},
		{"price":30,"sku":"K-3","url":"/p/kettle?variant=3","priceCurrency":"USD"}]`)
	variationForm = heading + buildOfferJSONLD("9.09", "AUD") + `<form data-product_variations='[
		{"attributes":{"attribute_pa_size":"s"},"display_price":10},{"attributes":{"attribute_pa_size":"m"},"display_price":20}]'></form>`
)

var variantCases = []pageCase{
	{"offer URL", "?variant=3", variantOffers, "30.00 USD"},
	{"SKU", "?article=k-3", variantOffers, "30.00 USD"},
	{"linked variant over the displayed default", "?variant=3", variantOffers + heading + `<p class="price">$20.00</p>`, "30.00 USD"},
	{"displayed variant", "", variantOffers + heading + `<p class="price">$30.00</p>`, "30.00 USD"},
	{"first variant in stock", "", variantOffers, "20.00 USD"},
	{"unknown variant", "?variant=9", variantOffers, ""},
	{"product group", "?color=red&size=m", buildJSONLD(`{"@type":"ProductGroup","name":"Kettle","hasVariant":[
		{"color":"Red","size":"S","offers":{"price":10}},{"color":"Blue","size":"M","offers":{"price":20}},
		{"color":"Red","size":"M","offers":{"price":30}}]}`), "30.00"},
	{"variation form", "?attribute_pa_size=m", variationForm, "20.00 AUD"},
	{"variation form over net JSON-LD", "", variationForm, "10.00 AUD"},
}

func TestExtract_ReadsPriceOfVariant(t *testing.T) {
	runPageCases(t, variantCases, formatPrice)
}

const productCard = `<li><a href="/p/mug"><img src="/mug.jpg"></a><span class="price">3,00 €</span></li>`

var visiblePriceCases = []pageCase{
	{"after the heading", "", `<p>Cart: 5,00 €</p>` + heading + `<p>24,99&nbsp;€</p>`, "24.99 EUR"},
	{"above the heading", "", `<div><p class="price">24,99 €</p>` + heading + `</div>`, "24.99 EUR"},
	{"raised cents", "", heading + `<p>€1.299<sup>95</sup></p>`, "1299.95 EUR"},
	{"cents after the symbol", "", heading + `<p>19<span>€</span><sup>99</sup></p>`, "19.99 EUR"},
	{"parts in blocks", "", heading + `<div>19</div><div>,99</div><div>€</div>`, "19.99 EUR"},
	{"React text nodes", "", heading + `<p>£<!-- -->19<!-- -->.<!-- -->99</p>`, "19.99 GBP"},
	{"number in the next element", "", heading + `<p><span>£20</span> <span>150 reviews</span></p>`, "20.00 GBP"},
	{"struck through", "", heading + `<p><del>30,00 €</del> <ins>20,00 €</ins></p>`, "20.00 EUR"},
	{"only a struck-through price", "", heading + `<p class="line-through">30,00 €</p>`, ""},
	{"struck through by a style sheet", "", heading + `<p><span class="a1">£49.99</span><span class="a2">£39.99</span></p>`, "39.99 GBP"},
	{"recommended price", "", heading + `<p>UVP 300,00 €</p><p>20,00 €</p>`, "20.00 EUR"},
	{"was and now", "", heading + `<p>Was £30 Now £20 Save £10</p>`, "20.00 GBP"},
	{"regular price without a sale", "", heading + `<p class="regular-price">Regular price £20.00</p>`, "20.00 GBP"},
	{"hidden price", "", heading + `<p hidden>£5.00</p><p>£20.00</p>`, "20.00 GBP"},
	{"unit price", "", heading + `<p>7,96 € / kg</p><p>1,99 €</p>`, "1.99 EUR"},
	{"unit price with the unit first", "", heading + `<p>3,99 €</p><p>(100 g = 1,60 €)</p>`, "3.99 EUR"},
	{"shipping cost", "", heading + `<p>Versand: 4,95 €</p><p>9,99 €</p><p>+ 4,95 € Versand</p>`, "9.99 EUR"},
	{"shipping note", "", heading + `<p>9,99 € inkl. MwSt., zzgl. Versand</p>`, "9.99 EUR"},
	{"free shipping threshold", "", heading + `<p>Free delivery on orders over £50</p><p>£80.00</p>`, "80.00 GBP"},
	{"saving", "", heading + `<p>£10 off</p><p>You save: £10</p><p>£20</p>`, "20.00 GBP"},
	{"discount badge", "", heading + `<p>Save 20% £40.00</p>`, "40.00 GBP"},
	{"instalment", "", heading + `<p>£80.00</p><p>or 4 payments of £20.00</p>`, "80.00 GBP"},
	{"member price", "", heading + `<p>£80.00</p><p>Member price £70.00</p>`, "80.00 GBP"},
	{"net price first", "", heading + `<p>£10.00 ex VAT £12.00 inc VAT</p>`, "12.00 GBP"},
	{"optional extra", "", heading + `<p><input type="checkbox"> Gift wrap 3,00 €</p><p>9,99 €</p>`, "9.99 EUR"},
	{"price in a sentence", "", heading + `<p>Our founder started the company in a garage with only £500.</p>`, ""},
	{"related product", "", heading + `<p>Sold out</p><div class="related"><p class="price">3,00 €</p></div>`, ""},
	{"category page", "", `<h1>Mugs</h1><ul>` + strings.Repeat(productCard, 3) + `</ul>`, ""},
}

func TestExtract_ReadsVisiblePrice(t *testing.T) {
	runPageCases(t, visiblePriceCases, formatPrice)
}

var conflictCases = []pageCase{
	{"list price", "", buildOfferJSONLD("30", "EUR") + heading + `<p class="old-price">30,00 €</p><p>20,00 €</p>`, "20.00 EUR"},
	{"net price", "", buildOfferJSONLD("16.80", "EUR") + heading + `<p>19,99 €</p>`, "19.99 EUR"},
	{"other currency", "", buildOfferJSONLD("25", "USD") + heading + `<p class="price">£19.00</p>`, "19.00 GBP"},
	{"template's default currency", "", buildOfferJSONLD("25", "USD") + heading + `<p>25,00 €</p>`, "25.00 EUR"},
	{"price in cents", "", buildOfferJSONLD("1999", "EUR") + heading + `<p>19,99 €</p>`, "19.99 EUR"},
	{"outdated price", "", buildOfferJSONLD("25", "EUR") + heading + `<p class="price">22,00 €</p>`, "22.00 EUR"},
	{"small amount near the heading", "", buildOfferJSONLD("250", "EUR") + heading + `<p class="price">5,00 €</p>`, "250.00 EUR"},
}

func TestExtract_ChecksMetadataAgainstVisiblePrice(t *testing.T) {
	runPageCases(t, conflictCases, formatPrice)
}

var currencyCases = []pageCase{
	{"dollar without a hint", "", heading + `<p>$20</p>`, "20.00 USD"},
	{"dollar by metadata", "", buildOfferJSONLD("20", "NZD") + heading + `<p>$20</p>`, "20.00 NZD"},
	{"dollar by domain", "https://shop.com.au/p", `<html lang="en-US">` + heading + `<p>$20</p>`, "20.00 AUD"},
	{"dollar by path", "/en-ca/kettle", heading + `<p>$20</p>`, "20.00 CAD"},
	{"dollar by script", "", `<script>Shop.currency = {"active":"CAD"}</script>` + heading + `<p>$20</p>`, "20.00 CAD"},
	{"krone by language", "", `<html lang="da">` + heading + `<p>199,95 kr.</p>`, "199.95 DKK"},
	{"krone without a hint", "", heading + `<p>199 kr</p>`, "199.00"},
}

func TestExtract_ResolvesCurrency(t *testing.T) {
	runPageCases(t, currencyCases, formatPrice)
}

func buildAmazonPage(buyBox string) string {
	return `<div id="dp"><h1><span id="productTitle">Bouilloire</span></h1>` + buyBox +
		`<div id="carousel"><span class="a-price"><span class="a-offscreen">3,00 €</span></span></div></div>`
}

var amazonCases = []pageCase{
	{"French page", "https://www.amazon.fr/dp/B0", buildAmazonPage(`<div id="corePrice_feature_div">
		<span class="a-price a-text-price" data-a-strike="true"><span class="a-offscreen">39,99&nbsp;€</span></span>
		<span class="a-price"><span class="a-offscreen">24,99&nbsp;€</span></span></div>`), "24.99 EUR"},
	{"price in parts", "https://www.amazon.ca/dp/B0", buildAmazonPage(`<div id="corePriceDisplay_desktop_feature_div">
		<span class="a-price priceToPay"><span class="a-offscreen"> </span><span class="a-price-symbol">$</span><span
		class="a-price-whole">1,024<span class="a-price-decimal">.</span></span><span class="a-price-fraction">99</span></span></div>`), "1024.99 CAD"},
	{"older layout", "https://www.amazon.co.uk/dp/B0", buildAmazonPage(`<span id="priceblock_ourprice">£12.50</span>`), "12.50 GBP"},
	{"unavailable", "https://www.amazon.fr/dp/B0", buildAmazonPage(`<div id="outOfStock">Indisponible</div>`), ""},
}

func TestExtract_ReadsAmazonPrice(t *testing.T) {
	runPageCases(t, amazonCases, formatPrice)
}
