import { act, screen, waitFor } from '@testing-library/react-native';
import { changeAppState } from '../../testing/appState';
import {
  createSignedInFakes,
  fillField,
  openScreen,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import type { Item } from '../../types/generated';

const PRODUCT_URL = 'https://shop.example/p/1';
const PREVIEW = {
  url: PRODUCT_URL,
  name: 'Teapot',
  shop: 'Kokka',
  priceIsk: 14900,
  imageKey: 'teapot-image',
};

async function openPasteLink(
  clipboardText: string,
  items: Partial<Item>[] = [],
) {
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user, { items });
  api.seedLinkPreview(PREVIEW);
  device.state.clipboardText = clipboardText;
  await renderApp(device);
  await openScreen('PasteLink', { listId: list.id });
  return { api, device, list };
}

test('pre-fills the link within the clipboard text', async () => {
  await openPasteLink(`Sjáðu þetta ${PRODUCT_URL}.`);
  expect(screen.getByLabelText('Link')).toHaveDisplayValue(PRODUCT_URL);
});

test('ignores clipboard text without a link', async () => {
  await openPasteLink('milk and eggs');
  expect(screen.getByLabelText('Link')).toHaveDisplayValue('');
});

test('pre-fills a link that was copied in another app meanwhile', async () => {
  const { device } = await openPasteLink('');
  await changeAppState('background');
  device.state.clipboardText = PRODUCT_URL;
  await changeAppState('active');
  expect(screen.getByLabelText('Link')).toHaveDisplayValue(PRODUCT_URL);
});

test('does not overwrite typed text with the clipboard', async () => {
  await openPasteLink(PRODUCT_URL);
  await fillField('Link', 'other.example');
  await changeAppState('background');
  await changeAppState('active');
  expect(screen.getByLabelText('Link')).toHaveDisplayValue('other.example');
});

test('clears the link', async () => {
  await openPasteLink(PRODUCT_URL);
  await pressControl('Clear the link');
  expect(screen.getByLabelText('Link')).toHaveDisplayValue('');
});

test('rejects text that is no link', async () => {
  await openPasteLink('');
  await fillField('Link', 'a teapot');
  await pressControl('Get the details');
  expect(await screen.findByText(/Enter a web address/)).toBeOnTheScreen();
});

test('adds the fetched name, shop, price and image', async () => {
  const { api, list } = await openPasteLink(PRODUCT_URL);
  await pressControl('Get the details');
  await pressControl('Save');
  await waitFor(() =>
    expect(api.getList(list.id)?.items).toMatchObject([
      { ...PREVIEW, quantity: 1, source: 'link' },
    ]),
  );
});

test('opens the form with only the URL when the page is unreadable', async () => {
  await openPasteLink('www.blocked.example/p/1');
  await pressControl('Get the details');
  expect(
    await screen.findByText(/We couldn't read that page/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Link')).toHaveDisplayValue(
    'https://www.blocked.example/p/1',
  );
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('opens the form with only the URL when offline', async () => {
  const { device } = await openPasteLink(PRODUCT_URL);
  await act(async () => device.setConnected(false));
  await pressControl('Get the details');
  expect(
    await screen.findByText(/You're offline. We kept the link/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Link')).toHaveDisplayValue(PRODUCT_URL);
});

test('fetches the details on a retry after a server error', async () => {
  const { api } = await openPasteLink(PRODUCT_URL);
  api.failNext('previewLink', { status: 503, code: 'unavailable' });
  await pressControl('Get the details');
  await pressControl('Try again');
  expect(await screen.findByDisplayValue('Teapot')).toBeOnTheScreen();
});

test('asks before a retry discards typed text', async () => {
  await openPasteLink('https://blocked.example/p/1');
  await pressControl('Get the details');
  await fillField('Name', 'Vase');
  await pressControl('Try again');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('ignores the response of a skipped lookup', async () => {
  const { api } = await openPasteLink(PRODUCT_URL);
  const releaseResponse = api.delayNextResponse('previewLink');
  await pressControl('Get the details');
  await pressControl('Skip and type it in myself');
  await fillField('Name', 'Vase');
  await act(async () => releaseResponse());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vase');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
});

test('names the item that already has the link, despite tracking parameters', async () => {
  await openPasteLink(`${PRODUCT_URL}?utm_source=x`, [
    { name: 'Kettle', url: PRODUCT_URL },
  ]);
  expect(screen.getByText('Already on the list: “Kettle”')).toBeOnTheScreen();
});

test('opens the item that already has the link', async () => {
  await openPasteLink(PRODUCT_URL, [{ name: 'Kettle', url: PRODUCT_URL }]);
  await pressControl('Open');
  expect(await screen.findByDisplayValue('Kettle')).toBeOnTheScreen();
});
