import { z } from 'zod';
import {
  parseIncomingLink,
  type IncomingLink,
} from '../libs/utils/incomingLink.utils';
import { incomingLinkAtom } from '../state/session.atoms';
import type { Store } from '../state/store';
import type { DeviceServices, Unsubscribe } from './device.service';
import { ignoreError } from './error.service';
import { createStoredValue } from './storedValue.service';

/**
 * Keeps the latest incoming link until it is taken. The link is stored, since
 * the system can end the app while the user looks up the sign-in code.
 */
export interface IncomingLinkService {
  start(): Unsubscribe;
  /** Returns the waiting link once. */
  takeLink(): IncomingLink | null;
}

export function createIncomingLinkService(
  device: DeviceServices,
  store: Store,
): IncomingLinkService {
  const storedUrl = createStoredValue(
    device.storage,
    'incomingLink',
    z.string(),
  );
  let hasReceivedLink = false;

  function receiveUrl(url: string): void {
    const link = parseIncomingLink(url);
    if (link !== null) {
      hasReceivedLink = true;
      storedUrl.write(url).catch(ignoreError);
      store.set(incomingLinkAtom, link);
    }
  }

  async function restoreLink(): Promise<void> {
    const url = await storedUrl.read();
    if (url !== null && !hasReceivedLink) {
      store.set(incomingLinkAtom, parseIncomingLink(url));
    }
  }

  return {
    start() {
      restoreLink();
      return device.incomingLinks.subscribe(receiveUrl);
    },
    takeLink() {
      const link = store.get(incomingLinkAtom);
      if (link !== null) {
        store.set(incomingLinkAtom, null);
        storedUrl.remove().catch(ignoreError);
      }
      return link;
    },
  };
}
