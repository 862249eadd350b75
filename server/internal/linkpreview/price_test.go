package linkpreview

import (
	"math/rand/v2"
	"strconv"
	"testing"

	"oskastund/server/internal/model"
)

var expectedAmounts = map[string]int{
	"24990": 24990, "24.990 kr.": 24990, "24.990,00": 24990, "24,990": 24990, "24,990.00": 24990,
	"24 990": 24990, "24\u00a0990\u00a0kr": 24990, "24.990,-": 24990, "kr. 24.990.-": 24990, "ISK 24,990": 24990,
	"24.990 kr ISK": 24990, "Verð: 24.990 kr.": 24990, "24.990.00": 24990, "1.249.900": 1249900, "25.000": 25000,
	"4990.000": 4990, "4989.999999": 4990, "4990,00": 4990, "990.00": 990, "99.0": 99,
	"4.990 kr./stk.": 4990, "4.990 kr. m/vsk": 4990, "4.990 kr með VSK": 4990,

	"": 0, "0": 0, "0.00": 0, "-500": 0, "Uppselt": 0, "NaN": 0, "1e5": 0, "24.99": 0, "€249": 0, "$ 1,200": 0,
	"4.990 - 6.990 kr.": 0, "9.990 kr. 6.990 kr.": 0, "9.990 6.990": 0, "2.490 kr./kg": 0, "100000000": 0,
	"4.990 kr. án vsk": 0,
}

func TestParseAmount(t *testing.T) {
	for text, expected := range expectedAmounts {
		if actual := parseAmount(text); actual != expected {
			t.Errorf("parseAmount(%q) = %d, expected %d", text, actual, expected)
		}
	}
}

func TestConvertToISKChecksTheCurrency(t *testing.T) {
	for _, test := range []struct {
		price           price
		defaultCurrency string
		expected        int
	}{
		{price{"349 kr.", "isk"}, "", 349},
		{price{"349 ISK", ""}, "", 349},
		{price{"349", "kr."}, "ISK", 349},
		{price{"349 kr.", "DKK"}, "ISK", 0},
		{price{"349 kr.", ""}, "", 0},
		{price{"349", ""}, "EUR", 0},
	} {
		if actual := test.price.convertToISK(test.defaultCurrency); actual != test.expected {
			t.Errorf("%v with default %q is %d, expected %d", test.price, test.defaultCurrency, actual, test.expected)
		}
	}
}

func TestConvertStructuredToISKRejectsAnAmbiguousAmount(t *testing.T) {
	if actual := (price{"990.000", "ISK"}).convertStructuredToISK(""); actual != 0 {
		t.Errorf("990.000 is %d, expected 0", actual)
	}
}

func TestParseAmountReadsEveryDisplayFormat(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	formats := []struct{ separator, suffix string }{
		{"", ""}, {"", ".00"}, {".", " kr."}, {".", ",00"}, {".", ",-"}, {",", ""}, {",", ".00 ISK"}, {"\u202f", " kr"},
	}
	for range 1000 {
		amount := 1 + random.IntN(model.MaxPriceISK>>random.IntN(24))
		for _, format := range formats {
			text := strconv.Itoa(amount)
			for index := len(text) - 3; index > 0; index -= 3 {
				text = text[:index] + format.separator + text[index:]
			}
			if actual := parseAmount(text + format.suffix); actual != amount {
				t.Fatalf("parseAmount(%q) = %d, expected %d", text+format.suffix, actual, amount)
			}
		}
	}
}

func FuzzParseAmount(f *testing.F) {
	for text := range expectedAmounts {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if amount := parseAmount(text); amount < 0 || amount > model.MaxPriceISK {
			t.Errorf("parseAmount(%q) = %d, expected 0 to %d", text, amount, model.MaxPriceISK)
		}
	})
}
