// Package store holds the SQL and the transactions, one file per entity.
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"
)

const (
	maxConnectionCount    = 24
	maxConnectionLifetime = 5 * time.Minute
)

// Store is the MySQL database. It is safe for concurrent use.
type Store struct {
	db *sqlx.DB

	listenerMutex       sync.RWMutex
	listChangeListeners []func(listID string)
}

// Open connects to the database at databaseURL and applies the pending migrations.
// Several processes can call it at the same time.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	driverConfig, err := ParseDatabaseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	db, err := Connect(ctx, driverConfig)
	if err != nil {
		return nil, err
	}
	if err := applyMigrations(ctx, driverConfig); err != nil {
		return nil, errors.Join(err, db.Close())
	}
	return &Store{db: db}, nil
}

// Connect opens a connection pool and verifies that the server accepts the login.
func Connect(ctx context.Context, driverConfig *mysql.Config) (*sqlx.DB, error) {
	connector, err := mysql.NewConnector(driverConfig)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is invalid: %w", err)
	}
	db := sqlx.NewDb(sql.OpenDB(connector), "mysql")
	db.SetMaxOpenConns(maxConnectionCount)
	db.SetMaxIdleConns(maxConnectionCount)
	db.SetConnMaxLifetime(maxConnectionLifetime)
	if err := db.PingContext(ctx); err != nil {
		db.Close()
		return nil, fmt.Errorf("cannot connect to MySQL at %s as %q (%w): start the server, or set DATABASE_URL to %s",
			driverConfig.Addr, driverConfig.User, err, databaseURLFormat)
	}
	return db, nil
}

// Close closes the connection pool.
func (s *Store) Close() error { return s.db.Close() }

// Ping returns an error when the database does not respond.
func (s *Store) Ping(ctx context.Context) error { return s.db.PingContext(ctx) }

// selectIn runs a single-column query whose one placeholder is an IN list. values must not be empty.
func selectIn(ctx context.Context, db sqlx.QueryerContext, query string, values []string) ([]string, error) {
	expandedQuery, arguments, err := sqlx.In(query, values)
	if err != nil {
		return nil, wrapError("expand IN list", err)
	}
	var results []string
	err = sqlx.SelectContext(ctx, db, &results, expandedQuery, arguments...)
	return results, wrapError("select by IN list", err)
}

// getCurrentTime returns the time at the precision of a DATETIME(3) column.
func getCurrentTime() time.Time { return time.Now().UTC().Truncate(time.Millisecond) }
