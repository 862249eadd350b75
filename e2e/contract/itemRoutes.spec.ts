import { randomUUID } from 'node:crypto';
import { createListItem, toListItem } from '../../src/services/sync/listView';
import type { NewItem } from '../../src/types/generated';
import { expect } from '../support/fixtures';
import { IMPLEMENTATION_NAMES, test } from './implementations';
import { ListClient } from './listClient';

const ALL_FIELDS = {
  name: '🎁'.repeat(120),
  url: 'https://shop.example/p/1?variant=2',
  shop: 'Búðin',
  priceIsk: 12990,
  isPriceEstimated: true,
  barcode: '4006381333931',
  quantity: 99,
  favourite: true,
  note: '<b>Blue</b>',
  source: 'idea',
  ideaId: randomUUID(),
} satisfies Partial<NewItem>;

const INVALID_FIELDS: [field: string, reason: string, value: unknown][] = [
  ['name', 'required', ' '],
  ['name', 'too_long', 'a'.repeat(121)],
  ['shop', 'too_long', 'a'.repeat(81)],
  ['note', 'too_long', 'a'.repeat(301)],
  ['url', 'invalid', 'ftp://shop.example'],
  ['barcode', 'invalid', '4006381333932'],
  ['quantity', 'out_of_range', 0],
  ['priceIsk', 'out_of_range', -1],
];

const ITEM_NOT_FOUND = { status: 404, code: 'item_not_found' };

function defineCreateTests(): void {
  test('create stores every field', async ({ list }) => {
    const item = await list.createItem(ALL_FIELDS);
    expect(item).toMatchObject(ALL_FIELDS);
    expect((await list.getList()).items).toEqual([item]);
  });

  test('create has the defaults that the app shows offline', async ({
    list,
  }) => {
    const draft = { name: 'Vase', quantity: 1, source: 'manual' } as const;
    const item = await list.createItem(draft);
    expect(toListItem(item)).toEqual(
      createListItem(item.id, list.listId, draft),
    );
  });

  test('a repeated create changes nothing', async ({ list }) => {
    const item = await list.createItem({ name: 'First' });
    expect(await list.createItem({ id: item.id, name: 'Second' })).toEqual(
      item,
    );
    expect(await list.getItemNames()).toEqual(['First']);
  });

  test('a repeated create restores no deleted item', async ({ list }) => {
    const { id } = await list.createItem();
    await list.deleteItem(id);
    await list.createItem({ id });
    expect(await list.getItemNames()).toEqual([]);
  });

  test('an unknown imageKey is stored as null', async ({ list }) => {
    const imageKey = 'unknown';
    const item = await list.createItem({ imageKey });
    expect(item.imageKey).toBeNull();
    expect((await list.updateItem(item.id, { imageKey })).imageKey).toBeNull();
  });

  test('create and update name each invalid field', async ({ list }) => {
    const { id } = await list.createItem();
    for (const [field, reason, value] of INVALID_FIELDS) {
      const body = { [field]: value };
      const expectedError = {
        status: 400,
        code: 'validation_failed',
        fields: { [field]: reason },
      };
      await expect(list.createItem(body)).rejects.toMatchObject(expectedError);
      await expect(list.updateItem(id, body)).rejects.toMatchObject(
        expectedError,
      );
    }
  });
}

function defineUpdateTests(): void {
  test('update changes only the given fields', async ({ list }) => {
    const item = await list.createItem(ALL_FIELDS);
    const patch = { quantity: 2, note: null };
    expect(await list.updateItem(item.id, patch)).toEqual({
      ...item,
      ...patch,
    });
  });

  test('only a different price ends the estimate', async ({ list }) => {
    const { id, priceIsk } = await list.createItem(ALL_FIELDS);
    const sameItem = await list.updateItem(id, { priceIsk });
    const changedItem = await list.updateItem(id, { priceIsk: 1 });
    expect(sameItem.isPriceEstimated).toBe(true);
    expect(changedItem.isPriceEstimated).toBe(false);
  });

  test('the quantity stops at the reserved units', async ({
    list,
    implementation,
  }) => {
    const { id } = await list.createItem({ quantity: 6 });
    await implementation.reserve(await list.getList(), id, 3);

    await expect(list.updateItem(id, { quantity: 2 })).rejects.toMatchObject({
      status: 409,
      code: 'already_reserved',
      reservedUnits: 3,
    });
    expect((await list.updateItem(id, { quantity: 3 })).quantity).toBe(3);
  });

  test('a deleted or unknown item is not found', async ({ list }) => {
    const deletedId = (await list.createItem()).id;
    await list.deleteItem(deletedId);
    for (const id of [deletedId, randomUUID()]) {
      await expect(list.updateItem(id, { quantity: 2 })).rejects.toMatchObject(
        ITEM_NOT_FOUND,
      );
      await expect(list.moveItem(id, null)).rejects.toMatchObject(
        ITEM_NOT_FOUND,
      );
    }
  });
}

