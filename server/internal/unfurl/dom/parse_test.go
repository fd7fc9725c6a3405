package dom

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func parseHTML(t *testing.T, source string) *Node {
	t.Helper()
	root, err := Parse(strings.NewReader(source))
	require.NoError(t, err)
	return root
}

func findByTag(root *Node, tag string) *Node {
	return root.Find(func(node *Node) bool { return node.Tag == tag })
}

func TestParse_ClosesListItemAtNextItem(t *testing.T) {
	assert.Equal(t, "one", findByTag(parseHTML(t, "<ul><li>one<li>two</ul>"), "li").Text())
}

func TestParse_IgnoresStrayEndTag(t *testing.T) {
	assert.Equal(t, "one two", findByTag(parseHTML(t, "<p>one</span> two</p>three"), "p").Text())
}

func TestParse_ReadsContentBelowMaxDepth(t *testing.T) {
	root := parseHTML(t, strings.Repeat("<div>", 1000)+"<h1>Kettle</h1>")

	assert.Equal(t, "Kettle", findByTag(root, "h1").Text())
}

func TestParse_StopsAtMaxNodeCount(t *testing.T) {
	assert.Len(t, parseHTML(t, strings.Repeat("<br>", maxNodeCount+1)).Descendants, maxNodeCount)
}

func TestText_OmitsHiddenElements(t *testing.T) {
	root := parseHTML(t, `<h1>Red <i hidden>new</i><script>x()</script><i class="hidden md:inline">kettle</i></h1>`)

	assert.Equal(t, "Red kettle", findByTag(root, "h1").Text())
}

func FuzzParse_NestsEachNodeInItsAncestors(f *testing.F) {
	f.Add("<ul><li>one<li><b>two</ul><p>three")
	f.Add("<table><tr><td>a<td>b<tr></b><svg><path/></svg><noscript><img src=a></noscript><div")
	f.Fuzz(func(t *testing.T, source string) {
		for _, node := range parseHTML(t, source).Descendants {
			ancestors := slices.Collect(node.Ancestors())

			require.LessOrEqual(t, len(ancestors), maxDepth+1)
			require.False(t, slices.ContainsFunc(ancestors, func(ancestor *Node) bool { return !ancestor.Contains(node) }))
		}
	})
}
