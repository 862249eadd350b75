import { createId } from '../libs/utils/id.utils';
import { isEmptyObject, pickChangedFields } from '../libs/utils/object.utils';
import type { Edit, QueuedEdit } from '../types/edit';
import type { ItemPatch } from '../types/generated';
import type { ItemDraft, ListItem } from '../types/list';
import { AppError } from './error.service';
import type { SyncService } from './sync.service';
import type { Replica } from './sync/replica';

export const MAX_ITEMS_PER_LIST = 1000;
/** How long the undo toast shows. */
export const UNDO_WINDOW_MS = 6_000;
/** Covers the toast's animations, so that a visible Undo always works. */
const UNDO_MARGIN_MS = 1_000;

export interface PendingDeletion {
  /** Resolves to false when the undo window has ended. */
  undo(): Promise<boolean>;
}

/** Item edits. Each works offline, and resolves when the edit is on disk and in the view. */
export interface ItemActions {
  /** Resolves to the new item's id. */
  addItem(listId: string, draft: ItemDraft): Promise<string>;
  /** Queues the `values` that differ from `item`, so that a co-manager's change to another field stays. */
  updateItem(item: ListItem, values: ItemPatch): Promise<void>;
  toggleFavourite(item: ListItem): Promise<void>;
  /** `toIndex` is the item's index after the move. */
  moveItem(item: ListItem, toIndex: number): Promise<void>;
  /** Sends nothing during the undo window: the new totals would reveal whether the item was reserved. */
  deleteItem(item: ListItem): Promise<PendingDeletion>;
  /** Makes the pending deletions final, and starts sending them and the edits behind them. */
  endUndoWindows(): void;
  /** Resolves to the copy's id. */
  copyItem(item: ListItem, targetListId: string): Promise<string>;
}

function getEditTarget(
  item: ListItem,
): Pick<Edit, 'listId' | 'itemId' | 'itemName'> {
  return { listId: item.listId, itemId: item.id, itemName: item.name };
}

function toItemDraft(item: ListItem): ItemDraft {
  const draft: ItemDraft & Partial<ListItem> = { ...item };
  delete draft.id;
  delete draft.listId;
  return draft;
}

export function createItemActions(
  replica: Replica,
  sync: SyncService,
): ItemActions {
  const { queue } = replica;
  /** Holds a timer for each deletion that can still be undone. */
  const undoTimers = new Map<QueuedEdit, ReturnType<typeof setTimeout>>();

  function getItems(listId: string): ListItem[] {
    const list = replica.getView(listId);
    if (list === undefined) {
      throw new AppError('list_not_found', `listId ${listId} is not cached`);
    }
    return list.items;
  }

  async function submitEdit(edit: Edit): Promise<void> {
    await queue.appendEdit(edit, false);
    sync.sendEdits();
  }

  async function addItem(listId: string, draft: ItemDraft): Promise<string> {
    if (getItems(listId).length >= MAX_ITEMS_PER_LIST) {
      throw new AppError(
        'item_limit',
        `listId ${listId} has ${MAX_ITEMS_PER_LIST} items`,
      );
    }
    const itemId = createId();
    const itemName = draft.name;
    await submitEdit({ type: 'create', listId, itemId, itemName, draft });
    return itemId;
  }

  async function updateItem(item: ListItem, values: ItemPatch): Promise<void> {
    const patch = pickChangedFields(item, values);
    if (!isEmptyObject(patch)) {
      await submitEdit({ ...getEditTarget(item), type: 'update', patch });
    }
  }

  /** Returns false when the undo window of `edit` had already ended. */
  function removeUndoTimer(edit: QueuedEdit): boolean {
    clearTimeout(undoTimers.get(edit));
    return undoTimers.delete(edit);
  }

  function releaseEdit(edit: QueuedEdit): void {
    removeUndoTimer(edit);
    queue.releaseEdit(edit);
    sync.sendEdits();
  }

  async function undoDeletion(edit: QueuedEdit): Promise<boolean> {
    if (!removeUndoTimer(edit)) {
      return false;
    }
    await queue.removeEdit(edit).finally(() => releaseEdit(edit));
    return true;
  }

  return {
    addItem,
    updateItem,
    endUndoWindows: () => [...undoTimers.keys()].forEach(releaseEdit),
    toggleFavourite: item => updateItem(item, { favourite: !item.favourite }),
    copyItem: (item, targetListId) => addItem(targetListId, toItemDraft(item)),

    async moveItem(item, toIndex) {
      const items = getItems(item.listId);
      if (items[toIndex]?.id === item.id) {
        return;
      }
      const precedingItems = items
        .filter(({ id }) => id !== item.id)
        .slice(0, Math.max(toIndex, 0));
      const afterItemId = precedingItems.at(-1)?.id ?? null;
      await submitEdit({ ...getEditTarget(item), type: 'move', afterItemId });
    },

    async deleteItem(item) {
      const edit = await queue.appendEdit(
        { ...getEditTarget(item), type: 'delete' },
        true,
      );
      undoTimers.set(
        edit,
        setTimeout(() => releaseEdit(edit), UNDO_WINDOW_MS + UNDO_MARGIN_MS),
      );
      return { undo: () => undoDeletion(edit) };
    },
  };
}
