package linkpreview

import (
	"context"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"oskastund/server/internal/model"
)

// slowShopTransport sends the page after pageDelay and never sends an image.
type slowShopTransport struct{ pageDelay time.Duration }

func (s slowShopTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	var pageReady <-chan time.Time
	if request.URL.Path != "/image" {
		pageReady = time.After(s.pageDelay)
	}
	select {
	case <-request.Context().Done():
		return nil, request.Context().Err()
	case <-pageReady:
		recorder := httptest.NewRecorder()
		serveHTML(productMarkup)(recorder, request)
		return &http.Response{StatusCode: http.StatusOK, Header: recorder.Header(), Body: io.NopCloser(recorder.Body), Request: request}, nil
	}
}

// fetchFromSlowShop runs in a synctest bubble, whose clock is simulated and exact.
func fetchFromSlowShop(t *testing.T, pageDelay time.Duration) (model.LinkPreview, error) {
	fetcher := createFetcher(t, nil)
	fetcher.transport = slowShopTransport{pageDelay}
	startTime := time.Now()
	preview, err := fetcher.FetchPreview(t.Context(), testPageURL)
	if elapsed := time.Since(startTime); elapsed != 8*time.Second {
		t.Errorf("FetchPreview returned after %v, expected 8s", elapsed)
	}
	return preview, err
}

func TestFetchPreviewTimesOutWhenTheShopNeverResponds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		if _, err := fetchFromSlowShop(t, time.Hour); !errors.Is(err, context.DeadlineExceeded) {
			t.Errorf("FetchPreview returned %v, expected context.DeadlineExceeded", err)
		}
	})
}

func TestFetchPreviewSharesTheTimeoutWithTheImage(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		preview, err := fetchFromSlowShop(t, 5*time.Second)
		assertProductPreview(t, preview, err, false)
	})
}

func TestFetchPreviewWaitsWhileTheFetchLimitIsReached(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fetcher := createFetcher(t, nil)
		fetcher.transport = slowShopTransport{}
		assertNoError(t, fetcher.fetchSemaphore.Acquire(t.Context(), maxConcurrentFetches))
		if _, err := fetcher.FetchPreview(t.Context(), testPageURL); !errors.Is(err, context.DeadlineExceeded) {
			t.Errorf("FetchPreview returned %v, expected context.DeadlineExceeded", err)
		}
	})
}

func TestFetchPreviewWaitsWhileTheParseBudgetIsInUse(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fetcher := createFetcher(t, nil)
		fetcher.transport = slowShopTransport{}
		assertNoError(t, fetcher.parseBudget.Acquire(t.Context(), parseBudgetBytes))
		if _, err := fetcher.FetchPreview(t.Context(), testPageURL); !errors.Is(err, context.DeadlineExceeded) {
			t.Errorf("FetchPreview returned %v, expected context.DeadlineExceeded", err)
		}
	})
}
