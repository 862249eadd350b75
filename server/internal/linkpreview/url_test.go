package linkpreview

import (
	"errors"
	"math/rand/v2"
	"strings"
	"testing"
)

func TestNormalizeURL(t *testing.T) {
	const productURL = "https://shop.example/p/1"
	longURL := productURL + "?q=" + strings.Repeat("a", 1500)
	for input, expected := range map[string]string{
		"www.shop.example/p/1":                                   "https://www.shop.example/p/1",
		"shop.example:8443/p/1":                                  "https://shop.example:8443/p/1",
		"\ufeff " + productURL + "\r\n":                          productURL,
		"Sjáðu þetta " + productURL + ".":                        productURL,
		"Skoðaðu (" + productURL + ").":                          productURL,
		"„" + productURL + "“":                                   productURL,
		"Sjá " + productURL + "_(blár)":                          productURL + "_(blár)",
		productURL + "?variant=2&utm_source=x&fbclid=y":          productURL + "?variant=2",
		productURL + "?UTM_Medium=x&srsltid=y#colour=red":        productURL + "#colour=red",
		productURL + "?z=%2f&a=b+c&gclid=1&flag&a=þ;x":           productURL + "?z=%2f&a=b+c&flag&a=þ;x",
		productURL + "#/route?utm_source=x":                      productURL + "#/route?utm_source=x",
		"shop.example/out?to=https://other.example/Product.":     "https://shop.example/out?to=https://other.example/Product.",
		productURL + "?utm_content=" + strings.Repeat("a", 3000): productURL,
		longURL: longURL,
	} {
		if actual, err := NormalizeURL(input); err != nil || actual != expected {
			t.Errorf("NormalizeURL(%.80q) = %.80q, %v; expected %.80q", input, actual, err, expected)
		}
	}
}

func TestNormalizeURLRejectsInput(t *testing.T) {
	for _, input := range []string{
		"", "kaffivél", "ný kaffivél", "javascript:alert('https://shop.example')", "ftp://shop.example/a",
		"mailto:anna@shop.example", "https://", "https://anna:secret@shop.example/", "https://shop.example/\xff",
		"https://shop.example/" + strings.Repeat("a", 2048),
	} {
		if actual, err := NormalizeURL(input); !errors.Is(err, ErrInvalidURL) {
			t.Errorf("NormalizeURL(%.80q) = %q, %v; expected ErrInvalidURL", input, actual, err)
		}
	}
}

func TestNormalizeURLIsIdempotent(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	tokens := []string{"/", "?", "&", "#", "=", ".", ")", " ", "utm_source", "fbclid", "variant", "%20", "þ", "1"}
	for range 2000 {
		input := "https://shop.example/"
		for range random.IntN(12) {
			input += tokens[random.IntN(len(tokens))]
		}
		first, err := NormalizeURL(input)
		assertNoError(t, err)
		if second, err := NormalizeURL(first); err != nil || second != first {
			t.Fatalf("NormalizeURL(%q) = %q, then %q, %v", input, first, second, err)
		}
	}
}
