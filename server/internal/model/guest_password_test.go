package model_test

import (
	"testing"
	"time"

	"oskastund/server/internal/model"
)

func TestPasswordFailuresGetRetryAfter(t *testing.T) {
	startTime := time.Date(2027, 7, 17, 12, 0, 0, 0, time.UTC)
	for name, test := range map[string]struct {
		failureMinutes []time.Duration
		currentMinute  time.Duration
		expected       time.Duration
	}{
		"four failures":                  {[]time.Duration{0, 1, 2, 3}, 3, 0},
		"lockout from the fifth failure": {[]time.Duration{0, 1, 2, 3, 14}, 20, 9 * time.Minute},
		"end of the lockout":             {[]time.Duration{0, 1, 2, 3, 14}, 29, 0},
		"five failures over 15 minutes":  {[]time.Duration{0, 1, 2, 3, 15}, 15, 0},
		"sliding window":                 {[]time.Duration{0, 13, 14, 16, 17, 18}, 18, 15 * time.Minute},
		"first failure after a lockout":  {[]time.Duration{0, 0, 0, 0, 0, 15}, 15, 0},
	} {
		t.Run(name, func(t *testing.T) {
			var failures model.PasswordFailures
			for _, minute := range test.failureMinutes {
				failures = failures.Add(startTime.Add(minute * time.Minute))
			}
			if actual := failures.GetRetryAfter(startTime.Add(test.currentMinute * time.Minute)); actual != test.expected {
				t.Errorf("GetRetryAfter = %v, expected %v", actual, test.expected)
			}
		})
	}
}
