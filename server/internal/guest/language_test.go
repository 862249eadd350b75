package guest

import (
	"encoding/json"
	"os"
	"regexp"
	"testing"

	"oskastund/server/internal/locale/localetest"
	"oskastund/server/internal/model"
)

func TestLanguagesHaveSameMessages(t *testing.T) {
	localetest.AssertConsistentMessages(t, messageFiles)
}

func TestSourceUsesExactlyTheDefinedMessages(t *testing.T) {
	var defined map[string]any
	requireNoError(t, json.Unmarshal(mustReadFile(messageFiles, "messages/en.json"), &defined))
	source := mustConcatenateFiles(templateFiles, "templates/*") + mustConcatenateFiles(os.DirFS("."), "*.go")
	messageIDPattern := regexp.MustCompile(`"((?:page|list|member|bank|filter|card|reserve|confirmation|own|gate|error|invite|home|privacy)\.\w+)"`)

	used := map[string]bool{}
	for _, groups := range messageIDPattern.FindAllStringSubmatch(source, -1) {
		used[groups[1]] = true
		assertEqual(t, "definition of "+groups[1], defined[groups[1]] != nil, true)
	}
	for messageID := range defined {
		assertEqual(t, "use of "+messageID, used[messageID], true)
	}
}

func TestPolishRemainingQuantityHasThreeForms(t *testing.T) {
	for count, expected := range map[int]string{1: "Została 1", 4: "Zostały 4", 5: "Zostało 5", 12: "Zostało 12", 22: "Zostały 22"} {
		assertEqual(t, "text", translateCount(model.LocalePolish, "card.remaining", count), expected)
	}
}

func TestIcelandicUsesSingularFor1ButNot11(t *testing.T) {
	assertContains(t, response{body: translateCount(model.LocaleIcelandic, "gate.lockoutText", 1)}, "1 mínútu.")
	assertContains(t, response{body: translateCount(model.LocaleIcelandic, "gate.lockoutText", 11)}, "11 mínútur.")
}

func TestListStartsInItsGuestLocale(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{GuestLocale: model.LocalePolish})

	assertContains(t, server.openBrowser().get("/l/"+list.Slug+"?lang=de"), `<html lang="pl">`)
}

func TestLanguageSwitchIsRememberedForThatBrowserOnly(t *testing.T) {
	server := startServer(t)
	list, guest := server.createList(model.GiftList{}), server.openBrowser()

	guest.get("/l/" + list.Slug + "?lang=is")

	assertContains(t, guest.getList(list), `<html lang="is">`)
	assertContains(t, server.openBrowser().getList(list), `<html lang="en">`)
}

func TestHomeFollowsAcceptLanguage(t *testing.T) {
	server := startServer(t)
	for header, expected := range map[string]string{"de, pl-PL;q=0.8, en;q=0.5": "pl", "de": "en", "": "is"} {
		visitor := server.openBrowser()
		visitor.headers.Set("Accept-Language", header)

		assertEqual(t, "language for "+header, findMatch(t, visitor.get("/"), `<html lang="(..)">`), expected)
	}
}
