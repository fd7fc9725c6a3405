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

var pageTypes = []string{"webpage", "itempage", "website"}

const (
	maxMicrodataElementCount = 3000
	// maxPropertyCount bounds the names in one itemprop attribute.
	maxPropertyCount = 3
)

// microdata converts itemprop attributes, and their RDFa equivalents, to entities.
type microdata struct {
	topLevel          []entity
	entitiesByElement map[*dom.Node]entity
	// unscoped collects the properties that are outside any product or offer.
	unscoped entity
}

// readMicrodata reads the schema.org data in the page's elements.
func readMicrodata(page *page) evidence {
	data := microdata{entitiesByElement: map[*dom.Node]entity{}, unscoped: entity{"@type": "Offer"}}
	elementCount := 0
	for _, node := range page.root.Descendants {
		properties := limitCount(strings.Fields(truncateField(node.FirstAttribute("itemprop", "property"))), maxPropertyCount)
		switch itemType := node.FirstAttribute("itemtype", "typeof"); {
		case itemType != "" || node.HasAttribute("itemscope"):
			data.addItem(node, entity{"@type": itemType}, properties)
		case len(properties) > 0:
			data.addValue(node, properties)
		default:
			continue
		}
		if elementCount++; elementCount == maxMicrodataElementCount {
			break
		}
	}
	if len(listValues(data.unscoped["price"])) == 1 {
		data.topLevel = append(data.topLevel, data.unscoped)
	}
	return readSchemaEntities(page, data.topLevel)
}

func (m *microdata) addItem(element *dom.Node, item entity, properties []string) {
	m.entitiesByElement[element] = item
	owner := m.findOwner(element)
	switch {
	case item.hasType(offerTypes...) && owner.hasType(productTypes...):
		// An offer belongs to the product around it even where the template omits itemprop.
		properties = []string{"offers"}
	case owner == nil, len(properties) == 0, item.hasType(offerTypes...) && owner.hasType(pageTypes...):
		m.topLevel = append(m.topLevel, item)
		return
	}
	for _, property := range properties {
		addProperty(owner, strings.TrimPrefix(property, "schema:"), map[string]any(item))
	}
}

func (m *microdata) addValue(element *dom.Node, properties []string) {
	owner := m.findOwner(element)
	if owner == nil || owner.hasType(pageTypes...) {
		owner = m.unscoped
	}
	for _, property := range properties {
		if property = strings.TrimPrefix(property, "schema:"); microdataProperties[property] {
			addProperty(owner, property, readPropertyValue(element, property))
		}
	}
}

func (m *microdata) findOwner(element *dom.Node) entity {
	for ancestor := range element.Ancestors() {
		if owner, isItem := m.entitiesByElement[ancestor]; isItem {
			return owner
		}
	}
	return nil
}

func addProperty(owner entity, property string, value any) {
	owner[property] = append(listValues(owner[property]), value)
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
