import { accountStateAtom } from '../state/lists.atoms';
import { advanceTime, Scenario } from '../testing/startApp';
import { deleteItem, deleteList, updateList } from '../types/generated';

jest.useFakeTimers();

const ITEMS = [
  { name: 'Teapot', quantity: 6 },
  { name: 'Blanket' },
  { name: 'Tent' },
];

const getNames = (items: { name: string }[]) => items.map(item => item.name);

async function startOffline() {
  const scenario = await Scenario.start({ items: ITEMS });
  await scenario.setConnected(false);
  return scenario;
}

describe('sending', () => {
  test('sends an offline edit after reconnecting, and clears the offline flag', async () => {
    const scenario = await startOffline();
    await scenario.account.items.updateItem(scenario.items[0], { quantity: 4 });
    expect(scenario.app.isOffline()).toBe(true);

    await scenario.setConnected(true);

    expect(scenario.serverItems[0].quantity).toBe(4);
    expect(scenario.app.isOffline()).toBe(false);
    expect(scenario.app.getState().pendingEditCount).toBe(0);
  });

  test('shows and sends every kind of edit after a restart while offline', async () => {
    const scenario = await startOffline();
    const { items: actions } = scenario.account;
    const [teapot, blanket, tent] = scenario.items;
    await actions.addItem(scenario.list.id, {
      name: 'Lamp',
      quantity: 1,
      source: 'manual',
    });
    await actions.toggleFavourite(teapot);
    await actions.moveItem(tent, 0);
    await actions.deleteItem(blanket);
    const expectedItems = [
      { name: 'Tent' },
      { name: 'Teapot', favourite: true },
      { name: 'Lamp' },
    ];

    await scenario.restart();
    expect(scenario.items).toMatchObject(expectedItems);

    await scenario.setConnected(true);
    expect(scenario.serverItems).toMatchObject(expectedItems);
  });

  test('creates one item when the response is lost', async () => {
    const scenario = await Scenario.start();
    scenario.api.loseNextResponse('createItem');

    await scenario.account.items.addItem(scenario.list.id, {
      name: 'Lamp',
      quantity: 1,
      source: 'manual',
    });
    await advanceTime(1000);

    expect(scenario.countRequests('createItem')).toBe(2);
    expect(getNames(scenario.serverItems)).toEqual(['Lamp']);
    expect(getNames(scenario.items)).toEqual(['Lamp']);
  });

  test.each([
    { status: 408, code: 'invalid_request' },
    { status: 429, code: 'rate_limited' },
    { status: 500, code: 'internal' },
    { status: 502 },
    { status: 403 },
    { status: 401 },
    { status: 200 },
  ])('retries after the response %j', async failure => {
    const scenario = await Scenario.start({ items: ITEMS });
    scenario.api.failNext('moveItem', failure);

    await scenario.account.items.moveItem(scenario.items[2], 0);
    await advanceTime(1000);

    expect(scenario.serverItems[0].name).toBe('Tent');
    expect(scenario.app.getState().rejectedEdits).toEqual([]);
  });

  test('waits for Retry-After', async () => {
    const scenario = await Scenario.start({ items: ITEMS });
    const failure = { status: 429, code: 'rate_limited', retryAfterSeconds: 5 };
    scenario.api.failNext('updateItem', failure);

    await scenario.account.items.toggleFavourite(scenario.items[0]);
    await advanceTime(4999);
    expect(scenario.countRequests('updateItem')).toBe(1);

    await advanceTime(1);
    expect(scenario.countRequests('updateItem')).toBe(2);
  });

  test('sends one request at a time', async () => {
    const scenario = await Scenario.start({ items: ITEMS });
    scenario.api.delayNextResponse('updateItem');

    await scenario.account.items.toggleFavourite(scenario.items[0]);
    await scenario.account.items.toggleFavourite(scenario.items[1]);
    await advanceTime();

    expect(scenario.countRequests('updateItem')).toBe(1);
  });

  test('sends 500 edits to a list of 1,000 items in order', async () => {
    const scenario = await Scenario.start({ items: Array(1000).fill({}) });
    await scenario.setConnected(false);
    const notes = Array.from({ length: 500 }, (_, index) => `note ${index}`);
    for (const [index, note] of notes.entries()) {
      await scenario.account.items.updateItem(scenario.items[index], { note });
    }

    await scenario.restart();
    await scenario.setConnected(true);

    const bodies = scenario.api.requests.flatMap(({ body }) => body ?? []);
    expect(bodies).toEqual(notes.map(note => ({ note })));
  });
});

