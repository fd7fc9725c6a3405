package weblink_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wishbow/server/internal/weblink"
)

var linkCases = []struct{ name, text, expected string }{
	{"plain link", "https://shop.example/p/1", "https://shop.example/p/1"},
	{"shared text", "Look at this https://shop.example/p/1 !", "https://shop.example/p/1"},
	{"title on the line above", "Kettle | Shop.example\nhttps://shop.example/p/1\n", "https://shop.example/p/1"},
	{"first of two links", "https://a.example/1 or https://b.example/2", "https://a.example/1"},
	{"end of a sentence", "I like https://shop.example/p/1.", "https://shop.example/p/1"},
	{"in parentheses", "Kettle (https://shop.example/p/1).", "https://shop.example/p/1"},
	{"parentheses in the path", "https://shop.example/kettle_(red)", "https://shop.example/kettle_(red)"},
	{"German quotation marks", "„https://shop.example/p/1“", "https://shop.example/p/1"},
	{"CJK punctuation", "见https://shop.example/p/1。谢谢", "https://shop.example/p/1"},
	{"invisible characters", "\u200ehttps://shop.example/p/1\u200b\u00a0", "https://shop.example/p/1"},
	{"capitalised by the keyboard", "Https://Shop.example/P/1", "https://shop.example/P/1"},
	{"http with a port", "http://localhost:8083/p/1", "http://localhost:8083/p/1"},
	{"bare link", "shop.example/x", "https://shop.example/x"},
	{"bare link in text", "Look at shop.example/x, please", "https://shop.example/x"},
	{"bare domain", " shop.example ", "https://shop.example"},
	{"www domain in text", "From www.shop.example please", "https://www.shop.example"},
	{"non-ASCII link", "bücher.example/größe", "https://bücher.example/größe"},
	{"percent sign in the path", "https://shop.example/100%-cotton%20top", "https://shop.example/100%25-cotton%20top"},
	{"credentials", "https://anna:secret@shop.example/p", "https://shop.example/p"},
	{"utm parameter", "https://shop.example/p?size=m&utm_source=x", "https://shop.example/p?size=m"},
	{"only click ids", "https://shop.example/p?gclid=1&FBCLID=2", "https://shop.example/p"},
	{"parameter order and encoding", "https://shop.example/p?z=a+b&utm_id=1&a=%2F", "https://shop.example/p?z=a+b&a=%2F"},
	{"variant in the fragment", "https://shop.example/p?utm_id=1#/2-size-m", "https://shop.example/p#/2-size-m"},
}

func TestExtract_ReturnsTheLink(t *testing.T) {
	for _, testCase := range linkCases {
		t.Run(testCase.name, func(t *testing.T) {
			link, err := weblink.Extract(testCase.text)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, link)
		})
	}
}

func TestExtract_RejectsTextWithoutWebLink(t *testing.T) {
	for _, text := range []string{
		"", "a red kettle", "Nice.Buy it", "12.99", "https://", "https:///p", "https://shop.example:port/p",
		"ftp://shop.example/x", "file:///tmp/a.txt", "javascript:alert(1)", "mailto:anna@shop.example",
		"anna@shop.example", "wishbow://l/token",
	} {
		t.Run(text, func(t *testing.T) {
			_, err := weblink.Extract(text)

			assert.ErrorIs(t, err, weblink.ErrNotWebLink)
		})
	}
}

func TestExtract_RejectsLinkAboveMaxLength(t *testing.T) {
	_, err := weblink.Extract("shop.example/" + strings.Repeat("a", weblink.MaxLength))

	assert.ErrorIs(t, err, weblink.ErrTooLong)
}

// Every pass over the link allocates, so the allocation count bounds the passes without a timing.
func TestExtract_RemovesRepeatedSuffixInFewPasses(t *testing.T) {
	const link, repeatCount = "https://shop.example/p?size=m", 500
	for _, suffix := range []string{")", ").", "])", "&.", "&gclid."} {
		t.Run(suffix, func(t *testing.T) {
			text := link + strings.Repeat(suffix, repeatCount)
			var extracted string

			allocationCount := testing.AllocsPerRun(1, func() { extracted, _ = weblink.Extract(text) })

			assert.Equal(t, link, extracted)
			assert.Less(t, int(allocationCount), repeatCount)
		})
	}
}

func FuzzExtract_IsIdempotent(f *testing.F) {
	for _, testCase := range linkCases {
		f.Add(testCase.text)
	}
	f.Add("https://shop.example/p?gclid.&utm_id=1")
	f.Fuzz(func(t *testing.T, text string) {
		link, err := weblink.Extract(text)
		if err != nil {
			return
		}

		secondLink, err := weblink.Extract(link)

		require.NoError(t, err)
		assert.Equal(t, link, secondLink)
	})
}
