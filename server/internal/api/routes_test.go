package api

import (
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"

	"oskastund/server/internal/model"
	"oskastund/server/internal/store/storetest"
)

// scenario is a list with two items, a co-manager and pending invites, on which every member operation can succeed.
type scenario struct {
	*harness
	owner, coManager client
	list             model.GiftList
	items            []model.Item
}

func createScenario(server *harness) scenario {
	owner, list := server.createOwnerWithList()
	return scenario{
		harness:   server,
		owner:     owner,
		coManager: server.addCoManager(list),
		list:      list,
		items: []model.Item{
			server.createItem(list, model.Item{Name: "Teapot", Quantity: 2}),
			server.createItem(list, model.Item{Name: "Blanket", Quantity: 2}),
		},
	}
}

type operation struct {
	method, pattern string
	definition      *openapi3.Operation
}

// finalOperationIDs end the caller's access, so a walk sends them last and in this order.
var finalOperationIDs = []string{"deleteItem", "deleteList", "deleteAccount", "signOut"}

// getMemberOperations returns every operation of openapi.yaml that requires a session.
var getMemberOperations = sync.OnceValue(func() (operations []operation) {
	for pattern, path := range must(openapi3.NewLoader().LoadFromFile("../../openapi.yaml")).Paths.Map() {
		for method, definition := range path.Operations() {
			if definition.Security == nil {
				operations = append(operations, operation{method, pattern, definition})
			}
		}
	}
	slices.SortFunc(operations, func(a, b operation) int {
		idA, idB := a.definition.OperationID, b.definition.OperationID
		if order := slices.Index(finalOperationIDs, idA) - slices.Index(finalOperationIDs, idB); order != 0 {
			return order
		}
		return strings.Compare(idA, idB)
	})
	return operations
})

// walkRoutes sends every member operation as caller, with valid parameters.
func (s scenario) walkRoutes(caller client, visit func(operation, response)) {
	otherList := storetest.CreateList(s.t, s.Store, model.GiftList{})
	parameters := strings.NewReplacer(
		"{listId}", s.list.ID,
		"{itemId}", s.items[0].ID,
		"{userId}", s.addCoManager(s.list).user.ID,
		"{inviteId}", storetest.CreateInvite(s.t, s.Store, s.list, storetest.NewEmail()).ID,
		"{token}", storetest.CreateInvite(s.t, s.Store, otherList, caller.user.Email).Token,
		"{code}", "5702016368277",
	)
	bodyByOperationID := map[string]any{
		"updateAccount": object{"displayName": "Anna"},
		"createList":    object{"title": "Jól", "occasion": "christmas", "theme": "festive", "guestLocale": "is"},
		"updateList":    object{"greeting": "Welcome"},
		"createItem":    object{"id": model.NewID(), "name": "Candle", "quantity": 1, "source": "manual"},
		"updateItem":    object{"quantity": 3},
		"moveItem":      object{"afterItemId": s.items[1].ID},
		"createInvite":  object{"email": storetest.NewEmail()},
		"uploadImage":   encodeUpload("file", encodeJPEG()),
		"previewLink":   object{"url": s.url + "/missing"},
	}
	for _, operation := range getMemberOperations() {
		body := bodyByOperationID[operation.definition.OperationID]
		visit(operation, caller.sendRequest(operation.method, parameters.Replace(operation.pattern), body))
	}
}

func TestEveryMemberRouteRejectsASignedOutCaller(t *testing.T) {
	server := startServer(t)
	createScenario(server).walkRoutes(server.createSignedOutClient(), func(_ operation, result response) {
		result.expectError(401, model.CodeUnauthorized)
	})
}

func TestEveryRouteHidesTheListFromANonMember(t *testing.T) {
	server := startServer(t)
	scenario := createScenario(server)
	scenario.walkRoutes(server.createMember(), func(operation operation, result response) {
		if strings.Contains(operation.pattern, "{listId}") {
			result.expectError(404, model.CodeListNotFound)
		}
		if strings.Contains(string(result.body), scenario.list.ID) {
			t.Errorf("%s reveals the list: %s", result.request, result.body)
		}
	})
	assertEqual(t, scenario.owner.getList(scenario.list.ID).Items, mapSlice(scenario.items, toItemResponse))
}

func TestEveryListRouteRejectsARemovedCoManager(t *testing.T) {
	scenario := createScenario(startServer(t))
	scenario.owner.sendRequest("DELETE", "/lists/"+scenario.list.ID+"/members/"+scenario.coManager.user.ID, nil).expectStatus(204)
	scenario.walkRoutes(scenario.coManager, func(operation operation, result response) {
		if strings.Contains(operation.pattern, "{listId}") {
			result.expectError(404, model.CodeListNotFound)
		}
	})
}

func TestEveryResponseToTheOwnerMatchesTheContract(t *testing.T) {
	scenario := createScenario(startServer(t))
	scenario.walkRoutes(scenario.owner, func(operation operation, result response) {
		if operation.definition.OperationID == "signOut" {
			// The account was deleted by the operation before.
			result.expectError(401, model.CodeUnauthorized)
			return
		}
		declared := operation.definition.Responses.Status(result.status)
		if declared == nil {
			t.Fatalf("%s: status %d is not a declared success: %s", result.request, result.status, result.body)
		}
		if content := declared.Value.Content.Get("application/json"); content != nil {
			if err := content.Schema.Value.VisitJSON(decodeBody[any](result)); err != nil {
				t.Errorf("%s: %v", result.request, err)
			}
		}
	})
}

func TestNoMemberResponseIsCacheable(t *testing.T) {
	scenario := createScenario(startServer(t))
	scenario.walkRoutes(scenario.owner, func(_ operation, result response) {
		assertEqual(t, result.request+result.header.Get("Cache-Control"), result.request+"no-store")
	})
}
