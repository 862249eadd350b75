package guest

import (
	"fmt"
	"net/url"
	"slices"
	"strings"

	"oskastund/server/internal/locale"
	"oskastund/server/internal/model"
)

// priceBand is an inclusive range of ISK.
type priceBand struct {
	value    string
	min, max int
}

var priceBands = []priceBand{
	{"0-5000", 0, 5000},
	{"5001-10000", 5001, 10_000},
	{"10001-25000", 10_001, 25_000},
	{"25001-", 25_001, model.MaxPriceISK},
}

// listFilter is the state of the filter controls. CSS applies it, and forms carry it from page to page.
type listFilter struct {
	IsAvailableOnly bool
	PriceBand       string
}

func parseFilter(values url.Values) listFilter {
	filter := listFilter{IsAvailableOnly: values.Get("show") == "available"}
	if slices.ContainsFunc(priceBands, func(band priceBand) bool { return band.value == values.Get("price") }) {
		filter.PriceBand = values.Get("price")
	}
	return filter
}

// buildURL returns path with the filter and the parameters in query, which it modifies.
func (f listFilter) buildURL(path string, query url.Values) string {
	if f.IsAvailableOnly {
		query.Set("show", "available")
	}
	if f.PriceBand != "" {
		query.Set("price", f.PriceBand)
	}
	return (&url.URL{Path: path, RawQuery: query.Encode()}).String()
}

func findPriceBand(priceISK int) string {
	for _, band := range priceBands {
		if priceISK <= band.max {
			return band.value
		}
	}
	return ""
}

type priceOption struct {
	Value string
	Label string
}

func buildPriceOptions(language model.Locale) []priceOption {
	var options []priceOption
	for index, band := range priceBands {
		messageID := "filter.between"
		switch index {
		case 0:
			messageID = "filter.upTo"
		case len(priceBands) - 1:
			messageID = "filter.over"
		}
		bounds := locale.Data{"Min": locale.FormatPrice(band.min - 1), "Max": locale.FormatPrice(band.max)}
		options = append(options, priceOption{Value: band.value, Label: messages.Translate(language, messageID, bounds)})
	}
	return options
}

// buildPriceFilterCSS hides the cards outside the selected band, and shows #no-match when that leaves none.
func buildPriceFilterCSS() string {
	const rules = `
		.toolbar:has([value='%[1]s']:checked) + #cards .card:not([data-price='%[1]s']) { display: none; }
		.toolbar:has([value='%[1]s']:checked):not(:has(+ #cards > [data-price='%[1]s'])) ~ #no-match,
		.toolbar:has([value='%[1]s']:checked):has(#available-only:checked):not(
			:has(+ #cards > [data-price='%[1]s']:is(:not(.is-reserved), [data-pinned]))
		) ~ #no-match { display: grid; }`
	var css strings.Builder
	for _, band := range priceBands {
		fmt.Fprintf(&css, rules, band.value)
	}
	return css.String()
}
