import { FAKE_API_URL } from '../testing/fakeApi';
import { advanceTime, Scenario } from '../testing/startApp';

jest.useFakeTimers();

const PHOTO_URI = 'file:///temporary/photo.jpg';

async function addItemWithOfflinePhoto() {
  const scenario = await Scenario.start();
  await scenario.setConnected(false);
  const { images, items } = scenario.account;
  const imageKey = await images.addPhoto(PHOTO_URI, jest.fn());
  await items.addItem(scenario.list.id, {
    name: 'Vase',
    quantity: 1,
    source: 'photo',
    imageKey,
  });
  await advanceTime();
  return scenario;
}

test('prefetches the thumbnail of every list once', async () => {
  const scenario = await Scenario.start({ items: [{ imageKey: 'first' }, {}] });
  scenario.api.seedList(scenario.user, { items: [{ imageKey: 'second' }] });

  await scenario.account.sync.refresh();

  const { prefetchImages } = scenario.device.services.photos;
  expect(jest.mocked(prefetchImages).mock.calls.flat(2)).toEqual([
    `${FAKE_API_URL}/media/first?variant=thumbnail`,
    `${FAKE_API_URL}/media/second?variant=thumbnail`,
  ]);
});

test("passes the device's upload part to FormData unchanged", async () => {
  const scenario = await Scenario.start();
  const append = jest.spyOn(FormData.prototype, 'append');

  await scenario.account.images.addPhoto(PHOTO_URI, jest.fn());

  expect(append).toHaveBeenCalledWith(
    'file',
    expect.objectContaining({ uri: PHOTO_URI }),
  );
  append.mockRestore();
});

test('keeps the photo when the connection drops during the upload', async () => {
  const scenario = await Scenario.start();
  scenario.api.loseNextResponse('uploadImage');

  await scenario.account.images.addPhoto(PHOTO_URI, jest.fn());

  expect(scenario.findFileNames('photo')).toHaveLength(1);
});

test('shows a photo taken offline from its file after a restart', async () => {
  const scenario = await addItemWithOfflinePhoto();

  await scenario.restart();

  const [fileName] = scenario.findFileNames('photo');
  expect(scenario.account.images.getImageUri(scenario.items[0].imageKey!)).toBe(
    scenario.device.services.files.getFileUri(fileName),
  );
});

test('uploads a photo taken offline after a restart and a reconnection', async () => {
  const scenario = await addItemWithOfflinePhoto();

  await scenario.restart();
  await scenario.setConnected(true);

  expect(scenario.serverItems[0].imageKey).toEqual(expect.any(String));
  expect(scenario.items[0].imageKey).toBe(scenario.serverItems[0].imageKey);
});

test('uploads once when the item request is retried', async () => {
  const scenario = await addItemWithOfflinePhoto();
  scenario.api.failNext('createItem', { status: 503, code: 'unavailable' });

  await scenario.setConnected(true);
  await advanceTime(30_000);

  expect(scenario.countRequests('createItem')).toBe(2);
  expect(scenario.countRequests('uploadImage')).toBe(1);
});

test('removes an uploaded photo at the next start', async () => {
  const scenario = await addItemWithOfflinePhoto();
  await scenario.setConnected(true);

  await scenario.restart();

  expect(scenario.findFileNames('photo')).toEqual([]);
});

test.each<[string, (scenario: Scenario) => unknown]>([
  [
    'the server refuses it',
    ({ api }) =>
      api.failNext('uploadImage', { status: 400, code: 'invalid_image' }),
  ],
  [
    'its file is gone',
    scenario =>
      scenario.device.disk.files.delete(scenario.findFileNames('photo')[0]),
  ],
])('saves the item and reports the photo when %s', async (_, breakPhoto) => {
  const scenario = await addItemWithOfflinePhoto();
  breakPhoto(scenario);

  await scenario.setConnected(true);

  expect(scenario.items).toMatchObject([{ name: 'Vase', imageKey: null }]);
  expect(scenario.app.getState()).toMatchObject({
    pendingEditCount: 0,
    rejectedEdits: [{ itemName: 'Vase', code: 'photo_failed' }],
  });
});

test('backs off when a proxy refuses every upload but no other request', async () => {
  const scenario = await addItemWithOfflinePhoto();
  for (let index = 0; index < 100; index++) {
    scenario.api.failNext('uploadImage', { status: 413 });
  }
  await scenario.setConnected(true);
  await advanceTime(60_000);
  const earlierCount = scenario.countRequests('uploadImage');

  await advanceTime(60_000);

  expect(scenario.countRequests('uploadImage') - earlierCount).toBe(2);
});
