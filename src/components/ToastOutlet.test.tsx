import { act, render, screen } from '@testing-library/react-native';
import { createStore, Provider } from 'jotai';
import { toastAtom } from '../libs/hooks/useToast';
import ToastOutlet from './ToastOutlet';
import ToastTimer from './ToastTimer';

function renderTwoOutlets() {
  const store = createStore();
  render(
    <Provider store={store}>
      <ToastOutlet />
      <ToastOutlet />
      <ToastTimer />
    </Provider>,
  );
  return (message: string) =>
    act(() => store.set(toastAtom, { message, durationMs: 1000 }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('draws a toast once when a screen and a sheet both have an outlet', () => {
  const showToast = renderTwoOutlets();
  showToast('Saved');
  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('removes a toast after its duration', () => {
  const showToast = renderTwoOutlets();
  showToast('Saved');
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

test('gives a replacing toast its own duration', () => {
  const showToast = renderTwoOutlets();
  showToast('Saved');
  act(() => jest.advanceTimersByTime(900));
  showToast('Copied');
  act(() => jest.advanceTimersByTime(900));
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});
