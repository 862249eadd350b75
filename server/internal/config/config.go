// Package config reads the server's settings from the environment.
package config

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSessionSecretBytes = 32

// TLSMode is how the SMTP connection is encrypted.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "tls"
	TLSModeNone     TLSMode = "none"
)

var defaultPortByTLSMode = map[TLSMode]int{TLSModeStartTLS: 587, TLSModeImplicit: 465, TLSModeNone: 25}

// Storage holds the settings that every subcommand reads.
type Storage struct {
	DatabaseURL           string         `env:"DATABASE_URL,required,notEmpty"`
	MediaDirectory        string         `env:"MEDIA_DIRECTORY" envDefault:"media"`
	LinkFetchAllowedCIDRs []netip.Prefix `env:"LINK_FETCH_ALLOWED_CIDRS"`
}

// SMTP holds the settings of outgoing mail.
type SMTP struct {
	Host     string  `env:"SMTP_HOST" envDefault:"localhost"`
	Port     int     `env:"SMTP_PORT"`
	Username string  `env:"SMTP_USERNAME"`
	Password string  `env:"SMTP_PASSWORD"`
	TLS      TLSMode `env:"SMTP_TLS" envDefault:"starttls"`
	From     string  `env:"MAIL_FROM"`
}

// AppLinks holds what iOS and Android need to open invite links in the app.
type AppLinks struct {
	AppleTeamID                    string   `env:"APPLE_TEAM_ID"`
	AndroidCertificateFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
}

// Config holds the settings of the serve subcommand.
type Config struct {
	Storage
	SMTP     SMTP
	AppLinks AppLinks
	// PublicURL is the origin at which guests reach the server, without a trailing slash.
	PublicURL         string         `env:"PUBLIC_URL,required,notEmpty"`
	SessionSecret     string         `env:"SESSION_SECRET,required,notEmpty"`
	ListenAddress     string         `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	TrustedProxyCIDRs []netip.Prefix `env:"TRUSTED_PROXY_CIDRS"`
	LogLevel          slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
}

// Load reads and validates Config from environment, which has the format of os.Environ.
func Load(environment []string) (Config, error) {
	settings, err := parseEnvironment[Config](environment)
	if err != nil {
		return Config{}, err
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	settings.SMTP.Port = cmp.Or(settings.SMTP.Port, defaultPortByTLSMode[settings.SMTP.TLS])
	if publicURL, err := url.Parse(settings.PublicURL); err == nil {
		settings.SMTP.From = cmp.Or(settings.SMTP.From, "Óskastund <no-reply@"+publicURL.Hostname()+">")
	}
	return settings, settings.validate()
}

// LoadStorage reads Storage from environment, which has the format of os.Environ.
func LoadStorage(environment []string) (Storage, error) {
	return parseEnvironment[Storage](environment)
}

func parseEnvironment[T any](environment []string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{
		Environment: env.ToMap(environment),
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[[]netip.Prefix](): parseCIDRs},
	})
	// The library's parse error names the struct field, which an operator does not know.
	if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
		for _, group := range []reflect.Type{reflect.TypeFor[Config](), reflect.TypeFor[SMTP]()} {
			if field, exists := group.FieldByName(parseError.Name); exists {
				return settings, fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
			}
		}
	}
	return settings, err
}

// parseCIDRs parses a comma-separated list that may have spaces after its commas.
func parseCIDRs(value string) (any, error) {
	var prefixes []netip.Prefix
	for text := range strings.FieldsSeq(strings.ReplaceAll(value, ",", " ")) {
		prefix, err := netip.ParsePrefix(text)
		if err != nil {
			return nil, fmt.Errorf("expected CIDR ranges such as 10.0.0.0/8: %w", err)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}

func (c Config) validate() error {
	var problems []error
	if len(c.SessionSecret) < minSessionSecretBytes {
		problems = append(problems, fmt.Errorf("SESSION_SECRET has %d bytes, expected at least %d", len(c.SessionSecret), minSessionSecretBytes))
	}
	if !isHTTPOrigin(c.PublicURL) {
		problems = append(problems, fmt.Errorf("PUBLIC_URL is %q, expected an origin such as https://gifts.example", c.PublicURL))
	}
	if _, isKnown := defaultPortByTLSMode[c.SMTP.TLS]; !isKnown {
		problems = append(problems, fmt.Errorf("SMTP_TLS is %q, expected starttls, tls or none", c.SMTP.TLS))
	}
	if _, err := mail.ParseAddress(c.SMTP.From); err != nil {
		problems = append(problems, fmt.Errorf("MAIL_FROM is %q, expected an email address: %w", c.SMTP.From, err))
	}
	return errors.Join(problems...)
}

func isHTTPOrigin(address string) bool {
	parsed, err := url.Parse(address)
	return err == nil && parsed.Host != "" && (address == "http://"+parsed.Host || address == "https://"+parsed.Host)
}
