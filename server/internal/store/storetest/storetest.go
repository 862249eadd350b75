// Package storetest gives tests a real, migrated MySQL database and fixtures.
package storetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jmoiron/sqlx"

	"oskastund/server/internal/store"
)

const defaultDatabaseURL = "mysql://root@127.0.0.1:3306/oskastund_dev"

var (
	isMainRunning      bool
	dropSharedDatabase = func() {}
	getSharedDatabase  = sync.OnceValues(func() (string, error) {
		databaseURL, drop, err := createDatabase()
		if err == nil {
			dropSharedDatabase = drop
		}
		return databaseURL, err
	})
)

// Main runs a package's tests and then drops the database that they shared. Call it from TestMain.
func Main(m *testing.M) {
	isMainRunning = true
	m.Run()
	dropSharedDatabase()
}

// Open returns a Store with its own connection pool on the package's shared database.
// Fixtures have unique ids and addresses, so tests that share the database do not interfere.
func Open(t testing.TB) *store.Store {
	t.Helper()
	return OpenURL(t, GetSharedURL(t))
}

// OpenIsolated returns a Store on a new database, for tests that read or change whole tables.
func OpenIsolated(t testing.TB) *store.Store {
	t.Helper()
	return OpenURL(t, CreateDatabase(t))
}

// OpenURL returns a Store that is closed when the test ends.
func OpenURL(t testing.TB, databaseURL string) *store.Store {
	t.Helper()
	database, err := store.Open(t.Context(), databaseURL)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { database.Close() })
	return database
}

// GetSharedURL returns the URL of the package's shared database.
func GetSharedURL(t testing.TB) string {
	t.Helper()
	if !isMainRunning {
		t.Fatal("the shared test database requires: func TestMain(m *testing.M) { storetest.Main(m) }")
	}
	databaseURL, err := getSharedDatabase()
	if err != nil {
		t.Fatal(err)
	}
	return databaseURL
}

// CreateDatabase returns the URL of an empty database that is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, drop, err := createDatabase()
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(drop)
	return databaseURL
}

// Connect returns a plain connection pool, for arranging and inspecting rows directly.
func Connect(t testing.TB, databaseURL string) *sqlx.DB {
	t.Helper()
	driverConfig, err := store.ParseDatabaseURL(databaseURL)
	if err != nil {
		t.Fatal(err)
	}
	db, err := store.Connect(t.Context(), driverConfig)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { db.Close() })
	return db
}

func createDatabase() (databaseURL string, drop func(), err error) {
	serverURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
	driverConfig, err := store.ParseDatabaseURL(serverURL)
	if err != nil {
		return "", nil, err
	}
	driverConfig.DBName = ""
	server, err := store.Connect(context.Background(), driverConfig)
	if err != nil {
		return "", nil, err
	}
	name := "oskastund_test_" + strings.ToLower(rand.Text())
	if _, err := server.Exec("CREATE DATABASE " + name); err != nil {
		server.Close()
		return "", nil, fmt.Errorf("cannot create a test database (%w): set DATABASE_URL to a user with all privileges on oskastund_%%", err)
	}
	drop = func() {
		defer server.Close()
		if _, err := server.Exec("DROP DATABASE " + name); err != nil {
			fmt.Fprintf(os.Stderr, "drop test database %s: %v\n", name, err)
		}
	}
	parsed, err := url.Parse(serverURL)
	if err != nil {
		return "", drop, err
	}
	parsed.Path = "/" + name
	return parsed.String(), drop, nil
}
