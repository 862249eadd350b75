import type { ApiOptions } from './api.service';
import { toAppError } from './error.service';
import type { ImageService } from './images.service';
import { createEditSender } from './sync/editSender';
import { refreshLists } from './sync/refreshLists';
import type { PublishState, Replica } from './sync/replica';
import { createRetryingTask } from './sync/retryingTask';

/** Exchanges data with the server in the background. No function rejects; failed work is retried. */
export interface SyncService {
  /** Sends the queued edits in order, then refreshes if it sent any. */
  sendEdits(): Promise<void>;
  /** Starts sending the queued edits, and resolves when the lists are refreshed. */
  refresh(): Promise<void>;
  /** Retries soon, to notice when the server is reachable again. */
  scheduleRefresh(): void;
  stop(): void;
}

export function createSyncService(
  api: ApiOptions,
  replica: Replica,
  images: ImageService,
  publishState: PublishState,
): SyncService {
  const sendEdit = createEditSender(api, replica, images);

  // Two tasks, so that an edit that keeps failing does not stop the refreshes.
  const refreshTask = createRetryingTask(async () => {
    try {
      await refreshLists(api, replica);
    } catch (error) {
      publishState({ refreshError: toAppError(error) });
      throw error;
    }
    publishState({ hasLoaded: true, refreshError: null });
    for (const listId of replica.getListIds()) {
      images.prefetchThumbnails(replica.getView(listId)?.items ?? []);
    }
  });

  const sendTask = createRetryingTask(async () => {
    let edit = replica.queue.getNextEdit();
    if (edit === undefined) {
      return;
    }
    while (edit !== undefined) {
      await sendEdit(edit);
      edit = replica.queue.getNextEdit();
    }
    await refreshTask.run();
  });

  return {
    sendEdits: sendTask.run,
    scheduleRefresh() {
      // A waiting edit has its own retry, whose backoff every successful refresh would bypass.
      if (replica.queue.getNextEdit() === undefined) {
        refreshTask.scheduleRetry();
      }
    },
    refresh() {
      sendTask.run();
      return refreshTask.run();
    },
    stop() {
      sendTask.stop();
      refreshTask.stop();
    },
  };
}
