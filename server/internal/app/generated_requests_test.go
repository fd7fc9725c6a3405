package app_test

import (
	"encoding/json"
	"fmt"
	"image/color"
	"maps"
	"math/rand/v2"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

const (
	generatorSeed = 20300304
	// combinationCount is the number of requests to an operation in which several fields are unusual.
	combinationCount = 40
)

// Success on these operations needs a step in the browser or a WebSocket handshake, which their own tests cover.
var operationsWithoutSuccess = []string{"POST /auth/oauth/exchange", "GET /live"}

var malformedBodies = []string{"", "{", "null", "[]", `"text"`, "{}{}", "\xff\x00", "%zz=%", strings.Repeat("[", 20_000), strings.Repeat("x", 70_000)}

type generatedRequest struct {
	path        string
	contentType string
	body        []byte
}

// requestGenerator derives the requests to one operation.
type requestGenerator struct {
	valueGenerator
	t            *testing.T
	pathTemplate string
	parameters   openapi3.Parameters
	// mediaType is empty and bodySchema is nil for an operation without a body.
	mediaType  string
	bodySchema *openapi3.Schema
}

func TestGeneratedRequests_NeverGetServerError(t *testing.T) {
	t.Parallel()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	shop := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(w, `<html><meta property="og:title" content="Teapot"></html>`)
	}))
	t.Cleanup(shop.Close)
	provider := apptest.StartStandardProvider(t)

	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			t.Run(operation.OperationID, func(t *testing.T) {
				t.Parallel()
				server := apptest.NewServer(t, apptest.WithProviders(provider.Settings))
				generator := newRequestGenerator(t, path, pathItem, operation)
				successCount := generator.sendRequests(method, server, shop.URL)
				if !slices.Contains(operationsWithoutSuccess, method+" "+path) {
					assert.Positive(t, successCount, "no request got past validation and access checks")
				}
			})
		}
	}
}

// sendRequests sends every request as the members of an unrevealed list, and a sample as the
// members and a non-member of a revealed one. It returns the number of successes.
func (g *requestGenerator) sendRequests(method string, server *apptest.Server, shopURL string) (successCount int) {
	g.fixture = newRequestFixture(g.t, server, shopURL)
	for _, request := range append(g.generateUnusualRequests(), g.buildRequest(nil, nil)) {
		successCount += g.sendRequest(method, request, g.fixture.guest, g.fixture.owner)
	}

	g.fixture = newRequestFixture(g.t, server, shopURL)
	g.fixture.owner.Post("/lists/"+g.fixture.findPathID("/lists/")+"/reveal", nil).RequireStatus(http.StatusOK)
	sample := slices.DeleteFunc(g.generateUnusualRequests(), func(generatedRequest) bool { return g.random.IntN(10) > 0 })
	// The valid request comes last, because it may delete the fixture.
	for _, request := range append(sample, g.buildRequest(nil, nil)) {
		successCount += g.sendRequest(method, request, g.fixture.nonMember, g.fixture.guest, g.fixture.owner)
	}
	return successCount
}

func (g *requestGenerator) sendRequest(method string, request generatedRequest, clients ...*apptest.Client) (successCount int) {
	for _, client := range clients {
		// Keeps the limit on link detections and uploads from answering in place of the handlers.
		client.Server.Clock.Advance(time.Second)
		response := client.SendRaw(method, request.path, request.contentType, request.body)
		require.Less(g.t, response.Status, http.StatusInternalServerError, "%s %.300s with body %.500q", method, request.path, request.body)
		if response.Status < http.StatusBadRequest {
			successCount++
		}
	}
	return successCount
}

func newRequestGenerator(t *testing.T, path string, pathItem *openapi3.PathItem, operation *openapi3.Operation) *requestGenerator {
	generator := &requestGenerator{
		valueGenerator: valueGenerator{random: rand.New(rand.NewPCG(generatorSeed, 0))},
		t:              t,
		pathTemplate:   path,
		parameters:     slices.Concat(pathItem.Parameters, operation.Parameters),
	}
	if operation.RequestBody != nil {
		for mediaType, content := range operation.RequestBody.Value.Content {
			generator.mediaType, generator.bodySchema = mediaType, content.Schema.Value
		}
	}
	return generator
}

