package wishlist_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func TestRevealAt_IsFirstInstantOfNextDayInListZone(t *testing.T) {
	f := newFixture(t)

	for _, testCase := range []struct{ name, timeZone, eventDate, expectedRevealAt string }{
		{"winter", "Europe/Berlin", "2030-01-10", "2030-01-10T23:00:00Z"},
		{"day of 23 hours", "Europe/Berlin", "2030-03-31", "2030-03-31T22:00:00Z"},
		{"day of 25 hours", "Europe/Berlin", "2030-10-27", "2030-10-27T23:00:00Z"},
		{"skipped midnight west of UTC", "America/Sao_Paulo", "2018-11-03", "2018-11-04T03:00:00Z"},
		{"skipped midnight east of UTC", "Asia/Beirut", "2023-03-25", "2023-03-25T22:00:00Z"},
		{"repeated midnight west of UTC", "America/Havana", "2023-11-04", "2023-11-05T04:00:00Z"},
		{"repeated midnight east of UTC", "Asia/Amman", "2021-10-28", "2021-10-28T21:00:00Z"},
		{"repeated last hour", "America/Sao_Paulo", "2019-02-16", "2019-02-17T03:00:00Z"},
		{"skipped day", "Pacific/Apia", "2011-12-29", "2011-12-30T10:00:00Z"},
		{"offset of 45 minutes", "Asia/Kathmandu", "2030-06-01", "2030-06-01T18:15:00Z"},
		{"greatest offset", "Pacific/Kiritimati", "2030-12-31", "2030-12-31T10:00:00Z"},
		{"least offset", "Etc/GMT+12", "2032-02-28", "2032-02-29T12:00:00Z"},
	} {
		list := f.owner.CreateList(object{"eventDate": testCase.eventDate, "timeZone": testCase.timeZone})

		assert.Equal(t, testCase.expectedRevealAt, list.RevealAt.Format(time.RFC3339), testCase.name)
		assert.Equal(t, testCase.eventDate, list.EventDate.String(), testCase.name)
	}
}

func TestGetList_HidesReservationsFromHostUntilRevealTime(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)

	f.Clock.Set(revealTime.Add(-time.Microsecond))

	assert.Equal(t, f.item, f.getFirstItem(f.owner))
}

func TestGetList_ShowsHostWhoReservedFromRevealTime(t *testing.T) {
	f := newFixture(t)
	reservation := f.guest.ReserveItem(f.item, 1)

	f.Clock.Set(revealTime)

	item := f.getFirstItem(f.owner)
	assert.True(t, item.IsTaken)
	assert.Equal(t, []api.ItemReservation{
		{ID: reservation.ID, Qty: 1, GuestID: &f.guest.User.ID, GuestName: new("Greta"), IsThanked: new(false)},
	}, item.Reservations)
}

func TestRevealList_ShowsReservationsAtOnce(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)

	list := f.revealList()

	assert.True(t, list.IsRevealed)
	assert.Equal(t, new(apptest.StartTime), list.RevealAt)
	assert.Equal(t, 1, list.Items[0].ReservedQty)
}

func TestRevealList_KeepsEarlierRevealTime(t *testing.T) {
	f := newFixture(t)
	f.Clock.Set(revealTime.Add(day))

	assert.Equal(t, &revealTime, f.revealList().RevealAt)
}

func TestUpdateList_NewDateHidesRevealedListAgain(t *testing.T) {
	f := newFixture(t)
	f.guest.ReserveItem(f.item, 1)
	f.revealList()

	list := f.updateList(object{"eventDate": "2030-05-01", "timeZone": "Asia/Tokyo"})

	assert.Equal(t, "2030-05-01T15:00:00Z", list.RevealAt.Format(time.RFC3339))
	assert.Equal(t, []api.Item{f.item}, list.Items)
}

func TestUpdateList_RemovingDateClearsRevealTime(t *testing.T) {
	f := newFixture(t)

	list := f.updateList(object{"eventDate": nil})

	assert.Nil(t, list.EventDate)
	assert.Nil(t, list.RevealAt)
}

func TestUpdateList_SameDateKeepsRevealTimeAndZone(t *testing.T) {
	f := newFixture(t)
	expected := f.revealList()

	assert.Equal(t, expected, f.updateList(object{"eventDate": eventDate, "timeZone": "Asia/Tokyo"}))
}

func TestUpdateList_NullDateKeepsUndatedListRevealed(t *testing.T) {
	f := newFixture(t)
	f.updateList(object{"eventDate": nil})
	f.revealList()

	assert.True(t, f.updateList(object{"eventDate": nil}).IsRevealed)
}

func TestSetThanked_MarksReservationsAndIgnoresReleasedOnes(t *testing.T) {
	f := newFixture(t)
	reservation := f.guest.ReserveItem(f.item, 1)
	f.revealList()

	f.owner.Put(f.listPath+"/thanks", object{"reservationIds": []string{reservation.ID, uuid.NewString()}, "isThanked": true}).
		RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(true), f.getFirstItem(f.owner).Reservations[0].IsThanked)
	assert.Nil(t, f.getFirstItem(f.guest).Reservations[0].IsThanked)
}

func TestSetThanked_LeavesReservationsOfOtherListsAlone(t *testing.T) {
	f := newFixture(t)
	reservation := f.guest.ReserveItem(f.item, 1)
	pastList := f.guest.CreateList(object{"eventDate": "2029-01-01"})

	f.guest.Put("/lists/"+pastList.ID+"/thanks", object{"reservationIds": []string{reservation.ID}, "isThanked": true}).
		RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(false), f.revealList().Items[0].Reservations[0].IsThanked)
}

func TestSetThanked_IsRefusedBeforeReveal(t *testing.T) {
	f := newFixture(t)
	reservation := f.guest.ReserveItem(f.item, 1)

	f.owner.Put(f.listPath+"/thanks", object{"reservationIds": []string{reservation.ID}, "isThanked": true}).
		RequireError(http.StatusConflict, api.ErrorCodeNotRevealed)
}
