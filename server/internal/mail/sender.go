// Package mail composes the sign-in and invite mails and sends them by SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"oskastund/server/internal/config"
	"oskastund/server/internal/model"
)

// sendTimeout is below the app's 8-second timeout, so that the app receives the failure.
const sendTimeout = 6 * time.Second

// ErrNotSent is wrapped by every error of a Send method.
var ErrNotSent = model.NewError(model.CodeMailFailed, "the SMTP server did not accept the mail")

// Sender sends each mail on its own connection. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   string
}

// NewSender returns a Sender without connecting to the server.
func NewSender(settings config.SMTP) (*Sender, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	switch settings.TLS {
	case config.TLSModeStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(selectAuthType(settings)),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client for %s:%d: %w", settings.Host, settings.Port, err)
	}
	return &Sender{client: client, from: settings.From}, nil
}

// selectAuthType allows PLAIN for an unencrypted relay on this host, which automatic discovery refuses.
func selectAuthType(settings config.SMTP) gomail.SMTPAuthType {
	if settings.TLS == config.TLSModeNone && slices.Contains([]string{"localhost", "127.0.0.1", "::1"}, settings.Host) {
		return gomail.SMTPAuthPlain
	}
	return gomail.SMTPAuthAutoDiscover
}

// SendSignInCode returns once the SMTP server has accepted the mail.
func (s *Sender) SendSignInCode(ctx context.Context, email string, language model.Locale, code string) error {
	return s.sendContent(ctx, email, buildSignInContent(language, code))
}

// SendInvite returns once the SMTP server has accepted the mail.
func (s *Sender) SendInvite(ctx context.Context, invite model.InviteDetail, inviteURL string) error {
	return s.sendContent(ctx, invite.Email, buildInviteContent(invite, inviteURL))
}

func (s *Sender) sendContent(ctx context.Context, email string, mailContent content) error {
	message, err := s.composeMessage(email, mailContent)
	if err == nil {
		err = s.deliverMessage(ctx, message)
	}
	if err != nil {
		// The error is logged, and SMTP errors quote the recipient.
		return fmt.Errorf("%w: %s", ErrNotSent, strings.ReplaceAll(err.Error(), email, "[recipient]"))
	}
	return nil
}

func (s *Sender) composeMessage(email string, mailContent content) (*gomail.Msg, error) {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(mailContent.Subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	return message, errors.Join(
		message.From(s.from),
		message.To(email),
		message.SetBodyTextTemplate(textTemplate, mailContent),
		message.AddAlternativeHTMLTemplate(htmlTemplate, mailContent),
	)
}

// deliverMessage bounds the whole SMTP exchange; go-mail applies ctx only to the dial and its timeout to each step.
func (s *Sender) deliverMessage(ctx context.Context, message *gomail.Msg) error {
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	result := make(chan error, 1)
	go func() {
		err := s.client.DialAndSendWithContext(ctx, message)
		if message.IsDelivered() {
			// A failure to close the connection does not undo the delivery.
			err = nil
		}
		result <- err
	}()
	select {
	case err := <-result:
		return err
	case <-ctx.Done():
		return ctx.Err()
	}
}
