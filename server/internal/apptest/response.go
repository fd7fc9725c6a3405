package apptest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wishbow/server/api"
)

// Object is a JSON object in a request body.
type Object = map[string]any

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t       testing.TB
	request string
}

// RequireStatus stops the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "%s answered %.500s", r.request, r.Body)
}

// RequireError stops the test unless the response is an error with expectedStatus and expectedCode.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	r.t.Helper()
	apiError := Decode[api.Error](r, expectedStatus)
	require.Equal(r.t, expectedCode, apiError.Code, "%s answered %s", r.request, r.Body)
	return apiError
}

// Decode returns the JSON body of response, and stops the test unless it has expectedStatus.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}
