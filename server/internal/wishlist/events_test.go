package wishlist_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func TestWrites_SendLiveEventsToOwnerAndGuestBeforeReveal(t *testing.T) {
	const (
		none                = api.LiveEventType("")
		listChanged         = api.LiveEventTypeListChanged
		reservationsChanged = api.LiveEventTypeReservationsChanged
		accessLost          = api.LiveEventTypeAccessLost
	)
	t.Parallel()
	server := apptest.NewServer(t, apptest.WithoutEventThrottle)

	for name, expectedTypes := range map[string][2]api.LiveEventType{
		"create item":   {listChanged, listChanged},
		"copy item":     {listChanged, listChanged},
		"update item":   {listChanged, listChanged},
		"move item":     {listChanged, listChanged},
		"delete item":   {listChanged, listChanged},
		"update list":   {listChanged, listChanged},
		"accept invite": {listChanged, listChanged},
		"reserve":       {none, reservationsChanged},
		"release":       {none, reservationsChanged},
		"leave":         {none, accessLost},
		"reset link":    {listChanged, accessLost},
		"delete list":   {accessLost, accessLost},
	} {
		scenario := newAccessScenario(t, server, "owner")
		scenario.updateList(object{"eventDate": nil})
		scenario.addItem(scenario.owner, object{"title": "Glasses"})
		sockets := []*apptest.Socket{scenario.owner.OpenSocket(), scenario.guest.OpenSocket()}

		require.Less(t, writesByName[name](scenario).Status, http.StatusBadRequest, name)

		for index, expectedType := range expectedTypes {
			expectedEvents := []api.LiveEvent{}
			if expectedType != none {
				expectedEvents = append(expectedEvents, api.LiveEvent{Type: expectedType, ListID: scenario.list.ID})
			}
			assert.Equal(t, expectedEvents, sockets[index].DrainEvents(), "%s, socket %d", name, index)
		}
	}
}

// After a link reset, only a reservation still ties the account to the list.
func TestDeleteMe_OfFormerGuestWithReservationSendsHostNoEvent(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)
	f.resetShareToken()
	socket := f.owner.OpenSocket()

	f.guest.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Empty(t, socket.DrainEvents())
}
