package store

import (
	"context"
	"slices"
)

const (
	// selectImageReferences has one row per use of an image. Deleted items count, because a guest's
	// reservation of one still shows it.
	selectImageReferences = `
		SELECT image_key FROM (
			SELECT image_key FROM items
			UNION ALL SELECT image_key FROM link_previews
			UNION ALL SELECT image_key FROM idea_overrides
		) AS image_references`
	imageKeyBatchSize = 1000
)

// FindReferencedImageKeys returns the key of every image that is in use.
func (s *Store) FindReferencedImageKeys(ctx context.Context) ([]string, error) {
	var imageKeys []string
	err := s.db.SelectContext(ctx, &imageKeys, selectImageReferences+` WHERE image_key IS NOT NULL GROUP BY image_key`)
	return imageKeys, wrapError("find referenced image keys", err)
}

// FilterUnreferencedImageKeys returns those of imageKeys that are not in use.
func (s *Store) FilterUnreferencedImageKeys(ctx context.Context, imageKeys []string) ([]string, error) {
	var unreferencedKeys []string
	for batch := range slices.Chunk(imageKeys, imageKeyBatchSize) {
		referencedKeys, err := selectIn(ctx, s.db, selectImageReferences+` WHERE image_key IN (?) GROUP BY image_key`, batch)
		if err != nil {
			return nil, err
		}
		for _, imageKey := range batch {
			if !slices.Contains(referencedKeys, imageKey) {
				unreferencedKeys = append(unreferencedKeys, imageKey)
			}
		}
	}
	return unreferencedKeys, nil
}
