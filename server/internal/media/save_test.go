package media

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/gif"
	"image/png"
	"math/rand/v2"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/kovidgoyal/imaging"
)

// createJPEGHeader returns a small JPEG whose header claims the given size.
func createJPEGHeader(t *testing.T, width, height uint16) []byte {
	data := createJPEG(t, drawMarkedImage(8, 8))
	frameIndex := bytes.Index(data, []byte{0xff, 0xc0})
	binary.BigEndian.PutUint16(data[frameIndex+5:], height)
	binary.BigEndian.PutUint16(data[frameIndex+7:], width)
	return data
}

func createPNG(t *testing.T, source image.Image) []byte {
	var output bytes.Buffer
	assertNoError(t, png.Encode(&output, source))
	return output.Bytes()
}

func padToLength(data []byte, length int) []byte {
	return append(data, make([]byte, length-len(data))...)
}

func TestSaveUploadFitsBothVariants(t *testing.T) {
	for _, test := range []struct{ source, full, thumbnail image.Point }{
		{image.Pt(2000, 500), image.Pt(1600, 400), image.Pt(480, 120)},
		{image.Pt(300, 600), image.Pt(300, 600), image.Pt(240, 480)},
		{image.Pt(40, 30), image.Pt(40, 30), image.Pt(40, 30)},
		{image.Pt(1, 4000), image.Pt(1, 1600), image.Pt(1, 480)},
	} {
		library := createLibrary(t)
		key := saveUpload(t, library, createJPEG(t, drawMarkedImage(test.source.X, test.source.Y)))
		full, thumbnail := readImage(t, library, key, Full).Bounds().Size(), readImage(t, library, key, Thumbnail).Bounds().Size()
		if full != test.full || thumbnail != test.thumbnail {
			t.Errorf("%v gave %v and %v, expected %v and %v", test.source, full, thumbnail, test.full, test.thumbnail)
		}
	}
}

func TestSaveUploadAppliesOrientation(t *testing.T) {
	// The centre of the red quarter once the 64x32 image is upright.
	for orientation, expected := range map[byte]image.Point{
		1: {16, 8}, 2: {48, 8}, 3: {48, 24}, 4: {16, 24}, 5: {8, 16}, 6: {24, 16}, 7: {24, 48}, 8: {8, 48}, 99: {16, 8},
	} {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			library := createLibrary(t)
			key := saveUpload(t, library, addEXIF(createJPEG(t, drawMarkedImage(64, 32)), orientation))
			assertColor(t, readImage(t, library, key, Full), expected, red)
		})
	}
}

func TestSaveUploadDropsMetadata(t *testing.T) {
	library := createLibrary(t)
	key := saveUpload(t, library, addEXIF(createJPEG(t, drawMarkedImage(64, 32)), 6))
	for _, variant := range []Variant{Full, Thumbnail} {
		if data := readFile(t, library, key, variant); bytes.Contains(data, []byte("Exif")) || bytes.Contains(data, []byte("WGS")) {
			t.Errorf("variant %d contains EXIF data", variant)
		}
	}
}

func TestSaveUploadAcceptsAnyDamageToEXIF(t *testing.T) {
	library := createLibrary(t)
	random := rand.New(rand.NewPCG(1, 2))
	photo := addEXIF(createJPEG(t, drawMarkedImage(16, 16)), 6)
	const exifOffset, exifLength = 12, 56
	for range 300 {
		damaged := slices.Clone(photo)
		for range 3 {
			damaged[exifOffset+random.IntN(exifLength)] = byte(random.UintN(256))
		}
		input, err := readSourceImage(bytes.NewReader(damaged), uploadLimits)
		assertNoError(t, err)
		_, err = library.convertWithinBudget(t.Context(), input)
		assertNoError(t, err)
	}
}

func TestSaveUploadAcceptsExactlyTheByteLimit(t *testing.T) {
	library := createLibrary(t)
	key := saveUpload(t, library, padToLength(createJPEG(t, drawMarkedImage(8, 8)), 512_000))
	assertExists(t, library, key, true)
}

func TestSaveUploadRejectsInput(t *testing.T) {
	photo := createJPEG(t, drawNoise(64, 64))
	for name, test := range map[string]struct {
		data     []byte
		expected error
		message  string
	}{
		"one byte too many": {padToLength(slices.Clone(photo), 512_001), ErrTooManyBytes, "500 KB"},
		"too many pixels":   {createJPEGHeader(t, 5001, 5000), ErrTooManyPixels, "25 megapixels"},
		"PNG":               {createPNG(t, drawMarkedImage(8, 8)), ErrUnsupportedFormat, "image/png"},
		"empty":             {nil, ErrUnsupportedFormat, "image/jpeg"},
		"truncated":         {photo[:len(photo)/2], ErrUnsupportedFormat, "damaged"},
		"zero height":       {createJPEGHeader(t, 8, 0), ErrUnsupportedFormat, "damaged"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := createLibrary(t).SaveUpload(t.Context(), bytes.NewReader(test.data))
			if !errors.Is(err, test.expected) || !strings.Contains(err.Error(), test.message) {
				t.Errorf("SaveUpload returned %v, expected %v naming %q", err, test.expected, test.message)
			}
		})
	}
}

