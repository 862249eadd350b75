import type { AccountServices } from '../services/account.service';
import { createApi, type ApiOptions } from '../services/api.service';
import { createAppServices, type AppServices } from '../services/app.service';
import { accountServicesAtom } from '../state/account.atoms';
import { accountStateAtom, type AccountState } from '../state/lists.atoms';
import { isOfflineAtom } from '../state/network.atoms';
import { sessionAtom, type SessionState } from '../state/session.atoms';
import type { GiftListDetail, User } from '../types/generated';
import type { ListItem, ListView } from '../types/list';
import {
  createFakeApi,
  FAKE_API_URL,
  type FakeApi,
  type ListSeed,
} from './fakeApi';
import { createFakeDevice, type FakeDevice } from './fakeDevice';

// Runs the app's services without screens. It requires Jest's fake timers.

export interface RunningApp {
  services: AppServices;
  getAccount(): AccountServices;
  getState(): AccountState;
  getSession(): SessionState;
  isOffline(): boolean;
  getList(listId: string): ListView;
  stop(): void;
}

/** Runs all work that is due within `durationMs`. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** A cold start on `device`'s disk. Resolves when the app is idle. */
export async function startApp(device: FakeDevice): Promise<RunningApp> {
  const services = createAppServices(device.services);
  const stop = services.start();
  await advanceTime();
  const { store } = services;
  return {
    services,
    stop,
    getAccount: () => store.get(accountServicesAtom)!,
    getState: () => store.get(accountStateAtom),
    getSession: () => store.get(sessionAtom),
    isOffline: () => store.get(isOfflineAtom),
    getList: listId => store.get(accountStateAtom).listsById[listId]!,
  };
}

/** A signed-in user with one list, and the app running. */
export class Scenario {
  readonly api: FakeApi = createFakeApi();
  readonly user: User = this.api.seedUser();
  readonly device: FakeDevice = createFakeDevice(this.api, { user: this.user });
  readonly list: GiftListDetail;
  app!: RunningApp;

  private constructor(listSeed: ListSeed) {
    this.list = this.api.seedList(this.user, listSeed);
  }

  static async start(listSeed: ListSeed = {}): Promise<Scenario> {
    const scenario = new Scenario(listSeed);
    scenario.app = await startApp(scenario.device);
    return scenario;
  }

  get account(): AccountServices {
    return this.app.getAccount();
  }

  /** The items that the app shows. */
  get items(): ListItem[] {
    return this.app.getList(this.list.id).items;
  }

  get serverItems(): ListItem[] {
    return this.api.getList(this.list.id)!.items;
  }

  async restart(): Promise<void> {
    this.app.stop();
    await advanceTime();
    this.app = await startApp(this.device);
  }

  async setConnected(isConnected: boolean): Promise<void> {
    this.device.setConnected(isConnected);
    await advanceTime();
  }

  async signIn(email: string): Promise<void> {
    const { session } = this.app.services;
    await session.requestCode(email);
    await session.verifyCode(email, this.api.getSignInCode(email));
    await advanceTime();
  }

  /** Options for SDK calls from another device, which no fault affects. */
  createOtherClient(user = this.user): ApiOptions {
    const { token } = this.api.seedSession(user);
    const options = createApi({ apiUrl: FAKE_API_URL, token });
    options.client.instance.defaults.adapter = this.api.directAdapter;
    return options;
  }

  countRequests(operation: string): number {
    return this.api.requests.filter(request => request.operation === operation)
      .length;
  }

  findFileNames(kind: string): string[] {
    const names = [...this.device.disk.files.keys()];
    return names.filter(name => name.includes(`.${kind}.`));
  }
}
