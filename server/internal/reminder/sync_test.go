package reminder_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
)

func TestCreateList_SchedulesThreeRemindersForDate30DaysAhead(t *testing.T) {
	t.Parallel()

	f := newFixture(t)

	assert.Equal(t, []string{"d14 2030-03-20T08:00:00Z", "d3 2030-03-31T07:00:00Z", "reveal 2030-04-03T22:00:00Z"}, getSchedule(f.host))
}

func TestCreateList_SchedulesInTimeZoneOfList(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		date, timeZone   string
		expectedSchedule []string
	}{
		"summer time ends on the event day": {"2030-10-27", "Europe/Berlin",
			[]string{"d14 2030-10-13T07:00:00Z", "d3 2030-10-24T07:00:00Z", "reveal 2030-10-27T23:00:00Z"}},
		"summer time starts between d14 and d3": {"2030-03-20", "America/Los_Angeles",
			[]string{"d14 2030-03-06T17:00:00Z", "d3 2030-03-17T16:00:00Z", "reveal 2030-03-21T07:00:00Z"}},
		"midnight of the reveal is skipped": {"2030-09-07", "America/Santiago",
			[]string{"d14 2030-08-24T13:00:00Z", "d3 2030-09-04T13:00:00Z", "reveal 2030-09-08T04:00:00Z"}},
		"14 hours ahead of UTC": {"2030-04-03", "Pacific/Kiritimati",
			[]string{"d14 2030-03-19T19:00:00Z", "d3 2030-03-30T19:00:00Z", "reveal 2030-04-03T10:00:00Z"}},
		"offset with minutes, across the new year": {"2031-01-02", "Asia/Kathmandu",
			[]string{"d14 2030-12-19T03:15:00Z", "d3 2030-12-30T03:15:00Z", "reveal 2031-01-02T18:15:00Z"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			host := apptest.NewServer(t).SignIn("Anna")

			createDatedList(host, testCase.date, testCase.timeZone)

			assert.Equal(t, testCase.expectedSchedule, getSchedule(host))
		})
	}
}

func TestCreateList_SkipsRemindersInThePast(t *testing.T) {
	t.Parallel()
	host := apptest.NewServer(t).SignIn("Anna")

	createDatedList(host, "2030-03-10", "Europe/Berlin")

	assert.Equal(t, []api.ReminderKind{"d3", "reveal"}, getKinds(host))
}

func TestCreateList_SchedulesNothingWithoutDate(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)

	server.SignIn("Anna").Post("/lists", apptest.Object{"name": "Ideas", "occasion": "myself"}).RequireStatus(http.StatusCreated)

	assert.Zero(t, server.CountRows("reminders"))
}

func TestUpdateList_ReschedulesOnDateChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.updateList(apptest.Object{"eventDate": "2030-05-20"})

	assert.Equal(t, []string{"d14 2030-05-06T07:00:00Z", "d3 2030-05-17T07:00:00Z", "reveal 2030-05-20T22:00:00Z"}, getSchedule(f.host))
	assert.Equal(t, []string{"cancelled", "scheduled"}, f.readStates("d14"))
}

func TestUpdateList_ReplacesSentReminderOnDateChange(t *testing.T) {
	t.Parallel()
	f, recorder := newRecordingFixture(t)
	f.runJobsAt(d14At)

	f.updateList(apptest.Object{"eventDate": "2030-05-20"})

	replacement := getReminders(f.host)[0]
	assert.False(t, replacement.IsDue)
	assert.NotEqual(t, recorder.GetMessages()[0].ID, replacement.ID)
}

func TestUpdateList_CancelsRemindersWhenDateIsRemoved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.updateList(apptest.Object{"eventDate": nil})

	assert.Empty(t, getReminders(f.host))
	assert.Equal(t, []string{"cancelled"}, f.readStates("reveal"))
}

func TestUpdateList_KeepsRemindersOnOtherEdits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.Clock.Set(d14At)
	expectedReminders := getReminders(f.host)

	f.updateList(apptest.Object{"message": "Welcome"})

	assert.Equal(t, expectedReminders, getReminders(f.host))
}

func TestRevealList_CancelsOnlyRevealReminder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.host.Post("/lists/"+f.list.ID+"/reveal", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.ReminderKind{"d14", "d3"}, getKinds(f.host))
}

func TestAcceptInvite_SchedulesRemindersForCohost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	cohost := f.addCohost()

	assert.Equal(t, getSchedule(f.host), getSchedule(cohost))
}

func TestRemoveMember_DeletesRemindersOfCohostOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cohost := f.addCohost()

	f.host.Delete("/lists/" + f.list.ID + "/members/" + cohost.User.ID).RequireStatus(http.StatusNoContent)

	assert.Empty(t, getReminders(cohost))
	assert.Len(t, getReminders(f.host), 3)
}

func TestUpdateList_SchedulesNothingForGuests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guest := f.server.SignIn("Gina")
	guest.JoinList(f.list)

	f.updateList(apptest.Object{"eventDate": "2030-05-20"})

	assert.Empty(t, getReminders(guest))
}

func TestDeleteList_DeletesReminders(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.host.Delete("/lists/" + f.list.ID).RequireStatus(http.StatusNoContent)

	assert.Zero(t, f.server.CountRows("reminders"))
}

func TestUpdateMe_TurningRemindersOffCancelsOnlyOwn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cohost := f.addCohost()

	setRemindersEnabled(f.host, false)

	assert.Empty(t, getReminders(f.host))
	assert.Len(t, getReminders(cohost), 3)
}

func TestUpdateMe_TurningRemindersOnSchedulesFutureOnes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	setRemindersEnabled(f.host, false)
	f.server.Clock.Set(d14At.AddDate(0, 0, 1))

	setRemindersEnabled(f.host, true)

	assert.Equal(t, []api.ReminderKind{"d3", "reveal"}, getKinds(f.host))
}

func TestUpdateMe_AgreesWithConcurrentDateChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cohost := f.addCohost()

	for index := range 20 {
		setRemindersEnabled(cohost, false)
		date := apptest.StartTime.AddDate(0, 2, index).Format(time.DateOnly)

		var requests sync.WaitGroup
		requests.Go(func() {
			assert.Equal(t, http.StatusOK, cohost.Patch("/me", apptest.Object{"remindersEnabled": true}).Status)
		})
		requests.Go(func() {
			assert.Equal(t, http.StatusOK, f.host.Patch("/lists/"+f.list.ID, apptest.Object{"eventDate": date}).Status)
		})
		requests.Wait()

		require.Equal(t, getSchedule(f.host), getSchedule(cohost))
	}
}
