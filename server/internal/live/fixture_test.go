package live_test

import (
	"net/http"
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
	creation := apptest.Object{"name": "Wedding", "occasion": "wedding", "eventDate": "2030-04-03"}
	f.list = apptest.Decode[api.ListDetail](f.host.Post("/lists", creation), http.StatusCreated)
	f.item = f.addItem()
	f.guest = f.addGuest("Gina")
	return f
}

func (f fixture) addItem() api.Item {
	creation := apptest.Object{"title": "Wine glass", "quantity": 99}
	return apptest.Decode[api.Item](f.host.Post("/lists/"+f.list.ID+"/items", creation), http.StatusCreated)
}

func (f fixture) addGuest(name string) *apptest.Client {
	guest := f.server.SignIn(name)
	guest.Get("/join/" + *f.list.ShareToken).RequireStatus(http.StatusOK)
	return guest
}

func (f fixture) makeCohost(client *apptest.Client) *apptest.Client {
	invite := apptest.Decode[api.Invite](f.host.Post("/lists/"+f.list.ID+"/invites", apptest.Object{}), http.StatusCreated)
	client.Post("/invites/"+invite.Token+"/accept", nil).RequireStatus(http.StatusOK)
	return client
}

func (f fixture) reserveItem(guest *apptest.Client) api.Reservation {
	return apptest.Decode[api.Reservation](guest.Post("/items/"+f.item.ID+"/reservations", apptest.Object{"qty": 1}), http.StatusCreated)
}

// buildEvents returns one event of the fixture's list for each of eventTypes.
func (f fixture) buildEvents(eventTypes ...api.LiveEventType) []api.LiveEvent {
	events := make([]api.LiveEvent, len(eventTypes))
	for index, eventType := range eventTypes {
		events[index] = api.LiveEvent{Type: eventType, ListID: f.list.ID}
	}
	return events
}
