package model

import (
	"maps"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// FieldProblem says why a field's value was rejected.
type FieldProblem string

// The values of ErrorBody.fields in openapi.yaml.
const (
	FieldRequired   FieldProblem = "required"
	FieldTooShort   FieldProblem = "too_short"
	FieldTooLong    FieldProblem = "too_long"
	FieldOutOfRange FieldProblem = "out_of_range"
	FieldInvalid    FieldProblem = "invalid"
)

// FieldErrors collects the problems of one input by field name.
type FieldErrors map[string]FieldProblem

// NewFieldError returns the validation error of a single field.
func NewFieldError(field string, problem FieldProblem) error {
	return FieldErrors{field: problem}.Err()
}

// Err returns an *Error with CodeValidationFailed, or nil when no field has a problem.
func (f FieldErrors) Err() error {
	if len(f) == 0 {
		return nil
	}
	descriptions := make([]string, 0, len(f))
	for _, field := range slices.Sorted(maps.Keys(f)) {
		descriptions = append(descriptions, field+": "+string(f[field]))
	}
	return &Error{Code: CodeValidationFailed, Message: "invalid fields: " + strings.Join(descriptions, ", "), Fields: f}
}

// CheckLength records a problem unless value has minLength to maxLength code points.
func (f FieldErrors) CheckLength(field, value string, minLength, maxLength int) {
	switch length := utf8.RuneCountInString(value); {
	case length == 0 && minLength > 0:
		f[field] = FieldRequired
	case length < minLength:
		f[field] = FieldTooShort
	case length > maxLength:
		f[field] = FieldTooLong
	}
}

// CheckRange records a problem unless value is between minimum and maximum, inclusive.
func (f FieldErrors) CheckRange(field string, value, minimum, maximum int) {
	if value < minimum || value > maximum {
		f[field] = FieldOutOfRange
	}
}

// CheckValid records FieldInvalid unless isValid.
func (f FieldErrors) CheckValid(field string, isValid bool) {
	if !isValid {
		f[field] = FieldInvalid
	}
}

// normalizeOptionalText returns the normalised value, or nil when it is absent or blank.
func (f FieldErrors) normalizeOptionalText(field string, value *string, normalize func(string) string, maxLength int) *string {
	if value == nil {
		return nil
	}
	text := normalize(*value)
	if text == "" {
		return nil
	}
	f.CheckLength(field, text, 0, maxLength)
	return &text
}

// parseOptional returns the parsed value, or nil when it is absent or blank.
func (f FieldErrors) parseOptional(field string, value *string, parse func(string) (string, bool)) *string {
	if value == nil || strings.TrimSpace(*value) == "" {
		return nil
	}
	parsed, isValid := parse(*value)
	f.CheckValid(field, isValid)
	return &parsed
}

// NormalizeLine trims single-line text and replaces its line breaks and tabs with spaces.
func NormalizeLine(text string) string {
	return strings.NewReplacer("\n", " ", "\t", " ").Replace(NormalizeText(text))
}

// NormalizeText trims multi-line text, and drops invalid UTF-8 and every control character but line feed and tab.
func NormalizeText(text string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, strings.ToValidUTF8(text, "")))
}
