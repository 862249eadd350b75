package mail

import (
	"context"
	"errors"
	"mime"
	"net"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"oskastund/server/internal/config"
	"oskastund/server/internal/locale/localetest"
	"oskastund/server/internal/mail/mailtest"
	"oskastund/server/internal/model"
)

const (
	recipient = "anna@example.com"
	inviteURL = "https://gifts.example/invites/TOKEN"
)

func createSender(t *testing.T, settings config.SMTP) *Sender {
	t.Helper()
	sender, err := NewSender(settings)
	if err != nil {
		t.Fatal(err)
	}
	return sender
}

func sendInviteTitled(t *testing.T, title string) mailtest.Message {
	t.Helper()
	inbox := mailtest.StartInbox(t)
	invite := model.InviteDetail{
		Invite:      model.Invite{Email: recipient, ExpiresAt: time.Date(2027, 6, 17, 0, 0, 0, 0, time.UTC)},
		ListTitle:   title,
		InviterName: "Jón",
		Occasion:    model.OccasionWedding,
		Theme:       model.ThemeElegant,
		Locale:      model.LocaleIcelandic,
	}
	if err := createSender(t, inbox.Settings).SendInvite(t.Context(), invite, inviteURL); err != nil {
		t.Fatal(err)
	}
	return inbox.GetLatestMessage(t, recipient)
}

func TestMessagesAreConsistent(t *testing.T) { localetest.AssertConsistentMessages(t, files) }

func TestSignInMailHasTheCodeInBothPartsInEachLanguage(t *testing.T) {
	inbox := mailtest.StartInbox(t)
	headings := map[model.Locale]string{"is": "Innskráningarkóðinn þinn", "en": "Your sign-in code", "pl": "Twój kod logowania"}
	for language, heading := range headings {
		if err := createSender(t, inbox.Settings).SendSignInCode(t.Context(), recipient, language, "012345"); err != nil {
			t.Fatal(err)
		}
		message := inbox.GetLatestMessage(t, recipient)
		for _, part := range []string{message.Text, message.HTML} {
			if !strings.Contains(part, heading) || !strings.Contains(part, "012345") {
				t.Errorf("%s part lacks %q or the code:\n%s", language, heading, part)
			}
		}
	}
}

func TestInviteMailHasTheLinkAndExpiryInBothParts(t *testing.T) {
	message := sendInviteTitled(t, "Jól")
	for _, part := range []string{message.Text, message.HTML} {
		if !strings.Contains(part, inviteURL) || !strings.Contains(part, "17. júní 2027") {
			t.Errorf("part lacks the link or the expiry date:\n%s", part)
		}
	}
}

func TestInviteSubjectIsEncoded(t *testing.T) {
	parsed, err := netmail.ReadMessage(strings.NewReader(sendInviteTitled(t, "Brúðkaup").Raw))
	if err != nil {
		t.Fatal(err)
	}
	encoded := parsed.Header.Get("Subject")
	decoded, err := new(mime.WordDecoder).DecodeHeader(encoded)
	if err != nil || strings.Contains(encoded, "ð") || decoded != "Jón býður þér að sjá um óskalistann „Brúðkaup“" {
		t.Fatalf("subject %q decodes to %q, %v", encoded, decoded, err)
	}
}

func TestInviteTitleStaysTextInHTML(t *testing.T) {
	html := sendInviteTitled(t, "<script>alert(1)</script>").HTML
	if strings.Contains(html, "<script>") || !strings.Contains(html, "&lt;script&gt;") {
		t.Fatalf("title is not escaped:\n%s", html)
	}
}

func TestInviteTitleCannotAddAHeader(t *testing.T) {
	parsed, err := netmail.ReadMessage(strings.NewReader(sendInviteTitled(t, "Title\r\nBcc: other@example.com").Raw))
	if err != nil || parsed.Header.Get("Bcc") != "" {
		t.Fatalf("got headers %v, %v", parsed, err)
	}
}

func TestSendFailsWhenTheServerNeverResponds(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	defer listener.Close()
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()
	err = createSender(t, mailtest.NewSettings(listener)).SendSignInCode(ctx, recipient, model.LocaleEnglish, "012345")
	if !errors.Is(err, ErrNotSent) || !strings.Contains(err.Error(), context.DeadlineExceeded.Error()) {
		t.Fatalf("got %v, expected ErrNotSent with the context's deadline", err)
	}
}

func TestSendRefusesPlainTextWhenStartTLSIsRequired(t *testing.T) {
	settings := mailtest.StartInbox(t).Settings
	settings.TLS = config.TLSModeStartTLS
	if err := createSender(t, settings).SendSignInCode(t.Context(), recipient, model.LocaleEnglish, "012345"); !errors.Is(err, ErrNotSent) {
		t.Fatalf("got %v, expected ErrNotSent", err)
	}
}

func TestSendErrorOmitsTheRecipient(t *testing.T) {
	email := "anna@" + mailtest.RejectedDomain
	err := createSender(t, mailtest.StartInbox(t).Settings).SendSignInCode(t.Context(), email, model.LocaleEnglish, "012345")
	if !errors.Is(err, ErrNotSent) || strings.Contains(err.Error(), email) {
		t.Fatalf("got %v, expected ErrNotSent without the address", err)
	}
}

func TestSendLogsInToAnUnencryptedLocalRelay(t *testing.T) {
	for password, expected := range map[string]error{mailtest.Password: nil, "incorrect": ErrNotSent} {
		settings := mailtest.StartInbox(t).Settings
		settings.Username, settings.Password = "oskastund", password
		if err := createSender(t, settings).SendSignInCode(t.Context(), recipient, model.LocaleEnglish, "123456"); !errors.Is(err, expected) {
			t.Errorf("password %q: got %v, expected %v", password, err, expected)
		}
	}
}
