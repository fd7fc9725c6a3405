//go:build unix

package faulttest

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
)

func newSetupServerOnCluster(t *testing.T, database *cluster) *apptest.Server {
	t.Helper()
	return newSetupServer(t, func(settings *config.Config, _ *app.Dependencies) { settings.DatabaseURL = database.getURL() })
}

func TestDatabaseRestart_LosesAndDuplicatesNoWriteUnderLoad(t *testing.T) {
	database := startCluster(t)
	setup := newSetupServerOnCluster(t, database)
	load := startWriteLoad(t, setup, startProcesses(t, setup, 1)[0])

	for _, mode := range []string{"immediate", "fast", "immediate", "fast"} {
		load.waitForProgress()
		database.restart(mode)
	}
	load.waitForProgress()
	load.stop()

	// A new instance has no connections from before the restarts.
	load.assertStoredExactly(setup.StartInstance())
}

func TestDatabaseRestart_ClosesSocketsAndResumesLiveUpdates(t *testing.T) {
	database := startCluster(t)
	setup := newSetupServerOnCluster(t, database)
	host := setup.SignIn("Anna")
	list := host.CreateList(nil)
	guest := joinLists(setup.SignIn("Gina"), list)
	processes := startProcesses(t, setup, 2)
	socketProcess, writeProcess := processes[0], processes[1]
	staleConn, err := apptest.DialSocket(socketProcess.getURL(), guest.Token)
	require.NoError(t, err)
	defer staleConn.Close()

	database.restart("immediate")

	_, err = readEvent(staleConn)
	require.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), "error: %v", err)
	// Each attempt is one reconnect of the app. The first may meet a pooled connection that is dead.
	require.EventuallyWithT(t, func(attempt *assert.CollectT) {
		conn, err := apptest.DialSocket(socketProcess.getURL(), guest.Token)
		require.NoError(attempt, err)
		defer conn.Close()
		creation, _ := buildItemRequest(host, list.ID, 1)
		status, err := creation.send(t.Context(), writeProcess)
		require.NoError(attempt, err)
		require.Equal(attempt, http.StatusCreated, status)

		event, err := readEvent(conn)
		require.NoError(attempt, err)
		assert.Equal(attempt, api.LiveEvent{Type: api.LiveEventTypeListChanged, ListID: list.ID}, event)
	}, waitTimeout, pollInterval)
}

func readEvent(conn *websocket.Conn) (event api.LiveEvent, err error) {
	if err := conn.SetReadDeadline(time.Now().Add(waitTimeout)); err != nil {
		return event, err
	}
	err = conn.ReadJSON(&event)
	return event, err
}
