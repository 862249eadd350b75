import { EMPTY_ACCOUNT_STATE, accountStateAtom } from '../state/lists.atoms';
import { isOfflineAtom, isReachableAtom } from '../state/network.atoms';
import type { Store } from '../state/store';
import type { Session } from '../types/generated';
import { createApi, type ApiOptions } from './api.service';
import type { DeviceServices } from './device.service';
import { ignoreError } from './error.service';
import { createImageService, type ImageService } from './images.service';
import { createItemActions, type ItemActions } from './items.service';
import { createListActions, type ListActions } from './lists.service';
import { createRemoteService, type RemoteService } from './remote.service';
import { createSyncService, type SyncService } from './sync.service';
import { createAccountFiles } from './sync/accountFiles';
import { getEditImageKey } from './sync/editSender';
import { createReplica, type PublishState } from './sync/replica';

/** The services of one signed-in session. After `close`, none of them changes state or files. */
export interface AccountServices {
  api: ApiOptions;
  sync: SyncService;
  lists: ListActions;
  items: ItemActions;
  images: ImageService;
  remote: RemoteService;
  dismissRejectedEdit(id: string): Promise<void>;
  /** Reads the cache and the queue, without the network. */
  load(): Promise<void>;
  close(): Promise<void>;
  /** Deletes the cache and the queue. Call it after `close`. */
  removeFiles(): Promise<void>;
}

export function createAccountServices(
  device: DeviceServices,
  store: Store,
  { token, user }: Session,
  onUnauthorized: () => void,
): AccountServices {
  const abortController = new AbortController();
  const { signal } = abortController;

  const publishState: PublishState = changes => {
    if (!signal.aborted) {
      store.set(accountStateAtom, state => ({ ...state, ...changes }));
    }
  };

  function handleReachability(isReachable: boolean): void {
    const wasReachable = store.get(isReachableAtom);
    store.set(isReachableAtom, isReachable);
    if (!isReachable) {
      sync.scheduleRefresh();
    } else if (!wasReachable) {
      sync.sendEdits();
    }
  }

  const api = createApi({
    apiUrl: device.apiUrl,
    token,
    signal,
    onReachability: handleReachability,
    onUnauthorized,
  });
  const files = createAccountFiles(device.files, user.id);
  const replica = createReplica(files, publishState);
  const images = createImageService(device, api, files, () =>
    store.get(isOfflineAtom),
  );
  const sync = createSyncService(api, replica, images, publishState);
  const items = createItemActions(replica, sync);

  return {
    api,
    sync,
    images,
    items,
    lists: createListActions({
      api,
      replica,
      sync,
      images,
      items,
      userId: user.id,
    }),
    remote: createRemoteService(device, api, token),
    dismissRejectedEdit: replica.queue.removeRejectedEdit,
    removeFiles: files.removeAllFiles,

    async load() {
      await replica.load();
      // Only now can no open form refer to a photo that no edit refers to.
      const imageKeys = replica.queue
        .getEdits()
        .flatMap(edit => getEditImageKey(edit) ?? []);
      await images.removeLocalPhotosExcept(imageKeys).catch(ignoreError);
    },

    close() {
      publishState(EMPTY_ACCOUNT_STATE);
      abortController.abort();
      sync.stop();
      items.endUndoWindows();
      return files.close();
    },
  };
}
