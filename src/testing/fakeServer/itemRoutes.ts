import { validate as isUuid } from 'uuid';
import { normalizeBarcode } from '../../libs/utils/barcode.utils';
import { LIMITS } from '../../libs/utils/form.utils';
import { MAX_PRICE_ISK } from '../../libs/utils/price.utils';
import { countCodePoints } from '../../libs/utils/text.utils';
import { normalizeUrl } from '../../libs/utils/url.utils';
import { MAX_ITEMS_PER_LIST } from '../../services/items.service';
import type { ItemPatch } from '../../types/generated';
import {
  getActiveItems,
  HttpError,
  toItem,
  type Database,
  type ItemRow,
  type ListRow,
} from './database';
import type { Routes } from './route';

function validateItem(item: ItemPatch & { id?: string }): void {
  const isTooLong = (text: string | null | undefined, limit: number): boolean =>
    countCodePoints(text ?? '') > limit;
  const isOutOfRange = (value: number, min: number, max: number): boolean =>
    value < min || value > max;
  const checks: [field: string, reason: string, hasFailed: boolean][] = [
    ['id', 'invalid', item.id !== undefined && !isUuid(item.id)],
    ['name', 'required', item.name?.trim() === ''],
    ['name', 'too_long', isTooLong(item.name, LIMITS.itemName)],
    ['shop', 'too_long', isTooLong(item.shop, LIMITS.shop)],
    ['note', 'too_long', isTooLong(item.note, LIMITS.note)],
    ['url', 'invalid', !!item.url && normalizeUrl(item.url) === null],
    ['url', 'too_long', isTooLong(item.url, LIMITS.url)],
    ['barcode', 'invalid', !!item.barcode && !normalizeBarcode(item.barcode)],
    [
      'quantity',
      'out_of_range',
      isOutOfRange(item.quantity ?? 1, 1, LIMITS.quantityMax),
    ],
    [
      'priceIsk',
      'out_of_range',
      isOutOfRange(item.priceIsk ?? 0, 0, MAX_PRICE_ISK),
    ],
  ];
  const failedChecks = checks.filter(([, , hasFailed]) => hasFailed);
  if (failedChecks.length > 0) {
    const fields = Object.fromEntries(failedChecks);
    throw new HttpError(400, 'validation_failed', { fields });
  }
}

function findActiveItem(list: ListRow, itemId: string): ItemRow {
  const item = getActiveItems(list).find(({ id }) => id === itemId);
  if (item === undefined) {
    throw new HttpError(404, 'item_not_found');
  }
  return item;
}

function clearUnknownImage(db: Database, item: ItemRow): void {
  if (item.imageKey !== null && !db.imageKeys.has(item.imageKey)) {
    item.imageKey = null;
  }
}

export const itemRoutes = {
  createItem: {
    pattern: 'POST /lists/{listId}/items',
    status: 201,
    handle({ db, user, path, body }) {
      const list = db.findMemberList(user, path.listId);
      validateItem(body);
      const storedItem = list.items.find(({ id }) => id === body.id);
      if (storedItem) {
        return toItem(storedItem);
      }
      if (getActiveItems(list).length >= MAX_ITEMS_PER_LIST) {
        throw new HttpError(409, 'item_limit');
      }
      const item = db.appendItem(list, body);
      item.isPriceEstimated &&= item.priceIsk !== null;
      clearUnknownImage(db, item);
      db.markUpdated(list);
      return toItem(item);
    },
  },
  updateItem: {
    pattern: 'PATCH /lists/{listId}/items/{itemId}',
    handle({ db, user, path, body }) {
      const list = db.findMemberList(user, path.listId);
      const item = findActiveItem(list, path.itemId);
      validateItem(body);
      const { reservedUnits } = item;
      if ((body.quantity ?? item.quantity) < reservedUnits) {
        throw new HttpError(409, 'already_reserved', { reservedUnits });
      }
      if (body.priceIsk !== undefined && body.priceIsk !== item.priceIsk) {
        item.isPriceEstimated = false;
      }
      Object.assign(item, body);
      clearUnknownImage(db, item);
      db.markUpdated(list);
      return toItem(item);
    },
  },
  deleteItem: {
    pattern: 'DELETE /lists/{listId}/items/{itemId}',
    handle({ db, user, path }) {
      const list = db.findMemberList(user, path.listId);
      const item = getActiveItems(list).find(({ id }) => id === path.itemId);
      if (item) {
        item.isDeleted = true;
        db.markUpdated(list);
      }
    },
  },
  moveItem: {
    pattern: 'POST /lists/{listId}/items/{itemId}/move',
    handle({ db, user, path, body: { afterItemId } }) {
      const list = db.findMemberList(user, path.listId);
      const item = findActiveItem(list, path.itemId);
      if (afterItemId === item.id) {
        return;
      }
      const items = list.items.filter(other => other !== item);
      const anchor = items.find(
        row => row.id === afterItemId && !row.isDeleted,
      );
      if (afterItemId === null) {
        items.unshift(item);
      } else if (anchor) {
        items.splice(items.indexOf(anchor) + 1, 0, item);
      } else {
        items.push(item);
      }
      items.forEach((row, index) => (row.sortIndex = index));
      list.items = items;
      db.markUpdated(list);
    },
  },
} satisfies Partial<Routes>;
