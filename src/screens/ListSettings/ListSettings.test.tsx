import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createSignedInFakes,
  fillField,
  getCurrentRouteName,
  openScreen,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import type { GiftList } from '../../types/generated';

async function renderCreateForm() {
  const fakes = createSignedInFakes();
  await renderApp(fakes.device);
  await openScreen('ListSettings');
  return fakes;
}

async function renderEditForm(fields: Partial<GiftList> = {}) {
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user, { title: 'Jólin', ...fields });
  await renderApp(device);
  await openScreen('ListSettings', { listId: list.id });
  return { api, device, list };
}

const waitForRoute = (name: string) =>
  waitFor(() => expect(getCurrentRouteName()).toBe(name));

async function saveForm() {
  await pressControl('Save');
  await waitForRoute('MyLists');
}

describe('create mode', () => {
  test('creates the list and opens its editor', async () => {
    const { api, device } = await renderCreateForm();
    await fillField('Title', 'Anna & Jón');
    await pressControl('Wedding', 'radio');
    await pressControl('Date, Not set');
    act(() => device.pickDate('2027-07-17'));
    await fillField('Greeting to guests', 'Welcome!');
    await pressControl('Create list');
    await waitForRoute('ListEditor');
    expect(api.getLists()).toMatchObject([
      {
        title: 'Anna & Jón',
        occasion: 'wedding',
        eventDate: '2027-07-17',
        greeting: 'Welcome!',
        guestLocale: 'en',
      },
    ]);
  });

  test('requires a title', async () => {
    await renderCreateForm();
    await pressControl('Create list');
    expect(await screen.findByText('Fill in this field.')).toBeVisible();
  });

  test("suggests the occasion's theme", async () => {
    await renderCreateForm();
    await pressControl('Christmas', 'radio');
    expect(screen.getByRole('radio', { name: 'Festive' })).toBeChecked();
  });

  test('keeps a chosen theme when the occasion changes', async () => {
    await renderCreateForm();
    await pressControl('Elegant', 'radio');
    await pressControl('Christmas', 'radio');
    expect(screen.getByRole('radio', { name: 'Elegant' })).toBeChecked();
  });

  test('keeps the input and says why when offline', async () => {
    const { device } = await renderCreateForm();
    await fillField('Title', 'Jólin');
    await act(async () => device.setConnected(false));
    await pressControl('Create list');
    expect(await screen.findByText(/This needs a connection/)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Jólin');
  });

  test('creates one list when a lost response is retried', async () => {
    const { api } = await renderCreateForm();
    await fillField('Title', 'Jólin');
    api.loseNextResponse('createList');
    await pressControl('Create list');
    await screen.findByText(/This needs a connection/);
    await pressControl('Create list');
    await waitForRoute('ListEditor');
    expect(api.getLists()).toHaveLength(1);
  });
});

describe('edit mode', () => {
  test('sends only the changed field', async () => {
    const { api } = await renderEditForm({ hasPassword: true });
    await fillField('Title', 'Jólin 2027');
    await saveForm();
    expect(
      api.requests.find(({ operation }) => operation === 'updateList')?.body,
    ).toEqual({ title: 'Jólin 2027' });
  });

  test('removes the date', async () => {
    const { api, list } = await renderEditForm({ eventDate: '2027-12-24' });
    await pressControl('Remove the date');
    await saveForm();
    expect(api.getList(list.id)?.eventDate).toBeNull();
  });

  test('changes the guest page language', async () => {
    const { api, list } = await renderEditForm();
    await pressControl(/^Guest page language/);
    await pressControl('Polski', 'radio');
    await screen.findByRole('button', { name: 'Guest page language, Polski' });
    await saveForm();
    expect(api.getList(list.id)?.guestLocale).toBe('pl');
  });

  test('sets a password', async () => {
    const { api, list } = await renderEditForm();
    await pressControl('Password, Off');
    await pressControl('Require a password', 'switch');
    await fillField('Password for guests', 'hangikjöt');
    await pressControl('Done');
    await saveForm();
    expect(api.getList(list.id)?.hasPassword).toBe(true);
  });

  test('clears the password', async () => {
    const { api, list } = await renderEditForm({ hasPassword: true });
    await pressControl('Password, On');
    await pressControl('Require a password', 'switch');
    await pressControl('Done');
    await saveForm();
    expect(api.getList(list.id)?.hasPassword).toBe(false);
  });

  test('rejects a short password', async () => {
    await renderEditForm();
    await pressControl('Password, Off');
    await pressControl('Require a password', 'switch');
    await fillField('Password for guests', 'abc');
    await pressControl('Done');
    expect(
      await screen.findByText('Use 4 to 64 characters.'),
    ).toBeOnTheScreen();
  });

  test('saves normalized bank details', async () => {
    const { api, list } = await renderEditForm();
    await pressControl('Bank details, None');
    await fillField('Account number', '536-26-6634');
    await fillField('Kennitala', '010190-1239');
    await pressControl('Done');
    await saveForm();
    expect(api.getList(list.id)).toMatchObject({
      bankAccount: '0536-26-006634',
      bankKennitala: '0101901239',
    });
  });

  test('reopens the bank sheet when saving an account without a kennitala', async () => {
    await renderEditForm();
    await pressControl('Bank details, None');
    await fillField('Account number', '536-26-6634');
    await pressControl('Close');
    await waitFor(() =>
      expect(screen.queryByLabelText('Kennitala')).not.toBeOnTheScreen(),
    );
    await pressControl('Save');
    expect(await screen.findByText(/kennitala too/)).toBeOnTheScreen();
  });

  test('keeps unsaved changes when the discard prompt is declined', async () => {
    await renderEditForm();
    await fillField('Title', 'Changed');
    await pressControl('Back');
    await pressControl('Keep editing');
    await waitFor(() =>
      expect(screen.queryByText('Discard')).not.toBeOnTheScreen(),
    );
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Changed');
  });

  test('leaves when the discard prompt is confirmed', async () => {
    await renderEditForm();
    await fillField('Title', 'Changed');
    await pressControl('Back');
    await pressControl('Discard');
    expect(await screen.findByText('My lists')).toBeVisible();
  });
});

describe('management', () => {
  test.each([
    ['active', 'Archive list', 'archived'],
    ['archived', 'Restore list', 'active'],
  ] as const)(
    'changes an %s list with "%s"',
    async (status, label, expected) => {
      const { api, list } = await renderEditForm({ status });
      await pressControl(label);
      await waitFor(() => expect(api.getList(list.id)?.status).toBe(expected));
    },
  );

  test('edits the copy after duplicating', async () => {
    const { api } = await renderEditForm();
    await pressControl('Duplicate list');
    await screen.findByText(/^This is your copy/);
    await fillField('Title', 'Next year');
    await pressControl('Save');
    await waitForRoute('ListEditor');
    expect(
      api
        .getLists()
        .map(list => list.title)
        .sort(),
    ).toEqual(['Jólin', 'Next year']);
  });

  test('deletes the list after confirmation', async () => {
    const { api } = await renderEditForm();
    await pressControl('Delete list');
    await pressControl('Delete');
    await waitForRoute('MyLists');
    expect(api.getLists()).toEqual([]);
  });

  test('says that archiving needs a connection', async () => {
    const { device } = await renderEditForm();
    await act(async () => device.setConnected(false));
    await pressControl('Archive list');
    expect(
      await screen.findByText(/This needs a connection/),
    ).toBeOnTheScreen();
  });

  test('opens the co-managers', async () => {
    await renderEditForm();
    await pressControl('Co-managers');
    expect(getCurrentRouteName()).toBe('CoManagers');
  });

  test('shows a co-manager no delete button', async () => {
    const { api, user, device } = createSignedInFakes();
    const list = api.seedList(api.seedUser({ email: 'owner@example.is' }));
    api.seedMember(list.id, user);
    await renderApp(device);
    await openScreen('ListSettings', { listId: list.id });
    expect(screen.getByText('Archive list')).toBeVisible();
    expect(screen.queryByText('Delete list')).not.toBeOnTheScreen();
  });
});
