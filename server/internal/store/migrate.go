package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/golang-migrate/migrate/v4"
	migratemysql "github.com/golang-migrate/migrate/v4/database/mysql"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"oskastund/server/migrations"
)

const migrationLockTimeout = 10 * time.Minute

func applyMigrations(ctx context.Context, driverConfig *mysql.Config) error {
	if driverConfig.DBName == "" {
		return errors.New("DATABASE_URL names no database: expected " + databaseURLFormat)
	}
	migrationConfig := driverConfig.Clone()
	migrationConfig.MultiStatements = true
	migrationConfig.ReadTimeout = 0
	db, err := Connect(ctx, migrationConfig)
	if err != nil {
		return err
	}
	defer db.Close()
	connection, err := db.Conn(ctx)
	if err != nil {
		return fmt.Errorf("open migration connection: %w", err)
	}
	defer connection.Close()

	// golang-migrate's own lock has a fixed 10-second timeout, which would stop a second server
	// during a long migration. This one is released when the connection closes.
	var isLocked bool
	const lockQuery = `SELECT GET_LOCK(SHA2(CONCAT('migrate ', DATABASE()), 256), ?)`
	if err := connection.QueryRowContext(ctx, lockQuery, migrationLockTimeout.Seconds()).Scan(&isLocked); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}
	if !isLocked {
		return fmt.Errorf("acquire migration lock: another process held it for %s", migrationLockTimeout)
	}

	target, err := migratemysql.WithConnection(ctx, connection, &migratemysql.Config{NoLock: true})
	if err != nil {
		return fmt.Errorf("open migration table: %w", err)
	}
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read embedded migrations: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "mysql", target)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
