package money

import (
	"slices"
	"strings"

	"golang.org/x/text/currency"
)

// maxSymbolLength is the byte length of the longest key of codesBySymbol.
const maxSymbolLength = 12

// textCodes are the ISO 4217 codes that count as a currency in display text. The full list would
// also match "TOP 10" and "ALL 5".
var textCodes = strings.Fields(`AED ARS AUD BAM BGN BHD BRL CAD CHF CLP CNY COP CZK DKK EGP EUR GBP HKD
	HUF IDR ILS INR ISK JOD JPY KES KRW KWD MXN MYR NGN NOK NZD OMR PHP PKR PLN QAR RON RSD RUB SAR SEK
	SGD THB TND TWD UAH USD VND ZAR`)

var threeDecimalCodes = []string{"BHD", "JOD", "KWD", "OMR", "TND"}

// symbolTable maps comma-separated symbols to the currencies that use them.
var symbolTable = map[string]string{
	"$":                      "USD CAD AUD NZD SGD HKD MXN ARS CLP COP TWD",
	"¥,￥":                    "JPY CNY",
	"kr,kr.,Kr,Kr.,:-":       "SEK NOK DKK ISK",
	"Rs,Rs.":                 "INR PKR LKR NPR",
	"€,Euro,euro,euros,Eur":  "EUR",
	"£":                      "GBP",
	"US$,US $,$US,$ US":      "USD",
	"C$,CA$,CA $,CDN$,$ CA":  "CAD",
	"A$,AU$,AU $":            "AUD",
	"NZ$,NZ $":               "NZD",
	"S$":                     "SGD",
	"HK$":                    "HKD",
	"MX$":                    "MXN",
	"NT$":                    "TWD",
	"R$":                     "BRL",
	"Fr.,SFr.":               "CHF",
	"zł,zl,pln":              "PLN",
	"Kč":                     "CZK",
	"Ft":                     "HUF",
	"lei,Lei,LEI":            "RON",
	"лв,лв.":                 "BGN",
	"din.,Dinara,дин.":       "RSD",
	"₺,TL":                   "TRY",
	"₴,грн,грн.":             "UAH",
	"₽,руб,руб.,рублей,р.,Р": "RUB",
	"₸":                      "KZT",
	"₹":                      "INR",
	"₪":                      "ILS",
	"₩,원":                    "KRW",
	"円":                      "JPY",
	"元":                      "CNY TWD",
	"฿":                      "THB",
	"₫,đ":                    "VND",
	"₱":                      "PHP",
	"₦":                      "NGN",
	"Rp":                     "IDR",
	"RM":                     "MYR",
}

// defaultCodes resolve a shared symbol on a page that gives no hint.
var defaultCodes = map[string]string{"$": "USD", "Rs": "INR", "Rs.": "INR"}

var codesBySymbol = buildCodesBySymbol()

func buildCodesBySymbol() map[string][]string {
	result := map[string][]string{}
	for symbols, codes := range symbolTable {
		for symbol := range strings.SplitSeq(symbols, ",") {
			result[symbol] = strings.Fields(codes)
		}
	}
	for _, code := range textCodes {
		result[code] = []string{code}
	}
	return result
}

// IsSymbol reports whether text is a currency symbol or a common currency code.
func IsSymbol(text string) bool {
	return codesBySymbol[text] != nil
}

// IsSymbolOf reports whether symbol can stand for the currency code.
func IsSymbolOf(symbol, code string) bool {
	return slices.Contains(codesBySymbol[symbol], code)
}

func isCodeOfSymbol(code, symbol string) bool {
	return code != symbol && IsSymbolOf(symbol, code)
}

// ResolveCurrency returns the ISO 4217 code for a symbol or code, or "" if it is unknown. For a
// symbol that several currencies share, the first fitting code from getHints decides.
func ResolveCurrency(symbol string, getHints func() []string) string {
	codes := codesBySymbol[symbol]
	switch len(codes) {
	case 0:
		unit, err := currency.ParseISO(symbol)
		if err != nil || unit == currency.XXX {
			return ""
		}
		return unit.String()
	case 1:
		return codes[0]
	}
	for _, hint := range getHints() {
		if slices.Contains(codes, hint) {
			return hint
		}
	}
	return defaultCodes[symbol]
}