func TestSaveFetchedRejectsInput(t *testing.T) {
	for name, test := range map[string]struct {
		data     []byte
		expected error
	}{
		"one byte too many": {padToLength(createPNG(t, drawMarkedImage(8, 8)), 10<<20+1), ErrTooManyBytes},
		"too many pixels":   {createJPEGHeader(t, 8001, 5000), ErrTooManyPixels},
		"too long a side":   {createPNG(t, image.NewGray(image.Rect(0, 0, 70_000, 1))), ErrTooManyPixels},
		"SVG":               {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), ErrUnsupportedFormat},
	} {
		t.Run(name, func(t *testing.T) {
			if _, err := createLibrary(t).SaveFetched(t.Context(), bytes.NewReader(test.data)); !errors.Is(err, test.expected) {
				t.Errorf("SaveFetched returned %v, expected %v", err, test.expected)
			}
		})
	}
}

func TestSaveFetchedDrawsTransparencyOnWhite(t *testing.T) {
	webpData, err := os.ReadFile("testdata/half-transparent.webp")
	assertNoError(t, err)
	paletted := image.NewPaletted(image.Rect(0, 0, 64, 32), color.Palette{color.Transparent, red})
	for index := range paletted.Pix {
		if index%64 < 32 {
			paletted.Pix[index] = 1
		}
	}
	var gifData bytes.Buffer
	assertNoError(t, gif.Encode(&gifData, paletted, nil))

	for name, data := range map[string][]byte{
		"PNG": createPNG(t, drawMarkedImage(64, 32)), "resized PNG": createPNG(t, drawMarkedImage(1700, 64)),
		"WebP": webpData, "GIF": gifData.Bytes(),
	} {
		t.Run(name, func(t *testing.T) {
			library := createLibrary(t)
			key, err := library.SaveFetched(t.Context(), bytes.NewReader(data))
			assertNoError(t, err)
			stored := readImage(t, library, key, Full)
			assertColor(t, stored, image.Pt(4, 4), red)
			assertColor(t, stored, image.Pt(stored.Bounds().Dx()-4, 4), color.RGBA{255, 255, 255, 255})
		})
	}
}

func TestSaveFetchedCompressesNoiseToTheUploadLimit(t *testing.T) {
	library := createLibrary(t)
	key, err := library.SaveFetched(t.Context(), bytes.NewReader(createJPEG(t, drawNoise(1600, 1200))))
	assertNoError(t, err)
	if size := len(readFile(t, library, key, Full)); size > MaxUploadBytes {
		t.Errorf("stored %d bytes, expected at most %d", size, MaxUploadBytes)
	}
}

func TestSaveUploadWaitsForTheDecodeBudget(t *testing.T) {
	library := createLibrary(t)
	assertNoError(t, library.decodeBudget.Acquire(t.Context(), decodeBudgetPixels))
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Millisecond)
	defer cancel()
	_, err := library.SaveUpload(ctx, bytes.NewReader(createJPEG(t, drawMarkedImage(8, 8))))
	if !errors.Is(err, context.DeadlineExceeded) {
		t.Errorf("SaveUpload returned %v, expected context.DeadlineExceeded", err)
	}
}

func TestSaveUploadNamesAnUnwritableDirectory(t *testing.T) {
	library := createLibrary(t)
	assertNoError(t, os.Remove(library.directory))
	assertNoError(t, os.WriteFile(library.directory, nil, 0o600))
	_, err := library.SaveUpload(t.Context(), bytes.NewReader(createJPEG(t, drawMarkedImage(8, 8))))
	if err == nil || !strings.Contains(err.Error(), "media directory") {
		t.Errorf("SaveUpload returned %v, expected an error naming the media directory", err)
	}
}

func BenchmarkSaveUpload(b *testing.B) {
	library := createLibrary(b)
	// Enlarged noise has about the file size of a photo from the app.
	photo := createJPEG(b, imaging.Resize(drawNoise(400, 300), 1600, 1200, imaging.Linear))
	b.SetBytes(int64(len(photo)))
	b.ReportAllocs()
	for b.Loop() {
		saveUpload(b, library, photo)
	}
}
