import { z } from 'zod';
import type { QueuedEdit, RejectedEdit } from '../../types/edit';
import { zGiftList, zItem } from '../../types/generated/zod.gen';
import type { ListSnapshot } from '../../types/list';

// A file that one release writes must open in every later one: see docs/offline.md.
const FORMAT_VERSION = 1;

const zListItem = zItem.omit({ sortIndex: true, createdAt: true });

export const snapshotSchema: z.ZodType<ListSnapshot> = z.object({
  list: zGiftList.extend({ items: z.array(zListItem) }),
  isStale: z.boolean(),
});

// The response schema, because the request schemas limit lengths in UTF-16
// units and would discard a valid edit that has emoji.
const zItemFields = zListItem.omit({ id: true, listId: true }).partial();

const zEditBase = z.object({
  id: z.string(),
  sequence: z.int(),
  listId: z.string(),
  itemId: z.string(),
  itemName: z.string(),
});

export const queuedEditSchema: z.ZodType<QueuedEdit> = z.discriminatedUnion(
  'type',
  [
    zEditBase.extend({
      type: z.literal('create'),
      draft: zItemFields.required({ name: true, quantity: true, source: true }),
    }),
    zEditBase.extend({ type: z.literal('update'), patch: zItemFields }),
    zEditBase.extend({
      type: z.literal('move'),
      afterItemId: z.string().nullable(),
    }),
    zEditBase.extend({ type: z.literal('delete') }),
  ],
);

export const rejectedEditSchema: z.ZodType<RejectedEdit> = z.object({
  id: z.string(),
  listId: z.string().nullable(),
  itemName: z.string().nullable(),
  code: z.string(),
  reservedUnits: z.int().nullable(),
});

export function encodeDocument(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns null when `text` is missing, truncated, of another version or fails `schema`. */
export function decodeDocument<T>(
  schema: z.ZodType<T>,
  text: string | null,
): T | null {
  try {
    const { version, data } = JSON.parse(text ?? '');
    return version === FORMAT_VERSION ? schema.parse(data) : null;
  } catch {
    return null;
  }
}
