package guest

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"oskastund/server/internal/model"
)

func TestFavouritesComeFirstAndThenTheOwnersOrder(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{})
	for _, name := range []string{"B", "D*", "A", "C*"} {
		server.createItem(list, model.Item{Name: name, Favourite: strings.HasSuffix(name, "*")})
	}

	var names []string
	for _, groups := range regexp.MustCompile(`<h3 id="name-.*?">(.*?)</h3>`).FindAllStringSubmatch(server.openBrowser().getList(list).body, -1) {
		names = append(names, groups[1])
	}

	assertEqual(t, "order", strings.Join(names, " "), "D* C* B A")
}

func TestListShowsDateGreetingAndBankDetails(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{
		Greeting: new("Velkomin"), EventDate: new(time.Date(2027, 7, 17, 0, 0, 0, 0, time.UTC)),
		BankAccount: new("536-26-6634"), BankKennitala: new("0101901239"),
	})

	assertContains(t, server.openBrowser().getList(list), "17 July 2027", "Velkomin", `data-copy="0536-26-006634"`, `data-copy="010190-1239"`)
}

func TestEstimatedPriceIsMarked(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{})
	server.createItem(list, model.Item{PriceISK: new(12990), IsPriceEstimated: true})

	assertContains(t, server.openBrowser().getList(list), "about 12.990\u00a0kr.")
}

func TestUsersTextStaysText(t *testing.T) {
	const markup = `"><script>alert(1)</script>{{.}}`
	server := startServer(t)
	list := server.createList(model.GiftList{Title: markup, Greeting: new(markup)})
	item := server.createItem(list, model.Item{Name: markup, Shop: new(markup), Note: new(markup), URL: new("https://shop.example/?q=" + markup)})
	guest, form := server.openBrowser(), buildReserveForm(item, 1)
	form.Set("guestName", markup)

	page := guest.followRedirect(guest.postReserveForm(list, form))

	assertContains(t, page, "Thank you, "+markup)
	assertEqual(t, "unescaped occurrences", strings.Count(page.body, "<script>alert"), 0)
}

func TestPageHidesAnotherGuestsNameMessageAndReservation(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(3)
	guest, otherGuest, form := server.openBrowser(), server.openBrowser(), buildReserveForm(item, 1)
	form.Set("guestName", "Hallgerður")
	form.Set("message", "Til hamingju")
	redirect := guest.postReserveForm(list, form)
	assertContains(t, guest.followRedirect(redirect), "Hallgerður", "Yours (1)")

	assertOmits(t, otherGuest.followRedirect(redirect), "Hallgerður", "Til hamingju", "Yours", form.Get("reservationId"), "token=")
}

func TestOwnFullyReservedCardKeepsShopLinkNoteAndCancel(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{})
	item := server.createItem(list, model.Item{URL: new("https://www.shop.example/teapot"), Note: new("In black")})
	guest := server.openBrowser()
	guest.reserveItem(list, item, 1)

	card := response{body: findMatch(t, guest.getList(list), `(<li .*</li>)`)}

	assertContains(t, card, `href="https://www.shop.example/teapot"`, ">shop.example<", "In black", "Yours (1) · Cancel")
}

func TestDeletedItemIsReportedOnlyInOwnReservations(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(1)
	guest := server.openBrowser()
	guest.reserveItem(list, item, 1)

	requireNoError(t, server.store.DeleteItem(t.Context(), list.ID, item.ID, list.OwnerID))

	page := guest.getList(list)
	assertContains(t, page, "This gift was removed from the list")
	assertOmits(t, page, `id="item-`)
	assertOmits(t, server.openBrowser().getList(list), item.Name)
}

func TestArchivedListSaysSoAndOffersNoReservation(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(1)
	server.archiveList(list)

	page := server.openBrowser().getList(list)

	assertContains(t, page, "This list is closed", item.Name)
	assertOmits(t, page, `name="itemId"`)
}

