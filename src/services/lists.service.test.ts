import { createId } from '../libs/utils/id.utils';
import { advanceTime, Scenario } from '../testing/startApp';

jest.useFakeTimers();

const NEW_LIST = {
  title: 'Jól',
  occasion: 'christmas',
  theme: 'festive',
  guestLocale: 'is',
} as const;

let scenario: Scenario;

beforeEach(async () => {
  scenario = await Scenario.start({ items: [{ name: 'Teapot' }] });
});

test('a list action rejects with offline without the network', async () => {
  await scenario.setConnected(false);
  await expect(
    scenario.account.lists.createList(NEW_LIST),
  ).rejects.toMatchObject({ code: 'offline' });
});

test('a created list is in the cache after a restart', async () => {
  const list = await scenario.account.lists.createList(NEW_LIST);
  await scenario.setConnected(false);

  await scenario.restart();

  expect(scenario.app.getList(list.id).title).toBe('Jól');
});

test('a retry after a lost response gives one list, with the later values', async () => {
  const list = { ...NEW_LIST, id: createId() };
  scenario.api.loseNextResponse('createList');
  await expect(scenario.account.lists.createList(list)).rejects.toThrow();

  await scenario.account.lists.createList({ ...list, title: 'Jólin' });

  const titles = scenario.api.getLists().map(({ title }) => title);
  expect(titles).toEqual(['Wish list', 'Jólin']);
});

test('a slow refresh does not remove a list that was created meanwhile', async () => {
  const releaseResponse = scenario.api.delayNextResponse('getLists');
  scenario.account.sync.refresh();
  await advanceTime();

  const creation = scenario.account.lists.createList(NEW_LIST);
  await advanceTime();
  releaseResponse();
  await advanceTime();

  expect(scenario.app.getList((await creation).id)).toBeDefined();
});

test('updateList keeps the pending edits in the view', async () => {
  await scenario.account.items.deleteItem(scenario.items[0]);

  const list = await scenario.account.lists.updateList(scenario.list.id, {
    title: 'New',
  });

  expect(list).toMatchObject({ title: 'New', items: [] });
});

test('duplicateList includes an edit that was still queued', async () => {
  scenario.api.failNext('updateItem', { status: 503, code: 'unavailable' });
  await scenario.account.items.toggleFavourite(scenario.items[0]);
  await advanceTime();

  const copy = await scenario.account.lists.duplicateList(scenario.list.id);

  expect(copy.items).toMatchObject([{ name: 'Teapot', favourite: true }]);
});

test('duplicateList leaves out an item whose deletion could still be undone', async () => {
  await scenario.account.items.deleteItem(scenario.items[0]);

  const copy = await scenario.account.lists.duplicateList(scenario.list.id);

  expect(copy.items).toEqual([]);
});

test("deleteList discards the list's files and edits without a report", async () => {
  await scenario.account.items.deleteItem(scenario.items[0]);

  await scenario.account.lists.deleteList(scenario.list.id);
  await advanceTime(60_000);

  expect(scenario.app.getState().rejectedEdits).toEqual([]);
  expect(scenario.device.disk.files.size).toBe(0);
});

test('deleteList succeeds when it is repeated after a lost response', async () => {
  const { lists } = scenario.account;
  scenario.api.loseNextResponse('deleteList');
  await expect(lists.deleteList(scenario.list.id)).rejects.toThrow();

  await lists.deleteList(scenario.list.id);

  expect(scenario.app.getList(scenario.list.id)).toBeUndefined();
});

test('acceptInvite adds the list, and leaveList removes it', async () => {
  const { api, user, account, app } = scenario;
  const { id } = api.seedList(api.seedUser());

  await account.lists.acceptInvite(api.seedInvite(id, user.email).token);
  expect(app.getList(id).role).toBe('comanager');

  await account.lists.leaveList(id);
  await account.sync.refresh();
  expect(app.getList(id)).toBeUndefined();
});
