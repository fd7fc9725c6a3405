package wishlist_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/apptest"
)

// writesByName holds one write of each kind that changes what a guest or a host reads from a list.
var writesByName = map[string]func(s accessScenario) *apptest.Response{
	"create item":  sendTo("POST", "{list}/items", object{"title": "Candle"}),
	"update item":  sendTo("PATCH", "{item}", object{"title": "Kettle"}),
	"archive item": sendTo("PATCH", "{item}", object{"isArchived": true}),
	"delete item":  sendTo("DELETE", "{item}", nil),
	"update list":  sendTo("PATCH", "{list}", object{"message": "Welcome"}),
	"hide list":    sendTo("PATCH", "{list}", object{"eventDate": "2030-06-01"}),
	"reset link":   sendTo("POST", "{list}/share-token", nil),
	"delete list":  sendTo("DELETE", "{list}", nil),
	"rename owner": sendTo("PATCH", "/me", object{"displayName": "Kim"}),
	"thank":        accessTable["SetThanked"].send,
	"move item": func(s accessScenario) *apptest.Response {
		return s.owner.Put("/items/"+s.getList(s.owner).Items[1].ID+"/position", object{})
	},
	"copy item": func(s accessScenario) *apptest.Response {
		return s.owner.Post(s.itemPath+"/copies", object{"listId": s.list.ID})
	},
	"reserve":       func(s accessScenario) *apptest.Response { return postReservation(s.guest, s.item, 1) },
	"release":       func(s accessScenario) *apptest.Response { return s.guest.Delete("/reservations/" + s.reservationID) },
	"leave":         func(s accessScenario) *apptest.Response { return s.guest.Delete(s.getMemberPath(s.guest)) },
	"accept invite": func(s accessScenario) *apptest.Response { return s.guest.Post(s.invitePath+"/accept", nil) },
	"rename guest":  func(s accessScenario) *apptest.Response { return s.guest.Patch("/me", object{"displayName": "Kim"}) },
	"delete guest":  func(s accessScenario) *apptest.Response { return s.guest.Delete("/me") },
}

func TestGetList_IsNotStaleAfterWriteOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	warmInstance := server.StartInstance()
	readList := func(s accessScenario, instance *apptest.Server) []string {
		return mapSlice([]*apptest.Client{s.owner, s.guest}, func(client *apptest.Client) string {
			return string(client.WithServer(instance).Get(s.listPath).Body)
		})
	}
	scenarios, readsAfterWrite := map[string]accessScenario{}, map[string][]string{}

	for name, write := range writesByName {
		scenario := newAccessScenario(t, server, "owner")
		scenario.addItem(scenario.guest, object{"title": "From a guest"})
		readsBeforeWrite := readList(scenario, warmInstance)

		require.Less(t, write(scenario).Status, http.StatusBadRequest, name)

		scenarios[name], readsAfterWrite[name] = scenario, readList(scenario, warmInstance)
		assert.NotEqual(t, readsBeforeWrite, readsAfterWrite[name], name)
	}

	// An instance that starts now has cached nothing, so it answers from the tables.
	coldInstance := server.StartInstance()
	for name, scenario := range scenarios {
		assert.Equal(t, readList(scenario, coldInstance), readsAfterWrite[name], name)
	}
}
