package live

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
)

const waitTimeout = 10 * time.Second

// connectSocket runs s on a real connection. It returns the client's end and a channel that closes
// when the server has dropped the connection.
func connectSocket(t *testing.T, s *socket, acknowledge func(string)) (client *websocket.Conn, dropped chan struct{}) {
	t.Helper()
	dropped = make(chan struct{})
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		defer close(dropped)
		conn, err := upgrader.Upgrade(writer, request, nil)
		if assert.NoError(t, err) {
			s.run(conn, acknowledge)
		}
	}))
	t.Cleanup(server.Close)

	client, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.URL, "http"), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = client.Close() })
	require.NoError(t, client.SetReadDeadline(time.Now().Add(waitTimeout)))
	return client, dropped
}

func readUntilError(client *websocket.Conn) error {
	for {
		if _, _, err := client.ReadMessage(); err != nil {
			return err
		}
	}
}

func receiveValue[T any](t *testing.T, channel <-chan T) T {
	t.Helper()
	select {
	case value := <-channel:
		return value
	case <-time.After(waitTimeout):
		require.FailNow(t, "timed out waiting for the channel")
		panic("unreachable")
	}
}

func TestSocket_DropsPeerThatSendsNoPong(t *testing.T) {
	limits := DefaultLimits()
	limits.PingInterval, limits.PongTimeout = 10*time.Millisecond, 50*time.Millisecond
	client, _ := connectSocket(t, newSocket("user", "session", limits), nil)
	client.SetPingHandler(func(string) error { return nil })

	err := readUntilError(client)

	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "error: %v", err)
}

func TestSocket_KeepsPeerThatSendsPongsBeyondPongTimeout(t *testing.T) {
	limits := DefaultLimits()
	limits.PingInterval, limits.PongTimeout = 50*time.Millisecond, time.Second
	socket := newSocket("user", "session", limits)
	client, _ := connectSocket(t, socket, nil)
	sendPong, pingCount := client.PingHandler(), 0
	client.SetPingHandler(func(payload string) error {
		if pingCount++; time.Duration(pingCount)*limits.PingInterval > limits.PongTimeout+limits.PingInterval {
			socket.requestClose(websocket.CloseNormalClosure)
		}
		return sendPong(payload)
	})

	err := readUntilError(client)

	assert.True(t, websocket.IsCloseError(err, websocket.CloseNormalClosure), "error: %v", err)
}

func TestSocket_DropsPeerThatStopsReading(t *testing.T) {
	limits := DefaultLimits()
	limits.WriteTimeout = 50 * time.Millisecond
	socket := newSocket("user", "session", limits)
	_, dropped := connectSocket(t, socket, nil)
	largeMessage := &outgoingMessage{event: api.LiveEvent{ListID: strings.Repeat("x", 1<<20)}}

	for range queueCapacity / 2 {
		socket.enqueue(largeMessage)
	}

	receiveValue(t, dropped)
}

func TestSocket_ClosesWhenQueueOverflows(t *testing.T) {
	socket := newSocket("user", "session", DefaultLimits())
	for range queueCapacity + 1 {
		socket.enqueue(&outgoingMessage{})
	}
	client, _ := connectSocket(t, socket, nil)

	err := readUntilError(client)

	assert.True(t, websocket.IsCloseError(err, websocket.CloseTryAgainLater), "error: %v", err)
}

func TestSocket_ClosesOnClientMessage(t *testing.T) {
	client, _ := connectSocket(t, newSocket("user", "session", DefaultLimits()), nil)

	require.NoError(t, client.WriteMessage(websocket.TextMessage, []byte("hello")))

	err := readUntilError(client)
	assert.True(t, websocket.IsCloseError(err, websocket.CloseUnsupportedData), "error: %v", err)
}

func TestSocket_AcknowledgesEarlierDeliveriesOnLatestPong(t *testing.T) {
	socket := newSocket("user", "session", DefaultLimits())
	acknowledged := make(chan string, 2)
	client, _ := connectSocket(t, socket, func(deliveryID string) { acknowledged <- deliveryID })
	sendPong := client.PingHandler()
	client.SetPingHandler(func(payload string) error {
		if payload == "first" {
			return nil
		}
		return sendPong(payload)
	})
	go func() { _ = readUntilError(client) }()

	socket.enqueue(&outgoingMessage{deliveryID: "first"})
	socket.enqueue(&outgoingMessage{deliveryID: "second"})

	assert.Equal(t, "first", receiveValue(t, acknowledged))
	assert.Equal(t, "second", receiveValue(t, acknowledged))
}
