package ratelimit

import (
	"net/http/httptest"
	"strconv"
	"testing"
	"time"
)

func TestAllowRejectsAfterTheBurst(t *testing.T) {
	limiter := New(2, time.Hour)
	for index, expected := range []bool{true, true, false} {
		if isAllowed, retryAfter := limiter.Allow("key"); isAllowed != expected || (retryAfter > 0) == expected {
			t.Fatalf("request %d: got %t, %s; expected %t", index, isAllowed, retryAfter, expected)
		}
	}
}

func TestAllowCountsKeysSeparately(t *testing.T) {
	limiter := New(1, time.Hour)
	limiter.Allow("first")
	if isAllowed, _ := limiter.Allow("second"); !isAllowed {
		t.Fatal("the second key was rejected")
	}
}

func TestLimiterBoundsItsKeyCount(t *testing.T) {
	limiter := New(1, time.Hour)
	for index := range maxKeyCount + 1000 {
		limiter.Allow(strconv.Itoa(index))
	}
	limiter.buckets.CleanUp()
	if keyCount := limiter.buckets.EstimatedSize(); keyCount > maxKeyCount {
		t.Fatalf("got %d keys, expected at most %d", keyCount, maxKeyCount)
	}
}

func TestSetRetryAfterRoundsUp(t *testing.T) {
	for duration, expected := range map[time.Duration]string{0: "1", 1500 * time.Millisecond: "2"} {
		recorder := httptest.NewRecorder()
		SetRetryAfter(recorder, duration)
		if actual := recorder.Header().Get("Retry-After"); actual != expected {
			t.Errorf("%s: got %q, expected %q", duration, actual, expected)
		}
	}
}
