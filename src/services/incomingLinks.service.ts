import { z } from 'zod';
import { createMutex } from '../libs/utils/async.utils';
import {
  parseIncomingLink,
  type IncomingLink,
} from '../libs/utils/incomingLink.utils';
import { incomingUrlsAtom } from '../state/session.atoms';
import type { Store } from '../state/store';
import type { DeviceServices, Unsubscribe } from './device.service';
import { ignoreError } from './error.service';
import { createStoredValue } from './storedValue.service';

/**
 * Keeps incoming links until they are taken. They are stored, since the system
 * can end the app while the user looks up the sign-in code.
 */
export interface IncomingLinkService {
  start(): Unsubscribe;
  /** Returns each waiting link once, oldest first. */
  takeLinks(): IncomingLink[];
  /** Makes an invite wait again. Call it after sign-out, to open the invite with the next account. */
  keepInvite(token: string): void;
}

export function createIncomingLinkService(
  device: DeviceServices,
  store: Store,
): IncomingLinkService {
  const storedUrls = createStoredValue(
    device.storage,
    'incomingLinks',
    z.array(z.string()),
  );
  // Orders the storage calls, so that no write precedes the first read.
  const runExclusive = createMutex();

  function setUrls(urls: string[]): void {
    // A link that is opened twice before sign-in waits once.
    store.set(incomingUrlsAtom, [...new Set(urls)]);
    runExclusive(() => storedUrls.write(store.get(incomingUrlsAtom))).catch(
      ignoreError,
    );
  }

  async function restoreUrls(): Promise<void> {
    const urls = (await storedUrls.read()) ?? [];
    if (urls.length > 0) {
      setUrls([...urls, ...store.get(incomingUrlsAtom)]);
    }
  }

  function receiveUrl(url: string): void {
    if (parseIncomingLink(url) !== null) {
      setUrls([...store.get(incomingUrlsAtom), url]);
    }
  }

  return {
    start() {
      runExclusive(restoreUrls);
      return device.incomingLinks.subscribe(receiveUrl);
    },
    keepInvite: token => receiveUrl(`oskastund://invites/${token}`),
    takeLinks() {
      const urls = store.get(incomingUrlsAtom);
      setUrls([]);
      return urls.flatMap(url => parseIncomingLink(url) ?? []);
    },
  };
}