describe('rejected edits', () => {
  test('reports the rejected edit by name, rolls it back and sends the next', async () => {
    const scenario = await startOffline();
    const [teapot, blanket] = scenario.items;
    await scenario.account.items.updateItem(teapot, { quantity: 1 });
    await scenario.account.items.updateItem(blanket, { quantity: 2 });
    scenario.api.reserve(teapot.id, 3);

    await scenario.setConnected(true);

    expect(scenario.app.getState().rejectedEdits).toMatchObject([
      { itemName: 'Teapot', code: 'already_reserved', reservedUnits: 3 },
    ]);
    expect(scenario.items.map(item => item.quantity)).toEqual([6, 2, 1]);
    expect(scenario.serverItems[1].quantity).toBe(2);
  });

  test('saves the other fields of an edit whose quantity is refused', async () => {
    const scenario = await Scenario.start({ items: ITEMS });
    const [teapot] = scenario.items;
    scenario.api.reserve(teapot.id, 3);

    await scenario.account.items.updateItem(teapot, {
      quantity: 1,
      note: 'Blue',
    });
    await advanceTime();

    expect(scenario.serverItems[0]).toMatchObject({
      quantity: 6,
      note: 'Blue',
    });
  });

  test('reports an edit to a list that was deleted meanwhile', async () => {
    const scenario = await startOffline();
    await scenario.account.items.toggleFavourite(scenario.items[0]);
    await deleteList({
      ...scenario.createOtherClient(),
      path: { listId: scenario.list.id },
    });

    await scenario.setConnected(true);

    expect(scenario.app.getState().rejectedEdits).toMatchObject([
      { itemName: 'Teapot', code: 'list_not_found' },
    ]);
    expect(scenario.app.getList(scenario.list.id)).toBeUndefined();
  });

  test('keeps a report across restarts until it is dismissed', async () => {
    const scenario = await Scenario.start({ items: ITEMS });
    const failure = { status: 404, code: 'item_not_found' };
    scenario.api.failNext('updateItem', failure);
    await scenario.account.items.toggleFavourite(scenario.items[0]);
    await advanceTime();

    await scenario.restart();
    const [rejectedEdit] = scenario.app.getState().rejectedEdits;
    expect(rejectedEdit.itemName).toBe('Teapot');

    await scenario.account.dismissRejectedEdit(rejectedEdit.id);
    await scenario.restart();
    expect(scenario.app.getState().rejectedEdits).toEqual([]);
  });
});

describe('refreshing', () => {
  test('fetches only the lists whose updatedAt changed', async () => {
    const scenario = await Scenario.start({ items: ITEMS });
    const newList = scenario.api.seedList(scenario.user);
    scenario.api.requests.length = 0;

    await scenario.account.sync.refresh();

    expect(scenario.api.requests).toMatchObject([
      { operation: 'getLists' },
      { operation: 'getList', path: { listId: newList.id } },
    ]);
  });

  test('takes new totals from the summary', async () => {
    const scenario = await Scenario.start({ items: ITEMS });
    scenario.api.reserve(scenario.items[0].id, 2);

    await scenario.account.sync.refresh();

    expect(scenario.app.getList(scenario.list.id).progress).toEqual({
      reservedUnits: 2,
      totalUnits: 8,
      reservedPercent: 25,
    });
  });

  test('never shows the old value when a slow refresh overlaps an edit', async () => {
    const scenario = await Scenario.start({ items: ITEMS });
    const path = { listId: scenario.list.id };
    await updateList({
      ...scenario.createOtherClient(),
      path,
      body: { title: 'New' },
    });
    const releaseResponse = scenario.api.delayNextResponse('getList');
    scenario.account.sync.refresh();
    await advanceTime();
    await scenario.account.items.updateItem(scenario.items[0], { quantity: 2 });
    await advanceTime();
    const shownQuantities = new Set<number>();
    scenario.app.services.store.sub(accountStateAtom, () =>
      shownQuantities.add(scenario.items[0].quantity),
    );

    releaseResponse();
    await advanceTime();

    expect([...shownQuantities]).toEqual([2]);
  });

  test('does not show a resent item that another member has deleted', async () => {
    const scenario = await Scenario.start();
    const listId = scenario.list.id;
    scenario.api.loseNextResponse('createItem');
    scenario.api.failNext('createItem', { status: 503, code: 'unavailable' });
    const draft = { name: 'Lamp', quantity: 1, source: 'manual' } as const;
    const itemId = await scenario.account.items.addItem(listId, draft);
    await advanceTime();
    await deleteItem({
      ...scenario.createOtherClient(),
      path: { listId, itemId },
    });
    await scenario.account.sync.refresh();

    await advanceTime(30_000);

    expect(scenario.items).toEqual([]);
  });

  test('keeps refreshing while an edit fails', async () => {
    const scenario = await Scenario.start({ items: ITEMS });
    scenario.api.failNext('updateItem', { status: 500, code: 'internal' });
    scenario.api.failNext('updateItem', { status: 500, code: 'internal' });
    await scenario.account.items.toggleFavourite(scenario.items[0]);
    await advanceTime();
    const newList = scenario.api.seedList(scenario.user);

    await scenario.account.sync.refresh();

    expect(scenario.app.getList(newList.id)).toBeDefined();
    expect(scenario.app.getState().pendingEditCount).toBe(1);
  });

  test.each(['unreachable', 'captivePortal'] as const)(
    'counts %s as offline, and recovers without a connectivity event',
    async networkState => {
      const scenario = await Scenario.start({ items: ITEMS });
      scenario.api.setNetwork(networkState);
      await scenario.account.sync.refresh();
      expect(scenario.app.isOffline()).toBe(true);
      expect(scenario.items).toHaveLength(3);

      scenario.api.setNetwork('online');
      await advanceTime(1000);
      expect(scenario.app.isOffline()).toBe(false);
    },
  );
});
