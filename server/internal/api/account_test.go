package api

import (
	"net/http"
	"strings"
	"testing"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/model"
	"oskastund/server/internal/store/storetest"
)

func TestUpdateAccountChangesOnlyTheGivenFields(t *testing.T) {
	member := startServer(t).createMember()
	member.sendRequest("PATCH", "/me", object{"displayName": " Łucja "}).expectStatus(200)
	member.sendRequest("PATCH", "/me", object{"locale": "pl"}).expectFields(object{"displayName": "Łucja", "locale": "pl"})
}

func TestUpdateAccountRejectsALongName(t *testing.T) {
	member := startServer(t).createMember()
	member.sendRequest("PATCH", "/me", object{"displayName": strings.Repeat("a", 61)}).expectFieldError("displayName", model.FieldTooLong)
}

func TestExportHoldsEveryListWithItsItems(t *testing.T) {
	scenario := createScenario(startServer(t))
	member := scenario.coManager
	storetest.CreateList(t, scenario.Store, model.GiftList{OwnerID: member.user.ID})
	lists := decodeBody[openapi.GiftListCollection](member.sendRequest("GET", "/lists", nil)).Lists
	export := decodeBody[openapi.AccountExport](member.sendRequest("GET", "/me/export", nil))
	assertEqual(t, export.Lists, []openapi.GiftListDetail{member.getList(lists[0].ID), member.getList(lists[1].ID)})
}

func TestExportOfANewAccountHasNoLists(t *testing.T) {
	member := startServer(t).createMember()
	member.sendRequest("GET", "/me/export", nil).expectFields(object{"user": toUserResponse(member.user), "lists": []object{}})
}

func TestExportClosesTheConnectionWhenAListIsUnreadable(t *testing.T) {
	server := startServerOn(t, storetest.CreateDatabase(t))
	owner, _ := server.createOwnerWithList()
	server.db.MustExec(`ALTER TABLE items DROP COLUMN note`)
	request := must(http.NewRequest(http.MethodGet, server.url+"/me/export", nil))
	request.Header = owner.header
	if result, err := http.DefaultClient.Do(request); err == nil {
		result.Body.Close()
		t.Errorf("got status %d, expected a closed connection", result.StatusCode)
	}
}

func TestDeleteAccountDeletesOwnedListsWithTheirReservations(t *testing.T) {
	scenario := createScenario(startServer(t))
	scenario.reserveItem(scenario.items[0], 1)
	scenario.owner.sendRequest("DELETE", "/me", nil).expectStatus(204)
	scenario.coManager.sendRequest("GET", "/lists/"+scenario.list.ID, nil).expectError(404, model.CodeListNotFound)
	assertEqual(t, scenario.countRows(`reservations WHERE list_id = ?`, scenario.list.ID), 0)
}

func TestDeleteAccountKeepsTheListsOfOtherOwners(t *testing.T) {
	scenario := createScenario(startServer(t))
	scenario.coManager.sendRequest("DELETE", "/me", nil).expectStatus(204)
	assertEqual(t, len(scenario.owner.getList(scenario.list.ID).Items), 2)
	assertEqual(t, len(scenario.owner.getMembers(scenario.list).Members), 1)
}

func TestDeleteAccountLeavesNoInviteWithItsAddress(t *testing.T) {
	scenario := createScenario(startServer(t))
	scenario.coManager.sendRequest("DELETE", "/me", nil).expectStatus(204)
	assertEqual(t, scenario.countRows(`invites WHERE email = ?`, scenario.coManager.user.Email), 0)
}

func TestDeleteAccountDeletesOnlyTheImagesThatNoOtherListUses(t *testing.T) {
	server := startServer(t)
	owner, list := server.createOwnerWithList()
	exclusiveKey, sharedKey := owner.uploadImage(), owner.uploadImage()
	server.createItem(list, model.Item{ImageKey: &exclusiveKey})
	server.createItem(list, model.Item{ImageKey: &sharedKey})
	server.createItem(storetest.CreateList(t, server.Store, model.GiftList{}), model.Item{ImageKey: &sharedKey})

	owner.sendRequest("DELETE", "/me", nil).expectStatus(204)

	owner.sendRequest("GET", "/media/"+exclusiveKey, nil).expectError(404, model.CodeNotFound)
	owner.sendRequest("GET", "/media/"+sharedKey, nil).expectStatus(200)
}

func TestDeleteAccountSucceedsWhileACoManagerWrites(t *testing.T) {
	scenario := createScenario(startServer(t))
	countByStatus := sendInParallel(20, func(index int) response {
		if index == 10 {
			return scenario.owner.sendRequest("DELETE", "/me", nil)
		}
		return scenario.coManager.sendRequest("PATCH", buildItemPath(scenario.items[0]), object{"quantity": index + 1})
	})
	assertEqual(t, []int{countByStatus[204], countByStatus[200] + countByStatus[404]}, []int{1, 19})
}
