package model

import (
	"math"
	"slices"
	"strings"
	"time"
)

// Occasion is the event that a list is for.
type Occasion string

// The occasions.
const (
	OccasionWedding      Occasion = "wedding"
	OccasionConfirmation Occasion = "confirmation"
	OccasionChristmas    Occasion = "christmas"
	OccasionBirthday     Occasion = "birthday"
	OccasionOther        Occasion = "other"
)

// Occasions lists every Occasion.
var Occasions = []Occasion{OccasionWedding, OccasionConfirmation, OccasionChristmas, OccasionBirthday, OccasionOther}

// IsValid reports whether o is in Occasions.
func (o Occasion) IsValid() bool { return slices.Contains(Occasions, o) }

// Theme is the visual style of a list.
type Theme string

// The themes.
const (
	ThemeElegant Theme = "elegant"
	ThemeClassic Theme = "classic"
	ThemeFestive Theme = "festive"
	ThemePlayful Theme = "playful"
)

// Themes lists every Theme.
var Themes = []Theme{ThemeElegant, ThemeClassic, ThemeFestive, ThemePlayful}

// IsValid reports whether t is in Themes.
func (t Theme) IsValid() bool { return slices.Contains(Themes, t) }

// ListStatus says whether guests can still reserve.
type ListStatus string

// The list statuses.
const (
	ListActive   ListStatus = "active"
	ListArchived ListStatus = "archived"
)

// GiftList is a list without its items.
type GiftList struct {
	ID       string   `db:"id"`
	OwnerID  string   `db:"owner_id"`
	Title    string   `db:"title"`
	Greeting *string  `db:"greeting"`
	Occasion Occasion `db:"occasion"`
	// EventDate is a calendar date, held as midnight UTC.
	EventDate     *time.Time `db:"event_date"`
	Theme         Theme      `db:"theme"`
	GuestLocale   Locale     `db:"guest_locale"`
	Slug          string     `db:"slug"`
	PasswordHash  *string    `db:"password_hash"`
	BankAccount   *string    `db:"bank_account"`
	BankKennitala *string    `db:"bank_kennitala"`
	BankNote      *string    `db:"bank_note"`
	Status        ListStatus `db:"status"`
	// ContentVersion increases with every write, reservations included, so members must never receive it.
	ContentVersion int64     `db:"content_version"`
	CreatedAt      time.Time `db:"created_at"`
	// UpdatedAt increases with members' writes only.
	UpdatedAt time.Time `db:"updated_at"`
}

// ShareURL is the address of the guest page. publicURL has no trailing slash.
func (l GiftList) ShareURL(publicURL string) string { return publicURL + "/l/" + l.Slug }

// Normalize cleans the editable fields in place and returns their validation error, if any.
func (l *GiftList) Normalize() error {
	problems := FieldErrors{}
	l.Title = NormalizeLine(l.Title)
	l.Greeting = problems.normalizeOptionalText("greeting", l.Greeting, NormalizeText, MaxGreetingLength)
	l.BankAccount = problems.parseOptional("bankAccount", l.BankAccount, ParseBankAccount)
	l.BankKennitala = problems.parseOptional("bankKennitala", l.BankKennitala, ParseKennitala)
	l.BankNote = problems.normalizeOptionalText("bankNote", l.BankNote, NormalizeText, MaxNoteLength)

	problems.CheckValid("id", IsID(l.ID))
	problems.CheckLength("title", l.Title, 1, MaxTitleLength)
	problems.CheckValid("occasion", l.Occasion.IsValid())
	problems.CheckValid("theme", l.Theme.IsValid())
	problems.CheckValid("guestLocale", l.GuestLocale.IsValid())
	problems.CheckValid("status", l.Status == ListActive || l.Status == ListArchived)
	if l.BankAccount != nil && l.BankKennitala == nil {
		problems["bankKennitala"] = FieldRequired
	}
	if l.BankAccount == nil && l.BankKennitala != nil {
		problems["bankAccount"] = FieldRequired
	}
	return problems.Err()
}

// ParseEventDate parses a YYYY-MM-DD date. It returns nil for an absent or blank input.
func ParseEventDate(input *string) (*time.Time, error) {
	if input == nil || strings.TrimSpace(*input) == "" {
		return nil, nil
	}
	date, err := time.Parse(time.DateOnly, strings.TrimSpace(*input))
	if err != nil {
		return nil, NewFieldError("eventDate", FieldInvalid)
	}
	// MySQL's DATE type starts at the year 1000.
	if date.Year() < 1000 {
		return nil, NewFieldError("eventDate", FieldOutOfRange)
	}
	return &date, nil
}

// Progress is all that members learn about reservations.
type Progress struct {
	ReservedUnits int `db:"reserved_units"`
	TotalUnits    int `db:"total_units"`
}

// ReservedPercent is rounded to a whole number, and 0 for an empty list.
func (p Progress) ReservedPercent() int {
	if p.TotalUnits == 0 {
		return 0
	}
	return int(math.Round(float64(100*p.ReservedUnits) / float64(p.TotalUnits)))
}

// MemberList is a list as one of its members sees it.
type MemberList struct {
	GiftList
	Progress
	Role Role `db:"role"`
}

// MemberListDetail is a MemberList with its items in the members' order.
type MemberListDetail struct {
	MemberList
	Items []Item
}
