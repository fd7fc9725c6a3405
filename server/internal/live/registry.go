package live

import (
	"slices"
	"sync"

	"wishbow/server/api"
	"wishbow/server/internal/apierror"
)

// maxSocketsPerSession leaves room for the half-open sockets of a device that changes networks.
const maxSocketsPerSession = 8

var errShuttingDown = apierror.New(api.ErrorCodeServiceUnavailable, "The server is shutting down.")

// registry indexes the open sockets of one instance. Its getters return copies.
type registry struct {
	mutex      sync.RWMutex
	byUser     map[string][]*socket
	bySession  map[string][]*socket
	isRefusing bool
	openCount  sync.WaitGroup
}

func newRegistry() *registry {
	return &registry{byUser: make(map[string][]*socket), bySession: make(map[string][]*socket)}
}

// add registers s and returns the oldest sockets of its session that exceed maxSocketsPerSession.
func (r *registry) add(s *socket) (excess []*socket, err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isRefusing {
		return nil, errShuttingDown
	}
	r.openCount.Add(1)
	r.byUser[s.userID] = append(r.byUser[s.userID], s)
	r.bySession[s.sessionID] = append(r.bySession[s.sessionID], s)
	sessionSockets := r.bySession[s.sessionID]
	return slices.Clone(sessionSockets[:max(0, len(sessionSockets)-maxSocketsPerSession)]), nil
}

func (r *registry) remove(s *socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	removeFromIndex(r.byUser, s.userID, s)
	removeFromIndex(r.bySession, s.sessionID, s)
	r.openCount.Done()
}

func removeFromIndex(index map[string][]*socket, key string, s *socket) {
	index[key] = slices.DeleteFunc(index[key], func(other *socket) bool { return other == s })
	if len(index[key]) == 0 {
		delete(index, key)
	}
}

func (r *registry) getByUsers(userIDs ...string) []*socket {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var sockets []*socket
	for _, userID := range userIDs {
		sockets = append(sockets, r.byUser[userID]...)
	}
	return sockets
}

func (r *registry) getBySession(sessionID string) []*socket {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Clone(r.bySession[sessionID])
}

func (r *registry) getAll() []*socket {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var sockets []*socket
	for _, userSockets := range r.byUser {
		sockets = append(sockets, userSockets...)
	}
	return sockets
}

func (r *registry) isEmpty() bool {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return len(r.byUser) == 0
}

// refuseNewSockets makes add fail from now on, and returns the sockets that are still open.
func (r *registry) refuseNewSockets() []*socket {
	r.mutex.Lock()
	r.isRefusing = true
	r.mutex.Unlock()
	return r.getAll()
}

func (r *registry) waitUntilEmpty() {
	r.openCount.Wait()
}
