package catalog

import (
	"context"
	"errors"
	"fmt"
	"image"
	"image/png"
	"io"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"slices"
	"strings"
	"testing"

	"oskastund/server/internal/linkpreview"
	"oskastund/server/internal/media"
	"oskastund/server/internal/model"
)

const (
	priceTags = `<meta property="product:price:amount" content="12990"><meta property="product:price:currency" content="ISK">`
	imageTag  = `<meta property="og:image" content="/image.png">`
)

type mockShop struct {
	// productURL is unique, so the overrides of tests that share the database do not collide.
	productURL string
	missingURL string
	// tags is the part of the product page's head that a test varies.
	tags    string
	library *media.Library
	fetcher *linkpreview.Fetcher
}

func startMockShop(t *testing.T) *mockShop {
	t.Helper()
	library, err := media.NewLibrary(t.TempDir(), Illustrations())
	if err != nil {
		t.Fatal(err)
	}
	shop := &mockShop{
		tags:    priceTags + imageTag,
		library: library,
		fetcher: linkpreview.NewFetcher(library, []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}),
	}
	routes := http.NewServeMux()
	routes.HandleFunc("/products/", func(w http.ResponseWriter, _ *http.Request) {
		fmt.Fprintf(w, `<!doctype html><meta property="og:type" content="product"><meta property="og:title" content="Teketill">%s`, shop.tags)
	})
	routes.HandleFunc("/image.png", func(w http.ResponseWriter, _ *http.Request) {
		if err := png.Encode(w, image.NewGray(image.Rect(0, 0, 400, 400))); err != nil {
			t.Error(err)
		}
	})
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	shop.productURL = server.URL + "/products/" + model.NewID()
	shop.missingURL = server.URL + "/missing"
	return shop
}

func refreshIdeas(t *testing.T, shop *mockShop, ideas ...bundledIdea) (progress string) {
	t.Helper()
	var output strings.Builder
	if err := createTestCatalog(t, ideas...).RefreshIdeas(t.Context(), shop.fetcher, &output); err != nil {
		t.Fatalf("RefreshIdeas returned %v after %q", err, output.String())
	}
	return output.String()
}

// findIdea reads idea through a new Catalog and connection pool, as another server would.
func findIdea(t *testing.T, idea bundledIdea) Idea {
	t.Helper()
	return listIdeas(t, createTestCatalog(t, idea), IdeaQuery{})[0]
}

func TestRefreshIdeasStoresPriceThatFiltersUse(t *testing.T) {
	shop := startMockShop(t)
	idea := createTeapotIdea(shop.productURL)

	refreshIdeas(t, shop, idea)

	ideas := listIdeas(t, createTestCatalog(t, idea), IdeaQuery{PriceBand: "10001-25000"})
	if len(ideas) != 1 || ideas[0].PriceISK != 12990 {
		t.Fatalf("ListIdeas returned %+v, expected one idea with price 12990", ideas)
	}
}

func TestRefreshIdeasReplacesIllustrationWithStoredImage(t *testing.T) {
	shop := startMockShop(t)
	idea := createTeapotIdea(shop.productURL)

	refreshIdeas(t, shop, idea)

	imageKey := findIdea(t, idea).ImageKey
	if exists, err := shop.library.Exists(imageKey); !exists || imageKey == idea.ImageKey {
		t.Fatalf("image key is %q (exists: %t, %v), expected a stored image", imageKey, exists, err)
	}
}

func TestRefreshedImageCountsAsReferenced(t *testing.T) {
	shop := startMockShop(t)
	idea := createTeapotIdea(shop.productURL)

	refreshIdeas(t, shop, idea)

	referencedKeys, err := createTestCatalog(t).store.FindReferencedImageKeys(t.Context())
	if imageKey := findIdea(t, idea).ImageKey; !slices.Contains(referencedKeys, imageKey) {
		t.Fatalf("FindReferencedImageKeys returned %q, %v, expected it to contain %q", referencedKeys, err, imageKey)
	}
}

func TestRefreshIdeasKeepsEarlierValueThatPageNoLongerHas(t *testing.T) {
	shop := startMockShop(t)
	idea := createTeapotIdea(shop.productURL)
	refreshIdeas(t, shop, idea)
	expectedImageKey := findIdea(t, idea).ImageKey
	shop.tags = strings.Replace(priceTags, "12990", "9990", 1)

	refreshIdeas(t, shop, idea)

	if refreshed := findIdea(t, idea); refreshed.PriceISK != 9990 || refreshed.ImageKey != expectedImageKey {
		t.Fatalf("idea is %+v, expected price 9990 and image key %q", refreshed, expectedImageKey)
	}
}

func TestRefreshIdeasReportsFailureAndContinues(t *testing.T) {
	shop := startMockShop(t)

	progress := refreshIdeas(t, shop, createTeapotIdea(shop.missingURL), createTeapotIdea(shop.productURL))

	for _, expected := range []string{"[1/2] Teapot: failed at " + shop.missingURL, "[2/2] Teapot: 12990 ISK, image saved\n", "1 refreshed, 1 failed\n"} {
		if !strings.Contains(progress, expected) {
			t.Errorf("progress is %q, expected it to contain %q", progress, expected)
		}
	}
}

func TestRefreshIdeasSkipsIdeaWithoutProductURL(t *testing.T) {
	shop := startMockShop(t)
	searchIdea := createTeapotIdea(shop.productURL + "?q=teapot")
	searchIdea.linkType = linkTypeSearch

	refreshIdeas(t, shop, searchIdea, createTeapotIdea(shop.productURL))

	if priceISK := findIdea(t, searchIdea).PriceISK; priceISK != searchIdea.PriceISK {
		t.Fatalf("price is %d, expected the bundled %d", priceISK, searchIdea.PriceISK)
	}
}

func TestRefreshIdeasFailsWhenNoPageHasPriceOrImage(t *testing.T) {
	shop := startMockShop(t)
	shop.tags = ""

	if err := createTestCatalog(t, createTeapotIdea(shop.productURL)).RefreshIdeas(t.Context(), shop.fetcher, io.Discard); err == nil {
		t.Fatal("RefreshIdeas returned nil, expected an error")
	}
}

func TestRefreshIdeasStopsWhenContextIsCancelled(t *testing.T) {
	shop := startMockShop(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	err := createTestCatalog(t, createTeapotIdea(shop.productURL)).RefreshIdeas(ctx, shop.fetcher, io.Discard)

	if !errors.Is(err, context.Canceled) {
		t.Fatalf("RefreshIdeas returned %v, expected context.Canceled", err)
	}
}
