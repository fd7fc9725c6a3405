package product

import (
	"regexp"
	"strings"

	"wishbow/server/internal/unfurl/dom"
	"wishbow/server/internal/unfurl/money"
)

const maxPriceNodeCount = 60

// line is the text between two block boundaries.
type line struct {
	text     string
	segments []segment
}

// segment is the part of a line that one text node contributes.
type segment struct {
	start int
	node  *dom.Node
}

var (
	centsPattern    = regexp.MustCompile(`^\d{2}(?:$|\s?[^\d.,%\s])`)
	fractionPattern = regexp.MustCompile(`^[.,](?:\d{2}\b|\d{3}\b|[-–—]|$)`)
	decimalsPattern = regexp.MustCompile(`[.,]\d{2}$`)
)

// buildLines renders nodes, which are in document order, without the elements that isSkipped matches.
func buildLines(nodes []*dom.Node, isSkipped func(*dom.Node) bool) []line {
	var lines []line
	var previousBlock *dom.Node
	for index := 0; index < len(nodes); index++ {
		node := nodes[index]
		if node.Tag != "" {
			if isSkipped(node) {
				index += len(node.Descendants)
			} else if node.IsBlock() {
				previousBlock = nil
			}
			continue
		}
		text := collapseSpaces(truncateField(strings.TrimSpace(node.Data)))
		if text == "" {
			continue
		}
		block := findBlock(node)
		if last := len(lines) - 1; last < 0 || len(lines[last].text) > maxFieldLength ||
			block != previousBlock && !continuesPrice(lines[last].text, text, node) {
			lines = append(lines, line{})
		}
		lines[len(lines)-1].appendText(text, node)
		previousBlock = block
	}
	return lines
}

// readPriceText returns the text of an element that displays a price, with split numbers joined.
func readPriceText(element *dom.Node) string {
	var texts []string
	for _, line := range buildLines(limitCount(element.Descendants, maxPriceNodeCount), (*dom.Node).IsHidden) {
		texts = append(texts, line.text)
	}
	return truncatePriceText(strings.Join(texts, "; "))
}

func findBlock(node *dom.Node) *dom.Node {
	for ancestor := range node.Ancestors() {
		if ancestor.IsBlock() {
			return ancestor
		}
	}
	return nil
}

// continuesPrice detects a price whose symbol, units and cents are blocks set side by side.
func continuesPrice(before, text string, node *dom.Node) bool {
	firstWord, rest, _ := strings.Cut(text, " ")
	isSymbolFirst := money.IsSymbol(firstWord) && !startsWithDigit(rest)
	return money.IsSymbol(before) ||
		endsWithDigit(before) && (isSymbolFirst || fractionPattern.MatchString(text) || isCents(text, node))
}

// appendText joins the parts of a number that is spread over several elements, and keeps other
// texts apart.
func (l *line) appendText(text string, node *dom.Node) {
	hasDecimals := decimalsPattern.MatchString(l.text[max(0, len(l.text)-3):])
	endsWithSeparator := endsWithDigit(strings.TrimRight(l.text, ".,")) && !endsWithDigit(l.text)
	switch {
	case l.text == "":
	case endsWithDigit(l.text) && !hasDecimals && fractionPattern.MatchString(text):
	case endsWithSeparator && startsWithDigit(text):
	case endsWithDigit(l.text) && !hasDecimals && isCents(text, node):
		l.text += getDecimalSeparator(l.text)
	case strings.HasSuffix(l.text, " €") && isCents(text, node):
		l.text = strings.TrimSuffix(l.text, " €") + "€"
	case endsWithDigit(l.text) && startsWithDigit(text):
		// A space would read as a group separator.
		l.text += "; "
	default:
		l.text += " "
	}
	l.segments = append(l.segments, segment{start: len(l.text), node: node})
	l.text += text
}

// findNode returns the text node that holds the first digit at or after offset.
func (l *line) findNode(offset int) *dom.Node {
	offset += strings.IndexAny(l.text[offset:], "0123456789")
	node := l.segments[0].node
	for _, segment := range l.segments {
		if segment.start <= offset {
			node = segment.node
		}
	}
	return node
}

// isCents matches the "99" of "19<sup>99</sup>".
func isCents(text string, node *dom.Node) bool {
	return centsPattern.MatchString(text) && (node.Parent.Tag == "sup" || node.Parent.Tag == "small" ||
		containsAny(getRoleNames(node.Parent), "cents", "decimal", "fraction", "sup"))
}

// getDecimalSeparator returns the separator that the number at the end of text does not group with.
func getDecimalSeparator(text string) string {
	if strings.HasSuffix(strings.TrimRight(text, "0123456789"), ".") {
		return ","
	}
	return "."
}

func startsWithDigit(text string) bool {
	return text != "" && '0' <= text[0] && text[0] <= '9'
}

func endsWithDigit(text string) bool {
	return text != "" && startsWithDigit(text[len(text)-1:])
}
