package store

import (
	"context"
	"crypto/sha256"
	"time"

	"oskastund/server/internal/model"
)

// FindLinkPreview returns model.ErrNotFound unless url was fetched after fetchedAfter.
func (s *Store) FindLinkPreview(ctx context.Context, url string, fetchedAfter time.Time) (model.LinkPreview, error) {
	const query = `SELECT url, name, shop, price_isk, image_key FROM link_previews WHERE url_hash = ? AND fetched_at > ?`
	var preview model.LinkPreview
	err := s.db.GetContext(ctx, &preview, query, hashURL(url), fetchedAfter)
	return preview, wrapFindError("find link preview", err, model.ErrNotFound)
}

// SaveLinkPreview replaces any earlier preview of the same URL.
func (s *Store) SaveLinkPreview(ctx context.Context, preview model.LinkPreview, fetchedAt time.Time) error {
	const query = `
		INSERT INTO link_previews (url_hash, url, name, shop, price_isk, image_key, fetched_at)
		VALUES (?, ?, ?, ?, ?, ?, ?)
		ON DUPLICATE KEY UPDATE name = VALUES(name), shop = VALUES(shop), price_isk = VALUES(price_isk),
			image_key = VALUES(image_key), fetched_at = VALUES(fetched_at)`
	_, err := s.db.ExecContext(ctx, query,
		hashURL(preview.URL), preview.URL, preview.Name, preview.Shop, preview.PriceISK, preview.ImageKey, fetchedAt)
	return wrapError("save link preview", err)
}

// DeleteLinkPreviewsFetchedBefore removes the previews that are older than cutoff.
func (s *Store) DeleteLinkPreviewsFetchedBefore(ctx context.Context, cutoff time.Time) error {
	_, err := s.db.ExecContext(ctx, `DELETE FROM link_previews WHERE fetched_at < ?`, cutoff)
	return wrapError("delete expired link previews", err)
}

func hashURL(url string) []byte {
	hash := sha256.Sum256([]byte(url))
	return hash[:]
}
