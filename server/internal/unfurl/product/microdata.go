package product

import (
	"strings"

	"wishbow/server/internal/unfurl/dom"
	"wishbow/server/internal/unfurl/money"
)

// microdataProperties are the text properties that the schema.org reader uses.
var microdataProperties = map[string]bool{
	"availability": true, "color": true, "contentUrl": true, "image": true, "lowPrice": true, "name": true,
	"price": true, "priceCurrency": true, "priceType": true, "size": true, "sku": true, "url": true,
}

// readMicrodata reads schema.org data from itemprop attributes, and from their RDFa equivalents.
func readMicrodata(page *page) evidence {
	// unscoped collects the properties that are outside any item.
	unscoped := entity{"@type": "Offer"}
	var topLevel []entity
	entitiesByElement := map[*dom.Node]entity{}

	for _, node := range page.root.Descendants {
		properties := strings.Fields(truncateField(node.FirstAttribute("itemprop", "property")))
		itemType := node.FirstAttribute("itemtype", "typeof")
		isItem := itemType != "" || node.HasAttribute("itemscope")
		if !isItem && len(properties) == 0 {
			continue
		}
		owner := findOwner(node, entitiesByElement)
		if isItem {
			item := entity{"@type": itemType}
			entitiesByElement[node] = item
			if owner == nil || len(properties) == 0 || !owner.hasType(productTypes...) && item.hasType("offer") {
				topLevel = append(topLevel, item)
			}
			// An offer belongs to the product around it even where the template omits itemprop.
			if owner != nil && len(properties) == 0 && item.hasType(offerTypes...) {
				properties = []string{"offers"}
			}
			for _, property := range properties {
				addProperty(owner, property, map[string]any(item))
			}
			continue
		}
		if owner == nil || owner.hasType("webpage", "itempage", "website") {
			owner = unscoped
		}
		for _, property := range properties {
			if property = strings.TrimPrefix(property, "schema:"); microdataProperties[property] {
				addProperty(owner, property, readPropertyValue(node, property))
			}
		}
	}
	if len(listValues(unscoped["price"])) == 1 {
		topLevel = append(topLevel, unscoped)
	}
	return readSchemaEntities(page, topLevel)
}

func findOwner(node *dom.Node, entitiesByElement map[*dom.Node]entity) entity {
	for ancestor := range node.Ancestors() {
		if owner, isItem := entitiesByElement[ancestor]; isItem {
			return owner
		}
	}
	return nil
}

func addProperty(owner entity, property string, value any) {
	if owner != nil {
		owner[property] = append(listValues(owner[property]), value)
	}
}

func readPropertyValue(element *dom.Node, property string) string {
	if content := strings.TrimSpace(element.Attribute("content")); content != "" {
		return content
	}
	switch property {
	case "image", "contentUrl":
		if element.Tag == "img" {
			return getImageSource(element)
		}
		return element.FirstAttribute("href", "src")
	case "url", "availability", "priceType":
		return element.Attribute("href")
	case "price", "lowPrice":
		// Display text is read here because "1.299" means something else in a metadata field.
		match, isValid := money.ParseText(readPriceText(element))
		if !isValid {
			return ""
		}
		return strings.TrimSpace(match.Amount.String() + " " + match.Symbol)
	}
	return element.Text()
}
