package wishlist_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func TestCreateList_MakesCallerOwnerWithShareLink(t *testing.T) {
	f := newFixture(t)

	list := f.guest.CreateList(object{"name": "  Wedding ", "mood": "Garden", "message": "Welcome"})

	assert.Equal(t, api.ListDetail{
		ID: list.ID, Name: "Wedding", Occasion: "birthday", Mood: "Garden", Message: "Welcome",
		TimeZone: "Europe/Berlin", Role: api.RoleOwner, OwnerID: &f.guest.User.ID, OwnerName: "Greta",
		CreatedAt: apptest.StartTime, UpdatedAt: apptest.StartTime, Items: []api.Item{},
		ShareToken: list.ShareToken, ShareURL: new(apptest.PublicURL + "/l/" + *list.ShareToken),
	}, list)
	assert.Len(t, *list.ShareToken, 21)
}

func TestCreateList_CountsLengthsInCodePoints(t *testing.T) {
	f := newFixture(t)
	name := strings.Repeat("🎁", 80)

	assert.Equal(t, name, f.owner.CreateList(object{"name": name}).Name)
}

func TestCreateList_RejectsInvalidDateOrZone(t *testing.T) {
	f := newFixture(t)

	for _, fields := range []object{
		{"timeZone": "Mars/Olympus"}, {"timeZone": "Local"}, {"timeZone": "localtime"}, {"timeZone": ""},
		{"timeZone": "Europe//Berlin"}, {"timeZone": "./UTC"}, {"timeZone": "Factory"},
		{"eventDate": "1899-12-31"}, {"eventDate": "9999-12-31"}, {"eventDate": "2030-02-30"},
	} {
		f.owner.Post("/lists", apptest.BuildListCreation(fields)).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestCreateList_FromSourceCopiesUnreservedQuantities(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)
	f.guest.ReserveItem(f.addItem(f.owner, object{"title": "Glasses", "quantity": 6}), 2)
	f.addItem(f.guest, object{"title": "Candle"})
	archived := f.addItem(f.owner, object{"title": "Archived"})
	f.owner.Patch("/items/"+archived.ID, object{"isArchived": true}).RequireStatus(http.StatusOK)
	f.revealList()

	items := f.owner.CreateList(object{"sourceListId": f.list.ID}).Items

	require.Equal(t, []string{"Glasses", "Candle"}, getTitles(items))
	assert.Equal(t, 4, items[0].Quantity)
	assert.Zero(t, items[0].ReservedQty)
	assert.True(t, items[1].IsAddedByMe)
}

func TestCreateList_RefusesUnrevealedSource(t *testing.T) {
	f := newFixture(t)

	f.owner.Post("/lists", apptest.BuildListCreation(object{"sourceListId": f.list.ID})).
		RequireError(http.StatusConflict, api.ErrorCodeNotRevealed)

	assert.Len(t, getSummaries(f.owner), 1)
}

func TestCreateList_RefusesSourceThatCallerDoesNotHost(t *testing.T) {
	f := newFixture(t)
	f.revealList()

	f.guest.Post("/lists", apptest.BuildListCreation(object{"sourceListId": f.list.ID})).
		RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestGetList_GivesGuestNoTokenAndNoOtherIdentity(t *testing.T) {
	f := newFixture(t)
	otherGuest := f.addGuest("Otto")
	f.addItem(otherGuest, object{"title": "Candle"})
	reservation := otherGuest.ReserveItem(f.item, 1)
	f.revealList()

	response := f.guest.Get(f.listPath)

	response.RequireStatus(http.StatusOK)
	for _, secret := range []string{*f.list.ShareToken, f.owner.User.ID, otherGuest.User.ID, "Otto", "@", reservation.ID} {
		assert.NotContains(t, string(response.Body), secret)
	}
}

func TestGetLists_OrdersUpcomingThenPastThenUndated(t *testing.T) {
	f := newFixture(t)
	for _, fields := range []object{
		{"name": "older undated"},
		{"name": "last year", "eventDate": "2029-03-04"},
		{"name": "newer undated"},
		{"name": "yesterday", "eventDate": "2030-03-03"},
		{"name": "today", "eventDate": "2030-03-04"},
		{"name": "over in Kiritimati", "eventDate": "2030-03-04", "timeZone": "Pacific/Kiritimati"},
	} {
		f.Clock.Advance(time.Second)
		f.owner.CreateList(fields)
	}

	names := mapSlice(getSummaries(f.owner), func(list api.ListSummary) string { return list.Name })

	assert.Equal(t, []string{"today", "Birthday 40", "over in Kiritimati", "yesterday", "last year", "newer undated", "older undated"}, names)
}

func TestGetLists_CountsUnarchivedItemsCohostsAndOwnReservedItems(t *testing.T) {
	f := newFixture(t)
	f.addCohost("Carla")
	glasses := f.addItem(f.owner, object{"title": "Glasses", "quantity": 6})
	f.guest.ReserveItem(glasses, 1)
	f.guest.ReserveItem(glasses, 1)
	f.addGuest("Otto").ReserveItem(f.item, 1)
	f.updateItem(object{"isArchived": true})

	summary := getSummaries(f.guest)[0]

	assert.Equal(t, 1, summary.ItemCount)
	assert.Equal(t, 1, summary.CohostCount)
	assert.Equal(t, 1, summary.MyReservationCount)
}

func TestGetLists_ReturnsFirstFourThumbnails(t *testing.T) {
	f := newFixture(t)
	var thumbnailURLs []string
	for range 5 {
		item := f.addItem(f.owner, object{"title": "Print", "imageUrl": f.uploadImage(f.owner)})
		thumbnailURLs = append(thumbnailURLs, *item.ThumbnailURL)
	}

	assert.Equal(t, thumbnailURLs[:4], getSummaries(f.guest)[0].ThumbnailUrls)
}

func TestUpdateList_ChangesOnlyGivenFields(t *testing.T) {
	f := newFixture(t)
	expected := f.updateList(object{"mood": "Garden", "message": "Welcome"})
	f.Clock.Advance(time.Hour)

	list := f.updateList(object{"name": "Party", "mood": ""})

	expected.Name, expected.Mood, expected.UpdatedAt = "Party", "", f.Clock.Now()
	assert.Equal(t, expected, list)
}

func TestDeleteList_DeletesEverythingLinkedToIt(t *testing.T) {
	f := newFixture(t)
	f.createInvite()
	f.guest.ReserveItem(f.item, 1)
	f.updateItem(object{"title": "Kettle", "imageUrl": f.uploadImage(f.owner)})

	f.owner.Delete(f.listPath).RequireStatus(http.StatusNoContent)

	for _, table := range []string{"wish_lists", "memberships", "cohost_invites", "items", "reservations", "notices", "reminders", "images"} {
		assert.Zero(t, f.CountRows(table), table)
	}
	assert.Zero(t, f.CountImageFiles())
}

func TestCreateList_WithIDOfDeletedListShowsNoneOfItsItems(t *testing.T) {
	f := newFixture(t)
	f.getList(f.owner)
	f.owner.Delete(f.listPath).RequireStatus(http.StatusNoContent)
	f.guest.CreateList(object{"id": f.list.ID})

	f.addItem(f.guest, object{"title": "Candle"})

	assert.Equal(t, []string{"Candle"}, getTitles(f.getList(f.guest).Items))
}

// GET has its own JSON encoder; the other routes that return a list use the generated one.
func TestGetList_EncodesLikeOtherRoutes(t *testing.T) {
	f := newFixture(t)
	f.Clock.Advance(1234567 * time.Microsecond)
	f.addItem(f.guest, object{"title": "<b>\"Grüße\"\\ 🎁\u2028&\x01</b>", "note": "a\nb", "priceAmount": "1", "isReservedByMe": true})
	expected := f.owner.Post(f.listPath+"/reveal", nil)

	assert.Equal(t, strings.TrimSpace(string(expected.Body)), string(f.owner.Get(f.listPath).Body))
}
