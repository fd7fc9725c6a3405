package wishlist_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func TestCreateItem_StoresFieldsAndAppends(t *testing.T) {
	f := newFixture(t)
	imageURL := f.uploadImage(f.owner)

	item := f.addItem(f.owner, object{
		"title": "Glasses", "note": "Green", "quantity": 6, "isTopWish": true, "imageUrl": imageURL,
		"priceAmount": "9999999999.5", "currency": "EUR", "sourceUrl": "Look: https://shop.example/p?size=m&utm_source=app",
	})

	assert.Equal(t, api.Item{
		ID: item.ID, ListID: f.list.ID, Title: "Glasses", Note: "Green", Quantity: 6, Position: 1, IsTopWish: true,
		ImageURL: &imageURL, ThumbnailURL: new(strings.Replace(imageURL, ".jpg", "-grid.jpg", 1)),
		PriceAmount: new("9999999999.50"), Currency: new("EUR"), SourceURL: new("https://shop.example/p?size=m"),
		CreatedAt: apptest.StartTime, AddedBy: &f.owner.User.ID, IsAddedByMe: true, Reservations: []api.ItemReservation{},
	}, item)
}

func TestCreateItem_ShowsHostWhichGuestAddedIt(t *testing.T) {
	f := newFixture(t)
	f.addItem(f.guest, object{"title": "Candle"})

	item := f.getList(f.owner).Items[1]

	assert.Equal(t, &f.guest.User.ID, item.AddedBy)
	assert.Equal(t, new("Greta"), item.AddedByGuestName)
	assert.False(t, item.IsAddedByMe)
}

func TestCreateItem_ReservesWholeQuantityForGivingGuest(t *testing.T) {
	f := newFixture(t)

	item := f.addItem(f.guest, object{"title": "Candle", "quantity": 2, "isReservedByMe": true})

	assert.True(t, item.IsTaken)
	require.Len(t, item.Reservations, 1)
	assert.Equal(t, 2, item.Reservations[0].Qty)
}

func TestCreateItem_RefusesFlagOfOtherRole(t *testing.T) {
	f := newFixture(t)

	for client, flag := range map[*apptest.Client]string{f.owner: "isReservedByMe", f.guest: "isTopWish"} {
		client.Post(f.listPath+"/items", object{"title": "Candle", flag: true}).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestCreateItem_RejectsLinkThatIsNotWeb(t *testing.T) {
	f := newFixture(t)

	f.owner.Post(f.listPath+"/items", object{"title": "Candle", "sourceUrl": "ftp://shop.example/p"}).
		RequireError(http.StatusBadRequest, api.ErrorCodeNotWebLink)
}

func TestCreateItem_RejectsImageOfAnotherServer(t *testing.T) {
	f := newFixture(t)

	f.owner.Post(f.listPath+"/items", object{"title": "Candle", "imageUrl": "https://shop.example/p.jpg"}).
		RequireError(http.StatusBadRequest, api.ErrorCodeImageNotFound)
}

func TestUpdateItem_ChangesGivenFieldsAndClearsNullOnes(t *testing.T) {
	f := newFixture(t)
	expected := f.updateItem(object{"note": "Blue", "priceAmount": "12", "currency": "EUR", "sourceUrl": "shop.example/p", "isTopWish": true})

	item := f.updateItem(object{"note": "", "sourceUrl": nil, "isTopWish": false})

	expected.Note, expected.SourceURL, expected.IsTopWish = "", nil, false
	assert.Equal(t, expected, item)
}

func TestUpdateItem_LoweringQuantityKeepsReservations(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.updateItem(object{"quantity": 3}), 3)

	f.updateItem(object{"quantity": 1})

	assert.Equal(t, 3, f.getFirstItem(f.guest).ReservedQty)
}

func TestUpdateItem_DeletesRemovedImage(t *testing.T) {
	f := newFixture(t)
	f.updateItem(object{"imageUrl": f.uploadImage(f.owner)})

	f.updateItem(object{"imageUrl": nil})

	assert.Zero(t, f.CountImageFiles())
}

func TestArchivedItem_IsVisibleOnlyToHostsAndGuestsWhoReservedIt(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)

	f.updateItem(object{"isArchived": true})

	assert.True(t, f.getFirstItem(f.owner).IsArchived)
	assert.Len(t, f.getFirstItem(f.guest).Reservations, 1)
	assert.Empty(t, f.getList(f.addGuest("Otto")).Items)
}

func TestArchivedItem_TakesNoNewReservation(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.updateItem(object{"quantity": 3}), 1)

	f.updateItem(object{"isArchived": true})

	postReservation(f.guest, f.item, 1).RequireError(http.StatusConflict, api.ErrorCodeItemTaken)
	postReservation(f.addGuest("Otto"), f.item, 1).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestArchivedItem_CanBeReservedOnceRestored(t *testing.T) {
	f := newFixture(t)
	f.updateItem(object{"isArchived": true})

	f.updateItem(object{"isArchived": false})

	postReservation(f.guest, f.item, 1).RequireStatus(http.StatusCreated)
}

