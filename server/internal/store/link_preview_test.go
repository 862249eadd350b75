package store_test

import (
	"errors"
	"reflect"
	"strings"
	"testing"
	"time"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store"
	"oskastund/server/internal/store/storetest"
)

func saveLinkPreview(t *testing.T, s *store.Store, preview model.LinkPreview, age time.Duration) {
	t.Helper()
	if err := s.SaveLinkPreview(t.Context(), preview, time.Now().Add(-age)); err != nil {
		t.Fatal(err)
	}
}

func generateProductURL() string {
	return "https://shop.example/" + model.NewID()
}

func TestLinkPreviewRoundTripsAtTheLengthLimits(t *testing.T) {
	s := storetest.Open(t)
	url := generateProductURL()
	expected := model.LinkPreview{
		URL:      url + strings.Repeat("þ", model.MaxURLLength-len(url)),
		Name:     new(strings.Repeat("🎁", model.MaxItemNameLength)),
		Shop:     new(strings.Repeat("ð", model.MaxShopLength)),
		PriceISK: new(model.MaxPriceISK),
		ImageKey: new("key"),
	}
	saveLinkPreview(t, s, expected, 0)
	actual, err := s.FindLinkPreview(t.Context(), expected.URL, time.Now().Add(-time.Hour))
	if err != nil || !reflect.DeepEqual(actual, expected) {
		t.Errorf("FindLinkPreview = %+v, %v; expected the saved preview", actual, err)
	}
}

func TestFindLinkPreviewIgnoresAnExpiredPreview(t *testing.T) {
	s, url := storetest.Open(t), generateProductURL()
	saveLinkPreview(t, s, model.LinkPreview{URL: url}, 2*time.Hour)
	if _, err := s.FindLinkPreview(t.Context(), url, time.Now().Add(-time.Hour)); !errors.Is(err, model.ErrNotFound) {
		t.Errorf("FindLinkPreview returned %v, expected ErrNotFound", err)
	}
}

func TestSaveLinkPreviewReplacesAnExpiredPreview(t *testing.T) {
	s, url := storetest.Open(t), generateProductURL()
	saveLinkPreview(t, s, model.LinkPreview{URL: url, PriceISK: new(9990)}, 2*time.Hour)
	expected := model.LinkPreview{URL: url, Name: new("Vasi")}
	saveLinkPreview(t, s, expected, 0)
	actual, err := s.FindLinkPreview(t.Context(), url, time.Now().Add(-time.Hour))
	if err != nil || !reflect.DeepEqual(actual, expected) {
		t.Errorf("FindLinkPreview = %+v, %v; expected the second preview", actual, err)
	}
}

func TestDeleteLinkPreviewsRemovesOnlyExpiredPreviews(t *testing.T) {
	s, expiredURL, currentURL := storetest.OpenIsolated(t), generateProductURL(), generateProductURL()
	saveLinkPreview(t, s, model.LinkPreview{URL: expiredURL}, 2*time.Hour)
	saveLinkPreview(t, s, model.LinkPreview{URL: currentURL}, 0)
	if err := s.DeleteLinkPreviewsFetchedBefore(t.Context(), time.Now().Add(-time.Hour)); err != nil {
		t.Fatal(err)
	}
	for url, expected := range map[string]error{expiredURL: model.ErrNotFound, currentURL: nil} {
		if _, err := s.FindLinkPreview(t.Context(), url, time.Now().Add(-3*time.Hour)); !errors.Is(err, expected) {
			t.Errorf("FindLinkPreview(%q) returned %v, expected %v", url, err, expected)
		}
	}
}
