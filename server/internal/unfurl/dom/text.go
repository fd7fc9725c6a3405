package dom

import "strings"

// Text reads no more than a name or a price needs, so that calls on nested elements stay linear.
const (
	maxTextNodeCount = 100
	maxTextLength    = 2000
)

var (
	inlineTags    = buildSet("a abbr b bdi bdo big data del em font i ins label link mark meta s small span strike strong sub sup u wbr")
	invisibleTags = buildSet("iframe noscript script select style svg template textarea title")
)

// IsBlock reports whether the element starts a new line. Custom elements are inline.
func (n *Node) IsBlock() bool {
	return n.Tag != "" && !inlineTags[n.Tag] && !strings.Contains(n.Tag, "-")
}

// IsHidden reports whether the element's own markup hides it at every screen width.
func (n *Node) IsHidden() bool {
	if invisibleTags[n.Tag] || n.HasAttribute("hidden") {
		return true
	}
	if style := n.Attribute("style"); strings.Contains(style, "display:none") || strings.Contains(style, "display: none") {
		return true
	}
	class := n.Attribute("class")
	hasBreakpoint := strings.Contains(class, ":") || strings.Contains(class, "-block") || strings.Contains(class, "-flex")
	return !hasBreakpoint && n.HasClass("hidden", "hide", "d-none", "is-hidden")
}

// Text returns the start of the text below n, without hidden elements and with single spaces.
func (n *Node) Text() string {
	var text strings.Builder
	nodes := n.Descendants[:min(len(n.Descendants), maxTextNodeCount)]
	for index := 0; index < len(nodes) && text.Len() < maxTextLength; index++ {
		node := nodes[index]
		switch {
		case node.Tag == "":
			text.WriteString(node.Data[:min(len(node.Data), maxTextLength)])
		case node.IsHidden():
			index += len(node.Descendants)
		case node.IsBlock() || followsElement(nodes, index):
			text.WriteByte(' ')
		}
	}
	return strings.Join(strings.Fields(text.String()), " ")
}

// followsElement detects "<span>Brand</span><span>Name</span>", which style sheets set apart.
func followsElement(nodes []*Node, index int) bool {
	return index > 0 && nodes[index-1].Parent != nodes[index].Parent && nodes[index-1] != nodes[index].Parent
}
