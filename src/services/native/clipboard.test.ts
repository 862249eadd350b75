import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  hasWebURL: jest.fn(),
}));

const getString = jest.mocked(Clipboard.getString);
const hasWebURL = jest.mocked(Clipboard.hasWebURL);

afterEach(() => jest.restoreAllMocks());

test('reads a link on iOS', async () => {
  hasWebURL.mockResolvedValue(true);
  getString.mockResolvedValue('https://shop.example/a');
  expect(await clipboard.readText()).toBe('https://shop.example/a');
});

test('avoids the iOS paste prompt when the clipboard holds no link', async () => {
  hasWebURL.mockResolvedValue(false);
  getString.mockClear();
  expect(await clipboard.readText()).toBe('');
  expect(getString).not.toHaveBeenCalled();
});

test('reads text on Android, which has no link detection', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getString.mockResolvedValue('https://shop.example/a');
  expect(await clipboard.readText()).toBe('https://shop.example/a');
});

test('reads an Android clip without text as empty', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getString.mockResolvedValue('null');
  expect(await clipboard.readText()).toBe('');
});
