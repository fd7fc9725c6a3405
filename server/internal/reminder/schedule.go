// Package reminder schedules the reminders of a list's hosts and sends them when they are due.
package reminder

import (
	"fmt"
	"time"

	"wishbow/server/api"
)

const (
	// sendHour is the local hour of the d14 and d3 reminders.
	sendHour = 9
	// revealReminderLifetime is how long the reveal reminder stays relevant.
	revealReminderLifetime = 7 * 24 * time.Hour
)

// scheduleEntry is the period during which one kind of reminder is due.
type scheduleEntry struct {
	Kind      api.ReminderKind
	SendAt    time.Time
	ExpiresAt time.Time
}

// computeSchedule returns the reminders of a dated list, past ones included.
// Only the calendar date of eventDate is read.
func computeSchedule(eventDate time.Time, timeZone string, revealAt time.Time) ([]scheduleEntry, error) {
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", timeZone, err)
	}
	year, month, day := eventDate.Date()
	d14At := time.Date(year, month, day-14, sendHour, 0, 0, 0, location)
	d3At := time.Date(year, month, day-3, sendHour, 0, 0, 0, location)
	eventStart := time.Date(year, month, day, 0, 0, 0, 0, location)

	schedule := []scheduleEntry{
		{Kind: api.ReminderKindD14, SendAt: d14At, ExpiresAt: d3At},
		{Kind: api.ReminderKindD3, SendAt: d3At, ExpiresAt: eventStart},
	}
	// A revealAt on or before the event date comes from "Reveal now", which has no reminder.
	if revealAt.In(location).Format(time.DateOnly) > eventDate.Format(time.DateOnly) {
		schedule = append(schedule, scheduleEntry{
			Kind:      api.ReminderKindReveal,
			SendAt:    revealAt,
			ExpiresAt: revealAt.Add(revealReminderLifetime),
		})
	}
	return schedule, nil
}
