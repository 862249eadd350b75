import { act, screen, waitFor } from '@testing-library/react-native';
import type { PermissionStatus } from '../../services/device.service';
import { changeAppState } from '../../testing/appState';
import {
  createSignedInFakes,
  fillField,
  getCurrentRouteName,
  openScreen,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

const KNOWN_BARCODE = '0824968717912';
const UNKNOWN_BARCODE = '96385074';
const LISTED_BARCODE = '5702016368277';

async function openScanner(permission: PermissionStatus = 'granted') {
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user, {
    items: [{ name: 'Lander', barcode: LISTED_BARCODE }],
  });
  api.seedProduct({ barcode: KNOWN_BARCODE, name: 'Board game' });
  device.state.cameraPermission = permission;
  await renderApp(device);
  await openScreen('Scanner', { listId: list.id });
  return { api, device, list };
}

test('pre-fills the name of a known product', async () => {
  const { device } = await openScanner();
  await act(async () => device.scanBarcode(KNOWN_BARCODE));
  expect(await screen.findByDisplayValue('Board game')).toBeOnTheScreen();
});

test('looks a code up once, although every frame reports it', async () => {
  const { api, device } = await openScanner();
  await act(async () => {
    device.scanBarcode(KNOWN_BARCODE);
    device.scanBarcode(KNOWN_BARCODE);
  });
  await screen.findByDisplayValue('Board game');
  expect(
    api.requests.filter(({ operation }) => operation === 'getProductByBarcode'),
  ).toHaveLength(1);
});

test('keeps scanning after a code with a wrong check digit', async () => {
  const { device } = await openScanner();
  await act(async () => device.scanBarcode('0824968717913'));
  expect(getCurrentRouteName()).toBe('Scanner');
});

test('asks for the details of an unknown code', async () => {
  const { device } = await openScanner();
  await act(async () => device.scanBarcode(UNKNOWN_BARCODE));
  expect(await screen.findByText('Not found – add details')).toBeOnTheScreen();
});

test('stores an unknown code with the item', async () => {
  const { api, device, list } = await openScanner();
  await act(async () => device.scanBarcode(UNKNOWN_BARCODE));
  await fillField('Name', 'Mug');
  await pressControl('Save');
  await waitFor(() =>
    expect(api.getList(list.id)?.items[1]).toMatchObject({
      name: 'Mug',
      source: 'scan',
      barcode: expect.stringContaining(UNKNOWN_BARCODE),
    }),
  );
});

test('opens the form with the barcode when offline', async () => {
  const { device } = await openScanner();
  await act(async () => device.setConnected(false));
  await act(async () => device.scanBarcode(KNOWN_BARCODE));
  expect(
    await screen.findByText(/You're offline. We kept the barcode/),
  ).toBeOnTheScreen();
  expect(screen.getByText(`Barcode ${KNOWN_BARCODE}`)).toBeOnTheScreen();
});

test('names the item that already has the barcode', async () => {
  const { device } = await openScanner();
  await act(async () => device.scanBarcode(LISTED_BARCODE));
  expect(
    await screen.findByText('Already on the list: “Lander”'),
  ).toBeOnTheScreen();
});

test('turns the torch on', async () => {
  const { device } = await openScanner();
  await pressControl('Torch', 'switch');
  expect(
    screen.UNSAFE_getByType(device.services.BarcodeScanner).props.isTorchOn,
  ).toBe(true);
});

test('stops the camera while the app is in the background', async () => {
  const { device } = await openScanner();
  await changeAppState('background');
  await act(async () => device.scanBarcode(KNOWN_BARCODE));
  expect(getCurrentRouteName()).toBe('Scanner');
});

test('looks up a typed UPC-A with spaces', async () => {
  await openScanner();
  await pressControl('Type the number');
  await fillField('Barcode number', '8 24968 71791 2');
  await pressControl('Look it up');
  expect(await screen.findByDisplayValue('Board game')).toBeOnTheScreen();
});

test('rejects a typed number with a wrong check digit', async () => {
  await openScanner();
  await pressControl('Type the number');
  await fillField('Barcode number', '96385075');
  await pressControl('Look it up');
  expect(await screen.findByText(/Check the 8–14 digits/)).toBeOnTheScreen();
});

test('opens the system settings when the camera is denied', async () => {
  const { device } = await openScanner('denied');
  await pressControl('Open Settings');
  expect(device.services.permissions.openSettings).toHaveBeenCalled();
});

test('starts the camera on return from the settings that allowed it', async () => {
  const { device } = await openScanner('denied');
  device.state.cameraPermission = 'granted';
  await changeAppState('active');
  expect(await screen.findByTestId('barcode-scanner')).toBeOnTheScreen();
});

test('offers no settings on a device without a camera', async () => {
  await openScanner('unavailable');
  expect(screen.getByText("The camera isn't available")).toBeOnTheScreen();
  expect(screen.queryByText('Open Settings')).not.toBeOnTheScreen();
});

test('explains a camera that fails', async () => {
  const { device } = await openScanner();
  await act(async () => device.failScanner());
  expect(screen.getByText("The camera isn't available")).toBeOnTheScreen();
});
