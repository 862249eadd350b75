import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createSignedInFakes,
  fillField,
  openScreen,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import type { Occasion } from '../../types/generated';

async function renderWithIdeas(occasion: Occasion = 'birthday') {
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user, { title: 'Embla', occasion });
  const ideas = api.seedIdeas([
    { name: 'Púði', priceIsk: 4900, ageMin: 18 },
    { name: 'Þráðlaus heyrnartól', priceIsk: 19900, ageMin: 13 },
    { name: 'Łódka', priceIsk: 2900, ageMax: 5 },
    { name: 'Vase', occasions: ['wedding'] },
  ]);
  await renderApp(device);
  const openIdeas = () => openScreen('Ideas', { listId: list.id });
  return { api, device, list, ideas, openIdeas };
}

async function renderIdeas(occasion?: Occasion) {
  const fakes = await renderWithIdeas(occasion);
  await fakes.openIdeas();
  await screen.findByText('Púði');
  return fakes;
}

function getIdeaNames() {
  return screen
    .queryAllByLabelText(/^Add: /)
    .map(button => button.props.accessibilityLabel.replace('Add: ', ''));
}

test("starts with the ideas for the list's occasion", async () => {
  await renderIdeas('birthday');
  expect(getIdeaNames()).toEqual(['Púði', 'Þráðlaus heyrnartól', 'Łódka']);
});

test('starts without an occasion filter for the occasion "other"', async () => {
  await renderIdeas('other');
  expect(screen.getByLabelText('Occasion: Any occasion')).toBeOnTheScreen();
});

test.each([
  [/^Price:/, 'Up to 5.000 kr.', ['Púði', 'Łódka']],
  [/^Age:/, '3–5 years', ['Łódka']],
  [
    /^Occasion:/,
    'Any occasion',
    ['Púði', 'Þráðlaus heyrnartól', 'Łódka', 'Vase'],
  ],
])('filters %s by "%s"', async (filter, option, expectedNames) => {
  await renderIdeas();
  await pressControl(filter);
  await pressControl(option, 'radio');
  await waitFor(() => expect(getIdeaNames()).toEqual(expectedNames));
});

test.each([
  ['pudi', 'Púði'],
  ['thraedlaus', 'Þráðlaus heyrnartól'],
  ['lodka', 'Łódka'],
])('the search "%s" finds "%s"', async (query, expectedName) => {
  await renderIdeas();
  await fillField('Search ideas', query);
  expect(getIdeaNames()).toEqual([expectedName]);
});

test('searches without a request', async () => {
  const { api } = await renderIdeas();
  await fillField('Search ideas', 'pudi');
  expect(
    api.requests.filter(({ operation }) => operation === 'getIdeas'),
  ).toHaveLength(1);
});

test('keeps the search when the filters are cleared', async () => {
  await renderIdeas();
  await fillField('Search ideas', 'vase');
  await pressControl('Clear the filters');
  await waitFor(() => expect(getIdeaNames()).toEqual(['Vase']));
});

test('uses a search without results as the name of a new item', async () => {
  await renderIdeas();
  await fillField('Search ideas', 'Trampoline');
  await pressControl('Type it in myself');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Trampoline');
});

test('adds an idea with its picture and estimated price in one tap', async () => {
  const { api, list, ideas } = await renderIdeas();
  const { id, name, shop, url, priceIsk, imageKey } = ideas[0];
  await pressControl('Add: Púði');
  await waitFor(() =>
    expect(api.getList(list.id)?.items).toMatchObject([
      {
        name,
        shop,
        url,
        priceIsk,
        imageKey,
        isPriceEstimated: true,
        quantity: 1,
        source: 'idea',
        ideaId: id,
      },
    ]),
  );
});

test('confirms an addition with a toast and a tick', async () => {
  await renderIdeas();
  await pressControl('Add: Púði');
  expect(await screen.findByText('Added to “Embla”')).toBeOnTheScreen();
  expect(screen.getByLabelText('On the list: Púði')).toBeOnTheScreen();
});

test('adds one item for a double tap', async () => {
  const { api, list } = await renderIdeas();
  const addButton = screen.getByLabelText('Add: Púði');
  await act(async () => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });
  await pressControl('Add: Łódka');
  await waitFor(() =>
    expect(api.getList(list.id)?.items.map(item => item.name)).toEqual([
      'Púði',
      'Łódka',
    ]),
  );
});

test('reports an idea that could not be stored', async () => {
  const { device } = await renderIdeas();
  device.disk.isFull = true;
  await pressControl('Add: Púði');
  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});

test('removes an added idea through its tick', async () => {
  await renderIdeas();
  await pressControl('Add: Púði');
  await pressControl('On the list: Púði');
  await pressControl('Remove from the list');
  await waitFor(() => expect(getIdeaNames()).toContain('Púði'));
});

test('opens an idea in its shop', async () => {
  const { ideas } = await renderIdeas();
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await pressControl(/^Púði, /);
  await pressControl('Open in the shop');
  expect(Linking.openURL).toHaveBeenLastCalledWith(ideas[0].url);
});

test('shows a skeleton while the ideas load', async () => {
  const { api, openIdeas } = await renderWithIdeas();
  const releaseResponse = api.delayNextResponse('getIdeas');
  await openIdeas();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await act(async () => releaseResponse());
});

test('loads the ideas on a retry after a server error', async () => {
  const { api, openIdeas } = await renderWithIdeas();
  api.failNext('getIdeas', { status: 503, code: 'unavailable' });
  await openIdeas();
  await pressControl('Try again');
  expect(await screen.findByText('Púði')).toBeOnTheScreen();
});

test('falls back to the form when opened offline', async () => {
  const { device, openIdeas } = await renderWithIdeas();
  await act(async () => device.setConnected(false));
  await openIdeas();
  expect(await screen.findByText(/Ideas need a connection/)).toBeOnTheScreen();
});

test('offers the form when the connection drops while browsing', async () => {
  const { device } = await renderIdeas();
  await act(async () => device.setConnected(false));
  await pressControl(/^Age:/);
  await pressControl('Adults', 'radio');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('Type it in myself')).toBeOnTheScreen();
});
