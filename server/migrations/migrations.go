// Package migrations embeds the schema migrations. They run on MySQL 8.4 and MariaDB 10.11.
package migrations

import "embed"

// Files holds the migrations in golang-migrate's naming scheme.
//
//go:embed *.sql
var Files embed.FS
