package api

import (
	"math/rand/v2"
	"slices"
	"strconv"
	"testing"

	"oskastund/server/internal/api/openapi"
	"oskastund/server/internal/model"
)

func (c client) getItemNames(listID string) []string {
	c.t.Helper()
	return mapSlice(c.getList(listID).Items, func(item openapi.Item) string { return item.Name })
}

func (c client) moveItem(item model.Item, afterItemID *string) response {
	return c.sendRequest("POST", buildItemPath(item)+"/move", object{"afterItemId": afterItemID})
}

// createNumberedItems appends items named "0", "1" and so on.
func (h *harness) createNumberedItems(list model.GiftList, itemCount int) (items []model.Item) {
	for index := range itemCount {
		items = append(items, h.createItem(list, model.Item{Name: strconv.Itoa(index)}))
	}
	return items
}

func TestMoveItemAfterADeletedItemAppends(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	items := owner.createNumberedItems(list, 3)
	owner.sendRequest("DELETE", buildItemPath(items[1]), nil)
	owner.moveItem(items[0], &items[1].ID).expectStatus(204)
	assertEqual(t, owner.getItemNames(list.ID), []string{"2", "0"})
}

func TestMoveItemAfterItselfChangesNothing(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	items := owner.createNumberedItems(list, 2)
	owner.moveItem(items[0], &items[0].ID).expectStatus(204)
	assertEqual(t, owner.getItemNames(list.ID), []string{"0", "1"})
}

func TestMoveItemRequiresAfterItemID(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	owner.sendRequest("POST", buildItemPath(owner.createItem(list, model.Item{}))+"/move", object{}).expectFieldError("afterItemId", model.FieldRequired)
}

func TestMoveItemKeepsTheOrderWhenAGapIsExhausted(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	items := owner.createNumberedItems(list, 4)
	for moveIndex := range 40 {
		movedIndex, otherIndex := 2-moveIndex%2, 1+moveIndex%2
		owner.moveItem(items[movedIndex], &items[0].ID).expectStatus(204)
		assertEqual(t, owner.getItemNames(list.ID), []string{"0", items[movedIndex].Name, items[otherIndex].Name, "3"})
	}
}

func TestRandomMovesMatchASlice(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	items := owner.createNumberedItems(list, 6)
	random := rand.New(rand.NewPCG(1, 1))
	for range 60 {
		fromIndex, toIndex := random.IntN(len(items)), random.IntN(len(items))
		moved := items[fromIndex]
		items = slices.Insert(slices.Delete(items, fromIndex, fromIndex+1), toIndex, moved)
		var afterItemID *string
		if toIndex > 0 {
			afterItemID = &items[toIndex-1].ID
		}
		owner.moveItem(moved, afterItemID).expectStatus(204)
		assertEqual(t, owner.getItemNames(list.ID), mapSlice(items, func(item model.Item) string { return item.Name }))
	}
}

func TestConcurrentMovesLeaveEveryItemWithItsOwnSortIndex(t *testing.T) {
	owner, list := startServer(t).createOwnerWithList()
	members := []client{owner, owner.addCoManager(list)}
	items := owner.createNumberedItems(list, 8)

	countByStatus := sendInParallel(40, func(index int) response { return members[index%2].moveItem(items[index%8], &items[index%3].ID) })

	assertEqual(t, countByStatus, map[int]int{204: 40})
	sortIndexes := mapSlice(owner.getList(list.ID).Items, func(item openapi.Item) int { return item.SortIndex })
	assertEqual(t, len(slices.Compact(sortIndexes)), len(items))
}
