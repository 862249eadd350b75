package media

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"testing"
	"time"
)

func runCleanup(t *testing.T, library *Library, elapsedDays int, referencedKeys ...string) int {
	t.Helper()
	deletedCount, err := library.DeleteUnreferenced(t.Context(), referencedKeys, time.Now().AddDate(0, 0, elapsedDays))
	assertNoError(t, err)
	return deletedCount
}

func TestListReturnsEachImageOnce(t *testing.T) {
	library := createLibrary(t)
	key := saveSmallPhoto(t, library)
	entries, err := library.List(t.Context())
	if err != nil || len(entries) != 1 || entries[0].Key != key {
		t.Errorf("List returned %v, %v; expected only %q", entries, err, key)
	}
}

func TestCleanupKeepsARecentUnreferencedImage(t *testing.T) {
	library := createLibrary(t)
	key := saveSmallPhoto(t, library)
	runCleanup(t, library, 29)
	assertExists(t, library, key, true)
}

func TestCleanupDeletesAnExpiredUnreferencedImage(t *testing.T) {
	library := createLibrary(t)
	key := saveSmallPhoto(t, library)
	if deletedCount := runCleanup(t, library, 31); deletedCount != 1 {
		t.Errorf("deleted %d images, expected 1", deletedCount)
	}
	assertExists(t, library, key, false)
}

func TestCleanupKeepsBothVariantsOfAReferencedImage(t *testing.T) {
	library := createLibrary(t)
	key := saveSmallPhoto(t, library)
	runCleanup(t, library, 400, key)
	for _, variant := range []Variant{Full, Thumbnail} {
		if len(readFile(t, library, key, variant)) == 0 {
			t.Errorf("variant %d is empty", variant)
		}
	}
}

func TestCleanupCountsFromTheLastReference(t *testing.T) {
	library := createLibrary(t)
	key := saveSmallPhoto(t, library)
	runCleanup(t, library, 100, key)
	runCleanup(t, library, 129)
	assertExists(t, library, key, true)
}

func TestCleanupDeletesIncompleteWrites(t *testing.T) {
	library := createLibrary(t)
	paths := []string{library.getPath(generateKey(), Thumbnail), filepath.Join(library.directory, temporaryFilePrefix+"1")}
	for _, path := range paths {
		assertNoError(t, writeFileDurably(path, []byte("partial")))
	}
	runCleanup(t, library, 31)
	for _, path := range paths {
		if _, err := os.Stat(path); !errors.Is(err, fs.ErrNotExist) {
			t.Errorf("Stat(%q) returned %v, expected fs.ErrNotExist", path, err)
		}
	}
}
