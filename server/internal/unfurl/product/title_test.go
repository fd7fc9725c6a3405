package product_test

import (
	"strings"
	"testing"

	"wishbow/server/internal/unfurl/product"
)

var titleCases = []pageCase{
	{"og:title", "", buildMeta("og:title", "Red kettle") + "<title>Kitchen</title>", "Red kettle"},
	{"shop after a bar", "", "<title>Red kettle | Kitchen | Acme</title>", "Red kettle"},
	{"domain after a dash", "", "<title>Kettle - red - Shop.example</title>", "Kettle - red"},
	{"site name before", "", buildMeta("og:site_name", "Acme") + "<title>Acme: Red kettle</title>", "Red kettle"},
	{"call to buy", "https://www.acme.de/p", "<title>Wasserkocher online kaufen bei ACME</title>", "Wasserkocher"},
	{"bar in a declared name", "", buildJSONLD(`{"@type":"Product","name":"Kettle | Red"}`), "Kettle | Red"},
	{"heading over a padded title", "", "<title>Buy Red kettle cheap, free delivery</title><h1>Red kettle</h1>", "Red kettle"},
	{"heading over the shop's title", "https://acme.example/p", "<title>Acme kitchen store</title><h1>Red kettle</h1>", "Red kettle"},
	{"logo in an h1", "", "<title>Red kettle - Shop</title><h1>Shop</h1><h2>Red kettle</h2>", "Red kettle"},
	{"unrelated heading", "", buildMeta("og:title", "Red kettle") + "<h1>Join our newsletter</h1>", "Red kettle"},
	{"heading in two parts", "", "<h1><span>Acme</span><span>Kettle</span></h1>", "Acme Kettle"},
	{"name element without a heading", "", `<title>Shop</title><div class="product-name">Red kettle</div>`, "Red kettle"},
	{"entity in JSON-LD", "", buildJSONLD(`{"@type":"Product","name":"Salt &amp; Pepper"}`), "Salt & Pepper"},
	{"ampersand that is no entity", "", buildJSONLD(`{"@type":"Product","name":"Cut&copy set"}`), "Cut&copy set"},
	{"inch mark", "", buildMeta("og:title", "SSD 2.5&quot; 1 TB"), `SSD 2.5" 1 TB`},
	{"control characters", "", buildJSONLD(`{"@type":"Product","name":"Red\u0000 \n kettle"}`), "Red kettle"},
	{"above the length limit", "", "<title>" + strings.Repeat("ä", 300) + "</title>", strings.Repeat("ä", 199) + "…"},
}

func TestExtract_ReadsTitle(t *testing.T) {
	runPageCases(t, titleCases, func(extracted product.Product) string { return extracted.Title })
}
