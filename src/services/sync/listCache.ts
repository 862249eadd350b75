import type { ListSnapshot } from '../../types/list';
import { ignoreError } from '../error.service';
import type { AccountFiles } from './accountFiles';
import { snapshotSchema } from './fileFormats';

/**
 * The list snapshots on disk. Each write goes to a new file, keyed
 * `<listId>.<generation>`, and then removes the previous one, so a crash leaves
 * at least one whole file. A failed write is not an error: the previous file
 * has an older `updatedAt`, so the next refresh replaces it.
 */
export interface ListCache {
  loadSnapshots(): Promise<ListSnapshot[]>;
  saveSnapshot(snapshot: ListSnapshot): Promise<void>;
  removeSnapshot(listId: string): Promise<void>;
}

function getGeneration(key: string): number {
  return Number(key.split('.')[1]);
}

export function createListCache(files: AccountFiles): ListCache {
  const keysByListId = new Map<string, string>();

  async function removeFile(key: string | undefined): Promise<void> {
    if (key !== undefined) {
      await files.removeFile('list', key).catch(ignoreError);
    }
  }

  return {
    async loadSnapshots() {
      const documents = await files.readDocuments('list', snapshotSchema);
      documents.sort((a, b) => getGeneration(b.key) - getGeneration(a.key));
      const snapshots: ListSnapshot[] = [];
      for (const { key, data } of documents) {
        if (data === null || keysByListId.has(data.list.id)) {
          await removeFile(key);
        } else {
          keysByListId.set(data.list.id, key);
          snapshots.push(data);
        }
      }
      return snapshots;
    },

    async saveSnapshot(snapshot) {
      const listId = snapshot.list.id;
      const previousKey = keysByListId.get(listId);
      const key = `${listId}.${previousKey ? getGeneration(previousKey) + 1 : 1}`;
      try {
        await files.writeDocument('list', key, snapshot);
      } catch {
        return removeFile(key);
      }
      keysByListId.set(listId, key);
      await removeFile(previousKey);
    },

    async removeSnapshot(listId) {
      const key = keysByListId.get(listId);
      keysByListId.delete(listId);
      await removeFile(key);
    },
  };
}
