package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/apptest"
)

const (
	conditionTimeout = 10 * time.Second
	pollInterval     = 10 * time.Millisecond
)

// startServing runs Serve on a new port. The returned function begins the shutdown.
func startServing(t *testing.T, server *apptest.Server) (address string, beginShutdown func()) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() { result <- server.Serve(ctx, listener) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
	return listener.Addr().String(), cancel
}

func isRefusingConnections(address string) bool {
	connection, err := net.Dial("tcp", address)
	if err == nil {
		connection.Close()
	}
	return err != nil
}

func TestServe_FinishesRequestInFlightAtShutdown(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	shutdownStarters := make(chan func(), 1)
	server.Router.GET("/slow", func(c *echo.Context) error {
		(<-shutdownStarters)()
		assert.Eventually(t, func() bool { return isRefusingConnections(c.Request().Host) }, conditionTimeout, pollInterval)
		if err := server.DB.WithContext(c.Request().Context()).Exec("SELECT 1").Error; err != nil {
			return err
		}
		return c.NoContent(http.StatusNoContent)
	})
	address, beginShutdown := startServing(t, server)
	shutdownStarters <- beginShutdown

	response, err := http.Get("http://" + address + "/slow")

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
}

func TestServe_RunsCleanupAtStart(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.SignIn("Anna")
	server.Clock.Advance(365 * 24 * time.Hour)

	startServing(t, server)

	assert.Eventually(t, func() bool { return server.CountRows("sessions") == 0 }, conditionTimeout, pollInterval)
}
