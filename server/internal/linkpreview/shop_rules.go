package linkpreview

import (
	"cmp"
	"strconv"
	"strings"
)

// hostRule describes a shop whose pages lack standard markup.
type hostRule struct {
	shop string
	// nextDataPricePaths locate ISK prices in __NEXT_DATA__; the first one present applies.
	nextDataPricePaths []string
}

// hostRules is keyed by host name without "www.".
var hostRules = map[string]hostRule{
	"elko.is": {
		shop: "ELKO",
		nextDataPricePaths: []string{
			"props.pageProps.pageProduct.product.discountedPrice",
			"props.pageProps.pageProduct.product.price",
		},
	},
}

// findHostRule also tries the canonical host, which covers a shop's other domains.
func findHostRule(page *document) hostRule {
	rule, exists := hostRules[getShopHost(page.url)]
	if canonicalURL := page.resolveURL(page.canonicalURL); !exists && canonicalURL != nil {
		return hostRules[getShopHost(canonicalURL)]
	}
	return rule
}

func (r hostRule) readPrice(page *document) int {
	if len(r.nextDataPricePaths) == 0 {
		return 0
	}
	state := decodeJSON(page.nextData)
	for _, path := range r.nextDataPricePaths {
		if amount := parseAmount(toText(getValue(state, strings.Split(path, ".")...))); amount > 0 {
			return amount
		}
	}
	return 0
}

// readShopifyVariantPrice returns the price of the variant that ?variant= selects.
// Shopify's Open Graph price is that of the cheapest variant.
func readShopifyVariantPrice(page *document) int {
	variantID := page.url.Query().Get("variant")
	if variantID == "" {
		return 0
	}
	for _, variant := range toList(getValue(decodeJSON(page.shopifyAnalytics), "product", "variants")) {
		if toText(getValue(variant, "id")) != variantID {
			continue
		}
		// Shopify counts hundredths in every currency.
		if hundredths, err := strconv.Atoi(toText(getValue(variant, "price"))); err == nil {
			return parseAmount(strconv.Itoa(hundredths / 100))
		}
	}
	return 0
}

// readWooCommerceVariationPrice returns the price of the variation that the
// ?attribute_…= parameters select. WooCommerce's JSON-LD has only the price range.
func readWooCommerceVariationPrice(page *document) int {
	if !strings.Contains(page.url.RawQuery, "attribute_") {
		return 0
	}
	query := page.url.Query()
	for _, variation := range toList(decodeJSON(page.wooCommerceVariations)) {
		attributes, _ := getValue(variation, "attributes").(map[string]any)
		isSelected := len(attributes) > 0
		for key, value := range attributes {
			// An empty value means that the variation has every value of this attribute.
			isSelected = isSelected && cmp.Or(toText(value), query.Get(key)) == query.Get(key)
		}
		if isSelected {
			return parseAmount(toText(getValue(variation, "display_price")))
		}
	}
	return 0
}
