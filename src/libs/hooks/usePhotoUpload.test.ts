import { createFakeApi } from '../../testing/fakeApi';
import { createFakeDevice } from '../../testing/fakeDevice';
import { actUntilIdle, renderDataHook } from '../../testing/renderDataHook';
import { usePhotoUpload } from './usePhotoUpload';

jest.useFakeTimers();

const PHOTO_URI = 'file:///temporary/photo.jpg';

async function setUp() {
  const api = createFakeApi();
  const device = createFakeDevice(api, { user: api.seedUser() });
  const onImageKey = jest.fn();
  const { result } = await renderDataHook(device, () =>
    usePhotoUpload(onImageKey),
  );
  return { api, device, onImageKey, result };
}

test('is uploading until the server returns the key', async () => {
  const { api, onImageKey, result } = await setUp();
  const releaseResponse = api.delayNextResponse('uploadImage');
  await actUntilIdle(() => result.current.upload(PHOTO_URI));
  expect(result.current.isUploading).toBe(true);

  await actUntilIdle(releaseResponse);

  expect(result.current.isUploading).toBe(false);
  expect(onImageKey).toHaveBeenCalledTimes(1);
});

test('retries after a failure', async () => {
  const { api, onImageKey, result } = await setUp();
  api.failNext('uploadImage', { status: 500, code: 'internal' });
  await actUntilIdle(() => result.current.upload(PHOTO_URI));
  expect(result.current.error?.code).toBe('internal');

  await actUntilIdle(result.current.retry);

  expect(result.current.error).toBeNull();
  expect(onImageKey).toHaveBeenCalledTimes(1);
});

test('reports an unreadable photo as photo_failed', async () => {
  const { device, result } = await setUp();
  jest.mocked(device.services.photos.resizePhoto).mockRejectedValue('corrupt');

  await actUntilIdle(() => result.current.upload(PHOTO_URI));

  expect(result.current.error?.code).toBe('photo_failed');
});

test('delivers no key after cancel', async () => {
  const { api, onImageKey, result } = await setUp();
  const releaseResponse = api.delayNextResponse('uploadImage');
  await actUntilIdle(() => result.current.upload(PHOTO_URI));

  await actUntilIdle(result.current.cancel);
  await actUntilIdle(releaseResponse);

  expect(onImageKey).not.toHaveBeenCalled();
});
