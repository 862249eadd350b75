package media

import (
	"errors"
	"os"
	"path/filepath"
	"strings"
	"testing"
)

func TestNewLibraryRejectsUnwritableDirectory(t *testing.T) {
	path := filepath.Join(t.TempDir(), "file")
	assertNoError(t, os.WriteFile(path, nil, 0o600))
	if _, err := NewLibrary(path, nil); err == nil || !strings.Contains(err.Error(), "not writable") {
		t.Errorf("NewLibrary returned %v, expected a not writable error", err)
	}
}

func TestLibraryOpensTheVersion1Layout(t *testing.T) {
	const key = "0123456789abcdef0123456789abcdef"
	directory := t.TempDir()
	assertNoError(t, writeFileDurably(filepath.Join(directory, "v1", "01", key+".jpg"), []byte("full")))
	assertNoError(t, writeFileDurably(filepath.Join(directory, "v1", "01", key+".thumbnail.jpg"), []byte("thumbnail")))
	library, err := NewLibrary(directory, nil)
	assertNoError(t, err)
	for variant, expected := range map[Variant]string{Full: "full", Thumbnail: "thumbnail"} {
		if actual := string(readFile(t, library, key, variant)); actual != expected {
			t.Errorf("variant %d is %q, expected %q", variant, actual, expected)
		}
	}
}

func TestEqualPhotosGetDifferentKeys(t *testing.T) {
	library := createLibrary(t)
	if first, second := saveSmallPhoto(t, library), saveSmallPhoto(t, library); first == second {
		t.Errorf("both photos have the key %q", first)
	}
}

func TestOpenReportsTheContentType(t *testing.T) {
	library := createLibrary(t)
	for key, expected := range map[string]string{saveSmallPhoto(t, library): "image/jpeg", "illustration-teapot": "image/webp"} {
		file, err := library.Open(key, Full)
		assertNoError(t, err)
		assertNoError(t, file.Close())
		if file.ContentType != expected {
			t.Errorf("content type of %q is %q, expected %q", key, file.ContentType, expected)
		}
	}
}

func TestOpenUsesAnIllustrationAsItsOwnThumbnail(t *testing.T) {
	if data := readFile(t, createLibrary(t), "illustration-teapot", Thumbnail); string(data) != "teapot picture" {
		t.Errorf("thumbnail is %q, expected the illustration", data)
	}
}

func TestOpenRejectsUnknownAndMalformedKeys(t *testing.T) {
	library := createLibrary(t)
	storedKey := saveSmallPhoto(t, library)
	for _, key := range []string{
		"", "a", generateKey(), storedKey + ".thumbnail", storedKey + "\n", "../v1/" + storedKey,
		"illustration-", "illustration-unknown", "illustration-../teapot",
	} {
		if _, err := library.Open(key, Full); !errors.Is(err, ErrNotFound) {
			t.Errorf("Open(%q) returned %v, expected ErrNotFound", key, err)
		}
	}
}

func TestDeleteRemovesBothVariants(t *testing.T) {
	library := createLibrary(t)
	key := saveSmallPhoto(t, library)
	assertNoError(t, library.Delete(key))
	for _, variant := range []Variant{Full, Thumbnail} {
		if _, err := library.Open(key, variant); !errors.Is(err, ErrNotFound) {
			t.Errorf("Open(variant=%d) returned %v, expected ErrNotFound", variant, err)
		}
	}
}

func TestDeleteAcceptsAnUnknownKey(t *testing.T) {
	assertNoError(t, createLibrary(t).Delete(generateKey()))
}

func TestDeleteKeepsAnIllustration(t *testing.T) {
	library := createLibrary(t)
	assertNoError(t, library.Delete("illustration-teapot"))
	assertExists(t, library, "illustration-teapot", true)
}
