package api

import (
	"bytes"
	"maps"
	"strings"
	"testing"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/auth"
	"oskastund/server/internal/locale/localetest"
	"oskastund/server/internal/model"
)

func (c client) postList(fields object) response {
	body := object{"title": "Brúðkaup", "occasion": "wedding", "theme": "elegant", "guestLocale": "is"}
	maps.Copy(body, fields)
	return c.sendRequest("POST", "/lists", body)
}

func TestMessagesAreConsistent(t *testing.T) { localetest.AssertConsistentMessages(t, messageFiles) }

func TestNewAccountHasNoLists(t *testing.T) {
	startServer(t).createMember().sendRequest("GET", "/lists", nil).expectFields(object{"lists": []any{}})
}

func TestCreateListNormalisesItsInput(t *testing.T) {
	startServer(t).createMember().
		postList(object{"title": " Jól ", "greeting": " ", "eventDate": "2027-12-24", "bankAccount": "536-26-6634", "bankKennitala": "010190-1239"}).
		expectStatus(201).
		expectFields(object{"title": "Jól", "greeting": nil, "eventDate": "2027-12-24", "bankAccount": "0536-26-006634", "bankKennitala": "0101901239"})
}

func TestCreateListNamesTheInvalidField(t *testing.T) {
	member := startServer(t).createMember()
	for _, example := range []struct {
		fields  object
		field   string
		problem model.FieldProblem
	}{
		{object{"id": "1"}, "id", model.FieldInvalid},
		{object{"title": "  "}, "title", model.FieldRequired},
		{object{"title": strings.Repeat("ð", 81)}, "title", model.FieldTooLong},
		{object{"greeting": strings.Repeat("ð", 501)}, "greeting", model.FieldTooLong},
		{object{"occasion": "party"}, "occasion", model.FieldInvalid},
		{object{"theme": "dark"}, "theme", model.FieldInvalid},
		{object{"guestLocale": "de"}, "guestLocale", model.FieldInvalid},
		{object{"eventDate": "2027-02-30"}, "eventDate", model.FieldInvalid},
		{object{"password": "abc"}, "password", model.FieldTooShort},
		{object{"password": strings.Repeat("ð", 65)}, "password", model.FieldTooLong},
		{object{"bankAccount": "536-26-6634"}, "bankKennitala", model.FieldRequired},
		{object{"bankKennitala": "0101901239"}, "bankAccount", model.FieldRequired},
		{object{"bankNote": strings.Repeat("ð", 301)}, "bankNote", model.FieldTooLong},
	} {
		member.postList(example.fields).expectFieldError(example.field, example.problem)
	}
}

func TestCreateListWithARepeatedIDReturnsTheExistingList(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.postList(object{"id": list.ID}).expectStatus(201).expectFields(object{"title": list.Title, "slug": list.Slug})
}

func TestCreateListRejectsTheIDOfAnotherAccountsList(t *testing.T) {
	server := startServer(t)
	_, list := server.createOwnerWithList()
	server.createMember().postList(object{"id": list.ID}).expectFieldError("id", model.FieldInvalid)
}

func TestUpdateListClearsNullFieldsAndKeepsAbsentOnes(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.sendRequest("PATCH", "/lists/"+list.ID, object{"greeting": "Welcome", "eventDate": "2027-07-17", "status": "archived"})
	owner.sendRequest("PATCH", "/lists/"+list.ID, object{"eventDate": nil}).
		expectFields(object{"title": list.Title, "greeting": "Welcome", "eventDate": nil, "status": "archived"})
}

func TestUpdateListStoresThePasswordHashed(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	password := strings.Repeat("þ", 64)
	owner.sendRequest("PATCH", "/lists/"+list.ID, object{"password": password}).expectFields(object{"hasPassword": true})
	stored := must(owner.Store.FindMemberList(t.Context(), list.ID, list.OwnerID))
	assertEqual(t, must(auth.VerifyPassword(t.Context(), *stored.PasswordHash, password)), true)
}

