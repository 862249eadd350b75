import { act, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../testing/fakeApi';
import { createFakeDevice } from '../../testing/fakeDevice';
import {
  createSignedInFakes,
  fillField,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

async function renderSignIn() {
  const api = createFakeApi();
  const device = createFakeDevice(api);
  await renderApp(device);
  return { api, device };
}

async function submitEmail(email: string) {
  await fillField('Email address', email);
  await pressControl('Send me a code');
}

test('sends the code to the normalized address', async () => {
  await renderSignIn();
  await submitEmail(' Anna@Example.IS ');
  expect(await screen.findByText('anna@example.is')).toBeVisible();
});

test('shows a field error for an invalid address and sends nothing', async () => {
  const { api } = await renderSignIn();
  await submitEmail('anna');
  expect(await screen.findByText(/^Enter an email address/)).toBeVisible();
  expect(api.requests).toEqual([]);
});

test('retries with the typed address after a mail failure', async () => {
  const { api } = await renderSignIn();
  api.failNext('requestSignInCode', { status: 502, code: 'mail_failed' });
  await submitEmail('anna@example.is');
  await screen.findByText(/^We couldn't send the email/);
  await pressControl('Try again');
  expect(await screen.findByText('Check your email')).toBeVisible();
});

test('says that the device is offline and offers a retry', async () => {
  const { device } = await renderSignIn();
  await act(async () => device.setConnected(false));
  expect(await screen.findByText("You're offline")).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('retries after the server was unreachable', async () => {
  const { api } = await renderSignIn();
  api.setNetwork('unreachable');
  await submitEmail('anna@example.is');
  await screen.findByText("You're offline");
  api.setNetwork('online');
  await pressControl('Try again');
  expect(await screen.findByText('Check your email')).toBeVisible();
});

test('switches the language', async () => {
  await renderSignIn();
  await pressControl('Íslenska', 'radio');
  expect(await screen.findByText('Senda mér kóða')).toBeVisible();
});

test('prefills the address after the session has expired', async () => {
  const { api, user, device } = createSignedInFakes();
  api.expireSessions();
  await renderApp(device);
  await screen.findByText(/Your changes are kept/);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(user.email);
});

test.each([
  ['an invite', 'oskastund://invites/token', /open your invitation/],
  ['a shared gift', 'oskastund://share?text=Vase', /the gift you shared/],
])('says that %s is waiting', async (_, url, expectedText) => {
  const { device } = await renderSignIn();
  await act(async () => device.openLink(url));
  expect(await screen.findByText(expectedText)).toBeVisible();
});
