package linkpreview

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strings"

	"oskastund/server/internal/model"
)

const (
	maxPageBytes  = 5 << 20
	maxImageCount = 3
)

// ErrNoProduct reports a response that describes no product.
var ErrNoProduct = errors.New("page describes no product")

// Product is what a page says about its product.
type Product struct {
	Name string
	Shop string
	// PriceISK is 0 when the page has no unambiguous price in ISK.
	PriceISK int
	// ImageURLs are absolute, best first.
	ImageURLs []string
}

// ParsePage reads the first 5 MB of body, which was served from pageURL with
// contentType. Each field comes from the first source that has it: JSON-LD,
// Open Graph, microdata, the document title. It makes no request.
func ParsePage(ctx context.Context, body []byte, contentType string, pageURL *url.URL) (Product, error) {
	if len(body) == 0 {
		return Product{}, fmt.Errorf("%w: the body is empty", ErrNoProduct)
	}
	root, err := parseHTML(ctx, body[:min(len(body), maxPageBytes)], contentType)
	if err != nil {
		return Product{}, err
	}

	page := readDocument(root, pageURL)
	host := getShopHost(pageURL)
	rule := findHostRule(page)
	shop := newShopIdentity(cmp.Or(cleanText(page.meta["og:site_name"]), rule.shop), host)
	openGraphName := shop.extractProductName(page.meta["og:title"])
	documentName := shop.extractProductName(page.title)

	matcher := newPageMatcher(page, []string{openGraphName, documentName, page.heading})
	jsonLDGraph, microdataGraph := newSchemaGraph(page.jsonLD), newSchemaGraph(page.microdata)
	currency := getDefaultCurrency(page, cmp.Or(jsonLDGraph.currency, microdataGraph.currency))
	jsonLD := schemaReader{jsonLDGraph, matcher, currency}.readProduct()
	microdata := schemaReader{microdataGraph, matcher, currency}.readProduct()

	name := cmp.Or(shop.removeSuffix(jsonLD.name), openGraphName, microdata.name)
	if name == "" && isChallengePage(page) {
		return Product{}, fmt.Errorf("%w: it is a bot challenge", ErrNoProduct)
	}
	name = cmp.Or(name, shop.extractProductName(page.meta["twitter:title"]), documentName)
	priceISK := cmp.Or(rule.readPrice(page), selectPagePrice(page, currency, jsonLD, microdata))
	if name == "" && priceISK == 0 {
		return Product{}, ErrNoProduct
	}

	openGraphImageURL := cmp.Or(page.meta["og:image"], page.meta["og:image:secure_url"], page.meta["og:image:url"])
	return Product{
		Name:      truncateText(name, model.MaxItemNameLength),
		Shop:      truncateText(shop.name, model.MaxShopLength),
		PriceISK:  priceISK,
		ImageURLs: resolveImageURLs(page, jsonLD.imageURL, openGraphImageURL, microdata.imageURL, page.meta["twitter:image"]),
	}, nil
}

func selectPagePrice(page *document, currency string, jsonLD, microdata schemaProduct) int {
	regularPrice := cmp.Or(readOpenGraphPrice(page, "product:price", currency), readOpenGraphPrice(page, "og:price", currency))
	salePrice := readOpenGraphPrice(page, "product:sale_price", currency)
	priceISK := cmp.Or(jsonLD.priceISK, regularPrice, salePrice, microdata.priceISK)
	// A template that reads "129.990" as a decimal number writes 129.99 into its JSON-LD.
	if priceISK > 0 && priceISK == (regularPrice+500)/1000 {
		priceISK = regularPrice
	}
	if priceISK == regularPrice {
		priceISK = selectLowerPrice(priceISK, salePrice)
	}
	if priceISK == 0 && currency != "ISK" {
		return 0
	}
	// The platforms' own data has no currency, so it applies only once the page is known to be in ISK.
	return cmp.Or(readShopifyVariantPrice(page), readWooCommerceVariationPrice(page), priceISK)
}

func readOpenGraphPrice(page *document, property, defaultCurrency string) int {
	return price{amount: page.meta[property+":amount"], currency: page.meta[property+":currency"]}.convertToISK(defaultCurrency)
}

// getDefaultCurrency returns the currency of a price that states none: the one
// that the page states elsewhere, or ISK on an Icelandic page that states none.
func getDefaultCurrency(page *document, schemaCurrency string) string {
	currency := normalizeCurrency(cmp.Or(page.meta["product:price:currency"], page.meta["og:price:currency"], schemaCurrency))
	if currency == "" && isIcelandicPage(page) {
		return "ISK"
	}
	return currency
}

func isIcelandicPage(page *document) bool {
	hasIcelandicHost := func(address *url.URL) bool { return address != nil && strings.HasSuffix(getShopHost(address), ".is") }
	return hasIcelandicHost(page.url) || hasIcelandicHost(page.resolveURL(page.canonicalURL)) ||
		page.language == "is" || page.language == "is-is" || strings.EqualFold(page.meta["og:locale"], "is_IS")
}

func resolveImageURLs(page *document, references ...string) []string {
	var imageURLs []string
	for _, reference := range references {
		if imageURL := page.resolveURL(reference); imageURL != nil && !slices.Contains(imageURLs, imageURL.String()) {
			imageURLs = append(imageURLs, imageURL.String())
		}
	}
	return imageURLs[:min(len(imageURLs), maxImageCount)]
}
