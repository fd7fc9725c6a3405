package live

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"gorm.io/gorm"

	"wishbow/server/internal/clock"
)

// Config configures a Hub.
type Config struct {
	// DatabaseURL is used for the LISTEN connection, which is not part of the pool.
	DatabaseURL string
	Limits      Limits
}

// Hub holds the sockets of one server instance.
type Hub struct {
	db       *gorm.DB
	now      clock.Func
	logger   *slog.Logger
	config   Config
	sockets  *registry
	throttle *throttle

	// deliveryMutex makes reading the recipients of an event and queueing it one step, so that no
	// event of a list follows its access_lost.
	deliveryMutex sync.Mutex
	// acknowledgements maps the delivery id of each running SendReminder call to its chan struct{}.
	acknowledgements sync.Map

	sweepMutex  sync.Mutex
	lastSweepAt time.Time

	stopListener context.CancelFunc
	listenerDone sync.WaitGroup
}

// NewHub returns a Hub. It delivers events between Start and Close.
func NewHub(db *gorm.DB, now clock.Func, logger *slog.Logger, config Config) *Hub {
	hub := &Hub{
		db:           db,
		now:          now,
		logger:       logger,
		config:       config,
		sockets:      newRegistry(),
		lastSweepAt:  now(),
		stopListener: func() {},
	}
	hub.throttle = newThrottle(hub.deliverListEvent)
	return hub
}

// Close stops the listener, closes every socket and waits for their handlers to return.
// http.Server.Shutdown does not do this for upgraded connections.
func (h *Hub) Close() {
	h.stopListener()
	h.listenerDone.Wait()
	closeSockets(h.sockets.refuseNewSockets(), websocket.CloseServiceRestart)
	h.sockets.waitUntilEmpty()
}

// resynchronizeClients closes every socket. The app then reconnects and refetches, which replaces
// the events that this instance may have missed.
func (h *Hub) resynchronizeClients() {
	closeSockets(h.sockets.getAll(), websocket.CloseTryAgainLater)
}
