package store

import (
	"cmp"
	"errors"
	"fmt"
	"log"
	"net"
	"net/url"
	"strings"
	"time"

	"github.com/go-sql-driver/mysql"
)

const (
	databaseURLFormat = "mysql://USER:PASSWORD@HOST:PORT/DATABASE"
	dialTimeout       = 3 * time.Second
	// readTimeout bounds COMMIT and ROLLBACK, which take no context.
	readTimeout = time.Minute
)

// ParseDatabaseURL converts a mysql:// URL. Its query takes the driver's parameters, such as tls=true.
func ParseDatabaseURL(databaseURL string) (*mysql.Config, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme != "mysql" || parsed.Hostname() == "" {
		// The parser's error is left out because it quotes the password.
		return nil, errors.New("DATABASE_URL must have the form " + databaseURLFormat + ", with a percent-encoded password")
	}
	address := net.JoinHostPort(parsed.Hostname(), cmp.Or(parsed.Port(), "3306"))
	driverConfig, err := mysql.ParseDSN(fmt.Sprintf("tcp(%s)/?%s", address, parsed.Query().Encode()))
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL has an invalid query parameter: %w", err)
	}
	driverConfig.User = parsed.User.Username()
	driverConfig.Passwd, _ = parsed.User.Password()
	driverConfig.DBName = strings.TrimPrefix(parsed.Path, "/")
	driverConfig.ParseTime = true
	driverConfig.Timeout = cmp.Or(driverConfig.Timeout, dialTimeout)
	driverConfig.ReadTimeout = cmp.Or(driverConfig.ReadTimeout, readTimeout)
	// The standard logger writes to the default slog handler.
	driverConfig.Logger = log.Default()
	// Without interpolation, every query with arguments costs a second round trip to prepare it.
	driverConfig.InterpolateParams = true
	return driverConfig, nil
}
