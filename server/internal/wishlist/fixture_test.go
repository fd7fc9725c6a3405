package wishlist_test

import (
	"image/color"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

type object = apptest.Object

const (
	day = 24 * time.Hour
	// eventDate is 30 days after apptest.StartTime.
	eventDate = "2030-04-03"
)

// revealTime is the midnight after eventDate in Europe/Berlin.
var revealTime = time.Date(2030, time.April, 3, 22, 0, 0, 0, time.UTC)

// fixture is a server with one unrevealed list that has one item and one guest.
type fixture struct {
	*apptest.Server
	t        testing.TB
	owner    *apptest.Client
	guest    *apptest.Client
	list     api.ListDetail
	item     api.Item
	listPath string
	itemPath string
}

// newFixture also makes the test parallel.
func newFixture(t *testing.T) *fixture {
	t.Parallel()
	return newFixtureOn(t, apptest.NewServer(t, apptest.WithoutEventThrottle), "")
}

// newFixtureOn adds accounts and a list to server. nameSuffix tells them from those of other fixtures.
func newFixtureOn(t testing.TB, server *apptest.Server, nameSuffix string) *fixture {
	f := &fixture{Server: server, t: t, owner: server.SignIn("Olivia" + nameSuffix)}
	f.list = f.owner.CreateList(object{"eventDate": eventDate})
	f.listPath = "/lists/" + f.list.ID
	f.item = f.addItem(f.owner, object{"title": "Teapot"})
	f.itemPath = "/items/" + f.item.ID
	f.guest = f.addGuest("Greta" + nameSuffix)
	return f
}

func (f *fixture) addGuest(name string) *apptest.Client {
	guest := f.SignIn(name)
	f.joinList(guest)
	return guest
}

func (f *fixture) joinList(client *apptest.Client) api.ListDetail {
	return client.JoinList(f.getList(f.owner))
}

func (f *fixture) addCohost(name string) *apptest.Client {
	return f.owner.AddCohost(f.list.ID, f.SignIn(name))
}

func (f *fixture) createInvite() api.Invite {
	return f.owner.CreateInvite(f.list.ID)
}

func (f *fixture) addItem(client *apptest.Client, fields object) api.Item {
	return client.CreateItem(f.list.ID, fields)
}

func (f *fixture) updateItem(fields object) api.Item {
	return apptest.Decode[api.Item](f.owner.Patch(f.itemPath, fields), http.StatusOK)
}

func (f *fixture) updateList(fields object) api.ListDetail {
	return apptest.Decode[api.ListDetail](f.owner.Patch(f.listPath, fields), http.StatusOK)
}

func (f *fixture) revealList() api.ListDetail {
	return apptest.Decode[api.ListDetail](f.owner.Post(f.listPath+"/reveal", nil), http.StatusOK)
}

func (f *fixture) resetShareToken() {
	f.owner.Post(f.listPath+"/share-token", nil).RequireStatus(http.StatusOK)
}

func (f *fixture) getList(client *apptest.Client) api.ListDetail {
	return apptest.Decode[api.ListDetail](client.Get(f.listPath), http.StatusOK)
}

func (f *fixture) getFirstItem(client *apptest.Client) api.Item {
	items := f.getList(client).Items
	require.NotEmpty(f.t, items)
	return items[0]
}

func (f *fixture) getMemberPath(member *apptest.Client) string {
	return f.listPath + "/members/" + member.User.ID
}

// uploadImage uploads a new image and returns its URL.
func (f *fixture) uploadImage(uploader *apptest.Client) string {
	return uploader.UploadImage(apptest.EncodePNG(f.t, 8, 8, color.White)).ImageURL
}

func (f *fixture) executeSQL(statement string, arguments ...any) {
	require.NoError(f.t, f.DB.Exec(statement, arguments...).Error)
}

// insertItems appends itemCount items of addedBy with SQL, which is quicker than the API.
func (f *fixture) insertItems(addedBy *apptest.Client, itemCount int) {
	f.executeSQL(`
		INSERT INTO items (id, list_id, added_by, is_added_by_guest, title, quantity, position, created_at)
		SELECT gen_random_uuid(), ?, ?, ?, 'Item ' || n, 1, (SELECT max(position) FROM items WHERE list_id = ?) + n, ?
		FROM generate_series(1, ?::integer) n`,
		f.list.ID, addedBy.User.ID, addedBy != f.owner, f.list.ID, f.Clock.Now(), itemCount)
}

// insertGuests adds guestCount new accounts to the list with SQL.
func (f *fixture) insertGuests(guestCount int) {
	f.executeSQL(`
		WITH guests AS (
			INSERT INTO users (id, display_name, created_at)
			SELECT gen_random_uuid(), 'Guest ' || n, ? FROM generate_series(1, ?::integer) n RETURNING id, created_at
		)
		INSERT INTO memberships (list_id, user_id, role, joined_at) SELECT ?, id, 'guest', created_at FROM guests`,
		f.Clock.Now(), guestCount, f.list.ID)
}

func acceptInvite(client *apptest.Client, invite api.Invite) *apptest.Response {
	return client.Post("/invites/"+invite.Token+"/accept", nil)
}

func postReservation(guest *apptest.Client, item api.Item, qty int) *apptest.Response {
	return guest.Post("/items/"+item.ID+"/reservations", object{"qty": qty})
}

func getSummaries(client *apptest.Client) []api.ListSummary {
	return apptest.Decode[[]api.ListSummary](client.Get("/lists"), http.StatusOK)
}

func getMyReservations(client *apptest.Client) []api.MyReservation {
	return apptest.Decode[[]api.MyReservation](client.Get("/me/reservations"), http.StatusOK)
}

func getNotices(client *apptest.Client) []api.Notice {
	return apptest.Decode[[]api.Notice](client.Get("/me/notices"), http.StatusOK)
}

func getTitles(items []api.Item) []string {
	return mapSlice(items, func(item api.Item) string { return item.Title })
}

func mapSlice[From, To any](values []From, convert func(From) To) []To {
	results := make([]To, len(values))
	for index, value := range values {
		results[index] = convert(value)
	}
	return results
}
