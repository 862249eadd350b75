package model

import (
	"crypto/rand"
	"math/big"
	"strings"

	"github.com/google/uuid"
)

const (
	slugAlphabet = "abcdefghijklmnopqrstuvwxyz0123456789"
	slugLength   = 10
)

// NewID returns a random UUID.
func NewID() string { return uuid.NewString() }

// IsID reports whether value is a UUID in its 36-character form.
func IsID(value string) bool { return len(value) == 36 && uuid.Validate(value) == nil }

// NormalizeID returns the stored form of a UUID, which is case-insensitive on input.
func NormalizeID(value string) string { return strings.ToLower(value) }

// NewSlug returns the random part of a list's share URL.
func NewSlug() string { return generateRandomString(slugAlphabet, slugLength) }

// NewSignInCode returns 6 random digits.
func NewSignInCode() string { return generateRandomString("0123456789", 6) }

func generateRandomString(alphabet string, length int) string {
	characters := make([]byte, length)
	for index := range characters {
		// rand.Reader never returns an error.
		alphabetIndex, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		characters[index] = alphabet[alphabetIndex.Int64()]
	}
	return string(characters)
}
