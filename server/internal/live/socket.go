package live

import (
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"wishbow/server/api"
)

// CloseSessionEnded is the WebSocket close code that tells the app to return to sign-in.
const CloseSessionEnded = 4401

const (
	// queueCapacity exceeds the 200 events that deleting an account with the most lists can cause.
	queueCapacity = 256
	// closeTimeout is how long the peer has to answer a close frame.
	closeTimeout = time.Second
)

type outgoingMessage struct {
	event api.LiveEvent
	// deliveryID, if set, follows the event as the payload of a ping. The pong proves that the
	// device has read the event, which a successful write to a half-open connection does not.
	deliveryID string
}

// socket is one connection. Only writeMessages writes to it, so no sender ever blocks on a peer.
type socket struct {
	userID    string
	sessionID string
	limits    Limits
	queue     chan *outgoingMessage

	closeOnce      sync.Once
	closeRequested chan struct{}
	closeCode      int

	deliveryMutex      sync.Mutex
	pendingDeliveryIDs []string
}

func newSocket(userID, sessionID string, limits Limits) *socket {
	return &socket{
		userID:         userID,
		sessionID:      sessionID,
		limits:         limits,
		queue:          make(chan *outgoingMessage, queueCapacity),
		closeRequested: make(chan struct{}),
	}
}

// enqueue queues message, or closes the socket if the peer reads too slowly.
func (s *socket) enqueue(message *outgoingMessage) {
	select {
	case <-s.closeRequested:
		return
	default:
	}
	select {
	case s.queue <- message:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose ends the socket with code. Only the first call has an effect.
func (s *socket) requestClose(code int) {
	s.closeOnce.Do(func() {
		s.closeCode = code
		close(s.closeRequested)
	})
}

func closeSockets(sockets []*socket, code int) {
	for _, socket := range sockets {
		socket.requestClose(code)
	}
}

// run serves conn until either side closes it. It calls acknowledge for each confirmed delivery.
func (s *socket) run(conn *websocket.Conn, acknowledge func(deliveryID string)) {
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		s.readControlFrames(conn, acknowledge)
	}()

	// A write error means that the peer is gone, which is the usual end of a phone's connection.
	if err := s.writeMessages(conn); err == nil {
		select {
		case <-readerDone:
		case <-time.After(closeTimeout):
		}
	}
	_ = conn.Close()
	<-readerDone
}

// readControlFrames handles pongs and the close frame. The protocol has no client messages, so
// the first one ends the socket.
func (s *socket) readControlFrames(conn *websocket.Conn, acknowledge func(deliveryID string)) {
	extendDeadline := func() error { return conn.SetReadDeadline(time.Now().Add(s.limits.PongTimeout)) }
	conn.SetPongHandler(func(payload string) error {
		for _, deliveryID := range s.takeDeliveriesThrough(payload) {
			acknowledge(deliveryID)
		}
		return extendDeadline()
	})

	err := extendDeadline()
	if err == nil {
		_, _, err = conn.NextReader()
	}
	if err == nil {
		s.requestClose(websocket.CloseUnsupportedData)
	} else {
		s.requestClose(websocket.CloseGoingAway)
	}
}

// writeMessages writes events and pings until a close is requested, then the close frame.
func (s *socket) writeMessages(conn *websocket.Conn) error {
	pingTicker := time.NewTicker(s.limits.PingInterval)
	defer pingTicker.Stop()
	for {
		var err error
		select {
		case message := <-s.queue:
			err = s.writeMessage(conn, message)
		case <-pingTicker.C:
			err = conn.WriteControl(websocket.PingMessage, nil, s.getWriteDeadline())
		case <-s.closeRequested:
			return conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(s.closeCode, ""), s.getWriteDeadline())
		}
		if err != nil {
			return err
		}
	}
}

func (s *socket) writeMessage(conn *websocket.Conn, message *outgoingMessage) error {
	if err := conn.SetWriteDeadline(s.getWriteDeadline()); err != nil {
		return err
	}
	if err := conn.WriteJSON(message.event); err != nil {
		return err
	}
	if message.deliveryID == "" {
		return nil
	}
	s.deliveryMutex.Lock()
	s.pendingDeliveryIDs = append(s.pendingDeliveryIDs, message.deliveryID)
	s.deliveryMutex.Unlock()
	return conn.WriteControl(websocket.PingMessage, []byte(message.deliveryID), s.getWriteDeadline())
}

// takeDeliveriesThrough removes and returns the pending deliveries up to and including
// deliveryID. RFC 6455 lets a peer answer only the latest of several pings.
func (s *socket) takeDeliveriesThrough(deliveryID string) []string {
	s.deliveryMutex.Lock()
	defer s.deliveryMutex.Unlock()
	count := slices.Index(s.pendingDeliveryIDs, deliveryID) + 1
	taken := s.pendingDeliveryIDs[:count]
	s.pendingDeliveryIDs = s.pendingDeliveryIDs[count:]
	return taken
}

func (s *socket) getWriteDeadline() time.Time {
	return time.Now().Add(s.limits.WriteTimeout)
}
