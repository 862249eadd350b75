package api

import (
	"strings"
	"testing"

	"oskastund/server/internal/model"
)

func TestCreateListStoresAnUpperCaseIDInLowerCase(t *testing.T) {
	listID := model.NewID()
	body := object{"id": strings.ToUpper(listID), "title": "Jól", "occasion": "christmas", "theme": "festive", "guestLocale": "is"}
	startServer(t).createMember().sendRequest("POST", "/lists", body).expectFields(object{"id": listID})
}

func TestCreateItemRecognisesARepeatedIDInUpperCase(t *testing.T) {
	scenario := createScenario(startServer(t))
	item := scenario.items[0]
	body := object{"id": strings.ToUpper(item.ID), "name": "Repeated", "quantity": 1, "source": "manual"}
	scenario.owner.sendRequest("POST", "/lists/"+item.ListID+"/items", body).expectFields(object{"id": item.ID, "name": item.Name})
}

func TestPathAcceptsUpperCaseIDs(t *testing.T) {
	scenario := createScenario(startServer(t))
	path := "/lists/" + strings.ToUpper(scenario.list.ID) + "/items/" + strings.ToUpper(scenario.items[0].ID)
	scenario.owner.sendRequest("PATCH", path, object{"quantity": 3}).expectFields(object{"id": scenario.items[0].ID, "quantity": 3})
}

func TestMoveItemAcceptsAnUpperCaseAfterItemID(t *testing.T) {
	scenario := createScenario(startServer(t))
	lastItem := scenario.createItem(scenario.list, model.Item{})
	scenario.owner.sendRequest("POST", buildItemPath(lastItem)+"/move", object{"afterItemId": strings.ToUpper(scenario.items[0].ID)})
	assertEqual(t, scenario.owner.getList(scenario.list.ID).Items[1].ID, lastItem.ID)
}

func TestReservationAcceptsAnUpperCaseItemID(t *testing.T) {
	scenario := createScenario(startServer(t))
	scenario.reserveItem(model.Item{ListID: scenario.list.ID, ID: strings.ToUpper(scenario.items[0].ID)}, 1)
	assertEqual(t, scenario.owner.getList(scenario.list.ID).Progress.ReservedUnits, 1)
}
