package money

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// Match is a number in a text.
type Match struct {
	Amount Amount
	// Symbol is the currency symbol or code next to the number, or empty.
	Symbol string
	// Start and End are byte offsets that enclose the number and its symbol.
	Start, End int
}

var (
	numberPattern = regexp.MustCompile(`\d{1,3}(?:[\p{Zs}'’]\d{3})+(?:[.,]\d+)?|\d+(?:[.,]\d+)*`)
	// emptyFractionPattern matches the dash in "12,-".
	emptyFractionPattern = regexp.MustCompile(`^[.,] ?[-–—]{1,2}`)
	// trailingCentsPattern matches the "99" of "19€99".
	trailingCentsPattern = regexp.MustCompile(`^€(\d{2})(?:$|[^\d.,])`)
	// nextPrefixPattern matches a symbol and the number after it, in "2 $19.99" and "2 € 19,99".
	nextPrefixPattern = regexp.MustCompile(`^\p{Zs}+\p{Sc}(?:\d|\p{Zs}\d+[.,]\d{2}\p{Zs}*$)`)
)

// ParseText returns the first number in text that has a currency, or else the only number.
func ParseText(text string) (Match, bool) {
	matches := findNumbers(text)
	if index := slices.IndexFunc(matches, func(match Match) bool { return match.Symbol != "" }); index >= 0 {
		return matches[index], true
	}
	if len(matches) == 1 {
		return matches[0], true
	}
	return Match{}, false
}

// FindPrices returns the numbers in text that have a currency.
func FindPrices(text string) []Match {
	return slices.DeleteFunc(findNumbers(text), func(match Match) bool { return match.Symbol == "" })
}

// findNumbers leaves out negative numbers, percentages and numbers that are no valid Amount.
func findNumbers(text string) []Match {
	var matches []Match
	previousEnd := 0
	for _, span := range numberPattern.FindAllStringIndex(text, -1) {
		if span[0] < previousEnd {
			continue
		}
		match, isValid := readMatch(text[previousEnd:], span[0]-previousEnd, span[1]-previousEnd)
		match.Start += previousEnd
		match.End += previousEnd
		gap := text[previousEnd:match.Start]
		isRangeEnd := previousEnd > 0 && utf8.RuneCountInString(gap) == 1
		if isValid && (isRangeEnd || !endsWithMinus(gap)) {
			matches = append(matches, match)
		}
		previousEnd = match.End
	}
	return matches
}

// readMatch reads the number text[start:end] and the currency on either side of it.
func readMatch(text string, start, end int) (Match, bool) {
	if before := text[:start]; before == "." || strings.HasSuffix(before, "$.") {
		start--
	}
	number, after := text[start:end], text[end:]
	isInteger := !strings.ContainsAny(number, ".,")
	if next, _ := utf8.DecodeRuneInString(strings.TrimPrefix(after, " ")); next == '%' || startsWithDigit(after) {
		return Match{Start: start, End: end}, false
	}
	if cents := trailingCentsPattern.FindStringSubmatch(after); cents != nil && isInteger {
		amount, isValid := parseNumber(number+"."+cents[1], false)
		return Match{Amount: amount, Symbol: "€", Start: start, End: end + len("€00")}, isValid
	}

	match := Match{End: end + len(emptyFractionPattern.FindString(after))}
	match.Symbol, match.Start = findSymbolBefore(text, start)
	if code, codeStart := findSymbolBefore(text, match.Start); isCodeOfSymbol(code, match.Symbol) {
		match.Symbol, match.Start = code, codeStart
	}
	if !isInteger || !nextPrefixPattern.MatchString(after) {
		match = addSymbolsAfter(text, match)
	}
	var isValid bool
	match.Amount, isValid = parseNumber(number, slices.Contains(threeDecimalCodes, match.Symbol))
	return match, isValid
}

// addSymbolsAfter reads "19 €", and the code that narrows the symbol in "$19 CAD" and "19 $ CAD".
func addSymbolsAfter(text string, match Match) Match {
	if match.Symbol == "" {
		match.Symbol, match.End = findSymbolAfter(text, match.End)
	}
	if code, codeEnd := findSymbolAfter(text, match.End); isCodeOfSymbol(code, match.Symbol) {
		match.Symbol, match.End = code, codeEnd
	}
	return match
}

// findSymbolBefore returns the longest symbol that ends at offset, and where it starts.
func findSymbolBefore(text string, offset int) (string, int) {
	before := strings.TrimRightFunc(text[:offset], unicode.IsSpace)
	for start := max(0, len(before)-maxSymbolLength); start < len(before); start++ {
		if IsSymbol(before[start:]) && !isInsideWord(before, start) {
			return before[start:], start
		}
	}
	return "", offset
}

// findSymbolAfter returns the longest symbol that starts at offset, and where it ends.
func findSymbolAfter(text string, offset int) (string, int) {
	after := strings.TrimLeftFunc(text[offset:], unicode.IsSpace)
	for length := min(len(after), maxSymbolLength); length > 0; length-- {
		if IsSymbol(after[:length]) && !isInsideWord(after, length) {
			return after[:length], len(text) - len(after) + length
		}
	}
	return "", offset
}

func isInsideWord(text string, offset int) bool {
	previous, _ := utf8.DecodeLastRuneInString(text[:offset])
	next, _ := utf8.DecodeRuneInString(text[offset:])
	return unicode.IsLetter(previous) && unicode.IsLetter(next)
}

func startsWithDigit(text string) bool {
	return text != "" && '0' <= text[0] && text[0] <= '9'
}

func endsWithMinus(text string) bool {
	last, _ := utf8.DecodeLastRuneInString(text)
	return last == '-' || last == '−' || last == '–'
}
