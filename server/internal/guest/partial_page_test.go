package guest

import (
	"strings"
	"testing"

	"oskastund/server/internal/model"
)

// openPage is a browser that has loaded a list with the items "Tent" and "Kite".
type openPage struct {
	*browser
	list       model.GiftList
	tent, kite model.Item
	revision   string
}

func openListPage(t *testing.T) openPage {
	server := startServer(t)
	page := openPage{browser: server.openBrowser(), list: server.createList(model.GiftList{})}
	page.tent = server.createItem(page.list, model.Item{Name: "Tent", Quantity: 6})
	page.kite = server.createItem(page.list, model.Item{Name: "Kite", Quantity: 6})
	page.reload()
	return page
}

func (p *openPage) reload() {
	p.revision = findMatch(p.server.t, p.getList(p.list), `data-revision="(.+?)"`)
}

func (p *openPage) getUpdate() response { return p.get("/l/" + p.list.Slug + "?since=" + p.revision) }

func TestUpdateAfterOneChangeHasOnlyTheChangedCard(t *testing.T) {
	page := openListPage(t)

	page.server.openBrowser().reserveItem(page.list, page.tent, 2)

	update := page.getUpdate()
	assertContains(t, update, " data-partial>", "Tent", "4 left")
	assertOmits(t, update, "Kite", "<style")
}

func TestPartialPageKeepsOwnCards(t *testing.T) {
	page := openListPage(t)
	page.reserveItem(page.list, page.kite, 1)
	page.reload()

	page.server.openBrowser().reserveItem(page.list, page.tent, 2)

	assertContains(t, page.getUpdate(), " data-partial>", "Yours (1) · Cancel")
}

func TestPartialPageIsNotServedToOtherBrowsers(t *testing.T) {
	page := openListPage(t)
	page.server.openBrowser().reserveItem(page.list, page.tent, 2)

	page.getUpdate()

	assertContains(t, page.server.openBrowser().getList(page.list), "Kite", "<style")
}

func TestUpdateIsCompleteWhenChangedCardsDoNotDescribeIt(t *testing.T) {
	for name, change := range map[string]func(*openPage){
		"two changes": func(page *openPage) {
			page.server.openBrowser().reserveItem(page.list, page.tent, 1)
			page.server.openBrowser().reserveItem(page.list, page.tent, 1)
		},
		"deleted item": func(page *openPage) {
			requireNoError(t, page.server.store.DeleteItem(t.Context(), page.list.ID, page.tent.ID, page.list.OwnerID))
		},
		"new theme": func(page *openPage) {
			page.server.updateList(page.list, func(list *model.GiftList) { list.Theme = model.ThemePlayful })
		},
		"page in another language": func(page *openPage) {
			page.revision = strings.Replace(page.revision, "-en", "-pl", 1)
			page.server.openBrowser().reserveItem(page.list, page.tent, 1)
		},
	} {
		t.Run(name, func(t *testing.T) {
			page := openListPage(t)

			change(&page)

			assertContains(t, page.getUpdate(), "Kite", "<style")
		})
	}
}
