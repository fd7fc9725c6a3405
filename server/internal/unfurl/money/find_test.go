package money_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/unfurl/money"
)

var expectedByText = map[string]string{
	"24,99 €":              "24.99 €",
	"24,99\u00a0€*":        "24.99 €",
	"$1,299.00":            "1299.00 $",
	"1.299,00 EUR":         "1299.00 EUR",
	"1.299 €":              "1299.00 €",
	"1\u202f299,5 zł":      "1299.50 zł",
	"1 299kr":              "1299.00 kr",
	"CHF 1’299.–":          "1299.00 CHF",
	"12,- €":               "12.00 €",
	"19€99":                "19.99 €",
	"₹1,23,456":            "123456.00 ₹",
	"$.75":                 "0.75 $",
	"KWD 12.500":           "12.50 KWD",
	"R$ 49,90":             "49.90 R$",
	"CAD $20":              "20.00 CAD",
	"$20 AUD":              "20.00 AUD",
	"3 issues for 14,85 €": "14.85 €",
	"Pack of 2 $19.99":     "19.99 $",
	"-20% 40 €":            "40.00 €",
	"19.99":                "19.99",
}

func formatMatch(match money.Match) string {
	return strings.TrimSpace(match.Amount.String() + " " + match.Symbol)
}

func TestParseText_ReadsNotation(t *testing.T) {
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			match, isValid := money.ParseText(text)

			require.True(t, isValid)
			assert.Equal(t, expected, formatMatch(match))
		})
	}
}

func TestParseText_RefusesTextWithoutValidPrice(t *testing.T) {
	for _, text := range []string{"", "Free", "40% off", "-5,00 €", "-$5", "0,00 €", "0.999 €", "1,299.999 €", "15.08.2017", "3 of 5", "12345678901 €"} {
		t.Run(text, func(t *testing.T) {
			_, isValid := money.ParseText(text)

			assert.False(t, isValid)
		})
	}
}

func TestFindPrices_ReadsBothEndsOfRange(t *testing.T) {
	matches := money.FindPrices("£10–£20")

	require.Len(t, matches, 2)
	assert.Equal(t, "20.00 £", formatMatch(matches[1]))
}

func TestFindPrices_IgnoresSymbolInsideWord(t *testing.T) {
	assert.Empty(t, money.FindPrices("5 kraft bags for AMATEUR 20"))
}

func TestParseMetadata_AcceptsTrailingZeros(t *testing.T) {
	match, isValid := money.ParseMetadata("67.8400")

	require.True(t, isValid)
	assert.Equal(t, "67.84", match.Amount.String())
}

func TestParseMetadata_RefusesThreeDecimals(t *testing.T) {
	_, isValid := money.ParseMetadata("1.299")

	assert.False(t, isValid)
}

func FuzzFindPrices_ReturnsValidAmountsInOrder(f *testing.F) {
	for text := range expectedByText {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		previousEnd := 0
		for _, match := range money.FindPrices(text) {
			assert.Regexp(t, `^\d{1,10}\.\d{2}$`, match.Amount.String())
			assert.LessOrEqual(t, previousEnd, match.Start)
			assert.Contains(t, text[match.Start:match.End], match.Symbol)
			previousEnd = match.End
		}
	})
}

func FuzzParseMetadata_ReadsItsOwnOutput(f *testing.F) {
	for text := range expectedByText {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		match, isValid := money.ParseMetadata(text)
		if !isValid {
			return
		}

		secondMatch, _ := money.ParseMetadata(match.Amount.String())

		assert.Equal(t, match.Amount, secondMatch.Amount)
	})
}
