package render

import (
	"bytes"
	"image/jpeg"
	"sync"
	"testing"

	"oskastund/server/internal/theme"
)

func encodeTestLinkCard(t testing.TB, card LinkCard) []byte {
	t.Helper()
	encoded, err := EncodeLinkCard(card)
	if err != nil {
		t.Error(err)
	}
	return encoded
}

func TestLinkCardIs1200By630(t *testing.T) {
	for _, name := range theme.Names() {
		config, err := jpeg.DecodeConfig(bytes.NewReader(encodeTestLinkCard(t, LinkCard{Theme: name, Title: "Jól"})))
		if err != nil || config.Width != 1200 || config.Height != 630 {
			t.Errorf("theme %s is %d × %d (error %v), expected 1200 × 630", name, config.Width, config.Height, err)
		}
	}
}

func TestLinkCardIsUnder300KB(t *testing.T) {
	for _, name := range theme.Names() {
		encoded := encodeTestLinkCard(t, LinkCard{Theme: name, Title: longTitle, Date: "24 października 2027"})
		if len(encoded) >= 300_000 {
			t.Errorf("theme %s has %d bytes, expected under 300000", name, len(encoded))
		}
	}
}

func TestLinkCardShowsEachField(t *testing.T) {
	original := encodeTestLinkCard(t, LinkCard{Theme: "elegant", Title: "Jón", Date: "17. júlí 2027"})
	for field, card := range map[string]LinkCard{
		"Theme": {Theme: "classic", Title: "Jón", Date: "17. júlí 2027"},
		"Title": {Theme: "elegant", Title: "Jon", Date: "17. júlí 2027"},
		"Date":  {Theme: "elegant", Title: "Jón", Date: "18. júlí 2027"},
	} {
		if bytes.Equal(encodeTestLinkCard(t, card), original) {
			t.Errorf("changing %s left the image unchanged", field)
		}
	}
}

func TestConcurrentLinkCardsAreIdentical(t *testing.T) {
	card := LinkCard{Theme: "festive", Title: longTitle}
	expected := encodeTestLinkCard(t, card)
	var group sync.WaitGroup
	for range 4 {
		group.Go(func() {
			if !bytes.Equal(encodeTestLinkCard(t, card), expected) {
				t.Error("a concurrent call returned a different image")
			}
		})
	}
	group.Wait()
}

func BenchmarkEncodeLinkCard(b *testing.B) {
	card := LinkCard{Theme: "elegant", Title: longTitle, Date: "17. júlí 2027"}
	encodeTestLinkCard(b, card)
	b.ReportAllocs()
	for b.Loop() {
		encodeTestLinkCard(b, card)
	}
}
