package linkpreview

import (
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"reflect"
	"strings"
	"testing"
	"unicode/utf8"

	"oskastund/server/internal/model"
)

const (
	testPageURL     = "https://shop.example/p/1"
	htmlContentType = "text/html; charset=utf-8"
)

func assertNoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

func parseURL(t testing.TB, address string) *url.URL {
	t.Helper()
	parsed, err := url.Parse(address)
	assertNoError(t, err)
	return parsed
}

func parseMarkup(t testing.TB, address, markup string) Product {
	t.Helper()
	product, err := ParsePage(t.Context(), []byte(markup), htmlContentType, parseURL(t, address))
	assertNoError(t, err)
	return product
}

func readFixture(t testing.TB, name string) string {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("testdata", name))
	assertNoError(t, err)
	return string(data)
}

func formatMeta(property, content string) string {
	return fmt.Sprintf(`<meta property="%s" content="%s">`, property, content)
}

func formatOpenGraph(name, priceISK string) string {
	return formatMeta("og:title", name) + formatMeta("product:price:amount", priceISK) + formatMeta("product:price:currency", "ISK")
}

func assertNameAndPrice(t *testing.T, product Product, expectedName string, expectedPrice int) {
	t.Helper()
	if product.Name != expectedName || product.PriceISK != expectedPrice {
		t.Errorf("product is %q at %d, expected %q at %d", product.Name, product.PriceISK, expectedName, expectedPrice)
	}
}

func TestParsePageReadsShopPlatforms(t *testing.T) {
	for _, test := range []struct {
		fixture, url string
		expected     Product
	}{
		{"shopify.html", testPageURL, Product{"Ullarteppi", "Hlýja", 12990, []string{"https://cdn.shop.example/teppi.jpg?v=1&width=1200"}}},
		{"woocommerce.html", testPageURL, Product{"Salt & pipar", "Búrið", 6990, []string{"https://shop.example/uploads/kvarnir.webp"}}},
		{"magento.html", testPageURL, Product{"Þráðlaus hátalari", "shop.example", 24990, []string{"https://shop.example/p/media/hatalari"}}},
		{"next-data.html", "https://www.elko.is/vorur/1", Product{"Vöfflujárn - Svart", "ELKO", 7995, nil}},
	} {
		if actual := parseMarkup(t, test.url, readFixture(t, test.fixture)); !reflect.DeepEqual(actual, test.expected) {
			t.Errorf("%s gave %+v, expected %+v", test.fixture, actual, test.expected)
		}
	}
}

func TestParsePageReadsTheSelectedShopifyVariant(t *testing.T) {
	assertNameAndPrice(t, parseMarkup(t, testPageURL+"?variant=12", readFixture(t, "shopify.html")), "Ullarteppi", 18990)
}

func TestParsePageIgnoresAShopifyVariantInAnotherCurrency(t *testing.T) {
	markup := strings.Replace(readFixture(t, "shopify.html"), "ISK", "DKK", 1)
	assertNameAndPrice(t, parseMarkup(t, testPageURL+"?variant=12", markup), "Ullarteppi", 0)
}

func TestParsePageReadsTheSelectedWooCommerceVariation(t *testing.T) {
	product := parseMarkup(t, testPageURL+"?attribute_pa_staerd=stor", readFixture(t, "woocommerce.html"))
	assertNameAndPrice(t, product, "Salt & pipar", 8990)
}

func TestParsePageAppliesAHostRuleToThatHostOnly(t *testing.T) {
	if product := parseMarkup(t, testPageURL, readFixture(t, "next-data.html")); product.PriceISK != 0 {
		t.Errorf("price is %d, expected 0", product.PriceISK)
	}
}

func TestParsePagePrefersTheOpenGraphSalePrice(t *testing.T) {
	markup := formatOpenGraph("Vasi", "9990") + formatMeta("product:sale_price:amount", "6990")
	assertNameAndPrice(t, parseMarkup(t, testPageURL, markup), "Vasi", 6990)
}

