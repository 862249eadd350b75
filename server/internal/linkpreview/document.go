package linkpreview

import (
	"cmp"
	"net/url"
	"slices"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"oskastund/server/internal/model"
)

// maxTextNodeCount bounds the descendants that readText visits, since elements can nest.
const maxTextNodeCount = 100

// document holds the parts of a page that describe its product.
type document struct {
	url          *url.URL
	baseHref     string
	canonicalURL string
	language     string
	title        string
	heading      string
	// meta has the first non-empty content of each lower-case property or name.
	meta map[string]string
	// jsonLD and microdata hold schema.org items in the same form: decoded JSON.
	jsonLD    []any
	microdata []any
	// nextData is the state that Next.js embeds in a page.
	nextData              string
	shopifyAnalytics      string
	wooCommerceVariations string
	hasChallengeElement   bool
}

func readDocument(root *html.Node, pageURL *url.URL) *document {
	page := &document{url: pageURL, meta: map[string]string{}}
	for node := range root.Descendants() {
		// An SVG element has a namespace, and may have a <title> of its own.
		if node.Type == html.ElementNode && node.Namespace == "" {
			page.readElement(node)
		}
	}
	return page
}

func (d *document) readElement(element *html.Node) {
	switch element.DataAtom {
	case atom.Html:
		d.language = strings.ToLower(getAttribute(element, "lang"))
	case atom.Base:
		d.baseHref = cmp.Or(d.baseHref, getAttribute(element, "href"))
	case atom.Link:
		if strings.EqualFold(getAttribute(element, "rel"), "canonical") {
			d.canonicalURL = cmp.Or(d.canonicalURL, getAttribute(element, "href"))
		}
	case atom.Title:
		d.title = cmp.Or(d.title, readText(element))
	case atom.H1:
		d.heading = cmp.Or(d.heading, readText(element))
	case atom.Meta:
		key := strings.ToLower(cmp.Or(getAttribute(element, "property"), getAttribute(element, "name")))
		d.meta[key] = cmp.Or(d.meta[key], getAttribute(element, "content"))
	case atom.Script:
		d.readScript(element)
	case atom.Form:
		d.wooCommerceVariations = cmp.Or(d.wooCommerceVariations, getAttribute(element, "data-product_variations"))
	}

	if isTopLevelMicrodataItem(element) {
		d.microdata = append(d.microdata, readMicrodataItem(element))
	}
	if slices.Contains(challengeElementIDs, getAttribute(element, "id")) {
		d.hasChallengeElement = true
	}
}

func (d *document) readScript(script *html.Node) {
	if script.FirstChild == nil {
		return
	}
	source := script.FirstChild.Data
	switch {
	case strings.HasPrefix(strings.ToLower(getAttribute(script, "type")), "application/ld+json"):
		d.jsonLD = append(d.jsonLD, decodeJSON(source))
	case getAttribute(script, "id") == "__NEXT_DATA__":
		d.nextData = source
	case strings.Contains(source, "ShopifyAnalytics"):
		_, analytics, _ := strings.Cut(source, "var meta =")
		d.shopifyAnalytics = cmp.Or(d.shopifyAnalytics, analytics)
	}
}

// resolveURL returns reference as an absolute http(s) URL, or nil.
func (d *document) resolveURL(reference string) *url.URL {
	if reference == "" || len(reference) > model.MaxURLLength {
		return nil
	}
	base, err := d.url.Parse(truncateText(d.baseHref, model.MaxURLLength))
	if err != nil {
		base = d.url
	}
	resolved, err := base.Parse(strings.ReplaceAll(reference, "&amp;", "&"))
	if err != nil || !isHTTPScheme(resolved.Scheme) || resolved.Host == "" {
		return nil
	}
	return resolved
}

func findAttribute(element *html.Node, key string) (value string, exists bool) {
	for _, attribute := range element.Attr {
		if attribute.Key == key {
			return strings.TrimSpace(attribute.Val), true
		}
	}
	return "", false
}

func getAttribute(element *html.Node, key string) string {
	value, _ := findAttribute(element, key)
	return value
}

// readText returns the start of element's text, without scripts, styles and struck-out text.
func readText(element *html.Node) string {
	var text strings.Builder
	nodeCount := 0
	var appendChildren func(parent *html.Node)
	appendChildren = func(parent *html.Node) {
		for node := range parent.ChildNodes() {
			nodeCount++
			switch {
			case nodeCount > maxTextNodeCount:
				return
			case node.Type == html.TextNode:
				text.WriteString(truncateText(node.Data, maxTextLength))
			case node.DataAtom == atom.Br:
				text.WriteByte(' ')
			case node.DataAtom != atom.Script && node.DataAtom != atom.Style && !isStruckOut(node):
				appendChildren(node)
			}
		}
	}
	appendChildren(element)
	return cleanText(text.String())
}
