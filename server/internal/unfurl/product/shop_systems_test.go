package product_test

import "testing"

// shopSystemCases imitate the sale markup of common default themes, without any metadata.
var shopSystemCases = []pageCase{
	{"Shopify", "", heading + `<div class="price price--on-sale">
		<div class="price__regular"><span class="visually-hidden">Regular price</span><span class="price-item--regular">$20.00 CAD</span></div>
		<div class="price__sale"><span class="visually-hidden">Regular price</span><s class="price-item--regular">$30.00 CAD</s>
		<span class="visually-hidden">Sale price</span><span class="price-item--sale">$20.00 CAD</span></div></div>
		<div><a href="/policies/shipping">Shipping</a> calculated at checkout.</div>`, "20.00 CAD"},
	{"WooCommerce", "", heading + `<p class="price"><del><bdi>30,00&nbsp;<span>€</span></bdi></del>
		<span class="screen-reader-text">Ursprünglicher Preis war: 30,00&nbsp;€</span><ins><bdi>20,00&nbsp;<span>€</span></bdi></ins>
		<span class="screen-reader-text">Aktueller Preis ist: 20,00&nbsp;€.</span></p>`, "20.00 EUR"},
	{"Shopware", "", heading + `<div class="product-detail-price-container"><p class="product-detail-price with-list-price">20,00 €*</p>
		<span class="list-price-price">30,00 €*</span><span>(33.33% gespart)</span>
		<div class="product-detail-price-unit">Inhalt: 2 Stück (10,00 €* / 1 Stück)</div></div>`, "20.00 EUR"},
	{"Magento", "", heading + `<div class="price-box"><span class="old-price"><span>Regular Price</span><span class="price">£36.00</span></span>
		<span class="special-price"><span>Special Price</span><span class="price-including-tax"><span class="price">£24.00</span></span>
		<span class="price-excluding-tax"><span class="price">£20.00</span></span></span></div>`, "24.00 GBP"},
	{"Salesforce", "", heading + `<div class="price"><span class="strike-through list"><span class="sr-only">Price reduced from</span>
		$30.00 <span class="sr-only">to</span></span><span class="sales"><span class="value">$20.00</span></span></div>
		<div class="promotions">Extra $5 off with code FIVE</div>`, "20.00 USD"},
	{"PrestaShop", "", heading + `<div class="product-prices"><div class="product-discount"><span class="regular-price">30,00 €</span></div>
		<div class="current-price"><span>20,00 €</span><span class="discount discount-amount">Économisez 10,00 €</span></div>
		<p class="price-ecotax">Dont 0,50 € d'éco-participation</p></div>`, "20.00 EUR"},
	{"BigCommerce", "", heading + `<div class="productView-price"><div>MSRP: <span class="price price--rrp">$30.00</span></div>
		<div>Now: <span class="price price--withoutTax">$20.00</span></div><div>(You save <span class="price price--saving">$10.00</span>)</div></div>`, "20.00 USD"},
	{"OpenCart", "", heading + `<ul><li><span style="text-decoration: line-through;">$30.00</span></li><li><h2>$24.00</h2></li>
		<li>Ex Tax: $20.00</li><li>10 or more $18.00</li></ul>`, "24.00 USD"},
	{"utility classes", "", heading + `<div class="flex gap-2"><p class="text-xl">$80.00<span class="ml-1 inline">USD</span></p>
		<p class="text-sm line-through">$100.00</p></div><p class="text-xs">or $20.00/mo</p>`, "80.00 USD"},
}

func TestExtract_ReadsSalePriceOfShopSystem(t *testing.T) {
	runPageCases(t, shopSystemCases, formatPrice)
}