func TestArchivedListFiltersByPriceOnly(t *testing.T) {
	server := startServer(t)
	list, _ := server.createListWithItem(1)
	server.createItem(list, model.Item{})
	server.archiveList(list)

	page := server.openBrowser().getList(list)

	assertContains(t, page, `name="price"`)
	assertOmits(t, page, `name="show"`)
}

func TestListWithOneItemHasNoFilters(t *testing.T) {
	server := startServer(t)
	list, _ := server.createListWithItem(1)

	assertOmits(t, server.openBrowser().getList(list), `id="filters"`)
}

func TestReplacedSlugIsNotFound(t *testing.T) {
	server := startServer(t)
	list, guest := server.createList(model.GiftList{}), server.openBrowser()
	guest.getList(list)

	server.updateList(list, func(list *model.GiftList) { list.Slug = model.NewSlug() })

	page := guest.getList(list)
	assertStatus(t, page, http.StatusNotFound)
	assertContains(t, page, "We can't find this list")
}

func TestSlugInCapitalsOrWithFullStopOpensList(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{})

	assertContains(t, server.openBrowser().get("/l/"+strings.ToUpper(list.Slug)+"."), list.Title)
}

func TestPageIsPrivateAndUnindexed(t *testing.T) {
	server := startServer(t)

	header := server.openBrowser().getList(server.createList(model.GiftList{})).header

	assertEqual(t, "Cache-Control", header.Get("Cache-Control"), "private, no-store")
	assertEqual(t, "X-Robots-Tag", header.Get("X-Robots-Tag"), "noindex")
	assertEqual(t, "Referrer-Policy", header.Get("Referrer-Policy"), "same-origin")
	assertContains(t, response{body: header.Get("Content-Security-Policy")}, "default-src 'none'", "frame-ancestors 'none'")
}

func TestDatabaseFailureShowsErrorPageWithoutDetails(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{})
	requireNoError(t, server.store.Close())

	page := server.openBrowser().getList(list)

	assertStatus(t, page, http.StatusInternalServerError)
	assertContains(t, page, "Something went wrong", "Try again")
	assertOmits(t, page, "sql:")
}

// The reader's cache, with its reused cards, must give the page that an empty cache gives.
func TestCachedPageEqualsFreshPageAfterRandomWritesOnAnotherServer(t *testing.T) {
	writer, reader := startServer(t), startServer(t)
	list, firstItem := writer.createListWithItem(99)
	items := []model.Item{firstItem}
	random := rand.New(rand.NewPCG(1, 2))
	for step := range 60 {
		item := items[random.IntN(len(items))]
		switch random.IntN(4) {
		case 0:
			items = append(items, writer.createItem(list, model.Item{Quantity: 99}))
		case 1:
			writer.openBrowser().reserveItem(list, item, 1)
		case 2:
			writer.updateList(list, func(list *model.GiftList) { list.Title = fmt.Sprint("Title ", step) })
		case 3:
			_, err := writer.store.UpdateItem(t.Context(), list.ID, item.ID, list.OwnerID, func(item *model.Item) {
				item.Favourite, item.PriceISK = !item.Favourite, new(step*1000)
			})
			requireNoError(t, err)
		}

		fresh, err := newListCache(writer.store, testPublicURL).loadList(t.Context(), listKey{listID: list.ID, language: list.GuestLocale})
		requireNoError(t, err)
		data, err := fresh.buildPage(personalization{})
		requireNoError(t, err)
		expected, err := renderTemplate(list.GuestLocale, "list", data)
		requireNoError(t, err)
		if reader.openBrowser().getList(list).body != string(expected) {
			t.Fatalf("step %d: the cached page differs from a fresh one", step)
		}
	}
}

func TestPageIsUncompressedWhenGzipIsRefused(t *testing.T) {
	server := startServer(t)
	list, guest := server.createList(model.GiftList{}), server.openBrowser()
	guest.headers.Set("Accept-Encoding", "br, gzip; q=0.0")

	page := guest.getList(list)

	assertEqual(t, "Content-Encoding", page.header.Get("Content-Encoding"), "")
	assertContains(t, page, list.Title)
}
