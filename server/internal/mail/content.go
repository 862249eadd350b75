package mail

import (
	"embed"
	htmltemplate "html/template"
	texttemplate "text/template"

	"oskastund/server/internal/locale"
	"oskastund/server/internal/model"
	"oskastund/server/internal/theme"
)

//go:embed messages templates
var files embed.FS

var (
	messages     = locale.MustLoadCatalog(files)
	textTemplate = texttemplate.Must(texttemplate.ParseFS(files, "templates/message.txt.tmpl"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(files, "templates/message.html.tmpl"))
)

// content fills both templates. It has either a Code, or an ActionLabel and ActionURL.
type content struct {
	Locale        model.Locale
	Subject       string
	Heading       string
	Subheading    string
	Introduction  string
	Code          string
	ActionLabel   string
	ActionURL     string
	Note          string
	Footer        string
	HeroColor     string
	HeroTextColor string
}

func buildSignInContent(language model.Locale, code string) content {
	translate := func(messageID string) string {
		return messages.Translate(language, messageID, locale.Data{"Code": code})
	}
	return content{
		Locale:        language,
		Subject:       translate("signIn.subject"),
		Heading:       translate("signIn.heading"),
		Introduction:  translate("signIn.introduction"),
		Code:          code,
		Note:          translate("signIn.note"),
		Footer:        translate("footer"),
		HeroColor:     "#FFE9D4",
		HeroTextColor: "#2A2A2A",
	}
}

func buildInviteContent(invite model.InviteDetail, inviteURL string) content {
	data := locale.Data{
		"Inviter": invite.InviterName,
		"Title":   invite.ListTitle,
		"Email":   invite.Email,
		"Date":    locale.FormatDate(invite.Locale, invite.ExpiresAt),
	}
	translate := func(messageID string) string { return messages.Translate(invite.Locale, messageID, data) }
	subheading := locale.FormatOccasion(invite.Locale, invite.Occasion)
	if invite.EventDate != nil {
		subheading += " · " + locale.FormatDate(invite.Locale, *invite.EventDate)
	}
	listTheme := theme.Find(string(invite.Theme))
	return content{
		Locale:        invite.Locale,
		Subject:       translate("invite.subject"),
		Heading:       invite.ListTitle,
		Subheading:    subheading,
		Introduction:  translate("invite.introduction"),
		ActionLabel:   translate("invite.action"),
		ActionURL:     inviteURL,
		Note:          translate("invite.note"),
		Footer:        translate("footer"),
		HeroColor:     listTheme.HeroColor,
		HeroTextColor: listTheme.HeroTextColor,
	}
}
