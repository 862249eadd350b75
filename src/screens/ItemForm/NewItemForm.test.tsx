import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createSignedInFakes,
  fillField,
  getCurrentRouteName,
  openScreen,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import type { Locale } from '../../types/generated';

async function openNewItemForm(locale: Locale = 'en') {
  const { api, user, device } = createSignedInFakes({ locale });
  const list = api.seedList(user);
  await renderApp(device);
  await openScreen('ListEditor', { listId: list.id });
  await openScreen('ItemForm', { listId: list.id });
  const waitForItems = (expectedItems: object[]) =>
    waitFor(() =>
      expect(api.getList(list.id)?.items).toMatchObject(expectedItems),
    );
  return { api, device, waitForItems };
}

async function pickPhoto() {
  await pressControl('Add a photo');
  await pressControl('Choose from library');
}

test('saves every field', async () => {
  const { waitForItems } = await openNewItemForm();
  await fillField('Name', ' Red wine glass ');
  await fillField('Price', '12 990 kr.');
  await pressControl('Increase');
  await pressControl('Most wanted', 'switch');
  await fillField('Shop', 'Líf og list');
  await fillField('Link', 'www.shop.example/p/1');
  await fillField('Note for guests', 'The tall one');
  await pressControl('Save');
  await waitForItems([
    {
      name: 'Red wine glass',
      priceIsk: 12990,
      quantity: 2,
      favourite: true,
      shop: 'Líf og list',
      url: 'https://www.shop.example/p/1',
      note: 'The tall one',
      source: 'manual',
    },
  ]);
});

test('returns to the editor after a save', async () => {
  await openNewItemForm();
  await fillField('Name', 'Vase');
  await pressControl('Save');
  await waitFor(() => expect(getCurrentRouteName()).toBe('ListEditor'));
});

test('adds one item for a double tap on Save', async () => {
  const { waitForItems } = await openNewItemForm();
  await fillField('Name', 'Vase');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await waitForItems([{ name: 'Vase' }]);
  expect(screen.getAllByText('Vase')).toHaveLength(1);
});

test.each([
  ['Name', ' ', 'Fill in this field.'],
  ['Name', 'x'.repeat(121), 'Use 120 characters or fewer.'],
  ['Price', 'cheap', 'Enter whole krónur, like 12.990.'],
  [
    'Link',
    'ftp://shop.example/p/1',
    'Enter a web address, like shop.example/gift.',
  ],
  ['Note for guests', 'x'.repeat(301), 'Use 300 characters or fewer.'],
])(
  'keeps an invalid %s and shows its error',
  async (label, text, expectedMessage) => {
    await openNewItemForm();
    await fillField('Name', 'Vase');
    await fillField(label, text);
    await pressControl('Save');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label).props.value).toBe(text);
  },
);

test("shows a field error in the user's language", async () => {
  await openNewItemForm('is');
  await pressControl('Vista');
  expect(await screen.findByText('Fylltu út þennan reit.')).toBeOnTheScreen();
});

test('formats the price when its field loses the focus', async () => {
  await openNewItemForm();
  await fillField('Price', '12990');
  await act(async () => fireEvent(screen.getByLabelText('Price'), 'blur'));
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('12.990');
});

test('keeps the typed text when the save fails', async () => {
  const { device } = await openNewItemForm();
  device.disk.isFull = true;
  await fillField('Name', 'Vase');
  await pressControl('Save');
  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vase');
});

test('asks before discarding typed text', async () => {
  await openNewItemForm();
  await fillField('Name', 'Vase');
  await pressControl('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('leaves an unchanged form without a prompt', async () => {
  await openNewItemForm();
  await pressControl('Back');
  expect(getCurrentRouteName()).toBe('ListEditor');
});

test('waits for a running upload before saving', async () => {
  const { api, waitForItems } = await openNewItemForm();
  const releaseResponse = api.delayNextResponse('uploadImage');
  await pickPhoto();
  await screen.findByRole('progressbar', { name: 'Uploading the photo' });
  await fillField('Name', 'Vase');
  await pressControl('Save');
  await act(async () => releaseResponse());
  await waitForItems([{ name: 'Vase', imageKey: expect.any(String) }]);
});

test('stays open without an image after a failed upload', async () => {
  const { api } = await openNewItemForm();
  api.failNext('uploadImage', { status: 503, code: 'unavailable' });
  await pickPhoto();
  expect(
    await screen.findByText("The photo wasn't uploaded."),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('cached-image')).not.toBeOnTheScreen();
});

test('uploads the photo on a retry', async () => {
  const { api, waitForItems } = await openNewItemForm();
  api.failNext('uploadImage', { status: 503, code: 'unavailable' });
  await pickPhoto();
  await pressControl('Try again');
  await fillField('Name', 'Vase');
  await pressControl('Save');
  await waitForItems([{ imageKey: expect.any(String) }]);
});

test('uploads a photo that was picked offline after reconnecting', async () => {
  const { device, waitForItems } = await openNewItemForm();
  await act(async () => device.setConnected(false));
  await pickPhoto();
  await screen.findByRole('button', { name: 'Change the photo' });
  await fillField('Name', 'Vase');
  await pressControl('Save');
  await waitFor(() => expect(getCurrentRouteName()).toBe('ListEditor'));
  await act(async () => device.setConnected(true));
  await waitForItems([{ imageKey: expect.any(String) }]);
});

test('asks for another photo when the picked one is unreadable', async () => {
  const { device } = await openNewItemForm();
  jest
    .mocked(device.services.photos.resizePhoto)
    .mockRejectedValue(new Error('decoding failed'));
  await pickPhoto();
  expect(await screen.findByText(/Try another one/)).toBeOnTheScreen();
});
