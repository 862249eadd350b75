import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Reports `state` to every listener that has subscribed and not unsubscribed. */
export async function changeAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach(listener => listener(state)));
}
