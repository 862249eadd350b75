import { act, render, screen, waitFor } from '@testing-library/react-native';
import App from './App';
import { navigationRef } from './RootNavigator';
import { createFakeApi } from './testing/fakeApi';
import { createFakeDevice } from './testing/fakeDevice';
import {
  createSignedInFakes,
  fillField,
  getCurrentRouteName,
  openScreen,
  pressControl,
  renderApp,
} from './testing/renderApp';

const SHARE_LINK = 'oskastund://share?text=https%3A%2F%2Fshop.example%2Fp%2F1';

const getRouteNames = () =>
  navigationRef.getRootState()?.routes.map(route => route.name);

afterEach(() => jest.restoreAllMocks());

test('hides the splash screen only after the session is restored', async () => {
  const { device } = createSignedInFakes();
  render(<App services={device.services} />);
  expect(device.services.hideSplashScreen).not.toHaveBeenCalled();
  await screen.findByText('Create your first list');
  expect(device.services.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('uses the device language while signed out', async () => {
  await renderApp(
    createFakeDevice(createFakeApi(), { preferredLanguages: ['de', 'pl'] }),
  );
  expect(screen.getByText('Wyślij mi kod')).toBeVisible();
});

test('prefers the account language to the device language', async () => {
  await renderApp(createSignedInFakes({ locale: 'is' }).device);
  expect(screen.getByText('Listarnir mínir')).toBeVisible();
});

test('opens one list picker for a share that launched the app', async () => {
  const { device } = createSignedInFakes();
  device.openLink(SHARE_LINK);
  await renderApp(device);
  await waitFor(() =>
    expect(getRouteNames()).toEqual(['MyLists', 'ShareTarget']),
  );
});

test('opens one list picker for a share while the app is running', async () => {
  const { device } = createSignedInFakes();
  await renderApp(device);
  await act(async () => device.openLink(SHARE_LINK));
  await waitFor(() =>
    expect(getRouteNames()).toEqual(['MyLists', 'ShareTarget']),
  );
});

test('closes an open sheet when a share arrives', async () => {
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user);
  await renderApp(device);
  await openScreen('ListEditor', { listId: list.id });
  await pressControl('No spoilers');
  await act(async () => device.openLink(SHARE_LINK));
  await waitFor(() =>
    expect(
      screen.queryByText('Got it', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
});

test.each([
  [SHARE_LINK, 'ShareTarget'],
  ['oskastund://invites/abc123', 'AcceptInvite'],
])('opens %s after sign-in', async (link, expectedRouteName) => {
  const api = createFakeApi();
  const device = createFakeDevice(api);
  device.openLink(link);
  await renderApp(device);
  await fillField('Email address', 'anna@example.is');
  await pressControl('Send me a code');
  await screen.findByLabelText('Code');
  await fillField('Code', api.getSignInCode('anna@example.is')!);
  await waitFor(() =>
    expect(getRouteNames()).toEqual(['MyLists', expectedRouteName]),
  );
});

test('offers a way back after a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user, {
    items: [{ imageKey: 'illustration-tent' }],
  });
  device.services.CachedImage = () => {
    throw new Error('Render failed');
  };
  await renderApp(device);
  await openScreen('ListEditor', { listId: list.id });
  await pressControl('Back to the start');
  await waitFor(() => expect(getCurrentRouteName()).toBe('MyLists'));
});
