import { act, renderHook } from '@testing-library/react-native';
import { AppError } from '../../services/error.service';
import { useAction } from './useAction';

test('a double tap runs the action once', async () => {
  const perform = jest.fn(async () => 'saved');
  const { result } = renderHook(() => useAction(perform));

  const results = await act(() =>
    Promise.all([result.current.run(), result.current.run()]),
  );

  expect(perform).toHaveBeenCalledTimes(1);
  expect(results).toEqual(Array(2).fill({ ok: true, value: 'saved' }));
});

test('keeps the error of a failed run until the next run', async () => {
  const error = new AppError('offline', 'no network');
  const perform = jest.fn(async () => {}).mockRejectedValueOnce(error);
  const { result } = renderHook(() => useAction(perform));

  await act(() => result.current.run());
  expect(result.current).toMatchObject({ error, isRunning: false });

  await act(() => result.current.run());
  expect(result.current.error).toBeNull();
});
