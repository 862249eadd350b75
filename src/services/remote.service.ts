import {
  createInvite,
  createMemberViewUrl,
  getAccount,
  getIdeas,
  getMembers,
  getProductByBarcode,
  getReceivedInvites,
  previewLink,
  removeMember,
  revokeInvite,
  type GetIdeasData,
  type Idea,
  type Invite,
  type LinkPreview,
  type MemberCollection,
  type Product,
  type ReceivedInvite,
} from '../types/generated';
import { LINK_PREVIEW_TIMEOUT_MS, type ApiOptions } from './api.service';
import type { DeviceServices } from './device.service';
import { toAppError, withErrorCode } from './error.service';

export type IdeaFilters = NonNullable<GetIdeasData['query']>;

/** Reads and actions that are not cached. Each rejects with `offline` without the network. */
export interface RemoteService {
  getMembers(listId: string): Promise<MemberCollection>;
  createInvite(listId: string, email: string): Promise<Invite>;
  revokeInvite(listId: string, inviteId: string): Promise<void>;
  removeMember(listId: string, userId: string): Promise<void>;
  getReceivedInvites(): Promise<ReceivedInvite[]>;
  getIdeas(filters: IdeaFilters): Promise<Idea[]>;
  /** Resolves to null when `barcode` is unknown. */
  findProduct(barcode: string): Promise<Product | null>;
  previewLink(url: string): Promise<LinkPreview>;
  getMemberViewUrl(listId: string): Promise<string>;
  /** Resolves to the URI of a PDF file. */
  downloadCards(listId: string): Promise<string>;
  /** Resolves to the URI of a JSON file. */
  downloadExport(): Promise<string>;
}

export function createRemoteService(
  device: DeviceServices,
  api: ApiOptions,
  token: string,
): RemoteService {
  /**
   * The device's downloader would save a captive portal's page and hides error
   * bodies, so `checkAccess`, an API request with the same access rules, runs first.
   */
  async function downloadFile(
    path: string,
    name: string,
    checkAccess: () => Promise<unknown>,
  ): Promise<string> {
    await checkAccess();
    const url = device.apiUrl + path;
    const headers = { Authorization: `Bearer ${token}` };
    return withErrorCode(
      'unknown',
      device.files.downloadFile({ url, headers, name }),
    );
  }

  return {
    getMembers: async listId =>
      (await getMembers({ ...api, path: { listId } })).data,
    createInvite: async (listId, email) =>
      (await createInvite({ ...api, path: { listId }, body: { email } })).data,
    async revokeInvite(listId, inviteId) {
      await revokeInvite({ ...api, path: { listId, inviteId } });
    },
    async removeMember(listId, userId) {
      await removeMember({ ...api, path: { listId, userId } });
    },
    getReceivedInvites: async () =>
      (await getReceivedInvites(api)).data.invites,
    getIdeas: async query => (await getIdeas({ ...api, query })).data.ideas,
    async findProduct(code) {
      try {
        return (await getProductByBarcode({ ...api, path: { code } })).data;
      } catch (error) {
        if (toAppError(error).code === 'not_found') {
          return null;
        }
        throw error;
      }
    },
    async previewLink(url) {
      const timeout = LINK_PREVIEW_TIMEOUT_MS;
      return (await previewLink({ ...api, body: { url }, timeout })).data;
    },
    getMemberViewUrl: async listId =>
      (await createMemberViewUrl({ ...api, path: { listId } })).data.url,
    downloadCards: listId =>
      downloadFile(`/lists/${listId}/cards.pdf`, 'oskastund-cards.pdf', () =>
        getMembers({ ...api, path: { listId } }),
      ),
    downloadExport: () =>
      downloadFile('/me/export', 'oskastund-export.json', () =>
        getAccount(api),
      ),
  };
}
