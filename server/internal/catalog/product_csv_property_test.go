package catalog

import (
	"encoding/csv"
	"slices"
	"strconv"
	"strings"
	"testing"

	"pgregory.net/rapid"

	"oskastund/server/internal/model"
)

// gtinGenerator yields GTINs of 8 to 14 digits without leading zeros.
var gtinGenerator = rapid.Map(rapid.StringMatching(`[1-9][0-9]{6,12}`), func(payload string) string {
	sum := 0
	for distance := range len(payload) {
		sum += int(payload[len(payload)-1-distance]-'0') * (3 - 2*(distance%2))
	}
	return payload + strconv.Itoa((10-sum%10)%10)
})

var productGenerator = rapid.Custom(func(t *rapid.T) model.Product {
	text := rapid.StringMatching(`[a-zÞðłá🎁,;|"']{1,12}( [a-z0-9"]{1,8})?`)
	return model.Product{Barcode: model.PadToGTIN14(gtinGenerator.Draw(t, "gtin")), Name: text.Draw(t, "name"), Brand: text.Draw(t, "brand")}
})

func TestParseBarcodeCellIgnoresLeadingZeros(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		gtin := gtinGenerator.Draw(t, "gtin")
		cell := strings.Repeat("0", rapid.IntRange(0, 14-len(gtin)).Draw(t, "zeroCount")) + gtin

		if barcode, err := parseBarcodeCell(cell); err != nil || barcode != model.PadToGTIN14(gtin) {
			t.Fatalf("parseBarcodeCell(%q) returned %q, %v", cell, barcode, err)
		}
	})
}

func TestParseBarcodeCellRejectsAnyChangedDigit(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		digits := []byte(gtinGenerator.Draw(t, "gtin"))
		index := rapid.IntRange(0, len(digits)-1).Draw(t, "index")
		digits[index] = '0' + (digits[index]-'0'+rapid.ByteRange(1, 9).Draw(t, "offset"))%10

		if barcode, err := parseBarcodeCell(string(digits)); err == nil {
			t.Fatalf("parseBarcodeCell(%q) returned %q, expected an error", digits, barcode)
		}
	})
}

func TestReadProductCSVReturnsWrittenProductsInAnyDialect(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := rapid.SliceOfDistinct(productGenerator, func(product model.Product) string { return product.Barcode }).Draw(t, "products")
		records := [][]string{{"heiti", "vörumerki", "strikamerki"}}
		for _, product := range expected {
			records = append(records, []string{product.Name, product.Brand, product.Barcode})
		}
		var content strings.Builder
		content.WriteString(rapid.SampledFrom([]string{"", "\uFEFF", "Title\n\n"}).Draw(t, "prefix"))
		writer := csv.NewWriter(&content)
		writer.Comma = rapid.SampledFrom([]rune(delimiters)).Draw(t, "delimiter")
		writer.UseCRLF = rapid.Bool().Draw(t, "useCRLF")
		if err := writer.WriteAll(records); err != nil {
			t.Fatal(err)
		}

		products, rejectedRows, err := ReadProductCSV(strings.NewReader(content.String()))

		if err != nil || len(rejectedRows) > 0 || !slices.Equal(products, expected) {
			t.Fatalf("ReadProductCSV(%q) returned %+v, %v, %v", content.String(), products, rejectedRows, err)
		}
	})
}

func TestReadProductCSVReturnsOnlyValidProductsForMalformedRows(t *testing.T) {
	fragment := rapid.OneOf(gtinGenerator, rapid.SampledFrom([]string{",", ",", `"`, "\n", "\r", " ", "Vase"}), rapid.StringN(0, 3, -1))
	rapid.Check(t, func(t *rapid.T) {
		content := "barcode,name\n" + strings.Join(rapid.SliceOfN(fragment, 0, 60).Draw(t, "fragments"), "")

		products, _, err := ReadProductCSV(strings.NewReader(content))

		if err != nil {
			t.Fatal(err)
		}
		for _, product := range products {
			if _, isValid := model.ParseBarcode(product.Barcode); !isValid || len(product.Barcode) != 14 || product.Name == "" {
				t.Fatalf("ReadProductCSV(%q) returned the invalid product %+v", content, product)
			}
		}
	})
}
