//go:build unix

package faulttest

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/apptest"
)

const (
	writerCount = 8
	// cyclesBetweenFaults is the progress that counts as recovery.
	cyclesBetweenFaults = 40
)

// writeLoad adds, reserves and releases items without pause. Like a user of the app, it repeats a
// call with the same id after a lost connection or a 503.
type writeLoad struct {
	t          *testing.T
	process    *serverProcess
	writers    sync.WaitGroup
	isStopping atomic.Bool
	cycleCount atomic.Int64
	retryCount atomic.Int64

	mutex sync.Mutex
	// The rows that the acknowledged writes leave behind.
	itemIDs        []string
	reservationIDs []string
}

func startWriteLoad(t *testing.T, setup *apptest.Server, process *serverProcess) *writeLoad {
	t.Helper()
	load := &writeLoad{t: t, process: process}
	t.Cleanup(load.stop)
	for index := range writerCount {
		host := setup.SignIn(fmt.Sprint("Host", index))
		list := host.CreateList(nil)
		guest := joinLists(setup.SignIn(fmt.Sprint("Guest", index)), list)
		load.writers.Go(func() {
			for cycleIndex := 0; !load.isStopping.Load() && !t.Failed(); cycleIndex++ {
				load.runCycle(host, guest, list.ID, cycleIndex%2 == 0)
			}
		})
	}
	return load
}

func (l *writeLoad) runCycle(host, guest *apptest.Client, listID string, shouldRelease bool) {
	// With a quantity of 1, a retry that is not recognised gets item_taken.
	itemCreation, itemID := buildItemRequest(host, listID, 1)
	reservationCreation, reservationID := buildReservationRequest(guest, itemID, 1)
	l.sendUntilAnswered(itemCreation, http.StatusCreated, http.StatusCreated)
	l.sendUntilAnswered(reservationCreation, http.StatusCreated, http.StatusCreated)
	if shouldRelease {
		release := request{guest, http.MethodDelete, "/reservations/" + reservationID, nil}
		l.sendUntilAnswered(release, http.StatusNoContent, http.StatusNotFound)
	}

	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.itemIDs = append(l.itemIDs, itemID)
	if !shouldRelease {
		l.reservationIDs = append(l.reservationIDs, reservationID)
	}
	l.cycleCount.Add(1)
}

// sendUntilAnswered expects successStatus, or repeatStatus if an earlier attempt may have been committed.
func (l *writeLoad) sendUntilAnswered(call request, successStatus, repeatStatus int) {
	ctx, cancel := context.WithTimeout(l.t.Context(), waitTimeout)
	defer cancel()
	expectedStatuses := []int{successStatus}
	for {
		status, err := call.send(ctx, l.process)
		if err == nil && status != http.StatusServiceUnavailable {
			assert.Contains(l.t, expectedStatuses, status, "%s %s", call.method, call.path)
			return
		}
		expectedStatuses = []int{successStatus, repeatStatus}
		l.retryCount.Add(1)
		select {
		case <-time.After(pollInterval):
		case <-ctx.Done():
			l.t.Errorf("%s %s got no answer: status %d, error %v", call.method, call.path, status, err)
			return
		}
	}
}

func (l *writeLoad) waitForProgress() {
	l.t.Helper()
	expectedCount := l.cycleCount.Load() + cyclesBetweenFaults
	require.Eventually(l.t, func() bool { return l.cycleCount.Load() >= expectedCount || l.t.Failed() }, waitTimeout, pollInterval)
}

// stop lets each writer finish its cycle.
func (l *writeLoad) stop() {
	l.isStopping.Store(true)
	l.writers.Wait()
}

// assertStoredExactly checks that the database holds the acknowledged writes and nothing else.
func (l *writeLoad) assertStoredExactly(server *apptest.Server) {
	l.t.Helper()
	assert.Positive(l.t, l.retryCount.Load(), "no fault interrupted a call")
	assert.ElementsMatch(l.t, l.itemIDs, readIDs(l.t, server, "items"))
	assert.ElementsMatch(l.t, l.reservationIDs, readIDs(l.t, server, "reservations"))
	l.t.Logf("%d cycles, %d retries", l.cycleCount.Load(), l.retryCount.Load())
}

func readIDs(t *testing.T, server *apptest.Server, table string) []string {
	t.Helper()
	var ids []string
	require.NoError(t, server.DB.Table(table).Pluck("id", &ids).Error)
	return ids
}
