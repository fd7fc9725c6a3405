package live

import (
	"net/http"

	"github.com/gorilla/websocket"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
)

// Subprotocol is the first subprotocol that a client offers. The second is its session token.
const Subprotocol = "wishbow"

var errNotWebSocket = apierror.New(api.ErrorCodeInvalidRequest, "The request is not a WebSocket handshake.")

var upgrader = websocket.Upgrader{
	Subprotocols: []string{Subprotocol},
	// The origin check protects cookie sessions. Here the client has to present the token itself,
	// and React Native sends an arbitrary Origin header.
	CheckOrigin:     func(*http.Request) bool { return true },
	ReadBufferSize:  256,
	WriteBufferSize: 1024,
	// ServeSocket returns the error instead, so that it gets the API's JSON body.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// GetProtocolToken returns the session token from the subprotocols of a handshake, or "".
func GetProtocolToken(request *http.Request) string {
	protocols := websocket.Subprotocols(request)
	if len(protocols) != 2 || protocols[0] != Subprotocol {
		return ""
	}
	return protocols[1]
}

// ServeSocket upgrades an authenticated request and blocks until the socket closes.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, userID, sessionID string) error {
	// Registering before the handshake guarantees that the client receives every event committed after it.
	socket := newSocket(userID, sessionID, h.config.Limits)
	excessSockets, err := h.sockets.add(socket)
	if err != nil {
		return err
	}
	defer h.sockets.remove(socket)

	// The session may have ended between authentication and registration.
	if err := h.closeEndedSessions(request.Context(), socket); err != nil {
		return err
	}
	conn, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return errNotWebSocket
	}
	closeSockets(excessSockets, websocket.ClosePolicyViolation)
	socket.run(conn, h.publishAcknowledgement)
	return nil
}
