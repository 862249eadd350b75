import { randomUUID } from 'node:crypto';
import type { ApiOptions } from '../../src/services/api.service';
import * as sdk from '../../src/types/generated';

/** The item routes of one list, through the app's SDK, which validates every response. */
export class ListClient {
  constructor(
    private readonly api: ApiOptions,
    readonly listId: string,
  ) {}

  static async create(api: ApiOptions): Promise<ListClient> {
    const { data } = await sdk.createList({
      ...api,
      body: {
        title: 'Jól',
        occasion: 'christmas',
        theme: 'festive',
        guestLocale: 'is',
      },
    });
    return new ListClient(api, data.id);
  }

  async getList(): Promise<sdk.GiftListDetail> {
    const path = { listId: this.listId };
    return (await sdk.getList({ ...this.api, path })).data;
  }

  async getItemNames(): Promise<string[]> {
    return (await this.getList()).items.map(item => item.name);
  }

  async createItem(fields: Partial<sdk.NewItem> = {}): Promise<sdk.Item> {
    const { data } = await sdk.createItem({
      ...this.api,
      path: { listId: this.listId },
      body: {
        id: randomUUID(),
        name: 'Teapot',
        quantity: 1,
        source: 'manual',
        ...fields,
      },
    });
    return data;
  }

  /** Resolves to the ids. */
  async createItems(names: string[]): Promise<string[]> {
    const itemIds: string[] = [];
    for (const name of names) {
      itemIds.push((await this.createItem({ name })).id);
    }
    return itemIds;
  }

  async updateItem(itemId: string, body: sdk.ItemPatch): Promise<sdk.Item> {
    const path = { listId: this.listId, itemId };
    return (await sdk.updateItem({ ...this.api, path, body })).data;
  }

  async moveItem(itemId: string, afterItemId: string | null): Promise<void> {
    const path = { listId: this.listId, itemId };
    await sdk.moveItem({ ...this.api, path, body: { afterItemId } });
  }

  async deleteItem(itemId: string): Promise<void> {
    const path = { listId: this.listId, itemId };
    await sdk.deleteItem({ ...this.api, path });
  }
}