func (g *requestGenerator) generateUnusualRequests() []generatedRequest {
	var requests []generatedRequest
	for _, parameter := range g.parameters {
		for _, text := range append(g.listUnusualStrings(parameter.Value.Name, parameter.Value.Schema.Value), "\xff") {
			requests = append(requests, g.buildRequest(map[string]string{parameter.Value.Name: text}, nil))
		}
	}
	switch g.mediaType {
	case "":
		return requests
	case echo.MIMEMultipartForm:
		requests = append(requests, g.generateUploads()...)
	default:
		requests = append(requests, g.generateFieldRequests()...)
	}
	for _, contentType := range []string{g.mediaType, "", echo.MIMEMultipartForm + "; boundary=x"} {
		for _, body := range malformedBodies {
			requests = append(requests, generatedRequest{g.buildPath(nil), contentType, []byte(body)})
		}
	}
	return requests
}

// generateFieldRequests tries every unusual value in every field, and then random combinations.
func (g *requestGenerator) generateFieldRequests() []generatedRequest {
	var requests []generatedRequest
	fieldNames := slices.Sorted(maps.Keys(g.bodySchema.Properties))
	valuesByField := map[string][]any{}
	for _, name := range fieldNames {
		valuesByField[name] = g.listUnusualValues(name, g.bodySchema.Properties[name].Value)
		for _, value := range valuesByField[name] {
			requests = append(requests, g.buildRequest(nil, map[string]any{name: value}))
		}
	}
	for range combinationCount {
		first, second := pickRandom(g.random, fieldNames), pickRandom(g.random, fieldNames)
		requests = append(requests, g.buildRequest(nil, map[string]any{
			first:  pickRandom(g.random, valuesByField[first]),
			second: pickRandom(g.random, valuesByField[second]),
		}))
	}
	return requests
}

func (g *requestGenerator) generateUploads() []generatedRequest {
	photo := apptest.EncodePNG(g.t, 8, 8, color.Black)
	var requests []generatedRequest
	for _, fieldName := range []string{"file", "other"} {
		for _, content := range [][]byte{photo, photo[:len(photo)/2], nil, []byte("\x00🎁")} {
			contentType, body := apptest.EncodeMultipart(g.t, fieldName, content)
			requests = append(requests,
				generatedRequest{g.pathTemplate, contentType, body},
				generatedRequest{g.pathTemplate, contentType, body[:len(body)*3/4]})
		}
	}
	return requests
}

// buildRequest returns a request that is valid apart from the given parameters and fields.
func (g *requestGenerator) buildRequest(parameters map[string]string, fields map[string]any) generatedRequest {
	request := generatedRequest{path: g.buildPath(parameters), contentType: g.mediaType}
	if g.bodySchema == nil {
		return request
	}
	object := g.generateValidObject(g.bodySchema)
	maps.Copy(object, fields)
	if g.mediaType == echo.MIMEApplicationForm {
		form := url.Values{}
		for name, value := range object {
			form.Set(name, fmt.Sprint(value))
		}
		request.body = []byte(form.Encode())
		return request
	}
	var err error
	request.body, err = json.Marshal(object)
	require.NoError(g.t, err)
	return request
}

func (g *requestGenerator) buildPath(overrides map[string]string) string {
	path, query := g.pathTemplate, url.Values{}
	for _, reference := range g.parameters {
		parameter := reference.Value
		text, isOverridden := overrides[parameter.Name]
		switch {
		case isOverridden:
		case parameter.Name == "id":
			text = g.fixture.findPathID(g.pathTemplate)
		default:
			text = fmt.Sprint(g.generateValidValue(parameter.Name, parameter.Schema.Value))
		}
		if parameter.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+parameter.Name+"}", url.PathEscape(text), 1)
		} else {
			query.Set(parameter.Name, text)
		}
	}
	return path + "?" + query.Encode()
}
