package product_test

import (
	"strings"
	"testing"

	"wishbow/server/internal/unfurl/product"
)

const photoURL = "https://shop.example/kettle.jpg"

var imageCases = []pageCase{
	{"root-relative", "", heading + buildMeta("og:image", "/kettle.jpg"), photoURL},
	{"relative", "", heading + buildMeta("og:image", "../kettle.jpg"), photoURL},
	{"protocol-relative", "", heading + buildMeta("og:image", "//cdn.example/k.jpg"), "https://cdn.example/k.jpg"},
	{"base element", "", heading + `<base href="https://cdn.example/a/">` + buildMeta("og:image", "k.jpg"), "https://cdn.example/a/k.jpg"},
	{"ImageObject", "", buildProductJSONLD(`"image":[{"@type":"ImageObject","url":"/kettle.jpg"}]`), photoURL},
	{"product image before the site's", "", buildMeta("og:image", "/banner.jpg") + buildProductJSONLD(`"image":"/kettle.jpg"`),
		photoURL + " https://shop.example/banner.jpg"},
	{"og:image picks among product images", "", buildMeta("og:image", "/kettle.jpg") + buildProductJSONLD(`"image":["/back.jpg","/kettle.jpg"]`),
		photoURL + " https://shop.example/back.jpg"},
	{"logo", "", heading + buildMeta("og:image", "/static/shop-logo.png"), ""},
	{"placeholder", "", heading + buildMeta("og:image", "/no-image.png"), ""},
	{"product named logo", "", "<h1>Logo shirt</h1>" + buildMeta("og:image", "/logo-shirt.jpg"), "https://shop.example/logo-shirt.jpg"},
	{"not a web address", "", heading + buildMeta("og:image", "file:///kettle.jpg"), ""},
	{"lazy gallery image", "", `<img src="/sale.jpg"><div class="gallery"><img src="data:," data-src="/kettle.jpg"></div>` + heading, photoURL},
	{"image named like the product", "", heading + `<img src="/visa.png" alt="Visa"><img src="/kettle.jpg" alt="Kettle">`, photoURL},
	{"named image without a heading", "", `<title>Kettle</title><img src="/visa.png" alt="Visa"><img src="/kettle.jpg" alt="Kettle">`, photoURL},
	{"linked variant", "?size=m", buildJSONLD(`{"@type":"ProductGroup","name":"Kettle","hasVariant":[
		{"size":"S","image":"/small.jpg","offers":{"price":10}},{"size":"M","image":"/kettle.jpg","offers":{"price":20}}]}`), photoURL},
	{"Amazon's largest size", "https://www.amazon.de/dp/B0", `<div id="dp"><span id="productTitle">Kettle</span><img id="landingImage"
		data-a-dynamic-image='{"https://cdn.example/s.jpg":[300,300],"https://cdn.example/l.jpg":[900,900]}'></div>`, "https://cdn.example/l.jpg"},
}

func TestExtract_ListsImages(t *testing.T) {
	runPageCases(t, imageCases, func(extracted product.Product) string { return strings.Join(extracted.ImageURLs, " ") })
}
