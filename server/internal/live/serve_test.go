package live_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/live"
)

// sendHandshake returns the status and the selected subprotocol of a handshake with header.
func sendHandshake(t *testing.T, server *apptest.Server, header http.Header) (status int, subprotocol string) {
	t.Helper()
	conn, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.URL, "http")+"/live", header)
	require.NotNil(t, response, "error: %v", err)
	defer response.Body.Close()
	if conn != nil {
		require.NoError(t, conn.Close())
	}
	return response.StatusCode, response.Header.Get("Sec-WebSocket-Protocol")
}

func TestOpenLiveSocket_SelectsSubprotocolWithoutEchoingToken(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	_, subprotocol := sendHandshake(t, server, http.Header{"Sec-WebSocket-Protocol": {"wishbow, " + server.SignIn("Anna").Token}})

	assert.Equal(t, "wishbow", subprotocol)
}

func TestOpenLiveSocket_AcceptsAnyOrigin(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	status, _ := sendHandshake(t, server, http.Header{
		"Authorization": {"Bearer " + server.SignIn("Anna").Token},
		"Origin":        {"https://other.test"},
	})

	assert.Equal(t, http.StatusSwitchingProtocols, status)
}

func TestOpenLiveSocket_RejectsInvalidToken(t *testing.T) {
	t.Parallel()

	status, _ := sendHandshake(t, apptest.NewServer(t), http.Header{"Sec-WebSocket-Protocol": {"wishbow, invalid"}})

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestOpenLiveSocket_RejectsPlainRequest(t *testing.T) {
	t.Parallel()

	response := apptest.NewServer(t).SignIn("Anna").Get("/live")

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestOpenLiveSocket_ClosesOldestOfNineSocketsOfSession(t *testing.T) {
	t.Parallel()
	client := apptest.NewServer(t).SignIn("Anna")
	oldestSocket := client.OpenSocket()

	for range 8 {
		client.OpenSocket()
	}

	assert.Equal(t, websocket.ClosePolicyViolation, oldestSocket.WaitForClose())
}

func TestSignOut_ClosesSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.SignIn("Anna")
	socket := client.WithServer(server.StartInstance()).OpenSocket()

	client.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	assert.Equal(t, live.CloseSessionEnded, socket.WaitForClose())
}

func TestSignOut_KeepsSocketOfOtherDevice(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.server.SignIn("Gina").OpenSocket()

	f.guest.Delete("/auth/session").RequireStatus(http.StatusNoContent)
	f.addItem()

	assert.Equal(t, f.buildEvents("list_changed"), socket.DrainEvents())
}

func TestDeleteAccount_ClosesSocketsOfEveryDevice(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	phone := server.SignIn("Anna")
	phoneSocket, tabletSocket := phone.OpenSocket(), server.SignIn("Anna").OpenSocket()

	phone.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, live.CloseSessionEnded, phoneSocket.WaitForClose())
	assert.Equal(t, live.CloseSessionEnded, tabletSocket.WaitForClose())
}

func TestSweep_ClosesOnlySocketOfExpiredSession(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	expiringSocket := server.SignIn("Anna").OpenSocket()
	server.Clock.Advance(24 * time.Hour)
	newerSocket := server.SignIn("Anna").OpenSocket()
	server.Clock.Advance(179 * 24 * time.Hour)

	server.RunJobs()

	assert.Equal(t, live.CloseSessionEnded, expiringSocket.WaitForClose())
	assert.Empty(t, newerSocket.DrainEvents())
}

func TestHubClose_ClosesSocketsWithServiceRestart(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	socket := server.SignIn("Anna").OpenSocket()

	server.Services.Live.Close()

	assert.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose())
}
