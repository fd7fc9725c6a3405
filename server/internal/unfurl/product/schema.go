package product

import "slices"

const (
	maxProductCount = 100
	// minProductSimilarity is the similarity to the page's title that marks one of several products
	// as the page's own.
	minProductSimilarity = 0.5
)

var (
	productTypes = []string{"product", "productgroup", "productmodel", "individualproduct", "someproducts", "book"}
	offerTypes   = []string{"offer", "aggregateoffer"}
	// containerProperties lead from a page's entity to its product. Lists and related products are left out.
	containerProperties = []string{"@graph", "mainEntity", "mainEntityOfPage", "about", "object"}
)

// schemaGraph holds the schema.org entities of one syntax, JSON-LD or microdata.
type schemaGraph struct {
	products []entity
	// offers are those that no product contains.
	offers       []entity
	entitiesByID map[string]entity
}

// readSchemaEntities reads the page's own product from its top-level entities.
func readSchemaEntities(page *page, entities []entity) evidence {
	graph := schemaGraph{entitiesByID: map[string]entity{}}
	graph.addEntities(entities)

	var result evidence
	var variants []variant
	for _, product := range selectMainProducts(page, graph.products) {
		if name := product.getText("name"); name != "" {
			result.names = append(result.names, name)
		}
		result.imageURLs = append(result.imageURLs, graph.listImageURLs(product)...)
		if len(variants) < maxVariantCount {
			variants = append(variants, graph.listVariants(product)...)
		}
	}
	if len(variants) == 0 && len(graph.offers) == 1 && len(graph.products) <= 1 {
		variants = graph.listVariants(entity{"offers": map[string]any(graph.offers[0])})
	}
	return addVariants(page, result, variants)
}

func (g *schemaGraph) addEntities(entities []entity) {
	for _, item := range entities {
		if id := item.getText("@id"); id != "" && len(item) > len(g.entitiesByID[id]) {
			g.entitiesByID[id] = item
		}
		switch {
		case item.hasType(offerTypes...):
			g.offers = append(g.offers, item)
		case item.hasType(productTypes...), item.get("offers") != nil && item.getText("name") != "":
			g.products = append(g.products, item)
		default:
			for _, property := range containerProperties {
				g.addEntities(item.getEntities(property))
			}
		}
	}
}

// resolveEntities returns the entities in a property, with each {"@id": …} replaced by its target.
func (g *schemaGraph) resolveEntities(item entity, property string) []entity {
	entities := item.getEntities(property)
	for index, reference := range entities {
		if target := g.entitiesByID[reference.getText("@id")]; target != nil && len(reference) <= 2 {
			entities[index] = target
		}
	}
	return entities
}

func (g *schemaGraph) listImageURLs(item entity) []string {
	var imageURLs []string
	for _, value := range listValues(item.get("image")) {
		if imageURL := formatValue(value); imageURL != "" {
			imageURLs = append(imageURLs, imageURL)
		}
	}
	for _, image := range g.resolveEntities(item, "image") {
		imageURLs = append(imageURLs, image.getText("contentUrl", "url"))
	}
	return imageURLs
}

// selectMainProducts drops recommendations and listed products. Several entities can remain,
// because plug-ins each describe the product again and some shops give one entity per variant.
func selectMainProducts(page *page, products []entity) []entity {
	products = limitCount(products, maxProductCount)
	references := slices.Clone(page.titles)
	if h1 := getSole(page.mainHeadings); h1 != nil {
		references = append(references, cleanText(h1.Text()))
	}

	var best []entity
	var bestSimilarity float64
	var unnamed []entity
	for _, product := range products {
		name := cleanText(product.getText("name"))
		switch similarity := measureSimilarity(name, references); {
		case name == "":
			unnamed = append(unnamed, product)
		case similarity > bestSimilarity:
			best, bestSimilarity = []entity{product}, similarity
		case similarity == bestSimilarity:
			best = append(best, product)
		}
	}
	if bestSimilarity < minProductSimilarity && len(products)-len(unnamed) > 1 && !haveSameName(products) {
		return nil
	}
	if len(unnamed) == 1 {
		return append(best, unnamed...)
	}
	return best
}

func haveSameName(products []entity) bool {
	name := products[0].getText("name")
	return !slices.ContainsFunc(products, func(product entity) bool { return product.getText("name") != name })
}
