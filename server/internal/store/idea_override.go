package store

import (
	"context"

	"oskastund/server/internal/model"
)

// FindIdeaOverrides returns every override, keyed by its URL.
func (s *Store) FindIdeaOverrides(ctx context.Context) (map[string]model.IdeaOverride, error) {
	var overrides []model.IdeaOverride
	if err := s.db.SelectContext(ctx, &overrides, `SELECT url, price_isk, image_key FROM idea_overrides`); err != nil {
		return nil, wrapError("find idea overrides", err)
	}
	overridesByURL := make(map[string]model.IdeaOverride, len(overrides))
	for _, override := range overrides {
		overridesByURL[override.URL] = override
	}
	return overridesByURL, nil
}

// SaveIdeaOverride stores override. A nil field keeps the value that an earlier call stored.
func (s *Store) SaveIdeaOverride(ctx context.Context, override model.IdeaOverride) error {
	const query = `
		INSERT INTO idea_overrides (url_hash, url, price_isk, image_key, refreshed_at) VALUES (?, ?, ?, ?, ?)
		ON DUPLICATE KEY UPDATE price_isk = COALESCE(VALUES(price_isk), price_isk),
			image_key = COALESCE(VALUES(image_key), image_key), refreshed_at = VALUES(refreshed_at)`
	_, err := s.db.ExecContext(ctx, query,
		hashURL(override.URL), override.URL, override.PriceISK, override.ImageKey, getCurrentTime())
	return wrapError("save idea override", err)
}
