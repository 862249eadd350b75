package render

// headingStyle holds lengths in the unit of the target surface.
type headingStyle struct {
	maxTitleSize float64
	dateSize     float64
	spacing      float64 // between title and date
}

// heading is a list's title above its date.
type heading struct {
	title, date textBlock
	spacing     float64
}

// fitHeading lays title and date out within area. A title without any drawable
// character is replaced by productName.
func fitHeading(art *artwork, title, date string, area dimensions, style headingStyle) (heading, error) {
	var fitted heading
	var err error
	dateArea := dimensions{area.Width, style.dateSize * lineHeight}
	if fitted.date, err = fitText(art.bodyFonts, date, dateArea, style.dateSize); err != nil {
		return heading{}, err
	}
	if len(fitted.date.lines) > 0 {
		fitted.spacing = style.spacing
	}
	titleArea := dimensions{area.Width, area.Height - fitted.getHeight()}
	fitted.title, err = fitText(art.headingFonts, title, titleArea, style.maxTitleSize)
	if err == nil && len(fitted.title.lines) == 0 {
		fitted.title, err = fitText(art.headingFonts, productName, titleArea, style.maxTitleSize)
	}
	return fitted, err
}

func (h heading) getHeight() float64 {
	return h.title.getHeight() + h.spacing + h.date.getHeight()
}

// trace sends the outlines to target, centered on center.
func (h heading) trace(target pen, center point) {
	top := center.y - h.getHeight()/2
	h.title.trace(target, point{center.x, top})
	h.date.trace(target, point{center.x, top + h.title.getHeight() + h.spacing})
}
