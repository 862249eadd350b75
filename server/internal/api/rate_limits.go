package api

import (
	"time"

	"oskastund/server/internal/model"
	"oskastund/server/internal/ratelimit"
)

// limiters holds the rate limits that docs/api.md lists.
type limiters struct {
	codeRequestsByIP    *ratelimit.Limiter
	codeRequestsByEmail *ratelimit.Limiter
	verificationsByIP   *ratelimit.Limiter
	invitesByUser       *ratelimit.Limiter
	invitesByRecipient  *ratelimit.Limiter
	linkFetchesByUser   *ratelimit.Limiter
	uploadsByUser       *ratelimit.Limiter
	costlyWorkByUser    *ratelimit.Limiter
	writesByUser        *ratelimit.Limiter
}

func newLimiters() limiters {
	return limiters{
		codeRequestsByIP:    ratelimit.New(60, 10*time.Second),
		codeRequestsByEmail: ratelimit.New(8, 5*time.Minute),
		verificationsByIP:   ratelimit.New(200, time.Second),
		invitesByUser:       ratelimit.New(30, 5*time.Minute),
		invitesByRecipient:  ratelimit.New(10, 15*time.Minute),
		linkFetchesByUser:   ratelimit.New(60, 2*time.Second),
		uploadsByUser:       ratelimit.New(100, 2*time.Second),
		costlyWorkByUser:    ratelimit.New(250, time.Second),
		writesByUser:        ratelimit.New(1200, 50*time.Millisecond),
	}
}

// rateLimitError carries the value of the Retry-After header.
type rateLimitError struct {
	retryAfter time.Duration
}

var errRateLimited = model.NewError(model.CodeRateLimited, "too many requests; retry after the time in the Retry-After header")

func (e rateLimitError) Error() string { return errRateLimited.Message }
func (e rateLimitError) Unwrap() error { return errRateLimited }

// checkRateLimit takes one token of key. A nil limiter allows everything.
func checkRateLimit(limiter *ratelimit.Limiter, key string) error {
	if limiter == nil {
		return nil
	}
	if isAllowed, retryAfter := limiter.Allow(key); !isAllowed {
		return rateLimitError{retryAfter: retryAfter}
	}
	return nil
}
