import fc from 'fast-check';
import { createId } from '../libs/utils/id.utils';
import { advanceTime, Scenario } from '../testing/startApp';
import {
  createItem,
  deleteItem,
  moveItem,
  updateItem,
} from '../types/generated';
import type { ListItem } from '../types/list';
import { toListItem } from './sync/listView';

jest.useFakeTimers();

const ITEM_OPERATIONS = [
  'createItem',
  'updateItem',
  'moveItem',
  'deleteItem',
] as const;

/** What the app has told the user is saved. */
interface History {
  createdIds: string[];
  /** Deleted by either member, and not undone. */
  deletedIds: Set<string>;
  updates: { item: ListItem; note: string; quantity: number }[];
}

interface Context {
  scenario: Scenario;
  history: History;
  /** Unique within a run. */
  label: string;
  /** Selects an item, a position or an amount. */
  first: number;
  second: number;
}

function pick<T>(values: readonly T[], index: number): T {
  return values[index % values.length];
}

/** Runs `edit` on one of the items that the app shows. */
function editItem(edit: (item: ListItem, context: Context) => Promise<void>) {
  return async (context: Context) => {
    const item = pick(context.scenario.items, context.first);
    if (item) {
      await edit(item, context);
    }
  };
}

/** Runs `edit` as a second member, on one of the server's items. */
function editAsMember(
  edit: (
    options: ReturnType<Scenario['createOtherClient']> & {
      path: { listId: string; itemId: string };
    },
    context: Context,
  ) => Promise<unknown>,
) {
  return async (context: Context) => {
    const { scenario, first } = context;
    const item = pick(scenario.serverItems, first);
    const member = scenario.api.seedUser();
    scenario.api.seedMember(scenario.list.id, member);
    if (item) {
      const path = { listId: scenario.list.id, itemId: item.id };
      await edit({ ...scenario.createOtherClient(member), path }, context);
    }
  };
}

const STEPS: Record<string, (context: Context) => unknown> = {
  async add({ scenario, history, label, first }) {
    const { items, images } = scenario.account;
    const imageKey =
      first % 3 === 0
        ? await images.addPhoto('file:///a.jpg', jest.fn())
        : null;
    const draft = { name: label, quantity: 3, imageKey };
    history.createdIds.push(
      await items.addItem(scenario.list.id, { ...draft, source: 'manual' }),
    );
  },
  update: editItem(async (item, { scenario, history, label, second }) => {
    const values = { note: label, quantity: 1 + (second % 5) };
    await scenario.account.items.updateItem(item, values);
    history.updates.push({ item, ...values });
  }),
  move: editItem((item, { scenario, second }) =>
    scenario.account.items.moveItem(item, second % scenario.items.length),
  ),
  delete: editItem(async (item, { scenario, history }) => {
    await scenario.account.items.deleteItem(item);
    history.deletedIds.add(item.id);
  }),
  deleteAndUndo: editItem(async (item, { scenario }) => {
    const deletion = await scenario.account.items.deleteItem(item);
    await advanceTime(3000);
    await deletion.undo();
  }),
  memberAdd: editAsMember(async (options, { history, label }) => {
    const body = { id: createId(), name: label, quantity: 2 };
    await createItem({ ...options, body: { ...body, source: 'manual' } });
    history.createdIds.push(body.id);
  }),
  memberUpdate: editAsMember((options, { label }) =>
    updateItem({ ...options, body: { shop: label } }),
  ),
  memberMove: editAsMember(options =>
    moveItem({ ...options, body: { afterItemId: null } }),
  ),
  memberDelete: editAsMember(async (options, { history }) => {
    await deleteItem(options);
    history.deletedIds.add(options.path.itemId);
  }),
  reserve: editAsMember(async ({ path }, { scenario }) =>
    scenario.api.reserve(path.itemId, 2),
  ),
  disconnect: ({ scenario }) => scenario.device.setConnected(false),
  reconnect: ({ scenario }) => scenario.device.setConnected(true),
  enterPortal: ({ scenario }) => scenario.api.setNetwork('captivePortal'),
  loseResponse: ({ scenario, first }) =>
    scenario.api.loseNextResponse(pick(ITEM_OPERATIONS, first)),
  failRequest: ({ scenario, first }) =>
    scenario.api.failNext(pick(ITEM_OPERATIONS, first), {
      status: 503,
      code: 'unavailable',
    }),
  delayResponse({ scenario, first }) {
    const operation = pick(
      [...ITEM_OPERATIONS, 'getList', 'getLists'] as const,
      first,
    );
    setTimeout(scenario.api.delayNextResponse(operation), 2000);
  },
  fillDisk({ scenario, first }) {
    scenario.device.disk.isFull = first % 3 === 0;
  },
  refresh({ scenario }) {
    scenario.account.sync.refresh();
  },
  restart: ({ scenario }) => scenario.restart(),
  wait: ({ first }) => advanceTime(first * 100),
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(STEPS), 'add', 'update', 'wait'),
    first: fc.nat(100),
    second: fc.nat(100),
  }),
  { minLength: 10, maxLength: 60, size: 'max' },
);

type Steps = typeof stepsArbitrary extends fc.Arbitrary<infer T> ? T : never;

/** Runs `steps`, then removes every fault and lets the app catch up. */
async function runSteps(steps: Steps) {
  const scenario = await Scenario.start({
    items: Array(3).fill({ quantity: 4 }),
  });
  const history: History = {
    createdIds: scenario.items.map(item => item.id),
    deletedIds: new Set(),
    updates: [],
  };
  const reportedNames = new Set<string | null>();
  for (const [index, { name, ...numbers }] of steps.entries()) {
    const context = { scenario, history, label: `step ${index}`, ...numbers };
    // A step that the app refuses, as with a full disk, is not in the history.
    await Promise.resolve(STEPS[name](context)).catch(error =>
      expect(error.code).toBe('storage_failed'),
    );
    await advanceTime();
    collectReports();
  }
  scenario.api.clearFaults();
  scenario.device.disk.isFull = false;
  await scenario.setConnected(true);
  await advanceTime(60_000);
  await scenario.account.sync.refresh();
  collectReports();
  return { scenario, history, reportedNames };

  function collectReports() {
    const { rejectedEdits } = scenario.app.getState();
    rejectedEdits.forEach(({ itemName }) => reportedNames.add(itemName));
  }
}

test('any sequence of edits and faults converges and loses nothing', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const { scenario, history, reportedNames } = await runSteps(steps);
      const serverItems = scenario.api.getList(scenario.list.id)!.items;

      // The app and the server are equal.
      expect(scenario.app.getState().pendingEditCount).toBe(0);
      expect(scenario.items).toEqual(serverItems.map(toListItem));

      // Every item exists once, and no deleted item is restored.
      expect(serverItems.map(item => item.id).sort()).toEqual(
        history.createdIds.filter(id => !history.deletedIds.has(id)).sort(),
      );

      // Every update was accepted or reported.
      const acceptedBodies = scenario.api.requests
        .filter(request => request.responseStatus === 200)
        .map(request => request.body);
      for (const { item, note, quantity } of history.updates) {
        if (!reportedNames.has(item.name)) {
          expect(acceptedBodies).toContainEqual(
            quantity === item.quantity ? { note } : { note, quantity },
          );
        }
      }

      // The last update wins.
      for (const { id, note } of serverItems) {
        const updates = history.updates.filter(({ item }) => item.id === id);
        expect(note).toBe(updates.at(-1)?.note ?? null);
      }
      scenario.app.stop();
    }),
    { seed: 20270110, numRuns: 40 },
  );
});
