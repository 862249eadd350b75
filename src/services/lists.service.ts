import { createId } from '../libs/utils/id.utils';
import {
  acceptInvite,
  createList,
  deleteList,
  duplicateList,
  removeMember,
  replaceListSlug,
  updateList,
  type GiftListDetail,
  type GiftListPatch,
  type NewGiftList,
} from '../types/generated';
import type { ListView } from '../types/list';
import type { ApiOptions } from './api.service';
import { toAppError } from './error.service';
import type { ImageService } from './images.service';
import type { ItemActions } from './items.service';
import type { SyncService } from './sync.service';
import { toListView } from './sync/listView';
import type { Replica } from './sync/replica';

/** Writes to whole lists. Each needs the network, and rejects with `offline` without it. */
export interface ListActions {
  /** Repeating a call with the same `list.id` creates no second list. */
  createList(list: NewGiftList): Promise<ListView>;
  updateList(listId: string, patch: GiftListPatch): Promise<ListView>;
  duplicateList(listId: string): Promise<ListView>;
  replaceSlug(listId: string): Promise<ListView>;
  acceptInvite(token: string): Promise<ListView>;
  /** Discards the list's pending edits, as `leaveList` does. */
  deleteList(listId: string): Promise<void>;
  leaveList(listId: string): Promise<void>;
}

interface Dependencies {
  api: ApiOptions;
  replica: Replica;
  sync: SyncService;
  images: ImageService;
  items: ItemActions;
  userId: string;
}

export function createListActions({
  api,
  replica,
  sync,
  images,
  items,
  userId,
}: Dependencies): ListActions {
  const submittedListIds = new Set<string>();

  function saveList(
    request: () => Promise<{ data: GiftListDetail }>,
  ): Promise<ListView> {
    return replica.runExclusive(async () => {
      const list = toListView((await request()).data);
      images.prefetchThumbnails(list.items);
      return replica.saveSnapshot({ list, isStale: false });
    });
  }

  async function removeList(
    listId: string,
    request: () => Promise<unknown>,
  ): Promise<void> {
    await replica.runExclusive(async () => {
      try {
        await request();
      } catch (error) {
        // A retry after a lost response finds the list gone.
        if (toAppError(error).code !== 'list_not_found') {
          throw error;
        }
      }
      await replica.removeSnapshot(listId);
      for (const edit of replica.queue.getEdits()) {
        if (edit.listId === listId) {
          await replica.queue.removeEdit(edit);
        }
      }
    });
    sync.sendEdits();
  }

  return {
    async createList(body) {
      const { id = createId(), password = null, ...fields } = body;
      const isRetry = submittedListIds.has(id);
      submittedListIds.add(id);
      const list = await saveList(() =>
        createList({ ...api, body: { ...body, id } }),
      );
      if (!isRetry) {
        return list;
      }
      // After a lost response the server returns the first attempt's list, and the form may have changed since.
      const patch = { ...fields, password };
      return saveList(() =>
        updateList({ ...api, path: { listId: id }, body: patch }),
      );
    },
    updateList: (listId, body) =>
      saveList(() => updateList({ ...api, path: { listId }, body })),
    async duplicateList(listId) {
      // The server makes the copy, so it needs the pending edits first.
      items.endUndoWindows();
      await sync.sendEdits();
      return saveList(() => duplicateList({ ...api, path: { listId } }));
    },
    replaceSlug: listId =>
      saveList(() => replaceListSlug({ ...api, path: { listId } })),
    acceptInvite: token =>
      saveList(() => acceptInvite({ ...api, path: { token } })),
    deleteList: listId =>
      removeList(listId, () => deleteList({ ...api, path: { listId } })),
    leaveList: listId =>
      removeList(listId, () =>
        removeMember({ ...api, path: { listId, userId } }),
      ),
  };
}
