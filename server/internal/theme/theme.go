// Package theme holds the list themes' tokens and the guest page's artwork.
// `npm run generate:artwork` writes themes.json and the assets directory.
package theme

import (
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"io/fs"
	"maps"
	"slices"
)

const defaultName = "classic"

// Theme is the design tokens of one list theme. Colors have the form "#RRGGBB".
type Theme struct {
	Name          string `json:"-"`
	HeroColor     string `json:"heroColor"`
	HeroTextColor string `json:"heroTextColor"`
	PageColor     string `json:"pageColor"`
	AccentColor   string `json:"accentColor"`
	HeadingFont   string `json:"headingFont"` // PostScript name
	Radius        int    `json:"radius"`
}

var (
	//go:embed themes.json
	themesJSON []byte
	//go:embed assets
	embeddedFiles embed.FS

	themes = mustParseThemes()
)

// Assets holds the logo, the icons and, for each theme, <name>.css with the font
// and ornaments that it references by relative URL. AssetsVersion is a hash of
// their content, for use in immutable URLs.
var Assets, AssetsVersion = mustLoadAssets()

// Find returns the theme called name, or the classic theme when name is unknown.
func Find(name string) Theme {
	if _, isKnown := themes[name]; !isKnown {
		name = defaultName
	}
	found := themes[name]
	found.Name = name
	return found
}

// Names returns the theme names in alphabetical order.
func Names() []string {
	return slices.Sorted(maps.Keys(themes))
}

func mustParseThemes() map[string]Theme {
	var parsed map[string]Theme
	if err := json.Unmarshal(themesJSON, &parsed); err != nil {
		panic(fmt.Errorf("parse themes.json: %w", err))
	}
	return parsed
}

func mustLoadAssets() (fs.FS, string) {
	assets, err := fs.Sub(embeddedFiles, "assets")
	if err != nil {
		panic(fmt.Errorf("open theme assets: %w", err))
	}
	hash := sha256.New()
	err = fs.WalkDir(assets, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := fs.ReadFile(assets, path)
		hash.Write(content)
		return err
	})
	if err != nil {
		panic(fmt.Errorf("hash theme assets: %w", err))
	}
	return assets, hex.EncodeToString(hash.Sum(nil)[:6])
}
