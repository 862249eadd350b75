package catalog

import (
	"errors"
	"slices"
	"testing"

	"oskastund/server/internal/model"
)

func TestListIdeasFilters(t *testing.T) {
	// The idea is for birthdays, ages 5 to 10, and costs 5000 ISK.
	catalog := createTestCatalog(t, createTeapotIdea("https://shop.example/teapot"))
	for name, testCase := range map[string]struct {
		query   IdeaQuery
		isMatch bool
	}{
		"no filter":                     {IdeaQuery{}, true},
		"its occasion":                  {IdeaQuery{Occasion: model.OccasionBirthday}, true},
		"another occasion":              {IdeaQuery{Occasion: model.OccasionWedding}, false},
		"occasion other":                {IdeaQuery{Occasion: model.OccasionOther}, true},
		"age band below":                {IdeaQuery{AgeBand: "0-2"}, false},
		"age band that ends at ageMin":  {IdeaQuery{AgeBand: "3-5"}, true},
		"age band starting at ageMax":   {IdeaQuery{AgeBand: "10-12"}, true},
		"age band above":                {IdeaQuery{AgeBand: "18-"}, false},
		"price band that ends at price": {IdeaQuery{PriceBand: "0-5000"}, true},
		"price band above":              {IdeaQuery{PriceBand: "5001-10000"}, false},
		"one of two filters fails":      {IdeaQuery{Occasion: model.OccasionBirthday, PriceBand: "25001-"}, false},
	} {
		t.Run(name, func(t *testing.T) {
			if isMatch := len(listIdeas(t, catalog, testCase.query)) == 1; isMatch != testCase.isMatch {
				t.Fatalf("match is %t, expected %t", isMatch, testCase.isMatch)
			}
		})
	}
}

func TestListIdeasRejectsUnknownFilterValue(t *testing.T) {
	for field, query := range map[string]IdeaQuery{"occasion": {Occasion: "easter"}, "age": {AgeBand: "4-7"}, "price": {PriceBand: "cheap"}} {
		_, err := createTestCatalog(t).ListIdeas(t.Context(), query)
		if modelErr, isModelErr := errors.AsType[*model.Error](err); !isModelErr || modelErr.Fields[field] != model.FieldInvalid {
			t.Errorf("ListIdeas(%+v) returned %v, expected a validation error for %q", query, err, field)
		}
	}
}

func TestListIdeasNamesIdeasInQueryLocale(t *testing.T) {
	catalog := createTestCatalog(t, createTeapotIdea("https://shop.example/teapot"))
	for locale, expected := range map[model.Locale]string{"is": "Teketill", "en": "Teapot", "pl": "Czajniczek", "": "Teketill"} {
		if name := listIdeas(t, catalog, IdeaQuery{Locale: locale})[0].Name; name != expected {
			t.Errorf("name in locale %q is %q, expected %q", locale, name, expected)
		}
	}
}

func TestListIdeasInterleavesCategories(t *testing.T) {
	var ideas []bundledIdea
	for _, category := range []string{"kitchen", "kitchen", "kitchen", "toys", "toys", "books"} {
		ideas = append(ideas, bundledIdea{Idea: Idea{Category: category}})
	}

	var categories []string
	for _, idea := range listIdeas(t, createTestCatalog(t, ideas...), IdeaQuery{}) {
		categories = append(categories, idea.Category)
	}

	if expected := []string{"kitchen", "toys", "books", "kitchen", "toys", "kitchen"}; !slices.Equal(categories, expected) {
		t.Fatalf("categories are %q, expected %q", categories, expected)
	}
}

func BenchmarkListIdeas(b *testing.B) {
	catalog := openBundledCatalog(b)
	for b.Loop() {
		listIdeas(b, catalog, IdeaQuery{})
	}
}
