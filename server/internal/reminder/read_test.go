package reminder_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func TestGetReminders_ReturnsEmptyArrayWithoutReminders(t *testing.T) {
	t.Parallel()

	response := apptest.NewServer(t).SignIn("Anna").Get("/me/reminders")

	assert.JSONEq(t, "[]", string(response.Body))
}

func TestGetReminders_KeepsDueReminderOfUserWithoutPushToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.runJobsAt(d3At.Add(-time.Second))

	first := getReminders(f.host)[0]
	assert.Equal(t, api.ReminderKindD14, first.Kind)
	assert.True(t, first.IsDue)
}

func TestGetReminders_KeepsSentReminderForOtherDevices(t *testing.T) {
	t.Parallel()
	f, _ := newRecordingFixture(t)

	f.runJobsAt(d14At)

	require.Equal(t, []string{"sent"}, f.readStates("d14"))
	assert.Equal(t, []api.ReminderKind{"d14", "d3", "reveal"}, getKinds(f.host))
}

func TestGetReminders_OmitsExpiredReminders(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedKindsByTime := map[time.Time][]api.ReminderKind{
		d3At:                         {"d3", "reveal"},
		eventStart.Add(-time.Second): {"d3", "reveal"},
		eventStart:                   {"reveal"},
		revealAt.AddDate(0, 0, 6):    {"reveal"},
		revealAt.AddDate(0, 0, 7):    nil,
	}

	for now, expectedKinds := range expectedKindsByTime {
		f.server.Clock.Set(now)
		assert.Equal(t, expectedKinds, getKinds(f.host), "at %s", now)
	}
}

func TestGetReminders_ReturnsSoonest50UpcomingBesidesDueOnes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 20 {
		createDatedList(f.host, "2030-06-01", "Europe/Berlin")
	}
	f.server.Clock.Set(d14At)

	kinds := getKinds(f.host)

	assert.Len(t, kinds, 51)
	assert.Equal(t, []api.ReminderKind{"d14", "d3", "reveal"}, kinds[:3])
}

func TestGetReminders_UsesCurrentLanguageAndListName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.host.Patch("/me", apptest.Object{"language": "de"}).RequireStatus(http.StatusOK)
	f.updateList(apptest.Object{"name": "Annas Fest"})

	first := getReminders(f.host)[0]

	assert.Equal(t, "„Annas Fest“ rückt näher", first.Title)
	assert.Contains(t, first.Body, "Mittwoch, 3. April")
}

func TestDeleteExpired_DeletesRows30DaysAfterExpiry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.runJobsAt(eventStart.AddDate(0, 0, 30))

	assert.Empty(t, f.readStates("d14"))
	assert.Len(t, f.readStates("d3"), 1)
}
