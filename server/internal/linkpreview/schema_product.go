package linkpreview

import (
	"cmp"
	"slices"
)

// Price types that a buyer does not pay.
var referencePriceTypes = []string{
	"listprice", "strikethroughprice", "msrp", "srp", "minimumadvertisedprice", "invoiceprice",
}

// schemaProduct is what one syntax says about the page's product. Any field may be empty.
type schemaProduct struct {
	name     string
	imageURL string
	priceISK int
}

// offer is one way to buy a product. It inherits what it does not state from its variant or product.
type offer struct {
	identity
	imageURL string
	priceISK int
}

// schemaReader finds the page's product in a schemaGraph.
type schemaReader struct {
	graph           *schemaGraph
	matcher         *pageMatcher
	defaultCurrency string
}

func (r schemaReader) readProduct() schemaProduct {
	var product schemaProduct
	var offers []offer
	// Several nodes can describe one product: a review widget adds its own.
	for _, node := range r.selectProducts() {
		product.name = cmp.Or(product.name, cleanText(node.getText("name")))
		product.imageURL = cmp.Or(product.imageURL, r.graph.getImageURL(node))
		offers = append(offers, r.readProductOffers(node)...)
	}

	namedOffers := r.matcher.selectOffers(offers)
	product.priceISK = selectPrice(namedOffers)
	if len(namedOffers) == 1 && len(offers) > 1 {
		variant := namedOffers[0]
		product.imageURL = cmp.Or(variant.imageURL, product.imageURL)
		if containsWords(foldText(variant.name), foldText(product.name)) {
			product.name = variant.name
		}
	}
	if len(offers) > 0 {
		product.imageURL = cmp.Or(product.imageURL, offers[0].imageURL)
	}
	return product
}

// selectProducts returns the nodes that the page's URL or title names. If it
// names none, it returns them all, provided that they describe a single product
// that does not link to another page.
func (r schemaReader) selectProducts() []schemaNode {
	products, isNamed := selectBestMatches(r.graph.products, func(node schemaNode) int {
		return r.matcher.scoreIdentity(r.readProductIdentity(node))
	})
	isOtherProduct := func(node schemaNode) bool {
		return node.getText("name") != products[0].getText("name") || r.matcher.isOtherPage(r.readProductIdentity(node).url)
	}
	if !isNamed && slices.ContainsFunc(products, isOtherProduct) {
		return nil
	}
	return products
}

// getOfferNodes also reads the capitalised property that Wix shops write.
func (r schemaReader) getOfferNodes(product schemaNode) []schemaNode {
	return slices.Concat(r.graph.getNodes(product, "offers"), r.graph.getNodes(product, "Offers"))
}

func (r schemaReader) readProductIdentity(product schemaNode) identity {
	productIdentity := readIdentity(product, identity{})
	if offers := r.getOfferNodes(product); len(offers) > 0 {
		productIdentity.url = cmp.Or(productIdentity.url, offers[0].getText("url"))
	}
	return productIdentity
}

// readProductOffers returns the offers of product's variants, or its own when
// it has a price and the page names no variant.
func (r schemaReader) readProductOffers(product schemaNode) []offer {
	productOffer := r.inheritOffer(product, offer{})
	var offers []offer
	for _, variant := range r.graph.getNodes(product, "hasVariant") {
		offers = append(offers, r.readOffers(variant, r.inheritOffer(variant, productOffer))...)
	}
	if r.hasNamedOffer(offers) {
		return offers
	}
	if ownOffers := r.readOffers(product, productOffer); len(offers) == 0 || selectPrice(ownOffers) > 0 {
		return ownOffers
	}
	return offers
}

func (r schemaReader) readOffers(product schemaNode, inherited offer) []offer {
	nodes := r.getOfferNodes(product)
	if len(nodes) == 0 {
		// Microdata often puts the price on the product itself.
		nodes = []schemaNode{product}
	}

	var offers []offer
	for _, node := range nodes {
		ownOffer := r.readOffer(node, inherited)
		if !node.hasType("aggregateoffer") {
			offers = append(offers, ownOffer)
			continue
		}
		var nestedOffers []offer
		for _, nestedNode := range r.graph.getNodes(node, "offers") {
			nestedOffers = append(nestedOffers, r.readOffer(nestedNode, inherited))
		}
		if ownOffer.priceISK == 0 || r.hasNamedOffer(nestedOffers) {
			offers = append(offers, nestedOffers...)
		} else {
			offers = append(offers, ownOffer)
		}
	}
	return offers
}

