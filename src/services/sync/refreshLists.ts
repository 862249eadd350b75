import { hasSameFields } from '../../libs/utils/object.utils';
import { getList, getLists, type GiftList } from '../../types/generated';
import type { ListView } from '../../types/list';
import type { ApiOptions } from '../api.service';
import { toAppError } from '../error.service';
import { toListView } from './listView';
import type { Replica } from './replica';

function hasSameSummary(list: ListView, summary: GiftList): boolean {
  return (
    hasSameFields(summary.progress, list.progress) &&
    hasSameFields<GiftList>({ ...summary, progress: list.progress }, list)
  );
}

/** Saves the summaries, and resolves to the ids of the lists whose items may have changed. */
async function refreshSummaries(
  api: ApiOptions,
  replica: Replica,
): Promise<string[]> {
  const summaries = (await getLists(api)).data.lists;
  for (const listId of replica.getListIds()) {
    if (!summaries.some(summary => summary.id === listId)) {
      await replica.removeSnapshot(listId);
    }
  }
  const changedListIds: string[] = [];
  for (const summary of summaries) {
    const snapshot = replica.getSnapshot(summary.id);
    if (snapshot?.list.updatedAt !== summary.updatedAt || snapshot.isStale) {
      changedListIds.push(summary.id);
    } else if (!hasSameSummary(snapshot.list, summary)) {
      const list = { ...summary, items: snapshot.list.items };
      await replica.saveSnapshot({ list, isStale: false });
    }
  }
  return changedListIds;
}

async function refreshList(
  api: ApiOptions,
  replica: Replica,
  listId: string,
): Promise<void> {
  try {
    const { data } = await getList({ ...api, path: { listId } });
    await replica.saveSnapshot({ list: toListView(data), isStale: false });
  } catch (error) {
    if (toAppError(error).code !== 'list_not_found') {
      throw error;
    }
    await replica.removeSnapshot(listId);
  }
}

/** Makes the snapshots equal to the server's lists. It fetches only the lists that changed. */
export async function refreshLists(
  api: ApiOptions,
  replica: Replica,
): Promise<void> {
  const changedListIds = await replica.runExclusive(() =>
    refreshSummaries(api, replica),
  );
  for (const listId of changedListIds) {
    await replica.runExclusive(() => refreshList(api, replica, listId));
  }
}
