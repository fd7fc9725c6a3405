//go:build unix

package faulttest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/apptest"
)

func TestServerKill_LosesAndDuplicatesNoWriteUnderLoad(t *testing.T) {
	setup := newSetupServer(t)
	process := startProcesses(t, setup, 1)[0]
	load := startWriteLoad(t, setup, process)

	for range 5 {
		load.waitForProgress()
		process.killAndRestart()
	}
	load.waitForProgress()
	load.stop()

	load.assertStoredExactly(setup)
}

// pauseCommitSQL makes the COMMIT of a new reservation wait for advisory lock 1.
const pauseCommitSQL = `
	CREATE FUNCTION pause_commit() RETURNS trigger LANGUAGE plpgsql AS $$
	BEGIN
		PERFORM pg_advisory_xact_lock(1);
		RETURN NULL;
	END $$;
	CREATE CONSTRAINT TRIGGER pause_commit AFTER INSERT ON reservations
		INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION pause_commit()`

func TestServerKill_RetryAfterUnansweredCommitReturnsSameReservation(t *testing.T) {
	setup := newSetupServer(t)
	process := startProcesses(t, setup, 1)[0]
	host := setup.SignIn("Anna")
	list := host.CreateList(nil)
	item := host.CreateItem(list.ID, apptest.Object{"title": "Teapot"})
	creation, reservationID := buildReservationRequest(joinLists(setup.SignIn("Gina"), list), item.ID, 1)
	require.NoError(t, setup.DB.Exec(pauseCommitSQL).Error)
	lockHolder := setup.DB.Begin()
	defer lockHolder.Rollback()
	require.NoError(t, lockHolder.Exec("SELECT pg_advisory_xact_lock(1)").Error)

	firstResult := make(chan error, 1)
	go func() {
		_, err := creation.send(t.Context(), process)
		firstResult <- err
	}()
	require.Eventually(t, func() bool {
		return setup.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'").RowsAffected == 1
	}, waitTimeout, pollInterval)
	process.killAndRestart()
	require.Error(t, <-firstResult)
	require.NoError(t, lockHolder.Commit().Error)
	require.Eventually(t, func() bool { return setup.DB.Exec("SELECT FROM reservations").RowsAffected == 1 }, waitTimeout, pollInterval)

	status, err := creation.send(t.Context(), process)

	require.NoError(t, err)
	assert.Equal(t, http.StatusCreated, status)
	assert.Equal(t, []string{reservationID}, readIDs(t, setup, "reservations"))
}