// hasNamedOffer reports whether the page names some of offers and not the others.
func (r schemaReader) hasNamedOffer(offers []offer) bool {
	return len(r.matcher.selectOffers(offers)) < len(offers)
}

func (r schemaReader) readOffer(node schemaNode, inherited offer) offer {
	for _, item := range r.graph.getNodes(node, "itemOffered") {
		inherited = r.inheritOffer(item, inherited)
	}
	result := r.inheritOffer(node, inherited)
	result.priceISK = r.readOfferPrice(node)
	return result
}

func (r schemaReader) inheritOffer(node schemaNode, inherited offer) offer {
	return offer{
		identity: readIdentity(node, inherited.identity),
		imageURL: cmp.Or(r.graph.getImageURL(node), inherited.imageURL),
	}
}

// readOfferPrice returns what anyone pays for node today: a sale price, not the
// list price, a member's price, a price per kilogram or a monthly payment.
func (r schemaReader) readOfferPrice(node schemaNode) int {
	currency := node.getText("priceCurrency")
	var salePrice, specifiedPrice, priceWithoutTax int
	for _, specification := range r.graph.getNodes(node, "priceSpecification") {
		specificationCurrency := cmp.Or(specification.getText("priceCurrency"), currency)
		amount := r.readLowestPrice(specification, "price", specificationCurrency)
		switch priceType := parseTerm(specification.getText("priceType")); {
		case slices.Contains(referencePriceTypes, priceType) || isConditionalPrice(specification):
			continue
		case priceType == "saleprice":
			salePrice = selectLowerPrice(salePrice, amount)
		case specification["valueAddedTaxIncluded"] == false || specification.getText("valueAddedTaxIncluded") == "false":
			priceWithoutTax = selectLowerPrice(priceWithoutTax, amount)
		default:
			specifiedPrice = selectLowerPrice(specifiedPrice, amount)
		}
		currency = cmp.Or(currency, specificationCurrency)
	}
	// WooCommerce marks the displayed price as without tax when the shop has taxes turned off.
	return cmp.Or(salePrice, r.readLowestPrice(node, "price", currency), specifiedPrice,
		r.readLowestPrice(node, "lowPrice", currency), priceWithoutTax)
}

func (r schemaReader) readLowestPrice(node schemaNode, property, currency string) int {
	lowestPrice := 0
	for _, value := range r.graph.getValues(node, property) {
		amount := price{amount: toText(value), currency: currency}.convertStructuredToISK(r.defaultCurrency)
		lowestPrice = selectLowerPrice(lowestPrice, amount)
	}
	return lowestPrice
}

func isConditionalPrice(specification schemaNode) bool {
	quantity := toText(getValue(specification["referenceQuantity"], "value"))
	unit := toText(getValue(specification["referenceQuantity"], "unitCode"))
	isPerMeasure := (quantity != "" && quantity != "1") || (unit != "" && unit != "C62") // C62 is one piece.
	return isPerMeasure || specification.hasType("deliverychargespecification") ||
		specification["validForMemberTier"] != nil || specification["billingDuration"] != nil ||
		specification["priceComponentType"] != nil
}

// selectPrice returns the price that offers agree on. Offers with one identity
// are a list price and a sale price, so the lower applies. Variants that differ
// in price give 0.
func selectPrice(offers []offer) int {
	pricesByIdentity := map[identity]int{}
	for _, candidate := range offers {
		pricesByIdentity[candidate.identity] = selectLowerPrice(pricesByIdentity[candidate.identity], candidate.priceISK)
	}
	selectedPrice := 0
	for _, amount := range pricesByIdentity {
		if amount != 0 && selectedPrice != 0 && amount != selectedPrice {
			return 0
		}
		selectedPrice = max(selectedPrice, amount)
	}
	return selectedPrice
}
