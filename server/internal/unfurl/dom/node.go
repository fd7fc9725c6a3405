// Package dom is a read-only HTML tree whose cost is linear in the input.
//
// It uses the tokenizer of x/net/html but not its parser, which refuses a page with more than 512
// unclosed elements and can multiply the nodes of a page with misnested formatting tags.
package dom

import (
	"iter"
	"slices"
	"strings"

	"golang.org/x/net/html"
)

// Node is an element or a text.
type Node struct {
	// Tag is the lower-case element name, and empty for a text.
	Tag string
	// Data is the content of a text.
	Data   string
	Parent *Node
	// Index is the position in the Descendants of the root.
	Index int
	// Descendants are all nodes below this one, in document order.
	Descendants []*Node

	attributes []html.Attribute
}

// Attribute returns the value of the attribute name, or "".
func (n *Node) Attribute(name string) string {
	for _, attribute := range n.attributes {
		if attribute.Key == name {
			return attribute.Val
		}
	}
	return ""
}

// FirstAttribute returns the first value that is not empty among the attributes names.
func (n *Node) FirstAttribute(names ...string) string {
	for _, name := range names {
		if value := n.Attribute(name); value != "" {
			return value
		}
	}
	return ""
}

// HasAttribute reports whether the attribute name is present, with or without a value.
func (n *Node) HasAttribute(name string) bool {
	return slices.ContainsFunc(n.attributes, func(attribute html.Attribute) bool { return attribute.Key == name })
}

// HasClass reports whether the element has one of the classes names.
func (n *Node) HasClass(names ...string) bool {
	for class := range strings.FieldsSeq(n.Attribute("class")) {
		if slices.Contains(names, class) {
			return true
		}
	}
	return false
}

// Contains reports whether other is n or one of its descendants.
func (n *Node) Contains(other *Node) bool {
	return n.Index <= other.Index && other.Index <= n.Index+len(n.Descendants)
}

// Ancestors yields the parent of n, then its parent, up to the root.
func (n *Node) Ancestors() iter.Seq[*Node] {
	return func(yield func(*Node) bool) {
		for ancestor := n.Parent; ancestor != nil && yield(ancestor); {
			ancestor = ancestor.Parent
		}
	}
}

// Find returns the first descendant for which isMatch is true, or nil.
func (n *Node) Find(isMatch func(*Node) bool) *Node {
	if index := slices.IndexFunc(n.Descendants, isMatch); index >= 0 {
		return n.Descendants[index]
	}
	return nil
}

// Source returns the unparsed content of a script or title element.
func (n *Node) Source() string {
	if len(n.Descendants) == 0 {
		return ""
	}
	return n.Descendants[0].Data
}
