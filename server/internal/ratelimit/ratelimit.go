// Package ratelimit keeps one token bucket per key, in the memory of one server process.
package ratelimit

import (
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/maypok86/otter/v2"
	"golang.org/x/time/rate"
)

const maxKeyCount = 20_000

// Limiter allows each key a burst of requests, and then one request per interval.
type Limiter struct {
	interval time.Duration
	burst    int
	buckets  *otter.Cache[string, *rate.Limiter]
}

// New returns a Limiter that remembers at most 20,000 keys.
func New(burst int, interval time.Duration) *Limiter {
	buckets := otter.Must(&otter.Options[string, *rate.Limiter]{MaximumSize: maxKeyCount})
	return &Limiter{interval: interval, burst: burst, buckets: buckets}
}

// Allow takes one token of key. When there is none, retryAfter is the time until the next.
func (l *Limiter) Allow(key string) (isAllowed bool, retryAfter time.Duration) {
	bucket, _ := l.buckets.ComputeIfAbsent(key, func() (*rate.Limiter, bool) {
		return rate.NewLimiter(rate.Every(l.interval), l.burst), false
	})
	now := time.Now()
	if bucket.AllowN(now, 1) {
		return true, 0
	}
	return false, time.Duration((1 - bucket.TokensAt(now)) * float64(l.interval))
}

// SetRetryAfter sets the Retry-After header to retryAfter, rounded up to at least one second.
func SetRetryAfter(w http.ResponseWriter, retryAfter time.Duration) {
	w.Header().Set("Retry-After", strconv.Itoa(max(1, int(math.Ceil(retryAfter.Seconds())))))
}
