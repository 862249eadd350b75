import { createMutex, type Mutex } from '../../libs/utils/async.utils';
import type { AccountState } from '../../state/lists.atoms';
import type { ListSnapshot, ListView } from '../../types/list';
import type { AccountFiles } from './accountFiles';
import { createEditQueue, type EditQueue } from './editQueue';
import { createListCache } from './listCache';
import { buildListView } from './listView';

export type PublishState = (changes: Partial<AccountState>) => void;

/** The device's copy of one account: server snapshots, and the edits that the server lacks. */
export interface Replica {
  queue: EditQueue;
  /**
   * Hold it from sending a request until its response is saved. Otherwise a
   * slow read could overwrite a snapshot that has a later write applied.
   */
  runExclusive: Mutex;
  load(): Promise<void>;
  getListIds(): string[];
  getSnapshot(listId: string): ListSnapshot | undefined;
  /** The snapshot with the pending edits applied. */
  getView(listId: string): ListView | undefined;
  saveSnapshot(snapshot: ListSnapshot): Promise<ListView>;
  removeSnapshot(listId: string): Promise<void>;
}

export function createReplica(
  files: AccountFiles,
  publishState: PublishState,
): Replica {
  const cache = createListCache(files);
  const queue = createEditQueue(files, publishChange);
  const snapshots = new Map<string, ListSnapshot>();
  let listsById: AccountState['listsById'] = {};

  function updateView(listId: string): void {
    const snapshot = snapshots.get(listId);
    const edits = queue.getEdits().filter(edit => edit.listId === listId);
    const view =
      snapshot && buildListView(snapshot.list, edits, listsById[listId]);
    if (view !== listsById[listId]) {
      listsById = { ...listsById, [listId]: view };
    }
  }

  function publishChange(listId: string | null): void {
    if (listId !== null) {
      updateView(listId);
    }
    publishState({
      listsById,
      pendingEditCount: queue.getEdits().length,
      rejectedEdits: queue.getRejectedEdits(),
    });
  }

  return {
    queue,
    runExclusive: createMutex(),
    getListIds: () => [...snapshots.keys()],
    getSnapshot: listId => snapshots.get(listId),
    getView: listId => listsById[listId],

    async load() {
      await queue.load();
      for (const snapshot of await cache.loadSnapshots()) {
        snapshots.set(snapshot.list.id, snapshot);
        updateView(snapshot.list.id);
      }
      publishChange(null);
    },

    async saveSnapshot(snapshot) {
      const listId = snapshot.list.id;
      await cache.saveSnapshot(snapshot);
      snapshots.set(listId, snapshot);
      publishChange(listId);
      return listsById[listId]!;
    },

    async removeSnapshot(listId) {
      await cache.removeSnapshot(listId);
      snapshots.delete(listId);
      publishChange(listId);
    },
  };
}
