import { screen, waitFor } from '@testing-library/react-native';
import {
  createSignedInFakes,
  fillField,
  getCurrentRouteName,
  openScreen,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

async function openSheet() {
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user);
  await renderApp(device);
  await openScreen('ListEditor', { listId: list.id });
  await pressControl('Add a gift');
  return { api, device, list };
}

test.each([
  ['Paste link', 'PasteLink'],
  ['Scan', 'Scanner'],
  ['Ideas', 'Ideas'],
  ['Type it in myself', 'ItemForm'],
])('"%s" opens %s', async (label, routeName) => {
  await openSheet();
  await pressControl(label);
  await waitFor(() => expect(getCurrentRouteName()).toBe(routeName));
});

test.each([
  ['Take a photo', 'camera'],
  ['Choose from library', 'library'],
])('"%s" adds an item with a photo from the %s', async (label, source) => {
  const { api, device, list } = await openSheet();
  await pressControl('Photo');
  await pressControl(label);
  await fillField('Name', 'Vase');
  await pressControl('Save');

  expect(device.services.photos.pickPhoto).toHaveBeenCalledWith(source);
  await waitFor(() =>
    expect(api.getList(list.id)?.items).toMatchObject([
      { name: 'Vase', source: 'photo', imageKey: expect.any(String) },
    ]),
  );
});

test('stays in the editor when the photo picker is cancelled', async () => {
  const { device } = await openSheet();
  device.state.photoResult = { status: 'cancelled' };
  await pressControl('Photo');
  await pressControl('Take a photo');
  await waitFor(() =>
    expect(device.services.photos.pickPhoto).toHaveBeenCalled(),
  );
  expect(getCurrentRouteName()).toBe('ListEditor');
});

test('offers the system settings when the camera is denied', async () => {
  const { device } = await openSheet();
  device.state.photoResult = { status: 'denied' };
  await pressControl('Photo');
  await pressControl('Take a photo');
  await pressControl('Open Settings');
  await waitFor(() =>
    expect(device.services.permissions.openSettings).toHaveBeenCalled(),
  );
});

test('suggests the library when there is no camera', async () => {
  const { device } = await openSheet();
  device.state.photoResult = { status: 'unavailable' };
  await pressControl('Photo');
  await pressControl('Take a photo');
  expect(
    await screen.findByText(/Choose a photo from your library/),
  ).toBeOnTheScreen();
});

test('reports a failure of the system picker', async () => {
  const { device } = await openSheet();
  jest
    .mocked(device.services.photos.pickPhoto)
    .mockRejectedValue(new Error('picker failed'));
  await pressControl('Photo');
  await pressControl('Choose from library');
  expect(
    await screen.findByText(/The photo couldn't be used/),
  ).toBeOnTheScreen();
});
