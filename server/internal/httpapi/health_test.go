package httpapi_test

import (
	"net/http"
	"testing"

	"wishbow/server/internal/apptest"
)

func TestHealthRoutes_AnswerGetAndHead(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).NewClient()

	for _, path := range []string{"/healthz", "/readyz"} {
		client.Get(path).RequireStatus(http.StatusNoContent)
		client.Send(http.MethodHead, path, nil).RequireStatus(http.StatusNoContent)
	}
}
