import { AppState } from 'react-native';
import { createFakeApi } from '../../testing/fakeApi';
import { createFakeDevice } from '../../testing/fakeDevice';
import { actUntilIdle, renderDataHook } from '../../testing/renderDataHook';
import { useLists } from './useLists';

jest.useFakeTimers();

function setUp() {
  const api = createFakeApi();
  const user = api.seedUser();
  return { api, user, device: createFakeDevice(api, { user }) };
}

test('is loading until the first response', async () => {
  const { api, device } = setUp();
  const releaseResponse = api.delayNextResponse('getLists');
  const { result } = await renderDataHook(device, useLists);
  expect(result.current.isLoading).toBe(true);

  await actUntilIdle(releaseResponse);

  expect(result.current).toEqual({ lists: [], isLoading: false, error: null });
});

test('has an error when offline with nothing cached', async () => {
  const { device } = setUp();
  device.setConnected(false);

  const { result } = await renderDataHook(device, useLists);

  expect(result.current).toMatchObject({
    isLoading: false,
    error: { code: 'offline' },
  });
});

test('has no error when offline with a cache', async () => {
  const { api, user, device } = setUp();
  api.seedList(user, { title: 'Jól' });
  (await renderDataHook(device, useLists)).unmount();
  device.setConnected(false);

  const { result } = await renderDataHook(device, useLists);

  expect(result.current).toMatchObject({
    lists: [{ title: 'Jól' }],
    error: null,
  });
});

test('refreshes on return to the app', async () => {
  const { api, user, device } = setUp();
  const { result } = await renderDataHook(device, useLists);
  api.seedList(user);

  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  await actUntilIdle(() => onChange('active'));

  expect(result.current.lists).toHaveLength(1);
});
