import { StackActions } from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../App';
import { navigationRef } from '../RootNavigator';
import type { RootStackParamList } from '../types/navigation';
import { createFakeApi } from './fakeApi';
import { createFakeDevice } from './fakeDevice';

type FakeApi = ReturnType<typeof createFakeApi>;
type FakeDevice = ReturnType<typeof createFakeDevice>;

interface SignedInFakes {
  api: FakeApi;
  user: ReturnType<FakeApi['seedUser']>;
  device: FakeDevice;
}

/** An in-memory API with one user, and a device on which that user is signed in. */
export function createSignedInFakes(
  userFields?: Parameters<FakeApi['seedUser']>[0],
): SignedInFakes {
  const api = createFakeApi();
  const user = api.seedUser({ locale: 'en', ...userFields });
  return { api, user, device: createFakeDevice(api, { user }) };
}

/** Renders the app and resolves when its first screen has finished loading. */
export async function renderApp(device: FakeDevice): Promise<void> {
  render(<App services={device.services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await waitFor(() =>
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen(),
  );
}

/** Pushes a screen onto the stack of the rendered app. */
export async function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  await act(async () =>
    navigationRef.dispatch(StackActions.push(name, params)),
  );
}

export function getCurrentRouteName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}

/** Waits for the control and presses it. The last match is the one in an open sheet. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' = 'button',
): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  // The handler is not awaited: it may be waiting for a confirmation.
  await act(async () => {
    fireEvent.press(controls[controls.length - 1]);
  });
}

/** Waits for the text field and replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(fields[fields.length - 1], text));
}
