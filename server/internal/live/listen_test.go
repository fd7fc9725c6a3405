package live_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/apptest"
	"wishbow/server/internal/live"
)

func terminateListenConnection(t *testing.T, server *apptest.Server) {
	t.Helper()
	result := server.DB.Exec(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'listen %'`)
	require.NoError(t, result.Error)
	require.EqualValues(t, 1, result.RowsAffected)
}

func TestListener_ClosesSocketsAfterReconnecting(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.guest.OpenSocket()

	terminateListenConnection(t, f.server)

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}

func TestListener_DeliversAgainAfterReconnecting(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.guest.OpenSocket()
	terminateListenConnection(t, f.server)
	socket.WaitForClose()
	socket = f.guest.OpenSocket()

	f.addItem()

	assert.Equal(t, f.buildEvents("list_changed"), socket.DrainEvents())
}

func TestDelivery_ClosesSocketsWhenRecipientsCannotBeRead(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.guest.OpenSocket()

	require.NoError(t, f.server.DB.Exec("ALTER TABLE memberships RENAME TO unavailable_memberships").Error)
	require.NoError(t, live.PublishListChanged(f.server.DB, f.list.ID))

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}
