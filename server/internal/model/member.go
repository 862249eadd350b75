package model

import "time"

// Role is a member's relation to a list.
type Role string

// The roles.
const (
	RoleOwner     Role = "owner"
	RoleCoManager Role = "comanager"
)

// Member is the owner or a co-manager of a list.
type Member struct {
	UserID      string    `db:"user_id"`
	Email       string    `db:"email"`
	DisplayName string    `db:"display_name"`
	Role        Role      `db:"role"`
	AddedAt     time.Time `db:"added_at"`
}

// InviteStatus is the state of an invite.
type InviteStatus string

// The invite statuses.
const (
	InvitePending  InviteStatus = "pending"
	InviteAccepted InviteStatus = "accepted"
	InviteRevoked  InviteStatus = "revoked"
	InviteExpired  InviteStatus = "expired"
)

// InviteLifetime is how long an invite can be accepted.
const InviteLifetime = 14 * 24 * time.Hour

// Invite offers the co-manager role to the account with the given email address.
type Invite struct {
	ID        string       `db:"id"`
	ListID    string       `db:"list_id"`
	Email     string       `db:"email"`
	Token     string       `db:"token"`
	Status    InviteStatus `db:"status"`
	ExpiresAt time.Time    `db:"expires_at"`
}

// URL is the link in the invite mail. publicURL has no trailing slash.
func (i Invite) URL(publicURL string) string { return publicURL + "/invites/" + i.Token }

// CheckAcceptableBy returns the reason why the account with this email cannot accept the invite, or nil.
func (i Invite) CheckAcceptableBy(email string) error {
	switch {
	case i.Email != email:
		return ErrInviteWrongAccount
	case i.Status == InviteAccepted:
		return ErrInviteAlreadyAccepted
	case i.Status == InviteRevoked:
		return ErrInviteRevoked
	case i.Status == InviteExpired:
		return ErrInviteExpired
	}
	return nil
}

// InviteDetail is an invite with what its recipient is told about the list.
type InviteDetail struct {
	Invite
	ListTitle   string     `db:"list_title"`
	Occasion    Occasion   `db:"occasion"`
	Theme       Theme      `db:"theme"`
	EventDate   *time.Time `db:"event_date"`
	InviterName string     `db:"inviter_name"`
	// Locale is the language of the recipient's account, or else of the inviter's.
	Locale Locale `db:"locale"`
}
