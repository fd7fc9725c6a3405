// Package money reads amounts and currencies in the notations that shops use.
package money

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

// Amount is a sum in hundredths of a currency unit.
type Amount int64

// maxIntegerDigits is the limit that the API puts on priceAmount.
const maxIntegerDigits = 10

// String returns the amount as a decimal with two fraction digits.
func (a Amount) String() string {
	return fmt.Sprintf("%d.%02d", a/100, a%100)
}

var (
	plainDecimalPattern = regexp.MustCompile(`^(\d+)(?:\.(\d+))?$`)
	// groupedIntegerPattern also accepts the Indian grouping 1,23,456.
	groupedIntegerPattern = regexp.MustCompile(`^(?:\d+|[1-9]\d{0,2}(?:\D\d{2,3})*\D\d{3})$`)
	nonDigitPattern       = regexp.MustCompile(`\D`)
)

// ParseMetadata reads a price from a machine-readable field, in which "1.299" has three decimals
// and is refused. A field that holds display text instead gives its first price.
func ParseMetadata(text string) (Match, bool) {
	text = strings.TrimSpace(text)
	if parts := plainDecimalPattern.FindStringSubmatch(text); parts != nil {
		amount, isValid := buildAmount(parts[1], parts[2])
		return Match{Amount: amount, End: len(text)}, isValid
	}
	return ParseText(text)
}

// parseNumber reads digits with separators. The last point or comma is the decimal separator
// unless three digits follow it, which makes it a group separator in most currencies.
func parseNumber(number string, hasThreeDecimals bool) (Amount, bool) {
	integer, fraction := number, ""
	if index := strings.LastIndexAny(number, ".,"); index >= 0 {
		head, separator, tail := number[:index], number[index:index+1], number[index+1:]
		isRepeated := strings.Contains(head, separator)
		hasOtherSeparator := !isRepeated && nonDigitPattern.MatchString(head)
		if len(tail) != 3 || hasOtherSeparator || hasThreeDecimals {
			if isRepeated {
				return 0, false
			}
			integer, fraction = head, tail
		}
	}
	if integer == "" {
		integer = "0"
	}
	if !groupedIntegerPattern.MatchString(integer) {
		return 0, false
	}
	return buildAmount(nonDigitPattern.ReplaceAllString(integer, ""), fraction)
}

// buildAmount refuses more than two significant decimals, and zero, which shops publish for a
// product that has no price.
func buildAmount(integer, fraction string) (Amount, bool) {
	fraction = strings.TrimRight(fraction, "0")
	if len(integer) > maxIntegerDigits || len(fraction) > 2 {
		return 0, false
	}
	hundredths, err := strconv.ParseInt(integer+(fraction + "00")[:2], 10, 64)
	return Amount(hundredths), err == nil && hundredths > 0
}
