import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createSignedInFakes,
  openScreen,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import type { GiftList } from '../../types/generated';

// Exporting an SVG needs native code. The end-to-end tests decode a real image.
jest.mock(
  'react-native-qrcode-svg',
  () =>
    ({ value, getRef }: { value: string; getRef?(svg: object): void }) => {
      getRef?.({
        toDataURL: (callback: (data: string) => void) =>
          callback(`image of ${value}`),
      });
      return null;
    },
);

const OFFLINE_MESSAGE = "You're offline. This needs a connection.";

async function openShare(fields: Partial<GiftList> = {}) {
  const { api, user, device } = createSignedInFakes();
  const list = api.seedList(user, { title: 'Anna & Jón', ...fields });
  await renderApp(device);
  await openScreen('Share', { listId: list.id });
  return { api, device, list };
}

beforeEach(() => jest.mocked(Linking.openURL).mockClear());

test('copies the whole link', async () => {
  const { device, list } = await openShare();
  await pressControl(/^Copy/);
  expect(device.state.clipboardText).toBe(list.shareUrl);
});

test('passes the link to the system share sheet', async () => {
  const { device, list } = await openShare();
  await pressControl('Share link');
  expect(device.services.sharing.shareLink).toHaveBeenCalledWith({
    title: 'Anna & Jón',
    url: list.shareUrl,
  });
});

test('saves the QR code of the link while offline', async () => {
  const { device, list } = await openShare();
  await act(async () => device.setConnected(false));
  await pressControl('Save image');
  expect(await screen.findByText('QR code saved to your photos')).toBeVisible();
  expect(device.services.photos.saveToLibrary).toHaveBeenCalledWith(
    `image of ${list.shareUrl}`,
  );
});

test('offers Settings when photo access is denied', async () => {
  const { device } = await openShare();
  device.state.libraryResult = 'denied';
  await pressControl('Save image');
  await pressControl('Open Settings');
  await waitFor(() =>
    expect(device.services.permissions.openSettings).toHaveBeenCalled(),
  );
});

test('reports a failure to save the QR code', async () => {
  const { device } = await openShare();
  jest
    .mocked(device.services.photos.saveToLibrary)
    .mockRejectedValue(new Error('the disk is full'));
  await pressControl('Save image');
  expect(await screen.findByText(/^Something went wrong/)).toBeVisible();
});

test('passes the printable cards to the system share sheet', async () => {
  const { device } = await openShare();
  await pressControl('Print cards');
  await waitFor(() =>
    expect(device.services.sharing.shareFile).toHaveBeenCalledWith({
      uri: expect.stringMatching(/\.pdf$/),
      mimeType: 'application/pdf',
    }),
  );
});

test("shows the link card in the list's guest language", async () => {
  await openShare({ guestLocale: 'pl', eventDate: '2027-07-17' });
  expect(
    screen.getByRole('img', {
      name: /^Anna & Jón, 17 lipca 2027 · Zobacz listę/,
    }),
  ).toBeVisible();
});

test('shows a link card without title and date when the list has a password', async () => {
  await openShare({
    guestLocale: 'en',
    eventDate: '2027-07-17',
    hasPassword: true,
  });
  expect(
    screen.getByRole('img', { name: /^A private wish list, See the/ }),
  ).toBeVisible();
});

test('says that the public link shows what is reserved', async () => {
  await openShare();
  expect(screen.getByText(/link shows what is reserved/)).toBeVisible();
});

test('says that guests cannot reserve from an archived list', async () => {
  await openShare({ status: 'archived' });
  expect(screen.getByText(/^This list is archived/)).toBeVisible();
});

test('previews the member view instead of the public link', async () => {
  await openShare();
  await pressControl('Preview without spoilers');
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('/member-view/'),
    ),
  );
});

test('keeps the link when the warning about printed codes is cancelled', async () => {
  const { api, list } = await openShare();
  await pressControl('Replace the link');
  await screen.findByText(/every QR code you have printed/);
  await pressControl('Cancel');
  await waitFor(() => expect(screen.queryByText('Cancel')).toBeNull());
  expect(api.getList(list.id)?.shareUrl).toBe(list.shareUrl);
});

test('shows the new link after replacing it', async () => {
  const { api, list } = await openShare();
  await pressControl('Replace the link');
  await screen.findByText('Replace the link?');
  await pressControl('Replace the link');
  await screen.findByText('The new link is ready to share');
  const { slug } = api.getList(list.id)!;
  expect(slug).not.toBe(list.slug);
  expect(screen.getByText(new RegExp(`/l/${slug}$`))).toBeVisible();
});

test.each(['Print cards', 'Preview without spoilers'])(
  '"%s" says that it needs a connection',
  async name => {
    const { device } = await openShare();
    await act(async () => device.setConnected(false));
    await pressControl(name);
    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeVisible();
  },
);
