package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func TestValidation_NamesCauseOfInvalidBody(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")

	for body, expectedMessage := range map[string]string{
		``:                                     "value is required",
		`{"name": "Party"`:                     "not valid JSON",
		`[]`:                                   "must be an object",
		"{\"name\": \"\xff\"}":                 "not valid UTF-8",
		`{"name": "a\u0000b"}`:                 `Field "name" contains a NUL character`,
		`{"name": "Party"}`:                    `"occasion" is missing`,
		`{"name": 1, "occasion":"myself"}`:     `Field "name" is invalid: value must be a string`,
		`{"name": "  ", "occasion": "myself"}`: `Field "name" is invalid: minimum string length is 1`,
		`{"name": "Party", "NAME": "", "occasion": "myself"}`:                `"NAME" is unsupported`,
		`{"name": "Party", "occasion": "myself", "eventDate": "2031-02-30"}`: `Field "eventDate" is invalid`,
	} {
		response := client.SendRaw(http.MethodPost, "/lists", echo.MIMEApplicationJSON, []byte(body))
		assert.Contains(t, response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Message, expectedMessage, body)
	}
}

func TestValidation_NamesCauseOfInvalidPath(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")

	for path, expectedMessage := range map[string]string{
		"/lists/42":     `Parameter "id" is invalid`,
		"/join/a%00b":   "NUL",
		"/join/%c3?%a9": "not valid UTF-8",
		"/join/%ff":     "not valid UTF-8",
	} {
		assert.Contains(t, client.Get(path).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Message, expectedMessage)
	}
}

func TestValidation_RejectsOtherContentType(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")

	response := client.SendRaw(http.MethodPatch, "/me", echo.MIMETextPlain, []byte(`{}`))

	assert.Contains(t, response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Message, "Content-Type")
}

func TestBodyLimit_Is64KiB(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")
	body := "{}" + strings.Repeat(" ", 64<<10-2)

	client.SendRaw(http.MethodPatch, "/me", echo.MIMEApplicationJSON, []byte(body)).RequireStatus(http.StatusOK)
	client.SendRaw(http.MethodPatch, "/me", echo.MIMEApplicationJSON, []byte(body+" ")).
		RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestRouter_AnswersUnknownRouteWithErrorBody(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()

	client.Get("/unknown").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	client.Put("/lists", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRouter_HidesPanicFromClient(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.Router.GET("/panic", func(*echo.Context) error { panic("internal detail") })

	apiError := server.NewClient().Get("/panic").RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)

	assert.NotContains(t, apiError.Message, "internal detail")
	assert.Contains(t, server.Logs.String(), "internal detail")
}

func TestSecurityHeaders_AreOnSuccessAndErrorResponses(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")

	for _, path := range []string{"/me", "/unknown"} {
		header := client.Get(path).Header
		assert.Equal(t, "no-store", header.Get("Cache-Control"))
		assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
		assert.Equal(t, "max-age=31536000", header.Get("Strict-Transport-Security"))
		assert.Contains(t, header.Get("Content-Security-Policy"), "frame-ancestors 'none'")
	}
}

func TestRequestLog_HoldsRoutePatternsAndNoUserData(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	host, guest := server.SignIn("Anna"), server.SignIn("Ben")
	list := host.CreateList(apptest.Object{"name": "Secret party"})

	guest.Get("/l/" + *list.ShareToken).RequireStatus(http.StatusOK)
	guest.Get("/join/" + *list.ShareToken).RequireStatus(http.StatusOK)
	guest.Get("/unknown/" + *list.ShareToken).RequireStatus(http.StatusNotFound)
	host.Patch("/lists/"+list.ID, apptest.Object{"eventDate": "Secret party"}).RequireStatus(http.StatusBadRequest)

	assert.Contains(t, server.Logs.String(), `"route":"/join/:shareToken"`)
	for _, userData := range []string{*list.ShareToken, host.Token, "Secret party", "example.com", "2001:db8"} {
		assert.NotContains(t, server.Logs.String(), userData)
	}
	assert.NotRegexp(t, `\b`+server.Mailbox.GetLastCode("anna@example.com")+`\b`, server.Logs.String())
}
