package linkpreview

import (
	"cmp"
	"slices"
	"strings"

	"golang.org/x/net/html"
)

// textProperties are the properties whose value may be an element's text.
var textProperties = []string{"name", "sku", "price", "lowPrice", "priceCurrency"}

func isTopLevelMicrodataItem(element *html.Node) bool {
	if !hasItemScope(element) {
		return false
	}
	if getAttribute(element, "itemprop") == "" {
		return true
	}
	for ancestor := range element.Ancestors() {
		if hasItemScope(ancestor) {
			return false
		}
	}
	return true
}

// readMicrodataItem returns the item that scope starts, in the form of a JSON-LD node.
func readMicrodataItem(scope *html.Node) map[string]any {
	item := map[string]any{"@type": getAttribute(scope, "itemtype")}
	addMicrodataProperties(item, scope)
	return item
}

func addMicrodataProperties(item map[string]any, parent *html.Node) {
	for element := range parent.ChildNodes() {
		if element.Type != html.ElementNode || isStruckOut(element) {
			continue
		}
		if properties := strings.Fields(getAttribute(element, "itemprop")); len(properties) > 0 {
			value := readMicrodataValue(element, properties)
			if hasItemScope(element) {
				// An item shared by several properties would make a nested graph exponential to walk.
				properties = properties[:1]
			}
			for _, property := range properties {
				item[property] = append(toList(item[property]), value)
			}
		}
		if !hasItemScope(element) {
			addMicrodataProperties(item, element)
		}
	}
}

func readMicrodataValue(element *html.Node, properties []string) any {
	if hasItemScope(element) {
		return readMicrodataItem(element)
	}
	if content := cmp.Or(getAttribute(element, "content"), getAttribute(element, "value")); content != "" {
		return content
	}
	if slices.ContainsFunc(properties, func(property string) bool { return slices.Contains(textProperties, property) }) {
		return readText(element)
	}
	// A lazily loaded image has a placeholder in src.
	return cmp.Or(getAttribute(element, "data-src"), getAttribute(element, "src"), getAttribute(element, "href"))
}

func hasItemScope(element *html.Node) bool {
	_, exists := findAttribute(element, "itemscope")
	return exists
}
