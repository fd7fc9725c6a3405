package reminder

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wishbow/server/api"
)

func TestFormatText_NamesListAndDateInUserLanguage(t *testing.T) {
	eventDate := time.Date(2027, time.March, 6, 0, 0, 0, 0, time.UTC)
	testCases := []struct {
		language      api.Language
		kind          api.ReminderKind
		expectedTitle string
		expectedBody  string
	}{
		{"en", "d14", "“Mia 40” is coming up", "It’s on Saturday, 6 March. Add your wishes and share the list."},
		{"en", "d3", "“Mia 40” is almost here", "It’s on Saturday, 6 March. Take one more look at your list."},
		{"en", "reveal", "See who reserved what", "The reservations for “Mia 40” are now visible."},
		{"de", "d14", "„Mia 40“ rückt näher", "Am Samstag, 6. März, ist es so weit. Trag deine Wünsche ein und teile die Liste."},
		{"de", "d3", "„Mia 40“ steht vor der Tür", "Am Samstag, 6. März, ist es so weit. Wirf noch einen Blick auf deine Liste."},
		{"de", "reveal", "Sieh nach, wer was reserviert hat", "Die Reservierungen für „Mia 40“ sind jetzt sichtbar."},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.language)+"_"+string(testCase.kind), func(t *testing.T) {
			title, body := formatText(testCase.language, testCase.kind, "Mia 40", eventDate)

			assert.Equal(t, testCase.expectedTitle, title)
			assert.Equal(t, testCase.expectedBody, body)
		})
	}
}
