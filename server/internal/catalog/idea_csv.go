package catalog

import (
	"cmp"
	"encoding/csv"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"oskastund/server/internal/media"
	"oskastund/server/internal/model"
)

// linkType says what kind of page the URL of an idea is.
type linkType string

const (
	linkTypeProduct linkType = "product"
	linkTypeSearch  linkType = "search"
	linkTypeHome    linkType = "home"
)

// bundledIdea is a row of data/ideas.csv. Its Name is empty until it is localized.
type bundledIdea struct {
	Idea
	names    map[model.Locale]string
	brand    string
	linkType linkType
}

func (b bundledIdea) localize(locale model.Locale) Idea {
	idea := b.Idea
	idea.Name = cmp.Or(b.names[locale], b.names[model.LocaleIcelandic])
	return idea
}

// parseIdeas checks only the syntax; the tests of the bundled data check the values.
func parseIdeas(text string) ([]bundledIdea, error) {
	records, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(text, "\uFEFF"))).ReadAll()
	if err != nil {
		return nil, err
	}
	if len(records) == 0 {
		return nil, errors.New("the header row is missing")
	}
	var ideas []bundledIdea
	for index, record := range records[1:] {
		cells := map[string]string{}
		for columnIndex, column := range records[0] {
			cells[column] = record[columnIndex]
		}
		idea, err := parseIdea(cells)
		if err != nil {
			return nil, fmt.Errorf("line %d: %w", index+2, err)
		}
		ideas = append(ideas, idea)
	}
	return ideas, nil
}

func parseIdea(cells map[string]string) (bundledIdea, error) {
	priceISK, priceErr := strconv.Atoi(cells["price_isk"])
	ageMin, ageMinErr := strconv.Atoi(cells["age_min"])
	ageMax, ageMaxErr := strconv.Atoi(cells["age_max"])
	if err := errors.Join(priceErr, ageMinErr, ageMaxErr); err != nil {
		return bundledIdea{}, fmt.Errorf("price_isk, age_min and age_max must be integers: %w", err)
	}
	idea := bundledIdea{
		Idea: Idea{
			ID:       cells["id"],
			Shop:     cells["shop"],
			URL:      cells["url"],
			PriceISK: priceISK,
			ImageKey: media.IllustrationKeyPrefix + cells["illustration"],
			Category: cells["category"],
			AgeMin:   ageMin,
			AgeMax:   ageMax,
		},
		names:    map[model.Locale]string{},
		brand:    cells["brand"],
		linkType: linkType(cells["link_type"]),
	}
	for _, locale := range model.Locales {
		idea.names[locale] = cells["name_"+string(locale)]
	}
	for occasion := range strings.FieldsSeq(cells["occasions"]) {
		idea.Occasions = append(idea.Occasions, model.Occasion(occasion))
	}
	return idea, nil
}
