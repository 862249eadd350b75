// Package model holds the domain types, their validation and the domain errors. It performs no I/O.
package model

import "fmt"

// ErrorCode identifies a failure to clients, which translate it.
type ErrorCode string

// The codes of the ErrorBody schema in openapi.yaml.
const (
	CodeInvalidRequest        ErrorCode = "invalid_request"
	CodeValidationFailed      ErrorCode = "validation_failed"
	CodeInvalidImage          ErrorCode = "invalid_image"
	CodeUnauthorized          ErrorCode = "unauthorized"
	CodeInvalidCode           ErrorCode = "invalid_code"
	CodeForbidden             ErrorCode = "forbidden"
	CodeInviteWrongAccount    ErrorCode = "invite_wrong_account"
	CodeNotFound              ErrorCode = "not_found"
	CodeListNotFound          ErrorCode = "list_not_found"
	CodeItemNotFound          ErrorCode = "item_not_found"
	CodeInviteNotFound        ErrorCode = "invite_not_found"
	CodeRequestTimeout        ErrorCode = "request_timeout"
	CodeAlreadyReserved       ErrorCode = "already_reserved"
	CodeAlreadyMember         ErrorCode = "already_member"
	CodeInviteAlreadyAccepted ErrorCode = "invite_already_accepted"
	CodeItemLimit             ErrorCode = "item_limit"
	CodeListLimit             ErrorCode = "list_limit"
	CodeMemberLimit           ErrorCode = "member_limit"
	CodeInviteExpired         ErrorCode = "invite_expired"
	CodeInviteRevoked         ErrorCode = "invite_revoked"
	CodeTooLarge              ErrorCode = "too_large"
	CodeRateLimited           ErrorCode = "rate_limited"
	CodeInternal              ErrorCode = "internal"
	CodeMailFailed            ErrorCode = "mail_failed"
	CodeUnavailable           ErrorCode = "unavailable"
)

// Error is an expected failure whose message is safe to send to a client.
type Error struct {
	Code    ErrorCode
	Message string
	// Fields is set with CodeValidationFailed.
	Fields FieldErrors
	// ReservedUnits is set with CodeAlreadyReserved.
	ReservedUnits int
}

// NewError returns an Error with a formatted message.
func NewError(code ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string { return e.Message }

// Errors without parameters, for use with errors.Is.
var (
	ErrNotFound              = NewError(CodeNotFound, "the resource does not exist")
	ErrListNotFound          = NewError(CodeListNotFound, "the list does not exist or the caller is not a member")
	ErrItemNotFound          = NewError(CodeItemNotFound, "the item does not exist in this list")
	ErrInviteNotFound        = NewError(CodeInviteNotFound, "the invite token is unknown")
	ErrUnauthorized          = NewError(CodeUnauthorized, "the token is missing, invalid or expired")
	ErrInvalidCode           = NewError(CodeInvalidCode, "the sign-in code is incorrect, expired or already used")
	ErrOwnerOnly             = NewError(CodeForbidden, "only the owner can delete the list")
	ErrOwnerNotRemovable     = NewError(CodeForbidden, "the owner cannot be removed from the list")
	ErrInviteWrongAccount    = NewError(CodeInviteWrongAccount, "the invite is addressed to another email address")
	ErrInviteExpired         = NewError(CodeInviteExpired, "the invite has expired")
	ErrInviteRevoked         = NewError(CodeInviteRevoked, "the invite was revoked")
	ErrInviteAlreadyAccepted = NewError(CodeInviteAlreadyAccepted, "the invite was already accepted")
	ErrAlreadyMember         = NewError(CodeAlreadyMember, "the email address belongs to a member of the list")
	ErrItemLimit             = NewError(CodeItemLimit, "a list holds at most %d items", MaxItemsPerList)
	ErrListLimit             = NewError(CodeListLimit, "an account holds at most %d lists", MaxListsPerUser)
	ErrMemberLimit           = NewError(CodeMemberLimit, "a list has at most %d co-managers", MaxCoManagersPerList)
)

// NewAlreadyReservedError rejects a quantity below reservedUnits.
func NewAlreadyReservedError(reservedUnits int) *Error {
	err := NewError(CodeAlreadyReserved, "quantity is below the %d units that are already reserved", reservedUnits)
	err.ReservedUnits = reservedUnits
	return err
}