func TestParsePageAssumesISKOnlyOnAnIcelandicPage(t *testing.T) {
	for language, expected := range map[string]int{"is": 349, "da": 0} {
		markup := `<html lang="` + language + `"><title>Vasi</title>` + formatMeta("og:price:amount", "349 kr.")
		assertNameAndPrice(t, parseMarkup(t, testPageURL, markup), "Vasi", expected)
	}
}

func TestParsePageRecognisesAnIcelandicPageByItsCanonicalURLOrLocale(t *testing.T) {
	for _, markup := range []string{`<link rel="canonical" href="https://example.is/p/1">`, formatMeta("og:locale", "is_IS")} {
		product := parseMarkup(t, testPageURL, markup+"<title>Vasi</title>"+formatMeta("og:price:amount", "349 kr."))
		assertNameAndPrice(t, product, "Vasi", 349)
	}
}

func TestParsePagePrefersOpenGraphToAJSONLDPriceInThousands(t *testing.T) {
	for amount, expected := range map[string]int{"129.99": 129990, "12.0": 12000} {
		jsonLD := formatJSONLD(`{"@type": "Product", "name": "Sófi", "offers": {"price": ` + amount + `, "priceCurrency": "ISK"}}`)
		assertNameAndPrice(t, parseMarkup(t, testPageURL, jsonLD+formatOpenGraph("Sófi", fmt.Sprint(expected))), "Sófi", expected)
	}
}

func TestParsePageReadsACapitalisedOffersProperty(t *testing.T) {
	jsonLD := formatJSONLD(`{"@type": "Product", "name": "Vasi", "Offers": {"@type": "Offer", "price": "8900", "priceCurrency": "ISK"}}`)
	assertNameAndPrice(t, parseMarkup(t, testPageURL, jsonLD), "Vasi", 8900)
}

func TestParsePageRemovesTheShopFromTheTitle(t *testing.T) {
	for title, expected := range map[string]string{
		"Vasi | Líf og list":                     "Vasi",
		"Vasi - Blár – lifoglist.example":        "Vasi - Blár",
		"Vasi | Líf og list ehf. | Gjafavara":    "Vasi",
		"Vasi: Blár: Lifoglist.example: Heimili": "Vasi: Blár",
		"Líf og list - Vasi":                     "Vasi",
		"Vasi - Líf og list útgáfa":              "Vasi - Líf og list útgáfa",
	} {
		assertNameAndPrice(t, parseMarkup(t, "https://www.lifoglist.example/p/1", "<title>"+title+"</title>"), expected, 0)
	}
}

func TestParsePageCutsTheNameTo120CodePoints(t *testing.T) {
	product := parseMarkup(t, testPageURL, formatMeta("og:title", strings.Repeat("þ🎁", 100)))
	assertNameAndPrice(t, product, strings.Repeat("þ🎁", 60), 0)
}

func TestParsePageReadsTagsAfterALongScript(t *testing.T) {
	markup := "<script>" + strings.Repeat("x", 700_000) + "</script>" + formatOpenGraph("Púði", "4990")
	assertNameAndPrice(t, parseMarkup(t, testPageURL, markup), "Púði", 4990)
}

func TestParsePageReadsUTF8WithoutADeclaredCharset(t *testing.T) {
	markup := "<script>" + strings.Repeat("x", 2000) + "</script><title>Púði</title>"
	product, err := ParsePage(t.Context(), []byte(markup), "text/html", parseURL(t, testPageURL))
	assertNoError(t, err)
	assertNameAndPrice(t, product, "Púði", 0)
}

func TestParsePageDecodesTheDeclaredCharset(t *testing.T) {
	for contentType, markup := range map[string]string{
		"text/html; charset=ISO-8859-1": "<title>P\xfa\xf0i</title>",
		"text/html":                     "<meta charset=windows-1252><title>P\xfa\xf0i</title>",
	} {
		product, err := ParsePage(t.Context(), []byte(markup), contentType, parseURL(t, testPageURL))
		assertNoError(t, err)
		assertNameAndPrice(t, product, "Púði", 0)
	}
}