function defineMoveAndDeleteTests(): void {
  const anchors: [string, (ids: string[]) => string | null, string][] = [
    ['null', () => null, 'BACD'],
    ['a later item', ids => ids[2], 'ACBD'],
    ['the item itself', ids => ids[1], 'ABCD'],
    ['an unknown item', () => randomUUID(), 'ACDB'],
  ];
  for (const [description, getAnchorId, expectedOrder] of anchors) {
    test(`a repeated move after ${description} gives ${expectedOrder}`, async ({
      list,
    }) => {
      const ids = await list.createItems([...'ABCD']);
      await list.moveItem(ids[1], getAnchorId(ids));
      await list.moveItem(ids[1], getAnchorId(ids));
      expect(await list.getItemNames()).toEqual([...expectedOrder]);
    });
  }

  test('a move after a deleted item appends', async ({ list }) => {
    const ids = await list.createItems([...'ABC']);
    await list.deleteItem(ids[0]);
    await list.moveItem(ids[1], ids[0]);
    expect(await list.getItemNames()).toEqual([...'CB']);
  });

  test('delete succeeds for a deleted or unknown item', async ({ list }) => {
    const ids = await list.createItems([...'AB']);
    for (const id of [ids[0], ids[0], randomUUID()]) {
      await list.deleteItem(id);
    }
    expect(await list.getItemNames()).toEqual(['B']);
  });
}

function defineListTests(): void {
  test('every item write changes updatedAt', async ({ list }) => {
    const [id] = await list.createItems([...'AB']);
    const timestamps = new Set([(await list.getList()).updatedAt]);
    for (const write of [
      () => list.createItem(),
      () => list.updateItem(id, { quantity: 2 }),
      () => list.moveItem(id, randomUUID()),
      () => list.deleteItem(id),
    ]) {
      await write();
      timestamps.add((await list.getList()).updatedAt);
    }
    expect(timestamps.size).toBe(5);
  });

  test('a reservation changes only the totals', async ({
    list,
    implementation,
  }) => {
    const first = await list.createItem({ quantity: 1 });
    const second = await list.createItem({ quantity: 6 });
    const before = await list.getList();

    await implementation.reserve(before, first.id, 1);
    await implementation.reserve(before, second.id, 2);

    expect(await list.getList()).toEqual({
      ...before,
      progress: { reservedUnits: 3, totalUnits: 7, reservedPercent: 43 },
    });
  });

  test('a deleted item leaves the totals', async ({ list, implementation }) => {
    const [id] = await list.createItems([...'AB']);
    await implementation.reserve(await list.getList(), id, 1);
    await list.deleteItem(id);
    expect((await list.getList()).progress).toEqual({
      reservedUnits: 0,
      totalUnits: 1,
      reservedPercent: 0,
    });
  });

  test('a non-member gets list_not_found', async ({ list, implementation }) => {
    const { id } = await list.createItem();
    const nonMember = new ListClient(
      await implementation.signIn(),
      list.listId,
    );
    for (const request of [
      () => nonMember.getList(),
      () => nonMember.createItem(),
      () => nonMember.updateItem(id, { quantity: 2 }),
      () => nonMember.moveItem(id, null),
      () => nonMember.deleteItem(id),
    ]) {
      await expect(request()).rejects.toMatchObject({
        status: 404,
        code: 'list_not_found',
      });
    }
  });
}

for (const implementationName of IMPLEMENTATION_NAMES) {
  test.describe(implementationName, () => {
    test.use({ implementationName });
    defineCreateTests();
    defineUpdateTests();
    defineMoveAndDeleteTests();
    defineListTests();
  });
}
