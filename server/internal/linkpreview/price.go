package linkpreview

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"oskastund/server/internal/model"
)

// A smaller amount with a fraction, such as 24.99, is a foreign price or a
// thousands separator that a shop's template read as a decimal point.
const minFractionalPriceISK = 100

var (
	// A price is one number with at most a króna sign around it, and "per piece" or
	// "with VAT" after it. Ranges and other currencies' signs do not match.
	pricePattern = regexp.MustCompile(`^(?i)(?:verð:? ?)?(?:(?:isk|kr)\.? ?)?(\d(?:[\d., ]*\d)?)(?:[.,][-–])? ?(?:kr\.?|krónur)? ?(?:isk)?(?: ?/ ?stk\.?)?(?: (?:m[/.] ?|með )vsk\.?)?$`)
	// Digits in groups of three, then decimals. Some themes write 24.990.00.
	groupedAmountPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^([1-9]\d{0,2}(?:\.\d{3})+)(?:[.,](\d{1,2}))?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$`),
		regexp.MustCompile(`^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d+))?$`),
	}
	plainAmountPattern = regexp.MustCompile(`^(\d+)(?:[.,](\d+))?$`)
	// In structured data, 990.000 is 990 with three decimals as often as it is 990000.
	ambiguousAmountPattern = regexp.MustCompile(`^[1-9]\d\d\.000$`)
	separatorRemover       = strings.NewReplacer(".", "", ",", "", " ", "")
)

// price is an amount as the page spells it. currency is empty when the page states none beside it.
type price struct {
	amount   string
	currency string
}

// convertToISK returns p in whole krónur, or 0 when it is unreadable or not in
// ISK. defaultCurrency applies when p has no currency; "kr." is none, since
// Denmark, Norway and Sweden write it too.
func (p price) convertToISK(defaultCurrency string) int {
	currency := normalizeCurrency(p.currency)
	if currency == "" && strings.Contains(strings.ToUpper(p.amount), "ISK") {
		currency = "ISK"
	}
	if currency == "" {
		currency = defaultCurrency
	}
	if currency != "ISK" {
		return 0
	}
	return parseAmount(p.amount)
}

// convertStructuredToISK is convertToISK for schema.org data, where a full stop should be a decimal point.
func (p price) convertStructuredToISK(defaultCurrency string) int {
	if ambiguousAmountPattern.MatchString(p.amount) {
		return 0
	}
	return p.convertToISK(defaultCurrency)
}

func normalizeCurrency(currency string) string {
	currency = strings.ToUpper(strings.Trim(cleanText(currency), "."))
	if currency == "KR" {
		return ""
	}
	return currency
}

// parseAmount returns text rounded to whole krónur, or 0 when it is not a
// price. The króna has no subunit, so three digits after a separator are a
// thousands group wherever they can be.
func parseAmount(text string) int {
	match := pricePattern.FindStringSubmatch(cleanText(text))
	if match == nil {
		return 0
	}
	parts := splitAmount(match[1])
	if parts == nil {
		return 0
	}
	amount, err := strconv.ParseFloat(separatorRemover.Replace(parts[1])+"."+parts[2], 64)
	if err != nil || amount > model.MaxPriceISK || (amount < minFractionalPriceISK && amount != math.Trunc(amount)) {
		return 0
	}
	return int(math.Round(amount))
}

// splitAmount returns number, its integer part and its decimals, or nil.
func splitAmount(number string) []string {
	for _, pattern := range groupedAmountPatterns {
		if parts := pattern.FindStringSubmatch(number); parts != nil {
			return parts
		}
	}
	return plainAmountPattern.FindStringSubmatch(number)
}

// selectLowerPrice returns the lower of two prices, where 0 means no price.
func selectLowerPrice(first, second int) int {
	if first == 0 || second == 0 {
		return max(first, second)
	}
	return min(first, second)
}
