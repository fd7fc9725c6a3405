package apptest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"sync/atomic"

	"github.com/stretchr/testify/assert"

	"wishbow/server/api"
)

var clientCount atomic.Uint32

// Client is one device. Its request methods are safe to call from any goroutine.
type Client struct {
	Server *Server
	// Token and User are empty while the client is signed out.
	Token string
	User  api.User
	// Header is sent with every request.
	Header http.Header
}

// NewClient returns a signed-out client on a network of its own.
func (s *Server) NewClient() *Client {
	index := clientCount.Add(1)
	// The server trusts the loopback peer as a proxy. The address is from the documentation range.
	address := fmt.Sprintf("2001:db8:%x:%x::1", index>>16, index&0xffff)
	return &Client{Server: s, Header: http.Header{"X-Forwarded-For": {address}}}
}

// WithServer returns a copy of the client that calls another instance.
func (c *Client) WithServer(server *Server) *Client {
	return &Client{Server: server, Token: c.Token, User: c.User, Header: c.Header.Clone()}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request with body as JSON.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request with body as JSON.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request with body as JSON.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request with body as JSON, or without a body when it is nil.
func (c *Client) Send(method, path string, body any) *Response {
	if body == nil {
		return c.SendRaw(method, path, "", nil)
	}
	encodedBody, err := json.Marshal(body)
	assert.NoError(c.Server.t, err)
	return c.SendRaw(method, path, "application/json", encodedBody)
}

// SendRaw sends body unchanged. A transport error fails the test and gives a Response with status 0.
func (c *Client) SendRaw(method, path, contentType string, body []byte) *Response {
	response := &Response{t: c.Server.t, request: method + " " + path}
	assert.NoError(c.Server.t, c.roundTrip(method, path, contentType, body, response), response.request)
	return response
}

func (c *Client) roundTrip(method, path, contentType string, body []byte, result *Response) error {
	request, err := http.NewRequestWithContext(c.Server.t.Context(), method, c.Server.URL+path, bytes.NewReader(body))
	if err != nil {
		return err
	}
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.Server.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	result.Status, result.Header = response.StatusCode, response.Header
	result.Body, err = io.ReadAll(response.Body)
	return err
}
