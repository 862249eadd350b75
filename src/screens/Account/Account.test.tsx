import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createSignedInFakes,
  fillField,
  getCurrentRouteName,
  openScreen,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

async function openAccount() {
  const { api, user, device } = createSignedInFakes({ displayName: 'Anna' });
  api.seedList(user);
  await renderApp(device);
  await openScreen('Account');
  return { api, device };
}

async function openAccountWithPendingEdit() {
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user, { items: [{ name: 'Teapot' }] });
  await renderApp(device);
  await openScreen('ListEditor', { listId: list.id });
  await screen.findByText('Teapot');
  await act(async () => device.setConnected(false));
  await pressControl('Most wanted: Teapot', 'switch');
  await screen.findByRole('switch', { checked: true });
  await openScreen('Account');
  return { api, device, list };
}

async function confirmDeletion() {
  await pressControl('Delete account');
  await pressControl("I understand this can't be undone", 'switch');
  await pressControl('Delete my account');
}

test('saves a new name', async () => {
  await openAccount();
  await pressControl('Name, Anna');
  await fillField('Your name', ' Anna Lilja ');
  await pressControl('Save');
  expect(
    await screen.findByRole('button', { name: 'Name, Anna Lilja' }),
  ).toBeVisible();
});

test('keeps the typed name when saving fails', async () => {
  const { device } = await openAccount();
  await pressControl('Name, Anna');
  await fillField('Your name', 'Anna Lilja');
  await act(async () => device.setConnected(false));
  await pressControl('Save');
  await screen.findByText(/This needs a connection/);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Anna Lilja');
});

test('changes the language of the app', async () => {
  await openAccount();
  await pressControl('Language, English');
  await pressControl('Íslenska', 'radio');
  expect(await screen.findByText('Tungumál')).toBeVisible();
});

test("opens the privacy page in the app's language", async () => {
  const { device } = await openAccount();
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await pressControl('Privacy');
  expect(Linking.openURL).toHaveBeenCalledWith(
    `${device.services.apiUrl}/privacy?lang=en`,
  );
});

test('passes the export to the system share sheet', async () => {
  const { device } = await openAccount();
  await pressControl('Export my data');
  await waitFor(() =>
    expect(device.services.sharing.shareFile).toHaveBeenCalledWith({
      uri: expect.stringMatching(/\.json$/),
      mimeType: 'application/json',
    }),
  );
});

test('says that the export needs a connection', async () => {
  const { device } = await openAccount();
  await act(async () => device.setConnected(false));
  await pressControl('Export my data');
  expect(await screen.findByText(/This needs a connection/)).toBeVisible();
});

test('signs out without a prompt when no edit is pending', async () => {
  await openAccount();
  await pressControl('Sign out');
  await waitFor(() => expect(getCurrentRouteName()).toBe('SignIn'));
});

test('signs out with a pending edit after a prompt', async () => {
  await openAccountWithPendingEdit();
  await pressControl('Sign out');
  await screen.findByText("1 change hasn't synced");
  await pressControl('Sign out anyway');
  await waitFor(() => expect(getCurrentRouteName()).toBe('SignIn'));
});

test('sends the pending edit when the user stays signed in', async () => {
  const { api, device, list } = await openAccountWithPendingEdit();
  await pressControl('Sign out');
  await pressControl('Stay signed in');
  await waitFor(() => expect(screen.queryByText('Stay signed in')).toBeNull());
  await act(async () => device.setConnected(true));
  await waitFor(() =>
    expect(api.getList(list.id)?.items[0].favourite).toBe(true),
  );
});

test('disables deletion until the warning is acknowledged', async () => {
  await openAccount();
  await pressControl('Delete account');
  expect(
    await screen.findByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
});

test('deletes the account with its lists', async () => {
  const { api } = await openAccount();
  await confirmDeletion();
  await screen.findByText('Your account has been deleted');
  expect(api.getLists()).toEqual([]);
});

test('stays signed in when the deletion fails', async () => {
  const { api } = await openAccount();
  api.failNext('deleteAccount', { status: 503, code: 'unavailable' });
  await confirmDeletion();
  await screen.findByText(/unavailable right now/);
  expect(getCurrentRouteName()).toBe('Account');
});
