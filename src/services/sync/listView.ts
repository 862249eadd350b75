import { hasSameFields } from '../../libs/utils/object.utils';
import type { Edit } from '../../types/edit';
import type {
  GiftListDetail,
  Item,
  ItemPatch,
  Progress,
} from '../../types/generated';
import type { ItemDraft, ListItem, ListView } from '../../types/list';

export function toListItem(item: Item): ListItem {
  const listItem: ListItem & Partial<Item> = { ...item };
  delete listItem.sortIndex;
  delete listItem.createdAt;
  return listItem;
}

export function toListView(list: GiftListDetail): ListView {
  return { ...list, items: list.items.map(toListItem) };
}

export function createListItem(
  id: string,
  listId: string,
  draft: ItemDraft,
): ListItem {
  return {
    id,
    listId,
    name: draft.name,
    url: draft.url ?? null,
    shop: draft.shop ?? null,
    priceIsk: draft.priceIsk ?? null,
    isPriceEstimated: draft.isPriceEstimated ?? false,
    imageKey: draft.imageKey ?? null,
    barcode: draft.barcode ?? null,
    quantity: draft.quantity,
    favourite: draft.favourite ?? false,
    note: draft.note ?? null,
    source: draft.source,
    ideaId: draft.ideaId ?? null,
  };
}

function patchItem(item: ListItem, patch: ItemPatch): ListItem {
  const patchedItem = { ...item, ...patch };
  if (patchedItem.priceIsk !== item.priceIsk) {
    patchedItem.isPriceEstimated = false;
  }
  return patchedItem;
}

function moveId(ids: string[], id: string, afterId: string | null): void {
  if (afterId === id) {
    return;
  }
  ids.splice(ids.indexOf(id), 1);
  // `indexOf` gives -1, and so 0, when the anchor is gone; the item then goes last.
  const index = afterId === null ? 0 : ids.indexOf(afterId) + 1 || ids.length;
  ids.splice(index, 0, id);
}

/** Applies `edits` as the server would. Applying the same edit twice in a row changes nothing. */
export function applyEdits(items: ListItem[], edits: Edit[]): ListItem[] {
  const ids = items.map(item => item.id);
  const itemsById = new Map(items.map(item => [item.id, item]));
  for (const edit of edits) {
    const { itemId } = edit;
    const item = itemsById.get(itemId);
    if (item === undefined) {
      if (edit.type === 'create') {
        ids.push(itemId);
        itemsById.set(itemId, createListItem(itemId, edit.listId, edit.draft));
      }
    } else if (edit.type === 'update') {
      itemsById.set(itemId, patchItem(item, edit.patch));
    } else if (edit.type === 'move') {
      moveId(ids, itemId, edit.afterItemId);
    } else if (edit.type === 'delete') {
      ids.splice(ids.indexOf(itemId), 1);
      itemsById.delete(itemId);
    }
  }
  return ids.map(id => itemsById.get(id)!);
}

/** `reservedUnits` stays the server's: the app cannot know which items they belong to. */
function calculateProgress(reservedUnits: number, items: ListItem[]): Progress {
  const quantitySum = items.reduce((sum, item) => sum + item.quantity, 0);
  const totalUnits = Math.max(quantitySum, reservedUnits);
  const reservedPercent =
    totalUnits === 0 ? 0 : Math.round((100 * reservedUnits) / totalUnits);
  return { reservedUnits, totalUnits, reservedPercent };
}

function reuseIfEqual<T extends object>(value: T, previous: T | undefined): T {
  return previous && hasSameFields(value, previous) ? previous : value;
}

function reuseItems(items: ListItem[], previous: ListItem[]): ListItem[] {
  const previousById = new Map(previous.map(item => [item.id, item]));
  const sharedItems = items.map(item =>
    reuseIfEqual(item, previousById.get(item.id)),
  );
  const isUnchanged =
    sharedItems.length === previous.length &&
    sharedItems.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : sharedItems;
}

/** Returns `list` with `edits` applied. Every part that equals that of `previousView` keeps its identity. */
export function buildListView(
  list: ListView,
  edits: Edit[],
  previousView: ListView | undefined,
): ListView {
  const items = reuseItems(
    applyEdits(list.items, edits),
    previousView?.items ?? [],
  );
  const progress = reuseIfEqual(
    calculateProgress(list.progress.reservedUnits, items),
    previousView?.progress,
  );
  return reuseIfEqual({ ...list, items, progress }, previousView);
}
