package product

import (
	"encoding/json"
	"slices"
	"strings"
)

// maxValueCount bounds the values that are read from one list, which references can reach many times.
const maxValueCount = 300

// entity is a JSON object or a microdata item. A property holds one value or a []any of them.
type entity map[string]any

// decodeJSON keeps numbers as written, and ignores whatever follows the first value.
func decodeJSON(source string) (any, error) {
	decoder := json.NewDecoder(strings.NewReader(source))
	decoder.UseNumber()
	var value any
	err := decoder.Decode(&value)
	return value, err
}

func listValues(value any) []any {
	if values, isList := value.([]any); isList {
		return limitCount(values, maxValueCount)
	}
	if value == nil {
		return nil
	}
	return []any{value}
}

func listEntities(value any) []entity {
	var entities []entity
	for _, element := range listValues(value) {
		if object, isObject := element.(map[string]any); isObject {
			entities = append(entities, object)
		}
	}
	return entities
}

// get also finds a property that the shop wrote in lower case or with a capital, such as "Offers".
func (e entity) get(property string) any {
	for _, key := range []string{property, strings.ToLower(property), strings.ToUpper(property[:1]) + property[1:]} {
		if value, isPresent := e[key]; isPresent {
			return value
		}
	}
	return nil
}

func (e entity) getEntities(property string) []entity {
	return listEntities(e.get(property))
}

// getText returns the first text or number among the values of properties.
func (e entity) getText(properties ...string) string {
	for _, property := range properties {
		for _, value := range listValues(e.get(property)) {
			if text := formatValue(value); text != "" {
				return text
			}
		}
	}
	return ""
}

func formatValue(value any) string {
	switch value := value.(type) {
	case string:
		return strings.TrimSpace(truncateField(value))
	case json.Number:
		return truncateField(value.String())
	case map[string]any:
		return formatValue(value["@value"])
	}
	return ""
}

// hasType accepts "Product", "schema:Product" and "https://schema.org/Product" for "product".
func (e entity) hasType(names ...string) bool {
	return slices.ContainsFunc(listValues(e["@type"]), func(value any) bool {
		typeName := strings.ToLower(formatValue(value))
		return slices.Contains(names, typeName[strings.LastIndexAny(typeName, "/:#")+1:])
	})
}
