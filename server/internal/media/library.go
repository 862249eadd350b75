// Package media stores the images of gifts: it validates and re-encodes them,
// keeps them in a directory under unguessable keys, and opens them for serving.
package media

import (
	"crypto/rand"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"strings"

	"golang.org/x/sync/semaphore"
)

// IllustrationKeyPrefix starts the key of a bundled picture: the key
// "illustration-<name>" resolves to the file "<name>.webp".
const IllustrationKeyPrefix = "illustration-"

// layoutVersion names the subdirectory that holds the current file layout:
// v1/<first two characters of key>/<key>.jpg and <key>.thumbnail.jpg.
const layoutVersion = "v1"

// ErrNotFound reports a key that is malformed or names no image.
var ErrNotFound = errors.New("image not found")

var (
	storedKeyPattern       = regexp.MustCompile(`^[0-9a-f]{32}$`)
	illustrationKeyPattern = regexp.MustCompile(`^` + IllustrationKeyPrefix + `[a-z0-9-]{1,50}$`)
)

// Variant selects one of the two sizes of an image.
type Variant int

const (
	// Full is at most 1600 px on its longest side.
	Full Variant = iota
	// Thumbnail is at most 480 px on its longest side.
	Thumbnail
)

// File is an open image. The caller closes it.
type File struct {
	io.ReadSeekCloser
	ContentType string
}

// Library is a directory of images. It is safe for concurrent use, also by
// several processes that share the directory.
type Library struct {
	directory     string
	illustrations fs.FS
	decodeBudget  *semaphore.Weighted
}

// NewLibrary creates directory if needed and fails unless it is writable.
// illustrations holds the bundled pictures at its root and may be nil.
func NewLibrary(directory string, illustrations fs.FS) (*Library, error) {
	library := &Library{
		directory:     filepath.Join(directory, layoutVersion),
		illustrations: illustrations,
		decodeBudget:  semaphore.NewWeighted(decodeBudgetPixels),
	}
	if err := checkWritable(library.directory); err != nil {
		return nil, fmt.Errorf("media directory %q is not writable: %w", directory, err)
	}
	return library, nil
}

// Open returns ErrNotFound when key is malformed or names no image.
func (l *Library) Open(key string, variant Variant) (*File, error) {
	file, err := l.openFile(key, variant)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open image %q: %w", key, err)
	}
	return file, nil
}

// Exists reports whether key names an image. An error means that the directory
// could not be read, not that the image is missing.
func (l *Library) Exists(key string) (bool, error) {
	file, err := l.Open(key, Full)
	if errors.Is(err, ErrNotFound) {
		return false, nil
	}
	if err != nil {
		return false, err
	}
	return true, file.Close()
}

// Delete removes both variants of a stored image. It does nothing for an
// unknown key or an illustration.
func (l *Library) Delete(key string) error {
	if !storedKeyPattern.MatchString(key) {
		return nil
	}
	for _, variant := range []Variant{Full, Thumbnail} {
		if err := removeIfExists(l.getPath(key, variant)); err != nil {
			return fmt.Errorf("delete image %q: %w", key, err)
		}
	}
	return nil
}

func (l *Library) openFile(key string, variant Variant) (*File, error) {
	switch {
	case storedKeyPattern.MatchString(key):
		file, err := os.Open(l.getPath(key, variant))
		if err != nil {
			return nil, err
		}
		return &File{ReadSeekCloser: file, ContentType: "image/jpeg"}, nil
	case illustrationKeyPattern.MatchString(key) && l.illustrations != nil:
		return l.openIllustration(strings.TrimPrefix(key, IllustrationKeyPrefix))
	default:
		return nil, fs.ErrNotExist
	}
}

func (l *Library) openIllustration(name string) (*File, error) {
	file, err := l.illustrations.Open(name + ".webp")
	if err != nil {
		return nil, err
	}
	seekableFile, isSeekable := file.(io.ReadSeekCloser)
	if !isSeekable {
		return nil, errors.Join(errors.New("illustration file does not implement io.Seeker"), file.Close())
	}
	return &File{ReadSeekCloser: seekableFile, ContentType: "image/webp"}, nil
}

func (l *Library) getPath(key string, variant Variant) string {
	suffix := ".jpg"
	if variant == Thumbnail {
		suffix = ".thumbnail.jpg"
	}
	return filepath.Join(l.directory, key[:2], key+suffix)
}

// generateKey returns 128 random bits as hexadecimal, which stays unique on a
// case-insensitive file system.
func generateKey() string {
	key := make([]byte, 16)
	rand.Read(key)
	return hex.EncodeToString(key)
}
