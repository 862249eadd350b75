// Package auth hashes list passwords, and signs and verifies tokens.
package auth

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"encoding/base64"
	"fmt"
	"strings"

	"golang.org/x/crypto/argon2"
	"golang.org/x/sync/semaphore"

	"oskastund/server/internal/model"
)

const (
	saltBytes = 16
	keyBytes  = 32
	// hashFormat is the PHC string format. It stores the parameters, so old hashes survive a change of them.
	hashFormat = "$argon2id$v=19$m=%d,t=%d,p=%d$%s"
	// maxConcurrentHashes bounds the memory in use to this many times memoryKiB.
	maxConcurrentHashes = 2
)

type hashParameters struct {
	memoryKiB      uint32
	iterationCount uint32
	threadCount    uint8
}

var (
	// currentParameters is OWASP's recommended Argon2id configuration.
	currentParameters = hashParameters{memoryKiB: 19 * 1024, iterationCount: 2, threadCount: 1}
	hashSemaphore     = semaphore.NewWeighted(maxConcurrentHashes)
)

// HashPassword returns the Argon2id hash of the normalised password.
func HashPassword(ctx context.Context, password string) (string, error) {
	salt := make([]byte, saltBytes)
	rand.Read(salt)
	return computeHash(ctx, password, salt, currentParameters)
}

// VerifyPassword reports whether password matches a hash that HashPassword returned.
func VerifyPassword(ctx context.Context, hash, password string) (bool, error) {
	var parameters hashParameters
	var saltAndKey string
	if _, err := fmt.Sscanf(hash, hashFormat, &parameters.memoryKiB, &parameters.iterationCount, &parameters.threadCount, &saltAndKey); err != nil {
		return false, fmt.Errorf("parse password hash: %w", err)
	}
	encodedSalt, _, _ := strings.Cut(saltAndKey, "$")
	salt, err := base64.RawStdEncoding.DecodeString(encodedSalt)
	if err != nil {
		return false, fmt.Errorf("decode password salt: %w", err)
	}
	candidate, err := computeHash(ctx, password, salt, parameters)
	return subtle.ConstantTimeCompare([]byte(candidate), []byte(hash)) == 1, err
}

func computeHash(ctx context.Context, password string, salt []byte, parameters hashParameters) (string, error) {
	if err := hashSemaphore.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait for password hashing: %w", err)
	}
	defer hashSemaphore.Release(1)
	key := argon2.IDKey([]byte(model.NormalizePassword(password)), salt, parameters.iterationCount, parameters.memoryKiB, parameters.threadCount, keyBytes)
	saltAndKey := base64.RawStdEncoding.EncodeToString(salt) + "$" + base64.RawStdEncoding.EncodeToString(key)
	return fmt.Sprintf(hashFormat, parameters.memoryKiB, parameters.iterationCount, parameters.threadCount, saltAndKey), nil
}
