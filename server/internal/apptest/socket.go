package apptest

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/app"
	"wishbow/server/internal/config"
	"wishbow/server/internal/live"
)

const (
	socketTimeout     = 20 * time.Second
	maxBufferedEvents = 1024
	// markerIDPrefix starts the list id of a marker event. No version 4 UUID starts like it.
	markerIDPrefix = "00000000-0000-0000-"
)

// WithoutEventThrottle is an Option that delivers every live event singly and in commit order.
func WithoutEventThrottle(_ *config.Config, dependencies *app.Dependencies) {
	dependencies.LiveLimits.MinEventInterval = 0
	dependencies.LiveLimits.EventIntervalPerSocket = 0
}

// Socket is an open connection to GET /live. It answers pings like a device.
type Socket struct {
	t      testing.TB
	client *Client
	// events is closed after readError is set.
	events    chan api.LiveEvent
	readError error
}

// DialSocket opens GET /live as the app does, with token as the second subprotocol.
func DialSocket(serverURL, token string) (*websocket.Conn, error) {
	dialer := websocket.Dialer{Subprotocols: []string{live.Subprotocol, token}, HandshakeTimeout: socketTimeout}
	conn, response, err := dialer.Dial("ws"+strings.TrimPrefix(serverURL, "http")+"/live", nil)
	if err != nil {
		return nil, err
	}
	return conn, response.Body.Close()
}

// OpenSocket connects the client. The socket receives every event that is committed afterwards.
// With WithoutEventThrottle, it receives no event that was committed before.
func (c *Client) OpenSocket() *Socket {
	t := c.Server.t
	t.Helper()
	conn, err := DialSocket(c.Server.URL, c.Token)
	require.NoError(t, err)
	t.Cleanup(func() { _ = conn.Close() })

	socket := &Socket{t: t, client: c, events: make(chan api.LiveEvent, maxBufferedEvents)}
	go socket.readEvents(conn)
	socket.DrainEvents()
	return socket
}

func (s *Socket) readEvents(conn *websocket.Conn) {
	defer close(s.events)
	for {
		var event api.LiveEvent
		if s.readError = conn.ReadJSON(&event); s.readError != nil {
			return
		}
		s.events <- event
	}
}

// WaitForEvent returns the next event.
func (s *Socket) WaitForEvent() api.LiveEvent {
	s.t.Helper()
	for {
		if event := s.waitForEventOrMarker(); !isMarker(event) {
			return event
		}
	}
}

// isMarker reports whether DrainEvents published event, possibly for another socket of the same user.
func isMarker(event api.LiveEvent) bool {
	return strings.HasPrefix(event.ListID, markerIDPrefix)
}

func (s *Socket) waitForEventOrMarker() api.LiveEvent {
	s.t.Helper()
	event, isOpen := s.receiveEvent()
	if !isOpen {
		require.FailNow(s.t, "the socket closed before the expected event", "error: %v", s.readError)
	}
	return event
}

// DrainEvents returns the unread events of everything committed so far. It publishes a marker and
// reads up to it, so the result is complete only on a server with WithoutEventThrottle.
func (s *Socket) DrainEvents() []api.LiveEvent {
	s.t.Helper()
	markerListID := markerIDPrefix + uuid.NewString()[len(markerIDPrefix):]
	require.NoError(s.t, live.PublishAccessLost(s.client.Server.DB, markerListID, s.client.User.ID))

	events := []api.LiveEvent{}
	for event := s.waitForEventOrMarker(); event.ListID != markerListID; event = s.waitForEventOrMarker() {
		if !isMarker(event) {
			events = append(events, event)
		}
	}
	return events
}

// WaitForClose discards the remaining events and returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	for isOpen := true; isOpen; {
		_, isOpen = s.receiveEvent()
	}
	closeError, isCloseError := errors.AsType[*websocket.CloseError](s.readError)
	require.True(s.t, isCloseError, "the socket ended without a close frame: %v", s.readError)
	return closeError.Code
}

func (s *Socket) receiveEvent() (event api.LiveEvent, isOpen bool) {
	s.t.Helper()
	select {
	case event, isOpen = <-s.events:
	case <-time.After(socketTimeout):
		require.FailNow(s.t, "timed out waiting for the socket")
	}
	return event, isOpen
}