func TestDeleteItem_ByHostDeletesReservationsAndImage(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.updateItem(object{"imageUrl": f.uploadImage(f.owner)}), 1)

	f.owner.Delete(f.itemPath).RequireStatus(http.StatusNoContent)

	assert.Empty(t, getMyReservations(f.guest))
	assert.Zero(t, f.CountImageFiles())
}

func TestDeleteItem_ByGuestDeletesOwnUnreservedItem(t *testing.T) {
	f := newFixture(t)
	item := f.addItem(f.guest, object{"title": "Candle"})

	f.guest.Delete("/items/" + item.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Teapot"}, getTitles(f.getList(f.owner).Items))
}

func TestDeleteItem_ByGuestIsRefusedOnceReserved(t *testing.T) {
	f := newFixture(t)
	item := f.addItem(f.guest, object{"title": "Candle", "quantity": 2})
	f.addGuest("Otto").ReserveItem(item, 1)

	f.guest.Delete("/items/"+item.ID).RequireError(http.StatusConflict, api.ErrorCodeItemReserved)
}

func TestMoveItem_PlacesItemAfterPredecessor(t *testing.T) {
	f := newFixture(t)
	ids := map[string]string{}
	for _, title := range []string{"A", "B", "deleted", "C", "D"} {
		ids[title] = f.addItem(f.owner, object{"title": title}).ID
	}
	f.owner.Delete(f.itemPath).RequireStatus(http.StatusNoContent)
	f.owner.Delete("/items/" + ids["deleted"]).RequireStatus(http.StatusNoContent)

	for _, move := range []struct {
		title         string
		body          object
		expectedOrder string
	}{
		{"A", object{"afterItemId": ids["C"]}, "BCAD"},
		{"D", object{"afterItemId": ids["B"]}, "BDCA"},
		{"C", object{}, "CBDA"},
		{"C", object{}, "CBDA"},
		{"D", object{"afterItemId": ids["D"]}, "CBDA"},
		{"D", object{"afterItemId": ids["B"]}, "CBDA"},
		{"C", object{"afterItemId": ids["A"]}, "BDAC"},
	} {
		f.owner.Put("/items/"+ids[move.title]+"/position", move.body).RequireStatus(http.StatusNoContent)

		require.Equal(t, move.expectedOrder, strings.Join(getTitles(f.getList(f.guest).Items), ""))
	}
}

func TestMoveItem_RejectsPredecessorOnAnotherList(t *testing.T) {
	f := newFixture(t)
	other := newFixtureOn(t, f.Server, "2")

	f.owner.Put(f.itemPath+"/position", object{"afterItemId": other.item.ID}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCopyItem_CopiesDetailsButNotReservationsOrTopWish(t *testing.T) {
	f := newFixture(t)
	expected := f.updateItem(object{
		"imageUrl": f.uploadImage(f.owner), "priceAmount": "12", "currency": "EUR", "sourceUrl": "shop.example/p",
		"note": "Blue", "quantity": 2, "isTopWish": true,
	})
	f.guest.ReserveItem(f.item, 1)
	target := f.guest.CreateList(object{"eventDate": "2029-01-01"})

	item := apptest.Decode[api.Item](f.guest.Post(f.itemPath+"/copies", object{"listId": target.ID}), http.StatusCreated)

	expected.ID, expected.ListID, expected.AddedBy, expected.IsTopWish = item.ID, target.ID, &f.guest.User.ID, false
	assert.Equal(t, expected, item)
}

func TestCopyItem_KeepsImageWhenOriginalIsDeleted(t *testing.T) {
	f := newFixture(t)
	f.updateItem(object{"imageUrl": f.uploadImage(f.owner)})
	f.guest.Post(f.itemPath+"/copies", object{"listId": f.guest.CreateList(nil).ID}).RequireStatus(http.StatusCreated)

	f.owner.Delete(f.itemPath).RequireStatus(http.StatusNoContent)

	assert.Positive(t, f.CountImageFiles())
}

func TestCopyItem_RefusesTargetThatCallerDoesNotHost(t *testing.T) {
	f := newFixture(t)

	f.guest.Post(f.itemPath+"/copies", object{"listId": f.list.ID}).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestCopyItem_RefusesItemHiddenFromGuest(t *testing.T) {
	f := newFixture(t)
	f.updateItem(object{"isArchived": true})

	f.guest.Post(f.itemPath+"/copies", object{"listId": f.guest.CreateList(nil).ID}).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
