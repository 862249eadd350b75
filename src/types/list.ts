import type { GiftList, Item, NewItem } from './generated';

/** An item without the fields that only the server can assign. Its array index is its order. */
export type ListItem = Omit<Item, 'sortIndex' | 'createdAt'>;

export type ListView = GiftList & { items: ListItem[] };

export type ItemDraft = Omit<NewItem, 'id'>;

/** A list as the server last confirmed it. */
export interface ListSnapshot {
  list: ListView;
  /** True when an acknowledged edit was applied after the fetch, so `list.updatedAt` is out of date. */
  isStale: boolean;
}
