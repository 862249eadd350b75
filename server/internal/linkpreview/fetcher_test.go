package linkpreview

import (
	"bytes"
	"compress/gzip"
	"errors"
	"fmt"
	"image"
	"image/png"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strconv"
	"strings"
	"testing"

	"oskastund/server/internal/media"
	"oskastund/server/internal/model"
)

var (
	mockShopPrefixes = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
	productMarkup    = formatOpenGraph("Vasi", "4.990") + formatMeta("og:image", "/image")
)

func createFetcher(t *testing.T, allowedPrefixes []netip.Prefix) *Fetcher {
	t.Helper()
	library, err := media.NewLibrary(t.TempDir(), nil)
	assertNoError(t, err)
	return NewFetcher(library, allowedPrefixes)
}

// startShop serves imageHandler at /image and pageHandler elsewhere, and returns a product URL.
func startShop(t *testing.T, pageHandler, imageHandler http.HandlerFunc) string {
	t.Helper()
	router := http.NewServeMux()
	router.Handle("/", pageHandler)
	router.Handle("/image", imageHandler)
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	return server.URL + "/p/1"
}

// startForbiddenServer listens on a loopback address outside mockShopPrefixes, and fails the test on any request.
func startForbiddenServer(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "[::1]:0")
	if err != nil {
		// Containers often have no IPv6; macOS has no 127.0.0.2.
		listener, err = net.Listen("tcp", "127.0.0.2:0")
	}
	assertNoError(t, err)
	handler := http.HandlerFunc(func(http.ResponseWriter, *http.Request) { t.Error("the forbidden server received a request") })
	server := &httptest.Server{Listener: listener, Config: &http.Server{Handler: handler}}
	server.Start()
	t.Cleanup(server.Close)
	return server.URL + "/private"
}

func serveHTML(markup string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", htmlContentType)
		_, _ = io.WriteString(w, markup)
	}
}

func serveImage(w http.ResponseWriter, _ *http.Request) {
	w.Header().Set("Content-Type", "application/octet-stream")
	_ = png.Encode(w, image.NewNRGBA(image.Rect(0, 0, 8, 8)))
}

func serveEndlessBody(contentType, prefix string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", contentType)
		_, err := io.WriteString(w, prefix)
		for chunk := bytes.Repeat([]byte("x"), 1<<16); err == nil; {
			_, err = w.Write(chunk)
		}
	}
}

func redirectTo(address string) http.HandlerFunc {
	return http.RedirectHandler(address, http.StatusFound).ServeHTTP
}

func fetchPreview(t *testing.T, address string) (model.LinkPreview, error) {
	return createFetcher(t, mockShopPrefixes).FetchPreview(t.Context(), address)
}

func assertProductPreview(t *testing.T, preview model.LinkPreview, err error, expectsImage bool) {
	t.Helper()
	assertNoError(t, err)
	if preview.Name == nil || *preview.Name != "Vasi" || preview.PriceISK == nil || *preview.PriceISK != 4990 || (preview.ImageKey != nil) != expectsImage {
		t.Fatalf("preview is %+v, expected Vasi at 4990 with image presence %v", preview, expectsImage)
	}
}

func TestFetchPreviewStoresTheImage(t *testing.T) {
	fetcher := createFetcher(t, mockShopPrefixes)
	preview, err := fetcher.FetchPreview(t.Context(), startShop(t, serveHTML(productMarkup), serveImage))
	assertProductPreview(t, preview, err, true)
	if exists, err := fetcher.library.Exists(*preview.ImageKey); !exists {
		t.Errorf("Exists(%q) = false, %v", *preview.ImageKey, err)
	}
}

func TestFetchPreviewKeepsTheSubmittedURL(t *testing.T) {
	address := startShop(t, serveHTML(productMarkup+formatMeta("og:url", "/")), serveImage)
	preview, err := fetchPreview(t, address+"?variant=2&utm_source=x&fbclid=y")
	if err != nil || preview.URL != address+"?variant=2" {
		t.Errorf("URL is %q, %v; expected %q", preview.URL, err, address+"?variant=2")
	}
}

func TestFetchPreviewRejectsLoopbackByDefault(t *testing.T) {
	address := startShop(t, serveHTML(productMarkup), serveImage)
	for _, host := range []string{"127.0.0.1", "localhost"} {
		_, err := createFetcher(t, nil).FetchPreview(t.Context(), strings.Replace(address, "127.0.0.1", host, 1))
		if !errors.Is(err, ErrForbiddenAddress) {
			t.Errorf("host %s gave %v, expected ErrForbiddenAddress", host, err)
		}
	}
}

