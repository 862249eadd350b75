package render

// line is a row of glyphs without leading or trailing spaces.
type line []glyph

// measureWidth returns the width of glyphs in ems.
func measureWidth(glyphs []glyph) float64 {
	width := 0.0
	for index, current := range glyphs {
		width += current.advance
		if index > 0 {
			width += current.kerning
		}
	}
	return width
}

// wrapGlyphs breaks glyphs into lines of at most maxWidth ems, at spaces and
// after hyphens. isWordSplit reports that a word was wider than maxWidth.
func wrapGlyphs(glyphs []glyph, maxWidth float64) (lines []line, isWordSplit bool) {
	for len(glyphs) > 0 {
		fittingCount := 1
		for fittingCount < len(glyphs) && measureWidth(glyphs[:fittingCount+1]) <= maxWidth {
			fittingCount++
		}
		end := fittingCount
		for end > 0 && !isBreakOpportunity(glyphs, end) {
			end--
		}
		if end == 0 {
			end, isWordSplit = fittingCount, true
		}
		lines = append(lines, glyphs[:end])
		glyphs = glyphs[end:]
		if len(glyphs) > 0 && glyphs[0].character == ' ' {
			glyphs = glyphs[1:]
		}
	}
	return lines, isWordSplit
}

// isBreakOpportunity reports whether a line may end before glyphs[index].
func isBreakOpportunity(glyphs []glyph, index int) bool {
	return index == len(glyphs) || glyphs[index].character == ' ' || glyphs[index-1].character == '-'
}

// wrapBalanced returns as many lines as wrapGlyphs, of more even width.
func wrapBalanced(glyphs []glyph, maxWidth float64) []line {
	const widthStep = 0.25
	lines, isWordSplit := wrapGlyphs(glyphs, maxWidth)
	for width := maxWidth - widthStep; width > 0 && len(lines) > 1; width -= widthStep {
		narrowerLines, isNarrowerSplit := wrapGlyphs(glyphs, width)
		if len(narrowerLines) > len(lines) || (isNarrowerSplit && !isWordSplit) {
			break
		}
		lines = narrowerLines
	}
	return lines
}
