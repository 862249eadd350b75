package catalog

import (
	"flag"
	"testing"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store/storetest"
)

func TestMain(m *testing.M) {
	// A -rapid.seed argument overrides this, because the arguments are parsed later.
	if err := flag.Set("rapid.seed", "1"); err != nil {
		panic(err)
	}
	storetest.Main(m)
}

func openBundledCatalog(t testing.TB) *Catalog {
	t.Helper()
	catalog, err := New(storetest.Open(t))
	if err != nil {
		t.Fatal(err)
	}
	return catalog
}

func createTestCatalog(t *testing.T, ideas ...bundledIdea) *Catalog {
	t.Helper()
	return &Catalog{store: storetest.Open(t), ideas: ideas}
}

func listIdeas(t testing.TB, catalog *Catalog, query IdeaQuery) []Idea {
	t.Helper()
	ideas, err := catalog.ListIdeas(t.Context(), query)
	if err != nil {
		t.Fatal(err)
	}
	return ideas
}

func createTeapotIdea(url string) bundledIdea {
	return bundledIdea{
		Idea: Idea{
			URL: url, PriceISK: 5000, ImageKey: "illustration-teapot",
			Occasions: []model.Occasion{model.OccasionBirthday}, AgeMin: 5, AgeMax: 10,
		},
		names:    map[model.Locale]string{"is": "Teketill", "en": "Teapot", "pl": "Czajniczek"},
		linkType: linkTypeProduct,
	}
}
