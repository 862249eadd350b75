package linkpreview

import (
	"encoding/json"
	"strings"

	"oskastund/server/internal/model"
)

// Shop templates put line breaks inside JSON strings, which JSON forbids.
var lineBreakReplacer = strings.NewReplacer("\n", " ", "\r", " ", "\t", " ")

// decodeJSON returns the JSON object or array that source starts with, after
// any comment or CDATA marker, or nil if it is malformed. Numbers keep their
// spelling, because 24.990 is a price with a thousands separator.
func decodeJSON(source string) any {
	source = strings.Replace(source, "<![CDATA[", "", 1)
	startIndex := strings.IndexAny(source, "{[")
	if startIndex < 0 {
		return nil
	}
	decoder := json.NewDecoder(strings.NewReader(lineBreakReplacer.Replace(source[startIndex:])))
	decoder.UseNumber()
	var value any
	if err := decoder.Decode(&value); err != nil {
		return nil
	}
	return value
}

// getValue follows path through nested objects and returns nil if a key is missing.
func getValue(value any, path ...string) any {
	for _, key := range path {
		object, _ := value.(map[string]any)
		value = object[key]
	}
	return value
}

// toList wraps a single value: any schema.org property may hold one value or several.
func toList(value any) []any {
	switch value := value.(type) {
	case nil:
		return nil
	case []any:
		return value
	default:
		return []any{value}
	}
}

// toText returns a string or number, the first one of a list, or the @value of an object.
func toText(value any) string {
	switch value := value.(type) {
	case string:
		return strings.TrimSpace(truncateText(value, model.MaxURLLength+1))
	case json.Number:
		return truncateText(value.String(), maxTextLength)
	case map[string]any:
		return toText(value["@value"])
	case []any:
		if len(value) > 0 {
			return toText(value[0])
		}
	}
	return ""
}
