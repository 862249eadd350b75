package guest

import (
	"net/http"
	"strings"
	"testing"

	"oskastund/server/internal/model"
)

const conflictText = "Someone just reserved this – refresh"

func TestReservationLowersRemainingQuantityForEveryGuest(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(6)
	observer := server.openBrowser()
	assertContains(t, observer.getList(list), "6 left")

	server.openBrowser().reserveItem(list, item, 2)

	assertContains(t, observer.getList(list), "4 left")
}

func TestConfirmationOffersShopLinkAndPrivateLink(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{})
	item := server.createItem(list, model.Item{URL: new("https://shop.example/teapot")})
	guest := server.openBrowser()

	page := guest.followRedirect(guest.postReserveForm(list, buildReserveForm(item, 1)))

	dialog := response{body: findMatch(t, page, `(<dialog.*</dialog>)`)}
	assertContains(t, dialog, "Thank you, Sigrún!", `href="https://shop.example/teapot"`, "/reservations?token=")
}

func TestFiftyGuestsRacingForLastUnitHaveOneWinner(t *testing.T) {
	servers := []*testServer{startServer(t), startServer(t)}
	list := servers[0].createList(model.GiftList{})
	for round := range 20 {
		item := servers[0].createItem(list, model.Item{Quantity: 1})

		responses := sendInParallel(50, func(index int) response {
			return servers[index%2].openBrowser().postReserveForm(list, buildReserveForm(item, 1))
		})

		if counts := countStatuses(responses); counts[http.StatusSeeOther] != 1 || counts[http.StatusConflict] != 49 {
			t.Fatalf("round %d: status counts = %v, expected one 303 and 49 times 409", round, counts)
		}
		for _, result := range responses {
			if result.status == http.StatusConflict {
				assertContains(t, result, conflictText)
			}
		}
	}
	assertEqual(t, "reserved units", servers[0].getReservedUnits(list), 20)
}

func TestReservationsRacingWithLoweredQuantityNeverOversell(t *testing.T) {
	server := startServer(t)
	for range 20 {
		list, item := server.createListWithItem(5)

		responses := sendInParallel(7, func(index int) response {
			if index > 0 {
				return server.openBrowser().postReserveForm(list, buildReserveForm(item, 1))
			}
			// The update is refused when the guests are first.
			_, _ = server.store.UpdateItem(t.Context(), list.ID, item.ID, list.OwnerID, func(item *model.Item) { item.Quantity = 2 })
			return response{}
		})

		stored, err := server.store.FindGuestList(t.Context(), list.ID)
		requireNoError(t, err)
		quantity, counts := stored.Items[0].Quantity, countStatuses(responses)
		assertEqual(t, "reserved units", stored.Items[0].ReservedUnits, quantity)
		assertEqual(t, "winners", counts[http.StatusSeeOther], quantity)
		assertEqual(t, "losers", counts[http.StatusConflict], 6-quantity)
	}
}

func TestReservationsRacingWithDeletionSucceedOrGet404(t *testing.T) {
	server := startServer(t)
	deletions := map[string]func(model.GiftList, model.Item) error{
		"item": func(list model.GiftList, item model.Item) error {
			return server.store.DeleteItem(t.Context(), list.ID, item.ID, list.OwnerID)
		},
		"list": func(list model.GiftList, _ model.Item) error {
			return server.store.DeleteList(t.Context(), list.ID, list.OwnerID)
		},
	}
	for target, deleteTarget := range deletions {
		for range 10 {
			list, item := server.createListWithItem(6)

			counts := countStatuses(sendInParallel(7, func(index int) response {
				if index > 0 {
					return server.openBrowser().postReserveForm(list, buildReserveForm(item, 1))
				}
				if err := deleteTarget(list, item); err != nil {
					t.Errorf("delete %s: %v", target, err)
				}
				return response{}
			}))

			assertEqual(t, "303s and 404s during deletion of "+target, counts[http.StatusSeeOther]+counts[http.StatusNotFound], 6)
		}
	}
}

func TestRepeatedReservationIDReservesOnce(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(6)
	guest := server.openBrowser()
	form := buildReserveForm(item, 2)
	form.Set("reservationId", findMatch(t, guest.get("/l/"+list.Slug+"/reserve?itemId="+item.ID), `name="reservationId" value="(.*?)"`))

	responses := sendInParallel(10, func(int) response { return guest.postReserveForm(list, form) })

	assertEqual(t, "redirects", countStatuses(responses)[http.StatusSeeOther], 10)
	assertEqual(t, "reserved units", server.getReservedUnits(list), 2)
}

func TestRetryAfterTakingLastUnitSucceeds(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(1)
	guest, form := server.openBrowser(), buildReserveForm(item, 1)
	guest.postReserveForm(list, form)

	assertStatus(t, guest.postReserveForm(list, form), http.StatusSeeOther)
}

