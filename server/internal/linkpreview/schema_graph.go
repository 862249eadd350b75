package linkpreview

import (
	"cmp"
	"maps"
	"slices"
	"strings"
)

// Bounds on the products and property values read from one graph, and on the types
// read from one node. With @id references, a small document can repeat a large
// node many times.
const (
	maxProductCount = 1000
	maxValueCount   = 20_000
	maxTypeCount    = 8
)

var (
	productTypes = []string{"product", "productgroup", "productmodel", "individualproduct", "book"}
	// Products under these properties are not the subject of the page.
	secondaryProperties = []string{"itemListElement", "isRelatedTo", "isSimilarTo", "isAccessoryOrSparePartFor"}
)

// schemaNode is a schema.org item from JSON-LD or microdata.
type schemaNode map[string]any

// schemaGraph indexes the schema.org items of one syntax in a page.
type schemaGraph struct {
	products  []schemaNode
	nodesByID map[string]schemaNode
	// currency is the first priceCurrency in the graph.
	currency   string
	valueCount int
}

func newSchemaGraph(items []any) *schemaGraph {
	graph := &schemaGraph{nodesByID: map[string]schemaNode{}}
	graph.addValue(items, true)
	return graph
}

func (g *schemaGraph) addValue(value any, canBeSubject bool) {
	switch value := value.(type) {
	case []any:
		for _, element := range value {
			g.addValue(element, canBeSubject)
		}
	case map[string]any:
		node := schemaNode(value)
		if id := node.getText("@id"); id != "" && len(node) > len(g.nodesByID[id]) {
			g.nodesByID[id] = node
		}
		g.currency = cmp.Or(g.currency, node.getText("priceCurrency"))
		if canBeSubject && len(g.products) < maxProductCount && node.hasType(productTypes...) {
			g.products = append(g.products, node)
			canBeSubject = false
		}
		for _, property := range slices.Sorted(maps.Keys(node)) {
			g.addValue(node[property], canBeSubject && !slices.Contains(secondaryProperties, property))
		}
	}
}

// getValues returns the values of a property, with @id references resolved.
func (g *schemaGraph) getValues(node schemaNode, property string) []any {
	var values []any
	for _, value := range toList(node[property]) {
		if g.valueCount++; g.valueCount > maxValueCount {
			break
		}
		values = append(values, g.resolveReference(value))
	}
	return values
}

// resolveReference returns the node that value refers to if value has only an
// @id and perhaps a @type, and otherwise value itself.
func (g *schemaGraph) resolveReference(value any) any {
	object, _ := value.(map[string]any)
	isReference := len(object) == 1 || (len(object) == 2 && object["@type"] != nil)
	if target, exists := g.nodesByID[toText(object["@id"])]; exists && isReference {
		return map[string]any(target)
	}
	return value
}

// getNodes returns the values of a property that are items.
func (g *schemaGraph) getNodes(node schemaNode, property string) []schemaNode {
	var nodes []schemaNode
	for _, value := range g.getValues(node, property) {
		if object, isObject := value.(map[string]any); isObject {
			nodes = append(nodes, object)
		}
	}
	return nodes
}

// getImageURL returns the first image of node, which is a URL or an ImageObject.
func (g *schemaGraph) getImageURL(node schemaNode) string {
	for _, image := range g.getValues(node, "image") {
		for _, value := range []any{image, getValue(image, "contentUrl"), getValue(image, "url")} {
			if imageURL := toText(value); imageURL != "" {
				return imageURL
			}
		}
	}
	return ""
}

func (n schemaNode) getText(property string) string {
	return toText(n[property])
}

func (n schemaNode) hasType(lowerCaseTypes ...string) bool {
	types := toList(n["@type"])
	return slices.ContainsFunc(types[:min(len(types), maxTypeCount)], func(value any) bool {
		return slices.Contains(lowerCaseTypes, parseTerm(toText(value)))
	})
}

// parseTerm returns "product" for "Product", "schema:Product" and "https://schema.org/Product".
func parseTerm(term string) string {
	return strings.ToLower(term[strings.LastIndexAny(term, "/:#")+1:])
}
