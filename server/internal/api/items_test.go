package api

import (
	"maps"
	"strings"
	"testing"

	"oskastund/server/internal/model"
)

func (c client) postItem(list model.GiftList, fields object) response {
	body := object{"id": model.NewID(), "name": "Teapot", "quantity": 1, "source": "manual"}
	maps.Copy(body, fields)
	return c.sendRequest("POST", "/lists/"+list.ID+"/items", body)
}

func TestCreateItemStoresTextWhole(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	names := []string{strings.Repeat("Þ", 120), strings.Repeat("🎁", 120), "<script>alert(1)</script>", `'); DROP TABLE items; -- \ ? :name`}
	for _, name := range names {
		owner.postItem(list, object{"name": name}).expectStatus(201)
	}
	assertEqual(t, owner.getItemNames(list.ID), names)
}

func TestCreateItemNormalisesItsInput(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.postItem(list, object{"name": " Tea\npot ", "url": "www.shop.example/p/1", "shop": "", "barcode": "5 702016 368277"}).
		expectFields(object{"name": "Tea pot", "url": "https://www.shop.example/p/1", "shop": nil, "barcode": "5702016368277"})
}

func TestCreateItemNamesTheInvalidField(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	for _, example := range []struct {
		field   string
		value   any
		problem model.FieldProblem
	}{
		{"id", "1", model.FieldInvalid},
		{"name", " ", model.FieldRequired},
		{"name", strings.Repeat("a", 121), model.FieldTooLong},
		{"url", "javascript:alert(1)", model.FieldInvalid},
		{"url", "https://shop.example/" + strings.Repeat("a", 2028), model.FieldTooLong},
		{"shop", strings.Repeat("a", 81), model.FieldTooLong},
		{"note", strings.Repeat("a", 301), model.FieldTooLong},
		{"quantity", 0, model.FieldOutOfRange},
		{"quantity", 100, model.FieldOutOfRange},
		{"quantity", 1.5, model.FieldInvalid},
		{"priceIsk", -1, model.FieldOutOfRange},
		{"priceIsk", 100_000_000, model.FieldOutOfRange},
		{"priceIsk", "12.990", model.FieldInvalid},
		{"barcode", "5702016368278", model.FieldInvalid},
		{"source", "import", model.FieldInvalid},
	} {
		owner.postItem(list, object{example.field: example.value}).expectFieldError(example.field, example.problem)
	}
}

func TestCreateItemWithARepeatedIDCreatesOneItem(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	fields := object{"id": model.NewID()}
	assertEqual(t, sendInParallel(10, func(int) response { return owner.postItem(list, fields) }), map[int]int{201: 10})
	assertEqual(t, owner.getItemNames(list.ID), []string{"Teapot"})
}

func TestCreateItemNeverRestoresADeletedItem(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	item := owner.createItem(list, model.Item{})
	owner.sendRequest("DELETE", buildItemPath(item), nil).expectStatus(204)
	owner.postItem(list, object{"id": item.ID}).expectStatus(201)
	assertEqual(t, owner.getItemNames(list.ID), []string{})
}

func TestItemKeepsAKnownImageKey(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	for _, imageKey := range []string{owner.uploadImage(), "illustration-teapot"} {
		owner.postItem(list, object{"imageKey": imageKey}).expectFields(object{"imageKey": imageKey})
	}
}

func TestUnknownImageKeyIsStoredAsNull(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	item := owner.createItem(list, model.Item{ImageKey: new(owner.uploadImage())})
	for _, imageKey := range []string{strings.Repeat("0", 32), "../photo", ""} {
		owner.postItem(list, object{"imageKey": imageKey}).expectStatus(201).expectFields(object{"imageKey": nil})
		owner.sendRequest("PATCH", buildItemPath(item), object{"imageKey": imageKey}).expectStatus(200).expectFields(object{"imageKey": nil})
	}
}

func TestUpdateItemClearsNullFieldsAndKeepsAbsentOnes(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	item := owner.createItem(list, model.Item{Note: new("Blue"), Shop: new("Shop"), Favourite: true})
	owner.sendRequest("PATCH", buildItemPath(item), object{"note": nil}).expectFields(object{"note": nil, "shop": "Shop", "favourite": true})
}

func TestPriceOfAnIdeaIsEstimatedByDefault(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	body := object{"id": model.NewID(), "name": "Tent", "quantity": 1, "source": "idea", "priceIsk": 4990}
	owner.sendRequest("POST", "/lists/"+list.ID+"/items", body).expectFields(object{"isPriceEstimated": true})
}

func TestOnlyANewPriceClearsTheEstimate(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	item := owner.createItem(list, model.Item{PriceISK: new(4990), IsPriceEstimated: true})
	owner.sendRequest("PATCH", buildItemPath(item), object{"priceIsk": 4990}).expectFields(object{"isPriceEstimated": true})
	owner.sendRequest("PATCH", buildItemPath(item), object{"priceIsk": 5490}).expectFields(object{"isPriceEstimated": false})
}

func TestQuantityCannotGoBelowTheReservedUnits(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	item := owner.createItem(list, model.Item{Quantity: 6})
	owner.reserveItem(item, 3)
	owner.sendRequest("PATCH", buildItemPath(item), object{"quantity": 2}).
		expectError(409, model.CodeAlreadyReserved).expectFields(object{"reservedUnits": 3})
	owner.sendRequest("PATCH", buildItemPath(item), object{"quantity": 3}).expectStatus(200)
}

func TestDeletedItemCannotBeUpdatedOrMoved(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	item := owner.createItem(list, model.Item{})
	owner.sendRequest("DELETE", buildItemPath(item), nil)
	owner.sendRequest("PATCH", buildItemPath(item), object{"name": "Renamed"}).expectError(404, model.CodeItemNotFound)
	owner.moveItem(item, nil).expectError(404, model.CodeItemNotFound)
}

func TestItemOfAnotherListCannotBeUpdated(t *testing.T) {
	server := startServer(t)
	owner, list := server.createOwnerWithList()
	foreignItem := createScenario(server).items[0]
	owner.sendRequest("PATCH", "/lists/"+list.ID+"/items/"+foreignItem.ID, object{"name": "Renamed"}).expectError(404, model.CodeItemNotFound)
}

func TestDeleteItemKeepsItsReservations(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	item := owner.createItem(list, model.Item{})
	owner.reserveItem(item, 1)
	owner.sendRequest("DELETE", buildItemPath(item), nil).expectStatus(204)
	assertEqual(t, owner.countRows(`reservations WHERE list_id = ? AND cancelled_at IS NULL`, list.ID), 1)
}

func TestDeleteItemAcceptsAnUnknownID(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.sendRequest("DELETE", "/lists/"+list.ID+"/items/"+model.NewID(), nil).expectStatus(204)
}

func TestConcurrentEditsOfDifferentFieldsAreAllKept(t *testing.T) {
	scenario := createScenario(startServer(t))
	patches := []object{{"name": "Kettle"}, {"quantity": 9}, {"note": "Blue"}, {"favourite": true}, {"priceIsk": 12990}, {"shop": "Shop"}}
	members := []client{scenario.owner, scenario.coManager}
	path := buildItemPath(scenario.items[0])

	sendInParallel(len(patches), func(index int) response {
		return members[index%2].sendRequest("PATCH", path, patches[index]).expectStatus(200)
	})

	stored := scenario.owner.sendRequest("PATCH", path, object{})
	for _, patch := range patches {
		stored.expectFields(patch)
	}
}
