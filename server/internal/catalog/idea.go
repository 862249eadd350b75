package catalog

import (
	"context"
	"slices"

	"oskastund/server/internal/model"
)

// Idea is a gift idea in one language.
type Idea struct {
	ID   string
	Name string
	Shop string
	URL  string
	// PriceISK is an estimate.
	PriceISK  int
	ImageKey  string
	Category  string
	Occasions []model.Occasion
	AgeMin    int
	AgeMax    int
}

// ListIdeas returns the ideas that match query, with their categories interleaved.
// It returns a validation error for an unknown occasion or band.
func (c *Catalog) ListIdeas(ctx context.Context, query IdeaQuery) ([]Idea, error) {
	if err := query.validate(); err != nil {
		return nil, err
	}
	overrides, err := c.store.FindIdeaOverrides(ctx)
	if err != nil {
		return nil, err
	}
	var ideas []Idea
	for _, bundled := range c.ideas {
		idea := applyOverride(bundled.localize(query.Locale), overrides[bundled.URL])
		if query.matchesIdea(idea) {
			ideas = append(ideas, idea)
		}
	}
	return interleaveCategories(ideas), nil
}

func applyOverride(idea Idea, override model.IdeaOverride) Idea {
	if override.PriceISK != nil {
		idea.PriceISK = *override.PriceISK
	}
	if override.ImageKey != nil {
		idea.ImageKey = *override.ImageKey
	}
	return idea
}

// interleaveCategories returns the first idea of each category, then the second of each, and so on.
func interleaveCategories(ideas []Idea) []Idea {
	ideasByRank := make([][]Idea, len(ideas))
	countsByCategory := map[string]int{}
	for _, idea := range ideas {
		rank := countsByCategory[idea.Category]
		ideasByRank[rank] = append(ideasByRank[rank], idea)
		countsByCategory[idea.Category]++
	}
	return slices.Concat(ideasByRank...)
}
