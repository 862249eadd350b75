package config

import (
	"reflect"
	"strings"
	"testing"
)

func loadWith(variables ...string) (Config, error) {
	return Load(append([]string{
		"DATABASE_URL=mysql://app@db.example/gifts",
		"PUBLIC_URL=https://gifts.example/",
		"SESSION_SECRET=" + strings.Repeat("s", 32),
	}, variables...))
}

func TestLoadHasSafeDefaults(t *testing.T) {
	settings, err := loadWith()
	if err != nil || settings.SMTP.TLS != TLSModeStartTLS || settings.ListenAddress != "127.0.0.1:8080" ||
		len(settings.TrustedProxyCIDRs) != 0 || len(settings.LinkFetchAllowedCIDRs) != 0 {
		t.Fatalf("got %+v, %v", settings, err)
	}
}

func TestLoadDefaultsTheSenderToThePublicHost(t *testing.T) {
	settings, err := loadWith("PUBLIC_URL=http://127.0.0.1:8080")
	if err != nil || settings.SMTP.From != "Óskastund <no-reply@127.0.0.1>" {
		t.Fatalf("got %q, %v", settings.SMTP.From, err)
	}
}

func TestLoadDefaultsTheSMTPPortByTLSMode(t *testing.T) {
	for mode, expected := range map[string]int{"starttls": 587, "tls": 465, "none": 25} {
		if settings, err := loadWith("SMTP_TLS=" + mode); settings.SMTP.Port != expected {
			t.Errorf("%s: got %d, %v; expected %d", mode, settings.SMTP.Port, err, expected)
		}
	}
}

func TestLoadTreatsAnEmptyVariableAsAbsent(t *testing.T) {
	expected, _ := loadWith()
	settings, err := loadWith("SMTP_HOST=", "SMTP_PORT=", "SMTP_TLS=", "MAIL_FROM=", "LISTEN_ADDRESS=", "MEDIA_DIRECTORY=", "TRUSTED_PROXY_CIDRS=")
	if err != nil || !reflect.DeepEqual(settings, expected) {
		t.Fatalf("got %+v, %v; expected %+v", settings, err, expected)
	}
}

func TestLoadTrimsTheTrailingSlashOfPublicURL(t *testing.T) {
	if settings, err := loadWith(); settings.PublicURL != "https://gifts.example" {
		t.Fatalf("got %q, %v", settings.PublicURL, err)
	}
}

func TestLoadAcceptsSpacesBetweenCIDRs(t *testing.T) {
	if settings, err := loadWith("TRUSTED_PROXY_CIDRS=10.0.0.0/8, ::1/128"); len(settings.TrustedProxyCIDRs) != 2 {
		t.Fatalf("got %v, %v; expected 2 ranges", settings.TrustedProxyCIDRs, err)
	}
}

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	for _, variable := range []string{
		"DATABASE_URL=", "SESSION_SECRET=short", "PUBLIC_URL=gifts.example", "PUBLIC_URL=https://gifts.example/app",
		"SMTP_TLS=ssl", "MAIL_FROM=mail", "SMTP_PORT=smtp", "TRUSTED_PROXY_CIDRS=10.0.0.1", "LOG_LEVEL=verbose",
	} {
		name, _, _ := strings.Cut(variable, "=")
		if _, err := loadWith(variable); err == nil || !strings.Contains(err.Error(), name) {
			t.Errorf("%s: got %v, expected an error that names %s", variable, err, name)
		}
	}
}
