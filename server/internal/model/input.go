package model

import (
	"fmt"
	"net/mail"
	"net/url"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

var (
	bankAccountPattern = regexp.MustCompile(`^(\d{1,4})[-–.\s]+(\d{1,2})[-–.\s]+(\d{1,6})$|^(\d{4})(\d{2})(\d{6})$`)
	kennitalaPattern   = regexp.MustCompile(`^\d{10}$`)
	barcodePattern     = regexp.MustCompile(`^\d{8,14}$`)
	signInCodePattern  = regexp.MustCompile(`^\d{6}$`)
	// A scheme is not followed by a digit, which tells it from the port in "shop.example:8080".
	urlSchemePattern = regexp.MustCompile(`^[a-zA-Z][a-zA-Z0-9+.-]*:(\D|$)`)
)

// ParseEmail returns the trimmed, lower-case address, or a validation error for the field "email".
func ParseEmail(input string) (string, error) {
	email := norm.NFC.String(strings.ToLower(TrimInvisible(input)))
	problems := FieldErrors{}
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	problems.CheckValid("email", err == nil && address.Address == email && strings.Contains(domain, "."))
	problems.CheckLength("email", email, 1, MaxEmailLength)
	return email, problems.Err()
}

// ParseSignInCode returns the 6 digits of input without separators.
func ParseSignInCode(input string) (code string, isValid bool) {
	code = removeSeparators(input)
	return code, signInCodePattern.MatchString(code)
}

// ParseURL returns input as an absolute http(s) URL, adding "https://" when it has no scheme.
// The error is a validation error for the field "url".
func ParseURL(input string) (string, error) {
	problems := FieldErrors{}
	address, isValid := parseWebURL(input)
	problems.CheckValid("url", isValid)
	problems.CheckLength("url", address, 1, MaxURLLength)
	return address, problems.Err()
}

func parseWebURL(input string) (address string, isValid bool) {
	address = TrimInvisible(input)
	if address == "" {
		return "", false
	}
	if !urlSchemePattern.MatchString(address) {
		address = "https://" + strings.TrimPrefix(address, "//")
	}
	// Browsers accept a "%" that starts no escape, as in "/50%-off"; url.Parse does not.
	parsed, err := url.Parse(strings.ReplaceAll(address, "%", "%25"))
	if err != nil || !utf8.ValidString(address) {
		return address, false
	}
	isWebScheme := parsed.Scheme == "http" || parsed.Scheme == "https"
	hasHost := parsed.Hostname() != "" && strings.ContainsAny(parsed.Host, ".:")
	// parsed.Scheme is in lower case, while phone keyboards capitalise the first letter.
	return parsed.Scheme + address[len(parsed.Scheme):], isWebScheme && hasHost && parsed.User == nil
}

// ParseBankAccount returns an Icelandic account number padded to 4-2-6 digits.
func ParseBankAccount(input string) (account string, isValid bool) {
	groups := bankAccountPattern.FindStringSubmatch(TrimInvisible(input))
	if groups == nil {
		return "", false
	}
	// Only one alternative of the pattern matches, so one group of each pair is empty.
	return fmt.Sprintf("%04s-%02s-%06s", groups[1]+groups[4], groups[2]+groups[5], groups[3]+groups[6]), true
}

// ParseKennitala returns the 10 digits of an Icelandic identification number.
// Numbers issued since February 2026 have no check digit, so none is verified.
func ParseKennitala(input string) (kennitala string, isValid bool) {
	kennitala = removeSeparators(input)
	return kennitala, kennitalaPattern.MatchString(kennitala)
}

// ParseBarcode returns the 8 to 14 digits of a GTIN whose check digit is correct.
func ParseBarcode(input string) (barcode string, isValid bool) {
	barcode = removeSeparators(input)
	if !barcodePattern.MatchString(barcode) {
		return barcode, false
	}
	checksum := 0
	for index, digit := range PadToGTIN14(barcode) {
		weight := 1
		if index%2 == 0 {
			weight = 3
		}
		checksum += weight * int(digit-'0')
	}
	return barcode, checksum%10 == 0
}

// PadToGTIN14 returns the form in which barcodes are compared.
func PadToGTIN14(barcode string) string {
	return fmt.Sprintf("%014s", barcode)
}

// NormalizePassword makes a list password independent of the keyboard that typed it:
// accented letters are composed and the spaces that autocompletion adds are trimmed.
func NormalizePassword(password string) string {
	return norm.NFC.String(strings.TrimSpace(password))
}

// ValidatePassword checks the length of a new list password.
func ValidatePassword(password string) error {
	problems := FieldErrors{}
	problems.CheckLength("password", NormalizePassword(password), MinPasswordLength, MaxPasswordLength)
	return problems.Err()
}

// TrimInvisible trims white space, and the zero-width and direction marks that come with copied text.
func TrimInvisible(input string) string { return strings.TrimFunc(input, isInvisible) }

func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}

func removeSeparators(input string) string {
	return strings.Map(func(character rune) rune {
		if isInvisible(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return character
	}, input)
}
