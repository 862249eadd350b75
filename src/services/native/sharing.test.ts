import { TurboModuleRegistry } from 'react-native';

// Only the native module is replaced, so the library's own handling of a dismissal runs.
const nativeShare = { getConstants: () => ({}), open: jest.fn() };
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValueOnce(nativeShare);
const { sharing } = require('./sharing') as typeof import('./sharing');

const LINK = { title: 'Brúðkaup', url: 'https://oskastund.example/l/abc' };
const FILE = {
  uri: 'file:///app/cache/cards.pdf',
  mimeType: 'application/pdf',
};

test('shares a link without a message', async () => {
  nativeShare.open.mockResolvedValue({ success: true });
  await sharing.shareLink(LINK);
  const [options] = nativeShare.open.mock.lastCall;
  expect(options.urls).toEqual([LINK.url]);
  expect(options.message).toBeUndefined();
});

test('resolves when the sheet for a link is dismissed', async () => {
  nativeShare.open.mockResolvedValue({ success: false });
  await expect(sharing.shareLink(LINK)).resolves.toBeUndefined();
});

test('resolves when the sheet for a file is dismissed', async () => {
  nativeShare.open.mockResolvedValue({ success: false });
  await expect(sharing.shareFile(FILE)).resolves.toBeUndefined();
});

test('rejects when the system fails to share', async () => {
  nativeShare.open.mockRejectedValue(new Error('activityError'));
  await expect(sharing.shareFile(FILE)).rejects.toThrow('activityError');
});
