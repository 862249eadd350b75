package linkpreview

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/netip"
	"net/url"
	"strings"
	"time"

	"golang.org/x/sync/semaphore"

	"oskastund/server/internal/media"
	"oskastund/server/internal/model"
)

// Timeout covers a page and its image together.
const Timeout = 8 * time.Second

const (
	pageAcceptHeader = "text/html, application/xhtml+xml, */*;q=0.1"
	// Image CDNs choose the format by this header; it lists what media decodes.
	imageAcceptHeader = "image/jpeg, image/png, image/webp, image/gif"
)

// These bound memory: a fetch holds one response body, and a parsed page takes up to 60 times its size.
const (
	maxConcurrentFetches = 32
	parseBudgetBytes     = maxPageBytes
)

var pageContentTypes = []string{"text/html", "application/xhtml+xml"}

// Fetcher downloads product pages and stores their images.
type Fetcher struct {
	library        *media.Library
	transport      http.RoundTripper
	fetchSemaphore *semaphore.Weighted
	parseBudget    *semaphore.Weighted
}

type fetchResult struct {
	preview model.LinkPreview
	// imageErr is set when the page names images and none could be stored.
	imageErr error
}

// NewFetcher returns a Fetcher that connects only to public addresses and to
// those within allowedPrefixes.
func NewFetcher(library *media.Library, allowedPrefixes []netip.Prefix) *Fetcher {
	return &Fetcher{
		library:        library,
		transport:      newGuardedTransport(allowedPrefixes),
		fetchSemaphore: semaphore.NewWeighted(maxConcurrentFetches),
		parseBudget:    semaphore.NewWeighted(parseBudgetBytes),
	}
}

// FetchPreview reads the page at rawURL within Timeout, without the cache. A
// failed image is not an error: the preview then has no ImageKey.
func (f *Fetcher) FetchPreview(ctx context.Context, rawURL string) (model.LinkPreview, error) {
	address, err := NormalizeURL(rawURL)
	if err != nil {
		return model.LinkPreview{}, err
	}
	result, err := f.fetchPageAndImage(ctx, address)
	return result.preview, err
}

func (f *Fetcher) fetchPageAndImage(ctx context.Context, address string) (fetchResult, error) {
	ctx, cancel := context.WithTimeout(ctx, Timeout)
	defer cancel()
	if err := f.fetchSemaphore.Acquire(ctx, 1); err != nil {
		return fetchResult{}, fmt.Errorf("wait for one of %d fetches to end: %w", maxConcurrentFetches, err)
	}
	defer f.fetchSemaphore.Release(1)

	product, err := f.fetchProduct(ctx, address)
	if err != nil {
		return fetchResult{}, fmt.Errorf("fetch page: %w", err)
	}
	imageKey, imageErr := f.fetchFirstImage(ctx, product.ImageURLs)
	preview := model.LinkPreview{
		URL:      address,
		Name:     toOptional(product.Name),
		Shop:     toOptional(product.Shop),
		PriceISK: toOptional(product.PriceISK),
		ImageKey: toOptional(imageKey),
	}
	return fetchResult{preview: preview, imageErr: imageErr}, nil
}

func (f *Fetcher) fetchProduct(ctx context.Context, address string) (Product, error) {
	submittedURL, err := parseRequestURL(address)
	if err != nil {
		return Product{}, err
	}
	response, err := sendRequest(ctx, f.transport, address, pageAcceptHeader)
	if err != nil {
		return Product{}, err
	}
	defer response.Body.Close()

	pageURL := response.Request.URL
	if isHomePage(pageURL) && !isHomePage(submittedURL) {
		return Product{}, fmt.Errorf("%w: the URL redirects to the home page", ErrNoProduct)
	}
	contentType := response.Header.Get("Content-Type")
	if contentType != "" && !hasAnyPrefix(strings.ToLower(contentType), pageContentTypes) {
		return Product{}, fmt.Errorf("%w: content type %q is not HTML", ErrNoProduct, contentType)
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxPageBytes))
	if err != nil {
		return Product{}, fmt.Errorf("read response body: %w", err)
	}
	return f.parseWithinBudget(ctx, body, contentType, pageURL)
}

// parseWithinBudget releases the budget when ctx ends, so that a slow page cannot block the others for longer.
func (f *Fetcher) parseWithinBudget(ctx context.Context, body []byte, contentType string, pageURL *url.URL) (Product, error) {
	weight := int64(len(body))
	if err := f.parseBudget.Acquire(ctx, weight); err != nil {
		return Product{}, fmt.Errorf("wait for page parser: %w", err)
	}
	defer f.parseBudget.Release(weight)
	return runUntilDone(ctx, func() (Product, error) { return ParsePage(ctx, body, contentType, pageURL) })
}

// fetchFirstImage returns the key of the first of imageURLs that can be stored.
func (f *Fetcher) fetchFirstImage(ctx context.Context, imageURLs []string) (string, error) {
	var failures []error
	for _, imageURL := range imageURLs {
		key, err := f.fetchImage(ctx, imageURL)
		if err == nil {
			return key, nil
		}
		failures = append(failures, err)
	}
	return "", errors.Join(failures...)
}

func (f *Fetcher) fetchImage(ctx context.Context, imageURL string) (string, error) {
	response, err := sendRequest(ctx, f.transport, imageURL, imageAcceptHeader)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()

	// One byte past the limit lets the library report an oversized image.
	body, err := io.ReadAll(io.LimitReader(response.Body, media.MaxFetchedBytes+1))
	if err != nil {
		return "", fmt.Errorf("read response body: %w", err)
	}
	return runUntilDone(ctx, func() (string, error) { return f.library.SaveFetched(ctx, bytes.NewReader(body)) })
}

// runUntilDone returns the result of work, or ctx's error if ctx ends first.
// Parsing and decoding do not stop at once, so work then finishes in the
// background. A panic in work becomes an error, because the HTTP server's
// recovery does not cover this goroutine.
func runUntilDone[T any](ctx context.Context, work func() (T, error)) (T, error) {
	var value T
	done := make(chan error, 1)
	go func() {
		defer func() {
			if cause := recover(); cause != nil {
				done <- fmt.Errorf("panic: %v", cause)
			}
		}()
		var err error
		value, err = work()
		done <- err
	}()

	select {
	case err := <-done:
		return value, err
	case <-ctx.Done():
		var zero T
		return zero, ctx.Err()
	}
}

func isHomePage(address *url.URL) bool {
	return strings.Trim(address.Path, "/") == "" && address.RawQuery == ""
}

// toOptional returns nil for the zero value.
func toOptional[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
