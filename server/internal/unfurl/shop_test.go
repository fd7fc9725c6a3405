package unfurl_test

import (
	"bytes"
	"compress/gzip"
	"image/color"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
)

const productHead = `<html><head><meta property="og:title" content="Kettle">
<meta property="og:image" content="/kettle.png">
<meta property="product:price:amount" content="24.99"><meta property="product:price:currency" content="EUR">`

// routes maps a path of a test shop to its handler.
type routes map[string]http.HandlerFunc

// startShop serves a product page at /kettle and its photo on loopback. overrides add or replace routes.
func startShop(t *testing.T, overrides routes) string {
	t.Helper()
	handlers := routes{
		"/kettle":     serveHTML(productHead),
		"/kettle.png": serveBytes(apptest.EncodePNG(t, 40, 30, color.Black)),
	}
	maps.Copy(handlers, overrides)
	mux := http.NewServeMux()
	for path, handler := range handlers {
		mux.Handle(path, handler)
	}
	shop := httptest.NewServer(mux)
	t.Cleanup(shop.Close)
	return shop.URL
}

func serveHTML(html string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "text/html; charset=utf-8")
		_, _ = io.WriteString(w, html)
	}
}

func serveBytes(body []byte) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write(body) }
}

func serveRedirect(location string) http.HandlerFunc {
	return http.RedirectHandler(location, http.StatusFound).ServeHTTP
}

// serveThenStall sends html, if any, and keeps the response open until the client leaves.
func serveThenStall(html string) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if html != "" {
			serveHTML(html)(w, r)
			_ = http.NewResponseController(w).Flush()
		}
		<-r.Context().Done()
	}
}

// serveEndless sends prefix and then spaces until the client leaves.
func serveEndless(prefix []byte) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		for _, err := w.Write(prefix); err == nil; {
			_, err = w.Write(bytes.Repeat([]byte(" "), 64<<10))
		}
	}
}

// serveGzipBomb sends prefix and a gibibyte of spaces, as about a mebibyte of gzip members.
func serveGzipBomb(t *testing.T, prefix []byte) http.HandlerFunc {
	body := append(compress(t, prefix), bytes.Repeat(compress(t, bytes.Repeat([]byte(" "), 1<<20)), 1024)...)
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", http.DetectContentType(prefix))
		w.Header().Set("Content-Encoding", "gzip")
		_, _ = w.Write(body)
	}
}

func compress(t *testing.T, data []byte) []byte {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	_, err := writer.Write(data)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.Bytes()
}

func withTimeout(timeout time.Duration) apptest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Unfurl.Timeout = timeout }
}

func detectLink(client *apptest.Client, text string) api.LinkDetails {
	return apptest.Decode[api.LinkDetails](client.Post("/unfurl", apptest.Object{"url": text}), http.StatusOK)
}
