package reminder_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
)

func withAcknowledgeTimeout(timeout time.Duration) apptest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.LiveLimits.AcknowledgeTimeout = timeout
	}
}

// newSocketSenderFixture returns a fixture whose host has a push token, with the production sender.
func newSocketSenderFixture(t *testing.T, acknowledgeTimeout time.Duration) fixture {
	t.Helper()
	f := newFixture(t, apptest.WithoutEventThrottle, withAcknowledgeTimeout(acknowledgeTimeout))
	setPushToken(f.host, "phone")
	return f
}

const (
	// The long timeout never elapses in a passing test; the short one is for sends that must fail.
	longTimeout  = 20 * time.Second
	shortTimeout = 100 * time.Millisecond
)

func TestSocketSender_ReachesDeviceOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := newSocketSenderFixture(t, longTimeout)
	socket := f.host.WithServer(f.server.StartInstance()).OpenSocket()

	f.runJobsAt(d14At)

	expectedEvent := api.LiveEvent{Type: api.LiveEventTypeReminderDue, ListID: f.list.ID, Reminder: &getReminders(f.host)[0]}
	assert.Equal(t, []api.LiveEvent{expectedEvent}, socket.DrainEvents())
	assert.Equal(t, []string{"sent"}, f.readStates("d14"))
}

func TestSocketSender_SkipsDeviceWithoutPushToken(t *testing.T) {
	t.Parallel()
	f := newSocketSenderFixture(t, shortTimeout)
	socket := f.server.SignIn("Anna").OpenSocket()

	f.runJobsAt(d14At)

	assert.Empty(t, socket.DrainEvents())
}

func TestSocketSender_FailsWhileDeviceIsNotConnected(t *testing.T) {
	t.Parallel()
	f := newSocketSenderFixture(t, shortTimeout)

	f.runJobsAt(d14At)

	assert.Equal(t, []string{"scheduled"}, f.readStates("d14"))
}

func TestSocketSender_FailsWhenConnectedDeviceDoesNotRead(t *testing.T) {
	t.Parallel()
	f := newSocketSenderFixture(t, shortTimeout)
	conn, err := apptest.DialSocket(f.server.URL, f.host.Token)
	require.NoError(t, err)
	defer conn.Close()

	f.runJobsAt(d14At)

	assert.Equal(t, []string{"scheduled"}, f.readStates("d14"))
}

func TestOpenLiveSocket_EndsLongRetryDelay(t *testing.T) {
	t.Parallel()
	f := newSocketSenderFixture(t, shortTimeout)
	f.runJobsAt(d14At)
	f.runJobsAt(d14At.Add(time.Minute))

	socket := f.host.OpenSocket()
	f.server.RunJobs()

	assert.Equal(t, api.LiveEventTypeReminderDue, socket.WaitForEvent().Type)
}