func TestParsePageResolvesImageURLs(t *testing.T) {
	for markup, expected := range map[string][]string{
		formatMeta("og:image", "../a.png"):                                           {"https://shop.example/a.png"},
		`<base href="https://cdn.example/b/">` + formatMeta("og:image", "a.png"):     {"https://cdn.example/b/a.png"},
		formatMeta("og:image", "data:image/png,x") + formatMeta("twitter:image", ""): nil,
	} {
		if actual := parseMarkup(t, testPageURL, "<title>Vasi</title>"+markup).ImageURLs; !reflect.DeepEqual(actual, expected) {
			t.Errorf("%s gave %q, expected %q", markup, actual, expected)
		}
	}
}

func TestParsePageRejectsAPageWithoutAProduct(t *testing.T) {
	for name, markup := range map[string]string{
		"empty body":        "",
		"only the shop":     "<title> Krónan</title>" + formatMeta("og:title", "") + formatMeta("og:site_name", "Krónan"),
		"challenge title":   "<title>Just a moment...</title>",
		"challenge element": `<title>Chwileczkę</title><form id="challenge-form"></form>`,
		"not found":         "<title>Síða fannst ekki | shop.example</title>",
		"generic title":     "<title>Vefverslun</title>",
		"title of an icon":  "<svg><title>Karfa</title></svg>",
	} {
		if product, err := ParsePage(t.Context(), []byte(markup), htmlContentType, parseURL(t, testPageURL)); !errors.Is(err, ErrNoProduct) {
			t.Errorf("%s gave %+v, %v; expected ErrNoProduct", name, product, err)
		}
	}
}

func TestParsePageAcceptsAProductNamedLikeAChallenge(t *testing.T) {
	markup := "<title>Augnablik</title>" + formatOpenGraph("Augnablik", "4990")
	assertNameAndPrice(t, parseMarkup(t, testPageURL, markup), "Augnablik", 4990)
}

func FuzzParsePage(f *testing.F) {
	for _, name := range []string{"shopify.html", "woocommerce.html", "magento.html", "next-data.html"} {
		f.Add(readFixture(f, name))
	}
	f.Add(formatJSONLD(productGroupJSON))
	pageURL := parseURL(f, "https://elko.is/p/1?variant=12&attribute_pa_staerd=stor")
	f.Fuzz(func(t *testing.T, markup string) {
		product, err := ParsePage(t.Context(), []byte(markup), htmlContentType, pageURL)
		if err != nil {
			return
		}
		isValidText := func(text string, maxLength int) bool {
			return utf8.ValidString(text) && utf8.RuneCountInString(text) <= maxLength
		}
		if !isValidText(product.Name, model.MaxItemNameLength) || !isValidText(product.Shop, model.MaxShopLength) ||
			product.PriceISK < 0 || product.PriceISK > model.MaxPriceISK {
			t.Errorf("product %+v exceeds the limits of an item", product)
		}
		for _, imageURL := range product.ImageURLs {
			if !hasAnyPrefix(imageURL, []string{"http://", "https://"}) {
				t.Errorf("image URL %q is not http(s)", imageURL)
			}
		}
	})
}

func BenchmarkParsePage(b *testing.B) {
	const menuEntry = `<li class="menu-item"><a href="/flokkur/eldhus"><span>Eldhús og borðbúnaður</span></a></li>`
	smallPage := readFixture(b, "woocommerce.html")
	largePage := smallPage + strings.Repeat(menuEntry, (1<<20)/len(menuEntry))
	for name, markup := range map[string]string{"small": smallPage, "1MB": largePage} {
		b.Run(name, func(b *testing.B) {
			b.SetBytes(int64(len(markup)))
			b.ReportAllocs()
			for b.Loop() {
				parseMarkup(b, testPageURL, markup)
			}
		})
	}
}
