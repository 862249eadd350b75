package media

import (
	"context"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"
)

// UnreferencedRetention is how long an image outlives its last reference. A key
// can wait in a phone's offline queue before any item refers to it.
const UnreferencedRetention = 30 * 24 * time.Hour

// Entry describes a stored image.
type Entry struct {
	Key string
	// ModifiedAt is when the image was saved, or last seen referenced by DeleteUnreferenced.
	ModifiedAt time.Time
}

// List returns every stored image. Illustrations are not listed.
func (l *Library) List(ctx context.Context) ([]Entry, error) {
	var entries []Entry
	err := l.walkFiles(ctx, func(path string, modifiedAt time.Time) error {
		if key, isStored := parseKey(path); isStored && path == l.getPath(key, Full) {
			entries = append(entries, Entry{Key: key, ModifiedAt: modifiedAt})
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("list images: %w", err)
	}
	return entries, nil
}

// DeleteUnreferenced deletes the images that have been absent from
// referencedKeys for UnreferencedRetention, and returns their number. It records
// a reference by setting the file's modification time to now, so it must run
// more often than the retention period.
func (l *Library) DeleteUnreferenced(ctx context.Context, referencedKeys []string, now time.Time) (int, error) {
	isReferenced := make(map[string]bool, len(referencedKeys))
	for _, key := range referencedKeys {
		isReferenced[key] = true
	}
	entries, err := l.List(ctx)
	if err != nil {
		return 0, err
	}

	cutoff := now.Add(-UnreferencedRetention)
	deletedCount := 0
	for _, entry := range entries {
		switch {
		case isReferenced[entry.Key]:
			if err := ignoreNotExist(os.Chtimes(l.getPath(entry.Key, Full), now, now)); err != nil {
				return deletedCount, fmt.Errorf("record reference to image %q: %w", entry.Key, err)
			}
		case entry.ModifiedAt.Before(cutoff):
			if err := l.Delete(entry.Key); err != nil {
				return deletedCount, err
			}
			deletedCount++
		}
	}
	return deletedCount, l.deleteIncompleteWrites(ctx, cutoff)
}

// deleteIncompleteWrites removes what a crash left before cutoff: temporary
// files, and thumbnails without a full image.
func (l *Library) deleteIncompleteWrites(ctx context.Context, cutoff time.Time) error {
	return l.walkFiles(ctx, func(path string, modifiedAt time.Time) error {
		if !modifiedAt.Before(cutoff) {
			return nil
		}
		if strings.HasPrefix(filepath.Base(path), temporaryFilePrefix) {
			return removeIfExists(path)
		}
		key, _ := parseKey(path)
		if exists, err := l.Exists(key); exists || err != nil {
			return err
		}
		return l.Delete(key)
	})
}

func (l *Library) walkFiles(ctx context.Context, visit func(path string, modifiedAt time.Time) error) error {
	return filepath.WalkDir(l.directory, func(path string, entry fs.DirEntry, err error) error {
		if err != nil {
			return err
		}
		if entry.IsDir() {
			return ctx.Err()
		}
		info, err := entry.Info()
		if err != nil {
			return ignoreNotExist(err)
		}
		return visit(path, info.ModTime())
	})
}

func parseKey(path string) (key string, isStored bool) {
	key, _, _ = strings.Cut(filepath.Base(path), ".")
	return key, storedKeyPattern.MatchString(key)
}
