package model

import (
	"slices"
	"time"
)

// Locale is a supported language.
type Locale string

// The supported languages.
const (
	LocaleIcelandic Locale = "is"
	LocaleEnglish   Locale = "en"
	LocalePolish    Locale = "pl"
)

// Locales lists every Locale, the default first.
var Locales = []Locale{LocaleIcelandic, LocaleEnglish, LocalePolish}

// IsValid reports whether l is in Locales.
func (l Locale) IsValid() bool { return slices.Contains(Locales, l) }

// Lifetimes and limits of sign-in.
const (
	SignInCodeLifetime    = 10 * time.Minute
	MaxSignInCodeFailures = 5
	SessionLifetime       = 400 * 24 * time.Hour
)

// User is an account.
type User struct {
	ID          string    `db:"id"`
	Email       string    `db:"email"`
	DisplayName string    `db:"display_name"`
	Locale      Locale    `db:"locale"`
	CreatedAt   time.Time `db:"created_at"`
}

// Normalize cleans the editable fields in place and returns their validation error, if any.
func (u *User) Normalize() error {
	problems := FieldErrors{}
	u.DisplayName = NormalizeLine(u.DisplayName)
	problems.CheckLength("displayName", u.DisplayName, 0, MaxDisplayNameLength)
	problems.CheckValid("locale", u.Locale.IsValid())
	return problems.Err()
}
