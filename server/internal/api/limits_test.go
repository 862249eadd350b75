package api

import (
	"strconv"
	"strings"
	"testing"

	"oskastund/server/internal/media"
	"oskastund/server/internal/model"
	"oskastund/server/internal/store/storetest"
)

func (h *harness) insertItems(list model.GiftList, itemCount int) {
	rows := make([]object, itemCount)
	for index := range rows {
		rows[index] = object{"list_id": list.ID, "id": model.NewID(), "sort_index": index << 16}
	}
	must(h.db.NamedExec(`
		INSERT INTO items (list_id, id, sort_index, name, url, shop, price_isk, is_price_estimated, quantity, favourite, source, created_at)
		VALUES (:list_id, :id, :sort_index, 'Teapot', 'shop.example/teapot', 'Shop', 4990, FALSE, 2, FALSE, 'link', '2027-01-01')`, rows))
}

// countUntilRateLimited returns how many requests were handled before the first 429.
func countUntilRateLimited(t *testing.T, send func() response) int {
	t.Helper()
	for requestCount := range 5000 {
		if result := send(); result.status == 429 {
			result.expectError(429, model.CodeRateLimited)
			assertEqual(t, must(strconv.Atoi(result.header.Get("Retry-After"))) >= 1, true)
			return requestCount
		}
	}
	t.Fatal("5000 requests were not rate limited")
	return 0
}

func TestItemLimitHoldsUnderParallelRequests(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.insertItems(list, model.MaxItemsPerList-2)
	assertEqual(t, sendInParallel(6, func(int) response { return owner.postItem(list, nil) }), map[int]int{201: 2, 409: 4})
	owner.postItem(list, nil).expectError(409, model.CodeItemLimit)
}

func TestDeletedItemsDoNotCountTowardsTheLimit(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.insertItems(list, model.MaxItemsPerList-1)
	owner.sendRequest("DELETE", buildItemPath(owner.createItem(list, model.Item{})), nil)
	owner.postItem(list, nil).expectStatus(201)
}

func TestListLimitHoldsUnderParallelRequests(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	for range model.MaxListsPerUser - 3 {
		storetest.CreateList(t, owner.Store, model.GiftList{OwnerID: owner.user.ID})
	}
	assertEqual(t, sendInParallel(6, func(int) response { return owner.postList(nil) }), map[int]int{201: 2, 409: 4})
	owner.sendRequest("POST", "/lists/"+list.ID+"/duplicate", nil).expectError(409, model.CodeListLimit)
}

func TestOversizedJSONBodyIsRejected(t *testing.T) {
	startServer(t).createMember().postList(object{"greeting": strings.Repeat("a", 64<<10)}).expectError(413, model.CodeTooLarge)
}

func TestOversizedUploadIsRejected(t *testing.T) {
	member := startServer(t).createMember()
	for _, byteCount := range []int{media.MaxUploadBytes + 1, media.MaxUploadBytes + 2*multipartOverheadBytes} {
		member.sendRequest("POST", "/media", encodeUpload("file", make([]byte, byteCount))).expectError(413, model.CodeTooLarge)
	}
}

func TestCodeRequestsAreLimitedPerEmail(t *testing.T) {
	caller, body := startServer(t).createSignedOutClient(), object{"email": storetest.NewEmail()}
	assertEqual(t, countUntilRateLimited(t, func() response { return caller.sendRequest("POST", "/auth/code", body) }), 8)
	caller.requestCode(storetest.NewEmail())
}

func TestCodeRequestsAreLimitedPerClientAddress(t *testing.T) {
	caller := startServer(t).createSignedOutClient()
	caller.header.Set("X-Forwarded-For", "198.51.100.1")
	requestCount := countUntilRateLimited(t, func() response {
		return caller.sendRequest("POST", "/auth/code", object{"email": storetest.NewEmail()})
	})
	assertEqual(t, requestCount >= 60, true)
	caller.header.Set("X-Forwarded-For", "198.51.100.2")
	caller.requestCode(storetest.NewEmail())
}

func TestInvitesAreLimitedPerRecipient(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	email := storetest.NewEmail()
	assertEqual(t, countUntilRateLimited(t, func() response { return owner.postInvite(list, email) }), 10)
}

func TestRoutesAreRateLimitedAfterTheirBurst(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	for route, burst := range map[string]int{
		"POST /auth/verify":                   200,
		"POST /lists/" + list.ID + "/invites": 30,
		"POST /links/preview":                 60,
		"POST /media":                         100,
		"POST /lists":                         250,
		"POST /lists/" + list.ID + "/items":   1200,
	} {
		method, path, _ := strings.Cut(route, " ")
		// A request without a body fails quickly and still counts.
		if requestCount := countUntilRateLimited(t, func() response { return owner.sendRequest(method, path, nil) }); requestCount < burst {
			t.Errorf("%s was limited after %d requests, expected at least %d", route, requestCount, burst)
		}
	}
}

func TestFiveHundredQueuedEditsAreAcceptedInOrder(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	var names []string
	for index := range 500 {
		names = append(names, strconv.Itoa(index))
		owner.postItem(list, object{"name": names[index]}).expectStatus(201)
	}
	assertEqual(t, owner.getItemNames(list.ID), names)
}
