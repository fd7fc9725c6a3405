package reminder

import (
	"fmt"
	"time"

	"wishbow/server/api"
)

var germanWeekdays = [...]string{"Sonntag", "Montag", "Dienstag", "Mittwoch", "Donnerstag", "Freitag", "Samstag"}

var germanMonths = [...]string{
	"Januar", "Februar", "März", "April", "Mai", "Juni",
	"Juli", "August", "September", "Oktober", "November", "Dezember",
}

// formatText returns the text of a reminder. It names the event date instead of counting days,
// so it stays true when it is shown late.
func formatText(language api.Language, kind api.ReminderKind, listName string, eventDate time.Time) (title, body string) {
	if language == api.LanguageDe {
		return formatGermanText(kind, listName, eventDate)
	}
	return formatEnglishText(kind, listName, eventDate)
}

func formatEnglishText(kind api.ReminderKind, listName string, eventDate time.Time) (title, body string) {
	date := eventDate.Format("Monday, 2 January")
	switch kind {
	case api.ReminderKindD14:
		return fmt.Sprintf("“%s” is coming up", listName),
			fmt.Sprintf("It’s on %s. Add your wishes and share the list.", date)
	case api.ReminderKindD3:
		return fmt.Sprintf("“%s” is almost here", listName),
			fmt.Sprintf("It’s on %s. Take one more look at your list.", date)
	default:
		return "See who reserved what",
			fmt.Sprintf("The reservations for “%s” are now visible.", listName)
	}
}

func formatGermanText(kind api.ReminderKind, listName string, eventDate time.Time) (title, body string) {
	date := fmt.Sprintf("%s, %d. %s", germanWeekdays[eventDate.Weekday()], eventDate.Day(), germanMonths[eventDate.Month()-1])
	switch kind {
	case api.ReminderKindD14:
		return fmt.Sprintf("„%s“ rückt näher", listName),
			fmt.Sprintf("Am %s, ist es so weit. Trag deine Wünsche ein und teile die Liste.", date)
	case api.ReminderKindD3:
		return fmt.Sprintf("„%s“ steht vor der Tür", listName),
			fmt.Sprintf("Am %s, ist es so weit. Wirf noch einen Blick auf deine Liste.", date)
	default:
		return "Sieh nach, wer was reserviert hat",
			fmt.Sprintf("Die Reservierungen für „%s“ sind jetzt sichtbar.", listName)
	}
}
