package wishlist_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
)

// Each user owns one list, co-hosts the next and has reserved on the others, so every account
// deletion locks all the lists while the other users write to them.
func TestLockOrder_AccountDeletionsAndWritesDoNotDeadlock(t *testing.T) {
	const roundCount, userCount = 3, 4
	t.Parallel()
	server := apptest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) { settings.DatabaseMaxConnections = 10 })

	for range roundCount {
		fixtures := make([]*fixture, userCount)
		for index := range fixtures {
			fixtures[index] = newFixtureOn(t, server, generateNameSuffix())
			fixtures[index].updateItem(object{"quantity": 99})
		}
		var requests []func() *apptest.Response
		for index, own := range fixtures {
			user, cohosted := own.owner, fixtures[(index+1)%userCount]
			acceptInvite(user, cohosted.createInvite()).RequireStatus(http.StatusOK)
			for offset := 2; offset < userCount; offset++ {
				joined := fixtures[(index+offset)%userCount]
				joined.joinList(user)
				user.ReserveItem(joined.item, 1)
				joined.guest.ReserveItem(joined.addItem(user, object{"title": "Candle"}), 1)
				requests = append(requests, func() *apptest.Response { return postReservation(user, joined.item, 1) })
			}
			requests = append(requests,
				func() *apptest.Response { return user.Patch(cohosted.itemPath, object{"title": "Kettle"}) },
				func() *apptest.Response { return user.Patch(cohosted.listPath, object{"eventDate": "2030-06-01"}) },
				func() *apptest.Response { return user.Post(cohosted.itemPath+"/copies", object{"listId": own.list.ID}) },
				func() *apptest.Response { return user.Patch("/me", object{"remindersEnabled": false}) },
				func() *apptest.Response { return user.Delete("/me") },
				func() *apptest.Response { return own.guest.Delete("/me") },
			)
		}

		for _, response := range apptest.SendConcurrently(len(requests), func(index int) *apptest.Response { return requests[index]() }) {
			require.Less(t, response.Status, http.StatusInternalServerError, "%s", response.Body)
		}
	}
	assert.Zero(t, server.CountRows("users"))
}
