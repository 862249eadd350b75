package render

import (
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
)

const (
	lineHeight = 1.2  // ems
	baseline   = 0.92 // ems below the top of a line

	// Text shrinks to these fractions of its maximum size before it wraps, and
	// before a word is split.
	wrapSizeRatio      = 0.78
	wordSplitSizeRatio = 0.5
)

type point struct{ x, y float64 }

// pen receives text outlines. Both cards draw text as outlines, so they share
// their layout, and the PDF prints the same without embedded fonts.
type pen interface {
	moveTo(end point)
	lineTo(end point)
	cubicTo(firstControl, secondControl, end point)
}

// textBlock is centered lines of one size, in the unit of the target surface.
type textBlock struct {
	lines []line
	size  float64
}

// fitText returns text at the largest size, up to maxSize, at which it fits in area.
func fitText(fonts fontStack, text string, area dimensions, maxSize float64) (textBlock, error) {
	glyphs, err := fonts.shapeText(text)
	if err != nil {
		return textBlock{}, err
	}
	for size := maxSize; ; size *= 0.96 {
		lines, isWordSplit := wrapGlyphs(glyphs, area.Width/size)
		if (len(lines) > 1 && size > maxSize*wrapSizeRatio) || (isWordSplit && size > maxSize*wordSplitSizeRatio) {
			continue
		}
		if (textBlock{lines, size}).getHeight() <= area.Height {
			return textBlock{wrapBalanced(glyphs, area.Width/size), size}, nil
		}
	}
}

func (block textBlock) getHeight() float64 {
	return float64(len(block.lines)) * block.size * lineHeight
}

// trace sends the outlines to target with the block's top center at anchor.
func (block textBlock) trace(target pen, anchor point) {
	for lineIndex, glyphs := range block.lines {
		origin := point{
			x: anchor.x - measureWidth(glyphs)*block.size/2,
			y: anchor.y + (float64(lineIndex)*lineHeight+baseline)*block.size,
		}
		for index, current := range glyphs {
			if index > 0 {
				origin.x += current.kerning * block.size
			}
			traceOutline(target, current.outline, origin, block.size)
			origin.x += current.advance * block.size
		}
	}
}

func traceOutline(target pen, outline sfnt.Segments, origin point, size float64) {
	toPoint := func(source fixed.Point26_6) point {
		return point{origin.x + toEms(source.X)*size, origin.y + toEms(source.Y)*size}
	}
	var current point
	for _, segment := range outline {
		first, second, third := toPoint(segment.Args[0]), toPoint(segment.Args[1]), toPoint(segment.Args[2])
		switch segment.Op {
		case sfnt.SegmentOpMoveTo:
			current = first
			target.moveTo(current)
		case sfnt.SegmentOpLineTo:
			current = first
			target.lineTo(current)
		case sfnt.SegmentOpQuadTo:
			target.cubicTo(toCubicControl(current, first), toCubicControl(second, first), second)
			current = second
		case sfnt.SegmentOpCubeTo:
			current = third
			target.cubicTo(first, second, current)
		}
	}
}

// toCubicControl returns the cubic control point beside endpoint that is
// equivalent to quadraticControl. PDF has no quadratic curves.
func toCubicControl(endpoint, quadraticControl point) point {
	return point{(endpoint.x + 2*quadraticControl.x) / 3, (endpoint.y + 2*quadraticControl.y) / 3}
}
