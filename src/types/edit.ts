import type { ItemPatch } from './generated';
import type { ItemDraft } from './list';

/** One write to an item. `itemName` names the item if the server rejects the edit. */
export type Edit = { listId: string; itemId: string; itemName: string } & (
  | { type: 'create'; draft: ItemDraft }
  | { type: 'update'; patch: ItemPatch }
  | { type: 'move'; afterItemId: string | null }
  | { type: 'delete' }
);

export type QueuedEdit = Edit & { id: string; sequence: number };

export interface RejectedEdit {
  /** The id of the queued edit. */
  id: string;
  /** Null, like `itemName`, when the edit's file was unreadable. */
  listId: string | null;
  itemName: string | null;
  /** An `AppError` code. */
  code: string;
  reservedUnits: number | null;
}
