package catalog

import (
	"math"
	"slices"

	"oskastund/server/internal/model"
)

// IdeaQuery selects ideas. An empty Occasion, AgeBand or PriceBand matches every idea, and so
// does model.OccasionOther.
type IdeaQuery struct {
	Locale   model.Locale
	Occasion model.Occasion
	// AgeBand and PriceBand are values of the schemas with those names in openapi.yaml.
	AgeBand   string
	PriceBand string
}

// band is an inclusive range.
type band struct{ min, max int }

var (
	ageBands = map[string]band{
		"":      {0, math.MaxInt},
		"0-2":   {0, 2},
		"3-5":   {3, 5},
		"6-9":   {6, 9},
		"10-12": {10, 12},
		"13-17": {13, 17},
		"18-":   {18, math.MaxInt},
	}
	priceBands = map[string]band{
		"":            {0, math.MaxInt},
		"0-5000":      {0, 5000},
		"5001-10000":  {5001, 10000},
		"10001-25000": {10001, 25000},
		"25001-":      {25001, math.MaxInt},
	}
)

func (q IdeaQuery) validate() error {
	_, isAgeBand := ageBands[q.AgeBand]
	_, isPriceBand := priceBands[q.PriceBand]
	problems := model.FieldErrors{}
	problems.CheckValid("occasion", q.Occasion == "" || q.Occasion.IsValid())
	problems.CheckValid("age", isAgeBand)
	problems.CheckValid("price", isPriceBand)
	return problems.Err()
}

func (q IdeaQuery) matchesIdea(idea Idea) bool {
	isAnyOccasion := q.Occasion == "" || q.Occasion == model.OccasionOther
	ages, prices := ageBands[q.AgeBand], priceBands[q.PriceBand]
	return (isAnyOccasion || slices.Contains(idea.Occasions, q.Occasion)) &&
		idea.AgeMin <= ages.max && idea.AgeMax >= ages.min &&
		idea.PriceISK <= prices.max && idea.PriceISK >= prices.min
}
