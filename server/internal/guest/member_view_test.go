package guest

import (
	"net/http"
	"testing"

	"github.com/google/go-cmp/cmp"

	"oskastund/server/internal/auth"
	"oskastund/server/internal/model"
	"oskastund/server/internal/store/storetest"
)

func (b *browser) openMemberView(list model.GiftList, userID string) response {
	token, err := testSigner.SignMemberView(auth.MemberView{ListID: list.ID, UserID: userID})
	requireNoError(b.server.t, err)
	return b.get("/member-view/" + token)
}

func TestMemberResponsesAreIdenticalWhateverIsReserved(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(6)
	singleItem := server.createItem(list, model.Item{Name: "Tent"})
	member := server.openBrowser()
	getResponses := func() []response {
		responses := []response{
			member.openMemberView(list, list.OwnerID),
			member.getList(list),
			member.get("/l/" + list.Slug + "?show=available"),
			member.get("/l/" + list.Slug + "/events"),
			member.get("/l/" + list.Slug + "/reserve?itemId=" + singleItem.ID),
			member.postReserveForm(list, buildReserveForm(singleItem, 1)),
		}
		for _, result := range responses {
			result.header.Del("Date")
		}
		return responses
	}
	expected := getResponses()

	server.openBrowser().reserveItem(list, item, 6)
	server.openBrowser().reserveItem(list, singleItem, 1)

	assertContains(t, expected[0], "This is your list", "Tent")
	if difference := cmp.Diff(expected, getResponses(), cmp.AllowUnexported(response{})); difference != "" {
		t.Errorf("responses changed with the reservations:\n%s", difference)
	}
}

func TestMemberViewDoesNotAffectOtherBrowsers(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(6)
	server.openBrowser().reserveItem(list, item, 2)
	server.openBrowser().openMemberView(list, list.OwnerID)

	assertContains(t, server.openBrowser().getList(list), "4 left")
}

func TestGuestModeClearsMemberCookie(t *testing.T) {
	server := startServer(t)
	list, item := server.createListWithItem(6)
	server.openBrowser().reserveItem(list, item, 2)
	member := server.openBrowser()
	member.openMemberView(list, list.OwnerID)

	assertContains(t, member.followRedirect(member.post("/l/"+list.Slug+"/guest-mode", nil)), "4 left")
}

func TestMemberViewNeedsNoPassword(t *testing.T) {
	server := startServer(t)
	list := server.createLockedList()

	assertContains(t, server.openBrowser().openMemberView(list, list.OwnerID), list.Title)
}

func TestMemberViewRequiresCurrentMembership(t *testing.T) {
	server := startServer(t)
	list := server.createList(model.GiftList{})

	page := server.openBrowser().openMemberView(list, storetest.CreateUser(t, server.store).ID)

	assertStatus(t, page, http.StatusNotFound)
	assertContains(t, page, "This preview has expired")
}
