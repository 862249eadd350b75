package model

import (
	"slices"
	"time"
)

// MaxPasswordFailures wrong passwords within PasswordLockoutDuration lock a client out for that duration.
const (
	MaxPasswordFailures     = 5
	PasswordLockoutDuration = 15 * time.Minute
)

// PasswordFailures holds the times of a client's recent wrong passwords, oldest first.
type PasswordFailures []time.Time

// Add returns the failures with one more at now, without those that no longer count.
func (f PasswordFailures) Add(now time.Time) PasswordFailures {
	recent := slices.DeleteFunc(slices.Clone(f), func(failedAt time.Time) bool {
		return now.Sub(failedAt) >= PasswordLockoutDuration
	})
	return append(recent, now)
}

// GetRetryAfter returns the rest of the lockout at now, or 0 when the client may try.
func (f PasswordFailures) GetRetryAfter(now time.Time) time.Duration {
	if len(f) < MaxPasswordFailures {
		return 0
	}
	return max(0, f[len(f)-1].Add(PasswordLockoutDuration).Sub(now))
}

// PasswordResult is the outcome of one attempt. When RetryAfter is positive, the password was not checked.
type PasswordResult struct {
	IsCorrect  bool
	RetryAfter time.Duration
}
