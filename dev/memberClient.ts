import { randomUUID } from 'node:crypto';
import axios, { type AxiosInstance } from 'axios';
import type {
  GiftListDetail,
  GiftListPatch,
  Item,
  ItemPatch,
  NewGiftList,
  NewItem,
  Session,
  User,
} from '../src/types/generated';
import type { Backend } from './backend';
import { createForwardingHeader } from './clientAddress';
import { findSignInCode } from './mockSmtp';

/** A signed-in account that calls the member API directly. */
export class MemberClient {
  readonly email: string;
  readonly token: string;
  readonly user: User;
  readonly http: AxiosInstance;

  constructor(serverUrl: string, session: Session) {
    this.email = session.user.email;
    this.token = session.token;
    this.user = session.user;
    this.http = createHttpClient(serverUrl);
    this.http.defaults.headers.common.Authorization = `Bearer ${session.token}`;
  }

  async createList(fields: Partial<NewGiftList> = {}): Promise<GiftListDetail> {
    const list = {
      title: 'Anna & Jón',
      occasion: 'wedding',
      theme: 'elegant',
      guestLocale: 'en',
      ...fields,
    };
    return (await this.http.post('/lists', list)).data;
  }

  async getList(listId: string): Promise<GiftListDetail> {
    return (await this.http.get(`/lists/${listId}`)).data;
  }

  async updateList(
    listId: string,
    patch: GiftListPatch,
  ): Promise<GiftListDetail> {
    return (await this.http.patch(`/lists/${listId}`, patch)).data;
  }

  async createItem(
    listId: string,
    fields: Partial<NewItem> = {},
  ): Promise<Item> {
    const item = {
      id: randomUUID(),
      name: 'Red wine glass',
      quantity: 1,
      source: 'manual',
      ...fields,
    };
    return (await this.http.post(`/lists/${listId}/items`, item)).data;
  }

  async updateItem(
    listId: string,
    itemId: string,
    patch: ItemPatch,
  ): Promise<Item> {
    return (await this.http.patch(`/lists/${listId}/items/${itemId}`, patch))
      .data;
  }

  async deleteItem(listId: string, itemId: string): Promise<void> {
    await this.http.delete(`/lists/${listId}/items/${itemId}`);
  }
}

function createHttpClient(serverUrl: string): AxiosInstance {
  return axios.create({
    baseURL: serverUrl,
    headers: createForwardingHeader(),
    proxy: false,
  });
}

export function createEmailAddress(): string {
  return `member-${randomUUID().slice(0, 8)}@oskastund.example`;
}

/** Signs in with the code that arrives in the mock inbox. */
export async function signInMember(
  backend: Backend,
  email = createEmailAddress(),
): Promise<MemberClient> {
  const http = createHttpClient(backend.url);
  await http.post('/auth/code', { email, locale: 'en' });
  const code = findSignInCode(backend.inbox.getLatestMail(email));
  const response = await http.post<Session>('/auth/verify', { email, code });
  return new MemberClient(backend.url, response.data);
}
