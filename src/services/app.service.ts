import { createStore } from 'jotai';
import type { AppStateStatus } from 'react-native';
import { accountServicesAtom } from '../state/account.atoms';
import { isConnectedAtom, isReachableAtom } from '../state/network.atoms';
import { deviceLocaleAtom } from '../state/session.atoms';
import type { Store } from '../state/store';
import type { Locale } from '../types/generated';
import { zLocale } from '../types/generated/zod.gen';
import type { DeviceServices, Unsubscribe } from './device.service';
import {
  createIncomingLinkService,
  type IncomingLinkService,
} from './incomingLinks.service';
import { createSessionService, type SessionActions } from './session.service';

/** Everything below the screens. It holds all of the app's state, so a new value is a cold start. */
export interface AppServices {
  device: DeviceServices;
  store: Store;
  session: SessionActions;
  incomingLinks: IncomingLinkService;
  /** Restores the session and subscribes to the device. The result stops all background work. */
  start(): Unsubscribe;
  handleAppState(state: AppStateStatus): void;
}

function findDeviceLocale(preferredLanguages: string[]): Locale {
  const locales = preferredLanguages.flatMap(
    language => zLocale.safeParse(language.split(/[-_]/)[0]).data ?? [],
  );
  return locales[0] ?? 'en';
}

export function createAppServices(device: DeviceServices): AppServices {
  const store = createStore();
  store.set(deviceLocaleAtom, findDeviceLocale(device.preferredLanguages));
  const session = createSessionService(device, store);
  const incomingLinks = createIncomingLinkService(device, store);

  function handleConnectivity(isConnected: boolean): void {
    store.set(isConnectedAtom, isConnected);
    if (isConnected) {
      // The last request says nothing about the new network.
      store.set(isReachableAtom, true);
      session.synchronize();
    }
  }

  function handleAppState(state: AppStateStatus): void {
    if (state === 'active') {
      session.synchronize();
    } else if (state === 'background') {
      // Timers stop in the background, so an undo window would block the queue until the user returns.
      store.get(accountServicesAtom)?.items.endUndoWindows();
    }
  }

  return {
    device,
    store,
    incomingLinks,
    session: session.actions,
    handleAppState,
    start() {
      session.restore();
      const stopLinks = incomingLinks.start();
      const stopConnectivity =
        device.connectivity.subscribe(handleConnectivity);
      return () => {
        stopConnectivity();
        stopLinks();
        session.close();
      };
    },
  };
}
