package guest

import (
	"context"
	"fmt"
	"hash/crc32"
	"time"

	"github.com/maypok86/otter/v2"
	"golang.org/x/sync/semaphore"

	"oskastund/server/internal/auth"
	"oskastund/server/internal/model"
	"oskastund/server/internal/store"
)

const (
	unlockLifetime = 30 * 24 * time.Hour
	unlockPurpose  = "unlock"
	// attemptLockCount bounds the database connections that password attempts hold at one time.
	attemptLockCount        = 4
	maxCorrectPasswordCount = 1000
)

// passwordChecker verifies list passwords under the lockout, and issues the tokens of unlocked browsers.
type passwordChecker struct {
	store  *store.Store
	signer *auth.Signer
	// attemptLocks queue a client's parallel attempts here instead of on its database row.
	attemptLocks [attemptLockCount]*semaphore.Weighted
	// correctPasswords holds MACs of verified passwords, so that a party costs one Argon2 hash.
	correctPasswords *otter.Cache[string, struct{}]
}

func newPasswordChecker(database *store.Store, signer *auth.Signer) *passwordChecker {
	checker := &passwordChecker{
		store:            database,
		signer:           signer,
		correctPasswords: otter.Must(&otter.Options[string, struct{}]{MaximumSize: maxCorrectPasswordCount}),
	}
	for index := range checker.attemptLocks {
		checker.attemptLocks[index] = semaphore.NewWeighted(1)
	}
	return checker
}

func (c *passwordChecker) attemptPassword(ctx context.Context, clientKey, passwordHash, password string) (model.PasswordResult, error) {
	clientHash := c.signer.ComputeMAC("password-client", clientKey)
	lock := c.attemptLocks[crc32.ChecksumIEEE([]byte(clientHash))%attemptLockCount]
	if err := lock.Acquire(ctx, 1); err != nil {
		return model.PasswordResult{}, fmt.Errorf("wait for password attempt: %w", err)
	}
	defer lock.Release(1)

	// A client must not escape the count by disconnecting when the response is slow.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestTimeout)
	defer cancel()
	return c.store.AttemptPassword(ctx, clientHash, func() (bool, error) { return c.verifyPassword(ctx, passwordHash, password) })
}

func (c *passwordChecker) verifyPassword(ctx context.Context, passwordHash, password string) (bool, error) {
	passwordMAC := c.signer.ComputeMAC("correct-password", passwordHash, password)
	if _, isKnown := c.correctPasswords.GetIfPresent(passwordMAC); isKnown {
		return true, nil
	}
	isCorrect, err := auth.VerifyPassword(ctx, passwordHash, password)
	if err != nil || !isCorrect {
		return false, err
	}
	c.correctPasswords.Set(passwordMAC, struct{}{})
	return true, nil
}

func (c *passwordChecker) signUnlockToken(access model.ListAccess) (string, error) {
	return c.signer.SignToken(unlockPurpose, c.computeUnlockSubject(access), unlockLifetime)
}

// isUnlocked is true for a list without a password.
func (c *passwordChecker) isUnlocked(access model.ListAccess, unlockToken string) bool {
	if access.PasswordHash == nil {
		return true
	}
	subject, err := c.signer.VerifyToken(unlockPurpose, unlockToken)
	return err == nil && subject == c.computeUnlockSubject(access)
}

// computeUnlockSubject covers the salted hash, so that setting a password ends every unlocked session.
func (c *passwordChecker) computeUnlockSubject(access model.ListAccess) string {
	return c.signer.ComputeMAC(unlockPurpose, access.ID, *access.PasswordHash)
}
