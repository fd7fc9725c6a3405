package dom

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/net/html"
)

const (
	// maxNodeCount ends the parse. The largest shop pages have a few tens of thousands of nodes.
	maxNodeCount = 200_000
	// maxDepth makes deeper elements siblings, which bounds every walk over ancestors.
	maxDepth = 128
	// maxAttributeCount and maxStyleLength bound the cost of examining one element.
	maxAttributeCount = 64
	maxStyleLength    = 1000
)

var voidTags = buildSet("area base br col embed hr img input link meta param source track wbr")

// implicitlyClosedTags lists the open elements that a start tag ends, as in "<li>a<li>b".
var implicitlyClosedTags = map[string][]string{
	"a": {"a"}, "body": {"head"}, "dd": {"dd", "dt"}, "div": {"p"}, "dt": {"dd", "dt"}, "li": {"li", "p"},
	"option": {"option"}, "p": {"p"}, "td": {"td", "th"}, "th": {"td", "th"}, "tr": {"td", "th", "tr"},
}

type treeBuilder struct {
	nodes []*Node
	// openElements is the path from the root to the current element.
	openElements []*Node
}

// Parse reads UTF-8 HTML, which may be malformed or cut off, and returns the root of its tree.
func Parse(source io.Reader) (*Node, error) {
	root := &Node{Tag: "#document", Index: -1}
	builder := treeBuilder{openElements: []*Node{root}}
	tokenizer := html.NewTokenizer(source)
	for tokenizer.Err() == nil && len(builder.nodes) < maxNodeCount {
		switch tokenType := tokenizer.Next(); tokenType {
		case html.TextToken:
			builder.addText(tokenizer)
		case html.StartTagToken, html.SelfClosingTagToken:
			token := tokenizer.Token()
			builder.addElement(token)
			if token.Data == "noscript" {
				// Pages that load images lazily put the real img element in here.
				tokenizer.NextIsNotRawText()
			}
		case html.EndTagToken:
			tag, _ := tokenizer.TagName()
			builder.closeElement(string(tag))
		}
	}
	if err := tokenizer.Err(); err != nil && !errors.Is(err, io.EOF) {
		return nil, fmt.Errorf("read HTML: %w", err)
	}
	builder.linkDescendants()
	return root, nil
}

func (b *treeBuilder) getCurrentElement() *Node {
	return b.openElements[len(b.openElements)-1]
}

func (b *treeBuilder) addNode(node *Node) {
	node.Parent, node.Index = b.getCurrentElement(), len(b.nodes)
	b.nodes = append(b.nodes, node)
}

// addText avoids decoding what makes up most of a page's text: styles, scripts and indentation.
func (b *treeBuilder) addText(tokenizer *html.Tokenizer) {
	switch tag := b.getCurrentElement().Tag; {
	case tag == "style":
	case tag == "script":
		b.addNode(&Node{Data: string(tokenizer.Raw())})
	case len(bytes.TrimSpace(tokenizer.Raw())) == 0:
		b.addNode(&Node{Data: " "})
	default:
		b.addNode(&Node{Data: string(tokenizer.Text())})
	}
}

func (b *treeBuilder) addElement(token html.Token) {
	for len(b.openElements) > maxDepth || slices.Contains(implicitlyClosedTags[token.Data], b.getCurrentElement().Tag) {
		b.openElements = b.openElements[:len(b.openElements)-1]
	}
	element := &Node{Tag: token.Data, attributes: token.Attr[:min(len(token.Attr), maxAttributeCount)]}
	for index, attribute := range element.attributes {
		if attribute.Key == "class" || attribute.Key == "style" {
			element.attributes[index].Val = attribute.Val[:min(len(attribute.Val), maxStyleLength)]
		}
	}
	b.addNode(element)
	if token.Type == html.StartTagToken && !voidTags[token.Data] {
		b.openElements = append(b.openElements, element)
	}
}

// closeElement ends the innermost open element named tag, and ignores a stray end tag.
func (b *treeBuilder) closeElement(tag string) {
	for depth := len(b.openElements) - 1; depth > 0; depth-- {
		if b.openElements[depth].Tag == tag {
			b.openElements = b.openElements[:depth]
			return
		}
	}
}

// linkDescendants goes backwards, so that each node is complete before it extends its parent.
func (b *treeBuilder) linkDescendants() {
	for _, node := range slices.Backward(b.nodes) {
		if parent := node.Parent; parent.Descendants == nil {
			parent.Descendants = b.nodes[parent.Index+1 : node.Index+1+len(node.Descendants)]
		}
	}
}

func buildSet(names string) map[string]bool {
	set := map[string]bool{}
	for name := range strings.FieldsSeq(names) {
		set[name] = true
	}
	return set
}
