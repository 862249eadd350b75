import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore, Provider } from 'jotai';
import { Modal } from 'react-native';
import { pendingConfirmationAtom } from '../libs/hooks/useConfirmation';
import '../libs/i18n';
import ConfirmationDialog from './ConfirmationDialog';

jest.useFakeTimers();

function renderDialog() {
  const resolve = jest.fn();
  const store = createStore();
  store.set(pendingConfirmationAtom, {
    title: 'Delete the list?',
    message: 'This is permanent.',
    confirmLabel: 'Delete',
    resolve,
  });
  render(
    <Provider store={store}>
      <ConfirmationDialog />
    </Provider>,
  );
  return resolve;
}

function requestClose() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

/** The sheet slides out, and then waits for the system to dismiss its window. */
function finishClosing() {
  act(() => jest.advanceTimersByTime(1000));
  act(() => jest.advanceTimersByTime(1000));
}

test('resolves to false when it is closed without an answer', () => {
  const resolve = renderDialog();
  requestClose();
  finishClosing();
  expect(resolve.mock.calls).toEqual([[false]]);
});

test('keeps a confirmation when it is closed again while it slides out', () => {
  const resolve = renderDialog();
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  requestClose();
  finishClosing();
  expect(resolve.mock.calls).toEqual([[true]]);
});
