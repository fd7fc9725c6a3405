package product

import (
	"regexp"
	"strings"
)

var (
	trailingCommaPattern = regexp.MustCompile(`,\s*([\]}])`)
	lineBreakReplacer    = strings.NewReplacer("\n", " ", "\r", " ", "\t", " ", `\'`, "'")
)

// readJSONLD reads the schema.org data in the page's JSON-LD scripts.
func readJSONLD(page *page) evidence {
	var entities []entity
	for _, source := range page.listJSONScripts("application/ld+json") {
		value, err := decodeJSON(source)
		if err != nil {
			value, err = decodeJSON(repairJSON(source))
		}
		if err == nil {
			// Some shops nest the list of entities in another list.
			for _, element := range listValues(value) {
				entities = append(entities, listEntities(element)...)
			}
		}
	}
	return readSchemaEntities(page, entities)
}

// repairJSON undoes what text templates do to JSON: comment wrappers, escaped quotation marks,
// line breaks in strings and trailing commas.
func repairJSON(source string) string {
	source = strings.Replace(source, "<![CDATA[", "", 1)
	source = source[max(strings.IndexAny(source, "{["), 0):]
	if !strings.Contains(source, `"`) {
		source = unescapeEntities(source)
	}
	return trailingCommaPattern.ReplaceAllString(lineBreakReplacer.Replace(source), "$1")
}
