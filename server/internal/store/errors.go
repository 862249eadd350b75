package store

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"net"
	"slices"

	"github.com/go-sql-driver/mysql"
)

// MySQL error numbers.
const (
	errorTooManyConnections = 1040
	errorServerShutdown     = 1053
	errorDuplicateKey       = 1062
	errorLockWaitTimeout    = 1205
	errorDeadlock           = 1213
	errorQueryInterrupted   = 1317
	errorConnectionKilled   = 1927
)

// IsUnavailable reports whether err means that the database is unreachable or overloaded,
// so that the same request can succeed later.
func IsUnavailable(err error) bool {
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, mysql.ErrInvalidConn) ||
		errors.Is(err, context.DeadlineExceeded) ||
		hasErrorNumber(err, errorTooManyConnections, errorServerShutdown, errorLockWaitTimeout,
			errorDeadlock, errorQueryInterrupted, errorConnectionKilled)
}

func hasErrorNumber(err error, numbers ...uint16) bool {
	serverError, isServerError := errors.AsType[*mysql.MySQLError](err)
	return isServerError && slices.Contains(numbers, serverError.Number)
}

// wrapError prefixes err with operation. It returns nil when err is nil.
func wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%s: %w", operation, err)
}

// wrapFindError is wrapError for a single-row query, and returns notFound when there is no row.
func wrapFindError(operation string, err, notFound error) error {
	if errors.Is(err, sql.ErrNoRows) {
		return notFound
	}
	return wrapError(operation, err)
}
