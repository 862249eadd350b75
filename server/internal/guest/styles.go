package guest

import (
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"html/template"
	"net/url"
	"path"
	"regexp"
	"strings"

	"oskastund/server/internal/model"
	"oskastund/server/internal/theme"
)

//go:embed styles/*.css
var styleFiles embed.FS

// themeStyle is what a page inlines for its theme, so that the first response can be painted.
type themeStyle struct {
	CSS       template.CSS
	FontURL   string
	HeroColor string
}

var (
	commentOrIndentationPattern = regexp.MustCompile(`(?s)/\*.*?\*/|\n\s*`)
	assetURLPattern             = regexp.MustCompile(`url\((.+?)\)`)

	themeStyles = buildThemeStyles()
	// inlineScript runs before the first paint. It hides the content until the heading font has loaded,
	// so that the change of font shifts nothing.
	inlineScript          = string(mustReadFile(scriptFiles, "scripts/inline.js"))
	contentSecurityPolicy = buildContentSecurityPolicy()
)

func buildThemeStyles() map[model.Theme]themeStyle {
	sharedCSS := mustConcatenateFiles(styleFiles, "styles/*.css") + buildPriceFilterCSS()
	styles := map[model.Theme]themeStyle{}
	for _, name := range theme.Names() {
		themeCSS := assetURLPattern.ReplaceAllStringFunc(string(mustReadFile(theme.Assets, name+".css")), resolveAssetURL)
		styles[model.Theme(name)] = themeStyle{
			CSS:       template.CSS(commentOrIndentationPattern.ReplaceAllString(themeCSS+sharedCSS, " ")),
			FontURL:   getStaticURL(name + ".woff2"),
			HeroColor: theme.Find(name).HeroColor,
		}
	}
	return styles
}

// resolveAssetURL inlines an ornament, which is the page's largest paint, and links to any other asset.
func resolveAssetURL(cssURL string) string {
	name := assetURLPattern.FindStringSubmatch(cssURL)[1]
	if path.Ext(name) == ".svg" {
		return "url(data:image/svg+xml," + url.PathEscape(string(mustReadFile(theme.Assets, name))) + ")"
	}
	return "url(" + getStaticURL(name) + ")"
}

// buildContentSecurityPolicy allows the style of every theme, because a live update can change the theme.
func buildContentSecurityPolicy() string {
	var styleSources []string
	for _, name := range model.Themes {
		styleSources = append(styleSources, formatHashSource(string(themeStyles[name].CSS)))
	}
	return strings.Join([]string{
		"default-src 'none'",
		"script-src 'self' " + formatHashSource(inlineScript),
		"style-src " + strings.Join(styleSources, " "),
		"img-src 'self' data:",
		"font-src 'self'",
		"connect-src 'self'",
		"form-action 'self'",
		"base-uri 'none'",
		"frame-ancestors 'none'",
	}, "; ")
}

func formatHashSource(content string) string {
	hash := sha256.Sum256([]byte(content))
	return "'sha256-" + base64.StdEncoding.EncodeToString(hash[:]) + "'"
}
