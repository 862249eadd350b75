// Package mailtest runs an SMTP server on loopback for tests.
package mailtest

import (
	"bytes"
	"io"
	"net"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"

	"oskastund/server/internal/config"
)

// RejectedDomain is the domain whose recipients the server rejects.
const RejectedDomain = "rejected.example"

// Password is accepted with any username. The server also accepts mail without a login.
const Password = "relay-password"

// Message is a received mail. Only Raw is still encoded.
type Message struct {
	Raw  string
	Text string
	HTML string
}

// Inbox is an SMTP server that keeps the latest mail of each recipient.
type Inbox struct {
	// Settings make a mail.Sender deliver to this server.
	Settings config.SMTP

	listener       net.Listener
	rawByRecipient sync.Map
}

// StartInbox returns an Inbox that is stopped when the test ends.
func StartInbox(t testing.TB) *Inbox {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	inbox := &Inbox{listener: listener, Settings: NewSettings(listener)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{inbox: inbox}, nil }))
	server.AllowInsecureAuth = true
	go server.Serve(listener) //nolint:errcheck // It returns an error when Stop closes the listener.
	t.Cleanup(inbox.Stop)
	return inbox
}

// NewSettings returns the settings of an unencrypted SMTP server on listener.
func NewSettings(listener net.Listener) config.SMTP {
	port := listener.Addr().(*net.TCPAddr).Port
	return config.SMTP{Host: "127.0.0.1", Port: port, TLS: config.TLSModeNone, From: "Óskastund <mail@gifts.example>"}
}

// Stop makes the server refuse connections.
func (i *Inbox) Stop() { i.listener.Close() }

// GetLatestMessage fails the test when recipient has received no mail.
func (i *Inbox) GetLatestMessage(t testing.TB, recipient string) Message {
	t.Helper()
	raw, exists := i.rawByRecipient.Load(recipient)
	if !exists {
		t.Fatalf("%s has received no mail", recipient)
	}
	parsed, err := gomail.EMLToMsgFromReader(bytes.NewReader(raw.([]byte)))
	if err != nil {
		t.Fatal(err)
	}
	contentByType := map[gomail.ContentType]string{}
	for _, part := range parsed.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			t.Fatal(err)
		}
		contentByType[part.GetContentType()] = string(content)
	}
	return Message{Raw: string(raw.([]byte)), Text: contentByType[gomail.TypeTextPlain], HTML: contentByType[gomail.TypeTextHTML]}
}

type session struct {
	inbox     *Inbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if password != Password {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, "@"+RejectedDomain) {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	raw, err := io.ReadAll(reader)
	s.inbox.rawByRecipient.Store(s.recipient, raw)
	return err
}
