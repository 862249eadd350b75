package auth

import (
	"context"
	"errors"
	"strings"
	"testing"
	"time"

	"oskastund/server/internal/model"
)

var signer = NewSigner(strings.Repeat("s", 32))

func TestVerifyPassword(t *testing.T) {
	hash, err := HashPassword(t.Context(), "jól2027")
	if err != nil {
		t.Fatal(err)
	}
	for password, expected := range map[string]bool{"jól2027": true, "jo\u0301l2027": true, "  jól2027  ": true, "jol2027": false} {
		if actual, err := VerifyPassword(t.Context(), hash, password); err != nil || actual != expected {
			t.Errorf("VerifyPassword(%q) = %t, %v; expected %t", password, actual, err, expected)
		}
	}
}

func TestVerifyPasswordUsesTheParametersInTheHash(t *testing.T) {
	hash, err := computeHash(t.Context(), "password", []byte("saltsalt"), hashParameters{memoryKiB: 64, iterationCount: 1, threadCount: 1})
	if err != nil {
		t.Fatal(err)
	}
	if isMatch, err := VerifyPassword(t.Context(), hash, "password"); !isMatch {
		t.Fatalf("VerifyPassword = false, %v", err)
	}
}

func TestHashPasswordWaitsWhileTheConcurrencyLimitIsReached(t *testing.T) {
	hashSemaphore.TryAcquire(maxConcurrentHashes)
	defer hashSemaphore.Release(maxConcurrentHashes)
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Millisecond)
	defer cancel()
	if _, err := HashPassword(ctx, "password"); !errors.Is(err, context.DeadlineExceeded) {
		t.Fatalf("got %v, expected context.DeadlineExceeded", err)
	}
}

func TestVerifyMemberViewReturnsTheSignedView(t *testing.T) {
	expected := MemberView{ListID: "list", UserID: "user"}
	token, _ := signer.SignMemberView(expected)
	if actual, err := signer.VerifyMemberView(token); err != nil || actual != expected {
		t.Fatalf("got %+v, %v; expected %+v", actual, err, expected)
	}
}

func TestVerifySessionRejectsOtherTokens(t *testing.T) {
	memberViewToken, _ := signer.SignMemberView(MemberView{ListID: "list", UserID: "user"})
	expiredToken, _ := signer.SignToken(purposeSession, "session", -time.Minute)
	foreignToken, _ := NewSigner(strings.Repeat("x", 32)).SignSession("session")
	tokens := map[string]string{"other purpose": memberViewToken, "expired": expiredToken, "other secret": foreignToken, "empty": ""}
	for name, token := range tokens {
		if _, err := signer.VerifySession(token); !errors.Is(err, model.ErrUnauthorized) {
			t.Errorf("%s: got %v, expected ErrUnauthorized", name, err)
		}
	}
}

func TestComputeMACSeparatesItsValues(t *testing.T) {
	if signer.ComputeMAC("purpose", "ab", "c") == signer.ComputeMAC("purpose", "a", "bc") {
		t.Fatal(`("ab", "c") and ("a", "bc") have the same MAC`)
	}
}
