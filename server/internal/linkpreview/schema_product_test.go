package linkpreview

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"
)

const productGroupJSON = `{"@type": "ProductGroup", "name": "Vasi", "hasVariant": [
	{"@type": "Product", "name": "Vasi - lítill", "sku": "VASI-S",
	 "offers": {"price": "4990", "priceCurrency": "ISK", "url": "/p/1?variant=1"}},
	{"@type": "Product", "name": "Vasi - stór", "sku": "VASI-L",
	 "offers": {"price": "8990", "priceCurrency": "ISK", "url": "/p/1?variant=2"}}]}`

func formatJSONLD(source string) string {
	return `<script type="application/ld+json">` + source + `</script>`
}

func formatProduct(name, address string, priceISK int) string {
	return formatJSONLD(fmt.Sprintf(
		`{"@type": "Product", "name": %q, "url": %q, "offers": {"price": %d, "priceCurrency": "ISK"}}`, name, address, priceISK))
}

func TestParsePageReadsOffers(t *testing.T) {
	for name, test := range map[string]struct {
		offers   string
		expected int
	}{
		"three decimals":       {`{"price": "4990.000", "priceCurrency": "ISK"}`, 4990},
		"rounding error":       {`{"price": 4989.999999, "priceCurrency": "ISK"}`, 4990},
		"grouped number":       {`{"price": 24.990, "priceCurrency": "ISK"}`, 24990},
		"other currency":       {`{"price": "349 kr.", "priceCurrency": "DKK"}`, 0},
		"zero":                 {`{"price": 0, "priceCurrency": "ISK"}`, 0},
		"several currencies":   {`[{"price": 149, "priceCurrency": "EUR"}, {"price": 21990, "priceCurrency": "ISK"}]`, 21990},
		"list and sale offers": {`[{"price": 9990, "priceCurrency": "ISK"}, {"price": 6990, "priceCurrency": "ISK"}]`, 6990},
		"aggregate":            {`{"@type": "AggregateOffer", "lowPrice": 6990, "highPrice": 9990, "priceCurrency": "ISK"}`, 6990},
		"list specification": {`{"priceSpecification": [
			{"price": "9990", "priceCurrency": "ISK", "priceType": "https://schema.org/ListPrice"},
			{"price": "6990", "priceCurrency": "ISK"}]}`, 6990},
		"sale specification": {`{"price": 9990, "priceCurrency": "ISK",
			"priceSpecification": {"price": 6990, "priceType": "SalePrice"}}`, 6990},
		"conditional specifications": {`{"priceCurrency": "ISK", "priceSpecification": [{"price": 6990},
			{"price": 5990, "validForMemberTier": {}}, {"price": 699, "referenceQuantity": {"value": 100, "unitCode": "GRM"}},
			{"price": 5637, "valueAddedTaxIncluded": false}]}`, 6990},
		"variants at one price":  {`[{"sku": "A", "price": 4990, "priceCurrency": "ISK"}, {"sku": "B", "price": 4990}]`, 4990},
		"variants at two prices": {`[{"sku": "A", "price": 4990, "priceCurrency": "ISK"}, {"sku": "B", "price": 8990}]`, 0},
	} {
		t.Run(name, func(t *testing.T) {
			markup := formatJSONLD(`{"@type": "Product", "name": "Vasi", "offers": ` + test.offers + `}`)
			assertNameAndPrice(t, parseMarkup(t, testPageURL, markup), "Vasi", test.expected)
		})
	}
}

func TestParsePageFindsTheProductNode(t *testing.T) {
	const fields = `"name": "Vasi", "offers": {"price": 4990, "priceCurrency": "ISK"}`
	for name, source := range map[string]string{
		"array":             `[{"@type": "Organization", "name": "Búðin"}, {"@type": "Product", ` + fields + `}]`,
		"main entity":       `{"@type": "ItemPage", "mainEntity": {"@type": ["Thing", "http://schema.org/Product"], ` + fields + `}}`,
		"CDATA":             `/*<![CDATA[*/ {"@type": "Product", ` + fields + `}; /*]]>*/`,
		"raw line break":    `{"@type": "Product", "description": "a` + "\r\n" + `b", ` + fields + `}`,
		"review widget":     `[{"@type": "Product", "name": "Vasi", "aggregateRating": {}}, {"@type": "Product", ` + fields + `}]`,
		"referenced offer":  `[{"@type": "Product", "name": "Vasi", "offers": {"@id": "#o"}}, {"@id": "#o", "price": 4990, "priceCurrency": "ISK"}]`,
		"circular variants": `{"@id": "#p", "@type": "Product", "hasVariant": {"@id": "#p"}, ` + fields + `}`,
	} {
		t.Run(name, func(t *testing.T) {
			assertNameAndPrice(t, parseMarkup(t, testPageURL, formatJSONLD(source)), "Vasi", 4990)
		})
	}
}

