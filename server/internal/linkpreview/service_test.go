package linkpreview

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"strings"
	"testing"
	"time"

	"oskastund/server/internal/model"
)

type cacheEntry struct {
	preview   model.LinkPreview
	fetchedAt time.Time
}

// fakeCache fails every call when err is set.
type fakeCache struct {
	entries map[string]cacheEntry
	err     error
}

func (c *fakeCache) FindLinkPreview(_ context.Context, url string, fetchedAfter time.Time) (model.LinkPreview, error) {
	if c.err == nil && !c.entries[url].fetchedAt.After(fetchedAfter) {
		return model.LinkPreview{}, model.ErrNotFound
	}
	return c.entries[url].preview, c.err
}

func (c *fakeCache) SaveLinkPreview(_ context.Context, preview model.LinkPreview, fetchedAt time.Time) error {
	c.entries[preview.URL] = cacheEntry{preview, fetchedAt}
	return c.err
}

func createService(t *testing.T) (*Service, *fakeCache) {
	cache := &fakeCache{entries: map[string]cacheEntry{}}
	return NewService(createFetcher(t, mockShopPrefixes), cache, slog.New(slog.DiscardHandler)), cache
}

func TestGetPreviewSharesACacheEntryAcrossTrackingParameters(t *testing.T) {
	service, _ := createService(t)
	address := startShop(t, serveHTML(productMarkup), serveImage)
	first, err := service.GetPreview(t.Context(), address+"?utm_source=a")
	assertProductPreview(t, first, err, true)
	second, err := service.GetPreview(t.Context(), address+"?fbclid=b")
	assertProductPreview(t, second, err, true)
	if *first.ImageKey != *second.ImageKey {
		t.Error("the image keys differ, so the page was fetched twice")
	}
}

func TestGetPreviewUsesTheCacheFor24Hours(t *testing.T) {
	address := startShop(t, serveHTML(productMarkup), serveImage)
	for age, expected := range map[time.Duration]string{23 * time.Hour: "Cached", 25 * time.Hour: "Vasi"} {
		service, cache := createService(t)
		cache.entries[address] = cacheEntry{model.LinkPreview{URL: address, Name: new("Cached")}, time.Now().Add(-age)}
		preview, err := service.GetPreview(t.Context(), address)
		assertNoError(t, err)
		if *preview.Name != expected {
			t.Errorf("name at age %v is %q, expected %q", age, *preview.Name, expected)
		}
	}
}

func TestGetPreviewReturnsOnlyTheURLOfAnUnreadablePage(t *testing.T) {
	for name, pageHandler := range map[string]http.HandlerFunc{
		"bot challenge": serveHTML("<title>Just a moment...</title>"),
		"video":         serveEndlessBody("video/mp4", ""),
		"file redirect": redirectTo("file:///missing"),
		"status 503": func(w http.ResponseWriter, _ *http.Request) {
			http.Error(w, productMarkup, http.StatusServiceUnavailable)
		},
		"home page redirect": func(w http.ResponseWriter, r *http.Request) {
			if r.URL.Path != "/" {
				redirectTo("/")(w, r)
				return
			}
			serveHTML("<title>Gjafir fyrir alla</title>")(w, r)
		},
	} {
		t.Run(name, func(t *testing.T) {
			service, cache := createService(t)
			address := startShop(t, pageHandler, serveImage)
			preview, err := service.GetPreview(t.Context(), address)
			if err != nil || preview != (model.LinkPreview{URL: address}) || len(cache.entries) != 0 {
				t.Errorf("GetPreview = %+v, %v with %d cache entries; expected only the URL and none", preview, err, len(cache.entries))
			}
		})
	}
}

func TestGetPreviewDoesNotCacheAFailedImage(t *testing.T) {
	service, cache := createService(t)
	preview, err := service.GetPreview(t.Context(), startShop(t, serveHTML(productMarkup), http.NotFound))
	assertProductPreview(t, preview, err, false)
	if len(cache.entries) != 0 {
		t.Errorf("cache has %d entries, expected 0", len(cache.entries))
	}
}

func TestGetPreviewWorksWhenTheCacheFails(t *testing.T) {
	service, cache := createService(t)
	cache.err = errors.New("connection refused")
	preview, err := service.GetPreview(t.Context(), startShop(t, serveHTML(productMarkup), serveImage))
	assertProductPreview(t, preview, err, true)
}

func TestGetPreviewRejectsAnInvalidURL(t *testing.T) {
	service, _ := createService(t)
	if _, err := service.GetPreview(t.Context(), "javascript:alert(1)"); !errors.Is(err, ErrInvalidURL) {
		t.Errorf("GetPreview returned %v, expected ErrInvalidURL", err)
	}
}

func TestGetPreviewLogsNoPathOrQuery(t *testing.T) {
	var output strings.Builder
	service, _ := createService(t)
	service.logger = slog.New(slog.NewTextHandler(&output, nil))
	_, err := service.GetPreview(t.Context(), startShop(t, redirectTo("?token=secret"), serveImage)+"?token=secret")
	assertNoError(t, err)
	if log := output.String(); !strings.Contains(log, "127.0.0.1") || strings.Contains(log, "secret") || strings.Contains(log, "/p/") {
		t.Errorf("log is %q, expected only the host of the URL", log)
	}
}
