package reminder_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/app"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/config"
	"wishbow/server/internal/live"
	"wishbow/server/internal/reminder"
	"wishbow/server/internal/reminder/remindertest"
)

// eventDate is 30 days after apptest.StartTime. Berlin changes to summer time on the day of d3.
const eventDate = "2030-04-03"

var (
	d14At      = time.Date(2030, time.March, 20, 8, 0, 0, 0, time.UTC)
	d3At       = time.Date(2030, time.March, 31, 7, 0, 0, 0, time.UTC)
	eventStart = time.Date(2030, time.April, 2, 22, 0, 0, 0, time.UTC)
	revealAt   = time.Date(2030, time.April, 3, 22, 0, 0, 0, time.UTC)
)

// fixture is a server with one host and their list on eventDate.
type fixture struct {
	t      *testing.T
	server *apptest.Server
	host   *apptest.Client
	list   api.ListDetail
}

func newFixture(t *testing.T, options ...apptest.Option) fixture {
	t.Helper()
	server := apptest.NewServer(t, options...)
	host := server.SignIn("Anna")
	return fixture{t: t, server: server, host: host, list: createDatedList(host, eventDate, "Europe/Berlin")}
}

// newRecordingFixture returns a fixture whose host has a push token and whose sends are recorded.
func newRecordingFixture(t *testing.T) (fixture, *remindertest.Recorder) {
	t.Helper()
	recorder := remindertest.NewRecorder(nil)
	f := newFixture(t, withSender(recorder))
	setPushToken(f.host, "phone")
	return f, recorder
}

func withSender(sender reminder.Sender) apptest.Option {
	return func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.NewReminderSender = func(*live.Hub) reminder.Sender { return sender }
	}
}

func (f fixture) updateList(update apptest.Object) {
	f.host.Patch("/lists/"+f.list.ID, update).RequireStatus(http.StatusOK)
}

func (f fixture) runJobsAt(now time.Time) {
	f.server.Clock.Set(now)
	f.server.RunJobs()
}

// readStates returns the states of all rows of kind, by send time.
func (f fixture) readStates(kind api.ReminderKind) []string {
	f.t.Helper()
	var states []string
	require.NoError(f.t, f.server.DB.Table("reminders").Where("kind = ?", kind).Order("send_at, state").Pluck("state", &states).Error)
	return states
}

func (f fixture) addCohost() *apptest.Client {
	return f.host.AddCohost(f.list.ID, f.server.SignIn("Ben"))
}

func createDatedList(host *apptest.Client, date, timeZone string) api.ListDetail {
	return host.CreateList(apptest.Object{"eventDate": date, "timeZone": timeZone})
}

func setPushToken(client *apptest.Client, pushToken string) {
	client.Put("/me/push-token", apptest.Object{"pushToken": pushToken}).RequireStatus(http.StatusNoContent)
}

func setRemindersEnabled(client *apptest.Client, isEnabled bool) {
	client.Patch("/me", apptest.Object{"remindersEnabled": isEnabled}).RequireStatus(http.StatusOK)
}

func getReminders(client *apptest.Client) []api.Reminder {
	return apptest.Decode[[]api.Reminder](client.Get("/me/reminders"), http.StatusOK)
}

// getSchedule returns the client's reminders as "kind sendAt" strings.
func getSchedule(client *apptest.Client) []string {
	var schedule []string
	for _, entry := range getReminders(client) {
		schedule = append(schedule, string(entry.Kind)+" "+entry.SendAt.Format(time.RFC3339))
	}
	return schedule
}

func getKinds(client *apptest.Client) []api.ReminderKind {
	var kinds []api.ReminderKind
	for _, entry := range getReminders(client) {
		kinds = append(kinds, entry.Kind)
	}
	return kinds
}
