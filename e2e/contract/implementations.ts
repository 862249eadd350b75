import { reserveAsGuest } from '../../dev/guestClient';
import { createApi, type ApiOptions } from '../../src/services/api.service';
import { createFakeApi, FAKE_API_URL } from '../../src/testing/fakeApi';
import type { GiftList } from '../../src/types/generated';
import { expect, test as base } from '../support/fixtures';
import { ListClient } from './listClient';

/** One implementation of the member API. */
export interface Implementation {
  /** Resolves to the SDK options of a new account. */
  signIn(): Promise<ApiOptions>;
  reserve(list: GiftList, itemId: string, quantity: number): Promise<void>;
}

function createInMemoryImplementation(): Implementation {
  const fakeApi = createFakeApi();
  return {
    async signIn() {
      const { token } = fakeApi.seedSession(fakeApi.seedUser());
      const api = createApi({ apiUrl: FAKE_API_URL, token });
      api.client.instance.defaults.adapter = fakeApi.adapter;
      return api;
    },
    reserve: async (_list, itemId, quantity) =>
      fakeApi.reserve(itemId, quantity),
  };
}

export const IMPLEMENTATION_NAMES = ['in-memory API', 'server'] as const;

interface Fixtures {
  implementationName: (typeof IMPLEMENTATION_NAMES)[number];
  implementation: Implementation;
  /** An empty list of a new account. */
  list: ListClient;
}

export const test = base.extend<Fixtures>({
  implementationName: ['server', { option: true }],

  implementation: ({ implementationName, backend, createMember }, provide) =>
    provide(
      implementationName === 'in-memory API'
        ? createInMemoryImplementation()
        : {
            async signIn() {
              const { token } = await createMember();
              return createApi({ apiUrl: backend.url, token });
            },
            async reserve({ shareUrl }, itemId, quantity) {
              const fields = { itemId, quantity };
              expect((await reserveAsGuest(shareUrl, fields)).status).toBe(303);
            },
          },
    ),

  list: async ({ implementation }, provide) =>
    provide(await ListClient.create(await implementation.signIn())),
});
