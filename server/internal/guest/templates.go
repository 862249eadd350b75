package guest

import (
	"bytes"
	"embed"
	"html/template"
	"io"
	"strings"

	"oskastund/server/internal/locale"
	"oskastund/server/internal/model"
)

//go:embed templates/*.html
var templateFiles embed.FS

// templates holds one set per language, with the translation functions bound to it.
var templates = mustParseTemplates()

func mustParseTemplates() map[model.Locale]*template.Template {
	// The templates break lines only between tags, where the page needs no white space.
	source := strings.ReplaceAll(mustConcatenateFiles(templateFiles, "templates/*.html"), "\n", "")
	sets := map[model.Locale]*template.Template{}
	for _, language := range model.Locales {
		sets[language] = template.Must(template.New("").Funcs(buildTemplateFunctions(language)).Parse(source))
	}
	return sets
}

func buildTemplateFunctions(language model.Locale) template.FuncMap {
	priceOptions := buildPriceOptions(language)
	return template.FuncMap{
		"t":         func(messageID string) string { return translate(language, messageID) },
		"tQuantity": func(messageID string, quantity int) string { return translateQuantity(language, messageID, quantity) },
		"tName": func(messageID, name string) string {
			return messages.Translate(language, messageID, locale.Data{"Name": name})
		},
		"icon": func(name string) template.HTML {
			return template.HTML(`<svg class="icon" aria-hidden="true"><use href="#` + name + `"/></svg>`)
		},
		"staticURL":    getStaticURL,
		"inlineScript": func() template.JS { return template.JS(inlineScript) },
		"priceOptions": func() []priceOption { return priceOptions },
	}
}

func renderTemplate(language model.Locale, name string, data any) ([]byte, error) {
	var output bytes.Buffer
	err := templates[language].ExecuteTemplate(&output, name, data)
	return output.Bytes(), err
}

// renderGzipTemplate compresses while it renders, so a long list is never in memory uncompressed.
func renderGzipTemplate(language model.Locale, name string, data any) ([]byte, error) {
	return encodeGzip(func(writer io.Writer) error { return templates[language].ExecuteTemplate(writer, name, data) })
}
