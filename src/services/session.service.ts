import { createMutex } from '../libs/utils/async.utils';
import { accountServicesAtom } from '../state/account.atoms';
import { isReachableAtom } from '../state/network.atoms';
import {
  chosenLocaleAtom,
  localeAtom,
  sessionAtom,
} from '../state/session.atoms';
import type { Store } from '../state/store';
import {
  deleteAccount,
  getAccount,
  requestSignInCode,
  signOut,
  updateAccount,
  verifySignInCode,
  type Locale,
  type Session,
  type User,
  type UserPatch,
} from '../types/generated';
import { zLocale, zSession } from '../types/generated/zod.gen';
import { createAccountServices, type AccountServices } from './account.service';
import { createApi } from './api.service';
import type { DeviceServices } from './device.service';
import { AppError, ignoreError } from './error.service';
import { createStoredValue } from './storedValue.service';

export interface SessionActions {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  /** Works offline. Deletes the cache and the pending edits from the device. */
  signOut(): Promise<void>;
  updateAccount(patch: Pick<UserPatch, 'displayName'>): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Works signed out and offline; the account follows at the next synchronization. */
  setLocale(locale: Locale): Promise<void>;
}

export interface SessionService {
  actions: SessionActions;
  /** Opens the stored session without the network. */
  restore(): Promise<void>;
  /** Sends and refreshes everything, when signed in. Never rejects. */
  synchronize(): Promise<void>;
  close(): Promise<void>;
}

export function createSessionService(
  device: DeviceServices,
  store: Store,
): SessionService {
  const { apiUrl, storage } = device;
  const storedSession = createStoredValue(storage, 'session', zSession);
  const storedLocale = createStoredValue(storage, 'locale', zLocale);
  const publicApi = createApi({
    apiUrl,
    onReachability: isReachable => store.set(isReachableAtom, isReachable),
  });
  const runTransition = createMutex();
  const runUserRequest = createMutex();
  let current: { token: string; account: AccountServices } | null = null;

  function getCurrent(): NonNullable<typeof current> {
    if (current === null) {
      throw new AppError('unauthorized', 'no session is open');
    }
    return current;
  }

  async function openSession(session: Session): Promise<void> {
    const { token, user } = session;
    const account = createAccountServices(device, store, session, () => {
      runTransition(() => expireSession(account, user.email));
    });
    await account.load();
    current = { token, account };
    store.set(accountServicesAtom, account);
    store.set(sessionAtom, { status: 'signedIn', user, expiredEmail: null });
    synchronize();
  }

  async function closeSession(expiredEmail: string | null): Promise<void> {
    const account = current?.account;
    current = null;
    store.set(sessionAtom, { status: 'signedOut', user: null, expiredEmail });
    await account?.close();
  }

  async function expireSession(
    account: AccountServices,
    email: string,
  ): Promise<void> {
    if (current?.account === account) {
      await closeSession(email);
      await storedSession.remove().catch(ignoreError);
    }
  }

  function discardSession(account: AccountServices): Promise<void> {
    return runTransition(async () => {
      await storedSession.remove();
      await closeSession(null);
      await account.removeFiles();
    });
  }

  /** Gets the account, or changes it when there is a `patch`, and stores the result. */
  function requestUser(patch?: UserPatch): Promise<User> {
    return runUserRequest(async () => {
      const { token, account } = getCurrent();
      const { data: user } = await (patch
        ? updateAccount({ ...account.api, body: patch })
        : getAccount(account.api));
      await runTransition(async () => {
        if (current?.account === account) {
          store.set(sessionAtom, session => ({ ...session, user }));
          await storedSession.write({ token, user }).catch(ignoreError);
        }
      });
      return user;
    });
  }

  async function synchronizeUser(): Promise<void> {
    const user = await requestUser();
    const locale = store.get(localeAtom);
    if (locale !== user.locale) {
      await requestUser({ locale });
    }
  }

  async function synchronize(): Promise<void> {
    await Promise.all([
      current?.account.sync.refresh(),
      synchronizeUser().catch(ignoreError),
    ]);
  }

  const actions: SessionActions = {
    async requestCode(email) {
      const locale = store.get(localeAtom);
      await requestSignInCode({ ...publicApi, body: { email, locale } });
    },
    async verifyCode(email, code) {
      const body = { email, code };
      const { data: session } = await verifySignInCode({ ...publicApi, body });
      await runTransition(async () => {
        await closeSession(store.get(sessionAtom).expiredEmail);
        await storedSession.write(session);
        await openSession(session);
      });
    },
    async signOut() {
      const { token, account } = getCurrent();
      await discardSession(account);
      // Offline, the server's session stays until it expires; its token is gone.
      signOut(createApi({ apiUrl, token })).catch(ignoreError);
    },
    async updateAccount(patch) {
      await requestUser(patch);
    },
    async deleteAccount() {
      const { account } = getCurrent();
      await deleteAccount(account.api);
      await discardSession(account);
    },
    async setLocale(locale) {
      store.set(chosenLocaleAtom, locale);
      requestUser({ locale }).catch(ignoreError);
      await storedLocale.write(locale).catch(ignoreError);
    },
  };

  return {
    actions,
    synchronize,
    restore: () =>
      runTransition(async () => {
        store.set(chosenLocaleAtom, await storedLocale.read());
        const session = await storedSession.read();
        if (session === null) {
          return closeSession(null);
        }
        // When the queue is unreadable, the next start or sign-in repeats the attempt.
        await openSession(session).catch(() =>
          closeSession(session.user.email),
        );
      }),
    close: () =>
      runTransition(async () => {
        const account = current?.account;
        current = null;
        await account?.close();
      }),
  };
}
