package render

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/image/font"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
	"golang.org/x/text/unicode/norm"
)

// emSize is the size at which glyphs are read; toEms divides it out again.
var emSize = fixed.I(1000)

// fontStack lists fonts in order of preference.
type fontStack []*sfnt.Font

// glyph is one drawable character. Lengths are in ems.
type glyph struct {
	character rune
	font      *sfnt.Font
	index     sfnt.GlyphIndex
	advance   float64
	kerning   float64 // added before this glyph unless it starts a line
	outline   sfnt.Segments
}

// shapeText returns the glyphs of text with white space collapsed. It omits
// characters that no font has, such as emoji, instead of drawing a box.
func (fonts fontStack) shapeText(text string) ([]glyph, error) {
	var buffer sfnt.Buffer
	var glyphs []glyph
	for _, character := range fonts.filterText(&buffer, text) {
		shaped, err := fonts.loadGlyph(&buffer, character)
		if err != nil {
			return nil, fmt.Errorf("load glyph %q: %w", character, err)
		}
		if len(glyphs) > 0 {
			shaped.kerning = getKerning(&buffer, glyphs[len(glyphs)-1], shaped)
		}
		glyphs = append(glyphs, shaped)
	}
	return glyphs, nil
}

func (fonts fontStack) filterText(buffer *sfnt.Buffer, text string) string {
	drawable := strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) {
			return ' '
		}
		// Marks that NFC leaves over include the emoji variation selector and keycap.
		if unicode.In(character, unicode.C, unicode.M) {
			return -1
		}
		if found, _ := fonts.findGlyph(buffer, character); found == nil {
			return -1
		}
		return character
	}, norm.NFC.String(text))
	return strings.Join(strings.Fields(drawable), " ")
}

// findGlyph returns a nil font when no font has character.
func (fonts fontStack) findGlyph(buffer *sfnt.Buffer, character rune) (*sfnt.Font, sfnt.GlyphIndex) {
	for _, candidate := range fonts {
		if index, err := candidate.GlyphIndex(buffer, character); err == nil && index != 0 {
			return candidate, index
		}
	}
	return nil, 0
}

func (fonts fontStack) loadGlyph(buffer *sfnt.Buffer, character rune) (glyph, error) {
	glyphFont, index := fonts.findGlyph(buffer, character)
	advance, err := glyphFont.GlyphAdvance(buffer, index, emSize, font.HintingNone)
	if err != nil {
		return glyph{}, err
	}
	outline, err := glyphFont.LoadGlyph(buffer, index, emSize, nil)
	if err != nil {
		return glyph{}, err
	}
	return glyph{
		character: character,
		font:      glyphFont,
		index:     index,
		advance:   toEms(advance),
		outline:   slices.Clone(outline), // LoadGlyph reuses buffer's memory.
	}, nil
}

func getKerning(buffer *sfnt.Buffer, previous, next glyph) float64 {
	if previous.font != next.font {
		return 0
	}
	kerning, err := next.font.Kern(buffer, previous.index, next.index, emSize, font.HintingNone)
	if err != nil { // The pair has no kerning entry.
		return 0
	}
	return toEms(kerning)
}

func toEms(length fixed.Int26_6) float64 {
	return float64(length) / float64(emSize)
}
