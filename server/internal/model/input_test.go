package model

import (
	"math/rand/v2"
	"strconv"
	"strings"
	"testing"
)

// assertParsed checks each input against its expected result; "" expects a rejection.
func assertParsed(t *testing.T, parse func(string) (string, bool), expectedByInput map[string]string) {
	t.Helper()
	for input, expected := range expectedByInput {
		actual, isValid := parse(input)
		if isValid != (expected != "") || (isValid && actual != expected) {
			t.Errorf("parse(%q) = %q, %t; expected %q", input, actual, isValid, expected)
		}
	}
}

func toValidityResult(parse func(string) (string, error)) func(string) (string, bool) {
	return func(input string) (string, bool) {
		result, err := parse(input)
		return result, err == nil
	}
}

func TestParseEmail(t *testing.T) {
	assertParsed(t, toValidityResult(ParseEmail), map[string]string{
		"  Anna.Jons@Example.COM ":                "anna.jons@example.com",
		"\u200banna@example.com\u202c":            "anna@example.com",
		"JÓN@example.is":                          "jón@example.is",
		"anna+list@example.com":                   "anna+list@example.com",
		"":                                        "",
		"anna":                                    "",
		"anna@example":                            "",
		"Anna <anna@example.com>":                 "",
		"anna@example.com, jon@example.com":       "",
		"anna@example.com\r\nBcc: x@example.com":  "",
		strings.Repeat("a", 250) + "@example.com": "",
	})
}

func TestParseSignInCode(t *testing.T) {
	assertParsed(t, ParseSignInCode, map[string]string{
		"123 456": "123456", " 012-345\n": "012345", "\u202a123456\u202c": "123456", "12345": "", "12345a": "",
	})
}

func TestParseURL(t *testing.T) {
	longestURL := "https://shop.example/" + strings.Repeat("a", MaxURLLength-21)
	assertParsed(t, toValidityResult(ParseURL), map[string]string{
		"www.shop.example/p/1":              "https://www.shop.example/p/1",
		" http://shop.example/?a=1 ":        "http://shop.example/?a=1",
		"shop.example:8080/p":               "https://shop.example:8080/p",
		"Https://shop.example/Púði":         "https://shop.example/Púði",
		"https://shop.example/50%-off":      "https://shop.example/50%-off",
		longestURL:                          longestURL,
		longestURL + "a":                    "",
		"javascript:alert(1)":               "",
		"javascript:1+alert(document.body)": "",
		"data:text/html,hello":              "",
		"ftp://shop.example/":               "",
		"https://user:secret@shop.example/": "",
		"https://":                          "",
		"not a url":                         "",
		"teapot":                            "",
	})
}

func TestParseBankAccount(t *testing.T) {
	assertParsed(t, ParseBankAccount, map[string]string{
		"536-26-6634":    "0536-26-006634",
		"0536 26 006634": "0536-26-006634",
		"053626006634":   "0536-26-006634",
		"536266634":      "",
		"12345-26-1":     "",
	})
}

func TestParseKennitala(t *testing.T) {
	assertParsed(t, ParseKennitala, map[string]string{"010190-1239": "0101901239", "010190 1239\n": "0101901239", "010190-123": ""})
}

func TestParseBarcode(t *testing.T) {
	assertParsed(t, ParseBarcode, map[string]string{
		"5 702016 368277": "5702016368277",
		"036000291452":    "036000291452",
		"96385074":        "96385074",
		"5702016368278":   "",
		"0000000":         "",
	})
}

func generateText(random *rand.Rand, alphabet string, length int) string {
	choices := []rune(alphabet)
	characters := make([]rune, length)
	for index := range characters {
		characters[index] = choices[random.IntN(len(choices))]
	}
	return string(characters)
}

func TestParseBarcodeAcceptsExactlyOneCheckDigit(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for range 500 {
		prefix := generateText(random, "0123456789", 7+random.IntN(7))
		validCount := 0
		for digit := range 10 {
			if _, isValid := ParseBarcode(prefix + strconv.Itoa(digit)); isValid {
				validCount++
			}
		}
		if validCount != 1 {
			t.Fatalf("%d check digits are valid after %s, expected 1", validCount, prefix)
		}
	}
}

func TestNormalizeLineIsIdempotentAndSingleLine(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for range 500 {
		text := generateText(random, "aðŁ🎁 \r\n\t\x00\u00a0", random.IntN(12))
		if line := NormalizeLine(text); NormalizeLine(line) != line || strings.ContainsAny(line, "\r\n\t\x00") {
			t.Fatalf("NormalizeLine(%q) = %q", text, line)
		}
	}
}
