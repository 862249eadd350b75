package media

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"io"
	"math/rand/v2"
	"slices"
	"testing"
	"testing/fstest"
)

var red = color.RGBA{R: 192, A: 255}

func assertNoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

func createLibrary(t testing.TB) *Library {
	t.Helper()
	library, err := NewLibrary(t.TempDir(), fstest.MapFS{"teapot.webp": {Data: []byte("teapot picture")}})
	assertNoError(t, err)
	return library
}

// drawMarkedImage returns a transparent image whose top left quarter is red.
func drawMarkedImage(width, height int) *image.RGBA {
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(canvas, image.Rect(0, 0, width/2, height/2), image.NewUniform(red), image.Point{}, draw.Src)
	return canvas
}

func drawNoise(width, height int) *image.Gray {
	canvas := image.NewGray(image.Rect(0, 0, width, height))
	_, _ = rand.NewChaCha8([32]byte{1}).Read(canvas.Pix)
	return canvas
}

func createJPEG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var output bytes.Buffer
	assertNoError(t, jpeg.Encode(&output, source, nil))
	return output.Bytes()
}

// addEXIF inserts an orientation and a GPS directory whose map datum is "WGS".
func addEXIF(jpegData []byte, orientation byte) []byte {
	exif := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"),
		[]byte{0, 2}, // entry count
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0},
		[]byte{0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38}, // offset of the GPS directory
		[]byte{0, 0, 0, 0},
		[]byte{0, 1, 0x00, 0x12, 0, 2, 0, 0, 0, 4, 'W', 'G', 'S', 0, 0, 0, 0, 0},
	)
	return slices.Concat(jpegData[:2], []byte{0xff, 0xe1, 0, byte(len(exif) + 2)}, exif, jpegData[2:])
}

func saveUpload(t testing.TB, library *Library, data []byte) string {
	t.Helper()
	key, err := library.SaveUpload(t.Context(), bytes.NewReader(data))
	assertNoError(t, err)
	return key
}

func saveSmallPhoto(t testing.TB, library *Library) string {
	t.Helper()
	return saveUpload(t, library, createJPEG(t, drawMarkedImage(16, 16)))
}

func readFile(t testing.TB, library *Library, key string, variant Variant) []byte {
	t.Helper()
	file, err := library.Open(key, variant)
	assertNoError(t, err)
	defer file.Close()
	data, err := io.ReadAll(file)
	assertNoError(t, err)
	return data
}

func readImage(t testing.TB, library *Library, key string, variant Variant) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(readFile(t, library, key, variant)))
	assertNoError(t, err)
	return decoded
}

func assertExists(t *testing.T, library *Library, key string, expected bool) {
	t.Helper()
	if exists, err := library.Exists(key); err != nil || exists != expected {
		t.Errorf("Exists(%q) = %v, %v; expected %v", key, exists, err, expected)
	}
}

func assertColor(t *testing.T, source image.Image, point image.Point, expected color.RGBA) {
	t.Helper()
	actual := color.RGBAModel.Convert(source.At(point.X, point.Y)).(color.RGBA)
	isClose := func(first, second uint8) bool { return max(first, second)-min(first, second) < 24 }
	if !isClose(actual.R, expected.R) || !isClose(actual.G, expected.G) || !isClose(actual.B, expected.B) {
		t.Errorf("color at %v is %v, expected %v", point, actual, expected)
	}
}
