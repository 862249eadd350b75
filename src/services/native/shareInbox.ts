import {
  exists,
  pathForGroup,
  readdir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../device.service';
import { getAppGroup } from './buildSettings';

// ios/ShareExtension/ShareInbox.swift writes one UTF-8 file per share to this directory.
const INBOX_DIRECTORY_NAME = 'shares-v1';

/** Returns the paths of the pending shares, oldest first. */
async function listSharePaths(): Promise<string[]> {
  const directory = `${await pathForGroup(getAppGroup())}/${INBOX_DIRECTORY_NAME}`;
  const names = (await exists(directory)) ? await readdir(directory) : [];
  return names
    .filter(name => name.endsWith('.txt'))
    .sort()
    .map(name => `${directory}/${name}`);
}

/** Calls `listener` once for each text that the iOS share extension saved, now and on every activation. */
export function subscribeToShareInbox(
  listener: (text: string) => void,
): Unsubscribe {
  let isSubscribed = true;
  let lastDelivery = Promise.resolve();

  async function deliverShares(): Promise<void> {
    for (const path of await listSharePaths()) {
      const text = await readFile(path);
      if (!isSubscribed) {
        return;
      }
      listener(text);
      await unlink(path);
    }
  }

  // Deliveries run in sequence, so that two activations never read the same file.
  function queueDelivery(): void {
    lastDelivery = lastDelivery.then(deliverShares).catch(console.error);
  }

  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      queueDelivery();
    }
  });
  queueDelivery();

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
