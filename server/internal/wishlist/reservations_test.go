package wishlist_test

import (
	"net/http"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func TestCreateReservation_AdmitsOneOfFiftyConcurrentGuests(t *testing.T) {
	f := newFixture(t)
	instances := []*apptest.Server{f.Server, f.StartInstance()}
	guests := make([]*apptest.Client, 50)
	for index := range guests {
		guests[index] = f.addGuest("Guest" + strconv.Itoa(index)).WithServer(instances[index%len(instances)])
	}

	responses := apptest.SendConcurrently(len(guests), func(index int) *apptest.Response { return postReservation(guests[index], f.item, 1) })

	refusals := slices.DeleteFunc(responses, func(response *apptest.Response) bool { return response.Status == http.StatusCreated })
	require.Len(t, refusals, 49)
	for _, refusal := range refusals {
		assert.Equal(t, "Just taken by someone else.", refusal.RequireError(http.StatusConflict, api.ErrorCodeItemTaken).Message)
	}
}

func TestCreateReservation_ShowsOtherGuestsOnlyTheSum(t *testing.T) {
	f := newFixture(t)
	f.updateItem(object{"quantity": 3})
	f.addGuest("Otto").ReserveItem(f.item, 2)
	ownReservation := f.guest.ReserveItem(f.item, 1)

	item := f.getFirstItem(f.guest)

	assert.Equal(t, 3, item.ReservedQty)
	assert.True(t, item.IsTaken)
	assert.Equal(t, []api.ItemReservation{{ID: ownReservation.ID, Qty: 1}}, item.Reservations)
}

func TestCreateReservation_OfPartLeavesItemAvailable(t *testing.T) {
	f := newFixture(t)

	f.guest.ReserveItem(f.updateItem(object{"quantity": 3}), 2)

	assert.False(t, f.getFirstItem(f.guest).IsTaken)
}

func TestCreateReservation_RejectsQuantityAboveRemaining(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.updateItem(object{"quantity": 3}), 2)

	postReservation(f.addGuest("Otto"), f.item, 2).RequireError(http.StatusConflict, api.ErrorCodeItemTaken)
}

func TestCreateReservation_WorksAfterReveal(t *testing.T) {
	f := newFixture(t)
	f.revealList()

	postReservation(f.guest, f.item, 1).RequireStatus(http.StatusCreated)
}

func TestDeleteReservation_FreesItem(t *testing.T) {
	f := newFixture(t)
	reservation := f.guest.ReserveItem(f.item, 1)

	f.guest.Delete("/reservations/" + reservation.ID).RequireStatus(http.StatusNoContent)

	postReservation(f.addGuest("Otto"), f.item, 1).RequireStatus(http.StatusCreated)
}

func TestDeleteReservation_RefusesAnotherGuest(t *testing.T) {
	f := newFixture(t)
	reservation := f.guest.ReserveItem(f.item, 1)

	f.addGuest("Otto").Delete("/reservations/"+reservation.ID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUpdateReservation_StoresBoughtFlag(t *testing.T) {
	f := newFixture(t)
	path := "/reservations/" + f.guest.ReserveItem(f.item, 1).ID

	for _, isBought := range []bool{true, false} {
		reservation := apptest.Decode[api.Reservation](f.guest.Patch(path, object{"isBought": isBought}), http.StatusOK)

		assert.Equal(t, isBought, reservation.IsBought)
		assert.Equal(t, isBought, getMyReservations(f.guest)[0].IsBought)
	}
}

func TestUpdateReservation_IsInvisibleToHostAfterReveal(t *testing.T) {
	f := newFixture(t)
	reservation := f.guest.ReserveItem(f.item, 1)
	expected := f.revealList()
	socket := f.owner.OpenSocket()

	f.guest.Patch("/reservations/"+reservation.ID, object{"isBought": true}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, f.getList(f.owner))
	assert.Empty(t, socket.DrainEvents())
}

func TestGetMyReservations_DescribesItemAndList(t *testing.T) {
	f := newFixture(t)
	item := f.updateItem(object{"imageUrl": f.uploadImage(f.owner), "priceAmount": "12", "currency": "EUR", "sourceUrl": "shop.example/p"})
	reservation := f.guest.ReserveItem(item, 1)

	assert.Equal(t, []api.MyReservation{{
		ID: reservation.ID, Qty: 1, CreatedAt: apptest.StartTime,
		Item: api.ReservedItem{
			ID: item.ID, Title: "Teapot", ThumbnailURL: item.ThumbnailURL,
			PriceAmount: new("12.00"), Currency: new("EUR"), SourceURL: new("https://shop.example/p"),
		},
		List: api.ReservedItemList{
			ID: f.list.ID, Name: "Birthday 40", Occasion: "birthday", EventDate: f.list.EventDate,
			TimeZone: "Europe/Berlin", OwnerName: "Olivia",
		},
	}}, getMyReservations(f.guest))
}

func TestGetMyReservations_OrdersByEventDate(t *testing.T) {
	f := newFixture(t)
	sooner := newFixtureOn(t, f.Server, "2")
	sooner.updateList(object{"eventDate": "2030-03-10"})
	sooner.joinList(f.guest)
	f.guest.ReserveItem(f.item, 1)
	f.guest.ReserveItem(sooner.item, 1)

	listIDs := mapSlice(getMyReservations(f.guest), func(entry api.MyReservation) string { return entry.List.ID })

	assert.Equal(t, []string{sooner.list.ID, f.list.ID}, listIDs)
}
