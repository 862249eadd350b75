package media

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
)

// Limits on the input of SaveUpload and SaveFetched.
const (
	MaxUploadBytes   = 512_000
	MaxUploadPixels  = 25_000_000
	MaxFetchedBytes  = 10 << 20
	MaxFetchedPixels = 40_000_000

	// maxSourceSide is JPEG's own limit. Resampling allocates per source row
	// and column, so a very thin image costs more than its pixel count implies.
	maxSourceSide = 65_535
)

// The images being decoded hold at most decodeBudgetPixels together, which
// bounds memory. Each counts as at least minDecodeWeight, which bounds their
// number to four.
const (
	decodeBudgetPixels = MaxFetchedPixels
	minDecodeWeight    = decodeBudgetPixels / 4
)

// Errors for rejected input. The wrapping error names the limit.
var (
	ErrTooManyBytes      = errors.New("image file is too large")
	ErrTooManyPixels     = errors.New("image dimensions are too large")
	ErrUnsupportedFormat = errors.New("image is damaged or has an unsupported format")
)

type inputLimits struct {
	maxBytes     int
	maxPixels    int64
	contentTypes []string
}

var (
	uploadLimits  = inputLimits{MaxUploadBytes, MaxUploadPixels, []string{"image/jpeg"}}
	fetchedLimits = inputLimits{MaxFetchedBytes, MaxFetchedPixels, []string{"image/jpeg", "image/png", "image/webp", "image/gif"}}
)

// SaveUpload stores a member's JPEG photo and returns its key.
func (l *Library) SaveUpload(ctx context.Context, source io.Reader) (string, error) {
	return l.saveImage(ctx, source, uploadLimits)
}

// SaveFetched stores a shop's JPEG, PNG, WebP or GIF image and returns its key.
func (l *Library) SaveFetched(ctx context.Context, source io.Reader) (string, error) {
	return l.saveImage(ctx, source, fetchedLimits)
}

func (l *Library) saveImage(ctx context.Context, source io.Reader, limits inputLimits) (string, error) {
	input, err := readSourceImage(source, limits)
	if err != nil {
		return "", err
	}
	variants, err := l.convertWithinBudget(ctx, input)
	if err != nil {
		return "", err
	}

	// The full image is written last, because its presence is what Exists reports.
	key := generateKey()
	for _, variant := range []Variant{Thumbnail, Full} {
		if err := writeFileDurably(l.getPath(key, variant), variants[variant]); err != nil {
			return "", fmt.Errorf("write image to media directory %q: %w", l.directory, err)
		}
	}
	return key, nil
}

func (l *Library) convertWithinBudget(ctx context.Context, input sourceImage) (map[Variant][]byte, error) {
	weight := max(input.pixelCount, minDecodeWeight)
	if err := l.decodeBudget.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait for image decoder: %w", err)
	}
	defer l.decodeBudget.Release(weight)
	return convertImage(input)
}

// readSourceImage checks source against limits by its header, without decoding pixels.
func readSourceImage(source io.Reader, limits inputLimits) (sourceImage, error) {
	data, err := io.ReadAll(io.LimitReader(source, int64(limits.maxBytes)+1))
	if err != nil {
		return sourceImage{}, fmt.Errorf("read image: %w", err)
	}
	if len(data) > limits.maxBytes {
		return sourceImage{}, fmt.Errorf("%w: the limit is %d KB (%d bytes)", ErrTooManyBytes, limits.maxBytes/1024, limits.maxBytes)
	}

	contentType := http.DetectContentType(data)
	if !slices.Contains(limits.contentTypes, contentType) {
		return sourceImage{}, fmt.Errorf("%w: detected %s, expected %s", ErrUnsupportedFormat, contentType, strings.Join(limits.contentTypes, ", "))
	}
	format := formatsByContentType[contentType]
	config, err := format.decodeConfig(bytes.NewReader(data))
	if err != nil {
		return sourceImage{}, fmt.Errorf("%w: %w", ErrUnsupportedFormat, err)
	}

	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount > limits.maxPixels || max(config.Width, config.Height) > maxSourceSide {
		return sourceImage{}, fmt.Errorf("%w: %dx%d exceeds %d megapixels or %d px a side",
			ErrTooManyPixels, config.Width, config.Height, limits.maxPixels/1_000_000, maxSourceSide)
	}
	return sourceImage{data: data, format: format, pixelCount: pixelCount}, nil
}
