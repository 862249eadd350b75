package guest

import (
	"net/http"
	"regexp"
	"testing"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store/storetest"
)

func TestInviteLandingPageLinksToAppAndChangesNothing(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{})
	invite := storetest.CreateInvite(t, server.store, list, storetest.NewEmail())

	page := server.openBrowser().get("/invites/" + invite.Token)

	assertContains(t, page, list.Title, `href="oskastund://invites/`+invite.Token+`"`)
	stored, err := server.store.FindInviteByToken(t.Context(), invite.Token)
	requireNoError(t, err)
	assertEqual(t, "invite status", stored.Status, model.InvitePending)
}

func TestInviteLandingPageExplainsEachFinalStatus(t *testing.T) {
	server := startServer(t)
	list, db := server.createList(model.GiftList{}), storetest.Connect(t, storetest.GetSharedURL(t))
	for assignment, expected := range map[string]string{
		"status = 'accepted'":       "This invitation has been accepted",
		"status = 'revoked'":        "This invitation was withdrawn",
		"expires_at = '2020-01-01'": "This invitation has expired",
	} {
		invite := storetest.CreateInvite(t, server.store, list, storetest.NewEmail())
		db.MustExec(`UPDATE invites SET `+assignment+` WHERE id = ?`, invite.ID)

		page := server.openBrowser().get("/invites/" + invite.Token)

		assertContains(t, page, expected)
		assertOmits(t, page, list.Title)
	}
}

func TestUnknownAddressGetsHTMLPage(t *testing.T) {
	visitor := startServer(t).openBrowser()
	for path, expected := range map[string]string{"/unknown": "Page not found", "/invites/unknown": "We can't find this invitation"} {
		page := visitor.get(path)

		assertStatus(t, page, http.StatusNotFound)
		assertContains(t, page, expected)
	}
}

func TestPrivacyPageDisclosesMLKitInEveryLanguage(t *testing.T) {
	visitor := startServer(t).openBrowser()
	for _, language := range model.Locales {
		assertContains(t, visitor.get("/privacy?lang="+string(language)), "ML Kit", "Google")
	}
}

func TestEveryStaticFileOfEveryThemeIsServedImmutable(t *testing.T) {
	server := startServer(t)
	visitor := server.openBrowser()
	for _, theme := range model.Themes {
		paths := regexp.MustCompile(`/static/[\w/.-]+`).FindAllString(visitor.getList(server.createList(model.GiftList{Theme: theme})).body, -1)

		assertEqual(t, "page references static files", len(paths) > 0, true)
		for _, path := range paths {
			assertEqual(t, "Cache-Control of "+path, visitor.get(path).header.Get("Cache-Control"), "public, max-age=31536000, immutable")
		}
	}
}
