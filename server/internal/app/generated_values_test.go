package app_test

import (
	"encoding/json"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// fetchedField is the one request field whose value the server dials.
const fetchedField = "url"

var unusualStrings = []string{
	"", " ", "\x00", "a\x00b", "🎁", "👩‍👩‍👧\u202e\u0301", "\ufeff", "line\r\nbreak", "'; SELECT 1 --", `"<b>{{x}}`,
	"%", "%00", "%s", "?", "@now", `\`, "..", "a/b", "null", "javascript:x",
	"00000000-0000-0000-0000-000000000000", "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF",
}

// unusualStringsByField holds values that can pass the schema of a field and fail deeper in the server.
var unusualStringsByField = map[string][]string{
	"eventDate": {"0000-01-01", "0001-01-01", "1582-10-10", "1969-12-31", "2031-02-29", "2031-02-31", "2031-13-01",
		"9999-12-31", "10000-01-01", "2031-06-01T00:00:00Z", "infinity"},
	"timeZone":    {"Local", "UTC", "Europe", "Europe/", "../UTC", "europe/berlin", "+02:00", "Pacific/Kiritimati", "Etc/GMT+12", "Factory"},
	"priceAmount": {"0", "0000000000.0", "9999999999.99", "99999999999", "-1", "1e9", "NaN", "١٢"},
	"currency":    {"XXX", "eur", "€"},
	"email":       {"a@b", "🎁@example.com", "a@🎁.example", strings.Repeat("a", 240) + "@example.com"},
	"imageUrl":    {"https://wishbow.test/images/", "https://wishbow.test/images/../x.jpg", "https://other.test/x.jpg"},
	"sourceUrl":   {"http://", "https://[", "https://shop.test:99999/", "https://shop.test/%zz", "https://shop.test/" + strings.Repeat("🎁", 4000)},
}

var unusualJSONValues = []any{
	nil, true, []any{}, []any{nil}, []any{[]any{"a"}}, map[string]any{}, map[string]any{"\x00": 1},
	0, -1, 1.5, 1 << 31, json.Number("9223372036854775808"), json.Number("1e308"), json.Number("1e999"), json.Number("-0"),
	json.RawMessage(`"\ud800"`), json.RawMessage("\"\xff\""),
}

// valueGenerator derives request values from schemas.
type valueGenerator struct {
	random  *rand.Rand
	fixture requestFixture
}

// generateValidValue returns a value of the field name that the server accepts.
func (g valueGenerator) generateValidValue(name string, schema *openapi3.Schema) any {
	if value, isKnown := g.fixture.validValues[name]; isKnown {
		return value
	}
	switch {
	case name == "id":
		return uuid.NewString()
	case len(schema.Enum) > 0:
		return pickRandom(g.random, schema.Enum)
	case schema.Type.Is(openapi3.TypeBoolean):
		return g.random.IntN(2) == 0
	case schema.Type.Is(openapi3.TypeInteger):
		return 1
	default:
		return "Text"
	}
}

// generateValidObject returns the required fields of schema and a random subset of the others.
func (g valueGenerator) generateValidObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		if slices.Contains(schema.Required, name) || g.random.IntN(3) == 0 {
			object[name] = g.generateValidValue(name, schema.Properties[name].Value)
		}
	}
	return object
}

// listUnusualStrings returns odd texts, and texts at and around the length limits of schema.
func (g valueGenerator) listUnusualStrings(name string, schema *openapi3.Schema) []string {
	texts := slices.Concat(unusualStrings, unusualStringsByField[name], []string{strings.Repeat("x", 10_000)})
	if schema.MaxLength != nil {
		for _, character := range []string{"x", "🎁"} {
			texts = append(texts, strings.Repeat(character, int(*schema.MaxLength)), strings.Repeat(character, int(*schema.MaxLength)+1))
		}
	}
	if validText, isString := g.fixture.validValues[name].(string); isString && name != fetchedField {
		texts = append(texts, strings.ToUpper(validText))
	}
	if name == fetchedField {
		// Each text becomes a path on the test's own shop, so that no other host is resolved or dialled.
		for index, text := range texts {
			texts[index] = g.fixture.validValues[fetchedField].(string) + text
		}
	}
	return texts
}

// listUnusualValues returns the unusual strings, values of other types, and numbers at the limits of schema.
func (g valueGenerator) listUnusualValues(name string, schema *openapi3.Schema) []any {
	values := slices.Clone(unusualJSONValues)
	for _, text := range g.listUnusualStrings(name, schema) {
		values = append(values, text)
	}
	if schema.Max != nil {
		values = append(values, *schema.Max, *schema.Max+1)
	}
	if schema.MaxItems != nil {
		values = append(values, slices.Repeat(g.generateValidValue(name, schema).([]any), int(*schema.MaxItems)))
	}
	if name == "id" {
		for _, prefix := range slices.Sorted(maps.Keys(g.fixture.idsByPathPrefix)) {
			values = append(values, g.fixture.idsByPathPrefix[prefix])
		}
	}
	return values
}

func pickRandom[T any](random *rand.Rand, values []T) T {
	return values[random.IntN(len(values))]
}
