package product

import (
	"regexp"
	"strings"
)

// priceKind is what a displayed price stands for.
type priceKind int

const (
	kindCurrent priceKind = iota
	// kindFormer is a struck-through, list or recommended price.
	kindFormer
	// kindNet is a price without VAT.
	kindNet
	// kindUnrelated is a unit price, shipping cost, saving, instalment or threshold.
	kindUnrelated
)

// maxLabelLength is how many bytes on each side of a price are read as its label.
const maxLabelLength = 48

const (
	taxWords = `(?:vat|gst|mwst|mehrwertsteuer|ust|btw|tva|iva|dph|ddv|pdv|moms|alv|áfa|tax(?:es)?)`
	netWords = `(?:(?:excl?|exkl|ekskl|excluding|exclusive|ex|zzgl|ohne|hors|sin|sem|senza|bez|brez|without|\+)\.? ?` +
		`(?:\d+ ?% ?)?(?:gesetzl\. )?` + taxWords + `|` + taxWords + ` (?:excl|esclusa|no incluido)\S*|netto(?:preis)?|ht)`
	formerWords = `was|rrp|msrp|srp|list price|retail price|original(?:ly| price)|old price|previous price|compare at|value|` +
		`uvp|statt|vorher|bisher|ursprünglich\S*|ehemalig\S*|alter preis|listenpreis|preisempfehlung|` +
		`au lieu de|avant|prix (?:conseillé|initial|public)|ancien prix|antes|pvpr|precio anterior|anziché|listino|` +
		`adviesprijs|běžná cena|původní cena|cena regularna|ord\. ?pris|førpris|старая цена`
	costWords = `shipping|delivery|postage|versand\S*|lieferung|porto|livraison|frais de port|env[ií]o|portes|spedizione|` +
		`verzend\S*|dostawa|wysyłka|doprava|frakt|доставка|deposit|pfand|éco-?part\S*`
	savingWords = `save|savings?|off|cashback|coupon|voucher|sparen|spare|sparst|ersparnis|gespart|rabatt|gutschein|` +
		`économi\S*|réduction|remise|ahorr\S*|descuento|risparmi\S*|sconto|bespaar\S*|korting|ušetříte|oszczędz\S*|экономия`
	conditionWords = `orders?|over|above|spend|bestellwert|warenwert|payments of|instal+ments?(?: of)?|monthly|monatlich|mtl|raten|` +
		`available from|used from|b-stock|gebraucht|mensualités|dès|subtotal|zwischensumme|grundpreis|unit price|lowest price|niedrigster|30 (?:days|tage\S*|dni|jours)|\d+ ?x(?: de)?`
	unitWords   = `(?:k?g|kilo\S*|m?l|lit\S+|m|m²|m2|qm|oz|fl|lb|count)`
	periodWords = `mo|month|monat|mois|mes|mese|maand|week|wk|year|yr|jahr`
	// labelEnd lets a few short words stand between a label and its price, as in "shipping from $5".
	labelEnd = `(?:[^\p{L}\d]+(?:up to|bis zu|\p{L}{1,5}))?[^\p{L}\d]*$`
	// wordStart and wordEnd replace \b, which knows only ASCII letters.
	wordStart = `(?:^|[^\p{L}])`
	wordEnd   = `(?:$|[^\p{L}])`
)

// The patterns apply to lower-case text.
var (
	formerBeforePattern    = regexp.MustCompile(wordStart + `(?:` + formerWords + `)(?: price| preis)?[^\p{L}\d]*$`)
	netBeforePattern       = regexp.MustCompile(wordStart + netWords + `[^\p{L}\d]*$`)
	unrelatedBeforePattern = regexp.MustCompile(wordStart + `(?:` + costWords + `|` + savingWords + `|` + conditionWords + `)` + labelEnd)
	unitBeforePattern      = regexp.MustCompile(wordStart + unitWords + ` ?[=:]$`)
	saleLabelPattern       = regexp.MustCompile(`^(?:[^\p{L}]|sale|special|now|only|price|jetzt|nur|angebot|preis|promo|prix)*$`)
	currentBeforePattern   = regexp.MustCompile(wordStart + `(?:now|only|price|jetzt|nur|preis|prix)\W*$`)

	netAfterPattern       = regexp.MustCompile(`^[ (*]*` + netWords + wordEnd)
	unitAfterPattern      = regexp.MustCompile(`^[ (*]*(?:/|(?:per|pro|par|por|je|a|im|al) )\s*(?:\d+ ?)?(?:` + unitWords + `|` + periodWords + `)` + wordEnd)
	unrelatedAfterPattern = regexp.MustCompile(`^ ?(?:de |di )?(?:` + costWords + `|` + savingWords + `|monthly|monatlich|mtl|or more|with code|with card|for members|mit code|bestellwert|d'achat)` + wordEnd)
	// separateNotePattern tells "€20 shipping included" and "€20 save 10%" from "€5 shipping".
	separateNotePattern = regexp.MustCompile(`free|frei|gratis|gratuit|offert|incl|inkl|calculated|%`)
)

// labels is the text around one price, up to the neighbouring prices in its line.
type labels struct {
	before, after   string
	isFirst, isLast bool
}

// classify reads the labels of a price. Text between two prices labels the second if it ends with
// a colon; otherwise a tax or unit note belongs to the first, and any other word to the second.
func (l labels) classify() priceKind {
	before := strings.ToLower(strings.TrimSpace(l.before[max(0, len(l.before)-maxLabelLength):]))
	after := strings.ToLower(l.after[:min(len(l.after), maxLabelLength)])
	if !l.isLast && strings.HasSuffix(strings.TrimSpace(l.after), ":") {
		after = ""
	}
	switch {
	case netAfterPattern.MatchString(after),
		netBeforePattern.MatchString(before) && (l.isFirst || strings.HasSuffix(before, ":")):
		return kindNet
	case formerBeforePattern.MatchString(before):
		return kindFormer
	case isUnitPrice(before, after),
		l.isLast && unrelatedAfterPattern.MatchString(after) && !separateNotePattern.MatchString(after),
		unrelatedBeforePattern.MatchString(before) && !isDiscountBadge(before):
		return kindUnrelated
	}
	return kindCurrent
}

// isUnitPrice matches "€2 / kg", "1 kg = €2" and "(€2 / piece)". Without the parentheses, a price
// per piece is the price to pay.
func isUnitPrice(before, after string) bool {
	return unitAfterPattern.MatchString(after) || unitBeforePattern.MatchString(before) ||
		strings.HasSuffix(before, "(") && strings.HasPrefix(strings.TrimLeft(after, " *"), "/")
}

// isSaleLabel reports whether the text before the price is empty or only announces a sale.
func (l labels) isSaleLabel() bool {
	return saleLabelPattern.MatchString(strings.ToLower(l.before))
}

// isDiscountBadge matches "20% off" and "Save 20% now", which stand before the price to pay.
func isDiscountBadge(before string) bool {
	return strings.Contains(before, "%") || currentBeforePattern.MatchString(before) && !containsAny(before, "unit price", "lowest price")
}
