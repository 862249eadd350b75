package render

import (
	"bytes"
	"compress/zlib"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	"io"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/makiuchi-d/gozxing"
	"github.com/makiuchi-d/gozxing/qrcode"
	"golang.org/x/image/vector"

	"oskastund/server/internal/theme"
)

func createTestQRCard(themeName string) QRCard {
	return QRCard{
		Theme:       themeName,
		Title:       longTitle,
		Date:        "17. júlí 2027",
		Instruction: "Skannaðu til að sjá óskalistann",
		URL:         "https://oskastund.example/l/k7m2x9q4ab",
	}
}

func encodeTestSheet(t testing.TB, card QRCard) []byte {
	t.Helper()
	encoded, err := EncodeQRCardSheet(card)
	if err != nil {
		t.Error(err)
	}
	return encoded
}

// readStream returns the inflated content of the first PDF stream after marker.
func readStream(t *testing.T, document []byte, marker string) string {
	t.Helper()
	_, object, _ := bytes.Cut(document, []byte(marker))
	_, stream, _ := bytes.Cut(object, []byte("stream\n"))
	reader, err := zlib.NewReader(bytes.NewReader(stream))
	if err != nil {
		t.Fatalf("open stream after %q: %v", marker, err)
	}
	content, err := io.ReadAll(reader)
	if err != nil {
		t.Fatalf("read stream after %q: %v", marker, err)
	}
	return string(content)
}

// rasterizeQRCode draws the card's last black path, which holds the QR modules.
func rasterizeQRCode(t *testing.T, document []byte) image.Image {
	t.Helper()
	const pixelsPerPoint, size = 3, 750
	content := readStream(t, document, "/Subtype /Form")
	rasterizer := vector.NewRasterizer(size, size)
	for operation := range strings.Lines(content[strings.LastIndex(content, "0.000 g"):]) {
		var x, y float32
		var operator string
		if _, err := fmt.Sscan(operation, &x, &y, &operator); err != nil {
			continue // Not a path operation.
		}
		if operator == "m" {
			rasterizer.ClosePath()
			rasterizer.MoveTo(x*pixelsPerPoint, size-y*pixelsPerPoint)
		} else {
			rasterizer.LineTo(x*pixelsPerPoint, size-y*pixelsPerPoint)
		}
	}
	rasterizer.ClosePath()
	canvas := image.NewRGBA(rasterizer.Bounds())
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
	rasterizer.Draw(canvas, canvas.Bounds(), image.Black, image.Point{})
	return canvas
}

func TestQRCodeDecodesToURL(t *testing.T) {
	for _, name := range theme.Names() {
		card := createTestQRCard(name)
		bitmap, err := gozxing.NewBinaryBitmapFromImage(rasterizeQRCode(t, encodeTestSheet(t, card)))
		if err != nil {
			t.Fatal(err)
		}
		result, err := qrcode.NewQRCodeReader().Decode(bitmap, nil)
		if err != nil || result.GetText() != card.URL {
			t.Errorf("theme %s decoded to %v (error %v), expected %q", name, result, err, card.URL)
		}
	}
}

func TestSheetIsOneA4Page(t *testing.T) {
	pageTree := regexp.MustCompile(`/Count 1\s+/MediaBox \[0 0 595.28 841.89\]`)
	if !pageTree.Match(encodeTestSheet(t, createTestQRCard("classic"))) {
		t.Errorf("the PDF does not match %s", pageTree)
	}
}

func TestSheetHasNineCards(t *testing.T) {
	page := readStream(t, encodeTestSheet(t, createTestQRCard("classic")), "/Contents")
	if cardCount := strings.Count(page, "/TPL"); cardCount != 9 {
		t.Errorf("the page has %d cards, expected 9", cardCount)
	}
}

func TestCutMarksAreOneTrimmedCardApart(t *testing.T) {
	positions := getCutPositions(gridLeft, cardWidth, columnCount)
	for index := 0; index < len(positions); index += 2 {
		if width := positions[index+1] - positions[index]; width != 60 {
			t.Errorf("card %d is %v mm wide, expected 60", index/2, width)
		}
	}
}

func TestBackgroundsHaveCardAspectRatio(t *testing.T) {
	for _, name := range theme.Names() {
		config, err := jpeg.DecodeConfig(bytes.NewReader(loadTestArtwork(t, name).qrCardJPEG))
		if err != nil || config.Width*cardHeight != config.Height*cardWidth {
			t.Errorf("theme %s is %d × %d (error %v), expected 63:88", name, config.Width, config.Height, err)
		}
	}
}

func TestSheetTitleKeepsEmoji(t *testing.T) {
	card := createTestQRCard("festive")
	card.Title = "Ó🎄"
	const expected = "/Title (\xFE\xFF\x00\xD3\xD8\x3C\xDF\x84)"
	if !bytes.Contains(encodeTestSheet(t, card), []byte(expected)) {
		t.Errorf("the PDF does not contain %q", expected)
	}
}

func TestSheetRejectsURLAboveQRCapacity(t *testing.T) {
	card := createTestQRCard("classic")
	card.URL = strings.Repeat("a", 2400)
	if _, err := EncodeQRCardSheet(card); err == nil {
		t.Error("EncodeQRCardSheet returned no error for a URL of 2400 bytes")
	}
}

func TestConcurrentSheetsHaveIdenticalCards(t *testing.T) {
	documents := make([][]byte, 4)
	var group sync.WaitGroup
	for index := range documents {
		group.Go(func() { documents[index] = encodeTestSheet(t, createTestQRCard("elegant")) })
	}
	group.Wait()
	for _, document := range documents[1:] {
		if readStream(t, document, "/Subtype /Form") != readStream(t, documents[0], "/Subtype /Form") {
			t.Error("a concurrent call returned a different card")
		}
	}
}

func BenchmarkEncodeQRCardSheet(b *testing.B) {
	card := createTestQRCard("elegant")
	encodeTestSheet(b, card)
	b.ReportAllocs()
	for b.Loop() {
		encodeTestSheet(b, card)
	}
}