func TestReloadedFormOfStoredReservationShowsConfirmation(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(1)
	guest := server.openBrowser()
	reservationID := guest.reserveItem(list, item, 1)

	page := guest.followRedirect(guest.get("/l/" + list.Slug + "/reserve?itemId=" + item.ID + "&reservationId=" + reservationID))

	assertContains(t, page, "It's yours to give")
}

func TestAnotherGuestsReservationIDIsRefused(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(6)
	form := buildReserveForm(item, 1)
	server.openBrowser().postReserveForm(list, form)

	assertStatus(t, server.openBrowser().postReserveForm(list, form), http.StatusConflict)
	assertEqual(t, "reserved units", server.getReservedUnits(list), 1)
}

func TestConflictKeepsTypedTextAndNamesRemainingQuantity(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(6)
	server.openBrowser().reserveItem(list, item, 4)
	form := buildReserveForm(item, 3)
	form.Set("message", "Til hamingju!")

	page := server.openBrowser().postReserveForm(list, form)

	assertStatus(t, page, http.StatusConflict)
	assertContains(t, page, conflictText, "Choose a number from 1 to 2.", `value="Sigrún"`, "Til hamingju!")
}

func TestInvalidFieldGetsItsErrorInTheListsLanguage(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{GuestLocale: model.LocaleIcelandic})
	item := server.createItem(list, model.Item{Quantity: 6})
	for _, test := range []struct{ field, value, expected string }{
		{"guestName", "  ", "Skrifaðu nafnið þitt."},
		{"guestName", strings.Repeat("þ", 61), "Notaðu í mesta lagi 60 stafi."},
		{"message", strings.Repeat("🎁", 301), "Notaðu í mesta lagi 300 stafi."},
		{"quantity", "0", "Veldu tölu frá 1 til 6."},
		{"quantity", "1.5", "Veldu tölu frá 1 til 6."},
		{"quantity", "99999999999999999999", "Veldu tölu frá 1 til 6."},
	} {
		form := buildReserveForm(item, 1)
		form.Set(test.field, test.value)

		page := server.openBrowser().postReserveForm(list, form)

		assertStatus(t, page, http.StatusUnprocessableEntity)
		assertContains(t, page, test.expected, test.value)
	}
}

func TestMalformedItemIDIsNotFound(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{})

	assertStatus(t, server.openBrowser().postReserveForm(list, buildReserveForm(model.Item{ID: "\xff"}, 1)), http.StatusNotFound)
}

func TestOversizedFormNamesTheLimit(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(1)
	form := buildReserveForm(item, 1)
	form.Set("message", strings.Repeat("a", maxFormBytes))

	page := server.openBrowser().postReserveForm(list, form)

	assertStatus(t, page, http.StatusRequestEntityTooLarge)
	assertContains(t, page, "64 KB")
}

func TestNextFormRemembersGuestName(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(2)
	guest := server.openBrowser()
	guest.reserveItem(list, item, 1)

	assertContains(t, guest.get("/l/"+list.Slug+"/reserve?itemId="+item.ID), `value="Sigrún"`)
}

func TestArchivedListRefusesReservation(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(1)
	server.archiveList(list)

	page := server.openBrowser().postReserveForm(list, buildReserveForm(item, 1))

	assertStatus(t, page, http.StatusConflict)
	assertEqual(t, "reserved units", server.getReservedUnits(list), 0)
}

func TestCrossSiteFormIsRefused(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(1)
	guest := server.openBrowser()
	guest.headers.Set("Sec-Fetch-Site", "cross-site")

	assertStatus(t, guest.postReserveForm(list, buildReserveForm(item, 1)), http.StatusForbidden)
}

func TestTwoHundredGuestsAtOneAddressCanEachReserve(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{})
	items := []model.Item{}
	for range 4 {
		items = append(items, server.createItem(list, model.Item{Quantity: 50}))
	}
	first := server.openBrowser()

	responses := sendInParallel(200, func(index int) response {
		return first.openBrowserAtSameAddress(server).postReserveForm(list, buildReserveForm(items[index%4], 1))
	})

	assertEqual(t, "redirects", countStatuses(responses)[http.StatusSeeOther], 200)
}

func TestFloodOfReservationsIsRateLimited(t *testing.T) {
	guest := startServer(t).openBrowser()
	for range 10 * reservationBurst {
		if result := guest.post("/l/unknown/reserve", nil); result.status == http.StatusTooManyRequests {
			assertEqual(t, "Retry-After", result.header.Get("Retry-After"), "1")
			return
		}
	}
	t.Errorf("%d requests from one address got no 429", 10*reservationBurst)
}
