import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../RootNavigator';
import { createFakeDevice } from '../../testing/fakeDevice';
import {
  createSignedInFakes,
  fillField,
  getCurrentRouteName,
  openScreen,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

const TEAPOT_URL = 'https://shop.example/p/1';
const TENT_URL = 'https://shop.example/p/2';

function createShareLink(text: string) {
  return `oskastund://share?text=${encodeURIComponent(text)}`;
}

function createFakes() {
  const fakes = createSignedInFakes();
  fakes.api.seedLinkPreview({ url: TEAPOT_URL, name: 'Teapot' });
  fakes.api.seedLinkPreview({ url: TENT_URL, name: 'Tent' });
  const shareText = (text: string) =>
    act(async () => fakes.device.openLink(createShareLink(text)));
  return { ...fakes, shareText };
}

async function renderWithList() {
  const fakes = createFakes();
  const list = fakes.api.seedList(fakes.user, {
    title: 'Embla',
    occasion: 'birthday',
  });
  await renderApp(fakes.device);
  return { ...fakes, list };
}

const pickList = () => pressControl(/^Embla, Birthday/);

function getRouteNames() {
  return navigationRef.getRootState()?.routes.map(route => route.name);
}

test('adds the link within shared text to the picked list', async () => {
  const { api, list, shareText } = await renderWithList();
  await shareText(`Sjáðu þetta ${TEAPOT_URL}.`);
  await pickList();
  await pressControl('Save');
  await waitFor(() =>
    expect(api.getList(list.id)?.items).toMatchObject([
      { name: 'Teapot', url: TEAPOT_URL, source: 'share' },
    ]),
  );
});

test("replaces the picker and the form with the list's editor after a save", async () => {
  const { shareText } = await renderWithList();
  await shareText(TEAPOT_URL);
  await pickList();
  await pressControl('Save');
  await waitFor(() =>
    expect(getRouteNames()).toEqual(['MyLists', 'ListEditor']),
  );
});

test('returns to an editor of the list that is already open', async () => {
  const { list, shareText } = await renderWithList();
  await openScreen('ListEditor', { listId: list.id });
  await shareText(TEAPOT_URL);
  await pickList();
  await pressControl('Save');
  await waitFor(() =>
    expect(getRouteNames()).toEqual(['MyLists', 'ListEditor']),
  );
});

test('shows one picker for a share on a cold start', async () => {
  const { api, user, device } = createFakes();
  api.seedList(user);
  device.openLink(createShareLink(TEAPOT_URL));
  await renderApp(device);
  expect(await screen.findByText('Which list?')).toBeOnTheScreen();
  expect(getRouteNames()).toEqual(['MyLists', 'ShareTarget']);
});

test('shows one picker after sign-in for a share while signed out', async () => {
  const { api, user } = createFakes();
  const device = createFakeDevice(api);
  device.openLink(createShareLink(TEAPOT_URL));
  await renderApp(device);
  await fillField('Email address', user.email);
  await pressControl('Send me a code');
  await screen.findByLabelText('Code');
  await fillField('Code', api.getSignInCode(user.email));
  expect(await screen.findByText(TEAPOT_URL)).toBeOnTheScreen();
  expect(getRouteNames()).toEqual(['MyLists', 'ShareTarget']);
});

test('gives each of several shares its picker', async () => {
  const { api, list, shareText } = await renderWithList();
  await shareText(TEAPOT_URL);
  await shareText(TENT_URL);
  await pickList();
  await pressControl('Save');
  await screen.findByText(TEAPOT_URL);
  await pickList();
  await pressControl('Save');
  await waitFor(() =>
    expect(api.getList(list.id)?.items.map(item => item.name)).toEqual([
      'Tent',
      'Teapot',
    ]),
  );
});

test('keeps the unsaved form that a share covered', async () => {
  const { list, shareText } = await renderWithList();
  await openScreen('ItemForm', { listId: list.id });
  await fillField('Name', 'Vase');
  await shareText(TEAPOT_URL);
  await pickList();
  await pressControl('Save');
  await waitFor(() => expect(getCurrentRouteName()).toBe('ListEditor'));
  await pressControl('Back');
  expect(await screen.findByDisplayValue('Vase')).toBeOnTheScreen();
});

test('returns to the picker from the form', async () => {
  const { shareText } = await renderWithList();
  await shareText(TEAPOT_URL);
  await pickList();
  await screen.findByDisplayValue('Teapot');
  await pressControl('Back');
  expect(getCurrentRouteName()).toBe('ShareTarget');
});

test('does not offer an archived list', async () => {
  const { api, user, device, shareText } = createFakes();
  api.seedList(user, { status: 'archived' });
  await renderApp(device);
  await shareText(TEAPOT_URL);
  expect(await screen.findByText('This gift needs a list')).toBeOnTheScreen();
});

test('keeps the shared link while the first list is created', async () => {
  const { api, device, shareText } = createFakes();
  await renderApp(device);
  await shareText(TEAPOT_URL);
  await pressControl('Create a list');
  await fillField('Title', 'Anna & Jón');
  await pressControl('Wedding', 'radio');
  await pressControl('Create list');
  await pressControl('Save');
  await waitFor(() =>
    expect(api.getLists()).toMatchObject([
      { title: 'Anna & Jón', theme: 'elegant', items: [{ url: TEAPOT_URL }] },
    ]),
  );
});

test('creates one list when a lost response is retried', async () => {
  const { api, device, shareText } = createFakes();
  await renderApp(device);
  await shareText(TEAPOT_URL);
  await pressControl('Create a list');
  await fillField('Title', 'Embla');
  api.loseNextResponse('createList');
  await pressControl('Create list');
  await screen.findByText(/This needs a connection/);
  await pressControl('Create list');
  await screen.findByDisplayValue('Teapot');
  expect(api.getLists()).toHaveLength(1);
});

test('uses shared text without a link as the name', async () => {
  const { shareText } = await renderWithList();
  await shareText(' Blá lopapeysa,\nstærð M ');
  await pickList();
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    'Blá lopapeysa, stærð M',
  );
});

test('explains a share without any text', async () => {
  const { shareText } = await renderWithList();
  await shareText('');
  expect(await screen.findByText(/No link came with this/)).toBeOnTheScreen();
});

test('names the item that already has the shared link', async () => {
  const { api, user, device, shareText } = createFakes();
  api.seedList(user, {
    title: 'Embla',
    occasion: 'birthday',
    items: [{ name: 'Kettle', url: TEAPOT_URL }],
  });
  await renderApp(device);
  await shareText(TEAPOT_URL);
  await pickList();
  expect(
    await screen.findByText('Already on the list: “Kettle”'),
  ).toBeOnTheScreen();
});