func TestFetchPreviewRejectsARedirectToAForbiddenAddress(t *testing.T) {
	if _, err := fetchPreview(t, startShop(t, redirectTo(startForbiddenServer(t)), serveImage)); !errors.Is(err, ErrForbiddenAddress) {
		t.Errorf("FetchPreview returned %v, expected ErrForbiddenAddress", err)
	}
}

func TestGuardedTransportUsesNoProxy(t *testing.T) {
	if newGuardedTransport(nil).Proxy != nil {
		t.Error("Proxy is set; a proxy would connect to unchecked addresses")
	}
}

func TestFetchPreviewKeepsNameAndPriceWhenTheImageFails(t *testing.T) {
	for name, imageHandler := range map[string]http.HandlerFunc{
		"missing":           http.NotFound,
		"undecodable":       serveHTML("not an image"),
		"oversized":         serveEndlessBody("image/png", "\x89PNG\r\n\x1a\n"),
		"forbidden address": redirectTo(startForbiddenServer(t)),
	} {
		t.Run(name, func(t *testing.T) {
			preview, err := fetchPreview(t, startShop(t, serveHTML(productMarkup), imageHandler))
			assertProductPreview(t, preview, err, false)
		})
	}
}

func TestFetchPreviewTriesTheNextImage(t *testing.T) {
	markup := formatJSONLD(`{"@type": "Product", "image": "/not-an-image"}`) + productMarkup
	preview, err := fetchPreview(t, startShop(t, serveHTML(markup), serveImage))
	assertProductPreview(t, preview, err, true)
}

func TestFetchPreviewReadsAURLWithAnUnescapedPercentSign(t *testing.T) {
	preview, err := fetchPreview(t, startShop(t, serveHTML(productMarkup), serveImage)+"/50%-afsl%C3%A1ttur")
	assertProductPreview(t, preview, err, true)
}

func TestFetchPreviewEscapesTheQueryOfAnImageURL(t *testing.T) {
	markup := formatOpenGraph("Vasi", "4990") + formatMeta("og:image", "/image?name=blár vasi")
	preview, err := fetchPreview(t, startShop(t, serveHTML(markup), serveImage))
	assertProductPreview(t, preview, err, true)
}

func TestFetchPreviewReadsTheStartOfAnEndlessPage(t *testing.T) {
	preview, err := fetchPreview(t, startShop(t, serveEndlessBody(htmlContentType, productMarkup+"<script>"), serveImage))
	assertProductPreview(t, preview, err, true)
}

func TestFetchPreviewLimitsThePageAfterDecompression(t *testing.T) {
	address := startShop(t, func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", htmlContentType)
		w.Header().Set("Content-Encoding", "gzip")
		compressor := gzip.NewWriter(w)
		defer compressor.Close()
		_, _ = io.WriteString(compressor, "<script>"+strings.Repeat("x", maxPageBytes)+"</script>"+productMarkup)
	}, serveImage)
	if _, err := fetchPreview(t, address); !errors.Is(err, ErrNoProduct) {
		t.Errorf("FetchPreview returned %v, expected ErrNoProduct", err)
	}
}

func TestFetchPreviewFollowsAtMostFiveRedirects(t *testing.T) {
	address := startShop(t, func(w http.ResponseWriter, r *http.Request) {
		if remainingCount, _ := strconv.Atoi(r.FormValue("redirects")); remainingCount > 0 {
			redirectTo(fmt.Sprint("?redirects=", remainingCount-1))(w, r)
			return
		}
		serveHTML(productMarkup)(w, r)
	}, serveImage)
	for redirectCount, expected := range map[string]bool{"5": true, "6": false} {
		if _, err := fetchPreview(t, address+"?redirects="+redirectCount); (err == nil) != expected {
			t.Errorf("%s redirects gave %v, expected success to be %v", redirectCount, err, expected)
		}
	}
}

func TestFetchPreviewReturnsACookieSetByARedirect(t *testing.T) {
	address := startShop(t, func(w http.ResponseWriter, r *http.Request) {
		if len(r.Cookies()) == 0 {
			http.SetCookie(w, &http.Cookie{Name: "locale", Value: "is"})
			redirectTo(r.URL.Path)(w, r)
			return
		}
		serveHTML(productMarkup)(w, r)
	}, serveImage)
	preview, err := fetchPreview(t, address)
	assertProductPreview(t, preview, err, true)
}
