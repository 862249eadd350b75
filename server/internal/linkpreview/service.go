// Package linkpreview turns the URL of a shop's product page into a name, a
// shop, a price and a stored image.
package linkpreview

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"oskastund/server/internal/model"
)

// CacheLifetime is how long a preview is served without asking the shop again.
const CacheLifetime = 24 * time.Hour

// Cache stores previews by their normalised URL.
type Cache interface {
	// FindLinkPreview returns model.ErrNotFound unless url was fetched after fetchedAfter.
	FindLinkPreview(ctx context.Context, url string, fetchedAfter time.Time) (model.LinkPreview, error)
	SaveLinkPreview(ctx context.Context, preview model.LinkPreview, fetchedAt time.Time) error
}

// Service serves previews from a Cache and fetches the missing ones.
type Service struct {
	fetcher *Fetcher
	cache   Cache
	logger  *slog.Logger
}

// NewService returns a Service that logs unreadable pages to logger.
func NewService(fetcher *Fetcher, cache Cache, logger *slog.Logger) *Service {
	return &Service{fetcher: fetcher, cache: cache, logger: logger}
}

// GetPreview fails only with ErrInvalidURL. An unreadable page gives a preview
// with only its URL. A preview whose page or image failed is not cached.
func (s *Service) GetPreview(ctx context.Context, rawURL string) (model.LinkPreview, error) {
	address, err := NormalizeURL(rawURL)
	if err != nil {
		return model.LinkPreview{}, err
	}

	cachedPreview, err := s.cache.FindLinkPreview(ctx, address, time.Now().Add(-CacheLifetime))
	if err == nil {
		return cachedPreview, nil
	}
	if !errors.Is(err, model.ErrNotFound) {
		s.logger.ErrorContext(ctx, "link preview cache read failed", "error", err)
	}

	result, err := s.fetcher.fetchPageAndImage(ctx, address)
	if err != nil {
		s.logger.InfoContext(ctx, "link preview page failed", "host", getHost(address), "error", err)
		return model.LinkPreview{URL: address}, nil
	}
	if result.imageErr != nil {
		s.logger.WarnContext(ctx, "link preview image failed", "host", getHost(address), "error", result.imageErr)
	} else if err := s.cache.SaveLinkPreview(ctx, result.preview, time.Now()); err != nil {
		s.logger.ErrorContext(ctx, "link preview cache write failed", "error", err)
	}
	return result.preview, nil
}

// getHost returns the part of address that may be logged: its path and query can hold a member's tokens.
func getHost(address string) string {
	parsed, err := parseRequestURL(address)
	if err != nil {
		return ""
	}
	return parsed.Host
}
