package catalog

import (
	"io/fs"
	"net/url"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"golang.org/x/image/webp"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/media"
	"oskastund/server/internal/model"
)

func countIdeasBy(t *testing.T, getKey func(bundledIdea) string) map[string]int {
	t.Helper()
	counts := map[string]int{}
	for _, idea := range openBundledCatalog(t).ideas {
		counts[getKey(idea)]++
	}
	return counts
}

func TestBundledIdeasNumberMoreThan300(t *testing.T) {
	if ideaCount := len(openBundledCatalog(t).ideas); ideaCount <= 300 {
		t.Fatalf("found %d ideas, expected more than 300", ideaCount)
	}
}

func TestBundledIdeasComeFromAtLeast30Shops(t *testing.T) {
	if counts := countIdeasBy(t, func(idea bundledIdea) string { return idea.Shop }); len(counts) < 30 {
		t.Fatalf("found %d shops, expected at least 30", len(counts))
	}
}

func TestAtLeast120BundledIdeasHaveTheirOwnProductURL(t *testing.T) {
	productURLs := map[string]bool{}
	for _, idea := range openBundledCatalog(t).ideas {
		if idea.linkType == linkTypeProduct {
			productURLs[idea.URL] = true
		}
	}
	if len(productURLs) < 120 {
		t.Fatalf("found %d distinct product URLs, expected at least 120", len(productURLs))
	}
}

func TestBundledIdeasCoverEachFilter(t *testing.T) {
	catalog := openBundledCatalog(t)
	minimumCounts := map[IdeaQuery]int{}
	for _, occasion := range model.Occasions {
		minimumCounts[IdeaQuery{Occasion: occasion}] = 50
	}
	for ageBand := range ageBands {
		minimumCounts[IdeaQuery{AgeBand: ageBand}] = 15
	}
	for priceBand := range priceBands {
		minimumCounts[IdeaQuery{PriceBand: priceBand}] = 15
	}
	for query, minimumCount := range minimumCounts {
		if ideaCount := len(listIdeas(t, catalog, query)); ideaCount < minimumCount {
			t.Errorf("%+v matches %d ideas, expected at least %d", query, ideaCount, minimumCount)
		}
	}
}

func TestNoBrandExceedsOneTenthOfBundledIdeas(t *testing.T) {
	ideaCount := len(openBundledCatalog(t).ideas)
	for brand, count := range countIdeasBy(t, func(idea bundledIdea) string { return idea.brand }) {
		if brand != "" && count*10 > ideaCount {
			t.Errorf("brand %q has %d of %d ideas", brand, count, ideaCount)
		}
	}
}

func TestBundledIdeasHaveDistinctUUIDs(t *testing.T) {
	for id, count := range countIdeasBy(t, func(idea bundledIdea) string { return idea.ID }) {
		if count > 1 || !model.IsID(id) {
			t.Errorf("id %q occurs %d times, expected a UUID that occurs once", id, count)
		}
	}
}

func TestBundledIdeasHaveDistinctNamesInEachLanguage(t *testing.T) {
	for _, locale := range model.Locales {
		for name, count := range countIdeasBy(t, func(idea bundledIdea) string { return strings.ToLower(idea.names[locale]) }) {
			if count > 1 || name == "" {
				t.Errorf("name_%s %q occurs %d times, expected a non-empty name that occurs once", locale, name, count)
			}
		}
	}
}

func TestBundledIdeasHaveValidValues(t *testing.T) {
	for _, idea := range openBundledCatalog(t).ideas {
		parsedURL, err := model.ParseURL(idea.URL)
		problems := model.FieldErrors{}
		problems.CheckValid("url", err == nil && parsedURL == idea.URL && strings.HasPrefix(idea.URL, "https://"))
		problems.CheckValid("category", openapi.IdeaCategory(idea.Category).Valid())
		problems.CheckValid("age_min", idea.AgeMin >= 0 && idea.AgeMin <= idea.AgeMax)
		problems.CheckValid("price_isk", idea.PriceISK > 0 && idea.PriceISK <= model.MaxPriceISK)
		problems.CheckValid("occasions", len(idea.Occasions) > 0 &&
			!slices.ContainsFunc(idea.Occasions, func(occasion model.Occasion) bool { return !occasion.IsValid() }))
		problems.CheckLength("shop", idea.Shop, 1, model.MaxShopLength)
		for locale, name := range idea.names {
			problems.CheckValid("name_"+string(locale), utf8.RuneCountInString(name) <= model.MaxItemNameLength)
		}
		if len(problems) > 0 {
			t.Errorf("idea %s: %v", idea.ID, problems)
		}
	}
}

func TestOnlyHomeLinksOfBundledIdeasHaveNoPath(t *testing.T) {
	for _, idea := range openBundledCatalog(t).ideas {
		address, err := url.Parse(idea.URL)
		if err != nil {
			t.Fatal(err)
		}
		expectedTypes := []linkType{linkTypeProduct, linkTypeSearch}
		if address.RequestURI() == "/" {
			expectedTypes = []linkType{linkTypeHome}
		}
		if !slices.Contains(expectedTypes, idea.linkType) {
			t.Errorf("%s has link_type %q, expected one of %q", idea.URL, idea.linkType, expectedTypes)
		}
	}
}

func TestMediaLibraryServesIllustrationOfEachBundledIdea(t *testing.T) {
	library, err := media.NewLibrary(t.TempDir(), Illustrations())
	if err != nil {
		t.Fatal(err)
	}
	for _, idea := range openBundledCatalog(t).ideas {
		if exists, err := library.Exists(idea.ImageKey); !exists {
			t.Errorf("%s is missing (%v): run npm run generate:artwork", idea.ImageKey, err)
		}
	}
}

func TestIllustrationsAre256PixelWebPImages(t *testing.T) {
	entries, err := fs.ReadDir(Illustrations(), ".")
	if err != nil {
		t.Fatal(err)
	}
	for _, entry := range entries {
		file, err := Illustrations().Open(entry.Name())
		if err != nil {
			t.Fatal(err)
		}
		config, err := webp.DecodeConfig(file)
		file.Close()
		if err != nil || config.Width != 256 || config.Height != 256 {
			t.Errorf("%s is %d×%d (%v), expected 256×256", entry.Name(), config.Width, config.Height, err)
		}
	}
}

func TestBundledProductsNumberAtLeast300(t *testing.T) {
	if productCount := len(openBundledCatalog(t).productsByBarcode); productCount < 300 {
		t.Fatalf("found %d products, expected at least 300", productCount)
	}
}
