//go:build unix

package faulttest

import (
	"context"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

const (
	// 20 workers × 4 accounts × 125 calls make 10,000 reserve and release calls.
	guestWorkerCount  = 20
	accountsPerWorker = 4
	callsPerAccount   = 125
	callsPerHostEdit  = 25

	listCount         = 3
	slotCount         = 4 * listCount
	maxQuantity       = 8
	contentionTimeout = 5 * time.Minute
)

// auditSQL records the quantity and the reserved sum at the commit of each reservation. Comparing
// them afterwards would not do, because hosts may lower a quantity below the sum. The advisory lock
// orders the commits that concern one item, independently of the server's own locks.
const auditSQL = `
	CREATE TABLE reservation_audit (id uuid, reserved_qty integer, quantity integer);
	CREATE FUNCTION audit_commit() RETURNS trigger LANGUAGE plpgsql AS $$
	BEGIN
		IF TG_TABLE_NAME = 'items' THEN
			PERFORM pg_advisory_xact_lock(hashtext(NEW.id::text));
		ELSE
			PERFORM pg_advisory_xact_lock(hashtext(NEW.item_id::text));
			INSERT INTO reservation_audit
			SELECT NEW.id, (SELECT sum(qty) FROM reservations WHERE list_id = NEW.list_id AND item_id = NEW.item_id), quantity
			FROM items WHERE id = NEW.item_id;
		END IF;
		RETURN NULL;
	END $$;
	CREATE CONSTRAINT TRIGGER audit_commit AFTER INSERT ON reservations
		INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION audit_commit();
	CREATE CONSTRAINT TRIGGER audit_commit AFTER UPDATE OF quantity ON items
		INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION audit_commit()`

// contention is guests and hosts who work on the same few items through several processes.
type contention struct {
	t         *testing.T
	processes []*serverProcess
	lists     []api.ListDetail
	// slots holds the ids of the contested items. Slot i belongs to list i % listCount.
	slots [slotCount]atomic.Value
	// hostEdits paces the hosts: guests send to it once per callsPerHostEdit calls.
	hostEdits chan struct{}

	refusalCount atomic.Int64
	mutex        sync.Mutex
	acceptedIDs  []string
}

func TestContention_AcceptsNoReservationBeyondQuantity(t *testing.T) {
	setup := newSetupServer(t)
	require.NoError(t, setup.DB.Exec(auditSQL).Error)
	c := &contention{t: t, processes: startProcesses(t, setup, 2), hostEdits: make(chan struct{})}
	hosts := []*apptest.Client{setup.SignIn("Anna"), setup.SignIn("Ben")}
	c.createLists(hosts[0], hosts[1])
	guests := make([]*apptest.Client, guestWorkerCount*accountsPerWorker)
	for index := range guests {
		guests[index] = joinLists(setup.SignIn(fmt.Sprint("Guest", index)), c.lists...)
	}

	c.run(hosts, guests)

	var overbookedCount int64
	require.NoError(t, setup.DB.Table("reservation_audit").Where("reserved_qty > quantity").Count(&overbookedCount).Error)
	assert.Zero(t, overbookedCount)
	assert.ElementsMatch(t, c.acceptedIDs, readIDs(t, setup, "reservation_audit"))
	assert.Greater(t, len(c.acceptedIDs), 500, "too few reservations for a meaningful run")
	assert.Greater(t, c.refusalCount.Load(), int64(500), "too little contention for a meaningful run")
	t.Logf("%d reservations accepted, %d refused", len(c.acceptedIDs), c.refusalCount.Load())
}

func (c *contention) createLists(owner, cohost *apptest.Client) {
	for range listCount {
		list := owner.CreateList(nil)
		owner.AddCohost(list.ID, cohost)
		c.lists = append(c.lists, list)
	}
	for slot := range slotCount {
		c.slots[slot].Store(owner.CreateItem(c.lists[slot%listCount].ID, apptest.Object{"title": "Wine glass", "quantity": maxQuantity}).ID)
	}
}

func (c *contention) run(hosts, guests []*apptest.Client) {
	ctx, cancel := context.WithTimeout(c.t.Context(), contentionTimeout)
	defer cancel()
	var hostWorkers, guestWorkers sync.WaitGroup
	for index, host := range hosts {
		hostWorkers.Go(func() {
			random := rand.New(rand.NewPCG(1, uint64(index)))
			for range c.hostEdits {
				c.editAsHost(ctx, host, random)
			}
		})
	}
	for index := range guestWorkerCount {
		guestWorkers.Go(func() {
			random := rand.New(rand.NewPCG(2, uint64(index)))
			for _, guest := range guests[index*accountsPerWorker:][:accountsPerWorker] {
				c.runGuestAccount(ctx, guest, random)
			}
		})
	}
	guestWorkers.Wait()
	close(c.hostEdits)
	hostWorkers.Wait()
}

// runGuestAccount adds an item, reserves and releases, and deletes the account during its last reservation.
func (c *contention) runGuestAccount(ctx context.Context, guest *apptest.Client, random *rand.Rand) {
	c.addItem(ctx, guest, random.IntN(slotCount), random)

	heldID := ""
	for callIndex := 1; callIndex < callsPerAccount && !c.t.Failed(); callIndex++ {
		if heldID == "" {
			heldID = c.reserveItem(ctx, guest, random, http.StatusCreated, http.StatusConflict, http.StatusNotFound)
		} else {
			c.send(ctx, request{guest, http.MethodDelete, "/reservations/" + heldID, nil}, http.StatusNoContent, http.StatusNotFound)
			heldID = ""
		}
		if callIndex%callsPerHostEdit == 1 {
			c.hostEdits <- struct{}{}
		}
	}

	var deletion sync.WaitGroup
	deletion.Go(func() { c.send(ctx, request{guest, http.MethodDelete, "/me", nil}, http.StatusNoContent) })
	c.reserveItem(ctx, guest, random, http.StatusCreated, http.StatusConflict, http.StatusNotFound, http.StatusUnauthorized)
	deletion.Wait()
}

// reserveItem returns the id of the new reservation, or "" if it was refused.
func (c *contention) reserveItem(ctx context.Context, guest *apptest.Client, random *rand.Rand, expectedStatuses ...int) string {
	creation, reservationID := buildReservationRequest(guest, c.getItemID(random.IntN(slotCount)), 1+random.IntN(3))
	status := c.send(ctx, creation, expectedStatuses...)
	if status == http.StatusConflict {
		c.refusalCount.Add(1)
	}
	if status != http.StatusCreated {
		return ""
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.acceptedIDs = append(c.acceptedIDs, reservationID)
	return reservationID
}

func (c *contention) editAsHost(ctx context.Context, host *apptest.Client, random *rand.Rand) {
	slot := random.IntN(slotCount)
	itemPath := "/items/" + c.getItemID(slot)
	switch random.IntN(6) {
	case 0, 1:
		update := apptest.Object{"quantity": 1 + random.IntN(maxQuantity)}
		c.send(ctx, request{host, http.MethodPatch, itemPath, update}, http.StatusOK, http.StatusNotFound)
	case 2, 3:
		c.send(ctx, request{host, http.MethodDelete, itemPath, nil}, http.StatusNoContent, http.StatusNotFound)
		c.addItem(ctx, host, slot, random)
	case 4:
		update := apptest.Object{"eventDate": time.Now().AddDate(0, 1, random.IntN(30)).Format(time.DateOnly)}
		c.send(ctx, request{host, http.MethodPatch, "/lists/" + c.lists[slot%listCount].ID, update}, http.StatusOK)
	case 5:
		c.send(ctx, request{host, http.MethodPatch, "/me", apptest.Object{"remindersEnabled": random.IntN(2) == 0}}, http.StatusOK)
	}
}

func (c *contention) addItem(ctx context.Context, client *apptest.Client, slot int, random *rand.Rand) {
	creation, itemID := buildItemRequest(client, c.lists[slot%listCount].ID, 1+random.IntN(maxQuantity))
	c.send(ctx, creation, http.StatusCreated)
	c.slots[slot].Store(itemID)
}

func (c *contention) getItemID(slot int) string {
	return c.slots[slot].Load().(string)
}

// send calls a random process once. A deadlock would arrive as an unexpected 500.
func (c *contention) send(ctx context.Context, call request, expectedStatuses ...int) int {
	status, err := call.send(ctx, c.processes[rand.IntN(len(c.processes))])
	if assert.NoError(c.t, err) {
		assert.Contains(c.t, expectedStatuses, status, "%s %s", call.method, call.path)
	}
	return status
}
