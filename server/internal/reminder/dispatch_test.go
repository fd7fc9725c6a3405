package reminder_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/api"
	"wishbow/server/internal/apptest"
	"wishbow/server/internal/reminder"
	"wishbow/server/internal/reminder/remindertest"
)

type senderFunc func(message reminder.Message) error

func (send senderFunc) Send(_ context.Context, message reminder.Message) error { return send(message) }

func getSentTokens(recorder *remindertest.Recorder) []string {
	var tokens []string
	for _, message := range recorder.GetMessages() {
		tokens = append(tokens, message.Token)
	}
	return tokens
}

func TestSendDue_SendsNothingBeforeSendTime(t *testing.T) {
	t.Parallel()
	f, recorder := newRecordingFixture(t)

	f.runJobsAt(d14At.Add(-time.Second))

	assert.Empty(t, recorder.GetMessages())
}

func TestSendDue_SendsTokenTextAndIDs(t *testing.T) {
	t.Parallel()
	f, recorder := newRecordingFixture(t)

	f.runJobsAt(d14At)

	require.Equal(t, []string{"phone"}, getSentTokens(recorder))
	assert.Equal(t, api.Reminder{
		ID:     getReminders(f.host)[0].ID,
		ListID: f.list.ID,
		Kind:   api.ReminderKindD14,
		SendAt: d14At,
		IsDue:  true,
		Title:  "“Birthday 40” is coming up",
		Body:   "It’s on Wednesday, 3 April. Add your wishes and share the list.",
	}, recorder.GetMessages()[0].Reminder)
}

func TestSendDue_DoesNotRepeatSentReminder(t *testing.T) {
	t.Parallel()
	f, recorder := newRecordingFixture(t)
	f.runJobsAt(d14At)

	f.runJobsAt(d14At.AddDate(0, 0, 1))

	assert.Len(t, recorder.GetMessages(), 1)
}

func TestSendDue_RetriesFailedSendAfterDelay(t *testing.T) {
	t.Parallel()
	f, recorder := newRecordingFixture(t)
	recorder.SetFailing(true)
	f.runJobsAt(d14At)
	recorder.SetFailing(false)

	f.runJobsAt(d14At.Add(59 * time.Second))
	assert.Equal(t, []string{"scheduled"}, f.readStates("d14"))
	f.runJobsAt(d14At.Add(time.Minute))
	assert.Equal(t, []string{"sent"}, f.readStates("d14"))
}

func TestSendDue_CatchesUpAfterDowntime(t *testing.T) {
	t.Parallel()
	f, recorder := newRecordingFixture(t)

	f.runJobsAt(d14At.AddDate(0, 0, 5))

	assert.Len(t, recorder.GetMessages(), 1)
}

func TestSendDue_CancelsRemindersThatExpiredDuringDowntime(t *testing.T) {
	t.Parallel()
	f, recorder := newRecordingFixture(t)

	f.runJobsAt(revealAt)

	require.Len(t, recorder.GetMessages(), 1)
	assert.Equal(t, "See who reserved what", recorder.GetMessages()[0].Title)
	assert.Equal(t, []string{"cancelled"}, f.readStates("d14"))
	assert.Equal(t, []string{"cancelled"}, f.readStates("d3"))
}

func TestSendDue_SendsOnceUserRegistersPushToken(t *testing.T) {
	t.Parallel()
	recorder := remindertest.NewRecorder(nil)
	f := newFixture(t, withSender(recorder))
	f.runJobsAt(d14At)

	setPushToken(f.host, "phone")
	f.runJobsAt(d14At.Add(time.Minute))

	assert.Equal(t, []string{"phone"}, getSentTokens(recorder))
}

func TestSendDue_SkipsSignedOutDevice(t *testing.T) {
	t.Parallel()
	f, recorder := newRecordingFixture(t)
	f.host.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	f.runJobsAt(d14At)

	assert.Empty(t, recorder.GetMessages())
}

