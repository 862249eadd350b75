import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createSignedInFakes,
  fillField,
  getCurrentRouteName,
  openScreen,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import type { Item } from '../../types/generated';

async function openEditItemForm(fields: Partial<Item> = {}) {
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user, {
    items: [{ name: 'Teapot', priceIsk: 12990, ...fields }],
  });
  const otherList = api.seedList(user, { title: 'Jól' });
  await renderApp(device);
  await openScreen('ListEditor', { listId: list.id });
  await pressControl(/^Teapot/);
  return { api, list, otherList };
}

test('sends only the changed field', async () => {
  const { api } = await openEditItemForm();
  await fillField('Name', 'Kettle');
  await pressControl('Save');
  await waitFor(() =>
    expect(
      api.requests.find(({ operation }) => operation === 'updateItem')?.body,
    ).toEqual({ name: 'Kettle' }),
  );
});

test("marks an idea's price as an estimate", async () => {
  await openEditItemForm({ isPriceEstimated: true });
  expect(screen.getByText(/We estimate about 12.990 kr./)).toBeOnTheScreen();
});

test('stops marking an edited price as an estimate', async () => {
  await openEditItemForm({ isPriceEstimated: true });
  await fillField('Price', '9990');
  expect(screen.queryByText(/We estimate/)).not.toBeOnTheScreen();
});

test('removes the image', async () => {
  const { api, list } = await openEditItemForm({ imageKey: 'teapot-image' });
  await pressControl('Change the photo');
  await pressControl('Remove the photo');
  await screen.findByRole('button', { name: 'Add a photo' });
  await pressControl('Save');
  await waitFor(() =>
    expect(api.getList(list.id)?.items[0].imageKey).toBeNull(),
  );
});

test('opens the link that the field holds', async () => {
  await openEditItemForm();
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await fillField('Link', 'shop.example/p/2');
  await pressControl('Open in the shop');
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://shop.example/p/2');
});

test('deletes an edited item without the discard prompt', async () => {
  await openEditItemForm();
  await fillField('Name', 'Kettle');
  await pressControl('Delete gift');
  await waitFor(() => expect(getCurrentRouteName()).toBe('ListEditor'));
  expect(screen.queryByText('Teapot')).not.toBeOnTheScreen();
});

test('restores a deleted item on Undo', async () => {
  await openEditItemForm();
  await pressControl('Delete gift');
  await pressControl('Undo');
  expect(await screen.findByText('Teapot')).toBeOnTheScreen();
});

test("copies the form's values to another list", async () => {
  const { api, otherList } = await openEditItemForm();
  await fillField('Name', 'Kettle');
  await pressControl('Copy to another list');
  await pressControl(/^Jól/);
  await waitFor(() =>
    expect(api.getList(otherList.id)?.items).toMatchObject([
      { name: 'Kettle', priceIsk: 12990 },
    ]),
  );
});

test('explains an item that no longer exists', async () => {
  const { list } = await openEditItemForm();
  await openScreen('ItemForm', { listId: list.id, itemId: 'deleted-item' });
  expect(
    screen.getByText('This gift is no longer on the list.'),
  ).toBeOnTheScreen();
});
