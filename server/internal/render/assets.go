// Package render draws a list's link card and printable QR cards. Its functions
// take translated strings and are safe for concurrent use.
// `npm run generate:artwork` writes the assets directory.
package render

import (
	"bytes"
	"embed"
	"encoding/json"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"sync"

	"golang.org/x/image/font/sfnt"

	"oskastund/server/internal/theme"
)

const (
	bodyFontName = "Inter-Medium"
	productName  = "Óskastund"
)

//go:embed assets
var assetFiles embed.FS

type dimensions struct {
	Width  float64 `json:"width"`
	Height float64 `json:"height"`
}

// textAreas are centered at the top of their backgrounds and free of ornaments.
type textAreas struct {
	LinkCard dimensions `json:"linkCard"` // pixels
	QRCard   dimensions `json:"qrCard"`   // millimetres
}

// artwork is the decoded assets of one theme. It is read-only once loaded.
type artwork struct {
	headingFonts       fontStack
	bodyFonts          fontStack
	textColor          color.RGBA
	textAreas          textAreas
	linkCardBackground *image.RGBA
	qrCardJPEG         []byte
}

var artworkLoaders = createArtworkLoaders()

// findArtwork decodes the artwork of themeName on first use.
func findArtwork(themeName string) (*artwork, error) {
	return artworkLoaders[theme.Find(themeName).Name]()
}

func createArtworkLoaders() map[string]func() (*artwork, error) {
	loaders := map[string]func() (*artwork, error){}
	for _, name := range theme.Names() {
		loaders[name] = sync.OnceValues(func() (*artwork, error) {
			loaded, err := loadArtwork(theme.Find(name))
			if err != nil {
				return nil, fmt.Errorf("load artwork of theme %q: %w", name, err)
			}
			return loaded, nil
		})
	}
	return loaders
}

func loadArtwork(tokens theme.Theme) (*artwork, error) {
	headingFont, err := loadFont(tokens.HeadingFont)
	if err != nil {
		return nil, err
	}
	bodyFont, err := loadFont(bodyFontName)
	if err != nil {
		return nil, err
	}
	loaded := &artwork{
		headingFonts: fontStack{headingFont, bodyFont},
		bodyFonts:    fontStack{bodyFont},
	}
	if loaded.textColor, err = parseColor(tokens.HeroTextColor); err != nil {
		return nil, err
	}
	if loaded.textAreas, err = loadTextAreas(tokens.Name); err != nil {
		return nil, err
	}
	if loaded.linkCardBackground, err = loadPNG(tokens.Name + "-link-card.png"); err != nil {
		return nil, err
	}
	if loaded.qrCardJPEG, err = assetFiles.ReadFile("assets/" + tokens.Name + "-qr-card.jpg"); err != nil {
		return nil, err
	}
	return loaded, nil
}

func loadFont(fontName string) (*sfnt.Font, error) {
	content, err := assetFiles.ReadFile("assets/" + fontName + ".ttf")
	if err != nil {
		return nil, err
	}
	return sfnt.Parse(content)
}

func loadTextAreas(themeName string) (textAreas, error) {
	content, err := assetFiles.ReadFile("assets/text-areas.json")
	if err != nil {
		return textAreas{}, err
	}
	var areasByTheme map[string]textAreas
	err = json.Unmarshal(content, &areasByTheme)
	return areasByTheme[themeName], err
}

func loadPNG(fileName string) (*image.RGBA, error) {
	content, err := assetFiles.ReadFile("assets/" + fileName)
	if err != nil {
		return nil, err
	}
	decoded, err := png.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	return copyImage(decoded), nil
}

func copyImage(source image.Image) *image.RGBA {
	copied := image.NewRGBA(source.Bounds())
	draw.Draw(copied, copied.Bounds(), source, image.Point{}, draw.Src)
	return copied
}

func parseColor(hexColor string) (color.RGBA, error) {
	parsed := color.RGBA{A: 0xFF}
	if _, err := fmt.Sscanf(hexColor, "#%02x%02x%02x", &parsed.R, &parsed.G, &parsed.B); err != nil {
		return parsed, fmt.Errorf("parse color %q: %w", hexColor, err)
	}
	return parsed, nil
}
