package live_test

import (
	"testing"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

// fixture is a list with one item, its host and one guest, on a server without the event throttle.
type fixture struct {
	server *apptest.Server
	host   *apptest.Client
	guest  *apptest.Client
	list   api.ListDetail
	item   api.Item
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	return createFixture(apptest.NewServer(t, apptest.WithoutEventThrottle))
}

func createFixture(server *apptest.Server) fixture {
	f := fixture{server: server, host: server.SignIn("Anna")}
	f.list = f.host.CreateList(apptest.Object{"eventDate": "2030-04-03"})
	f.item = f.addItem()
	f.guest = f.addGuest("Gina")
	return f
}

func (f fixture) addItem() api.Item {
	return f.host.CreateItem(f.list.ID, apptest.Object{"title": "Wine glass", "quantity": 99})
}

func (f fixture) addGuest(name string) *apptest.Client {
	guest := f.server.SignIn(name)
	guest.JoinList(f.list)
	return guest
}

// buildEvents returns one event of the fixture's list for each of eventTypes.
func (f fixture) buildEvents(eventTypes ...api.LiveEventType) []api.LiveEvent {
	events := make([]api.LiveEvent, len(eventTypes))
	for index, eventType := range eventTypes {
		events[index] = api.LiveEvent{Type: eventType, ListID: f.list.ID}
	}
	return events
}