func TestUpdateListClearsThePasswordOnlyWithNull(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.sendRequest("PATCH", "/lists/"+list.ID, object{"password": "secret"})
	owner.sendRequest("PATCH", "/lists/"+list.ID, object{"title": "Renamed"}).expectFields(object{"hasPassword": true})
	owner.sendRequest("PATCH", "/lists/"+list.ID, object{"password": nil}).expectFields(object{"hasPassword": false})
}

func TestProgressCountsUnitsOverTheWholeList(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.reserveItem(owner.createItem(list, model.Item{Quantity: 1}), 1)
	owner.reserveItem(owner.createItem(list, model.Item{Quantity: 6}), 2)
	lists := decodeBody[openapi.GiftListCollection](owner.sendRequest("GET", "/lists", nil)).Lists
	assertEqual(t, lists[0].Progress, openapi.Progress{ReservedUnits: 3, TotalUnits: 7, ReservedPercent: 43})
}

func TestProgressIgnoresDeletedItemsAndCancelledReservations(t *testing.T) {
	scenario := createScenario(startServer(t))
	scenario.reserveItem(scenario.items[0], 1)
	scenario.reserveItem(scenario.items[1], 1)
	scenario.owner.sendRequest("DELETE", buildItemPath(scenario.items[0]), nil)
	scenario.db.MustExec(`UPDATE reservations SET cancelled_at = UTC_TIMESTAMP(3) WHERE item_id = ?`, scenario.items[1].ID)
	assertEqual(t, scenario.owner.getList(scenario.list.ID).Progress, openapi.Progress{TotalUnits: 2})
}

func TestUpdatedAtIncreasesEvenWhenTheClockIsBehind(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.db.MustExec(`UPDATE lists SET updated_at = updated_at + INTERVAL 1 HOUR WHERE id = ?`, list.ID)
	before := owner.getList(list.ID).UpdatedAt
	owner.createItem(list, model.Item{})
	assertEqual(t, owner.getList(list.ID).UpdatedAt.After(before), true)
}

func TestDuplicateListCopiesItemsWithoutDateReservationsOrCoManagers(t *testing.T) {
	scenario := createScenario(startServer(t))
	scenario.reserveItem(scenario.items[0], 1)
	scenario.owner.sendRequest("PATCH", "/lists/"+scenario.list.ID, object{"eventDate": "2026-12-24", "status": "archived"})

	result := scenario.coManager.sendRequest("POST", "/lists/"+scenario.list.ID+"/duplicate", nil).expectStatus(201)

	result.expectFields(object{"role": "owner", "eventDate": nil, "status": "active", "progress": openapi.Progress{TotalUnits: 4}})
	copyID := decodeBody[openapi.GiftListDetail](result).ID
	assertEqual(t, scenario.coManager.getItemNames(copyID), []string{"Teapot", "Blanket"})
	scenario.owner.sendRequest("GET", "/lists/"+copyID, nil).expectError(404, model.CodeListNotFound)
}

func TestReplaceSlugChangesTheShareURL(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	updated := decodeBody[openapi.GiftListDetail](owner.sendRequest("POST", "/lists/"+list.ID+"/slug", nil))
	if updated.Slug == list.Slug || updated.ShareURL != "https://gifts.example/l/"+updated.Slug {
		t.Fatalf("got %q after slug %q", updated.ShareURL, list.Slug)
	}
}

func TestMemberViewURLNamesTheListAndTheMember(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	url := decodeBody[openapi.MemberViewURL](owner.sendRequest("POST", "/lists/"+list.ID+"/member-view-url", nil)).URL
	view := must(owner.Signer.VerifyMemberView(strings.TrimPrefix(url, "https://gifts.example/member-view/")))
	assertEqual(t, view, auth.MemberView{ListID: list.ID, UserID: owner.user.ID})
}

func TestCardsAreAPDF(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	assertEqual(t, bytes.HasPrefix(owner.sendRequest("GET", "/lists/"+list.ID+"/cards.pdf", nil).body, []byte("%PDF-")), true)
}
