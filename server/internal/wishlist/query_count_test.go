package wishlist_test

import (
	"net/http"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wishbow/server/internal/apptest"
)

// countStatements counts the SQL statements that server runs from now on.
func countStatements(t testing.TB, server *apptest.Server) *atomic.Int64 {
	var statementCount atomic.Int64
	increment := func(*gorm.DB) { statementCount.Add(1) }
	callbacks := server.DB.Callback()
	for _, register := range []func(string, func(*gorm.DB)) error{
		callbacks.Create().Register, callbacks.Query().Register, callbacks.Update().Register,
		callbacks.Delete().Register, callbacks.Row().Register, callbacks.Raw().Register,
	} {
		require.NoError(t, register("count_statements", increment))
	}
	return &statementCount
}

// growList adds itemCount items, and a reservation of fixture.guest for every third item.
func (f *fixture) growList(itemCount int) {
	f.insertItems(f.owner, itemCount)
	f.executeSQL(`
		INSERT INTO reservations (id, item_id, list_id, user_id, qty, created_at)
		SELECT gen_random_uuid(), id, list_id, ?, 1, created_at FROM items WHERE list_id = ? AND position % 3 = 1`,
		f.guest.User.ID, f.list.ID)
}

// getPermittedRoles returns those of owner and guest for whom the request of row succeeds.
func (row accessRow) getPermittedRoles() []string {
	return slices.DeleteFunc([]string{"owner", "guest"}, func(role string) bool {
		return row.expected[slices.Index(accessRoles[:], role)] >= http.StatusBadRequest
	})
}

func TestQueryCount_DoesNotDependOnListSize(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	statementCount := countStatements(t, server)
	countStatementsOfRequest := func(row accessRow, role string, itemCount int) int64 {
		scenario := newAccessScenario(t, server, role)
		scenario.growList(itemCount)
		statementCount.Store(0)
		require.Less(t, row.send(scenario).Status, http.StatusBadRequest)
		return statementCount.Load()
	}

	for operationID, row := range accessTable {
		if isPublic := row.expected[len(accessRoles)-1] != http.StatusUnauthorized; isPublic {
			continue
		}
		for _, role := range row.getPermittedRoles() {
			smallListCount := countStatementsOfRequest(row, role, 3)

			require.Positive(t, smallListCount)
			assert.Equal(t, smallListCount, countStatementsOfRequest(row, role, 60), "%s as %s", operationID, role)
		}
	}
}
