package product

import (
	"cmp"
	"net/url"
	"strings"

	"wishbow/server/internal/unfurl/dom"
)

const maxJSONBytes = 2 << 20

// page indexes the elements that the sources read.
type page struct {
	root *dom.Node
	url  *url.URL
	// parameters are those of url, with names and values in lower case.
	parameters url.Values
	// meta holds the first content of each meta tag, by lower-case property or name.
	meta          map[string]string
	elementsByTag map[string][]*dom.Node
	// titles are the og:title and the title element without the shop's name.
	titles       []string
	shopNames    []string
	mainHeadings []*dom.Node
}

func newPage(root *dom.Node, pageURL *url.URL) *page {
	p := &page{
		root:          root,
		url:           pageURL,
		parameters:    parseParameters(pageURL),
		meta:          map[string]string{},
		elementsByTag: map[string][]*dom.Node{},
	}
	for _, node := range root.Descendants {
		if node.Tag != "" {
			p.elementsByTag[node.Tag] = append(p.elementsByTag[node.Tag], node)
		}
	}
	for _, element := range p.elementsByTag["meta"] {
		name := strings.ToLower(element.FirstAttribute("property", "name"))
		p.meta[name] = cmp.Or(p.meta[name], strings.TrimSpace(element.Attribute("content")))
	}
	p.shopNames = listShopNames(p)
	p.mainHeadings = listMainHeadings(p)
	for _, title := range []string{p.getMeta("og:title", "twitter:title"), p.getDocumentTitle()} {
		if title = removeShopName(cleanText(title), p.shopNames); title != "" {
			p.titles = append(p.titles, title)
		}
	}
	return p
}

func parseParameters(link *url.URL) url.Values {
	parameters := url.Values{}
	for name, values := range link.Query() {
		parameters.Set(strings.ToLower(name), strings.ToLower(values[0]))
	}
	return parameters
}

// getMeta returns the content of the first of the meta tags names that the page has.
func (p *page) getMeta(names ...string) string {
	for _, name := range names {
		if content := p.meta[name]; content != "" {
			return content
		}
	}
	return ""
}

func (p *page) getDocumentTitle() string {
	for _, element := range p.elementsByTag["title"] {
		if element.Parent.Tag != "svg" {
			return element.Source()
		}
	}
	return ""
}

// getAttribute returns the attribute name of the first element with tag, or "".
func (p *page) getAttribute(tag, name string) string {
	if element := getFirst(p.elementsByTag[tag]); element != nil {
		return element.Attribute(name)
	}
	return ""
}

// listJSONScripts is listScripts up to maxJSONBytes in all, because decoded JSON is many times its size.
func (p *page) listJSONScripts(mediaType string) []string {
	var sources []string
	remainingBytes := maxJSONBytes
	for _, source := range p.listScripts(mediaType) {
		if len(source) <= remainingBytes {
			sources = append(sources, source)
			remainingBytes -= len(source)
		}
	}
	return sources
}

// listScripts returns the content of the scripts whose type starts with mediaType.
func (p *page) listScripts(mediaType string) []string {
	var sources []string
	for _, script := range p.elementsByTag["script"] {
		if strings.HasPrefix(strings.ToLower(script.Attribute("type")), mediaType) {
			sources = append(sources, script.Source())
		}
	}
	return sources
}
