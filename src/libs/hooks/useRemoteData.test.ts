import { useCallback } from 'react';
import { createFakeApi } from '../../testing/fakeApi';
import { createFakeDevice } from '../../testing/fakeDevice';
import { actUntilIdle, renderDataHook } from '../../testing/renderDataHook';
import type { PriceBand } from '../../types/generated';
import { useApi } from './useApi';
import { useRemoteData } from './useRemoteData';

jest.useFakeTimers();

function useIdeas(price: PriceBand) {
  const api = useApi();
  return useRemoteData(
    useCallback(() => api.getIdeas({ price }), [api, price]),
  );
}

function setUp() {
  const api = createFakeApi();
  api.seedIdeas([
    { name: 'Candle', priceIsk: 1990 },
    { name: 'Tent', priceIsk: 59_990 },
  ]);
  const device = createFakeDevice(api, { user: api.seedUser() });
  const render = () => renderDataHook(device, useIdeas, '0-5000' as PriceBand);
  return { api, device, render };
}

test('ignores the late response to an earlier request', async () => {
  const { api, render } = setUp();
  const releaseResponse = api.delayNextResponse('getIdeas');
  const { result, rerender } = await render();
  rerender('25001-');
  await actUntilIdle();

  await actUntilIdle(releaseResponse);

  expect(result.current.data).toMatchObject([{ name: 'Tent' }]);
});

test('keeps the data when a reload fails', async () => {
  const { api, render } = setUp();
  const { result } = await render();
  api.failNext('getIdeas', { status: 500, code: 'internal' });

  await actUntilIdle(result.current.reload);

  expect(result.current).toMatchObject({
    data: [{ name: 'Candle' }],
    error: { code: 'internal' },
    isLoading: false,
  });
});

test('loads again when the connection returns', async () => {
  const { device, render } = setUp();
  device.setConnected(false);
  const { result } = await render();
  expect(result.current.error?.code).toBe('offline');

  await actUntilIdle(() => device.setConnected(true));

  expect(result.current.data).toHaveLength(1);
});
