import { advanceTime, Scenario } from '../../testing/startApp';

jest.useFakeTimers();

let scenario: Scenario;

/** Starts offline with two queued edits. */
beforeEach(async () => {
  scenario = await Scenario.start({
    items: [{ name: 'Teapot' }, { name: 'Blanket' }],
  });
  await scenario.setConnected(false);
  await scenario.account.items.updateItem(scenario.items[0], { quantity: 2 });
  await scenario.account.items.updateItem(scenario.items[1], { quantity: 3 });
});

const getQuantities = (items: { quantity: number }[]) =>
  items.map(item => item.quantity);

/** Records the files as a crash would leave them: inside every write, and before every removal. */
function recordCrashStates() {
  const { disk, services } = scenario.device;
  const { writeText, removeFile } = services.files;
  const crashStates: Map<string, string>[] = [];
  jest.spyOn(services.files, 'writeText').mockImplementation((name, text) => {
    crashStates.push(new Map(disk.files).set(name, text.slice(0, -10)));
    return writeText(name, text);
  });
  jest.spyOn(services.files, 'removeFile').mockImplementation(name => {
    crashStates.push(new Map(disk.files));
    return removeFile(name);
  });
  return crashStates;
}

test('a crash at any point of sending leaves both edits visible offline', async () => {
  const recordedStates = recordCrashStates();
  await scenario.setConnected(true);
  await scenario.setConnected(false);
  const crashStates = [...recordedStates];
  expect(crashStates.length).toBeGreaterThan(5);

  for (const files of crashStates) {
    scenario.device.disk.files = files;
    await scenario.restart();
    expect(getQuantities(scenario.items)).toEqual([2, 3]);
  }
});

test.each([
  ['truncated', '{"version":1,"data":{"li'],
  ['empty', ''],
  ['of the wrong shape', '{"version":1,"data":{"list":{}}}'],
  ['of an unknown version', '{"version":99,"data":null}'],
])('a cache that is %s is refetched and keeps the queue', async (_, text) => {
  scenario.device.disk.files.set(scenario.findFileNames('list')[0], text);

  await scenario.restart();
  await scenario.setConnected(true);

  expect(getQuantities(scenario.serverItems)).toEqual([2, 3]);
  expect(getQuantities(scenario.items)).toEqual([2, 3]);
});

test('a corrupt edit is reported once, and the other edit is sent', async () => {
  scenario.device.disk.files.set(scenario.findFileNames('edit')[0], '{"ver');

  await scenario.restart();
  await scenario.restart();
  await scenario.setConnected(true);

  expect(scenario.app.getState().rejectedEdits).toMatchObject([
    { itemName: null, code: 'storage_failed' },
  ]);
  expect(getQuantities(scenario.serverItems)).toEqual([1, 3]);
});

test('the queue drains with a full disk', async () => {
  scenario.device.disk.isFull = true;

  await scenario.setConnected(true);

  expect(getQuantities(scenario.items)).toEqual([2, 3]);
  expect(scenario.app.getState().pendingEditCount).toBe(0);
});

test('an edit queued after a restart goes behind the earlier ones', async () => {
  await scenario.restart();
  await scenario.account.items.updateItem(scenario.items[0], { quantity: 9 });

  await scenario.restart();

  expect(getQuantities(scenario.items)).toEqual([9, 3]);
});

test('only one file per list remains after the queue is sent', async () => {
  await scenario.setConnected(true);
  await advanceTime();
  expect(scenario.device.disk.files.size).toBe(1);
});

test('an edit whose file fails to read once is sent after the next start', async () => {
  const { files } = scenario.device.services;
  const { readText } = files;
  const [editFileName] = scenario.findFileNames('edit');
  files.readText = name =>
    name === editFileName ? Promise.reject(new Error('EIO')) : readText(name);
  await scenario.restart();
  files.readText = readText;

  await scenario.restart();
  await scenario.setConnected(true);

  expect(getQuantities(scenario.serverItems)).toEqual([2, 3]);
});

test('a cache file that fails to read is refetched', async () => {
  const { files } = scenario.device.services;
  const { readText } = files;
  files.readText = name =>
    name.includes('.list.') ? Promise.reject(new Error('EIO')) : readText(name);

  await scenario.restart();
  await scenario.setConnected(true);

  expect(getQuantities(scenario.items)).toEqual([2, 3]);
});