func TestSendDue_RetriesOnlyDeviceThatFailed(t *testing.T) {
	t.Parallel()
	recorder := remindertest.NewRecorder(senderFunc(func(message reminder.Message) error {
		if message.Token == "tablet" {
			return errors.New("unreachable")
		}
		return nil
	}))
	f := newFixture(t, withSender(recorder))
	setPushToken(f.host, "phone")
	setPushToken(f.server.SignIn("Anna"), "tablet")

	f.runJobsAt(d14At)
	f.runJobsAt(d14At.Add(time.Minute))

	assert.ElementsMatch(t, []string{"phone", "tablet", "tablet"}, getSentTokens(recorder))
}

func TestSendDue_KeepsReminderCancelledDuringSend(t *testing.T) {
	t.Parallel()
	var f fixture
	f = newFixture(t, withSender(senderFunc(func(reminder.Message) error {
		assert.Equal(t, http.StatusOK, f.host.Patch("/lists/"+f.list.ID, apptest.Object{"eventDate": nil}).Status)
		return nil
	})))
	setPushToken(f.host, "phone")

	f.runJobsAt(d14At)

	assert.Equal(t, []string{"cancelled"}, f.readStates("d14"))
}

func TestSendDue_TakesOverClaimOfStalledInstanceAfterOneMinute(t *testing.T) {
	t.Parallel()
	sendStarted, releaseSend := make(chan struct{}), make(chan struct{})
	f := newFixture(t, withSender(senderFunc(func(reminder.Message) error {
		close(sendStarted)
		<-releaseSend
		return errors.New("unreachable")
	})))
	setPushToken(f.host, "phone")
	recorder := remindertest.NewRecorder(nil)
	secondInstance := f.server.StartInstance(withSender(recorder))
	f.server.Clock.Set(d14At)
	var stalledJob sync.WaitGroup
	stalledJob.Go(func() { assert.NoError(t, f.server.Services.Reminders.SendDue(t.Context())) })
	<-sendStarted

	secondInstance.RunJobs()
	assert.Empty(t, recorder.GetMessages())
	f.server.Clock.Advance(time.Minute)
	secondInstance.RunJobs()
	close(releaseSend)
	stalledJob.Wait()

	assert.Len(t, recorder.GetMessages(), 1)
	assert.Equal(t, []string{"sent"}, f.readStates("d14"))
}

func TestSendDue_TwoInstancesSendEachReminderOnce(t *testing.T) {
	t.Parallel()
	const hostCount, listsPerHost = 2, 125
	recorder := remindertest.NewRecorder(nil)
	server := apptest.NewServer(t, withSender(recorder))
	for index := range hostCount {
		host := server.SignIn(fmt.Sprint("Host", index))
		setPushToken(host, host.User.ID)
		for range listsPerHost {
			createDatedList(host, eventDate, "Europe/Berlin")
		}
	}
	instances := []*apptest.Server{server, server.StartInstance()}
	server.Clock.Set(d14At)

	var jobs sync.WaitGroup
	for _, instance := range instances {
		jobs.Go(func() { assert.NoError(t, instance.Services.Reminders.SendDue(t.Context())) })
	}
	jobs.Wait()

	sentIDs := make(map[string]bool)
	for _, message := range recorder.GetMessages() {
		sentIDs[message.ID] = true
	}
	assert.Len(t, sentIDs, hostCount*listsPerHost)
	assert.Len(t, recorder.GetMessages(), hostCount*listsPerHost)
}

func TestScheduler_SendsOverdueReminderAtStartup(t *testing.T) {
	t.Parallel()
	f, recorder := newRecordingFixture(t)
	f.server.Clock.Set(d14At.AddDate(0, 0, 1))
	ctx, stopServer := context.WithCancel(t.Context())
	var serving sync.WaitGroup
	defer serving.Wait()
	defer stopServer()

	serving.Go(func() { assert.NoError(t, f.server.ListenAndServe(ctx, "127.0.0.1:0")) })

	assert.Eventually(t, func() bool { return len(recorder.GetMessages()) == 1 }, longTimeout, 10*time.Millisecond)
}
