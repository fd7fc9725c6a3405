package wishlist_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

// createCall is a create request with a client-generated id, and a second user who may also send it.
type createCall struct {
	creator, otherUser *apptest.Client
	path               string
	body               object
}

var createCallsByTable = map[string]func(f *fixture, id string) createCall{
	"wish_lists": func(f *fixture, id string) createCall {
		return createCall{f.owner, f.guest, "/lists", apptest.BuildListCreation(object{"id": id})}
	},
	"cohost_invites": func(f *fixture, id string) createCall {
		return createCall{f.owner, f.addCohost("Carla"), f.listPath + "/invites", object{"id": id}}
	},
	"items": func(f *fixture, id string) createCall {
		return createCall{f.guest, f.addGuest("Otto"), f.listPath + "/items", object{"id": id, "title": "Candle", "isReservedByMe": true}}
	},
	"items AS copies": func(f *fixture, id string) createCall {
		return createCall{f.owner, f.addCohost("Carla"), f.itemPath + "/copies", object{"id": id, "listId": f.list.ID}}
	},
	"reservations": func(f *fixture, id string) createCall {
		f.updateItem(object{"quantity": 2})
		return createCall{f.guest, f.addGuest("Otto"), f.itemPath + "/reservations", object{"id": id, "qty": 1}}
	},
}

func TestCreate_RepeatedConcurrentlyMakesOneRow(t *testing.T) {
	for table, buildCall := range createCallsByTable {
		t.Run(table, func(t *testing.T) {
			f := newFixture(t)
			call := buildCall(f, strings.ToUpper(uuid.NewString()))
			initialRowCount := f.CountRows(table)

			responses := apptest.SendConcurrently(8, func(int) *apptest.Response { return call.creator.Post(call.path, call.body) })

			for _, response := range responses {
				response.RequireStatus(http.StatusCreated)
				assert.Equal(t, string(responses[0].Body), string(response.Body))
			}
			assert.Equal(t, initialRowCount+1, f.CountRows(table))
		})
	}
}

func TestCreate_WithIDOfAnotherUserConflicts(t *testing.T) {
	for table, buildCall := range createCallsByTable {
		t.Run(table, func(t *testing.T) {
			f := newFixture(t)
			call := buildCall(f, uuid.NewString())
			call.creator.Post(call.path, call.body).RequireStatus(http.StatusCreated)

			call.otherUser.Post(call.path, call.body).RequireError(http.StatusConflict, api.ErrorCodeIDConflict)
		})
	}
}

func TestCreateItem_RepeatedByGuestTurnedCohostGivesHostView(t *testing.T) {
	f := newFixture(t)
	creation := object{"id": uuid.NewString(), "title": "Candle", "quantity": 2}
	f.addGuest("Otto").ReserveItem(f.addItem(f.guest, creation), 2)
	acceptInvite(f.guest, f.createInvite()).RequireStatus(http.StatusOK)

	item := f.addItem(f.guest, creation)

	assert.Zero(t, item.ReservedQty)
	assert.False(t, item.IsTaken)
}