func TestParsePagePrefersJSONLDToOpenGraph(t *testing.T) {
	markup := formatOpenGraph("Fallegur vasi", "5990") + formatProduct("Vasi", "", 4990)
	assertNameAndPrice(t, parseMarkup(t, testPageURL, markup), "Vasi", 4990)
}

func TestParsePageUsesOpenGraphBesideMalformedJSONLD(t *testing.T) {
	markup := formatJSONLD(`{"@type": "Product", "name": "27" skjár"`) + formatOpenGraph("Skjár", "49.990")
	assertNameAndPrice(t, parseMarkup(t, testPageURL, markup), "Skjár", 49990)
}

func TestParsePageSelectsTheNamedVariant(t *testing.T) {
	for name, test := range map[string]struct{ query, title string }{
		"by parameter": {"?variant=2&lang=is", "Vasi - lítill"},
		"by SKU":       {"?sku=VASI-L", "Vasi"},
		"by title":     {"", "Vasi - stór | shop.example"},
	} {
		t.Run(name, func(t *testing.T) {
			markup := "<title>" + test.title + "</title>" + formatJSONLD(productGroupJSON)
			assertNameAndPrice(t, parseMarkup(t, testPageURL+test.query, markup), "Vasi - stór", 8990)
		})
	}
}

func TestParsePageSelectsTheProductWithThePageURL(t *testing.T) {
	markup := formatProduct("Kerti", "/p/2", 990) + formatProduct("Vasi", "/p/1/", 4990)
	assertNameAndPrice(t, parseMarkup(t, testPageURL, markup), "Vasi", 4990)
}

func TestParsePageSelectsTheProductInTheTitleInAnyOrder(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	products := []string{
		formatProduct("Vasi", "", 4990), formatProduct("Vasi XL", "", 8990),
		formatProduct("Vasi XL standur", "", 2990), formatProduct("Kerti", "/p/2", 990),
	}
	for range 50 {
		random.Shuffle(len(products), func(first, second int) { products[first], products[second] = products[second], products[first] })
		markup := "<title>Kaupa Vasi XL á netinu</title>" + strings.Join(products, "")
		assertNameAndPrice(t, parseMarkup(t, testPageURL, markup), "Vasi XL", 8990)
	}
}

func TestParsePageTakesNoPriceFromOtherProducts(t *testing.T) {
	for name, markup := range map[string]string{
		"unnamed products": formatProduct("Kerti", "/p/2", 990) + formatProduct("Skál", "/p/3", 2990),
		"item list": formatJSONLD(`{"@type": "ItemList", "itemListElement": [
			{"@type": "Product", "name": "Kerti", "offers": {"price": 990, "priceCurrency": "ISK"}}]}`),
		"one recommendation": `<div itemscope itemtype="https://schema.org/Product">
			<a itemprop="url" href="/p/2"><b itemprop="name">Kerti</b></a><b itemprop="price">990 ISK</b></div>`,
	} {
		t.Run(name, func(t *testing.T) {
			assertNameAndPrice(t, parseMarkup(t, testPageURL, "<title>Vasi</title>"+markup), "Vasi", 0)
		})
	}
}

func TestParsePageIgnoresAStruckOutPriceInsideMicrodata(t *testing.T) {
	markup := `<div itemscope itemtype="https://schema.org/Product"><h1 itemprop="name">Vasi</h1>
		<p itemprop="price"><del><b>9.990 ISK</b></del> <ins>6.990 ISK</ins></p></div>`
	assertNameAndPrice(t, parseMarkup(t, testPageURL, markup), "Vasi", 6990)
}

func TestParsePageTerminatesOnRepeatedNodes(t *testing.T) {
	references := "[" + strings.Repeat(`{"@id": "#p"},`, 2000) + "{}]"
	for name, markup := range map[string]string{
		"microdata": `<div itemscope>` + strings.Repeat(`<div itemscope itemprop="a b">`, 100),
		"JSON-LD": formatJSONLD(`{"@id": "#p", "@type": ["Product", "AggregateOffer"], "hasVariant": ` + references +
			`, "offers": ` + references + `, "priceSpecification": ` + references + `}`),
	} {
		t.Run(name, func(t *testing.T) {
			assertNameAndPrice(t, parseMarkup(t, testPageURL, "<title>Vasi</title>"+markup), "Vasi", 0)
		})
	}
}
